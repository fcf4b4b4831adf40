#include "analysis/translation_tracker.hpp"

#include <algorithm>
#include <array>
#include <complex>
#include <deque>
#include <opencv2/imgproc.hpp>
#include <optional>

#include "analysis/direct_alignment.hpp"
#include "analysis/shift_estimation.hpp"

namespace cyclora {

using Complex = std::complex<double>;

// The similarity that maps a frame's points to the surface, or to another frame: center + axis * point.
struct FramePlacement {
  Complex center = 0;
  Complex axis = 1;
};

namespace {

constexpr int kMaxWorkingSidePx = 400;
constexpr int kMinFrameSidePx = 48;
// A frame this far from every keyframe, in frame sizes, becomes one.
constexpr double kKeyframeSpacing = 0.22;
// Each takes about 150 kB.
constexpr std::size_t kMaxKeyframeCount = 300;
// Keyframes that one frame is searched in while tracking is lost, beside the nearest.
constexpr std::size_t kRecoveryKeyframeCount = 4;
// A larger change of size against a keyframe is a false match.
constexpr double kMaxScaleRatio = 1.6;

FramePlacement composePlacements(const FramePlacement& outer, const FramePlacement& inner) {
  return {outer.center + outer.axis * inner.center, outer.axis * inner.axis};
}

FramePlacement invertPlacement(const FramePlacement& placement) {
  return {-placement.center / placement.axis, 1.0 / placement.axis};
}

cv::Matx33d convertToHomography(const FramePlacement& placement) {
  const auto& [center, axis] = placement;
  return {axis.real(), -axis.imag(), center.real(), axis.imag(), axis.real(), center.imag(), 0, 0, 1};
}

// Locates a frame in another one, given the homography between them, as if both faced the surface squarely.
// A tilted target frame shrinks a point's neighbourhood by w across the point's direction and by w^2
// along it. Taking that for a change of distance would make the scale drift with every keyframe.
FramePlacement removeTilt(const cv::Matx33d& homography) {
  const cv::Matx33d h = homography * (1 / homography(2, 2));
  const Complex center(h(0, 2), h(1, 2));
  const cv::Matx22d jacobian(h(0, 0) - h(0, 2) * h(2, 0), h(0, 1) - h(0, 2) * h(2, 1),
                             h(1, 0) - h(1, 2) * h(2, 0), h(1, 1) - h(1, 2) * h(2, 1));
  const Complex across = std::polar(1.0, std::arg(center)) * Complex(0, 1);
  const cv::Vec2d acrossRow = jacobian.t() * cv::Vec2d(across.real(), across.imag());
  const Complex axis = across * Complex(acrossRow[0], -acrossRow[1]);
  const double w = cv::determinant(jacobian) / std::norm(axis);
  return {center / w, axis / w};
}

// Averages the estimates of both directions, in which lens distortion has opposite effects.
FramePlacement locateInKeyframe(const cv::Matx33d& keyframeToFrame) {
  const FramePlacement forward = removeTilt(keyframeToFrame.inv());
  const FramePlacement backward = invertPlacement(removeTilt(keyframeToFrame));
  return {(forward.center + backward.center) / 2.0, (forward.axis + backward.axis) / 2.0};
}

cv::Mat createWorkingImage(const LumaFrame& frame) {
  // cv::Mat has no read-only form; the pixels are never written.
  cv::Mat image(frame.height, frame.width, CV_8U, const_cast<std::uint8_t*>(frame.pixels),
                frame.rowStrideBytes);
  while (std::max(image.cols, image.rows) > kMaxWorkingSidePx) {
    const cv::Size halfSize = image.size() / 2;
    cv::resize(image(cv::Rect({}, halfSize * 2)), image, halfSize, 0, 0, cv::INTER_AREA);
  }
  cv::Mat smoothed;
  cv::GaussianBlur(image, smoothed, {3, 3}, 0, 0, cv::BORDER_REPLICATE | cv::BORDER_ISOLATED);
  constexpr std::array kRotations{cv::ROTATE_90_CLOCKWISE, cv::ROTATE_180, cv::ROTATE_90_COUNTERCLOCKWISE};
  const int quarterTurnCount = frame.quarterTurnCount & 3;
  if (quarterTurnCount == 0) return smoothed;
  cv::Mat upright;
  cv::rotate(smoothed, upright, kRotations[quarterTurnCount - 1]);
  return upright;
}

bool isUsable(const LumaFrame& frame) {
  constexpr int kMaxAspectRatio = 4;
  const auto [shortSide, longSide] = std::minmax(frame.width, frame.height);
  return frame.pixels != nullptr && shortSide >= kMinFrameSidePx && longSide <= kMaxAspectRatio * shortSide &&
         frame.rowStrideBytes >= static_cast<std::size_t>(frame.width);
}

}  // namespace

class TranslationTracker::Implementation {
 public:
  TranslationSample trackFrame(const LumaFrame& frame) {
    const std::optional<FramePlacement> placement =
        isUsable(frame) ? trackImage(createWorkingImage(frame)) : std::nullopt;
    velocity_ = placement && isTracking_ ? placement->center - placement_.center : 0;
    isTracking_ = placement.has_value();
    placement_ = placement.value_or(placement_);
    return {isTracking_, placement_.center.real(), placement_.center.imag(), 1 / std::abs(placement_.axis)};
  }

 private:
  struct Keyframe {
    FramePlacement placement;
    AlignmentTemplate alignmentTemplate;
    ShiftSignature signature;
  };

  std::optional<FramePlacement> trackImage(const cv::Mat& image) {
    heightInWidths_ = static_cast<double>(image.rows) / image.cols;
    const AlignmentPyramid pyramid = buildAlignmentPyramid(image);
    if (keyframes_.empty()) {
      addKeyframe({}, image, pyramid);
      return keyframes_.empty() ? std::nullopt : std::optional(FramePlacement());
    }
    const FramePlacement prediction{placement_.center + velocity_, placement_.axis};
    std::optional<FramePlacement> placement =
        alignFrame(pyramid, findNearestKeyframe(prediction), prediction);
    if (!placement) placement = searchKeyframes(image, pyramid);
    if (placement && measureDistance(findNearestKeyframe(*placement), *placement) > kKeyframeSpacing) {
      addKeyframe(*placement, image, pyramid);
    }
    return placement;
  }

  static std::optional<FramePlacement> alignFrame(const AlignmentPyramid& pyramid, const Keyframe& keyframe,
                                                  const FramePlacement& guess) {
    const std::optional<cv::Matx33d> keyframeToFrame =
        alignToTemplate(keyframe.alignmentTemplate, pyramid,
                        convertToHomography(composePlacements(invertPlacement(guess), keyframe.placement)));
    if (!keyframeToFrame) return std::nullopt;
    const FramePlacement relative = locateInKeyframe(*keyframeToFrame);
    const bool isPlausible = std::abs(std::log(std::abs(relative.axis))) < std::log(kMaxScaleRatio);
    return isPlausible ? std::optional(composePlacements(keyframe.placement, relative)) : std::nullopt;
  }

  // Tries the nearest keyframe and a few others in turn, so that the cost of a frame is bounded.
  std::optional<FramePlacement> searchKeyframes(const cv::Mat& image, const AlignmentPyramid& pyramid) {
    const ShiftSignature signature = createShiftSignature(image);
    const Keyframe* best = &findNearestKeyframe(placement_);
    ShiftEstimate bestEstimate = estimateShift(best->signature, signature);
    const std::size_t otherCount = isTracking_ ? 0 : std::min(kRecoveryKeyframeCount, keyframes_.size());
    for (std::size_t count = 0; count < otherCount; ++count) {
      const Keyframe& keyframe = keyframes_[searchCursor_++ % keyframes_.size()];
      const ShiftEstimate estimate = estimateShift(keyframe.signature, signature);
      if (estimate.confidence > bestEstimate.confidence) {
        best = &keyframe;
        bestEstimate = estimate;
      }
    }
    const Complex shift(bestEstimate.shift.x, bestEstimate.shift.y * heightInWidths_);
    return alignFrame(pyramid, *best, composePlacements(best->placement, {shift}));
  }

  // The largest of the shifts in frame widths and heights, and the change of scale and angle.
  double measureDistance(const Keyframe& keyframe, const FramePlacement& placement) const {
    const FramePlacement relative = composePlacements(invertPlacement(keyframe.placement), placement);
    return std::max({std::abs(relative.center.real()), std::abs(relative.center.imag()) / heightInWidths_,
                     std::abs(relative.axis - 1.0)});
  }

  const Keyframe& findNearestKeyframe(const FramePlacement& placement) const {
    return *std::min_element(keyframes_.begin(), keyframes_.end(),
                             [&](const auto& first, const auto& second) {
                               return measureDistance(first, placement) < measureDistance(second, placement);
                             });
  }

  void addKeyframe(const FramePlacement& placement, const cv::Mat& image, const AlignmentPyramid& pyramid) {
    std::optional<AlignmentTemplate> alignmentTemplate = buildAlignmentTemplate(pyramid);
    if (!alignmentTemplate) return;
    if (keyframes_.size() == kMaxKeyframeCount) keyframes_.pop_front();
    keyframes_.push_back({placement, std::move(*alignmentTemplate), createShiftSignature(image)});
  }

  std::deque<Keyframe> keyframes_;
  std::size_t searchCursor_ = 0;
  double heightInWidths_ = 1;
  bool isTracking_ = false;
  FramePlacement placement_;
  // In widths of the first frame, per frame.
  Complex velocity_;
};

TranslationTracker::TranslationTracker() { reset(); }

TranslationTracker::~TranslationTracker() = default;

TranslationSample TranslationTracker::trackFrame(const LumaFrame& frame) {
  return implementation_->trackFrame(frame);
}

void TranslationTracker::reset() { implementation_ = std::make_unique<Implementation>(); }

}  // namespace cyclora

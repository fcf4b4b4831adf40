#include "registration/patch_matching.hpp"

#include <algorithm>
#include <cmath>
#include <opencv2/imgproc.hpp>

#include "registration/camera_overlap.hpp"
#include "registration/patch_alignment.hpp"
#include "registration/sampling.hpp"

namespace cyclora {
namespace {

constexpr int kMinLevelSidePx = 40;
constexpr int kAnchorCellsPerLongSide = 44;
// Anchors are selected in level 1, where a patch is half as wide.
constexpr int kAnchorWindowPx = kPatchSidePx / 2 - 1;
constexpr int kMinCellSidePx = 6;
// Rails and wires have no corners, yet show every step at a seam, so edges score too.
constexpr float kEdgeScoreShare = 0.02F;
// Mean squared gradient, in gray levels per pixel.
constexpr float kMinAnchorScore = 0.15F;
constexpr double kMaxSearchRadiusPx = 7;
constexpr double kMinCorrelation = 0.75;
// A patch that fits this well next to its prediction needs no search.
constexpr double kCertainCorrelation = 0.88;
constexpr double kCertainDistancePx = 1.5;

constexpr std::size_t kNeighborPatchCount = 7;
constexpr int kMinSupportingNeighborCount = 2;
constexpr double kSupportTolerancePx = 1.5;
constexpr double kSupportToleranceShare = 0.2;

struct Prediction {
  cv::Point2f anchor;
  LocalTransfer transfer;
};

struct LocatedPatch {
  PointMatch match;
  // From the predicted position, in reference pixels.
  cv::Point2f displacement;
};

cv::Mat1f scoreAnchors(const cv::Mat1b& image) {
  cv::Mat1f gradientX;
  cv::Mat1f gradientY;
  cv::Sobel(image, gradientX, CV_32F, 1, 0, 1, 0.5);
  cv::Sobel(image, gradientY, CV_32F, 0, 1, 1, 0.5);
  const auto averageProduct = [](const cv::Mat1f& first, const cv::Mat1f& second) {
    cv::Mat1f average;
    cv::GaussianBlur(first.mul(second), average, {kAnchorWindowPx, kAnchorWindowPx}, kAnchorWindowPx / 3.0);
    return average;
  };
  const cv::Mat1f xx = averageProduct(gradientX, gradientX);
  const cv::Mat1f xy = averageProduct(gradientX, gradientY);
  const cv::Mat1f yy = averageProduct(gradientY, gradientY);
  cv::Mat1f scores(image.size());
  for (int y = 0; y < image.rows; ++y) {
    const float *rowXx = xx[y], *rowXy = xy[y], *rowYy = yy[y];
    float* rowScores = scores[y];
    for (int x = 0, width = image.cols; x < width; ++x) {
      const float trace = rowXx[x] + rowYy[x];
      rowScores[x] = (rowXx[x] * rowYy[x] - rowXy[x] * rowXy[x]) / (trace + 1e-3F) + kEdgeScoreShare * trace;
    }
  }
  return scores;
}

std::vector<Prediction> predictAnchors(const PatchFrame& source, const PatchFrame& target,
                                       std::vector<cv::Point2f> anchors, std::size_t maxCount) {
  const auto isInside = [](const PatchFrame& frame, cv::Point2d pixel) {
    return measureBorderDistancePx(frame.camera, pixel) >
           (kPatchSidePx / 2.0 + 2) * frame.pyramid.grid.reduction;
  };
  std::erase_if(anchors, [&](cv::Point2f anchor) {
    const std::optional<cv::Point2d> pixel = transferPixel(source.camera, target.camera, anchor);
    return !pixel || !isInside(source, anchor) || !isInside(target, *pixel);
  });
  std::vector<Prediction> predictions;
  for (const cv::Point2f anchor : sampleEvenly(anchors, maxCount)) {
    const std::optional<LocalTransfer> transfer = linearizeTransfer(source.camera, target.camera, anchor);
    if (transfer && cv::determinant(transfer->jacobian) > 0) predictions.push_back({anchor, *transfer});
  }
  return predictions;
}

int clampLevel(const GrayPyramid& pyramid, double level) {
  return std::clamp(static_cast<int>(std::lround(level)), 0, static_cast<int>(pyramid.levels.size()) - 1);
}

// Follows one anchor from a coarse level of the target to the finest that the source resolves.
class PatchTracker {
 public:
  PatchTracker(const GrayPyramid& source, const GrayPyramid& target, const Prediction& prediction)
      : source_(source),
        target_(target),
        anchor_(source.grid.convertToProxy(prediction.anchor)),
        predicted_(target.grid.convertToProxy(prediction.transfer.pixel)),
        targetToSource_(prediction.transfer.jacobian.inv() * (target.grid.reduction / source.grid.reduction)),
        sourceLevelOffset_(std::log2(cv::determinant(targetToSource_)) / 2),
        finestLevel_(clampLevel(target, -sourceLevelOffset_ - 0.25)) {}

  // `searchRadiusPx` and the result's centre are in pixels of the target's level 0.
  std::optional<PatchFit> locatePatch(double searchRadiusPx) const {
    const std::optional<PatchFit> directFit = alignAtLevel(finestLevel_, predicted_);
    if (directFit && directFit->correlation >= kCertainCorrelation &&
        cv::norm(directFit->center - predicted_) < kCertainDistancePx) {
      return directFit;
    }
    const std::optional<PatchFit> searchedFit = searchLevels(searchRadiusPx);
    return !searchedFit || (directFit && directFit->correlation >= searchedFit->correlation) ? directFit
                                                                                             : searchedFit;
  }

 private:
  PatchSource getPatchSource(int level) const {
    const int sourceLevel = clampLevel(source_, level + sourceLevelOffset_ - 0.25);
    return {source_.levels[sourceLevel], anchor_ / (1 << sourceLevel),
            targetToSource_ * std::exp2(level - sourceLevel)};
  }

  std::optional<PatchFit> alignAtLevel(int level, cv::Point2d center) const {
    std::optional<PatchFit> fit =
        alignPatch(getPatchSource(level), target_.levels[level], center / (1 << level));
    if (fit) fit->center *= 1 << level;
    return fit;
  }

  std::optional<PatchFit> searchLevels(double searchRadiusPx) const {
    const int searchLevel = std::max(
        finestLevel_, clampLevel(target_, std::ceil(std::log2(searchRadiusPx / kMaxSearchRadiusPx))));
    const int scale = 1 << searchLevel;
    cv::Point2d center = scale * searchPatch(getPatchSource(searchLevel), target_.levels[searchLevel],
                                             predicted_ / scale, cvCeil(searchRadiusPx / scale));
    for (int level = searchLevel - 1; level > finestLevel_; --level) {
      if (const std::optional<PatchFit> fit = alignAtLevel(level, center)) center = fit->center;
    }
    return alignAtLevel(finestLevel_, center);
  }

  const GrayPyramid& source_;
  const GrayPyramid& target_;
  cv::Point2d anchor_;
  cv::Point2d predicted_;
  cv::Matx22d targetToSource_;
  double sourceLevelOffset_;
  int finestLevel_;
};

// Parallax moves neighbours together, while a false fit stands alone.
bool isSupportedByNeighbors(const LocatedPatch& patch, const std::vector<LocatedPatch>& patches) {
  std::vector<std::pair<float, const LocatedPatch*>> neighbors;
  for (const LocatedPatch& other : patches) {
    const cv::Point2f offset = other.match.source - patch.match.source;
    if (&other != &patch) neighbors.emplace_back(offset.dot(offset), &other);
  }
  const auto end = neighbors.begin() + std::min(neighbors.size(), kNeighborPatchCount);
  std::partial_sort(neighbors.begin(), end, neighbors.end());
  const double tolerancePx = kSupportTolerancePx + kSupportToleranceShare * cv::norm(patch.displacement);
  const auto measureAcross = [](const cv::Matx22f& weight, cv::Point2f difference) {
    return cv::norm(weight * difference) / cv::norm(weight);
  };
  return std::count_if(neighbors.begin(), end, [&](const auto& neighbor) {
           const cv::Point2f difference = neighbor.second->displacement - patch.displacement;
           return measureAcross(patch.match.weight, difference) < tolerancePx;
         }) >= kMinSupportingNeighborCount;
}

}  // namespace

GrayPyramid loadGrayPyramid(const SourceFrame& frame) {
  const Proxy proxy = loadProxy(frame.grayProxyPath);
  GrayPyramid pyramid{{proxy.image}, proxy.grid};
  while (std::min(pyramid.levels.back().cols, pyramid.levels.back().rows) >= 2 * kMinLevelSidePx) {
    cv::Mat1b level;
    cv::pyrDown(pyramid.levels.back(), level);
    pyramid.levels.push_back(level);
  }
  return pyramid;
}

std::vector<cv::Point2f> selectAnchors(const GrayPyramid& pyramid) {
  const int level = clampLevel(pyramid, 1);
  const cv::Mat1f scores = scoreAnchors(pyramid.levels[level]);
  const int cellSide = std::max(kMinCellSidePx, std::max(scores.cols, scores.rows) / kAnchorCellsPerLongSide);
  const int margin = kAnchorWindowPx - 2;
  const cv::Rect interior(margin, margin, scores.cols - 2 * margin, scores.rows - 2 * margin);
  std::vector<cv::Point2f> anchors;
  for (int top = interior.y; top < interior.br().y; top += cellSide) {
    for (int left = interior.x; left < interior.br().x; left += cellSide) {
      const cv::Rect cell = cv::Rect(left, top, cellSide, cellSide) & interior;
      double score = 0;
      cv::Point best;
      cv::minMaxLoc(scores(cell), nullptr, &score, nullptr, &best);
      if (score >= kMinAnchorScore)
        anchors.push_back(pyramid.grid.convertToFrame((cell.tl() + best) * (1 << level)));
    }
  }
  return anchors;
}

PatchMatching matchPatches(const PatchFrame& source, const PatchFrame& target,
                           const std::vector<cv::Point2f>& anchors, const PatchMatchingOptions& options) {
  const std::vector<Prediction> predictions = predictAnchors(source, target, anchors, options.maxAnchorCount);
  const double referenceScale = getReferenceScale(target.camera.size);
  const double searchRadiusPx = options.searchRadiusPx / (referenceScale * target.pyramid.grid.reduction);
  std::vector<LocatedPatch> patches;
  for (const Prediction& prediction : predictions) {
    const std::optional<PatchFit> fit =
        PatchTracker(source.pyramid, target.pyramid, prediction).locatePatch(searchRadiusPx);
    if (!fit || fit->correlation < kMinCorrelation) continue;
    const cv::Point2d pixel = target.pyramid.grid.convertToFrame(fit->center);
    if (measureBorderDistancePx(target.camera, pixel) < kPatchSidePx / 2.0 * target.pyramid.grid.reduction)
      continue;
    patches.push_back(
        {{prediction.anchor, pixel, fit->weight}, (pixel - prediction.transfer.pixel) * referenceScale});
  }

  PatchMatching matching{.triedCount = predictions.size()};
  for (const LocatedPatch& patch : patches) {
    if (isSupportedByNeighbors(patch, patches)) matching.matches.push_back(patch.match);
  }
  return matching;
}

}  // namespace cyclora

#include "analysis/frame_selection.hpp"

#include <algorithm>
#include <cmath>
#include <functional>
#include <limits>
#include <optional>

namespace cyclora {
namespace {

// Distances are in frame sizes.
constexpr double kMinStep = 0.3;
constexpr double kMaxStep = 0.5;
// The ends of a pan get a frame of their own if it adds this much.
constexpr double kMinEndStep = 0.12;
// An end frame is optional, so it must have this share of the other frames' sharpness.
constexpr double kMinEndSharpnessRatio = 0.2;

class FrameSelector {
 public:
  explicit FrameSelector(const std::vector<CandidateFrame>& candidates)
      : candidates_(candidates), distances_(candidates.size(), std::numeric_limits<double>::infinity()) {}

  std::vector<int> select() {
    keepFrame(chooseFirstFrame());
    followPan();
    coverEnds();
    std::sort(keptIndices_.begin(), keptIndices_.end());
    return keptIndices_;
  }

 private:
  int getCount() const { return static_cast<int>(candidates_.size()); }

  double measureDistance(int first, int second) const {
    return cv::norm(candidates_[first].position - candidates_[second].position);
  }

  std::optional<int> findSharpest(int endIndex, const std::function<bool(int)>& isEligible) const {
    std::optional<int> best;
    for (int index = 0; index < endIndex; ++index) {
      if (isEligible(index) && (!best || candidates_[index].sharpness > candidates_[*best].sharpness))
        best = index;
    }
    return best;
  }

  int findSharpestNear(int target, double radius) const {
    return findSharpest(getCount(), [&](int index) { return measureDistance(index, target) <= radius; })
        .value_or(target);
  }

  // Pressing the record button shakes the phone, so a badly blurred start is skipped.
  int chooseFirstFrame() const {
    const int early = findSharpestNear(0, kMinEndStep);
    const int late = findSharpestNear(0, kMinStep);
    return candidates_[early].sharpness >= kMinEndSharpnessRatio * candidates_[late].sharpness ? early : late;
  }

  void keepFrame(int frameIndex) {
    keptIndices_.push_back(frameIndex);
    for (int index = 0; index < getCount(); ++index) {
      distances_[index] = std::min(distances_[index], measureDistance(index, frameIndex));
    }
  }

  // Whenever the view leaves the kept frames, keeps the sharpest frame on its way out.
  void followPan() {
    for (int current = 0; current < getCount(); ++current) {
      while (distances_[current] > kMaxStep) {
        const auto bridgesGap = [&](int index) {
          return distances_[index] >= kMinStep && measureDistance(index, current) <= kMaxStep;
        };
        keepFrame(findSharpest(current, bridgesGap).value_or(current));
      }
    }
  }

  // Adds the views that reach furthest beyond the kept frames to the right, left, bottom and top.
  void coverEnds() {
    const double minSharpness = kMinEndSharpnessRatio * findMedianSharpness();
    for (const cv::Point2d direction : {cv::Point2d(1, 0), {-1, 0}, {0, 1}, {0, -1}}) {
      const auto measureReach = [&](int index) { return candidates_[index].position.dot(direction); };
      int end = keptIndices_.front();
      for (const int index : keptIndices_) end = measureReach(index) > measureReach(end) ? index : end;
      const double keptReach = measureReach(end);
      for (int index = 0; index < getCount(); ++index) {
        if (measureReach(index) > measureReach(end) && candidates_[index].sharpness >= minSharpness)
          end = index;
      }
      if (measureReach(end) - keptReach >= kMinEndStep) keepFrame(findSharpestNear(end, kMinEndStep / 2));
    }
  }

  double findMedianSharpness() const {
    std::vector<double> values;
    for (const int index : keptIndices_) values.push_back(candidates_[index].sharpness);
    std::sort(values.begin(), values.end());
    return values[values.size() / 2];
  }

  const std::vector<CandidateFrame>& candidates_;
  // From each candidate to the nearest kept frame.
  std::vector<double> distances_;
  std::vector<int> keptIndices_;
};

}  // namespace

std::vector<int> selectFrames(const std::vector<CandidateFrame>& candidates) {
  return candidates.empty() ? std::vector<int>() : FrameSelector(candidates).select();
}

}  // namespace cyclora

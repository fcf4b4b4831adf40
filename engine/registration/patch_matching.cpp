#include "registration/patch_matching.hpp"

#include <algorithm>
#include <cmath>

#include "registration/camera_overlap.hpp"
#include "registration/patch_alignment.hpp"
#include "registration/sampling.hpp"

namespace cyclora {
namespace {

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

std::vector<Prediction> predictAnchors(const PatchFrame& source, const PatchFrame& target,
                                       std::vector<cv::Point2f> anchors, std::size_t maxCount) {
  const auto isInside = [](const PatchFrame& frame, cv::Point2d pixel) {
    return measureBorderDistancePx(frame.camera, pixel) >
           (kPatchSidePx / 2.0 + 2) * frame.pyramid.grid.reduction;
  };
  // The parallax grids are slow to evaluate, and hardly move the overlap's outline.
  FrameCamera sourceLens = source.camera;
  FrameCamera targetLens = target.camera;
  sourceLens.parallaxGrid = targetLens.parallaxGrid = cv::Mat2f();
  std::erase_if(anchors, [&](cv::Point2f anchor) {
    const std::optional<cv::Point2d> pixel = transferPixel(sourceLens, targetLens, anchor);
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
    const PatchAligner finestAligner(samplePatch(finestLevel_));
    const std::optional<PatchFit> directFit = alignAtLevel(finestAligner, finestLevel_, predicted_);
    if (directFit && directFit->correlation >= kCertainCorrelation &&
        cv::norm(directFit->center - predicted_) < kCertainDistancePx) {
      return directFit;
    }
    const std::optional<PatchFit> searchedFit =
        alignAtLevel(finestAligner, finestLevel_, searchCoarserLevels(searchRadiusPx));
    return !searchedFit || (directFit && directFit->correlation >= searchedFit->correlation) ? directFit
                                                                                             : searchedFit;
  }

 private:
  // Returns what the source predicts for a patch of the target's `level`.
  BorderedPatch samplePatch(int level) const {
    const int sourceLevel = clampLevel(source_, level + sourceLevelOffset_ - 0.25);
    return {source_.levels[sourceLevel], anchor_ / (1 << sourceLevel),
            targetToSource_ * std::exp2(level - sourceLevel)};
  }

  std::optional<PatchFit> alignAtLevel(const PatchAligner& aligner, int level, cv::Point2d center) const {
    std::optional<PatchFit> fit = aligner.alignTo(target_.levels[level], center / (1 << level));
    if (fit) fit->center *= 1 << level;
    return fit;
  }

  cv::Point2d searchCoarserLevels(double searchRadiusPx) const {
    const int searchLevel = std::max(
        finestLevel_, clampLevel(target_, std::ceil(std::log2(searchRadiusPx / kMaxSearchRadiusPx))));
    const int scale = 1 << searchLevel;
    cv::Point2d center = scale * searchPatch(samplePatch(searchLevel), target_.levels[searchLevel],
                                             predicted_ / scale, cvCeil(searchRadiusPx / scale));
    for (int level = searchLevel - 1; level > finestLevel_; --level) {
      const std::optional<PatchFit> fit = alignAtLevel(PatchAligner(samplePatch(level)), level, center);
      if (fit) center = fit->center;
    }
    return center;
  }

  const GrayPyramid& source_;
  const GrayPyramid& target_;
  cv::Point2d anchor_;
  cv::Point2d predicted_;
  cv::Matx22d targetToSource_;
  double sourceLevelOffset_;
  int finestLevel_;
};

// Returns the squared distances and indices of the patches nearest to patch `index`. `patches` ascend in y.
std::vector<std::pair<float, int>> findNearestPatches(const std::vector<LocatedPatch>& patches, int index) {
  std::vector<std::pair<float, int>> nearest;
  nearest.reserve(kNeighborPatchCount + 1);
  for (const int step : {-1, 1}) {
    for (int other = index + step; other >= 0 && other < std::ssize(patches); other += step) {
      const cv::Point2f offset = patches[other].match.source - patches[index].match.source;
      const float maxSquaredDistance =
          nearest.size() < kNeighborPatchCount ? HUGE_VALF : nearest.back().first;
      if (offset.y * offset.y >= maxSquaredDistance) break;
      const std::pair candidate(offset.dot(offset), other);
      if (candidate.first >= maxSquaredDistance) continue;
      nearest.insert(std::upper_bound(nearest.begin(), nearest.end(), candidate), candidate);
      if (nearest.size() > kNeighborPatchCount) nearest.pop_back();
    }
  }
  return nearest;
}

// Parallax moves neighbours together, while a false fit stands alone.
bool isSupportedByNeighbors(const std::vector<LocatedPatch>& patches, int index) {
  const LocatedPatch& patch = patches[index];
  const std::vector<std::pair<float, int>> neighbors = findNearestPatches(patches, index);
  const double tolerancePx = kSupportTolerancePx + kSupportToleranceShare * cv::norm(patch.displacement);
  const auto measureAcross = [](const cv::Matx22f& weight, cv::Point2f difference) {
    return cv::norm(weight * difference) / cv::norm(weight);
  };
  return std::count_if(neighbors.begin(), neighbors.end(), [&](const auto& neighbor) {
           const cv::Point2f difference = patches[neighbor.second].displacement - patch.displacement;
           return measureAcross(patch.match.weight, difference) < tolerancePx;
         }) >= kMinSupportingNeighborCount;
}

}  // namespace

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

  std::stable_sort(patches.begin(), patches.end(), [](const LocatedPatch& first, const LocatedPatch& second) {
    return first.match.source.y < second.match.source.y;
  });
  PatchMatching matching{.triedCount = predictions.size()};
  for (int index = 0; index < std::ssize(patches); ++index) {
    if (isSupportedByNeighbors(patches, index)) matching.matches.push_back(patches[index].match);
  }
  return matching;
}

}  // namespace cyclora

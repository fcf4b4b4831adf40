#include "registration/refinement.hpp"

#include <algorithm>

#include "core/parallel.hpp"
#include "registration/anchor_selection.hpp"
#include "registration/parallax_grid.hpp"
#include "registration/patch_matching.hpp"
#include "registration/sampling.hpp"

namespace cyclora {
namespace {

// Lengths are in reference pixels.
constexpr std::size_t kRefinedNeighborCount = 7;
constexpr double kSearchRadiusPx = 28;
// Shared among the pairs, so that small sets get dense matches and large ones stay fast.
constexpr std::size_t kModelAnchorBudget = 4'000;
constexpr std::size_t kGridAnchorBudget = 11'000;
constexpr std::size_t kMinAnchorsPerDirection = 30;
constexpr std::size_t kMaxAnchorsPerDirection = 600;
constexpr std::size_t kMinMatchCount = 8;
// An overlap that no feature confirmed counts only if this share of its anchors is found.
constexpr double kMinFoundShare = 0.3;
constexpr float kFeatureMatchWeight = 0.3F;
constexpr double kMinMatchErrorPx = 0.03;
constexpr int kMaxAdjustmentCount = 3;
// k2 and the axis offset blur the focal length, so they must lower the error by this factor to be kept.
constexpr double kFullLensErrorRatio = 0.93;
// With fewer views they would only fit parallax.
constexpr std::size_t kMinFullLensViewCount = 8;
constexpr double kPoorAlignmentErrorPx = 2.5;
constexpr std::size_t kMinTexturedAnchorCount = 60;

struct MeasuredOverlap {
  IndexPair frameIndices;
  // From the first frame to the second, and back.
  std::array<PatchMatching, 2> directions;
};

class OverlapMatcher {
 public:
  OverlapMatcher(const CameraSolution& solution, const SourceFrames& frames, const JobContext& context)
      : frames_(frames) {
    std::vector<int> frameIndices;
    for (const auto& entry : solution.views) {
      frameIndices.push_back(entry.first);
      anchors_[entry.first] = {};
    }
    runInParallel(context, static_cast<int>(frameIndices.size()), [&](int item) {
      anchors_.at(frameIndices[item]) =
          selectAnchors(mapGrayPyramid(frames[frameIndices[item]].grayPyramidPath));
    });
    for (const FramePair& pair : solution.pairs) featurePairs_[{pair.sourceIndex, pair.targetIndex}] = pair;
  }

  // Returns the patch matches of every overlap of `cameras`, or its feature matches where patches fail.
  std::vector<FramePair> matchOverlaps(const FrameCameras& cameras, std::size_t anchorBudget,
                                       const JobContext& context) {
    overlaps_.clear();
    for (const IndexPair& frameIndices : listOverlaps(cameras)) overlaps_.push_back({frameIndices});
    const PatchMatchingOptions options{std::clamp(anchorBudget / (2 * overlaps_.size() + 1),
                                                  kMinAnchorsPerDirection, kMaxAnchorsPerDirection),
                                       kSearchRadiusPx};
    runInParallel(context, 2 * static_cast<int>(overlaps_.size()),
                  [&](int item) { measureDirection(overlaps_[item / 2], item % 2, cameras, options); },
                  {.reportsProgress = true});
    std::vector<FramePair> pairs;
    for (const MeasuredOverlap& overlap : overlaps_) appendPairs(overlap, pairs);
    return pairs;
  }

  // Counts the anchors that the last matchOverlaps looked for, in both directions.
  std::map<int, std::size_t> countTriedAnchors() const {
    std::map<int, std::size_t> counts;
    for (const auto& [frameIndices, directions] : overlaps_) {
      const std::size_t sharedCount = 2 * std::min(directions[0].triedCount, directions[1].triedCount);
      counts[frameIndices.first] += sharedCount;
      counts[frameIndices.second] += sharedCount;
    }
    return counts;
  }

 private:
  // The feature pairs keep the frames connected where the largest overlaps alone form clusters.
  std::set<IndexPair> listOverlaps(const FrameCameras& cameras) const {
    std::set<IndexPair> overlaps = findOverlappingPairs(cameras, kRefinedNeighborCount);
    for (const auto& entry : featurePairs_) overlaps.insert(entry.first);
    return overlaps;
  }

  void measureDirection(MeasuredOverlap& overlap, int direction, const FrameCameras& cameras,
                        const PatchMatchingOptions& options) const {
    auto [sourceIndex, targetIndex] = overlap.frameIndices;
    if (direction == 1) std::swap(sourceIndex, targetIndex);
    if (anchors_.at(sourceIndex).empty() || anchors_.at(targetIndex).empty()) return;
    const GrayPyramid source = mapGrayPyramid(frames_[sourceIndex].grayPyramidPath);
    const GrayPyramid target = mapGrayPyramid(frames_[targetIndex].grayPyramidPath);
    overlap.directions[direction] =
        matchPatches({source, cameras.at(sourceIndex)}, {target, cameras.at(targetIndex)},
                     anchors_.at(sourceIndex), options);
  }

  void appendPairs(const MeasuredOverlap& overlap, std::vector<FramePair>& pairs) const {
    const auto& [forward, backward] = overlap.directions;
    const auto [firstIndex, secondIndex] = overlap.frameIndices;
    const auto featurePair = featurePairs_.find(overlap.frameIndices);
    const bool isConfirmed = featurePair != featurePairs_.end();
    const std::size_t matchCount = forward.matches.size() + backward.matches.size();
    const bool isMostlyFound = matchCount >= kMinMatchCount &&
                               matchCount >= kMinFoundShare * (forward.triedCount + backward.triedCount);
    if (isMostlyFound || isConfirmed) {
      if (!forward.matches.empty()) pairs.push_back({firstIndex, secondIndex, forward.matches});
      if (!backward.matches.empty()) pairs.push_back({secondIndex, firstIndex, backward.matches});
    }
    if (!isMostlyFound && isConfirmed) {
      pairs.push_back(featurePair->second);
      for (PointMatch& match : pairs.back().matches) match.weight *= kFeatureMatchWeight;
    }
  }

  const SourceFrames& frames_;
  std::map<int, std::vector<cv::Point2f>> anchors_;
  std::map<IndexPair, FramePair> featurePairs_;
  std::vector<MeasuredOverlap> overlaps_;
};

void adjustLensesAndPoses(CameraSolution& solution, const JobContext& context) {
  adjustToPatches(solution, {}, context);
  if (solution.views.size() < kMinFullLensViewCount && getFirstLens(solution).type != LensType::Fisheye)
    return;
  const double errorPx = measureSolutionError(solution);
  CameraSolution fullSolution = solution;
  adjustBundle(fullSolution,
               {.matchErrorPx = std::max(errorPx, kMinMatchErrorPx), .lensFreedom = LensFreedom::Full},
               context);
  if (measureSolutionError(fullSolution) < kFullLensErrorRatio * errorPx) solution = std::move(fullSolution);
}

std::vector<int> findPoorlyAlignedFrames(const FrameCameras& cameras, const std::vector<FramePair>& pairs,
                                         const std::map<int, std::size_t>& triedCounts) {
  std::map<int, std::vector<double>> pairErrors;
  for (const FramePair& pair : pairs) {
    const double errorPx = measurePairError(cameras, pair);
    pairErrors[pair.sourceIndex].push_back(errorPx);
    pairErrors[pair.targetIndex].push_back(errorPx);
  }
  std::vector<int> frameIndices;
  for (const auto& [frameIndex, triedCount] : triedCounts) {
    const std::vector<double>& errors = pairErrors[frameIndex];
    if (errors.empty() ? triedCount >= kMinTexturedAnchorCount
                       : computeMedian(errors) > kPoorAlignmentErrorPx) {
      frameIndices.push_back(frameIndex);
    }
  }
  return frameIndices;
}

}  // namespace

void adjustToPatches(CameraSolution& solution, AdjustmentOptions options, const JobContext& context) {
  options.matchErrorPx = std::max(measureSolutionError(solution), kMinMatchErrorPx);
  for (int adjustment = 0; adjustment < kMaxAdjustmentCount; ++adjustment) {
    adjustBundle(solution, options, context);
    const double errorPx = std::max(measureSolutionError(solution), kMinMatchErrorPx);
    if (errorPx > options.matchErrorPx / 1.5) return;
    options.matchErrorPx = errorPx;
  }
}

Refinement refineSolution(CameraSolution& solution, const SourceFrames& frames, const JobContext& context) {
  OverlapMatcher matcher(solution, frames, context);
  solution.pairs = matcher.matchOverlaps(buildCameras(solution), kModelAnchorBudget,
                                         context.createSubtask(Stage::Aligning, 0, 0.5));
  if (!solution.pairs.empty()) adjustLensesAndPoses(solution, context);

  FrameCameras cameras = buildCameras(solution);
  if (hasParallax(cameras, solution.pairs)) {
    // The first grids bring near objects within the search radius of a second matching.
    FrameCameras guides = cameras;
    fitParallaxGrids(guides, solution.pairs, {}, context);
    solution.pairs =
        matcher.matchOverlaps(guides, kGridAnchorBudget, context.createSubtask(Stage::Aligning, 0.6, 0.9));
    fitParallaxGrids(cameras, solution.pairs, {}, context);
  }
  return {cameras, findPoorlyAlignedFrames(cameras, solution.pairs, matcher.countTriedAnchors())};
}

}  // namespace cyclora

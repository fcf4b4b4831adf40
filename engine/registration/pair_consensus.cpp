#include "registration/pair_consensus.hpp"

#include <algorithm>
#include <cmath>
#include <functional>

#include "registration/bundle_adjustment.hpp"
#include "registration/capture_pose_check.hpp"
#include "registration/initial_cameras.hpp"
#include "registration/sampling.hpp"

namespace cyclora {
namespace {

// All errors are a pair's median, in reference pixels.
constexpr double kFeatureErrorPx = 1.5;
// A pair within this error of the current solution joins it without a trial.
constexpr double kConsistentErrorPx = 30;
constexpr double kMinOutlierErrorPx = 12;
constexpr double kOutlierErrorRatio = 5;
// A wider gap is first narrowed by a search over the focal length, in this many steps each way.
constexpr double kMaxLoopGapPx = 400;
constexpr int kLoopFocalStepCount = 12;
constexpr double kLoopLogFocalStep = 0.035;
// With capture poses, in multiples of their tolerance.
constexpr double kMaxPosedLoopGap = 2.5;
constexpr int kMaxFailedTrialCount = 6;
constexpr int kMaxTrialCount = 12;
// Closing a true loop spreads a small error over its pairs; a false one strains them.
constexpr double kMaxLoopStrainRatio = 1.6;
constexpr double kMaxLoopStrainPx = 1;
// Each solve narrows the loss by this factor.
constexpr double kAnnealingFactor = 8;

// Starts with a loss wide enough for the worst pair, so that it is not written off as an outlier.
void adjustGradually(CameraSolution& solution, const JobContext& context) {
  const FrameCameras cameras = buildCameras(solution);
  double worstErrorPx = 0;
  for (const FramePair& pair : solution.pairs)
    worstErrorPx = std::max(worstErrorPx, measurePairError(cameras, pair));
  for (double errorPx = worstErrorPx / 2; errorPx > 2 * kFeatureErrorPx; errorPx /= kAnnealingFactor) {
    adjustBundle(solution,
                 {.matchErrorPx = kFeatureErrorPx, .outlierErrorPx = 2 * errorPx, .costTolerance = 0.02},
                 context);
  }
  adjustBundle(solution, {.matchErrorPx = kFeatureErrorPx}, context);
}

// Moves the pairs that satisfy `isSelected` from `from` to `to`, and returns whether there were any.
template <typename Predicate>
bool movePairs(std::vector<FramePair>& from, std::vector<FramePair>& to, Predicate isSelected) {
  const auto selected = std::stable_partition(from.begin(), from.end(), std::not_fn(isSelected));
  const bool hasMoved = selected != from.end();
  to.insert(to.end(), selected, from.end());
  from.erase(selected, from.end());
  return hasMoved;
}

void admitConsistentPairs(CameraSolution& solution, std::vector<FramePair>& pendingPairs,
                          const JobContext& context) {
  const FrameCameras cameras = buildCameras(solution);
  const auto isConsistent = [&](const FramePair& pair) {
    return measurePairError(cameras, pair) < kConsistentErrorPx;
  };
  if (movePairs(pendingPairs, solution.pairs, isConsistent)) adjustGradually(solution, context);
}

double getOutlierErrorPx(const CameraSolution& solution) {
  return std::max(kMinOutlierErrorPx, kOutlierErrorRatio * measureSolutionError(solution));
}

// Narrow overlaps leave the focal length, and so the angle that a chain spans, far off. Returns `solution`
// chained again with the focal length that brings the frames of `pair` closest.
CameraSolution narrowLoopGap(const CameraSolution& solution, const FramePair& pair) {
  CameraSolution best = solution;
  double bestGapPx = measurePairError(buildCameras(solution), pair);
  if (bestGapPx < kMaxLoopGapPx || solution.motionModel != MotionModel::Rotation || hasCapturePoses(solution))
    return best;
  for (int step = -kLoopFocalStepCount; step <= kLoopFocalStepCount; ++step) {
    CameraSolution scaled = solution;
    for (Lens& lens : scaled.lenses) lens.focalLength *= std::exp(step * kLoopLogFocalStep);
    chainViews(scaled);
    const double gapPx = measurePairError(buildCameras(scaled), pair);
    if (gapPx < bestGapPx) std::tie(bestGapPx, best) = std::pair(gapPx, std::move(scaled));
  }
  return best;
}

// Adds `pair` to `solution` if the solution can bend to it.
bool tryClosingLoop(CameraSolution& solution, const FramePair& pair, const JobContext& context) {
  CameraSolution trial = narrowLoopGap(solution, pair);
  const FrameCameras openCameras = buildCameras(trial);
  const double maxGapPx = hasCapturePoses(solution)
                              ? kMaxPosedLoopGap * getCapturePoseTolerancePx(openCameras.at(pair.targetIndex))
                              : kMaxLoopGapPx;
  if (measurePairError(openCameras, pair) > maxGapPx) return false;
  trial.pairs.push_back(pair);
  adjustGradually(trial, context);
  const FrameCameras cameras = buildCameras(trial);
  const auto measureUpperError = [&](const FrameCameras& pairCameras) {
    return computeQuantile(measureMatchErrors(pairCameras, solution.pairs), 0.8);
  };
  const double maxErrorPx =
      kMaxLoopStrainRatio * measureUpperError(buildCameras(solution)) + kMaxLoopStrainPx;
  if (measurePairError(cameras, pair) > getOutlierErrorPx(solution) ||
      measureUpperError(cameras) > maxErrorPx)
    return false;
  solution = std::move(trial);
  return true;
}

void closeLoops(CameraSolution& solution, std::vector<FramePair>& pendingPairs, const JobContext& context) {
  std::stable_sort(
      pendingPairs.begin(), pendingPairs.end(),
      [](const FramePair& first, const FramePair& second) { return first.strength > second.strength; });
  int failedCount = 0;
  for (int trialCount = 0;
       !pendingPairs.empty() && trialCount < kMaxTrialCount && failedCount < kMaxFailedTrialCount;
       ++trialCount) {
    const bool isClosed = tryClosingLoop(solution, pendingPairs.front(), context);
    pendingPairs.erase(pendingPairs.begin());
    if (isClosed) {
      admitConsistentPairs(solution, pendingPairs, context);
    } else {
      ++failedCount;
    }
  }
}

// A pair of the spanning tree may be a frame's only link, so it is allowed more parallax.
void removeOutlierPairs(CameraSolution& solution, const std::set<IndexPair>& treePairs,
                        const JobContext& context) {
  const FrameCameras cameras = buildCameras(solution);
  const double outlierErrorPx = std::min(getOutlierErrorPx(solution), kConsistentErrorPx);
  const auto removedCount = std::erase_if(solution.pairs, [&](const FramePair& pair) {
    const bool isInTree = treePairs.contains({pair.sourceIndex, pair.targetIndex});
    return measurePairError(cameras, pair) > (isInTree ? kConsistentErrorPx : outlierErrorPx);
  });
  if (removedCount > 0) adjustBundle(solution, {.matchErrorPx = kFeatureErrorPx}, context);
}

}  // namespace

void solveConsistentPairs(CameraSolution& solution, const JobContext& context) {
  const std::set<IndexPair> treePairs = chainViews(solution);
  const FrameCameras cameras = buildCameras(solution);
  const auto isUncertain = [&](const FramePair& pair) {
    const bool isPosed =
        solution.views.at(pair.sourceIndex).capturePose && solution.views.at(pair.targetIndex).capturePose;
    const double tolerancePx =
        isPosed ? getCapturePoseTolerancePx(cameras.at(pair.targetIndex)) : kConsistentErrorPx;
    return !treePairs.contains({pair.sourceIndex, pair.targetIndex}) &&
           measurePairError(cameras, pair) > tolerancePx;
  };
  std::vector<FramePair> pendingPairs;
  movePairs(solution.pairs, pendingPairs, isUncertain);
  adjustGradually(solution, context);
  admitConsistentPairs(solution, pendingPairs, context);
  closeLoops(solution, pendingPairs, context);
  removeOutlierPairs(solution, treePairs, context);
}

}  // namespace cyclora

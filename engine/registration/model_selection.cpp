#include "registration/model_selection.hpp"

#include <algorithm>
#include <cmath>

#include "registration/initial_cameras.hpp"
#include "registration/pair_consensus.hpp"
#include "registration/sampling.hpp"

namespace cyclora {
namespace {

// Fits are compared by measureFitError, in reference pixels. A rotation this good needs no alternative.
constexpr double kGoodFitErrorPx = 2.2;
constexpr double kMaxCountedErrorPx = 30;
// A rectilinear lens that needs this much barrel distortion, or fits this poorly, may be a fisheye.
constexpr double kFisheyeSuspectK1 = 0.08;
constexpr double kFisheyeSuspectErrorPx = 5;
constexpr double kFisheyeErrorRatio = 0.85;
// A rotation imitates a translation with an ever longer lens.
constexpr double kMaxFocalRatio = 1.8;
// A translation has twice the unknowns and fits any parallax a little better, so it must win clearly.
constexpr double kTranslationErrorRatio = 0.5;
constexpr double kLongLensTranslationErrorRatio = 1.3;
constexpr double kMinTranslationShare = 0.5;
constexpr double kMaxSurfaceTiltRad = convertToRadians(40);

// The geometric mean of the pairs' errors, including the pairs that the solve removed.
double measureFitError(const CameraSolution& solution, const std::vector<FramePair>& pairs) {
  const FrameCameras cameras = buildCameras(solution);
  double logSum = 0;
  for (const FramePair& pair : pairs)
    logSum += std::log(std::clamp(measurePairError(cameras, pair), 0.1, kMaxCountedErrorPx));
  return std::exp(logSum / static_cast<double>(std::max<std::size_t>(pairs.size(), 1)));
}

CameraSolution solveModel(CameraSolution solution, const std::vector<FramePair>& pairs,
                          const JobContext& context) {
  solution.pairs = pairs;
  if (solution.motionModel == MotionModel::Rotation) estimateFocalLengths(solution, context);
  solveConsistentPairs(solution, context);
  return solution;
}

CameraSolution solveRotation(const SourceFrames& frames, const std::vector<int>& frameIndices,
                             const std::vector<FramePair>& pairs, const JobContext& context) {
  CameraSolution start = createSolution(frames, frameIndices, MotionModel::Rotation);
  const CameraSolution solution = solveModel(start, pairs, context);
  const Lens& lens = getFirstLens(solution);
  const double errorPx = measureFitError(solution, pairs);
  const bool mayBeFisheye = lens.distortion[0] >= kFisheyeSuspectK1 ||
                            (!lens.isFocalLengthKnown && errorPx >= kFisheyeSuspectErrorPx);
  if (lens.type == LensType::Fisheye || !mayBeFisheye) return solution;

  for (Lens& startLens : start.lenses) startLens.type = LensType::Fisheye;
  const CameraSolution fisheye = solveModel(start, pairs, context);
  return measureFitError(fisheye, pairs) < kFisheyeErrorRatio * errorPx ? fisheye : solution;
}

bool hasImplausiblyLongLens(const CameraSolution& solution) {
  const Lens& lens = getFirstLens(solution);
  return lens.focalLength > lens.expectedFocalLength * kMaxFocalRatio &&
         (lens.isFocalLengthKnown || !showsPerspective(solution));
}

cv::Vec3d getOpticalAxis(const View& view) { return view.pose.worldToCamera.t() * cv::Vec3d(0, 0, 1); }

// Returns true if the cameras face the surface and step along it more than they turn.
bool isSlidingAlongSurface(const CameraSolution& solution) {
  std::vector<double> translationShares;
  for (const FramePair& pair : solution.pairs) {
    const View& source = solution.views.at(pair.sourceIndex);
    const View& target = solution.views.at(pair.targetIndex);
    const double step = cv::norm(source.pose.position - target.pose.position) / (1 - source.pose.position[2]);
    const double turn = cv::norm(getOpticalAxis(source) - getOpticalAxis(target));
    translationShares.push_back(step / (step + turn + 1e-9));
  }
  return computeMedian(translationShares) > kMinTranslationShare &&
         std::all_of(solution.views.begin(), solution.views.end(), [](const auto& entry) {
           return getOpticalAxis(entry.second)[2] > std::cos(kMaxSurfaceTiltRad);
         });
}

}  // namespace

CameraSolution solveBestModel(const SourceFrames& frames, const std::vector<int>& frameIndices,
                              const std::vector<FramePair>& pairs, const JobContext& context) {
  const auto solveTranslation = [&] {
    return solveModel(createSolution(frames, frameIndices, MotionModel::Translation), pairs, context);
  };
  if (frameIndices.size() == 1) {
    // A lone bracket stays a flat photo, which a circular fisheye's view cannot be.
    const bool isCircular = frames[frameIndices.front()].imageCircleRadiusPx.has_value();
    return createSolution(frames, frameIndices,
                          isCircular ? MotionModel::Rotation : MotionModel::Translation);
  }
  if (getCaptureMotionModel(frames, frameIndices) == MotionModel::Translation) return solveTranslation();

  const CameraSolution rotation = solveRotation(frames, frameIndices, pairs, context);
  const double rotationErrorPx = measureFitError(rotation, pairs);
  const bool hasLongLens = hasImplausiblyLongLens(rotation);
  if (hasCapturePoses(rotation) || (!hasLongLens && rotationErrorPx < kGoodFitErrorPx)) return rotation;

  const CameraSolution translation = solveTranslation();
  const double maxErrorPx =
      rotationErrorPx * (hasLongLens ? kLongLensTranslationErrorRatio : kTranslationErrorRatio);
  // A plane cannot close a ring, so it would lose the closing pair.
  const bool keepsAllPairs = translation.pairs.size() >= rotation.pairs.size();
  return keepsAllPairs && isSlidingAlongSurface(translation) &&
                 measureFitError(translation, pairs) < maxErrorPx
             ? translation
             : rotation;
}

}  // namespace cyclora

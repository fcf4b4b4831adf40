#include "registration/bundle_adjustment.hpp"

#include <ceres/autodiff_cost_function.h>
#include <ceres/loss_function.h>
#include <ceres/manifold.h>
#include <ceres/normal_prior.h>
#include <ceres/problem.h>
#include <ceres/solver.h>

#include "registration/bundle_costs.hpp"

namespace cyclora {
namespace {

constexpr int kMaxIterationCount = 30;
// In multiples of the typical match error.
constexpr double kLossScale = 2.5;
// The matches of a pair err together, through parallax and an imperfect lens model, so against the priors
// an average pair weighs as much as this many independent measurements.
constexpr double kIndependentMatchCount = 3;

constexpr double kDegree = convertToRadians(1);
constexpr double kUnconstrained = 1e3;
constexpr double kGauge = 0.1;
constexpr PoseDeviations kGaugeDeviations{kGauge, kGauge, kGauge, kGauge, kGauge, kGauge};
// Gravity fixes the tilt, while the yaw drifts.
constexpr PoseDeviations kSensorDeviations{kDegree, 20 * kDegree, kDegree, 1, 1, 1};
constexpr PoseDeviations kSensorDriftDeviations{kDegree / 2, kDegree / 2, kDegree / 2, 1, 1, 1};
// Cameras face the surface from one distance; without this prior a long mosaic bends and tapers.
constexpr PoseDeviations kFrontalDeviations{3 * kDegree,    3 * kDegree,    kUnconstrained,
                                            kUnconstrained, kUnconstrained, 0.03};
constexpr PoseDeviations kTrackerDeviations{kUnconstrained, kUnconstrained, 3 * kDegree, 1, 1,
                                            kUnconstrained};
constexpr PoseDeviations kTrackerDriftDeviations{kUnconstrained, kUnconstrained, 3 * kDegree,
                                                 0.05,           0.05,           kUnconstrained};

constexpr double kKnownLogFocalDeviation = 0.025;
constexpr double kUnknownLogFocalDeviation = 0.5;
// In deviations. Parallax biases the focal length of an open arc, so the prior must not yield early.
constexpr double kFocalLossScale = 4;
constexpr double kK1Deviation = 0.04;
constexpr double kK2Deviation = 0.02;
constexpr double kAxisOffsetDeviation = 0.01;
// Fisheye lenses follow several projections, and their circles are cropped by eye.
constexpr double kFisheyeDeviationScale = 5;

constexpr double kMinFocalLength = 0.15;
constexpr double kMaxFocalLength = 500;
constexpr double kMinUndistortionSlope = 0.2;
constexpr double kMinSurfaceDistance = 0.05;

using PoseBlock = std::array<double, kPoseSize>;
using LensBlock = std::array<double, kLensSize>;

class InterruptionCallback : public ceres::IterationCallback {
 public:
  explicit InterruptionCallback(const JobContext& context) : context_(context) {}

  // Ceres is not exception-safe, so the caller checks again after the solve and throws there.
  ceres::CallbackReturnType operator()(const ceres::IterationSummary&) override {
    try {
      context_.checkInterruption();
      return ceres::SOLVER_CONTINUE;
    } catch (const EngineError&) {
      return ceres::SOLVER_ABORT;
    }
  }

 private:
  const JobContext& context_;
};

bool isPlausibleLens(const LensBlock& lens) {
  const double cornerSlope = 1 + 3 * lens[1] + 5 * lens[2];
  const double middleSlope = 1 + 1.5 * lens[1] + 1.25 * lens[2];
  return lens[0] > std::log(kMinFocalLength) && lens[0] < std::log(kMaxFocalLength) &&
         std::min(cornerSlope, middleSlope) > kMinUndistortionSlope;
}

double countMatchesPerPair(const CameraSolution& solution) {
  return static_cast<double>(countMatches(solution.pairs)) /
         static_cast<double>(std::max<std::size_t>(solution.pairs.size(), 1));
}

class BundleProblem {
 public:
  BundleProblem(const CameraSolution& solution, const AdjustmentOptions& options)
      : solution_(solution), options_(options), lenses_(solution.lenses.size()) {
    for (std::size_t index = 0; index < lenses_.size(); ++index)
      addLens(solution.lenses[index], lenses_[index]);
    for (const auto& [frameIndex, view] : solution.views) addView(view, poses_[frameIndex]);
    const double noisePx =
        options.matchErrorPx * std::sqrt(countMatchesPerPair(solution) / kIndependentMatchCount);
    for (const FramePair& pair : solution.pairs) addPair(pair, noisePx);
    if (options.fixedFrameIndex) {
      problem_.SetParameterBlockConstant(poses_.at(*options.fixedFrameIndex).data());
    } else if (hasCapturePoses(solution)) {
      addCapturePriors();
    } else {
      const auto& [frameIndex, view] = *solution.views.begin();
      addPosePrior(view, view.pose, kGaugeDeviations, poses_[frameIndex]);
    }
  }

  // Returns false if the solve diverged.
  bool solve(const JobContext& context) {
    InterruptionCallback callback(context);
    ceres::Solver::Options options;
    options.linear_solver_type = ceres::SPARSE_NORMAL_CHOLESKY;
    options.sparse_linear_algebra_library_type = ceres::EIGEN_SPARSE;
    options.max_num_iterations = kMaxIterationCount;
    options.function_tolerance = options_.costTolerance;
    // The priors are far weaker than the matches, and the default damping would freeze what they alone fix.
    options.initial_trust_region_radius = 1e8;
    options.logging_type = ceres::SILENT;
    options.callbacks.push_back(&callback);
    ceres::Solver::Summary summary;
    ceres::Solve(options, &problem_, &summary);
    context.checkInterruption();
    return summary.IsSolutionUsable() && std::all_of(lenses_.begin(), lenses_.end(), isPlausibleLens) &&
           std::all_of(poses_.begin(), poses_.end(),
                       [](const auto& entry) { return 1 - entry.second[5] > kMinSurfaceDistance; });
  }

  void copyResult(CameraSolution& solution) const {
    for (std::size_t index = 0; index < lenses_.size(); ++index) {
      const LensBlock& block = lenses_[index];
      Lens& lens = solution.lenses[index];
      lens.focalLength = std::exp(block[0]);
      lens.distortion = {block[1], block[2]};
      lens.axisOffset = {block[3], block[4]};
    }
    for (const auto& [frameIndex, block] : poses_) {
      CameraPose& pose = solution.views.at(frameIndex).pose;
      pose.worldToCamera = pose.worldToCamera * cv::Matx33d(buildWorldRotation(block.data()).data()).t();
      pose.position = {block[3], block[4], block[5]};
    }
  }

 private:
  void addLens(const Lens& lens, LensBlock& block) {
    block = {std::log(lens.focalLength), lens.distortion[0], lens.distortion[1], lens.axisOffset.x,
             lens.axisOffset.y};
    const ceres::Vector expected = ceres::Vector::Unit(kLensSize, 0) * std::log(lens.expectedFocalLength);
    ceres::Matrix focalWeights = ceres::Matrix::Zero(1, kLensSize);
    focalWeights(0, 0) = 1 / (lens.isFocalLengthKnown ? kKnownLogFocalDeviation : kUnknownLogFocalDeviation);
    // The loss lets the matches overrule EXIF, which is wrong for a cropped photo.
    problem_.AddResidualBlock(new ceres::NormalPrior(focalWeights, expected),
                              new ceres::CauchyLoss(kFocalLossScale), block.data());
    ceres::Matrix shapeWeights = ceres::Matrix::Zero(kLensSize, kLensSize);
    shapeWeights.diagonal() << 0, 1 / kK1Deviation, 1 / kK2Deviation, 1 / kAxisOffsetDeviation,
        1 / kAxisOffsetDeviation;
    if (lens.type == LensType::Fisheye) shapeWeights /= kFisheyeDeviationScale;
    problem_.AddResidualBlock(new ceres::NormalPrior(shapeWeights, expected), nullptr, block.data());

    if (options_.lensFreedom == LensFreedom::Fixed) problem_.SetParameterBlockConstant(block.data());
    if (options_.lensFreedom == LensFreedom::Basic) {
      problem_.SetManifold(block.data(), new ceres::SubsetManifold(kLensSize, {2, 3, 4}));
    }
  }

  void addView(const View& view, PoseBlock& block) {
    block = {0, 0, 0, view.pose.position[0], view.pose.position[1], view.pose.position[2]};
    if (solution_.motionModel == MotionModel::Rotation) {
      problem_.AddParameterBlock(block.data(), kPoseSize, new ceres::SubsetManifold(kPoseSize, {3, 4, 5}));
      return;
    }
    const Pose roll{.rollDeg = convertToDegrees(measureSurfaceRollRad(view.pose))};
    addPosePrior(view, {buildRotation(roll).t(), {block[3], block[4], 0}}, kFrontalDeviations, block);
  }

  void addPair(const FramePair& pair, double noisePx) {
    auto* cost = new PairCost(solution_, pair,
                              options_.outlierErrorPx.value_or(kLossScale * options_.matchErrorPx), noisePx);
    double* sourcePose = poses_.at(pair.sourceIndex).data();
    double* targetPose = poses_.at(pair.targetIndex).data();
    double* sourceLens = lenses_[solution_.views.at(pair.sourceIndex).lensIndex].data();
    double* targetLens = lenses_[solution_.views.at(pair.targetIndex).lensIndex].data();
    if (sourceLens == targetLens) {
      problem_.AddResidualBlock(cost, nullptr, sourcePose, targetPose, sourceLens);
    } else {
      problem_.AddResidualBlock(cost, nullptr, sourcePose, targetPose, sourceLens, targetLens);
    }
  }

  void addPosePrior(const View& view, const CameraPose& expected, const PoseDeviations& deviations,
                    PoseBlock& block) {
    using Cost = ceres::AutoDiffCostFunction<PoseCost, kPoseSize, kPoseSize>;
    problem_.AddResidualBlock(new Cost(new PoseCost{{view, expected}, deviations}), new ceres::HuberLoss(2),
                              block.data());
  }

  void addCapturePriors() {
    using Cost = ceres::AutoDiffCostFunction<DriftCost, kPoseSize, kPoseSize, kPoseSize>;
    const bool isRotation = solution_.motionModel == MotionModel::Rotation;
    std::optional<int> previousIndex;
    for (const auto& [frameIndex, view] : solution_.views) {
      if (!view.capturePose) continue;
      addPosePrior(view, *view.capturePose, isRotation ? kSensorDeviations : kTrackerDeviations,
                   poses_[frameIndex]);
      if (previousIndex) {
        const View& previous = solution_.views.at(*previousIndex);
        auto* cost = new DriftCost{{previous, *previous.capturePose},
                                   {view, *view.capturePose},
                                   isRotation ? kSensorDriftDeviations : kTrackerDriftDeviations};
        problem_.AddResidualBlock(new Cost(cost), new ceres::HuberLoss(2), poses_[*previousIndex].data(),
                                  poses_[frameIndex].data());
      }
      previousIndex = frameIndex;
    }
  }

  const CameraSolution& solution_;
  const AdjustmentOptions& options_;
  std::vector<LensBlock> lenses_;
  std::map<int, PoseBlock> poses_;
  ceres::Problem problem_;
};

}  // namespace

void adjustBundle(CameraSolution& solution, const AdjustmentOptions& options, const JobContext& context) {
  BundleProblem problem(solution, options);
  if (problem.solve(context)) problem.copyResult(solution);
}

}  // namespace cyclora

#include "registration/bundle_costs.hpp"

#include <algorithm>
#include <cmath>

// Automatic differentiation of each match by all parameters would take most of a solve's time. Here it covers
// only the homography and the projections, and the chain rule joins the steps.
namespace cyclora {
namespace {

// Keeps the derivatives of a length finite at 0.
constexpr double kLengthEpsilon = 1e-9;
// Keeps the error of a ray behind the target camera large and finite.
constexpr double kMinRayDepth = 0.05;

template <int RowCount, int ColumnCount>
using Jacobian = Eigen::Matrix<double, RowCount, ColumnCount, Eigen::RowMajor>;

template <int OutputSize, int InputSize>
struct Linearized {
  Eigen::Vector<double, OutputSize> value;
  Jacobian<OutputSize, InputSize> jacobian;
};

// Evaluates `function` and its derivatives at `input`.
template <int OutputSize, int InputSize, typename Function>
Linearized<OutputSize, InputSize> linearizeFunction(const Eigen::Vector<double, InputSize>& input,
                                                    Function function) {
  using Jet = ceres::Jet<double, InputSize>;
  std::array<Jet, InputSize> jets;
  for (int index = 0; index < InputSize; ++index) jets[index] = Jet(input[index], index);
  const Eigen::Vector<Jet, OutputSize> output = function(jets.data());
  Linearized<OutputSize, InputSize> result;
  for (int index = 0; index < OutputSize; ++index) {
    result.value[index] = output[index].a;
    result.jacobian.row(index) = output[index].v;
  }
  return result;
}

// Returns the homography from the source's rays to the target's, column by column, as a function of both
// poses.
Linearized<9, 2 * kPoseSize> linearizeHomography(const View& source, const double* sourcePose,
                                                 const View& target, const double* targetPose) {
  using PoseVector = Eigen::Vector<double, kPoseSize>;
  Eigen::Vector<double, 2 * kPoseSize> poses;
  poses << PoseVector(sourcePose), PoseVector(targetPose);
  return linearizeFunction<9>(poses, [&]<typename Jet>(const Jet* from) -> Eigen::Vector<Jet, 9> {
    const Jet* to = from + kPoseSize;
    Matrix3<Jet> translation = Matrix3<Jet>::Identity();
    for (int axis = 0; axis < 3; ++axis)
      translation(axis, 2) += (from[3 + axis] - to[3 + axis]) / (1.0 - from[5]);
    const Matrix3<Jet> inWorld = buildWorldRotation(to) * translation * buildWorldRotation(from).transpose();
    const Matrix3<Jet> homography =
        convertToEigen(target.pose.worldToCamera) * inWorld * convertToEigen(source.pose.worldToCamera.t());
    return homography.reshaped();
  });
}

// A pixel under a lens, as functions of the lens's parameters.
struct LensPoint {
  // From the optical axis, in half diagonals.
  Linearized<2, kLensSize> offset;
  // The factor from the offset to the undistorted point at a focal length of 1.
  double scale;
  Jacobian<1, kLensSize> logScaleJacobian;
};

LensPoint linearizeLensPoint(cv::Point2d pixel, cv::Size size, const double* lens, double focalLength) {
  const cv::Point2d centered = (pixel - getFrameCenter(size)) / getHalfDiagonalPx(size);
  const Eigen::Vector2d offset(centered.x - lens[3], centered.y - lens[4]);
  const double squaredRadius = offset.squaredNorm();
  const double undistortion = 1 + squaredRadius * (lens[1] + squaredRadius * lens[2]);
  LensPoint point{.offset = {offset, Jacobian<2, kLensSize>::Zero()}, .scale = undistortion / focalLength};
  point.offset.jacobian.rightCols<2>() = -Eigen::Matrix2d::Identity();
  point.logScaleJacobian << -undistortion, squaredRadius, squaredRadius * squaredRadius,
      -2 * (lens[1] + 2 * squaredRadius * lens[2]) * offset.transpose();
  point.logScaleJacobian /= undistortion;
  return point;
}

Linearized<3, 2> linearizeRayCast(const Eigen::Vector2d& point, LensType lensType) {
  return linearizeFunction<3>(point, [&]<typename Jet>(const Jet* xy) -> Eigen::Vector3<Jet> {
    if (lensType == LensType::Rectilinear) return {xy[0], xy[1], Jet(1)};
    const Jet angle = sqrt(xy[0] * xy[0] + xy[1] * xy[1] + kLengthEpsilon);
    const Jet scale = sin(angle) / angle;
    return {xy[0] * scale, xy[1] * scale, cos(angle)};
  });
}

Linearized<2, 3> linearizeProjection(const Eigen::Vector3d& ray, LensType lensType) {
  return linearizeFunction<2>(ray, [&]<typename Jet>(const Jet* xyz) -> Eigen::Vector2<Jet> {
    const Eigen::Vector2<Jet> lateral(xyz[0], xyz[1]);
    if (lensType == LensType::Rectilinear)
      return lateral * (1.0 / (xyz[2].a > kMinRayDepth ? xyz[2] : Jet(kMinRayDepth)));
    const Jet length = sqrt(lateral.squaredNorm() + kLengthEpsilon);
    return lateral * (atan2(length, xyz[2]) / length);
  });
}

// Returns the vector along `error` whose squared length is the Cauchy loss of `error`.
Linearized<2, 2> linearizeCauchyResidual(const Eigen::Vector2d& error) {
  const double squared = error.squaredNorm() + 1e-6;
  const double factor = std::sqrt(std::log(1 + squared) / squared);
  const double factorSlope = (1 / (1 + squared) - factor * factor) / (factor * squared);
  return {factor * error, factor * Eigen::Matrix2d::Identity() + factorSlope * error * error.transpose()};
}

// Ceres asks for no Jacobian of a constant block.
template <int BlockSize>
void writeJacobianRows(const Jacobian<2, BlockSize>& rows, double* jacobian, int matchIndex) {
  if (jacobian) std::copy_n(rows.data(), rows.size(), jacobian + matchIndex * rows.size());
}

}  // namespace

PairCost::PairCost(const CameraSolution& solution, const FramePair& pair, double lossScalePx, double noisePx)
    : pair_(pair),
      source_(solution.views.at(pair.sourceIndex)),
      target_(solution.views.at(pair.targetIndex)),
      sourceLensType_(solution.lenses[source_.lensIndex].type),
      targetLensType_(solution.lenses[target_.lensIndex].type),
      lossScalePx_(lossScalePx),
      noisePx_(noisePx) {
  set_num_residuals(2 * static_cast<int>(pair.matches.size()));
  *mutable_parameter_block_sizes() = {kPoseSize, kPoseSize, kLensSize};
  if (source_.lensIndex != target_.lensIndex) mutable_parameter_block_sizes()->push_back(kLensSize);
}

bool PairCost::Evaluate(const double* const* parameters, double* residuals, double** jacobians) const {
  const bool sharesLens = source_.lensIndex == target_.lensIndex;
  const double* sourceLens = parameters[2];
  const double* targetLens = parameters[sharesLens ? 2 : 3];
  const double sourceFocalLength = std::exp(sourceLens[0]);
  const double targetFocalLength = std::exp(targetLens[0]);
  const auto homography = linearizeHomography(source_, parameters[0], target_, parameters[1]);
  const Eigen::Matrix3d matrix = homography.value.reshaped(3, 3);

  for (int index = 0; index < std::ssize(pair_.matches); ++index) {
    const PointMatch& match = pair_.matches[index];
    const LensPoint source = linearizeLensPoint(match.source, source_.size, sourceLens, sourceFocalLength);
    const LensPoint target = linearizeLensPoint(match.target, target_.size, targetLens, targetFocalLength);
    const auto ray = linearizeRayCast(source.scale * source.offset.value, sourceLensType_);
    const auto projection = linearizeProjection(matrix * ray.value, targetLensType_);
    // Dividing by the target's scale keeps the error in frame pixels, so that no lens lowers it by shrinking.
    const Eigen::Vector2d predicted = projection.value / target.scale;
    const Jacobian<2, 2> weight =
        Jacobian<2, 2>(cv::Matx22d(match.weight).val) * (kReferenceHalfDiagonalPx / lossScalePx_);
    const auto residual = linearizeCauchyResidual(weight * (predicted - target.offset.value));
    Eigen::Vector2d::Map(residuals + 2 * index) = residual.value * (lossScalePx_ / noisePx_);
    if (!jacobians) continue;

    const Jacobian<2, 2> byError = residual.jacobian * weight * (lossScalePx_ / noisePx_);
    const Jacobian<2, 3> byTargetRay = byError * projection.jacobian / target.scale;
    const Jacobian<3, 2 * kPoseSize> targetRayByPoses = ray.value[0] * homography.jacobian.topRows<3>() +
                                                        ray.value[1] * homography.jacobian.middleRows<3>(3) +
                                                        ray.value[2] * homography.jacobian.bottomRows<3>();
    const Jacobian<2, 2 * kPoseSize> byPoses = byTargetRay * targetRayByPoses;
    const Jacobian<2, kLensSize> bySourceLens =
        byTargetRay * matrix * ray.jacobian * source.scale *
        (source.offset.jacobian + source.offset.value * source.logScaleJacobian);
    const Jacobian<2, kLensSize> byTargetLens =
        -byError * (target.offset.jacobian + predicted * target.logScaleJacobian);
    writeJacobianRows<kPoseSize>(byPoses.leftCols<kPoseSize>(), jacobians[0], index);
    writeJacobianRows<kPoseSize>(byPoses.rightCols<kPoseSize>(), jacobians[1], index);
    if (sharesLens) {
      writeJacobianRows<kLensSize>(bySourceLens + byTargetLens, jacobians[2], index);
    } else {
      writeJacobianRows(bySourceLens, jacobians[2], index);
      writeJacobianRows(byTargetLens, jacobians[3], index);
    }
  }
  return true;
}

}  // namespace cyclora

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

// A pixel under a lens.
struct LensPoint {
  // From the optical axis, in half diagonals.
  Eigen::Vector2d offset;
  // The factor from the offset to the undistorted point at a focal length of 1.
  double scale;
  // The derivatives of the scale's logarithm by the lens's parameters.
  Jacobian<1, kLensSize> logScaleJacobian;
};

class FrameLens {
 public:
  FrameLens(cv::Size size, const double* lens)
      : unitsPerPixel_(1 / getHalfDiagonalPx(size)),
        axis_(getFrameCenter(size) * unitsPerPixel_ + cv::Point2d(lens[3], lens[4])),
        inverseFocalLength_(std::exp(-lens[0])),
        k1_(lens[1]),
        k2_(lens[2]) {}

  LensPoint linearizePixel(cv::Point2d pixel) const {
    const cv::Point2d offset = pixel * unitsPerPixel_ - axis_;
    const double squaredRadius = offset.dot(offset);
    const double undistortion = 1 + squaredRadius * (k1_ + squaredRadius * k2_);
    const double byK1 = squaredRadius / undistortion;
    const cv::Point2d byAxis = offset * (-2 * (k1_ + 2 * squaredRadius * k2_) / undistortion);
    return {{offset.x, offset.y},
            undistortion * inverseFocalLength_,
            {-1, byK1, byK1 * squaredRadius, byAxis.x, byAxis.y}};
  }

 private:
  double unitsPerPixel_;
  cv::Point2d axis_;
  double inverseFocalLength_;
  double k1_;
  double k2_;
};

// Applies the chain rule to a value that depends on a lens through a LensPoint's scale and offset.
Jacobian<2, kLensSize> differentiateByLens(const LensPoint& point, const Eigen::Vector2d& byLogScale,
                                           const Jacobian<2, 2>& byOffset) {
  Jacobian<2, kLensSize> jacobian = byLogScale * point.logScaleJacobian;
  jacobian.rightCols<2>() -= byOffset;
  return jacobian;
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
  set_num_residuals(2 * static_cast<int>(pair.matches.size()) + 1);
  *mutable_parameter_block_sizes() = {kPoseSize, kPoseSize, kLensSize};
  if (source_.lensIndex != target_.lensIndex) mutable_parameter_block_sizes()->push_back(kLensSize);
}

bool PairCost::Evaluate(const double* const* parameters, double* residuals, double** jacobians) const {
  const bool sharesLens = source_.lensIndex == target_.lensIndex;
  const FrameLens sourceLens(source_.size, parameters[2]);
  const FrameLens targetLens(target_.size, parameters[sharesLens ? 2 : 3]);
  const auto homography = linearizeHomography(source_, parameters[0], target_, parameters[1]);
  const Eigen::Matrix3d matrix = homography.value.reshaped(3, 3);
  const double residualScale = lossScalePx_ / noisePx_;
  const int matchCount = static_cast<int>(pair_.matches.size());
  double remainingLoss = 0;

  for (int index = 0; index < matchCount; ++index) {
    const PointMatch& match = pair_.matches[index];
    const LensPoint source = sourceLens.linearizePixel(match.source);
    const LensPoint target = targetLens.linearizePixel(match.target);
    const auto ray = linearizeRayCast(source.scale * source.offset, sourceLensType_);
    const auto projection = linearizeProjection(matrix * ray.value, targetLensType_);
    // Dividing by the target's scale keeps the error in frame pixels, so that no lens lowers it by shrinking.
    const Eigen::Vector2d predicted = projection.value / target.scale;
    const Jacobian<2, 2> weight =
        Jacobian<2, 2>(cv::Matx22d(match.weight).val) * (kReferenceHalfDiagonalPx / lossScalePx_);
    const Eigen::Vector2d error = weight * (predicted - target.offset);
    const double inlierWeight = 1 / (1 + error.squaredNorm());
    const double errorScale = std::sqrt(inlierWeight) * residualScale;
    Eigen::Vector2d::Map(residuals + 2 * index) = errorScale * error;
    remainingLoss -= std::log(inlierWeight) + inlierWeight * error.squaredNorm();
    if (!jacobians) continue;

    const Jacobian<2, 2> byError = errorScale * weight;
    const Jacobian<2, 3> byTargetRay = byError * projection.jacobian / target.scale;
    const Jacobian<3, 2 * kPoseSize> targetRayByPoses = ray.value[0] * homography.jacobian.topRows<3>() +
                                                        ray.value[1] * homography.jacobian.middleRows<3>(3) +
                                                        ray.value[2] * homography.jacobian.bottomRows<3>();
    const Jacobian<2, 2 * kPoseSize> byPoses = byTargetRay * targetRayByPoses;
    const Jacobian<2, 2> bySourceOffset = byTargetRay * matrix * ray.jacobian * source.scale;
    const auto bySourceLens = differentiateByLens(source, bySourceOffset * source.offset, bySourceOffset);
    const auto byTargetLens = differentiateByLens(target, -byError * predicted, -byError);
    writeJacobianRows<kPoseSize>(byPoses.leftCols<kPoseSize>(), jacobians[0], index);
    writeJacobianRows<kPoseSize>(byPoses.rightCols<kPoseSize>(), jacobians[1], index);
    if (sharesLens) {
      writeJacobianRows<kLensSize>(bySourceLens + byTargetLens, jacobians[2], index);
    } else {
      writeJacobianRows(bySourceLens, jacobians[2], index);
      writeJacobianRows(byTargetLens, jacobians[3], index);
    }
  }

  residuals[2 * matchCount] = residualScale * std::sqrt(std::max(remainingLoss, 0.0));
  for (std::size_t block = 0; jacobians && block < parameter_block_sizes().size(); ++block) {
    const int blockSize = parameter_block_sizes()[block];
    if (jacobians[block]) std::fill_n(jacobians[block] + 2 * matchCount * blockSize, blockSize, 0.0);
  }
  return true;
}

}  // namespace cyclora

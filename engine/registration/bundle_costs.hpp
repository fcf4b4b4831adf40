#pragma once

#include <ceres/jet.h>
#include <ceres/rotation.h>

#include <Eigen/Core>
#include <array>
#include <cmath>

#include "registration/camera_solution.hpp"

// The cost functors of bundle_adjustment.cpp, which alone includes this header.
namespace cyclora {

// A rotation vector in world axes, applied before the view's starting rotation, then the position.
constexpr int kPoseSize = 6;
// The logarithm of the focal length, k1, k2, and the axis offset.
constexpr int kLensSize = 5;

template <typename T>
using Matrix3 = Eigen::Matrix<T, 3, 3>;
template <typename T>
using Vector3 = Eigen::Matrix<T, 3, 1>;
template <typename T>
using Vector2 = Eigen::Matrix<T, 2, 1>;

inline Matrix3<double> convertToEigen(const cv::Matx33d& matrix) {
  return Matrix3<double>(matrix.val).transpose();
}

template <typename T>
Matrix3<T> buildWorldRotation(const T* pose) {
  Matrix3<T> rotation;
  ceres::AngleAxisToRotationMatrix(pose, rotation.data());
  return rotation;
}

// The reprojection errors of one pair, in the differentiable form of frame_camera.cpp's lens model.
// One block holds all matches, so that the pair's homography is built once; the loss is therefore applied
// here.
class PairCost {
 public:
  PairCost(const CameraSolution& solution, const FramePair& pair, double lossScalePx, double noisePx)
      : pair_(pair),
        source_(solution.views.at(pair.sourceIndex)),
        target_(solution.views.at(pair.targetIndex)),
        isSourceFisheye_(solution.lenses[source_.lensIndex].type == LensType::Fisheye),
        isTargetFisheye_(solution.lenses[target_.lensIndex].type == LensType::Fisheye),
        lossScalePx_(lossScalePx),
        noisePx_(noisePx) {}

  template <typename T>
  bool operator()(const T* sourcePose, const T* targetPose, const T* lens, T* residuals) const {
    return (*this)(sourcePose, targetPose, lens, lens, residuals);
  }

  template <typename T>
  bool operator()(const T* sourcePose, const T* targetPose, const T* sourceLens, const T* targetLens,
                  T* residuals) const {
    using std::exp;
    const Matrix3<T> homography = buildHomography(sourcePose, targetPose);
    const T inverseSourceFocal = exp(-sourceLens[0]);
    const T targetFocal = exp(targetLens[0]);
    for (const PointMatch& match : pair_.matches) {
      const Vector2<T> sourcePoint = centerPixel(match.source, source_.size, sourceLens);
      const Vector3<T> ray =
          homography *
          castRay<T>(sourcePoint * (getUndistortion(sourcePoint, sourceLens) * inverseSourceFocal));
      // Dividing by the undistortion keeps the error in frame pixels, so that no lens lowers it by shrinking.
      const Vector2<T> targetPoint = centerPixel(match.target, target_.size, targetLens);
      const Vector2<T> error =
          projectRay(ray) * (targetFocal / getUndistortion(targetPoint, targetLens)) - targetPoint;
      writeRobustResidual(error, match.weight, residuals);
      residuals += 2;
    }
    return true;
  }

 private:
  static constexpr double kEpsilon = 1e-9;
  // Keeps the error of a ray behind the target camera large and finite.
  static constexpr double kMinRayDepth = 0.05;

  template <typename T>
  Matrix3<T> buildHomography(const T* sourcePose, const T* targetPose) const {
    Matrix3<T> translation = Matrix3<T>::Identity();
    for (int axis = 0; axis < 3; ++axis) {
      translation(axis, 2) += (sourcePose[3 + axis] - targetPose[3 + axis]) / (1.0 - sourcePose[5]);
    }
    const Matrix3<T> inWorld =
        buildWorldRotation(targetPose) * translation * buildWorldRotation(sourcePose).transpose();
    return convertToEigen(target_.pose.worldToCamera) * inWorld *
           convertToEigen(source_.pose.worldToCamera.t());
  }

  template <typename T>
  static Vector2<T> centerPixel(cv::Point2d pixel, cv::Size size, const T* lens) {
    const cv::Point2d point = (pixel - getFrameCenter(size)) / getHalfDiagonalPx(size);
    return {point.x - lens[3], point.y - lens[4]};
  }

  template <typename T>
  static T getUndistortion(const Vector2<T>& point, const T* lens) {
    const T squaredRadius = point.squaredNorm();
    return 1.0 + squaredRadius * (lens[1] + squaredRadius * lens[2]);
  }

  template <typename T>
  Vector3<T> castRay(const Vector2<T>& point) const {
    using std::cos, std::sin, std::sqrt;
    if (!isSourceFisheye_) return {point[0], point[1], T(1)};
    const T angle = sqrt(point.squaredNorm() + kEpsilon);
    const T scale = sin(angle) / angle;
    return {point[0] * scale, point[1] * scale, cos(angle)};
  }

  template <typename T>
  Vector2<T> projectRay(const Vector3<T>& ray) const {
    using std::atan2, std::sqrt;
    const Vector2<T> lateral(ray[0], ray[1]);
    if (!isTargetFisheye_) return lateral * (1.0 / (ray[2] > T(kMinRayDepth) ? ray[2] : T(kMinRayDepth)));
    const T length = sqrt(lateral.squaredNorm() + kEpsilon);
    return lateral * (atan2(length, ray[2]) / length);
  }

  // The residual's squared length is the Cauchy loss of the weighted error.
  template <typename T>
  void writeRobustResidual(const Vector2<T>& error, const cv::Matx22d& weight, T* residual) const {
    using std::log, std::sqrt;
    const cv::Matx22d scale = weight * (kReferenceHalfDiagonalPx / lossScalePx_);
    const T x = scale(0, 0) * error[0] + scale(0, 1) * error[1];
    const T y = scale(1, 0) * error[0] + scale(1, 1) * error[1];
    const T squared = x * x + y * y + 1e-6;
    const T factor = sqrt(log(1.0 + squared) / squared) * (lossScalePx_ / noisePx_);
    residual[0] = x * factor;
    residual[1] = y * factor;
  }

  const FramePair& pair_;
  const View& source_;
  const View& target_;
  bool isSourceFisheye_;
  bool isTargetFisheye_;
  double lossScalePx_;
  double noisePx_;
};

// Standard deviations about and along the world's x, y and z axes.
using PoseDeviations = std::array<double, kPoseSize>;

// The difference between a view's pose and an expected one, in world axes.
class PoseError {
 public:
  PoseError(const View& view, const CameraPose& expected)
      : startError_(convertToEigen(expected.worldToCamera.t() * view.pose.worldToCamera)),
        expectedPosition_(expected.position) {}

  template <typename T>
  std::array<T, kPoseSize> evaluate(const T* pose) const {
    std::array<T, kPoseSize> error;
    const Matrix3<T> rotation = startError_ * buildWorldRotation(pose);
    ceres::RotationMatrixToAngleAxis(rotation.data(), error.data());
    for (int axis = 0; axis < 3; ++axis) error[3 + axis] = pose[3 + axis] - expectedPosition_[axis];
    return error;
  }

 private:
  Matrix3<double> startError_;
  cv::Vec3d expectedPosition_;
};

// Keeps a view near an expected pose.
struct PoseCost {
  PoseError error;
  PoseDeviations deviations;

  template <typename T>
  bool operator()(const T* pose, T* residuals) const {
    const auto values = error.evaluate(pose);
    for (int axis = 0; axis < kPoseSize; ++axis) residuals[axis] = values[axis] / deviations[axis];
    return true;
  }
};

// Sensors drift slowly, so consecutive views differ from their capture poses by nearly the same amount.
struct DriftCost {
  PoseError firstError;
  PoseError secondError;
  PoseDeviations deviations;

  template <typename T>
  bool operator()(const T* firstPose, const T* secondPose, T* residuals) const {
    const auto first = firstError.evaluate(firstPose);
    const auto second = secondError.evaluate(secondPose);
    for (int axis = 0; axis < kPoseSize; ++axis)
      residuals[axis] = (first[axis] - second[axis]) / deviations[axis];
    return true;
  }
};

}  // namespace cyclora

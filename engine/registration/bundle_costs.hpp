#pragma once

#include <ceres/cost_function.h>
#include <ceres/jet.h>
#include <ceres/rotation.h>

#include <Eigen/Core>
#include <array>

#include "registration/camera_solution.hpp"

// The costs that bundle_adjustment.cpp minimises.
namespace cyclora {

// A rotation vector in world axes, applied before the view's starting rotation, then the position.
constexpr int kPoseSize = 6;
// The logarithm of the focal length, k1, k2, and the axis offset.
constexpr int kLensSize = 5;

template <typename T>
using Matrix3 = Eigen::Matrix<T, 3, 3>;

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
// One block holds all matches, so that the pair's homography is built once; the Cauchy loss is therefore
// applied here, by reweighting each error. A last residual without derivatives brings the sum of squares up
// to that loss.
//
// The parameter blocks are the source's pose, the target's pose, the source's lens and, if it
// is another one, the target's lens.
class PairCost : public ceres::CostFunction {
 public:
  PairCost(const CameraSolution& solution, const FramePair& pair, double lossScalePx, double noisePx);

  bool Evaluate(const double* const* parameters, double* residuals, double** jacobians) const override;

 private:
  const FramePair& pair_;
  const View& source_;
  const View& target_;
  LensType sourceLensType_;
  LensType targetLensType_;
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

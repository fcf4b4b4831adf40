#include "core/rotation.hpp"

#include <cmath>

namespace cyclora {

cv::Matx33d buildRotation(const Pose& pose) {
  const double yaw = convertToRadians(pose.yawDeg);
  const double pitch = convertToRadians(pose.pitchDeg);
  const double roll = convertToRadians(pose.rollDeg);
  const cv::Matx33d aboutY(std::cos(yaw), 0, std::sin(yaw), 0, 1, 0, -std::sin(yaw), 0, std::cos(yaw));
  const cv::Matx33d aboutX(1, 0, 0, 0, std::cos(pitch), -std::sin(pitch), 0, std::sin(pitch),
                           std::cos(pitch));
  const cv::Matx33d aboutZ(std::cos(roll), -std::sin(roll), 0, std::sin(roll), std::cos(roll), 0, 0, 0, 1);
  return aboutY * aboutX * aboutZ;
}

}  // namespace cyclora

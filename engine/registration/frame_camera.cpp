#include "registration/frame_camera.hpp"

#include <algorithm>
#include <cmath>

namespace cyclora {
namespace {

// In half diagonals from the optical axis.
constexpr double kMaxProjectedRadius = 3;
constexpr int kMaxInversionStepCount = 12;
constexpr double kRadiusTolerance = 1e-6;
constexpr double kDisplacementTolerancePx = 1e-3;
constexpr double kMinRadius = 1e-12;

struct UndistortedRadius {
  double value;
  double slope;
};

// Past the frame's corner the polynomial could turn back, so its tangent continues it.
UndistortedRadius undistortRadius(const cv::Vec2d& distortion, double radius) {
  const double inner = std::min(radius, 1.0);
  const double squared = inner * inner;
  const double slope = 1 + squared * (3 * distortion[0] + 5 * distortion[1] * squared);
  return {inner * (1 + squared * (distortion[0] + distortion[1] * squared)) + slope * (radius - inner),
          slope};
}

double distortRadius(const cv::Vec2d& distortion, double undistortedRadius) {
  double radius = undistortedRadius;
  for (int step = 0; step < kMaxInversionStepCount; ++step) {
    const auto [value, slope] = undistortRadius(distortion, radius);
    const double correction = (value - undistortedRadius) / slope;
    radius -= correction;
    if (std::abs(correction) < kRadiusTolerance) break;
  }
  return radius;
}

cv::Point2d sampleParallax(const FrameCamera& camera, cv::Point2d pixel) {
  cv::Point2d displacement;
  if (camera.parallaxGrid.empty()) return displacement;
  const cv::Vec2f* nodes = camera.parallaxGrid[0];
  for (const auto& [nodeIndex, weight] : computeGridWeights(camera.parallaxGrid.size(), camera.size, pixel)) {
    displacement += weight * cv::Point2d(nodes[nodeIndex][0], nodes[nodeIndex][1]);
  }
  return displacement;
}

cv::Point2d removeParallax(const FrameCamera& camera, cv::Point2d pixel) {
  cv::Point2d lensPixel = pixel;
  for (int step = 0; step < kMaxInversionStepCount; ++step) {
    const cv::Point2d correction = pixel - sampleParallax(camera, lensPixel) - lensPixel;
    lensPixel += correction;
    if (cv::norm(correction) < kDisplacementTolerancePx) break;
  }
  return lensPixel;
}

struct AxisWeights {
  int firstNode;
  std::array<double, 3> weights;
};

AxisWeights computeAxisWeights(int nodeCount, int lengthPx, double coordinate) {
  const int cellCount = nodeCount - 2;
  const double position = std::clamp((coordinate + 0.5) / lengthPx, 0.0, 1.0) * cellCount;
  const int cell = std::min(static_cast<int>(position), cellCount - 1);
  const double fraction = position - cell;
  const double rest = 1 - fraction;
  return {cell, {rest * rest / 2, 0.5 + fraction * rest, fraction * fraction / 2}};
}

}  // namespace

std::optional<cv::Point2d> projectDirection(const FrameCamera& camera, const cv::Vec3d& direction) {
  const cv::Vec3d ray = camera.worldToCamera * direction;
  const bool isFisheye = camera.lensType == LensType::Fisheye;
  if (!isFisheye && ray[2] <= 0) return std::nullopt;
  const double lateral = std::sqrt(ray[0] * ray[0] + ray[1] * ray[1]);
  if (lateral < kMinRadius && ray[2] <= 0) return std::nullopt;

  const double halfDiagonalPx = getHalfDiagonalPx(camera.size);
  const double undistortedRadius =
      (isFisheye ? std::atan2(lateral, ray[2]) : lateral / ray[2]) * camera.focalPx / halfDiagonalPx;
  if (undistortedRadius > kMaxProjectedRadius) return std::nullopt;
  const double radiusPx = distortRadius(camera.distortion, undistortedRadius) * halfDiagonalPx;
  const cv::Point2d lensPixel = getFrameCenter(camera.size) + camera.axisOffsetPx +
                                cv::Point2d(ray[0], ray[1]) * (radiusPx / std::max(lateral, kMinRadius));
  return lensPixel + sampleParallax(camera, lensPixel);
}

cv::Vec3d unprojectPixel(const FrameCamera& camera, cv::Point2d pixel) {
  const cv::Point2d offset =
      removeParallax(camera, pixel) - getFrameCenter(camera.size) - camera.axisOffsetPx;
  const double halfDiagonalPx = getHalfDiagonalPx(camera.size);
  const double radiusPx = std::max(cv::norm(offset), kMinRadius);
  const double radius =
      undistortRadius(camera.distortion, radiusPx / halfDiagonalPx).value * halfDiagonalPx / camera.focalPx;
  const bool isFisheye = camera.lensType == LensType::Fisheye;
  const cv::Point2d lateral = offset * ((isFisheye ? std::sin(radius) : radius) / radiusPx);
  return camera.worldToCamera.inv() * cv::Vec3d(lateral.x, lateral.y, isFisheye ? std::cos(radius) : 1);
}

double measureBorderDistancePx(const FrameCamera& camera, cv::Point2d pixel) {
  const cv::Point2d offset = pixel - getFrameCenter(camera.size);
  const double edgeDistancePx =
      std::min(camera.size.width / 2.0 - std::abs(offset.x), camera.size.height / 2.0 - std::abs(offset.y));
  if (!camera.imageCircleRadiusPx) return edgeDistancePx;
  return std::min(edgeDistancePx, *camera.imageCircleRadiusPx - cv::norm(offset));
}

std::array<GridWeight, 9> computeGridWeights(cv::Size gridSize, cv::Size frameSize, cv::Point2d pixel) {
  const AxisWeights columns = computeAxisWeights(gridSize.width, frameSize.width, pixel.x);
  const AxisWeights rows = computeAxisWeights(gridSize.height, frameSize.height, pixel.y);
  std::array<GridWeight, 9> weights;
  for (int row = 0; row < 3; ++row) {
    for (int column = 0; column < 3; ++column) {
      weights[3 * row + column] = {(rows.firstNode + row) * gridSize.width + columns.firstNode + column,
                                   rows.weights[row] * columns.weights[column]};
    }
  }
  return weights;
}

}  // namespace cyclora

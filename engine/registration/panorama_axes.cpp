#include "registration/panorama_axes.hpp"

#include <algorithm>
#include <cmath>
#include <complex>
#include <numbers>

#include "registration/gravity_estimation.hpp"
#include "registration/sampling.hpp"

namespace cyclora {
namespace {

constexpr double kFullTurnRad = 2 * std::numbers::pi;
// Directions nearer to a pole have every yaw.
constexpr double kMaxCenteringPitchRad = convertToRadians(60);
// A smaller gap is the spacing of sampleFrameDirections.
constexpr double kMinOpenGapRad = convertToRadians(15);
// A frame's edges can bulge past its corners.
constexpr double kCornerExtentMargin = 1.2;

// Returns the rotation from level axes to the world, with y along `gravity`.
cv::Matx33d buildLevelAxes(const cv::Vec3d& gravity) {
  const cv::Vec3d helper = std::abs(gravity[2]) < 0.9 ? cv::Vec3d(0, 0, 1) : cv::Vec3d(0, 1, 0);
  const cv::Vec3d right = cv::normalize(gravity.cross(helper));
  const cv::Vec3d forward = right.cross(gravity);
  return {right[0],   gravity[0], forward[0], right[1],  gravity[1],
          forward[1], right[2],   gravity[2], forward[2]};
}

void transformWorld(FrameCameras& cameras, const cv::Matx33d& newToOldWorld) {
  for (auto& entry : cameras) entry.second.worldToCamera = entry.second.worldToCamera * newToOldWorld;
}

// Returns the yaw opposite the widest gap, or that of the first frame for a closed ring.
double findCenterYawRad(const FrameCameras& cameras) {
  const auto getYawRad = [](const cv::Vec3d& direction) { return std::atan2(direction[0], direction[2]); };
  std::vector<double> yaws;
  for (const auto& entry : cameras) {
    for (const cv::Vec3d& direction : sampleFrameDirections(entry.second)) {
      if (std::abs(direction[1]) < std::sin(kMaxCenteringPitchRad)) yaws.push_back(getYawRad(direction));
    }
  }
  std::sort(yaws.begin(), yaws.end());
  const FrameCamera& first = cameras.begin()->second;
  double centerYaw = getYawRad(unprojectPixel(first, getFrameCenter(first.size)));
  double widestGap = kMinOpenGapRad;
  for (std::size_t index = 0; index < yaws.size(); ++index) {
    const double gap =
        (index + 1 < yaws.size() ? yaws[index + 1] : yaws.front() + kFullTurnRad) - yaws[index];
    if (gap > widestGap)
      std::tie(widestGap, centerYaw) = std::pair(gap, yaws[index] + (gap + kFullTurnRad) / 2);
  }
  return centerYaw;
}

// Returns the mean roll modulo a quarter turn, nearest to that of the first view: a drone flies back upside
// down.
double findSurfaceRollRad(const CameraSolution& solution) {
  const double firstRoll = measureSurfaceRollRad(solution.views.begin()->second.pose);
  std::complex<double> sum;
  for (const auto& entry : solution.views)
    sum += std::polar(1.0, 4 * (measureSurfaceRollRad(entry.second.pose) - firstRoll));
  return firstRoll + std::arg(sum) / 4;
}

cv::Point2d findSurfaceCenter(const FrameCameras& cameras) {
  cv::Point2d minimum(HUGE_VAL, HUGE_VAL);
  cv::Point2d maximum = -minimum;
  for (const auto& entry : cameras) {
    const cv::Vec3d direction = unprojectPixel(entry.second, getFrameCenter(entry.second.size));
    const cv::Point2d point = cv::Point2d(direction[0], direction[1]) / direction[2];
    minimum = {std::min(minimum.x, point.x), std::min(minimum.y, point.y)};
    maximum = {std::max(maximum.x, point.x), std::max(maximum.y, point.y)};
  }
  return (minimum + maximum) / 2;
}

}  // namespace

void levelAndCenterCameras(FrameCameras& cameras, const CameraSolution& solution, const SourceFrames& frames,
                           const JobContext& context) {
  if (solution.motionModel == MotionModel::Translation) {
    transformWorld(cameras, buildRotation({.rollDeg = convertToDegrees(findSurfaceRollRad(solution))}));
    const cv::Point2d center = findSurfaceCenter(cameras);
    transformWorld(cameras, {1, 0, center.x, 0, 1, center.y, 0, 0, 1});
    return;
  }
  if (!hasCapturePoses(solution))
    transformWorld(cameras, buildLevelAxes(estimateGravity(frames, cameras, context)));
  transformWorld(cameras, buildRotation({.yawDeg = convertToDegrees(findCenterYawRad(cameras))}));
}

double measurePixelsPerUnit(const CameraSolution& solution) {
  std::vector<double> scales;
  for (const auto& [frameIndex, view] : solution.views) {
    scales.push_back(buildCamera(view, solution.lenses[view.lensIndex]).focalPx /
                     (1 - view.pose.position[2]));
  }
  return computeMedian(scales);
}

void narrowMosaic(Alignment& alignment) {
  double extent = 0;
  for (const FrameStack& stack : alignment.stacks) {
    const FrameCamera& camera = stack.frames.front().camera;
    const auto [width, height] = cv::Size2d(camera.size);
    for (const cv::Point2d corner : {cv::Point2d(), {width, 0}, {0, height}, {width, height}}) {
      const cv::Vec3d direction = unprojectPixel(camera, corner);
      extent =
          std::max({extent, std::abs(direction[0] / direction[2]), std::abs(direction[1] / direction[2])});
    }
  }
  const double scale = std::max(1.0, kCornerExtentMargin * extent / kMaxNarrowMosaicExtent);
  alignment.pixelsPerUnit *= scale;
  for (FrameStack& stack : alignment.stacks) {
    for (AlignedFrame& frame : stack.frames)
      frame.camera.worldToCamera = frame.camera.worldToCamera * cv::Matx33d::diag({scale, scale, 1});
  }
}

}  // namespace cyclora

#include "registration/gravity_estimation.hpp"

#include <algorithm>
#include <cmath>

#include "core/parallel.hpp"
#include "registration/gray_pyramid.hpp"
#include "registration/line_detection.hpp"
#include "registration/sampling.hpp"

namespace cyclora {
namespace {

// People keep a camera's x axis level to a few degrees, and aim near the horizon far less reliably.
constexpr double kRollDeviationRad = convertToRadians(2);
constexpr double kPitchDeviationRad = convertToRadians(20);
// Cameras whose y axes cancel out this much circle their x axis, so they were stored sideways.
constexpr double kMaxSidewaysMeanLength = 0.35;
constexpr double kMinSidewaysAxisLength = 0.95;

constexpr std::size_t kMaxLineFrameCount = 8;
constexpr double kLinePixelCount = 130e3;
constexpr double kMinLineLengthPx = 20;
constexpr double kLineDeviationRad = convertToRadians(0.7);
// Lines of one object lean together, so the support of one line is capped.
constexpr double kMaxLineWeight = 3;
constexpr double kMaxLineLeanRad = convertToRadians(35);
// In long lines. Fewer meet by chance in a scene without verticals.
constexpr double kMinLineSupport = 1;
constexpr int kHypothesisCount = 400;
constexpr int kGravityRoundCount = 8;

// A unit vector that is expected to be perpendicular to gravity.
struct LevelCue {
  cv::Vec3d direction;
  double deviationRad = 0;
  double weight = 1;
};

cv::Vec3d getCameraAxis(const FrameCamera& camera, int axis) {
  return cv::Vec3d(camera.worldToCamera.row(axis).val);
}

cv::Vec3d averageCameraAxis(const FrameCameras& cameras, int axis) {
  cv::Vec3d sum;
  for (const auto& entry : cameras) sum += getCameraAxis(entry.second, axis);
  return sum / static_cast<double>(cameras.size());
}

// Returns the image axis that points down, and the mean of that axis in the world.
std::pair<int, cv::Vec3d> findDownAxis(const FrameCameras& cameras) {
  const cv::Vec3d meanX = averageCameraAxis(cameras, 0);
  const cv::Vec3d meanY = averageCameraAxis(cameras, 1);
  const bool isSideways =
      cv::norm(meanY) < kMaxSidewaysMeanLength && cv::norm(meanX) > kMinSidewaysAxisLength;
  // Phones store an upright portrait photo with its x axis pointing down.
  if (isSideways) return {0, meanX};
  return {1, cv::norm(meanY) > 1e-3 ? meanY : getCameraAxis(cameras.begin()->second, 1)};
}

// A line's cue is the normal of the plane through it and the camera.
std::vector<LevelCue> detectLineCues(const SourceFrame& frame, const FrameCamera& camera,
                                     const cv::Vec3d& gravity) {
  const Proxy gray = resamplePyramid(mapGrayPyramid(frame.grayPyramidPath), kLinePixelCount);
  std::vector<LevelCue> cues;
  for (const auto& [start, end] : detectLineSegments(gray.image, kMinLineLengthPx)) {
    const double lengthPx = cv::norm(end - start);
    const cv::Point2d middle = gray.grid.convertToFrame((start + end) / 2);
    if (measureBorderDistancePx(camera, middle) < 3 * gray.grid.reduction) continue;
    const cv::Vec3d normal = cv::normalize(unprojectPixel(camera, gray.grid.convertToFrame(start))
                                               .cross(unprojectPixel(camera, gray.grid.convertToFrame(end))));
    if (std::abs(normal.dot(gravity)) > std::sin(kMaxLineLeanRad)) continue;
    cues.push_back(
        {normal, kLineDeviationRad, std::min(lengthPx / kMinLineLengthPx, kMaxLineWeight) / kMaxLineWeight});
  }
  return cues;
}

class GravityCues {
 public:
  explicit GravityCues(const FrameCameras& cameras) {
    const auto [downAxis, meanDown] = findDownAxis(cameras);
    meanDown_ = cv::normalize(meanDown);
    for (const auto& entry : cameras)
      cameraCues_.push_back({getCameraAxis(entry.second, 1 - downAxis), kRollDeviationRad});
  }

  void addLines(const std::vector<LevelCue>& cues) {
    lineCues_.insert(lineCues_.end(), cues.begin(), cues.end());
  }

  cv::Vec3d fitCameras() const {
    // The first step treats every camera as an inlier, since the mean y axis of a tilted arc is far off.
    cv::Matx33d moments = getPitchMoments();
    for (const LevelCue& cue : cameraCues_) moments += getMoments(cue);
    const cv::Vec3d fromAll = refineGravity(solveMoments(moments));
    const cv::Vec3d fromMean = refineGravity(meanDown_);
    return measureCost(fromAll) <= measureCost(fromMean) ? fromAll : fromMean;
  }

  // Tries the vanishing points of random pairs of lines against `cameraGravity`.
  cv::Vec3d fitLines(const cv::Vec3d& cameraGravity) const {
    const int lineCount = static_cast<int>(lineCues_.size());
    cv::RNG random;
    cv::Vec3d gravity = refineGravity(cameraGravity);
    double bestCost = measureCost(gravity);
    for (int hypothesis = 0; hypothesis < kHypothesisCount && lineCount > 1; ++hypothesis) {
      const cv::Vec3d& first = lineCues_[random.uniform(0, lineCount)].direction;
      const cv::Vec3d crossing = first.cross(lineCues_[random.uniform(0, lineCount)].direction);
      if (cv::norm(crossing) < kLineDeviationRad) continue;
      const cv::Vec3d candidate = pointDown(cv::normalize(crossing));
      const double cost = measureCost(candidate);
      if (cost < bestCost) std::tie(bestCost, gravity) = std::pair(cost, candidate);
    }
    gravity = refineGravity(gravity);
    return measureCost(gravity) < measureCost(cameraGravity) - kMinLineSupport ? gravity : cameraGravity;
  }

 private:
  static double measureSquaredError(const LevelCue& cue, const cv::Vec3d& gravity) {
    return std::pow(cue.direction.dot(gravity) / cue.deviationRad, 2);
  }

  static cv::Matx33d getMoments(const LevelCue& cue) {
    return cue.direction * cue.direction.t() * (cue.weight / (cue.deviationRad * cue.deviationRad));
  }

  cv::Matx33d getPitchMoments() const {
    return (cv::Matx33d::eye() - meanDown_ * meanDown_.t()) * (1 / (kPitchDeviationRad * kPitchDeviationRad));
  }

  cv::Vec3d pointDown(const cv::Vec3d& axis) const { return axis.dot(meanDown_) < 0 ? -axis : axis; }

  cv::Vec3d solveMoments(const cv::Matx33d& moments) const {
    cv::Matx31d eigenvalues;
    cv::Matx33d eigenvectors;
    cv::eigen(moments, eigenvalues, eigenvectors);
    return pointDown(cv::Vec3d(eigenvectors.row(2).val));
  }

  // Cameras have a Cauchy loss. Most lines are not vertical, so theirs is bounded (Geman-McClure).
  double measureCost(const cv::Vec3d& gravity) const {
    double cost = gravity.dot(getPitchMoments() * gravity);
    for (const LevelCue& cue : cameraCues_) cost += 4 * std::log1p(measureSquaredError(cue, gravity) / 4);
    for (const LevelCue& cue : lineCues_) cost -= cue.weight / (1 + measureSquaredError(cue, gravity));
    return cost;
  }

  // Minimises measureCost by reweighted least squares.
  cv::Vec3d refineGravity(cv::Vec3d gravity) const {
    for (int round = 0; round < kGravityRoundCount; ++round) {
      cv::Matx33d moments = getPitchMoments();
      for (const LevelCue& cue : cameraCues_)
        moments += getMoments(cue) * (1 / (1 + measureSquaredError(cue, gravity) / 4));
      for (const LevelCue& cue : lineCues_)
        moments += getMoments(cue) * std::pow(1 + measureSquaredError(cue, gravity), -2);
      gravity = solveMoments(moments);
    }
    return gravity;
  }

  cv::Vec3d meanDown_;
  std::vector<LevelCue> cameraCues_;
  std::vector<LevelCue> lineCues_;
};

}  // namespace

cv::Vec3d estimateGravity(const SourceFrames& frames, const FrameCameras& cameras,
                          const JobContext& context) {
  GravityCues cues(cameras);
  const cv::Vec3d cameraGravity = cues.fitCameras();

  std::vector<int> frameIndices;
  for (const auto& entry : cameras) frameIndices.push_back(entry.first);
  frameIndices = sampleEvenly(frameIndices, kMaxLineFrameCount);
  std::vector<std::vector<LevelCue>> lineCues(frameIndices.size());
  runInParallel(context, static_cast<int>(frameIndices.size()), [&](int item) {
    lineCues[item] =
        detectLineCues(frames[frameIndices[item]], cameras.at(frameIndices[item]), cameraGravity);
  });
  for (const std::vector<LevelCue>& frameCues : lineCues) cues.addLines(frameCues);
  return cues.fitLines(cameraGravity);
}

}  // namespace cyclora

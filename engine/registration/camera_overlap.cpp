#include "registration/camera_overlap.hpp"

#include <algorithm>
#include <cmath>

#include "registration/sampling.hpp"

namespace cyclora {
namespace {

constexpr int kSamplesPerSide = 12;
constexpr int kMinSharedSampleCount = 3;
constexpr double kMinSameViewShare = 0.8;
// Stands for a match that does not project near its target frame.
constexpr double kUnprojectableErrorPx = 1e4;
// Bounds the work where hundreds of frames show one view.
constexpr std::size_t kMaxTestedNeighborCount = 40;

// A cone of world directions that contains a frame.
struct Footprint {
  int frameIndex = 0;
  cv::Vec3d axis;
  double radiusRad = 0;
  std::vector<cv::Vec3d> directions;
};

double measureAngle(const cv::Vec3d& first, const cv::Vec3d& second) {
  return std::acos(std::clamp(first.dot(second), -1.0, 1.0));
}

Footprint measureFootprint(int frameIndex, const FrameCamera& camera) {
  Footprint footprint{.frameIndex = frameIndex,
                      .axis = cv::normalize(unprojectPixel(camera, getFrameCenter(camera.size))),
                      .directions = sampleFrameDirections(camera)};
  for (const cv::Vec3d& direction : footprint.directions) {
    footprint.radiusRad = std::max(footprint.radiusRad, measureAngle(footprint.axis, direction));
  }
  return footprint;
}

int countVisibleDirections(const FrameCamera& camera, const std::vector<cv::Vec3d>& directions) {
  return static_cast<int>(
      std::count_if(directions.begin(), directions.end(), [&](const cv::Vec3d& direction) {
        const std::optional<cv::Point2d> pixel = projectDirection(camera, direction);
        return pixel && measureBorderDistancePx(camera, *pixel) > 0;
      }));
}

// Returns the frame indices of the `maxCount` entries with the lowest rank.
std::vector<int> selectLowest(std::vector<std::pair<double, int>> rankedIndices, std::size_t maxCount) {
  std::sort(rankedIndices.begin(), rankedIndices.end());
  rankedIndices.resize(std::min(rankedIndices.size(), maxCount));
  std::vector<int> indices;
  for (const auto& entry : rankedIndices) indices.push_back(entry.second);
  return indices;
}

std::vector<int> findNearbyFrames(const Footprint& footprint, const std::vector<Footprint>& footprints) {
  std::vector<std::pair<double, int>> nearbyFrames;
  for (const Footprint& other : footprints) {
    const double reachRad = footprint.radiusRad + other.radiusRad;
    // The chord is shorter than the angle, and far cheaper to compute for all pairs.
    const cv::Vec3d chord = footprint.axis - other.axis;
    if (chord.dot(chord) >= reachRad * reachRad) continue;
    const double separation = measureAngle(footprint.axis, other.axis) / reachRad;
    if (other.frameIndex != footprint.frameIndex && separation < 1)
      nearbyFrames.emplace_back(separation, other.frameIndex);
  }
  return selectLowest(std::move(nearbyFrames), kMaxTestedNeighborCount);
}

}  // namespace

std::optional<cv::Point2d> transferPixel(const FrameCamera& source, const FrameCamera& target,
                                         cv::Point2d pixel) {
  return projectDirection(target, unprojectPixel(source, pixel));
}

std::optional<LocalTransfer> linearizeTransfer(const FrameCamera& source, const FrameCamera& target,
                                               cv::Point2d pixel) {
  const double stepPx = 1 / getReferenceScale(source.size);
  const auto center = transferPixel(source, target, pixel);
  const auto right = transferPixel(source, target, pixel + cv::Point2d(stepPx, 0));
  const auto below = transferPixel(source, target, pixel + cv::Point2d(0, stepPx));
  if (!center || !right || !below) return std::nullopt;
  const cv::Point2d alongX = (*right - *center) / stepPx;
  const cv::Point2d alongY = (*below - *center) / stepPx;
  return LocalTransfer{*center, {alongX.x, alongY.x, alongX.y, alongY.y}};
}

std::vector<double> measureMatchErrors(const FrameCameras& cameras, const FramePair& pair) {
  const FrameCamera& source = cameras.at(pair.sourceIndex);
  const FrameCamera& target = cameras.at(pair.targetIndex);
  std::vector<double> errors;
  for (const PointMatch& match : pair.matches) {
    const std::optional<cv::Point2d> pixel = transferPixel(source, target, match.source);
    errors.push_back(pixel ? cv::norm(match.weight * (cv::Point2f(*pixel) - match.target)) *
                                 getReferenceScale(target.size)
                           : kUnprojectableErrorPx);
  }
  return errors;
}

std::vector<double> measureMatchErrors(const FrameCameras& cameras, const std::vector<FramePair>& pairs) {
  std::vector<double> errors;
  for (const FramePair& pair : pairs) {
    const std::vector<double> pairErrors = measureMatchErrors(cameras, pair);
    errors.insert(errors.end(), pairErrors.begin(), pairErrors.end());
  }
  return errors;
}

double measurePairError(const FrameCameras& cameras, const FramePair& pair) {
  return computeMedian(measureMatchErrors(cameras, pair));
}

std::vector<cv::Vec3d> sampleFrameDirections(const FrameCamera& camera) {
  std::vector<cv::Vec3d> directions;
  for (int row = 0; row < kSamplesPerSide; ++row) {
    for (int column = 0; column < kSamplesPerSide; ++column) {
      const cv::Point2d pixel((column + 0.5) * camera.size.width / kSamplesPerSide,
                              (row + 0.5) * camera.size.height / kSamplesPerSide);
      if (measureBorderDistancePx(camera, pixel) > 0)
        directions.push_back(cv::normalize(unprojectPixel(camera, pixel)));
    }
  }
  return directions;
}

bool showOneView(const FrameCameras& cameras) {
  const auto isCoveredBy = [](const FrameCamera& camera, const FrameCamera& other) {
    const std::vector<cv::Vec3d> directions = sampleFrameDirections(camera);
    return countVisibleDirections(other, directions) >=
           kMinSameViewShare * static_cast<double>(directions.size());
  };
  return std::any_of(cameras.begin(), cameras.end(), [&](const auto& widest) {
    return std::all_of(cameras.begin(), cameras.end(),
                       [&](const auto& entry) { return isCoveredBy(entry.second, widest.second); });
  });
}

std::set<IndexPair> findOverlappingPairs(const FrameCameras& cameras, std::size_t maxNeighborCount) {
  std::vector<Footprint> footprints;
  for (const auto& [frameIndex, camera] : cameras) footprints.push_back(measureFootprint(frameIndex, camera));

  std::set<IndexPair> pairs;
  for (const Footprint& footprint : footprints) {
    std::vector<std::pair<double, int>> neighbors;
    for (const int otherIndex : findNearbyFrames(footprint, footprints)) {
      const int sharedCount = countVisibleDirections(cameras.at(otherIndex), footprint.directions);
      if (sharedCount >= kMinSharedSampleCount) neighbors.emplace_back(-sharedCount, otherIndex);
    }
    for (const int otherIndex : selectLowest(std::move(neighbors), maxNeighborCount)) {
      pairs.insert(makeIndexPair(footprint.frameIndex, otherIndex));
    }
  }
  return pairs;
}

}  // namespace cyclora

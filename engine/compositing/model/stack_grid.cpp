#include "compositing/model/stack_grid.hpp"

#include <algorithm>
#include <cmath>
#include <opencv2/imgproc.hpp>

#include "compositing/pixels/planes.hpp"
#include "core/parallel.hpp"
#include "registration/proxy.hpp"

namespace cyclora {
namespace {

constexpr double kMaxCellsPerStack = 150'000;
constexpr double kMinCellsPerStack = 6'000;
constexpr double kMaxTotalCellCount = 4'000'000;
constexpr double kMinCellSizePx = 2;
constexpr int kMinGridSide = 4;
// A warp is interpolated between this many exact nodes along the grid's longer side.
constexpr int kWarpNodeCount = 28;
constexpr int kOverlapSamplesPerSide = 12;
// As a share of the frame's longer side. Further out, a fisheye's projection is too uneven to interpolate.
constexpr double kMaxOutsideDistance = 0.35;

struct ViewCone {
  cv::Vec3d axis;
  double halfAngleRad = 0;
};

std::vector<cv::Vec3d> sampleDirections(const FrameCamera& camera) {
  std::vector<cv::Vec3d> directions;
  for (int row = 0; row <= kOverlapSamplesPerSide; ++row) {
    for (int column = 0; column <= kOverlapSamplesPerSide; ++column) {
      const cv::Point2d pixel =
          cv::Point2d(column * (camera.size.width - 1), row * (camera.size.height - 1)) /
          kOverlapSamplesPerSide;
      directions.push_back(cv::normalize(unprojectPixel(camera, pixel)));
    }
  }
  return directions;
}

double measureAngle(const cv::Vec3d& first, const cv::Vec3d& second) {
  return std::acos(std::clamp(first.dot(second), -1.0, 1.0));
}

ViewCone measureViewCone(const std::vector<cv::Vec3d>& directions) {
  ViewCone cone{directions[directions.size() / 2]};
  for (const cv::Vec3d& direction : directions) {
    cone.halfAngleRad = std::max(cone.halfAngleRad, measureAngle(cone.axis, direction));
  }
  return cone;
}

bool showsAny(const FrameCamera& camera, const std::vector<cv::Vec3d>& directions) {
  return std::any_of(directions.begin(), directions.end(), [&](const cv::Vec3d& direction) {
    const std::optional<cv::Point2d> pixel = projectDirection(camera, direction);
    return pixel && measureBorderDistancePx(camera, *pixel) > 0;
  });
}

}  // namespace

FrameGrid FrameGrid::coarsen(int factor) const {
  return {camera,
          {std::max(kMinGridSide, size.width / factor), std::max(kMinGridSide, size.height / factor)}};
}

std::vector<FrameGrid> planStackGrids(const Alignment& alignment) {
  const double cellCount = std::clamp(kMaxTotalCellCount / static_cast<double>(alignment.stacks.size()),
                                      kMinCellsPerStack, kMaxCellsPerStack);
  std::vector<FrameGrid> grids;
  for (const FrameStack& stack : alignment.stacks) {
    const FrameCamera& camera = stack.frames.front().camera;
    const cv::Size2d frameSize = camera.size;
    const double cellSizePx = std::max(kMinCellSizePx, std::sqrt(frameSize.area() / cellCount));
    grids.push_back(FrameGrid{camera, frameSize / cellSizePx}.coarsen(1));
  }
  return grids;
}

std::vector<std::vector<int>> findNeighbors(const std::vector<FrameGrid>& grids, const JobContext& context) {
  const int gridCount = static_cast<int>(grids.size());
  std::vector<std::vector<cv::Vec3d>> directions;
  std::vector<ViewCone> cones;
  for (const FrameGrid& grid : grids) {
    cones.push_back(measureViewCone(directions.emplace_back(sampleDirections(grid.camera))));
  }
  std::vector<std::vector<int>> neighbors(gridCount);
  runInParallel(context, gridCount, [&](int index) {
    for (int other = 0; other < gridCount; ++other) {
      const double maxAngleRad = cones[index].halfAngleRad + cones[other].halfAngleRad;
      if (other == index || measureAngle(cones[index].axis, cones[other].axis) > maxAngleRad) continue;
      if (showsAny(grids[index].camera, directions[other]) ||
          showsAny(grids[other].camera, directions[index])) {
        neighbors[index].push_back(other);
      }
    }
  });
  return neighbors;
}

std::optional<cv::Point2d> projectNearFrame(const FrameCamera& camera, const cv::Vec3d& direction) {
  const std::optional<cv::Point2d> pixel = projectDirection(camera, direction);
  const double maxDistancePx = kMaxOutsideDistance * std::max(camera.size.width, camera.size.height);
  return pixel && measureBorderDistancePx(camera, *pixel) > -maxDistancePx ? pixel : std::nullopt;
}

cv::Mat1f measureBorderDistances(const FrameGrid& grid) {
  cv::Mat1f distances(grid.size);
  const double cellsPerPixel = 1 / grid.getCellSizePx();
  for (int row = 0; row < distances.rows; ++row) {
    for (int column = 0; column < distances.cols; ++column) {
      const cv::Point2d pixel = grid.convertToFrame(cv::Point(column, row));
      distances(row, column) =
          static_cast<float>(measureBorderDistancePx(grid.camera, pixel) * cellsPerPixel);
    }
  }
  return distances;
}

cv::Mat GridWarp::apply(const cv::Mat& sourceImage) const {
  cv::Mat result;
  cv::remap(sourceImage, result, x, y, cv::INTER_LINEAR, cv::BORDER_REPLICATE);
  return result;
}

GridWarp computeGridWarp(const FrameGrid& source, const FrameGrid& target) {
  const int step = divideRoundingUp(std::max(target.size.width, target.size.height), kWarpNodeCount);
  const cv::Size nodeCount((target.size.width - 1) / step + 2, (target.size.height - 1) / step + 2);
  cv::Mat1f nodeX(nodeCount, kFarOutside);
  cv::Mat1f nodeY(nodeCount, kFarOutside);
  cv::Mat1f nodeDistances(nodeCount, kFarOutside);
  cv::Rect nodeArea;
  for (int row = 0; row < nodeCount.height; ++row) {
    for (int column = 0; column < nodeCount.width; ++column) {
      const cv::Point node(column, row);
      const std::optional<cv::Point2d> pixel =
          projectNearFrame(source.camera, unprojectPixel(target.camera, target.convertToFrame(node * step)));
      if (!pixel) continue;
      const cv::Point2f cell = source.convertToCell(*pixel);
      nodeX(node) = cell.x;
      nodeY(node) = cell.y;
      nodeDistances(node) =
          static_cast<float>(measureBorderDistancePx(source.camera, *pixel) / source.getCellSizePx());
      if (nodeDistances(node) > 0) nodeArea |= cv::Rect(column - 1, row - 1, 3, 3);
    }
  }
  nodeArea &= cv::Rect({}, nodeCount);
  const cv::Rect area =
      cv::Rect(nodeArea.tl() * step, (nodeArea.size() - cv::Size(1, 1)) * step) & cv::Rect({}, target.size);
  if (area.empty()) return {};
  const auto interpolateArea = [&](const cv::Mat1f& nodes) {
    return interpolateNodes(nodes(nodeArea), step)(cv::Rect({}, area.size()));
  };
  return {area, interpolateArea(nodeX), interpolateArea(nodeY), interpolateArea(nodeDistances)};
}

cv::Mat3f loadGridImage(const AlignedFrame& frame, const FrameGrid& grid) {
  // Bilinear sampling does not alias at up to 1.5 proxy pixels a cell.
  const Proxy proxy =
      shrinkProxy(loadProxy(frame.proxyPath), std::max(grid.size.width, grid.size.height) * 3 / 2);
  const cv::Point2d origin = proxy.grid.convertToProxy(grid.convertToFrame({0, 0}));
  const cv::Point2d step = proxy.grid.convertToProxy(grid.convertToFrame({1, 1})) - origin;
  cv::Mat resampled;
  cv::warpAffine(proxy.image, resampled, cv::Matx23d(step.x, 0, origin.x, 0, step.y, origin.y), grid.size,
                 cv::INTER_LINEAR | cv::WARP_INVERSE_MAP, cv::BORDER_REPLICATE);
  cv::Mat3f image;
  resampled.convertTo(image, CV_32F, 1 / getFullScale(resampled.depth()));
  return image;
}

}  // namespace cyclora

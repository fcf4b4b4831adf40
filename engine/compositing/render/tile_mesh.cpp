#include "compositing/render/tile_mesh.hpp"

#include <algorithm>
#include <cmath>

#include "compositing/model/stack_grid.hpp"

namespace cyclora {
namespace {

constexpr int kMinNodeStepPx = 4;
constexpr int kMaxNodeStepPx = 32;
// Interpolating over a step s errs by about s^2 / (8 f) pixels, where f is the focal length in output pixels.
constexpr double kMaxMeshErrorPx = 0.07;

// Returns the largest power of two up to `maxStepPx` that may be the step between nodes.
int chooseNodeStep(double maxStepPx) {
  int stepPx = kMinNodeStepPx;
  while (stepPx < kMaxNodeStepPx && 2 * stepPx <= maxStepPx) stepPx *= 2;
  return stepPx;
}

cv::Mat1f refineNodes(const cv::Mat1f& nodes, int factor) {
  const int lastCell = nodes.cols - 2;
  cv::Mat1f result((nodes.rows - 1) * factor + 1, (nodes.cols - 1) * factor + 1);
  const float step = 1 / static_cast<float>(factor);
  for (int row = 0; row < result.rows; ++row) {
    const int top = std::min(row / factor, lastCell);
    const float fraction = static_cast<float>(row) * step - static_cast<float>(top);
    const auto interpolateColumn = [&](int column) {
      return interpolateLinearly(nodes(top, column), nodes(top + 1, column), fraction);
    };
    float* output = result[row];
    for (int cell = 0; cell <= lastCell; ++cell) {
      const float left = interpolateColumn(cell);
      const float right = interpolateColumn(cell + 1);
      for (int offset = 0; offset < factor; ++offset) {
        *output++ = interpolateLinearly(left, right, static_cast<float>(offset) * step);
      }
    }
    *output = interpolateColumn(lastCell + 1);
  }
  return result;
}

int getNodeStepPx(const cv::Mat1f& nodes) { return kTileSizePx / (nodes.cols - 1); }

}  // namespace

TileMesh TileMesh::refine(int stepPx) const {
  const int factor = getNodeStepPx(x) / stepPx;
  return factor <= 1 ? *this : TileMesh{refineNodes(x, factor), refineNodes(y, factor)};
}

cv::Rect2d TileMesh::measureBounds() const {
  Polygon nodes;
  for (int index = 0, count = x.rows * x.cols; index < count; ++index) {
    if (x[0][index] != kFarOutside) nodes.emplace_back(x[0][index], y[0][index]);
  }
  return nodes.empty() ? cv::Rect2d() : cyclora::measureBounds(nodes);
}

bool TileMesh::hasFarNodes() const { return std::count(x[0], x[0] + x.total(), kFarOutside) > 0; }

cv::Mat1f interpolateToPixels(const cv::Mat1f& nodes, int supersampling) {
  return interpolateNodes(nodes, getNodeStepPx(nodes) * supersampling);
}

TileProjector::TileProjector(const OutputLayout& layout, const FrameCamera& camera, double frameScale)
    : layout_(layout), camera_(camera), frameScale_(frameScale) {
  // A long lens bends no less over its frame, through distortion and parallax correction.
  const double spanPx = std::min<double>(camera.focalPx, std::min(camera.size.width, camera.size.height));
  nodeStepPx_ = chooseNodeStep(std::sqrt(8 * kMaxMeshErrorPx * spanPx / frameScale));
}

TileMesh TileProjector::computeMesh(cv::Point2d origin) const {
  const int nodeCount = kTileSizePx / nodeStepPx_ + 1;
  TileMesh mesh{cv::Mat1f(nodeCount, nodeCount), cv::Mat1f(nodeCount, nodeCount)};
  for (int row = 0; row < nodeCount; ++row) {
    for (int column = 0; column < nodeCount; ++column) {
      const cv::Point2d point = layout_.convertToPlane(origin + cv::Point2d(column, row) * nodeStepPx_);
      const cv::Point2f pixel = projectNearFrame(camera_, layout_.mapping.convertToDirection(point))
                                    .value_or(cv::Point2d(kFarOutside, kFarOutside));
      mesh.x(row, column) = pixel.x;
      mesh.y(row, column) = pixel.y;
    }
  }
  return mesh;
}

cv::Mat1f TileProjector::computeCoverage(const TileMesh& mesh, float taperPx) const {
  // The frame is convex, so a rectangle is inside it if its corners are.
  const cv::Rect2d bounds = mesh.measureBounds();
  const std::array<cv::Point2d, 4> corners = {
      {bounds.tl(), {bounds.br().x, bounds.y}, bounds.br(), {bounds.x, bounds.br().y}}};
  if (!mesh.hasFarNodes() && std::all_of(corners.begin(), corners.end(), [&](cv::Point2d corner) {
        return measureBorderDistancePx(camera_, corner) >= taperPx;
      })) {
    return {};
  }
  return mapPlanes(
      [&](float x, float y) {
        return evaluateRamp(static_cast<float>(measureBorderDistancePx(camera_, {x, y})), 0, taperPx);
      },
      interpolateToPixels(mesh.x), interpolateToPixels(mesh.y));
}

cv::Mat TileProjector::selectCells(const cv::Mat& map, const TileMesh& mesh) const {
  const cv::Rect2d bounds = mesh.measureBounds();
  if (bounds == cv::Rect2d()) return {};
  const double scaleX = static_cast<double>(map.cols) / camera_.size.width;
  const double scaleY = static_cast<double>(map.rows) / camera_.size.height;
  const cv::Rect cells(cv::Point(cvFloor(bounds.x * scaleX) - 1, cvFloor(bounds.y * scaleY) - 1),
                       cv::Point(cvCeil(bounds.br().x * scaleX) + 2, cvCeil(bounds.br().y * scaleY) + 2));
  const cv::Rect cellsInMap = cells & cv::Rect({}, map.size());
  return cellsInMap.empty() ? cv::Mat() : map(cellsInMap);
}

TileMesh TileProjector::convertToCells(const TileMesh& mesh, cv::Size mapSize) const {
  const auto convertAxis = [](const cv::Mat1f& coordinates, int cellCount, int pixelCount) {
    const float scale = static_cast<float>(cellCount) / static_cast<float>(pixelCount);
    return mapPlanes([scale](float coordinate) { return (coordinate + 0.5F) * scale - 0.5F; }, coordinates);
  };
  const TileMesh cells{convertAxis(mesh.x, mapSize.width, camera_.size.width),
                       convertAxis(mesh.y, mapSize.height, camera_.size.height)};
  return cells.refine(chooseNodeStep(camera_.size.width / (frameScale_ * mapSize.width)));
}

}  // namespace cyclora

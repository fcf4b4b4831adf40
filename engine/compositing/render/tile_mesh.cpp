#include "compositing/render/tile_mesh.hpp"

#include <algorithm>

#include "compositing/model/stack_grid.hpp"

namespace cyclora {
namespace {

constexpr int kCellCount = kTileSizePx / kNodeStepPx;
// Interpolating over 16 px errs by less than 0.1 px if the frame's focal length and sides span at least
// this many output pixels.
constexpr int kCoarseNodeStep = 4;
constexpr double kMinCoarseSpanPx = 400;

// Like interpolateNodes, but includes the last row and column.
cv::Mat1f refineNodes(const cv::Mat1f& nodes, int step) {
  cv::Mat1f padded;
  cv::copyMakeBorder(nodes, padded, 0, 1, 0, 1, cv::BORDER_REPLICATE);
  return interpolateNodes(padded, step)(cv::Rect(0, 0, kCellCount + 1, kCellCount + 1)).clone();
}

cv::Rect2d measureMeshBounds(const TileMesh& mesh) {
  cv::Point2d minimum;
  cv::Point2d maximum;
  cv::minMaxIdx(mesh.x, &minimum.x, &maximum.x);
  cv::minMaxIdx(mesh.y, &minimum.y, &maximum.y);
  return {minimum, maximum};
}

}  // namespace

TileProjector::TileProjector(const OutputLayout& layout, const FrameCamera& camera, double frameScale)
    : layout_(layout), camera_(camera) {
  const double spanPx = std::min<double>(camera.focalPx, std::min(camera.size.width, camera.size.height));
  exactNodeStep_ = spanPx / frameScale >= kMinCoarseSpanPx ? kCoarseNodeStep : 1;
}

TileMesh TileProjector::computeMesh(cv::Point2d origin) const {
  const int nodeCount = kCellCount / exactNodeStep_ + 1;
  TileMesh mesh{cv::Mat1f(nodeCount, nodeCount), cv::Mat1f(nodeCount, nodeCount)};
  for (int row = 0; row < nodeCount; ++row) {
    for (int column = 0; column < nodeCount; ++column) {
      const cv::Point2d point =
          layout_.convertToPlane(origin + cv::Point2d(column, row) * (exactNodeStep_ * kNodeStepPx));
      const cv::Point2f pixel = projectNearFrame(camera_, layout_.mapping.convertToDirection(point))
                                    .value_or(cv::Point2d(kFarOutside, kFarOutside));
      mesh.x(row, column) = pixel.x;
      mesh.y(row, column) = pixel.y;
    }
  }
  if (exactNodeStep_ == 1) return mesh;
  return {refineNodes(mesh.x, exactNodeStep_), refineNodes(mesh.y, exactNodeStep_)};
}

bool TileProjector::mayTouchFrame(const TileMesh& mesh) const {
  const cv::Rect2d bounds = measureMeshBounds(mesh);
  return bounds.br().x > -1 && bounds.br().y > -1 && bounds.x < camera_.size.width &&
         bounds.y < camera_.size.height;
}

cv::Mat1f TileProjector::computeCoverage(const TileMesh& mesh, float taperPx) const {
  // The frame is convex, so a rectangle is inside it if its corners are.
  const cv::Rect2d bounds = measureMeshBounds(mesh);
  const std::array<cv::Point2d, 4> corners = {
      {bounds.tl(), {bounds.br().x, bounds.y}, bounds.br(), {bounds.x, bounds.br().y}}};
  if (std::all_of(corners.begin(), corners.end(),
                  [&](cv::Point2d corner) { return measureBorderDistancePx(camera_, corner) >= taperPx; })) {
    return {};
  }
  return mapPlanes(
      [&](float x, float y) {
        return evaluateRamp(static_cast<float>(measureBorderDistancePx(camera_, {x, y})), 0, taperPx);
      },
      interpolateNodes(mesh.x, kNodeStepPx), interpolateNodes(mesh.y, kNodeStepPx));
}

}  // namespace cyclora

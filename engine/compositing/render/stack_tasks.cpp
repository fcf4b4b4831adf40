#include "compositing/render/stack_tasks.hpp"

#include <algorithm>

#include "compositing/render/tile_mesh.hpp"

namespace cyclora {
namespace {

// A thread that renders a stack shares its core with those that write bands.
constexpr double kMinCoreShare = 0.5;

// Returns the tiles that the bounding box of each polygon of the footprint touches.
std::vector<cv::Rect> listTileAreas(const Footprint& footprint, const OutputLayout& layout,
                                    cv::Size gridSize) {
  const double marginUnits = 2 / layout.getPixelsPerUnit();
  std::vector<cv::Rect> areas;
  for (const Polygon& polygon : footprint) {
    const cv::Rect2d bounds = (measureBounds(polygon) - cv::Point2d(marginUnits, marginUnits) +
                               cv::Size2d(2 * marginUnits, 2 * marginUnits)) &
                              layout.geometry.bounds;
    if (bounds.empty()) continue;
    const cv::Point2d first = layout.convertToPixel(bounds.tl()) / kTileSizePx;
    const cv::Point2d last = layout.convertToPixel(bounds.br()) / kTileSizePx;
    const cv::Rect tiles(cv::Point(cvFloor(first.x), cvFloor(first.y)),
                         cv::Point(cvFloor(last.x) + 1, cvFloor(last.y) + 1));
    if (const cv::Rect area = tiles & cv::Rect({}, gridSize); !area.empty()) areas.push_back(area);
  }
  return areas;
}

}  // namespace

std::vector<StackTask> planStackTasks(const OutputLayout& layout, cv::Size gridSize, int threadCount) {
  const int rowCount = layout.geometry.size.height;
  std::vector<StackTask> tasks;
  double totalTileCount = 0;
  for (const Footprint& footprint : layout.footprints) {
    StackTask task{static_cast<int>(tasks.size()), listTileAreas(footprint, layout, gridSize), rowCount};
    // Preparing a stack counts as one tile.
    double tileCount = 1;
    for (const cv::Rect& area : task.tileAreas) {
      task.firstRow = std::min(task.firstRow, area.y * kTileSizePx);
      tileCount += area.area();
    }
    task.workShare = tileCount;
    totalTileCount += tileCount;
    tasks.push_back(task);
  }
  for (StackTask& task : tasks) task.workShare /= totalTileCount;

  // As a share of the whole time: when the stack's first row is due, less what one thread needs for the
  // stack. So a large stack, such as that of the lower pole, does not start last.
  const auto estimateStartTime = [&](const StackTask& task) {
    return static_cast<double>(task.firstRow) / rowCount - task.workShare * threadCount / kMinCoreShare;
  };
  std::stable_sort(tasks.begin(), tasks.end(), [&](const StackTask& left, const StackTask& right) {
    return estimateStartTime(left) < estimateStartTime(right);
  });
  return tasks;
}

}  // namespace cyclora

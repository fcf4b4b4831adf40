#include "compositing/layout/coverage.hpp"

#include <algorithm>
#include <cmath>

namespace cyclora {
namespace {

// Full rows that stay further than this from the equator surround a pole, and do not close a 360.
constexpr double kMaxRingDistance = 1;

int findNextPixel(double coordinate, int length) {
  return cvCeil(std::clamp(coordinate, 0.0, static_cast<double>(length)));
}

// Keeps `spans` sorted and apart.
void addSpan(cv::Range span, std::vector<cv::Range>& spans) {
  const auto first =
      std::find_if(spans.begin(), spans.end(), [&](cv::Range other) { return other.end >= span.start; });
  const auto last = std::find_if(first, spans.end(), [&](cv::Range other) { return other.start > span.end; });
  if (first == last) {
    spans.insert(first, span);
  } else {
    *first = {std::min(span.start, first->start), std::max(span.end, std::prev(last)->end)};
    spans.erase(std::next(first), last);
  }
}

// `crossings` has an empty list for each row, and is left so; reusing it saves an allocation a row.
void rasterizePolygon(const Polygon& polygon, const OutputLayout& layout,
                      std::vector<std::vector<int>>& crossings, Coverage& coverage) {
  const cv::Size size = layout.geometry.size;
  cv::Range polygonRows(size.height, 0);
  cv::Point2d start = layout.convertToPixel(polygon.back());
  for (const cv::Point2d& point : polygon) {
    const cv::Point2d end = layout.convertToPixel(point);
    const cv::Range rows(findNextPixel(std::min(start.y, end.y), size.height),
                         findNextPixel(std::max(start.y, end.y), size.height));
    for (int row = rows.start; row < rows.end; ++row) {
      const double x = start.x + (end.x - start.x) * (row - start.y) / (end.y - start.y);
      crossings[row].push_back(findNextPixel(x, size.width));
    }
    polygonRows = {std::min(polygonRows.start, rows.start), std::max(polygonRows.end, rows.end)};
    start = end;
  }
  for (int row = polygonRows.start; row < polygonRows.end; ++row) {
    std::vector<int>& columns = crossings[row];
    std::sort(columns.begin(), columns.end());
    for (std::size_t index = 0; index + 1 < columns.size(); index += 2) {
      if (columns[index] < columns[index + 1]) addSpan({columns[index], columns[index + 1]}, coverage[row]);
    }
    columns.clear();
  }
}

Coverage keepFullRows(Coverage coverage, int width) {
  for (std::vector<cv::Range>& spans : coverage) {
    if (spans.size() != 1 || spans.front().size() != width) spans.clear();
  }
  return coverage;
}

cv::Rect2d convertToPlaneRect(const cv::Rect& rect, const OutputLayout& layout) {
  const cv::Point2d centerToCorner(-0.5, -0.5);
  return {layout.convertToPlane(cv::Point2d(rect.tl()) + centerToCorner),
          layout.convertToPlane(cv::Point2d(rect.br()) + centerToCorner)};
}

}  // namespace

Coverage computeCoverage(const OutputLayout& layout) {
  Coverage coverage(layout.geometry.size.height);
  std::vector<std::vector<int>> crossings(coverage.size());
  for (const Footprint& footprint : layout.footprints) {
    for (const Polygon& polygon : footprint) {
      if ((measureBounds(polygon) & layout.geometry.bounds).empty()) continue;
      rasterizePolygon(polygon, layout, crossings, coverage);
    }
  }
  return coverage;
}

std::int64_t countCoveredPixels(const Coverage& coverage) {
  std::int64_t pixelCount = 0;
  for (const std::vector<cv::Range>& spans : coverage) {
    for (const cv::Range span : spans) pixelCount += span.size();
  }
  return pixelCount;
}

// Sweeps downwards, keeping each rectangle that reaches the current row and cannot grow up or sideways.
cv::Rect findLargestRectangle(const Coverage& coverage) {
  struct Candidate {
    cv::Range columns;
    int top;
  };
  const int rowCount = static_cast<int>(coverage.size());
  cv::Rect largest;
  std::int64_t largestArea = 0;
  std::vector<Candidate> candidates;
  std::vector<Candidate> extendedCandidates;
  for (int row = 0; row < rowCount; ++row) {
    const auto extendCandidate = [&](cv::Range columns, int top) {
      const std::int64_t width = columns.size();
      const bool isDuplicate = !extendedCandidates.empty() && extendedCandidates.back().columns == columns;
      if (isDuplicate || width * (rowCount - top) <= largestArea) return;
      extendedCandidates.push_back({columns, top});
      if (width * (row + 1 - top) <= largestArea) return;
      largestArea = width * (row + 1 - top);
      largest = {columns.start, top, columns.size(), row + 1 - top};
    };
    for (const cv::Range span : coverage[row]) {
      for (const Candidate& candidate : candidates) extendCandidate(candidate.columns & span, candidate.top);
      extendCandidate(span, row);
    }
    candidates.swap(extendedCandidates);
    extendedCandidates.clear();
  }
  return largest;
}

cv::Rect2d findAutoCrop(const Alignment& alignment, PanoramaView view) {
  view.edit.crop.reset();
  const OutputLayout layout = layOutView(alignment, view);
  const Coverage coverage = computeCoverage(layout);
  if (isWrapping(layout.geometry)) {
    const cv::Rect2d ring =
        convertToPlaneRect(findLargestRectangle(keepFullRows(coverage, layout.geometry.size.width)), layout);
    if (!ring.empty() && ring.y < kMaxRingDistance && ring.br().y > -kMaxRingDistance) {
      return {layout.geometry.bounds.x, ring.y, layout.geometry.bounds.width, ring.height};
    }
  }
  return convertToPlaneRect(findLargestRectangle(coverage), layout);
}

}  // namespace cyclora

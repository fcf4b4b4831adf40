#include "compositing/layout/coverage.hpp"

#include <algorithm>
#include <cmath>

namespace cyclora {
namespace {

// Full rows that stay further than this from the equator surround a pole, and do not close a 360.
constexpr double kMaxRingDistance = 1;

struct Crossing {
  int row;
  int column;

  bool operator<(const Crossing& other) const {
    return row != other.row ? row < other.row : column < other.column;
  }
};

int findNextPixel(double coordinate, int length) {
  return cvCeil(std::clamp(coordinate, 0.0, static_cast<double>(length)));
}

void rasterizePolygon(const Polygon& polygon, const OutputLayout& layout, Coverage& coverage) {
  const cv::Size size = layout.geometry.size;
  std::vector<Crossing> crossings;
  cv::Point2d start = layout.convertToPixel(polygon.back());
  for (const cv::Point2d& point : polygon) {
    const cv::Point2d end = layout.convertToPixel(point);
    const int endRow = findNextPixel(std::max(start.y, end.y), size.height);
    for (int row = findNextPixel(std::min(start.y, end.y), size.height); row < endRow; ++row) {
      const double x = start.x + (end.x - start.x) * (row - start.y) / (end.y - start.y);
      crossings.push_back({row, findNextPixel(x, size.width)});
    }
    start = end;
  }
  std::sort(crossings.begin(), crossings.end());
  for (std::size_t index = 0; index + 1 < crossings.size(); index += 2) {
    const cv::Range span(crossings[index].column, crossings[index + 1].column);
    if (!span.empty()) coverage[crossings[index].row].push_back(span);
  }
}

std::vector<cv::Range> mergeSpans(std::vector<cv::Range> spans) {
  std::sort(spans.begin(), spans.end(),
            [](cv::Range left, cv::Range right) { return left.start < right.start; });
  std::vector<cv::Range> mergedSpans;
  for (const cv::Range span : spans) {
    if (!mergedSpans.empty() && span.start <= mergedSpans.back().end) {
      mergedSpans.back().end = std::max(mergedSpans.back().end, span.end);
    } else {
      mergedSpans.push_back(span);
    }
  }
  return mergedSpans;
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
  for (const Footprint& footprint : layout.footprints) {
    for (const Polygon& polygon : footprint) {
      if ((measureBounds(polygon) & layout.geometry.bounds).empty()) continue;
      rasterizePolygon(polygon, layout, coverage);
    }
  }
  for (std::vector<cv::Range>& spans : coverage) spans = mergeSpans(std::move(spans));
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

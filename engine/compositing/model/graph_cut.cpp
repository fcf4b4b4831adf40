#include "compositing/model/graph_cut.hpp"

#include <array>
#include <climits>
#include <cmath>
#include <opencv2/imgproc.hpp>
#include <opencv2/imgproc/detail/gcgraph.hpp>

namespace cyclora {
namespace {

constexpr int kMaxDirectCellCount = 4000;
// A refinement may move the cut this many cells.
constexpr int kRefinementRadius = 3;

// Relabels the cells of `isFree`; the others keep their `labels`.
void cutFreeCells(const cv::Mat1f& cutCosts, const cv::Mat1f& preferences, const cv::Mat1b& isFree,
                  cv::Mat1b& labels) {
  std::vector<cv::Point> cells;
  cv::findNonZero(isFree, cells);
  if (cells.empty()) return;
  const int cellCount = static_cast<int>(cells.size());
  cv::detail::GCGraph<float> graph(cellCount + 2, 4 * cellCount + 2);
  cv::Mat1i vertices(labels.size());
  for (const cv::Point cell : cells) vertices(cell) = graph.addVtx();
  // The solver refuses a graph without an edge.
  graph.addEdges(graph.addVtx(), graph.addVtx(), 0, 0);

  const cv::Rect area({}, labels.size());
  for (const cv::Point cell : cells) {
    float preference = preferences(cell);
    for (const cv::Point step : std::array<cv::Point, 4>{{{1, 0}, {0, 1}, {-1, 0}, {0, -1}}}) {
      const cv::Point other = cell + step;
      if (!area.contains(other)) continue;
      const float capacity = cutCosts(cell) + cutCosts(other);
      if (!isFree(other)) {
        preference += labels(other) ? capacity : -capacity;
      } else if (step.x + step.y > 0) {
        graph.addEdges(vertices(cell), vertices(other), capacity, capacity);
      }
    }
    graph.addTermWeights(vertices(cell), std::max(preference, 0.0F), std::max(-preference, 0.0F));
  }
  graph.maxFlow();
  for (const cv::Point cell : cells) labels(cell) = graph.inSourceSegment(vertices(cell)) ? UCHAR_MAX : 0;
}

// Returns the mean of each 2 x 2 block, times `factor`.
cv::Mat1f halveGrid(const cv::Mat1f& values, float factor) {
  cv::Mat1f even;
  cv::copyMakeBorder(values, even, 0, values.rows % 2, 0, values.cols % 2, cv::BORDER_REPLICATE);
  cv::Mat1f half;
  cv::resize(even, half, even.size() / 2, 0, 0, cv::INTER_AREA);
  return half * factor;
}

}  // namespace

cv::Mat1b findMinimumCut(const cv::Mat1f& cutCosts, const cv::Mat1f& preferences) {
  // One fixed cell is enough to fix the coarse cell that holds it.
  cv::Mat1b isFree = cv::abs(preferences) < kFixedPreference / 2;
  cv::Mat1b labels = preferences > 0;
  if (cv::countNonZero(isFree) > kMaxDirectCellCount) {
    // A coarse cell has twice the border and four times the area.
    const cv::Mat1b coarseLabels = findMinimumCut(halveGrid(cutCosts, 2), halveGrid(preferences, 4));
    cv::Mat1b enlargedLabels;
    cv::resize(coarseLabels, enlargedLabels, {}, 2, 2, cv::INTER_NEAREST);
    enlargedLabels(cv::Rect({}, labels.size())).copyTo(labels, isFree);
    cv::Mat1b isNearCut;
    cv::morphologyEx(labels, isNearCut, cv::MORPH_GRADIENT,
                     cv::Mat1b::ones(2 * kRefinementRadius + 1, 2 * kRefinementRadius + 1));
    isFree &= isNearCut;
  }
  cutFreeCells(cutCosts, preferences, isFree, labels);
  return labels;
}

}  // namespace cyclora

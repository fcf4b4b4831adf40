#include "registration/parallax_grid.hpp"

#include <Eigen/Core>
#include <algorithm>
#include <array>
#include <cmath>

#include "registration/sampling.hpp"

namespace cyclora {
namespace {

// Lengths are in reference pixels, and costs are relative to that of one match.
constexpr double kNoiseErrorPx = 0.25;
constexpr double kNoiseQuantile = 0.85;
constexpr int kGridCellsPerLongSide = 14;
constexpr float kOffsetCost = 0.004F;
constexpr float kSlopeCost = 0.04F;
// Curvature costs. A displacement along a row or column only stretches it; one across it bends its lines.
constexpr float kStretchingCost = 0.1F;
constexpr float kBendingCost = 2;
constexpr double kFinalOutlierErrorPx = 1;
constexpr int kReweightingCount = 4;
constexpr int kIterationsPerReweighting = 16;

// The control points of all grids, one after the other.
using NodeVector = cv::Mat2f;

struct GridLayout {
  int firstNode = 0;
  cv::Size size;
};

// Reads the displacement at one pixel of one frame from three rows of three nodes.
class GridSample {
 public:
  // Reads 0, as for a frame whose grid is fixed.
  GridSample() = default;

  GridSample(const GridLayout& layout, cv::Size frameSize, cv::Point2d pixel)
      : rowStride_(layout.size.width) {
    const auto weights = computeGridWeights(layout.size, frameSize, pixel);
    firstNode_ = layout.firstNode + weights[0].nodeIndex;
    // The weights are products of a row's and a column's, which each sum to 1.
    for (int index = 0; index < 9; ++index) {
      rowWeights_[index / 3] += static_cast<float>(weights[index].weight);
      columnWeights_.segment<2>(2 * (index % 3)) += static_cast<float>(weights[index].weight);
    }
  }

  cv::Vec2f gatherValue(const cv::Vec2f* values) const {
    NodeRow sums = NodeRow::Zero();
    for (int row = 0; row < 3; ++row)
      sums += rowWeights_[row] * NodeRow::Map(values[firstNode_ + row * rowStride_].val);
    sums *= columnWeights_;
    return {sums[0] + sums[2] + sums[4], sums[1] + sums[3] + sums[5]};
  }

  void scatterValue(const cv::Vec2f& value, cv::Vec2f* values) const {
    const NodeRow shares =
        columnWeights_ * NodeRow(value[0], value[1], value[0], value[1], value[0], value[1]);
    for (int row = 0; row < 3; ++row)
      NodeRow::Map(values[firstNode_ + row * rowStride_].val) += rowWeights_[row] * shares;
  }

 private:
  // Three adjacent nodes, which Eigen handles with vector instructions.
  using NodeRow = Eigen::Array<float, 6, 1>;

  int firstNode_ = 0;
  int rowStride_ = 0;
  std::array<float, 3> rowWeights_{};
  NodeRow columnWeights_ = NodeRow::Zero();
};

// One match asks that displacement(target) - jacobian * displacement(source) equal `error`.
struct Constraint {
  GridSample source;
  GridSample target;
  cv::Matx22f jacobian;
  cv::Matx22f weight;
  cv::Vec2f error;
  // The squared weight, lowered for an outlier.
  cv::Matx22f information;

  cv::Vec2f evaluate(const cv::Vec2f* values) const {
    return target.gatherValue(values) - jacobian * source.gatherValue(values);
  }

  void addGradient(const cv::Vec2f& residual, cv::Vec2f* gradient) const {
    const cv::Vec2f force = information * residual;
    target.scatterValue(force, gradient);
    source.scatterValue(-(jacobian.t() * force), gradient);
  }
};

cv::Size chooseGridSize(cv::Size frameSize) {
  const double cellSidePx =
      static_cast<double>(std::max(frameSize.width, frameSize.height)) / kGridCellsPerLongSide;
  const auto countNodes = [&](int lengthPx) { return std::max(1, cvRound(lengthPx / cellSidePx)) + 2; };
  return {countNodes(frameSize.width), countNodes(frameSize.height)};
}

// A regularised least-squares problem, solved by conjugate gradients without forming its matrix.
class GridProblem {
 public:
  GridProblem(const FrameCameras& cameras, const std::vector<FramePair>& pairs,
              const ParallaxOptions& options)
      : stiffness_(options.stiffness) {
    for (const auto& [frameIndex, camera] : cameras) {
      if (frameIndex == options.fixedFrameIndex) continue;
      layouts_[frameIndex] = {nodeCount_, chooseGridSize(camera.size)};
      nodeCount_ += layouts_[frameIndex].size.area();
    }
    nodes_ = NodeVector::zeros(1, nodeCount_);
    constraints_.reserve(countMatches(pairs));
    for (const FramePair& pair : pairs) addConstraints(cameras, pair);
  }

  // Weighs each match by its error under the current nodes, then improves the nodes.
  void improveNodes(double outlierErrorPx, const JobContext& context) {
    NodeVector residual = NodeVector::zeros(1, nodeCount_);
    NodeVector diagonal(
        1, nodeCount_,
        cv::Vec2f::all(stiffness_ * (kOffsetCost + 4 * kSlopeCost + 6 * (kStretchingCost + kBendingCost))));
    for (Constraint& constraint : constraints_) {
      const double error =
          cv::norm(constraint.weight * (constraint.evaluate(nodes_[0]) - constraint.error)) / outlierErrorPx;
      constraint.information = constraint.weight * constraint.weight * (1 / (1 + error * error));
      constraint.addGradient(constraint.error, residual[0]);
      // Scattering the weights once, not squared, gives row sums, which scale smooth modes better.
      const cv::Vec2f strength(constraint.information(0, 0), constraint.information(1, 1));
      constraint.source.scatterValue(strength, diagonal[0]);
      constraint.target.scatterValue(strength, diagonal[0]);
    }
    residual -= applyNormalMatrix(nodes_);
    runConjugateGradients(residual, diagonal, context);
  }

  void addToGrids(FrameCameras& cameras) const {
    for (const auto& [frameIndex, layout] : layouts_) {
      FrameCamera& camera = cameras.at(frameIndex);
      cv::Mat2f grid = nodes_.colRange(layout.firstNode, layout.firstNode + layout.size.area())
                           .reshape(2, layout.size.height) /
                       getReferenceScale(camera.size);
      if (!camera.parallaxGrid.empty()) grid += camera.parallaxGrid;
      camera.parallaxGrid = grid;
    }
  }

 private:
  GridSample sampleGrid(int frameIndex, const FrameCamera& camera, cv::Point2d pixel) const {
    const auto layout = layouts_.find(frameIndex);
    return layout == layouts_.end() ? GridSample() : GridSample(layout->second, camera.size, pixel);
  }

  void addConstraints(const FrameCameras& cameras, const FramePair& pair) {
    const FrameCamera& source = cameras.at(pair.sourceIndex);
    const FrameCamera& target = cameras.at(pair.targetIndex);
    const double targetScale = getReferenceScale(target.size);
    for (const PointMatch& match : pair.matches) {
      const std::optional<LocalTransfer> transfer = linearizeTransfer(source, target, match.source);
      if (!transfer) continue;
      constraints_.push_back({.source = sampleGrid(pair.sourceIndex, source, match.source),
                              .target = sampleGrid(pair.targetIndex, target, match.target),
                              .jacobian = transfer->jacobian * (targetScale / getReferenceScale(source.size)),
                              .weight = match.weight,
                              .error = (match.target - cv::Point2f(transfer->pixel)) * targetScale});
    }
  }

  // Adds the gradient of the slope and curvature costs along one row or column.
  void addBendingGradient(const cv::Vec2f* values, cv::Vec2f* gradient, int count, int stride,
                          const cv::Vec2f& curvatureCosts) const {
    for (int node = stride; node < count * stride; node += stride) {
      const cv::Vec2f slope = (values[node] - values[node - stride]) * (stiffness_ * kSlopeCost);
      gradient[node] += slope;
      gradient[node - stride] -= slope;
      if (node == stride) continue;
      const cv::Vec2f curvature = (values[node] - 2 * values[node - stride] + values[node - 2 * stride])
                                      .mul(stiffness_ * curvatureCosts);
      gradient[node] += curvature;
      gradient[node - stride] -= 2 * curvature;
      gradient[node - 2 * stride] += curvature;
    }
  }

  NodeVector applyNormalMatrix(const NodeVector& values) const {
    NodeVector product = values * (stiffness_ * kOffsetCost);
    for (const Constraint& constraint : constraints_)
      constraint.addGradient(constraint.evaluate(values[0]), product[0]);
    for (const auto& [frameIndex, layout] : layouts_) {
      const auto [width, height] = layout.size;
      const cv::Vec2f* gridValues = values[0] + layout.firstNode;
      cv::Vec2f* gridProduct = product[0] + layout.firstNode;
      for (int row = 0; row < height; ++row)
        addBendingGradient(gridValues + row * width, gridProduct + row * width, width, 1,
                           {kStretchingCost, kBendingCost});
      for (int column = 0; column < width; ++column)
        addBendingGradient(gridValues + column, gridProduct + column, height, width,
                           {kBendingCost, kStretchingCost});
    }
    return product;
  }

  void runConjugateGradients(NodeVector residual, const NodeVector& diagonal, const JobContext& context) {
    NodeVector direction = residual / diagonal;
    double energy = residual.dot(direction);
    for (int iteration = 0; iteration < kIterationsPerReweighting && energy > 1e-9; ++iteration) {
      context.checkInterruption();
      const NodeVector product = applyNormalMatrix(direction);
      const double stepLength = energy / direction.dot(product);
      nodes_ += stepLength * direction;
      residual -= stepLength * product;
      const NodeVector scaledResidual = residual / diagonal;
      const double previousEnergy = std::exchange(energy, residual.dot(scaledResidual));
      direction = scaledResidual + (energy / previousEnergy) * direction;
    }
  }

  float stiffness_;
  int nodeCount_ = 0;
  std::map<int, GridLayout> layouts_;
  std::vector<Constraint> constraints_;
  NodeVector nodes_;
};

}  // namespace

bool hasParallax(const FrameCameras& cameras, const std::vector<FramePair>& pairs) {
  return computeQuantile(measureMatchErrors(cameras, pairs), kNoiseQuantile) > kNoiseErrorPx;
}

void fitParallaxGrids(FrameCameras& cameras, const std::vector<FramePair>& pairs,
                      const ParallaxOptions& options, const JobContext& context) {
  GridProblem problem(cameras, pairs, options);
  for (int round = 0; round < kReweightingCount; ++round) {
    const double progress = static_cast<double>(round) / (kReweightingCount - 1);
    problem.improveNodes(
        options.maxParallaxPx * std::pow(kFinalOutlierErrorPx / options.maxParallaxPx, progress), context);
  }
  problem.addToGrids(cameras);
}

}  // namespace cyclora

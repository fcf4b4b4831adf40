#include "compositing/model/local_tone.hpp"

#include <algorithm>
#include <cmath>

#include "core/parallel.hpp"

namespace cyclora {
namespace {

using Levels = cv::Vec<float, kToneLevelCount>;

constexpr int kNodesPerLongSide = 12;
constexpr int kCellStride = 3;
// The share of the panorama that may stay clipped, such as the sun and lamps.
constexpr double kClippedShare = 0.001;
// Pixel values: what the brightest radiance becomes, and the mid-tone that keeps its brightness.
constexpr float kWhiteValue = 0.975F;
constexpr float kMidtoneValue = 0.45F;
// Shadows move this share of the way from the middle exposure to the brightest, on a logarithmic scale.
constexpr float kShadowLiftShare = 0.7F;
// Without brackets, they move this share of the way back to the frame that exposure matching darkened most.
constexpr float kDarkeningUndoneShare = 0.3F;
constexpr float kMaxShadowLift = 2.5F;
// Single frames are tone-mapped only if exposure matching pushes their highlights past this multiple of the
// clipping radiance. Pixel values would hide the excess under a strong shoulder.
constexpr float kMaxUnmappedRadianceRatio = 1.2F;
// A pixel adapts to its surroundings within this many nodes and tone levels, as standard deviations.
constexpr double kSpatialSigmaNodes = 1.5;
constexpr double kSpatialRadiusSigmas = 3;
constexpr float kLevelSigma = 1.25F;
// The rest follows the global curve. More gives stronger local contrast and a less natural look.
constexpr float kLocalShare = 0.75F;
// Output must grow at least with this power of the radiance, or edges would reverse.
constexpr float kMinContrast = 0.4F;

// Reinhard's curve: radiance is divided by (1 + compression * radiance) / shadowGain.
struct GlobalCurve {
  float shadowGain;
  float compression;

  float computeDivisor(float radiance) const { return (1 + compression * radiance) / shadowGain; }
};

struct ToneNode {
  cv::Vec3d position;
  Levels histogram;
};

struct NodeGrid {
  cv::Size size;
  // Row-major.
  std::vector<ToneNode> nodes;
};

template <typename Visitor>
void visitBrightnesses(const ColorPlanes& radiance, Visitor visit) {
  for (int row = 0; row < radiance[0].rows; row += kCellStride) {
    for (int column = 0; column < radiance[0].cols; column += kCellStride) {
      const cv::Point cell(column, row);
      visit(cell, measureBrightness(radiance[0](cell), radiance[1](cell), radiance[2](cell)));
    }
  }
}

float measureHighlightRadiance(const std::vector<ColorPlanes>& radiances) {
  std::vector<float> brightnesses;
  for (const ColorPlanes& radiance : radiances) {
    visitBrightnesses(radiance, [&](cv::Point, float brightness) { brightnesses.push_back(brightness); });
  }
  const auto highlight =
      brightnesses.end() - 1 - cvFloor(kClippedShare * static_cast<double>(brightnesses.size()));
  std::nth_element(brightnesses.begin(), highlight, brightnesses.end());
  return *highlight;
}

float chooseBracketShadowLift(const Photometry& photometry) {
  float exposureRatioSum = 0;
  for (const std::vector<cv::Vec3f>& gains : photometry.frameGains) {
    float minGain = gains[0][1];
    for (const cv::Vec3f& gain : gains) minGain = std::min(minGain, gain[1]);
    exposureRatioSum += gains[0][1] / minGain;
  }
  const float exposureRatio = exposureRatioSum / static_cast<float>(photometry.frameGains.size());
  return std::min(std::pow(exposureRatio, kShadowLiftShare), kMaxShadowLift);
}

float chooseSingleFrameShadowLift(const Photometry& photometry) {
  float minGain = 1;
  for (const std::vector<cv::Vec3f>& gains : photometry.frameGains) minGain = std::min(minGain, gains[0][1]);
  return std::min(std::pow(minGain, -kDarkeningUndoneShare), kMaxShadowLift);
}

GlobalCurve fitGlobalCurve(float highlight, ResponseCurve response, float minShadowGain) {
  const float white = response.convertToRadiance(kWhiteValue);
  const float midtone = response.convertToRadiance(kMidtoneValue);
  const float shadowGain =
      std::max(minShadowGain, 1 + midtone * (highlight - white) / (highlight * (white - midtone)));
  return {shadowGain, (shadowGain * highlight / white - 1) / highlight};
}

NodeGrid buildNodeGrid(const FrameGrid& grid, const ColorPlanes& radiance, ToneScale scale,
                       MotionModel motionModel) {
  const double nodesPerCell =
      static_cast<double>(kNodesPerLongSide) / std::max(grid.size.width, grid.size.height);
  const FrameGrid nodeGrid = FrameGrid{grid.camera, cv::Size2d(grid.size) * nodesPerCell}.coarsen(1);
  const cv::Size size = nodeGrid.size;
  NodeGrid result{size};
  for (int index = 0; index < size.area(); ++index) {
    const cv::Point node(index % size.width, index / size.width);
    const cv::Vec3d direction = unprojectPixel(grid.camera, nodeGrid.convertToFrame(node));
    result.nodes.push_back({locateInScene(direction, motionModel)});
  }
  const float cellShare = static_cast<float>(size.area() * kCellStride * kCellStride) / grid.size.area();
  visitBrightnesses(radiance, [&](cv::Point cell, float brightness) {
    if (measureBorderDistancePx(grid.camera, grid.convertToFrame(cell)) < 0) return;
    const int node =
        cell.y * size.height / grid.size.height * size.width + cell.x * size.width / grid.size.width;
    const float level = scale.convertToLevel(brightness);
    const int lowerLevel = std::min(static_cast<int>(level), kToneLevelCount - 2);
    result.nodes[node].histogram[lowerLevel] += cellShare * (static_cast<float>(lowerLevel + 1) - level);
    result.nodes[node].histogram[lowerLevel + 1] += cellShare * (level - static_cast<float>(lowerLevel));
  });
  return result;
}

// One spacing for the whole panorama, so that all stacks smooth alike.
double measureNodeSpacing(const std::vector<NodeGrid>& nodeGrids) {
  double spacingSum = 0;
  for (const auto& [size, nodes] : nodeGrids) {
    const int center = size.height / 2 * size.width + size.width / 2;
    spacingSum += cv::norm(nodes[center].position - nodes[center - 1].position);
  }
  return spacingSum / static_cast<double>(nodeGrids.size());
}

Levels sumNearbyHistograms(const cv::Vec3d& position, const NodeGrid& nodeGrid, double sigma) {
  Levels sum;
  for (const ToneNode& node : nodeGrid.nodes) {
    const cv::Vec3d offset = (node.position - position) * (1 / sigma);
    const double distanceSquared = offset.dot(offset);
    if (distanceSquared > kSpatialRadiusSigmas * kSpatialRadiusSigmas) continue;
    sum += node.histogram * std::exp(static_cast<float>(-distanceSquared / 2));
  }
  return sum;
}

// Each level takes the mean divisor of the nearby pixels of similar brightness, so that the contrast between
// them survives while that between regions shrinks.
Levels computeDivisors(const Levels& histogram, GlobalCurve curve, ToneScale scale) {
  // Makes a level that has no similar pixel nearby follow the global curve.
  const float ownWeight = 0.01F * static_cast<float>(cv::sum(histogram)[0]) + 1e-6F;
  Levels divisors;
  for (int level = 0; level < kToneLevelCount; ++level) {
    const float globalDivisor = curve.computeDivisor(scale.convertToRadiance(level));
    float weightSum = ownWeight;
    float divisorSum = ownWeight * globalDivisor;
    for (int other = 0; other < kToneLevelCount; ++other) {
      const float distance = static_cast<float>(other - level) / kLevelSigma;
      const float weight = histogram[other] * std::exp(-distance * distance / 2);
      weightSum += weight;
      divisorSum += weight * curve.computeDivisor(scale.convertToRadiance(other));
    }
    divisors[level] = interpolateLinearly(globalDivisor, divisorSum / weightSum, kLocalShare);
  }
  divisors[kToneLevelCount - 1] = curve.computeDivisor(scale.whiteRadiance);
  for (int level = kToneLevelCount - 2; level > 0; --level) {
    const float radianceRatio = scale.convertToRadiance(level) / scale.convertToRadiance(level + 1);
    divisors[level] =
        std::max(divisors[level], divisors[level + 1] * std::pow(radianceRatio, 1 - kMinContrast));
  }
  return divisors;
}

}  // namespace

LocalTone computeLocalTone(const Alignment& alignment, const std::vector<FrameGrid>& grids,
                           const std::vector<std::vector<int>>& neighbors,
                           const std::vector<ColorPlanes>& radiances, const Photometry& photometry,
                           const JobContext& context) {
  const ResponseCurve response = photometry.response;
  const int stackCount = static_cast<int>(grids.size());
  const float clipRadiance = response.convertToRadiance(1);
  const float highlight = std::max(measureHighlightRadiance(radiances), clipRadiance);

  LocalTone tone{{clipRadiance}, std::vector<ToneGrid>(stackCount)};
  if (!hasBrackets(alignment) && highlight < kMaxUnmappedRadianceRatio * clipRadiance) return tone;

  tone.scale = {highlight};
  const float shadowLift =
      hasBrackets(alignment) ? chooseBracketShadowLift(photometry) : chooseSingleFrameShadowLift(photometry);
  const GlobalCurve curve = fitGlobalCurve(highlight, response, shadowLift);
  std::vector<NodeGrid> nodeGrids(stackCount);
  runInParallel(context, stackCount, [&](int stack) {
    nodeGrids[stack] = buildNodeGrid(grids[stack], radiances[stack], tone.scale, alignment.motionModel);
  });
  const double sigma = kSpatialSigmaNodes * measureNodeSpacing(nodeGrids);
  runInParallel(context, stackCount, [&](int stack) {
    tone.grids[stack].create(nodeGrids[stack].size);
    Levels* divisors = tone.grids[stack][0];
    for (const ToneNode& node : nodeGrids[stack].nodes) {
      Levels histogram = sumNearbyHistograms(node.position, nodeGrids[stack], sigma);
      for (const int other : neighbors[stack])
        histogram += sumNearbyHistograms(node.position, nodeGrids[other], sigma);
      *divisors++ = computeDivisors(histogram, curve, tone.scale);
    }
  });
  return tone;
}

}  // namespace cyclora

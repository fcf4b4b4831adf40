#include "io/dng/demosaic.hpp"

#include <algorithm>
#include <cmath>
#include <functional>

namespace cyclora {
namespace {

constexpr int kGreen = 1;
// Keeps the weights finite in flat areas.
constexpr float kMinSquaredGradient = 1e-12f;

// The samples 2 and 1 steps before a site, and 1 and 2 steps after it.
using Neighbors = std::array<const float*, 4>;

Neighbors getNeighbors(const SplitImage& image, cv::Point site, cv::Point step) {
  const auto getValues = [&](int stepCount) {
    return image.getValues(site.x + stepCount * step.x, site.y + stepCount * step.y);
  };
  return {getValues(-2), getValues(-1), getValues(1), getValues(2)};
}

struct DirectionalEstimate {
  float green;
  float squaredGradient;
};

inline DirectionalEstimate estimateGreen(float center, const Neighbors& neighbors, int index) {
  const float curvature = 2 * center - neighbors[0][index] - neighbors[3][index];
  const float gradient = std::abs(neighbors[1][index] - neighbors[2][index]) + std::abs(curvature);
  return {0.5f * (neighbors[1][index] + neighbors[2][index]) + 0.25f * curvature,
          gradient * gradient + kMinSquaredGradient};
}

void estimateDifferences(const float* center, Neighbors row, Neighbors column, int count,
                         float* __restrict output) {
  for (int index = 0; index < count; ++index) {
    const DirectionalEstimate horizontal = estimateGreen(center[index], row, index);
    const DirectionalEstimate vertical = estimateGreen(center[index], column, index);
    const float green =
        (horizontal.green * vertical.squaredGradient + vertical.green * horizontal.squaredGradient) /
        (horizontal.squaredGradient + vertical.squaredGradient);
    output[index] = center[index] - green;
  }
}

template <std::size_t SourceCount>
void addMean(const float* base, std::array<const float*, SourceCount> sources, int count,
             float* __restrict output) {
  for (int index = 0; index < count; ++index) {
    float sum = 0;
    for (const float* source : sources) sum += source[index];
    output[index] = base[index] + sum * (1.0f / SourceCount);
  }
}

}  // namespace

Demosaicer::Demosaicer(const SplitImage& mosaic, const std::array<int, 4>& colors)
    : mosaic_(mosaic), colors_(colors), differences_(mosaic.getSize()) {
  for (int y = 2; y < mosaic.getSize().height - 2; ++y) interpolateDifferences(y);
}

void Demosaicer::interpolateDifferences(int y) {
  const cv::Point site(getColor(2, y) == kGreen ? 3 : 2, y);
  estimateDifferences(mosaic_.getValues(site.x, y), getNeighbors(mosaic_, site, {1, 0}),
                      getNeighbors(mosaic_, site, {0, 1}), mosaic_.getSize().width / 2 - 2,
                      differences_.getValues(site.x, y));
}

void Demosaicer::interpolateColors(int x, int y, cv::Mat1f& output) const {
  const int count = output.cols;
  const int color = getColor(x, y);
  const float* samples = mosaic_.getValues(x, y);
  const auto getDifferences = [&](int offsetX, int offsetY) {
    return differences_.getValues(x + offsetX, y + offsetY);
  };
  std::copy_n(samples, count, output[color]);
  if (color == kGreen) {
    addMean<2>(samples, {getDifferences(-1, 0), getDifferences(1, 0)}, count, output[getColor(x + 1, y)]);
    addMean<2>(samples, {getDifferences(0, -1), getDifferences(0, 1)}, count, output[getColor(x, y + 1)]);
    return;
  }
  std::transform(samples, samples + count, getDifferences(0, 0), output[kGreen], std::minus());
  addMean<4>(output[kGreen],
             {getDifferences(-1, -1), getDifferences(1, -1), getDifferences(-1, 1), getDifferences(1, 1)},
             count, output[getColor(x + 1, y + 1)]);
}

}  // namespace cyclora

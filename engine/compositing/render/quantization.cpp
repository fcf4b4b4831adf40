#include "compositing/render/quantization.hpp"

#include <algorithm>

#include "compositing/render/tile_mesh.hpp"

namespace cyclora {
namespace {

// A Bayer matrix, which repeats seamlessly across tiles, with values between -0.5 and 0.5.
cv::Mat1f buildDitherPattern() {
  constexpr int kBitCount = 3;
  constexpr int kLevelCount = 1 << (2 * kBitCount);
  cv::Mat1f pattern(kTileSizePx, kTileSizePx);
  for (int row = 0; row < kTileSizePx; ++row) {
    for (int column = 0; column < kTileSizePx; ++column) {
      int level = 0;
      for (int bit = 0; bit < kBitCount; ++bit) {
        level = level << 2 | ((row ^ column) >> bit & 1) << 1 | (row >> bit & 1);
      }
      pattern(row, column) = (static_cast<float>(level) + 0.5F) / kLevelCount - 0.5F;
    }
  }
  return pattern;
}

}  // namespace

cv::Mat quantizeColor(const ColorPlanes& radiance, ResponseCurve response, const ColorPlanes& offsets,
                      int depth) {
  // At 16 bits the dither is too faint to matter, and does no harm.
  static const cv::Mat1f ditherPattern = buildDitherPattern();
  const auto computeSample = [response, scale = getFullScale(depth)](float value, float offset,
                                                                     float dither) {
    return (response.convertToClippedValue(value) + offset) * scale + dither;
  };
  std::array<cv::Mat, 3> planes;
  for (int channel = 0; channel < 3; ++channel) {
    mapPlanes(computeSample, radiance[channel], offsets[channel], ditherPattern)
        .convertTo(planes[channel], depth);
  }
  cv::Mat image;
  cv::merge(planes, image);
  return image;
}

cv::Mat1w quantizeWeights(const cv::Mat1f& weights) {
  cv::Mat1w result;
  mapPlanes([](float weight) { return weight > 0 ? std::max(weight * kFullWeight, 1.0F) : 0; }, weights)
      .convertTo(result, CV_16U);
  return result;
}

}  // namespace cyclora

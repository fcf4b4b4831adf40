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

cv::Mat quantizeColor(const ColorPlanes& color, int depth) {
  static const cv::Mat1f ditherPattern = buildDitherPattern();
  std::array<cv::Mat, 3> planes;
  for (int channel = 0; channel < 3; ++channel) {
    if (depth == CV_8U) {
      mapPlanes([](float value, float dither) { return value * getFullScale(CV_8U) + dither; },
                color[channel], ditherPattern)
          .convertTo(planes[channel], depth);
    } else {
      color[channel].convertTo(planes[channel], depth, getFullScale(depth));
    }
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

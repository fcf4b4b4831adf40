#include "compositing/pixels/tone_mapping.hpp"

namespace cyclora {

ColorPlanes applyLocalTone(const ColorPlanes& radiance, ToneScale scale,
                           const std::function<cv::Mat1f(int level)>& getDivisors) {
  const cv::Mat1f levels =
      mapPlanes([scale](float red, float green,
                        float blue) { return scale.convertToLevel(measureBrightness(red, green, blue)); },
                radiance[0], radiance[1], radiance[2]);
  double minLevel = 0;
  double maxLevel = 0;
  cv::minMaxIdx(levels, &minLevel, &maxLevel);

  cv::Mat1f divisors = getDivisors(cvFloor(minLevel));
  for (int level = cvFloor(minLevel) + 1; level <= cvCeil(maxLevel); ++level) {
    divisors = mapPlanes(
        [lowerLevel = static_cast<float>(level - 1)](float lower, float upper, float pixelLevel) {
          return interpolateLinearly(lower, upper, evaluateRamp(pixelLevel - lowerLevel, 0, 1));
        },
        divisors, getDivisors(level), levels);
  }
  ColorPlanes result;
  for (int channel = 0; channel < 3; ++channel) {
    result[channel] = mapPlanes(std::divides(), radiance[channel], divisors);
  }
  return result;
}

}  // namespace cyclora

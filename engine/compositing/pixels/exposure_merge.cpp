#include "compositing/pixels/exposure_merge.hpp"

#include <algorithm>
#include <cmath>

namespace cyclora {
namespace {

// Pixel values between which an exposure hands over to the next darker one.
constexpr float kHighlightStart = 0.78F;
constexpr float kHighlightEnd = 0.94F;
// Pixel values between which a brighter exposure loses its weight.
constexpr float kBrightFadeStart = 0.55F;
constexpr float kBrightFadeEnd = 0.88F;
// An exposure 2 EV brighter has a quarter of the noise variance.
constexpr float kBrightWeight = 0.8F;
// Differences in pixel value between which noise is told from a moved subject.
constexpr float kGhostStart = 0.035F;
constexpr float kGhostEnd = 0.08F;
// A pixel counts as clipped white between these values of its darkest channel.
constexpr float kWhiteStart = 0.9F;
constexpr float kWhiteEnd = 0.99F;

ColorPlanes convertToRadiance(const ColorPlanes& values, const cv::Vec3f& gains, ResponseCurve response) {
  ColorPlanes radiance;
  for (int channel = 0; channel < 3; ++channel) {
    radiance[channel] = mapPlanes(
        [response, gain = gains[channel]](float value) { return gain * response.convertToRadiance(value); },
        values[channel]);
  }
  return radiance;
}

cv::Mat1f measureWhiteness(const ColorPlanes& values) {
  return mapPlanes(
      [](float red, float green, float blue) {
        const float share = evaluateRamp(std::min(red, std::min(green, blue)), kWhiteStart, kWhiteEnd);
        return share * share;
      },
      values[0], values[1], values[2]);
}

cv::Mat1f blendPlanes(const cv::Mat1f& current, const cv::Mat1f& added, const cv::Mat1f& weight) {
  return mapPlanes([](float start, float end, float share) { return interpolateLinearly(start, end, share); },
                   current, added, weight);
}

ColorPlanes convertSingleFrame(const ColorPlanes& values, const cv::Mat1f& vignettingGain,
                               const MergeSettings& settings) {
  const cv::Mat1f whiteness = measureWhiteness(values);
  const ResponseCurve response = settings.response;
  const float whiteGain = settings.whiteRadiance / response.convertToRadiance(1);
  ColorPlanes radiance;
  for (int channel = 0; channel < 3; ++channel) {
    radiance[channel] = mapPlanes(
        [=, frameGain = settings.frameGains[0][channel]](float value, float lensGain, float whiteShare) {
          const float gain = frameGain * lensGain;
          return response.convertToRadiance(value) * (gain + whiteShare * std::max(whiteGain - gain, 0.0F));
        },
        values[channel], vignettingGain, whiteness);
  }
  return radiance;
}

// The radiance of a bracket so far, which starts as its middle exposure.
class BracketMerge {
 public:
  BracketMerge(const ColorPlanes& middleValues, const MergeSettings& settings)
      : settings_(settings),
        radiance_(convertToRadiance(middleValues, settings.frameGains[0], settings.response)),
        darkestPeak_(computeChannelMaximum(middleValues)),
        whiteness_(measureWhiteness(middleValues)) {}

  ColorPlanes computeResult(const cv::Mat1f& vignettingGain) const {
    ColorPlanes result;
    for (int channel = 0; channel < 3; ++channel) {
      result[channel] = mapPlanes(
          [white = settings_.whiteRadiance](float radiance, float lensGain, float whiteShare) {
            return radiance * lensGain + whiteShare * std::max(white - radiance * lensGain, 0.0F);
          },
          radiance_[channel], vignettingGain, whiteness_);
    }
    return result;
  }

  bool hasHighlights() const { return cv::norm(darkestPeak_, cv::NORM_INF) > kHighlightStart; }

  bool hasShadows() const {
    double minimum = 0;
    cv::minMaxIdx(darkestPeak_, &minimum);
    return minimum < kBrightFadeEnd;
  }

  void addBrighterExposure(const ExposureSample& exposure, const cv::Vec3f& gains) {
    const ColorPlanes radiance = convertToRadiance(exposure.values, gains, settings_.response);
    const cv::Mat1f weight = mapPlanes(
        [](float peak) { return kBrightWeight * evaluateRamp(peak, kBrightFadeEnd, kBrightFadeStart); },
        computeChannelMaximum(exposure.values));
    blendExposure(radiance, weight, exposure.coverage, /*mayBeBrighter=*/false);
  }

  void addDarkerExposure(const ExposureSample& exposure, const cv::Vec3f& gains) {
    const ColorPlanes radiance = convertToRadiance(exposure.values, gains, settings_.response);
    const cv::Mat1f weight = mapPlanes(
        [](float peak) { return evaluateRamp(peak, kHighlightStart, kHighlightEnd); }, darkestPeak_);
    const cv::Mat1f usedWeight = blendExposure(radiance, weight, exposure.coverage, /*mayBeBrighter=*/true);
    whiteness_ = blendPlanes(whiteness_, measureWhiteness(exposure.values), usedWeight);
    darkestPeak_ = computeChannelMaximum(exposure.values);
  }

 private:
  // Returns 1 where `radiance` shows the same subject as the merge so far, and 0 where it does not.
  // Where the merge is clipped it is only a lower bound, so `mayBeBrighter` accepts any excess.
  cv::Mat1f measureAgreement(const ColorPlanes& radiance, bool mayBeBrighter) const {
    const ResponseCurve response = settings_.response;
    const float excessWeight = mayBeBrighter ? 0 : 1;
    ColorPlanes differences;
    for (int channel = 0; channel < 3; ++channel) {
      differences[channel] = mapPlanes(
          [=, scale = 1 / settings_.frameGains[0][channel]](float reference, float other) {
            const float deficit =
                response.convertToValue(scale * reference) - response.convertToValue(scale * other);
            return std::max(deficit, -deficit * excessWeight);
          },
          radiance_[channel], radiance[channel]);
    }
    // Clipping also changes the hue, so a highlight disagrees only if all of its channels do.
    return mapPlanes(
        [=](float red, float green, float blue) {
          const float largest = std::max(red, std::max(green, blue));
          const float smallest = std::min(red, std::min(green, blue));
          return evaluateRamp(interpolateLinearly(smallest, largest, excessWeight), kGhostEnd, kGhostStart);
        },
        differences[0], differences[1], differences[2]);
  }

  // Returns the weight that the exposure got.
  cv::Mat1f blendExposure(const ColorPlanes& radiance, cv::Mat1f weight, const cv::Mat1f& coverage,
                          bool mayBeBrighter) {
    if (!coverage.empty()) weight = mapPlanes(std::multiplies(), weight, coverage);
    if (settings_.deghost)
      weight = mapPlanes(std::multiplies(), weight, measureAgreement(radiance, mayBeBrighter));
    for (int channel = 0; channel < 3; ++channel) {
      radiance_[channel] = blendPlanes(radiance_[channel], radiance[channel], weight);
    }
    return weight;
  }

  const MergeSettings& settings_;
  ColorPlanes radiance_;
  // The brightest channel of the darkest exposure so far.
  cv::Mat1f darkestPeak_;
  // How far each pixel is still clipped white, as no darker exposure has replaced it.
  cv::Mat1f whiteness_;
};

// Returns the indices of the frames that are darker, or brighter, than the middle one, nearest first.
std::vector<int> listSideExposures(const std::vector<cv::Vec3f>& frameGains, bool areDarker) {
  const auto measureDistance = [&](int index) {
    return std::abs(std::log(frameGains[index][1] / frameGains[0][1]));
  };
  std::vector<int> indices;
  for (int index = 1; index < static_cast<int>(frameGains.size()); ++index) {
    if ((frameGains[index][1] > frameGains[0][1]) == areDarker) indices.push_back(index);
  }
  std::sort(indices.begin(), indices.end(),
            [&](int left, int right) { return measureDistance(left) < measureDistance(right); });
  return indices;
}

}  // namespace

ColorPlanes mergeExposures(const ExposureSampler& sampleExposure, const cv::Mat1f& vignettingGain,
                           const MergeSettings& settings) {
  const ColorPlanes middleValues = sampleExposure(0).values;
  if (settings.frameGains.size() == 1) return convertSingleFrame(middleValues, vignettingGain, settings);

  BracketMerge merge(middleValues, settings);
  for (const int index : listSideExposures(settings.frameGains, /*areDarker=*/false)) {
    if (merge.hasShadows()) merge.addBrighterExposure(sampleExposure(index), settings.frameGains[index]);
  }
  for (const int index : listSideExposures(settings.frameGains, /*areDarker=*/true)) {
    if (merge.hasHighlights()) merge.addDarkerExposure(sampleExposure(index), settings.frameGains[index]);
  }
  return merge.computeResult(vignettingGain);
}

}  // namespace cyclora

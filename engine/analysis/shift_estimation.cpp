#include "analysis/shift_estimation.hpp"

#include <algorithm>
#include <opencv2/imgproc.hpp>

namespace cyclora {
namespace {

constexpr int kSignatureSizePx = 96;
constexpr float kWindowTaperPx = 12;

// Flat in the middle, because the overlap of two far-apart frames lies near their borders.
cv::Mat createWindow() {
  cv::Mat1f profile(1, kSignatureSizePx);
  for (int index = 0; index < kSignatureSizePx; ++index) {
    const auto borderDistance = static_cast<float>(std::min(index, kSignatureSizePx - 1 - index));
    const float ramp = std::min(1.0F, borderDistance / kWindowTaperPx);
    profile(index) = ramp * ramp * (3 - 2 * ramp);
  }
  return profile.t() * profile;
}

}  // namespace

ShiftSignature createShiftSignature(const cv::Mat& luma) {
  static const cv::Mat window = createWindow();
  cv::Mat image;
  cv::resize(luma, image, window.size(), 0, 0, cv::INTER_AREA);
  image.convertTo(image, CV_32F, 1, -cv::mean(image)[0]);
  return {image.mul(window)};
}

ShiftEstimate estimateShift(const ShiftSignature& reference, const ShiftSignature& frame) {
  ShiftEstimate estimate;
  estimate.shift = cv::phaseCorrelate(frame.image, reference.image, cv::noArray(), &estimate.confidence) /
                   kSignatureSizePx;
  return estimate;
}

}  // namespace cyclora

#include "registration/blob_detection.hpp"

#include <algorithm>
#include <cmath>
#include <numbers>
#include <opencv2/imgproc.hpp>
#include <string_view>

#include "registration/sampling.hpp"

namespace cyclora {
namespace {

// Both bring a level's blur to about 1.4 px.
constexpr double kBaseBlurSigmaPx = 1.2;
constexpr double kLevelBlurSigmaPx = 0.95;
constexpr int kMinScaleSidePx = 32;
constexpr int kBlobMarginPx = 3;

constexpr int kContrastWindowsPerSide = 6;
// Added to the local contrast, in gray levels, so that noise in plain areas is not amplified.
constexpr double kContrastFloor = 12;
constexpr float kMinBlobStrength = 0.015F;
constexpr float kMinResponse = kMinBlobStrength * kContrastFloor * kMinBlobStrength * kContrastFloor;
// The larger curvature over the smaller. An edge has a higher one, and no definite position.
constexpr float kMaxCurvatureRatio = 10;

struct Hessian {
  float xx;
  float xy;
  float yy;

  float getDeterminant() const { return xx * yy - xy * xy; }
  float getTrace() const { return xx + yy; }
};

Hessian measureHessian(const float* pixel, std::ptrdiff_t stride) {
  return {pixel[-1] + pixel[1] - 2 * pixel[0],
          (pixel[-stride - 1] + pixel[stride + 1] - pixel[-stride + 1] - pixel[stride - 1]) / 4,
          pixel[-stride] + pixel[stride] - 2 * pixel[0]};
}

cv::Mat1f computeResponses(const cv::Mat1f& image) {
  cv::Mat1f responses = cv::Mat1f::zeros(image.size());
  const int width = image.cols;
  for (int y = 1; y < image.rows - 1; ++y) {
    const float* pixels = image[y];
    float* output = responses[y];
    for (int x = 1; x < width - 1; ++x) output[x] = measureHessian(pixels + x, width).getDeterminant();
  }
  return responses;
}

// Returns the mean absolute deviation from the local mean.
Proxy measureLocalContrast(const Proxy& gray) {
  const int windowSide = std::max(gray.image.cols, gray.image.rows) / kContrastWindowsPerSide | 1;
  cv::Mat1f levels;
  cv::Mat1f mean;
  cv::Mat1f contrast;
  gray.image.convertTo(levels, CV_32F);
  cv::blur(levels, mean, {windowSide, windowSide});
  cv::blur(cv::abs(levels - mean), contrast, {windowSide, windowSide});
  return {contrast, gray.grid};
}

float readNearestValue(const Proxy& values, cv::Point2d framePixel) {
  const cv::Point2d pixel = values.grid.convertToProxy(framePixel);
  return values.image.at<float>(std::clamp(cvRound(pixel.y), 0, values.image.rows - 1),
                                std::clamp(cvRound(pixel.x), 0, values.image.cols - 1));
}

// Returns the pixels that exceed `minValue` and their eight neighbours. Flagging a row without branches lets
// compilers vectorise the comparisons.
std::vector<cv::Point> findLocalMaxima(const cv::Mat1f& values, float minValue) {
  std::vector<cv::Point> maxima;
  const int endX = values.cols - kBlobMarginPx;
  std::vector<std::uint8_t> rowFlags(values.cols);
  std::uint8_t* isMaximum = rowFlags.data();
  for (int y = kBlobMarginPx; y < values.rows - kBlobMarginPx; ++y) {
    const float *above = values[y - 1], *row = values[y], *below = values[y + 1];
    for (int x = kBlobMarginPx; x < endX; ++x) {
      const auto findLargest = [](float first, float second, float third) {
        return std::max(std::max(first, second), third);
      };
      isMaximum[x] = row[x] > findLargest(findLargest(above[x - 1], above[x], above[x + 1]),
                                          findLargest(row[x - 1], minValue, row[x + 1]),
                                          findLargest(below[x - 1], below[x], below[x + 1]));
    }
    const std::string_view flags(reinterpret_cast<const char*>(isMaximum), rowFlags.size());
    for (auto x = flags.find('\1'); x != flags.npos; x = flags.find('\1', x + 1)) maxima.emplace_back(x, y);
  }
  return maxima;
}

cv::Point2f interpolateMaximum(const cv::Mat1f& values, cv::Point pixel) {
  const auto findOffset = [&](cv::Point step) {
    return interpolatePeak(values(pixel - step), values(pixel), values(pixel + step));
  };
  return cv::Point2f(pixel) + cv::Point2f(findOffset({1, 0}), findOffset({0, 1}));
}

bool isEdge(const Hessian& hessian) {
  return hessian.getTrace() * hessian.getTrace() * kMaxCurvatureRatio >
         hessian.getDeterminant() * (kMaxCurvatureRatio + 1) * (kMaxCurvatureRatio + 1);
}

}  // namespace

ScaleSpace buildScaleSpace(const Proxy& gray) {
  ScaleSpace scaleSpace;
  Proxy level{cv::Mat1f(gray.image), gray.grid};
  while (std::min(level.image.cols, level.image.rows) >= kMinScaleSidePx) {
    const double sigmaPx = scaleSpace.empty() ? kBaseBlurSigmaPx : kLevelBlurSigmaPx;
    const int side = 2 * cvCeil(2 * sigmaPx) + 1;
    Proxy& blurred = scaleSpace.emplace_back(Proxy{{}, level.grid});
    cv::GaussianBlur(level.image, blurred.image, {side, side}, sigmaPx);
    level = scaleProxy(blurred, 1 / std::numbers::sqrt2);
  }
  return scaleSpace;
}

std::vector<Blob> detectBlobs(const ScaleSpace& scaleSpace, const Proxy& grayThumbnail,
                              std::size_t maxCount) {
  const Proxy contrast = measureLocalContrast(grayThumbnail);
  std::vector<Proxy> responses;
  for (const Proxy& level : scaleSpace) responses.push_back({computeResponses(level.image), level.grid});

  std::vector<Blob> blobs;
  for (int level = 0; level < std::ssize(scaleSpace); ++level) {
    const cv::Mat1f image = scaleSpace[level].image;
    const cv::Mat1f levelResponses = responses[level].image;
    for (const cv::Point pixel : findLocalMaxima(levelResponses, kMinResponse)) {
      const float response = levelResponses(pixel);
      const cv::Point2f center = interpolateMaximum(levelResponses, pixel);
      const cv::Point2d framePixel = scaleSpace[level].grid.convertToFrame(center);
      const float strength = std::sqrt(response) / (readNearestValue(contrast, framePixel) + kContrastFloor);
      const auto isStrongerAt = [&](int other) {
        return other >= 0 && other < std::ssize(responses) &&
               readNearestValue(responses[other], framePixel) > response;
      };
      const Hessian hessian = measureHessian(&image(pixel), image.cols);
      if (strength < kMinBlobStrength || isStrongerAt(level - 1) || isStrongerAt(level + 1) ||
          isEdge(hessian))
        continue;
      blobs.push_back({level, center, strength, hessian.getTrace() < 0});
    }
  }
  const auto end = blobs.begin() + std::min(blobs.size(), maxCount);
  const auto isStronger = [](const Blob& first, const Blob& second) {
    return first.strength > second.strength;
  };
  std::nth_element(blobs.begin(), end, blobs.end(), isStronger);
  blobs.erase(end, blobs.end());
  std::sort(blobs.begin(), blobs.end(), isStronger);
  return blobs;
}

}  // namespace cyclora

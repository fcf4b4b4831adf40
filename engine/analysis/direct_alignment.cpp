#include "analysis/direct_alignment.hpp"

#include <algorithm>
#include <cmath>
#include <opencv2/imgproc.hpp>

namespace cyclora {
namespace {

constexpr int kMinLevelSidePx = 20;
// The high-pass filter removes vignetting and exposure changes.
constexpr int kHighPassSizePx = 9;
constexpr int kBorderPx = 2;
constexpr double kMaxSampleCount = 2500;
// In 8-bit levels a pixel; sensor noise stays below it after the reduction.
constexpr float kMinGradient = 1.2F;
constexpr std::size_t kMinTexturedSampleCount = 120;
constexpr std::size_t kMinMatchCount = 40;
constexpr int kMaxIterationCount = 8;
constexpr double kConvergedStepPx = 0.03;
constexpr double kMinCorrelation = 0.6;
// Below this, finer levels are not tried.
constexpr double kMinCoarseCorrelation = 0.4;
// Residuals above this share of the template's contrast, such as a passer-by, lose their weight.
constexpr float kOutlierScale = 0.7F;
constexpr double kDamping = 1e-4;

// Shift (2), scale and rotation (2), stretch and shear (2), perspective (2).
using Parameters = cv::Vec<float, 8>;
using Sample = AlignmentTemplate::Sample;

struct Match {
  const Sample* sample;
  float frameValue;
};

struct Comparison {
  std::vector<Match> matches;
  float correlation = 0;
  // Root mean square of the template's values.
  float contrast = 0;
  // Brings the frame's values to the template's contrast.
  float gain = 1;
};

// Maps points to the pixels of a level; cv::pyrDown keeps pixel (0, 0) in place.
cv::Matx33d getPointToPixelTransform(const AlignmentPyramid& pyramid, std::size_t levelIndex) {
  const cv::Size size = pyramid.levels[0].size();
  const double scale = 1.0 / (1 << levelIndex);
  return {size.width * scale,
          0,
          (size.width - 1) * scale / 2,
          0,
          size.width * scale,
          (size.height - 1) * scale / 2,
          0,
          0,
          1};
}

std::vector<Sample> selectSamples(const cv::Mat1f& level, const cv::Matx33f& pointToPixel) {
  const int stride = cvCeil(std::sqrt(static_cast<double>(level.total()) / kMaxSampleCount));
  const float pixelsPerWidth = pointToPixel(0, 0);
  const cv::Point2f center(pointToPixel(0, 2), pointToPixel(1, 2));
  std::vector<Sample> samples;
  for (int y = kBorderPx; y < level.rows - kBorderPx; y += stride) {
    for (int x = kBorderPx; x < level.cols - kBorderPx; x += stride) {
      const cv::Point2f gradient((level(y, x + 1) - level(y, x - 1)) / 2,
                                 (level(y + 1, x) - level(y - 1, x)) / 2);
      if (gradient.dot(gradient) < kMinGradient * kMinGradient) continue;
      samples.push_back(
          {(cv::Point2f(cv::Point(x, y)) - center) / pixelsPerWidth, level(y, x), gradient * pixelsPerWidth});
    }
  }
  return samples;
}

float interpolate(const cv::Mat1f& level, cv::Point2f pixel) {
  const cv::Point corner(static_cast<int>(pixel.x), static_cast<int>(pixel.y));
  const cv::Point2f weight = pixel - cv::Point2f(corner);
  const float* upper = &level(corner);
  const float* lower = upper + level.cols;
  return (upper[0] + (upper[1] - upper[0]) * weight.x) * (1 - weight.y) +
         (lower[0] + (lower[1] - lower[0]) * weight.x) * weight.y;
}

Comparison compareSamples(const std::vector<Sample>& samples, const cv::Mat1f& level,
                          const cv::Matx33f& toPixel) {
  const cv::Rect2f interior = cv::Rect(1, 1, level.cols - 3, level.rows - 3);
  Comparison comparison;
  comparison.matches.reserve(samples.size());
  float templateEnergy = 0;
  float frameEnergy = 0;
  float product = 0;
  for (const Sample& sample : samples) {
    const cv::Point3f projected = toPixel * sample.point;
    const cv::Point2f pixel(projected.x / projected.z, projected.y / projected.z);
    if (!interior.contains(pixel)) continue;
    const float value = interpolate(level, pixel);
    comparison.matches.push_back({&sample, value});
    templateEnergy += sample.value * sample.value;
    frameEnergy += value * value;
    product += sample.value * value;
  }
  if (comparison.matches.size() < kMinMatchCount || frameEnergy * templateEnergy < 1) return {};
  comparison.correlation = product / std::sqrt(templateEnergy * frameEnergy);
  comparison.contrast = std::sqrt(templateEnergy / static_cast<float>(comparison.matches.size()));
  comparison.gain = std::sqrt(templateEnergy / frameEnergy);
  return comparison;
}

Parameters differentiateSample(const Sample& sample) {
  const auto [x, y] = sample.point;
  const auto [dx, dy] = sample.gradient;
  const float radial = dx * x + dy * y;
  return {dx, dy, radial, dy * x - dx * y, dx * x - dy * y, dx * y + dy * x, -radial * x, -radial * y};
}

// Solves for the first `parameterCount` parameters; the others stay zero.
Parameters solveStep(const Comparison& comparison, int parameterCount) {
  cv::Matx<float, 8, 8> hessian;
  Parameters descent;
  for (const Match& match : comparison.matches) {
    const float residual = comparison.gain * match.frameValue - match.sample->value;
    const float relativeResidual = residual / (kOutlierScale * comparison.contrast);
    const Parameters jacobian = differentiateSample(*match.sample);
    const Parameters weighted = jacobian * (1 / (1 + relativeResidual * relativeResidual));
    for (int row = 0; row < Parameters::channels; ++row) {
      for (int column = 0; column < Parameters::channels; ++column) {
        hessian(row, column) += weighted[row] * jacobian[column];
      }
    }
    descent += weighted * residual;
  }
  const auto damping = static_cast<float>(kDamping * (hessian(0, 0) + hessian(1, 1)));
  for (int index = 0; index < Parameters::channels; ++index) hessian(index, index) += damping;
  Parameters step;
  const cv::Range solved(0, parameterCount);
  cv::solve(cv::Mat(hessian)(solved, solved), cv::Mat(descent).rowRange(solved),
            cv::Mat(step, false).rowRange(solved), cv::DECOMP_CHOLESKY);
  return step;
}

cv::Matx33d buildHomography(const Parameters& p) {
  return {1 + p[2] + p[4], p[5] - p[3], p[0], p[5] + p[3], 1 + p[2] - p[4], p[1], p[6], p[7], 1};
}

}  // namespace

AlignmentPyramid buildAlignmentPyramid(const cv::Mat& luma) {
  AlignmentPyramid pyramid;
  cv::Mat level;
  luma.convertTo(level, CV_32F);
  do {
    cv::Mat lowPass;
    cv::blur(level, lowPass, {kHighPassSizePx, kHighPassSizePx});
    pyramid.levels.emplace_back(level - lowPass);
    cv::pyrDown(level, level);
  } while (std::min(level.cols, level.rows) >= kMinLevelSidePx);
  return pyramid;
}

std::optional<AlignmentTemplate> buildAlignmentTemplate(const AlignmentPyramid& pyramid) {
  AlignmentTemplate result;
  for (std::size_t index = 0; index < pyramid.levels.size(); ++index) {
    result.levels.push_back(selectSamples(pyramid.levels[index], getPointToPixelTransform(pyramid, index)));
  }
  if (result.levels[0].size() < kMinTexturedSampleCount) return std::nullopt;
  return result;
}

std::optional<cv::Matx33d> alignToTemplate(const AlignmentTemplate& reference, const AlignmentPyramid& frame,
                                           cv::Matx33d homography) {
  const std::size_t levelCount = std::min(reference.levels.size(), frame.levels.size());
  Comparison comparison;
  for (std::size_t index = levelCount; index-- > 0;) {
    const cv::Matx33d pointToPixel = getPointToPixelTransform(frame, index);
    // The coarsest level has too few pixels for more than a similarity.
    const bool isCoarsest = index + 1 == levelCount;
    const int parameterCount = isCoarsest ? 4 : Parameters::channels;
    for (int iteration = 0; iteration < kMaxIterationCount; ++iteration) {
      comparison = compareSamples(reference.levels[index], frame.levels[index], pointToPixel * homography);
      if (comparison.matches.empty()) break;
      const Parameters step = solveStep(comparison, parameterCount);
      homography = homography * buildHomography(step).inv();
      // No point is much further than half a width from the centre.
      if (cv::norm(step) * pointToPixel(0, 0) / 2 < kConvergedStepPx) break;
    }
    const bool isMismatch = !comparison.matches.empty() && comparison.correlation < kMinCoarseCorrelation;
    if (isMismatch && !isCoarsest) return std::nullopt;
  }
  if (comparison.correlation < kMinCorrelation) return std::nullopt;
  return homography;
}

}  // namespace cyclora

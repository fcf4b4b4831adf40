#include "registration/line_detection.hpp"

#include <algorithm>
#include <cmath>
#include <opencv2/imgproc.hpp>

namespace cyclora {
namespace {

// In gray levels per pixel. Quantisation decides the direction of a weaker gradient.
constexpr float kMinLineGradient = 4;
// The cosine of 16°.
constexpr float kMinGradientAlignment = 0.96F;
// Any line is long enough to cross one of the seed rows or columns.
constexpr int kSeedSpacingPx = 8;

struct LinePixel {
  cv::Point position;
  float magnitude;
};

// Hands out each strong pixel to at most one region.
class GradientField {
 public:
  explicit GradientField(const cv::Mat1b& image) {
    constexpr double kScharrScale = 1.0 / 32;
    cv::Scharr(image, x_, CV_32F, 1, 0, kScharrScale);
    cv::Scharr(image, y_, CV_32F, 0, 1, kScharrScale);
    cv::magnitude(x_, y_, magnitudes_);
    // Regions then never reach the border, so their neighbours need no bounds check.
    cv::rectangle(magnitudes_, cv::Rect({}, image.size()), 0);
  }

  // The strongest first.
  std::vector<LinePixel> listSeeds() const {
    std::vector<LinePixel> seeds;
    for (int y = 0; y < magnitudes_.rows; ++y) {
      for (int x = 0; x < magnitudes_.cols; x += y % kSeedSpacingPx == 0 ? 1 : kSeedSpacingPx) {
        if (magnitudes_(y, x) >= kMinLineGradient) seeds.push_back({{x, y}, magnitudes_(y, x)});
      }
    }
    std::stable_sort(seeds.begin(), seeds.end(), [](const LinePixel& first, const LinePixel& second) {
      return first.magnitude > second.magnitude;
    });
    return seeds;
  }

  // Takes the pixels connected to `seed` whose gradients agree with their mean.
  std::vector<LinePixel> takeRegion(cv::Point seed) {
    std::vector<LinePixel> region;
    cv::Point2f directionSum;
    float sumLength = 0;
    const auto takeIfAligned = [&](cv::Point pixel) {
      float& magnitude = magnitudes_(pixel);
      if (magnitude < kMinLineGradient) return;
      const cv::Point2f gradient(x_(pixel), y_(pixel));
      if (gradient.dot(directionSum) < kMinGradientAlignment * magnitude * sumLength) return;
      directionSum += gradient / magnitude;
      sumLength = std::sqrt(directionSum.dot(directionSum));
      region.push_back({pixel, magnitude});
      magnitude = 0;
    };
    takeIfAligned(seed);
    for (std::size_t index = 0; index < region.size(); ++index) {
      const cv::Point center = region[index].position;
      for (int y = -1; y <= 1; ++y) {
        for (int x = -1; x <= 1; ++x) takeIfAligned(center + cv::Point(x, y));
      }
    }
    return region;
  }

 private:
  cv::Mat1f x_;
  cv::Mat1f y_;
  // 0 for a pixel that a region has taken.
  cv::Mat1f magnitudes_;
};

// Returns the region's extent along its principal axis.
LineSegment fitSegment(const std::vector<LinePixel>& region) {
  cv::Point2d center;
  double totalMagnitude = 0;
  for (const auto& [position, magnitude] : region) {
    center += cv::Point2d(position) * magnitude;
    totalMagnitude += magnitude;
  }
  center /= totalMagnitude;
  cv::Matx22d moments;
  for (const auto& [position, magnitude] : region) {
    const cv::Vec2d offset = cv::Point2d(position) - center;
    moments += offset * offset.t() * magnitude;
  }
  const double angleRad = std::atan2(2 * moments(0, 1), moments(0, 0) - moments(1, 1)) / 2;
  const cv::Point2d axis(std::cos(angleRad), std::sin(angleRad));
  double minOffset = 0;
  double maxOffset = 0;
  for (const LinePixel& pixel : region) {
    const double offset = axis.dot(cv::Point2d(pixel.position) - center);
    minOffset = std::min(minOffset, offset);
    maxOffset = std::max(maxOffset, offset);
  }
  return {center + minOffset * axis, center + maxOffset * axis};
}

}  // namespace

std::vector<LineSegment> detectLineSegments(const cv::Mat1b& image, double minLengthPx) {
  GradientField gradients(image);
  std::vector<LineSegment> segments;
  for (const LinePixel& seed : gradients.listSeeds()) {
    const std::vector<LinePixel> region = gradients.takeRegion(seed.position);
    if (static_cast<double>(region.size()) < minLengthPx) continue;
    const LineSegment segment = fitSegment(region);
    if (cv::norm(segment.end - segment.start) >= minLengthPx) segments.push_back(segment);
  }
  return segments;
}

}  // namespace cyclora

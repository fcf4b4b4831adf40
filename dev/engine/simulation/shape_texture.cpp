#include "simulation/shape_texture.hpp"

#include <cmath>
#include <numbers>
#include <opencv2/imgproc.hpp>

namespace cyclora {
namespace {

constexpr int kSubpixelBitCount = 4;
constexpr double kSubpixelScale = 1 << kSubpixelBitCount;
// Summed area of the shapes of one radius octave, as a share of the image.
constexpr double kLargestOctaveCoverage = 3;
constexpr double kOctaveCoverage = 0.35;
constexpr int kDiscVertexCount = 24;

std::vector<cv::Point> createOutline(cv::Point2d centre, double radius, cv::RNG& random) {
  const bool isDisc = random.uniform(0, 4) == 0;
  const int vertexCount = isDisc ? kDiscVertexCount : random.uniform(3, 6);
  const double phase = random.uniform(0.0, 2 * std::numbers::pi);
  std::vector<cv::Point> outline;
  for (int index = 0; index < vertexCount; ++index) {
    const double jitter = isDisc ? 0 : random.uniform(-0.3, 0.3);
    const double angle = phase + 2 * std::numbers::pi * (index + jitter) / vertexCount;
    outline.emplace_back((centre + radius * cv::Point2d(std::cos(angle), std::sin(angle))) * kSubpixelScale);
  }
  return outline;
}

cv::Scalar chooseColor(const ShapeTextureOptions& options, cv::RNG& random) {
  const cv::Scalar& color = options.palette[random.uniform(0, static_cast<int>(options.palette.size()))];
  const double brightness = 1 + options.brightnessSpread * random.uniform(-1.0, 1.0);
  return {color[0] * brightness, color[1] * brightness, color[2] * brightness, color[3]};
}

}  // namespace

void drawRandomShapes(cv::Mat& image, const ShapeTextureOptions& options) {
  cv::RNG random(0x9E3779B97F4A7C15ULL * (options.seed + 1));
  image.setTo(options.palette.front());
  double coverage = kLargestOctaveCoverage;
  for (double maxRadius = options.maxRadiusPx; maxRadius > options.minRadiusPx; maxRadius /= 2) {
    const int shapeCount = cvRound(coverage * static_cast<double>(image.total()) / (maxRadius * maxRadius));
    for (int index = 0; index < shapeCount; ++index) {
      const cv::Point2d centre{random.uniform(0.0, 1.0) * image.cols, random.uniform(0.0, 1.0) * image.rows};
      const std::vector<cv::Point> outline =
          createOutline(centre, maxRadius * random.uniform(0.5, 1.0), random);
      cv::fillConvexPoly(image, outline, chooseColor(options, random), cv::LINE_8, kSubpixelBitCount);
    }
    coverage = kOctaveCoverage;
  }
  // Smooths the staircase edges, at a fraction of the cost of cv::LINE_AA.
  cv::GaussianBlur(image, image, {3, 3}, 0.6);
}

std::vector<cv::Mat> buildMipLevels(const cv::Mat& image, int reductionCount) {
  std::vector<cv::Mat> levels{image};
  for (int index = 0; index < reductionCount; ++index) {
    cv::Mat reduced;
    cv::resize(levels.back(), reduced, levels.back().size() / 2, 0, 0, cv::INTER_AREA);
    levels.push_back(reduced);
  }
  return levels;
}

}  // namespace cyclora

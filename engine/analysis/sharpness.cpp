#include "analysis/sharpness.hpp"

#include <algorithm>
#include <functional>
#include <opencv2/imgproc.hpp>
#include <vector>

#include "analysis/display_image.hpp"

namespace cyclora {
namespace {

constexpr int kTileSizePx = 64;
// Texture is judged at this reduction, where blur has removed little of it.
constexpr int kTextureReduction = 8;
constexpr double kMinTextureVariance = 400;
constexpr std::size_t kMinTexturedTileCount = 4;
// The score is that of the tile at this rank among the textured tiles, from the sharpest.
constexpr double kScoreRankFraction = 0.1;
// Resampling by a ratio this close to 1 would only blur.
constexpr double kMaxScaleExcess = 1.1;

cv::Mat computeLaplacian(const cv::Mat& luma) {
  cv::Mat laplacian;
  cv::Laplacian(luma, laplacian, CV_16S);
  return laplacian;
}

// A Laplacian has zero mean, so its variance is its mean square.
double measureMeanSquare(const cv::Mat& values) {
  return cv::norm(values, cv::NORM_L2SQR) / static_cast<double>(values.total());
}

}  // namespace

std::optional<double> measureSharpness(const cv::Mat& luma) {
  const bool isTooLarge = std::max(luma.cols, luma.rows) > kMaxScaleExcess * kSharpnessSidePx;
  const cv::Mat image = isTooLarge ? shrinkImage(luma, fitSize(luma.size(), kSharpnessSidePx)) : luma;
  const cv::Size gridSize = image.size() / kTileSizePx;
  if (gridSize.empty()) return std::nullopt;
  const cv::Size gridSizePx = gridSize * kTileSizePx;
  const cv::Mat tiledArea = image(cv::Rect((image.size() - gridSizePx) / 2, gridSizePx));
  const cv::Mat fineLaplacian = computeLaplacian(tiledArea);
  const cv::Mat coarseLaplacian = computeLaplacian(shrinkImage(tiledArea, gridSizePx / kTextureReduction));

  std::vector<double> scores;
  for (int index = 0; index < gridSize.area(); ++index) {
    const auto getTile = [&](int sizePx) {
      return cv::Rect(index % gridSize.width * sizePx, index / gridSize.width * sizePx, sizePx, sizePx);
    };
    if (measureMeanSquare(coarseLaplacian(getTile(kTileSizePx / kTextureReduction))) >= kMinTextureVariance) {
      scores.push_back(measureMeanSquare(fineLaplacian(getTile(kTileSizePx))));
    }
  }
  if (scores.size() < kMinTexturedTileCount) return std::nullopt;
  std::sort(scores.begin(), scores.end(), std::greater());
  return scores[static_cast<std::size_t>(kScoreRankFraction * static_cast<double>(scores.size()))];
}

double measureLaplacianVariance(const cv::Mat& luma) { return measureMeanSquare(computeLaplacian(luma)); }

}  // namespace cyclora

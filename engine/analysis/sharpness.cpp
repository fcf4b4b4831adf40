#include "analysis/sharpness.hpp"

#include <algorithm>
#include <array>
#include <functional>
#include <opencv2/imgproc.hpp>
#include <vector>

#include "analysis/display_image.hpp"

namespace cyclora {
namespace {

constexpr int kScoreTileSizePx = 64;
// Texture is judged at this reduction, where blur has removed little of it.
constexpr int kTextureReduction = 8;
constexpr double kMinTextureVariance = 400;
constexpr std::size_t kMinTexturedTileCount = 4;
// The score is that of the tile at this rank among the textured tiles, from the sharpest.
constexpr double kScoreRankFraction = 0.1;
// Resampling by a ratio this close to 1 would only blur.
constexpr double kMaxScaleExcess = 1.1;

cv::Mat reduceToMeasuringScale(const cv::Mat& luma) {
  if (std::max(luma.cols, luma.rows) <= kMaxScaleExcess * kSharpnessSidePx) return luma;
  // At ratios up to 2, bilinear sampling blurs as much as the decoder's own reduction; area averaging blurs
  // more.
  cv::Mat image;
  cv::resize(luma, image, fitSize(luma.size(), kSharpnessSidePx), 0, 0, cv::INTER_LINEAR);
  return image;
}

// The Laplacian, then the second derivatives along the axes and diagonals. Camera shake blurs in one
// direction and leaves the edges along it sharp, so the Laplacian alone misses it. Doubling gives a
// derivative the Laplacian's response to a round spot.
const std::array<cv::Matx33f, 5> kKernels{{{0, 1, 0, 1, -4, 1, 0, 1, 0},
                                           {0, 0, 0, 2, -4, 2, 0, 0, 0},
                                           {0, 2, 0, 0, -4, 0, 0, 2, 0},
                                           {2, 0, 0, 0, -4, 0, 0, 0, 2},
                                           {0, 0, 2, 0, -4, 0, 2, 0, 0}}};

cv::Mat applyKernel(const cv::Mat& luma, const cv::Matx33f& kernel) {
  cv::Mat response;
  cv::filter2D(luma, response, CV_16S, kernel);
  return response;
}

// The kernels' responses have zero mean, so their variance is their mean square.
double measureMeanSquare(const cv::Mat& values) {
  return cv::norm(values, cv::NORM_L2SQR) / static_cast<double>(values.total());
}

// Returns the variance of the response in the sharpest of the tiles that have texture for `kernel`.
std::optional<double> scoreTexturedTiles(const cv::Mat& image, const cv::Mat& coarseImage,
                                         const cv::Matx33f& kernel) {
  const cv::Mat response = applyKernel(image, kernel);
  const cv::Mat coarseResponse = applyKernel(coarseImage, kernel);
  std::vector<double> scores;
  for (int y = 0; y < image.rows; y += kScoreTileSizePx) {
    for (int x = 0; x < image.cols; x += kScoreTileSizePx) {
      const cv::Rect tile(x, y, kScoreTileSizePx, kScoreTileSizePx);
      const cv::Rect coarseTile(tile.tl() / kTextureReduction, tile.size() / kTextureReduction);
      if (measureMeanSquare(coarseResponse(coarseTile)) >= kMinTextureVariance) {
        scores.push_back(measureMeanSquare(response(tile)));
      }
    }
  }
  if (scores.size() < kMinTexturedTileCount) return std::nullopt;
  std::sort(scores.begin(), scores.end(), std::greater());
  return scores[static_cast<std::size_t>(kScoreRankFraction * static_cast<double>(scores.size()))];
}

}  // namespace

std::optional<double> measureSharpness(const cv::Mat& luma) {
  const cv::Mat image = reduceToMeasuringScale(luma);
  const cv::Size tiledSize = image.size() / kScoreTileSizePx * kScoreTileSizePx;
  if (tiledSize.empty()) return std::nullopt;
  const cv::Mat tiledArea = image(cv::Rect((image.size() - tiledSize) / 2, tiledSize));
  const cv::Mat coarseImage = shrinkImage(tiledArea, tiledSize / kTextureReduction);

  std::optional<double> sharpness = scoreTexturedTiles(tiledArea, coarseImage, kKernels[0]);
  for (std::size_t index = 1; sharpness && index < kKernels.size(); ++index) {
    sharpness = std::min(*sharpness,
                         scoreTexturedTiles(tiledArea, coarseImage, kKernels[index]).value_or(*sharpness));
  }
  return sharpness;
}

double measureLaplacianVariance(const cv::Mat& luma) {
  return measureMeanSquare(applyKernel(luma, kKernels[0]));
}

}  // namespace cyclora

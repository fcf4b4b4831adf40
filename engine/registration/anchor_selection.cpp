#include "registration/anchor_selection.hpp"

#include <algorithm>
#include <opencv2/imgproc.hpp>
#include <optional>

// Anchors are scored in blocks of 2 x 2 pixels of pyramid level 1, so a patch is four blocks wide.
namespace cyclora {
namespace {

constexpr int kAnchorCellsPerLongSide = 44;
constexpr int kMinCellSideBlocks = 3;
constexpr int kMarginBlocks = 2;
// Rails and wires have no corners, yet show every step at a seam, so edges score too.
constexpr float kEdgeScoreShare = 0.02F;
// Mean squared gradient, in gray levels per pixel.
constexpr float kMinAnchorScore = 0.15F;

// The products of the gradients, averaged over a patch around each block.
struct StructureTensors {
  cv::Mat1f xx;
  cv::Mat1f xy;
  cv::Mat1f yy;
};

// Block (0, 0) starts at pixel (1, 1).
StructureTensors measureStructureTensors(const cv::Mat1b& image) {
  const cv::Size size((image.cols - 2) / 2, (image.rows - 2) / 2);
  StructureTensors tensors{cv::Mat1f::zeros(size), cv::Mat1f::zeros(size), cv::Mat1f::zeros(size)};
  // Four products of differences across two pixels.
  constexpr float kScale = 1.0F / 16;
  std::vector<float> differencesX(2 * size.width);
  std::vector<float> differencesY(2 * size.width);
  const auto addProducts = [&](const float* first, const float* second, float* sums) {
    for (int x = 0; x < size.width; ++x)
      sums[x] += kScale * (first[2 * x] * second[2 * x] + first[2 * x + 1] * second[2 * x + 1]);
  };
  for (int y = 0; y < 2 * size.height; ++y) {
    const std::uint8_t *above = image[y], *row = image[y + 1], *below = image[y + 2];
    for (int x = 0; x < 2 * size.width; ++x) {
      differencesX[x] = static_cast<float>(row[x + 2] - row[x]);
      differencesY[x] = static_cast<float>(below[x + 1] - above[x + 1]);
    }
    addProducts(differencesX.data(), differencesX.data(), tensors.xx[y / 2]);
    addProducts(differencesX.data(), differencesY.data(), tensors.xy[y / 2]);
    addProducts(differencesY.data(), differencesY.data(), tensors.yy[y / 2]);
  }
  for (const cv::Mat1f& products : {tensors.xx, tensors.xy, tensors.yy})
    cv::GaussianBlur(products, products, {3, 3}, 1);
  return tensors;
}

// Returns the block of `cell` with the highest score, if it is high enough.
std::optional<cv::Point> findBestBlock(const StructureTensors& tensors, const cv::Rect& cell) {
  std::optional<cv::Point> best;
  float bestScore = kMinAnchorScore;
  for (int y = cell.y; y < cell.br().y; ++y) {
    for (int x = cell.x; x < cell.br().x; ++x) {
      const float xx = tensors.xx(y, x), xy = tensors.xy(y, x), yy = tensors.yy(y, x);
      const float score = (xx * yy - xy * xy) / (xx + yy + 1e-3F) + kEdgeScoreShare * (xx + yy);
      if (score > bestScore) std::tie(bestScore, best) = std::pair(score, cv::Point(x, y));
    }
  }
  return best;
}

}  // namespace

std::vector<cv::Point2f> selectAnchors(const GrayPyramid& pyramid) {
  if (pyramid.levels.size() < 2) return {};
  const StructureTensors tensors = measureStructureTensors(pyramid.levels[1]);
  const auto [width, height] = tensors.xx.size();
  const int cellSide = std::max(kMinCellSideBlocks, std::max(width, height) / kAnchorCellsPerLongSide);
  const cv::Rect interior(kMarginBlocks, kMarginBlocks, width - 2 * kMarginBlocks,
                          height - 2 * kMarginBlocks);
  std::vector<cv::Point2f> anchors;
  for (int top = interior.y; top < interior.br().y; top += cellSide) {
    for (int left = interior.x; left < interior.br().x; left += cellSide) {
      const std::optional<cv::Point> block =
          findBestBlock(tensors, cv::Rect(left, top, cellSide, cellSide) & interior);
      // The centre of block (0, 0) is pixel (1.5, 1.5) of level 1.
      if (block) anchors.push_back(pyramid.grid.convertToFrame(4 * *block + cv::Point(3, 3)));
    }
  }
  anchors.shrink_to_fit();
  return anchors;
}

}  // namespace cyclora

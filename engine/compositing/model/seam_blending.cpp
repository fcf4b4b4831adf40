#include "compositing/model/seam_blending.hpp"

#include <algorithm>
#include <opencv2/imgproc.hpp>

#include "compositing/pixels/planes.hpp"
#include "core/parallel.hpp"

namespace cyclora {
namespace {

constexpr int kGridCoarsening = 2;
// The second pass removes what the first leaves where three stacks meet.
constexpr int kPassCount = 2;
// The weight of each pyramid level relative to the next finer one. 1/2 approximates a membrane.
constexpr float kMembraneLevelWeight = 0.5F;
// With this weight the coarse levels count as much along a seam as the fine ones.
constexpr float kSmoothLevelWeight = 2;
constexpr int kSmoothLevelCount = 6;
constexpr int kMembraneLevelCount = 8;
// Offsets fade out over this share of the frame's longer side.
constexpr float kFadeDistance = 0.2F;
// A difference this far from those around it comes from a misaligned edge or a subject that moved, and has a
// quarter of the weight.
constexpr float kOutlierScale = 0.06F;
constexpr float kMinSeamWeight = 0.01F;

// A stack's colour and, as the fourth channel, its seam weight.
using WeightedImage = cv::Mat4f;

// Half of the step to the neighbours at a cell of a seam.
struct SeamCell {
  cv::Point cell;
  cv::Vec3f offset;
  float weight;
};

WeightedImage buildWeightedImage(const cv::Mat3f& image, const cv::Mat1f& weights, cv::Size size) {
  WeightedImage result;
  cv::merge(std::array<cv::Mat, 2>{image, weights}, result);
  cv::resize(result, result, size, 0, 0, cv::INTER_LINEAR);
  // Widening the seams makes each of them at least a cell wide on both sides.
  cv::Mat1f widenedWeights;
  cv::extractChannel(result, widenedWeights, 3);
  cv::blur(widenedWeights, widenedWeights, {3, 3});
  cv::insertChannel(widenedWeights, result, 3);
  return result;
}

std::vector<SeamCell> measureSeamCells(int stack, const std::vector<FrameGrid>& grids,
                                       const std::vector<int>& neighbors,
                                       const std::vector<WeightedImage>& images) {
  std::vector<SeamCell> seamCells;
  const FrameGrid& grid = grids[stack];
  for (int row = 0; row < grid.size.height; ++row) {
    for (int column = 0; column < grid.size.width; ++column) {
      const cv::Vec4f own = images[stack](row, column);
      if (own[3] * (1 - own[3]) < kMinSeamWeight) continue;
      const cv::Point2d ownPixel = grid.convertToFrame(cv::Point(column, row));
      if (measureBorderDistancePx(grid.camera, ownPixel) <= 0) continue;
      const cv::Vec3d direction = unprojectPixel(grid.camera, ownPixel);
      cv::Vec3f differenceSum;
      float weightSum = 0;
      for (const int other : neighbors) {
        const std::optional<cv::Point2d> pixel = projectDirection(grids[other].camera, direction);
        if (!pixel || measureBorderDistancePx(grids[other].camera, *pixel) <= 0) continue;
        const cv::Vec4f sample = sampleBilinearly(images[other], grids[other].convertToCell(*pixel));
        differenceSum += sample[3] * cv::Vec3f((sample - own).val);
        weightSum += sample[3];
      }
      if (own[3] * weightSum < kMinSeamWeight) continue;
      seamCells.push_back({{column, row}, differenceSum / (2 * weightSum), 4 * own[3] * weightSum});
    }
  }
  return seamCells;
}

// Returns the weighted sum of the levels of the Gaussian pyramid of `image`, at its size.
cv::Mat4f sumPyramid(const cv::Mat4f& image, float levelWeight, int levelCount) {
  if (levelCount == 1 || std::min(image.rows, image.cols) < 3) return image;
  cv::Mat4f coarse;
  cv::pyrDown(image, coarse);
  cv::Mat4f sum;
  cv::pyrUp(sumPyramid(coarse, levelWeight, levelCount - 1), sum, image.size());
  cv::scaleAdd(sum, levelWeight, image, sum);
  return sum;
}

// Returns sums of weighted offsets and, as the fourth channel, of the weights.
cv::Mat4f spreadSeamCells(const std::vector<SeamCell>& seamCells, cv::Size size, float levelWeight,
                          int levelCount) {
  cv::Mat4f image = cv::Mat4f::zeros(size);
  for (const auto& [cell, offset, weight] : seamCells) {
    image(cell) = weight * cv::Vec4f(offset[0], offset[1], offset[2], 1);
  }
  return sumPyramid(image, levelWeight, levelCount);
}

// Lowers the weight of each offset that is unlike those around it.
void suppressOutliers(std::vector<SeamCell>& seamCells, cv::Size size) {
  const cv::Mat4f sums = spreadSeamCells(seamCells, size, kSmoothLevelWeight, kSmoothLevelCount);
  for (SeamCell& seamCell : seamCells) {
    const cv::Vec4f sum = sums(seamCell.cell);
    const cv::Vec3f deviation = (seamCell.offset - cv::Vec3f(sum.val) / sum[3]) / kOutlierScale;
    const float divisor = 1 + deviation.dot(deviation);
    seamCell.weight /= divisor * divisor;
  }
}

cv::Mat3f interpolateOffsets(const std::vector<SeamCell>& seamCells, cv::Size size) {
  const cv::Mat4f sums = spreadSeamCells(seamCells, size, kMembraneLevelWeight, kMembraneLevelCount);
  // The sum of the weights falls with the square of the distance to a seam.
  const float fadeDistance = kFadeDistance * static_cast<float>(std::max(size.width, size.height));
  const float fadeWeight = 1 / (fadeDistance * fadeDistance);
  cv::Mat3f offsets(size);
  std::transform(sums[0], sums[0] + sums.total(), offsets[0],
                 [&](const cv::Vec4f& sum) { return cv::Vec3f(sum.val) / (sum[3] + fadeWeight); });
  return offsets;
}

void addOffsets(const cv::Mat3f& offsets, WeightedImage& image) {
  std::transform(image[0], image[0] + image.total(), offsets[0], image[0],
                 [](const cv::Vec4f& pixel, const cv::Vec3f& offset) {
                   return pixel + cv::Vec4f(offset[0], offset[1], offset[2], 0);
                 });
}

}  // namespace

std::vector<cv::Mat3f> computeSeamOffsets(const std::vector<FrameGrid>& grids,
                                          const std::vector<std::vector<int>>& neighbors,
                                          const std::vector<cv::Mat3f>& images,
                                          const std::vector<cv::Mat1f>& weights, const JobContext& context) {
  const int stackCount = static_cast<int>(grids.size());
  std::vector<FrameGrid> coarseGrids(stackCount);
  std::vector<WeightedImage> weightedImages(stackCount);
  std::vector<cv::Mat3f> offsets(stackCount);
  runInParallel(context, stackCount, [&](int stack) {
    coarseGrids[stack] = grids[stack].coarsen(kGridCoarsening);
    weightedImages[stack] = buildWeightedImage(images[stack], weights[stack], coarseGrids[stack].size);
    offsets[stack] = cv::Mat3f::zeros(coarseGrids[stack].size);
  });

  std::vector<std::vector<SeamCell>> seamCells(stackCount);
  for (int pass = 0; pass < kPassCount; ++pass) {
    runInParallel(context, stackCount, [&](int stack) {
      seamCells[stack] = measureSeamCells(stack, coarseGrids, neighbors[stack], weightedImages);
    });
    runInParallel(context, stackCount, [&](int stack) {
      suppressOutliers(seamCells[stack], coarseGrids[stack].size);
      const cv::Mat3f addedOffsets = interpolateOffsets(seamCells[stack], coarseGrids[stack].size);
      addOffsets(addedOffsets, weightedImages[stack]);
      offsets[stack] += addedOffsets;
    });
    context.reportProgress((pass + 1.0) / kPassCount);
  }
  return offsets;
}

}  // namespace cyclora

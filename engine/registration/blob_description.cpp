#include "registration/blob_description.hpp"

#include <algorithm>
#include <array>
#include <cmath>
#include <numbers>
#include <opencv2/core/hal/hal.hpp>

#include "registration/patch_sampling.hpp"
#include "registration/sampling.hpp"

namespace cyclora {
namespace {

constexpr int kAngleBinCount = 36;
constexpr float kAngleBinRad = 2 * std::numbers::pi_v<float> / kAngleBinCount;
constexpr float kAngleWindowSigmaPx = 3;

constexpr int kCellsPerSide = 4;
constexpr int kDirectionCount = 4;
constexpr float kSampleSpacingPx = 1.25F;
constexpr float kDescriptorWindowSigmaPx = 8;
// Relative to the descriptor's length, so that no single edge dominates it.
constexpr float kMaxBinShare = 0.3F;
constexpr float kDescriptorLevelScale = 512;

using AngleHistogram = std::array<float, kAngleBinCount>;
using CellWeights = Eigen::Matrix<float, kCellsPerSide, kPatchSidePx, Eigen::RowMajor>;
using PatchLine = Eigen::Array<float, 1, kPatchSidePx>;

PatchLine buildGaussianWindow(float sigmaPx) {
  constexpr float kRadius = (kPatchSidePx - 1) / 2.0F;
  return (-0.5F * (PatchLine::LinSpaced(-kRadius, kRadius) / sigmaPx).square()).exp();
}

float getBin(const AngleHistogram& histogram, int bin) {
  return histogram[(bin + kAngleBinCount) % kAngleBinCount];
}

AngleHistogram countGradientAngles(const BorderedPatch& patch) {
  static const Patch window = buildGaussianWindow(kAngleWindowSigmaPx).matrix().transpose() *
                              buildGaussianWindow(kAngleWindowSigmaPx).matrix();
  const Patch gradientX = patch.getGradientX();
  const Patch gradientY = patch.getGradientY();
  const Patch weights = window * (gradientX.square() + gradientY.square()).sqrt();
  Patch angles;
  cv::hal::fastAtan32f(gradientY.data(), gradientX.data(), angles.data(), Patch::SizeAtCompileTime, false);
  AngleHistogram counts{};
  for (int index = 0; index < Patch::SizeAtCompileTime; ++index)
    counts[static_cast<unsigned>(angles(index) * (1 / kAngleBinRad) + 0.5F) % kAngleBinCount] +=
        weights(index);

  AngleHistogram smoothed;
  for (int bin = 0; bin < kAngleBinCount; ++bin) {
    smoothed[bin] = 6 * counts[bin] + 4 * (getBin(counts, bin - 1) + getBin(counts, bin + 1)) +
                    getBin(counts, bin - 2) + getBin(counts, bin + 2);
  }
  return smoothed;
}

float findDominantAngleRad(const AngleHistogram& histogram) {
  const auto bin = static_cast<int>(std::max_element(histogram.begin(), histogram.end()) - histogram.begin());
  return (bin + interpolatePeak(getBin(histogram, bin - 1), histogram[bin], getBin(histogram, bin + 1))) *
         kAngleBinRad;
}

// Shares each pixel of a row or column between the two nearest cells.
CellWeights buildCellWeights() {
  constexpr float kCellSidePx = static_cast<float>(kPatchSidePx) / kCellsPerSide;
  const PatchLine positions = (PatchLine::LinSpaced(0, kPatchSidePx - 1) + 0.5F) / kCellSidePx - 0.5F;
  CellWeights weights;
  for (int cell = 0; cell < kCellsPerSide; ++cell)
    weights.row(cell) = (1 - (positions - cell).abs()).max(0) * buildGaussianWindow(kDescriptorWindowSigmaPx);
  return weights;
}

Descriptor describePatch(const BorderedPatch& patch) {
  static const CellWeights cellWeights = buildCellWeights();
  static const Eigen::Matrix<float, kPatchSidePx, kCellsPerSide, Eigen::RowMajor> columnWeights =
      cellWeights.transpose();
  Eigen::Matrix<float, kDirectionCount * kCellsPerSide, kCellsPerSide, Eigen::RowMajor> histograms;
  int direction = 0;
  const auto addDirection = [&](const Patch& amounts) {
    const CellWeights rowSums = cellWeights.lazyProduct(amounts.matrix());
    histograms.middleRows<kCellsPerSide>(kCellsPerSide * direction++) = rowSums.lazyProduct(columnWeights);
  };
  const Patch x = patch.getGradientX();
  const Patch y = patch.getGradientY();
  for (const float sign : {1.0F, -1.0F}) {
    addDirection((sign * x).max(0));
    addDirection((sign * y).max(0));
  }

  histograms = histograms.cwiseMin(kMaxBinShare * histograms.norm());
  histograms = (kDescriptorLevelScale * (histograms / (histograms.sum() + 1e-6F)).cwiseSqrt()).cwiseMin(255);
  Descriptor descriptor;
  std::copy_n(histograms.data(), kDescriptorLength, descriptor.begin());
  return descriptor;
}

}  // namespace

Descriptor describeBlob(const cv::Mat1f& image, cv::Point2f center) {
  const float angleRad = findDominantAngleRad(countGradientAngles({image, center, cv::Matx22f::eye()}));
  const float cosine = kSampleSpacingPx * std::cos(angleRad);
  const float sine = kSampleSpacingPx * std::sin(angleRad);
  return describePatch({image, center, {cosine, -sine, sine, cosine}});
}

}  // namespace cyclora

#include "registration/patch_alignment.hpp"

#include <Eigen/Core>
#include <algorithm>
#include <cmath>

namespace cyclora {
namespace {

constexpr int kSide = kPatchSidePx;
constexpr int kArea = kSide * kSide;
constexpr float kCenter = (kSide - 1) / 2.0F;
constexpr int kMaxStepCount = 8;
constexpr double kSettledStepPx = 0.02;
constexpr int kMaxTravelPx = 3;
// Relative to the total gradient energy; keeps a patch from sliding along an edge.
constexpr double kDamping = 0.01;
// Subtracted from the correlation at the search radius, so that edges and repeats resolve to the nearest fit.
constexpr double kDistancePenalty = 0.08;
// No patch is located better than this, whatever its contrast.
constexpr double kErrorFloorPx = 0.08;
// The gray proxy is blurred, so about this many neighbouring pixels share their noise.
constexpr double kCorrelatedPixelCount = 8;
// Between these ratios of the weak to the strong gradient energy, an edge turns into a corner.
constexpr double kEdgeEnergyRatio = 0.03;
constexpr double kCornerEnergyRatio = 0.15;

using PatchRow = Eigen::Array<float, 1, kSide>;
// What the steps of one alignment can reach.
using TravelRegion = Square<kSide + 2 * kMaxTravelPx + 2>;
template <typename Value>
using DynamicSquare = Eigen::Array<Value, Eigen::Dynamic, Eigen::Dynamic, Eigen::RowMajor>;

// Summing whole rows keeps several additions in flight.
float correlatePatches(const Patch& first, const Patch& second) {
  PatchRow sums = PatchRow::Zero();
  for (int row = 0; row < kSide; ++row) sums += first.row(row) * second.row(row);
  return sums.sum();
}

// Subtracts the nearest plane. Vignetting slopes in opposite directions in two overlapping frames, and would
// pass for a shift.
void removeShading(Patch& patch) {
  static const PatchRow ramp = PatchRow::LinSpaced(-kCenter, kCenter);
  constexpr float kRampEnergy = kArea * (kArea - 1) / 12.0F;
  PatchRow columnSums = PatchRow::Zero();
  PatchRow columnMoments = PatchRow::Zero();
  for (int row = 0; row < kSide; ++row) {
    columnSums += patch.row(row);
    columnMoments += ramp[row] * patch.row(row);
  }
  const PatchRow middleRow = columnSums.sum() / kArea + (columnSums * ramp).sum() / kRampEnergy * ramp;
  const float slopeY = columnMoments.sum() / kRampEnergy;
  for (int row = 0; row < kSide; ++row) patch.row(row) -= middleRow + slopeY * ramp[row];
}

// Fills the square `region` with the pixels from `corner`, repeating the image's border.
template <typename Region>
void copyRegion(const cv::Mat1b& image, cv::Point corner, Region& region) {
  const auto side = static_cast<int>(region.rows());
  const bool isInside = corner.x >= 0 && corner.x + side <= image.cols;
  for (int y = 0; y < side; ++y) {
    const std::uint8_t* pixels = image[std::clamp(corner.y + y, 0, image.rows - 1)];
    auto* __restrict values = &region(y, 0);
    if (isInside) {
      for (int x = 0; x < side; ++x) values[x] = pixels[corner.x + x];
    } else {
      for (int x = 0; x < side; ++x) values[x] = pixels[std::clamp(corner.x + x, 0, image.cols - 1)];
    }
  }
}

cv::Point findCorner(cv::Point2d center) {
  return {cvFloor(center.x - kCenter), cvFloor(center.y - kCenter)};
}

// Samples bilinearly the patch whose top left pixel lies at `corner` of `region`.
Patch sampleRegion(const TravelRegion& region, cv::Point2d corner) {
  const int left = static_cast<int>(corner.x);
  const int top = static_cast<int>(corner.y);
  const auto fractionX = static_cast<float>(corner.x - left);
  const auto fractionY = static_cast<float>(corner.y - top);
  const auto blendRow = [&](int row) {
    return (1 - fractionX) * region.block<kSide, kSide>(row, left) +
           fractionX * region.block<kSide, kSide>(row, left + 1);
  };
  return (1 - fractionY) * blendRow(top) + fractionY * blendRow(top + 1);
}

cv::Matx22f computeWeight(const cv::Matx22d& hessian, double residualVariance) {
  const double mean = cv::trace(hessian) / 2;
  const double spread = std::hypot((hessian(0, 0) - hessian(1, 1)) / 2, hessian(0, 1));
  const double strongEnergy = mean + spread;
  const double weakEnergy = std::max(mean - spread, 1e-9);
  const auto weighEnergy = [&](double energy) {
    return kErrorFloorPx /
           std::sqrt(kCorrelatedPixelCount * residualVariance / energy + kErrorFloorPx * kErrorFloorPx);
  };
  const double cornerness = std::clamp(
      (weakEnergy / strongEnergy - kEdgeEnergyRatio) / (kCornerEnergyRatio - kEdgeEnergyRatio), 0.0, 1.0);
  const double strongWeight = weighEnergy(strongEnergy);
  const double weakWeight = weighEnergy(weakEnergy) * cornerness;
  const double angle = std::atan2(2 * hessian(0, 1), hessian(0, 0) - hessian(1, 1)) / 2;
  const cv::Vec2d normal(std::cos(angle), std::sin(angle));
  return weakWeight * cv::Matx22d::eye() + (strongWeight - weakWeight) * normal * normal.t();
}

// Returns the sum of each patch-sized window of `values`.
DynamicSquare<int> sumWindows(const DynamicSquare<int>& values) {
  const Eigen::Index count = values.rows() - kSide + 1;
  Eigen::Array<int, 1, Eigen::Dynamic> columnSums = values.row(0);
  for (int row = 1; row < kSide - 1; ++row) columnSums += values.row(row);
  DynamicSquare<int> sums(count, count);
  for (int top = 0; top < count; ++top) {
    columnSums += values.row(top + kSide - 1);
    int sum = columnSums.head<kSide - 1>().sum();
    for (int left = 0; left < count; ++left) {
      sum += columnSums[left + kSide - 1];
      sums(top, left) = sum;
      sum -= columnSums[left];
    }
    columnSums -= values.row(top);
  }
  return sums;
}

// Returns the dot product of `patch`, whose mean is 0, with each patch-sized window of `region`. Products of
// 16-bit integers in contiguous memory compile to the fastest multiply-add instructions.
DynamicSquare<float> correlateWindows(const Patch& patch, const DynamicSquare<std::int16_t>& region) {
  constexpr float kFixedPointScale = 32;
  using FixedPointPatch = Eigen::Array<std::int16_t, kSide, kSide, Eigen::RowMajor>;
  const FixedPointPatch weights = (patch * kFixedPointScale).cast<std::int16_t>();
  const Eigen::Index count = region.rows() - kSide + 1;
  DynamicSquare<float> products(count, count);
  Eigen::Array<std::int16_t, Eigen::Dynamic, kSide, Eigen::RowMajor> strip;
  for (int left = 0; left < count; ++left) {
    strip = region.middleCols<kSide>(left);
    for (int top = 0; top < count; ++top) {
      const std::int16_t* window = &strip(top, 0);
      int sum = 0;
      for (int index = 0; index < kArea; ++index) sum += weights(index) * window[index];
      products(top, left) = static_cast<float>(sum);
    }
  }
  return products / kFixedPointScale;
}

}  // namespace

cv::Point2d searchPatch(const BorderedPatch& source, const cv::Mat1b& target, cv::Point2d center,
                        int radiusPx) {
  Patch patch = source.getValues();
  removeShading(patch);
  const cv::Point corner = findCorner(center + cv::Point2d(0.5, 0.5)) - cv::Point(radiusPx, radiusPx);
  DynamicSquare<std::int16_t> region(kSide + 2 * radiusPx, kSide + 2 * radiusPx);
  copyRegion(target, corner, region);
  // The patch's rounding errors would multiply the region's mean.
  region -= region(region.rows() / 2, region.cols() / 2);
  const DynamicSquare<float> energies = sumWindows(region.cast<int>().square()).cast<float>() -
                                        sumWindows(region.cast<int>()).cast<float>().square() / kArea;
  const DynamicSquare<float> correlations =
      correlateWindows(patch, region) / (energies.max(0) * correlatePatches(patch, patch) + 1).sqrt();

  cv::Point best(radiusPx, radiusPx);
  double bestScore = 0;
  for (int top = 0; top <= 2 * radiusPx; ++top) {
    for (int left = 0; left <= 2 * radiusPx; ++left) {
      if (correlations(top, left) <= bestScore) continue;
      const double score = correlations(top, left) -
                           kDistancePenalty * cv::norm(cv::Point(left - radiusPx, top - radiusPx)) / radiusPx;
      if (score > bestScore) std::tie(bestScore, best) = std::pair(score, cv::Point(left, top));
    }
  }
  return cv::Point2d(corner + best) + cv::Point2d(kCenter, kCenter);
}

PatchAligner::PatchAligner(const BorderedPatch& source)
    : values_(source.getValues()), gradientX_(source.getGradientX()), gradientY_(source.getGradientY()) {
  for (Patch* patch : {&values_, &gradientX_, &gradientY_}) removeShading(*patch);
  energy_ = correlatePatches(values_, values_);
  const double crossEnergy = correlatePatches(gradientX_, gradientY_);
  hessian_ = {correlatePatches(gradientX_, gradientX_), crossEnergy, crossEnergy,
              correlatePatches(gradientY_, gradientY_)};
}

std::optional<PatchFit> PatchAligner::alignTo(const cv::Mat1b& target, cv::Point2d center) const {
  if (energy_ < 1 || cv::trace(hessian_) < 1) return std::nullopt;
  const cv::Matx22d inverseHessian = (hessian_ + kDamping * cv::trace(hessian_) * cv::Matx22d::eye()).inv();
  const cv::Point2d patchGradient(correlatePatches(values_, gradientX_),
                                  correlatePatches(values_, gradientY_));

  const cv::Point corner = findCorner(center) - cv::Point(kMaxTravelPx, kMaxTravelPx);
  TravelRegion region;
  copyRegion(target, corner, region);
  cv::Point2d position = center;
  for (int stepIndex = 0; stepIndex < kMaxStepCount; ++stepIndex) {
    Patch window = sampleRegion(region, position - cv::Point2d(corner) - cv::Point2d(kCenter, kCenter));
    removeShading(window);
    const double windowEnergy = correlatePatches(window, window);
    if (windowEnergy < 1) return std::nullopt;
    const double gain = std::sqrt(energy_ / windowEnergy);
    const double correlation = correlatePatches(values_, window) * gain / energy_;
    const cv::Point2d windowGradient(correlatePatches(window, gradientX_),
                                     correlatePatches(window, gradientY_));
    const cv::Point2d step = inverseHessian * (patchGradient * correlation - windowGradient * gain);
    position += step;
    if (!(cv::norm(position - center) < kMaxTravelPx)) return std::nullopt;
    // Along an edge the steps never settle, so they are measured across it.
    if (cv::norm(hessian_ * step) < kSettledStepPx * cv::trace(hessian_) / 2) {
      return PatchFit{position, correlation,
                      computeWeight(hessian_, 2 * std::max(1 - correlation, 0.0) * energy_ / kArea)};
    }
  }
  return std::nullopt;
}

}  // namespace cyclora

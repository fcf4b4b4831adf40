#include "registration/patch_alignment.hpp"

#include <Eigen/Core>
#include <algorithm>
#include <array>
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

// Eigen's fixed-size arrays compile to SSE and NEON.
template <int Side>
using Square = Eigen::Array<float, Side, Side, Eigen::RowMajor>;
using Patch = Square<kSide>;
using DynamicSquare = Square<Eigen::Dynamic>;

double correlatePatches(const Patch& first, const Patch& second) { return (first * second).sum(); }

// Orthonormal: a constant, a horizontal ramp and a vertical ramp.
std::array<Patch, 3> buildShadingBasis() {
  const Patch ramp = Eigen::Array<float, 1, kSide>::LinSpaced(-kCenter, kCenter).replicate<kSide, 1>();
  const float rampNorm = ramp.matrix().norm();
  return {Patch::Constant(1.0F / kSide), ramp / rampNorm, ramp.transpose() / rampNorm};
}

// Vignetting slopes in opposite directions in two overlapping frames, and would pass for a shift.
Patch removeShading(const Patch& patch) {
  static const std::array<Patch, 3> basis = buildShadingBasis();
  const auto getShading = [&](int index) { return (patch * basis[index]).sum() * basis[index]; };
  return patch - getShading(0) - getShading(1) - getShading(2);
}

// Samples the source bilinearly, with a border of one pixel for the gradients.
Square<kSide + 2> sampleSource(const PatchSource& source) {
  const cv::Matx22f axes = source.targetToSource;
  const cv::Point2f origin = cv::Point2f(source.center) - axes * cv::Point2f(kCenter + 1, kCenter + 1);
  const float maxX = source.image.cols - 1.001F;
  const float maxY = source.image.rows - 1.001F;
  const int stride = static_cast<int>(source.image.step);

  using Samples = Square<kSide + 2>;
  static const Samples columns =
      Eigen::Array<float, 1, kSide + 2>::LinSpaced(0, kSide + 1).replicate<kSide + 2, 1>();
  static const Samples rows = columns.transpose();
  const Samples x = (origin.x + axes(0, 0) * columns + axes(0, 1) * rows).max(0).min(maxX);
  const Samples y = (origin.y + axes(1, 0) * columns + axes(1, 1) * rows).max(0).min(maxY);
  const Eigen::Array<int, kSide + 2, kSide + 2, Eigen::RowMajor> left = x.cast<int>(), top = y.cast<int>();
  Eigen::Array<int, kSide + 2, kSide + 2, Eigen::RowMajor> topLeft, topRight, bottomLeft, bottomRight;
  for (int index = 0; index < Samples::SizeAtCompileTime; ++index) {
    const std::uint8_t* pixel = source.image.data + top(index) * stride + left(index);
    topLeft(index) = pixel[0];
    topRight(index) = pixel[1];
    bottomLeft(index) = pixel[stride];
    bottomRight(index) = pixel[stride + 1];
  }
  const Samples fractionX = x - left.cast<float>();
  const Samples upper = topLeft.cast<float>() + fractionX * (topRight - topLeft).cast<float>();
  const Samples lower = bottomLeft.cast<float>() + fractionX * (bottomRight - bottomLeft).cast<float>();
  return upper + (y - top.cast<float>()) * (lower - upper);
}

// Returns the `side` x `side` pixels from `corner`, repeating the image's border.
DynamicSquare copyRegion(const cv::Mat1b& image, cv::Point corner, int side) {
  const bool isInside = corner.x >= 0 && corner.x + side <= image.cols;
  DynamicSquare region(side, side);
  for (int y = 0; y < side; ++y) {
    const std::uint8_t* pixels = image[std::clamp(corner.y + y, 0, image.rows - 1)];
    float* values = &region(y, 0);
    if (isInside) {
      std::copy_n(pixels + corner.x, side, values);
    } else {
      for (int x = 0; x < side; ++x) values[x] = pixels[std::clamp(corner.x + x, 0, image.cols - 1)];
    }
  }
  return region;
}

cv::Point findCorner(cv::Point2d center) {
  return {cvFloor(center.x - kCenter), cvFloor(center.y - kCenter)};
}

// Samples bilinearly the patch whose top left pixel lies at `corner` of `region`.
Patch sampleRegion(const DynamicSquare& region, cv::Point2d corner) {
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
DynamicSquare sumWindows(const DynamicSquare& values) {
  const Eigen::Index count = values.rows() - kSide + 1;
  DynamicSquare columnSums = values.topRows(count);
  for (int row = 1; row < kSide; ++row) columnSums += values.middleRows(row, count);
  DynamicSquare sums = columnSums.leftCols(count);
  for (int column = 1; column < kSide; ++column) sums += columnSums.middleCols(column, count);
  return sums;
}

}  // namespace

cv::Point2d searchPatch(const PatchSource& source, const cv::Mat1b& target, cv::Point2d center,
                        int radiusPx) {
  const Patch patch = removeShading(sampleSource(source).block<kSide, kSide>(1, 1));
  const auto patchEnergy = static_cast<float>(correlatePatches(patch, patch));
  const cv::Point corner = findCorner(center + cv::Point2d(0.5, 0.5)) - cv::Point(radiusPx, radiusPx);
  DynamicSquare region = copyRegion(target, corner, kSide + 2 * radiusPx);
  region -= region.mean();
  const DynamicSquare energies = sumWindows(region.square()) - sumWindows(region).square() / kArea;
  const DynamicSquare norms = (energies.max(0) * patchEnergy + 1).sqrt();

  cv::Point best(radiusPx, radiusPx);
  double bestScore = 0;
  for (int top = 0; top <= 2 * radiusPx; ++top) {
    for (int left = 0; left <= 2 * radiusPx; ++left) {
      const double correlation =
          (patch * region.block<kSide, kSide>(top, left)).colwise().sum().sum() / norms(top, left);
      if (correlation <= bestScore) continue;
      const double score =
          correlation - kDistancePenalty * cv::norm(cv::Point(left - radiusPx, top - radiusPx)) / radiusPx;
      if (score > bestScore) std::tie(bestScore, best) = std::pair(score, cv::Point(left, top));
    }
  }
  return cv::Point2d(corner + best) + cv::Point2d(kCenter, kCenter);
}

std::optional<PatchFit> alignPatch(const PatchSource& source, const cv::Mat1b& target, cv::Point2d center) {
  const Square<kSide + 2> samples = sampleSource(source);
  const auto getShifted = [&](int x, int y) { return samples.block<kSide, kSide>(1 + y, 1 + x); };
  const Patch patch = removeShading(getShifted(0, 0));
  const Patch gradientX = removeShading(0.5F * (getShifted(1, 0) - getShifted(-1, 0)));
  const Patch gradientY = removeShading(0.5F * (getShifted(0, 1) - getShifted(0, -1)));
  const double patchEnergy = correlatePatches(patch, patch);
  const double crossEnergy = correlatePatches(gradientX, gradientY);
  const cv::Matx22d hessian(correlatePatches(gradientX, gradientX), crossEnergy, crossEnergy,
                            correlatePatches(gradientY, gradientY));
  if (patchEnergy < 1 || cv::trace(hessian) < 1) return std::nullopt;
  const cv::Matx22d inverseHessian = (hessian + kDamping * cv::trace(hessian) * cv::Matx22d::eye()).inv();
  const cv::Point2d patchGradient(correlatePatches(patch, gradientX), correlatePatches(patch, gradientY));

  const cv::Point corner = findCorner(center) - cv::Point(kMaxTravelPx, kMaxTravelPx);
  const DynamicSquare region = copyRegion(target, corner, kSide + 2 * kMaxTravelPx + 2);
  cv::Point2d position = center;
  for (int stepIndex = 0; stepIndex < kMaxStepCount; ++stepIndex) {
    const Patch window =
        removeShading(sampleRegion(region, position - cv::Point2d(corner) - cv::Point2d(kCenter, kCenter)));
    const double windowEnergy = correlatePatches(window, window);
    if (windowEnergy < 1) return std::nullopt;
    const double gain = std::sqrt(patchEnergy / windowEnergy);
    const double correlation = correlatePatches(patch, window) * gain / patchEnergy;
    const cv::Point2d windowGradient(correlatePatches(window, gradientX),
                                     correlatePatches(window, gradientY));
    const cv::Point2d step = inverseHessian * (patchGradient * correlation - windowGradient * gain);
    position += step;
    if (!(cv::norm(position - center) < kMaxTravelPx)) return std::nullopt;
    // Along an edge the steps never settle, so they are measured across it.
    if (cv::norm(hessian * step) < kSettledStepPx * cv::trace(hessian) / 2) {
      return PatchFit{position, correlation,
                      computeWeight(hessian, 2 * std::max(1 - correlation, 0.0) * patchEnergy / kArea)};
    }
  }
  return std::nullopt;
}

}  // namespace cyclora

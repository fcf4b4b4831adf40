#include "registration/overlap_agreement.hpp"

#include <algorithm>
#include <cmath>
#include <opencv2/imgproc.hpp>

namespace cyclora {
namespace {

constexpr int kCellSidePx = 10;
constexpr int kMinCellPixelCount = 30;
// Fine detail would not survive parallax, and smooth shading correlates by chance.
constexpr double kFineSigmaPx = 0.8;
constexpr double kCoarseSigmaPx = 3;
// Root mean square of the band-passed gray levels.
constexpr double kMinTexture = 1;
constexpr double kMinCellCorrelation = 0.55;
// Counted as disagreeing, so that an overlap of one or two cells proves nothing.
constexpr int kPriorCellCount = 1;

struct WarpedThumbnail {
  cv::Mat1b image;
  // 1 where the target covers the source, else 0.
  cv::Mat1f mask;
};

WarpedThumbnail warpToSource(const Proxy& source, const Proxy& target, const PairTransform& transform) {
  const cv::Rect2d targetBounds(0, 0, target.image.cols - 1, target.image.rows - 1);
  WarpedThumbnail warped{.mask = cv::Mat1f::zeros(source.image.size())};
  cv::Mat2f map = cv::Mat2f::zeros(source.image.size());
  for (int y = 0; y < map.rows; ++y) {
    for (int x = 0; x < map.cols; ++x) {
      const std::optional<cv::Point2d> pixel = transform(source.grid.convertToFrame(cv::Point2d(x, y)));
      if (!pixel || !targetBounds.contains(target.grid.convertToProxy(*pixel))) continue;
      map(y, x) = cv::Point2f(target.grid.convertToProxy(*pixel));
      warped.mask(y, x) = 1;
    }
  }
  cv::remap(target.image, warped.image, map, cv::noArray(), cv::INTER_LINEAR);
  return warped;
}

// Filters the pixels inside `mask` alone, so that the overlap's border is no edge.
cv::Mat1f filterBand(const cv::Mat1b& image, const cv::Mat1f& mask) {
  cv::Mat1f values;
  image.convertTo(values, CV_32F);
  values = values.mul(mask);
  const auto blurInsideMask = [&](double sigmaPx) {
    cv::Mat1f sum;
    cv::Mat1f weight;
    const int side = 2 * cvCeil(2 * sigmaPx) + 1;
    cv::GaussianBlur(values, sum, {side, side}, sigmaPx);
    cv::GaussianBlur(mask, weight, {side, side}, sigmaPx);
    return cv::Mat1f(sum / (weight + 1e-6));
  };
  return cv::Mat1f(cv::Mat1f(blurInsideMask(kFineSigmaPx) - blurInsideMask(kCoarseSigmaPx)).mul(mask));
}

}  // namespace

double measureOverlapAgreement(const Proxy& source, const Proxy& target, const PairTransform& transform,
                               const std::vector<PointMatch>& nearInliers) {
  const WarpedThumbnail warped = warpToSource(source, target, transform);
  const cv::Rect overlap = cv::boundingRect(warped.mask > 0);
  if (overlap.empty()) return 0;
  const cv::Mat1f mask = warped.mask(overlap).clone();
  const cv::Mat1f sourceBand = filterBand(source.image(overlap), mask);
  const cv::Mat1f targetBand = filterBand(warped.image(overlap), mask);
  const auto holdsInlier = [&](const cv::Rect& cell) {
    return std::any_of(nearInliers.begin(), nearInliers.end(), [&](const PointMatch& match) {
      return cv::Rect2d(cell + overlap.tl()).contains(source.grid.convertToProxy(match.source));
    });
  };

  int texturedCount = kPriorCellCount;
  int agreeingCount = 0;
  for (int top = 0; top < mask.rows; top += kCellSidePx) {
    for (int left = 0; left < mask.cols; left += kCellSidePx) {
      const cv::Rect cell = cv::Rect(left, top, kCellSidePx, kCellSidePx) & cv::Rect({}, mask.size());
      const int pixelCount = cv::countNonZero(mask(cell));
      const double sourceNorm = cv::norm(sourceBand(cell));
      const double targetNorm = cv::norm(targetBand(cell));
      const bool isTextured = std::sqrt(sourceNorm * targetNorm / pixelCount) >= kMinTexture;
      if (pixelCount < kMinCellPixelCount || !isTextured) continue;
      ++texturedCount;
      agreeingCount +=
          sourceBand(cell).dot(targetBand(cell)) >= kMinCellCorrelation * sourceNorm * targetNorm ||
          holdsInlier(cell);
    }
  }
  return static_cast<double>(agreeingCount) / texturedCount;
}

}  // namespace cyclora

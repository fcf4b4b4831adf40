#include "registration/overlap_agreement.hpp"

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
constexpr double kMinCorrelation = 0.55;
// Counted as disagreeing, so that an overlap of one or two cells proves nothing.
constexpr int kPriorCellCount = 1;

cv::Matx33d getProxyToFrame(const ProxyGrid& grid) {
  return {grid.reduction, 0, grid.origin.x, 0, grid.reduction, grid.origin.y, 0, 0, 1};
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

double measureOverlapAgreement(const Proxy& source, const Proxy& target, const cv::Matx33d& sourceToTarget) {
  const cv::Matx33d transform =
      getProxyToFrame(target.grid).inv() * sourceToTarget * getProxyToFrame(source.grid);
  cv::Mat1f mask;
  cv::warpPerspective(cv::Mat1f(target.image.size(), 1.0F), mask, transform, source.image.size(),
                      cv::INTER_NEAREST | cv::WARP_INVERSE_MAP);
  const cv::Rect overlap = cv::boundingRect(mask > 0);
  if (overlap.empty()) return 0;
  cv::Mat1b warpedTarget;
  cv::warpPerspective(target.image, warpedTarget, transform, source.image.size(),
                      cv::INTER_LINEAR | cv::WARP_INVERSE_MAP, cv::BORDER_REPLICATE);
  mask = mask(overlap).clone();
  const cv::Mat1f sourceBand = filterBand(source.image(overlap), mask);
  const cv::Mat1f targetBand = filterBand(warpedTarget(overlap), mask);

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
      agreeingCount += sourceBand(cell).dot(targetBand(cell)) >= kMinCorrelation * sourceNorm * targetNorm;
    }
  }
  return static_cast<double>(agreeingCount) / texturedCount;
}

}  // namespace cyclora

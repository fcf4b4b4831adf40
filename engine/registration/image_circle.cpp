#include "registration/image_circle.hpp"

#include <algorithm>
#include <vector>

#include "registration/frame_camera.hpp"

namespace cyclora {
namespace {

constexpr int kRingCount = 100;
constexpr int kMaxBlackLevel = 16;
// The circle ends where the share of lit pixels in a ring falls from the first value to the second
// within kEdgeRingCount rings. A dark scene fades over many more.
constexpr double kMinInsideShare = 0.6;
constexpr double kMaxOutsideShare = 0.05;
constexpr int kEdgeRingCount = 5;
constexpr int kMinOutsideRingCount = 8;
constexpr double kMinDiameterShare = 0.7;

// Returns the share of lit pixels in each ring about the frame's centre.
std::vector<double> measureLitShares(const Proxy& thumbnail, cv::Size frameSize, double ringWidthPx) {
  std::vector<double> shares(kRingCount);
  std::vector<int> pixelCounts(kRingCount);
  const cv::Mat1b image = thumbnail.image;
  for (int y = 0; y < image.rows; ++y) {
    for (int x = 0; x < image.cols; ++x) {
      const double radiusPx =
          cv::norm(thumbnail.grid.convertToFrame(cv::Point2d(x, y)) - getFrameCenter(frameSize));
      const int ring = std::min(static_cast<int>(radiusPx / ringWidthPx), kRingCount - 1);
      ++pixelCounts[ring];
      shares[ring] += image(y, x) > kMaxBlackLevel;
    }
  }
  for (int ring = 0; ring < kRingCount; ++ring) shares[ring] /= std::max(pixelCounts[ring], 1);
  return shares;
}

}  // namespace

std::optional<double> detectImageCircle(const Proxy& grayThumbnail, cv::Size frameSize) {
  const double ringWidthPx = getHalfDiagonalPx(frameSize) / kRingCount;
  const std::vector<double> litShares = measureLitShares(grayThumbnail, frameSize, ringWidthPx);
  int edgeRing = kRingCount;
  while (edgeRing > 0 && litShares[edgeRing - 1] <= kMaxOutsideShare) --edgeRing;
  const bool hasPlausibleSize =
      edgeRing <= kRingCount - kMinOutsideRingCount &&
      2 * edgeRing * ringWidthPx >= kMinDiameterShare * std::min(frameSize.width, frameSize.height);
  if (!hasPlausibleSize) return std::nullopt;
  for (int ring = edgeRing - 1; ring >= std::max(edgeRing - kEdgeRingCount, 2); --ring) {
    // The rim is dark and fringed, so the usable circle ends one ring earlier.
    if (litShares[ring] >= kMinInsideShare) return (ring - 1) * ringWidthPx;
  }
  return std::nullopt;
}

}  // namespace cyclora

#include "registration/features.hpp"

#include <algorithm>
#include <cmath>

#include "registration/blob_detection.hpp"

namespace cyclora {
namespace {

struct DetectorSettings {
  double pixelCount;
  std::size_t maxBlobCount;
};

constexpr DetectorSettings kQuickSettings{100e3, 600};
constexpr DetectorSettings kThoroughSettings{500e3, 4500};
// A wide overlap matches by the strongest blobs alone. The others are kept only within this share of a side
// from the border, where narrow overlaps lie.
constexpr double kBorderShare = 0.12;
constexpr std::size_t kStrongBlobCount = 800;
constexpr double kContrastPixelCount = 16e3;

bool isNearBorder(cv::Point2f pixel, cv::Size size) {
  return std::max(std::abs(pixel.x / size.width - 0.5), std::abs(pixel.y / size.height - 0.5)) >
         0.5 - kBorderShare;
}

}  // namespace

std::vector<Feature> detectFeatures(const GrayPyramid& pyramid, FeatureEffort effort) {
  const DetectorSettings& settings = effort == FeatureEffort::Quick ? kQuickSettings : kThoroughSettings;
  const ScaleSpace scaleSpace = buildScaleSpace(resamplePyramid(pyramid, settings.pixelCount));
  std::vector<Feature> features;
  for (const Blob& blob :
       detectBlobs(scaleSpace, resamplePyramid(pyramid, kContrastPixelCount), settings.maxBlobCount)) {
    const Proxy& level = scaleSpace[blob.level];
    if (features.size() >= kStrongBlobCount && !isNearBorder(blob.center, level.image.size())) continue;
    features.push_back(
        {level.grid.convertToFrame(blob.center), blob.isBright, describeBlob(level.image, blob.center)});
  }
  return features;
}

}  // namespace cyclora

#include "registration/features.hpp"

#include "registration/blob_detection.hpp"
#include "registration/gray_pyramid.hpp"

namespace cyclora {
namespace {

struct DetectorSettings {
  double pixelCount;
  std::size_t maxFeatureCount;
};

constexpr DetectorSettings kQuickSettings{100e3, 600};
constexpr DetectorSettings kThoroughSettings{400e3, 2000};
constexpr double kThumbnailPixelCount = 16e3;
constexpr int kMinTexturedFeatureCount = 80;

}  // namespace

FrameFeatures detectFeatures(const SourceFrame& frame, FeatureEffort effort) {
  const DetectorSettings& settings = effort == FeatureEffort::Quick ? kQuickSettings : kThoroughSettings;
  const GrayPyramid pyramid = mapGrayPyramid(frame.grayPyramidPath);
  FrameFeatures features{.frameSize = frame.size,
                         .grayThumbnail = resamplePyramid(pyramid, kThumbnailPixelCount)};
  const ScaleSpace scaleSpace = buildScaleSpace(resamplePyramid(pyramid, settings.pixelCount));
  const std::vector<Blob> blobs = detectBlobs(scaleSpace, features.grayThumbnail, settings.maxFeatureCount);
  features.items.reserve(blobs.size());
  for (const Blob& blob : blobs) {
    const Proxy& level = scaleSpace[blob.level];
    features.items.push_back(
        {level.grid.convertToFrame(blob.center), blob.isBright, describeBlob(level.image, blob.center)});
  }
  return features;
}

bool hasTexture(const FrameFeatures& features) { return features.items.size() >= kMinTexturedFeatureCount; }

}  // namespace cyclora

#include "analysis/image_inspection.hpp"

#include <algorithm>
#include <opencv2/imgproc.hpp>

#include "analysis/display_image.hpp"
#include "analysis/sharpness.hpp"
#include "io/image_reader.hpp"
#include "io/image_writer.hpp"

namespace cyclora {
namespace {

constexpr int kThumbnailSidePx = 512;
constexpr int kThumbnailQuality = 85;
constexpr int kMaxReduction = 8;
constexpr double kMinDecodedSidePx = 0.9 * kSharpnessSidePx;

int chooseReduction(cv::Size size) {
  int reduction = kMaxReduction;
  while (reduction > 1 && std::max(size.width, size.height) < reduction * kMinDecodedSidePx) reduction /= 2;
  return reduction;
}

}  // namespace

ImageInspection inspectImage(const std::filesystem::path& path, const std::filesystem::path& thumbnailPath,
                             const JobContext& context) {
  ImageInfo info = readImageInfo(path, context);
  const cv::Mat image =
      convertTo8Bit(readStoredImage(path, {.reduction = chooseReduction(info.storedSize)}, context));

  const cv::Mat thumbnail = createThumbnail(image, kThumbnailSidePx);
  std::filesystem::create_directories(thumbnailPath.parent_path());
  writeImage(thumbnailPath, applyOrientation(thumbnail, info.orientation),
             {.quality = kThumbnailQuality, .durability = Durability::Cached}, context);

  cv::Mat luma;
  cv::cvtColor(image, luma, cv::COLOR_RGB2GRAY);
  return {std::move(info), measureSharpness(luma)};
}

}  // namespace cyclora

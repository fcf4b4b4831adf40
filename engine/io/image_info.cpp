#include "io/image_info.hpp"

#include <array>
#include <opencv2/imgproc.hpp>

#include "core/error.hpp"
#include "io/byte_source.hpp"
#include "io/color_profile.hpp"
#include "io/dng/dng_format.hpp"
#include "io/heic/heic_format.hpp"
#include "io/image_limits.hpp"
#include "io/jpeg/jpeg_format.hpp"
#include "io/metadata/camera_settings.hpp"
#include "io/png/png_format.hpp"
#include "io/tiff/tiff_format.hpp"

namespace cyclora {
namespace {

using namespace std::string_view_literals;

// No encoder of JPEG, PNG or TIFF compresses a photograph further.
constexpr std::int64_t kMaxPixelsPerFileByte = 512;

bool hasTiffSignature(std::string_view prefix) {
  const std::string_view signature = prefix.substr(0, 4);
  return signature == "II*\0"sv || signature == "MM\0*"sv || signature == "II+\0"sv || signature == "MM\0+"sv;
}

ImageInfo readFormatInfo(const ByteSource& file) {
  if (file.getSize() == 0) throw EngineError(ErrorCode::EmptyFile, "file size is 0");
  const Bytes prefixBytes = file.readAvailableBytes(0, 16);
  const std::string_view prefix = viewAsText(prefixBytes);
  if (prefix.starts_with("\xff\xd8\xff")) return readJpegInfo(file);
  if (prefix.starts_with(kPngSignature)) return readPngInfo(file);
  if (hasTiffSignature(prefix)) return isDng(file) ? readDngInfo(file) : readTiffInfo(file);
  if (hasHeicBrand(file)) return readHeicInfo(file);
  throw EngineError(ErrorCode::UnsupportedFormat, "signature is not JPEG, HEIC, PNG, TIFF or DNG");
}

// A file that is too short for the dimensions that it declares gets the lower limit of a frame.
void checkDeclaredSize(const ImageInfo& info, std::uint64_t fileByteCount) {
  const std::uint64_t minByteCount = countPixels(info.storedSize) / kMaxPixelsPerFileByte;
  if (info.format != ImageFormat::Heic && fileByteCount < minByteCount) checkFrameSize(info.storedSize);
}

bool isTransposed(int orientation) { return orientation >= 5; }

}  // namespace

ImageInfo readImageInfo(const std::filesystem::path& path, const JobContext& context) {
  context.checkInterruption();
  const InputFile file(path);
  ImageInfo info = readFormatInfo(file);
  checkDeclaredSize(info, file.getSize());

  const Exif exif = readExif(MemorySource(info.exif));
  // HEIC has its own orientation, which the one in EXIF merely repeats.
  if (info.format != ImageFormat::Heic) info.orientation = getOrientation(exif);
  if (info.format != ImageFormat::Dng) {
    if (info.iccProfile.empty() && isAdobeRgb(exif)) info.iccProfile = getAdobeRgbProfile();
    info.colorSpace = chooseColorSpace(info.iccProfile);
  }
  info.camera = getCameraSettings(exif, info.storedSize);
  return info;
}

cv::Size getUprightSize(const ImageInfo& info) {
  const cv::Size size = info.storedSize;
  return isTransposed(info.orientation) ? cv::Size(size.height, size.width) : size;
}

cv::Matx23d getUprightToStoredTransform(cv::Size storedSize, int orientation) {
  const double right = storedSize.width - 1;
  const double bottom = storedSize.height - 1;
  const std::array<cv::Matx23d, 8> transforms = {{
      {1, 0, 0, 0, 1, 0},
      {-1, 0, right, 0, 1, 0},
      {-1, 0, right, 0, -1, bottom},
      {1, 0, 0, 0, -1, bottom},
      {0, 1, 0, 1, 0, 0},
      {0, 1, 0, -1, 0, bottom},
      {0, -1, right, -1, 0, bottom},
      {0, -1, right, 1, 0, 0},
  }};
  return transforms.at(orientation - 1);
}

cv::Matx23d getStoredToUprightTransform(cv::Size storedSize, int orientation) {
  cv::Matx23d transform;
  cv::invertAffineTransform(getUprightToStoredTransform(storedSize, orientation), transform);
  return transform;
}

cv::Rect findUprightArea(const cv::Rect& storedArea, cv::Size storedSize, int orientation) {
  const cv::Matx23d toUpright = getStoredToUprightTransform(storedSize, orientation);
  const cv::Point first = cv::Point2d(toUpright * cv::Vec3d(storedArea.x, storedArea.y, 1));
  const cv::Point last = cv::Point2d(toUpright * cv::Vec3d(storedArea.br().x - 1, storedArea.br().y - 1, 1));
  return cv::Rect(first, last) + cv::Size(1, 1);
}

}  // namespace cyclora

#include "io/image_writer.hpp"

#include <algorithm>
#include <cmath>

#include "core/error.hpp"
#include "io/heic/heic_format.hpp"
#include "io/image_limits.hpp"
#include "io/jpeg/jpeg_format.hpp"
#include "io/png/png_format.hpp"
#include "io/tiff/tiff_format.hpp"

namespace cyclora {
namespace {

constexpr int kMaxJpegSidePx = 65'500;
// A grid's size is a 16-bit field for some decoders.
constexpr int kMaxHeicSidePx = 65'535;
constexpr std::int64_t kMetadataByteCount = 128 << 10;

bool isSupportedType(OutputFormat format, int type) {
  if (type == CV_16UC3 || type == CV_16UC4) {
    return format == OutputFormat::Png || format == OutputFormat::Tiff16;
  }
  if (type == CV_8UC4) return format == OutputFormat::Png;
  return type == CV_8UC3 && format != OutputFormat::Tiff16;
}

void checkWriteOptions(const WriteOptions& options) {
  if (options.size.empty() || !isSupportedType(options.format, options.type) || options.orientation < 1 ||
      options.orientation > 8) {
    throw EngineError(ErrorCode::InvalidRequest,
                      "size, type or orientation is invalid for the output format");
  }
  const int sidePx = std::max(options.size.width, options.size.height);
  if (sidePx > getMaxSidePx(options.format)) {
    throw EngineError(ErrorCode::FormatLimitExceeded, "side of " + std::to_string(sidePx) +
                                                          " px exceeds the format's limit of " +
                                                          std::to_string(getMaxSidePx(options.format)));
  }
}

// Errs on the large side for photographs: 0.17 at quality 50, 0.45 at 92 and 1.5 at 100.
double estimateJpegBytesPerPixel(int quality) {
  return 1.5 / std::pow(101 - std::clamp(quality, 1, 100), 0.55);
}

double estimateBytesPerPixel(const WriteOptions& options) {
  switch (options.format) {
    case OutputFormat::Jpeg:
    case OutputFormat::Heic:
      return estimateJpegBytesPerPixel(options.quality);
    case OutputFormat::Png:
      return CV_MAT_DEPTH(options.type) == CV_8U ? 1.8 : 5;
    case OutputFormat::Tiff16:
      break;
  }
  return CV_ELEM_SIZE(options.type);
}

}  // namespace

std::unique_ptr<RowSink> createImageWriter(const std::filesystem::path& path, const WriteOptions& options,
                                           const JobContext& context) {
  checkWriteOptions(options);
  switch (options.format) {
    case OutputFormat::Jpeg:
      return createJpegWriter(path, options, context);
    case OutputFormat::Heic:
      return createHeicWriter(path, options, context);
    case OutputFormat::Png:
      return createPngWriter(path, options, context);
    case OutputFormat::Tiff16:
      break;
  }
  return createTiffWriter(path, options, context);
}

void writeImage(const std::filesystem::path& path, const cv::Mat& image, WriteOptions options,
                const JobContext& context) {
  options.size = image.size();
  options.type = image.type();
  const std::unique_ptr<RowSink> writer = createImageWriter(path, options, context);
  writer->writeRows(image);
  writer->finish();
}

int getMaxSidePx(OutputFormat format) {
  if (format == OutputFormat::Jpeg) return kMaxJpegSidePx;
  return format == OutputFormat::Heic ? kMaxHeicSidePx : kMaxImageSidePx;
}

std::int64_t estimateFileBytes(const WriteOptions& options) {
  return kMetadataByteCount +
         std::llround(static_cast<double>(countPixels(options.size)) * estimateBytesPerPixel(options));
}

}  // namespace cyclora

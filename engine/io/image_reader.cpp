#include "io/image_reader.hpp"

#include "core/error.hpp"
#include "io/byte_source.hpp"
#include "io/dng/dng_format.hpp"
#include "io/heic/heic_format.hpp"
#include "io/jpeg/jpeg_format.hpp"
#include "io/png/png_format.hpp"
#include "io/row_readers.hpp"
#include "io/tiff/tiff_format.hpp"

namespace cyclora {
namespace {

// The bands between the stages of a reader.
constexpr std::int64_t kWorkingBytesPerColumn = 1024;

void checkReduction(int reduction) {
  if (reduction == 1 || reduction == 2 || reduction == 4 || reduction == 8) return;
  throw EngineError(ErrorCode::InvalidRequest,
                    "reduction " + std::to_string(reduction) + " is not 1, 2, 4 or 8");
}

// Returns reduced rows in the colour space of `info.iccProfile`.
std::unique_ptr<RowReader> openFormatReader(const std::filesystem::path& path, const ImageInfo& info,
                                            const DecodeOptions& options, const JobContext& context) {
  const auto file = std::make_shared<InputFile>(path);
  switch (info.format) {
    case ImageFormat::Jpeg:
      return openJpegReader(file, options, context);
    case ImageFormat::Heic:
      return addReduction(openHeicReader(file, context), options.reduction, context);
    case ImageFormat::Png:
      return addReduction(openPngReader(file, context), options.reduction, context);
    default:
      return addReduction(openTiffReader(path, context), options.reduction, context);
  }
}

}  // namespace

std::unique_ptr<RowReader> openRowReader(const std::filesystem::path& path, const DecodeOptions& options,
                                         const JobContext& context) {
  checkReduction(options.reduction);
  const ImageInfo info = readImageInfo(path, context);
  if (info.format == ImageFormat::Dng) return openDngReader(path, options, context);
  return addColorTransform(openFormatReader(path, info, options, context), info.iccProfile,
                           options.colorSpace, context);
}

std::int64_t estimateReaderBytes(const ImageInfo& info) {
  return info.decoderBufferBytes + kWorkingBytesPerColumn * info.storedSize.width;
}

cv::Mat readStoredImage(const std::filesystem::path& path, const DecodeOptions& options,
                        const JobContext& context) {
  const std::unique_ptr<RowReader> reader = openRowReader(path, options, context);
  cv::Mat image;
  allocateImage(image, reader->getSize(), reader->getType());
  reader->readRows(image);
  return image;
}

cv::Mat applyOrientation(const cv::Mat& storedImage, int orientation) {
  const cv::Matx23d uprightToStored = getUprightToStoredTransform(storedImage.size(), orientation);
  const bool isTransposed = uprightToStored(0, 0) == 0;
  const bool isFlippedX = uprightToStored(0, 0) + uprightToStored(1, 0) < 0;
  const bool isFlippedY = uprightToStored(0, 1) + uprightToStored(1, 1) < 0;
  const cv::Mat image = isTransposed ? cv::Mat(storedImage.t()) : storedImage;
  if (!isFlippedX && !isFlippedY) return image;
  cv::Mat flippedImage;
  cv::flip(image, flippedImage, isFlippedX && isFlippedY ? -1 : isFlippedX);
  return flippedImage;
}

}  // namespace cyclora

#include <algorithm>
#include <opencv2/imgproc.hpp>
#include <utility>

#include "core/parallel.hpp"
#include "io/dng/dng_color.hpp"
#include "io/dng/dng_format.hpp"
#include "io/dng/raw_developer.hpp"
#include "io/dng/raw_samples.hpp"
#include "io/image_limits.hpp"
#include "io/metadata/exif.hpp"
#include "io/overlapping_band_reader.hpp"
#include "io/row_readers.hpp"
#include "io/system_codecs.hpp"

namespace cyclora {
namespace {

// Rows of sensor values; a multiple of the largest reduction.
constexpr int kTaskRowCount = 64;
// The system's 16-bit RGB image and a rotated copy.
constexpr int kSystemBytesPerPixel = 12;

class DngReader final : public BlockRowReader {
 public:
  DngReader(std::unique_ptr<RowReader> samples, RawDeveloper developer, int reduction,
            const JobContext& context)
      : BlockRowReader(getReducedSize(samples->getSize(), reduction), CV_16UC3, kTaskRowCount / reduction,
                       context),
        samples_(std::move(samples)),
        developer_(std::move(developer)),
        reduction_(reduction) {}

 private:
  void decodeBlocks(int firstRow, cv::Mat& rows) override {
    const int stepRowCount = kTaskRowCount / reduction_ * getContext().getEnvironment().threadCount;
    for (int y = 0; y < rows.rows; y += stepRowCount) {
      developRows((firstRow + y) * reduction_, rows.rowRange(y, std::min(y + stepRowCount, rows.rows)));
    }
  }

  void developRows(int firstSampleRow, const cv::Mat& rows) {
    const int height = samples_->getSize().height;
    const int margin = developer_.getMarginRowCount();
    const int windowTop = std::max(firstSampleRow - margin, 0);
    const cv::Mat window = sampleBands_.readBand(
        {windowTop, std::min(firstSampleRow + rows.rows * reduction_ + margin, height)});
    runInParallel(getContext(), divideRoundingUp(rows.rows * reduction_, kTaskRowCount), [&](int index) {
      const int top = firstSampleRow + index * kTaskRowCount;
      const int rowCount = std::min(kTaskRowCount, height - top);
      const int outputTop = index * kTaskRowCount / reduction_;
      cv::Mat output = rows.rowRange(outputTop, outputTop + divideRoundingUp(rowCount, reduction_));
      developer_.developBand(window.rowRange(top - windowTop, top - windowTop + rowCount), top, output);
    });
  }

  std::unique_ptr<RowReader> samples_;
  OverlappingBandReader sampleBands_{*samples_};
  RawDeveloper developer_;
  int reduction_;
};

// Orientations 6 and 8 undo each other, and the others undo themselves.
int invertOrientation(int orientation) { return orientation == 6 ? 8 : orientation == 8 ? 6 : orientation; }

std::unique_ptr<RowReader> developWithSystem(const std::filesystem::path& path, cv::Size storedSize,
                                             int orientation, const DecodeOptions& options,
                                             const JobContext& context) {
  cv::Mat image = context.getEnvironment().codecs->developRaw(path);
  image = applyOrientation(image, invertOrientation(orientation));
  cv::resize(image, image, getReducedSize(storedSize, options.reduction), 0, 0, cv::INTER_AREA);
  if (image.depth() == CV_8U) image.convertTo(image, CV_16U, 65535.0 / 255);
  return addColorTransform(createMemoryReader(image, context), {}, options.colorSpace, context);
}

}  // namespace

bool isDng(const ByteSource& file) { return readFirstDirectory(file).contains(TiffTag::DngVersion); }

ImageInfo readDngInfo(const ByteSource& file) {
  const DngImage image = readDngImage(file);
  return {.format = ImageFormat::Dng,
          .storedSize = image.crop.size(),
          .bitDepth = 16,
          .colorSpace = ColorSpace::DisplayP3,
          .rawWhiteBalance = getAsShotWhiteBalance(image.main),
          .exif = serializeExif(readExif(file)),
          .xmp = getText(image.main, TiffTag::Xmp),
          .decoderBufferBytes = image.channels.empty() ? countPixels(image.rawSize) * kSystemBytesPerPixel
                                                       : estimateRawBufferBytes(file, image)};
}

std::unique_ptr<RowReader> openDngReader(const std::filesystem::path& path, const DecodeOptions& options,
                                         const JobContext& context) {
  const auto file = std::make_shared<InputFile>(path);
  const auto image = std::make_shared<const DngImage>(readDngImage(*file));
  if (image->channels.empty()) {
    return developWithSystem(path, image->crop.size(), getOrientation(readExif(*file)), options, context);
  }
  return std::make_unique<DngReader>(openRawSamples(file, image, context), RawDeveloper(image, options),
                                     options.reduction, context);
}

}  // namespace cyclora

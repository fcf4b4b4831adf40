#include <tiffio.h>

#include <algorithm>
#include <array>
#include <cstdio>
#include <opencv2/imgproc.hpp>
#include <utility>

#include "core/error.hpp"
#include "io/image_limits.hpp"
#include "io/metadata/exif.hpp"
#include "io/row_readers.hpp"
#include "io/tiff/tiff_format.hpp"

namespace cyclora {
namespace {

// Grey or RGB with optional alpha, in 8 or 16 bits, is read at its own depth. libtiff converts every other
// layout, such as palette, YCbCr and CMYK, to 8-bit RGBA.
bool hasPlainSamples(const TiffDirectory& image) {
  const int bitCount = getInteger(image, TiffTag::BitsPerSample, 1);
  const int sampleCount = getInteger(image, TiffTag::SamplesPerPixel, 1);
  const int photometric = getInteger(image, TiffTag::PhotometricInterpretation, -1);
  const bool isGray = photometric == PHOTOMETRIC_MINISBLACK && sampleCount == 1;
  const bool isRgb = photometric == PHOTOMETRIC_RGB && (sampleCount == 3 || sampleCount == 4);
  return (isGray || isRgb) && (bitCount == 8 || bitCount == 16) &&
         getInteger(image, TiffTag::PlanarConfiguration, PLANARCONFIG_CONTIG) == PLANARCONFIG_CONTIG;
}

// libtiff splits an uncompressed strip, but holds a compressed one whole.
std::int64_t estimateBlockRowBytes(const TiffDirectory& image, cv::Size size) {
  const bool isCompressed = getInteger(image, TiffTag::Compression, kTiffUncompressed) != kTiffUncompressed;
  const int stripRowCount = isCompressed ? getInteger(image, TiffTag::RowsPerStrip, size.height) : 1;
  const int rowCount = std::min(getInteger(image, TiffTag::TileLength, stripRowCount), size.height);
  return countPixels({size.width, rowCount}) * CV_ELEM_SIZE(CV_16UC4);
}

// An open libtiff handle.
class TiffFile {
 public:
  explicit TiffFile(const std::filesystem::path& path) {
    TIFFOpenOptions* options = TIFFOpenOptionsAlloc();
    TIFFOpenOptionsSetMaxSingleMemAlloc(options, kMaxBufferBytes);
    TIFFOpenOptionsSetErrorHandlerExtR(options, storeMessage, &errorMessage_);
    TIFFOpenOptionsSetWarningHandlerExtR(
        options, [](TIFF*, void*, const char*, const char*, va_list) { return 1; }, nullptr);
    // "m" disables memory mapping, under which the whole file would become resident.
    handle_.reset(TIFFOpenExt(path.c_str(), "rm", options));
    TIFFOpenOptionsFree(options);
    checkSuccess(handle_ != nullptr);
  }

  TIFF* getHandle() const { return handle_.get(); }

  void checkSuccess(bool isSuccess) const {
    if (!isSuccess) throw EngineError(ErrorCode::DamagedFile, errorMessage_.data());
  }

  // Returns the value as libtiff has parsed it, which is the one that its buffers depend on.
  template <typename Value>
  Value getField(std::uint32_t tag) const {
    Value value = 0;
    TIFFGetFieldDefaulted(getHandle(), tag, &value);
    return value;
  }

  cv::Size getImageSize() const {
    return createImageSize(getField<std::uint32_t>(TIFFTAG_IMAGEWIDTH),
                           getField<std::uint32_t>(TIFFTAG_IMAGELENGTH));
  }

  // Returns the size of a tile or a strip.
  cv::Size getBlockSize() const {
    if (TIFFIsTiled(getHandle())) {
      return createImageSize(getField<std::uint32_t>(TIFFTAG_TILEWIDTH),
                             getField<std::uint32_t>(TIFFTAG_TILELENGTH));
    }
    const cv::Size size = getImageSize();
    return createImageSize(size.width,
                           std::min<double>(getField<std::uint32_t>(TIFFTAG_ROWSPERSTRIP), size.height));
  }

 private:
  using Message = std::array<char, 1024>;

  static int storeMessage(TIFF*, void* message, const char*, const char* format, va_list arguments) {
    std::vsnprintf(static_cast<Message*>(message)->data(), sizeof(Message), format, arguments);
    return 1;
  }

  Message errorMessage_{};
  std::unique_ptr<TIFF, decltype(&TIFFClose)> handle_{nullptr, TIFFClose};
};

class PlainTiffReader final : public BlockRowReader {
 public:
  PlainTiffReader(std::unique_ptr<TiffFile> file, const TiffDirectory& image, const JobContext& context)
      : BlockRowReader(file->getImageSize(),
                       getInteger(image, TiffTag::BitsPerSample, 8) == 16 ? CV_16UC3 : CV_8UC3,
                       TIFFIsTiled(file->getHandle()) ? file->getBlockSize().height : 1, context),
        file_(std::move(file)),
        isTiled_(TIFFIsTiled(file_->getHandle())),
        hasStraightAlpha_(getNumber(image, TiffTag::ExtraSamples) == EXTRASAMPLE_UNASSALPHA) {
    const cv::Size size = isTiled_ ? file_->getBlockSize() : cv::Size(getSize().width, 1);
    const int type = CV_MAKETYPE(getType(), getInteger(image, TiffTag::SamplesPerPixel, 1));
    const tmsize_t byteCount = (isTiled_ ? TIFFTileSize : TIFFScanlineSize)(file_->getHandle());
    if (byteCount != countPixels(size) * CV_ELEM_SIZE(type)) {
      throw EngineError(ErrorCode::DamagedFile, "TIFF block size does not match its sample layout");
    }
    allocateImage(samples_, size, type);
  }

 private:
  void decodeBlocks(int firstRow, cv::Mat& rows) override {
    TIFF* handle = file_->getHandle();
    for (int y = 0; y < rows.rows; y += samples_.rows) {
      for (int x = 0; x < rows.cols; x += samples_.cols) {
        file_->checkSuccess(isTiled_ ? TIFFReadTile(handle, samples_.data, x, firstRow + y, 0, 0) >= 0
                                     : TIFFReadScanline(handle, samples_.data, firstRow + y, 0) >= 0);
        cv::Mat output = rows(cv::Rect({x, y}, samples_.size()) & cv::Rect({}, rows.size()));
        convertToRgb(samples_(cv::Rect({}, output.size())), output);
      }
    }
  }

  void convertToRgb(const cv::Mat& input, cv::Mat& output) const {
    if (input.channels() == 3) return input.copyTo(output);
    if (input.channels() == 4 && hasStraightAlpha_) return blendOverBlack(input, output);
    cv::cvtColor(input, output, input.channels() == 1 ? cv::COLOR_GRAY2RGB : cv::COLOR_RGBA2RGB);
  }

  std::unique_ptr<TiffFile> file_;
  bool isTiled_;
  bool hasStraightAlpha_;
  // One tile or row as it is stored.
  cv::Mat samples_;
};

class ConvertingTiffReader final : public BlockRowReader {
 public:
  ConvertingTiffReader(std::unique_ptr<TiffFile> file, const JobContext& context)
      : BlockRowReader(file->getImageSize(), CV_8UC3, file->getBlockSize().height, context),
        file_(std::move(file)) {
    std::array<char, 1024> message{};
    if (!TIFFRGBAImageBegin(&converter_, file_->getHandle(), 1, message.data())) {
      throw EngineError(ErrorCode::UnsupportedFormat, message.data());
    }
    // Rows are delivered as stored.
    converter_.req_orientation = converter_.orientation;
  }
  ~ConvertingTiffReader() override { TIFFRGBAImageEnd(&converter_); }

 private:
  void decodeBlocks(int firstRow, cv::Mat& rows) override {
    cv::Mat premultipliedRows;
    allocateImage(premultipliedRows, rows.size(), CV_8UC4);
    converter_.row_offset = firstRow;
    file_->checkSuccess(
        TIFFRGBAImageGet(&converter_, premultipliedRows.ptr<std::uint32_t>(), rows.cols, rows.rows));
    cv::cvtColor(premultipliedRows, rows, cv::COLOR_RGBA2RGB);
  }

  std::unique_ptr<TiffFile> file_;
  TIFFRGBAImage converter_{};
};

}  // namespace

ImageInfo readTiffInfo(const ByteSource& file) {
  const TiffDirectory image = readFirstDirectory(file);
  // Cameras' own raw formats, such as NEF and ARW, are TIFF files that start with a thumbnail.
  if (getInteger(image, TiffTag::NewSubfileType, 0) & FILETYPE_REDUCEDIMAGE) {
    throw EngineError(ErrorCode::UnsupportedFormat, "first TIFF image is a thumbnail");
  }
  if (getInteger(image, TiffTag::SampleFormat, SAMPLEFORMAT_UINT) != SAMPLEFORMAT_UINT) {
    throw EngineError(ErrorCode::UnsupportedFormat, "TIFF samples are not unsigned integers");
  }
  const cv::Size size = getImageSize(image);
  const ByteSpan iccProfile = getBytes(image, TiffTag::IccProfile);
  return {.format = ImageFormat::Tiff,
          .storedSize = size,
          .bitDepth = hasPlainSamples(image) ? getInteger(image, TiffTag::BitsPerSample, 8) : 8,
          .exif = serializeExif(readExif(file)),
          .xmp = getText(image, TiffTag::Xmp),
          .iccProfile = {iccProfile.begin(), iccProfile.end()},
          .decoderBufferBytes = estimateBlockRowBytes(image, size)};
}

std::unique_ptr<RowReader> openTiffReader(const std::filesystem::path& path, const JobContext& context) {
  const TiffDirectory image = readFirstDirectory(InputFile(path));
  auto file = std::make_unique<TiffFile>(path);
  if (hasPlainSamples(image)) return std::make_unique<PlainTiffReader>(std::move(file), image, context);
  return std::make_unique<ConvertingTiffReader>(std::move(file), context);
}

}  // namespace cyclora

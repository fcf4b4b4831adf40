#include <png.h>

#include <csetjmp>
#include <string>
#include <utility>

#include "core/error.hpp"
#include "io/image_limits.hpp"
#include "io/png/png_format.hpp"
#include "io/row_readers.hpp"

namespace cyclora {
namespace {

constexpr int kMaxAncillaryChunkCount = 32;
// An interlaced image is held whole, as RGBA and as RGB.
constexpr int kInterlacedSamplesPerPixel = 7;

// A libpng reader over a ByteSource, which must outlive it.
class PngDecoder {
 public:
  explicit PngDecoder(const ByteSource& source) : source_(source) {
    png_ =
        png_create_read_struct(PNG_LIBPNG_VER_STRING, this, handleError, [](png_structp, png_const_charp) {});
    info_ = png_create_info_struct(png_);
  }
  ~PngDecoder() { png_destroy_read_struct(&png_, &info_, nullptr); }
  PngDecoder(const PngDecoder&) = delete;
  PngDecoder& operator=(const PngDecoder&) = delete;

  ImageInfo readHeader() {
    guardCall([&] {
      png_set_read_fn(png_, this, readBytes);
      png_set_user_limits(png_, PNG_UINT_31_MAX, PNG_UINT_31_MAX);
      png_set_chunk_cache_max(png_, kMaxAncillaryChunkCount);
      png_read_info(png_, info_);
    });
    const cv::Size size =
        createImageSize(png_get_image_width(png_, info_), png_get_image_height(png_, info_));
    const int bitDepth = png_get_bit_depth(png_, info_) == 16 ? 16 : 8;
    return {.format = ImageFormat::Png,
            .storedSize = size,
            .bitDepth = bitDepth,
            .exif = getExif(),
            .xmp = getXmp(),
            .iccProfile = getIccProfile(),
            .decoderBufferBytes =
                isInterlaced() ? countPixels(size) * kInterlacedSamplesPerPixel * bitDepth / 8 : 0};
  }

  // Selects RGB or RGBA rows, and returns their type.
  int startDecoding() {
    guardCall([&] {
      png_set_expand(png_);
      png_set_gray_to_rgb(png_);
      png_set_swap(png_);
      passCount_ = png_set_interlace_handling(png_);
      png_read_update_info(png_, info_);
    });
    return CV_MAKETYPE(png_get_bit_depth(png_, info_) == 16 ? CV_16U : CV_8U, png_get_channels(png_, info_));
  }

  bool isInterlaced() const { return png_get_interlace_type(png_, info_) != PNG_INTERLACE_NONE; }

  // `rows` is the whole image if it is interlaced.
  void readRows(cv::Mat& rows, const JobContext& context) {
    for (int pass = 0; pass < passCount_; ++pass) {
      for (int y = 0; y < rows.rows; ++y) {
        context.checkInterruption();
        guardCall([&] { png_read_row(png_, rows.ptr(y), nullptr); });
      }
    }
  }

 private:
  // `callLibrary` must hold no object with a destructor, because an error leaves it by longjmp.
  template <typename Function>
  void guardCall(const Function& callLibrary) {
    if (setjmp(png_jmpbuf(png_)) != 0) throw EngineError(ErrorCode::DamagedFile, errorMessage_);
    callLibrary();
  }

  static void handleError(png_structp png, png_const_charp message) {
    static_cast<PngDecoder*>(png_get_error_ptr(png))->errorMessage_ = message;
    png_longjmp(png, 1);
  }

  static void readBytes(png_structp png, png_bytep output, std::size_t byteCount) {
    auto& decoder = *static_cast<PngDecoder*>(png_get_io_ptr(png));
    try {
      decoder.source_.readInto(decoder.offset_, {output, byteCount});
      decoder.offset_ += byteCount;
      return;
    } catch (const EngineError& error) {
      decoder.errorMessage_ = error.what();
    }
    png_longjmp(png, 1);
  }

  Bytes getExif() const {
    png_uint_32 byteCount = 0;
    png_bytep exif = nullptr;
    png_get_eXIf_1(png_, info_, &byteCount, &exif);
    return {exif, exif + byteCount};
  }

  std::string getXmp() const {
    png_textp texts = nullptr;
    const int textCount = png_get_text(png_, info_, &texts, nullptr);
    for (const png_text& text : std::span(texts, textCount)) {
      if (text.key == kPngXmpKeyword) return text.text;
    }
    return "";
  }

  Bytes getIccProfile() const {
    png_charp name = nullptr;
    int compressionType = 0;
    png_bytep profile = nullptr;
    png_uint_32 byteCount = 0;
    png_get_iCCP(png_, info_, &name, &compressionType, &profile, &byteCount);
    return {profile, profile + byteCount};
  }

  const ByteSource& source_;
  std::uint64_t offset_ = 0;
  png_structp png_ = nullptr;
  png_infop info_ = nullptr;
  int passCount_ = 1;
  std::string errorMessage_;
};

class PngReader final : public BlockRowReader {
 public:
  PngReader(std::shared_ptr<const ByteSource> file, std::unique_ptr<PngDecoder> decoder, cv::Size size,
            int decodedType, const JobContext& context)
      : BlockRowReader(size, CV_MAKETYPE(decodedType, 3), decoder->isInterlaced() ? size.height : 1, context),
        file_(std::move(file)),
        decoder_(std::move(decoder)),
        decodedType_(decodedType) {}

 private:
  void decodeBlocks(int /*firstRow*/, cv::Mat& rows) override {
    if (decodedType_ == getType()) return decoder_->readRows(rows, getContext());
    allocateImage(rgbaRows_, rows.size(), decodedType_);
    decoder_->readRows(rgbaRows_, getContext());
    blendOverBlack(rgbaRows_, rows);
  }

  std::shared_ptr<const ByteSource> file_;
  std::unique_ptr<PngDecoder> decoder_;
  int decodedType_;
  cv::Mat rgbaRows_;
};

}  // namespace

ImageInfo readPngInfo(const ByteSource& file) { return PngDecoder(file).readHeader(); }

std::unique_ptr<RowReader> openPngReader(std::shared_ptr<const ByteSource> file, const JobContext& context) {
  auto decoder = std::make_unique<PngDecoder>(*file);
  const cv::Size size = decoder->readHeader().storedSize;
  const int decodedType = decoder->startDecoding();
  return std::make_unique<PngReader>(std::move(file), std::move(decoder), size, decodedType, context);
}

}  // namespace cyclora

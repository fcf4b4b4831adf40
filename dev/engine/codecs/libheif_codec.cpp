#include "codecs/libheif_codec.hpp"

#include <libheif/heif.h>

#include <mutex>

#include "core/error.hpp"

namespace cyclora {
namespace {

// libheif's scale reaches the fidelity of JPEG at a lower number.
constexpr double kQualityScale = 0.7;

// Owns the object that a libheif function stores in `pointer`.
template <typename Object, auto releaseObject>
struct HeifObject {
  ~HeifObject() {
    if (pointer) releaseObject(pointer);
  }
  Object* pointer = nullptr;
};

using Context = HeifObject<heif_context, heif_context_free>;
using Image = HeifObject<heif_image, heif_image_release>;

void checkResult(const heif_error& result, ErrorCode code) {
  if (result.code == heif_error_Ok) return;
  const bool isUnsupported = result.code == heif_error_Unsupported_feature && code == ErrorCode::DamagedFile;
  throw EngineError(isUnsupported ? ErrorCode::UnsupportedFormat : code, result.message);
}

Context createContext() {
  static std::once_flag initialization;
  std::call_once(initialization, [] { heif_init(nullptr); });
  return {heif_context_alloc()};
}

cv::Mat viewPixels(heif_image* image) {
  int stride = 0;
  std::uint8_t* pixels = heif_image_get_plane(image, heif_channel_interleaved, &stride);
  return cv::Mat(heif_image_get_height(image, heif_channel_interleaved),
                 heif_image_get_width(image, heif_channel_interleaved), CV_8UC3, pixels, stride);
}

Bytes encodeTile(const cv::Mat& tile, int quality) {
  const auto checkWrite = [](const heif_error& result) { checkResult(result, ErrorCode::WriteFailed); };
  const Context context = createContext();
  Image image;
  checkWrite(heif_image_create(tile.cols, tile.rows, heif_colorspace_RGB, heif_chroma_interleaved_RGB,
                               &image.pointer));
  checkWrite(heif_image_add_plane(image.pointer, heif_channel_interleaved, tile.cols, tile.rows, 8));
  tile.copyTo(viewPixels(image.pointer));

  HeifObject<heif_encoder, heif_encoder_release> encoder;
  checkWrite(heif_context_get_encoder_for_format(context.pointer, heif_compression_HEVC, &encoder.pointer));
  checkWrite(heif_encoder_set_lossy_quality(encoder.pointer, cvRound(quality * kQualityScale)));
  checkWrite(heif_encoder_set_parameter(encoder.pointer, "preset", "ultrafast"));
  // The engine already encodes one tile on each core.
  checkWrite(heif_encoder_set_parameter(encoder.pointer, "x265:pools", "none"));
  checkWrite(heif_encoder_set_parameter(encoder.pointer, "x265:frame-threads", "1"));
  checkWrite(heif_context_encode_image(context.pointer, image.pointer, encoder.pointer, nullptr, nullptr));

  Bytes file;
  heif_writer writer{
      1, [](heif_context*, const void* data, std::size_t byteCount, void* output) {
        appendBytes(*static_cast<Bytes*>(output), {static_cast<const std::uint8_t*>(data), byteCount});
        return heif_error{heif_error_Ok, heif_suberror_Unspecified, ""};
      }};
  checkWrite(heif_context_write(context.pointer, &writer, &file));
  return file;
}

}  // namespace

cv::Mat decodeWithLibheif(ByteSpan file) {
  const auto checkRead = [](const heif_error& result) { checkResult(result, ErrorCode::DamagedFile); };
  const Context context = createContext();
  checkRead(heif_context_read_from_memory_without_copy(context.pointer, file.data(), file.size(), nullptr));
  HeifObject<heif_image_handle, heif_image_handle_release> handle;
  checkRead(heif_context_get_primary_image_handle(context.pointer, &handle.pointer));
  const HeifObject<heif_decoding_options, heif_decoding_options_free> options{heif_decoding_options_alloc()};
  options.pointer->convert_hdr_to_8bit = true;
  Image image;
  checkRead(heif_decode_image(handle.pointer, &image.pointer, heif_colorspace_RGB,
                              heif_chroma_interleaved_RGB, options.pointer));
  return viewPixels(image.pointer).clone();
}

Bytes encodeWithLibheif(const cv::Mat& tile, int quality) {
  // The first x265 encoder fills global tables without a lock.
  static std::once_flag initialization;
  std::call_once(initialization, [&] { encodeTile(tile, quality); });
  return encodeTile(tile, quality);
}

}  // namespace cyclora

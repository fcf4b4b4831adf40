#include "io/jpeg/jpeg_decoder.hpp"

#include <jerror.h>

#include <algorithm>
#include <array>
#include <cstdlib>

#include "io/image_limits.hpp"
#include "io/metadata/exif.hpp"

namespace cyclora {
namespace {

// libjpeg-turbo uses its fast Huffman decoder only while several kilobytes of input are buffered.
constexpr std::uint64_t kBufferByteCount = 128 << 10;
// Encoders write about 10 scans. Each is a pass over the whole image, however few bytes it has.
constexpr int kMaxScanCount = 100;
constexpr std::array<JOCTET, 2> kEndOfImage = {0xff, JPEG_EOI};

int getCoefficientBytesPerPixel(const jpeg_decompress_struct& state) {
  int blockCount = 0;
  for (const jpeg_component_info& component : std::span(state.comp_info, state.num_components)) {
    blockCount += component.h_samp_factor * component.v_samp_factor;
  }
  return divideRoundingUp(blockCount * sizeof(JCOEF), state.max_h_samp_factor * state.max_v_samp_factor);
}

}  // namespace

JpegDecoder::JpegDecoder(const ByteSource& source) : jpeg_source_mgr{}, source_(source) {
  init_source = term_source = [](j_decompress_ptr) {};
  fill_input_buffer = fillBuffer;
  skip_input_data = skipBytes;
  resync_to_restart = jpeg_resync_to_restart;
  state_.err = &errors_;
  errors_.guardCall([&] { jpeg_create_decompress(&state_); });
  state_.src = this;
}

JpegDecoder::~JpegDecoder() { jpeg_destroy_decompress(&state_); }

void JpegDecoder::readHeader() {
  errors_.guardCall([&] { jpeg_read_header(&state_, TRUE); });
}

ImageInfo JpegDecoder::readMetadata() {
  errors_.guardCall([&] {
    jpeg_save_markers(&state_, JPEG_APP0 + 1, 0xffff);
    jpeg_save_markers(&state_, JPEG_APP0 + 2, 0xffff);
  });
  readHeader();
  ImageInfo info{.format = ImageFormat::Jpeg,
                 .storedSize = createImageSize(state_.image_width, state_.image_height)};
  for (jpeg_saved_marker_ptr marker = state_.marker_list; marker; marker = marker->next) {
    const std::string_view content = viewAsText({marker->data, marker->data_length});
    if (info.exif.empty() && content.starts_with(kExifPrefix)) {
      appendText(info.exif, content.substr(kExifPrefix.size()));
    }
    if (info.xmp.empty() && content.starts_with(kJpegXmpPrefix)) {
      info.xmp = content.substr(kJpegXmpPrefix.size());
    }
  }
  if (jpeg_has_multiple_scans(&state_)) {
    info.decoderBufferBytes = countPixels(info.storedSize) * getCoefficientBytesPerPixel(state_);
  }
  JOCTET* profile = nullptr;
  unsigned profileByteCount = 0;
  errors_.guardCall([&] { jpeg_read_icc_profile(&state_, &profile, &profileByteCount); });
  info.iccProfile.assign(profile, profile + profileByteCount);
  std::free(profile);
  return info;
}

void JpegDecoder::selectOutput(const DecodeOptions& options) {
  if (state_.out_color_space != JCS_CMYK) state_.out_color_space = JCS_RGB;
  state_.scale_num = 1;
  state_.scale_denom = options.reduction;
  state_.do_fancy_upsampling = options.interpolatesChroma;
  errors_.guardCall([&] { jpeg_calc_output_dimensions(&state_); });
}

void JpegDecoder::selectRestartInterval(ByteSpan entropyData) {
  next_input_byte = entropyData.data();
  bytes_in_buffer = entropyData.size();
  nextOffset_ = source_.getSize();
  state_.restart_interval = 0;
}

void JpegDecoder::startDecoding(const JobContext& context) {
  state_.buffered_image = jpeg_has_multiple_scans(&state_);
  if (state_.buffered_image) {
    checkBufferSize(cv::Size(state_.image_width, state_.image_height), getCoefficientBytesPerPixel(state_));
  }
  errors_.guardCall([&] { jpeg_start_decompress(&state_); });
  if (!state_.buffered_image) return;

  while (!jpeg_input_complete(&state_)) {
    context.checkInterruption();
    if (state_.input_scan_number > kMaxScanCount) {
      throw EngineError(ErrorCode::DamagedFile,
                        "JPEG has more than " + std::to_string(kMaxScanCount) + " scans");
    }
    errors_.guardCall([&] { jpeg_consume_input(&state_); });
  }
  errors_.guardCall([&] { jpeg_start_output(&state_, state_.input_scan_number); });
}

void JpegDecoder::readRows(cv::Mat& rows) {
  std::vector<JSAMPROW> rowPointers(rows.rows);
  for (int y = 0; y < rows.rows; ++y) rowPointers[y] = rows.ptr(y);
  errors_.guardCall([&] {
    for (int y = 0; y < rows.rows;) y += jpeg_read_scanlines(&state_, &rowPointers[y], rows.rows - y);
  });
}

bool JpegDecoder::readNextBlock() {
  if (nextOffset_ >= source_.getSize()) return false;
  buffer_.resize(std::min(kBufferByteCount, source_.getSize() - nextOffset_));
  try {
    source_.readInto(nextOffset_, buffer_);
  } catch (const EngineError&) {
    // An exception must not unwind libjpeg, which reports the missing data instead.
    return false;
  }
  nextOffset_ += buffer_.size();
  next_input_byte = buffer_.data();
  bytes_in_buffer = buffer_.size();
  return true;
}

boolean JpegDecoder::fillBuffer(j_decompress_ptr state) {
  auto& decoder = static_cast<JpegDecoder&>(*state->src);
  if (decoder.readNextBlock()) return TRUE;
  // A single scan that lacks only its end marker is complete, and libjpeg detects a shorter one.
  if (state->buffered_image) ERREXIT(state, JERR_INPUT_EOF);
  decoder.next_input_byte = kEndOfImage.data();
  decoder.bytes_in_buffer = kEndOfImage.size();
  return TRUE;
}

void JpegDecoder::skipBytes(j_decompress_ptr state, long byteCount) {
  auto& decoder = static_cast<JpegDecoder&>(*state->src);
  const std::size_t totalCount = std::max(byteCount, 0L);
  const std::size_t bufferedCount = std::min(totalCount, decoder.bytes_in_buffer);
  decoder.next_input_byte += bufferedCount;
  decoder.bytes_in_buffer -= bufferedCount;
  decoder.nextOffset_ += totalCount - bufferedCount;
}

}  // namespace cyclora

// Each block of rows is compressed as an image of its own. The file is the header of the first, followed by
// the entropy-coded data of all, separated by restart markers.
#include <algorithm>
#include <array>

#include "io/block_row_writer.hpp"
#include "io/jpeg/jpeg_errors.hpp"
#include "io/jpeg/jpeg_format.hpp"

namespace cyclora {
namespace {

// Above this quality, chroma subsampling would be the largest loss.
constexpr int kMaxSubsampledQuality = 95;
// Setting up an encoder costs as much as compressing several thousand pixels.
constexpr int kIntervalPixelCount = 512 * 512;
constexpr std::uint8_t kStartOfFrame = 0xc0;
constexpr std::uint8_t kStartOfScan = 0xda;

int getSamplingFactor(int quality) { return quality > kMaxSubsampledQuality ? 1 : 2; }

// Returns the height of a restart interval: one or more rows of coding units.
int chooseIntervalRowCount(const WriteOptions& options) {
  const int unitSizePx = DCTSIZE * getSamplingFactor(options.quality);
  const int paddedWidth = divideRoundingUp(options.size.width, unitSizePx) * unitSizePx;
  return unitSizePx * std::max(kIntervalPixelCount / (paddedWidth * unitSizePx), 1);
}

// Collects libjpeg's output in `bytes`.
struct MemoryDestination : jpeg_destination_mgr {
  static constexpr std::size_t kBufferByteCount = 32 << 10;

  MemoryDestination() : jpeg_destination_mgr{} {
    init_destination = [](j_compress_ptr state) { flushBuffer(state, 0); };
    term_destination = [](j_compress_ptr state) {
      flushBuffer(state, kBufferByteCount - state->dest->free_in_buffer);
    };
    empty_output_buffer = [](j_compress_ptr state) -> boolean {
      flushBuffer(state, kBufferByteCount);
      return TRUE;
    };
  }

  static void flushBuffer(j_compress_ptr state, std::size_t byteCount) {
    auto& destination = static_cast<MemoryDestination&>(*state->dest);
    appendBytes(destination.bytes, ByteSpan(destination.buffer).first(byteCount));
    destination.next_output_byte = destination.buffer.data();
    destination.free_in_buffer = kBufferByteCount;
  }

  std::array<JOCTET, kBufferByteCount> buffer;
  Bytes bytes;
};

struct MetadataSegments {
  std::vector<Bytes> app1Segments;
  ByteSpan iccProfile;
};

MetadataSegments buildMetadataSegments(const WriteOptions& options) {
  const OutputMetadata metadata = buildOutputMetadata(options);
  MetadataSegments segments{.iccProfile = metadata.iccProfile};
  const auto addSegment = [&](std::string_view prefix, ByteSpan content) {
    appendText(segments.app1Segments.emplace_back(), prefix);
    appendBytes(segments.app1Segments.back(), content);
  };
  addSegment(kExifPrefix, serializeExif(metadata.exif));
  if (!metadata.xmp.empty()) addSegment(kJpegXmpPrefix, viewAsBytes(metadata.xmp));
  return segments;
}

// An `intervalRowCount` of 0 declares no restart interval.
Bytes compressImage(const cv::Mat& image, int quality, int intervalRowCount,
                    const MetadataSegments& metadata) {
  std::vector<JSAMPROW> rowPointers(image.rows);
  for (int y = 0; y < image.rows; ++y) rowPointers[y] = const_cast<JSAMPROW>(image.ptr(y));
  JpegErrorManager errors(ErrorCode::WriteFailed);
  MemoryDestination destination;
  jpeg_compress_struct state{.err = &errors};
  const std::unique_ptr<jpeg_compress_struct, decltype(&jpeg_destroy_compress)> owner(&state,
                                                                                      jpeg_destroy_compress);
  errors.guardCall([&] {
    jpeg_create_compress(&state);
    state.dest = &destination;
    state.image_width = image.cols;
    state.image_height = image.rows;
    state.input_components = 3;
    state.in_color_space = JCS_RGB;
    jpeg_set_defaults(&state);
    jpeg_set_quality(&state, quality, TRUE);
    state.comp_info[0].h_samp_factor = state.comp_info[0].v_samp_factor = getSamplingFactor(quality);
    state.restart_in_rows = intervalRowCount / (DCTSIZE * getSamplingFactor(quality));
    jpeg_start_compress(&state, TRUE);
    for (const Bytes& segment : metadata.app1Segments) {
      jpeg_write_marker(&state, JPEG_APP0 + 1, segment.data(), segment.size());
    }
    if (!metadata.iccProfile.empty()) {
      jpeg_write_icc_profile(&state, metadata.iccProfile.data(), metadata.iccProfile.size());
    }
    jpeg_write_scanlines(&state, rowPointers.data(), image.rows);
    jpeg_finish_compress(&state);
  });
  return std::move(destination.bytes);
}

// Returns the content of the first segment with `markerCode`, after its length.
std::span<std::uint8_t> findSegment(Bytes& jpeg, std::uint8_t markerCode) {
  ByteReader reader(jpeg);
  reader.readBytes(kMarkerByteCount);
  while (true) {
    const std::uint8_t code = reader.readBytes(kMarkerByteCount)[1];
    const ByteSpan content = reader.readBytes(reader.readUnsigned(2) - 2);
    if (code == markerCode) return std::span(jpeg).subspan(content.data() - jpeg.data(), content.size());
  }
}

class JpegWriter final : public BlockRowWriter {
 public:
  JpegWriter(const std::filesystem::path& path, const WriteOptions& options, const JobContext& context)
      : BlockRowWriter(path, options, chooseIntervalRowCount(options), context.getEnvironment().threadCount,
                       context) {}

 private:
  void encodeBlocks(int firstRow, const cv::Mat& rows) override {
    appendEncodedBlocks(rows, [&](const cv::Mat& block, int index) {
      const int intervalIndex = firstRow / blockRowCount_ + index;
      return intervalIndex == 0 ? encodeFirstInterval(block) : encodeLaterInterval(block, intervalIndex);
    });
  }

  Bytes encodeFirstInterval(const cv::Mat& block) const {
    // libjpeg-turbo decodes a file without restart intervals faster.
    const int intervalRowCount = block.rows < options_.size.height ? block.rows : 0;
    Bytes jpeg = compressImage(block, options_.quality, intervalRowCount, buildMetadataSegments(options_));
    jpeg.resize(jpeg.size() - kMarkerByteCount);
    const std::span<std::uint8_t> height = findSegment(jpeg, kStartOfFrame).subspan(1, 2);
    height[0] = options_.size.height >> 8;
    height[1] = options_.size.height & 0xff;
    return jpeg;
  }

  Bytes encodeLaterInterval(const cv::Mat& block, int intervalIndex) const {
    Bytes jpeg = compressImage(block, options_.quality, 0, {});
    const std::span<std::uint8_t> scanHeader = findSegment(jpeg, kStartOfScan);
    jpeg.resize(jpeg.size() - kMarkerByteCount);
    // The header's last bytes make room for the restart marker.
    jpeg.erase(jpeg.begin(),
               jpeg.begin() + (scanHeader.data() + scanHeader.size() - jpeg.data()) - kMarkerByteCount);
    jpeg[0] = 0xff;
    jpeg[1] = JPEG_RST0 + (intervalIndex - 1) % kRestartMarkerCount;
    return jpeg;
  }

  void writeTrailer() override { file_.appendBytes(Bytes{0xff, JPEG_EOI}); }
};

}  // namespace

std::unique_ptr<RowSink> createJpegWriter(const std::filesystem::path& path, const WriteOptions& options,
                                          const JobContext& context) {
  return std::make_unique<JpegWriter>(path, options, context);
}

}  // namespace cyclora

// libpng compresses on one thread. Here each block of rows is deflated on its own and ends on a byte
// boundary, so that the blocks concatenate to one zlib stream.
#include <zlib.h>

#include <algorithm>
#include <new>

#include "io/block_row_writer.hpp"
#include "io/png/png_format.hpp"

namespace cyclora {
namespace {

constexpr int kBlockByteCount = 512 << 10;
constexpr int kMinBlockRowCount = 4;
constexpr std::uint8_t kSubFilter = 1;
constexpr std::uint8_t kAverageFilter = 3;
constexpr std::uint8_t kRgbColorType = 2;
constexpr std::uint8_t kRgbaColorType = 6;
constexpr std::uint16_t kZlibHeader = 0x7801;
constexpr std::uint16_t kEmptyFinalDeflateBlock = 0x0300;
// Room for the empty block of a flush, which deflateBound does not count.
constexpr int kSyncFlushByteCount = 16;

Bytes buildChunk(std::string_view type, ByteSpan content) {
  Bytes chunk;
  chunk.reserve(content.size() + 12);
  appendUnsigned(chunk, content.size(), 4);
  appendText(chunk, type);
  appendBytes(chunk, content);
  appendUnsigned(chunk, crc32(0, chunk.data() + 4, chunk.size() - 4), 4);
  return chunk;
}

Bytes buildHeaderChunk(const WriteOptions& options) {
  Bytes content;
  appendUnsigned(content, options.size.width, 4);
  appendUnsigned(content, options.size.height, 4);
  content.push_back(8 * CV_ELEM_SIZE1(options.type));
  content.push_back(CV_MAT_CN(options.type) == 4 ? kRgbaColorType : kRgbColorType);
  // Compression, filter and interlace methods.
  appendUnsigned(content, 0, 3);
  return buildChunk("IHDR", content);
}

Bytes buildProfileChunk(ByteSpan iccProfile) {
  uLongf byteCount = compressBound(iccProfile.size());
  Bytes compressedProfile(byteCount);
  compress(compressedProfile.data(), &byteCount, iccProfile.data(), iccProfile.size());
  Bytes content;
  appendText(content, "ICC profile");
  // The name's terminator and the compression method.
  appendUnsigned(content, 0, 2);
  appendBytes(content, ByteSpan(compressedProfile).first(byteCount));
  return buildChunk("iCCP", content);
}

Bytes buildXmpChunk(const std::string& xmp) {
  Bytes content;
  appendText(content, kPngXmpKeyword);
  // The keyword's terminator, no compression, and an empty language and translation.
  appendUnsigned(content, 0, 5);
  appendText(content, xmp);
  return buildChunk("iTXt", content);
}

cv::Mat convertToBigEndian(const cv::Mat& block) {
  if (block.depth() == CV_8U) return block;
  cv::Mat converted = block.clone();
  swapSampleBytes({converted.ptr<std::uint16_t>(), converted.total() * converted.channels()});
  return converted;
}

// The first row is predicted from the left only, because the row above belongs to another block.
Bytes filterBlock(const cv::Mat& block) {
  const int pixelSize = static_cast<int>(block.elemSize());
  const int rowSize = block.cols * pixelSize;
  Bytes filtered(static_cast<std::size_t>(block.rows) * (rowSize + 1));
  for (int y = 0; y < block.rows; ++y) {
    std::uint8_t* output = &filtered[static_cast<std::size_t>(y) * (rowSize + 1)];
    *output++ = y == 0 ? kSubFilter : kAverageFilter;
    const std::uint8_t* row = block.ptr(y);
    if (y == 0) {
      std::copy_n(row, pixelSize, output);
      for (int x = pixelSize; x < rowSize; ++x) output[x] = row[x] - row[x - pixelSize];
    } else {
      const std::uint8_t* above = block.ptr(y - 1);
      for (int x = 0; x < pixelSize; ++x) output[x] = row[x] - above[x] / 2;
      for (int x = pixelSize; x < rowSize; ++x) output[x] = row[x] - (row[x - pixelSize] + above[x]) / 2;
    }
  }
  return filtered;
}

// Returns non-final deflate blocks that end on a byte boundary. Photographs repeat no strings, so
// matching runs alone compresses as well as a full search, and faster.
Bytes deflateBlock(const Bytes& filtered) {
  z_stream stream{};
  if (deflateInit2(&stream, Z_BEST_SPEED, Z_DEFLATED, -MAX_WBITS, MAX_MEM_LEVEL, Z_RLE) != Z_OK) {
    throw std::bad_alloc();
  }
  Bytes compressed(deflateBound(&stream, filtered.size()) + kSyncFlushByteCount);
  stream.next_in = const_cast<Bytef*>(filtered.data());
  stream.avail_in = filtered.size();
  stream.next_out = compressed.data();
  stream.avail_out = compressed.size();
  deflate(&stream, Z_SYNC_FLUSH);
  compressed.resize(stream.total_out);
  deflateEnd(&stream);
  return compressed;
}

int chooseBlockRowCount(const WriteOptions& options) {
  return std::max(kBlockByteCount / (options.size.width * CV_ELEM_SIZE(options.type)), kMinBlockRowCount);
}

class PngWriter final : public BlockRowWriter {
 public:
  PngWriter(const std::filesystem::path& path, const WriteOptions& options, const JobContext& context)
      : BlockRowWriter(path, options, chooseBlockRowCount(options), context.getEnvironment().threadCount,
                       context) {
    const OutputMetadata metadata = buildOutputMetadata(options);
    file_.appendBytes(viewAsBytes(kPngSignature));
    file_.appendBytes(buildHeaderChunk(options));
    file_.appendBytes(buildProfileChunk(metadata.iccProfile));
    file_.appendBytes(buildChunk("eXIf", serializeExif(metadata.exif)));
    if (!metadata.xmp.empty()) file_.appendBytes(buildXmpChunk(metadata.xmp));
    Bytes streamHeader;
    appendUnsigned(streamHeader, kZlibHeader, 2);
    file_.appendBytes(buildChunk("IDAT", streamHeader));
  }

 private:
  struct Checksum {
    uLong value = 0;
    std::size_t byteCount = 0;
  };

  void encodeBlocks(int /*firstRow*/, const cv::Mat& rows) override {
    std::vector<Checksum> checksums(divideRoundingUp(rows.rows, blockRowCount_));
    appendEncodedBlocks(rows, [&](const cv::Mat& block, int index) {
      const Bytes filtered = filterBlock(convertToBigEndian(block));
      checksums[index] = {adler32(1, filtered.data(), filtered.size()), filtered.size()};
      return buildChunk("IDAT", deflateBlock(filtered));
    });
    for (const auto& [value, byteCount] : checksums) {
      streamChecksum_ = adler32_combine(streamChecksum_, value, static_cast<z_off_t>(byteCount));
    }
  }

  void writeTrailer() override {
    Bytes streamTrailer;
    appendUnsigned(streamTrailer, kEmptyFinalDeflateBlock, 2);
    appendUnsigned(streamTrailer, streamChecksum_, 4);
    file_.appendBytes(buildChunk("IDAT", streamTrailer));
    file_.appendBytes(buildChunk("IEND", {}));
  }

  uLong streamChecksum_ = 1;
};

}  // namespace

std::unique_ptr<RowSink> createPngWriter(const std::filesystem::path& path, const WriteOptions& options,
                                         const JobContext& context) {
  return std::make_unique<PngWriter>(path, options, context);
}

}  // namespace cyclora

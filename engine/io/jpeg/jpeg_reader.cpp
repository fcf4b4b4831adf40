#include <algorithm>
#include <utility>

#include "core/parallel.hpp"
#include "io/image_limits.hpp"
#include "io/jpeg/jpeg_decoder.hpp"
#include "io/jpeg/jpeg_format.hpp"
#include "io/row_readers.hpp"

namespace cyclora {
namespace {

constexpr std::uint64_t kScanBlockByteCount = 256 << 10;
constexpr int kIntervalsPerThread = 4;
// Bounds the decoded intervals in memory.
constexpr int kMaxIntervalPixelCount = 2 << 20;

class SequentialJpegReader final : public BlockRowReader {
 public:
  SequentialJpegReader(std::shared_ptr<const ByteSource> file, std::unique_ptr<JpegDecoder> decoder,
                       const JobContext& context)
      : BlockRowReader(decoder->getOutputSize(), decoder->getOutputType(), 1, context),
        file_(std::move(file)),
        decoder_(std::move(decoder)) {
    decoder_->startDecoding(context);
  }

 private:
  void decodeBlocks(int /*firstRow*/, cv::Mat& rows) override {
    decoder_->readRows(rows);
    const jpeg_decompress_struct& state = decoder_->getState();
    // Only Adobe's CMYK files, which have its marker, are stored inverted.
    if (state.out_color_space == JCS_CMYK && !state.saw_Adobe_marker) cv::bitwise_not(rows, rows);
  }

  std::shared_ptr<const ByteSource> file_;
  std::unique_ptr<JpegDecoder> decoder_;
};

struct RestartIntervals {
  // Source rows of each interval.
  int rowCount = 0;
  // The offset of each interval's data, and the end of the last.
  std::vector<std::uint64_t> offsets;
};

// Decodes restart intervals as separate images, in parallel.
class RestartJpegReader final : public BlockRowReader {
 public:
  RestartJpegReader(std::shared_ptr<const ByteSource> file, const JpegDecoder& decoder,
                    RestartIntervals intervals, int reduction, const JobContext& context)
      : BlockRowReader(
            decoder.getOutputSize(), decoder.getOutputType(),
            intervals.rowCount / reduction * kIntervalsPerThread * context.getEnvironment().threadCount,
            context),
        file_(std::move(file)),
        header_(file_->readBytes(0, intervals.offsets.front())),
        intervals_(std::move(intervals)),
        reduction_(reduction) {}

 private:
  void decodeBlocks(int firstRow, cv::Mat& rows) override {
    const int rowCount = intervals_.rowCount / reduction_;
    runInParallel(getContext(), divideRoundingUp(rows.rows, rowCount), [&](int index) {
      cv::Mat output = rows.rowRange(index * rowCount, std::min((index + 1) * rowCount, rows.rows));
      decodeInterval(firstRow / rowCount + index, output);
    });
  }

  void decodeInterval(int index, cv::Mat& output) const {
    const std::uint64_t offset = intervals_.offsets[index];
    const Bytes entropyData = file_->readBytes(offset, intervals_.offsets[index + 1] - offset);
    const MemorySource header(header_);
    JpegDecoder decoder(header);
    decoder.readHeader();
    decoder.selectRestartInterval(entropyData);
    // Interpolating chroma would read the rows of the next interval.
    decoder.selectOutput({.reduction = reduction_, .interpolatesChroma = false});
    decoder.startDecoding(getContext());
    decoder.readRows(output);
  }

  std::shared_ptr<const ByteSource> file_;
  Bytes header_;
  RestartIntervals intervals_;
  int reduction_;
};

// Returns `offset` and the end of each following restart marker, then the end of the first other marker.
std::vector<std::uint64_t> findIntervalOffsets(const ByteSource& file, std::uint64_t offset,
                                               const JobContext& context) {
  std::vector<std::uint64_t> offsets = {offset};
  // Blocks overlap by a byte, so that each marker is whole in one of them.
  for (; offset + 1 < file.getSize(); offset += kScanBlockByteCount) {
    context.checkInterruption();
    const Bytes block = file.readAvailableBytes(offset, kScanBlockByteCount + 1);
    const std::string_view text = viewAsText(block).substr(0, block.size() - 1);
    for (auto index = text.find('\xff'); index != text.npos; index = text.find('\xff', index + 1)) {
      const std::size_t code = block[index + 1];
      if (code == 0 || code == 0xff) continue;
      const std::size_t expectedCode = JPEG_RST0 + (offsets.size() - 1) % kRestartMarkerCount;
      offsets.push_back(offset + index + kMarkerByteCount);
      if (code != expectedCode) return offsets;
    }
  }
  return offsets;
}

// Returns empty unless the file is one scan whose restart intervals are whole rows of coding units.
std::optional<RestartIntervals> findRestartIntervals(const ByteSource& file, const JpegDecoder& decoder,
                                                     const JobContext& context) {
  const jpeg_decompress_struct& state = decoder.getState();
  const int unitsPerRow = divideRoundingUp(state.image_width, DCTSIZE * state.max_h_samp_factor);
  const bool isSingleColorScan =
      !state.progressive_mode && state.num_components == 3 && state.comps_in_scan == 3;
  if (!isSingleColorScan || state.restart_interval == 0 || state.restart_interval % unitsPerRow != 0 ||
      decoder.getOffset() > kMaxMetadataBytes) {
    return std::nullopt;
  }
  const int rowCount = state.restart_interval / unitsPerRow * DCTSIZE * state.max_v_samp_factor;
  if (countPixels(cv::Size(state.output_width, rowCount / state.scale_denom)) > kMaxIntervalPixelCount) {
    return std::nullopt;
  }
  RestartIntervals intervals{rowCount, findIntervalOffsets(file, decoder.getOffset(), context)};
  const bool isComplete = std::ssize(intervals.offsets) == divideRoundingUp(state.image_height, rowCount) + 1;
  return isComplete ? std::optional(std::move(intervals)) : std::nullopt;
}

}  // namespace

ImageInfo readJpegInfo(const ByteSource& file) { return JpegDecoder(file).readMetadata(); }

std::unique_ptr<RowReader> openJpegReader(std::shared_ptr<const ByteSource> file,
                                          const DecodeOptions& options, const JobContext& context) {
  auto decoder = std::make_unique<JpegDecoder>(*file);
  decoder->readHeader();
  decoder->selectOutput(options);
  // At full size, chroma is interpolated across the boundaries of restart intervals.
  if (options.reduction > 1 || !options.interpolatesChroma) {
    if (std::optional<RestartIntervals> intervals = findRestartIntervals(*file, *decoder, context)) {
      return std::make_unique<RestartJpegReader>(file, *decoder, std::move(*intervals), options.reduction,
                                                 context);
    }
  }
  return std::make_unique<SequentialJpegReader>(std::move(file), std::move(decoder), context);
}

}  // namespace cyclora

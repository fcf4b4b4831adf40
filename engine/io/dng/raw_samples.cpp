#include "io/dng/raw_samples.hpp"

#include <algorithm>
#include <cstring>
#include <utility>

#include "core/error.hpp"
#include "core/parallel.hpp"
#include "io/dng/raw_tile_decoder.hpp"
#include "io/image_limits.hpp"
#include "io/row_readers.hpp"

namespace cyclora {
namespace {

constexpr int kUncompressedTaskRowCount = 32;

// A strip is a tile of the image's width.
struct TileLayout {
  cv::Size tileSize;
  int columnCount = 1;
  std::vector<double> offsets;
  std::vector<double> byteCounts;
};

TileLayout readTileLayout(const ByteSource& file, const DngImage& image) {
  const TiffDirectory& raw = image.raw;
  const bool isTiled = raw.contains(TiffTag::TileOffsets);
  const cv::Size size = image.rawSize;
  TileLayout layout;
  layout.tileSize =
      isTiled
          ? createImageSize(getInteger(raw, TiffTag::TileWidth, 0), getInteger(raw, TiffTag::TileLength, 0))
          : createImageSize(size.width,
                            std::min(getInteger(raw, TiffTag::RowsPerStrip, size.height), size.height));
  checkFrameSize(layout.tileSize);
  layout.columnCount = divideRoundingUp(size.width, layout.tileSize.width);
  layout.offsets = getNumbers(raw, isTiled ? TiffTag::TileOffsets : TiffTag::StripOffsets);
  layout.byteCounts = getNumbers(raw, isTiled ? TiffTag::TileByteCounts : TiffTag::StripByteCounts);

  const int tileCount = layout.columnCount * divideRoundingUp(size.height, layout.tileSize.height);
  bool isComplete = std::ssize(layout.offsets) >= tileCount && std::ssize(layout.byteCounts) >= tileCount;
  for (int index = 0; isComplete && index < tileCount; ++index) {
    isComplete = layout.offsets[index] >= 0 && layout.byteCounts[index] > 0 &&
                 layout.offsets[index] + layout.byteCounts[index] <= static_cast<double>(file.getSize());
  }
  if (!isComplete) throw EngineError(ErrorCode::DamagedFile, "DNG tile is missing or exceeds the file");
  return layout;
}

// Samples of other sizes than 16 bits are packed from the most significant bit, whatever the byte order.
void unpackSamples(const std::uint8_t* input, int bitsPerSample, ByteOrder order,
                   std::span<std::uint16_t> output) {
  if (bitsPerSample == 16) {
    std::memcpy(output.data(), input, output.size_bytes());
    if (order == ByteOrder::BigEndian) swapSampleBytes(output);
    return;
  }
  std::uint32_t bits = 0;
  int bitCount = 0;
  for (std::uint16_t& sample : output) {
    for (; bitCount < bitsPerSample; bitCount += 8) bits = bits << 8 | *input++;
    bitCount -= bitsPerSample;
    sample = bits >> bitCount & ((1 << bitsPerSample) - 1);
  }
}

std::span<std::uint16_t> getRowSamples(cv::Mat& rows, int y) {
  return {rows.ptr<std::uint16_t>(y), static_cast<std::size_t>(rows.cols) * rows.channels()};
}

class RawSampleReader final : public BlockRowReader {
 public:
  RawSampleReader(std::shared_ptr<const ByteSource> file, std::shared_ptr<const DngImage> image,
                  TileLayout layout, const JobContext& context)
      : BlockRowReader(image->rawSize, CV_16UC(image->samplesPerPixel),
                       image->compression == kDngUncompressed ? 1 : layout.tileSize.height, context),
        file_(std::move(file)),
        image_(std::move(image)),
        layout_(std::move(layout)) {
    if (image_->compression == kDngLossyJpeg) return;
    for (const double value : getNumbers(image_->raw, TiffTag::LinearizationTable)) {
      linearizationTable_.push_back(cv::saturate_cast<std::uint16_t>(value));
    }
  }

 private:
  void decodeBlocks(int firstRow, cv::Mat& rows) override {
    const std::vector<cv::Rect> areas = splitIntoTasks({0, firstRow, rows.cols, rows.rows});
    runInParallel(getContext(), static_cast<int>(areas.size()), [&](int index) {
      cv::Mat output = rows(areas[index] - cv::Point(0, firstRow));
      decodeArea(areas[index].tl(), output);
      if (!linearizationTable_.empty()) linearizeSamples(output);
    });
  }

  // Each area lies in one tile, and starts at its left edge.
  std::vector<cv::Rect> splitIntoTasks(const cv::Rect& band) const {
    const cv::Size tileSize = layout_.tileSize;
    const int maxRowCount =
        image_->compression == kDngUncompressed ? kUncompressedTaskRowCount : tileSize.height;
    std::vector<cv::Rect> areas;
    for (int y = band.y; y < band.br().y; y = areas.back().br().y) {
      const int rowCount = std::min(maxRowCount, tileSize.height - y % tileSize.height);
      for (int x = 0; x < band.width; x += tileSize.width) {
        areas.push_back(cv::Rect(x, y, tileSize.width, rowCount) & band);
      }
    }
    return areas;
  }

  void decodeArea(cv::Point origin, cv::Mat& output) const {
    const cv::Size tileSize = layout_.tileSize;
    const int tileIndex = origin.y / tileSize.height * layout_.columnCount + origin.x / tileSize.width;
    const auto offset = static_cast<std::uint64_t>(layout_.offsets[tileIndex]);
    if (image_->compression != kDngUncompressed) {
      const Bytes data = file_->readBytes(offset, static_cast<std::uint64_t>(layout_.byteCounts[tileIndex]));
      return decompressRawTile(*image_, data, tileSize, output);
    }
    const std::uint64_t rowByteCount =
        divideRoundingUp(tileSize.width * output.channels() * image_->bitsPerSample, 8);
    Bytes row(rowByteCount);
    for (int y = 0; y < output.rows; ++y) {
      file_->readInto(offset + (origin.y % tileSize.height + y) * rowByteCount, row);
      unpackSamples(row.data(), image_->bitsPerSample, image_->byteOrder, getRowSamples(output, y));
    }
  }

  void linearizeSamples(cv::Mat& rows) const {
    const std::size_t lastIndex = linearizationTable_.size() - 1;
    for (int y = 0; y < rows.rows; ++y) {
      for (std::uint16_t& sample : getRowSamples(rows, y)) {
        sample = linearizationTable_[std::min<std::size_t>(sample, lastIndex)];
      }
    }
  }

  std::shared_ptr<const ByteSource> file_;
  std::shared_ptr<const DngImage> image_;
  TileLayout layout_;
  std::vector<std::uint16_t> linearizationTable_;
};

}  // namespace

std::int64_t estimateRawBufferBytes(const ByteSource& file, const DngImage& image) {
  const cv::Size tileSize = readTileLayout(file, image).tileSize;
  if (image.compression == kDngUncompressed) return 0;
  // LibRaw holds the compressed and the unpacked tile beside the row.
  return (countPixels({image.rawSize.width, tileSize.height}) + 2 * countPixels(tileSize)) *
         CV_ELEM_SIZE(CV_16UC(image.samplesPerPixel));
}

std::unique_ptr<RowReader> openRawSamples(std::shared_ptr<const ByteSource> file,
                                          std::shared_ptr<const DngImage> image, const JobContext& context) {
  TileLayout layout = readTileLayout(*file, *image);
  return addCrop(std::make_unique<RawSampleReader>(std::move(file), image, std::move(layout), context),
                 image->crop, context);
}

}  // namespace cyclora

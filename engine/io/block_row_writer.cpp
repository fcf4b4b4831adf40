#include "io/block_row_writer.hpp"

#include <algorithm>
#include <utility>

#include "core/error.hpp"
#include "core/parallel.hpp"
#include "io/color_profile.hpp"
#include "io/gpano.hpp"

namespace cyclora {
namespace {

// Bounds the encoded data in memory and the time between interruption checks.
constexpr int kMaxStepByteCount = 32 << 20;

}  // namespace

OutputMetadata buildOutputMetadata(const WriteOptions& options) {
  return {buildOutputExif(options.exif, options.size, options.orientation, options.colorSpace),
          options.geometry ? serializeGPano(buildGPano(*options.geometry)) : "",
          getIccProfile(options.colorSpace)};
}

BlockRowWriter::BlockRowWriter(const std::filesystem::path& path, const WriteOptions& options,
                               int blockRowCount, int minBlockCount, JobContext context)
    : options_(options),
      blockRowCount_(blockRowCount),
      context_(std::move(context)),
      file_(path, options.durability),
      minRowCount_(blockRowCount * minBlockCount) {}

void BlockRowWriter::writeRows(const cv::Mat& band) {
  const int remainingImageRowCount = options_.size.height - encodedRowCount_ - bufferedRowCount_;
  if (band.cols != options_.size.width || band.type() != options_.type ||
      band.rows > remainingImageRowCount) {
    throw EngineError(ErrorCode::Internal, "band does not match the writer's width, type or remaining rows");
  }
  // A small image that arrives whole needs no buffer.
  if (band.rows == options_.size.height && band.rows <= minRowCount_) return encodeNextRows(band);
  const int rowByteCount = band.cols * CV_ELEM_SIZE(options_.type);
  const int maxStepRowCount = std::max(kMaxStepByteCount / rowByteCount / minRowCount_, 1) * minRowCount_;
  for (int y = 0; y < band.rows;) {
    int rowCount = std::min(band.rows - y, maxStepRowCount);
    if (bufferedRowCount_ == 0 && rowCount >= minRowCount_) {
      rowCount -= rowCount % blockRowCount_;
      encodeNextRows(band.rowRange(y, y + rowCount));
    } else {
      rowCount = std::min(rowCount, minRowCount_ - bufferedRowCount_);
      buffer_.create(std::min(minRowCount_, options_.size.height), band.cols, band.type());
      band.rowRange(y, y + rowCount)
          .copyTo(buffer_.rowRange(bufferedRowCount_, bufferedRowCount_ + rowCount));
      bufferedRowCount_ += rowCount;
      if (bufferedRowCount_ == minRowCount_) encodeNextRows(buffer_);
    }
    y += rowCount;
  }
}

void BlockRowWriter::finish() {
  if (bufferedRowCount_ > 0) encodeNextRows(buffer_.rowRange(0, bufferedRowCount_));
  if (encodedRowCount_ != options_.size.height) {
    throw EngineError(ErrorCode::Internal, "finish() after " + std::to_string(encodedRowCount_) + " of " +
                                               std::to_string(options_.size.height) + " rows");
  }
  writeTrailer();
  file_.commit();
}

void BlockRowWriter::encodeNextRows(const cv::Mat& rows) {
  context_.checkInterruption();
  encodeBlocks(encodedRowCount_, rows);
  encodedRowCount_ += rows.rows;
  bufferedRowCount_ = 0;
}

void BlockRowWriter::appendEncodedBlocks(
    const cv::Mat& rows, const std::function<Bytes(const cv::Mat& block, int index)>& encodeBlock) {
  std::vector<Bytes> encodedBlocks(divideRoundingUp(rows.rows, blockRowCount_));
  runInParallel(context_, static_cast<int>(encodedBlocks.size()), [&](int index) {
    const int top = index * blockRowCount_;
    encodedBlocks[index] = encodeBlock(rows.rowRange(top, std::min(top + blockRowCount_, rows.rows)), index);
  });
  for (const Bytes& bytes : encodedBlocks) file_.appendBytes(bytes);
}

}  // namespace cyclora

#include "io/row_readers.hpp"

#include <algorithm>
#include <limits>
#include <opencv2/imgproc.hpp>
#include <utility>

#include "core/error.hpp"
#include "core/parallel.hpp"
#include "io/color_profile.hpp"
#include "io/image_limits.hpp"

namespace cyclora {
namespace {

// Bounds the time between interruption checks.
constexpr int kMaxStepPixelCount = 4 << 20;
constexpr int kReducedBlockRowCount = 8;
constexpr int kColorTaskRowCount = 16;

template <typename Sample>
void blendSamplesOverBlack(const cv::Mat& input, cv::Mat& output) {
  constexpr std::uint32_t kOpaque = std::numeric_limits<Sample>::max();
  for (int y = 0; y < input.rows; ++y) {
    const auto* source = input.ptr<cv::Vec<Sample, 4>>(y);
    auto* destination = output.ptr<cv::Vec<Sample, 3>>(y);
    for (int x = 0, width = input.cols; x < width; ++x) {
      const std::uint32_t alpha = source[x][3];
      for (int channel = 0; channel < 3; ++channel) {
        const Sample value = source[x][channel];
        destination[x][channel] = alpha == kOpaque ? value : value * alpha / kOpaque;
      }
    }
  }
}

class MemoryReader final : public BlockRowReader {
 public:
  MemoryReader(cv::Mat image, const JobContext& context)
      : BlockRowReader(image.size(), image.type(), 1, context), image_(std::move(image)) {}

 private:
  void decodeBlocks(int firstRow, cv::Mat& rows) override {
    image_.rowRange(firstRow, firstRow + rows.rows).copyTo(rows);
  }

  cv::Mat image_;
};

class CroppingReader final : public BlockRowReader {
 public:
  CroppingReader(std::unique_ptr<RowReader> source, cv::Rect crop, const JobContext& context)
      : BlockRowReader(crop.size(), source->getType(), 1, context), source_(std::move(source)), crop_(crop) {
    cv::Mat skippedRow(1, source_->getSize().width, getType());
    for (int y = 0; y < crop.y; ++y) source_->readRows(skippedRow);
  }

 private:
  void decodeBlocks(int /*firstRow*/, cv::Mat& rows) override {
    cv::Mat input(rows.rows, source_->getSize().width, getType());
    source_->readRows(input);
    input.colRange(crop_.x, crop_.br().x).copyTo(rows);
  }

  std::unique_ptr<RowReader> source_;
  cv::Rect crop_;
};

class ReducingReader final : public BlockRowReader {
 public:
  ReducingReader(std::unique_ptr<RowReader> source, int reduction, const JobContext& context)
      : BlockRowReader(getReducedSize(source->getSize(), reduction), source->getType(), 1, context),
        source_(std::move(source)),
        reduction_(reduction),
        buffer_(kReducedBlockRowCount * reduction, source_->getSize().width, getType()) {}

 private:
  void decodeBlocks(int firstRow, cv::Mat& rows) override {
    for (int y = 0; y < rows.rows; y += kReducedBlockRowCount) {
      cv::Mat output = rows.rowRange(y, std::min(y + kReducedBlockRowCount, rows.rows));
      const int remainingRowCount = source_->getSize().height - (firstRow + y) * reduction_;
      cv::Mat input = buffer_.rowRange(0, std::min(output.rows * reduction_, remainingRowCount));
      source_->readRows(input);
      reducePixels(input, reduction_, output);
    }
  }

  std::unique_ptr<RowReader> source_;
  int reduction_;
  cv::Mat buffer_;
};

class ColorTransformingReader final : public BlockRowReader {
 public:
  ColorTransformingReader(std::unique_ptr<RowReader> source, ColorTransform transform,
                          const JobContext& context)
      : BlockRowReader(source->getSize(), CV_MAKETYPE(source->getType(), 3), 1, context),
        source_(std::move(source)),
        transform_(std::move(transform)) {}

 private:
  void decodeBlocks(int /*firstRow*/, cv::Mat& rows) override {
    cv::Mat input = source_->getType() == getType() ? rows : cv::Mat(rows.size(), source_->getType());
    source_->readRows(input);
    runInParallel(getContext(), divideRoundingUp(rows.rows, kColorTaskRowCount), [&](int index) {
      const cv::Range range(index * kColorTaskRowCount,
                            std::min((index + 1) * kColorTaskRowCount, rows.rows));
      cv::Mat output = rows.rowRange(range);
      transform_.convertPixels(input.rowRange(range), output);
    });
  }

  std::unique_ptr<RowReader> source_;
  ColorTransform transform_;
};

}  // namespace

BlockRowReader::BlockRowReader(cv::Size size, int type, int blockRowCount, JobContext context)
    : size_(size),
      type_(type),
      blockRowCount_(std::min(blockRowCount, size.height)),
      context_(std::move(context)) {
  checkBufferSize({size.width, blockRowCount_}, CV_ELEM_SIZE(type));
}

void BlockRowReader::readRows(cv::Mat& band) {
  const int availableRowCount = size_.height - decodedRowCount_ + pendingRows_.rows;
  if (band.cols != size_.width || band.type() != type_ || band.rows > availableRowCount) {
    throw EngineError(ErrorCode::Internal, "band does not match the reader's width, type or remaining rows");
  }
  const int maxStepBlockCount = std::max(kMaxStepPixelCount / size_.width / blockRowCount_, 1);
  for (int y = 0; y < band.rows;) {
    const int remainingRowCount = band.rows - y;
    const int blockCount = std::min(remainingRowCount / blockRowCount_, maxStepBlockCount);
    if (pendingRows_.rows > 0) {
      const int rowCount = std::min(remainingRowCount, pendingRows_.rows);
      pendingRows_.rowRange(0, rowCount).copyTo(band.rowRange(y, y + rowCount));
      pendingRows_ =
          rowCount < pendingRows_.rows ? pendingRows_.rowRange(rowCount, pendingRows_.rows) : cv::Mat();
      y += rowCount;
    } else if (blockCount > 0) {
      decodeNextRows(band.rowRange(y, y + blockCount * blockRowCount_));
      y += blockCount * blockRowCount_;
    } else {
      allocateImage(block_, {size_.width, blockRowCount_}, type_);
      pendingRows_ = block_.rowRange(0, std::min(blockRowCount_, size_.height - decodedRowCount_));
      decodeNextRows(pendingRows_);
    }
  }
}

void BlockRowReader::decodeNextRows(cv::Mat rows) {
  context_.checkInterruption();
  decodeBlocks(decodedRowCount_, rows);
  decodedRowCount_ += rows.rows;
}

void allocateImage(cv::Mat& image, cv::Size size, int type) {
  checkBufferSize(size, CV_ELEM_SIZE(type));
  try {
    image.create(size, type);
  } catch (const cv::Exception& error) {
    throw EngineError(ErrorCode::ImageTooLarge, error.err);
  }
}

cv::Size getReducedSize(cv::Size size, int reduction) {
  return {divideRoundingUp(size.width, reduction), divideRoundingUp(size.height, reduction)};
}

void reducePixels(const cv::Mat& input, int reduction, cv::Mat& output) {
  const cv::Size padding = output.size() * reduction - input.size();
  cv::Mat paddedInput = input;
  if (padding != cv::Size()) {
    cv::copyMakeBorder(input, paddedInput, 0, padding.height, 0, padding.width,
                       cv::BORDER_REPLICATE | cv::BORDER_ISOLATED);
  }
  cv::resize(paddedInput, output, output.size(), 0, 0, cv::INTER_AREA);
}

void blendOverBlack(const cv::Mat& input, cv::Mat& output) {
  if (input.depth() == CV_8U) return blendSamplesOverBlack<std::uint8_t>(input, output);
  blendSamplesOverBlack<std::uint16_t>(input, output);
}

std::unique_ptr<RowReader> createMemoryReader(cv::Mat image, const JobContext& context) {
  return std::make_unique<MemoryReader>(std::move(image), context);
}

std::unique_ptr<RowReader> addCrop(std::unique_ptr<RowReader> reader, cv::Rect crop,
                                   const JobContext& context) {
  if (crop.size() == reader->getSize()) return reader;
  return std::make_unique<CroppingReader>(std::move(reader), crop, context);
}

std::unique_ptr<RowReader> addReduction(std::unique_ptr<RowReader> reader, int reduction,
                                        const JobContext& context) {
  if (reduction == 1) return reader;
  return std::make_unique<ReducingReader>(std::move(reader), reduction, context);
}

std::unique_ptr<RowReader> addColorTransform(std::unique_ptr<RowReader> reader, ByteSpan iccProfile,
                                             ColorSpace target, const JobContext& context) {
  ColorTransform transform(iccProfile, reader->getType(), target);
  if (transform.isIdentity() && CV_MAT_CN(reader->getType()) == 3) return reader;
  return std::make_unique<ColorTransformingReader>(std::move(reader), std::move(transform), context);
}

}  // namespace cyclora

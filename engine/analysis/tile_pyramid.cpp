#include "analysis/tile_pyramid.hpp"

#include <algorithm>
#include <opencv2/imgproc.hpp>
#include <string>

#include "analysis/display_image.hpp"
#include "analysis/pending_directory.hpp"
#include "core/error.hpp"
#include "core/parallel.hpp"
#include "io/image_writer.hpp"

namespace cyclora {
namespace {

constexpr int kTileSizePx = 512;
constexpr int kMaxBaseSidePx = 4096;
constexpr int kMaxThumbnailSidePx = 1024;
constexpr int kTileQuality = 88;
constexpr int kConversionRowCount = 16;

cv::Size halveSize(cv::Size size) { return {(size.width + 1) / 2, (size.height + 1) / 2}; }

// Averages squares of 2 x 2 pixels; an odd last row or column is paired with itself.
void halveImage(const cv::Mat& source, cv::Mat destination) {
  cv::Mat evenSource = source;
  if (source.size() != destination.size() * 2) {
    cv::copyMakeBorder(source, evenSource, 0, source.rows % 2, 0, source.cols % 2,
                       cv::BORDER_REPLICATE | cv::BORDER_ISOLATED);
  }
  cv::resize(evenSource, destination, destination.size(), 0, 0, cv::INTER_AREA);
}

class TilePyramidWriter : public RowSink {
 public:
  TilePyramidWriter(const TilePyramid& pyramid, ColorSpace colorSpace, JobContext context)
      : colorSpace_(colorSpace), context_(std::move(context)), directory_(pyramid.directory) {
    for (const cv::Size size : pyramid.levels) {
      std::filesystem::create_directory(directory_.getPath() / std::to_string(levels_.size()));
      levels_.push_back({size, cv::Mat(std::min(kTileSizePx, size.height), size.width, CV_8UC3)});
    }
    levels_.push_back({pyramid.baseSize, cv::Mat(pyramid.baseSize, CV_8UC3)});
  }

  void writeRows(const cv::Mat& band) override {
    Level& level = levels_.front();
    if (band.cols != level.size.width || level.receivedRowCount + band.rows > level.size.height) {
      throw EngineError(ErrorCode::Internal, "The band does not fit the tile pyramid's size");
    }
    for (int top = 0; top < band.rows;) {
      const int rowCount = std::min(band.rows - top, level.buffer.rows - level.getBufferedRowCount());
      convertRows(band.rowRange(top, top + rowCount), level.getNextRows(rowCount));
      commitRows(0, rowCount);
      top += rowCount;
    }
  }

  void finish() override {
    if (levels_.front().receivedRowCount != levels_.front().size.height) {
      throw EngineError(ErrorCode::Internal, "The tile pyramid is missing rows");
    }
    const cv::Mat base = levels_.back().buffer;
    levels_.clear();
    writeJpeg("base.jpg", base);
    writeJpeg("thumbnail.jpg", shrinkImage(base, fitSize(base.size(), kMaxThumbnailSidePx)));
    directory_.commit();
  }

 private:
  // The buffer holds the current row of tiles, or the whole image of the base, which is the last level.
  struct Level {
    cv::Size size;
    cv::Mat buffer;
    int receivedRowCount = 0;

    int getBufferedRowCount() const { return receivedRowCount % buffer.rows; }
    cv::Mat getNextRows(int rowCount) const {
      return buffer.rowRange(getBufferedRowCount(), getBufferedRowCount() + rowCount);
    }
  };

  void convertRows(const cv::Mat& source, const cv::Mat& destination) const {
    runInParallel(context_, cv::divUp(source.rows, kConversionRowCount), [&](int index) {
      const int top = index * kConversionRowCount;
      const cv::Range rows(top, std::min(source.rows, top + kConversionRowCount));
      convertToRgb8(source.rowRange(rows), destination.rowRange(rows));
      convertRgb8ToSrgb(destination.rowRange(rows), colorSpace_);
    });
  }

  // Accounts for `rowCount` new rows in a level's buffer, and passes a complete row of tiles on.
  void commitRows(std::size_t levelIndex, int rowCount) {
    Level& level = levels_[levelIndex];
    const int bufferedRowCount = level.getBufferedRowCount() + rowCount;
    level.receivedRowCount += rowCount;
    const bool isComplete =
        bufferedRowCount == level.buffer.rows || level.receivedRowCount == level.size.height;
    if (!isComplete || levelIndex + 1 == levels_.size()) return;

    const int tileRow = (level.receivedRowCount - 1) / kTileSizePx;
    const cv::Mat rows = level.buffer.rowRange(0, bufferedRowCount);
    const cv::Mat halvedRows = levels_[levelIndex + 1].getNextRows(halveSize(rows.size()).height);
    runInParallel(context_, cv::divUp(rows.cols, kTileSizePx), [&](int tileColumn) {
      const int left = tileColumn * kTileSizePx;
      const int right = std::min(rows.cols, left + kTileSizePx);
      const cv::Mat tile = rows.colRange(left, right);
      writeJpeg(cv::format("%zu/%d_%d.jpg", levelIndex, tileRow, tileColumn), tile);
      halveImage(tile, halvedRows.colRange(left / 2, (right + 1) / 2));
    });
    commitRows(levelIndex + 1, halvedRows.rows);
  }

  void writeJpeg(const std::string& relativePath, const cv::Mat& image) const {
    writeImage(directory_.getPath() / relativePath, image, {.quality = kTileQuality}, context_);
  }

  const ColorSpace colorSpace_;
  const JobContext context_;
  PendingDirectory directory_;
  std::vector<Level> levels_;
};

}  // namespace

TilePyramid planTilePyramid(const std::filesystem::path& directory, const PanoramaGeometry& geometry) {
  TilePyramid pyramid{directory, geometry, geometry.size, kTileSizePx, {}};
  while (std::max(pyramid.baseSize.width, pyramid.baseSize.height) > kMaxBaseSidePx) {
    pyramid.levels.push_back(pyramid.baseSize);
    pyramid.baseSize = halveSize(pyramid.baseSize);
  }
  return pyramid;
}

std::unique_ptr<RowSink> createTilePyramidWriter(const TilePyramid& pyramid, ColorSpace colorSpace,
                                                 const JobContext& context) {
  return std::make_unique<TilePyramidWriter>(pyramid, colorSpace, context);
}

std::size_t estimateTileWriterMemoryBytes(const TilePyramid& pyramid) {
  std::size_t pixelCount = pyramid.baseSize.area();
  for (const cv::Size size : pyramid.levels) pixelCount += std::size_t{kTileSizePx} * size.width;
  return 3 * pixelCount;
}

}  // namespace cyclora

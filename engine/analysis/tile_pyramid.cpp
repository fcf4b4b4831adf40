#include "analysis/tile_pyramid.hpp"

#include <algorithm>
#include <string>

#include "analysis/display_image.hpp"
#include "analysis/pending_directory.hpp"
#include "core/error.hpp"
#include "core/parallel.hpp"
#include "io/color_profile.hpp"
#include "io/image_writer.hpp"
#include "io/row_readers.hpp"

namespace cyclora {
namespace {

constexpr int kTileSizePx = 512;
constexpr int kMaxBaseSidePx = 4096;
constexpr int kMaxThumbnailSidePx = 1024;
constexpr int kTileQuality = 88;
constexpr int kConversionRowCount = 16;
// The buffer of a level that has no tiles, and is only halved into the next.
constexpr int kSkippedLevelRowCount = 32;
// A row of RGB tiles, and as much again for all coarser levels.
constexpr std::size_t kBufferBytesPerColumn = 2 * 3 * kTileSizePx;
constexpr double kMaxMemoryBudgetShare = 0.5;

class TilePyramidWriter : public RowSink {
 public:
  TilePyramidWriter(const TilePyramid& pyramid, ColorSpace colorSpace, JobContext context)
      : toSrgb_(getIccProfile(colorSpace), CV_8UC3, ColorSpace::Srgb),
        context_(std::move(context)),
        directory_(pyramid.directory) {
    const cv::Size finestSize = pyramid.levels.empty() ? pyramid.baseSize : pyramid.levels.front();
    for (cv::Size size = pyramid.geometry.size; size != finestSize; size = getReducedSize(size, 2)) {
      addLevel(size, kSkippedLevelRowCount);
    }
    for (std::size_t index = 0; index < pyramid.levels.size(); ++index) {
      const std::filesystem::path tileDirectory = directory_.getPath() / std::to_string(index);
      std::filesystem::create_directory(tileDirectory);
      addLevel(pyramid.levels[index], kTileSizePx, tileDirectory);
    }
    addLevel(pyramid.baseSize, pyramid.baseSize.height);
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
    writeJpeg(directory_.getPath() / "base.jpg", base, Durability::Synchronized);
    writeJpeg(directory_.getPath() / "thumbnail.jpg", createThumbnail(base, kMaxThumbnailSidePx),
              Durability::Synchronized);
    directory_.commit();
  }

 private:
  // The buffer holds the current row of tiles, or the whole image of the base, which is the last level.
  struct Level {
    cv::Size size;
    cv::Mat buffer;
    // Empty if the level has no tiles.
    std::filesystem::path tileDirectory;
    int receivedRowCount = 0;

    int getBufferedRowCount() const { return receivedRowCount % buffer.rows; }
    cv::Mat getNextRows(int rowCount) const {
      return buffer.rowRange(getBufferedRowCount(), getBufferedRowCount() + rowCount);
    }
  };

  void addLevel(cv::Size size, int bufferRowCount, const std::filesystem::path& tileDirectory = {}) {
    levels_.push_back(
        {size, cv::Mat(std::min(bufferRowCount, size.height), size.width, CV_8UC3), tileDirectory});
  }

  void convertRows(const cv::Mat& source, const cv::Mat& destination) const {
    runInParallel(context_, divideRoundingUp(source.rows, kConversionRowCount), [&](int index) {
      const int top = index * kConversionRowCount;
      const cv::Range rows(top, std::min(source.rows, top + kConversionRowCount));
      cv::Mat pixels = destination.rowRange(rows);
      const cv::Mat sourcePixels = convertTo8Bit(source.rowRange(rows));
      const bool hasAlpha = source.channels() == 4;
      if (hasAlpha) blendOverBlack(sourcePixels, pixels);
      toSrgb_.convertPixels(hasAlpha ? pixels : sourcePixels, pixels);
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
    const cv::Mat halvedRows = levels_[levelIndex + 1].getNextRows(getReducedSize(rows.size(), 2).height);
    runInParallel(context_, divideRoundingUp(rows.cols, kTileSizePx), [&](int tileColumn) {
      const int left = tileColumn * kTileSizePx;
      const int right = std::min(rows.cols, left + kTileSizePx);
      const cv::Mat tile = rows.colRange(left, right);
      if (!level.tileDirectory.empty()) {
        // The viewer shows the base image in place of an unreadable tile.
        writeJpeg(level.tileDirectory / cv::format("%d_%d.jpg", tileRow, tileColumn), tile,
                  Durability::Cached);
      }
      cv::Mat halvedTile = halvedRows.colRange(left / 2, (right + 1) / 2);
      reducePixels(tile, 2, halvedTile);
    });
    commitRows(levelIndex + 1, halvedRows.rows);
  }

  void writeJpeg(const std::filesystem::path& path, const cv::Mat& image, Durability durability) const {
    writeImage(path, image, {.quality = kTileQuality, .durability = durability}, context_);
  }

  const ColorTransform toSrgb_;
  const JobContext context_;
  PendingDirectory directory_;
  std::vector<Level> levels_;
};

}  // namespace

TilePyramid planTilePyramid(const std::filesystem::path& directory, const PanoramaGeometry& geometry,
                            const JobContext& context) {
  const double maxLevelWidthPx = kMaxMemoryBudgetShare *
                                 static_cast<double>(context.getEnvironment().memoryBudgetBytes) /
                                 kBufferBytesPerColumn;
  TilePyramid pyramid{directory, geometry, geometry.size, kTileSizePx, {}};
  while (std::max(pyramid.baseSize.width, pyramid.baseSize.height) > kMaxBaseSidePx) {
    if (pyramid.baseSize.width <= maxLevelWidthPx) pyramid.levels.push_back(pyramid.baseSize);
    pyramid.baseSize = getReducedSize(pyramid.baseSize, 2);
  }
  return pyramid;
}

std::unique_ptr<RowSink> createTilePyramidWriter(const TilePyramid& pyramid, ColorSpace colorSpace,
                                                 const JobContext& context) {
  return std::make_unique<TilePyramidWriter>(pyramid, colorSpace, context);
}

}  // namespace cyclora

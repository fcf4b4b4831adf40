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

class TilePyramidWriter : public RowSink {
 public:
  TilePyramidWriter(const TilePyramid& pyramid, ColorSpace colorSpace, JobContext context)
      : toSrgb_(getIccProfile(colorSpace), CV_8UC3, ColorSpace::Srgb),
        context_(std::move(context)),
        directory_(pyramid.directory) {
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
    writeJpeg("base.jpg", base, Durability::Synchronized);
    writeJpeg("thumbnail.jpg", shrinkImage(base, fitSize(base.size(), kMaxThumbnailSidePx)),
              Durability::Synchronized);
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
      // The viewer shows the base image in place of an unreadable tile.
      writeJpeg(cv::format("%zu/%d_%d.jpg", levelIndex, tileRow, tileColumn), tile, Durability::Cached);
      cv::Mat halvedTile = halvedRows.colRange(left / 2, (right + 1) / 2);
      reducePixels(tile, 2, halvedTile);
    });
    commitRows(levelIndex + 1, halvedRows.rows);
  }

  void writeJpeg(const std::string& relativePath, const cv::Mat& image, Durability durability) const {
    writeImage(directory_.getPath() / relativePath, image,
               {.quality = kTileQuality, .durability = durability}, context_);
  }

  const ColorTransform toSrgb_;
  const JobContext context_;
  PendingDirectory directory_;
  std::vector<Level> levels_;
};

}  // namespace

TilePyramid planTilePyramid(const std::filesystem::path& directory, const PanoramaGeometry& geometry) {
  TilePyramid pyramid{directory, geometry, geometry.size, kTileSizePx, {}};
  while (std::max(pyramid.baseSize.width, pyramid.baseSize.height) > kMaxBaseSidePx) {
    pyramid.levels.push_back(pyramid.baseSize);
    pyramid.baseSize = getReducedSize(pyramid.baseSize, 2);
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

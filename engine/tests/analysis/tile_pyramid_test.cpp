#include "analysis/tile_pyramid.hpp"

#include <gmock/gmock.h>

#include <opencv2/imgproc.hpp>

#include "analysis/display_image.hpp"
#include "analysis/file_tiling.hpp"
#include "io/image_reader.hpp"
#include "io/image_writer.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {
namespace {

using testing::ElementsAre;

constexpr double kMinPsnrDb = 32;

// Smooth, so that JPEG changes it little, and different everywhere.
cv::Mat createImage(cv::Size size) {
  cv::Mat image(size / 48 + cv::Size(2, 2), CV_8UC3);
  cv::RNG(1).fill(image, cv::RNG::UNIFORM, 0, 256);
  cv::resize(image, image, size);
  return image;
}

class TilePyramidTest : public EngineTest {
 protected:
  std::unique_ptr<RowSink> createWriter(cv::Size size, ColorSpace colorSpace = ColorSpace::Srgb) {
    return createTilePyramidWriter(planTilePyramid(tileDirectory, {.size = size}, context), colorSpace,
                                   context);
  }

  void writePyramid(const cv::Mat& image, ColorSpace colorSpace = ColorSpace::Srgb) {
    constexpr int kBandRowCount = 77;
    const auto writer = createWriter(image.size(), colorSpace);
    for (int top = 0; top < image.rows; top += kBandRowCount) {
      writer->writeRows(image.rowRange(top, std::min(image.rows, top + kBandRowCount)));
    }
    writer->finish();
  }

  cv::Mat readFile(const std::string& name) { return readStoredImage(tileDirectory / name, {}, context); }

  cv::Mat assembleLevel(int levelIndex, cv::Size size) {
    cv::Mat level(size, CV_8UC3);
    for (int y = 0; y < size.height; y += 512) {
      for (int x = 0; x < size.width; x += 512) {
        const cv::Mat tile = readFile(cv::format("%d/%d_%d.jpg", levelIndex, y / 512, x / 512));
        tile.copyTo(level({cv::Point(x, y), tile.size()}));
      }
    }
    return level;
  }

  void expectBaseColor(const cv::Scalar& expected) {
    EXPECT_LT(cv::norm(cv::mean(readFile("base.jpg")) - expected), 3);
  }

  std::ptrdiff_t countDirectoryEntries() {
    return std::distance(std::filesystem::directory_iterator(directory), {});
  }

  const std::filesystem::path tileDirectory = directory / "tiles";
  const std::filesystem::path sourcePath = directory / "source.jpg";
};

TEST_F(TilePyramidTest, HalvesLevelsUntilTheBaseFits) {
  const TilePyramid pyramid = planTilePyramid(tileDirectory, {.size = {16385, 4001}}, context);

  EXPECT_THAT(pyramid.levels, ElementsAre(cv::Size(16385, 4001), cv::Size(8193, 2001), cv::Size(4097, 1001)));
  EXPECT_EQ(pyramid.baseSize, cv::Size(2049, 501));
}

TEST_F(TilePyramidTest, WritesTilesThatReassembleToEachLevel) {
  const cv::Mat image = createImage({8301, 1101});

  writePyramid(image);

  EXPECT_GT(cv::PSNR(assembleLevel(0, image.size()), image), kMinPsnrDb);
  EXPECT_GT(cv::PSNR(assembleLevel(1, {4151, 551}), shrinkImage(image, {4151, 551})), kMinPsnrDb);
  EXPECT_GT(cv::PSNR(readFile("base.jpg"), shrinkImage(image, {2076, 276})), 27);
}

TEST_F(TilePyramidTest, OmitsLevelsTooWideForTheMemoryBudget) {
  const cv::Mat image = createImage({16601, 141});
  const JobContext smallContext({.memoryBudgetBytes = 32 << 20});

  const TilePyramid pyramid = planTilePyramid(tileDirectory, {.size = image.size()}, smallContext);
  const auto writer = createTilePyramidWriter(pyramid, ColorSpace::Srgb, smallContext);
  writer->writeRows(image);
  writer->finish();

  ASSERT_THAT(pyramid.levels, ElementsAre(cv::Size(4151, 36)));
  EXPECT_GT(cv::PSNR(assembleLevel(0, {4151, 36}), shrinkImage(image, {4151, 36})), 25);
}

TEST_F(TilePyramidTest, TilesAStripOfOnePixel) {
  writePyramid(createImage({1, 9000}));

  EXPECT_EQ(readFile("base.jpg").size(), cv::Size(1, 2250));
}

TEST_F(TilePyramidTest, WritesASmallThumbnail) {
  writePyramid(createImage({2048, 100}));

  EXPECT_EQ(readFile("thumbnail.jpg").size(), cv::Size(1024, 50));
}

TEST_F(TilePyramidTest, BlendsSixteenBitRgbaOverBlack) {
  writePyramid(cv::Mat(16, 16, CV_16UC4, cv::Scalar(200, 100, 50, 127.5) * 257));

  expectBaseColor({100, 50, 25});
}

TEST_F(TilePyramidTest, ConvertsDisplayP3ToSrgb) {
  writePyramid(cv::Mat(16, 16, CV_8UC3, {200, 100, 50}), ColorSpace::DisplayP3);

  expectBaseColor({215, 93, 31});
}

TEST_F(TilePyramidTest, ReplacesAnEarlierPyramid) {
  writePyramid(createImage({4100, 8}));

  writePyramid(createImage({16, 16}));

  EXPECT_FALSE(std::filesystem::exists(tileDirectory / "0"));
}

TEST_F(TilePyramidTest, LeavesNothingWhenAbandoned) {
  createWriter({5000, 600})->writeRows(createImage({5000, 550}));

  EXPECT_EQ(countDirectoryEntries(), 0);
}

TEST_F(TilePyramidTest, RefusesToFinishWithMissingRows) {
  EXPECT_EQ(catchErrorCode([&] { createWriter({16, 16})->finish(); }), ErrorCode::Internal);
}

TEST_F(TilePyramidTest, TurnsAFileUprightFromEveryOrientation) {
  const cv::Mat storedImage = createImage({601, 533});
  for (int orientation = 1; orientation <= 8; ++orientation) {
    writeImage(sourcePath, storedImage, {.orientation = orientation}, context);

    buildTilePyramid(sourcePath, tileDirectory, context);

    EXPECT_GT(cv::PSNR(readFile("base.jpg"), applyOrientation(storedImage, orientation)), kMinPsnrDb)
        << orientation;
  }
}

TEST_F(TilePyramidTest, ShowsAResizedFileOverTheSpanOfItsGPano) {
  const PanoramaGeometry original{Projection::Equirectangular, {4000, 1000}, {-2, -0.7, 4, 1}};
  writeImage(sourcePath, createImage({400, 100}), {.geometry = original}, context);

  const cv::Rect2d bounds = buildTilePyramid(sourcePath, tileDirectory, context).geometry.bounds;

  EXPECT_NEAR(bounds.width, 4, 0.01);
  EXPECT_NEAR(bounds.y, -0.7, 0.01);
}

TEST_F(TilePyramidTest, LeavesNothingOfATruncatedFile) {
  writeImage(sourcePath, createImage({600, 600}), {.orientation = 6}, context);
  std::filesystem::resize_file(sourcePath, std::filesystem::file_size(sourcePath) * 3 / 4);

  EXPECT_EQ(catchErrorCode([&] { buildTilePyramid(sourcePath, tileDirectory, context); }),
            ErrorCode::DamagedFile);
  EXPECT_EQ(countDirectoryEntries(), 1);
}

}  // namespace
}  // namespace cyclora

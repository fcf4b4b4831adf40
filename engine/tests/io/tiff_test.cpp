#include "io/metadata/exif.hpp"
#include "io/tiff/tiff_format.hpp"
#include "tests/io/io_test.hpp"

namespace cyclora {
namespace {

using TiffTest = IoTest;

// 6 bytes a pixel exceed 4 GiB.
const WriteOptions kGigapixelSphere{
    .format = OutputFormat::Tiff16, .size = {38'440, 19'220}, .type = CV_16UC3};

// Cuts `image` into tiles of 16 x 16 px, and declares a size that is 3 x 5 px smaller.
Bytes buildTiledTiff(const cv::Mat& image) {
  constexpr int kSidePx = 16;
  constexpr std::int64_t kFirstTileOffset = 1024;
  Bytes tiles;
  std::vector<std::int64_t> offsets;
  for (int y = 0; y < image.rows; y += kSidePx) {
    for (int x = 0; x < image.cols; x += kSidePx) {
      offsets.push_back(kFirstTileOffset + std::ssize(tiles));
      const cv::Mat tile = image({x, y, kSidePx, kSidePx}).clone();
      appendBytes(tiles, {tile.datastart, tile.dataend});
    }
  }
  const auto createShort = [](int value) { return createTiffField(TiffType::Short, {value}); };
  Bytes file =
      serializeExif({.image = {
                         {TiffTag::ImageWidth, createShort(image.cols - 3)},
                         {TiffTag::ImageLength, createShort(image.rows - 5)},
                         {TiffTag::BitsPerSample, createShort(8)},
                         {TiffTag::PhotometricInterpretation, createShort(2)},
                         {TiffTag::SamplesPerPixel, createShort(3)},
                         {TiffTag::TileWidth, createShort(kSidePx)},
                         {TiffTag::TileLength, createShort(kSidePx)},
                         {TiffTag::TileOffsets, createTiffField(TiffType::Long, offsets)},
                         {TiffTag::TileByteCounts,
                          createTiffField(TiffType::Long,
                                          std::vector<std::int64_t>(offsets.size(), 3 * kSidePx * kSidePx))},
                     }});
  file.resize(kFirstTileOffset);
  appendBytes(file, tiles);
  return file;
}

TEST_F(TiffTest, KeepsSixteenBitsExactly) {
  const cv::Mat image = createNoise({700, 600}, CV_16UC3);

  EXPECT_EQ(measureMaxError(readImage(writeTestImage(image, {.format = OutputFormat::Tiff16})), image), 0);
}

TEST_F(TiffTest, DeclaresUnassociatedAlpha) {
  const auto path = writeTestImage(createNoise({8, 8}, CV_16UC4), {.format = OutputFormat::Tiff16});

  EXPECT_EQ(readWithExiftool(path)["ExtraSamples"], "2");
}

TEST_F(TiffTest, BlendsTransparentPixelsOverBlack) {
  const auto path =
      writeTestImage(cv::Mat4w(4, 4, cv::Vec4w(900, 900, 900, 0)), {.format = OutputFormat::Tiff16});

  EXPECT_EQ(readImage(path).at<cv::Vec3w>(0, 0), cv::Vec3w(0, 0, 0));
}

TEST_F(TiffTest, StaysClassicBelowFourGibibytes) {
  WriteOptions options = kGigapixelSphere;
  options.size.height = 18'000;

  EXPECT_FALSE(readTiffHeader(MemorySource(buildTiffHeader(options))).isBigTiff);
}

TEST_F(TiffTest, BecomesBigTiffAboveFourGibibytes) {
  const Bytes header = buildTiffHeader(kGigapixelSphere);
  const auto path = writeBytes("sparse.tif", header);
  std::filesystem::resize_file(path, header.size() + 38'440ULL * 19'220 * 6);

  auto tags = readWithExiftool(path);

  EXPECT_EQ(tags["FileType"], "BTF");
  EXPECT_EQ(tags["ExifImageWidth"], "38440");
  EXPECT_EQ(openRowReader(path, {}, context)->getSize(), kGigapixelSphere.size);
}

TEST_F(TiffTest, ReadsCompressedStrips) {
  const cv::Mat image = createNoise({50, 40}, CV_8UC3);

  for (const std::string compression : {"lzw", "deflate", "packbits"}) {
    const auto path = writeWithFfmpeg(compression + ".tif", image, {"-compression_algo", compression});
    EXPECT_EQ(measureMaxError(readInBands(path, 7), image), 0) << compression;
  }
}

TEST_F(TiffTest, ReadsTilesThatExtendBeyondTheImage) {
  const cv::Mat image = createNoise({48, 32}, CV_8UC3);

  const cv::Mat actual = readInBands(writeBytes("tiled.tif", buildTiledTiff(image)), 7);

  EXPECT_EQ(measureMaxError(actual, image({0, 0, 45, 27})), 0);
}

TEST_F(TiffTest, RefusesTheThumbnailOfACameraRawFile) {
  const Bytes file =
      serializeExif({.image = {{TiffTag::NewSubfileType, createTiffField(TiffType::Long, {1})}}});

  EXPECT_EQ(catchReadError(writeBytes("frame.nef", file)), ErrorCode::UnsupportedFormat);
}

TEST_F(TiffTest, ReadsYCbCrFromTopToBottom) {
  const cv::Mat image = createGradient({256, 200});

  const auto path = writeWithFfmpeg("ycbcr.tif", image, {"-pix_fmt", "yuv444p"});

  EXPECT_LT(measureMeanError(readInBands(path, 7), image), 2);
}

TEST_F(TiffTest, ReadsSixteenBitGreyAsRgb) {
  const cv::Mat3w grey(8, 8, cv::Vec3w::all(30'000));

  const cv::Mat image = readImage(writeWithFfmpeg("grey.tif", grey, {"-pix_fmt", "gray16le"}));

  EXPECT_EQ(image.type(), CV_16UC3);
  EXPECT_LT(measureMaxError(image, grey), 1);
}

TEST_F(TiffTest, RefusesAbsurdDimensionsFromTheHeaderAlone) {
  const auto path = writeBytes("absurd", buildTiffHeader(kGigapixelSphere));

  EXPECT_EQ(catchErrorCode([&] { readImageInfo(path, context); }), ErrorCode::ImageTooLarge);
}

}  // namespace
}  // namespace cyclora

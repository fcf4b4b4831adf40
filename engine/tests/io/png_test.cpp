#include <zlib.h>

#include "tests/io/io_test.hpp"

namespace cyclora {
namespace {

using PngTest = IoTest;

std::string decodeWithFfmpeg(const std::filesystem::path& path, const std::string& pixelFormat) {
  return runProgram(
      {"ffmpeg", "-loglevel", "error", "-i", path, "-f", "rawvideo", "-pix_fmt", pixelFormat, "pipe:1"});
}

// Replaces the header chunk with one of a square, interlaced 8-bit RGBA image.
Bytes declareInterlacedSize(const Bytes& png, int sidePx) {
  constexpr int kTypeOffset = 12;
  Bytes file(png.begin(), png.begin() + kTypeOffset);
  appendText(file, "IHDR");
  appendUnsigned(file, sidePx, 4);
  appendUnsigned(file, sidePx, 4);
  appendBytes(file, Bytes{8, 6, 0, 0, 1});
  appendUnsigned(file, crc32(0, &file[kTypeOffset], file.size() - kTypeOffset), 4);
  appendBytes(file, ByteSpan(png).subspan(file.size()));
  return file;
}

TEST_F(PngTest, IsLosslessForEveryType) {
  for (const auto& [type, pixelFormat] :
       {std::pair(CV_8UC3, "rgb24"), {CV_8UC4, "rgba"}, {CV_16UC3, "rgb48le"}, {CV_16UC4, "rgba64le"}}) {
    const cv::Mat image = createNoise({701, 600}, type);

    const std::string pixels =
        decodeWithFfmpeg(writeTestImage(image, {.format = OutputFormat::Png}), pixelFormat);

    EXPECT_TRUE(pixels == viewAsText({image.data, image.total() * image.elemSize()})) << pixelFormat;
  }
}

TEST_F(PngTest, ReadsSixteenBitsExactly) {
  const cv::Mat image = createNoise({40, 30}, CV_16UC3);

  EXPECT_EQ(measureMaxError(readImage(writeTestImage(image, {.format = OutputFormat::Png})), image), 0);
}

TEST_F(PngTest, BlendsTransparentPixelsOverBlack) {
  const auto path =
      writeTestImage(cv::Mat4b(4, 4, cv::Vec4b(200, 100, 50, 51)), {.format = OutputFormat::Png});

  EXPECT_EQ(readImage(path).at<cv::Vec3b>(0, 0), cv::Vec3b(40, 20, 10));
}

TEST_F(PngTest, ReadsInterlaced) {
  const auto path = writeWithFfmpeg("interlaced.png", createGradient(), {"-flags", "+ildct"});

  EXPECT_GT(readImageInfo(path, context).decoderBufferBytes, 0);
  EXPECT_EQ(measureMaxError(readInBands(path, 5), createGradient()), 0);
}

TEST_F(PngTest, ReadsPaletteAndGreyAsRgb) {
  const cv::Mat3b white(8, 8, cv::Vec3b(255, 255, 255));

  for (const std::string pixelFormat : {"pal8", "monob", "ya16be"}) {
    const auto path = writeWithFfmpeg(pixelFormat + ".png", white, {"-pix_fmt", pixelFormat});
    EXPECT_LE(measureMaxError(readImage(path), white), 3) << pixelFormat;
  }
}

TEST_F(PngTest, RefusesAbsurdDimensionsFromTheHeaderAlone) {
  const Bytes png = readFileBytes(writeTestImage(createGradient(), {.format = OutputFormat::Png}));

  const auto path = writeBytes("absurd", declareInterlacedSize(png, 60'000));

  EXPECT_EQ(catchErrorCode([&] { readImageInfo(path, context); }), ErrorCode::ImageTooLarge);
}

}  // namespace
}  // namespace cyclora

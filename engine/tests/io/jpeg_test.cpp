#include "io/jpeg/jpeg_errors.hpp"
#include "tests/io/io_test.hpp"

namespace cyclora {
namespace {

using JpegTest = IoTest;

// Encodes grey, RGB or CMYK in one call to libjpeg, with the defaults of the engine's writer.
Bytes encodeWithLibjpeg(const cv::Mat& image, const std::function<void(j_compress_ptr)>& configure = {}) {
  jpeg_error_mgr errors;
  jpeg_compress_struct state{.err = jpeg_std_error(&errors)};
  jpeg_create_compress(&state);
  unsigned char* data = nullptr;
  unsigned long byteCount = 0;
  jpeg_mem_dest(&state, &data, &byteCount);
  state.image_width = image.cols;
  state.image_height = image.rows;
  state.input_components = image.channels();
  state.in_color_space = image.channels() == 1 ? JCS_GRAYSCALE : image.channels() == 3 ? JCS_RGB : JCS_CMYK;
  jpeg_set_defaults(&state);
  jpeg_set_quality(&state, WriteOptions().quality, TRUE);
  if (configure) configure(&state);
  jpeg_start_compress(&state, TRUE);
  for (int y = 0; y < image.rows; ++y) {
    auto* row = const_cast<JSAMPROW>(image.ptr(y));
    jpeg_write_scanlines(&state, &row, 1);
  }
  jpeg_finish_compress(&state);
  jpeg_destroy_compress(&state);
  const Bytes bytes(data, data + byteCount);
  std::free(data);
  return bytes;
}

void setDeclaredSize(Bytes& jpeg, int sidePx) {
  const std::size_t heightOffset = viewAsText(jpeg).find("\xff\xc0") + 5;
  jpeg[heightOffset] = jpeg[heightOffset + 2] = sidePx >> 8;
  jpeg[heightOffset + 1] = jpeg[heightOffset + 3] = sidePx & 0xff;
}

TEST_F(JpegTest, ParallelEncodingEqualsSequentialEncoding) {
  const cv::Mat image = createNoise({8203, 163}, CV_8UC3);

  const cv::Mat expected = readImage(writeBytes("sequential", encodeWithLibjpeg(image)));

  EXPECT_EQ(measureMaxError(readImage(writeTestImage(image)), expected), 0);
}

TEST_F(JpegTest, ParallelDecodingEqualsSequentialDecoding) {
  const cv::Mat image = createNoise({75, 403}, CV_8UC3);
  const auto sequentialPath = writeBytes("sequential", encodeWithLibjpeg(image));

  for (const unsigned unitCount : {5, 15, 7}) {
    const auto path = writeBytes(
        "restarts", encodeWithLibjpeg(image, [&](auto state) { state->restart_interval = unitCount; }));
    for (const DecodeOptions& options : {DecodeOptions{.reduction = 2}, {.interpolatesChroma = false}}) {
      EXPECT_EQ(measureMaxError(readImage(path, options), readImage(sequentialPath, options)), 0);
    }
  }
}

TEST_F(JpegTest, WritesAnImageOfTheMaximumWidth) {
  const cv::Mat image = createGradient({getMaxSidePx(OutputFormat::Jpeg), 20});

  EXPECT_LT(measureMeanError(readImage(writeTestImage(image, {.quality = 100})), image), 1);
}

TEST_F(JpegTest, ReadsProgressive) {
  const auto path = writeBytes("progressive", encodeWithLibjpeg(createGradient(), jpeg_simple_progression));

  EXPECT_LT(measureMeanError(readInBands(path, 7), createGradient()), 1.5);
}

TEST_F(JpegTest, ProgressiveReaderNeedsMemoryForTheWholeImage) {
  const auto path =
      writeBytes("progressive", encodeWithLibjpeg(createGradient({100, 80}), jpeg_simple_progression));

  EXPECT_EQ(readImageInfo(path, context).decoderBufferBytes, 100 * 80 * 3);
}

TEST_F(JpegTest, ReadsGreyAsRgb) {
  const auto path = writeBytes("grey", encodeWithLibjpeg(cv::Mat1b(16, 16, 90)));

  EXPECT_EQ(readImage(path).at<cv::Vec3b>(8, 8), cv::Vec3b(90, 90, 90));
}

TEST_F(JpegTest, ReadsInvertedCmykAsRgb) {
  const cv::Vec4b magentaAndHalfBlack(255, 0, 255, 128);

  const auto path = writeBytes("cmyk", encodeWithLibjpeg(cv::Mat4b(16, 16, magentaAndHalfBlack)));

  EXPECT_EQ(readImage(path).at<cv::Vec3b>(8, 8), cv::Vec3b(128, 0, 128));
}

TEST_F(JpegTest, AcceptsAFileThatLacksOnlyItsEndMarker) {
  Bytes jpeg = encodeWithLibjpeg(createGradient());
  jpeg.resize(jpeg.size() - 2);

  EXPECT_LT(measureMeanError(readImage(writeBytes("unterminated", jpeg)), createGradient()), 1.5);
}

TEST_F(JpegTest, RefusesAProgressiveFileThatEndsBetweenScans) {
  Bytes jpeg = encodeWithLibjpeg(createGradient(), jpeg_simple_progression);
  jpeg.resize(viewAsText(jpeg).rfind("\xff\xda"));

  EXPECT_EQ(catchReadError(writeBytes("truncated", jpeg)), ErrorCode::DamagedFile);
}

TEST_F(JpegTest, RefusesATruncatedFileWithRestartMarkersWhenReduced) {
  Bytes jpeg =
      encodeWithLibjpeg(createNoise({96, 64}, CV_8UC3), [](auto state) { state->restart_in_rows = 1; });
  jpeg.resize(jpeg.size() - 200);
  const auto path = writeBytes("truncated", jpeg);

  EXPECT_EQ(catchErrorCode([&] { readImage(path, {.reduction = 8}); }), ErrorCode::DamagedFile);
}

TEST_F(JpegTest, RefusesAbsurdDimensionsFromTheHeaderAlone) {
  for (const int sidePx : {60'000, 65'535}) {
    Bytes jpeg = encodeWithLibjpeg(createGradient());
    setDeclaredSize(jpeg, sidePx);
    const auto path = writeBytes("absurd", jpeg);

    EXPECT_EQ(catchErrorCode([&] { readImageInfo(path, context); }), ErrorCode::ImageTooLarge);
  }
}

TEST_F(JpegTest, IgnoresAGainMapOrVideoAfterTheImage) {
  const auto addRestarts = [](auto state) { state->restart_in_rows = 1; };
  Bytes jpeg = encodeWithLibjpeg(createGradient(), addRestarts);
  const auto cleanPath = writeBytes("clean", jpeg);

  appendBytes(jpeg, encodeWithLibjpeg(createNoise({96, 64}, CV_8UC3), addRestarts));
  const auto path = writeBytes("extended", jpeg);

  for (const DecodeOptions& options : {DecodeOptions{}, {.reduction = 2}}) {
    EXPECT_EQ(measureMaxError(readImage(path, options), readImage(cleanPath, options)), 0);
  }
}

}  // namespace
}  // namespace cyclora

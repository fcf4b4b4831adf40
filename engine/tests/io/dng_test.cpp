#include "core/srgb.hpp"
#include "io/row_readers.hpp"
#include "io/system_codecs.hpp"
#include "simulation/tiff_fields.hpp"
#include "tests/io/dng_builder.hpp"
#include "tests/io/io_test.hpp"

namespace cyclora {
namespace {

class DngTest : public IoTest {
 protected:
  cv::Mat3w developDng(const Bytes& file, const DecodeOptions& options = {}) const {
    return readImage(writeBytes("frame.dng", file), options);
  }
};

// Returns `uprightImage` for every raw file.
class FixedRawCodecs : public SystemCodecs {
 public:
  cv::Mat uprightImage;

  cv::Mat developRaw(const std::filesystem::path&) override { return uprightImage; }
  cv::Mat decodeHeic(ByteSpan) override { return {}; }
  Bytes encodeHeic(const cv::Mat&, int) override { return {}; }
  VideoInfo readVideoInfo(const std::filesystem::path&) override { return {}; }
  std::unique_ptr<VideoReader> openVideo(const std::filesystem::path&, const VideoOptions&) override {
    return nullptr;
  }
};

cv::Mat1w createFlatMosaic(double light, cv::Size size = {96, 64}) {
  return cv::Mat1w(size, cvRound(light * 65535));
}

double getLight(const cv::Mat3w& image, cv::Point pixel, int channel = 1) {
  return decodeSrgb(image(pixel)[channel] / 65535.0);
}

TEST_F(DngTest, DevelopsEachBayerPattern) {
  const cv::Mat image = createGradient({151, 203});

  for (const std::vector<std::int64_t>& pattern :
       {std::vector<std::int64_t>{0, 1, 1, 2}, {2, 1, 1, 0}, {1, 0, 2, 1}, {1, 2, 0, 1}}) {
    const Bytes file = buildDng(sampleMosaic(convertToLinear(image), pattern),
                                {{TiffTag::CfaPattern, createTiffField(TiffType::Byte, pattern)}});
    EXPECT_LT(measureMeanError(developDng(file), image), 0.5);
  }
}

TEST_F(DngTest, DevelopsADemosaicedFile) {
  const cv::Mat image = createNoise({51, 70}, CV_8UC3);

  EXPECT_LT(measureMaxError(developDng(buildDng(convertToLinear(image))), image), 0.5);
}

TEST_F(DngTest, KeepsThinGreyLinesFreeOfFalseColor) {
  cv::Mat3b image(64, 64, cv::Vec3b::all(60));
  image.colRange(31, 33).setTo(200);

  EXPECT_LT(measureMaxError(developDng(buildDng(sampleMosaic(convertToLinear(image)))), image), 2);
}

TEST_F(DngTest, DevelopsTheSamePixelsInBandsOfAnyHeight) {
  const auto path = writeBytes("frame.dng", buildDng(createNoise({61, 259}, CV_16UC1)));

  for (const auto& [bandRowCount, reduction] : {std::pair(1, 1), {100, 1}, {9, 2}, {3, 8}}) {
    EXPECT_EQ(measureMaxError(readInBands(path, bandRowCount, {reduction}), readImage(path, {reduction})), 0);
  }
}

TEST_F(DngTest, ReducedImageMatchesTheFullOne) {
  const Bytes file = buildDng(sampleMosaic(convertToLinear(createGradient({301, 259}))));

  for (const int reduction : {2, 4, 8}) {
    cv::Mat expected(getReducedSize({301, 259}, reduction), CV_16UC3);
    reducePixels(developDng(file), reduction, expected);
    EXPECT_LT(measureMaxError(developDng(file, {reduction}), expected), 2);
  }
}

TEST_F(DngTest, EveryStorageLayoutGivesTheSamePixels) {
  const TiffDirectory fields = {{TiffTag::WhiteLevel, createTiffField(TiffType::Long, {4095})}};
  for (const int type : {CV_16UC1, CV_16UC3}) {
    const cv::Mat samples = createNoise({102, 150}, type) / 17;
    const cv::Mat expected = developDng(buildDng(samples, fields));

    for (const DngLayout& layout : std::vector<DngLayout>{{.order = ByteOrder::BigEndian},
                                                          {.bitsPerSample = 12},
                                                          {.bitsPerSample = 14},
                                                          {.tileSize = {48, 32}},
                                                          {.isLosslessJpeg = true},
                                                          {.tileSize = {48, 32}, .isLosslessJpeg = true},
                                                          {.tileSize = {32, 16}, .isLosslessJpeg = true}}) {
      EXPECT_EQ(measureMaxError(developDng(buildDng(samples, fields, layout)), expected), 0);
    }
  }
}

TEST_F(DngTest, CropsFromAnOddOriginInTheActiveArea) {
  const cv::Mat image = createGradient();
  cv::Mat samples;
  cv::copyMakeBorder(sampleMosaic(convertToLinear(image)), samples, 3, 0, 5, 0, cv::BORDER_CONSTANT);

  const Bytes file =
      buildDng(samples, {{TiffTag::ActiveArea, createTiffField(TiffType::Long, {3, 5, 67, 101})},
                         {TiffTag::DefaultCropOrigin, createTiffField(TiffType::Long, {1, 2})},
                         {TiffTag::DefaultCropSize, createTiffField(TiffType::Long, {90, 60})}});

  EXPECT_LT(measureMeanError(developDng(file), image({1, 2, 90, 60})), 0.5);
}

TEST_F(DngTest, ScalesFromBlackToWhiteLevelAfterLinearization) {
  const Bytes file = buildDng(
      cv::Mat1w(64, 96, 1), {{TiffTag::LinearizationTable, createTiffField(TiffType::Short, {0, 1250, 9000})},
                             {TiffTag::BlackLevel, createTiffField(TiffType::Short, {1000})},
                             {TiffTag::WhiteLevel, createTiffField(TiffType::Short, {2000})}});

  EXPECT_NEAR(getLight(developDng(file), {9, 9}), 0.25, 0.001);
}

TEST_F(DngTest, AsShotNeutralBecomesGrey) {
  const Bytes file = buildDng(sampleMosaic(cv::Mat3w(64, 96, cv::Vec3w(5000, 10'000, 8000))),
                              {{TiffTag::AsShotNeutral, createRationalField({0.5, 1, 0.8})}});

  const cv::Mat3w image = developDng(file);

  for (int channel = 0; channel < 3; ++channel)
    EXPECT_NEAR(getLight(image, {9, 9}, channel), 10'000 / 65535.0, 0.001);
}

TEST_F(DngTest, ColorMatrixConvertsSensorColorsToTheWorkingSpace) {
  // A sensor with the primaries of Display P3 sees the red of sRGB as this colour.
  const cv::Mat3b sensorColors(8, 8, cv::Vec3b(234, 51, 35));
  const TiffField xyzToDisplayP3 = createRationalField(
      {2.4935, -0.9314, -0.4027, -0.8295, 1.7627, 0.0236, 0.0359, -0.0762, 0.9569}, TiffType::SignedRational);

  const cv::Mat image =
      developDng(buildDng(convertToLinear(sensorColors), {{TiffTag::ColorMatrix1, xyzToDisplayP3}}));

  EXPECT_LT(measureMaxError(image, cv::Mat3b(8, 8, cv::Vec3b(255, 0, 0))), 2);
}

TEST_F(DngTest, OneWhiteBalanceMakesFramesEqual) {
  const cv::Mat samples = sampleMosaic(convertToLinear(createGradient()));
  const auto firstPath = writeBytes(
      "first.dng", buildDng(samples, {{TiffTag::AsShotNeutral, createRationalField({0.5, 1, 0.8})}}));
  const Bytes second = buildDng(samples, {{TiffTag::AsShotNeutral, createRationalField({0.7, 1, 0.6})}});

  const cv::Mat image =
      developDng(second, {.rawWhiteBalance = readImageInfo(firstPath, context).rawWhiteBalance});

  EXPECT_EQ(measureMaxError(image, readImage(firstPath)), 0);
}

TEST_F(DngTest, SaturatedHighlightsAreWhite) {
  const Bytes file =
      buildDng(createFlatMosaic(1), {{TiffTag::AsShotNeutral, createRationalField({0.45, 1, 0.6})},
                                     {TiffTag::OpcodeList2, buildGainRamp(1, 2)}});

  for (const int reduction : {1, 4}) {
    const cv::Mat image = developDng(file, {reduction});
    EXPECT_LT(measureMaxError(image, cv::Mat3b(image.size(), cv::Vec3b::all(255))), 0.1);
  }
}

TEST_F(DngTest, BaselineExposureScalesMidtonesAndKeepsHighlightsApart) {
  const auto developLight = [&](double light) {
    return getLight(developDng(buildDng(createFlatMosaic(light),
                                        {{TiffTag::BaselineExposure, createRationalField({1.5})}})),
                    {9, 9});
  };

  EXPECT_NEAR(developLight(0.1), 0.4, 0.001);
  EXPECT_LT(developLight(0.5), developLight(0.9));
}

TEST_F(DngTest, AppliesAGainMapAtEveryReduction) {
  const Bytes file =
      buildDng(createFlatMosaic(0.1, {960, 64}), {{TiffTag::OpcodeList2, buildGainRamp(1, 3)}});

  EXPECT_NEAR(getLight(developDng(file), {720, 30}), 0.25, 0.002);
  EXPECT_NEAR(getLight(developDng(file, {.reduction = 4}), {180, 7}), 0.25, 0.002);
}

TEST_F(DngTest, AppliesAGainMapToItsOwnSiteOnly) {
  const Bytes file =
      buildDng(createFlatMosaic(0.1), {{TiffTag::OpcodeList2, buildGainRamp(2, 2, {1, 1}, 2)}});

  const cv::Mat3w image = developDng(file);

  EXPECT_NEAR(getLight(image, {9, 9}, 0), 0.1, 0.001);
  EXPECT_NEAR(getLight(image, {9, 9}, 2), 0.2, 0.001);
}

TEST_F(DngTest, AppliesRadialVignetteCorrection) {
  const cv::Mat3w image = developDng(
      buildDng(createFlatMosaic(0.1, {1024, 768}), {{TiffTag::OpcodeList3, buildRadialVignette(1)}}));

  EXPECT_NEAR(getLight(image, {512, 384}), 0.1, 0.002);
  EXPECT_NEAR(getLight(image, {0, 0}), 0.2, 0.002);
}

TEST_F(DngTest, RestoresTheStoredOrientationOfTheSystemDecoder) {
  constexpr int kJpegXlCompression = 52546;
  const auto codecs = std::make_shared<FixedRawCodecs>();
  codecs->uprightImage = applyOrientation(createGradient(), 6);
  const auto path = writeBytes(
      "frame.dng", buildDng(createFlatMosaic(0),
                            {{TiffTag::Compression, createTiffField(TiffType::Short, {kJpegXlCompression})},
                             {TiffTag::Orientation, createTiffField(TiffType::Short, {6})}}));

  const cv::Mat image = readStoredImage(path, {}, JobContext({.codecs = codecs}));

  EXPECT_EQ(image.type(), CV_16UC3);
  EXPECT_LT(measureMaxError(image, createGradient()), 0.01);
}

TEST_F(DngTest, RefusesATruncatedFileFromTheHeaderAlone) {
  Bytes file = buildDng(createFlatMosaic(0.5));
  file.pop_back();
  const auto path = writeBytes("frame.dng", file);

  EXPECT_EQ(catchErrorCode([&] { readImageInfo(path, context); }), ErrorCode::DamagedFile);
}

TEST_F(DngTest, RefusesAbsurdDimensions) {
  const TiffField side = createTiffField(TiffType::Long, {100'000});

  const Bytes file =
      buildDng(createFlatMosaic(0.5), {{TiffTag::ImageWidth, side}, {TiffTag::ImageLength, side}});

  EXPECT_EQ(catchReadError(writeBytes("frame.dng", file)), ErrorCode::ImageTooLarge);
}

}  // namespace
}  // namespace cyclora

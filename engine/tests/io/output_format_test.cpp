#include <gmock/gmock.h>
#include <sys/resource.h>

#include <csignal>
#include <numbers>

#include "io/gpano.hpp"
#include "io/row_readers.hpp"
#include "tests/io/io_test.hpp"

namespace cyclora {
namespace {

using testing::Contains;
using testing::IsSupersetOf;
using testing::Key;
using testing::Not;
using Tags = std::map<std::string, std::string>;

// 90 x 60 degrees, with the horizon at the top third.
const PanoramaGeometry kPartialSphere{
    Projection::Equirectangular,
    {96, 64},
    {-std::numbers::pi / 4, -std::numbers::pi / 9, std::numbers::pi / 2, std::numbers::pi / 3}};

// Makes writes fail beyond `byteCount`, as a full disk does.
class FileSizeLimit {
 public:
  explicit FileSizeLimit(rlim_t byteCount) {
    std::signal(SIGXFSZ, SIG_IGN);
    getrlimit(RLIMIT_FSIZE, &previousLimit_);
    const rlimit limit{byteCount, previousLimit_.rlim_max};
    setrlimit(RLIMIT_FSIZE, &limit);
  }
  ~FileSizeLimit() { setrlimit(RLIMIT_FSIZE, &previousLimit_); }

 private:
  rlimit previousLimit_{};
};

TEST_P(OutputFormatTest, ReadsBackThePixelsOfAnOddSize) {
  const cv::Mat image = createImage({601, 531});

  EXPECT_LT(measureMeanError(readImage(writeTestImage(image, {.format = GetParam()})), image), 1.5);
}

TEST_P(OutputFormatTest, ReadsBackASinglePixel) {
  const cv::Mat image = createImage({1, 1});

  EXPECT_LE(measureMaxError(readImage(writeTestImage(image, {.format = GetParam()})), image), 3);
}

TEST_P(OutputFormatTest, WritesTheSameFileFromBandsOfAnyHeight) {
  const cv::Mat image = createImage({300, 1100});
  const Bytes expected = readFileBytes(writeTestImage(image, {.format = GetParam()}));

  const auto writer = createImageWriter(
      directory / "bands", {.format = GetParam(), .size = image.size(), .type = image.type()}, context);
  cv::RNG random(1);
  for (int top = 0, bottom = 0; top < image.rows; top = bottom) {
    bottom = std::min(top + random.uniform(1, 100), image.rows);
    writer->writeRows(image.rowRange(top, bottom));
  }
  writer->finish();

  EXPECT_TRUE(readFileBytes(directory / "bands") == expected);
}

TEST_P(OutputFormatTest, ReadsTheSamePixelsInBandsOfAnyHeight) {
  const auto path = writeTestImage(createImage({130, 700}), {.format = GetParam()});

  for (const auto& [bandRowCount, reduction] : {std::pair(1, 1), {77, 1}, {600, 1}, {7, 2}, {50, 8}}) {
    EXPECT_EQ(measureMaxError(readInBands(path, bandRowCount, {reduction}), readImage(path, {reduction})), 0);
  }
}

TEST_P(OutputFormatTest, ReductionAveragesSquaresAndRoundsTheSizeUp) {
  const cv::Mat image = createImage({203, 149});
  const auto path = writeTestImage(image, {.format = GetParam()});
  cv::Mat expected(38, 51, image.type());
  reducePixels(image, 4, expected);

  EXPECT_LT(measureMeanError(readImage(path, {.reduction = 4}), expected), 1.5);
}

TEST_P(OutputFormatTest, KeepsEachOrientation) {
  for (int orientation = 1; orientation <= 8; ++orientation) {
    const auto path = writeTestImage(createImage(), {.format = GetParam(), .orientation = orientation});

    EXPECT_EQ(readImageInfo(path, context).orientation, orientation);
  }
}

TEST_P(OutputFormatTest, ExiftoolReadsGPano) {
  const auto path = writeTestImage(createImage(), {.format = GetParam(), .geometry = kPartialSphere});

  EXPECT_THAT(readWithExiftool(path), IsSupersetOf(Tags{{"ProjectionType", "equirectangular"},
                                                        {"UsePanoramaViewer", "True"},
                                                        {"FullPanoWidthPixels", "384"},
                                                        {"FullPanoHeightPixels", "192"},
                                                        {"CroppedAreaImageWidthPixels", "96"},
                                                        {"CroppedAreaImageHeightPixels", "64"},
                                                        {"CroppedAreaLeftPixels", "144"},
                                                        {"CroppedAreaTopPixels", "75"},
                                                        {"PoseHeadingDegrees", "0"}}));
}

TEST_P(OutputFormatTest, ReadsBackItsOwnGPano) {
  const auto path = writeTestImage(createImage(), {.format = GetParam(), .geometry = kPartialSphere});

  EXPECT_EQ(parseGPano(readImageInfo(path, context).xmp).value().croppedTopPx, 75);
}

TEST_P(OutputFormatTest, ExiftoolReadsTheSourceExifWithNewOrientationAndSize) {
  const auto sourcePath = writeTestImage(createGradient({32, 32}), {.orientation = 6});
  runProgram({"exiftool", "-q", "-n", "-Model=Camera <1> & \"2\"", "-FNumber=1.8", "-GPSLatitude=48.5",
              "-GPSLatitudeRef=S", sourcePath});

  const Tags tags = readWithExiftool(
      writeTestImage(createImage(), {.format = GetParam(), .exif = readImageInfo(sourcePath, context).exif}));

  EXPECT_THAT(tags, IsSupersetOf(Tags{{"Model", "Camera <1> & \"2\""},
                                      {"FNumber", "1.8"},
                                      {"GPSLatitude", "-48.5"},
                                      {"Orientation", "1"},
                                      {"ExifImageWidth", "96"},
                                      {"ImageSize", "96 64"}}));
  EXPECT_THAT(tags, Not(Contains(Key("Warning"))));
}

TEST_P(OutputFormatTest, ExiftoolReadsTheProfile) {
  const auto path =
      writeTestImage(createImage(), {.format = GetParam(), .colorSpace = ColorSpace::DisplayP3});

  EXPECT_EQ(readWithExiftool(path)["ProfileDescription"], "Display P3");
}

TEST_P(OutputFormatTest, ReadsBackItsColorSpace) {
  for (const ColorSpace colorSpace : {ColorSpace::Srgb, ColorSpace::DisplayP3}) {
    const auto path = writeTestImage(createImage(), {.format = GetParam(), .colorSpace = colorSpace});

    EXPECT_EQ(readImageInfo(path, context).colorSpace, colorSpace);
  }
}

TEST_P(OutputFormatTest, AcceptsAnyFileNameAndIgnoresItsExtension) {
  const cv::Mat image = createImage();
  const auto path = directory / "-été 100% 全景 'a' $b.dng";

  writeImage(path, image, {.format = GetParam()}, context);

  EXPECT_LT(measureMeanError(readImage(path), image), 2);
}

TEST_P(OutputFormatTest, RefusesATruncatedFile) {
  Bytes bytes =
      readFileBytes(writeTestImage(createNoise({96, 64}, createImage().type()), {.format = GetParam()}));
  bytes.resize(bytes.size() * 2 / 3);

  EXPECT_EQ(catchReadError(writeBytes("truncated", bytes)), ErrorCode::DamagedFile);
}

TEST_P(OutputFormatTest, RefusesASideBeyondTheLimitBeforeWriting) {
  const WriteOptions options{
      .format = GetParam(), .size = {getMaxSidePx(GetParam()) + 1, 64}, .type = createImage().type()};

  EXPECT_EQ(catchErrorCode([&] { createImageWriter(directory / "wide", options, context); }),
            ErrorCode::FormatLimitExceeded);
  EXPECT_TRUE(std::filesystem::is_empty(directory));
}

TEST_P(OutputFormatTest, FullDiskLeavesNoFile) {
  const cv::Mat image = createNoise({256, 256}, createImage().type());
  std::optional<ErrorCode> errorCode;
  {
    const FileSizeLimit limit(10'000);
    errorCode = catchErrorCode([&] { writeTestImage(image, {.format = GetParam()}); });
  }

  EXPECT_EQ(errorCode, ErrorCode::NotEnoughStorage);
  EXPECT_TRUE(std::filesystem::is_empty(directory));
}

TEST_P(OutputFormatTest, UnfinishedWriterKeepsTheEarlierFile) {
  const cv::Mat image = createImage();
  const auto path = writeBytes("result", viewAsBytes("earlier"));

  createImageWriter(path, {.format = GetParam(), .size = image.size(), .type = image.type()}, context)
      ->writeRows(image);

  EXPECT_EQ(viewAsText(readFileBytes(path)), "earlier");
  EXPECT_EQ(std::distance(std::filesystem::directory_iterator(directory), {}), 1);
}

TEST_P(OutputFormatTest, FinishRefusesAnIncompleteImage) {
  const cv::Mat image = createImage();
  const auto writer = createImageWriter(
      directory / "result", {.format = GetParam(), .size = image.size(), .type = image.type()}, context);
  writer->writeRows(image.rowRange(0, 32));

  EXPECT_EQ(catchErrorCode([&] { writer->finish(); }), ErrorCode::Internal);
}

TEST_P(OutputFormatTest, CancellationStopsWritingAndLeavesNoFile) {
  const auto control = std::make_shared<JobControl>();
  control->cancel();
  const JobContext cancelledContext(context.getEnvironment(), control);

  EXPECT_EQ(catchErrorCode([&] {
              writeImage(directory / "result", createImage(), {.format = GetParam()}, cancelledContext);
            }),
            ErrorCode::Cancelled);
  EXPECT_TRUE(std::filesystem::is_empty(directory));
}

}  // namespace
}  // namespace cyclora

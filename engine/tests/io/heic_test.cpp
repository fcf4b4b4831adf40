#include "io/color_profile.hpp"
#include "io/heic/heic_image.hpp"
#include "io/system_codecs.hpp"
#include "tests/io/io_test.hpp"

namespace cyclora {
namespace {

class HeicTest : public IoTest {
 protected:
  cv::Mat decodeWholeFile(const std::filesystem::path& path) const {
    return context.getEnvironment().codecs->decodeHeic(readFileBytes(path));
  }
};

HeifItem createItemWithProperties(const std::vector<HeifProperty>& properties) {
  HeifItem item;
  for (const HeifProperty& property : properties) {
    item.properties.push_back(std::make_shared<HeifProperty>(property));
  }
  return item;
}

TEST_F(HeicTest, LibheifDecodesTheWrittenGrid) {
  const cv::Mat image = createGradient({1100, 600});

  EXPECT_LT(measureMeanError(decodeWholeFile(writeTestImage(image, {.format = OutputFormat::Heic})), image),
            1.5);
}

TEST_F(HeicTest, LibheifAgreesOnEachOrientation) {
  for (int orientation = 1; orientation <= 8; ++orientation) {
    const auto path =
        writeTestImage(createGradient(), {.format = OutputFormat::Heic, .orientation = orientation});

    EXPECT_LT(measureMeanError(decodeWholeFile(path), applyOrientation(createGradient(), orientation)), 2)
        << orientation;
  }
}

TEST_F(HeicTest, ReadsASingleCodedImageFromLibheif) {
  const cv::Mat image = createGradient({201, 133});

  const auto path = writeBytes("single", context.getEnvironment().codecs->encodeHeic(image, 90));

  EXPECT_LT(measureMeanError(readImage(path), image), 1.5);
}

TEST_F(HeicTest, ReadsAGridWiderThanOneDecoderCall) {
  const cv::Mat image = createGradient({4700, 40});

  EXPECT_LT(measureMeanError(readImage(writeTestImage(image, {.format = OutputFormat::Heic})), image), 1.5);
}

TEST_F(HeicTest, MirroringReversesALaterRotation) {
  EXPECT_EQ(getItemOrientation(createItemWithProperties({{"irot", {1}}, {"imir", {1}}})), 7);
  EXPECT_EQ(getItemOrientation(createItemWithProperties({{"imir", {1}}, {"irot", {1}}})), 5);
}

TEST_F(HeicTest, CodePointsStandInForAMissingProfile) {
  const HeifItem item = createItemWithProperties({{"colr", {'n', 'c', 'l', 'x', 0, 12, 0, 13, 0, 6, 128}}});

  EXPECT_EQ(chooseColorSpace(getItemProfile(item)), ColorSpace::DisplayP3);
}

TEST_F(HeicTest, RefusesAGridWithAMissingTile) {
  Bytes bytes = readFileBytes(writeTestImage(createGradient(), {.format = OutputFormat::Heic}));
  bytes[viewAsText(bytes).find("dimg")] = 'x';

  EXPECT_EQ(catchReadError(writeBytes("damaged", bytes)), ErrorCode::DamagedFile);
}

TEST_F(HeicTest, RefusesAbsurdDimensionsFromTheHeaderAlone) {
  Bytes bytes = context.getEnvironment().codecs->encodeHeic(createGradient({512, 512}), 90);
  const std::size_t widthOffset = viewAsText(bytes).find("ispe") + 8;
  bytes[widthOffset + 2] = bytes[widthOffset + 6] = 0xf0;
  const auto path = writeBytes("absurd", bytes);

  EXPECT_EQ(catchErrorCode([&] { readImageInfo(path, context); }), ErrorCode::ImageTooLarge);
}

}  // namespace
}  // namespace cyclora

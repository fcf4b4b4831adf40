#include "io/metadata/exif.hpp"

#include <gtest/gtest.h>

#include "io/metadata/camera_settings.hpp"
#include "simulation/tiff_fields.hpp"

namespace cyclora {
namespace {

CameraSettings readSettings(const TiffDirectory& photo, const TiffDirectory& image = {}) {
  const Bytes bytes =
      serializeExif({.header = {.order = ByteOrder::BigEndian}, .image = image, .photo = photo});
  return getCameraSettings(readExif(MemorySource(bytes)), {1500, 1000});
}

Exif copyToOutput(const Exif& source) {
  const Bytes bytes = serializeExif(buildOutputExif(serializeExif(source), {9, 9}, 1, ColorSpace::Srgb));
  return readExif(MemorySource(bytes));
}

TiffField createShortField(int value) { return createTiffField(TiffType::Short, {value}); }

TEST(ExifTest, CombinesTimeIsoAndApertureIntoOneExposure) {
  const CameraSettings settings = readSettings({{TiffTag::ExposureTime, createRationalField({0.01})},
                                                {TiffTag::Iso, createShortField(800)},
                                                {TiffTag::FNumber, createRationalField({2})}});

  EXPECT_NEAR(settings.exposureEv.value(), 1, 1e-6);
}

TEST(ExifTest, ReadsTheExposureTimeFromItsApexValue) {
  const CameraSettings settings =
      readSettings({{TiffTag::ShutterSpeedValue, createRationalField({6}, TiffType::SignedRational)}});

  EXPECT_EQ(settings.exposureTimeS, 1.0 / 64);
}

TEST(ExifTest, ReadsANegativeBias) {
  EXPECT_EQ(
      readSettings({{TiffTag::ExposureBiasValue, createTiffField(TiffType::SignedRational, {-4, 2})}}).evBias,
      -2);
}

TEST(ExifTest, ReadsSettingsFromTheImageDirectoryOfARawFile) {
  EXPECT_EQ(readSettings({}, {{TiffTag::FocalLength, createRationalField({4.5})}}).focalLengthMm, 4.5);
}

TEST(ExifTest, DerivesTheEquivalentFocalLengthOfAResizedFileFromTheFocalPlane) {
  // 6000 x 4000 px on 24 x 16 mm.
  const CameraSettings settings =
      readSettings({{TiffTag::FocalLength, createRationalField({20})},
                    {TiffTag::PixelXDimension, createShortField(6000)},
                    {TiffTag::PixelYDimension, createShortField(4000)},
                    {TiffTag::FocalPlaneXResolution, createTiffField(TiffType::Rational, {2500, 1})},
                    {TiffTag::FocalPlaneResolutionUnit, createShortField(3)}});

  EXPECT_NEAR(settings.focalLength35Mm.value(), 30, 0.01);
}

TEST(ExifTest, IgnoresAFocalPlaneResolutionThatNoSensorHas) {
  const CameraSettings settings = readSettings({{TiffTag::FocalLength, createRationalField({20})},
                                                {TiffTag::FocalPlaneXResolution, createRationalField({72})}});

  EXPECT_EQ(settings.focalLength35Mm, std::nullopt);
}

TEST(ExifTest, TreatsPlaceholdersAsAbsent) {
  const CameraSettings settings =
      readSettings({{TiffTag::FocalLength, createTiffField(TiffType::Rational, {0, 0})},
                    {TiffTag::FocalLengthIn35MmFilm, createShortField(65535)},
                    {TiffTag::ExposureTime, createRationalField({0})},
                    {TiffTag::DateTimeOriginal, createTextField("0000:00:00 00:00:00")}});

  EXPECT_FALSE(settings.focalLengthMm || settings.focalLength35Mm || settings.exposureEv ||
               settings.captureTimeS);
}

TEST(ExifTest, ReadsTheCaptureTimeWithItsFraction) {
  const CameraSettings settings =
      readSettings({{TiffTag::DateTimeOriginal, createTextField("2024:02:29 12:00:01")},
                    {TiffTag::SubSecTimeOriginal, createTextField("025")}});

  EXPECT_NEAR(settings.captureTimeS.value(), 1'709'208'001.025, 1e-4);
}

TEST(ExifTest, CameraModelIsPrintableAscii) {
  EXPECT_EQ(readSettings({}, {{TiffTag::Model, createTextField("X\xff\n100  ")}}).cameraModel, "X100");
}

TEST(ExifTest, InvalidOrientationIsUpright) {
  for (const int orientation : {0, 9}) {
    EXPECT_EQ(getOrientation({.image = {{TiffTag::Orientation, createShortField(orientation)}}}), 1);
  }
}

TEST(ExifTest, DanglingDirectoryPointerKeepsTheOtherFields) {
  const CameraSettings settings =
      readSettings({}, {{TiffTag::Model, createTextField("X100")},
                        {TiffTag::ExifDirectory, createTiffField(TiffType::Long, {9})}});

  EXPECT_EQ(settings.cameraModel, "X100");
}

TEST(ExifTest, OutputKeepsAMakerNoteAtItsOffset) {
  const TiffField note{.value = Bytes(300, 7), .offset = 900};

  const TiffField copy = copyToOutput({.photo = {{TiffTag::MakerNote, note}}}).photo.at(TiffTag::MakerNote);

  EXPECT_EQ(copy.offset, note.offset);
  EXPECT_EQ(copy.value, note.value);
}

TEST(ExifTest, OutputDropsOnlyLargeFieldsToFitAJpegSegment) {
  const Exif exif = copyToOutput(
      {.photo = {{TiffTag::MakerNote, {.value = Bytes(70'000)}}, {TiffTag::Iso, createShortField(50)}}});

  EXPECT_FALSE(exif.photo.contains(TiffTag::MakerNote));
  EXPECT_EQ(getNumber(exif.photo, TiffTag::Iso), 50);
}

TEST(ExifTest, OutputDropsTheSourcePixelLayout) {
  EXPECT_FALSE(copyToOutput({.image = {{TiffTag::StripOffsets, createShortField(8)}}})
                   .image.contains(TiffTag::StripOffsets));
}

}  // namespace
}  // namespace cyclora

#include "io/color_profile.hpp"

#include <lcms2.h>

#include "tests/io/io_test.hpp"

namespace cyclora {
namespace {

using ColorProfileTest = IoTest;

const cv::Mat3b kSrgbRed(16, 16, cv::Vec3b(255, 0, 0));
const cv::Mat3b kSrgbRedInDisplayP3(16, 16, cv::Vec3b(234, 51, 35));

Bytes createLinearGreyProfile() {
  cmsToneCurve* curve = cmsBuildGamma(nullptr, 1);
  cmsHPROFILE profile = cmsCreateGrayProfile(cmsD50_xyY(), curve);
  cmsUInt32Number byteCount = 4096;
  Bytes bytes(byteCount);
  cmsSaveProfileToMem(profile, bytes.data(), &byteCount);
  cmsCloseProfile(profile);
  cmsFreeToneCurve(curve);
  return bytes;
}

TEST_F(ColorProfileTest, ConvertsSrgbToDisplayP3) {
  const auto path = writeTestImage(kSrgbRed, {.format = OutputFormat::Png});

  EXPECT_LE(measureMaxError(readImage(path, {.colorSpace = ColorSpace::DisplayP3}), kSrgbRedInDisplayP3), 1);
}

TEST_F(ColorProfileTest, ConvertsSixteenBitDisplayP3ToSrgb) {
  const cv::Mat image = createGradient({96, 64}, CV_16U);
  const cv::Mat displayP3Image = readImage(writeTestImage(image, {.format = OutputFormat::Tiff16}),
                                           {.colorSpace = ColorSpace::DisplayP3});

  const auto path =
      writeTestImage(displayP3Image, {.format = OutputFormat::Tiff16, .colorSpace = ColorSpace::DisplayP3});

  EXPECT_GT(measureMeanError(displayP3Image, image), 2);
  EXPECT_LT(measureMeanError(readImage(path), image), 0.2);
}

TEST_F(ColorProfileTest, SkipsTheTransformToTheProfileItself) {
  for (const ColorSpace colorSpace : {ColorSpace::Srgb, ColorSpace::DisplayP3}) {
    EXPECT_TRUE(ColorTransform(getIccProfile(colorSpace), CV_8UC3, colorSpace).isIdentity());
  }
}

TEST_F(ColorProfileTest, DamagedProfileCountsAsSrgb) {
  const ByteSpan profile = ByteSpan(getIccProfile(ColorSpace::DisplayP3)).first(200);
  cv::Mat pixels = kSrgbRed.clone();

  ColorTransform(profile, CV_8UC3, ColorSpace::DisplayP3).convertPixels(pixels, pixels);

  EXPECT_EQ(chooseColorSpace(profile), ColorSpace::Srgb);
  EXPECT_LE(measureMaxError(pixels, kSrgbRedInDisplayP3), 1);
}

TEST_F(ColorProfileTest, AppliesAGreyProfile) {
  cv::Mat3b pixels(4, 4, cv::Vec3b::all(55));

  ColorTransform(createLinearGreyProfile(), CV_8UC3, ColorSpace::Srgb).convertPixels(pixels, pixels);

  EXPECT_LE(measureMaxError(pixels, cv::Mat3b(4, 4, cv::Vec3b::all(128))), 1);
}

TEST_F(ColorProfileTest, WideGamutsAreProcessedInDisplayP3) {
  EXPECT_EQ(chooseColorSpace(getAdobeRgbProfile()), ColorSpace::DisplayP3);
  EXPECT_EQ(chooseColorSpace(getRec2020Profile()), ColorSpace::DisplayP3);
}

TEST_F(ColorProfileTest, ExifMarksAdobeRgbWithoutAProfile) {
  const auto path = writeTestImage(kSrgbRed);
  runProgram({"exiftool", "-q", "-q", "-n", "-ICC_Profile=", "-ColorSpace=65535", "-InteropIndex=R03", path});

  EXPECT_EQ(readImageInfo(path, context).iccProfile, getAdobeRgbProfile());
}

}  // namespace
}  // namespace cyclora

#include "io/color_profile.hpp"

#include <lcms2.h>

#include <array>

#include "io/row_readers.hpp"

namespace cyclora {
namespace {

using Handle = std::shared_ptr<void>;
using CurveParameters = std::array<double, 5>;

constexpr cmsCIExyY kD65WhitePoint{0.3127, 0.3290, 1};
// ICC parametric curves: (a * x + b)^gamma from x = d, and c * x below; as {gamma, a, b, c, d}.
constexpr CurveParameters kSrgbCurve{2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045};
constexpr CurveParameters kAdobeRgbCurve{563.0 / 256, 1, 0, 0, 0};
constexpr int kParametricCurveType = 4;

// Vendors' variants of one colour space differ by rounding; the unit is the full range.
constexpr double kMaxIdentityError = 1.0 / 255;
// Wider gamuts exceed the range of sRGB by more than this at one of their primaries.
constexpr double kMaxSrgbValue = 1.01;

Bytes createRgbProfile(const char* description, const cmsCIExyYTRIPLE& primaries,
                       const CurveParameters& curveParameters) {
  cmsToneCurve* curve = cmsBuildParametricToneCurve(nullptr, kParametricCurveType, curveParameters.data());
  const std::array curves = {curve, curve, curve};
  const Handle profile(cmsCreateRGBProfile(&kD65WhitePoint, &primaries, curves.data()), cmsCloseProfile);
  cmsFreeToneCurve(curve);

  cmsMLU* text = cmsMLUalloc(nullptr, 1);
  cmsMLUsetASCII(text, "en", "US", description);
  cmsWriteTag(profile.get(), cmsSigProfileDescriptionTag, text);
  cmsMLUfree(text);

  cmsUInt32Number byteCount = 0;
  cmsSaveProfileToMem(profile.get(), nullptr, &byteCount);
  Bytes bytes(byteCount);
  cmsSaveProfileToMem(profile.get(), bytes.data(), &byteCount);
  return bytes;
}

// Returns null if `iccProfile` is empty or damaged.
Handle openProfile(ByteSpan iccProfile) {
  if (iccProfile.empty()) return nullptr;
  cmsHPROFILE profile = cmsOpenProfileFromMem(iccProfile.data(), iccProfile.size());
  return profile ? Handle(profile, cmsCloseProfile) : nullptr;
}

// Returns null if `source` is null or does not describe `inputFormat`.
Handle createTransform(const Handle& source, cmsUInt32Number inputFormat, ColorSpace target,
                       cmsUInt32Number outputFormat, cmsUInt32Number flags = 0) {
  if (!source) return nullptr;
  cmsHTRANSFORM transform =
      cmsCreateTransform(source.get(), inputFormat, openProfile(getIccProfile(target)).get(), outputFormat,
                         INTENT_RELATIVE_COLORIMETRIC, flags | cmsFLAGS_BLACKPOINTCOMPENSATION);
  return transform ? Handle(transform, cmsDeleteTransform) : nullptr;
}

const cv::Mat3f& getProbeColors() {
  static const cv::Mat3f colors(std::vector<cv::Vec3f>{{1, 0.4f, 0.4f},
                                                       {0.4f, 1, 0.4f},
                                                       {0.4f, 0.4f, 1},
                                                       {0.05f, 0.05f, 0.05f},
                                                       {0.2f, 0.2f, 0.2f},
                                                       {0.6f, 0.6f, 0.6f}},
                                true);
  return colors;
}

// Returns the probe colours in `target`, unclipped; empty unless `source` is an RGB profile.
cv::Mat3f convertProbeColors(const Handle& source, ColorSpace target) {
  const Handle transform = createTransform(source, TYPE_RGB_FLT, target, TYPE_RGB_FLT, cmsFLAGS_NOOPTIMIZE);
  if (!transform) return {};
  cv::Mat3f colors(getProbeColors().size());
  cmsDoTransform(transform.get(), getProbeColors().data, colors.data, colors.total());
  return colors;
}

}  // namespace

const Bytes& getIccProfile(ColorSpace colorSpace) {
  static const Bytes srgb =
      createRgbProfile("sRGB", {{0.64, 0.33, 1}, {0.30, 0.60, 1}, {0.15, 0.06, 1}}, kSrgbCurve);
  static const Bytes displayP3 =
      createRgbProfile("Display P3", {{0.68, 0.32, 1}, {0.265, 0.69, 1}, {0.15, 0.06, 1}}, kSrgbCurve);
  return colorSpace == ColorSpace::Srgb ? srgb : displayP3;
}

const Bytes& getAdobeRgbProfile() {
  static const Bytes profile =
      createRgbProfile("Adobe RGB", {{0.64, 0.33, 1}, {0.21, 0.71, 1}, {0.15, 0.06, 1}}, kAdobeRgbCurve);
  return profile;
}

const Bytes& getRec2020Profile() {
  static const Bytes profile =
      createRgbProfile("Rec. 2020", {{0.708, 0.292, 1}, {0.170, 0.797, 1}, {0.131, 0.046, 1}}, kSrgbCurve);
  return profile;
}

ColorSpace chooseColorSpace(ByteSpan iccProfile) {
  const cv::Mat3f colors = convertProbeColors(openProfile(iccProfile), ColorSpace::Srgb);
  const bool isWide = !colors.empty() && cv::norm(colors, cv::NORM_INF) > kMaxSrgbValue;
  return isWide ? ColorSpace::DisplayP3 : ColorSpace::Srgb;
}

ColorTransform::ColorTransform(ByteSpan iccProfile, int type, ColorSpace target) {
  const cmsUInt32Number rgbFormat = CV_MAT_DEPTH(type) == CV_8U ? TYPE_RGB_8 : TYPE_RGB_16;
  const Handle source = openProfile(iccProfile);
  if (type == CV_8UC4) {
    handle_ = createTransform(source, TYPE_CMYK_8_REV, target, rgbFormat);
  } else if (source && cmsGetColorSpace(source.get()) == cmsSigGrayData) {
    const cmsUInt32Number grayFormat = CV_MAT_DEPTH(type) == CV_8U ? TYPE_GRAY_8 : TYPE_GRAY_16;
    handle_ = createTransform(source, grayFormat | EXTRA_SH(2), target, rgbFormat);
  } else if (const cv::Mat3f colors = convertProbeColors(source, target); !colors.empty()) {
    if (cv::norm(colors, getProbeColors(), cv::NORM_INF) <= kMaxIdentityError) return;
    handle_ = createTransform(source, rgbFormat, target, rgbFormat);
  }
  if (!handle_ && target != ColorSpace::Srgb) {
    handle_ = createTransform(openProfile(getIccProfile(ColorSpace::Srgb)), rgbFormat, target, rgbFormat);
  }
}

void ColorTransform::convertPixels(const cv::Mat& input, cv::Mat& output) const {
  const bool acceptsCmyk = handle_ && cmsGetTransformInputFormat(handle_.get()) == TYPE_CMYK_8_REV;
  // Without a profile, inverted CMY is RGB, and inverted K attenuates it as an alpha channel does.
  const cv::Mat& source = input.channels() == 4 && !acceptsCmyk ? output : input;
  if (&source != &input) blendOverBlack(input, output);
  if (!handle_) return source.copyTo(output);
  for (int y = 0; y < source.rows; ++y) {
    cmsDoTransform(handle_.get(), source.ptr(y), output.ptr(y), source.cols);
  }
}

}  // namespace cyclora

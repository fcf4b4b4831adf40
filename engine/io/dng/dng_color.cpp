#include "io/dng/dng_color.hpp"

#include <algorithm>
#include <cmath>
#include <map>

#include "core/srgb.hpp"

namespace cyclora {
namespace {

const cv::Matx33d kXyzToSrgb(3.24097, -1.53738, -0.49861, -0.96924, 1.87597, 0.04156, 0.05563, -0.20398,
                             1.05697);
const cv::Matx33d kXyzToDisplayP3(2.49350, -0.93138, -0.40271, -0.82949, 1.76266, 0.02362, 0.03585, -0.07617,
                                  0.95688);
const cv::Matx33d kXyzToBradfordCones(0.8951, 0.2664, -0.1614, -0.7502, 1.7135, 0.0367, 0.0389, -0.0685,
                                      1.0296);
const cv::Point2d kD65(0.3127, 0.3290);
constexpr double kD65TemperatureK = 6504;
constexpr int kWhitePointIterationCount = 4;
constexpr double kMaxMultiplier = 32;
constexpr double kMaxMatrixNorm = 100;
constexpr double kMaxBaselineExposureEv = 6;
// The linear value above which highlights are compressed.
constexpr double kShoulderStart = 0.6;

cv::Vec3d convertToXyz(cv::Point2d chromaticity) {
  return cv::Vec3d(chromaticity.x, chromaticity.y, 1 - chromaticity.x - chromaticity.y) / chromaticity.y;
}

// McCamy's approximation.
double estimateTemperatureK(const cv::Vec3d& xyz) {
  const double sum = xyz[0] + xyz[1] + xyz[2];
  const double slope = (xyz[0] / sum - 0.3320) / (0.1858 - xyz[1] / sum);
  return ((449 * slope + 3525) * slope + 6823.3) * slope + 5520.33;
}

double getIlluminantTemperatureK(const TiffDirectory& main, TiffTag tag) {
  // By EXIF LightSource.
  static const std::map<int, double> temperatures = {
      {1, 5500},  {2, 4150},  {3, 2850},  {4, 5500},  {9, 5500},  {10, 6500}, {11, 7500},
      {12, 6400}, {13, 5050}, {14, 4150}, {15, 3525}, {16, 2925}, {17, 2856}, {18, 4874},
      {19, 6774}, {20, 5503}, {22, 7504}, {23, 5003}, {24, 3200}};
  const auto entry = temperatures.find(getInteger(main, tag, 0));
  return entry == temperatures.end() ? kD65TemperatureK : entry->second;
}

cv::Matx33d getMatrix(const TiffDirectory& main, TiffTag tag, const cv::Matx33d& defaultMatrix) {
  const std::vector<double> values = getNumbers(main, tag);
  return values.size() == 9 ? cv::Matx33d(values.data()) : defaultMatrix;
}

cv::Vec3d getVector(const TiffDirectory& main, TiffTag tag, const cv::Vec3d& defaultVector) {
  const std::vector<double> values = getNumbers(main, tag);
  return values.size() == 3 ? cv::Vec3d(values.data()) : defaultVector;
}

// Interpolates the two calibrations by inverse temperature, as the DNG specification prescribes.
cv::Matx33d getXyzToCamera(const TiffDirectory& main, double temperatureK) {
  const cv::Matx33d identity = cv::Matx33d::eye();
  const cv::Matx33d firstMatrix = getMatrix(main, TiffTag::ColorMatrix1, kXyzToSrgb);
  const cv::Matx33d first = getMatrix(main, TiffTag::CameraCalibration1, identity) * firstMatrix;
  const cv::Matx33d second = getMatrix(main, TiffTag::CameraCalibration2, identity) *
                             getMatrix(main, TiffTag::ColorMatrix2, firstMatrix);
  const double firstK = getIlluminantTemperatureK(main, TiffTag::CalibrationIlluminant1);
  const double secondK = getIlluminantTemperatureK(main, TiffTag::CalibrationIlluminant2);
  const double weight =
      firstK == secondK ? 0
                        : std::clamp((1 / temperatureK - 1 / firstK) / (1 / secondK - 1 / firstK), 0.0, 1.0);
  return cv::Matx33d::diag(getVector(main, TiffTag::AnalogBalance, {1, 1, 1})) *
         (first * (1 - weight) + second * weight);
}

cv::Matx33d buildAdaptationToD65(const cv::Vec3d& whiteXyz) {
  const cv::Matx31d scales = (kXyzToBradfordCones * convertToXyz(kD65)).div(kXyzToBradfordCones * whiteXyz);
  return kXyzToBradfordCones.inv() * cv::Matx33d::diag(scales) * kXyzToBradfordCones;
}

}  // namespace

cv::Vec3d getAsShotWhiteBalance(const TiffDirectory& main) {
  const std::vector<double> chromaticity = getNumbers(main, TiffTag::AsShotWhiteXy);
  const cv::Vec3d whiteXyz =
      convertToXyz(chromaticity.size() == 2 ? cv::Point2d(chromaticity[0], chromaticity[1]) : kD65);
  const cv::Vec3d neutral = getVector(main, TiffTag::AsShotNeutral,
                                      getXyzToCamera(main, estimateTemperatureK(whiteXyz)) * whiteXyz);
  const cv::Vec3d multipliers(neutral[1] / neutral[0], 1, neutral[1] / neutral[2]);
  const auto isPlausible = [](double multiplier) {
    return multiplier >= 1 / kMaxMultiplier && multiplier <= kMaxMultiplier;
  };
  return isPlausible(multipliers[0]) && isPlausible(multipliers[2]) ? multipliers : cv::Vec3d(1, 1, 1);
}

cv::Matx33f buildColorMatrix(const TiffDirectory& main, const cv::Vec3d& whiteBalance, ColorSpace target) {
  const cv::Vec3d neutral(1 / whiteBalance[0], 1 / whiteBalance[1], 1 / whiteBalance[2]);
  // The matrix depends on the white point, which in turn is found through the matrix.
  cv::Vec3d whiteXyz = convertToXyz(kD65);
  cv::Matx33d cameraToXyz;
  for (int iteration = 0; iteration < kWhitePointIterationCount; ++iteration) {
    cameraToXyz = getXyzToCamera(main, estimateTemperatureK(whiteXyz)).inv();
    whiteXyz = cameraToXyz * neutral;
  }
  const cv::Matx33d& xyzToTarget = target == ColorSpace::Srgb ? kXyzToSrgb : kXyzToDisplayP3;
  const cv::Matx33d matrix =
      xyzToTarget * buildAdaptationToD65(whiteXyz) * cameraToXyz * cv::Matx33d::diag(neutral);
  // A singular calibration gives NaN.
  return cv::norm(matrix) <= kMaxMatrixNorm ? matrix : cv::Matx33d::eye();
}

std::vector<std::uint16_t> buildToneCurve(const TiffDirectory& main) {
  constexpr int kMaxValue = 65535;
  const double exposureEv = getNumber(main, TiffTag::BaselineExposure).value_or(0) + kRawExposureOffsetEv;
  // A negative exposure would turn clipped highlights grey.
  const double gain = std::exp2(std::clamp(exposureEv, 0.0, kMaxBaselineExposureEv));
  // Maps `gain` to 1, with a slope of 1 where the shoulder starts.
  const double compression = 1 / (1 - kShoulderStart) - 1 / (gain - kShoulderStart);
  std::vector<std::uint16_t> curve(kMaxValue + 1);
  for (int index = 0; index <= kMaxValue; ++index) {
    const double value = gain * index / kMaxValue;
    const double excess = std::max(value - kShoulderStart, 0.0);
    const double linearValue = value - excess + excess / (1 + compression * excess);
    curve[index] = cv::saturate_cast<std::uint16_t>(kMaxValue * encodeSrgb(linearValue));
  }
  return curve;
}

}  // namespace cyclora

#include "io/metadata/camera_settings.hpp"

#include <algorithm>
#include <chrono>
#include <cmath>
#include <cstdio>
#include <map>

namespace cyclora {
namespace {

constexpr int kSweepPanoramaRendering = 6;

struct ValidRange {
  double minimum;
  double maximum;
};

// Cameras write 0, 65535 or a value with the denominator 0 for "unknown".
constexpr ValidRange kFocalLengthMm{0.5, 5000};
constexpr ValidRange kFocalLength35Mm{4, 10'000};
constexpr ValidRange kSensorDiagonalMm{2, 100};
constexpr ValidRange kExposureTimeS{1e-6, 7200};
constexpr ValidRange kFNumber{0.5, 256};
constexpr ValidRange kIso{1, 4e6};
constexpr ValidRange kEvBias{-20, 20};

std::optional<double> filterByRange(std::optional<double> value, ValidRange range) {
  return value && *value >= range.minimum && *value <= range.maximum ? value : std::nullopt;
}

// APEX fields hold a logarithm of the value: value = 2^(exponentScale * field).
std::optional<double> getDirectOrApexValue(const TiffDirectory& photo, TiffTag directTag, TiffTag apexTag,
                                           double exponentScale) {
  if (photo.contains(directTag)) return getNumber(photo, directTag);
  const std::optional<double> apexValue = getNumber(photo, apexTag);
  return apexValue ? std::optional(std::exp2(exponentScale * *apexValue)) : std::nullopt;
}

std::optional<double> measureSensorDiagonalMm(const TiffDirectory& photo, cv::Size storedSize) {
  static const std::map<int, double> millimetresByUnit = {{2, 25.4}, {3, 10}, {4, 1}, {5, 0.001}};
  const auto unit = millimetresByUnit.find(getInteger(photo, TiffTag::FocalPlaneResolutionUnit, 2));
  const double pixelsPerUnit = getNumber(photo, TiffTag::FocalPlaneXResolution).value_or(0);
  if (unit == millimetresByUnit.end() || pixelsPerUnit <= 0) return std::nullopt;

  // The resolution refers to the size that the camera recorded, which a resized file keeps in EXIF.
  cv::Size recordedSize(getInteger(photo, TiffTag::PixelXDimension, 0),
                        getInteger(photo, TiffTag::PixelYDimension, 0));
  if (recordedSize.empty()) recordedSize = storedSize;
  const double diagonalPx = std::hypot(recordedSize.width, recordedSize.height);
  return filterByRange(diagonalPx / pixelsPerUnit * unit->second, kSensorDiagonalMm);
}

std::optional<double> getFocalLength35Mm(const TiffDirectory& photo, std::optional<double> focalLengthMm,
                                         cv::Size storedSize) {
  const auto statedMm = filterByRange(getNumber(photo, TiffTag::FocalLengthIn35MmFilm), kFocalLength35Mm);
  const std::optional<double> sensorDiagonalMm = measureSensorDiagonalMm(photo, storedSize);
  if (statedMm || !focalLengthMm || !sensorDiagonalMm) return statedMm;
  return filterByRange(*focalLengthMm * kFullFrameDiagonalMm / *sensorDiagonalMm, kFocalLength35Mm);
}

// An absent ISO or f-number is taken as constant over a set, where only differences of this value matter.
std::optional<double> calculateExposureEv(const TiffDirectory& photo, std::optional<double> exposureTimeS) {
  if (!exposureTimeS) return std::nullopt;
  const double iso = filterByRange(getNumber(photo, TiffTag::Iso), kIso).value_or(100);
  const double fNumber =
      filterByRange(getDirectOrApexValue(photo, TiffTag::FNumber, TiffTag::ApertureValue, 0.5), kFNumber)
          .value_or(1);
  return std::log2(*exposureTimeS * iso / (fNumber * fNumber));
}

double parseDecimalFraction(const std::string& digits) {
  double fraction = 0;
  double digitWeight = 1;
  for (const char digit : digits) {
    if (digit < '0' || digit > '9') break;
    digitWeight /= 10;
    fraction += (digit - '0') * digitWeight;
  }
  return fraction;
}

std::optional<double> getCaptureTimeS(const TiffDirectory& photo) {
  unsigned year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0;
  const int fieldCount =
      std::sscanf(getText(photo, TiffTag::DateTimeOriginal).c_str(), "%4u%*c%2u%*c%2u%*c%2u:%2u:%2u", &year,
                  &month, &day, &hour, &minute, &second);
  const std::chrono::year_month_day date{std::chrono::year(static_cast<int>(year)), std::chrono::month(month),
                                         std::chrono::day(day)};
  if (fieldCount != 6 || !date.ok() || hour > 23 || minute > 59 || second > 60) return std::nullopt;
  const double dayCount = static_cast<double>(std::chrono::sys_days(date).time_since_epoch().count());
  return ((dayCount * 24 + hour) * 60 + minute) * 60 + second +
         parseDecimalFraction(getText(photo, TiffTag::SubSecTimeOriginal));
}

// The field is specified as ASCII; other bytes need not be valid UTF-8, which JSON requires.
std::string getCameraModel(const TiffDirectory& image) {
  std::string model = getText(image, TiffTag::Model);
  std::erase_if(model, [](unsigned char character) { return character < ' ' || character > '~'; });
  model.erase(model.find_last_not_of(' ') + 1);
  return model;
}

}  // namespace

CameraSettings getCameraSettings(const Exif& exif, cv::Size storedSize) {
  const TiffDirectory& photo = exif.photo;
  CameraSettings settings;
  settings.cameraModel = getCameraModel(exif.image);
  settings.focalLengthMm = filterByRange(getNumber(photo, TiffTag::FocalLength), kFocalLengthMm);
  settings.focalLength35Mm = getFocalLength35Mm(photo, settings.focalLengthMm, storedSize);
  settings.exposureTimeS = filterByRange(
      getDirectOrApexValue(photo, TiffTag::ExposureTime, TiffTag::ShutterSpeedValue, -1), kExposureTimeS);
  settings.exposureEv = calculateExposureEv(photo, settings.exposureTimeS);
  settings.evBias = filterByRange(getNumber(photo, TiffTag::ExposureBiasValue), kEvBias);
  settings.captureTimeS = getCaptureTimeS(photo);
  settings.isSweepPanorama = getNumber(photo, TiffTag::CustomRendered) == kSweepPanoramaRendering;
  return settings;
}

}  // namespace cyclora

#include "simulation/frame_writer.hpp"

#include <array>
#include <cmath>
#include <ctime>

#include "io/image_writer.hpp"
#include "io/metadata/camera_settings.hpp"
#include "simulation/dng_writer.hpp"
#include "simulation/tiff_fields.hpp"

namespace cyclora {
namespace {

constexpr TiffTag kGpsLatitudeRefTag{1};
constexpr TiffTag kGpsLatitudeTag{2};
constexpr TiffTag kGpsLongitudeRefTag{3};
constexpr TiffTag kGpsLongitudeTag{4};

constexpr double kCropFactor = 4;
constexpr double kBaseExposureTimeS = 1.0 / 250;
// 1 June 2026, 10:00.
constexpr std::time_t kFirstCaptureTimeS = 1780308000;

std::string formatCaptureTime(double captureTimeS) {
  const std::time_t time = kFirstCaptureTimeS + cvFloor(captureTimeS);
  std::tm fields{};
  gmtime_r(&time, &fields);
  std::array<char, 32> text{};
  std::strftime(text.data(), text.size(), "%Y:%m:%d %H:%M:%S", &fields);
  return text.data();
}

TiffDirectory buildCameraDirectory(const FrameOptions& options, const FrameMetadata& metadata) {
  const double focalLength35Mm =
      options.focalPx * kFullFrameDiagonalMm / std::hypot(options.size.width, options.size.height);
  const int milliseconds = cvFloor(1000 * (metadata.captureTimeS - std::floor(metadata.captureTimeS)));
  return {
      {TiffTag::ExposureTime, createRationalField({kBaseExposureTimeS * std::exp2(metadata.evBias)})},
      {TiffTag::FNumber, createRationalField({1.8})},
      {TiffTag::Iso, createTiffField(TiffType::Short, {100})},
      {TiffTag::DateTimeOriginal, createTextField(formatCaptureTime(metadata.captureTimeS))},
      {TiffTag::SubSecTimeOriginal, createTextField(cv::format("%03d", milliseconds))},
      {TiffTag::ExposureBiasValue, createRationalField({metadata.evBias}, TiffType::SignedRational)},
      {TiffTag::FocalLength, createRationalField({focalLength35Mm / kCropFactor})},
      {TiffTag::FocalLengthIn35MmFilm, createTiffField(TiffType::Short, {cvRound(focalLength35Mm)})},
  };
}

TiffDirectory buildLocationDirectory() {
  return {{kGpsLatitudeRefTag, createTextField("N")},
          {kGpsLatitudeTag, createRationalField({47, 30, 8})},
          {kGpsLongitudeRefTag, createTextField("E")},
          {kGpsLongitudeTag, createRationalField({19, 2, 5})}};
}

Exif describeFrame(const FrameOptions& options, const FrameMetadata& metadata) {
  Exif exif;
  exif.image[TiffTag::Orientation] = createTiffField(TiffType::Short, {options.orientation});
  if (metadata.hasCameraSettings) {
    exif.image[TiffTag::Make] = createTextField("Cyclora");
    exif.image[TiffTag::Model] = createTextField("Simulated Camera");
    exif.photo = buildCameraDirectory(options, metadata);
  }
  if (metadata.hasLocation) exif.gps = buildLocationDirectory();
  return exif;
}

}  // namespace

Bytes buildFrameExif(const FrameOptions& options, const FrameMetadata& metadata) {
  return serializeExif(describeFrame(options, metadata));
}

std::filesystem::path writeFrame(const std::filesystem::path& path, const ScenePointer& scene,
                                 const FrameOptions& options, const JobContext& context,
                                 const FrameMetadata& metadata) {
  writeImage(path, renderFrame(scene, options, context),
             {.exif = buildFrameExif(options, metadata), .orientation = options.orientation}, context);
  return path;
}

std::filesystem::path writeRawFrame(const std::filesystem::path& path, const ScenePointer& scene,
                                    const FrameOptions& options, const JobContext& context,
                                    const FrameMetadata& metadata) {
  FrameOptions rawOptions = options;
  rawOptions.depth = CV_16U;
  writeDng(path, renderFrame(scene, rawOptions, context), describeFrame(options, metadata),
           options.vignetting);
  return path;
}

}  // namespace cyclora

#include "simulation/frame_writer.hpp"

#include <array>
#include <cmath>
#include <ctime>
#include <fstream>

#include "core/error.hpp"
#include "io/image_writer.hpp"
#include "simulation/dng_encoder.hpp"
#include "simulation/tiff_builder.hpp"

namespace cyclora {
namespace {

enum ExifTag : std::uint16_t {
  GpsLatitudeRef = 1,
  GpsLatitude = 2,
  GpsLongitudeRef = 3,
  GpsLongitude = 4,
  Make = 271,
  Model = 272,
  Orientation = 274,
  ExposureTime = 33434,
  FNumber = 33437,
  ExifPointer = 34665,
  GpsPointer = 34853,
  IsoSpeed = 34855,
  DateTimeOriginal = 36867,
  ExposureBias = 37380,
  FocalLength = 37386,
  SubSecTimeOriginal = 37521,
  FocalLengthIn35MmFilm = 41989,
};

constexpr double kFullFrameDiagonalMm = 43.27;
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

TiffBuilder::Directory buildCameraDirectory(const FrameOptions& options, const FrameMetadata& metadata) {
  const double focalLength35Mm =
      options.focalPx * kFullFrameDiagonalMm / std::hypot(options.size.width, options.size.height);
  const int milliseconds = cvFloor(1000 * (metadata.captureTimeS - std::floor(metadata.captureTimeS)));
  return {
      {ExposureTime, TiffBuilder::createRationals({kBaseExposureTimeS * std::exp2(metadata.evBias)})},
      {FNumber, TiffBuilder::createRationals({1.8})},
      {IsoSpeed, TiffBuilder::createShorts({100})},
      {DateTimeOriginal, TiffBuilder::createText(formatCaptureTime(metadata.captureTimeS))},
      {SubSecTimeOriginal, TiffBuilder::createText(cv::format("%03d", milliseconds))},
      {ExposureBias, TiffBuilder::createSignedRationals({metadata.evBias})},
      {FocalLength, TiffBuilder::createRationals({focalLength35Mm / kCropFactor})},
      {FocalLengthIn35MmFilm, TiffBuilder::createShorts({cvRound(focalLength35Mm)})},
  };
}

TiffBuilder::Directory buildLocationDirectory() {
  return {{GpsLatitudeRef, TiffBuilder::createText("N")},
          {GpsLatitude, TiffBuilder::createRationals({47, 30, 8})},
          {GpsLongitudeRef, TiffBuilder::createText("E")},
          {GpsLongitude, TiffBuilder::createRationals({19, 2, 5})}};
}

// Appends the EXIF and GPS directories, and returns the tags of the first directory.
TiffBuilder::Directory appendMetadata(TiffBuilder& builder, const FrameOptions& options,
                                      const FrameMetadata& metadata) {
  TiffBuilder::Directory tags{{Orientation, TiffBuilder::createShorts({options.orientation})}};
  if (metadata.hasCameraSettings) {
    tags[Make] = TiffBuilder::createText("Cyclora");
    tags[Model] = TiffBuilder::createText("Simulated Camera");
    tags[ExifPointer] =
        TiffBuilder::createLong(builder.appendDirectory(buildCameraDirectory(options, metadata)));
  }
  if (metadata.hasLocation) {
    tags[GpsPointer] = TiffBuilder::createLong(builder.appendDirectory(buildLocationDirectory()));
  }
  return tags;
}

}  // namespace

Bytes buildFrameExif(const FrameOptions& options, const FrameMetadata& metadata) {
  TiffBuilder builder;
  return builder.finish(appendMetadata(builder, options, metadata));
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
  TiffBuilder builder;
  TiffBuilder::Directory tags = appendMetadata(builder, options, metadata);
  tags.merge(appendRawImage(builder, renderFrame(scene, rawOptions, context), options.vignetting));
  const Bytes bytes = builder.finish(tags);

  std::ofstream file(path, std::ios::binary);
  file.write(reinterpret_cast<const char*>(bytes.data()), static_cast<std::streamsize>(bytes.size()));
  if (!file.flush()) throw EngineError(ErrorCode::WriteFailed, "Cannot write " + path.string());
  return path;
}

}  // namespace cyclora

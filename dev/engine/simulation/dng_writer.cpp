#include "simulation/dng_writer.hpp"

#include <array>

#include "core/srgb.hpp"
#include "io/dng/dng_color.hpp"
#include "io/output_file.hpp"
#include "simulation/tiff_fields.hpp"

namespace cyclora {
namespace {

constexpr TiffTag kDngBackwardVersionTag{50707};
constexpr TiffTag kUniqueCameraModelTag{50708};

constexpr int kBlackLevel = 1024;
constexpr int kWhiteLevel = 16383;
constexpr int kPhotometricCfa = 32803;
constexpr int kIlluminantD65 = 21;
// Cancels the brightening that the engine gives every raw image, so that a frame develops unchanged.
constexpr double kBaselineExposureEv = -kRawExposureOffsetEv;
constexpr int kGainMapPointCount = 17;
// The sensor has sRGB's primaries, with these responses to white.
constexpr std::array kNeutral{0.5, 1.0, 0.65};
constexpr std::array kXyzToSrgb{3.2406, -1.5372, -0.4986, -0.9689, 1.8758, 0.0415, 0.0557, -0.2040, 1.0570};

cv::Mat1w createMosaic(const cv::Mat3w& image) {
  std::vector<float> lightByLevel(65536);
  for (int level = 0; level < 65536; ++level)
    lightByLevel[level] = static_cast<float>(decodeSrgb(level / 65535.0));
  cv::Mat1w mosaic(image.size());
  for (int row = 0; row < image.rows; ++row) {
    for (int column = 0; column < image.cols; ++column) {
      const int channel = row % 2 + column % 2;
      const double response = lightByLevel[image(row, column)[channel]] * kNeutral[channel];
      mosaic(row, column) =
          cv::saturate_cast<std::uint16_t>(kBlackLevel + response * (kWhiteLevel - kBlackLevel));
    }
  }
  return mosaic;
}

// Opcode lists are big-endian in any file.
void appendLongs(Bytes& bytes, std::initializer_list<int> values) {
  for (const int value : values) appendUnsigned(bytes, value, 4, ByteOrder::BigEndian);
}

Bytes encodeGainMap(cv::Size size, cv::Point cfaOffset, double vignetting) {
  constexpr double kSpacing = 1.0 / (kGainMapPointCount - 1);
  Bytes bytes;
  // Area (top, left, bottom, right), first plane, plane count, row and column pitch, and point counts.
  appendLongs(bytes, {cfaOffset.y, cfaOffset.x, size.height, size.width, 0, 1, 2, 2, kGainMapPointCount,
                      kGainMapPointCount});
  // Spacing and origin of the points, then the map's plane count.
  for (const double value : {kSpacing, kSpacing, 0.0, 0.0}) appendDouble(bytes, value);
  appendLongs(bytes, {1});
  const cv::Point2d corner(size.width / 2.0, size.height / 2.0);
  for (int row = 0; row < kGainMapPointCount; ++row) {
    for (int column = 0; column < kGainMapPointCount; ++column) {
      const cv::Point2d point = cv::Point2d(column * size.width, row * size.height) * kSpacing - corner;
      appendFloat(bytes, static_cast<float>(1 / (1 - vignetting * point.dot(point) / corner.dot(corner))));
    }
  }
  return bytes;
}

// One GainMap for each of the four positions in the mosaic, as Android's DngCreator writes them.
Bytes encodeOpcodeList(cv::Size size, double vignetting) {
  constexpr int kGainMapOpcodeId = 9;
  constexpr int kOpcodeVersion = 0x01030000;
  constexpr int kOptionalFlag = 1;
  constexpr int kOpcodeCount = 4;
  Bytes bytes;
  appendLongs(bytes, {kOpcodeCount});
  for (int index = 0; index < kOpcodeCount; ++index) {
    const Bytes gainMap = encodeGainMap(size, {index % 2, index / 2}, vignetting);
    appendLongs(bytes, {kGainMapOpcodeId, kOpcodeVersion, kOptionalFlag, static_cast<int>(gainMap.size())});
    appendBytes(bytes, gainMap);
  }
  return bytes;
}

TiffDirectory describeMosaic(const cv::Mat& mosaic, double vignetting) {
  const auto byteCount = static_cast<std::int64_t>(mosaic.total() * mosaic.elemSize());
  std::vector<double> xyzToSensor;
  for (std::size_t index = 0; index < kXyzToSrgb.size(); ++index) {
    xyzToSensor.push_back(kXyzToSrgb[index] * kNeutral[index / 3]);
  }
  return {
      {TiffTag::NewSubfileType, createTiffField(TiffType::Long, {0})},
      {TiffTag::ImageWidth, createTiffField(TiffType::Long, {mosaic.cols})},
      {TiffTag::ImageLength, createTiffField(TiffType::Long, {mosaic.rows})},
      {TiffTag::BitsPerSample, createTiffField(TiffType::Short, {16})},
      {TiffTag::Compression, createTiffField(TiffType::Short, {1})},
      {TiffTag::PhotometricInterpretation, createTiffField(TiffType::Short, {kPhotometricCfa})},
      {TiffTag::StripOffsets, createTiffField(TiffType::Long, {0})},
      {TiffTag::SamplesPerPixel, createTiffField(TiffType::Short, {1})},
      {TiffTag::RowsPerStrip, createTiffField(TiffType::Long, {mosaic.rows})},
      {TiffTag::StripByteCounts, createTiffField(TiffType::Long, {byteCount})},
      {TiffTag::PlanarConfiguration, createTiffField(TiffType::Short, {1})},
      {TiffTag::CfaRepeatPatternDim, createTiffField(TiffType::Short, {2, 2})},
      {TiffTag::CfaPattern, createTiffField(TiffType::Byte, {0, 1, 1, 2})},
      {TiffTag::DngVersion, createTiffField(TiffType::Byte, {1, 4, 0, 0})},
      {kDngBackwardVersionTag, createTiffField(TiffType::Byte, {1, 3, 0, 0})},
      {kUniqueCameraModelTag, createTextField("Cyclora Simulated Camera")},
      {TiffTag::BlackLevel, createTiffField(TiffType::Short, {kBlackLevel})},
      {TiffTag::WhiteLevel, createTiffField(TiffType::Short, {kWhiteLevel})},
      {TiffTag::ColorMatrix1, createRationalField(xyzToSensor, TiffType::SignedRational)},
      {TiffTag::AsShotNeutral, createRationalField({kNeutral.begin(), kNeutral.end()})},
      {TiffTag::BaselineExposure, createRationalField({kBaselineExposureEv}, TiffType::SignedRational)},
      {TiffTag::CalibrationIlluminant1, createTiffField(TiffType::Short, {kIlluminantD65})},
      {TiffTag::OpcodeList2, {TiffType::Undefined, encodeOpcodeList(mosaic.size(), vignetting)}},
  };
}

}  // namespace

void writeDng(const std::filesystem::path& path, const cv::Mat& image, Exif exif, double vignetting) {
  const cv::Mat mosaic = createMosaic(image);
  exif.image.merge(describeMosaic(mosaic, vignetting));
  // The pixels follow the header, whose size does not depend on the value of their offset.
  exif.image[TiffTag::StripOffsets] = createTiffField(TiffType::Long, {std::ssize(serializeExif(exif))});
  OutputFile file(path);
  file.appendBytes(serializeExif(exif));
  file.appendBytes(viewPixelBytes(mosaic));
  file.commit();
}

}  // namespace cyclora

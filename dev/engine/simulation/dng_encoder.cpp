#include "simulation/dng_encoder.hpp"

#include <array>
#include <cstring>

#include "core/srgb.hpp"

namespace cyclora {
namespace {

enum DngTag : std::uint16_t {
  NewSubfileType = 254,
  ImageWidth = 256,
  ImageLength = 257,
  BitsPerSample = 258,
  Compression = 259,
  PhotometricInterpretation = 262,
  StripOffsets = 273,
  SamplesPerPixel = 277,
  RowsPerStrip = 278,
  StripByteCounts = 279,
  PlanarConfiguration = 284,
  CfaRepeatPatternDim = 33421,
  CfaPattern = 33422,
  DngVersion = 50706,
  DngBackwardVersion = 50707,
  UniqueCameraModel = 50708,
  BlackLevel = 50714,
  WhiteLevel = 50717,
  ColorMatrix1 = 50721,
  AsShotNeutral = 50728,
  CalibrationIlluminant1 = 50778,
  OpcodeList2 = 51009,
};

constexpr int kBlackLevel = 1024;
constexpr int kWhiteLevel = 16383;
constexpr int kPhotometricCfa = 32803;
constexpr int kIlluminantD65 = 21;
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

// Opcode lists are big-endian in any file; the development machine is little-endian.
template <typename Value>
void appendBigEndian(Bytes& bytes, std::initializer_list<Value> values) {
  for (const Value value : values) {
    std::array<std::uint8_t, sizeof(Value)> valueBytes{};
    std::memcpy(valueBytes.data(), &value, sizeof(Value));
    bytes.insert(bytes.end(), valueBytes.rbegin(), valueBytes.rend());
  }
}

Bytes encodeGainMap(cv::Size size, cv::Point cfaOffset, double vignetting) {
  constexpr double kSpacing = 1.0 / (kGainMapPointCount - 1);
  Bytes bytes;
  // Area (top, left, bottom, right), first plane, plane count, row and column pitch, and point counts.
  appendBigEndian(bytes, {cfaOffset.y, cfaOffset.x, size.height, size.width, 0, 1, 2, 2, kGainMapPointCount,
                          kGainMapPointCount});
  // Spacing and origin of the points, then the map's plane count.
  appendBigEndian(bytes, {kSpacing, kSpacing, 0.0, 0.0});
  appendBigEndian(bytes, {1});
  const cv::Point2d corner(size.width / 2.0, size.height / 2.0);
  for (int row = 0; row < kGainMapPointCount; ++row) {
    for (int column = 0; column < kGainMapPointCount; ++column) {
      const cv::Point2d point = cv::Point2d(column * size.width, row * size.height) * kSpacing - corner;
      appendBigEndian(bytes,
                      {static_cast<float>(1 / (1 - vignetting * point.dot(point) / corner.dot(corner)))});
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
  appendBigEndian(bytes, {kOpcodeCount});
  for (int index = 0; index < kOpcodeCount; ++index) {
    const Bytes gainMap = encodeGainMap(size, {index % 2, index / 2}, vignetting);
    appendBigEndian(bytes,
                    {kGainMapOpcodeId, kOpcodeVersion, kOptionalFlag, static_cast<int>(gainMap.size())});
    bytes.insert(bytes.end(), gainMap.begin(), gainMap.end());
  }
  return bytes;
}

}  // namespace

TiffBuilder::Directory appendRawImage(TiffBuilder& builder, const cv::Mat& image, double vignetting) {
  const cv::Mat1w mosaic = createMosaic(image);
  const std::size_t byteCount = mosaic.total() * mosaic.elemSize();
  std::vector<double> xyzToSensor;
  for (std::size_t index = 0; index < kXyzToSrgb.size(); ++index) {
    xyzToSensor.push_back(kXyzToSrgb[index] * kNeutral[index / 3]);
  }
  return {
      {NewSubfileType, TiffBuilder::createLong(0)},
      {ImageWidth, TiffBuilder::createLong(mosaic.cols)},
      {ImageLength, TiffBuilder::createLong(mosaic.rows)},
      {BitsPerSample, TiffBuilder::createShorts({16})},
      {Compression, TiffBuilder::createShorts({1})},
      {PhotometricInterpretation, TiffBuilder::createShorts({kPhotometricCfa})},
      {StripOffsets, TiffBuilder::createLong(builder.appendData(mosaic.data, byteCount))},
      {SamplesPerPixel, TiffBuilder::createShorts({1})},
      {RowsPerStrip, TiffBuilder::createLong(mosaic.rows)},
      {StripByteCounts, TiffBuilder::createLong(byteCount)},
      {PlanarConfiguration, TiffBuilder::createShorts({1})},
      {CfaRepeatPatternDim, TiffBuilder::createShorts({2, 2})},
      {CfaPattern, TiffBuilder::createBytes({0, 1, 1, 2})},
      {DngVersion, TiffBuilder::createBytes({1, 4, 0, 0})},
      {DngBackwardVersion, TiffBuilder::createBytes({1, 3, 0, 0})},
      {UniqueCameraModel, TiffBuilder::createText("Cyclora Simulated Camera")},
      {BlackLevel, TiffBuilder::createShorts({kBlackLevel})},
      {WhiteLevel, TiffBuilder::createShorts({kWhiteLevel})},
      {ColorMatrix1, TiffBuilder::createSignedRationals(xyzToSensor)},
      {AsShotNeutral, TiffBuilder::createRationals({kNeutral.begin(), kNeutral.end()})},
      {CalibrationIlluminant1, TiffBuilder::createShorts({kIlluminantD65})},
      {OpcodeList2, TiffBuilder::createOpaque(encodeOpcodeList(mosaic.size(), vignetting))},
  };
}

}  // namespace cyclora

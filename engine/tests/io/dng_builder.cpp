#include "tests/io/dng_builder.hpp"

#include <bit>

#include "core/srgb.hpp"
#include "io/dng/dng_color.hpp"
#include "io/dng/dng_image.hpp"
#include "io/metadata/exif.hpp"
#include "simulation/tiff_fields.hpp"

namespace cyclora {
namespace {

constexpr int kDataOffset = 4096;

// Packs from the most significant bit, and pads the last byte with ones.
Bytes packBits(const std::vector<std::pair<unsigned, int>>& valuesAndBitCounts) {
  Bytes bytes;
  int bitIndex = 0;
  for (const auto& [value, bitCount] : valuesAndBitCounts) {
    for (int shift = bitCount - 1; shift >= 0; --shift, ++bitIndex) {
      if (bitIndex % 8 == 0) bytes.push_back(0xff);
      if ((value >> shift & 1) == 0) bytes.back() ^= 0x80 >> bitIndex % 8;
    }
  }
  return bytes;
}

Bytes encodeUncompressed(const cv::Mat1w& samples, const DngLayout& layout) {
  Bytes bytes;
  for (int y = 0; y < samples.rows; ++y) {
    std::vector<std::pair<unsigned, int>> row;
    for (const std::uint16_t sample : samples.row(y)) row.emplace_back(sample, layout.bitsPerSample);
    if (layout.bitsPerSample != 16) {
      appendBytes(bytes, packBits(row));
    } else {
      for (const auto& [sample, bitCount] : row) appendUnsigned(bytes, sample, 2, layout.order);
    }
  }
  return bytes;
}

void appendSegment(Bytes& jpeg, std::uint8_t markerCode, const Bytes& content) {
  appendUnsigned(jpeg, 0xff00 | markerCode, 2);
  appendUnsigned(jpeg, content.size() + 2, 2);
  appendBytes(jpeg, content);
}

// The header of ITU-T T.81 lossless mode with predictor 1, in which a difference's length has a 5-bit code.
Bytes buildLosslessHeader(cv::Size size, int componentCount) {
  Bytes table = {0, 0, 0, 0, 0, 17, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0};
  for (int length = 0; length <= 16; ++length) table.push_back(length);
  Bytes frame = {16};
  appendUnsigned(frame, size.height << 16 | size.width, 4);
  frame.push_back(componentCount);
  Bytes scan = {frame.back()};
  for (int component = 0; component < componentCount; ++component) {
    appendUnsigned(frame, component << 16 | 0x1100, 3);
    appendUnsigned(scan, component << 8, 2);
  }
  appendUnsigned(scan, 0x010000, 3);
  Bytes jpeg = {0xff, 0xd8};
  appendSegment(jpeg, 0xc3, frame);
  appendSegment(jpeg, 0xc4, table);
  appendSegment(jpeg, 0xda, scan);
  return jpeg;
}

Bytes encodeLosslessJpeg(const cv::Mat1w& samples, int componentCount) {
  std::vector<std::pair<unsigned, int>> codes;
  for (int y = 0; y < samples.rows; ++y) {
    for (int x = 0; x < samples.cols; ++x) {
      const int prediction = x >= componentCount ? samples(y, x - componentCount)
                             : y > 0             ? samples(y - 1, x)
                                                 : 1 << 15;
      const int difference = static_cast<std::int16_t>(samples(y, x) - prediction);
      const int length = 32 - std::countl_zero(static_cast<std::uint32_t>(std::abs(difference)));
      codes.emplace_back(length, 5);
      codes.emplace_back(difference < 0 ? difference - 1 : difference, length % 16);
    }
  }
  Bytes jpeg = buildLosslessHeader({samples.cols / componentCount, samples.rows}, componentCount);
  for (const std::uint8_t byte : packBits(codes)) {
    appendUnsigned(jpeg, byte == 0xff ? 0xff00 : byte, byte == 0xff ? 2 : 1);
  }
  appendUnsigned(jpeg, 0xffd9, 2);
  return jpeg;
}

// Returns the data, and adds the fields that locate it.
Bytes encodeTiles(const cv::Mat& samples, const DngLayout& layout, TiffDirectory& fields) {
  const bool isTiled = !layout.tileSize.empty();
  const cv::Size tileSize = isTiled ? layout.tileSize : samples.size();
  cv::Mat paddedSamples;
  cv::copyMakeBorder(samples, paddedSamples, 0, tileSize.height, 0, tileSize.width, cv::BORDER_CONSTANT);
  Bytes data;
  std::vector<std::int64_t> offsets, byteCounts;
  for (int y = 0; y < samples.rows; y += tileSize.height) {
    for (int x = 0; x < samples.cols; x += tileSize.width) {
      const cv::Mat1w tile = paddedSamples(cv::Rect({x, y}, tileSize)).clone().reshape(1);
      // As in files from Adobe and Apple, a mosaic is coded as two components of half the width.
      const Bytes bytes = layout.isLosslessJpeg ? encodeLosslessJpeg(tile, std::max(samples.channels(), 2))
                                                : encodeUncompressed(tile, layout);
      offsets.push_back(kDataOffset + std::ssize(data));
      byteCounts.push_back(std::ssize(bytes));
      appendBytes(data, bytes);
    }
  }
  fields.emplace(isTiled ? TiffTag::TileOffsets : TiffTag::StripOffsets,
                 createTiffField(TiffType::Long, offsets));
  fields.emplace(isTiled ? TiffTag::TileByteCounts : TiffTag::StripByteCounts,
                 createTiffField(TiffType::Long, byteCounts));
  if (isTiled) {
    fields.emplace(TiffTag::TileWidth, createTiffField(TiffType::Long, {tileSize.width}));
    fields.emplace(TiffTag::TileLength, createTiffField(TiffType::Long, {tileSize.height}));
  }
  return data;
}

TiffField buildOpcodeList(int id, const Bytes& parameters) {
  TiffField field;
  for (const int value : {1, id, 0x01030000, 0, static_cast<int>(parameters.size())}) {
    appendUnsigned(field.value, value, 4);
  }
  appendBytes(field.value, parameters);
  return field;
}

}  // namespace

Bytes buildDng(const cv::Mat& samples, TiffDirectory fields, const DngLayout& layout) {
  const auto createLong = [](int value) { return createTiffField(TiffType::Long, {value}); };
  fields.insert({
      {TiffTag::DngVersion, createTiffField(TiffType::Byte, {1, 4, 0, 0})},
      {TiffTag::ImageWidth, createLong(samples.cols)},
      {TiffTag::ImageLength, createLong(samples.rows)},
      {TiffTag::BitsPerSample,
       createTiffField(TiffType::Short, std::vector<std::int64_t>(samples.channels(), layout.bitsPerSample))},
      {TiffTag::SamplesPerPixel, createLong(samples.channels())},
      {TiffTag::Compression, createLong(layout.isLosslessJpeg ? kDngLosslessJpeg : kDngUncompressed)},
      {TiffTag::PhotometricInterpretation, createLong(samples.channels() == 1 ? 32803 : 34892)},
      {TiffTag::BaselineExposure, createRationalField({-kRawExposureOffsetEv}, TiffType::SignedRational)},
  });
  if (samples.channels() == 1) {
    fields.emplace(TiffTag::CfaRepeatPatternDim, createTiffField(TiffType::Short, {2, 2}));
    fields.emplace(TiffTag::CfaPattern, createTiffField(TiffType::Byte, {0, 1, 1, 2}));
  }
  const Bytes data = encodeTiles(samples, layout, fields);
  Bytes file = serializeExif({.header = {.order = layout.order}, .image = fields});
  file.resize(kDataOffset);
  appendBytes(file, data);
  return file;
}

cv::Mat3w convertToLinear(const cv::Mat3b& image) {
  cv::Mat1w table(1, 256);
  for (int level = 0; level < 256; ++level) table(level) = cvRound(65535 * decodeSrgb(level / 255.0));
  cv::Mat3w linearImage;
  cv::LUT(image, table, linearImage);
  return linearImage;
}

cv::Mat1w sampleMosaic(const cv::Mat3w& image, const std::vector<std::int64_t>& pattern) {
  cv::Mat1w mosaic(image.size());
  for (int y = 0; y < image.rows; ++y) {
    for (int x = 0; x < image.cols; ++x) {
      mosaic(y, x) = image(y, x)[static_cast<int>(pattern[y % 2 * 2 + x % 2])];
    }
  }
  return mosaic;
}

TiffField buildGainRamp(float leftGain, float rightGain, cv::Point site, int pitch) {
  Bytes parameters;
  // The area, the first plane and plane count, the pitches, and 1 x 2 nodes.
  for (const int value : {site.y, site.x, 1 << 16, 1 << 16, 0, 3, pitch, pitch, 1, 2}) {
    appendUnsigned(parameters, value, 4);
  }
  // The spacing and origin, then one table.
  for (const double value : {1.0, 1.0, 0.0, 0.0}) appendDouble(parameters, value);
  appendUnsigned(parameters, 1, 4);
  for (const float gain : {leftGain, rightGain}) appendFloat(parameters, gain);
  return buildOpcodeList(9, parameters);
}

TiffField buildRadialVignette(double coefficient) {
  Bytes parameters;
  for (const double value : {coefficient, 0.0, 0.0, 0.0, 0.0, 0.5, 0.5}) appendDouble(parameters, value);
  return buildOpcodeList(3, parameters);
}

}  // namespace cyclora

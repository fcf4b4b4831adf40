#include "io/dng/dng_opcodes.hpp"

#include <algorithm>
#include <cmath>

#include "core/error.hpp"

namespace cyclora {
namespace {

constexpr std::uint64_t kFixVignetteRadialId = 3;
constexpr std::uint64_t kGainMapId = 9;
constexpr std::size_t kMaxCorrectionCount = 16;
constexpr std::uint64_t kMaxPlaneCount = 4;
constexpr double kMaxGain = 64;
constexpr double kMaxParameter = 1e6;

void checkOpcode(bool isValid, const char* message) {
  if (!isValid) throw EngineError(ErrorCode::DamagedFile, std::string("DNG opcode ") + message);
}

double readParameter(ByteReader& reader) {
  const double value = reader.readDouble();
  checkOpcode(std::abs(value) <= kMaxParameter, "parameter is out of range");
  return value;
}

// Opcodes store the vertical coordinate first.
cv::Point2d readIntegerPair(ByteReader& reader) {
  const auto y = static_cast<double>(reader.readUnsigned(4));
  return {static_cast<double>(reader.readUnsigned(4)), y};
}

cv::Point2d readParameterPair(ByteReader& reader) {
  const double y = readParameter(reader);
  return {readParameter(reader), y};
}

GainMap readGainMap(ByteReader reader) {
  GainMap map;
  map.offset = readIntegerPair(reader);
  // The end of the area; lens shading covers the whole image.
  readIntegerPair(reader);
  map.planes.start = static_cast<int>(std::min(reader.readUnsigned(4), kMaxPlaneCount));
  map.planes.end = map.planes.start + static_cast<int>(std::min(reader.readUnsigned(4), kMaxPlaneCount));
  map.pitch = readIntegerPair(reader);
  const cv::Point2d nodeCount = readIntegerPair(reader);
  map.spacing = readParameterPair(reader);
  map.origin = readParameterPair(reader);
  const std::uint64_t tableCount = reader.readUnsigned(4);
  const double valueCount = nodeCount.x * nodeCount.y * static_cast<double>(tableCount);
  checkOpcode(tableCount <= kMaxPlaneCount && valueCount >= 1 &&
                  valueCount * sizeof(float) <= static_cast<double>(reader.getRemainingBytes().size()),
              "gain map has an invalid size");

  cv::Mat interleavedGains(cv::Size(cv::Point(nodeCount)), CV_32FC(static_cast<int>(tableCount)));
  for (float& gain : std::span(interleavedGains.ptr<float>(), static_cast<std::size_t>(valueCount))) {
    gain = reader.readFloat();
    checkOpcode(gain >= 0 && gain <= kMaxGain, "gain is out of range");
  }
  cv::split(interleavedGains, map.gains);
  return map;
}

RadialVignette readRadialVignette(ByteReader reader) {
  RadialVignette vignette;
  for (double& coefficient : vignette.coefficients) coefficient = readParameter(reader);
  vignette.center.x = readParameter(reader);
  vignette.center.y = readParameter(reader);
  return vignette;
}

bool matchesParity(double origin, double pitch, int coordinate) {
  return pitch != 2 || static_cast<std::int64_t>(origin) % 2 == coordinate % 2;
}

double getNodeCoordinate(double share, double origin, double spacing, int nodeCount) {
  return spacing > 0 ? std::clamp((share - origin) / spacing, 0.0, nodeCount - 1.0) : 0;
}

double interpolateGain(const GainMap& map, cv::Point2d share, int plane) {
  const cv::Mat1f& gains = map.gains[std::min<std::size_t>(plane - map.planes.start, map.gains.size() - 1)];
  const double x = getNodeCoordinate(share.x, map.origin.x, map.spacing.x, gains.cols);
  const double y = getNodeCoordinate(share.y, map.origin.y, map.spacing.y, gains.rows);
  const int left = static_cast<int>(x);
  const int top = static_cast<int>(y);
  const auto interpolateRow = [&](int row) {
    return std::lerp(gains(row, left), gains(row, std::min(left + 1, gains.cols - 1)),
                     static_cast<float>(x - left));
  };
  return std::lerp(interpolateRow(top), interpolateRow(std::min(top + 1, gains.rows - 1)),
                   static_cast<float>(y - top));
}

double evaluateVignette(const RadialVignette& vignette, cv::Size2d size, cv::Point2d position) {
  const cv::Point2d center(vignette.center.x * size.width, vignette.center.y * size.height);
  const cv::Point2d farthestCorner(std::max(center.x, size.width - center.x),
                                   std::max(center.y, size.height - center.y));
  const double squaredRadius =
      (position - center).dot(position - center) / farthestCorner.dot(farthestCorner);
  double gain = 1;
  double power = 1;
  for (const double coefficient : vignette.coefficients) {
    power *= squaredRadius;
    gain += coefficient * power;
  }
  return gain;
}

}  // namespace

LensShading parseLensShading(ByteSpan opcodeList) {
  LensShading shading;
  if (opcodeList.empty()) return shading;
  ByteReader reader(opcodeList);
  for (std::uint64_t remainingCount = reader.readUnsigned(4); remainingCount > 0; --remainingCount) {
    const std::uint64_t id = reader.readUnsigned(4);
    // The version and the flags.
    reader.readBytes(8);
    const ByteReader parameters(reader.readBytes(reader.readUnsigned(4)));
    if (id == kGainMapId) shading.gainMaps.push_back(readGainMap(parameters));
    if (id == kFixVignetteRadialId) shading.vignettes.push_back(readRadialVignette(parameters));
    checkOpcode(shading.gainMaps.size() + shading.vignettes.size() <= kMaxCorrectionCount,
                "list is too long");
  }
  return shading;
}

float evaluateGain(const LensShading& shading, cv::Size activeSize, cv::Point2d position, cv::Point site,
                   int plane) {
  const cv::Point2d pixelCenter = position + cv::Point2d(0.5, 0.5);
  const cv::Point2d share(pixelCenter.x / activeSize.width, pixelCenter.y / activeSize.height);
  double gain = 1;
  for (const GainMap& map : shading.gainMaps) {
    if (plane >= map.planes.start && plane < map.planes.end &&
        matchesParity(map.offset.x, map.pitch.x, site.x) &&
        matchesParity(map.offset.y, map.pitch.y, site.y)) {
      gain *= interpolateGain(map, share, plane);
    }
  }
  for (const RadialVignette& vignette : shading.vignettes) {
    gain *= evaluateVignette(vignette, activeSize, pixelCenter);
  }
  return static_cast<float>(std::clamp(gain, 0.0, kMaxGain));
}

}  // namespace cyclora

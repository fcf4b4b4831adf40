#include "io/dng/dng_image.hpp"

#include <algorithm>
#include <cmath>
#include <set>

#include "core/error.hpp"
#include "io/image_limits.hpp"

namespace cyclora {
namespace {

constexpr int kMosaicPhotometric = 32803;
constexpr int kLinearPhotometric = 34892;
constexpr double kMaxSampleValue = 65535;

TiffDirectory findRawDirectory(const ByteSource& file, const TiffHeader& header, const TiffDirectory& main) {
  std::vector<TiffDirectory> directories = readChildDirectories(file, header, main, TiffTag::SubDirectories);
  directories.insert(directories.begin(), main);
  for (const TiffDirectory& directory : directories) {
    const int photometric = getInteger(directory, TiffTag::PhotometricInterpretation, 0);
    const bool isRaw = photometric == kMosaicPhotometric || photometric == kLinearPhotometric;
    if (isRaw && getInteger(directory, TiffTag::NewSubfileType, 0) == 0) return directory;
  }
  throw EngineError(ErrorCode::DamagedFile, "DNG has no raw image");
}

// Returns `area` limited to `bounds`, or `bounds` if they do not intersect.
cv::Rect limitArea(const cv::Rect2d& area, const cv::Rect& bounds) {
  const cv::Rect limitedArea = cv::Rect(area & cv::Rect2d(bounds)) & bounds;
  return limitedArea.empty() ? bounds : limitedArea;
}

cv::Rect getActiveArea(const TiffDirectory& raw, cv::Size rawSize) {
  const std::vector<double> edges = getNumbers(raw, TiffTag::ActiveArea);
  if (edges.size() != 4) return {{}, rawSize};
  return limitArea({edges[1], edges[0], edges[3] - edges[1], edges[2] - edges[0]}, {{}, rawSize});
}

cv::Rect getDefaultCrop(const TiffDirectory& raw, const cv::Rect& activeArea) {
  const std::vector<double> origin = getNumbers(raw, TiffTag::DefaultCropOrigin);
  const std::vector<double> size = getNumbers(raw, TiffTag::DefaultCropSize);
  if (origin.size() != 2 || size.size() != 2) return activeArea;
  return limitArea({activeArea.x + origin[0], activeArea.y + origin[1], size[0], size[1]}, activeArea);
}

// `position` is relative to the active area.
RawChannel createChannel(const DngImage& image, cv::Point position, int plane) {
  // LibRaw expands lossy samples to the linear 16-bit range.
  if (image.compression == kDngLossyJpeg) return {.whiteLevel = kMaxSampleValue};

  const std::vector<double> period = getNumbers(image.raw, TiffTag::BlackLevelRepeatDim);
  const bool hasPeriod = period.size() == 2 && period[0] >= 1 && period[1] >= 1;
  const double siteIndex =
      hasPeriod ? std::fmod(position.y, period[0]) * period[1] + std::fmod(position.x, period[1]) : 0;
  const auto getLevel = [&](TiffTag tag, double index, double defaultLevel) {
    const std::vector<double> levels = getNumbers(image.raw, tag);
    if (levels.empty()) return static_cast<float>(defaultLevel);
    const double level =
        levels[index < static_cast<double>(levels.size()) ? static_cast<std::size_t>(index) : 0];
    return static_cast<float>(std::clamp(level, 0.0, kMaxSampleValue));
  };
  const RawChannel channel{
      .blackLevel = getLevel(TiffTag::BlackLevel, siteIndex * image.samplesPerPixel + plane, 0),
      .whiteLevel = getLevel(TiffTag::WhiteLevel, plane, std::exp2(image.bitsPerSample) - 1)};
  if (channel.whiteLevel < channel.blackLevel + 1) {
    throw EngineError(ErrorCode::DamagedFile, "DNG white level does not exceed its black level");
  }
  return channel;
}

bool hasSupportedSamples(const DngImage& image) {
  const bool isSupportedCompression = image.compression == kDngUncompressed ||
                                      image.compression == kDngLosslessJpeg ||
                                      (image.compression == kDngLossyJpeg && image.samplesPerPixel == 3);
  return isSupportedCompression &&
         getInteger(image.raw, TiffTag::TileWidth, kMinTileSidePx) >= kMinTileSidePx &&
         image.bitsPerSample >= 8 && image.bitsPerSample <= 16 &&
         getInteger(image.raw, TiffTag::SampleFormat, 1) == 1 &&
         (image.samplesPerPixel == 1 || getInteger(image.raw, TiffTag::PlanarConfiguration, 1) == 1);
}

std::vector<RawChannel> listChannels(const DngImage& image) {
  static const std::set<std::vector<double>> bayerPatterns = {
      {0, 1, 1, 2}, {2, 1, 1, 0}, {1, 0, 2, 1}, {1, 2, 0, 1}};
  std::vector<RawChannel> channels;
  if (!hasSupportedSamples(image)) return channels;
  const std::vector<double> pattern = getNumbers(image.raw, TiffTag::CfaPattern);
  if (image.samplesPerPixel == 3) {
    for (int plane = 0; plane < 3; ++plane)
      channels.emplace_back(createChannel(image, {}, plane)).color = plane;
  } else if (image.samplesPerPixel == 1 && bayerPatterns.contains(pattern)) {
    for (const cv::Point site : {cv::Point(0, 0), cv::Point(1, 0), cv::Point(0, 1), cv::Point(1, 1)}) {
      const cv::Point position = image.crop.tl() - image.activeArea.tl() + site;
      RawChannel& channel = channels.emplace_back(createChannel(image, position, 0));
      channel.color = static_cast<int>(pattern[position.y % 2 * 2 + position.x % 2]);
      channel.site = site;
    }
  }
  return channels;
}

}  // namespace

DngImage readDngImage(const ByteSource& file) {
  const TiffHeader header = readTiffHeader(file);
  DngImage image{.byteOrder = header.order,
                 .main = readTiffDirectory(file, header, header.firstDirectoryOffset)};
  image.raw = findRawDirectory(file, header, image.main);
  image.rawSize = getImageSize(image.raw);
  checkFrameSize(image.rawSize);
  image.activeArea = getActiveArea(image.raw, image.rawSize);
  image.crop = getDefaultCrop(image.raw, image.activeArea);
  image.compression = getInteger(image.raw, TiffTag::Compression, kDngUncompressed);
  image.bitsPerSample = getInteger(image.raw, TiffTag::BitsPerSample, 0);
  image.samplesPerPixel = getInteger(image.raw, TiffTag::SamplesPerPixel, 1);
  image.channels = listChannels(image);
  return image;
}

}  // namespace cyclora

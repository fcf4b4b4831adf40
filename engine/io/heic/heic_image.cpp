#include "io/heic/heic_image.hpp"

#include <algorithm>
#include <array>
#include <cmath>
#include <utility>

#include "core/error.hpp"
#include "io/color_profile.hpp"
#include "io/image_limits.hpp"

namespace cyclora {
namespace {

// Code points of ITU-T H.273.
constexpr int kSrgbPrimaries = 1;
constexpr int kRec2020Primaries = 9;
constexpr int kDisplayP3Primaries = 12;
constexpr int kSrgbTransfer = 13;

// The index is the count of anticlockwise quarter turns, plus 4 if left and right are then exchanged.
constexpr std::array kOrientations = {1, 8, 3, 6, 2, 7, 4, 5};
constexpr int kLeftRightMirror = 1;

// Returns the content after `prefix` of the first matching property; empty if there is none.
ByteSpan findProperty(const HeifItem& item, std::string_view type, std::string_view prefix = "") {
  for (const auto& property : item.properties) {
    if (property->type == type && viewAsText(property->content).starts_with(prefix)) {
      return ByteSpan(property->content).subspan(prefix.size());
    }
  }
  return {};
}

void addProperty(HeifItem& item, std::string type, Bytes content) {
  item.properties.push_back(
      std::make_shared<HeifProperty>(HeifProperty{std::move(type), std::move(content)}));
}

cv::Size readSize(ByteReader& reader, int fieldSize) {
  const auto width = static_cast<double>(reader.readUnsigned(fieldSize));
  return createImageSize(width, static_cast<double>(reader.readUnsigned(fieldSize)));
}

cv::Size getTileSize(const HeifItem& tile) {
  if (tile.type != "hvc1") throw EngineError(ErrorCode::UnsupportedFormat, "HEIF image is not coded as HEVC");
  ByteReader reader(findProperty(tile, "ispe"));
  reader.readBytes(4);
  return readSize(reader, 4);
}

// The clean aperture is a size and an offset from the centre, as four fractions.
cv::Rect getCleanAperture(const HeifItem& item, cv::Size size) {
  ByteReader reader(findProperty(item, "clap"));
  if (reader.getRemainingBytes().empty()) return {{}, size};
  std::array<double, 4> values{};
  for (double& value : values) {
    const double numerator = static_cast<std::int32_t>(reader.readUnsigned(4));
    value = numerator / std::max(static_cast<double>(reader.readUnsigned(4)), 1.0);
  }
  const auto [width, height, offsetX, offsetY] = values;
  const cv::Size cropSize =
      createImageSize(std::min<double>(width, size.width), std::min<double>(height, size.height));
  const auto getStart = [](double offset, double marginPx) {
    return static_cast<int>(std::clamp(marginPx / 2 + offset, 0.0, marginPx));
  };
  return {{getStart(offsetX, size.width - cropSize.width), getStart(offsetY, size.height - cropSize.height)},
          cropSize};
}

HeicGrid readGridItem(const ByteSource& file, const HeifContainer& container, const HeifItem& item) {
  const Bytes data = readItemData(file, item);
  ByteReader reader(data);
  const bool hasWideSize = reader.readUnsigned(2) & 1;
  const int rowCount = reader.readBytes(1)[0] + 1;
  HeicGrid grid{.columnCount = reader.readBytes(1)[0] + 1};
  grid.size = readSize(reader, hasWideSize ? 4 : 2);
  if (item.references.contains("dimg")) grid.tileIds = item.references.at("dimg");
  if (std::ssize(grid.tileIds) != rowCount * grid.columnCount) {
    throw EngineError(ErrorCode::DamagedFile,
                      "HEIF grid has " + std::to_string(grid.tileIds.size()) + " tiles");
  }
  grid.tileSize = getTileSize(getItem(container, grid.tileIds.front()));
  if (grid.tileSize.width * grid.columnCount < grid.size.width ||
      grid.tileSize.height * rowCount < grid.size.height) {
    throw EngineError(ErrorCode::DamagedFile, "HEIF tiles do not cover the grid");
  }
  return grid;
}

}  // namespace

const HeifItem& getItem(const HeifContainer& container, HeifItemId id) {
  const auto entry = container.items.find(id);
  if (entry == container.items.end()) {
    throw EngineError(ErrorCode::DamagedFile, "HEIF item " + std::to_string(id) + " is missing");
  }
  return entry->second;
}

HeicGrid readHeicGrid(const ByteSource& file, const HeifContainer& container) {
  const HeifItem& item = getItem(container, container.primaryItemId);
  HeicGrid grid = item.type == "grid" ? readGridItem(file, container, item)
                                      : HeicGrid{.size = getTileSize(item),
                                                 .tileSize = getTileSize(item),
                                                 .tileIds = {container.primaryItemId}};
  checkFrameSize(grid.tileSize);
  grid.crop = getCleanAperture(item, grid.size);
  return grid;
}

int getItemOrientation(const HeifItem& item) {
  int quarterTurnCount = 0;
  bool isMirrored = false;
  for (const auto& property : item.properties) {
    if (property->content.empty()) continue;
    const int value = property->content.front();
    // Mirroring reverses the direction of later turns.
    if (property->type == "irot") quarterTurnCount += isMirrored ? 4 - value % 4 : value % 4;
    if (property->type == "imir") {
      isMirrored = !isMirrored;
      if (value % 2 != kLeftRightMirror) quarterTurnCount += 2;
    }
  }
  return kOrientations[quarterTurnCount % 4 + (isMirrored ? 4 : 0)];
}

void addOrientation(HeifItem& item, int orientation) {
  const auto index =
      std::find(kOrientations.begin(), kOrientations.end(), orientation) - kOrientations.begin();
  if (index % 4 != 0) addProperty(item, "irot", {static_cast<std::uint8_t>(index % 4)});
  if (index >= 4) addProperty(item, "imir", {kLeftRightMirror});
}

Bytes getItemProfile(const HeifItem& item) {
  for (const std::string_view kind : {"prof", "rICC"}) {
    const ByteSpan profile = findProperty(item, "colr", kind);
    if (!profile.empty()) return {profile.begin(), profile.end()};
  }
  const ByteSpan codePoints = findProperty(item, "colr", "nclx");
  const std::uint64_t primaries =
      codePoints.empty() ? kSrgbPrimaries : ByteReader(codePoints).readUnsigned(2);
  if (primaries == kDisplayP3Primaries) return getIccProfile(ColorSpace::DisplayP3);
  return primaries == kRec2020Primaries ? getRec2020Profile() : Bytes{};
}

void addProfile(HeifItem& item, ByteSpan iccProfile) {
  Bytes content;
  appendText(content, "prof");
  appendBytes(content, iccProfile);
  addProperty(item, "colr", std::move(content));
}

HeifItem copyCodedImage(const HeifContainer& container, HeifItemId tileId, ColorSpace colorSpace) {
  const HeifItem& tile = getItem(container, tileId);
  HeifItem copy{.type = tile.type, .isHidden = true};
  for (const char* type : {"hvcC", "ispe", "pixi"}) {
    const ByteSpan content = findProperty(tile, type);
    if (!content.empty()) addProperty(copy, type, {content.begin(), content.end()});
  }
  ByteSpan codePoints = findProperty(tile, "colr", "nclx");
  if (codePoints.empty()) {
    codePoints = findProperty(getItem(container, container.primaryItemId), "colr", "nclx");
  }
  if (codePoints.empty()) return copy;

  // The matrix and the range, which follow the primaries and the transfer function, describe the coding.
  ByteReader reader(codePoints);
  reader.readBytes(4);
  Bytes content;
  appendText(content, "nclx");
  appendUnsigned(content, colorSpace == ColorSpace::Srgb ? kSrgbPrimaries : kDisplayP3Primaries, 2);
  appendUnsigned(content, kSrgbTransfer, 2);
  appendBytes(content, reader.getRemainingBytes());
  addProperty(copy, "colr", std::move(content));
  return copy;
}

HeifItem createGridItem(cv::Size size, std::vector<HeifItemId> tileIds) {
  HeifItem item{.type = "grid", .references = {{"dimg", std::move(tileIds)}}};
  Bytes spatialExtent(4);
  appendUnsigned(spatialExtent, size.width, 4);
  appendUnsigned(spatialExtent, size.height, 4);
  addProperty(item, "ispe", std::move(spatialExtent));
  // The version and flags, then three channels of 8 bits.
  addProperty(item, "pixi", {0, 0, 0, 0, 3, 8, 8, 8});
  return item;
}

Bytes serializeGrid(cv::Size size, cv::Size tileSize) {
  Bytes data(2);
  appendUnsigned(data, divideRoundingUp(size.height, tileSize.height) - 1, 1);
  appendUnsigned(data, divideRoundingUp(size.width, tileSize.width) - 1, 1);
  appendUnsigned(data, size.width, 2);
  appendUnsigned(data, size.height, 2);
  return data;
}

}  // namespace cyclora

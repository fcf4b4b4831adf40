// The system's decoder gets a few tiles at a time as a file of their own, without rotation or profile.
// This bounds its memory, and makes orientation and colour the same on every platform.
#include <algorithm>
#include <utility>

#include "core/error.hpp"
#include "core/parallel.hpp"
#include "io/heic/heic_format.hpp"
#include "io/heic/heic_image.hpp"
#include "io/image_limits.hpp"
#include "io/row_readers.hpp"
#include "io/system_codecs.hpp"

namespace cyclora {
namespace {

constexpr int kMaxFileTypeByteCount = 256;
// Starting a phone's decoder costs more than decoding one tile.
constexpr int kMaxRunWidthPx = 4096;
// RGB in the reader, and the system decoder's own copies.
constexpr int kTileRowBytesPerPixel = 12;

// Returns the data of the first item of this kind that describes the primary image or the whole file.
Bytes readMetadataItem(const ByteSource& file, const HeifContainer& container, std::string_view type,
                       std::string_view contentType) {
  for (const auto& [id, item] : container.items) {
    if (item.type != type || item.contentType != contentType) continue;
    const auto targets = item.references.find("cdsc");
    if (targets == item.references.end() ||
        std::count(targets->second.begin(), targets->second.end(), container.primaryItemId) > 0) {
      return readItemData(file, item);
    }
  }
  return {};
}

// The item starts with the offset of the TIFF structure.
Bytes extractTiffStructure(ByteSpan exifItem) {
  if (exifItem.size() < 4) return {};
  const std::uint64_t offset = 4 + ByteReader(exifItem).readUnsigned(4);
  return MemorySource(exifItem).readAvailableBytes(offset, exifItem.size());
}

// Returns a file that shows `tileIds` side by side.
Bytes buildTileRunFile(const ByteSource& source, const HeifContainer& sourceContainer,
                       std::span<const HeifItemId> tileIds, cv::Size tileSize) {
  HeifContainer container;
  Bytes data;
  const auto addItem = [&](HeifItem item, const Bytes& itemData) {
    item.extents = {{data.size(), itemData.size()}};
    appendBytes(data, itemData);
    container.items[++container.primaryItemId] = std::move(item);
    return container.primaryItemId;
  };
  std::vector<HeifItemId> copiedIds;
  for (const HeifItemId id : tileIds) {
    copiedIds.push_back(addItem(copyCodedImage(sourceContainer, id, ColorSpace::Srgb),
                                readItemData(source, getItem(sourceContainer, id))));
  }
  if (tileIds.size() > 1) {
    const cv::Size size(tileSize.width * static_cast<int>(tileIds.size()), tileSize.height);
    addItem(createGridItem(size, copiedIds), serializeGrid(size, tileSize));
  }
  container.items[container.primaryItemId].isHidden = false;

  const std::uint64_t dataOffset = serializeHeifContainer(container).size() + kLargeBoxHeaderByteCount;
  for (auto& [id, item] : container.items) item.extents.front().offset += dataOffset;
  Bytes file = serializeHeifContainer(container);
  appendBytes(file, serializeLargeBoxHeader("mdat", kLargeBoxHeaderByteCount + data.size()));
  appendBytes(file, data);
  return file;
}

class HeicGridReader final : public BlockRowReader {
 public:
  HeicGridReader(std::shared_ptr<const ByteSource> file, HeifContainer container, HeicGrid grid,
                 const JobContext& context)
      : BlockRowReader(grid.size, CV_8UC3, grid.tileSize.height, context),
        file_(std::move(file)),
        container_(std::move(container)),
        grid_(std::move(grid)) {}

 private:
  void decodeBlocks(int firstRow, cv::Mat& rows) override {
    const cv::Size tileSize = grid_.tileSize;
    const int runWidth = std::max(kMaxRunWidthPx / tileSize.width, 1) * tileSize.width;
    const int runsPerRow = divideRoundingUp(rows.cols, runWidth);
    runInParallel(getContext(), runsPerRow * divideRoundingUp(rows.rows, tileSize.height), [&](int index) {
      const cv::Point origin(index % runsPerRow * runWidth, index / runsPerRow * tileSize.height);
      cv::Mat output =
          rows(cv::Rect(origin, cv::Size(runWidth, tileSize.height)) & cv::Rect({}, rows.size()));
      decodeRun((firstRow + origin.y) / tileSize.height * grid_.columnCount + origin.x / tileSize.width,
                output);
    });
  }

  void decodeRun(int firstTileIndex, cv::Mat& output) const {
    const auto tileIds =
        std::span(grid_.tileIds).subspan(firstTileIndex, divideRoundingUp(output.cols, grid_.tileSize.width));
    const cv::Mat pixels = getContext().getEnvironment().codecs->decodeHeic(
        buildTileRunFile(*file_, container_, tileIds, grid_.tileSize));
    if (pixels.cols < output.cols || pixels.rows < output.rows) {
      throw EngineError(ErrorCode::DamagedFile, "HEIC tile is smaller than its declared size");
    }
    pixels(cv::Rect({}, output.size())).copyTo(output);
  }

  std::shared_ptr<const ByteSource> file_;
  HeifContainer container_;
  HeicGrid grid_;
};

}  // namespace

bool hasHeicBrand(const ByteSource& file) {
  const Bytes prefix = file.readAvailableBytes(0, kMaxFileTypeByteCount);
  if (prefix.size() < 8 || viewAsText(prefix).substr(4, 4) != "ftyp") return false;
  const std::string_view box = viewAsText(prefix).substr(0, ByteReader(prefix).readUnsigned(4));
  return box.find("heic") != box.npos || box.find("heix") != box.npos;
}

ImageInfo readHeicInfo(const ByteSource& file) {
  const HeifContainer container = readHeifContainer(file);
  const HeicGrid grid = readHeicGrid(file, container);
  const HeifItem& image = getItem(container, container.primaryItemId);
  const Bytes iccProfile = getItemProfile(image);
  return {.format = ImageFormat::Heic,
          .storedSize = grid.crop.size(),
          .orientation = getItemOrientation(image),
          .exif = extractTiffStructure(readMetadataItem(file, container, "Exif", "")),
          .xmp = std::string(viewAsText(readMetadataItem(file, container, "mime", kXmpContentType))),
          .iccProfile =
              iccProfile.empty() ? getItemProfile(getItem(container, grid.tileIds.front())) : iccProfile,
          .decoderBufferBytes = countPixels({grid.size.width, grid.tileSize.height}) * kTileRowBytesPerPixel};
}

std::unique_ptr<RowReader> openHeicReader(std::shared_ptr<const ByteSource> file, const JobContext& context) {
  HeifContainer container = readHeifContainer(*file);
  const HeicGrid grid = readHeicGrid(*file, container);
  return addCrop(std::make_unique<HeicGridReader>(std::move(file), std::move(container), grid, context),
                 grid.crop, context);
}

}  // namespace cyclora

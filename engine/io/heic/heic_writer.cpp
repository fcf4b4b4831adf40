// The system's encoder compresses one tile at a time, and the file joins the tiles as a grid.
#include <algorithm>
#include <utility>

#include "core/error.hpp"
#include "core/parallel.hpp"
#include "io/block_row_writer.hpp"
#include "io/heic/heic_format.hpp"
#include "io/heic/heic_image.hpp"
#include "io/system_codecs.hpp"

namespace cyclora {
namespace {

constexpr int kTileSidePx = 512;
// The meta box precedes the data but is known last. This holds it even if no two tiles share a property.
constexpr std::uint64_t kReservedBytesPerTile = 320;
constexpr std::uint64_t kReservedBaseBytes = 4096;

struct CodedTile {
  HeifItem item;
  Bytes data;
};

CodedTile encodeTile(const cv::Mat& pixels, const WriteOptions& options, SystemCodecs& codecs) {
  cv::Mat tile;
  cv::copyMakeBorder(pixels, tile, 0, kTileSidePx - pixels.rows, 0, kTileSidePx - pixels.cols,
                     cv::BORDER_REPLICATE | cv::BORDER_ISOLATED);
  const Bytes encodedFile = codecs.encodeHeic(tile, options.quality);
  const MemorySource source(encodedFile);
  const HeifContainer container = readHeifContainer(source);
  const HeicGrid grid = readHeicGrid(source, container);
  if (grid.tileSize != tile.size()) {
    throw EngineError(ErrorCode::WriteFailed, "HEIC encoder changed the tile size");
  }
  const HeifItemId id = grid.tileIds.front();
  return {copyCodedImage(container, id, options.colorSpace), readItemData(source, getItem(container, id))};
}

class HeicWriter final : public BlockRowWriter {
 public:
  HeicWriter(const std::filesystem::path& path, const WriteOptions& options, const JobContext& context)
      : BlockRowWriter(path, options, kTileSidePx, 1, context),
        columnCount_(divideRoundingUp(options.size.width, kTileSidePx)),
        dataBoxOffset_(kReservedBaseBytes + kReservedBytesPerTile * columnCount_ *
                                                divideRoundingUp(options.size.height, kTileSidePx)) {
    file_.appendBytes(Bytes(dataBoxOffset_ + kLargeBoxHeaderByteCount));
  }

 private:
  void encodeBlocks(int /*firstRow*/, const cv::Mat& rows) override {
    std::vector<CodedTile> tiles(columnCount_ * divideRoundingUp(rows.rows, kTileSidePx));
    runInParallel(context_, static_cast<int>(tiles.size()), [&](int index) {
      const cv::Rect area(index % columnCount_ * kTileSidePx, index / columnCount_ * kTileSidePx, kTileSidePx,
                          kTileSidePx);
      tiles[index] =
          encodeTile(rows(area & cv::Rect({}, rows.size())), options_, *context_.getEnvironment().codecs);
    });
    for (CodedTile& tile : tiles) tileIds_.push_back(appendItem(std::move(tile.item), tile.data));
  }

  void writeTrailer() override {
    const OutputMetadata metadata = buildOutputMetadata(options_);
    HeifItem grid = createGridItem(options_.size, tileIds_);
    addProfile(grid, metadata.iccProfile);
    addOrientation(grid, options_.orientation);
    container_.primaryItemId =
        appendItem(std::move(grid), serializeGrid(options_.size, {kTileSidePx, kTileSidePx}));

    Bytes exif;
    appendUnsigned(exif, kExifPrefix.size(), 4);
    appendText(exif, kExifPrefix);
    appendBytes(exif, serializeExif(metadata.exif));
    appendMetadataItem({.type = "Exif"}, exif);
    if (!metadata.xmp.empty()) {
      appendMetadataItem({.type = "mime", .contentType = std::string(kXmpContentType)},
                         viewAsBytes(metadata.xmp));
    }
    writeHeader();
  }

  void writeHeader() {
    Bytes header = serializeHeifContainer(container_);
    appendBytes(header, serializeLargeBoxHeader("free", dataBoxOffset_ - header.size()));
    if (header.size() > dataBoxOffset_) {
      throw EngineError(ErrorCode::WriteFailed, "HEIF meta box exceeds its reserved size");
    }
    file_.writeBytes(0, header);
    file_.writeBytes(dataBoxOffset_, serializeLargeBoxHeader("mdat", file_.getSize() - dataBoxOffset_));
  }

  HeifItemId appendItem(HeifItem item, ByteSpan data) {
    item.extents = {{file_.getSize(), data.size()}};
    file_.appendBytes(data);
    const auto id = static_cast<HeifItemId>(container_.items.size() + 1);
    container_.items[id] = std::move(item);
    return id;
  }

  void appendMetadataItem(HeifItem item, ByteSpan data) {
    item.isHidden = true;
    item.references["cdsc"] = {container_.primaryItemId};
    appendItem(std::move(item), data);
  }

  int columnCount_;
  std::uint64_t dataBoxOffset_;
  HeifContainer container_;
  std::vector<HeifItemId> tileIds_;
};

}  // namespace

std::unique_ptr<RowSink> createHeicWriter(const std::filesystem::path& path, const WriteOptions& options,
                                          const JobContext& context) {
  return std::make_unique<HeicWriter>(path, options, context);
}

}  // namespace cyclora

#include <algorithm>

#include "core/error.hpp"
#include "io/heic/heif_container.hpp"
#include "io/image_limits.hpp"

namespace cyclora {
namespace {

constexpr int kMaxTopLevelBoxCount = 64;
// The largest grid has 256 x 256 tiles.
constexpr std::size_t kMaxItemCount = 70'000;
constexpr std::uint64_t kMaxExtentCount = 64;
constexpr int kFileConstruction = 0;
constexpr int kItemDataConstruction = 1;

[[noreturn]] void throwDamaged(const std::string& message) {
  throw EngineError(ErrorCode::DamagedFile, "HEIF " + message);
}

struct BoxHeader {
  std::string type;
  std::uint64_t contentByteCount = 0;
};

// `availableByteCount` counts from the box's start to the end of its parent.
BoxHeader readBoxHeader(ByteReader& reader, std::uint64_t availableByteCount) {
  std::uint64_t byteCount = reader.readUnsigned(4);
  const std::string type(viewAsText(reader.readBytes(4)));
  const bool isLarge = byteCount == 1;
  if (byteCount == 0) byteCount = availableByteCount;
  if (isLarge) byteCount = reader.readUnsigned(8);
  const std::uint64_t headerByteCount = isLarge ? kLargeBoxHeaderByteCount : 8;
  if (byteCount < headerByteCount || byteCount > availableByteCount) throwDamaged("box exceeds its parent");
  return {type, byteCount - headerByteCount};
}

struct Box {
  std::string type;
  ByteSpan content;
};

std::vector<Box> readBoxes(ByteSpan bytes) {
  std::vector<Box> boxes;
  for (ByteReader reader(bytes); !reader.getRemainingBytes().empty();) {
    if (boxes.size() == kMaxItemCount) throwDamaged("box has too many children");
    const BoxHeader header = readBoxHeader(reader, reader.getRemainingBytes().size());
    boxes.push_back({header.type, reader.readBytes(header.contentByteCount)});
  }
  return boxes;
}

// Returns an empty span if there is no such box.
ByteSpan findBox(const std::vector<Box>& boxes, std::string_view type) {
  const auto box = std::find_if(boxes.begin(), boxes.end(), [&](const Box& box) { return box.type == type; });
  return box == boxes.end() ? ByteSpan{} : box->content;
}

// Reads a box whose content starts with a version and flags.
class FullBoxReader : public ByteReader {
 public:
  explicit FullBoxReader(ByteSpan content)
      : ByteReader(content), version(readUnsigned(1)), flags(readUnsigned(3)) {}

  // Ids and counts have 16 bits before `firstWideVersion`, and 32 from it.
  std::uint32_t readId(std::uint64_t firstWideVersion) {
    return readUnsigned(version < firstWideVersion ? 2 : 4);
  }

  const std::uint64_t version;
  const std::uint64_t flags;
};

FileRange findMetaBox(const ByteSource& file) {
  std::uint64_t offset = 0;
  for (int index = 0; index < kMaxTopLevelBoxCount && offset < file.getSize(); ++index) {
    const Bytes headerBytes = file.readAvailableBytes(offset, kLargeBoxHeaderByteCount);
    ByteReader reader(headerBytes);
    const BoxHeader header = readBoxHeader(reader, file.getSize() - offset);
    offset += headerBytes.size() - reader.getRemainingBytes().size();
    if (header.type == "meta" && header.contentByteCount <= kMaxMetadataBytes) {
      return {offset, header.contentByteCount};
    }
    offset += header.contentByteCount;
  }
  throwDamaged("meta box is missing or too large");
}

// Entries for an item that the file does not declare are read into `unusedItem`.
HeifItem& findItem(HeifContainer& container, HeifItemId id, HeifItem& unusedItem) {
  const auto entry = container.items.find(id);
  return entry == container.items.end() ? unusedItem : entry->second;
}

void readItemInfos(ByteSpan content, HeifContainer& container) {
  FullBoxReader list(content);
  list.readId(1);
  for (const Box& box : readBoxes(list.getRemainingBytes())) {
    FullBoxReader reader(box.content);
    if (box.type != "infe" || reader.version < 2) continue;
    HeifItem& item = container.items[reader.readId(3)];
    // The protection index and the name, which surround the type, are unused.
    reader.readBytes(2);
    item.type = viewAsText(reader.readBytes(4));
    reader.readText();
    item.contentType = reader.readText();
    item.isHidden = reader.flags & 1;
  }
}

int readFieldSize(std::uint64_t nibbles, int shift) {
  const int byteCount = static_cast<int>(nibbles >> shift & 0xf);
  if (byteCount > 8) throwDamaged("location field has " + std::to_string(byteCount) + " bytes");
  return byteCount;
}

void readItemLocations(ByteSpan content, const ByteSource& file, std::uint64_t itemDataOffset,
                       HeifContainer& container) {
  FullBoxReader reader(content);
  const std::uint64_t sizes = reader.readUnsigned(2);
  const int indexSize = reader.version == 0 ? 0 : readFieldSize(sizes, 0);
  const std::uint32_t itemCount = reader.readId(2);
  if (itemCount > kMaxItemCount) throwDamaged("file has " + std::to_string(itemCount) + " items");
  for (std::uint32_t index = 0; index < itemCount; ++index) {
    HeifItem unusedItem;
    HeifItem& item = findItem(container, reader.readId(2), unusedItem);
    const std::uint64_t construction = reader.version == 0 ? kFileConstruction : reader.readUnsigned(2) & 0xf;
    const bool isInOtherFile = reader.readUnsigned(2) != 0;
    const std::uint64_t baseOffset = reader.readUnsigned(readFieldSize(sizes, 4)) +
                                     (construction == kItemDataConstruction ? itemDataOffset : 0);
    const std::uint64_t extentCount = reader.readUnsigned(2);
    if (extentCount > kMaxExtentCount) throwDamaged("item has " + std::to_string(extentCount) + " extents");
    item.extents.resize(extentCount);
    for (FileRange& extent : item.extents) {
      reader.readBytes(indexSize);
      extent.offset = baseOffset + reader.readUnsigned(readFieldSize(sizes, 12));
      extent.byteCount = reader.readUnsigned(readFieldSize(sizes, 8));
    }
    if (isInOtherFile || construction > kItemDataConstruction) item.extents.clear();
    for (const FileRange& extent : item.extents) {
      if (!file.containsRange(extent.offset, extent.byteCount)) throwDamaged("item data exceeds the file");
    }
  }
}

void readItemReferences(ByteSpan content, HeifContainer& container) {
  if (content.empty()) return;
  const FullBoxReader list(content);
  const int idSize = list.version == 0 ? 2 : 4;
  for (const Box& box : readBoxes(list.getRemainingBytes())) {
    ByteReader reader(box.content);
    HeifItem unusedItem;
    HeifItem& item = findItem(container, reader.readUnsigned(idSize), unusedItem);
    for (std::uint64_t remainingCount = reader.readUnsigned(2); remainingCount > 0; --remainingCount) {
      item.references[box.type].push_back(reader.readUnsigned(idSize));
    }
  }
}

void readItemProperties(ByteSpan content, HeifContainer& container) {
  const std::vector<Box> boxes = readBoxes(content);
  std::vector<std::shared_ptr<const HeifProperty>> properties;
  for (const Box& box : readBoxes(findBox(boxes, "ipco"))) {
    properties.push_back(
        std::make_shared<HeifProperty>(HeifProperty{box.type, {box.content.begin(), box.content.end()}}));
  }
  FullBoxReader reader(findBox(boxes, "ipma"));
  const bool hasWideIndices = reader.flags & 1;
  for (std::uint64_t remainingItemCount = reader.readUnsigned(4); remainingItemCount > 0;
       --remainingItemCount) {
    HeifItem unusedItem;
    HeifItem& item = findItem(container, reader.readId(1), unusedItem);
    item.properties.clear();
    for (std::uint64_t remainingCount = reader.readUnsigned(1); remainingCount > 0; --remainingCount) {
      // The highest bit marks the property as essential, and indices start at 1.
      const std::uint64_t index =
          hasWideIndices ? reader.readUnsigned(2) & 0x7fff : reader.readUnsigned(1) & 0x7f;
      if (index > 0 && index <= properties.size()) item.properties.push_back(properties[index - 1]);
    }
  }
}

}  // namespace

HeifContainer readHeifContainer(const ByteSource& file) {
  const FileRange metaRange = findMetaBox(file);
  const Bytes meta = file.readBytes(metaRange.offset, metaRange.byteCount);
  const std::vector<Box> boxes = readBoxes(FullBoxReader(meta).getRemainingBytes());
  const ByteSpan itemData = findBox(boxes, "idat");
  const std::uint64_t itemDataOffset =
      itemData.empty() ? 0 : metaRange.offset + (itemData.data() - meta.data());

  HeifContainer container{.primaryItemId = FullBoxReader(findBox(boxes, "pitm")).readId(1)};
  readItemInfos(findBox(boxes, "iinf"), container);
  readItemLocations(findBox(boxes, "iloc"), file, itemDataOffset, container);
  readItemReferences(findBox(boxes, "iref"), container);
  readItemProperties(findBox(boxes, "iprp"), container);
  return container;
}

Bytes readItemData(const ByteSource& file, const HeifItem& item) {
  const std::uint64_t maxByteCount = std::min<std::uint64_t>(file.getSize(), kMaxBufferBytes);
  Bytes data;
  for (const FileRange& extent : item.extents) {
    if (data.size() + extent.byteCount > maxByteCount) throwDamaged("item data is too large");
    appendBytes(data, file.readBytes(extent.offset, extent.byteCount));
  }
  return data;
}

}  // namespace cyclora

#pragma once

#include <cstdint>
#include <map>
#include <memory>
#include <string>
#include <vector>

#include "io/byte_source.hpp"

// The items and properties of ISO/IEC 23008-12, without their meaning.
namespace cyclora {

using HeifItemId = std::uint32_t;

struct HeifProperty {
  std::string type;
  Bytes content;
};

struct FileRange {
  std::uint64_t offset = 0;
  std::uint64_t byteCount = 0;
};

struct HeifItem {
  std::string type;
  // Only for the type "mime".
  std::string contentType;
  bool isHidden = false;
  // In the order of their application; items share them.
  std::vector<std::shared_ptr<const HeifProperty>> properties;
  std::vector<FileRange> extents;
  // The referenced items by reference type.
  std::map<std::string, std::vector<HeifItemId>> references;
};

struct HeifContainer {
  HeifItemId primaryItemId = 0;
  std::map<HeifItemId, HeifItem> items;
};

// Throws DamagedFile if an item's data is outside the file.
HeifContainer readHeifContainer(const ByteSource& file);
Bytes readItemData(const ByteSource& file, const HeifItem& item);

// The file type and meta boxes, whose size does not depend on the items' offsets. Item ids have 16 bits.
Bytes serializeHeifContainer(const HeifContainer& container);
// The header of a box that extends `byteCount` bytes from its own start.
Bytes serializeLargeBoxHeader(std::string_view type, std::uint64_t byteCount);
constexpr int kLargeBoxHeaderByteCount = 16;

}  // namespace cyclora

#include <initializer_list>

#include "io/heic/heif_container.hpp"

namespace cyclora {
namespace {

constexpr int kEssentialBit = 0x8000;

Bytes buildBox(std::string_view type, std::initializer_list<Bytes> parts) {
  Bytes content;
  for (const Bytes& part : parts) appendBytes(content, part);
  Bytes box;
  appendUnsigned(box, content.size() + 8, 4);
  appendText(box, type);
  appendBytes(box, content);
  return box;
}

Bytes encodeUnsigned(std::uint64_t value, int byteCount) {
  Bytes bytes;
  appendUnsigned(bytes, value, byteCount);
  return bytes;
}

Bytes encodeText(std::string_view text) { return {text.begin(), text.end()}; }

Bytes encodeVersion(int version, int flags = 0) { return encodeUnsigned(version << 24 | flags, 4); }

Bytes buildItemInfoBox(const HeifContainer& container) {
  Bytes entries;
  for (const auto& [id, item] : container.items) {
    const Bytes protectionIndex(2);
    const Bytes emptyName(1);
    const Bytes contentType = item.type == "mime" ? encodeText(item.contentType + '\0') : Bytes{};
    appendBytes(entries, buildBox("infe", {encodeVersion(2, item.isHidden), encodeUnsigned(id, 2),
                                           protectionIndex, encodeText(item.type), emptyName, contentType}));
  }
  return buildBox("iinf", {encodeVersion(0), encodeUnsigned(container.items.size(), 2), entries});
}

Bytes buildItemLocationBox(const HeifContainer& container) {
  // Offsets have 8 bytes and lengths 4; there is no base offset and no index.
  const Bytes fieldSizes = {0x84, 0x00};
  Bytes entries;
  for (const auto& [id, item] : container.items) {
    appendUnsigned(entries, id, 2);
    // The construction method and the data reference: offsets in this file.
    appendUnsigned(entries, 0, 4);
    appendUnsigned(entries, item.extents.size(), 2);
    for (const FileRange& extent : item.extents) {
      appendUnsigned(entries, extent.offset, 8);
      appendUnsigned(entries, extent.byteCount, 4);
    }
  }
  return buildBox("iloc", {encodeVersion(1), fieldSizes, encodeUnsigned(container.items.size(), 2), entries});
}

Bytes buildItemReferenceBox(const HeifContainer& container) {
  Bytes entries;
  for (const auto& [id, item] : container.items) {
    for (const auto& [type, targetIds] : item.references) {
      Bytes targets;
      for (const HeifItemId targetId : targetIds) appendUnsigned(targets, targetId, 2);
      appendBytes(entries,
                  buildBox(type, {encodeUnsigned(id, 2), encodeUnsigned(targetIds.size(), 2), targets}));
    }
  }
  return entries.empty() ? Bytes{} : buildBox("iref", {encodeVersion(0), entries});
}

bool isEssential(const HeifProperty& property) {
  return property.type == "hvcC" || property.type == "irot" || property.type == "imir";
}

// Equal properties are stored once.
Bytes buildItemPropertyBox(const HeifContainer& container) {
  std::map<std::string, std::size_t> indicesByBox;
  Bytes boxes;
  Bytes associations;
  int itemCount = 0;
  for (const auto& [id, item] : container.items) {
    if (item.properties.empty()) continue;
    ++itemCount;
    appendUnsigned(associations, id, 2);
    appendUnsigned(associations, item.properties.size(), 1);
    for (const auto& property : item.properties) {
      const Bytes box = buildBox(property->type, {property->content});
      const auto [entry, isNew] = indicesByBox.emplace(viewAsText(box), indicesByBox.size() + 1);
      if (isNew) appendBytes(boxes, box);
      appendUnsigned(associations, entry->second | (isEssential(*property) ? kEssentialBit : 0), 2);
    }
  }
  const int wideIndexFlag = 1;
  return buildBox(
      "iprp", {buildBox("ipco", {boxes}), buildBox("ipma", {encodeVersion(0, wideIndexFlag),
                                                            encodeUnsigned(itemCount, 4), associations})});
}

}  // namespace

Bytes serializeHeifContainer(const HeifContainer& container) {
  Bytes output = buildBox("ftyp", {encodeText("heic"), Bytes(4), encodeText("mif1heic")});
  const Bytes handler = buildBox("hdlr", {encodeVersion(0), Bytes(4), encodeText("pict"), Bytes(13)});
  const Bytes primaryItem = buildBox("pitm", {encodeVersion(0), encodeUnsigned(container.primaryItemId, 2)});
  appendBytes(output, buildBox("meta", {encodeVersion(0), handler, primaryItem, buildItemInfoBox(container),
                                        buildItemReferenceBox(container), buildItemPropertyBox(container),
                                        buildItemLocationBox(container)}));
  return output;
}

Bytes serializeLargeBoxHeader(std::string_view type, std::uint64_t byteCount) {
  Bytes header = encodeUnsigned(1, 4);
  appendText(header, type);
  appendUnsigned(header, byteCount, 8);
  return header;
}

}  // namespace cyclora

#include "simulation/tiff_builder.hpp"

#include <algorithm>
#include <cmath>

namespace cyclora {
namespace {

enum FieldType : std::uint16_t { Byte = 1, Ascii, Short, Long, Rational, Undefined = 7, SignedRational = 10 };

constexpr int kRationalDenominator = 1000000;
constexpr std::size_t kInlineByteCount = 4;
constexpr std::size_t kFirstDirectoryPointerOffset = 4;

void appendInteger(Bytes& bytes, std::int64_t value, int byteCount) {
  for (int index = 0; index < byteCount; ++index)
    bytes.push_back(static_cast<std::uint8_t>(value >> (8 * index)));
}

template <typename Values>
TiffBuilder::Field createField(FieldType type, const Values& values, const Bytes& bytes) {
  return {type, static_cast<std::uint32_t>(values.size()), bytes};
}

Bytes encodeRationals(const std::vector<double>& values) {
  Bytes bytes;
  for (const double value : values) {
    appendInteger(bytes, std::llround(value * kRationalDenominator), 4);
    appendInteger(bytes, kRationalDenominator, 4);
  }
  return bytes;
}

}  // namespace

TiffBuilder::Field TiffBuilder::createBytes(const Bytes& values) { return createField(Byte, values, values); }

TiffBuilder::Field TiffBuilder::createOpaque(const Bytes& values) {
  return createField(Undefined, values, values);
}

TiffBuilder::Field TiffBuilder::createText(const std::string& text) {
  const Bytes terminatedText(text.c_str(), text.c_str() + text.size() + 1);
  return createField(Ascii, terminatedText, terminatedText);
}

TiffBuilder::Field TiffBuilder::createShorts(const std::vector<int>& values) {
  Bytes bytes;
  for (const int value : values) appendInteger(bytes, value, 2);
  return createField(Short, values, bytes);
}

TiffBuilder::Field TiffBuilder::createLong(std::uint32_t value) {
  Bytes bytes;
  appendInteger(bytes, value, 4);
  return {Long, 1, bytes};
}

TiffBuilder::Field TiffBuilder::createRationals(const std::vector<double>& values) {
  return createField(Rational, values, encodeRationals(values));
}

TiffBuilder::Field TiffBuilder::createSignedRationals(const std::vector<double>& values) {
  return createField(SignedRational, values, encodeRationals(values));
}

std::uint32_t TiffBuilder::appendData(const void* data, std::size_t byteCount) {
  const auto offset = static_cast<std::uint32_t>(bytes_.size());
  const auto* first = static_cast<const std::uint8_t*>(data);
  bytes_.insert(bytes_.end(), first, first + byteCount);
  // Offsets must be even.
  if (byteCount % 2 == 1) bytes_.push_back(0);
  return offset;
}

std::uint32_t TiffBuilder::appendDirectory(const Directory& directory) {
  Bytes table;
  appendInteger(table, static_cast<int>(directory.size()), 2);
  for (const auto& [tag, field] : directory) {
    appendInteger(table, tag, 2);
    appendInteger(table, field.type, 2);
    appendInteger(table, field.count, 4);
    if (field.bytes.size() > kInlineByteCount) {
      appendInteger(table, appendData(field.bytes.data(), field.bytes.size()), 4);
    } else {
      table.insert(table.end(), field.bytes.begin(), field.bytes.end());
      table.resize(table.size() + kInlineByteCount - field.bytes.size());
    }
  }
  const int nextDirectoryOffset = 0;
  appendInteger(table, nextDirectoryOffset, 4);
  return appendData(table.data(), table.size());
}

Bytes TiffBuilder::finish(const Directory& firstDirectory) {
  const Bytes pointer = createLong(appendDirectory(firstDirectory)).bytes;
  std::copy(pointer.begin(), pointer.end(), bytes_.begin() + kFirstDirectoryPointerOffset);
  return std::move(bytes_);
}

}  // namespace cyclora

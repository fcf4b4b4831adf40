#include "io/metadata/tiff_directory.hpp"

#include <algorithm>
#include <cmath>
#include <limits>

#include "core/error.hpp"
#include "io/image_limits.hpp"

namespace cyclora {
namespace {

constexpr int kClassicVersion = 42;
constexpr int kBigTiffVersion = 43;
constexpr std::uint64_t kMaxFieldCount = 4096;
constexpr std::size_t kMaxChildCount = 8;

// Returns 0 for an unknown type.
int getElementSize(TiffType type) {
  switch (type) {
    case TiffType::Byte:
    case TiffType::Ascii:
    case TiffType::SignedByte:
    case TiffType::Undefined:
      return 1;
    case TiffType::Short:
    case TiffType::SignedShort:
      return 2;
    case TiffType::Long:
    case TiffType::SignedLong:
    case TiffType::Float:
    case TiffType::Directory:
      return 4;
    case TiffType::Rational:
    case TiffType::SignedRational:
    case TiffType::Double:
    case TiffType::Long8:
    case TiffType::Directory8:
      return 8;
  }
  return 0;
}

int getWordSize(TiffType type) {
  return type == TiffType::Rational || type == TiffType::SignedRational ? 4 : getElementSize(type);
}

int getOffsetSize(const TiffHeader& header) { return header.isBigTiff ? 8 : 4; }
int getFieldCountSize(const TiffHeader& header) { return header.isBigTiff ? 8 : 2; }

// Converts from little-endian to `order`, or back.
Bytes convertByteOrder(Bytes value, TiffType type, ByteOrder order) {
  if (order == ByteOrder::LittleEndian) return value;
  const int wordSize = getWordSize(type);
  for (auto word = value.begin(); word != value.end(); word += wordSize) std::reverse(word, word + wordSize);
  return value;
}

double readNumber(ByteReader& reader, TiffType type) {
  switch (type) {
    case TiffType::SignedByte:
      return static_cast<std::int8_t>(reader.readUnsigned(1));
    case TiffType::SignedShort:
      return static_cast<std::int16_t>(reader.readUnsigned(2));
    case TiffType::SignedLong:
      return static_cast<std::int32_t>(reader.readUnsigned(4));
    case TiffType::Rational:
    case TiffType::SignedRational: {
      const TiffType wordType = type == TiffType::Rational ? TiffType::Long : TiffType::SignedLong;
      const double numerator = readNumber(reader, wordType);
      const double denominator = readNumber(reader, wordType);
      return denominator == 0 ? std::numeric_limits<double>::quiet_NaN() : numerator / denominator;
    }
    case TiffType::Float:
      return reader.readFloat();
    case TiffType::Double:
      return reader.readDouble();
    default:
      return static_cast<double>(reader.readUnsigned(getElementSize(type)));
  }
}

std::optional<TiffField> readField(ByteReader& entries, const ByteSource& source, const TiffHeader& header,
                                   std::uint64_t maxByteCount) {
  const int offsetSize = getOffsetSize(header);
  TiffField field{.type = static_cast<TiffType>(entries.readUnsigned(2))};
  const std::uint64_t elementCount = entries.readUnsigned(offsetSize);
  const ByteSpan inlineValue = entries.readBytes(offsetSize);
  const int elementSize = getElementSize(field.type);
  if (elementSize == 0 || elementCount == 0 || elementCount > maxByteCount / elementSize) return std::nullopt;

  const std::uint64_t byteCount = elementCount * elementSize;
  if (byteCount <= inlineValue.size()) {
    appendBytes(field.value, inlineValue.first(byteCount));
  } else {
    field.offset = ByteReader(inlineValue, header.order).readUnsigned(offsetSize);
    if (!source.containsRange(field.offset, byteCount)) return std::nullopt;
    field.value = source.readBytes(field.offset, byteCount);
  }
  field.value = convertByteOrder(std::move(field.value), field.type, header.order);
  return field;
}

void alignToWord(Bytes& output) { output.resize(output.size() + output.size() % 2); }

// Returns the offset of `value` in `output`.
std::uint64_t storeValue(Bytes& output, const Bytes& value, std::uint64_t previousOffset) {
  const bool isStored = previousOffset > 0 &&
                        MemorySource(output).containsRange(previousOffset, value.size()) &&
                        std::equal(value.begin(), value.end(), output.data() + previousOffset);
  if (isStored) return previousOffset;
  alignToWord(output);
  appendBytes(output, value);
  return output.size() - value.size();
}

}  // namespace

TiffHeader readTiffHeader(const ByteSource& source) {
  const Bytes bytes = source.readAvailableBytes(0, 16);
  TiffHeader header;
  header.order = viewAsText(bytes).starts_with("II") ? ByteOrder::LittleEndian : ByteOrder::BigEndian;
  ByteReader reader(bytes, header.order);
  reader.readBytes(2);
  const std::uint64_t version = reader.readUnsigned(2);
  if (version != kClassicVersion && version != kBigTiffVersion) {
    throw EngineError(ErrorCode::DamagedFile, "unknown TIFF version " + std::to_string(version));
  }
  header.isBigTiff = version == kBigTiffVersion;
  if (header.isBigTiff) reader.readBytes(4);
  header.firstDirectoryOffset = reader.readUnsigned(getOffsetSize(header));
  return header;
}

TiffDirectory readTiffDirectory(const ByteSource& source, const TiffHeader& header, std::uint64_t offset) {
  const int countSize = getFieldCountSize(header);
  const std::uint64_t fieldCount =
      ByteReader(source.readBytes(offset, countSize), header.order).readUnsigned(countSize);
  if (fieldCount > kMaxFieldCount) {
    throw EngineError(ErrorCode::DamagedFile, "TIFF directory has " + std::to_string(fieldCount) + " fields");
  }
  const Bytes entryBytes = source.readBytes(offset + countSize, fieldCount * (4 + 2 * getOffsetSize(header)));
  ByteReader entries(entryBytes, header.order);

  // Values may overlap in the source, so their sum needs its own limit.
  std::uint64_t remainingByteCount = std::min<std::uint64_t>(kMaxMetadataBytes, source.getSize());
  TiffDirectory directory;
  for (std::uint64_t index = 0; index < fieldCount; ++index) {
    const auto tag = static_cast<TiffTag>(entries.readUnsigned(2));
    if (std::optional<TiffField> field = readField(entries, source, header, remainingByteCount)) {
      remainingByteCount -= field->value.size();
      directory.emplace(tag, std::move(*field));
    }
  }
  return directory;
}

TiffDirectory readFirstDirectory(const ByteSource& source) {
  const TiffHeader header = readTiffHeader(source);
  return readTiffDirectory(source, header, header.firstDirectoryOffset);
}

std::vector<TiffDirectory> readChildDirectories(const ByteSource& source, const TiffHeader& header,
                                                const TiffDirectory& parent, TiffTag tag) {
  std::vector<double> offsets = getNumbers(parent, tag);
  offsets.resize(std::min(offsets.size(), kMaxChildCount));
  std::vector<TiffDirectory> children;
  for (const double offset : offsets) {
    if (offset < 1 || offset > static_cast<double>(source.getSize())) continue;
    try {
      children.push_back(readTiffDirectory(source, header, static_cast<std::uint64_t>(offset)));
    } catch (const EngineError&) {
      // Editors leave dangling pointers, which do not invalidate the parent.
    }
  }
  return children;
}

std::vector<double> getNumbers(const TiffDirectory& directory, TiffTag tag) {
  std::vector<double> numbers;
  ByteReader reader(getBytes(directory, tag), ByteOrder::LittleEndian);
  while (!reader.getRemainingBytes().empty()) {
    numbers.push_back(readNumber(reader, directory.at(tag).type));
    if (!std::isfinite(numbers.back())) return {};
  }
  return numbers;
}

std::optional<double> getNumber(const TiffDirectory& directory, TiffTag tag) {
  const std::vector<double> numbers = getNumbers(directory, tag);
  return numbers.empty() ? std::nullopt : std::optional(numbers.front());
}

int getInteger(const TiffDirectory& directory, TiffTag tag, int defaultValue) {
  const double number = getNumber(directory, tag).value_or(-1);
  return number >= 0 && number <= std::numeric_limits<int>::max() ? static_cast<int>(number) : defaultValue;
}

ByteSpan getBytes(const TiffDirectory& directory, TiffTag tag) {
  const auto entry = directory.find(tag);
  return entry == directory.end() ? ByteSpan{} : ByteSpan(entry->second.value);
}

std::string getText(const TiffDirectory& directory, TiffTag tag) {
  return std::string(ByteReader(getBytes(directory, tag)).readText());
}

cv::Size getImageSize(const TiffDirectory& directory) {
  return createImageSize(getNumber(directory, TiffTag::ImageWidth).value_or(0),
                         getNumber(directory, TiffTag::ImageLength).value_or(0));
}

TiffField createTiffField(TiffType type, const std::vector<std::int64_t>& values) {
  TiffField field{.type = type};
  for (const std::int64_t value : values) {
    appendUnsigned(field.value, value, getWordSize(type), ByteOrder::LittleEndian);
  }
  return field;
}

Bytes serializeTiffHeader(const TiffHeader& header) {
  Bytes output;
  appendText(output, header.order == ByteOrder::LittleEndian ? "II" : "MM");
  appendUnsigned(output, header.isBigTiff ? kBigTiffVersion : kClassicVersion, 2, header.order);
  if (header.isBigTiff) {
    appendUnsigned(output, getOffsetSize(header), 2, header.order);
    appendUnsigned(output, 0, 2, header.order);
  }
  appendUnsigned(output, header.firstDirectoryOffset, getOffsetSize(header), header.order);
  return output;
}

std::uint64_t appendTiffDirectory(Bytes& output, const TiffHeader& header, const TiffDirectory& directory) {
  const int offsetSize = getOffsetSize(header);
  Bytes entries;
  appendUnsigned(entries, directory.size(), getFieldCountSize(header), header.order);
  for (const auto& [tag, field] : directory) {
    appendUnsigned(entries, static_cast<std::uint16_t>(tag), 2, header.order);
    appendUnsigned(entries, static_cast<std::uint16_t>(field.type), 2, header.order);
    appendUnsigned(entries, field.value.size() / getElementSize(field.type), offsetSize, header.order);
    Bytes value = convertByteOrder(field.value, field.type, header.order);
    if (std::ssize(value) <= offsetSize) {
      value.resize(offsetSize);
      appendBytes(entries, value);
    } else {
      appendUnsigned(entries, storeValue(output, value, field.offset), offsetSize, header.order);
    }
  }
  const std::uint64_t nextDirectoryOffset = 0;
  appendUnsigned(entries, nextDirectoryOffset, offsetSize, header.order);
  return storeValue(output, entries, 0);
}

}  // namespace cyclora

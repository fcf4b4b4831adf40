#include "io/bytes.hpp"

#include <algorithm>
#include <bit>
#include <string>

#include "core/error.hpp"

namespace cyclora {
namespace {

int getBitShift(int byteIndex, int byteCount, ByteOrder order) {
  return 8 * (order == ByteOrder::LittleEndian ? byteIndex : byteCount - 1 - byteIndex);
}

}  // namespace

ByteSpan ByteReader::readBytes(std::uint64_t byteCount) {
  if (byteCount > remainingBytes_.size()) {
    throw EngineError(ErrorCode::DamagedFile, "expected " + std::to_string(byteCount) + " bytes, found " +
                                                  std::to_string(remainingBytes_.size()));
  }
  const ByteSpan bytes = remainingBytes_.first(byteCount);
  remainingBytes_ = remainingBytes_.subspan(byteCount);
  return bytes;
}

std::uint64_t ByteReader::readUnsigned(int byteCount) {
  const ByteSpan bytes = readBytes(byteCount);
  std::uint64_t value = 0;
  for (int index = 0; index < byteCount; ++index) {
    value |= std::uint64_t{bytes[index]} << getBitShift(index, byteCount, order_);
  }
  return value;
}

float ByteReader::readFloat() { return std::bit_cast<float>(static_cast<std::uint32_t>(readUnsigned(4))); }

double ByteReader::readDouble() { return std::bit_cast<double>(readUnsigned(8)); }

std::string_view ByteReader::readText() {
  const std::string_view remainingText = viewAsText(remainingBytes_);
  const std::string_view text = remainingText.substr(0, remainingText.find('\0'));
  readBytes(std::min(text.size() + 1, remainingText.size()));
  return text;
}

ByteSpan viewAsBytes(std::string_view text) {
  return {reinterpret_cast<const std::uint8_t*>(text.data()), text.size()};
}

std::string_view viewAsText(ByteSpan bytes) {
  return {reinterpret_cast<const char*>(bytes.data()), bytes.size()};
}

std::span<std::uint8_t> viewPixelBytes(const cv::Mat& image) {
  return {image.data, image.total() * image.elemSize()};
}

void appendBytes(Bytes& output, ByteSpan bytes) { output.insert(output.end(), bytes.begin(), bytes.end()); }

void appendFloat(Bytes& output, float value) {
  appendUnsigned(output, std::bit_cast<std::uint32_t>(value), 4);
}

void appendDouble(Bytes& output, double value) {
  appendUnsigned(output, std::bit_cast<std::uint64_t>(value), 8);
}

void swapSampleBytes(std::span<std::uint16_t> samples) {
  for (std::uint16_t& sample : samples) sample = static_cast<std::uint16_t>(sample << 8 | sample >> 8);
}

void appendText(Bytes& output, std::string_view text) { appendBytes(output, viewAsBytes(text)); }

void appendUnsigned(Bytes& output, std::uint64_t value, int byteCount, ByteOrder order) {
  for (int index = 0; index < byteCount; ++index) {
    output.push_back(static_cast<std::uint8_t>(value >> getBitShift(index, byteCount, order)));
  }
}

}  // namespace cyclora

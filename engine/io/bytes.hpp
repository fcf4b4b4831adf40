#pragma once

#include <cstdint>
#include <opencv2/core/mat.hpp>
#include <span>
#include <string_view>
#include <vector>

namespace cyclora {

using Bytes = std::vector<std::uint8_t>;
using ByteSpan = std::span<const std::uint8_t>;

enum class ByteOrder { BigEndian, LittleEndian };

// A cursor over untrusted bytes. Reading past the end throws ErrorCode::DamagedFile.
class ByteReader {
 public:
  explicit ByteReader(ByteSpan bytes, ByteOrder order = ByteOrder::BigEndian)
      : remainingBytes_(bytes), order_(order) {}

  ByteSpan getRemainingBytes() const { return remainingBytes_; }
  ByteSpan readBytes(std::uint64_t byteCount);
  // `byteCount` is 0-8.
  std::uint64_t readUnsigned(int byteCount);
  float readFloat();
  double readDouble();
  // Reads through the next NUL, or to the end.
  std::string_view readText();

 private:
  ByteSpan remainingBytes_;
  ByteOrder order_;
};

ByteSpan viewAsBytes(std::string_view text);
std::string_view viewAsText(ByteSpan bytes);
// `image` is continuous.
std::span<std::uint8_t> viewPixelBytes(const cv::Mat& image);

void appendBytes(Bytes& output, ByteSpan bytes);
void appendText(Bytes& output, std::string_view text);
void appendUnsigned(Bytes& output, std::uint64_t value, int byteCount,
                    ByteOrder order = ByteOrder::BigEndian);

// Both are big-endian.
void appendFloat(Bytes& output, float value);
void appendDouble(Bytes& output, double value);

void swapSampleBytes(std::span<std::uint16_t> samples);

constexpr int divideRoundingUp(int dividend, int divisor) { return (dividend + divisor - 1) / divisor; }

}  // namespace cyclora

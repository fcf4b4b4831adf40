#include "io/png/residual_deflate.hpp"

#include <algorithm>
#include <array>
#include <cstring>
#include <functional>
#include <queue>
#include <utility>

namespace cyclora {
namespace {

constexpr int kEndOfBlockSymbol = 256;
// The symbol for a match of the maximum length, which has no extra bits.
constexpr int kRunSymbol = 285;
constexpr std::size_t kRunLength = 258;
constexpr int kSymbolCount = 286;
// Four codes and the rest of a byte fit 64 bits.
constexpr int kMaxCodeLength = 14;
constexpr int kCodesPerFlush = 4;
// The input is examined for runs, and every third span is counted, in spans of this many bytes.
constexpr std::size_t kSpanLength = kRunLength + 1;
constexpr std::size_t kCountedSpanInterval = 3;
constexpr std::size_t kMaxOverheadByteCount = 256;

using Frequencies = std::array<std::size_t, kSymbolCount>;

struct HuffmanCode {
  // In the order of output, least significant bit first.
  std::uint16_t bits = 0;
  std::uint16_t length = 0;
};

using CodeTable = std::array<HuffmanCode, kSymbolCount>;

// Writes least significant bits first, on a little-endian processor, and up to 8 bytes beyond the end.
class BitWriter {
 public:
  explicit BitWriter(std::uint8_t* output) : output_(output) {}

  std::uint8_t* getEnd() const { return output_; }

  // At most 56 bits may be added between flushes.
  void addCode(HuffmanCode code) {
    bits_ |= std::uint64_t{code.bits} << bitCount_;
    bitCount_ += code.length;
  }

  void flushBytes() {
    std::memcpy(output_, &bits_, sizeof bits_);
    output_ += bitCount_ / 8;
    bits_ >>= bitCount_ / 8 * 8;
    bitCount_ %= 8;
  }

  void writeBits(std::uint16_t bits, std::uint16_t length) {
    addCode({bits, length});
    flushBytes();
  }

  void alignToByte() { writeBits(0, (8 - bitCount_) % 8); }

 private:
  std::uint8_t* output_;
  std::uint64_t bits_ = 0;
  unsigned bitCount_ = 0;
};

std::uint16_t reverseBits(unsigned value, int length) {
  std::uint16_t reversed = 0;
  for (int index = 0; index < length; ++index) reversed = reversed << 1 | (value >> index & 1);
  return reversed;
}

ByteSpan getSpan(ByteSpan input, std::size_t offset) {
  return input.subspan(offset, std::min(kSpanLength, input.size() - offset));
}

// Such a span is coded as a literal zero and a run that repeats it.
bool isZeroSpan(ByteSpan span) {
  static constexpr std::array<std::uint8_t, kSpanLength> kZeros{};
  return span.size() == kSpanLength && std::memcmp(span.data(), kZeros.data(), kSpanLength) == 0;
}

// Every symbol gets a code, because only a sample is counted.
Frequencies estimateFrequencies(ByteSpan input) {
  Frequencies frequencies;
  frequencies.fill(1);
  for (std::size_t offset = 0; offset < input.size(); offset += kCountedSpanInterval * kSpanLength) {
    const ByteSpan span = getSpan(input, offset);
    const bool isRun = isZeroSpan(span);
    frequencies[kRunSymbol] += isRun;
    for (const std::uint8_t literal : isRun ? span.first(1) : span) ++frequencies[literal];
  }
  return frequencies;
}

// Returns the depth of each symbol in Huffman's tree.
std::vector<int> calculateCodeLengths(const Frequencies& frequencies) {
  using WeightedNode = std::pair<std::size_t, int>;
  std::priority_queue<WeightedNode, std::vector<WeightedNode>, std::greater<>> roots;
  for (int symbol = 0; symbol < kSymbolCount; ++symbol) roots.emplace(frequencies[symbol], symbol);
  std::vector<int> parents(2 * kSymbolCount - 1);
  for (int parent = kSymbolCount; roots.size() > 1; ++parent) {
    std::size_t weight = 0;
    for (int childIndex = 0; childIndex < 2; ++childIndex) {
      weight += roots.top().first;
      parents[roots.top().second] = parent;
      roots.pop();
    }
    roots.emplace(weight, parent);
  }
  std::vector<int> depths(parents.size());
  for (auto node = std::ssize(parents) - 2; node >= 0; --node) depths[node] = depths[parents[node]] + 1;
  depths.resize(kSymbolCount);
  return depths;
}

// Returns canonical codes. Rare symbols are made more frequent until no code is too long.
CodeTable buildCodeTable(Frequencies frequencies) {
  std::vector<int> lengths = calculateCodeLengths(frequencies);
  for (std::size_t minFrequency = 4; *std::max_element(lengths.begin(), lengths.end()) > kMaxCodeLength;
       minFrequency *= 4) {
    for (std::size_t& frequency : frequencies) frequency = std::max(frequency, minFrequency);
    lengths = calculateCodeLengths(frequencies);
  }
  CodeTable codes;
  unsigned nextCode = 0;
  for (std::uint16_t length = 1; length <= kMaxCodeLength; ++length, nextCode <<= 1) {
    for (int symbol = 0; symbol < kSymbolCount; ++symbol) {
      if (lengths[symbol] == length) codes[symbol] = {reverseBits(nextCode++, length), length};
    }
  }
  return codes;
}

// The code lengths 0-15 are themselves coded as plain 4-bit numbers.
void writeBlockHeader(BitWriter& writer, const CodeTable& codes) {
  constexpr int kDynamicBlockType = 2;
  constexpr int kRepeatSymbolCount = 3;
  constexpr int kLengthSymbolCount = 16;
  constexpr int kDistanceCodeCount = 2;
  writer.writeBits(kDynamicBlockType << 1, 3);
  writer.writeBits(kSymbolCount - 257, 5);
  writer.writeBits(kDistanceCodeCount - 1, 5);
  writer.writeBits(kRepeatSymbolCount + kLengthSymbolCount - 4, 4);
  for (int index = 0; index < kRepeatSymbolCount; ++index) writer.writeBits(0, 3);
  for (int index = 0; index < kLengthSymbolCount; ++index) writer.writeBits(4, 3);
  for (const HuffmanCode& code : codes) writer.writeBits(reverseBits(code.length, 4), 4);
  for (int index = 0; index < kDistanceCodeCount; ++index) writer.writeBits(reverseBits(1, 4), 4);
}

// The writer is passed by value, which keeps it in registers while bytes are stored.
BitWriter writeSpan(BitWriter writer, ByteSpan span, const CodeTable& codes) {
  if (isZeroSpan(span)) {
    constexpr HuffmanCode kDistanceOne{0, 1};
    for (const HuffmanCode code : {codes[0], codes[kRunSymbol], kDistanceOne}) writer.addCode(code);
    span = {};
  }
  for (; span.size() >= kCodesPerFlush; span = span.subspan(kCodesPerFlush)) {
    for (int index = 0; index < kCodesPerFlush; ++index) writer.addCode(codes[span[index]]);
    writer.flushBytes();
  }
  for (const std::uint8_t literal : span) writer.addCode(codes[literal]);
  writer.flushBytes();
  return writer;
}

// Only a stored block can align the stream.
void writeEmptyStoredBlock(BitWriter& writer) {
  writer.writeBits(0, 3);
  writer.alignToByte();
  writer.writeBits(0, 16);
  writer.writeBits(0xffff, 16);
}

}  // namespace

Bytes deflateResiduals(ByteSpan input) {
  const CodeTable codes = buildCodeTable(estimateFrequencies(input));
  Bytes output(input.size() * kMaxCodeLength / 8 + kMaxOverheadByteCount);
  BitWriter writer(output.data());
  writeBlockHeader(writer, codes);
  for (std::size_t offset = 0; offset < input.size(); offset += kSpanLength) {
    writer = writeSpan(writer, getSpan(input, offset), codes);
  }
  writer.addCode(codes[kEndOfBlockSymbol]);
  writeEmptyStoredBlock(writer);
  output.resize(writer.getEnd() - output.data());
  return output;
}

}  // namespace cyclora

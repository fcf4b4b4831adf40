#pragma once

#include <cstdint>
#include <filesystem>
#include <span>

#include "io/bytes.hpp"

namespace cyclora {

// Thread-safe random access to untrusted bytes. Reading past the end throws ErrorCode::DamagedFile.
class ByteSource {
 public:
  virtual ~ByteSource() = default;

  virtual std::uint64_t getSize() const = 0;
  bool containsRange(std::uint64_t offset, std::uint64_t byteCount) const;
  void readInto(std::uint64_t offset, std::span<std::uint8_t> output) const;
  Bytes readBytes(std::uint64_t offset, std::uint64_t byteCount) const;
  // Returns fewer bytes at the end of the source.
  Bytes readAvailableBytes(std::uint64_t offset, std::uint64_t maxByteCount) const;

 private:
  void checkRange(std::uint64_t offset, std::uint64_t byteCount) const;
  virtual void copyRange(std::uint64_t offset, std::span<std::uint8_t> output) const = 0;
};

// `bytes` must outlive the source.
class MemorySource final : public ByteSource {
 public:
  explicit MemorySource(ByteSpan bytes) : bytes_(bytes) {}

  std::uint64_t getSize() const override { return bytes_.size(); }

 private:
  void copyRange(std::uint64_t offset, std::span<std::uint8_t> output) const override;

  ByteSpan bytes_;
};

// Fills `output` from `offset` of an open file, or throws ErrorCode::DamagedFile.
void readFileRange(int descriptor, std::uint64_t offset, std::span<std::uint8_t> output);

// A regular file, which stays readable if it is deleted while open.
class InputFile final : public ByteSource {
 public:
  explicit InputFile(const std::filesystem::path& path);
  ~InputFile() override;
  InputFile(const InputFile&) = delete;
  InputFile& operator=(const InputFile&) = delete;

  std::uint64_t getSize() const override { return size_; }

 private:
  void copyRange(std::uint64_t offset, std::span<std::uint8_t> output) const override;

  int descriptor_;
  std::uint64_t size_ = 0;
};

}  // namespace cyclora

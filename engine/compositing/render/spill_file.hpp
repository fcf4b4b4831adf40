#pragma once

#include <cstdint>
#include <filesystem>
#include <map>
#include <mutex>
#include <span>
#include <vector>

#include "io/partial_file.hpp"

namespace cyclora {

// Temporary storage for blocks of a few distinct sizes. The space of a released block is used again, so the
// file grows only to the most that is held at one time. Thread-safe.
class SpillFile {
 public:
  explicit SpillFile(const std::filesystem::path& directory) : file_(directory / "tiles") {}

  // Returns the block's offset.
  std::uint64_t storeBlock(ByteSpan bytes);
  void readInto(std::uint64_t offset, std::span<std::uint8_t> output) const {
    file_.readInto(offset, output);
  }
  void releaseBlock(std::uint64_t offset, std::size_t byteCount);

 private:
  std::uint64_t allocateBlock(std::size_t byteCount);

  PartialFile file_;
  std::mutex mutex_;
  std::uint64_t size_ = 0;
  std::map<std::size_t, std::vector<std::uint64_t>> freeOffsetsByByteCount_;
};

}  // namespace cyclora

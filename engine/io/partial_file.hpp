#pragma once

#include <cstdint>
#include <filesystem>
#include <span>

#include "io/bytes.hpp"

namespace cyclora {

// A new file with the extension ".partial" beside `path`, which destruction removes unless it was renamed.
// Threads may read and write it at once. Throws NotEnoughStorage on a full disk, else WriteFailed.
class PartialFile {
 public:
  explicit PartialFile(std::filesystem::path path);
  ~PartialFile();
  PartialFile(const PartialFile&) = delete;
  PartialFile& operator=(const PartialFile&) = delete;

  void writeBytes(std::uint64_t offset, ByteSpan bytes) const;
  void readInto(std::uint64_t offset, std::span<std::uint8_t> output) const;
  // Waits until the content has reached the disk.
  void synchronize() const;
  // Closes the file and renames it to `path`.
  void commit();

 private:
  [[noreturn]] void throwSystemError() const;

  std::filesystem::path path_;
  std::filesystem::path temporaryPath_;
  int descriptor_ = -1;
};

}  // namespace cyclora

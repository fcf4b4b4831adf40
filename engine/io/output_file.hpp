#pragma once

#include <cstdint>
#include <filesystem>

#include "io/bytes.hpp"

namespace cyclora {

// Writes to a file with the extension ".partial" beside `path`. commit() renames it to `path`, and
// destruction before that removes it. Throws NotEnoughStorage on a full disk, else WriteFailed.
class OutputFile {
 public:
  explicit OutputFile(std::filesystem::path path);
  ~OutputFile();
  OutputFile(const OutputFile&) = delete;
  OutputFile& operator=(const OutputFile&) = delete;

  const std::filesystem::path& getTemporaryPath() const { return temporaryPath_; }
  std::uint64_t getSize() const { return size_; }
  void appendBytes(ByteSpan bytes);
  void writeBytes(std::uint64_t offset, ByteSpan bytes);
  void commit();

 private:
  [[noreturn]] void throwSystemError() const;

  std::filesystem::path path_;
  std::filesystem::path temporaryPath_;
  int descriptor_ = -1;
  std::uint64_t size_ = 0;
};

}  // namespace cyclora

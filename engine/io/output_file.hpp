#pragma once

#include <cstdint>
#include <filesystem>
#include <future>

#include "io/bytes.hpp"
#include "io/partial_file.hpp"

namespace cyclora {

enum class Durability {
  // The content reaches the disk before the file gets its final name.
  Synchronized,
  // For derived files, which a power loss may truncate.
  Cached,
};

// A result, which appears at `path` only once it is complete. Throws as PartialFile does.
class OutputFile {
 public:
  explicit OutputFile(std::filesystem::path path, Durability durability = Durability::Synchronized)
      : file_(std::move(path)), durability_(durability) {}

  std::uint64_t getSize() const { return size_; }
  void appendBytes(ByteSpan bytes);
  void writeBytes(std::uint64_t offset, ByteSpan bytes);
  void commit();

 private:
  void startWriteBack();

  PartialFile file_;
  Durability durability_;
  std::uint64_t size_ = 0;
  std::uint64_t sizeAtWriteBack_ = 0;
  // Synchronises the file while it grows, so that commit() waits only for its last part. It is declared
  // after `file_`, because its destructor waits for the thread that uses the file.
  std::future<void> writeBack_;
};

}  // namespace cyclora

#pragma once

#include <cstdint>
#include <filesystem>

#include "io/bytes.hpp"
#include "io/partial_file.hpp"

namespace cyclora {

// A result, which appears at `path` only once it is complete. Throws as PartialFile does.
class OutputFile {
 public:
  explicit OutputFile(std::filesystem::path path) : file_(std::move(path)) {}

  const std::filesystem::path& getTemporaryPath() const { return file_.getTemporaryPath(); }
  std::uint64_t getSize() const { return size_; }
  void appendBytes(ByteSpan bytes);
  void writeBytes(std::uint64_t offset, ByteSpan bytes);
  void commit();

 private:
  PartialFile file_;
  std::uint64_t size_ = 0;
};

}  // namespace cyclora

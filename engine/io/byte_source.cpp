#include "io/byte_source.hpp"

#include <fcntl.h>
#include <sys/stat.h>
#include <unistd.h>

#include <algorithm>
#include <cerrno>
#include <string>
#include <system_error>

#include "core/error.hpp"

namespace cyclora {

bool ByteSource::containsRange(std::uint64_t offset, std::uint64_t byteCount) const {
  return offset <= getSize() && byteCount <= getSize() - offset;
}

void ByteSource::checkRange(std::uint64_t offset, std::uint64_t byteCount) const {
  if (containsRange(offset, byteCount)) return;
  throw EngineError(ErrorCode::DamagedFile, std::to_string(byteCount) + " bytes at offset " +
                                                std::to_string(offset) + " exceed the size of " +
                                                std::to_string(getSize()));
}

void ByteSource::readInto(std::uint64_t offset, std::span<std::uint8_t> output) const {
  checkRange(offset, output.size());
  copyRange(offset, output);
}

Bytes ByteSource::readBytes(std::uint64_t offset, std::uint64_t byteCount) const {
  checkRange(offset, byteCount);
  Bytes bytes(byteCount);
  copyRange(offset, bytes);
  return bytes;
}

Bytes ByteSource::readAvailableBytes(std::uint64_t offset, std::uint64_t maxByteCount) const {
  return offset < getSize() ? readBytes(offset, std::min(maxByteCount, getSize() - offset)) : Bytes{};
}

void MemorySource::copyRange(std::uint64_t offset, std::span<std::uint8_t> output) const {
  std::copy_n(bytes_.data() + offset, output.size(), output.data());
}

// O_NONBLOCK keeps a FIFO from blocking the call; it has no effect on a regular file.
InputFile::InputFile(const std::filesystem::path& path)
    : descriptor_(open(path.c_str(), O_RDONLY | O_CLOEXEC | O_NONBLOCK)) {
  if (descriptor_ < 0) {
    const std::string reason = std::generic_category().message(errno);
    throw EngineError(ErrorCode::FileNotFound, "cannot open " + path.string() + ": " + reason);
  }
  struct stat status {};
  if (fstat(descriptor_, &status) != 0 || !S_ISREG(status.st_mode)) {
    close(descriptor_);
    throw EngineError(ErrorCode::UnsupportedFormat, path.string() + " is not a regular file");
  }
  size_ = status.st_size;
}

InputFile::~InputFile() { close(descriptor_); }

void InputFile::copyRange(std::uint64_t offset, std::span<std::uint8_t> output) const {
  readFileRange(descriptor_, offset, output);
}

void readFileRange(int descriptor, std::uint64_t offset, std::span<std::uint8_t> output) {
  while (!output.empty()) {
    const ssize_t byteCount = pread(descriptor, output.data(), output.size(), static_cast<off_t>(offset));
    if (byteCount < 0 && errno == EINTR) continue;
    if (byteCount <= 0) {
      throw EngineError(ErrorCode::DamagedFile, "read failed at offset " + std::to_string(offset));
    }
    output = output.subspan(byteCount);
    offset += byteCount;
  }
}

}  // namespace cyclora

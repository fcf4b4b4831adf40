#include "io/partial_file.hpp"

#include <fcntl.h>
#include <unistd.h>

#include <cerrno>
#include <cstdio>
#include <random>
#include <string>
#include <system_error>
#include <utility>

#include "core/error.hpp"
#include "io/byte_source.hpp"

namespace cyclora {
namespace {

// The name is independent of the final one, which may already have the maximum length.
std::string createTemporaryName() {
  std::random_device device;
  const std::string name = std::to_string(std::uniform_int_distribution<std::uint64_t>()(device));
  return "." + name + ".partial";
}

}  // namespace

PartialFile::PartialFile(std::filesystem::path path)
    : path_(std::move(path)), temporaryPath_(path_.parent_path() / createTemporaryName()) {
  descriptor_ = open(temporaryPath_.c_str(), O_RDWR | O_CREAT | O_EXCL | O_CLOEXEC, 0666);
  if (descriptor_ < 0) throwSystemError();
}

PartialFile::~PartialFile() {
  if (descriptor_ >= 0) close(descriptor_);
  unlink(temporaryPath_.c_str());
}

void PartialFile::writeBytes(std::uint64_t offset, ByteSpan bytes) const {
  while (!bytes.empty()) {
    const ssize_t byteCount = pwrite(descriptor_, bytes.data(), bytes.size(), static_cast<off_t>(offset));
    if (byteCount < 0 && errno == EINTR) continue;
    if (byteCount < 0) throwSystemError();
    bytes = bytes.subspan(byteCount);
    offset += byteCount;
  }
}

void PartialFile::readInto(std::uint64_t offset, std::span<std::uint8_t> output) const {
  readFileRange(descriptor_, offset, output);
}

void PartialFile::synchronize() const {
#ifdef __APPLE__
  // After Apple's fsync, the drive may still store a later rename before the content.
  if (fcntl(descriptor_, F_BARRIERFSYNC) != 0) throwSystemError();
#else
  if (fsync(descriptor_) != 0) throwSystemError();
#endif
}

void PartialFile::commit() {
  if (close(std::exchange(descriptor_, -1)) != 0) throwSystemError();
  if (std::rename(temporaryPath_.c_str(), path_.c_str()) != 0) throwSystemError();
}

void PartialFile::throwSystemError() const {
  const int errorNumber = errno;
  const bool isOutOfSpace = errorNumber == ENOSPC || errorNumber == EDQUOT || errorNumber == EFBIG;
  throw EngineError(isOutOfSpace ? ErrorCode::NotEnoughStorage : ErrorCode::WriteFailed,
                    "cannot write " + path_.string() + ": " + std::generic_category().message(errorNumber));
}

}  // namespace cyclora

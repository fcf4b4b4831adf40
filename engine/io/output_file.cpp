#include "io/output_file.hpp"

#include <fcntl.h>
#include <unistd.h>

#include <algorithm>
#include <cerrno>
#include <cstdio>
#include <random>
#include <string>
#include <system_error>
#include <utility>

#include "core/error.hpp"

namespace cyclora {
namespace {

// The name is independent of the final one, which may already have the maximum length.
std::string createTemporaryName() {
  std::random_device device;
  const std::string name = std::to_string(std::uniform_int_distribution<std::uint64_t>()(device));
  return "." + name + ".partial";
}

}  // namespace

OutputFile::OutputFile(std::filesystem::path path)
    : path_(std::move(path)), temporaryPath_(path_.parent_path() / createTemporaryName()) {
  descriptor_ = open(temporaryPath_.c_str(), O_WRONLY | O_CREAT | O_EXCL | O_CLOEXEC, 0666);
  if (descriptor_ < 0) throwSystemError();
}

OutputFile::~OutputFile() {
  if (descriptor_ >= 0) close(descriptor_);
  unlink(temporaryPath_.c_str());
}

void OutputFile::appendBytes(ByteSpan bytes) { writeBytes(size_, bytes); }

void OutputFile::writeBytes(std::uint64_t offset, ByteSpan bytes) {
  while (!bytes.empty()) {
    const ssize_t byteCount = pwrite(descriptor_, bytes.data(), bytes.size(), static_cast<off_t>(offset));
    if (byteCount < 0 && errno == EINTR) continue;
    if (byteCount < 0) throwSystemError();
    bytes = bytes.subspan(byteCount);
    offset += byteCount;
  }
  size_ = std::max(size_, offset);
}

void OutputFile::commit() {
  if (close(std::exchange(descriptor_, -1)) != 0) throwSystemError();
  if (std::rename(temporaryPath_.c_str(), path_.c_str()) != 0) throwSystemError();
}

void OutputFile::throwSystemError() const {
  const int errorNumber = errno;
  const bool isOutOfSpace = errorNumber == ENOSPC || errorNumber == EDQUOT || errorNumber == EFBIG;
  throw EngineError(isOutOfSpace ? ErrorCode::NotEnoughStorage : ErrorCode::WriteFailed,
                    "cannot write " + path_.string() + ": " + std::generic_category().message(errorNumber));
}

}  // namespace cyclora

#include "io/partial_file.hpp"

#include <fcntl.h>
#include <unistd.h>

#include <cerrno>
#include <cstdio>
#include <random>
#include <string>
#include <system_error>
#include <thread>
#include <utility>

#include "core/error.hpp"
#include "io/byte_source.hpp"
#include "io/file_synchronization.hpp"

namespace cyclora {
namespace {

// The name is independent of the final one, which may already have the maximum length.
std::string createTemporaryName() {
  std::random_device device;
  const std::string name = std::to_string(std::uniform_int_distribution<std::uint64_t>()(device));
  return "." + name + ".partial";
}

// Closing an unlinked file frees its blocks, which can take a second a gigabyte and would delay a
// cancellation.
void closeInBackground(int descriptor) {
  try {
    std::thread([descriptor] { close(descriptor); }).detach();
  } catch (const std::exception&) {
    close(descriptor);
  }
}

}  // namespace

PartialFile::PartialFile(std::filesystem::path path)
    : path_(std::move(path)), temporaryPath_(path_.parent_path() / createTemporaryName()) {
  descriptor_ = open(temporaryPath_.c_str(), O_RDWR | O_CREAT | O_EXCL | O_CLOEXEC, 0666);
  if (descriptor_ < 0) throwSystemError();
}

PartialFile::~PartialFile() {
  unlink(temporaryPath_.c_str());
  if (descriptor_ >= 0) closeInBackground(descriptor_);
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
  if (!synchronizeFile(descriptor_)) throwSystemError();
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

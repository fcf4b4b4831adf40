#include "io/output_file.hpp"

#include <algorithm>
#include <chrono>

namespace cyclora {
namespace {

constexpr std::uint64_t kMinWriteBackByteCount = 4 << 20;
// A writer that is this far ahead of the disk waits, which bounds the delay of a cancellation.
constexpr std::uint64_t kMaxWriteBackByteCount = 96 << 20;

}  // namespace

void OutputFile::appendBytes(ByteSpan bytes) { writeBytes(size_, bytes); }

void OutputFile::writeBytes(std::uint64_t offset, ByteSpan bytes) {
  file_.writeBytes(offset, bytes);
  size_ = std::max(size_, offset + bytes.size());
  if (durability_ == Durability::Synchronized) startWriteBack();
}

void OutputFile::commit() {
  if (durability_ == Durability::Synchronized) file_.synchronize();
  if (writeBack_.valid()) writeBack_.get();
  file_.commit();
}

void OutputFile::startWriteBack() {
  const std::uint64_t newByteCount = size_ - sizeAtWriteBack_;
  if (newByteCount < kMinWriteBackByteCount) return;
  if (writeBack_.valid()) {
    const bool isRunning = writeBack_.wait_for(std::chrono::seconds(0)) != std::future_status::ready;
    if (isRunning && newByteCount < kMaxWriteBackByteCount) return;
    writeBack_.get();
  }
  sizeAtWriteBack_ = size_;
  writeBack_ = std::async(std::launch::async, [this] { file_.synchronize(); });
}

}  // namespace cyclora

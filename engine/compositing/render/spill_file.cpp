#include "compositing/render/spill_file.hpp"

#include <utility>

namespace cyclora {

std::uint64_t SpillFile::storeBlock(ByteSpan bytes) {
  const std::uint64_t offset = allocateBlock(bytes.size());
  file_.writeBytes(offset, bytes);
  return offset;
}

void SpillFile::releaseBlock(std::uint64_t offset, std::size_t byteCount) {
  const std::lock_guard lock(mutex_);
  freeOffsetsByByteCount_[byteCount].push_back(offset);
}

std::uint64_t SpillFile::allocateBlock(std::size_t byteCount) {
  const std::lock_guard lock(mutex_);
  std::vector<std::uint64_t>& freeOffsets = freeOffsetsByByteCount_[byteCount];
  if (freeOffsets.empty()) return std::exchange(size_, size_ + byteCount);
  const std::uint64_t offset = freeOffsets.back();
  freeOffsets.pop_back();
  return offset;
}

}  // namespace cyclora

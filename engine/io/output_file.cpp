#include "io/output_file.hpp"

#include <algorithm>

namespace cyclora {

void OutputFile::appendBytes(ByteSpan bytes) { writeBytes(size_, bytes); }

void OutputFile::writeBytes(std::uint64_t offset, ByteSpan bytes) {
  file_.writeBytes(offset, bytes);
  size_ = std::max(size_, offset + bytes.size());
}

void OutputFile::commit() { file_.commit(); }

}  // namespace cyclora

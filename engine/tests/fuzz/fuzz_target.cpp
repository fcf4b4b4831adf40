#include "tests/fuzz/fuzz_target.hpp"

#include "core/error.hpp"

// NOLINTNEXTLINE(readability-identifier-naming): libFuzzer sets the name.
extern "C" int LLVMFuzzerTestOneInput(const std::uint8_t* data, std::size_t byteCount) {
  try {
    cyclora::parseFuzzInput({data, byteCount});
  } catch (const cyclora::EngineError& error) {
    if (error.getCode() == cyclora::ErrorCode::Internal) throw;
  }
  return 0;
}

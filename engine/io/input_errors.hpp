#pragma once

#include "core/error.hpp"

namespace cyclora {

// Returns true if the error lies in one input file, so that the other files of a request can still succeed.
constexpr bool isCausedByFile(ErrorCode code) {
  return code == ErrorCode::FileNotFound || code == ErrorCode::EmptyFile || code == ErrorCode::DamagedFile ||
         code == ErrorCode::UnsupportedFormat || code == ErrorCode::ImageTooLarge;
}

}  // namespace cyclora

#pragma once

#include <stdexcept>
#include <string>

namespace cyclora {

// The app chooses the user's message by this code; see domain/errors.ts.
enum class ErrorCode {
  Cancelled,
  NoOverlap,
  NotEnoughStorage,
  FileNotFound,
  EmptyFile,
  DamagedFile,
  UnsupportedFormat,
  ImageTooLarge,
  TooManyFrames,
  ProjectionUnavailable,
  FormatLimitExceeded,
  WriteFailed,
  InvalidRequest,
  Internal,
};

class EngineError : public std::runtime_error {
 public:
  EngineError(ErrorCode code, const std::string& message) : std::runtime_error(message), code_(code) {}

  ErrorCode getCode() const { return code_; }

 private:
  ErrorCode code_;
};

}  // namespace cyclora

#pragma once

#include <csetjmp>
#include <cstdio>
#include <string>

// jpeglib.h needs <cstdio> first.
#include <jpeglib.h>

#include "core/error.hpp"

namespace cyclora {

// Turns libjpeg's errors into EngineError. Missing image data, which libjpeg fills with grey, is an error.
class JpegErrorManager : public jpeg_error_mgr {
 public:
  explicit JpegErrorManager(ErrorCode defaultCode);

  // `callLibrary` must hold no object with a destructor, because an error leaves it by longjmp.
  template <typename Function>
  void guardCall(const Function& callLibrary) {
    if (setjmp(jumpBuffer_) != 0) throw createError();
    callLibrary();
  }

 private:
  [[noreturn]] static void handleError(j_common_ptr codec);
  static void handleMessage(j_common_ptr codec, int level);
  EngineError createError() const;

  ErrorCode defaultCode_;
  std::jmp_buf jumpBuffer_;
  char message_[JMSG_LENGTH_MAX] = {};
};

}  // namespace cyclora

#include "io/jpeg/jpeg_errors.hpp"

#include <jerror.h>

namespace cyclora {

JpegErrorManager::JpegErrorManager(ErrorCode defaultCode) : defaultCode_(defaultCode) {
  jpeg_std_error(this);
  error_exit = handleError;
  emit_message = handleMessage;
}

void JpegErrorManager::handleError(j_common_ptr codec) {
  auto& manager = static_cast<JpegErrorManager&>(*codec->err);
  manager.format_message(codec, manager.message_);
  std::longjmp(manager.jumpBuffer_, 1);
}

void JpegErrorManager::handleMessage(j_common_ptr codec, int /*level*/) {
  const int code = codec->err->msg_code;
  if (code == JWRN_HIT_MARKER || code == JWRN_MUST_RESYNC) handleError(codec);
}

EngineError JpegErrorManager::createError() const {
  switch (msg_code) {
    case JERR_IMAGE_TOO_BIG:
    case JERR_OUT_OF_MEMORY:
      return {ErrorCode::ImageTooLarge, message_};
    case JERR_BAD_PRECISION:
    case JERR_SOF_UNSUPPORTED:
    case JERR_CONVERSION_NOTIMPL:
      return {ErrorCode::UnsupportedFormat, message_};
    default:
      return {defaultCode_, message_};
  }
}

}  // namespace cyclora

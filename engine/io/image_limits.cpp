#include "io/image_limits.hpp"

#include <string>

#include "core/error.hpp"

namespace cyclora {
namespace {

void checkLimit(const std::string& name, double value, std::int64_t limit) {
  if (value <= static_cast<double>(limit)) return;
  throw EngineError(ErrorCode::ImageTooLarge, name + " of " + cv::format("%.0f", value) +
                                                  " exceeds the limit of " + std::to_string(limit));
}

}  // namespace

std::int64_t countPixels(cv::Size size) { return std::int64_t{size.width} * size.height; }

cv::Size createImageSize(double widthPx, double heightPx) {
  if (!(widthPx >= 1 && heightPx >= 1)) throw EngineError(ErrorCode::DamagedFile, "width or height is 0");
  checkLimit("width", widthPx, kMaxImageSidePx);
  checkLimit("height", heightPx, kMaxImageSidePx);
  checkLimit("pixel count", widthPx * heightPx, kMaxImagePixelCount);
  return {static_cast<int>(widthPx), static_cast<int>(heightPx)};
}

void checkFrameSize(cv::Size size) {
  checkLimit("frame pixel count", static_cast<double>(countPixels(size)), kMaxFramePixelCount);
}

void checkBufferSize(cv::Size size, int bytesPerPixel) {
  checkLimit("buffer byte count", static_cast<double>(countPixels(size)) * bytesPerPixel, kMaxBufferBytes);
}

}  // namespace cyclora

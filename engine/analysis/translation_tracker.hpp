#pragma once

#include <cstddef>
#include <cstdint>
#include <memory>

namespace cyclora {

// The 8-bit luma plane of a preview frame, as the camera stores it.
struct LumaFrame {
  const std::uint8_t* pixels = nullptr;
  int width = 0;
  int height = 0;
  std::size_t rowStrideBytes = 0;
  // Clockwise quarter turns (0-3) that make the frame upright.
  int quarterTurnCount = 0;
};

// See TranslationSample in services/cameraEngine.ts.
struct TranslationSample {
  bool isTracking = false;
  double offsetX = 0;
  double offsetY = 0;
  double scale = 1;
};

// Follows a flat surface through preview frames. The first frame with texture is the origin.
// Used by one thread at a time.
class TranslationTracker {
 public:
  TranslationTracker();
  ~TranslationTracker();

  // Runs on the calling thread; `frame.pixels` is not used after the call returns.
  TranslationSample trackFrame(const LumaFrame& frame);
  // Makes the next frame the origin.
  void reset();

 private:
  class Implementation;
  std::unique_ptr<Implementation> implementation_;
};

}  // namespace cyclora

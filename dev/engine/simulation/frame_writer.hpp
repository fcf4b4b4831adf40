#pragma once

#include <filesystem>

#include "core/job_context.hpp"
#include "io/image_info.hpp"
#include "simulation/frame_renderer.hpp"

namespace cyclora {

struct FrameMetadata {
  // False leaves only the orientation.
  bool hasCameraSettings = true;
  // The exposure time in EXIF is the base exposure times 2^evBias; FrameOptions::exposureEv, which sets
  // the brightness, can differ from it.
  double evBias = 0;
  // Seconds after a fixed date.
  double captureTimeS = 0;
  bool hasLocation = false;
};

// Returns the EXIF of a frame, for WriteOptions::exif. The 35 mm focal length is rounded to an integer.
Bytes buildFrameExif(const FrameOptions& options, const FrameMetadata& metadata = {});

// Renders a frame and writes it as JPEG with EXIF. Returns `path`.
std::filesystem::path writeFrame(const std::filesystem::path& path, const ScenePointer& scene,
                                 const FrameOptions& options, const JobContext& context,
                                 const FrameMetadata& metadata = {});

// Renders a frame and writes it as a Bayer DNG whose GainMap opcodes undo the vignetting. Returns `path`.
std::filesystem::path writeRawFrame(const std::filesystem::path& path, const ScenePointer& scene,
                                    const FrameOptions& options, const JobContext& context,
                                    const FrameMetadata& metadata = {});

}  // namespace cyclora

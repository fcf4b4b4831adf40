#pragma once

#include <filesystem>
#include <vector>

#include "core/job_context.hpp"

namespace cyclora {

struct ExtractedFrames {
  // In the order of the video.
  std::vector<std::filesystem::path> paths;
  int candidateCount = 0;
};

// Measures every frame at a small size, then writes those of selectFrames as upright JPEG files into
// `outputDirectory`, which may hold other files. A failure leaves none of them.
ExtractedFrames extractVideoFrames(const std::filesystem::path& videoPath,
                                   const std::filesystem::path& outputDirectory, const JobContext& context);

}  // namespace cyclora

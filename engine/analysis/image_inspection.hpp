#pragma once

#include <filesystem>
#include <optional>

#include "core/job_context.hpp"
#include "io/image_info.hpp"

namespace cyclora {

struct ImageInspection {
  ImageInfo info;
  // See measureSharpness.
  std::optional<double> sharpness;
};

// Measures the sharpness and writes an upright sRGB thumbnail, from one reduced decode.
ImageInspection inspectImage(const std::filesystem::path& path, const std::filesystem::path& thumbnailPath,
                             const JobContext& context);

}  // namespace cyclora

#pragma once

#include <filesystem>

#include "analysis/tile_pyramid.hpp"
#include "core/job_context.hpp"

namespace cyclora {

// Streams any image file into upright viewer tiles. `outputDirectory` appears only when it is complete.
TilePyramid buildTilePyramid(const std::filesystem::path& path, const std::filesystem::path& outputDirectory,
                             const JobContext& context);

}  // namespace cyclora

#pragma once

#include <optional>
#include <vector>

#include "core/job_context.hpp"
#include "registration/camera_overlap.hpp"

namespace cyclora {

struct ParallaxOptions {
  // Multiplies the cost of bending a grid.
  float stiffness = 1;
  // Errors far above this, in reference pixels, are moving subjects at the start of the fit.
  double maxParallaxPx = 12;
  // This frame's grid stays as it is.
  std::optional<int> fixedFrameIndex;
};

// Returns false if the errors of `pairs` are no more than the noise of patch matching.
bool hasParallax(const FrameCameras& cameras, const std::vector<FramePair>& pairs);

// Adds to the cameras' parallax grids the smooth displacements that cancel the errors of `pairs`.
// They fade to nothing away from the matches.
void fitParallaxGrids(FrameCameras& cameras, const std::vector<FramePair>& pairs,
                      const ParallaxOptions& options, const JobContext& context);

}  // namespace cyclora

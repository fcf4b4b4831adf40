#pragma once

#include <vector>

#include "registration/bundle_adjustment.hpp"

namespace cyclora {

struct Refinement {
  FrameCameras cameras;
  // Frames with texture in their overlaps that no match holds, or that keep a large error.
  std::vector<int> poorlyAlignedIndices;
};

// Replaces the feature matches of `solution` with sub-pixel patch matches in all its overlaps, solves it
// again, and absorbs the remaining parallax in the cameras' grids.
Refinement refineSolution(CameraSolution& solution, const SourceFrames& frames, const JobContext& context);

// Solves `solution` by its patch matches, narrowing the loss as their error falls.
void adjustToPatches(CameraSolution& solution, AdjustmentOptions options, const JobContext& context);

}  // namespace cyclora

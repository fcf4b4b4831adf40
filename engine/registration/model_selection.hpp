#pragma once

#include <vector>

#include "registration/camera_solution.hpp"

namespace cyclora {

// Solves the connected frames `frameIndices` under the motion model and lens type that fit `pairs` best.
CameraSolution solveBestModel(const SourceFrames& frames, const std::vector<int>& frameIndices,
                              const std::vector<FramePair>& pairs, const JobContext& context);

}  // namespace cyclora

#pragma once

#include "registration/camera_solution.hpp"

namespace cyclora {

// Positions the views of `solution` by its feature pairs, closes loops, and removes the pairs that contradict
// the rest, which can leave the views disconnected.
void solveConsistentPairs(CameraSolution& solution, const JobContext& context);

}  // namespace cyclora

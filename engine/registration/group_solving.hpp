#pragma once

#include <vector>

#include "registration/camera_solution.hpp"
#include "registration/match_graph.hpp"

namespace cyclora {

// Returns a solution for each set of `frameIndices` that `graph` connects consistently, single frames
// included, in the order of their first frames.
std::vector<CameraSolution> solveGroups(const SourceFrames& frames, const std::vector<int>& frameIndices,
                                        MatchGraph& graph, const JobContext& context);

}  // namespace cyclora

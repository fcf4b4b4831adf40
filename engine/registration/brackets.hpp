#pragma once

#include <vector>

#include "registration/match_graph.hpp"

namespace cyclora {

// The frame indices of one target, its middle exposure first. Only that frame is matched with other targets.
using IndexStack = std::vector<int>;

// Returns one stack a target id, and one for each frame without. Stacks ascend by their middle exposures.
std::vector<IndexStack> stackByTarget(const SourceFrames& frames);

// Merges the frames without a target id that are exposures of one view. `graph` has connected all `stacks`.
std::vector<IndexStack> detectBrackets(const SourceFrames& frames, const std::vector<IndexStack>& stacks,
                                       const MatchGraph& graph);

std::vector<int> listMiddleExposures(const std::vector<IndexStack>& stacks);

// Returns how much brighter `frame` is than `reference`, a frame of the same view, by EXIF or else by its
// pixels.
double measureRelativeEv(const SourceFrame& frame, const SourceFrame& reference);

}  // namespace cyclora

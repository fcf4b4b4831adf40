#pragma once

#include "registration/camera_solution.hpp"
#include "registration/match_graph.hpp"

namespace cyclora {

// Returns the largest error, in reference pixels, that a correct capture pose leaves in a match with
// `camera`.
double getCapturePoseTolerancePx(const FrameCamera& camera);

// Removes the capture poses that the verified pairs among `frameIndices` contradict, and all of them if most
// pairs do. A tentative pose also needs the support of a pair, unless its frame has nothing to match.
// Returns true if it removed any.
bool discardWrongCapturePoses(SourceFrames& frames, const std::vector<int>& frameIndices,
                              const MatchGraph& graph, bool arePosesTentative, const JobContext& context);

}  // namespace cyclora

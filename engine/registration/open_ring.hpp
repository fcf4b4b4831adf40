#pragma once

#include <vector>

#include "registration/camera_solution.hpp"

namespace cyclora {

// Returns a few pairs of views that overlap, or nearly so, although only a long chain of pairs connects them:
// the two ends of a ring that no match has closed.
std::vector<IndexPair> findOpenEnds(const CameraSolution& solution);

}  // namespace cyclora

#pragma once

#include <set>

#include "registration/camera_solution.hpp"

namespace cyclora {

// Scales the focal lengths of a Rotation model to the value at which a rotation best explains each pair.
void estimateFocalLengths(CameraSolution& solution, const JobContext& context);

// Returns true if the solved focal lengths explain the pairs clearly better than an endlessly long lens,
// which is how a translation looks.
bool showsPerspective(const CameraSolution& solution);

// Positions the views without a capture pose by chaining the strongest pairs from those with one, or from the
// first view. A view whose scale contradicts its lens gets a lens of its own.
// Returns the pairs of that spanning tree.
std::set<IndexPair> chainViews(CameraSolution& solution);

}  // namespace cyclora

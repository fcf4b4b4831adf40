#pragma once

#include <vector>

#include "core/panorama_geometry.hpp"
#include "core/rotation.hpp"
#include "registration/alignment.hpp"

namespace cyclora {

Projection recommendProjection(const Alignment& alignment);

// Returns the direction of each empty region that content surrounds.
std::vector<Pose> findGaps(const Alignment& alignment);

}  // namespace cyclora

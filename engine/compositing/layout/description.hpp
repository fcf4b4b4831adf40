#pragma once

#include <string>
#include <vector>

#include "core/panorama_geometry.hpp"
#include "core/rotation.hpp"
#include "registration/alignment.hpp"

namespace cyclora {

Projection recommendProjection(const Alignment& alignment);

// An empty region that content surrounds.
struct Gap {
  Pose direction;
  // The middle frame whose centre is nearest.
  std::string nearestFrameId;
};

std::vector<Gap> findGaps(const Alignment& alignment);

}  // namespace cyclora

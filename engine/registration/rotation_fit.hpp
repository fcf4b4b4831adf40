#pragma once

#include <vector>

#include "registration/frame_pair.hpp"

namespace cyclora {

// The unit world directions of matches in their two cameras.
struct MatchedRays {
  std::vector<cv::Vec3d> source;
  std::vector<cv::Vec3d> target;
};

MatchedRays castRays(const FrameCamera& source, const FrameCamera& target,
                     const std::vector<PointMatch>& matches);

// Returns the rotation that takes the source rays closest to the target rays.
cv::Matx33d fitRotation(const MatchedRays& rays);

}  // namespace cyclora

#pragma once

#include <vector>

#include "registration/features.hpp"
#include "registration/frame_pair.hpp"

namespace cyclora {

struct FeatureMatching {
  // The matches that one transform explains; of a rejected pair too.
  std::vector<PointMatch> inliers;
  // The share of the overlap's texture that looks alike under that transform.
  double agreement = 0;
  bool isVerified = false;
};

// Decides whether two frames overlap, by their descriptors, their geometry and then their pixels.
FeatureMatching matchFeatures(const FrameFeatures& source, const FrameFeatures& target);

}  // namespace cyclora

#pragma once

#include <vector>

#include "registration/features.hpp"
#include "registration/frame_pair.hpp"
#include "registration/source_frame.hpp"

namespace cyclora {

struct FeatureMatching {
  // An even sample of the matches that one transform explains; of a rejected pair too.
  std::vector<PointMatch> inliers;
  std::size_t inlierCount = 0;
  // The share of the overlap's texture that looks alike under that transform.
  double agreement = 0;
  bool isVerified = false;
};

// Decides whether two frames overlap, by their descriptors, their geometry and then their pixels.
FeatureMatching matchFeatures(const SourceFrame& source, const std::vector<Feature>& sourceFeatures,
                              const SourceFrame& target, const std::vector<Feature>& targetFeatures);

}  // namespace cyclora

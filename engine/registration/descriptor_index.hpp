#pragma once

#include <map>
#include <vector>

#include "core/job_context.hpp"
#include "registration/feature_store.hpp"

namespace cyclora {

// Returns, for each of `frameIndices`, the others that share the most descriptors with it, the best first.
// `features` holds each of them.
std::map<int, std::vector<int>> rankSimilarFrames(const FeatureStore& features,
                                                  const std::vector<int>& frameIndices,
                                                  const JobContext& context);

}  // namespace cyclora

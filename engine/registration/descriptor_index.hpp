#pragma once

#include <map>
#include <vector>

#include "core/job_context.hpp"
#include "registration/features.hpp"

namespace cyclora {

// Returns, for each of `frameIndices`, the others that share the most descriptors with it, the best first.
// `features` holds an entry for each of them.
std::map<int, std::vector<int>> rankSimilarFrames(const std::map<int, FrameFeatures>& features,
                                                  const std::vector<int>& frameIndices,
                                                  const JobContext& context);

}  // namespace cyclora

#pragma once

#include <vector>

#include "compositing/model/panorama_model.hpp"
#include "compositing/model/stack_grid.hpp"

namespace cyclora {

// Fits the response curve, the vignetting and each frame's exposure and white balance to the overlaps.
// Without `exposureMatch`, only the exposures within each bracket are related.
Photometry fitPhotometry(const Alignment& alignment, const std::vector<FrameGrid>& grids,
                         const std::vector<std::vector<int>>& neighbors, bool exposureMatch,
                         const JobContext& context);

}  // namespace cyclora

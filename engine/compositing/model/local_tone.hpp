#pragma once

#include <vector>

#include "compositing/model/panorama_model.hpp"
#include "compositing/model/stack_grid.hpp"
#include "compositing/pixels/tone_mapping.hpp"

namespace cyclora {

struct LocalTone {
  ToneScale scale;
  // One grid a stack, or all empty if the radiance fits the response curve as it is.
  std::vector<ToneGrid> grids;
};

// Chooses how to fit the radiance of the stacks, given on their grids, into the range of a picture.
// The result depends only on the direction and the brightness, so it is the same in every stack that shows a
// point, and has no wrap and no pole.
LocalTone computeLocalTone(const Alignment& alignment, const std::vector<FrameGrid>& grids,
                           const std::vector<std::vector<int>>& neighbors,
                           const std::vector<ColorPlanes>& radiances, const Photometry& photometry,
                           const JobContext& context);

}  // namespace cyclora

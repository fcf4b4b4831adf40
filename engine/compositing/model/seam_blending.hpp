#pragma once

#include <vector>

#include "compositing/model/stack_grid.hpp"

namespace cyclora {

// Returns, for each stack, the offsets that make its pixel values meet its neighbours' halfway at the seams.
// This is the coarse part of multi-band blending: each band of the difference along a seam fades out over a
// distance proportional to its wavelength. Only the differences at the seams are used, so a subject that a
// seam avoids leaves no halo. `images` and `weights` are given on `grids`.
std::vector<cv::Mat3f> computeSeamOffsets(const std::vector<FrameGrid>& grids,
                                          const std::vector<std::vector<int>>& neighbors,
                                          const std::vector<cv::Mat3f>& images,
                                          const std::vector<cv::Mat1f>& weights, const JobContext& context);

}  // namespace cyclora

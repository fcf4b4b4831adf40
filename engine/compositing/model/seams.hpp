#pragma once

#include <vector>

#include "compositing/model/stack_grid.hpp"

namespace cyclora {

// Divides the panorama among the stacks, whose pixel values are given on their grids, and returns the share
// that each has of each of its cells. With `deghost` the seams follow where the stacks agree; without, they
// run midway between them.
std::vector<cv::Mat1f> findSeamWeights(const std::vector<FrameGrid>& grids,
                                       const std::vector<std::vector<int>>& neighbors,
                                       const std::vector<cv::Mat3f>& images, bool deghost,
                                       const JobContext& context);

}  // namespace cyclora

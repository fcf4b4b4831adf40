#pragma once

#include <vector>

#include "registration/gray_pyramid.hpp"

namespace cyclora {

// Returns the best corner or edge of each cell of an even grid, in frame pixels. Plain cells have none.
std::vector<cv::Point2f> selectAnchors(const GrayPyramid& pyramid);

}  // namespace cyclora

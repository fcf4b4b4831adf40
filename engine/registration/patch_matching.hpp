#pragma once

#include <vector>

#include "registration/frame_pair.hpp"
#include "registration/gray_pyramid.hpp"

namespace cyclora {

struct PatchFrame {
  const GrayPyramid& pyramid;
  const FrameCamera& camera;
};

struct PatchMatchingOptions {
  std::size_t maxAnchorCount = 0;
  // How far a patch may lie from where the cameras predict it, in reference pixels.
  double searchRadiusPx = 0;
};

struct PatchMatching {
  std::vector<PointMatch> matches;
  std::size_t triedCount = 0;
};

// Locates the source's `anchors` in the target to a fraction of a proxy pixel.
PatchMatching matchPatches(const PatchFrame& source, const PatchFrame& target,
                           const std::vector<cv::Point2f>& anchors, const PatchMatchingOptions& options);

}  // namespace cyclora

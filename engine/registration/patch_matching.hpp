#pragma once

#include <vector>

#include "registration/frame_pair.hpp"
#include "registration/proxy.hpp"
#include "registration/source_frame.hpp"

namespace cyclora {

struct GrayPyramid {
  // Pixel (x, y) of a level lies at (2x, 2y) of the one before; level 0 is the gray proxy.
  std::vector<cv::Mat1b> levels;
  ProxyGrid grid;
};

GrayPyramid loadGrayPyramid(const SourceFrame& frame);

// Returns the best corner or edge of each cell of an even grid, in frame pixels. Plain cells have none.
std::vector<cv::Point2f> selectAnchors(const GrayPyramid& pyramid);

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

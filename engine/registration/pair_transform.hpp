#pragma once

#include <functional>
#include <optional>
#include <vector>

#include "registration/frame_pair.hpp"

namespace cyclora {

// Maps a pixel of one frame to the other; empty where the transform is not plausible.
using PairTransform = std::function<std::optional<cv::Point2d>(cv::Point2d)>;

struct PairSizes {
  cv::Size source;
  cv::Size target;
};

// Returns the homography and the similarity that explain most of `matches`, whose most distinct come first.
// A similarity extrapolates better from a few clustered matches.
std::vector<PairTransform> fitPlanarTransforms(const std::vector<PointMatch>& matches,
                                               const PairSizes& sizes);

// A homography holds in only a part of two fisheye frames. Starts from `seeds`, its inliers, and returns the
// rotation of a fisheye lens that explains most of `matches`.
PairTransform fitFisheyeTransform(const std::vector<PointMatch>& matches,
                                  const std::vector<PointMatch>& seeds, const PairSizes& sizes);

// `toleranceScale` multiplies the error that the fits allow.
std::vector<PointMatch> selectInliers(const std::vector<PointMatch>& matches, const PairTransform& transform,
                                      cv::Size targetSize, double toleranceScale = 1);

}  // namespace cyclora

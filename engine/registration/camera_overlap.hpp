#pragma once

#include <map>
#include <optional>
#include <set>

#include "registration/frame_pair.hpp"

namespace cyclora {

// By frame index.
using FrameCameras = std::map<int, FrameCamera>;

// Returns the pixel of `target` that shows what `source` shows at `pixel`.
std::optional<cv::Point2d> transferPixel(const FrameCamera& source, const FrameCamera& target,
                                         cv::Point2d pixel);

struct LocalTransfer {
  cv::Point2d pixel;
  cv::Matx22d jacobian;
};

// transferPixel with its derivative.
std::optional<LocalTransfer> linearizeTransfer(const FrameCamera& source, const FrameCamera& target,
                                               cv::Point2d pixel);

// Returns the weighted error of each match in reference pixels.
std::vector<double> measureMatchErrors(const FrameCameras& cameras, const FramePair& pair);
std::vector<double> measureMatchErrors(const FrameCameras& cameras, const std::vector<FramePair>& pairs);
// Returns the median of the pair's match errors.
double measurePairError(const FrameCameras& cameras, const FramePair& pair);

// Returns the unit directions of an even grid of the frame's pixels.
std::vector<cv::Vec3d> sampleFrameDirections(const FrameCamera& camera);

// Returns true if one camera shows nearly everything that the others show.
bool showOneView(const FrameCameras& cameras);

// Pairs each camera with the `maxNeighborCount` others that overlap it most.
std::set<IndexPair> findOverlappingPairs(const FrameCameras& cameras, std::size_t maxNeighborCount);

}  // namespace cyclora

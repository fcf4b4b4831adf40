#pragma once

#include "registration/camera_solution.hpp"

namespace cyclora {

// Changes the world axes of `cameras`, those of `solution`, so that the panorama is level and centred on (0,
// 0, 1).
void levelAndCenterCameras(FrameCameras& cameras, const CameraSolution& solution, const SourceFrames& frames,
                           const JobContext& context);

// Returns the scale of the projection plane that keeps the resolution of the median frame.
double measurePixelsPerUnit(const CameraSolution& solution);

// Without a focal length a mosaic has no angular size, and may be a turn of a long lens. Rescales its plane
// to within kMaxNarrowMosaicExtent, which leaves its planar image unchanged.
void narrowMosaic(Alignment& alignment);

}  // namespace cyclora

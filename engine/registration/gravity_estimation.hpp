#pragma once

#include "registration/camera_solution.hpp"

namespace cyclora {

// Returns the unit world direction of gravity for rotating cameras without sensor poses, from the way people
// hold a camera and from the scene's vertical lines.
cv::Vec3d estimateGravity(const SourceFrames& frames, const FrameCameras& cameras, const JobContext& context);

}  // namespace cyclora

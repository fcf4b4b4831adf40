#pragma once

#include <vector>

#include "registration/brackets.hpp"
#include "registration/camera_solution.hpp"

namespace cyclora {

// Returns a camera for each frame of `stack`, aligned to `middleCamera`, that of its middle exposure in
// `solution`.
std::vector<FrameCamera> alignBracket(const SourceFrames& frames, const IndexStack& stack,
                                      const CameraSolution& solution, const FrameCamera& middleCamera,
                                      const JobContext& context);

}  // namespace cyclora

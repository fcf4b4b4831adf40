#pragma once

#include "registration/proxy.hpp"

namespace cyclora {

// Returns the share, 0-1, of the overlap's textured cells that correlate when `sourceToTarget`, a homography
// between frame pixels, aligns the two gray thumbnails. Frames that share only a poster or a repeated
// pattern have matching features but a low agreement.
double measureOverlapAgreement(const Proxy& source, const Proxy& target, const cv::Matx33d& sourceToTarget);

}  // namespace cyclora

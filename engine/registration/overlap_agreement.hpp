#pragma once

#include "registration/pair_transform.hpp"
#include "registration/proxy.hpp"

namespace cyclora {

// Returns the share, 0-1, of the overlap's textured cells that correlate when `transform` aligns the two gray
// thumbnails, or that hold one of `nearInliers`, as parallax leaves them. Frames that share only a poster or
// a repeated pattern have matching features but a low agreement.
double measureOverlapAgreement(const Proxy& source, const Proxy& target, const PairTransform& transform,
                               const std::vector<PointMatch>& nearInliers);

}  // namespace cyclora

#pragma once

#include <optional>

#include "registration/proxy.hpp"

namespace cyclora {

// Returns the usable radius, in frame pixels, of a circular fisheye's centred image; empty for other frames.
std::optional<double> detectImageCircle(const Proxy& grayThumbnail, cv::Size frameSize);

}  // namespace cyclora

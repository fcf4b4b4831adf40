#pragma once

#include "io/image_info.hpp"
#include "io/metadata/exif.hpp"

namespace cyclora {

constexpr double kFullFrameDiagonalMm = 43.267;

CameraSettings getCameraSettings(const Exif& exif, cv::Size storedSize);

}  // namespace cyclora

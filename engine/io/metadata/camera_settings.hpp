#pragma once

#include "io/image_info.hpp"
#include "io/metadata/exif.hpp"

namespace cyclora {

CameraSettings getCameraSettings(const Exif& exif, cv::Size storedSize);

}  // namespace cyclora

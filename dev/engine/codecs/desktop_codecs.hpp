#pragma once

#include <memory>

#include "core/job_context.hpp"

namespace cyclora {

// HEIC through libheif and video through FFmpeg, instead of the phone's system codecs.
std::shared_ptr<SystemCodecs> createDesktopCodecs();

}  // namespace cyclora

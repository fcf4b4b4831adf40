#include "codecs/desktop_codecs.hpp"

namespace cyclora {

std::shared_ptr<SystemCodecs> createDesktopCodecs() { return nullptr; }

}  // namespace cyclora

#include "io/metadata/camera_settings.hpp"
#include "tests/fuzz/fuzz_target.hpp"

namespace cyclora {

void parseFuzzInput(ByteSpan input) {
  getCameraSettings(readExif(MemorySource(input)), {4000, 3000});
  serializeExif(buildOutputExif(input, {4000, 3000}, 1, ColorSpace::Srgb));
}

}  // namespace cyclora

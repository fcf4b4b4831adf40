#include "io/gpano.hpp"
#include "tests/fuzz/fuzz_target.hpp"

namespace cyclora {

void parseFuzzInput(ByteSpan input) {
  if (const std::optional<GPano> gpano = parseGPano(std::string(viewAsText(input)))) serializeGPano(*gpano);
}

}  // namespace cyclora

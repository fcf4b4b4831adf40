#include "io/heic/heic_format.hpp"
#include "io/heic/heic_image.hpp"
#include "tests/fuzz/fuzz_target.hpp"

namespace cyclora {

void parseFuzzInput(ByteSpan input) {
  const MemorySource file(input);
  hasHeicBrand(file);
  readHeicInfo(file);
  const HeifContainer container = readHeifContainer(file);
  const HeifItemId tileId = readHeicGrid(file, container).tileIds.back();
  copyCodedImage(container, tileId, ColorSpace::Srgb);
  readItemData(file, getItem(container, tileId));
}

}  // namespace cyclora

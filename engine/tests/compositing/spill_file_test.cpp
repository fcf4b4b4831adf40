#include "compositing/render/spill_file.hpp"

#include "tests/support/engine_test.hpp"

namespace cyclora {
namespace {

using SpillFileTest = EngineTest;

TEST_F(SpillFileTest, ReleasedSpaceIsUsedAgain) {
  SpillFile file(directory);
  const std::uint64_t offset = file.storeBlock(Bytes(8, 1));
  file.releaseBlock(offset, 8);
  EXPECT_EQ(file.storeBlock(Bytes(8, 2)), offset);
}

TEST_F(SpillFileTest, LargerBlockDoesNotOverwriteTheNeighbourOfAReleasedOne) {
  SpillFile file(directory);
  const std::uint64_t releasedOffset = file.storeBlock(Bytes(8, 1));
  const std::uint64_t keptOffset = file.storeBlock(Bytes(8, 2));
  file.releaseBlock(releasedOffset, 8);

  file.storeBlock(Bytes(12, 3));

  Bytes keptBytes(8);
  file.readInto(keptOffset, keptBytes);
  EXPECT_EQ(keptBytes, Bytes(8, 2));
}

}  // namespace
}  // namespace cyclora

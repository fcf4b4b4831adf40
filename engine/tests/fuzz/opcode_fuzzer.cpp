#include "io/dng/dng_opcodes.hpp"
#include "tests/fuzz/fuzz_target.hpp"

namespace cyclora {

void parseFuzzInput(ByteSpan input) {
  const LensShading shading = parseLensShading(input);
  for (int plane = 0; plane < 3; ++plane) {
    for (const cv::Point position : {cv::Point(0, 0), cv::Point(2001, 1500), cv::Point(4100, 3101)}) {
      evaluateGain(shading, {4000, 3000}, position, position, plane);
    }
  }
}

}  // namespace cyclora

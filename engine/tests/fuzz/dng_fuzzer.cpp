#include "io/dng/raw_developer.hpp"
#include "io/dng/raw_samples.hpp"
#include "io/image_limits.hpp"
#include "io/row_readers.hpp"
#include "tests/fuzz/fuzz_target.hpp"

namespace cyclora {

void parseFuzzInput(ByteSpan input) {
  constexpr int kMaxPixelCount = 1 << 16;
  const auto file = std::make_shared<MemorySource>(input);
  const auto image = std::make_shared<const DngImage>(readDngImage(*file));
  if (image->channels.empty() || countPixels(image->rawSize) > kMaxPixelCount) return;

  const std::unique_ptr<RowReader> reader = openRawSamples(file, image, JobContext({}));
  cv::Mat samples(reader->getSize(), reader->getType());
  reader->readRows(samples);
  const int reduction = 1 << input.size() % 4;
  cv::Mat output(getReducedSize(samples.size(), reduction), CV_16UC3);
  RawDeveloper(image, {.reduction = reduction}).developBand(samples, 0, output);
}

}  // namespace cyclora

#pragma once

#include <memory>

#include "io/byte_source.hpp"
#include "io/dng/dng_image.hpp"
#include "io/image_reader.hpp"

namespace cyclora {

// Validates that all tiles lie in the file, and returns the memory that a row of them takes to decompress.
std::int64_t estimateRawBufferBytes(const ByteSource& file, const DngImage& image);

// Streams the linearised sensor values inside the crop, as CV_16UC1 or CV_16UC3.
std::unique_ptr<RowReader> openRawSamples(std::shared_ptr<const ByteSource> file,
                                          std::shared_ptr<const DngImage> image, const JobContext& context);

}  // namespace cyclora

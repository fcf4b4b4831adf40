#pragma once

#include <filesystem>

#include "core/job_context.hpp"
#include "core/row_sink.hpp"
#include "io/image_reader.hpp"

namespace cyclora {

// Passes all rows of `reader` to `sink`, turned upright by the EXIF `orientation`, in bounded memory.
// Any orientation but 1 needs an uncompressed copy of the image, in a temporary file beside `spillPath`.
void streamUprightRows(RowReader& reader, int orientation, RowSink& sink,
                       const std::filesystem::path& spillPath, const JobContext& context);

}  // namespace cyclora

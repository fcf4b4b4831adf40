#pragma once

#include <memory>

#include "io/byte_source.hpp"
#include "io/image_reader.hpp"
#include "io/image_writer.hpp"

namespace cyclora {

// True if the file type box lists a brand of HEVC-coded still images.
bool hasHeicBrand(const ByteSource& file);
ImageInfo readHeicInfo(const ByteSource& file);
// Delivers RGB in the file's own colour space, and holds one row of tiles.
std::unique_ptr<RowReader> openHeicReader(std::shared_ptr<const ByteSource> file, const JobContext& context);

std::unique_ptr<RowSink> createHeicWriter(const std::filesystem::path& path, const WriteOptions& options,
                                          const JobContext& context);

}  // namespace cyclora

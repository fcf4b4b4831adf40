#pragma once

#include <filesystem>
#include <memory>

#include "io/byte_source.hpp"
#include "io/image_reader.hpp"
#include "io/image_writer.hpp"

namespace cyclora {

constexpr int kTiffUncompressed = 1;

ImageInfo readTiffInfo(const ByteSource& file);
// Delivers RGB in the file's own colour space, with transparent pixels blended over black.
std::unique_ptr<RowReader> openTiffReader(const std::filesystem::path& path, const JobContext& context);

// Returns everything that precedes the pixels: BigTIFF if the file exceeds 4 GiB.
Bytes buildTiffHeader(const WriteOptions& options);
std::unique_ptr<RowSink> createTiffWriter(const std::filesystem::path& path, const WriteOptions& options,
                                          const JobContext& context);

}  // namespace cyclora

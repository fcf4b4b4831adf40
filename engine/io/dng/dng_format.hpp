#pragma once

#include <filesystem>
#include <memory>

#include "io/byte_source.hpp"
#include "io/image_reader.hpp"

namespace cyclora {

// True if the TIFF file has a DNG version.
bool isDng(const ByteSource& file);
ImageInfo readDngInfo(const ByteSource& file);
// Applies all of `options`.
std::unique_ptr<RowReader> openDngReader(const std::filesystem::path& path, const DecodeOptions& options,
                                         const JobContext& context);

}  // namespace cyclora

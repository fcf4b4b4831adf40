#pragma once

#include <memory>
#include <string_view>

#include "io/byte_source.hpp"
#include "io/image_reader.hpp"
#include "io/image_writer.hpp"

namespace cyclora {

constexpr std::string_view kPngSignature = "\x89PNG\r\n\x1a\n";
constexpr std::string_view kPngXmpKeyword = "XML:com.adobe.xmp";

ImageInfo readPngInfo(const ByteSource& file);
// Delivers RGB in the file's own colour space, with transparent pixels blended over black.
std::unique_ptr<RowReader> openPngReader(std::shared_ptr<const ByteSource> file, const JobContext& context);

std::unique_ptr<RowSink> createPngWriter(const std::filesystem::path& path, const WriteOptions& options,
                                         const JobContext& context);

}  // namespace cyclora

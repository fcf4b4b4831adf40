#pragma once

#include <memory>
#include <string_view>

#include "io/byte_source.hpp"
#include "io/image_reader.hpp"
#include "io/image_writer.hpp"

namespace cyclora {

constexpr int kMarkerByteCount = 2;
constexpr int kRestartMarkerCount = 8;

constexpr std::string_view kJpegXmpPrefix{"http://ns.adobe.com/xap/1.0/\0", 29};

ImageInfo readJpegInfo(const ByteSource& file);

// Delivers the file's own colour space: CV_8UC3 RGB or CV_8UC4 inverted CMYK.
std::unique_ptr<RowReader> openJpegReader(std::shared_ptr<const ByteSource> file,
                                          const DecodeOptions& options, const JobContext& context);

std::unique_ptr<RowSink> createJpegWriter(const std::filesystem::path& path, const WriteOptions& options,
                                          const JobContext& context);

}  // namespace cyclora

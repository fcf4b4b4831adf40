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

enum class JpegChannels { Color, Luma };

// Delivers the file's own colour space: CV_8UC3 RGB, CV_8UC4 inverted CMYK, or CV_8UC1 luma.
// A CMYK file has no luma, and is delivered in colour.
std::unique_ptr<RowReader> openJpegReader(std::shared_ptr<const ByteSource> file, int reduction,
                                          JpegChannels channels, const JobContext& context);

std::unique_ptr<RowSink> createJpegWriter(const std::filesystem::path& path, const WriteOptions& options,
                                          const JobContext& context);

}  // namespace cyclora

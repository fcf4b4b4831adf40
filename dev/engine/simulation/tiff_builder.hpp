#pragma once

#include <cstdint>
#include <map>
#include <string>
#include <vector>

#include "io/image_info.hpp"

namespace cyclora {

// Builds a little-endian TIFF structure. It shares no code with the engine's EXIF reader and writer,
// which the simulated files test.
class TiffBuilder {
 public:
  struct Field {
    std::uint16_t type;
    std::uint32_t count;
    Bytes bytes;
  };
  using Directory = std::map<std::uint16_t, Field>;

  static Field createBytes(const Bytes& values);
  static Field createOpaque(const Bytes& values);
  static Field createText(const std::string& text);
  static Field createShorts(const std::vector<int>& values);
  static Field createLong(std::uint32_t value);
  static Field createRationals(const std::vector<double>& values);
  static Field createSignedRationals(const std::vector<double>& values);

  // Both return the offset of what they append.
  std::uint32_t appendData(const void* data, std::size_t byteCount);
  std::uint32_t appendDirectory(const Directory& directory);

  Bytes finish(const Directory& firstDirectory);

 private:
  Bytes bytes_{'I', 'I', 42, 0, 0, 0, 0, 0};
};

}  // namespace cyclora

#include "io/metadata/exif.hpp"

#include <algorithm>
#include <array>

#include "core/error.hpp"

namespace cyclora {
namespace {

constexpr std::size_t kMaxExifBytes = 65'527;
constexpr std::size_t kMaxPlainFieldBytes = 256;
constexpr int kSrgbColorSpace = 1;
constexpr int kUncalibratedColorSpace = 0xffff;

constexpr std::array kDescriptiveImageTags = {
    TiffTag::ImageDescription, TiffTag::Make,         TiffTag::Model,     TiffTag::Orientation,
    TiffTag::XResolution,      TiffTag::YResolution,  TiffTag::Software,  TiffTag::DateTime,
    TiffTag::Artist,           TiffTag::HostComputer, TiffTag::Copyright, TiffTag::ResolutionUnit,
    TiffTag::YCbCrPositioning};

// TIFF/EP, which Android's DNG files follow, stores these in the image directory.
constexpr std::array kRelocatedPhotoTags = {
    TiffTag::ExposureTime,     TiffTag::FNumber,           TiffTag::Iso,
    TiffTag::DateTimeOriginal, TiffTag::ExposureBiasValue, TiffTag::FocalLength};

TiffDirectory readChildDirectory(const ByteSource& source, const TiffHeader& header,
                                 const TiffDirectory& parent, TiffTag tag) {
  std::vector<TiffDirectory> children = readChildDirectories(source, header, parent, tag);
  return children.empty() ? TiffDirectory{} : std::move(children.front());
}

void copyFields(const TiffDirectory& source, std::span<const TiffTag> tags, TiffDirectory& destination) {
  for (const TiffTag tag : tags) {
    if (source.contains(tag)) destination.emplace(tag, source.at(tag));
  }
}

void appendChildDirectory(Bytes& output, const TiffHeader& header, const TiffDirectory& child, TiffTag tag,
                          TiffDirectory& parent) {
  if (child.empty()) return;
  const auto offset = static_cast<std::int64_t>(appendTiffDirectory(output, header, child));
  parent[tag] = createTiffField(header.isBigTiff ? TiffType::Directory8 : TiffType::Long, {offset});
}

// Many maker notes contain file offsets, which stay valid only if the note keeps its own offset.
void appendMakerNote(Bytes& output, const TiffDirectory& photo) {
  const auto entry = photo.find(TiffTag::MakerNote);
  if (entry == photo.end()) return;
  const TiffField& note = entry->second;
  if (note.offset < output.size() || note.offset > kMaxExifBytes) return;
  output.resize(note.offset);
  appendBytes(output, note.value);
}

void removeLargeFields(Exif& exif) {
  for (TiffDirectory* directory : {&exif.image, &exif.photo, &exif.interoperability, &exif.gps}) {
    std::erase_if(*directory,
                  [](const auto& entry) { return entry.second.value.size() > kMaxPlainFieldBytes; });
  }
}

bool fitsJpegSegment(const Exif& exif) { return serializeExif(exif).size() <= kMaxExifBytes; }

}  // namespace

Exif readExif(const ByteSource& source) {
  Exif exif;
  TiffHeader header;
  TiffDirectory image;
  try {
    header = readTiffHeader(source);
    image = readTiffDirectory(source, header, header.firstDirectoryOffset);
  } catch (const EngineError&) {
    return exif;
  }
  exif.header.order = header.order;
  exif.photo = readChildDirectory(source, header, image, TiffTag::ExifDirectory);
  exif.gps = readChildDirectory(source, header, image, TiffTag::GpsDirectory);
  exif.interoperability = readChildDirectory(source, header, exif.photo, TiffTag::InteroperabilityDirectory);
  exif.photo.erase(TiffTag::InteroperabilityDirectory);
  copyFields(image, kDescriptiveImageTags, exif.image);
  copyFields(image, kRelocatedPhotoTags, exif.photo);
  return exif;
}

Bytes serializeExif(const Exif& exif) {
  TiffHeader header = exif.header;
  TiffDirectory image = exif.image;
  TiffDirectory photo = exif.photo;
  Bytes output = serializeTiffHeader(header);
  appendMakerNote(output, photo);
  appendChildDirectory(output, header, exif.interoperability, TiffTag::InteroperabilityDirectory, photo);
  appendChildDirectory(output, header, photo, TiffTag::ExifDirectory, image);
  appendChildDirectory(output, header, exif.gps, TiffTag::GpsDirectory, image);
  header.firstDirectoryOffset = appendTiffDirectory(output, header, image);
  const Bytes headerBytes = serializeTiffHeader(header);
  std::copy(headerBytes.begin(), headerBytes.end(), output.begin());
  return output;
}

int getOrientation(const Exif& exif) {
  const int orientation = getInteger(exif.image, TiffTag::Orientation, 1);
  return orientation >= 1 && orientation <= 8 ? orientation : 1;
}

bool isAdobeRgb(const Exif& exif) {
  return getNumber(exif.photo, TiffTag::ColorSpace) == kUncalibratedColorSpace &&
         getText(exif.interoperability, TiffTag::InteroperabilityIndex) == "R03";
}

Exif buildOutputExif(ByteSpan sourceExif, cv::Size size, int orientation, ColorSpace colorSpace) {
  Exif exif = readExif(MemorySource(sourceExif));
  if (isAdobeRgb(exif)) exif.interoperability.clear();
  exif.image[TiffTag::Orientation] = createTiffField(TiffType::Short, {orientation});
  exif.photo.emplace(TiffTag::ExifVersion, createTiffField(TiffType::Undefined, {'0', '2', '3', '2'}));
  exif.photo[TiffTag::PixelXDimension] = createTiffField(TiffType::Long, {size.width});
  exif.photo[TiffTag::PixelYDimension] = createTiffField(TiffType::Long, {size.height});
  exif.photo[TiffTag::ColorSpace] = createTiffField(
      TiffType::Short, {colorSpace == ColorSpace::Srgb ? kSrgbColorSpace : kUncalibratedColorSpace});

  if (!fitsJpegSegment(exif)) removeLargeFields(exif);
  return fitsJpegSegment(exif) ? exif : buildOutputExif({}, size, orientation, colorSpace);
}

}  // namespace cyclora

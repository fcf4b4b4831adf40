// LibRaw unpacks only whole files, which takes 400 MB for a demosaiced 48 MP frame. Each tile is therefore
// given to it as a file of its own.
#include "io/dng/raw_tile_decoder.hpp"

#include <libraw.h>

#include <algorithm>
#include <memory>
#include <opencv2/imgproc.hpp>

#include "core/error.hpp"
#include "io/metadata/exif.hpp"

namespace cyclora {
namespace {

Bytes buildTileFile(const DngImage& image, ByteSpan data, cv::Size tileSize) {
  Exif structure;
  TiffDirectory& directory = structure.image;
  for (const TiffTag tag : {TiffTag::BitsPerSample, TiffTag::Compression, TiffTag::PhotometricInterpretation,
                            TiffTag::SamplesPerPixel, TiffTag::CfaRepeatPatternDim, TiffTag::CfaPattern}) {
    if (image.raw.contains(tag)) directory[tag] = image.raw.at(tag);
  }
  // A lossy file stores its inverse tone curve as an opcode.
  if (image.compression == kDngLossyJpeg && image.raw.contains(TiffTag::OpcodeList2)) {
    directory[TiffTag::OpcodeList2] = image.raw.at(TiffTag::OpcodeList2);
  }
  // Rows that a short strip lacks stay unwritten.
  const int height = std::max(tileSize.height, kMinTileSidePx);
  directory[TiffTag::NewSubfileType] = createTiffField(TiffType::Long, {0});
  directory[TiffTag::Make] = directory[TiffTag::Model] = createTiffField(TiffType::Ascii, {'D', 'N', 'G', 0});
  directory[TiffTag::DngVersion] = createTiffField(TiffType::Byte, {1, 4, 0, 0});
  directory[TiffTag::ImageWidth] = createTiffField(TiffType::Long, {tileSize.width});
  directory[TiffTag::ImageLength] = directory[TiffTag::RowsPerStrip] =
      createTiffField(TiffType::Long, {height});
  directory[TiffTag::StripByteCounts] = createTiffField(TiffType::Long, {std::ssize(data)});
  directory[TiffTag::StripOffsets] = createTiffField(TiffType::Long, {0});
  directory[TiffTag::StripOffsets] = createTiffField(TiffType::Long, {std::ssize(serializeExif(structure))});
  Bytes file = serializeExif(structure);
  appendBytes(file, data);
  return file;
}

void checkResult(int result) {
  if (result != LIBRAW_SUCCESS) throw EngineError(ErrorCode::DamagedFile, libraw_strerror(result));
}

}  // namespace

void decompressRawTile(const DngImage& image, ByteSpan data, cv::Size tileSize, cv::Mat& output) {
  Bytes file = buildTileFile(image, data, tileSize);
  const auto decoder = std::make_unique<LibRaw>();
  // The default handler prints to standard error.
  decoder->set_dataerror_handler(nullptr, nullptr);
  checkResult(decoder->open_buffer(file.data(), file.size()));
  checkResult(decoder->unpack());

  const libraw_rawdata_t& raw = decoder->imgdata.rawdata;
  const bool isMosaic = image.samplesPerPixel == 1;
  void* samples = isMosaic ? static_cast<void*>(raw.raw_image) : raw.color4_image;
  if (decoder->error_count() > 0 || !samples || raw.sizes.raw_width < output.cols ||
      raw.sizes.raw_height < output.rows) {
    throw EngineError(ErrorCode::DamagedFile, "DNG tile does not decode to its declared layout");
  }
  const cv::Mat tile(output.size(), isMosaic ? CV_16UC1 : CV_16UC4, samples, raw.sizes.raw_pitch);
  if (isMosaic) return tile.copyTo(output);
  cv::cvtColor(tile, output, cv::COLOR_RGBA2RGB);
}

}  // namespace cyclora

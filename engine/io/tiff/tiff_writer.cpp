// Strips are uncompressed: the low byte of 16-bit photographs is noise, so deflate saves little and takes
// many times longer. Their offsets are then known in advance, and the directory precedes them.
#include <algorithm>
#include <limits>

#include "io/block_row_writer.hpp"
#include "io/tiff/tiff_format.hpp"

namespace cyclora {
namespace {

constexpr std::int64_t kStripByteCount = 1 << 20;
constexpr int kRgbPhotometric = 2;
constexpr int kChunkyPlanarConfiguration = 1;
constexpr int kUnassociatedAlpha = 2;
constexpr int kDefaultPixelsPerInch = 300;
constexpr int kInchUnit = 2;

std::int64_t getRowByteCount(const WriteOptions& options) {
  return std::int64_t{options.size.width} * CV_ELEM_SIZE(options.type);
}

Exif describeImage(const WriteOptions& options) {
  OutputMetadata metadata = buildOutputMetadata(options);
  Exif& exif = metadata.exif;
  // The pixels are little-endian, and a maker note is readable only in its own byte order.
  if (exif.header.order != ByteOrder::LittleEndian) exif.photo.erase(TiffTag::MakerNote);
  exif.header.order = ByteOrder::LittleEndian;

  const int channelCount = CV_MAT_CN(options.type);
  TiffDirectory& image = exif.image;
  image.erase(TiffTag::YCbCrPositioning);
  image[TiffTag::ImageWidth] = createTiffField(TiffType::Long, {options.size.width});
  image[TiffTag::ImageLength] = createTiffField(TiffType::Long, {options.size.height});
  image[TiffTag::BitsPerSample] =
      createTiffField(TiffType::Short, std::vector<std::int64_t>(channelCount, 16));
  image[TiffTag::Compression] = createTiffField(TiffType::Short, {kTiffUncompressed});
  image[TiffTag::PhotometricInterpretation] = createTiffField(TiffType::Short, {kRgbPhotometric});
  image[TiffTag::SamplesPerPixel] = createTiffField(TiffType::Short, {channelCount});
  image[TiffTag::PlanarConfiguration] = createTiffField(TiffType::Short, {kChunkyPlanarConfiguration});
  if (channelCount == 4)
    image[TiffTag::ExtraSamples] = createTiffField(TiffType::Short, {kUnassociatedAlpha});
  image.emplace(TiffTag::XResolution, createTiffField(TiffType::Rational, {kDefaultPixelsPerInch, 1}));
  image.emplace(TiffTag::YResolution, createTiffField(TiffType::Rational, {kDefaultPixelsPerInch, 1}));
  image.emplace(TiffTag::ResolutionUnit, createTiffField(TiffType::Short, {kInchUnit}));
  image[TiffTag::IccProfile] = {TiffType::Undefined,
                                {metadata.iccProfile.begin(), metadata.iccProfile.end()}};
  if (!metadata.xmp.empty())
    image[TiffTag::Xmp] = {TiffType::Byte, {metadata.xmp.begin(), metadata.xmp.end()}};
  return exif;
}

Bytes serializeWithStrips(Exif exif, const WriteOptions& options, std::int64_t firstStripOffset) {
  const std::int64_t rowByteCount = getRowByteCount(options);
  const std::int64_t rowsPerStrip = std::max<std::int64_t>(kStripByteCount / rowByteCount, 1);
  std::vector<std::int64_t> offsets;
  std::vector<std::int64_t> byteCounts;
  for (std::int64_t y = 0; y < options.size.height; y += rowsPerStrip) {
    offsets.push_back(firstStripOffset + y * rowByteCount);
    byteCounts.push_back(std::min(rowsPerStrip, options.size.height - y) * rowByteCount);
  }
  exif.image[TiffTag::RowsPerStrip] = createTiffField(TiffType::Long, {rowsPerStrip});
  exif.image[TiffTag::StripOffsets] =
      createTiffField(exif.header.isBigTiff ? TiffType::Long8 : TiffType::Long, offsets);
  exif.image[TiffTag::StripByteCounts] = createTiffField(TiffType::Long, byteCounts);
  return serializeExif(exif);
}

class TiffWriter final : public BlockRowWriter {
 public:
  TiffWriter(const std::filesystem::path& path, const WriteOptions& options, const JobContext& context)
      : BlockRowWriter(path, options, 1, 1, context) {
    file_.appendBytes(buildTiffHeader(options));
  }

 private:
  void encodeBlocks(int /*firstRow*/, const cv::Mat& rows) override {
    const std::size_t rowByteCount = getRowByteCount(options_);
    if (rows.isContinuous()) return file_.appendBytes({rows.ptr(), rows.rows * rowByteCount});
    for (int y = 0; y < rows.rows; ++y) file_.appendBytes({rows.ptr(y), rowByteCount});
  }

  void writeTrailer() override {}
};

}  // namespace

Bytes buildTiffHeader(const WriteOptions& options) {
  Exif exif = describeImage(options);
  // The header's size does not depend on the values of the offsets.
  const auto measureHeader = [&] { return std::ssize(serializeWithStrips(exif, options, 0)); };
  exif.header.isBigTiff = measureHeader() + getRowByteCount(options) * options.size.height >
                          std::numeric_limits<std::uint32_t>::max();
  return serializeWithStrips(exif, options, measureHeader());
}

std::unique_ptr<RowSink> createTiffWriter(const std::filesystem::path& path, const WriteOptions& options,
                                          const JobContext& context) {
  return std::make_unique<TiffWriter>(path, options, context);
}

}  // namespace cyclora

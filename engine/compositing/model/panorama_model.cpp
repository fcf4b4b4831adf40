#include "compositing/model/panorama_model.hpp"

#include <zlib.h>

#include <algorithm>
#include <cstdint>
#include <cstring>
#include <fstream>

#include "core/error.hpp"
#include "io/output_file.hpp"

namespace cyclora {
namespace {

// Raise it when the layout or the meaning of the file changes; older models are then rebuilt.
constexpr std::uint32_t kFormatVersion = 1;
constexpr const char* kFileName = "model.bin";
// A power of two, so that a weight of 1 stays exact.
constexpr double kWeightScale = 128;
// A sixteenth of an 8-bit level. Interpolation makes the offsets continuous again.
constexpr double kOffsetScale = 4096;

// Values are stored as they lie in memory; every supported device is little-endian.
class FieldWriter {
 public:
  template <typename Value>
  void write(const Value& value) {
    writeBytes(&value, sizeof(value));
  }
  template <typename Value>
  void write(const std::vector<Value>& values) {
    write(static_cast<std::uint32_t>(values.size()));
    for (const Value& value : values) write(value);
  }
  void write(const Bytes& values) {
    write(static_cast<std::uint32_t>(values.size()));
    writeBytes(values.data(), values.size());
  }
  void write(const cv::Mat& image) {
    write(cv::Vec3i(image.rows, image.cols, image.type()));
    writeBytes(image.data, image.total() * image.elemSize());
  }

  const Bytes& getBytes() const { return bytes_; }

 private:
  void writeBytes(const void* data, std::size_t size) {
    appendBytes(bytes_, {static_cast<const uchar*>(data), size});
  }

  Bytes bytes_;
};

// Reads what a FieldWriter wrote. The caller has verified the bytes by their checksum.
class FieldReader {
 public:
  explicit FieldReader(const uchar* bytes) : next_(bytes) {}

  template <typename Value>
  void read(Value& value) {
    readBytes(&value, sizeof(value));
  }
  template <typename Value>
  void read(std::vector<Value>& values) {
    values.resize(readValue<std::uint32_t>());
    for (Value& value : values) read(value);
  }
  void read(Bytes& values) {
    values.resize(readValue<std::uint32_t>());
    readBytes(values.data(), values.size());
  }
  void read(cv::Mat& image) {
    const auto shape = readValue<cv::Vec3i>();
    image.create(shape[0], shape[1], shape[2]);
    readBytes(image.data, image.total() * image.elemSize());
  }
  template <typename Value>
  Value readValue() {
    Value value{};
    read(value);
    return value;
  }

 private:
  void readBytes(void* data, std::size_t size) {
    std::copy_n(next_, size, static_cast<uchar*>(data));
    next_ += size;
  }

  const uchar* next_;
};

struct FileHeader {
  std::uint32_t formatVersion;
  std::uint32_t alignmentChecksum;
  std::uint32_t contentChecksum;

  bool operator==(const FileHeader&) const = default;
};

std::uint32_t computeChecksum(const Bytes& bytes) {
  return static_cast<std::uint32_t>(crc32_z(0, bytes.data(), bytes.size()));
}

FileHeader buildHeader(const Alignment& alignment, const Bytes& content) {
  FieldWriter cameras;
  for (const FrameStack& stack : alignment.stacks) {
    cameras.write(stack.frames.size());
    for (const AlignedFrame& frame : stack.frames) {
      cameras.write(frame.camera.worldToCamera);
      cameras.write(frame.camera.focalPx);
    }
  }
  return {kFormatVersion, computeChecksum(cameras.getBytes()), computeChecksum(content)};
}

// Calls `visit` with each stored field, in the order of the file.
template <typename Model, typename Visitor>
void visitFields(Model& model, Visitor visit) {
  visit(model.options);
  visit(model.photometry.response);
  visit(model.photometry.vignetting);
  visit(model.photometry.frameGains);
  visit(model.toneScale);
  visit(model.compressedMaps);
}

cv::Mat convertSamples(const cv::Mat& image, int depth, double scale) {
  cv::Mat result;
  image.convertTo(result, depth, scale);
  return result;
}

}  // namespace

bool hasBrackets(const Alignment& alignment) {
  return std::any_of(alignment.stacks.begin(), alignment.stacks.end(),
                     [](const FrameStack& stack) { return stack.frames.size() > 1; });
}

MergeSettings getMergeSettings(const PanoramaModel& model, int stackIndex) {
  return {model.photometry.response, model.photometry.frameGains[stackIndex], model.options.deghost,
          model.toneScale.whiteRadiance};
}

Bytes compressMaps(const StackMaps& maps) {
  // Differences between the rows of a smooth map are mostly zero, and compress well.
  cv::Mat offsets = convertSamples(maps.offsets, CV_16S, kOffsetScale);
  for (int row = offsets.rows - 1; row > 0; --row) offsets.row(row) -= offsets.row(row - 1);
  FieldWriter writer;
  writer.write(convertSamples(maps.weights, CV_8U, kWeightScale));
  writer.write(offsets);
  writer.write(cv::Mat(maps.toneGrid));

  const Bytes& content = writer.getBytes();
  const auto contentSize = static_cast<std::uint32_t>(content.size());
  uLongf compressedSize = compressBound(contentSize);
  Bytes bytes(sizeof(contentSize) + compressedSize);
  std::memcpy(bytes.data(), &contentSize, sizeof(contentSize));
  if (compress2(&bytes[sizeof(contentSize)], &compressedSize, content.data(), contentSize, Z_BEST_SPEED) !=
      Z_OK) {
    throw EngineError(ErrorCode::Internal, "cannot compress the maps of a stack");
  }
  return Bytes(bytes.data(), bytes.data() + sizeof(contentSize) + compressedSize);
}

StackMaps decompressMaps(const Bytes& bytes) {
  constexpr std::size_t kSizeBytes = sizeof(std::uint32_t);
  uLongf contentSize = FieldReader(bytes.data()).readValue<std::uint32_t>();
  Bytes content(contentSize);
  if (uncompress(content.data(), &contentSize, &bytes[kSizeBytes], bytes.size() - kSizeBytes) != Z_OK) {
    throw EngineError(ErrorCode::DamagedFile, "cannot decompress the maps of a stack");
  }
  FieldReader reader(content.data());
  const auto weights = reader.readValue<cv::Mat>();
  const auto offsets = reader.readValue<cv::Mat>();
  for (int row = 1; row < offsets.rows; ++row) offsets.row(row) += offsets.row(row - 1);
  return {convertSamples(weights, CV_32F, 1 / kWeightScale),
          convertSamples(offsets, CV_32F, 1 / kOffsetScale), reader.readValue<cv::Mat>()};
}

void saveModel(const std::filesystem::path& modelDirectory, const PanoramaModel& model,
               const Alignment& alignment) {
  FieldWriter writer;
  visitFields(model, [&](const auto& field) { writer.write(field); });
  const Bytes& content = writer.getBytes();
  const FileHeader header = buildHeader(alignment, content);

  OutputFile file(modelDirectory / kFileName);
  file.appendBytes({reinterpret_cast<const uchar*>(&header), sizeof(header)});
  file.appendBytes(content);
  file.commit();
}

std::optional<PanoramaModel> loadModel(const std::filesystem::path& modelDirectory,
                                       const Alignment& alignment) {
  const std::filesystem::path path = modelDirectory / kFileName;
  std::ifstream file(path, std::ios::binary);
  FileHeader header{};
  if (!file.read(reinterpret_cast<char*>(&header), sizeof(header))) return std::nullopt;
  Bytes content(std::filesystem::file_size(path) - sizeof(header));
  file.read(reinterpret_cast<char*>(content.data()), static_cast<std::streamsize>(content.size()));
  if (header != buildHeader(alignment, content)) return std::nullopt;

  PanoramaModel model;
  FieldReader reader(content.data());
  visitFields(model, [&](auto& field) { reader.read(field); });
  return model;
}

}  // namespace cyclora

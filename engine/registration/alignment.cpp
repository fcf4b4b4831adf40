#include "registration/alignment.hpp"

#include <cstring>
#include <fstream>
#include <nlohmann/json.hpp>

#include "core/error.hpp"
#include "io/output_file.hpp"

namespace cyclora {
namespace {

using nlohmann::json;

constexpr int kFormatVersion = 1;
constexpr const char* kFileName = "alignment.cbor";

template <int RowCount, int ColumnCount>
json serializeMatrix(const cv::Matx<double, RowCount, ColumnCount>& matrix) {
  return matrix.val;
}

template <typename Matrix>
Matrix parseMatrix(const json& value) {
  return Matrix(value.get<std::array<double, Matrix::channels>>().data());
}

std::optional<double> parseOptionalNumber(const json& object, const char* key) {
  return object.contains(key) ? std::optional(object[key].get<double>()) : std::nullopt;
}

json serializeCamera(const FrameCamera& camera) {
  const cv::Mat2f& grid = camera.parallaxGrid;
  json result = {{"width", camera.size.width},
                 {"height", camera.size.height},
                 {"worldToCamera", serializeMatrix(camera.worldToCamera)},
                 {"focalPx", camera.focalPx},
                 {"lensType", camera.lensType},
                 {"distortion", serializeMatrix(camera.distortion)},
                 {"axisOffsetPx", serializeMatrix(cv::Vec2d(camera.axisOffsetPx))}};
  if (camera.imageCircleRadiusPx) result["imageCircleRadiusPx"] = *camera.imageCircleRadiusPx;
  if (!grid.empty()) {
    result["gridRowCount"] = grid.rows;
    result["grid"] = json::binary(Bytes(grid.datastart, grid.dataend));
  }
  return result;
}

void checkField(bool isValid, const std::string& fieldName) {
  if (!isValid) throw EngineError(ErrorCode::DamagedFile, "alignment has an invalid " + fieldName);
}

cv::Mat2f parseGrid(const Bytes& bytes, int rowCount) {
  constexpr int kMinNodesPerSide = 3;
  checkField(rowCount >= kMinNodesPerSide, "gridRowCount");
  cv::Mat2f grid(rowCount, static_cast<int>(bytes.size() / sizeof(cv::Vec2f) / rowCount));
  checkField(grid.cols >= kMinNodesPerSide && grid.total() * sizeof(cv::Vec2f) == bytes.size(), "grid");
  std::memcpy(grid.data, bytes.data(), bytes.size());
  checkField(cv::checkRange(grid), "grid");
  return grid;
}

FrameCamera parseCamera(const json& value) {
  FrameCamera camera{.size = {value.at("width").get<int>(), value.at("height").get<int>()},
                     .worldToCamera = parseMatrix<cv::Matx33d>(value.at("worldToCamera")),
                     .focalPx = value.at("focalPx"),
                     .lensType = value.at("lensType"),
                     .distortion = parseMatrix<cv::Vec2d>(value.at("distortion")),
                     .axisOffsetPx = parseMatrix<cv::Vec2d>(value.at("axisOffsetPx")),
                     .imageCircleRadiusPx = parseOptionalNumber(value, "imageCircleRadiusPx")};
  checkField(!camera.size.empty() && camera.focalPx > 0 && cv::checkRange(camera.worldToCamera), "camera");
  if (value.contains("grid"))
    camera.parallaxGrid = parseGrid(value["grid"].get_binary(), value.at("gridRowCount"));
  return camera;
}

json serializeFrame(const AlignedFrame& frame, const JobContext& context) {
  json result = {
      {"path", context.getStoredPath(frame.path)}, {"proxyName", frame.proxyPath.filename().string()},
      {"orientation", frame.orientation},          {"bitDepth", frame.bitDepth},
      {"camera", serializeCamera(frame.camera)},   {"bracketEv", frame.bracketEv}};
  result["id"] = frame.id;
  if (frame.exposureEv) result["exposureEv"] = *frame.exposureEv;
  return result;
}

AlignedFrame parseFrame(const json& value, const std::filesystem::path& modelDirectory,
                        const JobContext& context) {
  return {.id = value.value("id", ""),
          .path = context.resolvePath(value.at("path")),
          .proxyPath = modelDirectory / value.at("proxyName").get<std::string>(),
          .orientation = value.at("orientation"),
          .bitDepth = value.at("bitDepth"),
          .camera = parseCamera(value.at("camera")),
          .bracketEv = value.at("bracketEv"),
          .exposureEv = parseOptionalNumber(value, "exposureEv")};
}

Alignment parseAlignment(const json& value, const std::filesystem::path& modelDirectory,
                         const JobContext& context) {
  Alignment alignment{.motionModel = value.at("motionModel"),
                      .decodeOptions = {.colorSpace = value.at("colorSpace")},
                      .pixelsPerUnit = value.at("pixelsPerUnit")};
  if (value.contains("rawWhiteBalance")) {
    alignment.decodeOptions.rawWhiteBalance = parseMatrix<cv::Vec3d>(value["rawWhiteBalance"]);
  }
  for (const json& frames : value.at("stacks")) {
    FrameStack& stack = alignment.stacks.emplace_back();
    for (const json& frame : frames) stack.frames.push_back(parseFrame(frame, modelDirectory, context));
    checkField(!stack.frames.empty(), "stack");
  }
  checkField(alignment.pixelsPerUnit > 0, "pixelsPerUnit");
  return alignment;
}

}  // namespace

void saveAlignment(const std::filesystem::path& modelDirectory, const Alignment& alignment,
                   const JobContext& context) {
  json value = {{"formatVersion", kFormatVersion},
                {"motionModel", alignment.motionModel},
                {"colorSpace", alignment.decodeOptions.colorSpace},
                {"pixelsPerUnit", alignment.pixelsPerUnit},
                {"stacks", json::array()}};
  if (const auto& whiteBalance = alignment.decodeOptions.rawWhiteBalance) {
    value["rawWhiteBalance"] = serializeMatrix(*whiteBalance);
  }
  for (const FrameStack& stack : alignment.stacks) {
    json& frames = value["stacks"].emplace_back(json::array());
    for (const AlignedFrame& frame : stack.frames) frames.push_back(serializeFrame(frame, context));
  }

  OutputFile file(modelDirectory / kFileName);
  file.appendBytes(json::to_cbor(value));
  file.commit();
}

Alignment loadAlignment(const std::filesystem::path& modelDirectory, const JobContext& context) {
  std::ifstream file(modelDirectory / kFileName, std::ios::binary);
  if (!file) throw EngineError(ErrorCode::FileNotFound, "no alignment in " + modelDirectory.string());
  try {
    const json value = json::from_cbor(file);
    if (value.at("formatVersion").get<int>() != kFormatVersion) {
      throw EngineError(ErrorCode::UnsupportedFormat, "alignment in " + modelDirectory.string() +
                                                          " does not have formatVersion " +
                                                          std::to_string(kFormatVersion));
    }
    return parseAlignment(value, modelDirectory, context);
  } catch (const json::exception& error) {
    throw EngineError(ErrorCode::DamagedFile,
                      "alignment in " + modelDirectory.string() + " is damaged: " + error.what());
  }
}

}  // namespace cyclora

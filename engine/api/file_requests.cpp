#include "analysis/file_tiling.hpp"
#include "analysis/image_downscaling.hpp"
#include "analysis/image_inspection.hpp"
#include "analysis/video_frames.hpp"
#include "api/json_conversion.hpp"
#include "api/request_handlers.hpp"
#include "core/parallel.hpp"
#include "io/input_errors.hpp"

namespace cyclora {

NLOHMANN_JSON_SERIALIZE_ENUM(ImageFormat, {{ImageFormat::Jpeg, "jpeg"},
                                           {ImageFormat::Heic, "heic"},
                                           {ImageFormat::Png, "png"},
                                           {ImageFormat::Tiff, "tiff"},
                                           {ImageFormat::Dng, "dng"}})

namespace {

using nlohmann::json;

// A progressive JPEG is held whole while it is decoded.
constexpr std::size_t kMaxInspectionBytes = std::size_t{128} << 20;

json serializeInspection(const ImageInspection& inspection) {
  const ImageInfo& info = inspection.info;
  json summary = serializeSize(getUprightSize(info));
  summary["format"] = info.format;
  summary["bitDepth"] = info.bitDepth;
  summary["exposureTimeS"] = serializeOptional(info.camera.exposureTimeS);
  summary["exposureEv"] = serializeOptional(info.camera.exposureEv);
  summary["evBias"] = serializeOptional(info.camera.evBias);
  summary["sharpness"] = serializeOptional(inspection.sharpness);
  return summary;
}

json inspectFile(const json& file, const JobContext& context) {
  try {
    const ImageInspection inspection = inspectImage(context.resolvePath(file.at("path")),
                                                    context.resolvePath(file.at("thumbnailPath")), context);
    return {{"image", serializeInspection(inspection)}, {"error", nullptr}};
  } catch (const EngineError& error) {
    if (!isCausedByFile(error.getCode())) throw;
    return {{"image", nullptr}, {"error", serializeError(error)}};
  }
}

json handleInspectImages(const json& params, const JobContext& context) {
  const json& files = params.at("files");
  std::vector<json> inspections(files.size());
  const auto maxThreadCount =
      static_cast<int>(context.getEnvironment().memoryBudgetBytes / kMaxInspectionBytes);
  runInParallel(context, static_cast<int>(files.size()),
                [&](int index) { inspections[index] = inspectFile(files.at(index), context); },
                {.maxThreadCount = std::max(1, maxThreadCount), .reportsProgress = true});
  return {{"inspections", inspections}};
}

json handleDownscaleImage(const json& params, const JobContext& context) {
  return serializeSize(downscaleImage(context.resolvePath(params.at("path")),
                                      context.resolvePath(params.at("outputPath")), params.at("longEdgePx"),
                                      context));
}

json handleExtractVideoFrames(const json& params, const JobContext& context) {
  const ExtractedFrames frames =
      extractVideoFrames(context.resolvePath(params.at("videoPath")),
                         context.resolvePath(params.at("outputDirectory")), context);
  json framePaths = json::array();
  for (const std::filesystem::path& path : frames.paths) framePaths.push_back(context.getStoredPath(path));
  return {{"framePaths", framePaths}, {"candidateCount", frames.candidateCount}};
}

json handleBuildTilePyramid(const json& params, const JobContext& context) {
  const TilePyramid pyramid = buildTilePyramid(context.resolvePath(params.at("path")),
                                               context.resolvePath(params.at("outputDirectory")), context);
  return serializeTilePyramid(pyramid, context);
}

}  // namespace

RequestHandlers getFileHandlers() {
  return {{"inspectImages", handleInspectImages},
          {"downscaleImage", handleDownscaleImage},
          {"extractVideoFrames", handleExtractVideoFrames},
          {"buildTilePyramid", handleBuildTilePyramid}};
}

}  // namespace cyclora

#include <string>

#include "api/json_conversion.hpp"
#include "api/request_handlers.hpp"
#include "compositing/layout/coverage.hpp"
#include "compositing/layout/description.hpp"
#include "compositing/model/model_builder.hpp"
#include "compositing/panorama_output.hpp"

namespace cyclora {

NLOHMANN_JSON_SERIALIZE_ENUM(ProjectionLimit, {{ProjectionLimit::TooWideForPlane, "tooWideForPlane"},
                                               {ProjectionLimit::TooTallForCylinder, "tooTallForCylinder"},
                                               {ProjectionLimit::FlatMosaic, "flatMosaic"}})

NLOHMANN_JSON_SERIALIZE_ENUM(OutputFormat, {{OutputFormat::Jpeg, "jpeg"},
                                            {OutputFormat::Heic, "heic"},
                                            {OutputFormat::Tiff16, "tiff16"},
                                            {OutputFormat::Png, "png"}})

NLOHMANN_JSON_SERIALIZE_ENUM(ExposureChoice,
                             {{ExposureChoice::Fused, "fused"}, {ExposureChoice::Middle, "middle"}})

namespace {

using nlohmann::json;

// The library converts an unknown name to the first enumerator.
template <typename Enumeration>
Enumeration parseEnumeration(const json& object, const std::string& key) {
  const auto value = object.at(key).get<Enumeration>();
  if (json(value) != object.at(key)) {
    throw EngineError(ErrorCode::InvalidRequest, "unknown " + key + ": " + object.at(key).dump());
  }
  return value;
}

std::filesystem::path parsePath(const json& params, const char* key, const JobContext& context) {
  return context.resolvePath(params.at(key));
}

PanoramaView parseView(const json& params) {
  return {parseEnumeration<Projection>(params, "projection"), parseEdit(params.at("edit"))};
}

OutputEncoding parseEncoding(const json& value) {
  OutputEncoding encoding{parseEnumeration<OutputFormat>(value, "format"), value.at("quality")};
  if (!value.at("maxLongEdge").is_null()) encoding.maxLongEdgePx = value["maxLongEdge"].get<int>();
  return encoding;
}

Alignment loadRequestedAlignment(const json& params, const JobContext& context) {
  return loadAlignment(parsePath(params, "modelDirectory", context), context);
}

json handleDescribeAlignment(const json& params, const JobContext& context) {
  const Alignment alignment = loadRequestedAlignment(params, context);
  json limits;
  for (const Projection projection :
       {Projection::Planar, Projection::Cylindrical, Projection::Equirectangular}) {
    limits[json(projection).get<std::string>()] =
        serializeOptional(findProjectionLimit(alignment, projection));
  }
  json gaps = json::array();
  for (const auto& [direction, nearestFrameId] : findGaps(alignment)) {
    gaps.push_back(
        {{"yawDeg", direction.yawDeg}, {"pitchDeg", direction.pitchDeg}, {"nearestFrameId", nearestFrameId}});
  }
  return {{"recommendedProjection", recommendProjection(alignment)},
          {"projectionLimits", limits},
          {"gaps", gaps}};
}

json handleEstimateOutput(const json& params, const JobContext& context) {
  const OutputEstimate estimate = estimateOutput(loadRequestedAlignment(params, context), parseView(params),
                                                 parseEncoding(params.at("encoding")));
  return {{"geometry", serializeGeometry(estimate.geometry)},
          {"bitDepth", estimate.bitDepth},
          {"fileBytes", estimate.fileBytes},
          {"temporaryBytes", estimate.temporaryBytes},
          {"exceededLimitPx", serializeOptional(estimate.exceededLimitPx)}};
}

json handleFindAutoCrop(const json& params, const JobContext& context) {
  return {{"crop", serializeRect(findAutoCrop(loadRequestedAlignment(params, context), parseView(params)))}};
}

json handleBuildModel(const json& params, const JobContext& context) {
  buildModel(parsePath(params, "modelDirectory", context), {params.at("deghost"), params.at("exposureMatch")},
             context);
  return json::object();
}

json handleRenderPreview(const json& params, const JobContext& context) {
  const PreviewRequest request{parsePath(params, "modelDirectory", context), parseView(params),
                               parsePath(params, "outputPath", context), params.at("maxLongEdgePx"),
                               parseEnumeration<ExposureChoice>(params, "exposure")};
  return {{"geometry", serializeGeometry(renderPreview(request, context))}};
}

json handleRenderPanorama(const json& params, const JobContext& context) {
  PanoramaRequest request{parsePath(params, "modelDirectory", context), parseView(params),
                          parseEncoding(params.at("encoding")), parsePath(params, "outputPath", context),
                          parsePath(params, "temporaryDirectory", context)};
  if (!params.at("tileDirectory").is_null())
    request.tileDirectory = parsePath(params, "tileDirectory", context);
  const RenderedPanorama panorama = renderPanorama(request, context);
  return {
      {"geometry", serializeGeometry(panorama.geometry)},
      {"bitDepth", panorama.bitDepth},
      {"fileBytes", panorama.fileBytes},
      {"tilePyramid", panorama.tilePyramid ? serializeTilePyramid(*panorama.tilePyramid, context) : json()}};
}

}  // namespace

RequestHandlers getCompositingHandlers() {
  return {{"describeAlignment", handleDescribeAlignment}, {"estimateOutput", handleEstimateOutput},
          {"findAutoCrop", handleFindAutoCrop},           {"buildModel", handleBuildModel},
          {"renderPreview", handleRenderPreview},         {"renderPanorama", handleRenderPanorama}};
}

}  // namespace cyclora

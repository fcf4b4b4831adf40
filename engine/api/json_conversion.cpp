#include "api/json_conversion.hpp"

namespace cyclora {

cv::Rect2d parseRect(const nlohmann::json& value) {
  return {value.at("left"), value.at("top"), value.at("width"), value.at("height")};
}

PanoramaEdit parseEdit(const nlohmann::json& value) {
  PanoramaEdit edit{value.at("horizonDeg"), value.at("pitchDeg"), value.at("headingDeg")};
  for (std::size_t index = 0; index < edit.corners.size(); ++index) {
    const nlohmann::json& corner = value.at("corners").at(index);
    edit.corners[index] = {corner.at("x"), corner.at("y")};
  }
  if (!value.at("crop").is_null()) edit.crop = parseRect(value["crop"]);
  return edit;
}

nlohmann::json serializeError(const EngineError& error) {
  return {{"code", error.getCode()}, {"message", error.what()}};
}

nlohmann::json serializeSize(cv::Size size) { return {{"widthPx", size.width}, {"heightPx", size.height}}; }

nlohmann::json serializeRect(const cv::Rect2d& rect) {
  return {{"left", rect.x}, {"top", rect.y}, {"width", rect.width}, {"height", rect.height}};
}

nlohmann::json serializeGeometry(const PanoramaGeometry& geometry) {
  const cv::Size2d fieldOfView = measureFieldOfView(geometry);
  nlohmann::json result = serializeSize(geometry.size);
  result["projection"] = geometry.projection;
  result["bounds"] = serializeRect(geometry.bounds);
  result["hfovDeg"] = fieldOfView.width;
  result["vfovDeg"] = fieldOfView.height;
  result["wraps"] = isWrapping(geometry);
  return result;
}

nlohmann::json serializeTilePyramid(const TilePyramid& pyramid, const JobContext& context) {
  nlohmann::json levels = nlohmann::json::array();
  for (const cv::Size size : pyramid.levels) levels.push_back(serializeSize(size));
  return {{"directory", context.getStoredPath(pyramid.directory)},
          {"geometry", serializeGeometry(pyramid.geometry)},
          {"baseSize", serializeSize(pyramid.baseSize)},
          {"tileSizePx", pyramid.tileSizePx},
          {"levels", levels},
          {"tilt", pyramid.tilt}};
}

}  // namespace cyclora

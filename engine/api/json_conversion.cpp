#include "api/json_conversion.hpp"

namespace cyclora {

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
          {"levels", levels}};
}

}  // namespace cyclora

#include "simulation/simulation_requests.hpp"

#include <mutex>
#include <numbers>
#include <opencv2/imgproc.hpp>

#include "analysis/translation_tracker.hpp"
#include "api/json_conversion.hpp"
#include "io/image_writer.hpp"
#include "simulation/frame_writer.hpp"
#include "simulation/pan_video.hpp"

namespace cyclora {
namespace {

using nlohmann::json;

constexpr double kDistortion = -0.02;
constexpr double kVignetting = 0.25;
constexpr double kNoiseLevel = 1.5;
constexpr int kSidewaysOrientation = 6;
constexpr int kPreviewWidthPx = 240;
constexpr int kPreviewHeightPx = 320;
constexpr double kCoveredLensEv = -12;

cv::Size parseSize(const json& size) {
  return {size.at("widthPx").get<int>(), size.at("heightPx").get<int>()};
}

cv::Rect2d parseBounds(const json& bounds) {
  if (bounds.is_null())
    return {-std::numbers::pi, -std::numbers::pi / 2, 2 * std::numbers::pi, std::numbers::pi};
  return {bounds.at("left").get<double>(), bounds.at("top").get<double>(), bounds.at("width").get<double>(),
          bounds.at("height").get<double>()};
}

std::filesystem::path prepareOutputPath(const json& params, const JobContext& context) {
  const std::filesystem::path path = context.resolvePath(params.at("outputPath"));
  std::filesystem::create_directories(path.parent_path());
  return path;
}

ScenePointer loadScene(const json& params, const JobContext& context) {
  if (!params.value("surface", json()).is_null()) return getMural();
  if (params.at("scenePath") == "procedural") return getProceduralSphere();
  return getPhotoSphere(context.resolvePath(params.at("scenePath")), context);
}

FrameOptions parseView(const json& view, cv::Size size) {
  FrameOptions options{.size = size,
                       .focalPx = convertFieldOfViewToFocalPx(view.at("hfovDeg"), size.width),
                       .pose = view.at("pose"),
                       .distortion = kDistortion,
                       .vignetting = kVignetting,
                       .noiseLevel = kNoiseLevel};
  if (const json& surface = view.at("surface"); !surface.is_null()) {
    const json& position = surface.at("position");
    options.facingPose = surface.at("facingPose");
    options.position = {position.at("x").get<double>(), position.at("y").get<double>(),
                        position.at("z").get<double>()};
  }
  return options;
}

void renderPhoto(const json& photo, const JobContext& context) {
  const FrameMetadata metadata{.evBias = photo.at("evBias"),
                               .captureTimeS = photo.at("captureTimeS"),
                               .hasLocation = photo.at("hasLocation")};
  FrameOptions options = parseView(photo, parseSize(photo.at("size")));
  options.exposureEv = metadata.evBias + photo.value("exposureErrorEv", 0.0);
  options.hasHighDynamicRange = photo.at("hasHighDynamicRange");
  options.blurPx = photo.at("blurFraction").get<double>() * options.size.width;
  options.noiseSeed = photo.at("noiseSeed");
  options.orientation = options.size.height > options.size.width ? kSidewaysOrientation : 1;
  const auto writePhoto = photo.at("format") == "dng" ? writeRawFrame : writeFrame;
  writePhoto(prepareOutputPath(photo, context), loadScene(photo, context), options, context, metadata);
}

json handleRenderPhotos(const json& params, const JobContext& context) {
  for (const json& photo : params.at("photos")) renderPhoto(photo, context);
  return json::object();
}

json handleRenderScene(const json& params, const JobContext& context) {
  const cv::Rect2d bounds = parseBounds(params.at("bounds"));
  const int width = params.at("widthPx");
  const PanoramaGeometry geometry{
      Projection::Equirectangular, {width, cvRound(width * bounds.height / bounds.width)}, bounds};
  writeImage(prepareOutputPath(params, context),
             renderIdealPanorama(loadScene(params, context), geometry, context), {.geometry = geometry},
             context);
  return json::object();
}

json handleRenderMural(const json& params, const JobContext& context) {
  const int width = params.at("widthPx");
  const cv::Rect2d bounds(-kMuralHalfExtent, -kMuralHalfExtent, 2 * kMuralHalfExtent, 2 * kMuralHalfExtent);
  writeImage(prepareOutputPath(params, context),
             renderIdealPanorama(getMural(), {Projection::Planar, {width, width}, bounds}, context), {},
             context);
  return {{"halfExtent", kMuralHalfExtent}};
}

json handleRenderPanVideo(const json& params, const JobContext& context) {
  writePanVideo(prepareOutputPath(params, context), loadScene(params, context),
                {parseSize(params.at("size")), params.at("durationS"),
                 params.at("yawKeyframesDeg").get<std::vector<double>>()},
                context);
  return json::object();
}

json handleTrackPreviewFrame(const json& params, const JobContext& context) {
  FrameOptions options = parseView(params, {kPreviewWidthPx, kPreviewHeightPx});
  options.exposureEv = params.at("isLensCovered").get<bool>() ? kCoveredLensEv : 0;
  cv::Mat luma;
  cv::cvtColor(renderFrame(loadScene(params, context), options, context), luma, cv::COLOR_RGB2GRAY);

  static std::mutex mutex;
  static TranslationTracker tracker;
  const std::lock_guard lock(mutex);
  if (params.at("restart").get<bool>()) tracker.reset();
  const TranslationSample sample = tracker.trackFrame({luma.data, luma.cols, luma.rows, luma.step[0]});
  return {{"isTracking", sample.isTracking},
          {"offsetX", sample.offsetX},
          {"offsetY", sample.offsetY},
          {"scale", sample.scale}};
}

}  // namespace

RequestHandlers getSimulationHandlers() {
  return {{"renderPhotos", handleRenderPhotos},
          {"renderScene", handleRenderScene},
          {"renderMural", handleRenderMural},
          {"renderPanVideo", handleRenderPanVideo},
          {"trackPreviewFrame", handleTrackPreviewFrame}};
}

}  // namespace cyclora

#include "simulation/pan_video.hpp"

#include <algorithm>
#include <cmath>
#include <cstdio>
#include <memory>
#include <string>

#include "core/error.hpp"
#include "simulation/frame_renderer.hpp"

namespace cyclora {
namespace {

constexpr int kFrameRateHz = 30;
constexpr double kFieldOfViewDeg = 60;
constexpr double kBlurFraction = 0.003;

double interpolateYawDeg(const std::vector<double>& keyframesDeg, double progress) {
  const double position = progress * static_cast<double>(keyframesDeg.size() - 1);
  const auto index = static_cast<std::size_t>(position);
  return std::lerp(keyframesDeg[index], keyframesDeg[std::min(index + 1, keyframesDeg.size() - 1)],
                   position - static_cast<double>(index));
}

FrameOptions describePanFrame(const PanVideoOptions& options, int frameIndex, int frameCount) {
  const double timeS = static_cast<double>(frameIndex) / kFrameRateHz;
  return {.size = options.size,
          .focalPx = convertFieldOfViewToFocalPx(kFieldOfViewDeg, options.size.width),
          .pose = {interpolateYawDeg(options.yawKeyframesDeg, frameIndex / std::max(1.0, frameCount - 1.0)),
                   0.6 * std::sin(2.3 * timeS), 0.5 * std::sin(1.7 * timeS)},
          .blurPx = isPanFrameBlurred(frameIndex) ? kBlurFraction * options.size.width : 0};
}

std::string quoteForShell(const std::string& text) {
  std::string quoted = "'";
  for (const char character : text) quoted += character == '\'' ? "'\\''" : std::string(1, character);
  return quoted + "'";
}

}  // namespace

void writePanVideo(const std::filesystem::path& path, const ScenePointer& scene,
                   const PanVideoOptions& options, const JobContext& context) {
  if (options.yawKeyframesDeg.empty())
    throw EngineError(ErrorCode::InvalidRequest, "yawKeyframesDeg is empty");
  const std::string command =
      cv::format(
          "ffmpeg -v error -y -f rawvideo -pixel_format rgb24 -video_size %dx%d -framerate %d -i - "
          "-c:v libx264 -preset veryfast -g %d -pix_fmt yuv420p -f mp4 ",
          options.size.width, options.size.height, kFrameRateHz, kFrameRateHz) +
      quoteForShell("file:" + path.string());
  std::unique_ptr<FILE, int (*)(FILE*)> encoder(popen(command.c_str(), "w"), pclose);
  const int frameCount = cvRound(options.durationS * kFrameRateHz);
  for (int index = 0; encoder && !std::ferror(encoder.get()) && index < frameCount; ++index) {
    const cv::Mat frame = renderFrame(scene, describePanFrame(options, index, frameCount), context);
    std::fwrite(frame.data, frame.elemSize(), frame.total(), encoder.get());
  }
  if (!encoder || pclose(encoder.release()) != 0) {
    throw EngineError(ErrorCode::WriteFailed, "ffmpeg cannot write " + path.string());
  }
}

}  // namespace cyclora

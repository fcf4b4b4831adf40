#include "codecs/ffmpeg_video.hpp"

#include <cstdlib>
#include <map>
#include <sstream>

#include "codecs/child_process.hpp"
#include "core/error.hpp"
#include "io/byte_source.hpp"
#include "io/image_limits.hpp"

namespace cyclora {
namespace {

using Arguments = std::vector<std::string>;

constexpr std::size_t kMaxProbeByteCount = 4096;

// The whitelists exclude playlists, which would make FFmpeg open other files or addresses.
Arguments buildCommand(const std::string& program, const std::filesystem::path& path,
                       const Arguments& options) {
  Arguments command = {program,
                       "-loglevel",
                       "quiet",
                       "-protocol_whitelist",
                       "file",
                       "-format_whitelist",
                       "mov,matroska,avi,mpegts",
                       "-i",
                       "file:" + path.string()};
  command.insert(command.end(), options.begin(), options.end());
  return command;
}

// Absent values, and those that are not numbers, are 0.
std::map<std::string, double> parseProbeOutput(const std::string& output) {
  std::map<std::string, double> values;
  std::istringstream lines(output);
  for (std::string key, text; std::getline(lines, key, '=') && std::getline(lines, text);) {
    char* end = nullptr;
    const double numerator = std::strtod(text.c_str(), &end);
    const double denominator = *end == '/' ? std::strtod(end + 1, nullptr) : 1;
    if (numerator != 0 && denominator != 0) values.emplace(key, numerator / denominator);
  }
  return values;
}

// A binary search, because FFmpeg limits the depth of an expression.
std::string buildSelection(std::span<const int> frameIndices) {
  const std::size_t middle = frameIndices.size() / 2;
  if (middle == 0) return cv::format("eq(n,%d)", frameIndices[0]);
  return cv::format("if(lt(n,%d),", frameIndices[middle]) + buildSelection(frameIndices.first(middle)) + "," +
         buildSelection(frameIndices.subspan(middle)) + ")";
}

Arguments buildDecodeOptions(const VideoOptions& options) {
  Arguments arguments = {"-map", "0:V:0", "-fps_mode", "passthrough", "-f", "rawvideo", "-pix_fmt", "rgb24"};
  std::string filters = cv::format("scale=%d:%d:flags=area+accurate_rnd+full_chroma_int", options.size.width,
                                   options.size.height);
  if (!options.frameIndices.empty()) {
    filters = "select='" + buildSelection(options.frameIndices) + "'," + filters;
    arguments.insert(arguments.end(), {"-frames:v", std::to_string(options.frameIndices.size())});
  }
  arguments.insert(arguments.end(), {"-vf", filters, "pipe:1"});
  return arguments;
}

class FfmpegVideoReader final : public VideoReader {
 public:
  FfmpegVideoReader(const std::filesystem::path& path, const VideoOptions& options)
      : process_(buildCommand("ffmpeg", path, buildDecodeOptions(options))), size_(options.size) {}

  std::optional<cv::Mat> readFrame() override {
    cv::Mat frame(size_, CV_8UC3);
    const std::size_t byteCount = frame.total() * frame.elemSize();
    if (process_.readOutput({frame.data, byteCount}) == byteCount) return frame;
    if (!process_.waitForExit()) throw EngineError(ErrorCode::DamagedFile, "ffmpeg cannot decode the video");
    return std::nullopt;
  }

 private:
  ChildProcess process_;
  cv::Size size_;
};

}  // namespace

VideoInfo probeVideo(const std::filesystem::path& path) {
  if (InputFile(path).getSize() == 0) throw EngineError(ErrorCode::EmptyFile, "file size is 0");
  ChildProcess process(buildCommand(
      "ffprobe", path,
      {"-select_streams", "V:0", "-of", "default=noprint_wrappers=1", "-show_entries",
       "stream=width,height,duration,avg_frame_rate:stream_side_data=rotation:format=duration"}));
  Bytes output(kMaxProbeByteCount);
  output.resize(process.readOutput(output));
  std::map<std::string, double> values = parseProbeOutput(std::string(viewAsText(output)));
  if (values["width"] == 0) throw EngineError(ErrorCode::UnsupportedFormat, "ffprobe found no video stream");

  cv::Size size = createImageSize(values["width"], values["height"]);
  checkFrameSize(size);
  if (std::lround(values["rotation"] / 90) % 2 != 0) std::swap(size.width, size.height);
  return {.uprightSize = size, .durationS = values["duration"], .frameRateHz = values["avg_frame_rate"]};
}

std::unique_ptr<VideoReader> openFfmpegVideo(const std::filesystem::path& path, const VideoOptions& options) {
  return std::make_unique<FfmpegVideoReader>(path, options);
}

}  // namespace cyclora

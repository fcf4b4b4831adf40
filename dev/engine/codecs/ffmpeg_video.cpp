#include "codecs/ffmpeg_video.hpp"

#include <cstdlib>
#include <deque>
#include <map>
#include <sstream>

#include "codecs/child_process.hpp"
#include "core/error.hpp"
#include "io/byte_source.hpp"
#include "io/image_limits.hpp"

namespace cyclora {
namespace {

using Arguments = std::vector<std::string>;

constexpr std::size_t kProbeBlockByteCount = 4096;
// Starting ffmpeg again costs about as much as decoding this many frames.
constexpr int kMinSkippedFrameCount = 20;

// The whitelists exclude playlists, which would make FFmpeg open other files or addresses.
Arguments buildCommand(const std::string& program, const std::filesystem::path& path,
                       const Arguments& inputOptions, const Arguments& options) {
  Arguments command = {program,
                       "-loglevel",
                       "quiet",
                       "-protocol_whitelist",
                       "file",
                       "-format_whitelist",
                       "mov,matroska,avi,mpegts"};
  command.insert(command.end(), inputOptions.begin(), inputOptions.end());
  command.insert(command.end(), {"-i", "file:" + path.string()});
  command.insert(command.end(), options.begin(), options.end());
  return command;
}

std::string runProbe(const std::filesystem::path& path, const std::string& format, const std::string& entries,
                     const Arguments& inputOptions = {}) {
  ChildProcess process(buildCommand("ffprobe", path, inputOptions,
                                    {"-select_streams", "V:0", "-of", format, "-show_entries", entries}));
  std::string output;
  Bytes block(kProbeBlockByteCount);
  while (const std::size_t byteCount = process.readOutput(block))
    output += viewAsText(block).substr(0, byteCount);
  return output;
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

// Returns the times in seconds of the keyframes to which ffmpeg seeks exactly, by frame index. Only MP4, MOV
// and Matroska files have such keyframes.
std::map<int, double> listKeyframeTimes(const std::filesystem::path& path) {
  std::map<double, bool> isKeyframeByTime;
  std::istringstream lines(
      runProbe(path, "csv=print_section=0", "packet=pts_time,flags", {"-format_whitelist", "mov,matroska"}));
  for (std::string line; std::getline(lines, line);) {
    if (line.starts_with("N/A")) return {};
    // The flag D marks a packet that an edit list hides.
    if (line.empty() || line.find('D') != line.npos) continue;
    isKeyframeByTime[std::strtod(line.c_str(), nullptr)] = line.find('K') != line.npos;
  }
  std::map<int, double> keyframeTimes;
  int frameIndex = 0;
  for (const auto& [timeS, isKeyframe] : isKeyframeByTime) {
    if (isKeyframe) keyframeTimes[frameIndex] = timeS;
    ++frameIndex;
  }
  // Started at the last keyframe of an open-GOP H.264 stream, ffmpeg can drop the final frames.
  if (!keyframeTimes.empty()) keyframeTimes.erase(keyframeTimes.rbegin()->first);
  return keyframeTimes;
}

// A part of the video that one ffmpeg process decodes.
struct Segment {
  // Empty for the start of the video.
  std::optional<double> startTimeS;
  // From the segment's first frame; empty for all frames.
  std::vector<int> frameIndices;
};

// Starts a segment at a keyframe wherever that skips enough frames.
std::deque<Segment> planSegments(const std::filesystem::path& path, const std::vector<int>& frameIndices) {
  if (frameIndices.empty()) return {Segment()};
  const std::map<int, double> keyframeTimes = listKeyframeTimes(path);
  std::deque<Segment> segments;
  int startIndex = 0;
  int previousIndex = 0;
  for (const int frameIndex : frameIndices) {
    auto keyframe = keyframeTimes.upper_bound(frameIndex);
    if (keyframe != keyframeTimes.begin() && (--keyframe)->first >= previousIndex + kMinSkippedFrameCount) {
      segments.push_back({.startTimeS = keyframe->second});
      startIndex = keyframe->first;
    }
    if (segments.empty()) segments.emplace_back();
    segments.back().frameIndices.push_back(frameIndex - startIndex);
    previousIndex = frameIndex;
  }
  return segments;
}

// A binary search, because FFmpeg limits the depth of an expression.
std::string buildSelection(std::span<const int> frameIndices) {
  const std::size_t middle = frameIndices.size() / 2;
  if (middle == 0) return cv::format("eq(n,%d)", frameIndices[0]);
  return cv::format("if(lt(n,%d),", frameIndices[middle]) + buildSelection(frameIndices.first(middle)) + "," +
         buildSelection(frameIndices.subspan(middle)) + ")";
}

Arguments buildDecodeCommand(const std::filesystem::path& path, const Segment& segment, cv::Size size) {
  // Without -xerror, a truncated file would pass for a shorter video.
  Arguments inputOptions = {"-xerror"};
  if (segment.startTimeS) {
    inputOptions.insert(inputOptions.end(),
                        {"-seek_timestamp", "1", "-ss", std::to_string(*segment.startTimeS)});
  }
  Arguments options = {"-map", "0:V:0", "-fps_mode", "passthrough", "-f", "rawvideo", "-pix_fmt", "rgb24"};
  std::string filters =
      cv::format("scale=%d:%d:flags=area+accurate_rnd+full_chroma_int", size.width, size.height);
  if (!segment.frameIndices.empty()) {
    filters = "select='" + buildSelection(segment.frameIndices) + "'," + filters;
    options.insert(options.end(), {"-frames:v", std::to_string(segment.frameIndices.size())});
  }
  options.insert(options.end(), {"-vf", filters, "pipe:1"});
  return buildCommand("ffmpeg", path, inputOptions, options);
}

class FfmpegVideoReader final : public VideoReader {
 public:
  FfmpegVideoReader(std::filesystem::path path, const VideoOptions& options)
      : path_(std::move(path)), size_(options.size), segments_(planSegments(path_, options.frameIndices)) {}

  std::optional<cv::Mat> readFrame() override {
    const cv::Mat frame(size_, CV_8UC3);
    for (; !segments_.empty(); segments_.pop_front()) {
      if (!process_) process_.emplace(buildDecodeCommand(path_, segments_.front(), size_));
      if (process_->readOutput(viewPixelBytes(frame)) == viewPixelBytes(frame).size()) return frame;
      if (!process_->waitForExit())
        throw EngineError(ErrorCode::DamagedFile, "ffmpeg cannot decode the video");
      process_.reset();
    }
    return std::nullopt;
  }

 private:
  std::filesystem::path path_;
  cv::Size size_;
  std::deque<Segment> segments_;
  // Decodes the first of `segments_`.
  std::optional<ChildProcess> process_;
};

}  // namespace

VideoInfo probeVideo(const std::filesystem::path& path) {
  if (InputFile(path).getSize() == 0) throw EngineError(ErrorCode::EmptyFile, "file size is 0");
  std::map<std::string, double> values = parseProbeOutput(
      runProbe(path, "default=noprint_wrappers=1",
               "stream=width,height,duration,avg_frame_rate:stream_side_data=rotation:format=duration"));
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

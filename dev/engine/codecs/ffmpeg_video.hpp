#pragma once

#include "io/system_codecs.hpp"

// Runs the ffprobe and ffmpeg programs. Linking their libraries would add 0.1 s to every start of the host.
namespace cyclora {

VideoInfo probeVideo(const std::filesystem::path& path);
std::unique_ptr<VideoReader> openFfmpegVideo(const std::filesystem::path& path, const VideoOptions& options);

}  // namespace cyclora

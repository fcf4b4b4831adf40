#include "codecs/desktop_codecs.hpp"

#include "codecs/ffmpeg_video.hpp"
#include "codecs/libheif_codec.hpp"
#include "core/error.hpp"

namespace cyclora {
namespace {

class DesktopCodecs final : public SystemCodecs {
 public:
  cv::Mat decodeHeic(ByteSpan file) override { return decodeWithLibheif(file); }

  Bytes encodeHeic(const cv::Mat& tile, int quality) override { return encodeWithLibheif(tile, quality); }

  cv::Mat developRaw(const std::filesystem::path& /*path*/) override {
    throw EngineError(ErrorCode::UnsupportedFormat, "this kind of DNG needs a phone's system decoder");
  }

  VideoInfo readVideoInfo(const std::filesystem::path& path) override { return probeVideo(path); }

  std::unique_ptr<VideoReader> openVideo(const std::filesystem::path& path,
                                         const VideoOptions& options) override {
    return openFfmpegVideo(path, options);
  }
};

}  // namespace

std::shared_ptr<SystemCodecs> createDesktopCodecs() { return std::make_shared<DesktopCodecs>(); }

}  // namespace cyclora

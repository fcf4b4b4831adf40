#include "registration/source_frame.hpp"

#include <algorithm>
#include <opencv2/imgproc.hpp>

#include "core/parallel.hpp"
#include "io/image_limits.hpp"
#include "registration/image_circle.hpp"
#include "registration/proxy.hpp"

namespace cyclora {
namespace {

constexpr int kMinDecodedSidePx = 1000;
constexpr int kMaxGraySidePx = 2048;
constexpr int kMaxColorSidePx = 1024;
constexpr int kMaxReduction = 8;
// Suppresses the aliasing of a scaled decode, which would bias sub-pixel matches.
constexpr double kGrayBlurSigmaPx = 0.8;
constexpr int kThumbnailSidePx = 256;
constexpr int kQuantileCount = 32;
// The largest decoded proxy with its upright and gray copies.
constexpr std::int64_t kProxyBytesPerThread = 64 << 20;

int chooseReduction(cv::Size size) {
  int reduction = 1;
  while (reduction < kMaxReduction &&
         std::max(size.width, size.height) >= 2 * reduction * kMinDecodedSidePx) {
    reduction *= 2;
  }
  return reduction;
}

Proxy convertToGray(const Proxy& color) {
  cv::Mat gray;
  cv::cvtColor(color.image, gray, cv::COLOR_RGB2GRAY);
  if (gray.depth() == CV_16U) gray.convertTo(gray, CV_8U, 1.0 / 257);
  cv::GaussianBlur(gray, gray, {5, 5}, kGrayBlurSigmaPx);
  return {gray, color.grid};
}

std::vector<float> measureQuantiles(const cv::Mat1b& thumbnail) {
  cv::Mat1b levels;
  cv::sort(thumbnail.reshape(1, 1), levels, cv::SORT_EVERY_ROW);
  std::vector<float> quantiles;
  for (int rank = 0; rank < kQuantileCount; ++rank) {
    quantiles.push_back(levels((2 * rank + 1) * levels.cols / (2 * kQuantileCount)));
  }
  return quantiles;
}

void readHeader(SourceFrame& frame, const JobContext& context) {
  frame.info = readImageInfo(frame.input.path, context);
  checkFrameSize(frame.info.storedSize);
  frame.info.exif = Bytes();
  frame.info.xmp = std::string();
  frame.size = getUprightSize(frame.info);
  frame.decodeOptions = {.reduction = chooseReduction(frame.size), .colorSpace = frame.info.colorSpace};
}

void writeProxies(SourceFrame& frame, const JobContext& context) {
  const Proxy color =
      shrinkProxy(decodeProxy(frame.input.path, frame.info, frame.decodeOptions, context), kMaxGraySidePx);
  saveProxy(frame.colorProxyPath, shrinkProxy(color, kMaxColorSidePx));
  const Proxy gray = convertToGray(color);
  saveProxy(frame.grayProxyPath, gray);
  const Proxy thumbnail = shrinkProxy(gray, kThumbnailSidePx);
  frame.grayQuantiles = measureQuantiles(thumbnail.image);
  frame.imageCircleRadiusPx = detectImageCircle(thumbnail, frame.size);
}

// A white balance that differs between raw frames would show as coloured patches.
void shareRawWhiteBalance(SourceFrames& frames) {
  std::optional<cv::Vec3d> whiteBalance;
  for (SourceFrame& frame : frames) {
    if (!frame.info.rawWhiteBalance) continue;
    if (!whiteBalance) whiteBalance = frame.info.rawWhiteBalance;
    frame.decodeOptions.rawWhiteBalance = whiteBalance;
  }
}

int countDecoderThreads(const SourceFrames& frames, const EngineEnvironment& environment) {
  std::int64_t maxReaderBytes = 0;
  for (const SourceFrame& frame : frames) {
    if (!frame.size.empty()) maxReaderBytes = std::max(maxReaderBytes, estimateReaderBytes(frame.info));
  }
  return std::max(1,
                  static_cast<int>(environment.memoryBudgetBytes / (maxReaderBytes + kProxyBytesPerThread)));
}

bool isCausedByFile(ErrorCode code) {
  return code == ErrorCode::FileNotFound || code == ErrorCode::EmptyFile || code == ErrorCode::DamagedFile ||
         code == ErrorCode::UnsupportedFormat || code == ErrorCode::ImageTooLarge;
}

}  // namespace

FrameReading readSourceFrames(const std::vector<InputFrame>& inputs,
                              const std::filesystem::path& proxyDirectory, const JobContext& context) {
  SourceFrames frames(inputs.size());
  for (std::size_t index = 0; index < frames.size(); ++index) {
    frames[index].input = inputs[index];
    frames[index].colorProxyPath = proxyDirectory / (std::to_string(index) + ".proxy");
    frames[index].grayProxyPath = proxyDirectory / (std::to_string(index) + "-gray.proxy");
  }

  std::vector<std::optional<EngineError>> errors(frames.size());
  const auto processReadableFrames = [&](auto processFrame, const ParallelOptions& options) {
    const auto processItem = [&](int index) {
      try {
        if (!errors[index]) processFrame(frames[index], context);
      } catch (const EngineError& error) {
        if (!isCausedByFile(error.getCode())) throw;
        errors[index] = error;
      }
    };
    runInParallel(context, static_cast<int>(frames.size()), processItem, options);
  };
  processReadableFrames(readHeader, {});
  shareRawWhiteBalance(frames);
  processReadableFrames(
      writeProxies,
      {.maxThreadCount = countDecoderThreads(frames, context.getEnvironment()), .reportsProgress = true});

  FrameReading reading;
  for (std::size_t index = 0; index < frames.size(); ++index) {
    if (errors[index]) {
      reading.unreadableFrames.push_back({inputs[index].id, *errors[index]});
    } else {
      reading.frames.push_back(std::move(frames[index]));
    }
  }
  return reading;
}

void moveColorProxy(const SourceFrame& frame, const DecodeOptions& options, const std::filesystem::path& path,
                    const JobContext& context) {
  const bool hasSameColors =
      options.colorSpace == frame.decodeOptions.colorSpace &&
      (!frame.info.rawWhiteBalance || options.rawWhiteBalance == frame.decodeOptions.rawWhiteBalance);
  if (hasSameColors) return std::filesystem::rename(frame.colorProxyPath, path);
  DecodeOptions proxyOptions = options;
  proxyOptions.reduction = frame.decodeOptions.reduction;
  saveProxy(path,
            shrinkProxy(decodeProxy(frame.input.path, frame.info, proxyOptions, context), kMaxColorSidePx));
}

}  // namespace cyclora

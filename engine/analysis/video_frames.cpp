#include "analysis/video_frames.hpp"

#include <algorithm>
#include <opencv2/imgproc.hpp>

#include "analysis/display_image.hpp"
#include "analysis/frame_selection.hpp"
#include "analysis/pending_directory.hpp"
#include "analysis/sharpness.hpp"
#include "analysis/shift_estimation.hpp"
#include "core/error.hpp"
#include "io/image_writer.hpp"
#include "io/system_codecs.hpp"

namespace cyclora {
namespace {

constexpr int kAnalysisSidePx = 640;
constexpr int kFrameQuality = 95;
constexpr double kMeasuringProgressShare = 0.6;
// Shifts are measured against an anchor frame, because those between neighbours are too small to be exact.
constexpr double kMaxAnchorShift = 0.08;
constexpr double kMinShiftConfidence = 0.2;

// Accumulates the movement of the view over consecutive frames.
class PanTracker {
 public:
  cv::Point2d trackFrame(const cv::Mat& luma) {
    const ShiftSignature signature = createShiftSignature(luma);
    if (anchor_.image.empty()) anchor_ = signature;
    const ShiftEstimate estimate = estimateShift(anchor_, signature);
    const bool isMeasured = estimate.confidence >= kMinShiftConfidence;
    // A pan is assumed to keep its speed across frames without texture.
    if (isMeasured) velocity_ = anchorPosition_ + estimate.shift - position_;
    position_ += velocity_;
    if (!isMeasured || cv::norm(estimate.shift) > kMaxAnchorShift) {
      anchor_ = signature;
      anchorPosition_ = position_;
    }
    return position_;
  }

 private:
  ShiftSignature anchor_;
  cv::Point2d anchorPosition_;
  cv::Point2d position_;
  cv::Point2d velocity_;
};

std::vector<CandidateFrame> measureFrames(const std::filesystem::path& videoPath, const VideoInfo& info,
                                          const JobContext& context) {
  const auto reader = context.getEnvironment().codecs->openVideo(
      videoPath, {.size = fitSize(info.uprightSize, kAnalysisSidePx)});
  const double expectedCount = std::max(1.0, info.durationS * info.frameRateHz);
  PanTracker tracker;
  std::vector<CandidateFrame> candidates;
  cv::Mat luma;
  while (const std::optional<cv::Mat> frame = reader->readFrame()) {
    context.checkInterruption();
    cv::cvtColor(*frame, luma, cv::COLOR_RGB2GRAY);
    candidates.push_back({tracker.trackFrame(luma), measureLaplacianVariance(luma)});
    context.reportProgress(std::min(1.0, static_cast<double>(candidates.size()) / expectedCount));
  }
  return candidates;
}

std::vector<std::string> writeFrames(const std::filesystem::path& videoPath, const VideoOptions& options,
                                     const std::filesystem::path& directory, const JobContext& context) {
  const auto reader = context.getEnvironment().codecs->openVideo(videoPath, options);
  std::vector<std::string> fileNames;
  for (const int frameIndex : options.frameIndices) {
    context.checkInterruption();
    const std::optional<cv::Mat> frame = reader->readFrame();
    if (!frame)
      throw EngineError(ErrorCode::DamagedFile, "Cannot decode frame " + std::to_string(frameIndex));
    fileNames.push_back(cv::format("frame-%06d.jpg", frameIndex));
    writeImage(directory / fileNames.back(), *frame, {.quality = kFrameQuality}, context);
    context.reportProgress((frameIndex + 1.0) / (options.frameIndices.back() + 1));
  }
  return fileNames;
}

}  // namespace

ExtractedFrames extractVideoFrames(const std::filesystem::path& videoPath,
                                   const std::filesystem::path& outputDirectory, const JobContext& context) {
  const VideoInfo info = context.getEnvironment().codecs->readVideoInfo(videoPath);
  const std::vector<CandidateFrame> candidates =
      measureFrames(videoPath, info, context.createSubtask(Stage::Reading, 0, kMeasuringProgressShare));
  if (candidates.empty()) throw EngineError(ErrorCode::DamagedFile, "The video has no frame");

  // Never committed: the frames move out of it once all are written.
  const PendingDirectory stagingDirectory(outputDirectory);
  const std::vector<std::string> fileNames =
      writeFrames(videoPath, {info.uprightSize, selectFrames(candidates)}, stagingDirectory.getPath(),
                  context.createSubtask(Stage::Saving, kMeasuringProgressShare, 1));
  std::filesystem::create_directories(outputDirectory);
  ExtractedFrames frames{.candidateCount = static_cast<int>(candidates.size())};
  for (const std::string& fileName : fileNames) {
    frames.paths.push_back(outputDirectory / fileName);
    std::filesystem::rename(stagingDirectory.getPath() / fileName, frames.paths.back());
  }
  return frames;
}

}  // namespace cyclora

#include "analysis/video_frames.hpp"

#include <gmock/gmock.h>

#include <fstream>

#include "io/image_info.hpp"
#include "simulation/pan_video.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {
namespace {

using testing::AllOf;
using testing::Each;
using testing::Ge;
using testing::Le;
using testing::Not;
using testing::SizeIs;
using testing::Truly;

class VideoFramesTest : public EngineTest {
 protected:
  // The video has 90 frames.
  void writeVideo(const std::vector<double>& yawKeyframesDeg) {
    writePanVideo(videoPath, getProceduralSphere(), {.durationS = 3, .yawKeyframesDeg = yawKeyframesDeg},
                  context);
  }

  std::vector<int> extractFrameIndices(const std::vector<double>& yawKeyframesDeg) {
    writeVideo(yawKeyframesDeg);
    std::vector<int> indices;
    for (const auto& path : extractVideoFrames(videoPath, outputDirectory, context).paths) {
      indices.push_back(std::stoi(path.stem().string().substr(std::size("frame"))));
    }
    return indices;
  }

  const std::filesystem::path videoPath = directory / "pan.mp4";
  const std::filesystem::path outputDirectory = directory / "frames";
};

TEST_F(VideoFramesTest, KeepsOnlySharpFrames) {
  EXPECT_THAT(extractFrameIndices({0, 135}), AllOf(SizeIs(Ge(5)), Each(Not(Truly(isPanFrameBlurred)))));
}

TEST_F(VideoFramesTest, CoversThePanWithFramesThatOverlap) {
  // 1.5 degrees a frame, so that half the field of view takes 20 frames.
  const std::vector<int> indices = extractFrameIndices({0, 135});

  EXPECT_LE(indices.front(), 8);
  EXPECT_GE(indices.back(), 82);
  for (std::size_t index = 1; index < indices.size(); ++index)
    EXPECT_LE(indices[index] - indices[index - 1], 22);
}

TEST_F(VideoFramesTest, KeepsEachViewOnceInAPanThatPausesAndReverses) {
  EXPECT_THAT(extractFrameIndices({0, 60, 60, 0, 60}), SizeIs(AllOf(Ge(3), Le(5))));
}

TEST_F(VideoFramesTest, KeepsOneFrameOfAStillVideo) { EXPECT_THAT(extractFrameIndices({0}), SizeIs(1)); }

TEST_F(VideoFramesTest, CountsEveryFrameAsACandidate) {
  writeVideo({0});

  EXPECT_EQ(extractVideoFrames(videoPath, outputDirectory, context).candidateCount, 90);
}

TEST_F(VideoFramesTest, TurnsARotatedVideoUpright) {
  writeVideo({0, 60});
  const std::filesystem::path rotatedPath = directory / "rotated.mp4";
  const std::string command =
      "ffmpeg -v error -i " + videoPath.string() + " -c copy -metadata:s:v rotate=90 " + rotatedPath.string();
  ASSERT_EQ(std::system(command.c_str()), 0);

  const ExtractedFrames frames = extractVideoFrames(rotatedPath, outputDirectory, context);

  EXPECT_THAT(frames.paths, SizeIs(Ge(3)));
  EXPECT_EQ(getUprightSize(readImageInfo(frames.paths.front(), context)), cv::Size(240, 320));
}

TEST_F(VideoFramesTest, LeavesNothingWhenCancelledWhileWriting) {
  writeVideo({0, 135});
  const auto control = std::make_shared<JobControl>();
  const JobContext cancellingContext(context.getEnvironment(), control,
                                     [&](Stage stage, double /*fraction*/) {
                                       if (stage == Stage::Saving) control->cancel();
                                     });

  EXPECT_EQ(catchErrorCode([&] { extractVideoFrames(videoPath, outputDirectory, cancellingContext); }),
            ErrorCode::Cancelled);
  EXPECT_EQ(std::distance(std::filesystem::directory_iterator(directory), {}), 1);
}

TEST_F(VideoFramesTest, RefusesAFileThatIsNoVideo) {
  std::ofstream(videoPath) << "not a video";

  EXPECT_THAT(catchErrorCode([&] { extractVideoFrames(videoPath, outputDirectory, context); }),
              testing::AnyOf(ErrorCode::UnsupportedFormat, ErrorCode::DamagedFile));
}

}  // namespace
}  // namespace cyclora

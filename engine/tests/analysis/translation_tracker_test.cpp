#include "analysis/translation_tracker.hpp"

#include <opencv2/imgproc.hpp>

#include "simulation/frame_renderer.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {
namespace {

// The frame is one unit of the mural wide, so offsets equal positions.
constexpr int kWidthPx = 180;

class TranslationTrackerTest : public EngineTest {
 protected:
  cv::Mat renderLuma(FrameOptions options) {
    options.size = {kWidthPx, 240};
    options.focalPx = kWidthPx;
    options.distortion = -0.02;
    options.vignetting = 0.25;
    options.noiseLevel = 2;
    options.noiseSeed = ++frameCount;
    cv::Mat luma;
    cv::cvtColor(renderFrame(getMural(), options, context), luma, cv::COLOR_RGB2GRAY);
    return luma;
  }

  TranslationSample trackLuma(const cv::Mat& luma, int quarterTurnCount = 0) {
    return tracker.trackFrame({luma.data, luma.cols, luma.rows, luma.step[0], quarterTurnCount});
  }

  TranslationSample trackView(const FrameOptions& options) { return trackLuma(renderLuma(options)); }

  // Moves the camera from `start.position` to `end` and returns the last sample.
  TranslationSample trackMove(FrameOptions start, const cv::Vec3d& end) {
    const int stepCount = cvCeil(cv::norm(end - start.position) / 0.04);
    const cv::Vec3d step = (end - start.position) / stepCount;
    TranslationSample sample;
    for (int index = 0; index <= stepCount; ++index, start.position += step) sample = trackView(start);
    return sample;
  }

  TranslationSample trackCoveredLens() { return trackView({.exposureEv = -12}); }

  TranslationTracker tracker;
  int frameCount = 0;
};

struct Direction {
  std::string name;
  Pose facingPose;
  cv::Vec3d worldMovement;
  cv::Point2d expectedOffset;
};

class TrackerDirectionTest : public TranslationTrackerTest, public testing::WithParamInterface<Direction> {};

TEST_P(TrackerDirectionTest, DriftsLessThanOnePercentOverThreeFrameWidths) {
  const auto& [name, facingPose, worldMovement, expectedOffset] = GetParam();

  const TranslationSample sample = trackMove({.pose = facingPose, .facingPose = facingPose},
                                             buildRotation(facingPose).t() * worldMovement);

  EXPECT_TRUE(sample.isTracking);
  EXPECT_NEAR(sample.offsetX, expectedOffset.x, 0.03);
  EXPECT_NEAR(sample.offsetY, expectedOffset.y, 0.03);
  EXPECT_NEAR(sample.scale, 1, 0.01);
}

INSTANTIATE_TEST_SUITE_P(
    SixDirections, TrackerDirectionTest,
    testing::Values(Direction{"Right", {}, {3, 0, 0}, {3, 0}}, Direction{"Left", {}, {-3, 0, 0}, {-3, 0}},
                    Direction{"Up", {}, {0, -3, 0}, {0, -3}}, Direction{"Down", {}, {0, 3, 0}, {0, 3}},
                    Direction{"ForwardOverFloor", {.pitchDeg = -90}, {0, 0, 3}, {0, -3}},
                    Direction{"BackUnderCeiling", {.pitchDeg = 90}, {0, 0, -3}, {0, -3}}),
    [](const auto& info) { return info.param.name; });

TEST_F(TranslationTrackerTest, KeepsTheScaleOverTwelveFrameWidthsWithATiltedCamera) {
  const TranslationSample sample = trackMove({.pose = {.yawDeg = 5}, .position = {-6, 0, 0}}, {6, 0, 0});

  EXPECT_NEAR(sample.offsetX, 12, 0.36);
  EXPECT_NEAR(sample.scale, 1, 0.04);
}

TEST_F(TranslationTrackerTest, FollowsAHandHeldCamera) {
  TranslationSample sample;
  for (int index = 0; index <= 100; ++index) {
    const double phase = index * std::numbers::pi / 25;
    sample = trackView({.pose = {4 * std::sin(phase), 3 * std::sin(1.5 * phase), 5 * std::sin(phase / 2)},
                        .position = {0.04 * index, 0.1 * std::sin(phase), 0.05 * std::sin(phase / 2)},
                        .blurPx = 0.5 * (index % 3)});
    ASSERT_TRUE(sample.isTracking) << index;
  }

  EXPECT_NEAR(sample.offsetX, 4, 0.06);
  EXPECT_NEAR(sample.offsetY, 0, 0.06);
}

TEST_F(TranslationTrackerTest, ReportsALargerScaleNearerToTheSurface) {
  EXPECT_NEAR(trackMove({}, {0.5, 0, 0.5}).scale, 2, 0.03);
}

TEST_F(TranslationTrackerTest, CountsARotationAsMovementOfTheImageCentre) {
  trackView({});

  EXPECT_NEAR(trackView({.pose = {.yawDeg = 5}}).offsetX, std::tan(convertToRadians(5)), 0.003);
}

TEST_F(TranslationTrackerTest, ReturnsToTheOriginWithoutDrift) {
  trackMove({}, {2, 0, 0});

  EXPECT_NEAR(trackMove({.position = {2, 0, 0}}, {0, 0, 0}).offsetX, 0, 0.002);
}

TEST_F(TranslationTrackerTest, FollowsASuddenJump) {
  trackView({});

  EXPECT_NEAR(trackView({.position = {0.3, 0.2, 0}}).offsetX, 0.3, 0.005);
}

TEST_F(TranslationTrackerTest, IgnoresAnExposureChange) {
  trackView({});

  EXPECT_NEAR(trackView({.position = {0.03, 0, 0}, .exposureEv = -2}).offsetX, 0.03, 0.002);
}

TEST_F(TranslationTrackerTest, KeepsTheLastOffsetWhileTheLensIsCovered) {
  trackMove({}, {0.5, 0, 0});

  const TranslationSample sample = trackCoveredLens();

  EXPECT_FALSE(sample.isTracking);
  EXPECT_NEAR(sample.offsetX, 0.5, 0.01);
}

TEST_F(TranslationTrackerTest, StaysLostOverUnseenPartsOfTheSurface) {
  trackMove({}, {1, 0, 0});

  for (int index = 0; index < 30; ++index) {
    EXPECT_FALSE(trackView({.position = {-6 + 0.4 * index, 4, 0}}).isTracking) << index;
  }
}

TEST_F(TranslationTrackerTest, RecoversAtAnEarlierPartOfTheSurface) {
  trackMove({}, {3, 0, 0});
  trackCoveredLens();

  const TranslationSample sample = trackMove({.position = {0.8, 0.1, 0}}, {1, 0.1, 0});

  EXPECT_TRUE(sample.isTracking);
  EXPECT_NEAR(sample.offsetX, 1, 0.02);
}

TEST_F(TranslationTrackerTest, StartsAtTheFirstTexturedFrame) {
  EXPECT_FALSE(trackCoveredLens().isTracking);
  EXPECT_NEAR(trackMove({.position = {2, 0, 0}}, {2.2, 0, 0}).offsetX, 0.2, 0.005);
}

TEST_F(TranslationTrackerTest, StartsAgainAfterAReset) {
  trackMove({}, {0.2, 0, 0});
  tracker.reset();

  EXPECT_EQ(trackView({.position = {0.2, 0, 0}}).offsetX, 0);
}

TEST_F(TranslationTrackerTest, TurnsSidewaysFramesUpright) {
  trackLuma(renderLuma({.orientation = 6}), 1);

  const TranslationSample sample = trackLuma(renderLuma({.position = {0.04, -0.02, 0}, .orientation = 6}), 1);

  EXPECT_NEAR(sample.offsetX, 0.04, 0.002);
  EXPECT_NEAR(sample.offsetY, -0.02, 0.002);
}

TEST_F(TranslationTrackerTest, ReadsLargeFramesWithPaddedRows) {
  const auto trackPaddedView = [&](double x) {
    cv::Mat view = cv::Mat(1441, 1200, CV_8U).colRange(0, 1081);
    cv::resize(renderLuma({.position = {x, 0, 0}}), view, view.size());
    return trackLuma(view);
  };
  trackPaddedView(0);

  EXPECT_NEAR(trackPaddedView(0.04).offsetX, 0.04, 0.002);
}

TEST_F(TranslationTrackerTest, DoesNotTrackAnEmptyFrame) { EXPECT_FALSE(tracker.trackFrame({}).isTracking); }

}  // namespace
}  // namespace cyclora

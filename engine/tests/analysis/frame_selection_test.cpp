#include "analysis/frame_selection.hpp"

#include <gmock/gmock.h>

#include <algorithm>

namespace cyclora {
namespace {

using testing::Contains;
using testing::ElementsAre;
using testing::SizeIs;

// Returns 100 equally sharp frames between each two waypoints.
std::vector<CandidateFrame> buildPan(const std::vector<cv::Point2d>& waypoints) {
  std::vector<CandidateFrame> frames;
  for (std::size_t leg = 1; leg < waypoints.size(); ++leg) {
    for (int step = 0; step < 100; ++step) {
      frames.push_back({waypoints[leg - 1] + (waypoints[leg] - waypoints[leg - 1]) * (step / 100.0), 100});
    }
  }
  return frames;
}

std::vector<double> selectSortedPositions(const std::vector<CandidateFrame>& frames) {
  std::vector<double> positions;
  for (const int index : selectFrames(frames)) positions.push_back(frames[index].position.x);
  std::sort(positions.begin(), positions.end());
  return positions;
}

TEST(FrameSelectionTest, KeepsOnlyTheSharpestFrameOfAStillVideo) {
  std::vector<CandidateFrame> frames = buildPan({{0, 0}, {0, 0}});
  frames[40].sharpness = 200;

  EXPECT_THAT(selectFrames(frames), ElementsAre(40));
}

TEST(FrameSelectionTest, PrefersTheSharpestFrameWithEnoughOverlap) {
  std::vector<CandidateFrame> frames = buildPan({{0, 0}, {1, 0}});
  frames[43].sharpness = 200;

  EXPECT_THAT(selectFrames(frames), Contains(43));
}

TEST(FrameSelectionTest, AddsNoFramesForAPause) {
  const std::size_t expectedCount = selectFrames(buildPan({{0, 0}, {1, 0}, {2, 0}})).size();

  EXPECT_THAT(selectFrames(buildPan({{0, 0}, {1, 0}, {1, 0}, {2, 0}})), SizeIs(expectedCount));
}

TEST(FrameSelectionTest, AddsNoFramesForTheWayBack) {
  const std::size_t expectedCount = selectFrames(buildPan({{0, 0}, {2, 0}})).size();

  EXPECT_THAT(selectFrames(buildPan({{0, 0}, {2, 0}, {0, 0}})), SizeIs(expectedCount));
}

TEST(FrameSelectionTest, CoversASecondRow) {
  const std::vector<CandidateFrame> frames = buildPan({{0, 0}, {2, 0}, {2, 0.6}, {0, 0.6}});

  EXPECT_LT(cv::norm(frames[selectFrames(frames).back()].position - cv::Point2d(0, 0.6)), 0.5);
}

TEST(FrameSelectionTest, LeavesOutABlurredEnd) {
  std::vector<CandidateFrame> frames = buildPan({{0, 0}, {0.45, 0}});
  for (int index = 10; index < 100; ++index) frames[index].sharpness = 5;

  EXPECT_THAT(selectFrames(frames), ElementsAre(0));
}

TEST(FrameSelectionTest, LeavesOutABlurredStart) {
  std::vector<CandidateFrame> frames = buildPan({{0, 0}, {1, 0}});
  for (int index = 0; index < 20; ++index) frames[index].sharpness = 5;

  EXPECT_EQ(selectFrames(frames).front(), 20);
}

TEST(FrameSelectionTest, CoversAnyPanWithOverlappingDistinctFrames) {
  cv::RNG random(1);
  for (int trial = 0; trial < 200; ++trial) {
    std::vector<cv::Point2d> waypoints(4);
    for (cv::Point2d& waypoint : waypoints) waypoint.x = random.uniform(-2.0, 2.0);
    std::vector<CandidateFrame> frames = buildPan(waypoints);
    for (CandidateFrame& frame : frames) frame.sharpness = random.uniform(50, 150);

    const std::vector<double> positions = selectSortedPositions(frames);

    for (std::size_t index = 1; index < positions.size(); ++index) {
      ASSERT_LE(positions[index] - positions[index - 1], 0.501) << trial;
      ASSERT_GE(positions[index] - positions[index - 1], 0.06) << trial;
    }
    for (const CandidateFrame& frame : frames) {
      ASSERT_GE(frame.position.x, positions.front() - 0.12) << trial;
      ASSERT_LE(frame.position.x, positions.back() + 0.12) << trial;
    }
  }
}

}  // namespace
}  // namespace cyclora

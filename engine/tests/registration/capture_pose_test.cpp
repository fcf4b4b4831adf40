#include "tests/registration/registration_test.hpp"

namespace cyclora {
namespace {

class CapturePoseTest : public RegistrationTest {
 protected:
  // Frames 7 and 8 are blank.
  void addRingWithBlankFrames() {
    for (int index = 0; index < 7; ++index) addFrame(aimAt(40 * index));
    addPlainFrame(128, aimAt(280));
    addPlainFrame(128, aimAt(320));
    attachPoses();
  }
};

TEST_F(CapturePoseTest, PositionsBlankFramesByTheirPoses) {
  addRingWithBlankFrames();
  EXPECT_LT(measureSeamErrorPx(alignAll()), 1);
}

TEST_F(CapturePoseTest, CorrectsABlankFrameByTheDriftOfItsNeighbors) {
  for (int index = 0; index < 9; ++index)
    index == 7 ? addPlainFrame(128, aimAt(40 * index)) : addFrame(aimAt(40 * index));
  attachPoses();
  for (int index = 0; index < 9; ++index) request.frames[index].pose->yawDeg += 0.6 * index;
  EXPECT_LT(measureSeamErrorPx(alignAll()), 2);
}

TEST_F(CapturePoseTest, DoesNotCallBlankFramesPoorlyAligned) {
  addRingWithBlankFrames();
  EXPECT_THAT(registerAll().groups.at(0).poorlyAlignedFrameIds, testing::IsEmpty());
}

TEST_F(CapturePoseTest, ReportsATexturedFrameThatMatchesNothingAsPoorlyAligned) {
  for (const double yawDeg : {0, 35, 70}) addFrame(aimAt(yawDeg));
  scene = getProceduralSphere({.seed = 2});
  addFrame(aimAt(105));
  attachPoses();
  EXPECT_THAT(registerAll().groups.at(0).poorlyAlignedFrameIds, testing::ElementsAre("3"));
}

TEST_F(CapturePoseTest, OverrulesOneWrongPoseByTheMatches) {
  addRing(9);
  attachPoses();
  request.frames[4].pose->yawDeg += 25;
  EXPECT_LT(measureSeamErrorPx(alignAll()), 0.3);
}

TEST_F(CapturePoseTest, UsesTentativePosesThatTheMatchesConfirm) {
  addRingWithBlankFrames();
  request.arePosesTentative = true;
  EXPECT_LT(measureSeamErrorPx(alignAll()), 1);
}

TEST_F(CapturePoseTest, IgnoresTentativePosesOfOtherFrames) {
  addRing(9);
  for (int index = 0; index < 9; ++index)
    request.frames[index].pose = Pose{-80.0 * index, 30.0 * (index % 2)};
  request.arePosesTentative = true;
  const Alignment alignment = alignAll();
  EXPECT_LT(measureSeamErrorPx(alignment), 0.3);
  EXPECT_LT(measureTiltDeg(alignment), 0.5);
}

TEST_F(CapturePoseTest, IgnoresTentativeTargetsThatJoinDifferentViews) {
  for (const double yawDeg : {0, 35, 70}) addFrame(aimAt(yawDeg)).targetId = "target";
  request.arePosesTentative = true;
  EXPECT_EQ(alignAll().stacks.size(), 3U);
}

TEST_F(CapturePoseTest, JoinsAFrameWithoutAPoseToPosedFrames) {
  for (const double yawDeg : {0, 35, 70}) addFrame(aimAt(yawDeg));
  attachPoses();
  addFrame(aimAt(35, 25));
  EXPECT_LT(measureSeamErrorPx(alignAll()), 0.3);
}

}  // namespace
}  // namespace cyclora

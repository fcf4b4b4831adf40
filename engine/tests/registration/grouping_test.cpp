#include "tests/registration/registration_test.hpp"

namespace cyclora {
namespace {

using testing::ElementsAre;
using testing::IsEmpty;
using GroupingTest = RegistrationTest;

TEST_F(GroupingTest, SeparatesTwoInterleavedScenes) {
  for (int index = 0; index < 10; ++index) {
    scene = getProceduralSphere({.seed = 1 + index % 2});
    addFrame(aimAt(18 * index));
  }
  const Registration registration = registerAll();
  ASSERT_EQ(registration.groups.size(), 2U);
  EXPECT_EQ(registration.groups[0].frameIds, (Ids{"0", "2", "4", "6", "8"}));
  EXPECT_EQ(registration.groups[1].frameIds, (Ids{"1", "3", "5", "7", "9"}));
}

TEST_F(GroupingTest, JoinsTwoRowsThatEachStitchAlone) {
  for (const double pitchDeg : {17, -17}) {
    for (const double yawDeg : {0, 30, 60, 90}) addFrame(aimAt(yawDeg, pitchDeg), kNoExif);
  }
  EXPECT_LT(measureSeamErrorPx(alignAll()), 0.5);
}

TEST_F(GroupingTest, FindsNoGroupAmongFramesThatDoNotOverlap) {
  addFrame(aimAt(0));
  addFrame(aimAt(180));
  const Registration registration = registerAll();
  EXPECT_THAT(registration.groups, IsEmpty());
  EXPECT_THAT(registration.unusedFrameIds, ElementsAre("0", "1"));
}

TEST_F(GroupingTest, FindsNoGroupAmongPosesThatDoNotOverlap) {
  addFrame(aimAt(0));
  addFrame(aimAt(180));
  attachPoses();
  EXPECT_THAT(registerAll().groups, IsEmpty());
}

TEST_F(GroupingTest, FindsNoGroupWithoutFrames) { EXPECT_THAT(registerAll().groups, IsEmpty()); }

TEST_F(GroupingTest, DoesNotMatchFramesThatShareOnlyARepeatedPattern) {
  const cv::Mat tile = renderFrame(scene, aimAt(90), context)(cv::Rect(0, 0, 60, 60));
  for (const double yawDeg : {0, 180}) {
    cv::Mat image = renderFrame(scene, aimAt(yawDeg), context);
    cv::repeat(tile, 6, 3).copyTo(image.colRange(yawDeg == 0 ? cv::Range(300, 480) : cv::Range(0, 180)));
    addImage(image);
  }
  EXPECT_THAT(registerAll().groups, IsEmpty());
}

TEST_F(GroupingTest, DoesNotMatchFramesThatShareOnlyAPoster) {
  const cv::Rect poster(160, 110, 150, 130);
  const cv::Mat first = renderFrame(scene, aimAt(0), context);
  cv::Mat second = renderFrame(scene, aimAt(180), context);
  first(poster).copyTo(second(poster - cv::Point(60, 0)));
  addImage(first);
  addImage(second);
  EXPECT_THAT(registerAll().groups, IsEmpty());
}

TEST_F(GroupingTest, ListsABlackFrameAsUnused) {
  addFrame(aimAt(0));
  addPlainFrame(0);
  addFrame(aimAt(35));
  const Registration registration = registerAll();
  EXPECT_THAT(registration.groups.at(0).frameIds, ElementsAre("0", "2"));
  EXPECT_THAT(registration.unusedFrameIds, ElementsAre("1"));
}

TEST_F(GroupingTest, ListsTheBlankFramesOfARingWithoutPosesAsUnused) {
  for (int index = 0; index < 7; ++index) addFrame(aimAt(40 * index));
  addPlainFrame(128, aimAt(280));
  addPlainFrame(128, aimAt(320));
  EXPECT_THAT(registerAll().unusedFrameIds, ElementsAre("7", "8"));
}

TEST_F(GroupingTest, ListsRepeatedShotsBesideAPanoramaAsUnused) {
  for (const double yawDeg : {0, 35, 180, 181}) addFrame(aimAt(yawDeg));
  EXPECT_THAT(registerAll().unusedFrameIds, ElementsAre("2", "3"));
}

TEST_F(GroupingTest, ListsAFrameOfOnePixelAsUnused) {
  addFrame(aimAt(0));
  addFrame(aimAt(35));
  addImage(cv::Mat(1, 1, CV_8UC3, cv::Scalar::all(90)));
  EXPECT_THAT(registerAll().unusedFrameIds, ElementsAre("2"));
}

TEST_F(GroupingTest, NamesAnUnreadableFrameAndStitchesTheRest) {
  addFrame(aimAt(0));
  std::filesystem::resize_file(addFrame(aimAt(20)).path, 0);
  addFrame(aimAt(35));
  const Registration registration = registerAll();
  EXPECT_THAT(registration.groups.at(0).frameIds, ElementsAre("0", "2"));
  EXPECT_EQ(registration.unreadableFrames.at(0).frameId, "1");
  EXPECT_EQ(registration.unreadableFrames.at(0).error.getCode(), ErrorCode::EmptyFile);
}

TEST_F(GroupingTest, RefusesMoreFramesThanTheLimit) {
  request.frames.resize(kMaxFrameCount + 1);
  EXPECT_EQ(catchErrorCode([&] { registerAll(); }), ErrorCode::TooManyFrames);
}

TEST_F(GroupingTest, LeavesNoFilesWhenCancelled) {
  addRing(9);
  const auto control = std::make_shared<JobControl>();
  const JobContext cancellingContext(context.getEnvironment(), control, [&](Stage stage, double) {
    if (stage == Stage::Aligning) control->cancel();
  });
  EXPECT_EQ(catchErrorCode([&] { registerFrames(request, cancellingContext); }), ErrorCode::Cancelled);
  EXPECT_TRUE(std::filesystem::is_empty(request.outputDirectory));
}

TEST_F(GroupingTest, GivesTheSameCamerasOnEveryRun) {
  addRing(9, kNoExif);
  const cv::Matx33d firstResult = getStackCamera(alignAll(), 4).worldToCamera;
  EXPECT_EQ(getStackCamera(alignAll(), 4).worldToCamera, firstResult);
}

}  // namespace
}  // namespace cyclora

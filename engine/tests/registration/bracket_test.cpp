#include "tests/registration/registration_test.hpp"

namespace cyclora {
namespace {

using testing::ElementsAre;

class BracketTest : public RegistrationTest {
 protected:
  // Adds hand-held exposures of -2, 0 and +2 EV.
  void addBracket(double yawDeg, bool hasExif, double pitchDeg = 0) {
    const double captureTimeS = 2.0 * static_cast<double>(request.frames.size());
    for (const double evBias : {-2, 0, 2}) {
      FrameOptions options = aimAt(yawDeg + 0.3 * evBias, pitchDeg - 0.2 * evBias, 0.2 * evBias);
      options.exposureEv = evBias;
      addFrame(options, {.hasCameraSettings = hasExif, .evBias = evBias, .captureTimeS = captureTimeS});
    }
  }
};

TEST_F(BracketTest, StacksFramesByTargetWithTheMiddleExposureFirst) {
  addBracket(0, true);
  addBracket(35, true);
  for (int index = 0; index < 6; ++index) request.frames[index].targetId = std::to_string(index / 3);
  EXPECT_THAT(registerAll().groups.at(0).brackets, ElementsAre(Ids{"1", "0", "2"}, Ids{"4", "3", "5"}));
}

TEST_F(BracketTest, DetectsShuffledBracketsWithoutExif) {
  addBracket(0, false);
  addBracket(35, false);
  std::swap(request.frames[0], request.frames[5]);
  EXPECT_THAT(registerAll().groups.at(0).brackets, ElementsAre(Ids{"1", "2", "0"}, Ids{"4", "5", "3"}));
}

TEST_F(BracketTest, DetectsABracketOfBlankSkyByItsExif) {
  scene = getProceduralSphere({.skyPitchDeg = 30});
  addBracket(0, true, 80);
  EXPECT_THAT(registerAll().groups.at(0).brackets, ElementsAre(Ids{"1", "0", "2"}));
}

TEST_F(BracketTest, AlignsASingleBracketToAFractionOfAPixel) {
  addBracket(0, false);
  EXPECT_LT(measureSeamErrorPx(alignAll()), 0.4);
}

TEST_F(BracketTest, AlignsEveryExposureOfAPanorama) {
  for (const double yawDeg : {0, 35, 70}) addBracket(yawDeg, true);
  EXPECT_LT(measureSeamErrorPx(alignAll()), 0.4);
}

TEST_F(BracketTest, MeasuresExposuresFromThePixelsWithoutExif) {
  addBracket(0, false);
  const std::vector<AlignedFrame> frames = alignAll().stacks.at(0).frames;
  EXPECT_NEAR(frames.at(1).bracketEv, -2, 0.2);
  EXPECT_NEAR(frames.at(2).bracketEv, 2, 0.2);
}

TEST_F(BracketTest, DoesNotStackAPanWhoseExposureChanges) {
  for (const double evBias : {-1, 0, 1}) {
    FrameOptions options = aimAt(30 * evBias);
    options.exposureEv = evBias;
    addFrame(options, {.evBias = evBias});
  }
  EXPECT_EQ(alignAll().stacks.size(), 3U);
}

TEST_F(BracketTest, DoesNotStackOneRepeatedViewOfAPanorama) {
  FrameOptions repeated = aimAt(71);
  repeated.exposureEv = 1;
  for (const FrameOptions& options : {aimAt(0), aimAt(35), aimAt(70), repeated}) addFrame(options, kNoExif);
  EXPECT_EQ(alignAll().stacks.size(), 4U);
}

}  // namespace
}  // namespace cyclora

#include <gmock/gmock.h>

#include <opencv2/imgproc.hpp>

#include "compositing/layout/coverage.hpp"
#include "tests/compositing/compositing_test.hpp"

namespace cyclora {
namespace {

// Of paintSubject's default disc.
constexpr double kSubjectArea = 470;

class BlendingTest : public CompositingTest {
 protected:
  void addGreyFrames(const std::vector<FrameOptions>& frames) {
    for (const FrameOptions& frame : frames) addFrame(frame, renderGreyFrame(frame));
  }

  void addFrameWithSubject(const FrameOptions& frame, double subjectYawDeg) {
    cv::Mat image = renderGreyFrame(frame);
    paintSubject(image, frame, subjectYawDeg);
    addFrame(frame, image);
  }

  cv::Mat renderWithResponse(const FrameOptions& frame, ResponseCurve response, float gain) const {
    cv::Mat1b table(1, 256);
    for (int level = 0; level < 256; ++level) {
      table(level) = cv::saturate_cast<uchar>(255 * response.convertToValue(gain * level / 255));
    }
    cv::Mat image;
    cv::LUT(renderScene(frame), table, image);
    return image;
  }

  static std::vector<FrameOptions> aimPair(double secondExposureEv = 0) {
    std::vector<FrameOptions> frames = {aimFrame(-15), aimFrame(15)};
    frames[1].exposureEv = secondExposureEv;
    return frames;
  }
};

// Returns the largest change between pixels 3 columns apart, with the dither averaged out.
double measureLargestStep(const cv::Mat& image) {
  cv::Mat1f green;
  cv::blur(extractGreen(image), green, {2, 8});
  return cv::norm(green.colRange(3, green.cols), green.colRange(0, green.cols - 3), cv::NORM_INF);
}

TEST_F(BlendingTest, SkyFramesWithVignettingShowNoDarkPatches) {
  std::vector<FrameOptions> frames = aimRing();
  for (FrameOptions& frame : frames) frame.vignetting = 0.25;
  addGreyFrames(frames);
  EXPECT_LE(measureSpread(extractGreen(stitchFrames())), 4);
}

TEST_F(BlendingTest, ExposureMatchEqualisesAPairOneEvApart) {
  addGreyFrames(aimPair(-1));
  EXPECT_LE(measureSpread(extractGreen(stitchFrames())), 3);
}

TEST_F(BlendingTest, WithoutExposureMatchEachFrameKeepsItsBrightness) {
  addGreyFrames(aimPair(-1));
  EXPECT_GE(measureSpread(extractGreen(stitchFrames({.model = {.exposureMatch = false}}))), 30);
}

TEST_F(BlendingTest, WithoutExposureMatchTheSeamStillHasNoStep) {
  addGreyFrames(aimPair(-1));
  EXPECT_LE(measureLargestStep(stitchFrames({.model = {.exposureMatch = false}})), 3);
}

TEST_F(BlendingTest, WhiteBalanceIsMatched) {
  std::vector<FrameOptions> frames = aimPair();
  frames[1].channelGains = {1.3, 1, 0.75};
  addGreyFrames(frames);

  const ColorPlanes color = splitColor(stitchFrames());

  EXPECT_LE(measureSpread(color[0] - color[2]), 4);
}

TEST_F(BlendingTest, ResponseCurveWithAShoulderIsRecovered) {
  const ResponseCurve response{0.7F};
  const std::vector<FrameOptions> frames = aimPair();
  addFrame(frames[0], renderWithResponse(frames[0], response, 1));
  addFrame(frames[1], renderWithResponse(frames[1], response, 2));
  prepareModel();
  EXPECT_NEAR(loadModel(directory, alignment)->photometry.response.shoulder, response.shoulder, 0.07);
}

TEST_F(BlendingTest, HighlightsOfABrightenedFrameDoNotClipUnderAStrongShoulder) {
  const ResponseCurve response{0.8F};
  const std::vector<FrameOptions> frames = aimPair();
  cv::Mat darkImage = renderWithResponse(frames[0], response, 1);
  darkImage(cv::Rect(20, 70, 40, 40)).setTo(242);
  addFrame(frames[0], darkImage);
  addFrame(frames[1], renderWithResponse(frames[1], response, 3));
  EXPECT_LT(cv::countNonZero(extractGreen(stitchFrames()) == 255), 400);
}

TEST_F(BlendingTest, ClippedHighlightsOfADarkenedFrameStayWhite) {
  const std::vector<FrameOptions> frames = aimPair(1);
  cv::Mat brightImage = renderGreyFrame(frames[1]);
  brightImage(cv::Rect(190, 70, 40, 40)).setTo(255);
  addFrame(frames[0], renderGreyFrame(frames[0]));
  addFrame(frames[1], brightImage);
  EXPECT_GT(cv::countNonZero(extractGreen(stitchFrames()) >= 253), 900);
}

TEST_F(BlendingTest, SubjectThatMovedBetweenFramesOneEvApartAppearsOnceAndWhole) {
  const std::vector<FrameOptions> frames = aimPair(-1);
  addFrameWithSubject(frames[0], -6);
  addFrameWithSubject(frames[1], 6);
  EXPECT_THAT(measureSubjectAreas(stitchFrames()),
              testing::ElementsAre(
                  testing::AllOf(testing::Gt(0.9 * kSubjectArea), testing::Lt(1.15 * kSubjectArea))));
}

TEST_F(BlendingTest, SubjectAtTheBorderOfOneFrameIsTakenFromTheOther) {
  addFrame(aimFrame(-15), renderGreyFrame(aimFrame(-15)));
  addFrameWithSubject(aimFrame(15), -15);
  EXPECT_THAT(measureSubjectAreas(stitchFrames()), testing::IsEmpty());
}

TEST_F(BlendingTest, WithoutDeghostTheSeamCutsThroughASubject) {
  addFrameWithSubject(aimFrame(-15), 0);
  addFrame(aimFrame(15), renderGreyFrame(aimFrame(15)));
  EXPECT_THAT(
      measureSubjectAreas(stitchFrames({.model = {.deghost = false}})),
      testing::Contains(testing::AllOf(testing::Gt(0.3 * kSubjectArea), testing::Lt(0.8 * kSubjectArea))));
}

TEST_F(BlendingTest, FramesWithRadialDistortionMeetAtTheSeams) {
  std::vector<FrameOptions> frames = {aimFrame(-40), aimFrame(0), aimFrame(40)};
  for (FrameOptions& frame : frames) frame.distortion = -0.1;
  addFrames(frames);
  EXPECT_LT(measureSceneError(stitchFrames()), 4);
}

TEST_F(BlendingTest, NoBlackBleedsIntoASeamNearTheBorder) {
  addGreyFrames({aimFrame(-30), aimFrame(30, 6)});

  const cv::Mat1f green = extractGreen(stitchFrames({.autoCrop = false}));

  EXPECT_EQ(cv::countNonZero((green > 0) & (cv::abs(green - 153) > 1)), 0);
}

TEST_F(BlendingTest, CoverageEqualsTheUnionOfRandomlyOverlappingFrames) {
  cv::RNG random(1);
  for (int trial = 0; trial < 12; ++trial) {
    alignment = {};
    // The narrow ranges give borders that almost coincide.
    const double rangeDeg = trial % 2 == 0 ? 25 : 0.7;
    for (int index = 0; index < 3; ++index) {
      FrameOptions frame =
          aimFrame(random.uniform(-25.0, 25.0), 7 * trial + random.uniform(-rangeDeg, rangeDeg));
      frame.pose.rollDeg = random.uniform(-rangeDeg, rangeDeg);
      addGreyFrames({frame});
    }

    const cv::Mat1f green = extractGreen(stitchFrames({.autoCrop = false}));

    const Coverage coverage = computeCoverage(layOutView(alignment, {}));
    for (int row = 0; row < green.rows; ++row) {
      for (const cv::Range span : coverage[row]) {
        ASSERT_EQ(cv::countNonZero(green.row(row).colRange(span)), span.size())
            << "trial " << trial << ", row " << row;
      }
    }
    EXPECT_LT(cv::countNonZero(green), 1.015 * countCoveredPixels(coverage)) << "trial " << trial;
  }
}

TEST_F(BlendingTest, RingWithAGainRampHasNoStepAtTheWrap) {
  std::vector<FrameOptions> frames = aimRing();
  for (FrameOptions& frame : frames) {
    frame.exposureEv = -frame.pose.yawDeg / 360;
    frame.pose.yawDeg -= 157.5;
  }
  addGreyFrames(frames);
  for (const bool exposureMatch : {true, false}) {
    const cv::Mat image = stitchFrames({.model = {.exposureMatch = exposureMatch}});
    cv::Mat acrossWrap;
    cv::hconcat(image.colRange(image.cols - 20, image.cols), image.colRange(0, 20), acrossWrap);
    EXPECT_LE(measureLargestStep(acrossWrap), exposureMatch ? 1 : 3);
  }
}

TEST_F(BlendingTest, ZenithFrameOfAnotherGainLeavesNoPatternAtThePole) {
  std::vector<FrameOptions> frames = aimRing(55);
  frames.push_back(aimFrame(0, 90));
  frames.back().exposureEv = 0.7;
  addGreyFrames(frames);
  for (const bool exposureMatch : {true, false}) {
    const cv::Mat1f green = extractGreen(stitchFrames({.model = {.exposureMatch = exposureMatch}}));
    EXPECT_LE(measureSpread(green.rowRange(0, 6)), 3);
  }
}

TEST_F(BlendingTest, SphereMatchesTheSceneEverywhere) {
  addFrames(aimSphere());
  EXPECT_LT(measureSceneError(stitchFrames({.autoCrop = false})), 4);
}

}  // namespace
}  // namespace cyclora

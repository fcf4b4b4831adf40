#include <gmock/gmock.h>

#include <opencv2/imgproc.hpp>
#include <set>

#include "tests/compositing/compositing_test.hpp"

namespace cyclora {
namespace {

const cv::Rect kWindow(90, 60, 60, 60);

// A wall at a pixel value of 0.25 with a window of stripes that only the dark exposure holds.
cv::Mat renderRoom(const FrameOptions& options) {
  cv::Mat image = renderGreyFrame(options, 0.25);
  for (int column = kWindow.x; column < kWindow.br().x; column += 10) {
    const cv::Rect stripe(column,
                          kWindow.y + cvRound(convertToRadians(options.pose.pitchDeg) * options.focalPx), 10,
                          kWindow.height);
    renderGreyFrame(options, column % 20 == 0 ? 1.3 : 1.75)(stripe).copyTo(image(stripe));
  }
  return image;
}

class HdrTest : public CompositingTest {
 protected:
  cv::Mat1f fuseRoom() {
    addBracket(aimFrame(0), renderRoom);
    return extractGreen(stitchFrames({.view = {Projection::Planar}}));
  }

  // The subject is elsewhere in each exposure.
  void addBracketWithMovingSubject() {
    addBracket(aimFrame(0), [](const FrameOptions& options) {
      cv::Mat image = renderGreyFrame(options, 0.3);
      paintSubject(image, options, 6 * options.exposureEv);
      return image;
    });
  }
};

TEST_F(HdrTest, HighlightsComeFromTheDarkExposure) {
  const cv::Mat1f green = fuseRoom();
  EXPECT_GT(green(90, 115) - green(90, 105), 15);
  EXPECT_LT(green(90, 115), 253);
}

TEST_F(HdrTest, ShadowsAreLifted) { EXPECT_GT(fuseRoom()(90, 20), 1.15 * 0.25 * 255); }

TEST_F(HdrTest, WindowHasNoHalo) {
  const cv::Mat1f wall = fuseRoom()(cv::Rect(5, 85, kWindow.x - 5, 10));
  EXPECT_LT(measureSpread(wall), 2);
}

TEST_F(HdrTest, ShadowsHaveLessNoiseThanTheMiddleExposure) {
  cv::RNG random(1);
  addBracket(aimFrame(0), [&](const FrameOptions& options) {
    cv::Mat noise(options.size, CV_16SC3);
    random.fill(noise, cv::RNG::NORMAL, 0, 2);
    cv::Mat image;
    cv::add(renderGreyFrame(options, 0.15), noise, image, cv::noArray(), CV_8U);
    return image;
  });
  cv::Scalar mean;
  cv::Scalar deviation;

  cv::meanStdDev(extractGreen(stitchFrames({.view = {Projection::Planar}}))(kWindow), mean, deviation);

  EXPECT_LT(deviation[0] / mean[0], 0.6 * 2 / (0.15 * 255));
}

TEST_F(HdrTest, SubjectThatMovedWithinABracketAppearsOnce) {
  addBracketWithMovingSubject();
  EXPECT_THAT(measureSubjectAreas(stitchFrames()), testing::SizeIs(1));
}

TEST_F(HdrTest, SubjectThatHidesAHighlightOnlyInTheDarkExposureLeavesNoDarkPatch) {
  addBracket(aimFrame(0), [](const FrameOptions& options) {
    cv::Mat image = renderGreyFrame(options, 1.7);
    if (options.exposureEv < 0) paintSubject(image, options, 0);
    return image;
  });
  const cv::Mat1f green = extractGreen(stitchFrames({.view = {Projection::Planar}}));
  EXPECT_NEAR(green(90, 120), green(90, 40), 8);
}

TEST_F(HdrTest, WithoutDeghostTheOtherExposuresShowThrough) {
  addBracketWithMovingSubject();
  EXPECT_THAT(measureSubjectAreas(stitchFrames({.model = {.deghost = false}})),
              testing::SizeIs(testing::Gt(1)));
}

TEST_F(HdrTest, EvenSceneStaysEvenOverFramesTilesAndThePole) {
  std::vector<FrameOptions> frames = aimRing(55);
  frames.push_back(aimFrame(0, 90));
  for (FrameOptions& frame : frames) {
    frame.vignetting = 0.25;
    addBracket(frame, [](const FrameOptions& options) { return renderGreyFrame(options, 0.4); });
  }
  EXPECT_LT(measureSpread(extractGreen(stitchFrames())), 4);
}

TEST_F(HdrTest, PngHoldsTrue16BitData) {
  addBracket(aimFrame(-15));
  addBracket(aimFrame(15));

  const cv::Mat1w samples = stitchFrames().reshape(1);

  EXPECT_EQ(result.bitDepth, 16);
  EXPECT_GT(std::set<ushort>(samples.begin(), samples.end()).size(), 10'000);
}

TEST_F(HdrTest, PreviewOfTheMiddleExposureEqualsThatFrame) {
  addBracket(aimFrame(0), renderRoom);
  prepareModel();

  const cv::Mat preview = renderPreviewImage({Projection::Planar}, 240, ExposureChoice::Middle);

  EXPECT_LE(cv::norm(preview, renderRoom(aimFrame(0)), cv::NORM_INF), 2);
}

}  // namespace
}  // namespace cyclora

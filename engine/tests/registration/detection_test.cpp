#include <opencv2/imgproc.hpp>

#include "registration/features.hpp"
#include "registration/line_detection.hpp"
#include "tests/registration/registration_test.hpp"

namespace cyclora {
namespace {

class DetectionTest : public RegistrationTest {
 protected:
  static cv::Mat1b createBackground() { return cv::Mat1b(300, 400, std::uint8_t{100}); }

  static std::vector<Feature> detectQuickly(const cv::Mat1b& image) {
    return detectFeatures(buildGrayPyramid({image}), FeatureEffort::Quick);
  }
};

TEST_F(DetectionTest, LocatesASpotOfAnySize) {
  for (const int radiusPx : {2, 5, 12}) {
    cv::Mat1b image = createBackground();
    cv::circle(image, {170, 130}, radiusPx, 200, cv::FILLED);
    EXPECT_LT(cv::norm(detectQuickly(image).at(0).point - cv::Point2f(170, 130)), 0.5) << radiusPx;
  }
}

TEST_F(DetectionTest, FindsNoFeatureOnAStraightEdge) {
  cv::Mat1b image = createBackground();
  image.colRange(0, 170) = 200;
  EXPECT_THAT(detectQuickly(image), testing::IsEmpty());
}

TEST_F(DetectionTest, MatchesAFrameAtAnyRoll) {
  for (const double rollDeg : {0, 50, 180}) addFrame(aimAt(rollDeg / 6, 0, rollDeg));
  EXPECT_LT(measureSeamErrorPx(alignAll()), 0.3);
}

TEST_F(DetectionTest, JoinsFramesThatOverlapByATenth) {
  for (const double yawDeg : {0, 54, 108}) addFrame(aimAt(yawDeg));
  EXPECT_EQ(alignAll().stacks.size(), 3U);
}

TEST_F(DetectionTest, MeasuresTheDirectionOfAnEdge) {
  cv::Mat1b image = createBackground();
  cv::fillConvexPoly(image, std::vector<cv::Point>{{0, -100}, {150, -100}, {200, 400}, {0, 400}}, 200,
                     cv::LINE_AA);
  const std::vector<LineSegment> segments = detectLineSegments(buildGrayPyramid({image}).levels[0], 200);
  const cv::Point2d direction = segments.at(0).end - segments.at(0).start;
  EXPECT_NEAR(direction.x / direction.y, 0.1, 0.003);
}

}  // namespace
}  // namespace cyclora

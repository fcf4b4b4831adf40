#include <gmock/gmock.h>

#include <numbers>

#include "compositing/layout/coverage.hpp"
#include "compositing/layout/description.hpp"
#include "tests/compositing/compositing_test.hpp"

namespace cyclora {
namespace {

Coverage convertMaskToCoverage(const cv::Mat1b& mask) {
  Coverage coverage(mask.rows);
  for (int row = 0; row < mask.rows; ++row) {
    for (int column = 0; column < mask.cols; ++column) {
      if (!mask(row, column)) continue;
      if (column == 0 || !mask(row, column - 1)) coverage[row].emplace_back(column, column);
      ++coverage[row].back().end;
    }
  }
  return coverage;
}

int findLargestAreaByBruteForce(const cv::Mat1b& mask) {
  int largestArea = 0;
  for (int top = 0; top < mask.rows; ++top) {
    for (int left = 0; left < mask.cols; ++left) {
      int width = mask.cols - left;
      for (int row = top; row < mask.rows; ++row) {
        width =
            static_cast<int>(std::find(mask[row] + left, mask[row] + left + width, 0) - (mask[row] + left));
        largestArea = std::max(largestArea, width * (row + 1 - top));
      }
    }
  }
  return largestArea;
}

Alignment alignFlatPair() {
  Alignment alignment = alignFrames({aimFrame(0), aimFrame(0)});
  alignment.motionModel = MotionModel::Translation;
  alignment.stacks[1].frames[0].camera.worldToCamera(0, 2) = -0.8;
  return alignment;
}

TEST(AutoCropTest, EqualsBruteForceOnMasksWithHoles) {
  cv::RNG random(1);
  for (int trial = 0; trial < 300; ++trial) {
    cv::Mat1b mask(random.uniform(1, 20), random.uniform(1, 30));
    random.fill(mask, cv::RNG::UNIFORM, 0, random.uniform(2, 60));

    const cv::Rect rect = findLargestRectangle(convertMaskToCoverage(mask));

    ASSERT_EQ(rect.area(), findLargestAreaByBruteForce(mask)) << "trial " << trial;
    if (!rect.empty()) {
      ASSERT_EQ(cv::countNonZero(mask(rect)), rect.area()) << "trial " << trial;
    }
  }
}

TEST(AutoCropTest, KeepsTheFullWidthOfAClosedRingThatANarrowFrameWouldCut) {
  std::vector<FrameOptions> frames = aimRing();
  frames[4].size.height = 50;
  const Alignment alignment = alignFrames(frames);

  const cv::Rect2d crop = findAutoCrop(alignment, {});

  EXPECT_TRUE(isWrapping(layOutView(alignment, {.edit = {.crop = crop}}).geometry));
}

TEST(AutoCropTest, DoesNotTakeTheRowsAroundAPoleForARing) {
  const Alignment alignment =
      alignFrames({aimFrame(-40), aimFrame(0), aimFrame(40), aimFrame(0, 40), aimFrame(0, 80)});
  EXPECT_LT(findAutoCrop(alignment, {}).width, std::numbers::pi);
}

TEST(LayoutTest, SphereIsExactlyTwiceAsWideAsHighAtAnySize) {
  const Alignment alignment = alignFrames(aimSphere());
  for (const int maxLongEdgePx : {5000, 1001, 333}) {
    const cv::Size size = layOutView(alignment, {}, maxLongEdgePx).geometry.size;
    EXPECT_EQ(size.width, 2 * size.height);
    EXPECT_LE(size.width, maxLongEdgePx);
  }
}

TEST(LayoutTest, OutputKeepsTheResolutionOfTheFrames) {
  EXPECT_NEAR(layOutView(alignFrames(aimRing()), {}).getPixelsPerUnit(), aimFrame(0).focalPx, 0.5);
}

TEST(LayoutTest, TiltedRingKeepsItsWidthAndGrowsInHeight) {
  const Alignment alignment = alignFrames(aimRing());

  const PanoramaGeometry tilted = layOutView(alignment, {.edit = {.horizonDeg = 20}}).geometry;

  EXPECT_TRUE(isWrapping(tilted));
  EXPECT_NEAR(measureFieldOfView(tilted).height, 48 + 2 * 20, 4);
}

TEST(LayoutTest, BoundsFollowADisplacedCorner) {
  PanoramaView view{Projection::Planar};
  view.edit.corners[1] = {0.25, 0};
  EXPECT_EQ(layOutView(alignFrames({aimFrame(0)}), view).geometry.size, cv::Size(300, 180));
}

TEST(LayoutTest, CrossedCornersAreRefused) {
  PanoramaView view{Projection::Planar};
  view.edit.corners[0] = {1.5, 0};
  EXPECT_EQ(catchErrorCode([&] { layOutView(alignFrames({aimFrame(0)}), view); }), ErrorCode::InvalidRequest);
}

TEST(LayoutTest, CropWithoutAreaIsRefused) {
  const PanoramaView view{.edit = {.crop = cv::Rect2d(0, 0, 0, 1)}};
  EXPECT_EQ(catchErrorCode([&] { layOutView(alignFrames(aimRing()), view); }), ErrorCode::InvalidRequest);
}

TEST(LayoutTest, FisheyeFramesThatHoldBothPolesCoverTheSphere) {
  Alignment alignment = alignFrames({aimFrame(0), aimFrame(180)});
  for (FrameStack& stack : alignment.stacks) {
    FrameCamera& camera = stack.frames[0].camera;
    camera = {{700, 700}, camera.worldToCamera, 200, LensType::Fisheye, {}, {}, 340};
  }
  const OutputLayout layout = layOutView(alignment, {});
  EXPECT_EQ(countCoveredPixels(computeCoverage(layout)), 1256 * 628);
}

TEST(ProjectionTest, PlaneCannotHoldHalfATurn) {
  const Alignment alignment = alignFrames({aimFrame(-60), aimFrame(0), aimFrame(60)});
  EXPECT_EQ(findProjectionLimit(alignment, Projection::Planar), ProjectionLimit::TooWideForPlane);
}

TEST(ProjectionTest, CylinderCannotHoldAPole) {
  EXPECT_EQ(findProjectionLimit(alignFrames(aimSphere()), Projection::Cylindrical),
            ProjectionLimit::TooTallForCylinder);
}

TEST(ProjectionTest, FlatMosaicIsPlanarOnly) {
  EXPECT_EQ(findProjectionLimit(alignFlatPair(), Projection::Equirectangular), ProjectionLimit::FlatMosaic);
  EXPECT_EQ(recommendProjection(alignFlatPair()), Projection::Planar);
}

TEST(ProjectionTest, NarrowMosaicFitsACurvedProjection) {
  FrameOptions telephoto = aimFrame(0);
  telephoto.focalPx *= 4;
  Alignment alignment = alignFrames({telephoto, telephoto});
  alignment.motionModel = MotionModel::Translation;
  alignment.stacks[1].frames[0].camera.worldToCamera(0, 2) = -0.2;
  EXPECT_EQ(findProjectionLimit(alignment, Projection::Equirectangular), std::nullopt);
}

TEST(ProjectionTest, LayoutInAnUnavailableProjectionIsRefused) {
  EXPECT_EQ(catchErrorCode([] { layOutView(alignFrames(aimRing()), {Projection::Planar}); }),
            ErrorCode::ProjectionUnavailable);
}

TEST(ProjectionTest, RecommendationFollowsTheSpan) {
  EXPECT_EQ(recommendProjection(alignFrames({aimFrame(-10), aimFrame(10)})), Projection::Planar);
  EXPECT_EQ(recommendProjection(alignFrames({aimFrame(-40), aimFrame(0), aimFrame(40)})),
            Projection::Cylindrical);
  EXPECT_EQ(recommendProjection(alignFrames(aimRing())), Projection::Equirectangular);
}

TEST(GapTest, SphereRingAndArcHaveNone) {
  EXPECT_THAT(findGaps(alignFrames(aimSphere())), testing::IsEmpty());
  EXPECT_THAT(findGaps(alignFrames(aimRing())), testing::IsEmpty());
  EXPECT_THAT(findGaps(alignFrames({aimFrame(-20), aimFrame(20)})), testing::IsEmpty());
}

TEST(GapTest, HoleAcrossTheWrapIsOneGapWithItsNearestFrame) {
  std::vector<FrameOptions> frames = aimSphere();
  frames[4].size = {20, 20};
  frames[4].pose.pitchDeg = 17;

  const std::vector<Gap> gaps = findGaps(alignFrames(frames));

  ASSERT_EQ(gaps.size(), 1);
  EXPECT_NEAR(std::abs(gaps[0].direction.yawDeg), 180, 1);
  EXPECT_EQ(gaps[0].nearestFrameId, "4");
}

}  // namespace
}  // namespace cyclora

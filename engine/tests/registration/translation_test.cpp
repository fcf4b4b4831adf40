#include "compositing/layout/output_layout.hpp"
#include "tests/registration/registration_test.hpp"

namespace cyclora {
namespace {

class TranslationTest : public RegistrationTest {
 protected:
  TranslationTest() { scene = getMural(); }

  void addGrid(const FrameMetadata& metadata) {
    for (int index = 0; index < 9; ++index) {
      const int row = index / 3;
      addFrame(slideTo(0.6 * (index % 3), 0.45 * row), metadata);
    }
  }

  // Thirteen frames, each a little tilted and at another distance, as a hand holds them.
  void addHandHeldStrip() {
    cv::RNG random(1);
    for (int index = -6; index <= 6; ++index) {
      FrameOptions options = slideTo(0.6 * index);
      options.pose = {random.gaussian(2), random.gaussian(2), random.gaussian(1)};
      options.position[2] = random.gaussian(0.02);
      options.distortion = 0.02;
      addFrame(options);
      heights.push_back(1 - options.position[2]);
    }
  }

  static cv::Point2d getSurfacePoint(const FrameCamera& camera, cv::Point2d pixel) {
    const cv::Vec3d direction = unprojectPixel(camera, pixel);
    return cv::Point2d(direction[0], direction[1]) / direction[2];
  }

  static double measureSurfaceHeight(const FrameCamera& camera) {
    return cv::norm(getSurfacePoint(camera, {240, 360}) - getSurfacePoint(camera, {240, 0}));
  }

  std::vector<double> heights;
};

TEST_F(TranslationTest, SolvesAGridOfViewsAsAMosaic) {
  addGrid({});
  const Alignment alignment = alignAll();
  EXPECT_EQ(alignment.motionModel, MotionModel::Translation);
  EXPECT_LT(measureSeamErrorPx(alignment), 0.3);
}

TEST_F(TranslationTest, SolvesAGridOfViewsWithoutExifAsAMosaic) {
  addGrid(kNoExif);
  EXPECT_EQ(alignAll().motionModel, MotionModel::Translation);
}

TEST_F(TranslationTest, AllowsACurvedProjectionWithoutAKnownFocalLength) {
  addGrid(kNoExif);
  EXPECT_EQ(findProjectionLimit(alignAll(), Projection::Cylindrical), std::nullopt);
}

TEST_F(TranslationTest, KeepsTheResolutionWithoutAKnownFocalLength) {
  addGrid(kNoExif);
  const Alignment alignment = alignAll();
  EXPECT_NEAR(measureSurfaceHeight(getStackCamera(alignment, 4)) * alignment.pixelsPerUnit, 360, 2);
}

TEST_F(TranslationTest, DoesNotTaperALongStrip) {
  addHandHeldStrip();
  const Alignment alignment = alignAll();
  const double ratio = measureSurfaceHeight(getStackCamera(alignment, 12)) /
                       measureSurfaceHeight(getStackCamera(alignment, 0));
  EXPECT_NEAR(ratio, heights.back() / heights.front(), 0.03);
}

TEST_F(TranslationTest, DoesNotBendALongStrip) {
  for (int index = -6; index <= 6; ++index) addFrame(slideTo(0.6 * index));
  const Alignment alignment = alignAll();
  for (const FrameStack& stack : alignment.stacks) {
    const FrameCamera& camera = stack.frames.front().camera;
    EXPECT_NEAR(getSurfacePoint(camera, getFrameCenter(camera.size)).y * alignment.pixelsPerUnit, 0, 1);
  }
}

TEST_F(TranslationTest, PositionsABlankFrameByItsSurfaceOffset) {
  for (const double x : {0.0, 0.6, 1.2, 1.8}) {
    InputFrame& frame = x == 1.2 ? addPlainFrame(128, slideTo(x)) : addFrame(slideTo(x));
    frame.surfaceOffset = cv::Point2d(x, 0);
  }
  EXPECT_LT(measureSeamErrorPx(alignAll()), 2);
}

}  // namespace
}  // namespace cyclora

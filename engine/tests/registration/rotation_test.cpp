#include <opencv2/imgproc.hpp>

#include "io/image_writer.hpp"
#include "registration/camera_overlap.hpp"
#include "tests/registration/registration_test.hpp"

namespace cyclora {
namespace {

class RotationTest : public RegistrationTest {
 protected:
  // The frame renderer has no fisheye lens, so the frame is resampled from a panorama.
  void addFisheyeFrame(const FrameCamera& camera) {
    const PanoramaGeometry sphere{.size = {1600, 800}, .bounds = {-CV_PI, -CV_PI / 2, 2 * CV_PI, CV_PI}};
    static const cv::Mat panorama = renderIdealPanorama(scene, sphere, context);
    cv::Mat2f map(camera.size, cv::Vec2f(-9, -9));
    map.forEach([&](cv::Vec2f& source, const int* position) {
      const cv::Point2d pixel(position[1], position[0]);
      if (measureBorderDistancePx(camera, pixel) < 0) return;
      const cv::Vec3d ray = unprojectPixel(camera, pixel);
      source = cv::Vec2d(std::atan2(ray[0], ray[2]) / CV_PI + 1, std::asin(ray[1]) / CV_PI + 0.5) * 799;
    });
    cv::Mat image;
    cv::remap(panorama, image, map, cv::noArray(), cv::INTER_LINEAR);
    addImage(image);
  }

  // Paints vertical poles, at uneven spacing, around the horizon.
  void addFrameWithPoles(const FrameOptions& options) {
    const FrameCamera camera{options.size, buildRotation(options.pose).t(), options.focalPx};
    cv::Mat image = renderFrame(scene, options, context);
    for (double poleDeg = -25; poleDeg < 332; poleDeg += 4 + std::fmod(poleDeg + 25, 3.3)) {
      const auto projectPole = [&](double pitchDeg) {
        return projectDirection(camera, buildRotation({poleDeg, pitchDeg}) * cv::Vec3d(0, 0, 1));
      };
      if (projectPole(-5) && projectPole(20))
        cv::line(image, *projectPole(-5) * 16, *projectPole(20) * 16, {}, 4, cv::LINE_AA, 4);
    }
    addImage(image, options);
  }
};

TEST_F(RotationTest, ClosesAShuffledRingWithoutExif) {
  for (const int index : {4, 0, 7, 2, 9, 5, 1, 8, 3, 6}) addFrame(aimAt(36 * index), kNoExif);
  const Alignment alignment = alignAll();
  EXPECT_LT(measureSeamErrorPx(alignment), 0.3);
  EXPECT_NEAR(alignment.pixelsPerUnit, aimAt(0).focalPx, 0.5);
}

TEST_F(RotationTest, KeepsAVerticalPairWithoutExifUpright) {
  for (const double pitchDeg : {20, -20}) {
    FrameOptions options = aimAt(0, pitchDeg);
    options.size = {360, 480};
    addFrame(options, kNoExif);
  }
  const Alignment alignment = alignAll();
  EXPECT_LT(measureTiltDeg(alignment), 1);
  EXPECT_NEAR(alignment.pixelsPerUnit, aimAt(0).focalPx, 8);
}

TEST_F(RotationTest, KeepsASaneFocalLengthForNearIdenticalFrames) {
  addFrame(aimAt(0), kNoExif);
  addFrame(aimAt(0.2), kNoExif);
  EXPECT_NEAR(alignAll().pixelsPerUnit, aimAt(0).focalPx, 100);
}

TEST_F(RotationTest, ReadsTheExifFocalLengthOfAWideFrameAsThatOfTheWholeSensor) {
  // Frames this alike leave the focal length to EXIF.
  for (const double yawDeg : {0.0, 0.2}) {
    FrameOptions cropped = aimAt(yawDeg);
    cropped.size = {480, 270};
    writeImage(addFrame(cropped).path, renderFrame(scene, cropped, context),
               {.exif = buildFrameExif(aimAt(yawDeg))}, context);
  }
  EXPECT_NEAR(alignAll().pixelsPerUnit, aimAt(0).focalPx, 10);
}

TEST_F(RotationTest, AlignsTheSameFileTwiceWithItself) {
  const InputFrame frame = addFrame(aimAt(0));
  request.frames.push_back({.id = "copy", .path = frame.path});
  EXPECT_LT(measureSeamErrorPx(alignAll()), 0.05);
}

TEST_F(RotationTest, SolvesStrongRadialDistortion) {
  for (const double yawDeg : {0, 45, 90}) {
    FrameOptions options = aimAt(yawDeg);
    options.focalPx = 300;
    options.distortion = -0.1;
    addFrame(options);
  }
  EXPECT_LT(measureSeamErrorPx(alignAll()), 0.5);
}

TEST_F(RotationTest, SolvesMixedFocalLengthsWithoutExif) {
  FrameOptions zoomed = aimAt(28);
  zoomed.focalPx *= 1.5;
  for (const FrameOptions& options : {aimAt(0), zoomed, aimAt(45), aimAt(80)}) addFrame(options, kNoExif);
  EXPECT_LT(measureSeamErrorPx(alignAll()), 0.5);
}

TEST_F(RotationTest, SolvesMixedFrameSizes) {
  FrameOptions large = aimAt(35);
  large.size *= 2;
  large.focalPx *= 2;
  for (const FrameOptions& options : {aimAt(0), large, aimAt(70)}) addFrame(options);
  EXPECT_LT(measureSeamErrorPx(alignAll()), 0.5);
}

TEST_F(RotationTest, AlignsFramesInEveryExifOrientation) {
  for (int orientation = 1; orientation <= 8; ++orientation) {
    FrameOptions options = aimAt(30 * orientation);
    options.orientation = orientation;
    addFrame(options);
  }
  EXPECT_LT(measureSeamErrorPx(alignAll()), 0.3);
}

TEST_F(RotationTest, RecognizesAFisheyeThatFillsItsFrame) {
  for (const double yawDeg : {0, 72, 144, 216, 288})
    addFisheyeFrame({{480, 360}, buildRotation({yawDeg}).t(), 220, LensType::Fisheye});
  const FrameCamera camera = getStackCamera(alignAll(), 0);
  EXPECT_EQ(camera.lensType, LensType::Fisheye);
  EXPECT_NEAR(camera.focalPx, 220, 2);
}

TEST_F(RotationTest, StitchesCircularFisheyeFrames) {
  for (const double yawDeg : {0, 90, 180, 270}) {
    addFisheyeFrame({.size = {560, 560},
                     .worldToCamera = buildRotation({yawDeg}).t(),
                     .focalPx = 175,
                     .lensType = LensType::Fisheye,
                     .imageCircleRadiusPx = 275});
  }
  const FrameCamera camera = getStackCamera(alignAll(), 0);
  EXPECT_EQ(camera.lensType, LensType::Fisheye);
  EXPECT_NEAR(camera.focalPx, 175, 2);
  EXPECT_NEAR(camera.imageCircleRadiusPx.value(), 268, 7);
}

TEST_F(RotationTest, LevelsAWobblingRingWithoutPoses) {
  for (int index = 0; index < 9; ++index)
    addFrame(aimAt(40 * index, 5 * std::cos(convertToRadians(40 * index))));
  EXPECT_LT(measureTiltDeg(alignAll()), 0.7);
}

TEST_F(RotationTest, LevelsARingAboutATiltedAxis) {
  for (int index = 0; index < 9; ++index) {
    const double yawRad = convertToRadians(40 * index);
    addFrame(aimAt(40 * index, 5 * std::cos(yawRad), 5 * std::sin(yawRad)));
  }
  attachPoses();
  EXPECT_LT(measureTiltDeg(alignAll()), 0.1);
}

TEST_F(RotationTest, LevelsARingAboutATiltedAxisByItsVerticalLines) {
  for (int index = 0; index < 9; ++index) {
    const double yawRad = convertToRadians(40 * index);
    addFrameWithPoles(aimAt(40 * index, 5 * std::cos(yawRad), 5 * std::sin(yawRad)));
  }
  EXPECT_LT(measureTiltDeg(alignAll()), 1);
}

TEST_F(RotationTest, LevelsAnArcThatLooksUpward) {
  for (const double yawDeg : {0, 35, 70, 105}) addFrame(aimAt(yawDeg, 20));
  EXPECT_LT(measureTiltDeg(alignAll()), 1);
}

TEST_F(RotationTest, LevelsRolledFramesByTheirVerticalLines) {
  for (const double yawDeg : {0, 35}) addFrameWithPoles(aimAt(yawDeg, 8, 4));
  EXPECT_LT(measureTiltDeg(alignAll()), 1);
}

TEST_F(RotationTest, CentersAnArcOnItsMiddle) {
  for (const double yawDeg : {100, 135, 170}) addFrame(aimAt(yawDeg));
  EXPECT_NEAR(getCenterDirection(getStackCamera(alignAll(), 1))[0], 0, 0.01);
}

TEST_F(RotationTest, LeavesTheGridEmptyWithoutParallax) {
  for (const double yawDeg : {0, 35, 70}) addFrame(aimAt(yawDeg));
  EXPECT_TRUE(getStackCamera(alignAll(), 1).parallaxGrid.empty());
}

TEST_F(RotationTest, AbsorbsParallaxInTheGrid) {
  // A near object shifts a blob of the second frame's overlap by up to 5 px.
  const cv::Point2d blobCenter(110, 180);
  const auto getShift = [&](cv::Point2d pixel) {
    return cv::Point2d(5 * std::exp(-std::pow(cv::norm(pixel - blobCenter) / 70, 2)), 0);
  };
  cv::Mat2f map(aimAt(0).size);
  map.forEach([&](cv::Vec2f& source, const int* position) {
    const cv::Point2d pixel(position[1], position[0]);
    source = cv::Vec2d(pixel + getShift(pixel));
  });
  cv::Mat shifted;
  cv::remap(renderFrame(scene, aimAt(30), context), shifted, map, cv::noArray(), cv::INTER_CUBIC,
            cv::BORDER_REPLICATE);
  addImage(renderFrame(scene, aimAt(0), context));
  addImage(shifted);

  const Alignment alignment = alignAll();
  const FrameCamera trueFirst{aimAt(0).size, cv::Matx33d::eye(), aimAt(0).focalPx};
  const FrameCamera trueSecond{aimAt(0).size, buildRotation({30}).t(), aimAt(0).focalPx};
  const cv::Point2d expected =
      transferPixel(trueSecond, trueFirst, blobCenter + getShift(blobCenter)).value();
  const cv::Point2d actual =
      transferPixel(getStackCamera(alignment, 1), getStackCamera(alignment, 0), blobCenter).value();
  EXPECT_LT(cv::norm(actual - expected), 0.5);
}

}  // namespace
}  // namespace cyclora

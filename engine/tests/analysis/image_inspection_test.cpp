#include "analysis/image_inspection.hpp"

#include <opencv2/imgproc.hpp>

#include "analysis/sharpness.hpp"
#include "io/image_reader.hpp"
#include "simulation/frame_writer.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {
namespace {

constexpr double kDefaultBlurThreshold = 100;

class ImageInspectionTest : public EngineTest {
 protected:
  static FrameOptions buildFrame(int widthPx, double blurFraction = 0) {
    return {.size = {widthPx, widthPx * 3 / 4},
            .focalPx = 0.75 * widthPx,
            .blurPx = blurFraction * widthPx,
            .noiseLevel = 1.5};
  }

  ImageInspection inspectFrame(const FrameOptions& options,
                               const ScenePointer& scene = getProceduralSphere()) {
    return inspectImage(writeFrame(directory / "frame.jpg", scene, options, context), thumbnailPath, context);
  }

  const std::filesystem::path thumbnailPath = directory / "thumbnails" / "frame.jpg";
};

TEST_F(ImageInspectionTest, ScoresASharpFrameAboveTheDefaultThreshold) {
  EXPECT_GT(inspectFrame(buildFrame(1008)).sharpness.value(), kDefaultBlurThreshold);
}

TEST_F(ImageInspectionTest, ScoresADefocusedFrameBelowTheDefaultThreshold) {
  EXPECT_LT(inspectFrame(buildFrame(2016, 0.002)).sharpness.value(), kDefaultBlurThreshold);
}

TEST_F(ImageInspectionTest, ScoresAViewAlikeAtEveryResolution) {
  const double lowResolutionScore = inspectFrame(buildFrame(1600, 0.0007)).sharpness.value();

  EXPECT_NEAR(inspectFrame(buildFrame(4032, 0.0007)).sharpness.value() / lowResolutionScore, 1, 0.3);
}

TEST_F(ImageInspectionTest, GivesSkyNoScore) {
  EXPECT_EQ(inspectFrame(buildFrame(1008), getProceduralSphere({.skyPitchDeg = -90})).sharpness,
            std::nullopt);
}

TEST_F(ImageInspectionTest, ScoresAFrameOfMostlySkyByItsGround) {
  EXPECT_GT(inspectFrame(buildFrame(1008), getProceduralSphere({.skyPitchDeg = -17})).sharpness.value(),
            kDefaultBlurThreshold);
}

TEST_F(ImageInspectionTest, AcceptsASharpSubjectBeforeADefocusedBackground) {
  const cv::Rect subject(300, 200, 400, 360);
  cv::Mat image = renderFrame(getProceduralSphere(), buildFrame(1008, 0.004), context);
  renderFrame(getProceduralSphere(), buildFrame(1008), context)(subject).copyTo(image(subject));
  cv::cvtColor(image, image, cv::COLOR_RGB2GRAY);

  EXPECT_GT(measureSharpness(image).value(), kDefaultBlurThreshold);
}

TEST_F(ImageInspectionTest, ScoresCameraShakeBelowTheDefaultThreshold) {
  cv::Mat image = renderFrame(getProceduralSphere(), buildFrame(1008), context);
  cv::cvtColor(image, image, cv::COLOR_RGB2GRAY);
  cv::blur(image, image, {13, 1});

  EXPECT_LT(measureSharpness(image).value(), kDefaultBlurThreshold);
}

TEST_F(ImageInspectionTest, AcceptsSharpStripes) {
  cv::Mat image(756, 1008, CV_8U, 60);
  for (int y = 0; y < image.rows; y += 42) image.rowRange(y, y + 21) = 180;

  EXPECT_GT(measureSharpness(image).value(), kDefaultBlurThreshold);
}

TEST_F(ImageInspectionTest, GivesAnImageSmallerThanATileNoScore) {
  EXPECT_EQ(inspectFrame(buildFrame(8)).sharpness, std::nullopt);
}

TEST_F(ImageInspectionTest, WritesAnUprightThumbnail) {
  inspectFrame({.size = {768, 1024}, .focalPx = 800, .orientation = 6});

  const cv::Mat expected = renderFrame(getProceduralSphere(), {.size = {384, 512}, .focalPx = 400}, context);
  EXPECT_GT(cv::PSNR(readStoredImage(thumbnailPath, {}, context), expected), 24);
}

}  // namespace
}  // namespace cyclora

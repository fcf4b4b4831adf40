#include <opencv2/imgproc.hpp>

#include "analysis/display_image.hpp"
#include "analysis/sharpness.hpp"
#include "io/image_reader.hpp"
#include "io/image_writer.hpp"
#include "simulation/frame_writer.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {
namespace {

class SimulationTest : public EngineTest {
 protected:
  // Returns the sharpness of a frame of a small photo that has plain sky above textured ground.
  std::optional<double> measurePhotoSceneSharpness(double pitchDeg) {
    const std::filesystem::path scenePath = directory / "scene.jpg";
    const cv::Rect2d sphere(-std::numbers::pi, -std::numbers::pi / 2, 2 * std::numbers::pi, std::numbers::pi);
    writeImage(scenePath,
               renderIdealPanorama(getProceduralSphere({.skyPitchDeg = 0}),
                                   {Projection::Equirectangular, {1024, 512}, sphere}, context),
               {}, context);
    const FrameOptions options{.size = {1008, 756}, .focalPx = 1000, .pose = {.pitchDeg = pitchDeg}};
    cv::Mat luma;
    cv::cvtColor(renderFrame(getPhotoSphere(scenePath, context), options, context), luma, cv::COLOR_RGB2GRAY);
    return measureSharpness(luma);
  }
};

TEST_F(SimulationTest, AddsEnoughDetailToAPhotoSceneToPassTheBlurCheck) {
  EXPECT_GT(measurePhotoSceneSharpness(-40).value(), 100);
}

TEST_F(SimulationTest, LeavesTheSkyOfAPhotoSceneFeatureless) {
  EXPECT_EQ(measurePhotoSceneSharpness(40), std::nullopt);
}

TEST_F(SimulationTest, WritesARawFrameThatDevelopsWithoutVignetting) {
  const auto path =
      writeRawFrame(directory / "frame.dng", getProceduralSphere(), {.vignetting = 0.4}, context);

  const cv::Mat developed = convertTo8Bit(readStoredImage(path, {}, context));

  const cv::Mat expected = renderFrame(getProceduralSphere(), {}, context);
  EXPECT_GT(cv::PSNR(shrinkImage(developed, {80, 60}), shrinkImage(expected, {80, 60})), 35);
}

}  // namespace
}  // namespace cyclora

#include "analysis/image_downscaling.hpp"

#include "analysis/display_image.hpp"
#include "io/image_reader.hpp"
#include "io/image_writer.hpp"
#include "simulation/frame_writer.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {
namespace {

class ImageDownscalingTest : public EngineTest {
 protected:
  void writeSource(const FrameOptions& options, const FrameMetadata& metadata = {}) {
    writeFrame(path, getProceduralSphere(), options, context, metadata);
  }

  const std::filesystem::path path = directory / "source.jpg";
  const std::filesystem::path outputPath = directory / "output.jpg";
};

TEST_F(ImageDownscalingTest, EqualsAnAreaAverageOfTheWholeImage) {
  writeSource({.size = {803, 701}, .focalPx = 4000});
  for (const int longEdgePx : {802, 569, 401, 333}) {
    const cv::Size size = downscaleImage(path, outputPath, longEdgePx, context);

    const cv::Mat expected = shrinkImage(readStoredImage(path, {}, context), size);
    EXPECT_GT(cv::PSNR(readStoredImage(outputPath, {}, context), expected), 34) << longEdgePx;
  }
}

TEST_F(ImageDownscalingTest, ReturnsTheUprightSize) {
  writeSource({.size = {300, 400}, .orientation = 6});

  EXPECT_EQ(downscaleImage(path, outputPath, 200, context), cv::Size(150, 200));
  EXPECT_EQ(getUprightSize(readImageInfo(outputPath, context)), cv::Size(150, 200));
}

TEST_F(ImageDownscalingTest, KeepsTheExif) {
  writeSource({}, {.evBias = -2});

  downscaleImage(path, outputPath, 200, context);

  EXPECT_EQ(readImageInfo(outputPath, context).camera.evBias, -2);
}

TEST_F(ImageDownscalingTest, KeepsDisplayP3) {
  writeImage(path, cv::Mat(64, 64, CV_8UC3, {250, 0, 0}), {.colorSpace = ColorSpace::DisplayP3}, context);

  downscaleImage(path, outputPath, 32, context);

  EXPECT_NEAR(cv::mean(readStoredImage(outputPath, {.colorSpace = ColorSpace::DisplayP3}, context))[1], 0, 2);
}

TEST_F(ImageDownscalingTest, NeverEnlarges) {
  writeSource({.size = {64, 48}});

  EXPECT_EQ(downscaleImage(path, outputPath, 1000, context), cv::Size(64, 48));
}

TEST_F(ImageDownscalingTest, CanReplaceItsSource) {
  writeSource({});

  downscaleImage(path, path, 320, context);

  EXPECT_EQ(readStoredImage(path, {}, context).size(), cv::Size(320, 240));
}

TEST_F(ImageDownscalingTest, RefusesAnEdgeOfZero) {
  EXPECT_EQ(catchErrorCode([&] { downscaleImage(path, outputPath, 0, context); }), ErrorCode::InvalidRequest);
}

}  // namespace
}  // namespace cyclora

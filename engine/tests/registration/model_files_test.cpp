#include <fstream>
#include <opencv2/imgproc.hpp>

#include "io/image_writer.hpp"
#include "registration/proxy.hpp"
#include "tests/registration/registration_test.hpp"

namespace cyclora {
namespace {

using ModelFilesTest = RegistrationTest;

FrameCamera createRandomCamera(cv::RNG& random) {
  FrameCamera camera{.size = {random.uniform(300, 5000), random.uniform(300, 5000)},
                     .worldToCamera = buildRotation(
                         {random.uniform(0.0, 360.0), random.uniform(-90.0, 90.0), random.gaussian(20)}),
                     .lensType = random.uniform(0, 2) == 0 ? LensType::Rectilinear : LensType::Fisheye,
                     .distortion = {random.uniform(-0.1, 0.1), random.uniform(-0.03, 0.03)},
                     .axisOffsetPx = {random.gaussian(5), random.gaussian(5)},
                     .parallaxGrid = cv::Mat2f(5, 6)};
  camera.focalPx = random.uniform(0.6, 8.0) * getHalfDiagonalPx(camera.size);
  random.fill(camera.parallaxGrid, cv::RNG::UNIFORM, -8, 8);
  return camera;
}

TEST(FrameCameraTest, ProjectsAnUnprojectedPixelBackForAnyCamera) {
  cv::RNG random(1);
  for (int trial = 0; trial < 500; ++trial) {
    const FrameCamera camera = createRandomCamera(random);
    const cv::Point2d pixel(random.uniform(-0.1, 1.1) * camera.size.width,
                            random.uniform(-0.1, 1.1) * camera.size.height);
    ASSERT_LT(cv::norm(projectDirection(camera, unprojectPixel(camera, pixel)).value() - pixel), 0.01)
        << "trial " << trial;
  }
}

TEST(FrameCameraTest, DoesNotProjectADirectionBehindTheCamera) {
  EXPECT_FALSE(projectDirection({.size = {400, 300}, .focalPx = 300}, {0.1, 0, -1}));
}

TEST_F(ModelFilesTest, LoadsTheCameraThatWasSaved) {
  cv::RNG random(1);
  const FrameCamera camera = createRandomCamera(random);
  saveAlignment(directory, {.stacks = {{{{.path = directory / "frame.jpg", .camera = camera}}}}}, context);
  EXPECT_EQ(unprojectPixel(getStackCamera(loadAlignment(directory, context), 0), {70, 90}),
            unprojectPixel(camera, {70, 90}));
}

TEST_F(ModelFilesTest, FindsTheFramesAfterTheDataDirectoryMoves) {
  const AlignedFrame frame{.path = directory / "frame.jpg", .camera = {.size = {40, 30}}};
  saveAlignment(directory, {.stacks = {{{frame}}}}, context);
  const JobContext movedContext({.dataDirectory = directory / "moved"});
  EXPECT_EQ(loadAlignment(directory, movedContext).stacks.at(0).frames.at(0).path,
            directory / "moved" / "frame.jpg");
}

TEST_F(ModelFilesTest, ReportsATruncatedAlignmentAsDamaged) {
  saveAlignment(directory, {}, context);
  std::filesystem::resize_file(directory / "alignment.cbor", 10);
  EXPECT_EQ(catchErrorCode([&] { loadAlignment(directory, context); }), ErrorCode::DamagedFile);
}

TEST_F(ModelFilesTest, ReportsAnAlignmentWithoutItsFieldsAsDamaged) {
  // The CBOR of {"formatVersion": 1}.
  std::ofstream(directory / "alignment.cbor") << "\xa1\x6d"
                                                 "formatVersion\x01";
  EXPECT_EQ(catchErrorCode([&] { loadAlignment(directory, context); }), ErrorCode::DamagedFile);
}

TEST_F(ModelFilesTest, ReportsAParallaxGridWithTooFewRowsAsDamaged) {
  const FrameCamera camera{.size = {40, 30}, .parallaxGrid = cv::Mat2f::zeros(1, 9)};
  saveAlignment(directory, {.stacks = {{{{.camera = camera}}}}}, context);
  EXPECT_EQ(catchErrorCode([&] { loadAlignment(directory, context); }), ErrorCode::DamagedFile);
}

TEST_F(ModelFilesTest, ReportsAProxyThatIsShorterThanItsHeaderStatesAsDamaged) {
  const std::filesystem::path path = directory / "frame.proxy";
  saveProxy(path, {cv::Mat::zeros(30, 40, CV_8UC3)});
  std::filesystem::resize_file(path, 100);
  EXPECT_EQ(catchErrorCode([&] { loadProxy(path); }), ErrorCode::DamagedFile);
}

TEST_F(ModelFilesTest, ReportsAProxyOfOtherBytesAsDamaged) {
  const std::filesystem::path path = directory / "frame.proxy";
  std::ofstream(path) << std::string(200, 'x');
  EXPECT_EQ(catchErrorCode([&] { loadProxy(path); }), ErrorCode::DamagedFile);
}

TEST_F(ModelFilesTest, MapsAProxyOfOddSizeExactlyInEveryOrientation) {
  cv::Mat stored = cv::Mat::zeros(61, 83, CV_8UC3);
  stored(cv::Rect(24, 16, 16, 8)) = cv::Scalar::all(255);
  const auto findCentroid = [](const cv::Mat& image) {
    cv::Mat channel;
    cv::extractChannel(image, channel, 1);
    const cv::Moments moments = cv::moments(channel > 128);
    return cv::Point2d(moments.m10, moments.m01) / moments.m00;
  };
  for (int orientation = 1; orientation <= 8; ++orientation) {
    const std::filesystem::path path = directory / "frame.jpg";
    writeImage(path, stored, {.orientation = orientation}, context);
    const Proxy proxy = decodeProxies(path, readImageInfo(path, context), {.reduction = 4}, context).color;
    const cv::Point2d expected = findCentroid(applyOrientation(stored, orientation));
    EXPECT_LT(cv::norm(proxy.grid.convertToFrame(findCentroid(proxy.image)) - expected), 1e-6)
        << "orientation " << orientation;
  }
}

TEST_F(ModelFilesTest, WorksInDisplayP3IfAnyFrameUsesIt) {
  addFrame(aimAt(0), kNoExif);
  writeImage(addFrame(aimAt(35)).path, renderFrame(scene, aimAt(35), context),
             {.colorSpace = ColorSpace::DisplayP3}, context);
  EXPECT_EQ(alignAll().decodeOptions.colorSpace, ColorSpace::DisplayP3);
}

TEST_F(ModelFilesTest, KeepsSixteenBitsInTheProxyOfARawFrame) {
  for (const double yawDeg : {0, 35})
    writeRawFrame(addFrame(aimAt(yawDeg)).path, scene, aimAt(yawDeg), context);
  EXPECT_EQ(loadProxy(alignAll().stacks.at(0).frames.at(0).proxyPath).image.type(), CV_16UC3);
}

}  // namespace
}  // namespace cyclora

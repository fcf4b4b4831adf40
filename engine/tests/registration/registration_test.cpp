#include "tests/registration/registration_test.hpp"

#include "io/image_writer.hpp"
#include "registration/camera_overlap.hpp"

namespace cyclora {
namespace {

const cv::Size kFrameSize(480, 360);
constexpr double kFocalPx = 416;

FrameCamera buildTrueCamera(const FrameOptions& options) {
  const cv::Vec3d& position = options.position;
  const cv::Matx33d translation(1, 0, -position[0], 0, 1, -position[1], 0, 0, 1 - position[2]);
  return {.size = options.size,
          .worldToCamera = buildRotation(options.pose).t() * translation,
          .focalPx = options.focalPx,
          .distortion = {options.distortion, 0}};
}

std::vector<AlignedFrame> listAlignedFrames(const Alignment& alignment) {
  std::vector<AlignedFrame> frames;
  for (const FrameStack& stack : alignment.stacks)
    frames.insert(frames.end(), stack.frames.begin(), stack.frames.end());
  return frames;
}

}  // namespace

FrameOptions RegistrationTest::aimAt(double yawDeg, double pitchDeg, double rollDeg) {
  return {.size = kFrameSize, .focalPx = kFocalPx, .pose = {yawDeg, pitchDeg, rollDeg}};
}

FrameOptions RegistrationTest::slideTo(double x, double y) {
  FrameOptions options = aimAt(0);
  options.position = cv::Vec3d(x, y, 0) * (kFrameSize.width / kFocalPx);
  return options;
}

InputFrame& RegistrationTest::addInput(const FrameOptions& options) {
  const std::string id = std::to_string(request.frames.size());
  InputFrame& frame = request.frames.emplace_back(InputFrame{.id = id, .path = directory / (id + ".jpg")});
  optionsByPath_[frame.path] = options;
  return frame;
}

InputFrame& RegistrationTest::addFrame(const FrameOptions& options, const FrameMetadata& metadata) {
  InputFrame& frame = addInput(options);
  writeFrame(frame.path, scene, options, context, metadata);
  return frame;
}

InputFrame& RegistrationTest::addImage(const cv::Mat& image, const FrameOptions& options) {
  InputFrame& frame = addInput(options);
  writeImage(frame.path, image, {}, context);
  return frame;
}

InputFrame& RegistrationTest::addPlainFrame(int grayLevel, const FrameOptions& options) {
  InputFrame& frame = addInput(options);
  writeImage(frame.path, cv::Mat(options.size, CV_8UC3, cv::Scalar::all(grayLevel)),
             {.exif = buildFrameExif(options)}, context);
  return frame;
}

void RegistrationTest::addRing(int frameCount, const FrameMetadata& metadata) {
  for (int index = 0; index < frameCount; ++index) addFrame(aimAt(360.0 * index / frameCount), metadata);
}

void RegistrationTest::attachPoses() {
  for (InputFrame& frame : request.frames) frame.pose = optionsByPath_.at(frame.path).pose;
}

Registration RegistrationTest::registerAll() { return registerFrames(request, context); }

Alignment RegistrationTest::alignAll() {
  const Registration registration = registerAll();
  EXPECT_EQ(registration.groups.size(), 1U);
  EXPECT_THAT(registration.unusedFrameIds, testing::IsEmpty());
  return loadAlignment(registration.groups.at(0).modelDirectory, context);
}

double RegistrationTest::measureSeamErrorPx(const Alignment& alignment) const {
  const std::vector<AlignedFrame> frames = listAlignedFrames(alignment);
  double maxErrorPx = 0;
  for (const AlignedFrame& source : frames) {
    const FrameCamera trueSource = buildTrueCamera(optionsByPath_.at(source.path));
    for (const cv::Vec3d& direction : sampleFrameDirections(trueSource)) {
      const cv::Point2d sourcePixel = projectDirection(trueSource, direction).value();
      for (const AlignedFrame& target : frames) {
        const auto expected = projectDirection(buildTrueCamera(optionsByPath_.at(target.path)), direction);
        if (!expected || measureBorderDistancePx(target.camera, *expected) < 0) continue;
        const auto actual = transferPixel(source.camera, target.camera, sourcePixel);
        maxErrorPx = std::max(maxErrorPx, actual ? cv::norm(*actual - *expected) : HUGE_VAL);
      }
    }
  }
  return maxErrorPx;
}

double RegistrationTest::measureTiltDeg(const Alignment& alignment) const {
  double maxTiltRad = 0;
  for (const AlignedFrame& frame : listAlignedFrames(alignment)) {
    const cv::Matx33d difference =
        buildRotation(optionsByPath_.at(frame.path).pose) * frame.camera.worldToCamera;
    maxTiltRad = std::max(maxTiltRad, std::acos(std::min(difference(1, 1), 1.0)));
  }
  return convertToDegrees(maxTiltRad);
}

const FrameCamera& getStackCamera(const Alignment& alignment, int stackIndex) {
  return alignment.stacks.at(stackIndex).frames.front().camera;
}

cv::Vec3d getCenterDirection(const FrameCamera& camera) {
  return cv::normalize(unprojectPixel(camera, getFrameCenter(camera.size)));
}

}  // namespace cyclora

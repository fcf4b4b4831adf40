#pragma once

#include <gmock/gmock.h>

#include <map>
#include <string>
#include <vector>

#include "registration/registration.hpp"
#include "simulation/frame_writer.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {

// Collects rendered frames, registers them, and compares the result with the cameras that rendered them.
// A frame's id is its position: "0", "1" and so on.
class RegistrationTest : public EngineTest {
 protected:
  using Ids = std::vector<std::string>;

  // 480 x 360 px, 60° wide.
  static FrameOptions aimAt(double yawDeg, double pitchDeg = 0, double rollDeg = 0);
  // Faces the mural from (x, y), in frame widths.
  static FrameOptions slideTo(double x, double y = 0);

  InputFrame& addFrame(const FrameOptions& options, const FrameMetadata& metadata = {});
  // Adds `image` in place of the frame that `options` describes, without EXIF.
  InputFrame& addImage(const cv::Mat& image, const FrameOptions& options = aimAt(0));
  InputFrame& addPlainFrame(int grayLevel, const FrameOptions& options = aimAt(0));
  // Adds `frameCount` frames around the horizon.
  void addRing(int frameCount, const FrameMetadata& metadata = {});
  // Gives each frame its true pose.
  void attachPoses();

  Registration registerAll();
  // Registers the frames, which must all form one group, and returns its alignment.
  Alignment alignAll();

  // Returns the largest distance between where the solved and the true cameras put a point that two frames
  // share.
  double measureSeamErrorPx(const Alignment& alignment) const;
  // Returns the largest angle between the solved and the true gravity in any frame.
  double measureTiltDeg(const Alignment& alignment) const;

  static constexpr FrameMetadata kNoExif{.hasCameraSettings = false};

  ScenePointer scene = getProceduralSphere();
  RegistrationRequest request{.outputDirectory = directory / "output"};

 private:
  InputFrame& addInput(const FrameOptions& options);

  std::map<std::filesystem::path, FrameOptions> optionsByPath_;
};

// Returns the camera of the middle exposure of `alignment`'s stack `stackIndex`.
const FrameCamera& getStackCamera(const Alignment& alignment, int stackIndex);
// Returns the unit world direction of the frame's centre.
cv::Vec3d getCenterDirection(const FrameCamera& camera);

}  // namespace cyclora

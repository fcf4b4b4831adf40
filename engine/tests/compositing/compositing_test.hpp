#pragma once

#include <functional>

#include "compositing/panorama_output.hpp"
#include "simulation/frame_renderer.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {

// Returns a frame of 240 x 180 px that spans 62 by 48 degrees.
FrameOptions aimFrame(double yawDeg, double pitchDeg = 0);
// Returns 8 frames that close a level 360.
std::vector<FrameOptions> aimRing(double pitchDeg = 0);
// Returns 26 frames that cover the sphere.
std::vector<FrameOptions> aimSphere();

FrameCamera buildTrueCamera(const FrameOptions& options);
// Returns an alignment without files, which is enough for a layout.
Alignment alignFrames(const std::vector<FrameOptions>& frames);

// Returns a frame of a scene that has the grey `value`, 0-1, everywhere.
cv::Mat renderGreyFrame(const FrameOptions& options, double value = 0.6);
// Paints a disc of the scene, as the upright frame sees it.
void paintSubject(cv::Mat& image, const FrameOptions& options, double yawDeg, double radiusDeg = 3.5);
// Returns the areas, in pixels, of the regions that have the colour of paintSubject at any exposure.
std::vector<int> measureSubjectAreas(const cv::Mat& image);

// Returns the green channel, 0-255 at either depth.
cv::Mat1f extractGreen(const cv::Mat& image);
// Returns the largest value minus the smallest.
double measureSpread(const cv::Mat1f& values);

struct StitchOptions {
  ModelOptions model;
  PanoramaView view;
  OutputEncoding encoding{.format = OutputFormat::Png};
  bool autoCrop = true;
};

// Composites frames whose cameras are known exactly, so that no test depends on registration.
class CompositingTest : public EngineTest {
 protected:
  // Adds a stack. Without an `image`, the frame shows the procedural scene.
  void addFrame(const FrameOptions& options, const cv::Mat& image = {});
  void addFrames(const std::vector<FrameOptions>& frames);
  // Adds a frame to the last stack.
  void addExposure(const FrameOptions& options, const cv::Mat& image = {});
  // Adds a stack of 0, -2 and +2 EV, whose frames `render` returns.
  void addBracket(FrameOptions options, const std::function<cv::Mat(const FrameOptions&)>& render = {});
  cv::Mat renderScene(const FrameOptions& options) const;

  void prepareModel(const ModelOptions& options = {});
  PanoramaRequest buildRequest(const StitchOptions& options = {}) const;
  // Returns the RGB pixels of the result, in which empty areas are black, and sets `result`.
  cv::Mat stitchFrames(const StitchOptions& options = {});
  cv::Mat renderPreviewImage(const PanoramaView& view, int maxLongEdgePx,
                             ExposureChoice exposure = ExposureChoice::Fused);
  // Returns the mean difference, in 8-bit levels, between `image` and the scene that `result` should show.
  double measureSceneError(const cv::Mat& image, const cv::Matx33d& rotation = cv::Matx33d::eye()) const;

  Alignment alignment;
  RenderedPanorama result;

 private:
  int frameCount_ = 0;
};

}  // namespace cyclora

#include "registration/bracket_alignment.hpp"

#include "registration/anchor_selection.hpp"
#include "registration/parallax_grid.hpp"
#include "registration/patch_matching.hpp"
#include "registration/refinement.hpp"

namespace cyclora {
namespace {

// A few patches find the hand's movement, then many measure it.
constexpr std::array<PatchMatchingOptions, 2> kPasses{
    {{.maxAnchorCount = 100, .searchRadiusPx = 70}, {.maxAnchorCount = 500, .searchRadiusPx = 6}}};
constexpr std::size_t kMinExposureMatchCount = 6;
// Rolling shutter and hand movement are smooth. A softer grid would follow moving subjects and hide them from
// ghost removal.
constexpr float kGridStiffness = 6;
constexpr double kMaxParallaxPx = 2;
// The frame indices of the two-view problem.
constexpr int kMiddle = 0;
constexpr int kExposure = 1;

// Returns the two views with the middle exposure at the origin, and the other where the sensors saw it.
CameraSolution createTwoViewSolution(const SourceFrame& middle, const SourceFrame& exposure,
                                     const CameraSolution& solution, int middleIndex) {
  const View& view = solution.views.at(middleIndex);
  CameraSolution twoViews{.motionModel = solution.motionModel, .lenses = {solution.lenses[view.lensIndex]}};
  twoViews.views[kMiddle] = {.size = middle.size, .imageCircleRadiusPx = view.imageCircleRadiusPx};
  View& exposureView =
      twoViews.views[kExposure] = {.size = exposure.size, .imageCircleRadiusPx = view.imageCircleRadiusPx};
  if (middle.input.pose && exposure.input.pose) {
    exposureView.pose.worldToCamera =
        buildRotation(*exposure.input.pose).t() * buildRotation(*middle.input.pose);
  }
  return twoViews;
}

}  // namespace

std::vector<FrameCamera> alignBracket(const SourceFrames& frames, const IndexStack& stack,
                                      const CameraSolution& solution, const FrameCamera& middleCamera,
                                      const JobContext& context) {
  std::vector<FrameCamera> stackCameras{middleCamera};
  if (stack.size() == 1) return stackCameras;
  const SourceFrame& middle = frames[stack.front()];
  const GrayPyramid middlePyramid = mapGrayPyramid(middle.grayPyramidPath);
  const std::vector<cv::Point2f> anchors = selectAnchors(middlePyramid);

  for (std::size_t position = 1; position < stack.size(); ++position) {
    const SourceFrame& exposure = frames[stack[position]];
    const GrayPyramid pyramid = mapGrayPyramid(exposure.grayPyramidPath);
    CameraSolution twoViews = createTwoViewSolution(middle, exposure, solution, stack.front());
    for (const PatchMatchingOptions& options : kPasses) {
      const FrameCameras cameras = buildCameras(twoViews);
      const PatchMatching matching = matchPatches({middlePyramid, cameras.at(kMiddle)},
                                                  {pyramid, cameras.at(kExposure)}, anchors, options);
      if (matching.matches.size() < kMinExposureMatchCount) continue;
      twoViews.pairs = {{kMiddle, kExposure, matching.matches}};
      adjustToPatches(twoViews, {.lensFreedom = LensFreedom::Fixed, .fixedFrameIndex = kMiddle}, context);
    }

    FrameCameras cameras{{kMiddle, middleCamera}, {kExposure, buildCameras(twoViews).at(kExposure)}};
    FrameCamera& camera = cameras[kExposure];
    camera.worldToCamera = camera.worldToCamera * middleCamera.worldToCamera;
    if (exposure.size == middle.size) camera.parallaxGrid = middleCamera.parallaxGrid;
    if (!camera.parallaxGrid.empty() || hasParallax(cameras, twoViews.pairs)) {
      fitParallaxGrids(cameras, twoViews.pairs, {kGridStiffness, kMaxParallaxPx, kMiddle}, context);
    }
    stackCameras.push_back(camera);
  }
  return stackCameras;
}

}  // namespace cyclora

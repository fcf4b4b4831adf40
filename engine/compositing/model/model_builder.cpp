#include "compositing/model/model_builder.hpp"

#include <opencv2/imgproc.hpp>

#include "compositing/model/local_tone.hpp"
#include "compositing/model/photometric_fit.hpp"
#include "compositing/model/seam_blending.hpp"
#include "compositing/model/seams.hpp"
#include "core/parallel.hpp"

namespace cyclora {
namespace {

// The share of the time that has passed when each step ends.
constexpr double kPhotometryEnd = 0.15;
constexpr double kRadianceEnd = 0.3;
constexpr double kSeamsEnd = 0.8;
constexpr double kOffsetsEnd = 0.95;

cv::Mat1f computeVignettingGains(const Vignetting& vignetting, const FrameGrid& grid) {
  constexpr int kStep = 4;
  cv::Mat1f nodes(grid.size.height / kStep + 2, grid.size.width / kStep + 2);
  for (int row = 0; row < nodes.rows; ++row) {
    for (int column = 0; column < nodes.cols; ++column) {
      nodes(row, column) =
          vignetting.computeGain(grid.camera.size, grid.convertToFrame(cv::Point(column, row) * kStep));
    }
  }
  return interpolateNodes(nodes, kStep)(cv::Rect({}, grid.size)).clone();
}

ExposureSample sampleProxy(const FrameStack& stack, int frameIndex, const FrameGrid& grid) {
  const FrameGrid ownGrid{stack.frames[frameIndex].camera, grid.size};
  const cv::Mat3f ownImage = loadGridImage(stack.frames[frameIndex], ownGrid);
  if (frameIndex == 0) return {splitColor(ownImage)};
  cv::Mat3f image = cv::Mat3f::zeros(grid.size);
  cv::Mat1f coverage = cv::Mat1f::zeros(grid.size);
  if (const GridWarp warp = computeGridWarp(ownGrid, grid); !warp.area.empty()) {
    warp.apply(ownImage).copyTo(image(warp.area));
    coverage(warp.area).setTo(1, warp.borderDistances > 0);
  }
  return {splitColor(image), coverage};
}

ColorPlanes computeRadiance(const FrameStack& stack, const FrameGrid& grid, const MergeSettings& settings,
                            const Vignetting& vignetting) {
  return mergeExposures([&](int frameIndex) { return sampleProxy(stack, frameIndex, grid); },
                        computeVignettingGains(vignetting, grid), settings);
}

cv::Mat3f developImage(ColorPlanes radiance, const ToneGrid& toneGrid, const PanoramaModel& model) {
  if (!toneGrid.empty()) {
    radiance = applyLocalTone(radiance, model.toneScale, [&](int level) {
      cv::Mat1f divisors;
      cv::extractChannel(toneGrid, divisors, level);
      cv::resize(divisors, divisors, radiance[0].size());
      return divisors;
    });
  }
  const ResponseCurve response = model.photometry.response;
  for (cv::Mat1f& plane : radiance) {
    plane = mapPlanes([response](float value) { return response.convertToClippedValue(value); }, plane);
  }
  return mergeColor(radiance);
}

PanoramaModel computeModel(const Alignment& alignment, const ModelOptions& options,
                           const JobContext& context) {
  const int stackCount = static_cast<int>(alignment.stacks.size());
  const Stage firstStage = hasBrackets(alignment) ? Stage::Fusing : Stage::Seaming;
  context.createSubtask(firstStage, 0, 1).reportProgress(0);
  const std::vector<FrameGrid> grids = planStackGrids(alignment);
  const std::vector<std::vector<int>> neighbors = findNeighbors(grids, context);
  PanoramaModel model{options, fitPhotometry(alignment, grids, neighbors, options.exposureMatch, context)};

  std::vector<ColorPlanes> radiances(stackCount);
  const auto computeStackRadiance = [&](int stack) {
    radiances[stack] = computeRadiance(alignment.stacks[stack], grids[stack], getMergeSettings(model, stack),
                                       model.photometry.vignetting);
  };
  model.toneScale.whiteRadiance = model.photometry.response.convertToRadiance(1);
  runInParallel(context.createSubtask(firstStage, kPhotometryEnd, kRadianceEnd), stackCount,
                computeStackRadiance, {.reportsProgress = true});
  const LocalTone tone = computeLocalTone(alignment, grids, neighbors, radiances, model.photometry, context);
  model.toneScale = tone.scale;

  std::vector<cv::Mat3f> images(stackCount);
  runInParallel(context, stackCount, [&](int stack) {
    // Tone mapping has moved the white radiance, to which a single frame raises its clipped pixels.
    if (!tone.grids[stack].empty() && alignment.stacks[stack].frames.size() == 1) computeStackRadiance(stack);
    images[stack] = developImage(std::move(radiances[stack]), tone.grids[stack], model);
  });
  const std::vector<cv::Mat1f> weights =
      findSeamWeights(grids, neighbors, images, options.deghost,
                      context.createSubtask(Stage::Seaming, kRadianceEnd, kSeamsEnd));
  const std::vector<cv::Mat3f> offsets = computeSeamOffsets(
      grids, neighbors, images, weights, context.createSubtask(Stage::Seaming, kSeamsEnd, kOffsetsEnd));

  model.compressedMaps.resize(stackCount);
  runInParallel(
      context.createSubtask(Stage::Seaming, kOffsetsEnd, 1), stackCount,
      [&](int stack) {
        model.compressedMaps[stack] = compressMaps({weights[stack], offsets[stack], tone.grids[stack]});
      },
      {.reportsProgress = true});
  return model;
}

}  // namespace

void buildModel(const std::filesystem::path& modelDirectory, const ModelOptions& options,
                const JobContext& context) {
  const Alignment alignment = loadAlignment(modelDirectory, context);
  const std::optional<PanoramaModel> savedModel = loadModel(modelDirectory, alignment);
  if (savedModel && savedModel->options == options) return;
  saveModel(modelDirectory, computeModel(alignment, options, context), alignment);
}

}  // namespace cyclora

#include "compositing/render/stack_renderer.hpp"

#include <algorithm>
#include <cmath>

#include "compositing/render/frame_sampler.hpp"
#include "compositing/render/quantization.hpp"
#include "compositing/render/tile_mesh.hpp"

namespace cyclora {
namespace {

// A frame's weight falls to 0 over this many cells of the model before its border.
constexpr float kBorderTaperCells = 2;
constexpr std::size_t kTilesPerReport = 64;

// Lists each tile once, although the areas may overlap.
std::vector<cv::Point> listTiles(const std::vector<cv::Rect>& areas) {
  std::vector<cv::Point> tiles;
  for (auto area = areas.begin(); area != areas.end(); ++area) {
    for (int index = 0; index < area->area(); ++index) {
      const cv::Point tile = area->tl() + cv::Point(index % area->width, index / area->width);
      const auto containsTile = [tile](const cv::Rect& earlier) { return earlier.contains(tile); };
      if (std::none_of(areas.begin(), area, containsTile)) tiles.push_back(tile);
    }
  }
  return tiles;
}

TileProjector createProjector(const RenderPlan& plan, const FrameCamera& camera) {
  return {plan.layout, camera, measureFrameScale(plan.alignment, camera, plan.layout)};
}

bool areAllEqual(const cv::Mat1f& values, float expectedValue) {
  for (int row = 0; row < values.rows; ++row) {
    if (std::count(values[row], values[row] + values.cols, expectedValue) != values.cols) return false;
  }
  return true;
}

struct PlannedTile {
  cv::Point tile;
  // One span a frame.
  std::vector<RowSpan> rowSpans;
};

class StackRenderer {
 public:
  StackRenderer(const RenderPlan& plan, int stackIndex, const JobContext& context)
      : plan_(plan),
        stack_(plan.alignment.stacks[stackIndex]),
        camera_(stack_.frames.front().camera),
        projector_(createProjector(plan, camera_)),
        maps_(decompressMaps(plan.model.compressedMaps[stackIndex])),
        mergeSettings_(getMergeSettings(plan.model, stackIndex)),
        taperPx_(kBorderTaperCells * static_cast<float>(camera_.size.width) / maps_.weights.cols),
        context_(context) {
    if (plan.exposureChoice == ExposureChoice::Middle && stack_.frames.size() > 1) {
      mergeSettings_.frameGains.resize(1);
      mergeSettings_.whiteRadiance = mergeSettings_.response.convertToRadiance(1);
      maps_.toneGrid.release();
    }
  }

  // Returns the candidates in which the stack has weight, in the order of the source's rows.
  std::vector<PlannedTile> planTiles(const std::vector<cv::Point>& candidates) {
    std::vector<PlannedTile> tiles;
    for (const cv::Point tile : candidates) {
      context_.checkInterruption();
      const TileMesh mesh = projector_.computeMesh(tile * kTileSizePx);
      if (areAllEqual(projector_.selectCells(maps_.weights, mesh), 0)) continue;
      if (samplers_.empty()) openSamplers();
      std::vector<RowSpan>& spans = tiles.emplace_back(PlannedTile{tile}).rowSpans;
      for (FrameSampler& sampler : samplers_) {
        spans.push_back(sampler.measureRows(
            spans.empty() ? mesh : sampler.getProjector().computeMesh(tile * kTileSizePx)));
      }
    }
    std::sort(tiles.begin(), tiles.end(), [](const PlannedTile& left, const PlannedTile& right) {
      return left.rowSpans[0].bottom < right.rowSpans[0].bottom;
    });
    for (const PlannedTile& tile : tiles) {
      for (std::size_t frame = 0; frame < samplers_.size(); ++frame)
        samplers_[frame].reserveRows(tile.rowSpans[frame]);
    }
    return tiles;
  }

  // Returns no layer if no pixel of the tile has weight.
  std::optional<TileLayer> renderTile(const PlannedTile& tile, int depth) {
    const TileMesh mesh = projector_.computeMesh(tile.tile * kTileSizePx);
    const cv::Mat1w weights = computeWeights(mesh);
    if (!weights.empty() && cv::countNonZero(weights) == 0) return std::nullopt;
    const ColorPlanes radiance = computeRadiance(tile, mesh);
    ColorPlanes offsets = projector_.sampleMap<3>(maps_.offsets, mesh);
    for (cv::Mat1f& plane : offsets) plane = interpolateToPixels(plane);
    return TileLayer{quantizeColor(radiance, mergeSettings_.response, offsets, depth), weights};
  }

 private:
  void openSamplers() {
    samplers_.reserve(mergeSettings_.frameGains.size());
    for (std::size_t index = 0; index < mergeSettings_.frameGains.size(); ++index) {
      const AlignedFrame& frame = stack_.frames[index];
      samplers_.emplace_back(
          createProjector(plan_, frame.camera),
          openFrameSource(plan_.alignment, frame, plan_.layout, plan_.sourceChoice, context_));
    }
  }

  cv::Mat1w computeWeights(const TileMesh& mesh) const {
    const cv::Mat1f coverage = projector_.computeCoverage(mesh, taperPx_);
    if (coverage.empty() && areAllEqual(projector_.selectCells(maps_.weights, mesh), 1)) return {};
    const cv::Mat1f weights = interpolateToPixels(projector_.sampleMap<1>(maps_.weights, mesh)[0]);
    return quantizeWeights(coverage.empty() ? weights : mapPlanes(std::multiplies(), weights, coverage));
  }

  ExposureSample sampleExposure(const PlannedTile& tile, const TileMesh& middleMesh, int frameIndex) {
    FrameSampler& sampler = samplers_[frameIndex];
    const cv::Point origin = tile.tile * kTileSizePx;
    if (frameIndex == 0) return {sampler.sampleTile(origin, middleMesh, tile.rowSpans[0], context_)};
    const TileMesh mesh = sampler.getProjector().computeMesh(origin);
    return {sampler.sampleTile(origin, mesh, tile.rowSpans[frameIndex], context_),
            sampler.getProjector().computeCoverage(mesh, taperPx_)};
  }

  cv::Mat1f computeVignettingGains(const TileMesh& mesh) const {
    const cv::Size2f size = camera_.size;
    const auto computeGain = [&](float x, float y) {
      return plan_.model.photometry.vignetting.computeGain(
          camera_.size, {std::clamp(x, 0.0F, size.width), std::clamp(y, 0.0F, size.height)});
    };
    return interpolateToPixels(mapPlanes(computeGain, mesh.x, mesh.y));
  }

  ColorPlanes computeRadiance(const PlannedTile& tile, const TileMesh& mesh) {
    ColorPlanes radiance =
        mergeExposures([&](int frameIndex) { return sampleExposure(tile, mesh, frameIndex); },
                       computeVignettingGains(mesh), mergeSettings_);
    if (!maps_.toneGrid.empty()) {
      const auto divisors = projector_.sampleMap<kToneLevelCount>(maps_.toneGrid, mesh);
      radiance = applyLocalTone(radiance, plan_.model.toneScale,
                                [&](int level) { return interpolateToPixels(divisors[level]); });
    }
    return radiance;
  }

  const RenderPlan& plan_;
  const FrameStack& stack_;
  const FrameCamera& camera_;
  TileProjector projector_;
  StackMaps maps_;
  MergeSettings mergeSettings_;
  float taperPx_;
  const JobContext& context_;
  // One a frame; opened only if the stack appears in the output.
  std::vector<FrameSampler> samplers_;
};

}  // namespace

void renderStack(const RenderPlan& plan, int stackIndex, const std::vector<cv::Rect>& tileAreas,
                 TileStore& store, const JobContext& context,
                 const std::function<void(double share)>& reportShare) {
  StackRenderer renderer(plan, stackIndex, context);
  const std::vector<PlannedTile> tiles = renderer.planTiles(listTiles(tileAreas));
  if (tiles.empty()) reportShare(1);
  for (std::size_t first = 0; first < tiles.size(); first += kTilesPerReport) {
    context.checkInterruption();
    const std::size_t end = std::min(first + kTilesPerReport, tiles.size());
    for (std::size_t index = first; index < end; ++index) {
      const std::optional<TileLayer> layer = renderer.renderTile(tiles[index], store.getDepth());
      if (layer) store.addLayer(tiles[index].tile, stackIndex, *layer);
    }
    reportShare(static_cast<double>(end - first) / static_cast<double>(tiles.size()));
  }
}

}  // namespace cyclora

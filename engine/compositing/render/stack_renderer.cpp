#include "compositing/render/stack_renderer.hpp"

#include <algorithm>
#include <cmath>
#include <limits>
#include <opencv2/imgproc.hpp>

#include "compositing/model/stack_grid.hpp"
#include "compositing/render/quantization.hpp"
#include "compositing/render/tile_mesh.hpp"

namespace cyclora {
namespace {

// A frame's weight falls to 0 over this many cells of the model before its border.
constexpr float kBorderTaperCells = 2;
constexpr std::size_t kTilesPerReport = 64;

// The source rows between which a tile's samples lie.
struct RowSpan {
  float top = std::numeric_limits<float>::max();
  float bottom = std::numeric_limits<float>::lowest();
};

cv::Mat1f transformCoordinate(const TileMesh& mesh, const cv::Matx23f& transform, int axis) {
  return mapPlanes([row = transform.row(axis)](float x, float y) { return row(0) * x + row(1) * y + row(2); },
                   mesh.x, mesh.y);
}

// Resamples one frame to tiles, which must come roughly in the order of its rows.
class FrameSampler {
 public:
  FrameSampler(const RenderPlan& plan, const AlignedFrame& frame, const JobContext& context)
      : projector_(plan.layout, frame.camera, measureFrameScale(plan.alignment, frame.camera, plan.layout)),
        source_(openFrameSource(plan.alignment, frame, plan.layout, plan.sourceChoice, context)),
        maxOutsidePx_(static_cast<float>(std::max(frame.camera.size.width, frame.camera.size.height))),
        context_(context) {}

  const TileProjector& getProjector() const { return projector_; }

  RowSpan measureRows(const TileMesh& mesh) const {
    const cv::Mat1f rows = transformCoordinate(mesh, source_.frameToSource, 1);
    RowSpan span;
    for (int index = 0, count = rows.rows * rows.cols; index < count; ++index) {
      if (mesh.x[0][index] < -maxOutsidePx_) continue;
      span = {std::min(span.top, rows[0][index]), std::max(span.bottom, rows[0][index])};
    }
    if (span.top > span.bottom) return {0, 0};
    // Supersampling reaches half an output pixel beyond the nodes.
    const auto margin = static_cast<float>(source_.supersampling);
    return {span.top - margin, span.bottom + margin};
  }

  // Announces the tiles in the order in which they may be sampled.
  void reserveRows(RowSpan span) {
    lowestRow_ = std::max(lowestRow_, span.bottom);
    rowCapacity_ = std::max(rowCapacity_, cvCeil(lowestRow_ - span.top) + 1);
  }

  ColorPlanes sampleTile(cv::Point origin, const TileMesh& mesh, RowSpan span) {
    if (!window_) window_.emplace(*source_.reader, rowCapacity_);
    const SourceRows rows = window_->getRows(span.top, span.bottom, context_);
    const int factor = source_.supersampling;
    if (factor == 1) return sampleMesh(rows, mesh);
    const double firstSampleOffset = 0.5 / factor - 0.5;
    ColorPlanes color = sampleMesh(
        rows, projector_.computeMesh({origin.x + firstSampleOffset, origin.y + firstSampleOffset}));
    for (cv::Mat1f& plane : color) cv::resize(plane, plane, {kTileSizePx, kTileSizePx}, 0, 0, cv::INTER_AREA);
    return color;
  }

 private:
  ColorPlanes sampleMesh(const SourceRows& rows, const TileMesh& mesh) const {
    const int step = kNodeStepPx * source_.supersampling;
    return sampleBicubically(rows,
                             interpolateNodes(transformCoordinate(mesh, source_.frameToSource, 0), step),
                             interpolateNodes(transformCoordinate(mesh, source_.frameToSource, 1), step));
  }

  TileProjector projector_;
  FrameSource source_;
  float maxOutsidePx_;
  const JobContext& context_;
  float lowestRow_ = 0;
  int rowCapacity_ = 0;
  std::optional<RowWindow> window_;
};

// Returns the tiles that the bounding boxes of the footprint touch.
std::vector<cv::Point> listCandidateTiles(const Footprint& footprint, const OutputLayout& layout,
                                          cv::Size gridSize) {
  const double marginUnits = 2 / layout.getPixelsPerUnit();
  cv::Mat1b isCandidate = cv::Mat1b::zeros(gridSize);
  for (const Polygon& polygon : footprint) {
    const cv::Rect2d bounds = (measureBounds(polygon) - cv::Point2d(marginUnits, marginUnits) +
                               cv::Size2d(2 * marginUnits, 2 * marginUnits)) &
                              layout.geometry.bounds;
    if (bounds.empty()) continue;
    const cv::Point2d first = layout.convertToPixel(bounds.tl()) / kTileSizePx;
    const cv::Point2d last = layout.convertToPixel(bounds.br()) / kTileSizePx;
    const cv::Rect tiles(cv::Point(cvFloor(first.x), cvFloor(first.y)),
                         cv::Point(cvFloor(last.x) + 1, cvFloor(last.y) + 1));
    isCandidate(tiles & cv::Rect({}, gridSize)) = 1;
  }
  std::vector<cv::Point> tiles;
  cv::findNonZero(isCandidate, tiles);
  return tiles;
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
        projector_(plan.layout, camera_, measureFrameScale(plan.alignment, camera_, plan.layout)),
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
      if (!projector_.mayTouchFrame(mesh) || cv::norm(sampleWeights(mesh), cv::NORM_INF) == 0) continue;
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
    return TileLayer{quantizeColor(computeColor(tile, mesh), depth), weights};
  }

 private:
  void openSamplers() {
    samplers_.reserve(mergeSettings_.frameGains.size());
    for (std::size_t frame = 0; frame < mergeSettings_.frameGains.size(); ++frame) {
      samplers_.emplace_back(plan_, stack_.frames[frame], context_);
    }
  }

  cv::Mat1f sampleWeights(const TileMesh& mesh) const {
    return projector_.sampleMap<1>(maps_.weights, mesh)[0];
  }

  cv::Mat1w computeWeights(const TileMesh& mesh) const {
    const cv::Mat1f nodes = sampleWeights(mesh);
    const cv::Mat1f coverage = projector_.computeCoverage(mesh, taperPx_);
    if (coverage.empty() &&
        std::all_of(nodes[0], nodes[0] + nodes.total(), [](float weight) { return weight >= 1; })) {
      return {};
    }
    const cv::Mat1f weights = interpolateNodes(nodes, kNodeStepPx);
    return quantizeWeights(coverage.empty() ? weights : mapPlanes(std::multiplies(), weights, coverage));
  }

  ExposureSample sampleExposure(const PlannedTile& tile, const TileMesh& middleMesh, int frameIndex) {
    FrameSampler& sampler = samplers_[frameIndex];
    const cv::Point origin = tile.tile * kTileSizePx;
    if (frameIndex == 0) return {sampler.sampleTile(origin, middleMesh, tile.rowSpans[0])};
    const TileMesh mesh = sampler.getProjector().computeMesh(origin);
    return {sampler.sampleTile(origin, mesh, tile.rowSpans[frameIndex]),
            sampler.getProjector().computeCoverage(mesh, taperPx_)};
  }

  cv::Mat1f computeVignettingGains(const TileMesh& mesh) const {
    const cv::Size2f size = camera_.size;
    const auto computeGain = [&](float x, float y) {
      return plan_.model.photometry.vignetting.computeGain(
          camera_.size, {std::clamp(x, 0.0F, size.width), std::clamp(y, 0.0F, size.height)});
    };
    return interpolateNodes(mapPlanes(computeGain, mesh.x, mesh.y), kNodeStepPx);
  }

  ColorPlanes computeColor(const PlannedTile& tile, const TileMesh& mesh) {
    ColorPlanes radiance =
        mergeExposures([&](int frameIndex) { return sampleExposure(tile, mesh, frameIndex); },
                       computeVignettingGains(mesh), mergeSettings_);
    if (!maps_.toneGrid.empty()) {
      const auto divisors = projector_.sampleMap<kToneLevelCount>(maps_.toneGrid, mesh);
      radiance = applyLocalTone(radiance, plan_.model.toneScale,
                                [&](int level) { return interpolateNodes(divisors[level], kNodeStepPx); });
    }
    ColorPlanes color = convertToValues(radiance, mergeSettings_.response);
    const ColorPlanes offsets = projector_.sampleMap<3>(maps_.offsets, mesh);
    for (int channel = 0; channel < 3; ++channel) {
      color[channel] =
          mapPlanes(std::plus(), color[channel], interpolateNodes(offsets[channel], kNodeStepPx));
    }
    return color;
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

void renderStack(const RenderPlan& plan, int stackIndex, TileStore& store, const JobContext& context,
                 const std::function<void(double share)>& reportShare) {
  StackRenderer renderer(plan, stackIndex, context);
  const std::vector<PlannedTile> tiles = renderer.planTiles(
      listCandidateTiles(plan.layout.footprints[stackIndex], plan.layout, store.getGridSize()));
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

#include "compositing/render/frame_sampler.hpp"

#include <algorithm>
#include <opencv2/imgproc.hpp>

#include "compositing/model/stack_grid.hpp"

namespace cyclora {
namespace {

cv::Mat1f transformCoordinate(const TileMesh& mesh, const cv::Matx23f& transform, int axis) {
  return mapPlanes([row = transform.row(axis)](float x, float y) { return row(0) * x + row(1) * y + row(2); },
                   mesh.x, mesh.y);
}

}  // namespace

RowSpan FrameSampler::measureRows(const TileMesh& mesh) const {
  const cv::Mat1f rows = transformCoordinate(mesh, source_.frameToSource, 1);
  RowSpan span{-kFarOutside, kFarOutside};
  for (int index = 0, count = rows.rows * rows.cols; index < count; ++index) {
    if (mesh.x[0][index] == kFarOutside) continue;
    span = {std::min(span.top, rows[0][index]), std::max(span.bottom, rows[0][index])};
  }
  if (span.top > span.bottom) return {};
  // Supersampling reaches half an output pixel beyond the nodes.
  const auto margin = static_cast<float>(source_.supersampling);
  return {span.top - margin, span.bottom + margin};
}

void FrameSampler::reserveRows(RowSpan span) {
  lowestRow_ = std::max(lowestRow_, span.bottom);
  rowCapacity_ = std::max(rowCapacity_, cvCeil(lowestRow_ - span.top) + 1);
}

ColorPlanes FrameSampler::sampleTile(cv::Point origin, const TileMesh& mesh, RowSpan span,
                                     const JobContext& context) {
  if (!window_) window_.emplace(*source_.reader, rowCapacity_);
  const SourceRows rows = window_->getRows(span.top, span.bottom, context);
  if (source_.supersampling == 1) return sampleMesh(rows, mesh);
  const double firstSampleOffset = 0.5 / source_.supersampling - 0.5;
  ColorPlanes color =
      sampleMesh(rows, projector_.computeMesh({origin.x + firstSampleOffset, origin.y + firstSampleOffset}));
  for (cv::Mat1f& plane : color) cv::resize(plane, plane, {kTileSizePx, kTileSizePx}, 0, 0, cv::INTER_AREA);
  return color;
}

ColorPlanes FrameSampler::sampleMesh(const SourceRows& rows, const TileMesh& mesh) const {
  const auto interpolateAxis = [&](int axis) {
    return interpolateToPixels(transformCoordinate(mesh, source_.frameToSource, axis), source_.supersampling);
  };
  return sampleBicubically(rows, interpolateAxis(0), interpolateAxis(1));
}

}  // namespace cyclora

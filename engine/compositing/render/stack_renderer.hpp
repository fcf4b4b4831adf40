#pragma once

#include "compositing/layout/output_layout.hpp"
#include "compositing/model/panorama_model.hpp"
#include "compositing/render/frame_source.hpp"
#include "compositing/render/tile_store.hpp"

namespace cyclora {

enum class ExposureChoice {
  Fused,
  // Each bracket's middle exposure alone, without tone mapping.
  Middle,
};

struct RenderPlan {
  const Alignment& alignment;
  const PanoramaModel& model;
  const OutputLayout& layout;
  SourceChoice sourceChoice = SourceChoice::Sufficient;
  ExposureChoice exposureChoice = ExposureChoice::Fused;
};

// Decodes the stack's frames once, from top to bottom, and adds a layer to each tile of `tileAreas` in which
// it has weight. `reportShare` gets each further share of the stack that is done; the shares add up to 1.
void renderStack(const RenderPlan& plan, int stackIndex, const std::vector<cv::Rect>& tileAreas,
                 TileStore& store, const JobContext& context,
                 const std::function<void(double share)>& reportShare);

}  // namespace cyclora

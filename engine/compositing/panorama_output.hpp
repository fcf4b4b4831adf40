#pragma once

#include <cstdint>
#include <filesystem>
#include <optional>

#include "analysis/tile_pyramid.hpp"
#include "compositing/layout/output_layout.hpp"
#include "compositing/render/stack_renderer.hpp"
#include "io/image_writer.hpp"

// The files that are made from a model. services/engine/compositingRequests.ts defines the fields.
namespace cyclora {

struct OutputEncoding {
  OutputFormat format = OutputFormat::Jpeg;
  int quality = 92;
  std::optional<int> maxLongEdgePx;
};

struct OutputEstimate {
  PanoramaGeometry geometry;
  int bitDepth = 8;
  std::int64_t fileBytes = 0;
  std::int64_t temporaryBytes = 0;
  std::optional<int> exceededLimitPx;
};

OutputEstimate estimateOutput(const Alignment& alignment, const PanoramaView& view,
                              const OutputEncoding& encoding);

struct PreviewRequest {
  std::filesystem::path modelDirectory;
  PanoramaView view;
  std::filesystem::path outputPath;
  int maxLongEdgePx = 0;
  ExposureChoice exposure = ExposureChoice::Fused;
};

PanoramaGeometry renderPreview(const PreviewRequest& request, const JobContext& context);

struct PanoramaRequest {
  std::filesystem::path modelDirectory;
  PanoramaView view;
  OutputEncoding encoding;
  std::filesystem::path outputPath;
  std::filesystem::path temporaryDirectory;
  std::optional<std::filesystem::path> tileDirectory;
};

struct RenderedPanorama {
  PanoramaGeometry geometry;
  int bitDepth = 8;
  std::int64_t fileBytes = 0;
  std::optional<TilePyramid> tilePyramid;
};

RenderedPanorama renderPanorama(const PanoramaRequest& request, const JobContext& context);

}  // namespace cyclora

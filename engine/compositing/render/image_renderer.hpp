#pragma once

#include <cstdint>
#include <filesystem>
#include <functional>

#include "compositing/render/stack_renderer.hpp"

namespace cyclora {

struct RenderTarget {
  // Of the bands: RGB or RGBA, CV_8U or CV_16U.
  int type = CV_8UC3;
  // An existing directory for the temporary tiles.
  std::filesystem::path spillDirectory;
  // The time that `writeBand` takes for one pixel, relative to resampling one; it keeps progress even.
  double writingCost = 0;
  // Gets the image from top to bottom, and may change the band.
  std::function<void(cv::Mat& band)> writeBand;
};

// Renders the stacks to tiles, and blends and writes each band as soon as its stacks are rendered. Memory
// does not grow with the frame count or the image's height.
void renderImage(const RenderPlan& plan, const RenderTarget& target, const JobContext& context);

// Returns about the most that renderImage writes to its spill directory.
std::int64_t estimateSpillBytes(const OutputLayout& layout, std::int64_t coveredPixelCount, int depth);

}  // namespace cyclora

#include "compositing/render/tile_store.hpp"

#include <algorithm>
#include <span>

#include "compositing/render/tile_mesh.hpp"

namespace cyclora {
namespace {

std::span<uchar> viewPixels(const cv::Mat& image) { return {image.data, image.total() * image.elemSize()}; }

}  // namespace

TileStore::TileStore(cv::Size imageSize, int depth,
                     const std::optional<std::filesystem::path>& spillDirectory)
    : gridSize_(divideRoundingUp(imageSize.width, kTileSizePx),
                divideRoundingUp(imageSize.height, kTileSizePx)),
      depth_(depth),
      entries_(gridSize_.area()) {
  if (spillDirectory) spillWriter_.emplace(*spillDirectory / "tiles");
}

void TileStore::addLayer(cv::Point tile, int stackIndex, const TileLayer& layer) {
  const std::lock_guard lock(mutex_);
  entries_[tile.y * gridSize_.width + tile.x].push_back(
      {stackIndex, !layer.weights.empty(), spillWriter_ ? spillWriter_->getSize() : memoryLayers_.size()});
  if (spillWriter_) {
    spillWriter_->appendBytes(viewPixels(layer.color));
    spillWriter_->appendBytes(viewPixels(layer.weights));
  } else {
    memoryLayers_.push_back(layer);
  }
}

std::vector<TileLayer> TileStore::takeLayers(cv::Point tile) {
  if (spillWriter_) {
    std::call_once(spillReaderOpened_, [this] { spillReader_.emplace(spillWriter_->getTemporaryPath()); });
  }
  std::vector<Entry> entries = std::move(entries_[tile.y * gridSize_.width + tile.x]);
  // The order in which stacks finish varies, and must not change how sums are rounded.
  std::sort(entries.begin(), entries.end(),
            [](const Entry& left, const Entry& right) { return left.stackIndex < right.stackIndex; });
  std::vector<TileLayer> layers;
  for (const Entry& entry : entries) {
    layers.push_back(spillReader_ ? readLayer(entry) : std::move(memoryLayers_[entry.location]));
  }
  return layers;
}

TileLayer TileStore::readLayer(const Entry& entry) const {
  TileLayer layer{cv::Mat(kTileSizePx, kTileSizePx, CV_MAKETYPE(depth_, 3))};
  spillReader_->readInto(entry.location, viewPixels(layer.color));
  if (entry.hasWeights) {
    layer.weights.create(layer.color.size());
    spillReader_->readInto(entry.location + viewPixels(layer.color).size(), viewPixels(layer.weights));
  }
  return layer;
}

}  // namespace cyclora

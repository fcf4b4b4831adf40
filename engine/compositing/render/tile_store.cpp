#include "compositing/render/tile_store.hpp"

#include <algorithm>
#include <span>
#include <utility>

#include "compositing/render/tile_mesh.hpp"

namespace cyclora {
namespace {

std::size_t countTileBytes(int type, int rowCount = kTileSizePx) {
  return std::size_t{kTileSizePx} * rowCount * CV_ELEM_SIZE(type);
}

}  // namespace

TileStore::TileStore(cv::Size imageSize, int depth, const std::filesystem::path& spillDirectory)
    : gridSize_(divideRoundingUp(imageSize.width, kTileSizePx),
                divideRoundingUp(imageSize.height, kTileSizePx)),
      depth_(depth),
      file_(spillDirectory),
      tileRows_(gridSize_.height) {}

void TileStore::addLayer(cv::Point tile, int stackIndex, const TileLayer& layer) {
  Entry entry{stackIndex, file_.storeBlock(viewPixelBytes(layer.color))};
  if (!layer.weights.empty()) entry.weightsOffset = file_.storeBlock(viewPixelBytes(layer.weights));

  const std::lock_guard lock(additionMutex_);
  tileRows_[tile.y].resize(gridSize_.width);
  std::vector<Entry>& entries = tileRows_[tile.y][tile.x];
  // The order in which stacks finish varies, and must not change how sums are rounded.
  const auto isLater = [&](const Entry& other) { return other.stackIndex > stackIndex; };
  entries.insert(std::find_if(entries.begin(), entries.end(), isLater), entry);
}

std::vector<TileLayer> TileStore::readLayers(cv::Point tile, cv::Range rows) const {
  std::vector<TileLayer> layers;
  if (tileRows_[tile.y].empty()) return layers;
  for (const Entry& entry : tileRows_[tile.y][tile.x]) {
    layers.push_back({readRows(entry.colorOffset, getColorType(), rows),
                      entry.weightsOffset ? readRows(*entry.weightsOffset, CV_16U, rows) : cv::Mat()});
  }
  return layers;
}

void TileStore::releaseTileRow(int tileRow) {
  for (const std::vector<Entry>& entries : std::exchange(tileRows_[tileRow], {})) {
    for (const Entry& entry : entries) {
      file_.releaseBlock(entry.colorOffset, countTileBytes(getColorType()));
      if (entry.weightsOffset) file_.releaseBlock(*entry.weightsOffset, countTileBytes(CV_16U));
    }
  }
}

cv::Mat TileStore::readRows(std::uint64_t offset, int type, cv::Range rows) const {
  cv::Mat image(rows.size(), kTileSizePx, type);
  file_.readInto(offset + countTileBytes(type, rows.start), viewPixelBytes(image));
  return image;
}

}  // namespace cyclora

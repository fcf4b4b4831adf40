#include "compositing/render/band_blender.hpp"

#include <opencv2/imgproc.hpp>

#include "compositing/render/quantization.hpp"
#include "compositing/render/tile_mesh.hpp"
#include "core/parallel.hpp"

namespace cyclora {
namespace {

// Threads that fill adjacent tiles would share cache lines.
constexpr int kTilesPerTask = 16;

cv::Mat averageLayers(const std::vector<TileLayer>& layers, int type) {
  const cv::Size size = layers[0].color.size();
  cv::Mat1f weightSum = cv::Mat1f::zeros(size);
  ColorPlanes colorSum = {weightSum, weightSum, weightSum};
  for (const TileLayer& layer : layers) {
    const cv::Mat1f weights = layer.weights.empty() ? cv::Mat1f(size, kFullWeight) : cv::Mat1f(layer.weights);
    const ColorPlanes color = splitColor(layer.color);
    for (int channel = 0; channel < 3; ++channel) {
      colorSum[channel] = mapPlanes([](float sum, float value, float weight) { return sum + value * weight; },
                                    colorSum[channel], color[channel], weights);
    }
    weightSum = mapPlanes(std::plus(), weightSum, weights);
  }
  const int depth = CV_MAT_DEPTH(type);
  std::vector<cv::Mat> planes(CV_MAT_CN(type));
  for (int channel = 0; channel < 3; ++channel) {
    mapPlanes([](float sum, float weight) { return sum / std::max(weight, 1.0F); }, colorSum[channel],
              weightSum)
        .convertTo(planes[channel], depth);
  }
  if (planes.size() == 4) {
    mapPlanes([opaque = getFullScale(depth)](float weight) { return weight > 0 ? opaque : 0; }, weightSum)
        .convertTo(planes[3], depth);
  }
  cv::Mat tile;
  cv::merge(planes, tile);
  return tile;
}

void blendTile(const std::vector<TileLayer>& layers, cv::Mat destination) {
  const cv::Rect area({}, destination.size());
  if (layers.empty()) {
    destination.setTo(0);
  } else if (layers.size() > 1 || !layers[0].weights.empty()) {
    averageLayers(layers, destination.type())(area).copyTo(destination);
  } else if (destination.channels() == 4) {
    cv::cvtColor(layers[0].color(area), destination, cv::COLOR_RGB2RGBA);
  } else {
    layers[0].color(area).copyTo(destination);
  }
}

}  // namespace

void blendBand(TileStore& store, int top, cv::Mat& band, const JobContext& context) {
  const cv::Rect bandArea(0, top, band.cols, band.rows);
  const int firstTileRow = top / kTileSizePx;
  const int columnCount = store.getGridSize().width;
  const int tileCount = columnCount * (divideRoundingUp(bandArea.br().y, kTileSizePx) - firstTileRow);
  runInParallel(context, divideRoundingUp(tileCount, kTilesPerTask), [&](int task) {
    for (int index = task * kTilesPerTask; index < std::min((task + 1) * kTilesPerTask, tileCount); ++index) {
      const cv::Point tile(index % columnCount, firstTileRow + index / columnCount);
      const cv::Rect area = cv::Rect(tile * kTileSizePx, cv::Size(kTileSizePx, kTileSizePx)) & bandArea;
      const int firstRow = area.y % kTileSizePx;
      blendTile(store.readLayers(tile, {firstRow, firstRow + area.height}), band(area - bandArea.tl()));
    }
  });
  for (int tileRow = firstTileRow; tileRow < bandArea.br().y / kTileSizePx; ++tileRow) {
    store.releaseTileRow(tileRow);
  }
}

}  // namespace cyclora

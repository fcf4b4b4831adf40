#include "compositing/pixels/planes.hpp"

namespace cyclora {
namespace {

void interpolateRow(const float* nodes, int cellCount, int step, float* __restrict output) {
  const float inverseStep = 1 / static_cast<float>(step);
  for (int cell = 0; cell < cellCount; ++cell, output += step) {
    const float slope = (nodes[cell + 1] - nodes[cell]) * inverseStep;
    for (int offset = 0; offset < step; ++offset)
      output[offset] = nodes[cell] + slope * static_cast<float>(offset);
  }
}

void interpolateBetweenRows(const float* upper, const float* lower, float fraction, int count,
                            float* __restrict output) {
  for (int index = 0; index < count; ++index) {
    output[index] = interpolateLinearly(upper[index], lower[index], fraction);
  }
}

}  // namespace

cv::Mat1f computeChannelMinimum(const ColorPlanes& color) {
  return mapPlanes([](float red, float green, float blue) { return std::min(red, std::min(green, blue)); },
                   color[0], color[1], color[2]);
}

cv::Mat1f computeChannelMaximum(const ColorPlanes& color) {
  return mapPlanes([](float red, float green, float blue) { return std::max(red, std::max(green, blue)); },
                   color[0], color[1], color[2]);
}

ColorPlanes splitColor(const cv::Mat& image) {
  std::array<cv::Mat, 4> planes;
  cv::split(image, planes.data());
  return {planes[0], planes[1], planes[2]};
}

cv::Mat3f mergeColor(const ColorPlanes& color) {
  cv::Mat3f image;
  cv::merge(std::array<cv::Mat, 3>{color[0], color[1], color[2]}, image);
  return image;
}

cv::Mat1f interpolateNodes(const cv::Mat1f& nodes, int step) {
  cv::Mat1f nodeRows(nodes.rows, (nodes.cols - 1) * step);
  for (int row = 0; row < nodes.rows; ++row) interpolateRow(nodes[row], nodes.cols - 1, step, nodeRows[row]);
  cv::Mat1f result((nodes.rows - 1) * step, nodeRows.cols);
  for (int row = 0; row + 1 < nodes.rows; ++row) {
    for (int offset = 0; offset < step; ++offset) {
      interpolateBetweenRows(nodeRows[row], nodeRows[row + 1], static_cast<float>(offset) / step, result.cols,
                             result[row * step + offset]);
    }
  }
  return result;
}

}  // namespace cyclora

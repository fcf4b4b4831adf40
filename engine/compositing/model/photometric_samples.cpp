#include "compositing/model/photometric_samples.hpp"

#include <cmath>
#include <opencv2/imgproc.hpp>

#include "compositing/pixels/planes.hpp"
#include "compositing/pixels/response.hpp"

namespace cyclora {
namespace {

// Of a pair that overlaps fully.
constexpr double kMaxSampleCount = 1200;
// The local contrast at which a sample has half the weight.
constexpr float kContrastScale = 0.06F;
constexpr double kMinBorderDistanceCells = 1;

}  // namespace

PhotometricImage loadPhotometricImage(const AlignedFrame& frame, cv::Size size) {
  const FrameGrid grid{frame.camera, size};
  const ColorPlanes color = splitColor(loadGridImage(frame, grid));
  cv::Mat1f contrast;
  cv::morphologyEx(color[1], contrast, cv::MORPH_GRADIENT, cv::Mat());
  cv::Mat4f image;
  cv::merge(std::array<cv::Mat, 4>{color[0], color[1], color[2], contrast}, image);
  return {grid, image};
}

std::vector<PhotometricSample> collectSamples(const PhotometricImage& first, const PhotometricImage& second) {
  const auto isInside = [](const FrameGrid& grid, cv::Point2d pixel) {
    return measureBorderDistancePx(grid.camera, pixel) > kMinBorderDistanceCells * grid.getCellSizePx();
  };
  const int step = cvCeil(std::sqrt(first.grid.size.area() / kMaxSampleCount));
  std::vector<PhotometricSample> samples;
  for (int row = step / 2; row < first.image.rows; row += step) {
    for (int column = step / 2; column < first.image.cols; column += step) {
      const cv::Point2d firstPixel = first.grid.convertToFrame(cv::Point(column, row));
      const std::optional<cv::Point2d> secondPixel =
          projectDirection(second.grid.camera, unprojectPixel(first.grid.camera, firstPixel));
      if (!secondPixel || !isInside(first.grid, firstPixel) || !isInside(second.grid, *secondPixel)) continue;
      const cv::Vec4f firstValues = first.image(row, column);
      const cv::Vec4f secondValues = sampleBilinearly(second.image, second.grid.convertToCell(*secondPixel));
      const float contrast = std::max(firstValues[3], secondValues[3]) / kContrastScale;
      samples.push_back({cv::Vec3f(firstValues.val), cv::Vec3f(secondValues.val),
                         Vignetting::computeTerms(first.grid.camera.size, firstPixel) -
                             Vignetting::computeTerms(second.grid.camera.size, *secondPixel),
                         1 / (1 + contrast * contrast)});
    }
  }
  return samples;
}

}  // namespace cyclora

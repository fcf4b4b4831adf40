#include "compositing/layout/description.hpp"

#include <algorithm>
#include <cmath>
#include <opencv2/imgproc.hpp>

#include "compositing/layout/coverage.hpp"
#include "compositing/model/stack_grid.hpp"

namespace cyclora {
namespace {

// A plane keeps lines straight, and within these spans its stretching is not distracting.
constexpr double kMaxPlanarHfovDeg = 90;
constexpr double kMaxPlanarVfovDeg = 110;
constexpr double kMaxCylindricalLatitudeDeg = 45;
constexpr int kGapSearchSizePx = 1024;
// A larger empty region of a 360, such as the sky above a ring, was left out on purpose.
constexpr double kMaxGapSolidAngleSr = 1;

struct EmptyRegion {
  cv::Vec3d directionSum;
  double solidAngleSr = 0;
  bool touchesBorder = false;
};

cv::Mat1b buildEmptyMask(const OutputLayout& layout) {
  cv::Mat1b mask(layout.geometry.size, 1);
  const Coverage coverage = computeCoverage(layout);
  for (int row = 0; row < mask.rows; ++row) {
    for (const cv::Range span : coverage[row]) std::fill_n(&mask(row, span.start), span.size(), 0);
  }
  return mask;
}

// Returns the region index of each label; labels that meet at the wrap share one.
std::vector<int> joinLabelsAtWrap(const cv::Mat1i& labels, int labelCount, bool wraps) {
  std::vector<int> regionIndices(labelCount);
  for (int label = 0; label < labelCount; ++label) regionIndices[label] = label;
  for (int row = 0; wraps && row < labels.rows; ++row) {
    const int left = regionIndices[labels(row, 0)];
    const int right = regionIndices[labels(row, labels.cols - 1)];
    if (left != 0 && right != 0) std::replace(regionIndices.begin(), regionIndices.end(), right, left);
  }
  return regionIndices;
}

// Returns the column after a run of equal labels that is short enough for its middle to stand for it.
int findRunEnd(const cv::Mat1i& labels, cv::Point start) {
  constexpr int kMaxRunLengthPx = 16;
  int end = start.x + 1;
  while (end < std::min(labels.cols, start.x + kMaxRunLengthPx) && labels(start.y, end) == labels(start))
    ++end;
  return end;
}

std::vector<EmptyRegion> findEmptyRegions(const OutputLayout& layout) {
  cv::Mat1i labels;
  const int labelCount = cv::connectedComponents(buildEmptyMask(layout), labels);
  const std::vector<int> regionIndices = joinLabelsAtWrap(labels, labelCount, isWrapping(layout.geometry));
  const bool isSpherical = layout.geometry.projection == Projection::Equirectangular;
  const double pixelArea = layout.geometry.bounds.area() / layout.geometry.size.area();
  const cv::Rect interior(1, 1, labels.cols - 2, labels.rows - 2);

  std::vector<EmptyRegion> regions(labelCount);
  for (int row = 0; row < labels.rows; ++row) {
    const double solidAngleSr =
        pixelArea * (isSpherical ? std::cos(layout.convertToPlane({0, 1.0 * row}).y) : 1);
    for (int start = 0, end = 0; start < labels.cols; start = end) {
      end = findRunEnd(labels, {start, row});
      if (labels(row, start) == 0) continue;
      const cv::Point2d middle = layout.convertToPlane({(start + end - 1) / 2.0, 1.0 * row});
      EmptyRegion& region = regions[regionIndices[labels(row, start)]];
      region.directionSum += (end - start) * solidAngleSr * layout.mapping.convertToDirection(middle);
      region.solidAngleSr += (end - start) * solidAngleSr;
      region.touchesBorder |=
          !interior.contains(cv::Point(start, row)) || !interior.contains(cv::Point(end - 1, row));
    }
  }
  std::erase_if(regions, [](const EmptyRegion& region) { return region.solidAngleSr == 0; });
  return regions;
}

const AlignedFrame& findNearestFrame(const Alignment& alignment, const cv::Vec3d& direction) {
  const auto measureDistance = [&](const FrameStack& stack) {
    const FrameCamera& camera = stack.frames.front().camera;
    return cv::norm(
        locateInScene(unprojectPixel(camera, getFrameCenter(camera.size)), alignment.motionModel) -
        locateInScene(direction, alignment.motionModel));
  };
  const auto isNearer = [&](const FrameStack& left, const FrameStack& right) {
    return measureDistance(left) < measureDistance(right);
  };
  return std::min_element(alignment.stacks.begin(), alignment.stacks.end(), isNearer)->frames.front();
}

}  // namespace

Projection recommendProjection(const Alignment& alignment) {
  if (alignment.motionModel == MotionModel::Translation) return Projection::Planar;
  const PanoramaGeometry geometry = estimateGeometry(alignment, Projection::Equirectangular);
  // Other apps show only an equirectangular image as a 360.
  if (isWrapping(geometry)) return Projection::Equirectangular;
  const cv::Size2d spanDeg = measureFieldOfView(geometry);
  if (spanDeg.width <= kMaxPlanarHfovDeg && spanDeg.height <= kMaxPlanarVfovDeg &&
      !findProjectionLimit(alignment, Projection::Planar)) {
    return Projection::Planar;
  }
  const double maxLatitudeDeg = convertToDegrees(std::max(-geometry.bounds.y, geometry.bounds.br().y));
  return maxLatitudeDeg <= kMaxCylindricalLatitudeDeg ? Projection::Cylindrical : Projection::Equirectangular;
}

std::vector<Gap> findGaps(const Alignment& alignment) {
  PanoramaView view{alignment.motionModel == MotionModel::Translation ? Projection::Planar
                                                                      : Projection::Equirectangular};
  const bool wraps = isWrapping(estimateGeometry(alignment, view.projection));
  if (wraps) view.edit.crop = cv::Rect2d(-CV_PI, -CV_PI / 2, 2 * CV_PI, CV_PI);

  std::vector<Gap> gaps;
  for (const EmptyRegion& region : findEmptyRegions(layOutView(alignment, view, kGapSearchSizePx))) {
    if (wraps ? region.solidAngleSr > kMaxGapSolidAngleSr : region.touchesBorder) continue;
    const cv::Point2d angles =
        PlaneMapping(Projection::Equirectangular).projectOntoPlane(region.directionSum);
    gaps.push_back({{convertToDegrees(angles.x), -convertToDegrees(angles.y)},
                    findNearestFrame(alignment, region.directionSum).id});
  }
  return gaps;
}

}  // namespace cyclora

#include "compositing/layout/footprint.hpp"

#include <algorithm>
#include <cmath>

namespace cyclora {
namespace {

constexpr double kFullTurn = 2 * CV_PI;
// Keeps footprints inside what the renderer fills, whose mesh interpolation is not exact.
constexpr double kBorderInsetPx = 0.25;

constexpr int kSegmentsPerSide = 6;
constexpr int kMaxSubdivisionDepth = 10;

// Follows a path through a frame on the projection plane, without the jumps of u at the wrap.
class OutlineTracer {
 public:
  OutlineTracer(const FrameCamera& camera, const PlaneMapping& mapping, double tolerance, cv::Point2d start)
      : camera_(camera), mapping_(mapping), tolerance_(tolerance), points_{projectPixel(start)} {}

  void traceSegment(cv::Point2d start, cv::Point2d end) {
    subdivideSegment(start, end, projectPixel(end), 0);
  }

  // An outline that ends a full turn from its start surrounds a pole, and is closed through it.
  Polygon closeOutline() const {
    Polygon polygon = points_;
    if (std::abs(points_.back().x - points_.front().x) < CV_PI) return polygon;
    const cv::Rect2d bounds = measureBounds(points_);
    const double poleV = std::copysign(kFarPlaneCoordinate, bounds.y + bounds.height / 2);
    polygon.insert(polygon.end(), {{points_.back().x, poleV}, {points_.front().x, poleV}});
    return polygon;
  }

 private:
  void subdivideSegment(cv::Point2d start, cv::Point2d end, cv::Point2d projectedEnd, int depth) {
    const cv::Point2d startPoint = points_.back();
    const cv::Point2d middle = (start + end) / 2;
    const cv::Point2d middlePoint = unwrapPoint(projectPixel(middle), startPoint.x);
    const cv::Point2d endPoint = unwrapPoint(projectedEnd, middlePoint.x);
    if (depth < kMaxSubdivisionDepth && cv::norm(middlePoint - (startPoint + endPoint) / 2) > tolerance_) {
      subdivideSegment(start, middle, middlePoint, depth + 1);
      subdivideSegment(middle, end, endPoint, depth + 1);
    } else {
      points_.insert(points_.end(), {middlePoint, endPoint});
    }
  }

  cv::Point2d unwrapPoint(cv::Point2d point, double nearU) const {
    if (mapping_.getProjection() == Projection::Planar) return point;
    return {point.x - kFullTurn * std::round((point.x - nearU) / kFullTurn), point.y};
  }

  cv::Point2d projectPixel(cv::Point2d pixel) const {
    if (camera_.imageCircleRadiusPx) {
      const cv::Point2d center = getFrameCenter(camera_.size);
      const double maxRadiusPx = *camera_.imageCircleRadiusPx - kBorderInsetPx;
      pixel = center + (pixel - center) * (maxRadiusPx / std::max(maxRadiusPx, cv::norm(pixel - center)));
    }
    return mapping_.projectOntoPlane(unprojectPixel(camera_, pixel));
  }

  const FrameCamera& camera_;
  const PlaneMapping& mapping_;
  double tolerance_;
  Polygon points_;
};

Polygon traceRectangle(const FrameCamera& camera, const PlaneMapping& mapping, double tolerance,
                       const cv::Rect2d& rect) {
  const Polygon corners = {rect.tl(), {rect.br().x, rect.y}, rect.br(), {rect.x, rect.br().y}, rect.tl()};
  OutlineTracer tracer(camera, mapping, tolerance, rect.tl());
  for (int side = 0; side < 4; ++side) {
    const cv::Point2d step = (corners[side + 1] - corners[side]) / kSegmentsPerSide;
    for (int index = 0; index < kSegmentsPerSide; ++index) {
      tracer.traceSegment(corners[side] + index * step, corners[side] + (index + 1) * step);
    }
  }
  Polygon polygon = tracer.closeOutline();
  for (cv::Point2d& point : polygon) point = mapping.applyCornerEdit(point);
  return polygon;
}

// A fisheye frame can hold both poles, which no single outline describes, so it is traced by quadrant.
std::vector<cv::Rect2d> divideFrame(const FrameCamera& camera) {
  constexpr double kEdgePx = kBorderInsetPx - 0.5;
  const cv::Rect2d frame(kEdgePx, kEdgePx, camera.size.width - 2 * kBorderInsetPx,
                         camera.size.height - 2 * kBorderInsetPx);
  if (camera.lensType != LensType::Fisheye) return {frame};
  const cv::Size2d size = frame.size() / 2.0 + cv::Size2d(1, 1);
  const cv::Point2d last = frame.br() - cv::Point2d(size);
  return {{frame.tl(), size},
          {cv::Point2d(last.x, frame.y), size},
          {cv::Point2d(frame.x, last.y), size},
          {last, size}};
}

void appendPeriodicCopies(const Polygon& polygon, Footprint& footprint) {
  const cv::Rect2d bounds = measureBounds(polygon);
  const int lastTurn = cvFloor(1 - bounds.x / kFullTurn);
  for (int turn = cvCeil(-1 - bounds.br().x / kFullTurn); turn <= lastTurn; ++turn) {
    for (cv::Point2d& point : footprint.emplace_back(polygon)) point.x += turn * kFullTurn;
  }
}

}  // namespace

std::vector<Footprint> traceFootprints(const Alignment& alignment, const PlaneMapping& mapping,
                                       double tolerancePx) {
  const double tolerance = tolerancePx / alignment.pixelsPerUnit;
  std::vector<Footprint> footprints;
  for (const FrameStack& stack : alignment.stacks) {
    const FrameCamera& camera = stack.frames.front().camera;
    Footprint& footprint = footprints.emplace_back();
    for (const cv::Rect2d& part : divideFrame(camera)) {
      const Polygon polygon = traceRectangle(camera, mapping, tolerance, part);
      if (mapping.isPeriodic()) {
        appendPeriodicCopies(polygon, footprint);
      } else {
        footprint.push_back(polygon);
      }
    }
  }
  return footprints;
}

cv::Rect2d measureBounds(const Polygon& polygon) {
  cv::Point2d minimum = polygon.front();
  cv::Point2d maximum = minimum;
  for (const cv::Point2d& point : polygon) {
    minimum = {std::min(minimum.x, point.x), std::min(minimum.y, point.y)};
    maximum = {std::max(maximum.x, point.x), std::max(maximum.y, point.y)};
  }
  return {minimum, maximum};
}

}  // namespace cyclora

#include "compositing/layout/output_layout.hpp"

#include <algorithm>
#include <cmath>
#include <string>

#include "core/error.hpp"
#include "core/rotation.hpp"

namespace cyclora {
namespace {

constexpr double kOutlineTolerancePx = 0.1;
constexpr double kEstimateTolerancePx = 10;
// A plane or cylinder stretches the scene 8.5 times at this angle from its centre.
constexpr double kMaxPlaneAngleDeg = 70;
constexpr double kMaxCylinderAngleDeg = 75;
// Content that a rotation edit moves beyond this angle is cut off.
constexpr double kMaxEditedAngleDeg = 80;
// A corner edit can send content to infinity; it is cut off this many unedited sizes beyond the bounds.
constexpr double kMaxCornerEditGrowth = 1;
// Pixel coordinates must fit an int.
constexpr double kMaxSidePx = 1 << 24;

cv::Rect2d buildCenteredRect(double halfWidth, double halfHeight) {
  return {-halfWidth, -halfHeight, 2 * halfWidth, 2 * halfHeight};
}

double convertToTangent(double angleDeg) { return std::tan(convertToRadians(angleDeg)); }

// Returns the part of the plane that an image of a rotating camera may show.
cv::Rect2d getDomain(Projection projection, double maxAngleDeg) {
  const double limit = convertToTangent(maxAngleDeg);
  if (projection == Projection::Planar) return buildCenteredRect(limit, limit);
  return buildCenteredRect(CV_PI, projection == Projection::Cylindrical ? limit : CV_PI / 2);
}

cv::Rect2d getEditedDomain(const Alignment& alignment, Projection projection) {
  return alignment.motionModel == MotionModel::Translation && projection == Projection::Planar
             ? buildCenteredRect(kFarPlaneCoordinate, kFarPlaneCoordinate)
             : getDomain(projection, kMaxEditedAngleDeg);
}

cv::Rect2d measureContentBounds(const std::vector<Footprint>& footprints, const cv::Rect2d& domain) {
  cv::Rect2d bounds;
  for (const Footprint& footprint : footprints) {
    for (const Polygon& polygon : footprint) bounds |= measureBounds(polygon) & domain;
  }
  return bounds;
}

// A full turn has a multiple of 4 pixels, so that the wrap and the poles fall on pixel edges.
double snapPixelsPerUnit(double pixelsPerUnit, Projection projection) {
  if (projection == Projection::Planar) return pixelsPerUnit;
  return std::max(1.0, std::round(pixelsPerUnit * CV_PI / 2)) / (CV_PI / 2);
}

PanoramaGeometry snapToPixels(const cv::Rect2d& bounds, Projection projection, double pixelsPerUnit) {
  const double scale = snapPixelsPerUnit(pixelsPerUnit, projection);
  const cv::Point2d origin(std::round(bounds.x * scale), std::round(bounds.y * scale));
  const cv::Size2d size(std::max(1.0, std::round(bounds.br().x * scale) - origin.x),
                        std::max(1.0, std::round(bounds.br().y * scale) - origin.y));
  if (std::max(size.width, size.height) > kMaxSidePx) {
    throw EngineError(ErrorCode::ImageTooLarge,
                      "output exceeds " + std::to_string(cvRound(kMaxSidePx)) + " px");
  }
  if (projection == Projection::Planar) return {projection, size, {origin / scale, size / scale}};
  // Dividing by whole pixels first makes the bounds of a full turn and of the poles exact.
  const double halfTurnPx = std::round(CV_PI * scale);
  return {projection, size, {origin / halfTurnPx * CV_PI, size / halfTurnPx * CV_PI}};
}

void shrinkToFit(PanoramaGeometry& geometry, int maxLongEdgePx) {
  if (maxLongEdgePx < 1) throw EngineError(ErrorCode::InvalidRequest, "maximum long edge is less than 1 px");
  const cv::Size size = geometry.size;
  if (std::max(size.width, size.height) <= maxLongEdgePx) return;
  // An even width keeps a sphere exactly 2:1.
  const int longEdgePx = size.width == 2 * size.height ? std::max(1, maxLongEdgePx / 2 * 2) : maxLongEdgePx;
  const double scale = static_cast<double>(longEdgePx) / std::max(size.width, size.height);
  geometry.size = {std::max(1, cvRound(size.width * scale)), std::max(1, cvRound(size.height * scale))};
}

// A crop may cross the wrap, but holds at most one turn.
cv::Rect2d limitCrop(const cv::Rect2d& crop, cv::Rect2d domain, bool isPeriodic) {
  if (isPeriodic) domain.x = std::clamp(crop.x, -2 * CV_PI, 0.0);
  const cv::Rect2d limitedCrop = crop & domain;
  if (limitedCrop.empty()) throw EngineError(ErrorCode::InvalidRequest, "edit.crop holds no pixel");
  return limitedCrop;
}

PanoramaGeometry measureGeometry(const Alignment& alignment, Projection projection,
                                 const std::vector<Footprint>& footprints) {
  return snapToPixels(measureContentBounds(footprints, getEditedDomain(alignment, projection)), projection,
                      alignment.pixelsPerUnit);
}

bool isNarrowMosaic(const Alignment& alignment) {
  const cv::Rect2d bounds = estimateGeometry(alignment, Projection::Planar).bounds;
  return std::max({-bounds.x, -bounds.y, bounds.br().x, bounds.br().y}) <= kMaxNarrowMosaicExtent;
}

}  // namespace

cv::Point2d OutputLayout::convertToPlane(cv::Point2d pixel) const {
  const cv::Rect2d& bounds = geometry.bounds;
  return {bounds.x + (pixel.x + 0.5) * bounds.width / geometry.size.width,
          bounds.y + (pixel.y + 0.5) * bounds.height / geometry.size.height};
}

cv::Point2d OutputLayout::convertToPixel(cv::Point2d point) const {
  const cv::Rect2d& bounds = geometry.bounds;
  return {(point.x - bounds.x) * geometry.size.width / bounds.width - 0.5,
          (point.y - bounds.y) * geometry.size.height / bounds.height - 0.5};
}

PanoramaGeometry estimateGeometry(const Alignment& alignment, Projection projection) {
  return measureGeometry(alignment, projection,
                         traceFootprints(alignment, PlaneMapping(projection), kEstimateTolerancePx));
}

std::optional<ProjectionLimit> findProjectionLimit(const Alignment& alignment, Projection projection) {
  const bool isPlanar = projection == Projection::Planar;
  if (alignment.motionModel == MotionModel::Translation) {
    return isPlanar || isNarrowMosaic(alignment) ? std::nullopt : std::optional(ProjectionLimit::FlatMosaic);
  }
  if (projection == Projection::Equirectangular) return std::nullopt;
  const cv::Rect2d bounds = estimateGeometry(alignment, projection).bounds;
  const double verticalExtent = std::max(-bounds.y, bounds.br().y);
  const double extent = isPlanar ? std::max({verticalExtent, -bounds.x, bounds.br().x}) : verticalExtent;
  if (extent <= convertToTangent(isPlanar ? kMaxPlaneAngleDeg : kMaxCylinderAngleDeg)) return std::nullopt;
  return isPlanar ? ProjectionLimit::TooWideForPlane : ProjectionLimit::TooTallForCylinder;
}

OutputLayout layOutView(const Alignment& alignment, const PanoramaView& view,
                        std::optional<int> maxLongEdgePx) {
  const Projection projection = view.projection;
  if (findProjectionLimit(alignment, projection)) {
    throw EngineError(ErrorCode::ProjectionUnavailable, "projection cannot hold this panorama");
  }
  std::vector<Footprint> footprints =
      traceFootprints(alignment, PlaneMapping(projection), kOutlineTolerancePx);
  const PanoramaGeometry unedited = measureGeometry(alignment, projection, footprints);
  PanoramaEdit edit = view.edit;
  if (isWrapping(unedited)) edit.corners = {};
  const PlaneMapping mapping(projection, edit, unedited.bounds);
  if (edit.hasRotation() || edit.hasCornerEdit())
    footprints = traceFootprints(alignment, mapping, kOutlineTolerancePx);

  cv::Rect2d domain = getEditedDomain(alignment, projection);
  if (edit.hasCornerEdit()) {
    const cv::Size2d margin = unedited.bounds.size() * kMaxCornerEditGrowth;
    domain &= unedited.bounds - cv::Point2d(margin) + margin * 2.0;
  }
  cv::Rect2d bounds = edit.crop ? limitCrop(*edit.crop, domain, mapping.isPeriodic())
                                : measureContentBounds(footprints, domain);
  if (!edit.crop && isWrapping(unedited)) bounds = {domain.x, bounds.y, domain.width, bounds.height};

  PanoramaGeometry geometry = snapToPixels(bounds, projection, alignment.pixelsPerUnit);
  if (maxLongEdgePx) shrinkToFit(geometry, *maxLongEdgePx);
  return {geometry, mapping, std::move(footprints)};
}

}  // namespace cyclora

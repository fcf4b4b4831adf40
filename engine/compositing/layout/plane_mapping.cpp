#include "compositing/layout/plane_mapping.hpp"

#include <algorithm>
#include <cmath>
#include <opencv2/imgproc.hpp>
#include <vector>

#include "core/error.hpp"
#include "core/rotation.hpp"

namespace cyclora {
namespace {

// Points on or behind the homography's horizon go far away, on their own side.
cv::Point2d applyHomography(const cv::Matx33d& homography, cv::Point2d point) {
  const cv::Vec3d result = homography * cv::Vec3d(point.x, point.y, 1);
  return cv::Point2d(result[0], result[1]) / std::max(result[2], 1 / kFarPlaneCoordinate);
}

cv::Matx33d buildCornerHomography(const std::array<cv::Point2d, 4>& displacements, const cv::Rect2d& bounds) {
  const std::vector<cv::Point2f> unitCorners = {{0, 0}, {1, 0}, {1, 1}, {0, 1}};
  std::vector<cv::Point2f> displacedCorners = unitCorners;
  for (int index = 0; index < 4; ++index) displacedCorners[index] += cv::Point2f(displacements[index]);
  if (!cv::isContourConvex(displacedCorners)) {
    throw EngineError(ErrorCode::InvalidRequest, "edit.corners do not form a convex quadrilateral");
  }
  const cv::Matx33d unitToBounds(bounds.width, 0, bounds.x, 0, bounds.height, bounds.y, 0, 0, 1);
  return unitToBounds * cv::Matx33d(cv::getPerspectiveTransform(unitCorners, displacedCorners)) *
         unitToBounds.inv();
}

}  // namespace

PlaneMapping::PlaneMapping(Projection projection, const PanoramaEdit& edit, const cv::Rect2d& uneditedBounds)
    : projection_(projection),
      hasCornerEdit_(edit.hasCornerEdit()),
      viewToScene_(buildRotation({edit.headingDeg, edit.pitchDeg, -edit.horizonDeg})) {
  if (!hasCornerEdit_) return;
  uneditedToEdited_ = buildCornerHomography(edit.corners, uneditedBounds);
  editedToUnedited_ = uneditedToEdited_.inv();
}

cv::Vec3d PlaneMapping::convertToDirection(cv::Point2d point) const {
  const auto [u, v] = applyHomography(editedToUnedited_, point);
  if (projection_ == Projection::Planar) return viewToScene_ * cv::Vec3d(u, v, 1);
  if (projection_ == Projection::Cylindrical) return viewToScene_ * cv::Vec3d(std::sin(u), v, std::cos(u));
  return viewToScene_ * cv::Vec3d(std::cos(v) * std::sin(u), std::sin(v), std::cos(v) * std::cos(u));
}

cv::Point2d PlaneMapping::projectOntoPlane(const cv::Vec3d& direction) const {
  const cv::Vec3d ray = viewToScene_.t() * cv::normalize(direction);
  constexpr double kMinDivisor = 1 / kFarPlaneCoordinate;
  if (projection_ == Projection::Planar) return cv::Point2d(ray[0], ray[1]) / std::max(ray[2], kMinDivisor);
  const double radius = std::sqrt(ray[0] * ray[0] + ray[2] * ray[2]);
  return {std::atan2(ray[0], ray[2]), projection_ == Projection::Cylindrical
                                          ? ray[1] / std::max(radius, kMinDivisor)
                                          : std::atan2(ray[1], radius)};
}

cv::Point2d PlaneMapping::applyCornerEdit(cv::Point2d point) const {
  return applyHomography(uneditedToEdited_, point);
}

}  // namespace cyclora

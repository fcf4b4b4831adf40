#include "core/panorama_geometry.hpp"

#include <cmath>
#include <numbers>

#include "core/rotation.hpp"

namespace cyclora {

bool isWrapping(const PanoramaGeometry& geometry) {
  const double halfPixel = 0.5 * geometry.bounds.width / geometry.size.width;
  return geometry.projection != Projection::Planar &&
         geometry.bounds.width > 2 * std::numbers::pi - halfPixel;
}

cv::Size2d measureFieldOfView(const PanoramaGeometry& geometry) {
  const cv::Rect2d& bounds = geometry.bounds;
  const double horizontalSpan = geometry.projection == Projection::Planar
                                    ? std::atan(bounds.br().x) - std::atan(bounds.x)
                                    : bounds.width;
  const double verticalSpan = geometry.projection == Projection::Equirectangular
                                  ? bounds.height
                                  : std::atan(bounds.br().y) - std::atan(bounds.y);
  return {convertToDegrees(horizontalSpan), convertToDegrees(verticalSpan)};
}

}  // namespace cyclora

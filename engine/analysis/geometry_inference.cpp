#include "analysis/geometry_inference.hpp"

#include <algorithm>
#include <cmath>
#include <numbers>

#include "io/metadata/camera_settings.hpp"

namespace cyclora {
namespace {

constexpr double kPi = std::numbers::pi;
constexpr double kDefaultFocalLength35Mm = 28;
// Below this, the lens is a fisheye or the lens of a 360 camera.
constexpr double kMinRectilinearFocalLength35Mm = 10;
// A sweep's height is the long side of a 4:3 sensor, less what the stitcher trims.
constexpr double kSweepHeight35Mm = 32;
constexpr double kSphereAspectTolerance = 0.02;
// Wider than the 21:9 of any ordinary photo.
constexpr double kMinSweepAspect = 2.4;
// An image that lacks less of the circle is a full turn whose GPano was rounded.
constexpr double kMinFullTurnFraction = 0.999;

double getAspect(cv::Size size) { return static_cast<double>(size.width) / size.height; }

std::optional<double> keepPositive(std::optional<double> value) {
  return value && std::isfinite(*value) && *value > 0 ? value : std::nullopt;
}

std::optional<double> getRectilinearFocalLength(const CameraSettings& camera) {
  return camera.focalLength35Mm >= kMinRectilinearFocalLength35Mm ? camera.focalLength35Mm : std::nullopt;
}

// Pixels are square, except that an equirectangular image is squeezed between the poles.
PanoramaGeometry createGeometry(Projection projection, cv::Size size, double width, double centerY = 0) {
  if (projection != Projection::Planar && width > kMinFullTurnFraction * 2 * kPi) width = 2 * kPi;
  double height = width / getAspect(size);
  if (projection == Projection::Equirectangular) {
    height = std::min(height, kPi);
    centerY = std::clamp(centerY, (height - kPi) / 2, (kPi - height) / 2);
  }
  return {projection, size, {-width / 2, centerY - height / 2, width, height}};
}

PanoramaGeometry createPlane(cv::Size size, double focalLength35Mm) {
  const double diagonal = kFullFrameDiagonalMm / focalLength35Mm;
  return createGeometry(Projection::Planar, size,
                        diagonal * size.width / std::hypot(size.width, size.height));
}

PanoramaGeometry createSweep(cv::Size size, const CameraSettings& camera) {
  const double height =
      kSweepHeight35Mm / getRectilinearFocalLength(camera).value_or(kDefaultFocalLength35Mm);
  return createGeometry(Projection::Cylindrical, size, height * getAspect(size));
}

PanoramaGeometry guessGeometry(cv::Size size, const CameraSettings& camera) {
  const double aspect = getAspect(size);
  const std::optional<double> focalLength35Mm = getRectilinearFocalLength(camera);
  if (aspect >= kMinSweepAspect || (camera.isSweepPanorama && aspect > 1)) return createSweep(size, camera);
  if (std::abs(aspect - 2) <= kSphereAspectTolerance && !focalLength35Mm) {
    return createGeometry(Projection::Equirectangular, size, 2 * kPi);
  }
  return createPlane(size, focalLength35Mm.value_or(kDefaultFocalLength35Mm));
}

// Returns the distance of the stated area's centre below the horizon, in the pixels of `gpano`.
double findCenterOffsetPx(Projection projection, const GPano& gpano, double fullWidthPx, double heightPx) {
  if (!gpano.croppedTopPx || !std::isfinite(*gpano.croppedTopPx)) return 0;
  const double centerPx = *gpano.croppedTopPx + heightPx / 2;
  const double fullHeightPx = keepPositive(gpano.fullHeightPx).value_or(fullWidthPx / 2);
  const double centerFromMiddlePx = centerPx - fullHeightPx / 2;
  if (projection == Projection::Equirectangular) return centerFromMiddlePx;
  // Some apps measure a cylinder's top from the top of the full image too, instead of from the horizon.
  const bool isMeasuredFromTop = *gpano.croppedTopPx >= 0 && *gpano.croppedTopPx + heightPx <= fullHeightPx;
  return isMeasuredFromTop ? centerFromMiddlePx : centerPx;
}

PanoramaGeometry repairGeometry(Projection projection, cv::Size size, const GPano& gpano,
                                double fullWidthPx) {
  double widthPx = keepPositive(gpano.croppedWidthPx).value_or(fullWidthPx);
  const double heightPx = keepPositive(gpano.croppedHeightPx).value_or(widthPx / getAspect(size));
  // Resizing keeps the span. A narrower image of the stated height was cropped instead.
  if (size.height == cvRound(heightPx)) widthPx = std::min<double>(widthPx, size.width);
  const double radiansPerPixel = 2 * kPi / fullWidthPx;
  return createGeometry(projection, size, widthPx * radiansPerPixel,
                        findCenterOffsetPx(projection, gpano, fullWidthPx, heightPx) * radiansPerPixel);
}

}  // namespace

PanoramaGeometry inferGeometry(cv::Size size, const std::optional<GPano>& gpano,
                               const CameraSettings& camera) {
  if (!gpano) return guessGeometry(size, camera);
  // The EXIF of a stitched plane describes one of its frames, not the whole.
  if (gpano->projectionType == "rectilinear") return createPlane(size, kDefaultFocalLength35Mm);
  const Projection projection =
      gpano->projectionType == "cylindrical" ? Projection::Cylindrical : Projection::Equirectangular;
  if (keepPositive(gpano->fullWidthPx)) return repairGeometry(projection, size, *gpano, *gpano->fullWidthPx);
  if (projection == Projection::Cylindrical) return createSweep(size, camera);
  if (gpano->projectionType != "equirectangular") return guessGeometry(size, camera);
  return createGeometry(projection, size, kPi * getAspect(size));
}

}  // namespace cyclora

#pragma once

#include <optional>
#include <string>

#include "core/panorama_geometry.hpp"

namespace cyclora {

// GPano properties as a file states them, which may be stale. Absent and non-numeric ones are empty.
struct GPano {
  // In lower case; empty if absent.
  std::string projectionType;
  std::optional<double> fullWidthPx;
  std::optional<double> fullHeightPx;
  std::optional<double> croppedWidthPx;
  std::optional<double> croppedHeightPx;
  std::optional<double> croppedLeftPx;
  // For a cylinder, measured from the horizon and negative above it.
  std::optional<double> croppedTopPx;
  std::optional<double> poseHeadingDeg;
  std::optional<double> posePitchDeg;
  std::optional<double> poseRollDeg;
};

// Reads attributes and elements alike. Returns empty if `xmp` is malformed or has no GPano property.
std::optional<GPano> parseGPano(const std::string& xmp);

// A plane is "rectilinear", with the image as its own full size.
GPano buildGPano(const PanoramaGeometry& geometry);

// Returns an XMP packet.
std::string serializeGPano(const GPano& gpano);

}  // namespace cyclora

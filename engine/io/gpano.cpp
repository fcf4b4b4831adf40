#include "io/gpano.hpp"

#include <algorithm>
#include <array>
#include <cctype>
#include <cmath>
#include <locale>
#include <map>
#include <numbers>
#include <pugixml.hpp>
#include <sstream>
#include <string_view>

namespace cyclora {
namespace {

constexpr std::string_view kNamespace = "http://ns.google.com/photos/1.0/panorama/";
constexpr std::string_view kDeclarationPrefix = "xmlns:";

struct NumericProperty {
  const char* name;
  std::optional<double> GPano::*member;
};

constexpr std::array<NumericProperty, 9> kNumericProperties = {{
    {"FullPanoWidthPixels", &GPano::fullWidthPx},
    {"FullPanoHeightPixels", &GPano::fullHeightPx},
    {"CroppedAreaImageWidthPixels", &GPano::croppedWidthPx},
    {"CroppedAreaImageHeightPixels", &GPano::croppedHeightPx},
    {"CroppedAreaLeftPixels", &GPano::croppedLeftPx},
    {"CroppedAreaTopPixels", &GPano::croppedTopPx},
    {"PoseHeadingDegrees", &GPano::poseHeadingDeg},
    {"PosePitchDegrees", &GPano::posePitchDeg},
    {"PoseRollDegrees", &GPano::poseRollDeg},
}};

// Collects the values in the GPano namespace by local name, under whichever prefix declares it.
class PropertyCollector : public pugi::xml_tree_walker {
 public:
  std::map<std::string, std::string> values;

  bool for_each(pugi::xml_node& node) override {
    for (const pugi::xml_attribute attribute : node.attributes()) {
      const std::string_view name = attribute.name();
      if (name.starts_with(kDeclarationPrefix) && attribute.value() == kNamespace) {
        prefix_ = std::string(name.substr(kDeclarationPrefix.size())) + ":";
      }
    }
    for (const pugi::xml_attribute attribute : node.attributes()) {
      addValue(attribute.name(), attribute.value());
    }
    addValue(node.name(), node.child_value());
    return true;
  }

 private:
  void addValue(std::string_view name, const char* value) {
    if (name.starts_with(prefix_)) values.emplace(name.substr(prefix_.size()), value);
  }

  std::string prefix_ = "GPano:";
};

std::optional<double> parseNumber(const std::string& text) {
  std::istringstream stream(text);
  stream.imbue(std::locale::classic());
  double number = 0;
  return stream >> number && std::isfinite(number) ? std::optional(number) : std::nullopt;
}

// Returns the offset that centres the cropped area at `centerPx` and keeps it inside the full size.
double calculateOffsetPx(double centerPx, double croppedPx, double fullPx) {
  return std::clamp(std::round(centerPx - croppedPx / 2), 0.0, fullPx - croppedPx);
}

}  // namespace

std::optional<GPano> parseGPano(const std::string& xmp) {
  pugi::xml_document document;
  if (!document.load_string(xmp.c_str(), pugi::parse_default | pugi::parse_trim_pcdata)) return std::nullopt;
  PropertyCollector collector;
  document.traverse(collector);
  if (collector.values.empty()) return std::nullopt;

  GPano gpano;
  for (const unsigned char character : collector.values["ProjectionType"]) {
    gpano.projectionType += static_cast<char>(std::tolower(character));
  }
  for (const auto& [name, member] : kNumericProperties) gpano.*member = parseNumber(collector.values[name]);
  return gpano;
}

GPano buildGPano(const PanoramaGeometry& geometry) {
  constexpr double kPi = std::numbers::pi;
  const cv::Size2d size = geometry.size;
  GPano gpano{"rectilinear", size.width, size.height, size.width, size.height, 0, 0, 0, 0, 0};
  if (geometry.projection == Projection::Planar) return gpano;

  const cv::Rect2d& bounds = geometry.bounds;
  const cv::Point2d center = (bounds.tl() + bounds.br()) / 2;
  const cv::Size2d pixelsPerUnit(size.width / bounds.width, size.height / bounds.height);
  const double fullWidthPx = std::max(size.width, std::round(2 * kPi * pixelsPerUnit.width));
  const double centerXPx = fullWidthPx / 2 + center.x * pixelsPerUnit.width;
  gpano.fullWidthPx = fullWidthPx;
  gpano.croppedLeftPx = calculateOffsetPx(centerXPx, size.width, fullWidthPx);
  // An area that crosses the edge of the full panorama is moved inside, and the heading compensates.
  const double shiftPx = centerXPx - size.width / 2 - *gpano.croppedLeftPx;
  if (std::abs(shiftPx) > 1) gpano.poseHeadingDeg = std::fmod(360 * shiftPx / fullWidthPx + 720, 360);

  if (geometry.projection == Projection::Cylindrical) {
    gpano.projectionType = "cylindrical";
    gpano.croppedTopPx = std::round(bounds.y * pixelsPerUnit.height);
    return gpano;
  }
  // Viewers expect exactly 2:1, which rounding the height on its own would miss.
  const double fullHeightPx = std::max(size.height, std::round(fullWidthPx / 2));
  gpano.projectionType = "equirectangular";
  gpano.fullHeightPx = fullHeightPx;
  gpano.croppedTopPx =
      calculateOffsetPx(fullHeightPx / 2 + center.y * pixelsPerUnit.height, size.height, fullHeightPx);
  return gpano;
}

std::string serializeGPano(const GPano& gpano) {
  pugi::xml_document document;
  pugi::xml_node root = document.append_child("x:xmpmeta");
  root.append_attribute("xmlns:x") = "adobe:ns:meta/";
  pugi::xml_node rdf = root.append_child("rdf:RDF");
  rdf.append_attribute("xmlns:rdf") = "http://www.w3.org/1999/02/22-rdf-syntax-ns#";
  pugi::xml_node description = rdf.append_child("rdf:Description");
  description.append_attribute("rdf:about") = "";
  description.append_attribute("xmlns:GPano") = kNamespace.data();
  description.append_attribute("GPano:ProjectionType") = gpano.projectionType.c_str();
  description.append_attribute("GPano:UsePanoramaViewer") =
      gpano.projectionType == "rectilinear" ? "False" : "True";
  description.append_attribute("GPano:StitchingSoftware") = "Cyclora";
  for (const auto& [name, member] : kNumericProperties) {
    const std::optional<double>& value = gpano.*member;
    // Adding 0 turns -0 into 0.
    if (value) {
      description.append_attribute(("GPano:" + std::string(name)).c_str()).set_value(*value + 0.0, 10);
    }
  }

  std::ostringstream packet;
  packet << "<?xpacket begin=\"\xef\xbb\xbf\" id=\"W5M0MpCehiHzreSzNTczkc9d\"?>\n";
  document.save(packet, " ", pugi::format_indent_attributes | pugi::format_no_declaration);
  packet << "<?xpacket end=\"w\"?>";
  return packet.str();
}

}  // namespace cyclora

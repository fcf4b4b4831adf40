#include "io/gpano.hpp"

#include <gmock/gmock.h>

#include "core/rotation.hpp"

namespace cyclora {
namespace {

std::string wrapDescription(const std::string& description) {
  return "<x:xmpmeta><rdf:RDF>" + description + "</rdf:RDF></x:xmpmeta>";
}

// One pixel is 0.1 degrees.
GPano describeSphereArea(const cv::Rect& areaDeg) {
  const double radiansPerDeg = convertToRadians(1);
  return buildGPano(
      {Projection::Equirectangular,
       areaDeg.size() * 10,
       {cv::Point2d(areaDeg.tl()) * radiansPerDeg, cv::Size2d(areaDeg.size()) * radiansPerDeg}});
}

TEST(GPanoTest, ParsesAttributes) {
  const auto gpano = parseGPano(wrapDescription(
      R"(<rdf:Description GPano:ProjectionType="Cylindrical" GPano:CroppedAreaTopPixels="-603"/>)"));

  EXPECT_EQ(gpano.value().projectionType, "cylindrical");
  EXPECT_EQ(gpano.value().croppedTopPx, -603);
}

TEST(GPanoTest, ParsesElementsUnderAnyPrefix) {
  const auto gpano =
      parseGPano(wrapDescription(R"(<rdf:Description xmlns:p="http://ns.google.com/photos/1.0/panorama/">
    <p:PoseHeadingDegrees> 285.5 </p:PoseHeadingDegrees></rdf:Description>)"));

  EXPECT_EQ(gpano.value().poseHeadingDeg, 285.5);
}

TEST(GPanoTest, ValueThatIsNoNumberIsAbsent) {
  const auto gpano = parseGPano(wrapDescription(
      R"(<rdf:Description GPano:FullPanoWidthPixels="1e999" GPano:PosePitchDegrees="level"/>)"));

  EXPECT_FALSE(gpano.value().fullWidthPx || gpano.value().posePitchDeg);
}

TEST(GPanoTest, OtherXmpHasNoGPano) {
  EXPECT_FALSE(parseGPano(wrapDescription(R"(<rdf:Description xmp:Rating="3"/>)")));
  EXPECT_FALSE(parseGPano("<unclosed"));
  EXPECT_FALSE(parseGPano(""));
}

TEST(GPanoTest, FullSphereIsUncropped) {
  const GPano gpano = describeSphereArea({-180, -90, 360, 180});

  EXPECT_EQ(std::tie(gpano.fullWidthPx, gpano.fullHeightPx, gpano.croppedLeftPx, gpano.croppedTopPx),
            std::tuple(3600, 1800, 0, 0));
}

TEST(GPanoTest, AreaAcrossTheWrapIsMovedInsideAndTurnedByTheHeading) {
  const GPano gpano = describeSphereArea({150, -10, 60, 20});

  EXPECT_EQ(gpano.croppedLeftPx, 3000);
  EXPECT_NEAR(gpano.poseHeadingDeg.value(), 30, 1e-6);
}

TEST(GPanoTest, CroppedAreaAlwaysLiesInsideTheFullSize) {
  cv::RNG random(1);
  for (int trial = 0; trial < 200; ++trial) {
    const int topDeg = random.uniform(-90, 90);
    const GPano gpano = describeSphereArea(
        {random.uniform(-360, 360), topDeg, random.uniform(1, 361), random.uniform(1, 91 - topDeg)});

    EXPECT_GE(std::min(*gpano.croppedLeftPx, *gpano.croppedTopPx), 0);
    EXPECT_LE(*gpano.croppedLeftPx + *gpano.croppedWidthPx, gpano.fullWidthPx);
    EXPECT_LE(*gpano.croppedTopPx + *gpano.croppedHeightPx, gpano.fullHeightPx);
  }
}

TEST(GPanoTest, CylinderMeasuresItsTopFromTheHorizon) {
  const GPano gpano = buildGPano({Projection::Cylindrical, {2000, 500}, {-1, -0.3, 2, 0.5}});

  EXPECT_EQ(gpano.projectionType, "cylindrical");
  EXPECT_EQ(gpano.fullWidthPx, 6283);
  EXPECT_EQ(gpano.croppedTopPx, -300);
}

TEST(GPanoTest, PlaneIsRectilinearWithoutThePanoramaViewer) {
  const std::string xmp = serializeGPano(buildGPano({Projection::Planar, {200, 100}, {-1, -0.5, 2, 1}}));

  EXPECT_THAT(xmp, testing::HasSubstr(R"(GPano:ProjectionType="rectilinear")"));
  EXPECT_THAT(xmp, testing::HasSubstr(R"(GPano:UsePanoramaViewer="False")"));
}

}  // namespace
}  // namespace cyclora

#include "analysis/geometry_inference.hpp"

#include <gtest/gtest.h>

#include "core/rotation.hpp"

namespace cyclora {
namespace {

// A band of 180 x 45 degrees, from the horizon upwards.
GPano buildBand() {
  return {.projectionType = "equirectangular",
          .fullWidthPx = 8000,
          .fullHeightPx = 4000,
          .croppedWidthPx = 4000,
          .croppedHeightPx = 1000,
          .croppedLeftPx = 0,
          .croppedTopPx = 1000};
}

void expectSpan(const PanoramaGeometry& geometry, double widthDeg, double topDeg, double heightDeg) {
  EXPECT_NEAR(convertToDegrees(geometry.bounds.width), widthDeg, 0.2);
  EXPECT_NEAR(convertToDegrees(geometry.bounds.y), topDeg, 0.2);
  EXPECT_NEAR(convertToDegrees(geometry.bounds.height), heightDeg, 0.2);
}

TEST(GeometryInferenceTest, FollowsCurrentGPano) {
  expectSpan(inferGeometry({4000, 1000}, buildBand(), {}), 180, -45, 45);
}

TEST(GeometryInferenceTest, KeepsTheSpanOfAResizedImage) {
  expectSpan(inferGeometry({1000, 250}, buildBand(), {}), 180, -45, 45);
}

TEST(GeometryInferenceTest, NarrowsTheSpanOfAnImageCroppedAtTheSides) {
  expectSpan(inferGeometry({2000, 1000}, buildBand(), {}), 90, -45, 45);
}

TEST(GeometryInferenceTest, KeepsTheCentreOfAnImageCroppedAtTopAndBottom) {
  expectSpan(inferGeometry({4000, 500}, buildBand(), {}), 180, -33.75, 22.5);
}

TEST(GeometryInferenceTest, AssumesEquirectangularWithoutAProjectionType) {
  GPano gpano = buildBand();
  gpano.projectionType = "";

  EXPECT_EQ(inferGeometry({4000, 1000}, gpano, {}).projection, Projection::Equirectangular);
}

TEST(GeometryInferenceTest, DerivesAMissingFullHeight) {
  GPano gpano = buildBand();
  gpano.fullHeightPx.reset();

  expectSpan(inferGeometry({4000, 1000}, gpano, {}), 180, -45, 45);
}

TEST(GeometryInferenceTest, CentresABandWithoutATop) {
  GPano gpano = buildBand();
  gpano.croppedTopPx.reset();

  expectSpan(inferGeometry({4000, 1000}, gpano, {}), 180, -22.5, 45);
}

TEST(GeometryInferenceTest, MovesABandBackFromBeyondThePole) {
  GPano gpano = buildBand();
  gpano.croppedTopPx = 3900;

  expectSpan(inferGeometry({4000, 1000}, gpano, {}), 180, 45, 45);
}

TEST(GeometryInferenceTest, LimitsTheSpanToAFullTurn) {
  GPano gpano = buildBand();
  gpano.fullWidthPx = 3000;

  EXPECT_DOUBLE_EQ(inferGeometry({4000, 1000}, gpano, {}).bounds.width, 2 * std::numbers::pi);
}

TEST(GeometryInferenceTest, ClosesAFullTurnThatLacksOnePixel) {
  GPano gpano = buildBand();
  gpano.fullWidthPx = 4001;

  EXPECT_TRUE(isWrapping(inferGeometry({4000, 1000}, gpano, {})));
}

TEST(GeometryInferenceTest, AssumesAFullTurnWithoutACroppedArea) {
  expectSpan(inferGeometry({1000, 250}, GPano{.fullWidthPx = 8000}, {}), 360, -45, 90);
}

TEST(GeometryInferenceTest, IgnoresAFullWidthOfZero) {
  const GPano gpano{.projectionType = "equirectangular", .fullWidthPx = 0};

  expectSpan(inferGeometry({1000, 500}, gpano, {}), 360, -90, 180);
}

TEST(GeometryInferenceTest, CentresACylinderWhoseTopIsMeasuredFromTheFullImage) {
  GPano gpano = buildBand();
  gpano.projectionType = "cylindrical";
  gpano.croppedTopPx = 1500;

  expectSpan(inferGeometry({4000, 1000}, gpano, {}), 180, -22.5, 45);
}

TEST(GeometryInferenceTest, RecoversTheSpanOfAnExport) {
  for (const Projection projection : {Projection::Cylindrical, Projection::Equirectangular}) {
    for (const double top : {-1.2, -0.3, 0.1}) {
      const GPano gpano = buildGPano({projection, {4000, 2000}, {-1, top, 2, 1}});

      const PanoramaGeometry geometry = inferGeometry({4000, 2000}, gpano, {});

      EXPECT_EQ(geometry.projection, projection);
      expectSpan(geometry, convertToDegrees(2), convertToDegrees(top), convertToDegrees(1));
    }
  }
}

TEST(GeometryInferenceTest, OpensALongRectilinearMosaicAsAPlane) {
  EXPECT_EQ(inferGeometry({9000, 1000}, GPano{.projectionType = "rectilinear"}, {}).projection,
            Projection::Planar);
}

TEST(GeometryInferenceTest, OpensATwoToOneImageWithoutMetadataAsASphere) {
  expectSpan(inferGeometry({4096, 2048}, std::nullopt, {}), 360, -90, 180);
}

TEST(GeometryInferenceTest, OpensATwoToOnePhotoFromAnOrdinaryLensAsAPlane) {
  EXPECT_EQ(inferGeometry({4000, 2000}, std::nullopt, {.focalLength35Mm = 26}).projection,
            Projection::Planar);
}

TEST(GeometryInferenceTest, OpensASweepOverTheArcOfItsFocalLength) {
  const PanoramaGeometry geometry =
      inferGeometry({8000, 4000}, std::nullopt, {.focalLength35Mm = 24, .isSweepPanorama = true});

  EXPECT_EQ(geometry.projection, Projection::Cylindrical);
  EXPECT_NEAR(measureFieldOfView(geometry).width, 153, 1);
}

TEST(GeometryInferenceTest, OpensAWideImageWithoutMetadataAsACylinder) {
  EXPECT_EQ(inferGeometry({6000, 2000}, std::nullopt, {}).projection, Projection::Cylindrical);
}

TEST(GeometryInferenceTest, OpensAnOrdinaryPhotoAsAPlaneWithItsFieldOfView) {
  const PanoramaGeometry geometry = inferGeometry({3000, 2000}, std::nullopt, {.focalLength35Mm = 18});

  EXPECT_EQ(geometry.projection, Projection::Planar);
  EXPECT_NEAR(measureFieldOfView(geometry).width, 90, 0.1);
}

TEST(GeometryInferenceTest, GivesValidBoundsForAnyGPano) {
  cv::RNG random(1);
  const auto drawValue = [&]() -> std::optional<double> {
    return random.uniform(0, 4) == 0 ? std::nullopt : std::optional<double>(random.uniform(-2000, 9000));
  };
  for (int trial = 0; trial < 2000; ++trial) {
    const GPano gpano{"equirectangular", drawValue(), drawValue(), drawValue(),
                      drawValue(),       drawValue(), drawValue()};

    const cv::Rect2d bounds =
        inferGeometry({random.uniform(1, 9000), random.uniform(1, 9000)}, gpano, {}).bounds;

    ASSERT_FALSE(bounds.empty());
    ASSERT_LE(bounds.width, 2 * std::numbers::pi);
    ASSERT_LE(std::max(-bounds.y, bounds.br().y), std::numbers::pi / 2 + 1e-9);
  }
}

}  // namespace
}  // namespace cyclora

#include <gmock/gmock.h>

#include <fstream>

#include "api/json_conversion.hpp"
#include "api/requests.hpp"
#include "io/gpano.hpp"
#include "io/image_reader.hpp"
#include "simulation/frame_writer.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {
namespace {

using nlohmann::json;

// Runs the requests of a stitch as the app does, from JPEG files to the result.
class StitchingTest : public EngineTest {
 protected:
  void addPhoto(FrameOptions options, const FrameMetadata& metadata = {}) {
    const std::string name = "照片 100% é " + std::to_string(frames_.size()) + ".jpg";
    options.size = {400, 300};
    options.focalPx = 340;
    writeFrame(directory / name, getProceduralSphere(), options, context, metadata);
    frames_.push_back(
        {{"id", name}, {"path", name}, {"targetId", nullptr}, {"pose", nullptr}, {"surfaceOffset", nullptr}});
  }

  void addArc() {
    for (const double yawDeg : {-35, 0, 35}) addPhoto({.pose = {yawDeg}});
  }

  json sendRequest(const std::string& type, const json& params) {
    progress.clear();
    const json request = {{"type", type}, {"params", params}};
    return json::parse(executeRequest(request.dump(), context.getEnvironment(),
                                      std::make_shared<JobControl>(),
                                      [&](Stage, double fraction) { progress.push_back(fraction); }));
  }

  json getResult(const std::string& type, const json& params) {
    const json response = sendRequest(type, params);
    if (!response.contains("result")) throw std::runtime_error(type + " failed: " + response.dump());
    return response["result"];
  }

  // Returns parameters that every compositing request accepts.
  json registerPhotos() {
    const json registration = getResult(
        "registerFrames", {{"frames", frames_}, {"arePosesTentative", false}, {"outputDirectory", "models"}});
    json params = json::parse(R"({
      "edit": {"horizonDeg": 0, "pitchDeg": 0, "headingDeg": 0, "crop": null,
               "corners": [{"x": 0, "y": 0}, {"x": 0, "y": 0}, {"x": 0, "y": 0}, {"x": 0, "y": 0}]},
      "encoding": {"format": "jpeg", "quality": 92, "maxLongEdge": null},
      "deghost": true, "exposureMatch": true, "maxLongEdgePx": 256, "exposure": "fused",
      "outputPath": "output/result", "temporaryDirectory": "temporary", "tileDirectory": null})");
    params["modelDirectory"] = registration.at("groups").at(0).at("modelDirectory");
    params["projection"] = getResult("describeAlignment", params).at("recommendedProjection");
    return params;
  }

  json renderResult(const json& params) {
    getResult("buildModel", params);
    return getResult("renderPanorama", params);
  }

  ImageInfo readResultInfo() const { return readImageInfo(directory / "output/result", context); }

  std::vector<double> progress;

 private:
  json frames_ = json::array();
};

TEST_F(StitchingTest, RingBecomesAWrappingPanoramaWithGPano) {
  for (double yawDeg = 0; yawDeg < 360; yawDeg += 40) addPhoto({.pose = {yawDeg}});

  const json geometry = renderResult(registerPhotos()).at("geometry");

  const GPano gpano = parseGPano(readResultInfo().xmp).value();
  EXPECT_EQ(geometry["wraps"], true);
  EXPECT_EQ(gpano.projectionType, "equirectangular");
  EXPECT_EQ(gpano.fullWidthPx, geometry["widthPx"].get<double>());
}

TEST_F(StitchingTest, ResultKeepsTheExifOfTheFirstFrame) {
  addPhoto({.pose = {-15}}, {.captureTimeS = 0});
  addPhoto({.pose = {15}}, {.captureTimeS = 60});

  renderResult(registerPhotos());

  const ImageInfo first = readImageInfo(directory / "照片 100% é 0.jpg", context);
  EXPECT_EQ(readResultInfo().camera.captureTimeS.value(), first.camera.captureTimeS.value());
}

TEST_F(StitchingTest, AutoCroppedResultNeedsNoAlpha) {
  addArc();
  json params = registerPhotos();
  params["encoding"]["format"] = "tiff16";
  params["edit"]["crop"] = getResult("findAutoCrop", params).at("crop");

  const json result = renderResult(params);

  const double pixelCount = readResultInfo().storedSize.area();
  EXPECT_NEAR(result["fileBytes"].get<double>() / pixelCount, 6, 0.1);
}

TEST_F(StitchingTest, EstimateHasTheGeometryAndDepthOfTheResultInEachFormat) {
  addArc();
  json params = registerPhotos();
  for (const char* format : {"jpeg", "heic", "png", "tiff16"}) {
    params["encoding"] = {{"format", format}, {"quality", 80}, {"maxLongEdge", 256}};

    const json estimate = getResult("estimateOutput", params);
    const json result = renderResult(params);

    EXPECT_EQ(result["geometry"], estimate["geometry"]) << format;
    EXPECT_EQ(readResultInfo().bitDepth, estimate["bitDepth"]) << format;
    EXPECT_EQ(readResultInfo().storedSize.width, 256) << format;
  }
}

TEST_F(StitchingTest, LoneBracketBecomesAPlanar16BitImage) {
  for (const double evBias : {0, -2, 2})
    addPhoto({.exposureEv = evBias, .hasHighDynamicRange = true}, {.evBias = evBias});
  json params = registerPhotos();
  params["encoding"]["format"] = "png";

  const json result = renderResult(params);

  EXPECT_EQ(result["geometry"]["projection"], "planar");
  EXPECT_EQ(result["bitDepth"], 16);
  EXPECT_EQ(readResultInfo().storedSize, cv::Size(400, 300));
}

TEST_F(StitchingTest, RenderWritesViewerTilesOnRequest) {
  addArc();
  json params = registerPhotos();
  params["tileDirectory"] = "output/tiles";

  EXPECT_EQ(renderResult(params)["tilePyramid"]["directory"], "output/tiles");
  EXPECT_TRUE(std::filesystem::exists(directory / "output/tiles/base.jpg"));
}

TEST_F(StitchingTest, RenderReportsProgressToTheEnd) {
  addArc();
  renderResult(registerPhotos());
  EXPECT_GE(progress.size(), 4);
  EXPECT_NEAR(progress.back(), 1, 0.01);
}

TEST_F(StitchingTest, PreviewHasTheBoundsOfTheResult) {
  addArc();
  const json params = registerPhotos();

  const json result = renderResult(params);
  const json preview = getResult("renderPreview", params);

  EXPECT_EQ(preview["geometry"]["bounds"], result["geometry"]["bounds"]);
  EXPECT_EQ(preview["geometry"]["widthPx"], 256);
}

TEST_F(StitchingTest, RenderWithoutAModelFails) {
  addArc();
  EXPECT_EQ(sendRequest("renderPanorama", registerPhotos())["error"]["code"], "fileNotFound");
}

TEST_F(StitchingTest, UnknownProjectionIsRefused) {
  addArc();
  json params = registerPhotos();
  params["projection"] = "mercator";
  EXPECT_EQ(sendRequest("estimateOutput", params)["error"]["code"], "invalidRequest");
}

TEST(EditVectorTest, EngineMapsEachPointAsTheShaderDoes) {
  const json vectors = json::parse(std::ifstream(CYCLORA_FIXTURE_DIRECTORY "/edit-vectors.json"));
  ASSERT_FALSE(vectors.empty());
  for (const json& vector : vectors) {
    const PlaneMapping mapping(vector["projection"], parseEdit(vector["edit"]),
                               parseRect(vector["uneditedBounds"]));
    for (const json& sample : vector["samples"]) {
      const json& expected = sample["direction"];
      const cv::Vec3d direction = mapping.convertToDirection({sample["point"]["x"], sample["point"]["y"]});
      EXPECT_LT(cv::norm(cv::normalize(direction) - cv::Vec3d(expected["x"], expected["y"], expected["z"])),
                1e-6)
          << vector["name"];
    }
  }
}

}  // namespace
}  // namespace cyclora

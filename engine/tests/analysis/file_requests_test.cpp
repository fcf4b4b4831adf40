#include <fstream>
#include <nlohmann/json.hpp>

#include "api/request_handlers.hpp"
#include "simulation/frame_writer.hpp"
#include "tests/support/engine_test.hpp"

namespace cyclora {
namespace {

using nlohmann::json;

class FileRequestsTest : public EngineTest {
 protected:
  FileRequestsTest() {
    writeFrame(directory / "frame.jpg", getProceduralSphere(), {.size = {300, 400}, .orientation = 6},
               context, {.evBias = 2});
  }

  json inspectImages(const std::vector<std::string>& paths) {
    json files;
    for (const std::string& path : paths)
      files.push_back({{"path", path}, {"thumbnailPath", "small/" + path}});
    return getFileHandlers().at("inspectImages")({{"files", files}}, context).at("inspections");
  }
};

TEST_F(FileRequestsTest, SummarisesAnImageAsUpright) {
  json image = inspectImages({"frame.jpg"})[0]["image"];

  EXPECT_EQ(image["format"], "jpeg");
  EXPECT_EQ(image["widthPx"], 300);
  EXPECT_EQ(image["evBias"], 2);
}

TEST_F(FileRequestsTest, NamesTheCauseForEachUnreadableFileAndInspectsTheRest) {
  std::ofstream(directory / "empty.jpg").flush();

  json inspections = inspectImages({"missing.jpg", "frame.jpg", "empty.jpg"});

  EXPECT_EQ(inspections[0]["error"]["code"], "fileNotFound");
  EXPECT_EQ(inspections[1]["error"], nullptr);
  EXPECT_EQ(inspections[2]["error"]["code"], "emptyFile");
}

TEST_F(FileRequestsTest, ReturnsATileDirectoryRelativeToTheDataDirectory) {
  const json params = {{"path", "frame.jpg"}, {"outputDirectory", directory / "tiles"}};

  EXPECT_EQ(getFileHandlers().at("buildTilePyramid")(params, context)["directory"], "tiles");
}

}  // namespace
}  // namespace cyclora

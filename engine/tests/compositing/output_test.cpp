#include <gmock/gmock.h>

#include <fstream>
#include <opencv2/imgproc.hpp>

#include "compositing/layout/coverage.hpp"
#include "compositing/model/model_builder.hpp"
#include "compositing/render/image_renderer.hpp"
#include "tests/compositing/compositing_test.hpp"

namespace cyclora {
namespace {

namespace fs = std::filesystem;

class OutputTest : public CompositingTest {
 protected:
  void addPair() { addFrames({aimFrame(-15), aimFrame(15)}); }

  // A flat mosaic, 64 px high, whose green channel rises by one level each 400 columns.
  void addStrip(int widthPx) {
    constexpr int kFrameCount = 10;
    constexpr int kOverlapPx = 200;
    const int stepPx = (widthPx - kOverlapPx) / kFrameCount;
    const FrameOptions frame{.size = {stepPx + kOverlapPx, 64}, .focalPx = 1.0 * stepPx};
    for (int index = 0; index < kFrameCount; ++index) {
      cv::Mat3b row(1, frame.size.width);
      for (int column = 0; column < row.cols; ++column)
        row(column) = cv::Vec3b(90, 40 + (index * stepPx + column) / 400, 90);
      addFrame(frame, cv::repeat(row, frame.size.height, 1));
      alignment.stacks.back().frames[0].camera.worldToCamera(0, 2) = (kFrameCount - 1) / 2.0 - index;
    }
    alignment.motionModel = MotionModel::Translation;
  }

  bool hasAlphaChannel() const {
    constexpr int kColorTypeOffset = 25;
    constexpr int kAlphaFlag = 4;
    std::ifstream file(directory / "output" / "panorama", std::ios::binary);
    return (file.seekg(kColorTypeOffset).get() & kAlphaFlag) != 0;
  }

  // Returns a context that cancels its request once `stage` reports progress.
  JobContext createCancellingContext(Stage stage) const {
    const auto control = std::make_shared<JobControl>();
    return JobContext(context.getEnvironment(), control, [=](Stage current, double) {
      if (current == stage) control->cancel();
    });
  }
};

TEST_F(OutputTest, LoneFrameIsReproducedExactly) {
  addFrame(aimFrame(0));
  EXPECT_EQ(cv::norm(stitchFrames({.view = {Projection::Planar}}), renderScene(aimFrame(0)), cv::NORM_INF),
            0);
}

TEST_F(OutputTest, EachProjectionShowsTheScene) {
  addPair();
  for (const Projection projection :
       {Projection::Planar, Projection::Cylindrical, Projection::Equirectangular}) {
    EXPECT_LT(measureSceneError(stitchFrames({.view = {projection}})), 4);
  }
}

TEST_F(OutputTest, RotationEditTurnsTheSphere) {
  addFrames(aimSphere());
  const cv::Mat image =
      stitchFrames({.view = {.edit = {.horizonDeg = 20, .pitchDeg = 30, .headingDeg = 100}}});
  EXPECT_LT(measureSceneError(image, buildRotation({100, 30, -20})), 4);
}

TEST_F(OutputTest, CropAcrossTheWrapShowsBothSides) {
  addFrames(aimRing());
  EXPECT_LT(measureSceneError(stitchFrames({.view = {.edit = {.crop = cv::Rect2d(2.5, -0.3, 1.5, 0.6)}}})),
            4);
}

TEST_F(OutputTest, AllOrientationsGiveTheSameResult) {
  std::vector<cv::Mat> images;
  for (int orientation = 1; orientation <= 8; ++orientation) {
    alignment = {};
    for (FrameOptions frame : {aimFrame(-15), aimFrame(15)}) {
      frame.orientation = orientation;
      addFrame(frame);
    }
    fs::remove(directory / "model.bin");
    images.push_back(stitchFrames());
    EXPECT_LE(cv::norm(images.back(), images.front(), cv::NORM_INF), 2) << "orientation " << orientation;
  }
}

TEST_F(OutputTest, EditedExportDownscaledEqualsThePreview) {
  addPair();
  PanoramaView view{Projection::Cylindrical, {.horizonDeg = 12}};
  view.edit.corners[2] = {0.1, -0.05};
  view.edit.crop = findAutoCrop(alignment, view);

  cv::Mat exported = stitchFrames({.view = view});
  const cv::Mat preview = renderPreviewImage(view, 100);

  cv::resize(exported, exported, preview.size(), 0, 0, cv::INTER_AREA);
  EXPECT_LT(cv::norm(exported, preview, cv::NORM_L1) / (3.0 * preview.total()), 2.5);
}

TEST_F(OutputTest, DownscaledOutputDoesNotAlias) {
  cv::Mat3b stripes(aimFrame(0).size, cv::Vec3b::all(40));
  for (int column = 0; column < stripes.cols; column += 2) stripes.col(column).setTo(200);
  addFrame(aimFrame(0), stripes);

  const cv::Mat image =
      stitchFrames({.view = {Projection::Planar}, .encoding = {OutputFormat::Png, 100, 128}});

  EXPECT_LT(measureSpread(extractGreen(image).colRange(2, 126)), 30);
}

TEST_F(OutputTest, AutoCropLeavesNoEmptyPixelUnderAnEdit) {
  for (const FrameOptions& frame : {aimFrame(-20, 5), aimFrame(20, -5)})
    addFrame(frame, renderGreyFrame(frame));
  PanoramaView view{Projection::Cylindrical, {.horizonDeg = -9}};
  view.edit.corners[0] = {0.08, 0.1};
  EXPECT_LE(measureSpread(extractGreen(stitchFrames({.view = view}))), 2);
}

TEST_F(OutputTest, PngHasAlphaOnlyIfAPixelIsEmpty) {
  addPair();
  stitchFrames({.autoCrop = false});
  EXPECT_TRUE(hasAlphaChannel());
  stitchFrames({.autoCrop = true});
  EXPECT_FALSE(hasAlphaChannel());
}

TEST_F(OutputTest, CoveredPixelsAreOpaqueAt16Bits) {
  addPair();
  const auto countVisiblePixels = [&](OutputFormat format) {
    return cv::countNonZero(extractGreen(stitchFrames({.encoding = {format}, .autoCrop = false})));
  };
  EXPECT_NEAR(countVisiblePixels(OutputFormat::Tiff16), countVisiblePixels(OutputFormat::Png), 20);
}

TEST_F(OutputTest, Tiff16IsDeepWhilePngFollowsTheFrames) {
  addPair();
  EXPECT_EQ(stitchFrames({.encoding = {OutputFormat::Tiff16}}).depth(), CV_16U);
  EXPECT_EQ(stitchFrames({.encoding = {OutputFormat::Png}}).depth(), CV_8U);
}

TEST_F(OutputTest, FramesOf16BitsKeepTheirPrecision) {
  FrameOptions frame = aimFrame(0);
  frame.depth = CV_16U;
  cv::Mat3w image(frame.size);
  cv::RNG(1).fill(image, cv::RNG::UNIFORM, 0, 50'000);
  addFrame(frame, image);
  EXPECT_LE(cv::norm(stitchFrames({.view = {Projection::Planar}}), image, cv::NORM_INF), 1);
}

TEST_F(OutputTest, DitherKeepsAValueBetweenTwo8BitLevels) {
  FrameOptions frame = aimFrame(0);
  frame.depth = CV_16U;
  addFrame(frame, renderGreyFrame(frame, 100.3 / 255));
  prepareModel();
  EXPECT_NEAR(cv::mean(renderPreviewImage({Projection::Planar}, 240))[1], 100.3, 0.03);
}

TEST_F(OutputTest, DisplayP3IsKeptInTheFileAndConvertedInThePreview) {
  alignment.decodeOptions.colorSpace = ColorSpace::DisplayP3;
  const cv::Vec3b p3Color(200, 100, 50);
  addFrame(aimFrame(0), cv::Mat3b(aimFrame(0).size, p3Color));

  EXPECT_EQ(stitchFrames().at<cv::Vec3b>(50, 50), p3Color);
  EXPECT_EQ(readImageInfo(buildRequest().outputPath, context).colorSpace, ColorSpace::DisplayP3);
  EXPECT_LE(cv::norm(renderPreviewImage({}, 200).at<cv::Vec3b>(50, 50), cv::Vec3b(215, 93, 31), cv::NORM_INF),
            2);
}

TEST_F(OutputTest, ResultOf70000ColumnsIsCorrect) {
  addStrip(70'000);

  const cv::Mat1f green = extractGreen(stitchFrames({.view = {Projection::Planar}}));

  ASSERT_EQ(green.size(), cv::Size(70'000, 64));
  for (int column = 200; column < green.cols; column += 400) {
    const int stripeIndex = column / 400;
    ASSERT_NEAR(green(32, column), 40 + stripeIndex, 1);
  }
}

TEST_F(OutputTest, JpegHolds40000Columns) {
  addStrip(40'000);
  const cv::Mat image = stitchFrames({.view = {Projection::Planar}, .encoding = {OutputFormat::Jpeg}});
  EXPECT_NEAR(extractGreen(image)(32, 39'800), 139, 2);
}

TEST_F(OutputTest, JpegOf70000ColumnsIsRefusedBeforeAnyWork) {
  addStrip(70'000);
  saveAlignment(directory, alignment, context);
  const PanoramaRequest request =
      buildRequest({.view = {Projection::Planar}, .encoding = {OutputFormat::Jpeg}});

  EXPECT_EQ(estimateOutput(alignment, request.view, request.encoding).exceededLimitPx, 65'500);
  EXPECT_EQ(catchErrorCode([&] { renderPanorama(request, context); }), ErrorCode::FormatLimitExceeded);
}

TEST_F(OutputTest, EstimateBoundsTheFileAndTheTemporaryTiles) {
  addFrames(aimRing());
  prepareModel();
  const PanoramaRequest request = buildRequest({.encoding = {OutputFormat::Tiff16}});
  double spillBytes = 0;
  const auto measureSpill = [&](Stage stage, double) {
    if (stage == Stage::Saving) spillBytes = fs::directory_iterator(request.temporaryDirectory)->file_size();
  };

  const OutputEstimate estimate = estimateOutput(alignment, request.view, request.encoding);
  result = renderPanorama(request,
                          JobContext(context.getEnvironment(), std::make_shared<JobControl>(), measureSpill));

  EXPECT_EQ(estimate.geometry.size, result.geometry.size);
  EXPECT_THAT(1.0 * estimate.fileBytes / result.fileBytes, testing::AllOf(testing::Ge(1), testing::Le(1.2)));
  EXPECT_THAT(estimate.temporaryBytes / spillBytes, testing::AllOf(testing::Ge(1), testing::Le(2)));
}

TEST_F(OutputTest, ResultDoesNotDependOnTheThreadCountOrTheMemoryBudget) {
  addFrames(aimRing());
  const cv::Mat expected = stitchFrames();
  fs::remove(directory / "model.bin");
  const JobContext smallContext({.dataDirectory = directory, .threadCount = 1, .memoryBudgetBytes = 1});

  buildModel(directory, {}, smallContext);
  renderPanorama(buildRequest(), smallContext);

  EXPECT_EQ(cv::norm(readStoredImage(buildRequest().outputPath, {}, context), expected, cv::NORM_INF), 0);
}

TEST_F(OutputTest, CancelledRenderLeavesNoFile) {
  addFrames(aimRing());
  prepareModel();
  PanoramaRequest request = buildRequest();
  request.tileDirectory = directory / "output" / "tiles";

  EXPECT_EQ(catchErrorCode([&] { renderPanorama(request, createCancellingContext(Stage::Blending)); }),
            ErrorCode::Cancelled);

  EXPECT_FALSE(fs::exists(request.temporaryDirectory));
  EXPECT_TRUE(fs::is_empty(directory / "output"));
}

TEST_F(OutputTest, FailureOfTheWriterEndsTheRenderWithItsError) {
  addFrames(aimSphere());
  prepareModel();
  const PanoramaModel model = loadModel(directory, alignment).value();
  const OutputLayout layout = layOutView(alignment, {});
  const auto failWriting = [](cv::Mat&) { throw EngineError(ErrorCode::NotEnoughStorage, "disk is full"); };

  EXPECT_EQ(catchErrorCode([&] {
              renderImage({alignment, model, layout}, {.spillDirectory = directory, .writeBand = failWriting},
                          context);
            }),
            ErrorCode::NotEnoughStorage);
}

TEST_F(OutputTest, FrameThatWasReplacedByAnotherSizeIsRefused) {
  addPair();
  prepareModel();
  writeImage(alignment.stacks[1].frames[0].path, cv::Mat3b(20, 20, cv::Vec3b()), {OutputFormat::Png},
             context);
  EXPECT_EQ(catchErrorCode([&] { renderPanorama(buildRequest(), context); }), ErrorCode::DamagedFile);
}

TEST_F(OutputTest, ModelIsNotRebuiltForTheSameOptions) {
  addPair();
  prepareModel();
  fs::remove(alignment.stacks[0].frames[0].proxyPath);

  EXPECT_EQ(catchErrorCode([&] { prepareModel(); }), std::nullopt);
  EXPECT_EQ(catchErrorCode([&] { prepareModel({.deghost = false}); }), ErrorCode::FileNotFound);
}

TEST_F(OutputTest, CancelledRebuildKeepsTheEarlierModel) {
  addPair();
  prepareModel();

  EXPECT_EQ(catchErrorCode(
                [&] { buildModel(directory, {.deghost = false}, createCancellingContext(Stage::Seaming)); }),
            ErrorCode::Cancelled);

  EXPECT_EQ(loadModel(directory, alignment).value().options, ModelOptions());
}

TEST_F(OutputTest, TruncatedModelIsNotLoaded) {
  addPair();
  prepareModel();
  fs::resize_file(directory / "model.bin", 100);
  EXPECT_FALSE(loadModel(directory, alignment));
}

TEST_F(OutputTest, ModelOfAnotherAlignmentIsNotLoaded) {
  addPair();
  prepareModel();
  alignment.stacks[0].frames[0].camera.focalPx += 1;
  EXPECT_FALSE(loadModel(directory, alignment));
}

}  // namespace
}  // namespace cyclora

#include "compositing/panorama_output.hpp"

#include <algorithm>
#include <string>

#include "compositing/layout/coverage.hpp"
#include "compositing/render/image_renderer.hpp"
#include "core/error.hpp"
#include "io/color_profile.hpp"
#include "io/image_limits.hpp"

namespace cyclora {
namespace {

// A preview is shown as one texture.
constexpr int kMaxPreviewSidePx = 4096;
// Frames with at most this many pixels in all decode quickly enough for a preview that is finer than the
// proxies.
constexpr std::int64_t kMaxPreviewDecodePixelCount = 40'000'000;
constexpr double kViewerTileBytesPerPixel = 0.4;
// See RenderTarget::writingCost.
constexpr double kViewerTileCost = 0.7;

// Removes the directory only if nothing else is in it, so that a wrong path cannot destroy anything.
class TemporaryDirectory {
 public:
  explicit TemporaryDirectory(std::filesystem::path path) : path_(std::move(path)) {
    std::filesystem::create_directories(path_);
  }
  TemporaryDirectory(const TemporaryDirectory&) = delete;
  TemporaryDirectory& operator=(const TemporaryDirectory&) = delete;
  ~TemporaryDirectory() {
    std::error_code ignoredError;
    std::filesystem::remove(path_, ignoredError);
  }

 private:
  std::filesystem::path path_;
};

double getWritingCost(OutputFormat format) {
  switch (format) {
    case OutputFormat::Jpeg:
    case OutputFormat::Tiff16:
      return 0.45;
    case OutputFormat::Png:
      return 4;
    case OutputFormat::Heic:
      break;
  }
  return 6;
}

bool hasDeepFrames(const Alignment& alignment) {
  return std::any_of(alignment.stacks.begin(), alignment.stacks.end(),
                     [](const FrameStack& stack) { return stack.frames.front().bitDepth > 8; });
}

std::int64_t countSourcePixels(const Alignment& alignment) {
  std::int64_t pixelCount = 0;
  for (const FrameStack& stack : alignment.stacks) {
    for (const AlignedFrame& frame : stack.frames) pixelCount += countPixels(frame.camera.size);
  }
  return pixelCount;
}

WriteOptions chooseWriteOptions(const Alignment& alignment, const PanoramaGeometry& geometry,
                                const OutputEncoding& encoding, std::int64_t coveredPixelCount) {
  const bool isTiff = encoding.format == OutputFormat::Tiff16;
  const bool isPng = encoding.format == OutputFormat::Png;
  const bool is16Bit = isTiff || (isPng && (hasBrackets(alignment) || hasDeepFrames(alignment)));
  const bool hasAlpha = (isTiff || isPng) && coveredPixelCount < countPixels(geometry.size);
  return {.format = encoding.format,
          .quality = encoding.quality,
          .size = geometry.size,
          .type = CV_MAKETYPE(is16Bit ? CV_16U : CV_8U, hasAlpha ? 4 : 3),
          .colorSpace = alignment.decodeOptions.colorSpace,
          .geometry = geometry};
}

int getBitDepth(int type) { return 8 * CV_ELEM_SIZE1(type); }

PanoramaModel requireModel(const std::filesystem::path& modelDirectory, const Alignment& alignment) {
  std::optional<PanoramaModel> model = loadModel(modelDirectory, alignment);
  if (!model) {
    throw EngineError(ErrorCode::FileNotFound,
                      "no current model in " + modelDirectory.string() + "; run buildModel");
  }
  return std::move(*model);
}

std::unique_ptr<RowSink> createOutputWriter(const std::filesystem::path& path, const WriteOptions& options,
                                            const JobContext& context) {
  std::filesystem::create_directories(path.parent_path());
  return createImageWriter(path, options, context);
}

void convertPreviewToSrgb(cv::Mat& band, const ColorTransform& transform) {
  if (transform.isIdentity()) return;
  cv::Mat color(band.size(), CV_8UC3);
  const std::vector<int> colorChannels = {0, 0, 1, 1, 2, 2};
  cv::mixChannels(band, color, colorChannels);
  transform.convertPixels(color, color);
  cv::mixChannels(color, band, colorChannels);
}

}  // namespace

OutputEstimate estimateOutput(const Alignment& alignment, const PanoramaView& view,
                              const OutputEncoding& encoding) {
  const OutputLayout layout = layOutView(alignment, view, encoding.maxLongEdgePx);
  const cv::Size size = layout.geometry.size;
  const std::int64_t coveredPixelCount = countCoveredPixels(computeCoverage(layout));
  const WriteOptions options = chooseWriteOptions(alignment, layout.geometry, encoding, coveredPixelCount);
  const int limitPx = getMaxSidePx(encoding.format);
  return {layout.geometry, getBitDepth(options.type), estimateFileBytes(options),
          estimateSpillBytes(layout, coveredPixelCount, CV_MAT_DEPTH(options.type)) +
              std::llround(kViewerTileBytesPerPixel * static_cast<double>(coveredPixelCount)),
          std::max(size.width, size.height) > limitPx ? std::optional(limitPx) : std::nullopt};
}

PanoramaGeometry renderPreview(const PreviewRequest& request, const JobContext& context) {
  const Alignment alignment = loadAlignment(request.modelDirectory, context);
  const PanoramaModel model = requireModel(request.modelDirectory, alignment);
  const OutputLayout layout =
      layOutView(alignment, request.view, std::min(request.maxLongEdgePx, kMaxPreviewSidePx));
  const SourceChoice sourceChoice = countSourcePixels(alignment) <= kMaxPreviewDecodePixelCount
                                        ? SourceChoice::Sufficient
                                        : SourceChoice::ProxyOnly;

  const std::unique_ptr<RowSink> writer = createOutputWriter(
      request.outputPath, {.format = OutputFormat::Png, .size = layout.geometry.size, .type = CV_8UC4},
      context);
  const ColorTransform transform(getIccProfile(alignment.decodeOptions.colorSpace), CV_8UC3,
                                 ColorSpace::Srgb);
  const auto writeBand = [&](cv::Mat& band) {
    convertPreviewToSrgb(band, transform);
    writer->writeRows(band);
  };
  renderImage({alignment, model, layout, sourceChoice, request.exposure},
              {CV_8UC4, request.outputPath.parent_path(), getWritingCost(OutputFormat::Png), writeBand},
              context);
  writer->finish();
  return layout.geometry;
}

RenderedPanorama renderPanorama(const PanoramaRequest& request, const JobContext& context) {
  const Alignment alignment = loadAlignment(request.modelDirectory, context);
  const OutputLayout layout = layOutView(alignment, request.view, request.encoding.maxLongEdgePx);
  WriteOptions options = chooseWriteOptions(alignment, layout.geometry, request.encoding,
                                            countCoveredPixels(computeCoverage(layout)));
  options.exif = readImageInfo(alignment.stacks.front().frames.front().path, context).exif;
  // Creating the writer refuses a size that the format cannot hold, before any work is done.
  const std::unique_ptr<RowSink> fileWriter = createOutputWriter(request.outputPath, options, context);
  const PanoramaModel model = requireModel(request.modelDirectory, alignment);

  RenderedPanorama result{layout.geometry, getBitDepth(options.type)};
  std::unique_ptr<RowSink> tileWriter;
  if (request.tileDirectory) {
    result.tilePyramid = planTilePyramid(*request.tileDirectory, layout.geometry, context);
    tileWriter = createTilePyramidWriter(*result.tilePyramid, options.colorSpace, context);
  }
  const auto writeBand = [&](cv::Mat& band) {
    fileWriter->writeRows(band);
    if (tileWriter) tileWriter->writeRows(band);
  };
  const TemporaryDirectory temporaryDirectory(request.temporaryDirectory);
  renderImage({alignment, model, layout},
              {options.type, request.temporaryDirectory,
               getWritingCost(options.format) + (tileWriter ? kViewerTileCost : 0), writeBand},
              context);
  if (tileWriter) tileWriter->finish();
  fileWriter->finish();
  result.fileBytes = static_cast<std::int64_t>(std::filesystem::file_size(request.outputPath));
  return result;
}

}  // namespace cyclora

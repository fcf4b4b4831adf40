#include "tests/compositing/compositing_test.hpp"

#include <opencv2/imgproc.hpp>

#include "compositing/layout/coverage.hpp"
#include "compositing/model/model_builder.hpp"
#include "registration/proxy.hpp"

namespace cyclora {
namespace {

constexpr int kProxyReduction = 2;
constexpr int kMinSubjectArea = 8;

}  // namespace

FrameOptions aimFrame(double yawDeg, double pitchDeg) {
  return {.size = {240, 180}, .focalPx = 200, .pose = {yawDeg, pitchDeg}};
}

std::vector<FrameOptions> aimRing(double pitchDeg) {
  std::vector<FrameOptions> frames;
  for (int yawDeg = 0; yawDeg < 360; yawDeg += 45) frames.push_back(aimFrame(yawDeg, pitchDeg));
  return frames;
}

std::vector<FrameOptions> aimSphere() {
  std::vector<FrameOptions> frames = aimRing();
  for (const double sign : {1, -1}) {
    for (const FrameOptions& frame : aimRing(sign * 40)) frames.push_back(frame);
    frames.push_back(aimFrame(0, sign * 90));
    frames.back().size = {280, 280};
  }
  return frames;
}

FrameCamera buildTrueCamera(const FrameOptions& options) {
  return {.size = options.size,
          .worldToCamera = buildRotation(options.pose).t(),
          .focalPx = options.focalPx,
          .distortion = {options.distortion, 0}};
}

Alignment alignFrames(const std::vector<FrameOptions>& frames) {
  Alignment alignment{.pixelsPerUnit = frames.front().focalPx};
  for (const FrameOptions& frame : frames) {
    alignment.stacks.push_back(
        {{{.id = std::to_string(alignment.stacks.size()), .camera = buildTrueCamera(frame)}}});
  }
  return alignment;
}

cv::Mat renderGreyFrame(const FrameOptions& options, double value) {
  cv::Mat3f values(options.size);
  for (int row = 0; row < values.rows; ++row) {
    for (int column = 0; column < values.cols; ++column) {
      const double radius =
          cv::norm(cv::Point2d(column, row) - getFrameCenter(options.size)) / getHalfDiagonalPx(options.size);
      const double gain = std::exp2(options.exposureEv) * (1 - options.vignetting * radius * radius);
      for (int channel = 0; channel < 3; ++channel) {
        values(row, column)[channel] = value * std::pow(gain * options.channelGains[channel], 1 / 2.2);
      }
    }
  }
  cv::Mat image;
  values.convertTo(image, options.depth, getFullScale(options.depth));
  return image;
}

void paintSubject(cv::Mat& image, const FrameOptions& options, double yawDeg, double radiusDeg) {
  const FrameCamera camera = buildTrueCamera(options);
  const cv::Vec3d center = buildRotation({yawDeg}) * cv::Vec3d(0, 0, 1);
  const cv::Vec3b color = cv::Vec3d(110, 0, 110) * std::exp2(options.exposureEv / 2.2);
  for (int row = 0; row < image.rows; ++row) {
    for (int column = 0; column < image.cols; ++column) {
      const double cosine = cv::normalize(unprojectPixel(camera, cv::Point(column, row))).dot(center);
      if (cosine > std::cos(convertToRadians(radiusDeg))) image.at<cv::Vec3b>(row, column) = color;
    }
  }
}

std::vector<int> measureSubjectAreas(const cv::Mat& image) {
  const ColorPlanes color = splitColor(image);
  cv::Mat labels;
  cv::Mat1i statistics;
  cv::Mat centroids;
  cv::connectedComponentsWithStats(color[1] < 0.8 * color[0], labels, statistics, centroids);
  std::vector<int> areas;
  for (int label = 1; label < statistics.rows; ++label) {
    if (statistics(label, cv::CC_STAT_AREA) >= kMinSubjectArea)
      areas.push_back(statistics(label, cv::CC_STAT_AREA));
  }
  return areas;
}

cv::Mat1f extractGreen(const cv::Mat& image) {
  return splitColor(image)[1] * (255 / getFullScale(image.depth()));
}

double measureSpread(const cv::Mat1f& values) {
  double minimum = 0;
  double maximum = 0;
  cv::minMaxIdx(values, &minimum, &maximum);
  return maximum - minimum;
}

void CompositingTest::addFrame(const FrameOptions& options, const cv::Mat& image) {
  alignment.pixelsPerUnit = options.focalPx;
  alignment.stacks.emplace_back();
  addExposure(options, image);
}

void CompositingTest::addFrames(const std::vector<FrameOptions>& frames) {
  for (const FrameOptions& frame : frames) addFrame(frame);
}

void CompositingTest::addExposure(const FrameOptions& options, const cv::Mat& image) {
  const std::string id = std::to_string(frameCount_++);
  std::vector<AlignedFrame>& frames = alignment.stacks.back().frames;
  const AlignedFrame frame{.id = id,
                           .path = directory / (id + ".png"),
                           .proxyPath = directory / (id + ".proxy"),
                           .orientation = options.orientation,
                           .bitDepth = options.depth == CV_8U ? 8 : 16,
                           .camera = buildTrueCamera(options),
                           .bracketEv = frames.empty() ? 0 : options.exposureEv};
  DecodeOptions decodeOptions = alignment.decodeOptions;
  decodeOptions.reduction = kProxyReduction;
  writeImage(frame.path, image.empty() ? renderScene(options) : image,
             {.format = OutputFormat::Png,
              .colorSpace = decodeOptions.colorSpace,
              .orientation = options.orientation},
             context);
  saveProxy(frame.proxyPath,
            decodeProxies(frame.path, readImageInfo(frame.path, context), decodeOptions, context).color);
  frames.push_back(frame);
}

void CompositingTest::addBracket(FrameOptions options,
                                 const std::function<cv::Mat(const FrameOptions&)>& render) {
  options.hasHighDynamicRange = true;
  addFrame(options, render ? render(options) : cv::Mat());
  for (const double exposureEv : {-2, 2}) {
    options.exposureEv = exposureEv;
    options.pose.pitchDeg += 0.2;
    ++options.noiseSeed;
    addExposure(options, render ? render(options) : cv::Mat());
  }
}

cv::Mat CompositingTest::renderScene(const FrameOptions& options) const {
  return renderFrame(getProceduralSphere(), options, context);
}

void CompositingTest::prepareModel(const ModelOptions& options) {
  saveAlignment(directory, alignment, context);
  buildModel(directory, options, context);
}

PanoramaRequest CompositingTest::buildRequest(const StitchOptions& options) const {
  PanoramaView view = options.view;
  if (options.autoCrop && !view.edit.crop) view.edit.crop = findAutoCrop(alignment, view);
  return {directory, view, options.encoding, directory / "output" / "panorama", directory / "temporary"};
}

cv::Mat CompositingTest::stitchFrames(const StitchOptions& options) {
  prepareModel(options.model);
  const PanoramaRequest request = buildRequest(options);
  result = renderPanorama(request, context);
  return readStoredImage(request.outputPath, alignment.decodeOptions, context);
}

cv::Mat CompositingTest::renderPreviewImage(const PanoramaView& view, int maxLongEdgePx,
                                            ExposureChoice exposure) {
  const std::filesystem::path path = directory / "preview.png";
  renderPreview({directory, view, path, maxLongEdgePx, exposure}, context);
  return readStoredImage(path, {}, context);
}

double CompositingTest::measureSceneError(const cv::Mat& image, const cv::Matx33d& rotation) const {
  const cv::Mat expected = renderIdealPanorama(getProceduralSphere(), result.geometry, context, rotation);
  return cv::norm(image, expected, cv::NORM_L1) / static_cast<double>(image.total() * 3);
}

}  // namespace cyclora

#include "simulation/frame_renderer.hpp"

#include <algorithm>
#include <cmath>
#include <opencv2/imgproc.hpp>
#include <vector>

#include "core/parallel.hpp"
#include "core/srgb.hpp"
#include "io/image_info.hpp"
#include "simulation/scene_sampler.hpp"

namespace cyclora {
namespace {

constexpr int kStripRowCount = 32;
constexpr int kDecodeStepsPerLevel = 16;
constexpr int kEncodeStepCount = 1 << 15;
constexpr int kNoiseOffsetCount = 1 << 16;

// Linear light by sRGB level times kDecodeStepsPerLevel.
std::vector<float> buildDecodeTable(bool hasHighDynamicRange) {
  std::vector<float> table(255 * kDecodeStepsPerLevel + 1);
  for (std::size_t index = 0; index < table.size(); ++index) {
    const double light = decodeSrgb(static_cast<double>(index) / (255 * kDecodeStepsPerLevel));
    table[index] = static_cast<float>(hasHighDynamicRange ? light * (1 + 2.9 * light * light) : light);
  }
  return table;
}

// sRGB level by linear light times kEncodeStepCount.
const std::vector<float>& getEncodeTable() {
  static const std::vector<float> table = [] {
    std::vector<float> levels(kEncodeStepCount + 1);
    for (int index = 0; index <= kEncodeStepCount; ++index) {
      levels[index] = static_cast<float>(255 * encodeSrgb(static_cast<double>(index) / kEncodeStepCount));
    }
    return levels;
  }();
  return table;
}

class FrameRenderer {
 public:
  FrameRenderer(const Scene& scene, const FrameOptions& options)
      : options_(options),
        storedSize_(options.orientation >= 5 ? cv::Size(options.size.height, options.size.width)
                                             : options.size),
        sampler_(scene, (scene.isMural ? 1 - options.position[2] : 1) / options.focalPx),
        decodeTable_(buildDecodeTable(options.hasHighDynamicRange)),
        noise_(1, kNoiseOffsetCount + storedSize_.width) {
    const cv::Matx23d toStored = getUprightToStoredTransform(storedSize_, options.orientation);
    const cv::Matx33d toUpright(toStored(0, 0), toStored(1, 0), 0, toStored(0, 1), toStored(1, 1), 0, 0, 0,
                                1);
    storedToScene_ = buildRotation(options.facingPose).t() * buildRotation(options.pose) * toUpright;
    cv::RNG(options.noiseSeed).fill(noise_, cv::RNG::NORMAL, 0, options.noiseLevel);
  }

  cv::Mat render(const JobContext& context) const {
    cv::Mat frame(storedSize_, CV_MAKETYPE(options_.depth, 3));
    const int margin = cvCeil(3 * options_.blurPx);
    const int stripRowCount = std::max(kStripRowCount, 8 * margin);
    runInParallel(context, divideRoundingUp(frame.rows, stripRowCount), [&](int stripIndex) {
      const int top = stripIndex * stripRowCount;
      const int bottom = std::min(frame.rows, top + stripRowCount);
      cv::Mat3f strip(bottom - top + 2 * margin, frame.cols);
      for (int row = 0; row < strip.rows; ++row) renderRow(top - margin + row, strip[row]);
      if (margin > 0) cv::GaussianBlur(strip, strip, {2 * margin + 1, 2 * margin + 1}, options_.blurPx);
      strip = strip.rowRange(margin, strip.rows - margin);
      for (int row = 0; row < strip.rows; ++row) addNoise(top + row, strip[row]);
      strip.convertTo(frame.rowRange(top, bottom), options_.depth, options_.depth == CV_16U ? 257 : 1);
    });
    return frame;
  }

 private:
  void renderRow(int row, cv::Vec3f* colors) const {
    const cv::Point2f centre = cv::Point2f(cv::Point(storedSize_) - cv::Point(1, 1)) / 2;
    const float inverseSquaredRadius = 1 / centre.dot(centre);
    const float y = static_cast<float>(row) - centre.y;
    std::vector<cv::Vec3f> rays(storedSize_.width);
    std::vector<float> falloffs(storedSize_.width);
    for (int column = 0; column < storedSize_.width; ++column) {
      const float x = static_cast<float>(column) - centre.x;
      const float squaredRadius = (x * x + y * y) * inverseSquaredRadius;
      const float scale = 1 + static_cast<float>(options_.distortion) * squaredRadius;
      rays[column] = storedToScene_ * cv::Vec3f(x * scale, y * scale, static_cast<float>(options_.focalPx));
      falloffs[column] = std::max(0.0F, 1 - static_cast<float>(options_.vignetting) * squaredRadius);
    }
    sampler_.sampleRays(options_.position, rays, colors);
    applyExposure(falloffs, colors);
  }

  void applyExposure(const std::vector<float>& falloffs, cv::Vec3f* colors) const {
    const cv::Vec3f gains = options_.channelGains * std::exp2(options_.exposureEv) * kEncodeStepCount;
    const std::vector<float>& encodeTable = getEncodeTable();
    for (int column = 0; column < storedSize_.width; ++column) {
      for (int channel = 0; channel < 3; ++channel) {
        float& value = colors[column][channel];
        const float light = decodeTable_[cvRound(value * kDecodeStepsPerLevel)] * gains[channel];
        value = encodeTable[std::min(cvRound(light * falloffs[column]), kEncodeStepCount)];
      }
    }
  }

  // Each row takes a window of one noise sequence, which is far cheaper than new random numbers.
  void addNoise(int row, cv::Vec3f* colors) const {
    cv::RNG random(0x9E3779B97F4A7C15ULL * (row + 1) + options_.noiseSeed);
    const float* noise = noise_[0] + random.uniform(0, kNoiseOffsetCount);
    for (int column = 0; column < storedSize_.width; ++column)
      colors[column] += cv::Vec3f::all(noise[column]);
  }

  const FrameOptions options_;
  const cv::Size storedSize_;
  const SceneSampler sampler_;
  const std::vector<float> decodeTable_;
  cv::Mat1f noise_;
  cv::Matx33f storedToScene_;
};

cv::Vec3d convertPlanePointToDirection(Projection projection, double u, double v) {
  if (projection == Projection::Planar) return {u, v, 1};
  if (projection == Projection::Cylindrical) return {std::sin(u), v, std::cos(u)};
  return {std::cos(v) * std::sin(u), std::sin(v), std::cos(v) * std::cos(u)};
}

}  // namespace

cv::Mat renderFrame(const ScenePointer& scene, const FrameOptions& options, const JobContext& context) {
  return FrameRenderer(*scene, options).render(context);
}

cv::Mat renderIdealPanorama(const ScenePointer& scene, const PanoramaGeometry& geometry,
                            const JobContext& context, const cv::Matx33d& rotation) {
  const cv::Rect2d& bounds = geometry.bounds;
  const cv::Size2d pixelSize(bounds.width / geometry.size.width, bounds.height / geometry.size.height);
  const SceneSampler sampler(*scene, pixelSize.width);
  cv::Mat panorama(geometry.size, CV_8UC3);
  runInParallel(context, panorama.rows, [&](int row) {
    const double v = bounds.y + (row + 0.5) * pixelSize.height;
    std::vector<cv::Vec3f> rays(panorama.cols);
    for (int column = 0; column < panorama.cols; ++column) {
      const double u = bounds.x + (column + 0.5) * pixelSize.width;
      rays[column] = rotation * convertPlanePointToDirection(geometry.projection, u, v);
    }
    cv::Mat3f colors(1, panorama.cols);
    sampler.sampleRays({}, rays, colors[0]);
    colors.convertTo(panorama.row(row), CV_8U);
  });
  return panorama;
}

double convertFieldOfViewToFocalPx(double fieldOfViewDeg, int sidePx) {
  return sidePx / (2 * std::tan(convertToRadians(fieldOfViewDeg) / 2));
}

}  // namespace cyclora

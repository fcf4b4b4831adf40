#include "simulation/scene_sampler.hpp"

#include <algorithm>
#include <array>
#include <cmath>
#include <opencv2/core/hal/intrin.hpp>

#include "simulation/shape_texture.hpp"

namespace cyclora {
namespace {

constexpr int kDetailSizePx = 1024;
constexpr int kDetailReductionCount = 2;
constexpr float kDetailMean = 128;
constexpr float kDetailAmplitude = 0.18F;
// The detail texture repeats; layers with unrelated scales and angles have a sum that does not.
constexpr std::array kLayerTexelsPerUnit{1130.0, 3710.0, 12190.0, 40030.0};
constexpr double kLayerAngleStepRad = 0.83;
// Shifts the detail of each cube face, so that no two faces have the same.
constexpr float kFaceDetailShift = 2.37F;
// A mip level with smaller texels would alias.
constexpr double kMaxTexelsPerPixel = 1.3;

const std::vector<cv::Mat>& getDetailMipLevels() {
  static const std::vector<cv::Mat> levels = [] {
    cv::Mat texture(kDetailSizePx, kDetailSizePx, CV_8U);
    drawRandomShapes(
        texture, {.minRadiusPx = 1.5, .maxRadiusPx = 6, .palette = {{kDetailMean}}, .brightnessSpread = 1});
    texture.convertTo(texture, CV_32F, 1 / kDetailMean, -1);
    return buildMipLevels(texture, kDetailReductionCount);
  }();
  return levels;
}

int chooseMipLevel(double texelsPerPixel) {
  return std::max(0, cvCeil(std::log2(texelsPerPixel / kMaxTexelsPerPixel)));
}

cv::v_float32x4 loadTexel(const std::uint8_t* texel) {
  return cv::v_cvt_f32(cv::v_reinterpret_as_s32(cv::v_load_expand_q(texel)));
}

cv::v_float32x4 interpolate(const cv::v_float32x4& first, const cv::v_float32x4& second, float weight) {
  return cv::v_muladd(second, cv::v_setall_f32(weight),
                      cv::v_muladd(first, cv::v_setall_f32(1 - weight), cv::v_setzero_f32()));
}

}  // namespace

SceneSampler::SceneSampler(const Scene& scene, double pixelSize) : isMural_(scene.isMural) {
  const double extent = 2 * (isMural_ ? kMuralHalfExtent : kFaceHalfExtent);
  const int lastLevel = static_cast<int>(scene.mipLevels.size()) - 1;
  texture_ =
      scene.mipLevels[std::min(lastLevel, chooseMipLevel(scene.mipLevels[0].cols / extent * pixelSize))];
  texelsPerUnit_ = static_cast<float>(texture_.cols / extent);

  double angle = 0;
  for (const double texelsPerUnit : kLayerTexelsPerUnit) {
    angle += kLayerAngleStepRad;
    const int level = chooseMipLevel(texelsPerUnit * pixelSize);
    if (level > kDetailReductionCount) break;
    const double scale = texelsPerUnit / (1 << level);
    detailLayers_.push_back({getDetailMipLevels()[level], static_cast<float>(scale * std::cos(angle)),
                             static_cast<float>(scale * std::sin(angle)), kDetailAmplitude / 255});
  }
}

FacePoint SceneSampler::intersectRay(const cv::Vec3f& origin, const cv::Vec3f& ray) const {
  if (!isMural_) return projectToFace(ray[0], ray[1], ray[2]);
  // Rays that miss the mural show its border.
  constexpr float kMinForwardComponent = 1e-3F;
  constexpr auto kLimit = static_cast<float>(kMuralHalfExtent);
  const float distance = (1 - origin[2]) / std::max(ray[2], kMinForwardComponent);
  return {0, std::clamp(origin[0] + distance * ray[0], -kLimit, kLimit),
          std::clamp(origin[1] + distance * ray[1], -kLimit, kLimit)};
}

cv::Vec4f SceneSampler::sampleTexture(const FacePoint& point) const {
  const auto size = static_cast<float>(texture_.cols);
  const float x = std::clamp(point.x * texelsPerUnit_ + (size - 1) / 2, 0.0F, size - 1.01F);
  const float y = std::clamp(point.y * texelsPerUnit_ + (size - 1) / 2, 0.0F, size - 1.01F);
  const int column = static_cast<int>(x);
  const int row = static_cast<int>(y);
  const std::uint8_t* upper = texture_.ptr(point.faceIndex * texture_.cols + row, column);
  const std::uint8_t* lower = upper + texture_.step[0];
  const float weightX = x - static_cast<float>(column);
  cv::Vec4f texel;
  cv::v_store(texel.val, interpolate(interpolate(loadTexel(upper), loadTexel(upper + 4), weightX),
                                     interpolate(loadTexel(lower), loadTexel(lower + 4), weightX),
                                     y - static_cast<float>(row)));
  return texel;
}

float SceneSampler::sampleDetail(const FacePoint& point) const {
  const float planeX = point.x + kFaceDetailShift * static_cast<float>(point.faceIndex);
  float sum = 0;
  for (const DetailLayer& layer : detailLayers_) {
    const float x = layer.cosine * planeX - layer.sine * point.y - 0.5F;
    const float y = layer.sine * planeX + layer.cosine * point.y - 0.5F;
    const int column = cvFloor(x);
    const int row = cvFloor(y);
    const int wrapMask = layer.texture.cols - 1;
    const int left = column & wrapMask;
    const int right = (column + 1) & wrapMask;
    const float* upper = layer.texture.ptr<float>(row & wrapMask);
    const float* lower = layer.texture.ptr<float>((row + 1) & wrapMask);
    const float weightX = x - static_cast<float>(column);
    const float upperValue = upper[left] + (upper[right] - upper[left]) * weightX;
    const float lowerValue = lower[left] + (lower[right] - lower[left]) * weightX;
    sum += layer.amplitude * (upperValue + (lowerValue - upperValue) * (y - static_cast<float>(row)));
  }
  return sum;
}

void SceneSampler::sampleRays(const cv::Vec3f& origin, const std::vector<cv::Vec3f>& rays,
                              cv::Vec3f* colors) const {
  for (std::size_t index = 0; index < rays.size(); ++index) {
    const FacePoint point = intersectRay(origin, rays[index]);
    const cv::Vec4f texel = sampleTexture(point);
    const float modulation = texel[3] > 0 ? texel[3] * sampleDetail(point) : 0;
    for (int channel = 0; channel < 3; ++channel) {
      const float value = texel[channel] + (texel[channel] + kDetailPedestal) * modulation;
      colors[index][channel] = std::min(std::max(value, 0.0F), 255.0F);
    }
  }
}

}  // namespace cyclora

#include "compositing/pixels/bicubic.hpp"

#include <array>
#include <cstdint>

// Highway compiles the rest of this file once for each instruction set, and chooses one at run time.
#undef HWY_TARGET_INCLUDE
#define HWY_TARGET_INCLUDE "compositing/pixels/bicubic.cpp"
#include <hwy/foreach_target.h>
#include <hwy/highway.h>

HWY_BEFORE_NAMESPACE();
namespace cyclora::HWY_NAMESPACE {
namespace {

namespace hn = hwy::HWY_NAMESPACE;

constexpr int kPhaseBitCount = 8;
constexpr int kPhaseCount = 1 << kPhaseBitCount;
// The samples of four adjacent RGB pixels, and that count rounded up to whole vectors.
constexpr std::size_t kWindowSampleCount = 12;
constexpr std::size_t kWindowStride = 16;
// Filtering many pixels vertically before any horizontally keeps the loads from waiting for the stores.
constexpr int kBatchSize = 64;

constexpr auto kTapWeights = [] {
  std::array<std::array<float, 4>, kPhaseCount> weights{};
  for (int phase = 0; phase < kPhaseCount; ++phase) {
    const float t = static_cast<float>(phase) / kPhaseCount;
    weights[phase] = {t * (t * (2 - t) - 1) / 2, (t * t * (3 * t - 5) + 2) / 2, t * (t * (4 - 3 * t) + 1) / 2,
                      t * t * (t - 1) / 2};
  }
  return weights;
}();

// `x` and `y` are in units of 1 / kPhaseCount pixels.
template <typename Sample>
HWY_INLINE void filterVertically(const void* const* rows, int x, int y, float* HWY_RESTRICT window) {
  const hn::CappedTag<float, kWindowStride> tag;
  const hn::Rebind<std::int32_t, decltype(tag)> integerTag;
  const hn::Rebind<Sample, decltype(tag)> sampleTag;
  const std::array<float, 4>& weights = kTapWeights[y & (kPhaseCount - 1)];
  const void* const* tapRows = rows + (y >> kPhaseBitCount) - 1;
  const std::ptrdiff_t firstSample = 3 * ((x >> kPhaseBitCount) - 1);
  for (std::size_t lane = 0; lane < kWindowSampleCount; lane += hn::Lanes(tag)) {
    auto sum = hn::Zero(tag);
    for (int tap = 0; tap < 4; ++tap) {
      const auto samples =
          hn::LoadU(sampleTag, static_cast<const Sample*>(tapRows[tap]) + firstSample + lane);
      sum =
          hn::MulAdd(hn::ConvertTo(tag, hn::PromoteTo(integerTag, samples)), hn::Set(tag, weights[tap]), sum);
    }
    hn::Store(sum, tag, window + lane);
  }
}

// Writes red, green, blue and an unused value.
HWY_INLINE void filterHorizontally(const float* window, int x, float scale, float* HWY_RESTRICT pixel) {
  const hn::CappedTag<float, 4> tag;
  const std::array<float, 4>& weights = kTapWeights[x & (kPhaseCount - 1)];
  for (std::size_t lane = 0; lane < 4; lane += hn::Lanes(tag)) {
    auto sum = hn::Zero(tag);
    for (int tap = 0; tap < 4; ++tap) {
      sum = hn::MulAdd(hn::LoadU(tag, window + 3 * tap + lane), hn::Set(tag, weights[tap]), sum);
    }
    const auto value = hn::Mul(sum, hn::Set(tag, scale));
    hn::StoreU(hn::Min(hn::Max(value, hn::Zero(tag)), hn::Set(tag, 1)), tag, pixel + lane);
  }
}

cv::Mat1i convertToFixedPoint(const cv::Mat1f& coordinates, float minimum, float maximum) {
  // The offset makes the truncated value positive, so that it rounds to the nearest phase.
  return mapPlanes(
      [=](float coordinate) {
        const float clamped = std::min(std::max(coordinate, minimum), maximum);
        return static_cast<int>(clamped * kPhaseCount + (kPhaseCount + 0.5F)) - kPhaseCount;
      },
      coordinates);
}

template <typename Sample>
void samplePixels(const SourceRows& source, const int* x, const int* y, int count, float* output) {
  HWY_ALIGN float windows[kBatchSize][kWindowStride] = {};
  const void* const* rows = source.rows;
  const float scale = 1 / getFullScale(source.depth);
  for (int first = 0; first < count; first += kBatchSize) {
    const int end = std::min(first + kBatchSize, count);
    for (int index = first; index < end; ++index) {
      filterVertically<Sample>(rows, x[index], y[index], windows[index - first]);
    }
    for (int index = first; index < end; ++index) {
      filterHorizontally(windows[index - first], x[index], scale, output + 4 * index);
    }
  }
}

}  // namespace

ColorPlanes sampleImage(const SourceRows& source, const cv::Mat1f& x, const cv::Mat1f& y) {
  const cv::Mat1i fixedX = convertToFixedPoint(x, source.area.x, source.area.br().x);
  const cv::Mat1i fixedY = convertToFixedPoint(y, source.area.y, source.area.br().y);
  cv::Mat4f pixels(x.size());
  const auto sample = source.depth == CV_8U ? samplePixels<std::uint8_t> : samplePixels<std::uint16_t>;
  sample(source, fixedX[0], fixedY[0], x.rows * x.cols, pixels.ptr<float>());
  return splitColor(pixels);
}

}  // namespace cyclora::HWY_NAMESPACE
HWY_AFTER_NAMESPACE();

#if HWY_ONCE
namespace cyclora {

HWY_EXPORT(sampleImage);

ColorPlanes sampleBicubically(const SourceRows& source, const cv::Mat1f& x, const cv::Mat1f& y) {
  return HWY_DYNAMIC_DISPATCH(sampleImage)(source, x, y);
}

}  // namespace cyclora
#endif

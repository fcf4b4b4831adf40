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
// The slope of Keys's cubic at a distance of 1. At -0.5, it would lose 3 % of the finest contrast.
constexpr float kKeysSlope = -0.75F;
// The samples of four adjacent RGB pixels, and that count rounded up to whole vectors.
constexpr std::size_t kWindowSampleCount = 12;
constexpr std::size_t kWindowStride = 16;

constexpr auto kTapWeights = [] {
  std::array<std::array<float, 4>, kPhaseCount> weights{};
  for (int phase = 0; phase < kPhaseCount; ++phase) {
    const float t = static_cast<float>(phase) / kPhaseCount;
    const float s = 1 - t;
    const float first = kKeysSlope * t * s * s;
    const float last = kKeysSlope * t * t * s;
    weights[phase] = {first, s * s * (1 + 2 * t) - last, t * t * (1 + 2 * s) - first, last};
  }
  return weights;
}();

using BatchTag = hn::CappedTag<float, kBicubicBatchSize>;

// Each step runs over a whole batch, so that no load waits for the store before it.
struct Batch {
  // In units of 1 / kPhaseCount pixels.
  HWY_ALIGN std::int32_t x[kBicubicBatchSize];
  HWY_ALIGN std::int32_t y[kBicubicBatchSize];
  HWY_ALIGN float windows[kBicubicBatchSize * kWindowStride];
  // Red, green, blue and an unused value.
  HWY_ALIGN float pixels[kBicubicBatchSize * 4];
};

HWY_INLINE void convertToFixedPoint(const float* coordinates, float minimum, float maximum,
                                    std::int32_t* HWY_RESTRICT output) {
  const BatchTag tag;
  for (std::size_t index = 0; index < kBicubicBatchSize; index += hn::Lanes(tag)) {
    const auto clamped =
        hn::Min(hn::Max(hn::LoadU(tag, coordinates + index), hn::Set(tag, minimum)), hn::Set(tag, maximum));
    hn::Store(hn::NearestInt(hn::Mul(clamped, hn::Set(tag, kPhaseCount))), hn::RebindToSigned<BatchTag>(),
              output + index);
  }
}

template <typename Sample>
HWY_INLINE void filterVertically(const void* const* rows, int x, int y, float* HWY_RESTRICT window) {
  const hn::CappedTag<float, kWindowStride> tag;
  const hn::Rebind<std::int32_t, decltype(tag)> integerTag;
  const hn::Rebind<Sample, decltype(tag)> sampleTag;
  const float* weights = kTapWeights[y & (kPhaseCount - 1)].data();
  const void* const* tapRows = rows + (y >> kPhaseBitCount) - 1;
  const std::ptrdiff_t firstSample = 3 * ((x >> kPhaseBitCount) - 1);
  for (std::size_t lane = 0; lane < kWindowSampleCount; lane += hn::Lanes(tag)) {
    auto sum = hn::Zero(tag);
    for (int tap = 0; tap < 4; ++tap) {
      const Sample* samples = static_cast<const Sample*>(tapRows[tap]) + firstSample + lane;
      const auto values = hn::ConvertTo(tag, hn::PromoteTo(integerTag, hn::LoadU(sampleTag, samples)));
      sum = hn::MulAdd(values, hn::Set(tag, weights[tap]), sum);
    }
    hn::Store(sum, tag, window + lane);
  }
}

HWY_INLINE void filterHorizontally(const float* window, int x, float* HWY_RESTRICT pixel) {
  const hn::CappedTag<float, 4> tag;
  const float* weights = kTapWeights[x & (kPhaseCount - 1)].data();
  for (std::size_t lane = 0; lane < 4; lane += hn::Lanes(tag)) {
    auto sum = hn::Zero(tag);
    for (int tap = 0; tap < 4; ++tap) {
      sum = hn::MulAdd(hn::LoadU(tag, window + 3 * tap + lane), hn::Set(tag, weights[tap]), sum);
    }
    hn::Store(sum, tag, pixel + lane);
  }
}

HWY_INLINE void storeValues(hn::Vec<BatchTag> samples, float scale, float* output) {
  const BatchTag tag;
  const auto values = hn::Mul(samples, hn::Set(tag, scale));
  hn::StoreU(hn::Min(hn::Max(values, hn::Zero(tag)), hn::Set(tag, 1)), tag, output);
}

HWY_INLINE void storePlanes(const float* pixels, float scale, float* red, float* green, float* blue) {
  const BatchTag tag;
  for (std::size_t index = 0; index < kBicubicBatchSize; index += hn::Lanes(tag)) {
    hn::Vec<BatchTag> first, second, third, unused;
    hn::LoadInterleaved4(tag, pixels + 4 * index, first, second, third, unused);
    storeValues(first, scale, red + index);
    storeValues(second, scale, green + index);
    storeValues(third, scale, blue + index);
  }
}

// Works in narrow strips, which touch few rows of the source however it is turned.
template <typename Sample>
void sampleStrips(const SourceRows source, const cv::Mat1f& x, const cv::Mat1f& y, ColorPlanes& color) {
  Batch batch{};
  const float scale = 1 / getFullScale(source.depth);
  for (int column = 0; column < x.cols; column += kBicubicBatchSize) {
    for (int row = 0; row < x.rows; ++row) {
      convertToFixedPoint(x[row] + column, source.area.x, source.area.br().x, batch.x);
      convertToFixedPoint(y[row] + column, source.area.y, source.area.br().y, batch.y);
      for (int index = 0; index < kBicubicBatchSize; ++index) {
        filterVertically<Sample>(source.rows, batch.x[index], batch.y[index],
                                 batch.windows + kWindowStride * index);
      }
      for (int index = 0; index < kBicubicBatchSize; ++index) {
        filterHorizontally(batch.windows + kWindowStride * index, batch.x[index], batch.pixels + 4 * index);
      }
      storePlanes(batch.pixels, scale, color[0][row] + column, color[1][row] + column,
                  color[2][row] + column);
    }
  }
}

}  // namespace

void sampleImage(const SourceRows& source, const cv::Mat1f& x, const cv::Mat1f& y, ColorPlanes& color) {
  const auto sample = source.depth == CV_8U ? sampleStrips<std::uint8_t> : sampleStrips<std::uint16_t>;
  sample(source, x, y, color);
}

}  // namespace cyclora::HWY_NAMESPACE
HWY_AFTER_NAMESPACE();

#if HWY_ONCE
namespace cyclora {

HWY_EXPORT(sampleImage);

ColorPlanes sampleBicubically(const SourceRows& source, const cv::Mat1f& x, const cv::Mat1f& y) {
  CV_Assert(x.cols % kBicubicBatchSize == 0 && x.size() == y.size());
  ColorPlanes color = {cv::Mat1f(x.size()), cv::Mat1f(x.size()), cv::Mat1f(x.size())};
  HWY_DYNAMIC_DISPATCH(sampleImage)(source, x, y, color);
  return color;
}

}  // namespace cyclora
#endif

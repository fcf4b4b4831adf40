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

using BatchTag = hn::CappedTag<float, kBicubicBatchSize>;

// 8-bit samples are filtered in 16-bit fixed point, which fits twice as many in a vector.
struct FixedPointArithmetic {
  using Sample = std::uint8_t;
  using Lane = std::int16_t;
  // Leaves room for the sign and for the filter's overshoot.
  static constexpr int kFractionBitCount = 6;
  static constexpr float kFullScale = getFullScale(CV_8U) * (1 << kFractionBitCount);

  static constexpr Lane convertWeight(float weight) {
    return static_cast<Lane>(weight * INT16_MAX + (weight < 0 ? -0.5F : 0.5F));
  }
  template <typename Tag>
  static HWY_INLINE hn::Vec<Tag> loadSamples(Tag tag, const Sample* samples) {
    return hn::ShiftLeft<kFractionBitCount>(
        hn::PromoteTo(tag, hn::LoadU(hn::Rebind<Sample, Tag>(), samples)));
  }
  template <typename Vector>
  static HWY_INLINE Vector multiplyAdd(Vector values, Vector weight, Vector sum) {
    return hn::Add(hn::MulFixedPoint15(values, weight), sum);
  }
  template <typename Vector>
  static HWY_INLINE hn::Vec<BatchTag> convertToFloat(Vector values) {
    return hn::ConvertTo(BatchTag(), hn::PromoteTo(hn::RebindToSigned<BatchTag>(), values));
  }
};

struct FloatArithmetic {
  using Sample = std::uint16_t;
  using Lane = float;
  static constexpr float kFullScale = getFullScale(CV_16U);

  static constexpr Lane convertWeight(float weight) { return weight; }
  template <typename Tag>
  static HWY_INLINE hn::Vec<Tag> loadSamples(Tag tag, const Sample* samples) {
    return hn::ConvertTo(
        tag, hn::PromoteTo(hn::RebindToSigned<Tag>(), hn::LoadU(hn::Rebind<Sample, Tag>(), samples)));
  }
  template <typename Vector>
  static HWY_INLINE Vector multiplyAdd(Vector values, Vector weight, Vector sum) {
    return hn::MulAdd(values, weight, sum);
  }
  static HWY_INLINE hn::Vec<BatchTag> convertToFloat(hn::Vec<BatchTag> values) { return values; }
};

// Each weight fills a block of 16 bytes, from which a vector is loaded faster than from one value.
template <typename Arithmetic>
alignas(16) constexpr auto kTapWeights = [] {
  using Block = std::array<typename Arithmetic::Lane, 16 / sizeof(typename Arithmetic::Lane)>;
  std::array<std::array<Block, 4>, kPhaseCount> blocks{};
  for (int phase = 0; phase < kPhaseCount; ++phase) {
    const float t = static_cast<float>(phase) / kPhaseCount;
    const float s = 1 - t;
    const float first = kKeysSlope * t * s * s;
    const float last = kKeysSlope * t * t * s;
    const std::array weights = {first, s * s * (1 + 2 * t) - last, t * t * (1 + 2 * s) - first, last};
    for (int tap = 0; tap < 4; ++tap) blocks[phase][tap].fill(Arithmetic::convertWeight(weights[tap]));
  }
  return blocks;
}();

// Each step runs over a whole batch, so that no load waits for the store before it.
template <typename Lane>
struct Batch {
  // In units of 1 / kPhaseCount pixels.
  HWY_ALIGN std::int32_t x[kBicubicBatchSize];
  HWY_ALIGN std::int32_t y[kBicubicBatchSize];
  HWY_ALIGN Lane windows[kBicubicBatchSize * kWindowStride];
  // Red, green, blue and an unused value.
  HWY_ALIGN Lane pixels[kBicubicBatchSize * 4];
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

template <typename Arithmetic, typename Lane>
HWY_INLINE void filterVertically(const void* const* rows, int x, int y, Lane* HWY_RESTRICT window) {
  using Sample = typename Arithmetic::Sample;
  const hn::CappedTag<Lane, kWindowStride> tag;
  const auto& weights = kTapWeights<Arithmetic>[y & (kPhaseCount - 1)];
  const void* const* tapRows = rows + (y >> kPhaseBitCount) - 1;
  const std::ptrdiff_t firstSample = 3 * ((x >> kPhaseBitCount) - 1);
  for (std::size_t lane = 0; lane < kWindowSampleCount; lane += hn::Lanes(tag)) {
    auto sum = hn::Zero(tag);
    for (int tap = 0; tap < 4; ++tap) {
      const Sample* samples = static_cast<const Sample*>(tapRows[tap]) + firstSample + lane;
      sum = Arithmetic::multiplyAdd(Arithmetic::loadSamples(tag, samples),
                                    hn::LoadDup128(tag, weights[tap].data()), sum);
    }
    hn::Store(sum, tag, window + lane);
  }
}

template <typename Arithmetic, typename Lane>
HWY_INLINE void filterHorizontally(const Lane* window, int x, Lane* HWY_RESTRICT pixel) {
  const hn::CappedTag<Lane, 4> tag;
  const auto& weights = kTapWeights<Arithmetic>[x & (kPhaseCount - 1)];
  for (std::size_t lane = 0; lane < 4; lane += hn::Lanes(tag)) {
    auto sum = hn::Zero(tag);
    for (int tap = 0; tap < 4; ++tap) {
      sum = Arithmetic::multiplyAdd(hn::LoadU(tag, window + 3 * tap + lane),
                                    hn::Load(tag, weights[tap].data()), sum);
    }
    hn::Store(sum, tag, pixel + lane);
  }
}

template <typename Arithmetic, typename Vector>
HWY_INLINE void storeValues(Vector samples, float* output) {
  const BatchTag tag;
  const auto values = hn::Mul(Arithmetic::convertToFloat(samples), hn::Set(tag, 1 / Arithmetic::kFullScale));
  hn::StoreU(hn::Min(hn::Max(values, hn::Zero(tag)), hn::Set(tag, 1)), tag, output);
}

template <typename Arithmetic, typename Lane>
HWY_INLINE void storePlanes(const Lane* pixels, float* red, float* green, float* blue) {
  const hn::Rebind<Lane, BatchTag> tag;
  for (std::size_t index = 0; index < kBicubicBatchSize; index += hn::Lanes(tag)) {
    hn::Vec<decltype(tag)> first, second, third, unused;
    hn::LoadInterleaved4(tag, pixels + 4 * index, first, second, third, unused);
    storeValues<Arithmetic>(first, red + index);
    storeValues<Arithmetic>(second, green + index);
    storeValues<Arithmetic>(third, blue + index);
  }
}

// Works in narrow strips, which touch few rows of the source however it is turned.
template <typename Arithmetic>
void sampleStrips(const SourceRows source, const cv::Mat1f& x, const cv::Mat1f& y, ColorPlanes& color) {
  Batch<typename Arithmetic::Lane> batch{};
  for (int column = 0; column < x.cols; column += kBicubicBatchSize) {
    for (int row = 0; row < x.rows; ++row) {
      convertToFixedPoint(x[row] + column, source.area.x, source.area.br().x, batch.x);
      convertToFixedPoint(y[row] + column, source.area.y, source.area.br().y, batch.y);
      for (int index = 0; index < kBicubicBatchSize; ++index) {
        filterVertically<Arithmetic>(source.rows, batch.x[index], batch.y[index],
                                     batch.windows + kWindowStride * index);
      }
      for (int index = 0; index < kBicubicBatchSize; ++index) {
        filterHorizontally<Arithmetic>(batch.windows + kWindowStride * index, batch.x[index],
                                       batch.pixels + 4 * index);
      }
      storePlanes<Arithmetic>(batch.pixels, color[0][row] + column, color[1][row] + column,
                              color[2][row] + column);
    }
  }
}

}  // namespace

void sampleImage(const SourceRows& source, const cv::Mat1f& x, const cv::Mat1f& y, ColorPlanes& color) {
  const auto sample =
      source.depth == CV_8U ? sampleStrips<FixedPointArithmetic> : sampleStrips<FloatArithmetic>;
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

#include "registration/patch_sampling.hpp"

#include <array>
#include <cstdint>
#include <cstring>

namespace cyclora {

// The loops before and after the gather have no branch, so that compilers vectorise them.
template <typename Pixel>
BorderedPatch::BorderedPatch(const cv::Mat_<Pixel>& image, cv::Point2f center, const cv::Matx22f& axes) {
  constexpr int kCount = Samples::SizeAtCompileTime;
  constexpr float kRadius = (kPatchSidePx + 1) / 2.0F;
  static const Samples columns =
      Eigen::Array<float, 1, kPatchSidePx + 2>::LinSpaced(-kRadius, kRadius).replicate<kPatchSidePx + 2, 1>();
  static const Samples rows = columns.transpose();
  const float maxX = image.cols - 1.001F;
  const float maxY = image.rows - 1.001F;
  const int stride = static_cast<int>(image.step1());

  Samples x = (center.x + axes(0, 0) * columns + axes(0, 1) * rows).max(0).min(maxX);
  Samples y = (center.y + axes(1, 0) * columns + axes(1, 1) * rows).max(0).min(maxY);
  std::array<int, kCount> offsets;
  for (int index = 0; index < kCount; ++index) {
    const int left = static_cast<int>(x(index));
    const int top = static_cast<int>(y(index));
    offsets[index] = top * stride + left;
    x(index) -= static_cast<float>(left);
    y(index) -= static_cast<float>(top);
  }

  std::array<Pixel, 2 * kCount> upperPairs;
  std::array<Pixel, 2 * kCount> lowerPairs;
  const Pixel* pixels = image[0];
  for (int index = 0; index < kCount; ++index) {
    std::memcpy(&upperPairs[2 * index], pixels + offsets[index], 2 * sizeof(Pixel));
    std::memcpy(&lowerPairs[2 * index], pixels + offsets[index] + stride, 2 * sizeof(Pixel));
  }

  for (int index = 0; index < kCount; ++index) {
    const float upper =
        upperPairs[2 * index] + x(index) * (upperPairs[2 * index + 1] - upperPairs[2 * index]);
    const float lower =
        lowerPairs[2 * index] + x(index) * (lowerPairs[2 * index + 1] - lowerPairs[2 * index]);
    samples_(index) = upper + y(index) * (lower - upper);
  }
}

template BorderedPatch::BorderedPatch(const cv::Mat_<std::uint8_t>&, cv::Point2f, const cv::Matx22f&);
template BorderedPatch::BorderedPatch(const cv::Mat_<float>&, cv::Point2f, const cv::Matx22f&);

}  // namespace cyclora

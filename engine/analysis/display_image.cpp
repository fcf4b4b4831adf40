#include "analysis/display_image.hpp"

#include <algorithm>
#include <array>
#include <opencv2/imgproc.hpp>

#include "core/srgb.hpp"

namespace cyclora {
namespace {

constexpr int kLinearMax = (1 << 13) - 1;
constexpr int kMatrixBitCount = 12;
// Linear Display P3 to linear sRGB. Both have the same blue primary, so red and green ignore blue.
constexpr int kRedFromGreen = -921;
constexpr int kGreenFromRed = -172;
constexpr int kBlueFromRed = -80;
constexpr int kBlueFromGreen = -322;

struct TransferTables {
  std::array<int, 256> decode;
  std::array<std::uint8_t, kLinearMax + 1> encode;
};

TransferTables buildTransferTables() {
  TransferTables tables{};
  for (int level = 0; level < 256; ++level)
    tables.decode[level] = cvRound(kLinearMax * decodeSrgb(level / 255.0));
  for (int light = 0; light <= kLinearMax; ++light) {
    tables.encode[light] = cv::saturate_cast<std::uint8_t>(255 * encodeSrgb(light / double{kLinearMax}));
  }
  return tables;
}

}  // namespace

void convertToRgb8(const cv::Mat& source, cv::Mat destination) {
  const double scale = source.depth() == CV_16U ? 1.0 / 257 : 1;
  if (source.channels() == 3) return source.convertTo(destination, CV_8U, scale);
  cv::Mat rgba = source;
  if (source.depth() == CV_16U) source.convertTo(rgba, CV_8U, scale);
  cv::Mat premultiplied;
  cv::cvtColor(rgba, premultiplied, cv::COLOR_RGBA2mRGBA);
  cv::cvtColor(premultiplied, destination, cv::COLOR_RGBA2RGB);
}

void convertRgb8ToSrgb(cv::Mat image, ColorSpace colorSpace) {
  if (colorSpace == ColorSpace::Srgb) return;
  static const TransferTables tables = buildTransferTables();
  // The rows of the matrix sum to 1, so each output is its input plus weighted differences.
  const auto encode = [](int light, int weightedDifferences) {
    return tables.encode[std::clamp(light + (weightedDifferences >> kMatrixBitCount), 0, kLinearMax)];
  };
  for (int row = 0; row < image.rows; ++row) {
    std::uint8_t* pixel = image.ptr(row);
    for (const std::uint8_t* end = image.ptr(row) + 3 * image.cols; pixel != end; pixel += 3) {
      const int red = tables.decode[pixel[0]];
      const int green = tables.decode[pixel[1]];
      const int blue = tables.decode[pixel[2]];
      pixel[0] = encode(red, kRedFromGreen * (green - red));
      pixel[1] = encode(green, kGreenFromRed * (red - green));
      pixel[2] = encode(blue, kBlueFromRed * (red - blue) + kBlueFromGreen * (green - blue));
    }
  }
}

cv::Size fitSize(cv::Size size, int maxSidePx) {
  const double scale = std::min(1.0, static_cast<double>(maxSidePx) / std::max(size.width, size.height));
  return {std::max(1, cvRound(size.width * scale)), std::max(1, cvRound(size.height * scale))};
}

cv::Mat shrinkImage(const cv::Mat& image, cv::Size size) {
  if (image.size() == size) return image;
  cv::Mat result;
  cv::resize(image, result, size, 0, 0, cv::INTER_AREA);
  return result;
}

}  // namespace cyclora

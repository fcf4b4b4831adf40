#include "io/dng/raw_developer.hpp"

#include <algorithm>
#include <utility>

#include "io/dng/demosaic.hpp"
#include "io/dng/dng_color.hpp"
#include "io/row_readers.hpp"

namespace cyclora {
namespace {

// Lens shading is evaluated at this interval of samples, and at a band's first and last row.
constexpr int kGainNodeInterval = 32;
constexpr float kMaxLinearValue = 65535;

// Returns the rows of `mosaic` that have `parity`, with even and odd columns as two channels.
cv::Mat viewSiteRows(const cv::Mat& mosaic, int parity) {
  return {mosaic.rows / 2, mosaic.cols / 2, CV_16UC2, const_cast<uchar*>(mosaic.ptr(parity)),
          2 * mosaic.step};
}

// Adds `margin` and makes the size even. Reflection keeps the Bayer pattern.
cv::Mat padMosaic(const cv::Mat& samples, int margin) {
  if (margin == 0 && samples.rows % 2 == 0 && samples.cols % 2 == 0) return samples;
  cv::Mat mosaic;
  cv::copyMakeBorder(samples, mosaic, margin, margin + samples.rows % 2, margin, margin + samples.cols % 2,
                     cv::BORDER_REFLECT_101);
  return mosaic;
}

cv::Mat reduceSamples(const cv::Mat& samples, int reduction) {
  if (reduction == 1) return samples;
  cv::Mat reducedSamples(getReducedSize(samples.size(), reduction), samples.type());
  reducePixels(samples, reduction, reducedSamples);
  return reducedSamples;
}

// Values are clipped after white balance; channels that saturate at different levels would turn pink.
template <int ChannelCount>
void normalizeRow(const std::uint16_t* samples, float blackLevel, const float* topScales,
                  const float* bottomScales, float bottomWeight, int count, float* __restrict output) {
  for (int x = 0; x < count; ++x) {
    const float scale = topScales[x] + bottomWeight * (bottomScales[x] - topScales[x]);
    output[x] = std::min((samples[ChannelCount * x] - blackLevel) * scale, 1.0f);
  }
}

}  // namespace

RawDeveloper::RawDeveloper(std::shared_ptr<const DngImage> image, const DecodeOptions& options)
    : image_(std::move(image)),
      reduction_(options.reduction),
      sampleShading_(parseLensShading(getBytes(image_->raw, TiffTag::OpcodeList2))),
      colorShading_(parseLensShading(getBytes(image_->raw, TiffTag::OpcodeList3))),
      whiteBalance_(options.rawWhiteBalance.value_or(getAsShotWhiteBalance(image_->main))),
      colorMatrix_(buildColorMatrix(image_->main, whiteBalance_, options.colorSpace)),
      toneCurve_(buildToneCurve(image_->main)) {
  whiteBalance_ /= std::min({whiteBalance_[0], whiteBalance_[1], whiteBalance_[2]});
}

int RawDeveloper::getMarginRowCount() const {
  return image_->samplesPerPixel == 1 && reduction_ == 1 ? kDemosaicMargin : 0;
}

void RawDeveloper::developBand(const cv::Mat& samples, int firstRow, cv::Mat& output) const {
  if (getMarginRowCount() > 0) return demosaicBand(samples, firstRow, output);
  binBand(samples, firstRow, output);
}

void RawDeveloper::demosaicBand(const cv::Mat& samples, int firstRow, cv::Mat& output) const {
  const cv::Mat paddedSamples = padMosaic(samples, kDemosaicMargin);
  SplitImage mosaic(paddedSamples.size());
  std::array<int, 4> pattern{};
  for (const RawChannel& channel : image_->channels) {
    const cv::Point site = channel.site;
    pattern[2 * site.y + site.x] = channel.color;
    const cv::Point origin = site + cv::Point(-kDemosaicMargin, firstRow - kDemosaicMargin);
    cv::Mat1f values = mosaic.viewSite(site);
    normalizeChannel(channel, {viewSiteRows(paddedSamples, site.y), site.x, origin, 2}, values);
  }
  const Demosaicer demosaicer(mosaic, pattern);
  cv::Mat1f colors(3, divideRoundingUp(output.cols, 2));
  for (int y = 0; y < output.rows; ++y) {
    for (int x = 0; x < 2; ++x) {
      demosaicer.interpolateColors(kDemosaicMargin + x, kDemosaicMargin + y, colors);
      encodeColors({colors[0], colors[1], colors[2]}, (output.cols + 1 - x) / 2, output.ptr<cv::Vec3w>(y) + x,
                   2);
    }
  }
}

// Averages the samples of each colour within an output pixel, which needs no interpolation.
void RawDeveloper::binBand(const cv::Mat& samples, int firstRow, cv::Mat& output) const {
  const bool isMosaic = image_->samplesPerPixel == 1;
  // `reducedSamples` may be views of this matrix.
  const cv::Mat mosaic = isMosaic ? padMosaic(samples, 0) : cv::Mat();
  std::vector<cv::Mat> reducedSamples;
  if (isMosaic) {
    for (const int parity : {0, 1}) {
      reducedSamples.push_back(reduceSamples(viewSiteRows(mosaic, parity), reduction_ / 2));
    }
  } else {
    reducedSamples.push_back(reduceSamples(samples, reduction_));
  }

  const cv::Point2d origin((reduction_ - 1) / 2.0, firstRow + (reduction_ - 1) / 2.0);
  std::array<cv::Mat1f, 3> colors;
  for (const RawChannel& channel : image_->channels) {
    cv::Mat1f values(output.size());
    const int channelIndex = isMosaic ? channel.site.x : channel.color;
    normalizeChannel(channel, {reducedSamples[channel.site.y], channelIndex, origin, reduction_}, values);
    cv::Mat1f& color = colors[channel.color];
    if (!color.empty()) cv::addWeighted(color, 0.5, values, 0.5, 0, values);
    color = values;
  }
  for (int y = 0; y < output.rows; ++y) {
    encodeColors({colors[0][y], colors[1][y], colors[2][y]}, output.cols, output.ptr<cv::Vec3w>(y), 1);
  }
}

void RawDeveloper::normalizeChannel(const RawChannel& channel, const ChannelSamples& samples,
                                    cv::Mat1f& output) const {
  const int lastRow = std::max(output.rows - 1, 1);
  const cv::Point2d bottomOrigin = samples.origin + cv::Point2d(0, lastRow * samples.pitch);
  const std::vector<float> topScales = buildScaleRow(channel, samples.origin, samples.pitch, output.cols);
  const std::vector<float> bottomScales = buildScaleRow(channel, bottomOrigin, samples.pitch, output.cols);
  const auto normalize = samples.interleavedSamples.channels() == 2 ? normalizeRow<2> : normalizeRow<3>;
  for (int y = 0; y < output.rows; ++y) {
    normalize(samples.interleavedSamples.ptr<std::uint16_t>(y) + samples.channelIndex, channel.blackLevel,
              topScales.data(), bottomScales.data(), static_cast<float>(y) / lastRow, output.cols, output[y]);
  }
}

// Returns the product of the level range, white balance and lens shading for at least `count` samples.
std::vector<float> RawDeveloper::buildScaleRow(const RawChannel& channel, cv::Point2d origin, int pitch,
                                               int count) const {
  const cv::Point cropOffset = image_->crop.tl() - image_->activeArea.tl();
  const cv::Size activeSize = image_->activeArea.size();
  const cv::Point site = channel.site + cropOffset;
  const int plane = image_->samplesPerPixel == 1 ? 0 : channel.color;
  const auto baseScale =
      static_cast<float>(whiteBalance_[channel.color] / (channel.whiteLevel - channel.blackLevel));
  const auto evaluateScale = [&](int index) {
    const cv::Point2d position = origin + cv::Point2d(cropOffset.x + index * pitch, cropOffset.y);
    return baseScale * evaluateGain(sampleShading_, activeSize, position, site, plane) *
           evaluateGain(colorShading_, activeSize, position, site, channel.color);
  };
  std::vector<float> scales(count + kGainNodeInterval);
  float leftScale = evaluateScale(0);
  for (int left = 0; left < count; left += kGainNodeInterval) {
    const int interval = std::min(kGainNodeInterval, count - left);
    const float rightScale = evaluateScale(left + interval);
    const float slope = (rightScale - leftScale) / interval;
    for (int offset = 0; offset < kGainNodeInterval; ++offset) {
      scales[left + offset] = leftScale + slope * offset;
    }
    leftScale = rightScale;
  }
  return scales;
}

// Writes `count` pixels, `pitch` apart.
void RawDeveloper::encodeColors(std::array<const float*, 3> colors, int count, cv::Vec3w* output,
                                int pitch) const {
  constexpr int kChunkSize = 256;
  const cv::Matx33f matrix = colorMatrix_ * kMaxLinearValue;
  const std::uint16_t* toneCurve = toneCurve_.data();
  // The matrix loop vectorises only apart from the table lookups.
  std::array<std::array<int, kChunkSize>, 3> linearValues;
  for (int start = 0; start < count; start += kChunkSize) {
    const int chunkSize = std::min(kChunkSize, count - start);
    for (int color = 0; color < 3; ++color) {
      for (int x = 0; x < chunkSize; ++x) {
        const float value = matrix(color, 0) * colors[0][start + x] +
                            matrix(color, 1) * colors[1][start + x] + matrix(color, 2) * colors[2][start + x];
        linearValues[color][x] = static_cast<int>(std::min(std::max(0.0f, value + 0.5f), kMaxLinearValue));
      }
    }
    for (int x = 0; x < chunkSize; ++x) {
      for (int color = 0; color < 3; ++color) {
        output[(start + x) * pitch][color] = toneCurve[linearValues[color][x]];
      }
    }
  }
}

}  // namespace cyclora

#include "analysis/image_downscaling.hpp"

#include <algorithm>
#include <opencv2/imgproc.hpp>

#include "analysis/display_image.hpp"
#include "core/error.hpp"
#include "core/parallel.hpp"
#include "io/image_reader.hpp"
#include "io/image_writer.hpp"
#include "io/overlapping_band_reader.hpp"

namespace cyclora {
namespace {

constexpr int kQuality = 95;
constexpr int kSourceBandRowCount = 256;
constexpr int kStripRowCount = 16;

struct SourceBand {
  cv::Mat pixels;
  int top = 0;
};

// Returns the mean of the image between the fractional rows `top` and `bottom`, in 8-bit levels.
cv::Mat averageRows(const SourceBand& source, double top, double bottom) {
  const double scale = (source.pixels.depth() == CV_16U ? 1.0 / 257 : 1) / (bottom - top);
  cv::Mat sum = cv::Mat::zeros(1, source.pixels.cols, CV_32FC3);
  cv::Mat weightedRow;
  for (int row = cvFloor(top); row < std::min(cvCeil(bottom), source.top + source.pixels.rows); ++row) {
    const double weight = std::min(bottom, row + 1.0) - std::max<double>(top, row);
    source.pixels.row(row - source.top).convertTo(weightedRow, CV_32F, weight * scale);
    sum += weightedRow;
  }
  return sum;
}

// Fills `band`, which starts at the output row `bandTop`.
void resampleBand(const SourceBand& source, double rowsPerOutputRow, int bandTop, const cv::Mat& band,
                  const JobContext& context) {
  runInParallel(context, divideRoundingUp(band.rows, kStripRowCount), [&](int stripIndex) {
    const cv::Range rows(stripIndex * kStripRowCount, std::min(band.rows, (stripIndex + 1) * kStripRowCount));
    std::vector<cv::Mat> averagedRows;
    for (int row = bandTop + rows.start; row < bandTop + rows.end; ++row) {
      averagedRows.push_back(averageRows(source, row * rowsPerOutputRow, (row + 1) * rowsPerOutputRow));
    }
    cv::Mat strip;
    cv::vconcat(averagedRows, strip);
    shrinkImage(strip, {band.cols, rows.size()}).convertTo(band.rowRange(rows), CV_8U);
  });
}

}  // namespace

cv::Size downscaleImage(const std::filesystem::path& path, const std::filesystem::path& outputPath,
                        int longEdgePx, const JobContext& context) {
  if (longEdgePx < 1) throw EngineError(ErrorCode::InvalidRequest, "longEdgePx must be positive");
  const ImageInfo info = readImageInfo(path, context);
  const cv::Size size = fitSize(info.storedSize, longEdgePx);
  const auto reader = openRowReader(path, {.colorSpace = info.colorSpace}, context);
  const auto writer = createImageWriter(outputPath,
                                        {.quality = kQuality,
                                         .size = size,
                                         .colorSpace = info.colorSpace,
                                         .exif = info.exif,
                                         .orientation = info.orientation},
                                        context);

  const double rowsPerOutputRow = static_cast<double>(info.storedSize.height) / size.height;
  const int bandRowCount = cvCeil(kSourceBandRowCount / rowsPerOutputRow);
  OverlappingBandReader sourceBands(*reader);
  for (int top = 0; top < size.height; top += bandRowCount) {
    const int bottom = std::min(size.height, top + bandRowCount);
    const cv::Range sourceRows(cvFloor(top * rowsPerOutputRow),
                               std::min(info.storedSize.height, cvCeil(bottom * rowsPerOutputRow)));
    const cv::Mat band(bottom - top, size.width, CV_8UC3);
    resampleBand({sourceBands.readBand(sourceRows), sourceRows.start}, rowsPerOutputRow, top, band, context);
    writer->writeRows(band);
    context.reportProgress(static_cast<double>(bottom) / size.height);
  }
  writer->finish();
  return fitSize(getUprightSize(info), longEdgePx);
}

}  // namespace cyclora

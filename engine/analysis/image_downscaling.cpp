#include "analysis/image_downscaling.hpp"

#include <algorithm>
#include <opencv2/imgproc.hpp>

#include "analysis/display_image.hpp"
#include "core/error.hpp"
#include "core/parallel.hpp"
#include "io/image_reader.hpp"
#include "io/image_writer.hpp"

namespace cyclora {
namespace {

constexpr int kQuality = 95;
constexpr int kSourceBandRowCount = 256;
constexpr int kStripRowCount = 16;

// Holds a band of a reader's rows that moves down the image.
class RowWindow {
 public:
  explicit RowWindow(RowReader& reader) : reader_(reader) {}

  // The new band may overlap the old one, but leaves no gap after it.
  void moveTo(int top, int bottom) {
    cv::Mat rows(bottom - top, reader_.getSize().width, reader_.getType());
    const int keptRowCount = top_ + rows_.rows - top;
    if (keptRowCount > 0) rows_.rowRange(top - top_, rows_.rows).copyTo(rows.rowRange(0, keptRowCount));
    cv::Mat newRows = rows.rowRange(keptRowCount, rows.rows);
    if (!newRows.empty()) reader_.readRows(newRows);
    rows_ = rows;
    top_ = top;
  }

  // Returns the mean of the image between the fractional rows `top` and `bottom`, in 8-bit levels.
  cv::Mat averageRows(double top, double bottom) const {
    const double scale = (rows_.depth() == CV_16U ? 1.0 / 257 : 1) / (bottom - top);
    cv::Mat sum = cv::Mat::zeros(1, rows_.cols, CV_32FC3);
    cv::Mat weightedRow;
    for (int row = cvFloor(top); row < std::min(cvCeil(bottom), top_ + rows_.rows); ++row) {
      const double weight = std::min(bottom, row + 1.0) - std::max<double>(top, row);
      rows_.row(row - top_).convertTo(weightedRow, CV_32F, weight * scale);
      sum += weightedRow;
    }
    return sum;
  }

 private:
  RowReader& reader_;
  cv::Mat rows_;
  int top_ = 0;
};

// Fills `band`, which starts at the output row `bandTop`.
void resampleBand(const RowWindow& window, double rowsPerOutputRow, int bandTop, const cv::Mat& band,
                  const JobContext& context) {
  runInParallel(context, divideRoundingUp(band.rows, kStripRowCount), [&](int stripIndex) {
    const cv::Range rows(stripIndex * kStripRowCount, std::min(band.rows, (stripIndex + 1) * kStripRowCount));
    std::vector<cv::Mat> averagedRows;
    for (int row = bandTop + rows.start; row < bandTop + rows.end; ++row) {
      averagedRows.push_back(window.averageRows(row * rowsPerOutputRow, (row + 1) * rowsPerOutputRow));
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
  RowWindow window(*reader);
  for (int top = 0; top < size.height; top += bandRowCount) {
    const int bottom = std::min(size.height, top + bandRowCount);
    window.moveTo(cvFloor(top * rowsPerOutputRow),
                  std::min(info.storedSize.height, cvCeil(bottom * rowsPerOutputRow)));
    const cv::Mat band(bottom - top, size.width, CV_8UC3);
    resampleBand(window, rowsPerOutputRow, top, band, context);
    writer->writeRows(band);
    context.reportProgress(static_cast<double>(bottom) / size.height);
  }
  writer->finish();
  return fitSize(getUprightSize(info), longEdgePx);
}

}  // namespace cyclora

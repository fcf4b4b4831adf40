#include "io/overlapping_band_reader.hpp"

namespace cyclora {

cv::Mat OverlappingBandReader::readBand(cv::Range rows) {
  const cv::Mat band(rows.size(), reader_.getSize().width, reader_.getType());
  const int keptRowCount = readRowCount_ - rows.start;
  if (keptRowCount > 0) {
    band_.rowRange(band_.rows - keptRowCount, band_.rows).copyTo(band.rowRange(0, keptRowCount));
  }
  band_ = band;
  if (keptRowCount < band.rows) {
    cv::Mat newRows = band.rowRange(keptRowCount, band.rows);
    reader_.readRows(newRows);
  }
  readRowCount_ = rows.end;
  return band;
}

}  // namespace cyclora

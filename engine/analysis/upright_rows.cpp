#include "analysis/upright_rows.hpp"

#include <algorithm>
#include <cerrno>
#include <fstream>
#include <functional>
#include <future>
#include <opencv2/imgproc.hpp>
#include <vector>

#include "core/error.hpp"

namespace cyclora {
namespace {

constexpr int kBandRowCount = 256;

using BandConsumer = std::function<void(const cv::Mat& band, int top)>;

// Decodes the next band on another thread while `consumeBand` runs.
void forEachBand(RowReader& reader, const JobContext& context, const BandConsumer& consumeBand) {
  const cv::Size size = reader.getSize();
  const auto startReading = [&](int top, const cv::Mat& buffer) {
    return std::async(
        std::launch::async,
        [&reader, band = buffer.rowRange(0, std::min(buffer.rows, size.height - top))]() mutable {
          reader.readRows(band);
          return band;
        });
  };
  cv::Mat readBuffer(std::min(kBandRowCount, size.height), size.width, reader.getType());
  cv::Mat spareBuffer(readBuffer.size(), readBuffer.type());
  std::future<cv::Mat> nextBand = startReading(0, readBuffer);
  for (int top = 0; top < size.height; top += kBandRowCount) {
    const cv::Mat band = nextBand.get();
    context.checkInterruption();
    std::swap(readBuffer, spareBuffer);
    if (top + band.rows < size.height) nextBand = startReading(top + band.rows, readBuffer);
    consumeBand(band, top);
    context.reportProgress(static_cast<double>(top + band.rows) / size.height);
  }
}

// An image on disk, written as rectangles in any order and read as bands.
class SpilledImage {
 public:
  SpilledImage(const std::filesystem::path& path, int type)
      : file_(path, std::ios::binary | std::ios::in | std::ios::out | std::ios::trunc), type_(type) {}

  void writePiece(const cv::Mat& pixels, cv::Point topLeft) {
    pieces_.push_back({cv::Rect(topLeft, pixels.size()), file_.tellp()});
    for (int row = 0; row < pixels.rows; ++row)
      file_.write(pixels.ptr<char>(row), getRowByteCount(pixels.cols));
    file_.flush();
    checkFile();
  }

  cv::Mat readBand(const cv::Rect& area) {
    cv::Mat band(area.size(), type_);
    for (const Piece& piece : pieces_) {
      const cv::Rect overlap = piece.area & area;
      if (overlap.empty()) continue;
      const cv::Mat pixels(overlap.size(), type_);
      file_.seekg(piece.fileOffset + (overlap.y - piece.area.y) * getRowByteCount(pixels.cols));
      file_.read(reinterpret_cast<char*>(pixels.data), pixels.rows * getRowByteCount(pixels.cols));
      checkFile();
      pixels.copyTo(band(overlap - area.tl()));
    }
    return band;
  }

 private:
  struct Piece {
    cv::Rect area;
    std::streamoff fileOffset;
  };

  std::streamsize getRowByteCount(int width) const { return std::streamsize{width} * CV_ELEM_SIZE(type_); }

  void checkFile() const {
    if (file_) return;
    throw EngineError(errno == ENOSPC ? ErrorCode::NotEnoughStorage : ErrorCode::WriteFailed,
                      "Cannot use the temporary file of a rotated image");
  }

  std::fstream file_;
  int type_;
  std::vector<Piece> pieces_;
};

cv::Rect findUprightArea(const cv::Rect& storedArea, cv::Size storedSize, int orientation) {
  cv::Matx23d toUpright;
  cv::invertAffineTransform(getUprightToStoredTransform(storedSize, orientation), toUpright);
  const cv::Point first = cv::Point2d(toUpright * cv::Vec3d(storedArea.x, storedArea.y, 1));
  const cv::Point last = cv::Point2d(toUpright * cv::Vec3d(storedArea.br().x - 1, storedArea.br().y - 1, 1));
  return cv::Rect(first, last) + cv::Size(1, 1);
}

}  // namespace

void streamUprightRows(RowReader& reader, int orientation, RowSink& sink,
                       const std::filesystem::path& spillDirectory, const JobContext& context) {
  if (orientation == 1) {
    return forEachBand(reader, context, [&](const cv::Mat& band, int /*top*/) { sink.writeRows(band); });
  }
  const cv::Size storedSize = reader.getSize();
  SpilledImage image(spillDirectory / "upright.raw", reader.getType());
  forEachBand(reader, context.createSubtask(Stage::Reading, 0, 0.5), [&](const cv::Mat& band, int top) {
    image.writePiece(applyOrientation(band, orientation),
                     findUprightArea({{0, top}, band.size()}, storedSize, orientation).tl());
  });

  const JobContext savingContext = context.createSubtask(Stage::Saving, 0.5, 1);
  const cv::Size size = findUprightArea({{}, storedSize}, storedSize, orientation).size();
  for (int top = 0; top < size.height; top += kBandRowCount) {
    context.checkInterruption();
    sink.writeRows(image.readBand({0, top, size.width, std::min(kBandRowCount, size.height - top)}));
    savingContext.reportProgress(static_cast<double>(top) / size.height);
  }
}

}  // namespace cyclora

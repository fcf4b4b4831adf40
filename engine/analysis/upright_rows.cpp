#include "analysis/upright_rows.hpp"

#include <algorithm>
#include <bit>
#include <functional>
#include <future>
#include <vector>

#include "io/partial_file.hpp"

namespace cyclora {
namespace {

constexpr int kMaxBandRowCount = 256;
constexpr int kMaxBandByteCount = 32 << 20;

int chooseBandRowCount(cv::Size size, int type) {
  const unsigned rowCount = kMaxBandByteCount / (size.width * CV_ELEM_SIZE(type));
  // A power of two is a whole number of the decoder's blocks, which are then not copied.
  return std::min({static_cast<int>(std::bit_floor(rowCount)), kMaxBandRowCount, size.height});
}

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
  cv::Mat readBuffer(chooseBandRowCount(size, reader.getType()), size.width, reader.getType());
  cv::Mat spareBuffer(readBuffer.size(), readBuffer.type());
  std::future<cv::Mat> nextBand = startReading(0, readBuffer);
  for (int top = 0; top < size.height; top += readBuffer.rows) {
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
  SpilledImage(const std::filesystem::path& path, int type) : file_(path), type_(type) {}

  // `pixels` is continuous.
  void writePiece(const cv::Mat& pixels, cv::Point topLeft) {
    pieces_.push_back({cv::Rect(topLeft, pixels.size()), fileByteCount_});
    file_.writeBytes(fileByteCount_, viewPixelBytes(pixels));
    fileByteCount_ += viewPixelBytes(pixels).size();
  }

  cv::Mat readBand(const cv::Rect& area) {
    cv::Mat band(area.size(), type_);
    for (const Piece& piece : pieces_) {
      const cv::Rect overlap = piece.area & area;
      if (overlap.empty()) continue;
      const cv::Mat pixels(overlap.size(), type_);
      file_.readInto(piece.fileOffset + (overlap.y - piece.area.y) * pixels.step[0], viewPixelBytes(pixels));
      pixels.copyTo(band(overlap - area.tl()));
    }
    return band;
  }

 private:
  struct Piece {
    cv::Rect area;
    std::uint64_t fileOffset;
  };

  PartialFile file_;
  std::uint64_t fileByteCount_ = 0;
  int type_;
  std::vector<Piece> pieces_;
};

}  // namespace

void streamUprightRows(RowReader& reader, int orientation, RowSink& sink,
                       const std::filesystem::path& spillPath, const JobContext& context) {
  if (orientation == 1) {
    return forEachBand(reader, context, [&](const cv::Mat& band, int /*top*/) { sink.writeRows(band); });
  }
  const cv::Size storedSize = reader.getSize();
  SpilledImage image(spillPath, reader.getType());
  forEachBand(reader, context.createSubtask(Stage::Reading, 0, 0.5), [&](const cv::Mat& band, int top) {
    image.writePiece(applyOrientation(band, orientation),
                     findUprightArea({{0, top}, band.size()}, storedSize, orientation).tl());
  });

  const JobContext savingContext = context.createSubtask(Stage::Saving, 0.5, 1);
  const cv::Size size = findUprightArea({{}, storedSize}, storedSize, orientation).size();
  const int bandRowCount = chooseBandRowCount(size, reader.getType());
  for (int top = 0; top < size.height; top += bandRowCount) {
    context.checkInterruption();
    sink.writeRows(image.readBand({0, top, size.width, std::min(bandRowCount, size.height - top)}));
    savingContext.reportProgress(static_cast<double>(top) / size.height);
  }
}

}  // namespace cyclora

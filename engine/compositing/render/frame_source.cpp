#include "compositing/render/frame_source.hpp"

#include <algorithm>
#include <cstring>

#include "compositing/model/stack_grid.hpp"
#include "core/error.hpp"
#include "io/row_readers.hpp"
#include "registration/proxy.hpp"

namespace cyclora {
namespace {

constexpr int kMaxReduction = 8;
// Bicubic sampling does not visibly alias at up to this many source pixels an output pixel.
constexpr double kMaxDirectScale = 1.2;
// A source may be this much coarser than the output, so that rounding does not force the next finer one.
constexpr double kScaleTolerance = 1.03;
constexpr int kMaxSupersampling = 4;
constexpr int kBandRowCount = 32;
constexpr int kRowPadding = kBicubicRadius + 1;

int chooseSupersampling(double sourceScale) {
  return sourceScale <= kMaxDirectScale ? 1 : std::min(cvCeil(sourceScale), kMaxSupersampling);
}

FrameSource openProxy(Proxy proxy, double frameScale, const JobContext& context) {
  const int longSidePx = std::max(proxy.image.cols, proxy.image.rows);
  if (frameScale > 2 * proxy.grid.reduction) {
    proxy = shrinkProxy(proxy, cvCeil(2 * longSidePx * proxy.grid.reduction / frameScale));
  }
  const double scale = 1 / proxy.grid.reduction;
  const cv::Point2d origin = proxy.grid.convertToProxy({0, 0});
  return {createMemoryReader(proxy.image, context), cv::Matx23d(scale, 0, origin.x, 0, scale, origin.y),
          chooseSupersampling(frameScale * scale)};
}

FrameSource openFile(const AlignedFrame& frame, DecodeOptions options, double frameScale,
                     const JobContext& context) {
  options.reduction = 1;
  while (options.reduction < kMaxReduction && 2 * options.reduction <= frameScale * kScaleTolerance) {
    options.reduction *= 2;
  }
  const cv::Size storedSize =
      getUprightSize({.storedSize = frame.camera.size, .orientation = frame.orientation});
  std::unique_ptr<RowReader> reader = openRowReader(frame.path, options, context);
  if (reader->getSize() != getReducedSize(storedSize, options.reduction)) {
    throw EngineError(ErrorCode::DamagedFile, "size has changed since the alignment: " + frame.path.string());
  }
  const double scale = 1.0 / options.reduction;
  const double offset = (scale - 1) / 2;
  const cv::Matx23d frameToSource = getUprightToStoredTransform(storedSize, frame.orientation) * scale +
                                    cv::Matx23d(0, 0, offset, 0, 0, offset);
  return {std::move(reader), frameToSource, chooseSupersampling(frameScale * scale)};
}

}  // namespace

double measureFrameScale(const Alignment& alignment, const FrameCamera& camera, const OutputLayout& layout) {
  const auto locatePixel = [&](cv::Point2d offset) {
    return locateInScene(unprojectPixel(camera, getFrameCenter(camera.size) + offset), alignment.motionModel);
  };
  return 1 / (cv::norm(locatePixel({0.5, 0}) - locatePixel({-0.5, 0})) * layout.getPixelsPerUnit());
}

FrameSource openFrameSource(const Alignment& alignment, const AlignedFrame& frame, const OutputLayout& layout,
                            SourceChoice choice, const JobContext& context) {
  const double frameScale = measureFrameScale(alignment, frame.camera, layout);
  if (choice == SourceChoice::ProxyOnly || frameScale > kMaxDirectScale) {
    Proxy proxy = loadProxy(frame.proxyPath);
    if (choice == SourceChoice::ProxyOnly || proxy.grid.reduction <= frameScale * kScaleTolerance) {
      return openProxy(std::move(proxy), frameScale, context);
    }
  }
  return openFile(frame, alignment.decodeOptions, frameScale, context);
}

RowWindow::RowWindow(RowReader& reader, int rowCapacity) : reader_(reader) {
  const cv::Size size = reader.getSize();
  // Reading whole bands overshoots by up to one.
  const int bandCount = std::min(divideRoundingUp(rowCapacity + 2 * kRowPadding, kBandRowCount) + 1,
                                 divideRoundingUp(size.height, kBandRowCount));
  buffer_.create(bandCount * kBandRowCount, size.width + 2 * kBicubicColumnPadding, reader.getType());
  for (int row = -kRowPadding; row < size.height + kRowPadding; ++row) {
    rowPointers_.push_back(
        buffer_.ptr(std::clamp(row, 0, size.height - 1) % buffer_.rows, kBicubicColumnPadding));
  }
}

SourceRows RowWindow::getRows(float top, float bottom, const JobContext& context) {
  const cv::Size size = reader_.getSize();
  const cv::Point2f first(-0.5F, -0.5F);
  const cv::Point2f last = first + cv::Point2f(size);
  const cv::Rect2f area(cv::Point2f(first.x, std::clamp(top, first.y, last.y)),
                        cv::Point2f(last.x, std::clamp(bottom, first.y, last.y)));
  while (readRowCount_ < std::min(cvCeil(area.br().y) + kRowPadding, size.height)) {
    context.checkInterruption();
    readBand();
  }
  return {buffer_.depth(), &rowPointers_[kRowPadding], area};
}

void RowWindow::readBand() {
  const cv::Size size = reader_.getSize();
  cv::Mat band = buffer_(cv::Rect(kBicubicColumnPadding, readRowCount_ % buffer_.rows, size.width,
                                  std::min(kBandRowCount, size.height - readRowCount_)));
  reader_.readRows(band);
  readRowCount_ += band.rows;
  const std::size_t pixelBytes = band.elemSize();
  for (int row = 0; row < band.rows; ++row) {
    uchar* first = band.ptr(row);
    uchar* last = band.ptr(row, size.width - 1);
    for (std::size_t distance = 1; distance <= kBicubicColumnPadding; ++distance) {
      std::memcpy(first - distance * pixelBytes, first, pixelBytes);
      std::memcpy(last + distance * pixelBytes, last, pixelBytes);
    }
  }
}

}  // namespace cyclora

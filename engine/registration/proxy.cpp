#include "registration/proxy.hpp"

#include <algorithm>
#include <cmath>
#include <cstdint>
#include <opencv2/imgproc.hpp>

#include "core/error.hpp"
#include "io/byte_source.hpp"
#include "io/output_file.hpp"

namespace cyclora {
namespace {

constexpr int kMaxColorSidePx = 1024;
constexpr int kMaxGraySidePx = 2048;
// Bands stay in the cache from the decoder to the proxies.
constexpr int kBandRowCount = 32;

struct ProxyHeader {
  ProxyGrid grid;
  std::int32_t width = 0;
  std::int32_t height = 0;
  std::int64_t type = 0;
};

bool isValidHeader(const ProxyHeader& header, std::uint64_t pixelByteCount) {
  if (header.width <= 0 || header.height <= 0 || (header.type != CV_8UC3 && header.type != CV_16UC3))
    return false;
  const auto rowByteCount = static_cast<std::uint64_t>(header.width) * CV_ELEM_SIZE(header.type);
  return pixelByteCount % rowByteCount == 0 &&
         pixelByteCount / rowByteCount == static_cast<std::uint64_t>(header.height) &&
         header.grid.reduction >= 1 &&
         std::isfinite(header.grid.reduction + header.grid.origin.x + header.grid.origin.y);
}

// Collects the rows of a stored image upright, halved until the longer side is at most `maxSidePx`.
class ProxyBuilder {
 public:
  ProxyBuilder(const ImageInfo& info, int decodeReduction, int maxSidePx, int type)
      : orientation_(info.orientation),
        // The last row and column can cover partial squares, which an orientation would move to the origin.
        storedSize_(std::max(1, info.storedSize.width / decodeReduction),
                    std::max(1, info.storedSize.height / decodeReduction)) {
    while (std::max(storedSize_.width, storedSize_.height) > maxSidePx &&
           std::min(storedSize_.width, storedSize_.height) >= 2) {
      storedSize_ /= 2;
      factor_ *= 2;
    }
    proxy_ = {cv::Mat(findUprightArea({{}, storedSize_}, storedSize_, orientation_).size(), type),
              buildGrid(info, decodeReduction * factor_)};
  }

  // The decoded pixels along the side of a proxy pixel.
  int getFactor() const { return factor_; }
  const Proxy& getProxy() const { return proxy_; }

  // `firstRow` is a multiple of getFactor().
  void addRows(int firstRow, const cv::Mat& rows) {
    const cv::Rect area =
        cv::Rect(0, firstRow / factor_, storedSize_.width, rows.rows / factor_) & cv::Rect({}, storedSize_);
    if (area.empty()) return;
    cv::resize(rows(cv::Rect({}, area.size() * factor_)), reducedRows_, area.size(), 0, 0, cv::INTER_AREA);
    applyOrientation(reducedRows_, orientation_)
        .copyTo(proxy_.image(findUprightArea(area, storedSize_, orientation_)));
  }

 private:
  ProxyGrid buildGrid(const ImageInfo& info, int reduction) const {
    const cv::Vec2d storedProxyPixel =
        getUprightToStoredTransform(storedSize_, orientation_) * cv::Vec3d(0, 0, 1);
    const cv::Vec2d storedPixel = storedProxyPixel * reduction + cv::Vec2d::all((reduction - 1) / 2.0);
    const cv::Vec2d origin = getStoredToUprightTransform(info.storedSize, orientation_) *
                             cv::Vec3d(storedPixel[0], storedPixel[1], 1);
    return {static_cast<double>(reduction), cv::Point2d(origin)};
  }

  int orientation_;
  cv::Size storedSize_;
  int factor_ = 1;
  cv::Mat reducedRows_;
  Proxy proxy_;
};

}  // namespace

FrameProxies decodeProxies(const std::filesystem::path& path, const ImageInfo& info,
                           const DecodeOptions& options, const JobContext& context) {
  const std::unique_ptr<RowReader> reader = openRowReader(path, options, context);
  const auto [width, height] = reader->getSize();
  ProxyBuilder color(info, options.reduction, kMaxColorSidePx, reader->getType());
  ProxyBuilder gray(info, options.reduction, kMaxGraySidePx, CV_8UC1);
  cv::Mat buffer(std::max(kBandRowCount, color.getFactor()), width, reader->getType());
  cv::Mat grayBand;
  for (int top = 0; top < height; top += buffer.rows) {
    cv::Mat band = buffer.rowRange(0, std::min(buffer.rows, height - top));
    reader->readRows(band);
    color.addRows(top, band);
    cv::cvtColor(band, grayBand, cv::COLOR_RGB2GRAY);
    if (grayBand.depth() == CV_16U) grayBand.convertTo(grayBand, CV_8U, 1.0 / 257);
    gray.addRows(top, grayBand);
  }
  return {color.getProxy(), gray.getProxy()};
}

Proxy shrinkProxy(Proxy proxy, int maxSidePx) {
  while (std::max(proxy.image.cols, proxy.image.rows) > maxSidePx &&
         std::min(proxy.image.cols, proxy.image.rows) >= 2) {
    const cv::Size halfSize = proxy.image.size() / 2;
    cv::Mat halfImage;
    cv::resize(proxy.image(cv::Rect({}, halfSize * 2)), halfImage, halfSize, 0, 0, cv::INTER_AREA);
    proxy = {halfImage, {2 * proxy.grid.reduction, proxy.grid.convertToFrame({0.5, 0.5})}};
  }
  return proxy;
}

Proxy scaleProxy(const Proxy& proxy, double scale) {
  cv::Mat image;
  cv::resize(proxy.image, image, {}, scale, scale, cv::INTER_LINEAR);
  const double originPx = (1 / scale - 1) / 2;
  return {image, {proxy.grid.reduction / scale, proxy.grid.convertToFrame({originPx, originPx})}};
}

void saveProxy(const std::filesystem::path& path, const Proxy& proxy) {
  const cv::Mat image = proxy.image.isContinuous() ? proxy.image : proxy.image.clone();
  const ProxyHeader header{proxy.grid, image.cols, image.rows, image.type()};
  OutputFile file(path, Durability::Cached);
  file.appendBytes({reinterpret_cast<const std::uint8_t*>(&header), sizeof(header)});
  file.appendBytes(viewPixelBytes(image));
  file.commit();
}

Proxy loadProxy(const std::filesystem::path& path) {
  const InputFile file(path);
  ProxyHeader header;
  file.readInto(0, {reinterpret_cast<std::uint8_t*>(&header), sizeof(header)});
  if (!isValidHeader(header, file.getSize() - sizeof(header)))
    throw EngineError(ErrorCode::DamagedFile, "proxy header does not describe the file: " + path.string());
  const cv::Mat image(header.height, header.width, static_cast<int>(header.type));
  file.readInto(sizeof(header), viewPixelBytes(image));
  return {image, header.grid};
}

}  // namespace cyclora

#include "registration/proxy.hpp"

#include <algorithm>
#include <cmath>
#include <cstdint>
#include <fstream>
#include <opencv2/imgproc.hpp>

#include "core/error.hpp"
#include "io/output_file.hpp"

namespace cyclora {
namespace {

struct ProxyHeader {
  ProxyGrid grid;
  std::int32_t width = 0;
  std::int32_t height = 0;
  std::int64_t type = 0;
};

std::streamsize countBytes(const cv::Mat& image) {
  return static_cast<std::streamsize>(image.total() * image.elemSize());
}

}  // namespace

Proxy decodeProxy(const std::filesystem::path& path, const ImageInfo& info, const DecodeOptions& options,
                  const JobContext& context) {
  const int reduction = options.reduction;
  // The last row and column can cover partial squares, which an orientation would move to the origin.
  const cv::Size wholeSize(std::max(1, info.storedSize.width / reduction),
                           std::max(1, info.storedSize.height / reduction));
  const cv::Mat storedImage = readStoredImage(path, options, context)(cv::Rect({}, wholeSize));

  const cv::Vec2d storedProxyPixel =
      getUprightToStoredTransform(wholeSize, info.orientation) * cv::Vec3d(0, 0, 1);
  const cv::Vec2d storedPixel = storedProxyPixel * reduction + cv::Vec2d::all((reduction - 1) / 2.0);
  cv::Matx23d storedToUpright;
  cv::invertAffineTransform(getUprightToStoredTransform(info.storedSize, info.orientation), storedToUpright);
  const cv::Vec2d origin = storedToUpright * cv::Vec3d(storedPixel[0], storedPixel[1], 1);
  return {applyOrientation(storedImage, info.orientation),
          {static_cast<double>(reduction), cv::Point2d(origin)}};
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

Proxy resampleProxy(Proxy proxy, double pixelCount) {
  const double scale = std::sqrt(pixelCount / static_cast<double>(proxy.image.total()));
  if (scale >= 1 || scale * std::min(proxy.image.cols, proxy.image.rows) < 1) return proxy;
  cv::Mat image;
  cv::resize(proxy.image, image, {}, scale, scale, cv::INTER_AREA);
  const double originPx = (1 / scale - 1) / 2;
  return {image, {proxy.grid.reduction / scale, proxy.grid.convertToFrame({originPx, originPx})}};
}

void saveProxy(const std::filesystem::path& path, const Proxy& proxy) {
  const cv::Mat image = proxy.image.isContinuous() ? proxy.image : proxy.image.clone();
  const ProxyHeader header{proxy.grid, image.cols, image.rows, image.type()};
  OutputFile file(path, Durability::Cached);
  file.appendBytes({reinterpret_cast<const std::uint8_t*>(&header), sizeof(header)});
  file.appendBytes({image.data, static_cast<std::size_t>(countBytes(image))});
  file.commit();
}

Proxy loadProxy(const std::filesystem::path& path) {
  std::ifstream file(path, std::ios::binary);
  if (!file) throw EngineError(ErrorCode::FileNotFound, "cannot open proxy " + path.string());
  ProxyHeader header;
  cv::Mat image;
  if (file.read(reinterpret_cast<char*>(&header), sizeof(header))) {
    image.create(header.height, header.width, static_cast<int>(header.type));
    file.read(image.ptr<char>(), countBytes(image));
  }
  if (!file) throw EngineError(ErrorCode::DamagedFile, "proxy is truncated: " + path.string());
  return {image, header.grid};
}

}  // namespace cyclora

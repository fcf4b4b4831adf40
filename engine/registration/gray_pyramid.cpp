#include "registration/gray_pyramid.hpp"

#include <fcntl.h>
#include <sys/mman.h>
#include <unistd.h>

#include <algorithm>
#include <cmath>
#include <cstring>
#include <opencv2/imgproc.hpp>

#include "core/error.hpp"
#include "io/output_file.hpp"

namespace cyclora {
namespace {

// Suppresses the aliasing of a scaled decode, which would bias sub-pixel matches.
constexpr double kGrayBlurSigmaPx = 0.8;
constexpr int kMinLevelSidePx = 40;
constexpr double kMaxEnlargement = 2;

// The file holds this header, then the pixels of each level. It lives only as long as its request.
struct PyramidHeader {
  ProxyGrid grid;
  int width = 0;
  int height = 0;
};

std::vector<cv::Size> listLevelSizes(cv::Size size) {
  std::vector<cv::Size> sizes{size};
  while (std::min(sizes.back().width, sizes.back().height) >= 2 * kMinLevelSidePx)
    sizes.push_back((sizes.back() + cv::Size(1, 1)) / 2);
  return sizes;
}

std::shared_ptr<void> mapFile(const std::filesystem::path& path) {
  const auto byteCount = static_cast<std::size_t>(std::filesystem::file_size(path));
  const int descriptor = open(path.c_str(), O_RDONLY | O_CLOEXEC);
  if (descriptor < 0) throw EngineError(ErrorCode::FileNotFound, "cannot open " + path.string());
  void* address = mmap(nullptr, byteCount, PROT_READ, MAP_PRIVATE, descriptor, 0);
  close(descriptor);
  if (address == MAP_FAILED) throw std::bad_alloc();
  return {address, [byteCount](void* mapped) { munmap(mapped, byteCount); }};
}

}  // namespace

GrayPyramid buildGrayPyramid(const Proxy& gray) {
  GrayPyramid pyramid{std::vector<cv::Mat1b>(listLevelSizes(gray.image.size()).size()), gray.grid};
  cv::GaussianBlur(gray.image, pyramid.levels[0], {5, 5}, kGrayBlurSigmaPx);
  for (std::size_t level = 1; level < pyramid.levels.size(); ++level)
    cv::pyrDown(pyramid.levels[level - 1], pyramid.levels[level]);
  return pyramid;
}

Proxy resamplePyramid(const GrayPyramid& pyramid, double pixelCount) {
  std::size_t level = 0;
  while (level + 1 < pyramid.levels.size() && pyramid.levels[level + 1].total() >= pixelCount) ++level;
  const cv::Mat1b& image = pyramid.levels[level];
  const double minScale = 1.0 / std::min(image.cols, image.rows);
  return scaleProxy({image, {pyramid.grid.reduction * (1 << level), pyramid.grid.origin}},
                    std::clamp(std::sqrt(pixelCount / image.total()), minScale, kMaxEnlargement));
}

void saveGrayPyramid(const std::filesystem::path& path, const GrayPyramid& pyramid) {
  const PyramidHeader header{pyramid.grid, pyramid.levels[0].cols, pyramid.levels[0].rows};
  OutputFile file(path, Durability::Cached);
  file.appendBytes({reinterpret_cast<const std::uint8_t*>(&header), sizeof(header)});
  for (const cv::Mat1b& level : pyramid.levels) file.appendBytes(viewPixelBytes(level));
  file.commit();
}

GrayPyramid mapGrayPyramid(const std::filesystem::path& path) {
  GrayPyramid pyramid{.mapping = mapFile(path)};
  PyramidHeader header;
  std::memcpy(&header, pyramid.mapping.get(), sizeof(header));
  pyramid.grid = header.grid;
  std::uint8_t* pixels = static_cast<std::uint8_t*>(pyramid.mapping.get()) + sizeof(header);
  for (const cv::Size size : listLevelSizes({header.width, header.height})) {
    pyramid.levels.emplace_back(size.height, size.width, pixels);
    pixels += size.area();
  }
  return pyramid;
}

}  // namespace cyclora

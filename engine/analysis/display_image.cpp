#include "analysis/display_image.hpp"

#include <algorithm>
#include <opencv2/imgproc.hpp>

namespace cyclora {

cv::Mat convertTo8Bit(const cv::Mat& image) {
  if (image.depth() == CV_8U) return image;
  cv::Mat result;
  image.convertTo(result, CV_8U, 255.0 / 65535);
  return result;
}

cv::Size fitSize(cv::Size size, int maxSidePx) {
  const double scale = std::min(1.0, static_cast<double>(maxSidePx) / std::max(size.width, size.height));
  return {std::max(1, cvRound(size.width * scale)), std::max(1, cvRound(size.height * scale))};
}

cv::Mat shrinkImage(const cv::Mat& image, cv::Size size) {
  if (image.size() == size) return image;
  cv::Mat result;
  cv::resize(image, result, size, 0, 0, cv::INTER_AREA);
  return result;
}

cv::Mat createThumbnail(cv::Mat image, int maxSidePx) {
  const cv::Size size = fitSize(image.size(), maxSidePx);
  // OpenCV vectorises area averaging only for halving, and bilinear sampling suffices for smaller ratios.
  while (image.cols >= 2 * size.width && image.rows >= 2 * size.height) {
    cv::resize(image, image, {}, 0.5, 0.5, cv::INTER_AREA);
  }
  cv::resize(image, image, size, 0, 0, cv::INTER_LINEAR);
  return image;
}

}  // namespace cyclora

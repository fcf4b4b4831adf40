#include "registration/rotation_fit.hpp"

namespace cyclora {

MatchedRays castRays(const FrameCamera& source, const FrameCamera& target,
                     const std::vector<PointMatch>& matches) {
  MatchedRays rays;
  for (const PointMatch& match : matches) {
    rays.source.push_back(cv::normalize(unprojectPixel(source, match.source)));
    rays.target.push_back(cv::normalize(unprojectPixel(target, match.target)));
  }
  return rays;
}

cv::Matx33d fitRotation(const MatchedRays& rays) {
  cv::Matx33d covariance = cv::Matx33d::zeros();
  for (std::size_t index = 0; index < rays.source.size(); ++index)
    covariance += rays.target[index] * rays.source[index].t();
  cv::Matx31d singularValues;
  cv::Matx33d left;
  cv::Matx33d rightTransposed;
  cv::SVD::compute(covariance, singularValues, left, rightTransposed);
  return left * cv::Matx33d::diag({1, 1, cv::determinant(left * rightTransposed)}) * rightTransposed;
}

}  // namespace cyclora

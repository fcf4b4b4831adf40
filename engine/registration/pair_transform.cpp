#include "registration/pair_transform.hpp"

#include <cmath>
#include <opencv2/calib3d.hpp>

#include "registration/camera_overlap.hpp"
#include "registration/rotation_fit.hpp"

namespace cyclora {
namespace {

// In reference pixels; wide enough for lens distortion and some parallax.
constexpr double kInlierTolerancePx = 9;
constexpr int kMaxHomographyIterationCount = 1000;
constexpr int kMaxSimilarityIterationCount = 250;
// The largest change of area between two frames of one size.
constexpr double kMaxAreaRatio = 40;
// In half diagonals: from a circular fisheye inside its frame to an action camera.
constexpr double kMinFisheyeFocalLength = 0.3;
constexpr double kMaxFisheyeFocalLength = 1;
constexpr double kFisheyeFocalStep = 1.05;

PairTransform wrapHomography(const cv::Matx33d& homography, const PairSizes& sizes) {
  const double sizeRatio = getHalfDiagonalPx(sizes.target) / getHalfDiagonalPx(sizes.source);
  const double determinant = cv::determinant(homography) / (sizeRatio * sizeRatio);
  return [=](cv::Point2d pixel) -> std::optional<cv::Point2d> {
    const cv::Vec3d mapped = homography * cv::Vec3d(pixel.x, pixel.y, 1);
    // Negative where the homography mirrors the frame.
    const double areaRatio = determinant / (mapped[2] * mapped[2] * mapped[2]);
    if (!(areaRatio > 1 / kMaxAreaRatio && areaRatio < kMaxAreaRatio)) return std::nullopt;
    return cv::Point2d(mapped[0], mapped[1]) / mapped[2];
  };
}

PairTransform fitFisheyeRotation(const std::vector<PointMatch>& matches, const PairSizes& sizes,
                                 double focalLength) {
  const auto createCamera = [&](cv::Size size) {
    return FrameCamera{
        .size = size, .focalPx = focalLength * getHalfDiagonalPx(size), .lensType = LensType::Fisheye};
  };
  const FrameCamera source = createCamera(sizes.source);
  FrameCamera target = createCamera(sizes.target);
  target.worldToCamera = fitRotation(castRays(source, target, matches));
  return [=](cv::Point2d pixel) { return transferPixel(source, target, pixel); };
}

}  // namespace

std::vector<PairTransform> fitPlanarTransforms(const std::vector<PointMatch>& matches,
                                               const PairSizes& sizes) {
  std::vector<cv::Point2f> sourcePoints;
  std::vector<cv::Point2f> targetPoints;
  for (const PointMatch& match : matches) {
    sourcePoints.push_back(match.source);
    targetPoints.push_back(match.target);
  }
  const double tolerancePx = kInlierTolerancePx / getReferenceScale(sizes.target);
  std::vector<PairTransform> transforms;
  const cv::Mat homography = cv::findHomography(sourcePoints, targetPoints, cv::RHO, tolerancePx,
                                                cv::noArray(), kMaxHomographyIterationCount);
  if (!homography.empty()) transforms.push_back(wrapHomography(homography, sizes));
  cv::Mat similarity = cv::estimateAffinePartial2D(sourcePoints, targetPoints, cv::noArray(), cv::RANSAC,
                                                   tolerancePx, kMaxSimilarityIterationCount);
  if (!similarity.empty()) {
    similarity.push_back(cv::Mat(cv::Matx13d(0, 0, 1)));
    transforms.push_back(wrapHomography(similarity, sizes));
  }
  return transforms;
}

PairTransform fitFisheyeTransform(const std::vector<PointMatch>& matches,
                                  const std::vector<PointMatch>& seeds, const PairSizes& sizes) {
  double bestFocalLength = kMaxFisheyeFocalLength;
  std::vector<PointMatch> bestInliers;
  for (double focalLength = kMinFisheyeFocalLength; focalLength < kMaxFisheyeFocalLength;
       focalLength *= kFisheyeFocalStep) {
    std::vector<PointMatch> inliers =
        selectInliers(matches, fitFisheyeRotation(seeds, sizes, focalLength), sizes.target);
    if (inliers.size() > bestInliers.size()) {
      bestFocalLength = focalLength;
      bestInliers = std::move(inliers);
    }
  }
  return fitFisheyeRotation(bestInliers, sizes, bestFocalLength);
}

std::vector<PointMatch> selectInliers(const std::vector<PointMatch>& matches, const PairTransform& transform,
                                      cv::Size targetSize, double toleranceScale) {
  const double tolerancePx = toleranceScale * kInlierTolerancePx / getReferenceScale(targetSize);
  std::vector<PointMatch> inliers;
  for (const PointMatch& match : matches) {
    const std::optional<cv::Point2d> pixel = transform(match.source);
    if (pixel && cv::norm(*pixel - cv::Point2d(match.target)) < tolerancePx) inliers.push_back(match);
  }
  return inliers;
}

}  // namespace cyclora

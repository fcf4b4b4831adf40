#include "registration/feature_matching.hpp"

#include <algorithm>
#include <climits>
#include <cstdlib>
#include <opencv2/calib3d.hpp>
#include <set>

#include "registration/overlap_agreement.hpp"

namespace cyclora {
namespace {

constexpr double kMaxDistanceRatio = 0.82;
// In reference pixels; wide enough for lens distortion and some parallax.
constexpr double kInlierTolerancePx = 9;
constexpr int kMaxRansacIterationCount = 1000;
constexpr std::size_t kMinInlierCount = 6;
constexpr double kMaxAreaRatio = 40;
// A pair with many inliers may disagree in most of its overlap, as crowds and water do; one with few may not.
constexpr double kWeakPairAgreement = 0.6;
constexpr double kStrongPairAgreement = 0.3;
constexpr double kStrongInlierCount = 20;

// Compilers turn this loop into sum-of-absolute-differences instructions.
int measureDescriptorDistance(const std::uint8_t* first, const std::uint8_t* second) {
  int distance = 0;
#pragma GCC unroll 1
  for (int bin = 0; bin < kDescriptorLength; ++bin) distance += std::abs(first[bin] - second[bin]);
  return distance;
}

struct NearestNeighbors {
  int index = -1;
  int distance = INT_MAX;
  int secondDistance = INT_MAX;

  void addCandidate(int candidateIndex, int candidateDistance) {
    if (candidateDistance >= secondDistance) return;
    secondDistance = std::max(distance, candidateDistance);
    if (candidateDistance < distance) index = candidateIndex;
    distance = std::min(distance, candidateDistance);
  }
};

// Returns the mutual nearest neighbours that are distinct in both frames, the most distinct first.
std::vector<PointMatch> matchDescriptors(const FrameFeatures& source, const FrameFeatures& target) {
  std::vector<NearestNeighbors> forward(source.points.size());
  std::vector<NearestNeighbors> backward(target.points.size());
  for (int row = 0; row < source.descriptors.rows; ++row) {
    for (int column = 0; column < target.descriptors.rows; ++column) {
      const int distance = measureDescriptorDistance(source.descriptors[row], target.descriptors[column]);
      forward[row].addCandidate(column, distance);
      backward[column].addCandidate(row, distance);
    }
  }

  std::vector<std::pair<double, int>> rankedRows;
  for (int row = 0; row < source.descriptors.rows; ++row) {
    const NearestNeighbors& nearest = forward[row];
    if (nearest.index < 0 || backward[nearest.index].index != row) continue;
    const double ratio = (nearest.distance + 1.0) /
                         (std::min(nearest.secondDistance, backward[nearest.index].secondDistance) + 1.0);
    if (ratio < kMaxDistanceRatio) rankedRows.emplace_back(ratio, row);
  }
  std::sort(rankedRows.begin(), rankedRows.end());

  std::vector<PointMatch> matches;
  // A point with two dominant orientations has two descriptors, but is one piece of evidence.
  std::set<std::pair<float, float>> usedPoints;
  for (const auto& [ratio, row] : rankedRows) {
    const cv::Point2f point = source.points[row];
    if (usedPoints.emplace(point.x, point.y).second)
      matches.push_back({point, target.points[forward[row].index]});
  }
  return matches;
}

// Returns a homography and a similarity; the latter extrapolates better from a few clustered matches.
std::vector<cv::Matx33d> fitTransforms(const std::vector<PointMatch>& matches, double tolerancePx) {
  std::vector<cv::Point2f> sourcePoints;
  std::vector<cv::Point2f> targetPoints;
  for (const PointMatch& match : matches) {
    sourcePoints.push_back(match.source);
    targetPoints.push_back(match.target);
  }
  std::vector<cv::Matx33d> transforms;
  const cv::Mat homography = cv::findHomography(sourcePoints, targetPoints, cv::RHO, tolerancePx,
                                                cv::noArray(), kMaxRansacIterationCount);
  if (!homography.empty()) transforms.emplace_back(homography);
  cv::Mat similarity = cv::estimateAffinePartial2D(sourcePoints, targetPoints, cv::noArray(), cv::RANSAC,
                                                   tolerancePx, kMaxRansacIterationCount / 4);
  if (!similarity.empty()) {
    similarity.push_back(cv::Mat(cv::Matx13d(0, 0, 1)));
    transforms.emplace_back(similarity);
  }
  return transforms;
}

std::vector<PointMatch> selectInliers(const std::vector<PointMatch>& matches, const cv::Matx33d& transform,
                                      double tolerancePx, double expectedAreaRatio) {
  const double determinant = cv::determinant(transform);
  std::vector<PointMatch> inliers;
  for (const PointMatch& match : matches) {
    const cv::Vec3d mapped = transform * cv::Vec3d(match.source.x, match.source.y, 1);
    // Negative where the transform mirrors the frame.
    const double areaRatio = determinant / (mapped[2] * mapped[2] * mapped[2]) / expectedAreaRatio;
    const cv::Point2d error = cv::Point2d(mapped[0], mapped[1]) / mapped[2] - cv::Point2d(match.target);
    if (areaRatio > 1 / kMaxAreaRatio && areaRatio < kMaxAreaRatio && cv::norm(error) < tolerancePx) {
      inliers.push_back(match);
    }
  }
  return inliers;
}

double getRequiredAgreement(std::size_t inlierCount) {
  const double confidence =
      std::min((inlierCount - kMinInlierCount) / (kStrongInlierCount - kMinInlierCount), 1.0);
  return std::lerp(kWeakPairAgreement, kStrongPairAgreement, confidence);
}

}  // namespace

FeatureMatching matchFeatures(const FrameFeatures& source, const FrameFeatures& target) {
  const std::vector<PointMatch> matches = matchDescriptors(source, target);
  if (matches.size() < kMinInlierCount) return {};
  const double tolerancePx = kInlierTolerancePx / getReferenceScale(target.frameSize);
  const double sizeRatio = getHalfDiagonalPx(target.frameSize) / getHalfDiagonalPx(source.frameSize);

  FeatureMatching best;
  for (const cv::Matx33d& transform : fitTransforms(matches, tolerancePx)) {
    FeatureMatching matching{selectInliers(matches, transform, tolerancePx, sizeRatio * sizeRatio)};
    if (matching.inliers.size() >= kMinInlierCount) {
      matching.agreement = measureOverlapAgreement(source.grayThumbnail, target.grayThumbnail, transform);
      matching.isVerified = matching.agreement >= getRequiredAgreement(matching.inliers.size());
    }
    if (std::pair(matching.isVerified, matching.inliers.size()) >
        std::pair(best.isVerified, best.inliers.size())) {
      best = std::move(matching);
    }
  }
  return best;
}

}  // namespace cyclora

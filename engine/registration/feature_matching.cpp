#include "registration/feature_matching.hpp"

#include <algorithm>
#include <climits>
#include <cmath>

#include "registration/overlap_agreement.hpp"
#include "registration/sampling.hpp"

namespace cyclora {
namespace {

constexpr double kMaxDistanceRatio = 0.82;
// A second neighbour as near as a true match marks a repeated pattern, however near the first is.
constexpr int kMinSecondDistance = 500;
constexpr double kThumbnailPixelCount = 16e3;
constexpr std::size_t kMinInlierCount = 6;
constexpr std::size_t kMaxKeptInlierCount = 40;
constexpr std::size_t kMinFisheyeSeedCount = 10;
// Matches within this multiple of the inlier tolerance are put down to parallax.
constexpr double kParallaxToleranceScale = 10;
// A pair with many inliers may disagree in most of its overlap, as crowds and water do; one with few may not.
constexpr double kWeakPairAgreement = 0.6;
constexpr double kStrongPairAgreement = 0.3;
constexpr double kStrongInlierCount = 20;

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
std::vector<PointMatch> matchDescriptors(const std::vector<Feature>& source,
                                         const std::vector<Feature>& target) {
  std::vector<int> brightColumns;
  std::vector<int> darkColumns;
  for (int column = 0; column < std::ssize(target); ++column)
    (target[column].isBright ? brightColumns : darkColumns).push_back(column);
  std::vector<NearestNeighbors> forward(source.size());
  std::vector<NearestNeighbors> backward(target.size());
  for (int row = 0; row < std::ssize(source); ++row) {
    // A local copy stays in registers.
    const Descriptor descriptor = source[row].descriptor;
    for (const int column : source[row].isBright ? brightColumns : darkColumns) {
      const int distance = measureDescriptorDistance(descriptor, target[column].descriptor);
      forward[row].addCandidate(column, distance);
      backward[column].addCandidate(row, distance);
    }
  }

  std::vector<std::pair<double, int>> rankedRows;
  for (int row = 0; row < std::ssize(source); ++row) {
    const NearestNeighbors& nearest = forward[row];
    if (nearest.index < 0 || backward[nearest.index].index != row) continue;
    const int secondDistance = std::min(nearest.secondDistance, backward[nearest.index].secondDistance);
    if (secondDistance < kMinSecondDistance) continue;
    const double ratio = static_cast<double>(nearest.distance) / secondDistance;
    if (ratio < kMaxDistanceRatio) rankedRows.emplace_back(ratio, row);
  }
  std::sort(rankedRows.begin(), rankedRows.end());

  std::vector<PointMatch> matches;
  for (const auto& [ratio, row] : rankedRows)
    matches.push_back({source[row].point, target[forward[row].index].point});
  return matches;
}

double getRequiredAgreement(std::size_t inlierCount) {
  const double confidence =
      std::min((inlierCount - kMinInlierCount) / (kStrongInlierCount - kMinInlierCount), 1.0);
  return std::lerp(kWeakPairAgreement, kStrongPairAgreement, confidence);
}

}  // namespace

FeatureMatching matchFeatures(const SourceFrame& source, const std::vector<Feature>& sourceFeatures,
                              const SourceFrame& target, const std::vector<Feature>& targetFeatures) {
  const std::vector<PointMatch> matches = matchDescriptors(sourceFeatures, targetFeatures);
  if (matches.size() < kMinInlierCount) return {};
  const Proxy sourceThumbnail = resamplePyramid(mapGrayPyramid(source.grayPyramidPath), kThumbnailPixelCount);
  const Proxy targetThumbnail = resamplePyramid(mapGrayPyramid(target.grayPyramidPath), kThumbnailPixelCount);
  FeatureMatching best;
  const auto tryTransform = [&](const PairTransform& transform) {
    FeatureMatching matching{selectInliers(matches, transform, target.size)};
    if (best.isVerified && matching.inliers.size() <= best.inliers.size()) return;
    if (matching.inliers.size() >= kMinInlierCount) {
      matching.agreement =
          measureOverlapAgreement(sourceThumbnail, targetThumbnail, transform,
                                  selectInliers(matches, transform, target.size, kParallaxToleranceScale));
      matching.isVerified = matching.agreement >= getRequiredAgreement(matching.inliers.size());
    }
    if (matching.isVerified || (!best.isVerified && matching.inliers.size() > best.inliers.size()))
      best = std::move(matching);
  };

  const PairSizes sizes{source.size, target.size};
  for (const PairTransform& transform : fitPlanarTransforms(matches, sizes)) tryTransform(transform);
  if (best.agreement < kWeakPairAgreement && best.inliers.size() >= kMinFisheyeSeedCount) {
    tryTransform(fitFisheyeTransform(matches, best.inliers, sizes));
  }
  best.inlierCount = best.inliers.size();
  best.inliers = sampleEvenly(best.inliers, kMaxKeptInlierCount);
  return best;
}

}  // namespace cyclora

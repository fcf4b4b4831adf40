#include "registration/descriptor_index.hpp"

#include <algorithm>
#include <opencv2/flann.hpp>

#include "core/parallel.hpp"

namespace cyclora {
namespace {

constexpr int kMaxDescriptorsPerFrame = 500;
// Large sets index fewer descriptors a frame, which bounds the memory and the time to build the tree.
constexpr int kMaxIndexedCount = 200'000;
constexpr int kIndexedLength = 32;
constexpr int kBasisSampleCount = 1000;
// Includes the query itself.
constexpr int kNearestDescriptorCount = 6;
constexpr int kLeafCheckCount = 32;
constexpr std::size_t kMaxRankedCount = 24;

cv::PCA fitBasis(const std::vector<cv::Mat1b>& descriptors) {
  cv::Mat sample;
  const int rowsPerFrame = kBasisSampleCount / static_cast<int>(descriptors.size()) + 1;
  for (const cv::Mat1b& rows : descriptors)
    sample.push_back(rows.rowRange(0, std::min(rows.rows, rowsPerFrame)));
  return cv::PCA(sample, cv::noArray(), cv::PCA::DATA_AS_ROW, kIndexedLength);
}

// A neighbour votes by how much nearer it is than the last one, which stands for unrelated descriptors.
std::vector<int> rankByVotes(int frameIndex, const cv::Mat1i& neighbors, const cv::Mat1f& distances,
                             const std::vector<int>& frameIndexByRow) {
  std::map<int, double> votes;
  for (int row = 0; row < neighbors.rows; ++row) {
    for (int rank = 0; rank < kNearestDescriptorCount - 1; ++rank) {
      const int otherIndex = frameIndexByRow[neighbors(row, rank)];
      const double margin = 1 - distances(row, rank) / (distances(row, kNearestDescriptorCount - 1) + 1);
      if (otherIndex != frameIndex) votes[otherIndex] += margin * margin * margin;
    }
  }
  std::vector<int> ranking;
  for (const auto& entry : votes) ranking.push_back(entry.first);
  std::stable_sort(ranking.begin(), ranking.end(),
                   [&](int first, int second) { return votes[first] > votes[second]; });
  ranking.resize(std::min(ranking.size(), kMaxRankedCount));
  return ranking;
}

}  // namespace

std::map<int, std::vector<int>> rankSimilarFrames(const std::map<int, FrameFeatures>& features,
                                                  const std::vector<int>& frameIndices,
                                                  const JobContext& context) {
  const int rowsPerFrame =
      std::min(kMaxDescriptorsPerFrame, kMaxIndexedCount / static_cast<int>(frameIndices.size()));
  std::map<int, std::vector<int>> rankings;
  std::vector<cv::Mat1b> descriptors;
  std::vector<int> frameIndexByRow;
  std::vector<cv::Range> rowRanges;
  for (const int frameIndex : frameIndices) {
    rankings[frameIndex] = {};
    const cv::Mat1b& rows = features.at(frameIndex).descriptors;
    if (rows.empty()) continue;
    descriptors.push_back(rows.rowRange(0, std::min(rows.rows, rowsPerFrame)));
    const int firstRow = static_cast<int>(frameIndexByRow.size());
    rowRanges.emplace_back(firstRow, firstRow + descriptors.back().rows);
    frameIndexByRow.resize(rowRanges.back().end, frameIndex);
  }
  if (frameIndexByRow.size() < kDescriptorLength) return rankings;

  const cv::PCA basis = fitBasis(descriptors);
  cv::Mat1f points(static_cast<int>(frameIndexByRow.size()), basis.eigenvectors.rows);
  const int itemCount = static_cast<int>(descriptors.size());
  runInParallel(context, itemCount,
                [&](int item) { basis.project(descriptors[item]).copyTo(points.rowRange(rowRanges[item])); });
  // The tree draws from the thread's generator, so a fixed seed makes the result repeatable.
  cv::setRNGSeed(1);
  cv::flann::Index index(points, cv::flann::KDTreeIndexParams(1));
  runInParallel(context, itemCount, [&](int item) {
    cv::Mat1i neighbors;
    cv::Mat1f distances;
    index.knnSearch(points.rowRange(rowRanges[item]), neighbors, distances, kNearestDescriptorCount,
                    cv::flann::SearchParams(kLeafCheckCount));
    const int frameIndex = frameIndexByRow[rowRanges[item].start];
    rankings.at(frameIndex) = rankByVotes(frameIndex, neighbors, distances, frameIndexByRow);
  });
  return rankings;
}

}  // namespace cyclora

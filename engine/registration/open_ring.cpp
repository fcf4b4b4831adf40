#include "registration/open_ring.hpp"

#include <algorithm>
#include <cstdlib>
#include <queue>

namespace cyclora {
namespace {

constexpr int kMinOpenChainLength = 5;
// An open ring's focal length is uncertain, so the frames are widened to reach across a gap.
constexpr double kWideningFactor = 2.6;
constexpr std::size_t kWidenedNeighborCount = 6;
constexpr std::size_t kMaxOpenEndCount = 3;

// Returns the number of pairs between `startIndex` and each view that it reaches.
std::map<int, int> countHops(const CameraSolution& solution, int startIndex) {
  std::map<int, std::vector<int>> neighbors;
  for (const FramePair& pair : solution.pairs) {
    neighbors[pair.sourceIndex].push_back(pair.targetIndex);
    neighbors[pair.targetIndex].push_back(pair.sourceIndex);
  }
  std::map<int, int> hopCounts{{startIndex, 0}};
  for (std::queue<int> frontier({startIndex}); !frontier.empty(); frontier.pop()) {
    for (const int neighbor : neighbors[frontier.front()]) {
      if (hopCounts.try_emplace(neighbor, hopCounts[frontier.front()] + 1).second) frontier.push(neighbor);
    }
  }
  return hopCounts;
}

int findFarthestView(const std::map<int, int>& hopCounts) {
  return std::max_element(hopCounts.begin(), hopCounts.end(),
                          [](const auto& first, const auto& second) { return first.second < second.second; })
      ->first;
}

}  // namespace

std::vector<IndexPair> findOpenEnds(const CameraSolution& solution) {
  if (solution.motionModel != MotionModel::Rotation || hasCapturePoses(solution)) return {};
  const std::map<int, int> hopCounts =
      countHops(solution, findFarthestView(countHops(solution, solution.views.begin()->first)));
  const auto measureChainLength = [&](const IndexPair& pair) {
    return std::abs(hopCounts.at(pair.first) - hopCounts.at(pair.second));
  };
  FrameCameras cameras = buildCameras(solution);
  for (auto& entry : cameras) entry.second.focalPx /= kWideningFactor;

  std::vector<IndexPair> ends;
  for (const IndexPair& pair : findOverlappingPairs(cameras, kWidenedNeighborCount)) {
    if (measureChainLength(pair) >= kMinOpenChainLength) ends.push_back(pair);
  }
  std::stable_sort(ends.begin(), ends.end(), [&](const IndexPair& first, const IndexPair& second) {
    return measureChainLength(first) > measureChainLength(second);
  });
  ends.resize(std::min(ends.size(), kMaxOpenEndCount));
  return ends;
}

}  // namespace cyclora

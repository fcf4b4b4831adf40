#include "registration/match_graph.hpp"

#include <algorithm>

#include "core/parallel.hpp"
#include "registration/camera_solution.hpp"
#include "registration/descriptor_index.hpp"
#include "registration/disjoint_sets.hpp"

namespace cyclora {
namespace {

constexpr std::size_t kPosedNeighborCount = 6;
constexpr std::size_t kSimilarNeighborCount = 6;
constexpr std::size_t kMinTexturedFeatureCount = 80;
// Thorough features are detected in this many frames and a share of the rest, so that a set of unrelated
// photos stays fast.
constexpr std::size_t kBaseRetryFrameCount = 20;
constexpr std::size_t kFramesPerExtraRetry = 10;
constexpr int kMaxBridgesPerComponentPair = 4;
constexpr int kMaxBridgesPerFrame = 5;
// Bridges are ranked by their unverified inliers plus these bonuses.
constexpr double kAdjacentBridgeBonus = 5;
constexpr double kMostSimilarBridgeBonus = 4;
constexpr double kDetectionProgressShare = 0.7;

std::set<IndexPair> predictPairs(const SourceFrames& frames, const std::vector<int>& posedIndices) {
  const CameraSolution solution =
      createSolution(frames, posedIndices, getCaptureMotionModel(frames, posedIndices));
  return findOverlappingPairs(buildCameras(solution), kPosedNeighborCount);
}

// People shoot in sequence, and a ring ends where it began.
std::set<IndexPair> listAdjacentPairs(const std::vector<int>& frameIndices) {
  std::set<IndexPair> pairs;
  for (std::size_t position = 0; frameIndices.size() > 1 && position < frameIndices.size(); ++position) {
    pairs.insert(makeIndexPair(frameIndices[position], frameIndices[(position + 1) % frameIndices.size()]));
  }
  return pairs;
}

DisjointSets connectSets(const SourceFrames& frames, const std::vector<int>& frameIndices,
                         const std::vector<FramePair>& pairs) {
  DisjointSets sets(frameIndices);
  for (const FramePair& pair : pairs) sets.mergeSets(pair.sourceIndex, pair.targetIndex);
  const std::vector<int> posedIndices = selectPosedFrames(frames, frameIndices);
  if (!predictPairs(frames, posedIndices).empty()) {
    for (const int frameIndex : posedIndices) sets.mergeSets(posedIndices.front(), frameIndex);
  }
  return sets;
}

}  // namespace

void MatchGraph::connectFrames(const std::vector<int>& frameIndices, bool usesIndex,
                               const JobContext& context) {
  quickFeatures_.addFrames({frameIndices.begin(), frameIndices.end()},
                           context.createSubtask(Stage::Matching, 0, kDetectionProgressShare));
  const std::vector<int> posedIndices = selectPosedFrames(frames_, frameIndices);
  std::set<IndexPair> candidates = predictPairs(frames_, posedIndices);
  if (usesIndex || posedIndices.size() < frameIndices.size()) {
    candidates.merge(selectSimilarPairs(frameIndices, context));
    candidates.merge(listAdjacentPairs(frameIndices));
  }
  std::erase_if(candidates, [&](const IndexPair& pair) { return matchings_.contains(pair); });
  matchPairs(quickFeatures_, {candidates.begin(), candidates.end()},
             context.createSubtask(Stage::Matching, kDetectionProgressShare, 1));
}

void MatchGraph::connectComponents(const std::vector<int>& frameIndices, const JobContext& context) {
  const std::size_t maxFrameCount = kBaseRetryFrameCount + frameIndices.size() / kFramesPerExtraRetry;
  DisjointSets sets = connectSets(frames_, frameIndices, getPairs(frameIndices));
  std::map<IndexPair, int> bridgeCountByRoots;
  std::map<int, int> bridgeCountByFrame;
  std::set<int> retriedIndices;
  std::vector<IndexPair> bridges;
  for (const auto& [first, second] : rankBridges(frameIndices)) {
    const IndexPair roots = makeIndexPair(sets.findRoot(first), sets.findRoot(second));
    const std::size_t newFrameCount = 2 - retriedIndices.count(first) - retriedIndices.count(second);
    if (roots.first == roots.second || retriedIndices.size() + newFrameCount > maxFrameCount ||
        bridgeCountByRoots[roots] >= kMaxBridgesPerComponentPair ||
        std::max(bridgeCountByFrame[first], bridgeCountByFrame[second]) >= kMaxBridgesPerFrame) {
      continue;
    }
    ++bridgeCountByRoots[roots];
    ++bridgeCountByFrame[first];
    ++bridgeCountByFrame[second];
    retriedIndices.insert({first, second});
    bridges.emplace_back(first, second);
  }
  matchThoroughly(bridges, context);
}

void MatchGraph::matchThoroughly(std::vector<IndexPair> pairs, const JobContext& context) {
  std::erase_if(pairs, [&](const IndexPair& pair) {
    return matchings_.contains(pair) && matchings_.at(pair).isVerified;
  });
  std::set<int> frameIndices;
  for (const auto& [first, second] : pairs) frameIndices.insert({first, second});
  thoroughFeatures_.addFrames(frameIndices,
                              context.createSubtask(Stage::Matching, 0, kDetectionProgressShare));
  matchPairs(thoroughFeatures_, pairs, context.createSubtask(Stage::Matching, kDetectionProgressShare, 1));
}

std::vector<FramePair> MatchGraph::getPairs(const std::vector<int>& frameIndices) const {
  const auto isListed = [&](int frameIndex) {
    return std::binary_search(frameIndices.begin(), frameIndices.end(), frameIndex);
  };
  std::vector<FramePair> pairs;
  for (const auto& [indices, matching] : matchings_) {
    if (!matching.isVerified || !isListed(indices.first) || !isListed(indices.second)) continue;
    pairs.push_back({indices.first, indices.second, matching.inliers,
                     std::sqrt(matching.inlierCount) * matching.agreement});
  }
  return pairs;
}

bool MatchGraph::isTextured(int frameIndex) const {
  return quickFeatures_.getFeatureCount(frameIndex) >= kMinTexturedFeatureCount;
}

void MatchGraph::matchPairs(const FeatureStore& features, const std::vector<IndexPair>& pairs,
                            const JobContext& context) {
  for (const IndexPair& pair : pairs) matchings_.try_emplace(pair);
  const auto matchItem = [&](int item) {
    const auto [first, second] = pairs[item];
    matchings_.at(pairs[item]) = matchFeatures(frames_[first], features.loadFeatures(first), frames_[second],
                                               features.loadFeatures(second));
  };
  runInParallel(context, static_cast<int>(pairs.size()), matchItem, {.reportsProgress = true});
}

std::set<IndexPair> MatchGraph::selectSimilarPairs(const std::vector<int>& frameIndices,
                                                   const JobContext& context) {
  const bool isSmallSet = frameIndices.size() <= kSimilarNeighborCount + 1;
  if (!isSmallSet) similarFrames_ = rankSimilarFrames(quickFeatures_, frameIndices, context);
  std::set<IndexPair> pairs;
  for (const int frameIndex : frameIndices) {
    const std::vector<int>& others = isSmallSet ? frameIndices : similarFrames_.at(frameIndex);
    const std::size_t count = isSmallSet ? others.size() : std::min(others.size(), kSimilarNeighborCount);
    for (std::size_t rank = 0; rank < count; ++rank) {
      if (others[rank] != frameIndex) pairs.insert(makeIndexPair(frameIndex, others[rank]));
    }
  }
  return pairs;
}

std::vector<IndexPair> MatchGraph::rankBridges(const std::vector<int>& frameIndices) const {
  std::map<IndexPair, double> scores;
  for (const auto& [pair, matching] : matchings_) scores[pair] = static_cast<double>(matching.inlierCount);
  for (const IndexPair& pair : listAdjacentPairs(frameIndices)) scores[pair] += kAdjacentBridgeBonus;
  for (const auto& [frameIndex, others] : similarFrames_) {
    for (std::size_t rank = 0; rank < others.size(); ++rank) {
      scores[makeIndexPair(frameIndex, others[rank])] +=
          kMostSimilarBridgeBonus / static_cast<double>(rank + 2);
    }
  }
  const std::set<int> listedIndices(frameIndices.begin(), frameIndices.end());
  std::vector<IndexPair> bridges;
  for (const auto& [pair, score] : scores) {
    if (listedIndices.contains(pair.first) && listedIndices.contains(pair.second)) bridges.push_back(pair);
  }
  std::stable_sort(bridges.begin(), bridges.end(), [&](const IndexPair& first, const IndexPair& second) {
    return scores[first] > scores[second];
  });
  return bridges;
}

std::vector<std::vector<int>> findComponents(const SourceFrames& frames, const std::vector<int>& frameIndices,
                                             const std::vector<FramePair>& pairs) {
  return connectSets(frames, frameIndices, pairs).listSets();
}

}  // namespace cyclora

#include "registration/descriptor_index.hpp"

#include <algorithm>
#include <array>
#include <climits>
#include <span>

#include "core/parallel.hpp"
#include "registration/frame_pair.hpp"

// Each of several random trees splits all descriptors into small leaves of similar ones. A descriptor votes
// for the frames of its distinctly near neighbours in its leaf, so the work is linear in the number of
// frames, up to the depth of the trees.
namespace cyclora {
namespace {

// Large sets index fewer descriptors a frame, which bounds the memory and the time.
constexpr std::size_t kMaxIndexedCount = 200'000;
constexpr int kTreeCount = 8;
constexpr std::size_t kMaxLeafSize = 48;
// The last of these nearest neighbours stands for unrelated descriptors.
constexpr std::size_t kComparedNeighborCount = 4;
constexpr float kMinVoteMargin = 0.15;
constexpr std::size_t kMaxRankedCount = 24;

struct IndexEntry {
  const Descriptor* descriptor;
  int frameIndex;
  // Orders the entries of a node for its split.
  int splitKey;
};

using PairVotes = std::map<IndexPair, float>;

void addLeafVotes(std::span<const IndexEntry> leaf, PairVotes& votes) {
  if (leaf.size() <= kComparedNeighborCount) return;
  for (const IndexEntry& entry : leaf) {
    // Distances with frame indices, ascending.
    std::array<std::pair<int, int>, kComparedNeighborCount> nearest;
    nearest.fill({INT_MAX, entry.frameIndex});
    for (const IndexEntry& other : leaf) {
      const int distance = measureDescriptorDistance(*entry.descriptor, *other.descriptor);
      if (distance >= nearest.back().first || &other == &entry) continue;
      std::size_t rank = nearest.size() - 1;
      for (; rank > 0 && distance < nearest[rank - 1].first; --rank) nearest[rank] = nearest[rank - 1];
      nearest[rank] = {distance, other.frameIndex};
    }
    for (const auto& [distance, otherIndex] : nearest) {
      const float margin = 1 - (distance + 1.0F) / (nearest.back().first + 1.0F);
      if (margin >= kMinVoteMargin && otherIndex != entry.frameIndex)
        votes[makeIndexPair(entry.frameIndex, otherIndex)] += margin * margin * margin;
    }
  }
}

// Moves to the first half the entries that are nearer to one random entry than to another.
void splitNode(std::span<IndexEntry> node, cv::RNG& random) {
  const Descriptor first = *node[random(node.size())].descriptor;
  const Descriptor second = *node[random(node.size())].descriptor;
  for (IndexEntry& entry : node) {
    entry.splitKey = measureDescriptorDistance(*entry.descriptor, first) -
                     measureDescriptorDistance(*entry.descriptor, second);
  }
  std::nth_element(
      node.begin(), node.begin() + node.size() / 2, node.end(),
      [](const IndexEntry& left, const IndexEntry& right) { return left.splitKey < right.splitKey; });
}

void addTreeVotes(std::vector<IndexEntry> entries, cv::RNG& random, PairVotes& votes,
                  const JobContext& context) {
  for (std::vector<std::span<IndexEntry>> nodes{entries}; !nodes.empty();) {
    context.checkInterruption();
    const std::span<IndexEntry> node = nodes.back();
    nodes.pop_back();
    if (node.size() <= kMaxLeafSize) {
      addLeafVotes(node, votes);
    } else {
      splitNode(node, random);
      nodes.insert(nodes.end(), {node.first(node.size() / 2), node.subspan(node.size() / 2)});
    }
  }
}

std::map<int, std::vector<int>> rankByVotes(const PairVotes& votes, const std::vector<int>& frameIndices) {
  std::vector<std::pair<float, IndexPair>> rankedPairs;
  for (const auto& [pair, voteSum] : votes) rankedPairs.emplace_back(-voteSum, pair);
  std::sort(rankedPairs.begin(), rankedPairs.end());
  std::map<int, std::vector<int>> rankings;
  for (const int frameIndex : frameIndices) rankings[frameIndex] = {};
  for (const auto& [rank, pair] : rankedPairs) {
    if (rankings[pair.first].size() < kMaxRankedCount) rankings[pair.first].push_back(pair.second);
    if (rankings[pair.second].size() < kMaxRankedCount) rankings[pair.second].push_back(pair.first);
  }
  return rankings;
}

}  // namespace

std::map<int, std::vector<int>> rankSimilarFrames(const FeatureStore& features,
                                                  const std::vector<int>& frameIndices,
                                                  const JobContext& context) {
  std::map<int, std::vector<Feature>> featuresByFrame;
  std::vector<IndexEntry> brightEntries;
  std::vector<IndexEntry> darkEntries;
  for (const int frameIndex : frameIndices) {
    featuresByFrame[frameIndex] = features.loadFeatures(frameIndex, kMaxIndexedCount / frameIndices.size());
    for (const Feature& feature : featuresByFrame[frameIndex])
      (feature.isBright ? brightEntries : darkEntries).push_back({&feature.descriptor, frameIndex, 0});
  }
  std::vector<PairVotes> treeVotes(kTreeCount);
  runInParallel(context, kTreeCount, [&](int treeIndex) {
    cv::RNG random(treeIndex + 1);
    addTreeVotes(brightEntries, random, treeVotes[treeIndex], context);
    addTreeVotes(darkEntries, random, treeVotes[treeIndex], context);
  });
  PairVotes votes;
  for (const PairVotes& addedVotes : treeVotes) {
    for (const auto& [pair, voteSum] : addedVotes) votes[pair] += voteSum;
  }
  return rankByVotes(votes, frameIndices);
}

}  // namespace cyclora

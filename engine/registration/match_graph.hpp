#pragma once

#include <map>
#include <set>
#include <vector>

#include "registration/feature_matching.hpp"
#include "registration/feature_store.hpp"

namespace cyclora {

// Finds which frames overlap. Features and match results are cached, so a repeated call costs only its new
// pairs.
class MatchGraph {
 public:
  explicit MatchGraph(const SourceFrames& frames)
      : frames_(frames),
        quickFeatures_(frames, FeatureEffort::Quick),
        thoroughFeatures_(frames, FeatureEffort::Thorough) {}

  // Matches the pairs that the capture poses predict and, if `usesIndex` or a frame has no pose, the pairs
  // that a descriptor index and the input order suggest.
  void connectFrames(const std::vector<int>& frameIndices, bool usesIndex, const JobContext& context);

  // Matches the likeliest pairs between separate components thoroughly.
  void connectComponents(const std::vector<int>& frameIndices, const JobContext& context);

  // Matches those of `pairs` that are not verified yet, with thorough features.
  void matchThoroughly(std::vector<IndexPair> pairs, const JobContext& context);

  // Returns the verified pairs among `frameIndices`, which ascend.
  std::vector<FramePair> getPairs(const std::vector<int>& frameIndices) const;

  // Returns false for sky, plain walls and black frames. `frameIndex` must have been passed to connectFrames.
  bool isTextured(int frameIndex) const;

 private:
  void matchPairs(const FeatureStore& features, const std::vector<IndexPair>& pairs,
                  const JobContext& context);
  std::set<IndexPair> selectSimilarPairs(const std::vector<int>& frameIndices, const JobContext& context);
  std::vector<IndexPair> rankBridges(const std::vector<int>& frameIndices) const;

  const SourceFrames& frames_;
  FeatureStore quickFeatures_;
  FeatureStore thoroughFeatures_;
  std::map<int, std::vector<int>> similarFrames_;
  std::map<IndexPair, FeatureMatching> matchings_;
};

// Returns the sets of frames that `pairs` connect. Frames with capture poses count as connected to each other
// if the poses predict any overlap.
std::vector<std::vector<int>> findComponents(const SourceFrames& frames, const std::vector<int>& frameIndices,
                                             const std::vector<FramePair>& pairs);

}  // namespace cyclora

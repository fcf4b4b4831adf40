#pragma once

#include <cstdint>
#include <map>
#include <set>
#include <vector>

#include "registration/features.hpp"
#include "registration/source_frame.hpp"

namespace cyclora {

// Holds the features of a request's frames in files beside their pyramids, so that the memory use does not
// grow with the number of frames.
class FeatureStore {
 public:
  FeatureStore(const SourceFrames& frames, FeatureEffort effort) : frames_(frames), effort_(effort) {}

  // Detects the features of those frames that were not added before.
  void addFrames(const std::set<int>& frameIndices, const JobContext& context);

  // Both need a frame that was added.
  std::size_t getFeatureCount(int frameIndex) const { return featureCounts_.at(frameIndex); }
  std::vector<Feature> loadFeatures(int frameIndex, std::size_t maxCount = SIZE_MAX) const;

 private:
  std::filesystem::path getPath(int frameIndex) const;

  const SourceFrames& frames_;
  FeatureEffort effort_;
  std::map<int, std::size_t> featureCounts_;
};

}  // namespace cyclora

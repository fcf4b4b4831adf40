#include "registration/feature_store.hpp"

#include <algorithm>
#include <type_traits>

#include "core/parallel.hpp"
#include "io/byte_source.hpp"
#include "io/output_file.hpp"

namespace cyclora {

static_assert(std::is_trivially_copyable_v<Feature>, "a file of features is a copy of their bytes");

void FeatureStore::addFrames(const std::set<int>& frameIndices, const JobContext& context) {
  std::vector<int> newIndices;
  for (const int frameIndex : frameIndices) {
    if (featureCounts_.try_emplace(frameIndex).second) newIndices.push_back(frameIndex);
  }
  const auto addItem = [&](int item) {
    const int frameIndex = newIndices[item];
    const std::vector<Feature> features =
        detectFeatures(mapGrayPyramid(frames_[frameIndex].grayPyramidPath), effort_);
    OutputFile file(getPath(frameIndex), Durability::Cached);
    file.appendBytes(
        {reinterpret_cast<const std::uint8_t*>(features.data()), features.size() * sizeof(Feature)});
    file.commit();
    featureCounts_.at(frameIndex) = features.size();
  };
  runInParallel(context, static_cast<int>(newIndices.size()), addItem, {.reportsProgress = true});
}

std::vector<Feature> FeatureStore::loadFeatures(int frameIndex, std::size_t maxCount) const {
  std::vector<Feature> features(std::min(getFeatureCount(frameIndex), maxCount));
  InputFile(getPath(frameIndex))
      .readInto(0, {reinterpret_cast<std::uint8_t*>(features.data()), features.size() * sizeof(Feature)});
  return features;
}

std::filesystem::path FeatureStore::getPath(int frameIndex) const {
  std::filesystem::path path = frames_[frameIndex].grayPyramidPath;
  return path.replace_extension(effort_ == FeatureEffort::Quick ? "quick-features" : "thorough-features");
}

}  // namespace cyclora

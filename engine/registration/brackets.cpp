#include "registration/brackets.hpp"

#include <algorithm>
#include <cmath>

#include "core/srgb.hpp"
#include "registration/disjoint_sets.hpp"
#include "registration/sampling.hpp"

namespace cyclora {
namespace {

constexpr double kMinStepEv = 0.6;
// Two frames closer than this are one exposure taken twice, and belong to different brackets.
constexpr double kMinDistinctEv = 0.3;
// In reference pixels: hand shake, not a step of a panorama.
constexpr double kMaxShiftPx = 60;
constexpr double kMaxBurstGapS = 2;
constexpr double kMaxBracketGapS = 30;
constexpr float kMinUnclippedLevel = 16;
constexpr float kMaxUnclippedLevel = 235;
constexpr float kMiddleGrayLevel = 118;

double measurePixelEv(const SourceFrame& frame, const SourceFrame& reference) {
  std::vector<double> allStepsEv;
  std::vector<double> unclippedStepsEv;
  for (std::size_t rank = 0; rank < frame.grayQuantiles.size(); ++rank) {
    const float level = std::max(frame.grayQuantiles[rank], 1.0F);
    const float referenceLevel = std::max(reference.grayQuantiles[rank], 1.0F);
    allStepsEv.push_back(std::log2(decodeSrgb(level / 255) / decodeSrgb(referenceLevel / 255)));
    if (std::min(level, referenceLevel) >= kMinUnclippedLevel &&
        std::max(level, referenceLevel) <= kMaxUnclippedLevel) {
      unclippedStepsEv.push_back(allStepsEv.back());
    }
  }
  return computeMedian(unclippedStepsEv.empty() ? allStepsEv : unclippedStepsEv);
}

// Returns the idle time between two exposures; empty without EXIF times.
std::optional<double> measureGapS(const CameraSettings& first, const CameraSettings& second) {
  if (!first.captureTimeS || !second.captureTimeS) return std::nullopt;
  return std::abs(*first.captureTimeS - *second.captureTimeS) -
         std::max(first.exposureTimeS.value_or(0), second.exposureTimeS.value_or(0));
}

bool canShareBracket(const SourceFrame& first, const SourceFrame& second) {
  return first.size == second.size && first.info.camera.cameraModel == second.info.camera.cameraModel &&
         measureGapS(first.info.camera, second.info.camera).value_or(0) <= kMaxBracketGapS &&
         std::abs(measureRelativeEv(first, second)) >= kMinStepEv;
}

bool isOneView(const SourceFrames& frames, const FramePair& pair) {
  std::vector<double> shiftsPx;
  for (const PointMatch& match : pair.matches) shiftsPx.push_back(cv::norm(match.target - match.source));
  return computeQuantile(shiftsPx, 0.75) * getReferenceScale(frames[pair.sourceIndex].size) <= kMaxShiftPx;
}

bool isBiasBurst(const CameraSettings& first, const CameraSettings& second) {
  const std::optional<double> gapS = measureGapS(first, second);
  return gapS && *gapS <= kMaxBurstGapS && first.evBias && second.evBias &&
         std::abs(*first.evBias - *second.evBias) >= kMinStepEv;
}

// Returns the pairs that may be exposures of one view, the most certain first: those whose features coincide,
// then consecutive frames of an EXIF burst in which sky or clipping leaves nothing to match.
std::vector<IndexPair> listBracketLinks(const SourceFrames& frames, std::vector<int> frameIndices,
                                        const MatchGraph& graph) {
  std::vector<IndexPair> links;
  std::set<IndexPair> matchedPairs;
  for (const FramePair& pair : graph.getPairs(frameIndices)) {
    matchedPairs.emplace(pair.sourceIndex, pair.targetIndex);
    if (isOneView(frames, pair)) links.emplace_back(pair.sourceIndex, pair.targetIndex);
  }
  std::stable_sort(links.begin(), links.end(), [](const IndexPair& first, const IndexPair& second) {
    return first.second - first.first < second.second - second.first;
  });
  std::stable_sort(frameIndices.begin(), frameIndices.end(), [&](int first, int second) {
    return frames[first].info.camera.captureTimeS < frames[second].info.camera.captureTimeS;
  });
  for (std::size_t position = 1; position < frameIndices.size(); ++position) {
    const IndexPair pair = makeIndexPair(frameIndices[position - 1], frameIndices[position]);
    if (!matchedPairs.contains(pair) && !(graph.isTextured(pair.first) && graph.isTextured(pair.second)) &&
        isBiasBurst(frames[pair.first].info.camera, frames[pair.second].info.camera)) {
      links.push_back(pair);
    }
  }
  return links;
}

bool haveDistinctExposures(const SourceFrames& frames, const IndexStack& first, const IndexStack& second) {
  return std::all_of(first.begin(), first.end(), [&](int firstIndex) {
    return std::all_of(second.begin(), second.end(), [&](int secondIndex) {
      return std::abs(measureRelativeEv(frames[firstIndex], frames[secondIndex])) >= kMinDistinctEv;
    });
  });
}

// Auto-exposure also gives a repeated view another exposure. Unless most of a panorama is bracketed, two such
// frames stay separate, or they would turn the whole of it into HDR.
void appendDeliberateBrackets(const SourceFrames& frames, const std::vector<IndexStack>& panoramaStacks,
                              std::vector<IndexStack>& stacks) {
  const auto bracketCount = std::count_if(panoramaStacks.begin(), panoramaStacks.end(),
                                          [](const IndexStack& stack) { return stack.size() > 1; });
  const bool isMostlyBracketed = 2 * bracketCount > std::ssize(panoramaStacks);
  for (const IndexStack& stack : panoramaStacks) {
    const SourceFrame& first = frames[stack.front()];
    if (isMostlyBracketed || stack.size() != 2 || first.input.targetId ||
        isBiasBurst(first.info.camera, frames[stack.back()].info.camera)) {
      stacks.push_back(stack);
    } else {
      for (const int frameIndex : stack) stacks.push_back({frameIndex});
    }
  }
}

void moveMiddleExposureToFront(const SourceFrames& frames, IndexStack& stack) {
  std::sort(stack.begin(), stack.end());
  std::vector<std::pair<double, int>> exposures;
  for (const int frameIndex : stack)
    exposures.emplace_back(measureRelativeEv(frames[frameIndex], frames[stack[0]]), frameIndex);
  std::sort(exposures.begin(), exposures.end());
  const auto measureMisexposure = [&](int frameIndex) {
    const std::vector<float>& levels = frames[frameIndex].grayQuantiles;
    return std::abs(levels[levels.size() / 2] - kMiddleGrayLevel);
  };
  // An even count has two middle exposures.
  const int darker = exposures[(stack.size() - 1) / 2].second;
  const int brighter = exposures[stack.size() / 2].second;
  const auto middle =
      std::find(stack.begin(), stack.end(),
                measureMisexposure(darker) <= measureMisexposure(brighter) ? darker : brighter);
  std::rotate(stack.begin(), middle, middle + 1);
}

std::vector<IndexStack> sortStacks(const SourceFrames& frames, std::vector<IndexStack> stacks) {
  for (IndexStack& stack : stacks) moveMiddleExposureToFront(frames, stack);
  std::sort(stacks.begin(), stacks.end());
  return stacks;
}

}  // namespace

std::vector<IndexStack> stackByTarget(const SourceFrames& frames) {
  std::vector<IndexStack> stacks;
  std::map<std::string, IndexStack> stackByTargetId;
  for (int frameIndex = 0; frameIndex < std::ssize(frames); ++frameIndex) {
    const std::optional<std::string>& targetId = frames[frameIndex].input.targetId;
    (targetId ? stackByTargetId[*targetId] : stacks.emplace_back()).push_back(frameIndex);
  }
  for (const auto& entry : stackByTargetId) stacks.push_back(entry.second);
  return sortStacks(frames, std::move(stacks));
}

std::vector<IndexStack> detectBrackets(const SourceFrames& frames, const std::vector<IndexStack>& stacks,
                                       const MatchGraph& graph) {
  const std::vector<int> middleIndices = listMiddleExposures(stacks);
  const std::vector<FramePair> pairs = graph.getPairs(middleIndices);
  std::vector<int> looseIndices = middleIndices;
  std::erase_if(looseIndices, [&](int frameIndex) { return frames[frameIndex].input.targetId.has_value(); });
  DisjointSets sets(looseIndices);
  std::map<int, IndexStack> stackByRoot;
  for (const IndexStack& stack : stacks) stackByRoot[stack.front()] = stack;

  for (const auto& [first, second] : listBracketLinks(frames, looseIndices, graph)) {
    const auto [root, otherRoot] = makeIndexPair(sets.findRoot(first), sets.findRoot(second));
    if (root == otherRoot || !canShareBracket(frames[first], frames[second]) ||
        !haveDistinctExposures(frames, stackByRoot[root], stackByRoot[otherRoot])) {
      continue;
    }
    sets.mergeSets(root, otherRoot);
    stackByRoot[root].insert(stackByRoot[root].end(), stackByRoot[otherRoot].begin(),
                             stackByRoot[otherRoot].end());
    stackByRoot.erase(otherRoot);
  }

  std::vector<IndexStack> mergedStacks;
  for (const std::vector<int>& component : findComponents(frames, middleIndices, pairs)) {
    std::vector<IndexStack> componentStacks;
    for (const int frameIndex : component) {
      if (stackByRoot.contains(frameIndex)) componentStacks.push_back(stackByRoot[frameIndex]);
    }
    appendDeliberateBrackets(frames, componentStacks, mergedStacks);
  }
  return sortStacks(frames, std::move(mergedStacks));
}

std::vector<int> listMiddleExposures(const std::vector<IndexStack>& stacks) {
  std::vector<int> frameIndices;
  for (const IndexStack& stack : stacks) frameIndices.push_back(stack.front());
  return frameIndices;
}

double measureRelativeEv(const SourceFrame& frame, const SourceFrame& reference) {
  const std::optional<double>& exposureEv = frame.info.camera.exposureEv;
  const std::optional<double>& referenceEv = reference.info.camera.exposureEv;
  return exposureEv && referenceEv ? *exposureEv - *referenceEv : measurePixelEv(frame, reference);
}

}  // namespace cyclora

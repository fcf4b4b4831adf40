// The stacks are laid on top of each other in layers, of which none holds two stacks that overlap. Each stack
// cuts, on its own grid, the part in which it replaces what lies below. So every seam is defined once, and
// none depends on a projection.
#include "compositing/model/seams.hpp"

#include <algorithm>
#include <future>
#include <opencv2/imgproc.hpp>

#include "compositing/model/graph_cut.hpp"
#include "compositing/pixels/planes.hpp"
#include "core/parallel.hpp"

namespace cyclora {
namespace {

// In cells. A seam stays this far inside both frames, which leaves room to blend.
constexpr float kSeamMargin = 2.5;
// In cells. Where no frame reaches deeper than this, at the panorama's edge, a seam may cross any border.
constexpr float kEdgeDepth = 3 * kSeamMargin;
constexpr double kFeatherSigma = 0.8;
// At the panorama's edge a frame may be the only one that covers part of a cell, so it keeps this weight.
constexpr float kMinEdgeWeight = 1.0F / 128;

// The cost of cutting beside a cell is a polynomial in the difference of the pixel values there.
constexpr float kLengthCost = 0.25F;
constexpr float kDifferenceCost = 30;
constexpr float kSquaredDifferenceCost = 200;
// The preference for the frame that holds a cell deeper, per short side of depth.
constexpr float kDepthPreference = 0.4F;
// Areas at least this wide in cells that differ this much show a subject that moved.
constexpr int kMinGhostWidth = 5;
constexpr float kGhostDifference = 0.12F;
constexpr float kGhostPreference = 0.7F;
// A cell is clipped between these values of its darkest channel, and prefers a frame in which it is not.
constexpr float kClippingStart = 0.94F;
constexpr float kClippingEnd = 0.99F;
constexpr float kClippingPreference = 0.3F;

struct SeamProblem {
  const std::vector<FrameGrid>& grids;
  const std::vector<cv::Mat3f>& images;
  // For each stack, its neighbours in lower layers from the bottom up, and those in higher layers.
  std::vector<std::vector<int>> stacksBelow;
  std::vector<std::vector<int>> stacksAbove;
  // For each stack, 255 where it replaces what lies below. The first thread that needs a mask computes it.
  std::vector<std::shared_future<cv::Mat1b>> masks;
};

// What the lower layers show on a stack's grid.
struct Backdrop {
  cv::Mat3f image;
  // The border distance in the frame that is shown, and the largest in any frame; 0 where there is none.
  cv::Mat1f shownDepths;
  cv::Mat1f maxDepths;
};

std::vector<int> assignLayers(const std::vector<std::vector<int>>& neighbors) {
  std::vector<int> layers(neighbors.size(), -1);
  for (std::size_t stack = 0; stack < neighbors.size(); ++stack) {
    const auto isInLayer = [&](int other) { return layers[other] == layers[stack]; };
    do {
      ++layers[stack];
    } while (std::any_of(neighbors[stack].begin(), neighbors[stack].end(), isInLayer));
  }
  return layers;
}

Backdrop renderBackdrop(const SeamProblem& problem, int stack) {
  const cv::Size size = problem.grids[stack].size;
  Backdrop backdrop{problem.images[stack].clone(), cv::Mat1f::zeros(size), cv::Mat1f::zeros(size)};
  for (const int other : problem.stacksBelow[stack]) {
    const GridWarp warp = computeGridWarp(problem.grids[other], problem.grids[stack]);
    if (warp.area.empty()) continue;
    cv::Mat1f shownDepths = backdrop.shownDepths(warp.area);
    cv::Mat1f maxDepths = backdrop.maxDepths(warp.area);
    const cv::Mat1b isShown =
        (warp.borderDistances > 0) & ((warp.apply(problem.masks[other].get()) > 127) | (shownDepths <= 0));
    warp.apply(problem.images[other]).copyTo(backdrop.image(warp.area), isShown);
    warp.borderDistances.copyTo(shownDepths, isShown);
    warp.borderDistances.copyTo(maxDepths, warp.borderDistances > maxDepths);
  }
  return backdrop;
}

cv::Mat1f measureClipping(const ColorPlanes& color) {
  return mapPlanes([](float darkest) { return evaluateRamp(darkest, kClippingStart, kClippingEnd); },
                   computeChannelMinimum(color));
}

cv::Mat1f computePreferences(const cv::Mat1f& depths, const Backdrop& backdrop) {
  const float depthPreference = kDepthPreference / static_cast<float>(std::min(depths.rows, depths.cols));
  return mapPlanes(
      [depthPreference](float depth, float shownDepth, float maxDepth) {
        const bool isOnlyChoice = maxDepth <= 0 || (shownDepth < kSeamMargin && depth >= kEdgeDepth);
        const bool isTooShallow = depth < kSeamMargin && maxDepth >= kEdgeDepth;
        if (depth <= 0 || isTooShallow) return -kFixedPreference;
        return isOnlyChoice ? kFixedPreference : depthPreference * (depth - shownDepth);
      },
      depths, backdrop.shownDepths, backdrop.maxDepths);
}

cv::Mat1f measureDifferences(const ColorPlanes& first, const ColorPlanes& second) {
  ColorPlanes differences;
  for (int channel = 0; channel < 3; ++channel)
    cv::absdiff(first[channel], second[channel], differences[channel]);
  return computeChannelMaximum(differences);
}

cv::Mat1f computeCutCosts(const cv::Mat1f& differences, const cv::Mat1f& depths, const Backdrop& backdrop) {
  // Blending reaches past the seam, so a difference also counts in the cells around it.
  cv::Mat1f nearbyDifferences;
  cv::dilate(differences, nearbyDifferences, cv::Mat());
  cv::blur(nearbyDifferences, nearbyDifferences, {3, 3});
  return mapPlanes(
      [](float difference, float depth, float maxDepth) {
        const float cost = kLengthCost + difference * (kDifferenceCost + difference * kSquaredDifferenceCost);
        return std::max(depth, maxDepth) < kEdgeDepth ? 0 : cost;
      },
      nearbyDifferences, depths, backdrop.maxDepths);
}

// A subject that moved within the overlap differs in two places, and a seam between them would show it twice
// or not at all. So all such places prefer one side: that which cannot avoid showing the most of them.
void addGhostPreferences(const cv::Mat1f& differences, cv::Mat1f& preferences) {
  cv::Mat1b isGhost;
  cv::morphologyEx(differences > kGhostDifference, isGhost, cv::MORPH_OPEN,
                   cv::Mat1b::ones(kMinGhostWidth, kMinGhostWidth));
  cv::Mat1b isNearGhost;
  cv::dilate(isGhost, isNearGhost, cv::Mat());
  const bool prefersStack = cv::countNonZero(isNearGhost & (preferences >= kFixedPreference)) >
                            cv::countNonZero(isNearGhost & (preferences <= -kFixedPreference));
  cv::add(preferences, prefersStack ? kGhostPreference : -kGhostPreference, preferences, isGhost);
}

cv::Mat1b cutStack(const SeamProblem& problem, int stack, bool deghost) {
  const cv::Mat1f depths = measureBorderDistances(problem.grids[stack]);
  if (problem.stacksBelow[stack].empty()) return depths > 0;
  const Backdrop backdrop = renderBackdrop(problem, stack);
  cv::Mat1f preferences = computePreferences(depths, backdrop);
  if (!deghost) return preferences > 0;
  const ColorPlanes color = splitColor(problem.images[stack]);
  const ColorPlanes backdropColor = splitColor(backdrop.image);
  cv::Mat1f differences = measureDifferences(color, backdropColor);
  differences.setTo(0, depths <= 0);
  addGhostPreferences(differences, preferences);
  preferences += kClippingPreference * (measureClipping(backdropColor) - measureClipping(color));
  return findMinimumCut(computeCutCosts(differences, depths, backdrop), preferences);
}

cv::Mat1f computeWeights(const SeamProblem& problem, int stack) {
  cv::Mat1b ownership = problem.masks[stack].get().clone();
  cv::Mat1b isDeepInOther = cv::Mat1b::zeros(ownership.size());
  for (const bool isAbove : {false, true}) {
    for (const int other : (isAbove ? problem.stacksAbove : problem.stacksBelow)[stack]) {
      const GridWarp warp = computeGridWarp(problem.grids[other], problem.grids[stack]);
      if (warp.area.empty()) continue;
      isDeepInOther(warp.area) |= warp.borderDistances > kEdgeDepth + 1;
      if (!isAbove) continue;
      cv::Mat1b ownershipInArea = ownership(warp.area);
      cv::subtract(ownershipInArea, warp.apply(problem.masks[other].get()), ownershipInArea,
                   warp.borderDistances > 0);
    }
  }
  cv::Mat1f weights;
  ownership.convertTo(weights, CV_32F, 1.0 / 255);
  cv::GaussianBlur(weights, weights, {5, 5}, kFeatherSigma, kFeatherSigma, cv::BORDER_REPLICATE);
  weights.setTo(kMinEdgeWeight, (weights < kMinEdgeWeight) & ~isDeepInOther);
  return weights;
}

}  // namespace

std::vector<cv::Mat1f> findSeamWeights(const std::vector<FrameGrid>& grids,
                                       const std::vector<std::vector<int>>& neighbors,
                                       const std::vector<cv::Mat3f>& images, bool deghost,
                                       const JobContext& context) {
  constexpr double kCuttingShare = 0.8;
  const int stackCount = static_cast<int>(grids.size());
  const std::vector<int> layers = assignLayers(neighbors);
  SeamProblem problem{grids, images, neighbors, neighbors};
  for (int stack = 0; stack < stackCount; ++stack) {
    problem.masks.push_back(std::async(std::launch::deferred, cutStack, std::cref(problem), stack, deghost));
    std::vector<int>& below = problem.stacksBelow[stack];
    std::erase_if(below, [&](int other) { return layers[other] > layers[stack]; });
    std::sort(below.begin(), below.end(), [&](int left, int right) { return layers[left] < layers[right]; });
    std::erase_if(problem.stacksAbove[stack], [&](int other) { return layers[other] < layers[stack]; });
  }

  // From the bottom up, so that a cut seldom waits for those below it.
  std::vector<int> order;
  cv::sortIdx(layers, order, cv::SORT_EVERY_ROW);
  runInParallel(context.createSubtask(Stage::Seaming, 0, kCuttingShare), stackCount,
                [&](int position) { problem.masks[order[position]].get(); }, {.reportsProgress = true});
  std::vector<cv::Mat1f> weights(stackCount);
  runInParallel(context, stackCount, [&](int stack) { weights[stack] = computeWeights(problem, stack); });
  return weights;
}

}  // namespace cyclora

#include "registration/initial_cameras.hpp"

#include <algorithm>
#include <cmath>
#include <complex>
#include <queue>

#include "core/parallel.hpp"
#include "registration/rotation_fit.hpp"
#include "registration/sampling.hpp"

namespace cyclora {
namespace {

constexpr std::size_t kMaxSearchPairCount = 24;
constexpr std::size_t kMaxSearchMatchCount = 20;
// The search multiplies the expected focal length by exp(step * kLogFocalStep).
constexpr double kLogFocalStep = 0.08;
constexpr int kMinFocalStep = -14;
constexpr int kMaxFocalStep = 36;
constexpr double kMinSearchedFocalLength = 0.3;
// Added to measureRotationCost for one unit of that exponent.
constexpr double kKnownFocalPenalty = 1;
constexpr double kUnknownFocalPenalty = 0.05;
constexpr double kFeatureNoisePx = 0.7;
constexpr double kOrthographicFocalScale = 20;
constexpr double kMinPerspectiveGain = 0.33;
// Parallax also changes the scale between frames, so only a larger change counts as a zoom.
constexpr double kMaxKnownLogZoom = 0.2;
constexpr double kMaxUnknownLogZoom = 0.07;
constexpr int kZoomIterationCount = 3;

FrameCamera buildUnposedCamera(View view, const Lens& lens) {
  view.pose = {};
  return buildCamera(view, lens);
}

double measureSpread(const std::vector<cv::Vec3d>& rays) {
  cv::Vec3d sum;
  for (const cv::Vec3d& ray : rays) sum += ray;
  const double meanLength = cv::norm(sum) / static_cast<double>(rays.size());
  return std::sqrt(std::max(1 - meanLength * meanLength, 1e-12));
}

// Returns the factor on the target's focal length at which the matches span equal angles in both frames,
// or 1 if it is too small to be a zoom.
double detectZoom(const FrameCamera& source, FrameCamera target, const Lens& targetLens,
                  const std::vector<PointMatch>& matches) {
  const double maxLogZoom = targetLens.isFocalLengthKnown ? kMaxKnownLogZoom : kMaxUnknownLogZoom;
  double zoom = 1;
  for (int iteration = 0; iteration < kZoomIterationCount; ++iteration) {
    const MatchedRays rays = castRays(source, target, matches);
    const double ratio = measureSpread(rays.target) / measureSpread(rays.source);
    if (iteration == 0 && std::abs(std::log(ratio)) < maxLogZoom) break;
    target.focalPx *= ratio;
    zoom *= ratio;
  }
  return zoom;
}

double measurePairCost(const CameraSolution& solution, const FramePair& pair, double focalScale) {
  FrameCameras cameras;
  for (const int frameIndex : {pair.sourceIndex, pair.targetIndex}) {
    const View& view = solution.views.at(frameIndex);
    cameras[frameIndex] = buildUnposedCamera(view, solution.lenses[view.lensIndex]);
    cameras[frameIndex].focalPx *= focalScale;
  }
  const FrameCamera& source = cameras[pair.sourceIndex];
  FrameCamera& target = cameras[pair.targetIndex];
  target.focalPx *= detectZoom(source, target, solution.lenses[solution.views.at(pair.targetIndex).lensIndex],
                               pair.matches);
  target.worldToCamera = fitRotation(castRays(source, target, pair.matches));
  const double errorPx = computeQuantile(measureMatchErrors(cameras, pair), 0.7);
  return std::log(errorPx * errorPx + kFeatureNoisePx * kFeatureNoisePx);
}

// Returns the mean logarithm of the pairs' squared errors when each has its own rotation.
double measureRotationCost(const CameraSolution& solution, const std::vector<FramePair>& pairs,
                           double focalScale) {
  double cost = 0;
  for (const FramePair& pair : pairs)
    cost += measurePairCost(solution, pair, focalScale) / static_cast<double>(pairs.size());
  return cost;
}

std::vector<FramePair> samplePairs(const CameraSolution& solution) {
  std::vector<FramePair> pairs = sampleEvenly(solution.pairs, kMaxSearchPairCount);
  for (FramePair& pair : pairs) pair.matches = sampleEvenly(pair.matches, kMaxSearchMatchCount);
  return pairs;
}

FramePair reversePair(FramePair pair) {
  std::swap(pair.sourceIndex, pair.targetIndex);
  for (PointMatch& match : pair.matches) std::swap(match.source, match.target);
  return pair;
}

// Zoomed views of one scale share a lens.
int findOrAddLens(std::vector<Lens>& lenses, Lens lens, double zoom) {
  lens.focalLength *= zoom;
  lens.expectedFocalLength *= zoom;
  lens.isFocalLengthKnown = false;
  const auto similar = std::find_if(lenses.begin(), lenses.end(), [&](const Lens& other) {
    return !other.isFocalLengthKnown &&
           std::abs(std::log(other.focalLength / lens.focalLength)) < kMaxUnknownLogZoom / 2;
  });
  if (similar != lenses.end()) return static_cast<int>(similar - lenses.begin());
  lenses.push_back(lens);
  return static_cast<int>(lenses.size()) - 1;
}

void chainByRotation(CameraSolution& solution, const FramePair& pair) {
  const View& sourceView = solution.views.at(pair.sourceIndex);
  View& view = solution.views.at(pair.targetIndex);
  const FrameCamera source = buildCamera(sourceView, solution.lenses[sourceView.lensIndex]);
  const Lens lens = solution.lenses[view.lensIndex];
  const double zoom = detectZoom(source, buildUnposedCamera(view, lens), lens, pair.matches);
  if (zoom != 1) view.lensIndex = findOrAddLens(solution.lenses, lens, zoom);
  view.pose.worldToCamera =
      fitRotation(castRays(source, buildUnposedCamera(view, solution.lenses[view.lensIndex]), pair.matches));
}

// Fits surface = scale * image + offset in complex numbers; the scale holds the distance and the roll.
void chainByTranslation(CameraSolution& solution, const FramePair& pair) {
  using Complex = std::complex<double>;
  const View& sourceView = solution.views.at(pair.sourceIndex);
  View& view = solution.views.at(pair.targetIndex);
  const MatchedRays rays = castRays(buildCamera(sourceView, solution.lenses[sourceView.lensIndex]),
                                    buildUnposedCamera(view, solution.lenses[view.lensIndex]), pair.matches);
  const auto intersectPlane = [](const cv::Vec3d& ray) { return Complex(ray[0], ray[1]) / ray[2]; };
  const auto count = static_cast<double>(rays.source.size());
  Complex surfaceMean;
  Complex imageMean;
  for (const cv::Vec3d& ray : rays.source) surfaceMean += intersectPlane(ray) / count;
  for (const cv::Vec3d& ray : rays.target) imageMean += intersectPlane(ray) / count;
  Complex covariance;
  double variance = 0;
  for (std::size_t index = 0; index < rays.source.size(); ++index) {
    const Complex imagePoint = intersectPlane(rays.target[index]) - imageMean;
    covariance += (intersectPlane(rays.source[index]) - surfaceMean) * std::conj(imagePoint);
    variance += std::norm(imagePoint);
  }
  const Complex scale = covariance / variance;
  const Complex offset = surfaceMean - scale * imageMean;
  view.pose = {buildRotation({.rollDeg = convertToDegrees(std::arg(scale))}).t(),
               {offset.real(), offset.imag(), 1 - std::abs(scale)}};
}

}  // namespace

void estimateFocalLengths(CameraSolution& solution, const JobContext& context) {
  const std::vector<FramePair> pairs = samplePairs(solution);
  const Lens& firstLens = getFirstLens(solution);
  const double penalty = firstLens.isFocalLengthKnown ? kKnownFocalPenalty : kUnknownFocalPenalty;

  const auto getScale = [](int item) { return std::exp((kMinFocalStep + item) * kLogFocalStep); };
  std::vector<double> costs(kMaxFocalStep - kMinFocalStep + 1, HUGE_VAL);
  runInParallel(context, static_cast<int>(costs.size()), [&](int item) {
    const double scale = getScale(item);
    if (scale * firstLens.focalLength < kMinSearchedFocalLength) return;
    costs[item] = measureRotationCost(solution, pairs, scale) + penalty * std::abs(std::log(scale));
  });
  const double bestScale =
      getScale(static_cast<int>(std::min_element(costs.begin(), costs.end()) - costs.begin()));
  for (Lens& lens : solution.lenses) lens.focalLength *= bestScale;
}

bool showsPerspective(const CameraSolution& solution) {
  const std::vector<FramePair> pairs = sampleEvenly(solution.pairs, kMaxSearchPairCount);
  return measureRotationCost(solution, pairs, kOrthographicFocalScale) >
         measureRotationCost(solution, pairs, 1) + kMinPerspectiveGain;
}

std::set<IndexPair> chainViews(CameraSolution& solution) {
  std::map<int, std::vector<std::size_t>> pairIndicesByFrame;
  for (std::size_t pairIndex = 0; pairIndex < solution.pairs.size(); ++pairIndex) {
    pairIndicesByFrame[solution.pairs[pairIndex].sourceIndex].push_back(pairIndex);
    pairIndicesByFrame[solution.pairs[pairIndex].targetIndex].push_back(pairIndex);
  }
  std::set<int> positionedIndices;
  std::priority_queue<std::pair<double, std::size_t>> frontier;
  const auto markPositioned = [&](int frameIndex) {
    positionedIndices.insert(frameIndex);
    for (const std::size_t pairIndex : pairIndicesByFrame[frameIndex])
      frontier.emplace(solution.pairs[pairIndex].strength, pairIndex);
  };
  for (const auto& [frameIndex, view] : solution.views) {
    if (view.capturePose) markPositioned(frameIndex);
  }
  if (positionedIndices.empty()) markPositioned(solution.views.begin()->first);

  std::set<IndexPair> treePairs;
  while (!frontier.empty()) {
    const std::size_t pairIndex = frontier.top().second;
    frontier.pop();
    const FramePair& pair = solution.pairs[pairIndex];
    const FramePair outwardPair = positionedIndices.contains(pair.sourceIndex) ? pair : reversePair(pair);
    if (positionedIndices.contains(outwardPair.targetIndex)) continue;
    (solution.motionModel == MotionModel::Rotation ? chainByRotation : chainByTranslation)(solution,
                                                                                           outwardPair);
    treePairs.emplace(pair.sourceIndex, pair.targetIndex);
    markPositioned(outwardPair.targetIndex);
  }
  return treePairs;
}

}  // namespace cyclora

#include "compositing/model/photometric_fit.hpp"

#include <Eigen/SparseCholesky>
#include <algorithm>
#include <array>
#include <cmath>
#include <numbers>

#include "compositing/model/photometric_samples.hpp"
#include "core/parallel.hpp"

namespace cyclora {
namespace {

constexpr int kSampleGridCoarsening = 3;
// A dense sequence, such as a video, needs only some of its many overlaps.
constexpr std::size_t kMaxPairsPerStack = 10;
// The scale of the Cauchy loss in each Gauss-Newton step. It starts wide, since the gains start far off.
constexpr std::array kLossScales = {0.3F, 0.1F, 0.04F, 0.02F, 0.012F, 0.012F, 0.012F};
// Values outside this range may be clipped.
constexpr float kMinValue = 0.03F;
constexpr float kMaxValue = 0.95F;
constexpr double kTypicalShoulder = 0.4;
constexpr double kMaxShoulder = 0.9;
// The change of log radiance per EV, for a gamma of 2.2 and the typical shoulder.
constexpr double kLogRadiancePerEv = std::numbers::ln2 / 2.2 / (1 - kTypicalShoulder / 2);
// Weights of the priors. A good sample has about 0.1, so they only decide what the samples leave open.
constexpr double kGainPriorWeight = 1e-3;
constexpr double kBracketPriorWeight = 0.05;
constexpr double kShoulderPriorWeight = 0.02;
constexpr std::array kVignettingPriorWeights = {0.05, 0.3};
// Outweighs any number of samples.
constexpr double kFixedWeight = 1e9;

// The unknowns are these, followed by three logarithms of gains for each frame.
enum SharedParameter { kQuadraticVignetting, kQuarticVignetting, kShoulder, kSharedParameterCount };

int getGainParameter(int frameIndex, int channel) { return kSharedParameterCount + 3 * frameIndex + channel; }

struct FramePair {
  int firstFrame;
  int secondFrame;
  std::vector<PhotometricSample> samples;
};

// Normal equations of one pair and channel, in the shared parameters and the difference of the log gains.
struct PairEquations {
  cv::Matx44d matrix;
  cv::Vec4d gradient;
};

struct AdjustedValue {
  float value;
  float slopeByLogGain;
  float slopeByShoulder;
};

AdjustedValue applyGain(float value, float gain, ResponseCurve response) {
  const float adjusted = response.convertToValue(gain * response.convertToRadiance(value));
  return {adjusted, adjusted * (1 - response.shoulder * adjusted), adjusted * adjusted * (1 / gain - 1)};
}

// Each frame of a pair moves half of the way to the other, so that no gain can lower the residual by
// darkening both.
std::array<PairEquations, 3> linearizePair(const FramePair& pair, const Eigen::VectorXd& parameters,
                                           float lossScale) {
  const ResponseCurve response{static_cast<float>(parameters[kShoulder])};
  const cv::Vec2f vignetting = cv::Vec2d(parameters[kQuadraticVignetting], parameters[kQuarticVignetting]);
  cv::Vec3f halfGains;
  for (int channel = 0; channel < 3; ++channel) {
    halfGains[channel] =
        static_cast<float>(std::exp((parameters[getGainParameter(pair.firstFrame, channel)] -
                                     parameters[getGainParameter(pair.secondFrame, channel)]) /
                                    2));
  }
  std::array<PairEquations, 3> equations;
  for (const PhotometricSample& sample : pair.samples) {
    const float lensGain = std::exp(vignetting.dot(sample.vignettingTerms) / 2);
    for (int channel = 0; channel < 3; ++channel) {
      const auto [minValue, maxValue] =
          std::minmax(sample.firstValues[channel], sample.secondValues[channel]);
      if (minValue < kMinValue || maxValue > kMaxValue) continue;
      const float gain = halfGains[channel] * lensGain;
      const AdjustedValue first = applyGain(sample.firstValues[channel], gain, response);
      const AdjustedValue second = applyGain(sample.secondValues[channel], 1 / gain, response);
      const float residual = first.value - second.value;
      const float slope = (first.slopeByLogGain + second.slopeByLogGain) / 2;
      const cv::Vec4d jacobian(slope * sample.vignettingTerms[0], slope * sample.vignettingTerms[1],
                               first.slopeByShoulder - second.slopeByShoulder, slope);
      const cv::Vec4d weighted =
          jacobian * (sample.weight / (1 + residual * residual / (lossScale * lossScale)));
      equations[channel].matrix += weighted * jacobian.t();
      equations[channel].gradient += weighted * residual;
    }
  }
  return equations;
}

class NormalEquations {
 public:
  explicit NormalEquations(const Eigen::VectorXd& parameters)
      : parameters_(parameters), gradient_(Eigen::VectorXd::Zero(parameters.size())) {}

  void addPair(const PairEquations& equations, int firstGain, int secondGain) {
    struct Term {
      int parameter;
      int index;
      double sign;
    };
    const std::array<Term, 5> terms = {
        {{0, 0, 1}, {1, 1, 1}, {2, 2, 1}, {firstGain, 3, 1}, {secondGain, 3, -1}}};
    for (const Term& row : terms) {
      gradient_[row.parameter] += row.sign * equations.gradient[row.index];
      for (const Term& column : terms) {
        entries_.emplace_back(row.parameter, column.parameter,
                              row.sign * column.sign * equations.matrix(row.index, column.index));
      }
    }
  }

  void addPrior(int parameter, double expectedValue, double weight) {
    entries_.emplace_back(parameter, parameter, weight);
    gradient_[parameter] += weight * (parameters_[parameter] - expectedValue);
  }

  void addDifferencePrior(int first, int second, double expectedDifference, double weight) {
    PairEquations equations;
    equations.matrix(3, 3) = weight;
    equations.gradient[3] = weight * (parameters_[first] - parameters_[second] - expectedDifference);
    addPair(equations, first, second);
  }

  Eigen::VectorXd solve() const {
    Eigen::SparseMatrix<double> matrix(parameters_.size(), parameters_.size());
    matrix.setFromTriplets(entries_.begin(), entries_.end());
    return parameters_ - Eigen::SimplicialLDLT<Eigen::SparseMatrix<double>>(matrix).solve(gradient_);
  }

 private:
  const Eigen::VectorXd& parameters_;
  std::vector<Eigen::Triplet<double>> entries_;
  Eigen::VectorXd gradient_;
};

// The frames of all stacks in one list.
struct FrameList {
  std::vector<const AlignedFrame*> frames;
  // For each frame, its stack.
  std::vector<int> stackIndices;
  // For each stack, its middle frame.
  std::vector<int> middleFrames;

  int getMiddleFrame(int frameIndex) const { return middleFrames[stackIndices[frameIndex]]; }
  int getCount() const { return static_cast<int>(frames.size()); }
  double getExpectedLogGain(int frameIndex) const {
    return -frames[frameIndex]->bracketEv * kLogRadiancePerEv;
  }
};

FrameList listFrames(const Alignment& alignment) {
  FrameList list;
  for (const FrameStack& stack : alignment.stacks) {
    list.middleFrames.push_back(list.getCount());
    for (const AlignedFrame& frame : stack.frames) {
      list.frames.push_back(&frame);
      list.stackIndices.push_back(static_cast<int>(list.middleFrames.size()) - 1);
    }
  }
  return list;
}

std::vector<FramePair> listPairs(const FrameList& list, const std::vector<std::vector<int>>& neighbors,
                                 bool exposureMatch) {
  std::vector<FramePair> pairs;
  for (int frame = 0; frame < list.getCount(); ++frame) {
    if (frame != list.getMiddleFrame(frame)) pairs.push_back({list.getMiddleFrame(frame), frame});
  }
  for (int stack = 0; exposureMatch && stack < static_cast<int>(neighbors.size()); ++stack) {
    const std::vector<int> later(std::upper_bound(neighbors[stack].begin(), neighbors[stack].end(), stack),
                                 neighbors[stack].end());
    for (std::size_t index = 0; index < later.size(); index += 1 + later.size() / kMaxPairsPerStack) {
      pairs.push_back({list.middleFrames[stack], list.middleFrames[later[index]]});
    }
  }
  return pairs;
}

void samplePairs(std::vector<FramePair>& pairs, const FrameList& list, const std::vector<FrameGrid>& grids,
                 const JobContext& context) {
  std::vector<PhotometricImage> images(list.getCount());
  runInParallel(context, list.getCount(), [&](int frame) {
    const cv::Size size = grids[list.stackIndices[frame]].coarsen(kSampleGridCoarsening).size;
    images[frame] = loadPhotometricImage(*list.frames[frame], size);
  });
  runInParallel(context, static_cast<int>(pairs.size()), [&](int index) {
    pairs[index].samples = collectSamples(images[pairs[index].firstFrame], images[pairs[index].secondFrame]);
  });
}

void addPriors(NormalEquations& equations, const FrameList& list, bool exposureMatch) {
  equations.addPrior(kShoulder, kTypicalShoulder, kShoulderPriorWeight);
  for (const int parameter : {kQuadraticVignetting, kQuarticVignetting}) {
    equations.addPrior(parameter, 0, exposureMatch ? kVignettingPriorWeights[parameter] : kFixedWeight);
  }
  for (int frame = 0; frame < list.getCount(); ++frame) {
    for (int channel = 0; channel < 3; ++channel) {
      const int gain = getGainParameter(frame, channel);
      const int middleGain = getGainParameter(list.getMiddleFrame(frame), channel);
      if (gain == middleGain) {
        equations.addPrior(gain, 0, kGainPriorWeight);
      } else {
        equations.addDifferencePrior(gain, middleGain, list.getExpectedLogGain(frame), kBracketPriorWeight);
      }
      // A channel that is clipped in every sample follows green, and so keeps the frame's white balance.
      if (channel != 1)
        equations.addDifferencePrior(gain, getGainParameter(frame, 1), 0, kBracketPriorWeight);
    }
  }
}

Photometry convertToPhotometry(const Eigen::VectorXd& parameters, const FrameList& list) {
  Photometry photometry{{static_cast<float>(parameters[kShoulder])},
                        {cv::Vec2d(parameters[kQuadraticVignetting], parameters[kQuarticVignetting])}};
  photometry.frameGains.resize(list.middleFrames.size());
  for (int frame = 0; frame < list.getCount(); ++frame) {
    const double* logGains = &parameters[getGainParameter(frame, 0)];
    photometry.frameGains[list.stackIndices[frame]].push_back(
        cv::Vec3d(std::exp(logGains[0]), std::exp(logGains[1]), std::exp(logGains[2])));
  }
  return photometry;
}

}  // namespace

Photometry fitPhotometry(const Alignment& alignment, const std::vector<FrameGrid>& grids,
                         const std::vector<std::vector<int>>& neighbors, bool exposureMatch,
                         const JobContext& context) {
  const FrameList list = listFrames(alignment);
  std::vector<FramePair> pairs = listPairs(list, neighbors, exposureMatch);
  samplePairs(pairs, list, grids, context);

  Eigen::VectorXd parameters = Eigen::VectorXd::Zero(getGainParameter(list.getCount(), 0));
  parameters[kShoulder] = kTypicalShoulder;
  for (int frame = 0; frame < list.getCount(); ++frame) {
    parameters.segment<3>(getGainParameter(frame, 0)).setConstant(list.getExpectedLogGain(frame));
  }
  std::vector<std::array<PairEquations, 3>> pairEquations(pairs.size());
  for (const float lossScale : kLossScales) {
    runInParallel(context, static_cast<int>(pairs.size()), [&](int index) {
      pairEquations[index] = linearizePair(pairs[index], parameters, lossScale);
    });
    NormalEquations equations(parameters);
    for (std::size_t index = 0; index < pairs.size(); ++index) {
      for (int channel = 0; channel < 3; ++channel) {
        equations.addPair(pairEquations[index][channel], getGainParameter(pairs[index].firstFrame, channel),
                          getGainParameter(pairs[index].secondFrame, channel));
      }
    }
    addPriors(equations, list, exposureMatch);
    Eigen::VectorXd solution = equations.solve();
    const double shoulder = std::clamp(solution[kShoulder], 0.0, kMaxShoulder);
    if (shoulder != solution[kShoulder]) {
      equations.addPrior(kShoulder, shoulder, kFixedWeight);
      solution = equations.solve();
    }
    parameters = solution;
  }
  return convertToPhotometry(parameters, list);
}

}  // namespace cyclora

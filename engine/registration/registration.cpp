#include "registration/registration.hpp"

#include <algorithm>
#include <iterator>
#include <utility>

#include "core/parallel.hpp"
#include "registration/bracket_alignment.hpp"
#include "registration/capture_pose_check.hpp"
#include "registration/model_selection.hpp"
#include "registration/panorama_axes.hpp"
#include "registration/refinement.hpp"

namespace cyclora {
namespace {

// Where each step ends in the request's progress.
constexpr double kReadingEnd = 0.4;
constexpr double kMatchingEnd = 0.6;
constexpr double kRetryEnd = 0.7;

// Removes the directories that it created, except those that keepDirectory released.
class DirectoryCleanup {
 public:
  DirectoryCleanup() = default;
  DirectoryCleanup(const DirectoryCleanup&) = delete;
  DirectoryCleanup& operator=(const DirectoryCleanup&) = delete;

  ~DirectoryCleanup() {
    std::error_code ignoredError;
    for (const std::filesystem::path& path : paths_) std::filesystem::remove_all(path, ignoredError);
  }

  std::filesystem::path createEmptyDirectory(const std::filesystem::path& path) {
    paths_.push_back(path);
    std::filesystem::remove_all(path);
    std::filesystem::create_directories(path);
    return path;
  }

  void keepDirectory(const std::filesystem::path& path) { std::erase(paths_, path); }

 private:
  std::vector<std::filesystem::path> paths_;
};

// Returns the stacks, with all overlaps between their middle exposures in `graph`.
std::vector<IndexStack> matchFrames(SourceFrames& frames, MatchGraph& graph, bool arePosesTentative,
                                    const JobContext& context) {
  if (arePosesTentative) {
    for (SourceFrame& frame : frames) frame.input.targetId.reset();
  }
  const JobContext matching = context.createSubtask(Stage::Matching, kReadingEnd, kMatchingEnd);
  const std::vector<IndexStack> targetStacks = stackByTarget(frames);
  graph.connectFrames(listMiddleExposures(targetStacks), arePosesTentative, matching);

  const std::vector<IndexStack> stacks = detectBrackets(frames, targetStacks, graph);
  const std::vector<int> middleIndices = listMiddleExposures(stacks);
  if (stacks.size() < targetStacks.size()) graph.connectFrames(middleIndices, arePosesTentative, matching);
  if (discardWrongCapturePoses(frames, middleIndices, graph, arePosesTentative))
    graph.connectFrames(middleIndices, true, matching);
  graph.connectComponents(middleIndices, context.createSubtask(Stage::Matching, kMatchingEnd, kRetryEnd));
  return stacks;
}

// Solves each connected component, and again its parts if the solve rejects the pairs that joined them.
void solveComponents(const SourceFrames& frames, const std::vector<std::vector<int>>& components,
                     const std::vector<FramePair>& pairs, std::map<int, CameraSolution>& solutionByFirstFrame,
                     const JobContext& context) {
  for (const std::vector<int>& frameIndices : components) {
    std::vector<FramePair> componentPairs;
    std::copy_if(pairs.begin(), pairs.end(), std::back_inserter(componentPairs), [&](const FramePair& pair) {
      return std::binary_search(frameIndices.begin(), frameIndices.end(), pair.sourceIndex);
    });
    CameraSolution solution = solveBestModel(frames, frameIndices, componentPairs, context);
    const std::vector<std::vector<int>> parts = findComponents(frames, frameIndices, solution.pairs);
    if (parts.size() > 1) {
      solveComponents(frames, parts, solution.pairs, solutionByFirstFrame, context);
    } else {
      solutionByFirstFrame[frameIndices.front()] = std::move(solution);
    }
  }
}

DecodeOptions chooseDecodeOptions(const SourceFrames& frames, const std::vector<int>& frameIndices) {
  DecodeOptions options;
  for (const int frameIndex : frameIndices) {
    const ImageInfo& info = frames[frameIndex].info;
    if (info.colorSpace == ColorSpace::DisplayP3) options.colorSpace = ColorSpace::DisplayP3;
    if (!options.rawWhiteBalance) options.rawWhiteBalance = info.rawWhiteBalance;
  }
  return options;
}

std::vector<int> listFrames(const std::vector<IndexStack>& stacks) {
  std::vector<int> frameIndices;
  for (const IndexStack& stack : stacks) frameIndices.insert(frameIndices.end(), stack.begin(), stack.end());
  std::sort(frameIndices.begin(), frameIndices.end());
  return frameIndices;
}

std::vector<std::string> listIds(const SourceFrames& frames, const std::vector<int>& frameIndices) {
  std::vector<std::string> ids;
  for (const int frameIndex : frameIndices) ids.push_back(frames[frameIndex].input.id);
  return ids;
}

// Refines the solution of `stacks` and saves it with their proxies in `modelDirectory`.
RegisteredGroup finishGroup(const SourceFrames& frames, const std::vector<IndexStack>& stacks,
                            CameraSolution& solution, const std::filesystem::path& modelDirectory,
                            const JobContext& context) {
  Refinement refinement = refineSolution(solution, frames, context);
  levelAndCenterCameras(refinement.cameras, solution, frames, context);
  Alignment alignment{.motionModel = solution.motionModel,
                      .stacks = std::vector<FrameStack>(stacks.size()),
                      .decodeOptions = chooseDecodeOptions(frames, listMiddleExposures(stacks)),
                      .pixelsPerUnit = measurePixelsPerUnit(solution)};
  runInParallel(context, static_cast<int>(stacks.size()), [&](int stackIndex) {
    const IndexStack& stack = stacks[stackIndex];
    const std::vector<FrameCamera> cameras =
        alignBracket(frames, stack, solution, refinement.cameras.at(stack.front()), context);
    for (std::size_t position = 0; position < stack.size(); ++position) {
      const SourceFrame& frame = frames[stack[position]];
      const std::filesystem::path proxyPath = modelDirectory / frame.colorProxyPath.filename();
      moveColorProxy(frame, alignment.decodeOptions, proxyPath, context);
      alignment.stacks[stackIndex].frames.push_back(
          {.path = frame.input.path,
           .proxyPath = proxyPath,
           .orientation = frame.info.orientation,
           .bitDepth = frame.info.bitDepth,
           .camera = cameras[position],
           .bracketEv = measureRelativeEv(frame, frames[stack.front()]),
           .exposureEv = frame.info.camera.exposureEv});
    }
  });
  saveAlignment(modelDirectory, alignment, context);

  RegisteredGroup group{.modelDirectory = modelDirectory,
                        .frameIds = listIds(frames, listFrames(stacks)),
                        .motionModel = solution.motionModel,
                        .poorlyAlignedFrameIds = listIds(frames, refinement.poorlyAlignedIndices)};
  for (const IndexStack& stack : stacks) {
    if (stack.size() > 1) group.brackets.push_back(listIds(frames, stack));
  }
  return group;
}

}  // namespace

Registration registerFrames(const RegistrationRequest& request, const JobContext& context) {
  if (request.frames.size() > kMaxFrameCount) {
    throw EngineError(ErrorCode::TooManyFrames, "frames has " + std::to_string(request.frames.size()) +
                                                    " items; the limit is " + std::to_string(kMaxFrameCount));
  }
  DirectoryCleanup cleanup;
  FrameReading reading =
      readSourceFrames(request.frames, cleanup.createEmptyDirectory(request.outputDirectory / "proxies"),
                       context.createSubtask(Stage::Reading, 0, kReadingEnd));
  SourceFrames& frames = reading.frames;
  MatchGraph graph(frames);
  const std::vector<IndexStack> stacks = matchFrames(frames, graph, request.arePosesTentative, context);
  const std::vector<int> middleIndices = listMiddleExposures(stacks);
  const std::vector<FramePair> pairs = graph.getPairs(middleIndices);
  std::map<int, CameraSolution> solutionByFirstFrame;
  solveComponents(frames, findComponents(frames, middleIndices, pairs), pairs, solutionByFirstFrame, context);

  Registration registration{.unreadableFrames = reading.unreadableFrames};
  double progress = kRetryEnd;
  for (auto& [firstIndex, solution] : solutionByFirstFrame) {
    std::vector<IndexStack> groupStacks;
    for (const IndexStack& stack : stacks) {
      if (solution.views.contains(stack.front())) groupStacks.push_back(stack);
    }
    const bool hasBrackets = listFrames(groupStacks).size() > groupStacks.size();
    // Among other panoramas, repeated shots of one view are not one more.
    const bool isRepeatedView = solutionByFirstFrame.size() > 1 && showOneView(buildCameras(solution));
    if (!hasBrackets && (groupStacks.size() == 1 || isRepeatedView)) {
      for (const IndexStack& stack : groupStacks)
        registration.unusedFrameIds.push_back(frames[stack.front()].input.id);
      continue;
    }
    const double groupEnd = progress + (1 - kRetryEnd) * groupStacks.size() / stacks.size();
    const std::filesystem::path modelDirectory = cleanup.createEmptyDirectory(
        request.outputDirectory / ("group-" + std::to_string(registration.groups.size())));
    registration.groups.push_back(
        finishGroup(frames, groupStacks, solution, modelDirectory,
                    context.createSubtask(Stage::Aligning, std::exchange(progress, groupEnd), groupEnd)));
  }
  for (const RegisteredGroup& group : registration.groups) cleanup.keepDirectory(group.modelDirectory);
  return registration;
}

}  // namespace cyclora

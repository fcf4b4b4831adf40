#include "registration/registration.hpp"

#include <algorithm>
#include <iterator>
#include <utility>

#include "core/parallel.hpp"
#include "registration/bracket_alignment.hpp"
#include "registration/capture_pose_check.hpp"
#include "registration/group_solving.hpp"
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
  if (discardWrongCapturePoses(frames, middleIndices, graph, arePosesTentative, matching))
    graph.connectFrames(middleIndices, true, matching);
  graph.connectComponents(middleIndices, context.createSubtask(Stage::Matching, kMatchingEnd, kRetryEnd));
  return stacks;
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

std::vector<IndexStack> selectStacks(const std::vector<IndexStack>& stacks, const CameraSolution& solution) {
  std::vector<IndexStack> selectedStacks;
  std::copy_if(stacks.begin(), stacks.end(), std::back_inserter(selectedStacks),
               [&](const IndexStack& stack) { return solution.views.contains(stack.front()); });
  return selectedStacks;
}

// A bracket is fused even alone. Repeated shots of one view are stitched only if they are all that was given.
bool isWorthStitching(const std::vector<IndexStack>& stacks, const CameraSolution& solution,
                      bool isWholeInput) {
  const bool hasBrackets = listFrames(stacks).size() > stacks.size();
  return hasBrackets || (stacks.size() > 1 && (isWholeInput || !showOneView(buildCameras(solution))));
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
          {.id = frame.input.id,
           .path = frame.input.path,
           .proxyPath = proxyPath,
           .orientation = frame.info.orientation,
           .bitDepth = frame.info.bitDepth,
           .camera = cameras[position],
           .bracketEv = measureRelativeEv(frame, frames[stack.front()]),
           .exposureEv = frame.info.camera.exposureEv});
    }
  });
  if (solution.motionModel == MotionModel::Translation && !hasCapturePoses(solution) &&
      !getFirstLens(solution).isFocalLengthKnown) {
    narrowMosaic(alignment);
  }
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

struct SolvedGroup {
  std::vector<IndexStack> stacks;
  CameraSolution solution;
  std::filesystem::path modelDirectory;
  // Has the group's share of the progress.
  JobContext context;
};

// Finishing a small group is half serial, so two at a time fill the cores.
std::vector<RegisteredGroup> finishGroups(const SourceFrames& frames, std::vector<SolvedGroup>& solvedGroups,
                                          const JobContext& context) {
  std::vector<RegisteredGroup> groups(solvedGroups.size());
  const auto finishGroupAt = [&](int index) {
    SolvedGroup& solved = solvedGroups[index];
    groups[index] =
        finishGroup(frames, solved.stacks, solved.solution, solved.modelDirectory, solved.context);
  };
  runInParallel(context, static_cast<int>(groups.size()), finishGroupAt,
                {.maxThreadCount = 2, .allowsNestedThreads = true});
  return groups;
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
  std::vector<CameraSolution> solutions =
      solveGroups(frames, listMiddleExposures(stacks), graph,
                  context.createSubtask(Stage::Aligning, kRetryEnd, kRetryEnd));

  Registration registration{.unreadableFrames = reading.unreadableFrames};
  std::vector<SolvedGroup> solvedGroups;
  double progress = kRetryEnd;
  for (CameraSolution& solution : solutions) {
    const std::vector<IndexStack> groupStacks = selectStacks(stacks, solution);
    if (!isWorthStitching(groupStacks, solution, solutions.size() == 1)) {
      for (const IndexStack& stack : groupStacks)
        registration.unusedFrameIds.push_back(frames[stack.front()].input.id);
      continue;
    }
    const double groupEnd = progress + (1 - kRetryEnd) * groupStacks.size() / stacks.size();
    solvedGroups.push_back(
        {groupStacks, std::move(solution),
         cleanup.createEmptyDirectory(request.outputDirectory /
                                      ("group-" + std::to_string(solvedGroups.size()))),
         context.createSubtask(Stage::Aligning, std::exchange(progress, groupEnd), groupEnd)});
  }
  registration.groups = finishGroups(frames, solvedGroups, context);
  for (const RegisteredGroup& group : registration.groups) cleanup.keepDirectory(group.modelDirectory);
  return registration;
}

}  // namespace cyclora

#include "registration/capture_pose_check.hpp"

#include <algorithm>

#include "registration/initial_cameras.hpp"

namespace cyclora {
namespace {

constexpr double kMinTolerancePx = 140;
// Exceeds kMinTolerancePx for a telephoto lens.
constexpr double kSensorErrorRad = convertToRadians(3);
constexpr double kMinAgreeingShare = 0.5;
constexpr double kMinTentativeAgreeingShare = 0.75;
// One weak pair may be a false match on a repeated pattern, so it cannot overrule a pose alone.
constexpr int kMinContradictingVoteCount = 2;
constexpr double kStrongPairStrength = 3.5;

struct Votes {
  int agreeingCount = 0;
  int contradictingCount = 0;

  void addVote(const FramePair& pair, bool agrees) {
    (agrees ? agreeingCount : contradictingCount) +=
        pair.strength >= kStrongPairStrength ? kMinContradictingVoteCount : 1;
  }
};

bool arePosesWrong(const Votes& votes, bool arePosesTentative) {
  const int voteCount = votes.agreeingCount + votes.contradictingCount;
  if (arePosesTentative)
    return voteCount == 0 || votes.agreeingCount < kMinTentativeAgreeingShare * voteCount;
  return votes.contradictingCount >= kMinContradictingVoteCount &&
         votes.agreeingCount < kMinAgreeingShare * voteCount;
}

}  // namespace

double getCapturePoseTolerancePx(const FrameCamera& camera) {
  return std::max(kMinTolerancePx, kSensorErrorRad * camera.focalPx * getReferenceScale(camera.size));
}

bool discardWrongCapturePoses(SourceFrames& frames, const std::vector<int>& frameIndices,
                              const MatchGraph& graph, bool arePosesTentative, const JobContext& context) {
  const std::vector<int> posedIndices = selectPosedFrames(frames, frameIndices);
  if (posedIndices.empty()) return false;
  CameraSolution solution = createSolution(frames, posedIndices, getCaptureMotionModel(frames, posedIndices));
  solution.pairs = graph.getPairs(posedIndices);
  if (solution.motionModel == MotionModel::Rotation) estimateFocalLengths(solution, context);
  const FrameCameras cameras = buildCameras(solution);

  Votes allVotes;
  std::map<int, Votes> votesByFrame;
  for (const FramePair& pair : solution.pairs) {
    const bool agrees =
        measurePairError(cameras, pair) <= getCapturePoseTolerancePx(cameras.at(pair.targetIndex));
    for (Votes* votes : {&allVotes, &votesByFrame[pair.sourceIndex], &votesByFrame[pair.targetIndex]})
      votes->addVote(pair, agrees);
  }

  bool hasDiscarded = false;
  for (const int frameIndex : posedIndices) {
    const Votes& votes = votesByFrame[frameIndex];
    const bool needsSupport = arePosesTentative ? votes.contradictingCount > 0 || graph.isTextured(frameIndex)
                                                : votes.contradictingCount >= kMinContradictingVoteCount;
    if (arePosesWrong(allVotes, arePosesTentative) || (needsSupport && votes.agreeingCount == 0)) {
      frames[frameIndex].input.pose.reset();
      frames[frameIndex].input.surfaceOffset.reset();
      hasDiscarded = true;
    }
  }
  return hasDiscarded;
}

}  // namespace cyclora

#include "registration/group_solving.hpp"

#include <algorithm>

#include "registration/model_selection.hpp"
#include "registration/open_ring.hpp"

namespace cyclora {
namespace {

// Solves a connected set, and again its parts if the solve rejects the pairs that joined them.
void solveComponent(const SourceFrames& frames, const std::vector<int>& frameIndices, MatchGraph& graph,
                    std::vector<CameraSolution>& solutions, const JobContext& context) {
  context.checkInterruption();
  const std::vector<FramePair> pairs = graph.getPairs(frameIndices);
  CameraSolution solution = solveBestModel(frames, frameIndices, pairs, context);
  const std::vector<std::vector<int>> parts = findComponents(frames, frameIndices, solution.pairs);
  if (parts.size() > 1) {
    for (const std::vector<int>& part : parts) solveComponent(frames, part, graph, solutions, context);
    return;
  }

  graph.matchThoroughly(findOpenEnds(solution), context);
  const std::vector<FramePair> closedPairs = graph.getPairs(frameIndices);
  if (closedPairs.size() > pairs.size()) {
    CameraSolution closedSolution = solveBestModel(frames, frameIndices, closedPairs, context);
    if (findComponents(frames, frameIndices, closedSolution.pairs).size() == 1)
      solution = std::move(closedSolution);
  }
  solutions.push_back(std::move(solution));
}

}  // namespace

std::vector<CameraSolution> solveGroups(const SourceFrames& frames, const std::vector<int>& frameIndices,
                                        MatchGraph& graph, const JobContext& context) {
  std::vector<CameraSolution> solutions;
  for (const std::vector<int>& component :
       findComponents(frames, frameIndices, graph.getPairs(frameIndices))) {
    solveComponent(frames, component, graph, solutions, context);
  }
  std::sort(solutions.begin(), solutions.end(),
            [](const CameraSolution& first, const CameraSolution& second) {
              return first.views.begin()->first < second.views.begin()->first;
            });
  return solutions;
}

}  // namespace cyclora

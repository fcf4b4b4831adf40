import pLimit from 'p-limit';
import type {EngineProgress} from '../engine/protocol';
import type {PipelineContext, ProgressListener} from './context';
import {createTaskControl} from './taskControl';

interface Step<Result> {
  /** Its share of the progress, relative to the other steps. */
  cost: number;
  run(context: PipelineContext): Promise<Result>;
}

/** Returns one listener a step. The stage reported is that of the started step which is furthest behind. */
const mergeProgress = (
  onProgress: ProgressListener,
  costs: number[],
): ProgressListener[] => {
  const totalCost = costs.reduce((sum, cost) => sum + cost, 0);
  const latestByIndex = new Map<number, EngineProgress>();
  return costs.map((_cost, stepIndex) => progress => {
    latestByIndex.set(stepIndex, progress);
    let doneCost = 0;
    let slowest = progress;
    latestByIndex.forEach((latest, index) => {
      doneCost += costs[index] * latest.fraction;
      slowest = latest.fraction < slowest.fraction ? latest : slowest;
    });
    onProgress({stage: slowest.stage, fraction: doneCost / totalCost});
  });
};

/** Runs up to `concurrency` steps at a time. The first failure cancels the others, and is thrown once they have stopped. */
export const runConcurrentSteps = async <Result>(
  context: PipelineContext,
  steps: Step<Result>[],
  concurrency: number,
): Promise<Result[]> => {
  const {stitcher, cancel} = createTaskControl(context.stitcher);
  const listeners = mergeProgress(
    context.onProgress,
    steps.map(({cost}) => cost),
  );
  const runInTurn = pLimit(concurrency);
  const results = steps.map((step, index) =>
    runInTurn(() =>
      step.run({...context, stitcher, onProgress: listeners[index]}),
    ),
  );
  try {
    return await Promise.all(results);
  } catch (error) {
    cancel();
    await Promise.allSettled(results);
    throw error;
  }
};

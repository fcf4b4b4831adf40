import type {
  EngineProgress,
  RequestParams,
  RequestResult,
  RequestType,
} from '../engine/protocol';
import type {Files} from '../files';
import type {Stitcher} from '../stitcher';

export type ProgressListener = (progress: EngineProgress) => void;

/** What a step of the pipeline works with. Its progress runs from 0 to 1. */
export interface PipelineContext {
  files: Files;
  stitcher: Stitcher;
  onProgress: ProgressListener;
}

/** Runs a request that makes up the whole progress of `context`. */
export const runRequest = async <Type extends RequestType>(
  {stitcher, onProgress}: PipelineContext,
  type: Type,
  params: RequestParams<Type>,
): Promise<RequestResult<Type>> =>
  stitcher.startRequest(type, params, onProgress).result;

/** Divides the progress of `context` among consecutive steps, in proportion to their costs. */
export const splitProgress = (
  context: PipelineContext,
  costs: number[],
): PipelineContext[] => {
  const totalCost = costs.reduce((sum, cost) => sum + cost, 0);
  let nextOffset = 0;
  return costs.map(cost => {
    const offset = nextOffset;
    nextOffset += cost;
    return {
      ...context,
      onProgress: ({stage, fraction}) =>
        context.onProgress({
          stage,
          fraction: (offset + cost * fraction) / totalCost,
        }),
    };
  });
};

/** Passes on an event only if its stage is new or its whole percentage has risen. */
export const throttleProgress = (
  listener: ProgressListener,
): ProgressListener => {
  let last: EngineProgress | null = null;
  return ({stage, fraction}) => {
    const roundedFraction = Math.max(
      Math.floor(fraction * 100) / 100,
      last?.fraction ?? 0,
    );
    if (stage !== last?.stage || roundedFraction > last.fraction) {
      last = {stage, fraction: roundedFraction};
      listener(last);
    }
  };
};

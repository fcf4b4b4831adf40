import {AppError} from '../../domain/errors';
import type {CancellableTask} from './taskControl';

/** What the steps of `startSequence` use to follow its cancellation. */
export interface Sequence {
  /** Starts a task that is cancelled with the sequence; throws `cancelled` if that has happened. */
  runTask<Result>(startTask: () => CancellableTask<Result>): Promise<Result>;
  throwIfCancelled(): void;
}

/** Makes one cancellable task of steps that run in turn. */
export const startSequence = <Result>(
  runSteps: (sequence: Sequence) => Promise<Result>,
): CancellableTask<Result> => {
  let isCancelled = false;
  let cancelCurrentTask = () => {};
  const throwIfCancelled = (): void => {
    if (isCancelled) {
      throw new AppError('cancelled', 'The sequence was cancelled');
    }
  };
  return {
    result: runSteps({
      throwIfCancelled,
      runTask: async startTask => {
        throwIfCancelled();
        const task = startTask();
        cancelCurrentTask = task.cancel;
        return task.result;
      },
    }),
    cancel: () => {
      isCancelled = true;
      cancelCurrentTask();
    },
  };
};

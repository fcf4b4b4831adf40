import {useEffect, useState} from 'react';
import {getErrorCode, type ErrorCode} from '../domain/errors';
import type {ProgressListener} from '../services/stitching/context';
import type {CancellableTask} from '../services/stitching/taskControl';

export interface TaskState<Result> {
  /** Null while the task runs, and after a failure. */
  result: Result | null;
  errorCode: ErrorCode | null;
  /** 0–1. */
  fraction: number;
  restart(): void;
}

type Outcome<Result> = Omit<TaskState<Result>, 'restart'>;

const RUNNING = {result: null, errorCode: null, fraction: 0};

/** Runs a task whenever the memoized `startTask` changes, and cancels it when it is replaced or the component unmounts. */
export const useTask = <Result>(
  startTask: ((onProgress: ProgressListener) => CancellableTask<Result>) | null,
): TaskState<Result> => {
  const [state, setState] = useState<Outcome<Result>>(RUNNING);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    if (!startTask) {
      return;
    }
    let isCurrent = true;
    const updateState = (change: Partial<Outcome<Result>>): void => {
      if (isCurrent) {
        setState(previous => ({...previous, ...change}));
      }
    };
    const task = startTask(({fraction}) => updateState({fraction}));
    task.result.then(
      result => updateState({result}),
      error => updateState({errorCode: getErrorCode(error)}),
    );
    return () => {
      isCurrent = false;
      task.cancel();
      setState(RUNNING);
    };
  }, [attemptIndex, startTask]);

  return {...state, restart: () => setAttemptIndex(attemptIndex + 1)};
};

import {AppError} from '../../domain/errors';
import type {Task} from '../engine/protocol';
import type {Stitcher} from '../stitcher';

/** Pauses, resumes and cancels a sequence of engine requests as one. */
export interface TaskControl extends Omit<Task<unknown>, 'result'> {
  /** Its requests follow this control; after `cancel`, it throws `cancelled`. */
  stitcher: Stitcher;
  isCancelled(): boolean;
}

export const createTaskControl = (stitcher: Stitcher): TaskControl => {
  const runningTasks = new Set<Task<unknown>>();
  let isPaused = false;
  let isCancelled = false;
  return {
    stitcher: {
      startRequest: (type, params, onProgress) => {
        if (isCancelled) {
          throw new AppError(
            'cancelled',
            `${type} was cancelled before it started`,
          );
        }
        const task = stitcher.startRequest(type, params, onProgress);
        const forgetTask = () => runningTasks.delete(task);
        runningTasks.add(task);
        task.result.then(forgetTask, forgetTask);
        if (isPaused) {
          task.pause();
        }
        return task;
      },
    },
    isCancelled: () => isCancelled,
    pause: () => {
      isPaused = true;
      runningTasks.forEach(task => task.pause());
    },
    resume: () => {
      isPaused = false;
      runningTasks.forEach(task => task.resume());
    },
    cancel: () => {
      isCancelled = true;
      runningTasks.forEach(task => task.cancel());
    },
  };
};

/** Work that its caller can only wait for or cancel. */
export type CancellableTask<Result> = Pick<Task<Result>, 'result' | 'cancel'>;

import pLimit from 'p-limit';
import {AppError} from '../../domain/errors';
import {removeOrphanedOutputs} from '../../services/projectCleanup';
import {journalProject} from '../../services/projectFiles';
import type {Stitcher} from '../../services/stitcher';
import {pauseInBackground} from '../../services/stitching/backgroundPause';
import {
  createTaskControl,
  type CancellableTask,
} from '../../services/stitching/taskControl';
import {keepAwakeDuring} from '../keepAwake';
import {selectProjectDocument} from '../projects/selectors';
import {defineStoreLocal} from '../storeLocal';
import type {AppThunk} from '../types';

/** `stitch` aligns a project and runs its jobs; `render` renders a finished panorama again. */
type TaskKind = 'stitch' | 'render';

interface QueuedTask extends CancellableTask<unknown> {
  projectId: string;
  kind: TaskKind;
}

/** One task runs at a time, since the engine uses every core and most of the memory budget. */
const getQueue = defineStoreLocal(() => ({
  runInTurn: pLimit(1),
  tasks: new Set<QueuedTask>(),
}));

/**
 * Runs `work` after the tasks queued before it, paused while the app is in the
 * background. Outputs that the project does not refer to afterwards are removed.
 */
export const enqueueTask =
  <Result>(
    projectId: string,
    kind: TaskKind,
    work: (stitcher: Stitcher) => Promise<Result>,
  ): AppThunk<CancellableTask<Result>> =>
  (dispatch, getState, services) => {
    const {runInTurn, tasks} = dispatch(getQueue());
    const control = createTaskControl(services.stitcher);
    let cancel = control.cancel;

    const runWork = async (): Promise<Result> => {
      const subscription = pauseInBackground(control, services);
      try {
        // On a full disk, `work` has to run all the same, to record that its job failed.
        await journalProject(services.files, projectId).catch(() => {});
        return await dispatch(keepAwakeDuring(work(control.stitcher)));
      } finally {
        subscription.remove();
        const document = selectProjectDocument(getState(), projectId);
        if (document) {
          await removeOrphanedOutputs(services.files, document).catch(
            console.warn,
          );
        }
      }
    };

    const result = new Promise<Result>((resolve, reject) => {
      // A waiting task has nothing to stop, so it settles without waiting for its turn.
      cancel = () => {
        control.cancel();
        reject(
          new AppError(
            'cancelled',
            `The ${kind} task was cancelled in the queue`,
          ),
        );
      };
      runInTurn(async () => {
        cancel = control.cancel;
        if (!control.isCancelled()) {
          await runWork().then(resolve, reject);
        }
      });
    }).finally(() => tasks.delete(task));

    const task = {projectId, kind, result, cancel: () => cancel()};
    tasks.add(task);
    return task;
  };

const findTasks =
  (projectId: string, kind?: TaskKind): AppThunk<QueuedTask[]> =>
  dispatch =>
    [...dispatch(getQueue()).tasks].filter(
      task => task.projectId === projectId && (!kind || task.kind === kind),
    );

export const hasTask =
  (projectId: string, kind: TaskKind): AppThunk<boolean> =>
  dispatch =>
    dispatch(findTasks(projectId, kind)).length > 0;

/** Cancels the project's tasks, of every kind unless `kind` is given, and resolves once they have stopped. */
export const cancelTasks =
  (projectId: string, kind?: TaskKind): AppThunk<Promise<void>> =>
  async dispatch => {
    const tasks = dispatch(findTasks(projectId, kind));
    tasks.forEach(task => task.cancel());
    await Promise.allSettled(tasks.map(({result}) => result));
  };

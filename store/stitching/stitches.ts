import {getErrorCode} from '../../domain/errors';
import type {ProjectDocument} from '../../domain/project';
import {isJobActive, type StitchOptions} from '../../domain/stitching';
import {queueJob} from '../../domain/stitchJobs';
import {createId, updateProject} from '../projects/documents';
import {selectProjectSummary} from '../projects/selectors';
import type {AppThunk} from '../types';
import {processProject} from './processProject';
import {cancelTasks, enqueueTask, hasTask} from './taskQueue';

/** Queues the project's alignment and active jobs. Resolves when they have ended, however they end. */
export const enqueueProject =
  (projectId: string): AppThunk<Promise<void>> =>
  dispatch =>
    dispatch(
      enqueueTask(projectId, 'stitch', stitcher =>
        dispatch(processProject(projectId, stitcher)),
      ),
    ).result.catch(error => {
      if (getErrorCode(error) !== 'cancelled') {
        console.warn(error);
      }
    });

/** Registers the frames ahead of a stitch, which reuses the result, so that groups and sizes can be shown. */
export const prepareProject =
  (projectId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    if (!dispatch(hasTask(projectId, 'stitch'))) {
      await dispatch(enqueueProject(projectId));
    }
  };

/**
 * Stitches one group, or all if `groupId` is null. Resolves when the stitch has
 * ended; its outcome is in the project's jobs. A second call meanwhile adds no job.
 */
export const stitchProject =
  (
    projectId: string,
    options: StitchOptions,
    groupId: string | null = null,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {notifications}) => {
    await dispatch(
      updateProject(
        projectId,
        draft => queueJob(draft, {id: createId(), groupId}, options),
        {appliesIfWriteFails: true},
      ),
    );
    notifications.requestPermission().catch(console.warn);
    await dispatch(enqueueProject(projectId));
  };

/** Resolves once the engine has stopped and its temporary files are removed. Finished panoramas stay. */
export const cancelStitch =
  (projectId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(cancelTasks(projectId, 'stitch'));
    await dispatch(
      updateProject(
        projectId,
        ({jobs}) => {
          for (const job of jobs.filter(isJobActive)) {
            job.state = 'cancelled';
          }
        },
        {appliesIfWriteFails: true},
      ),
    );
  };

/** Changes which frames are stitched. A stitch in progress starts again with the new frames. */
export const changeFrames =
  (
    projectId: string,
    changeDraft: (draft: ProjectDocument) => void,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(cancelTasks(projectId, 'stitch'));
    try {
      await dispatch(
        updateProject(projectId, draft => {
          changeDraft(draft);
          draft.jobs = draft.jobs
            .filter(isJobActive)
            .map(job => ({...job, state: 'queued', startCount: 0}));
        }),
      );
    } finally {
      if (selectProjectSummary(getState(), projectId)?.status === 'stitching') {
        dispatch(enqueueProject(projectId));
      }
    }
  };

import {AppError, getErrorCode} from '../../domain/errors';
import {getCurrentAlignment} from '../../domain/projectDocument';
import {getProjectPaths} from '../../domain/projectPaths';
import {
  isJobActive,
  type Alignment,
  type StitchJob,
} from '../../domain/stitching';
import {
  applyAlignment,
  assignJobsToGroups,
  failJobs,
  startJob,
} from '../../domain/stitchJobs';
import type {Stitcher} from '../../services/stitcher';
import {
  splitProgress,
  throttleProgress,
  type PipelineContext,
} from '../../services/stitching/context';
import {startForegroundTimer} from '../../services/stitching/foregroundTimer';
import {listInputFrames} from '../../services/stitching/inputFrames';
import {alignFrames, STEP_COSTS} from '../../services/stitching/pipeline';
import {createId, loadProject, updateProject} from '../projects/documents';
import type {AppThunk} from '../types';
import {notifyStitchEnded} from './notification';
import {runJob} from './runJob';
import {alignmentFailed, progressChanged, progressEnded} from './slice';

/** Registers the frames unless that has been done, and again if they change meanwhile. */
const ensureAlignment =
  (context: PipelineContext, projectId: string): AppThunk<Promise<Alignment>> =>
  async dispatch => {
    const document = await dispatch(loadProject(projectId));
    const currentAlignment = getCurrentAlignment(document);
    if (currentAlignment) {
      return currentAlignment;
    }
    // Registration too can end the process, which would otherwise repeat at every launch.
    await dispatch(
      updateProject(projectId, draft => {
        const job = draft.jobs.find(isJobActive);
        if (job) {
          startJob(draft, job);
        }
      }),
    );
    const alignment = await alignFrames(context, {
      ...listInputFrames(document),
      outputDirectory: `${
        getProjectPaths(projectId).alignmentsDirectory
      }/${createId()}`,
    });
    await dispatch(
      updateProject(projectId, draft => applyAlignment(draft, alignment)),
    );
    return dispatch(ensureAlignment(context, projectId));
  };

/** Fails `job`, or all active jobs. Rethrows a cancellation, since whoever cancelled decides on the jobs. */
const recordFailure =
  (
    projectId: string,
    error: unknown,
    job?: StitchJob,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    const code = getErrorCode(error);
    if (code === 'cancelled') {
      throw error;
    }
    await dispatch(
      updateProject(
        projectId,
        draft =>
          failJobs(draft, job ? [job] : draft.jobs.filter(isJobActive), {
            code,
            message: String(error),
          }),
        {appliesIfWriteFails: true},
      ),
    );
  };

const runActiveJobs =
  (
    context: PipelineContext,
    projectId: string,
    {groups}: Alignment,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    if (groups.length === 0) {
      throw new AppError(
        'noOverlap',
        `Project ${projectId} has no group of overlapping frames`,
      );
    }
    const {jobs} = await dispatch(
      updateProject(projectId, draft => assignJobsToGroups(draft, groups)),
    );
    const assignments = groups.flatMap(group =>
      jobs
        .filter(job => isJobActive(job) && job.groupId === group.id)
        .map(job => ({job, group})),
    );
    const jobContexts = splitProgress(
      context,
      assignments.map(({group}) => group.frameIds.length),
    );
    for (const [index, {job, group}] of assignments.entries()) {
      await dispatch(runJob(jobContexts[index], job, group)).catch(error =>
        dispatch(recordFailure(projectId, error, job)),
      );
    }
  };

/** Resolves with whether there were jobs. */
const alignAndRunJobs =
  (context: PipelineContext, projectId: string): AppThunk<Promise<boolean>> =>
  async dispatch => {
    const isAligned =
      getCurrentAlignment(await dispatch(loadProject(projectId))) !== null;
    const [alignContext, jobsContext] = splitProgress(context, [
      isAligned ? 0 : STEP_COSTS.align,
      1 - STEP_COSTS.align,
    ]);
    alignContext.onProgress({
      stage: isAligned ? 'aligning' : 'reading',
      fraction: 0,
    });
    const hasActiveJobs = async () =>
      (await dispatch(loadProject(projectId))).jobs.some(isJobActive);
    try {
      const alignment = await dispatch(
        ensureAlignment(alignContext, projectId),
      );
      if (!(await hasActiveJobs())) {
        return false;
      }
      await dispatch(runActiveJobs(jobsContext, projectId, alignment));
      return true;
    } catch (error) {
      const hadJobs = await hasActiveJobs();
      await dispatch(recordFailure(projectId, error));
      if (!hadJobs) {
        dispatch(alignmentFailed({projectId, errorCode: getErrorCode(error)}));
      }
      return hadJobs;
    }
  };

/** Brings the project's alignment up to date, then runs the jobs that are active by then. */
export const processProject =
  (projectId: string, stitcher: Stitcher): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {appLifecycle, files}) => {
    const timer = startForegroundTimer(appLifecycle);
    const onProgress = throttleProgress(progress =>
      dispatch(
        progressChanged({
          projectId,
          ...progress,
          remainingMs: timer.estimateRemainingMs(progress.fraction),
        }),
      ),
    );
    try {
      const hadJobs = await dispatch(
        alignAndRunJobs({files, stitcher, onProgress}, projectId),
      );
      if (hadJobs && timer.hasBeenInBackground()) {
        await dispatch(notifyStitchEnded(projectId));
      }
    } finally {
      timer.remove();
      dispatch(progressEnded(projectId));
    }
  };

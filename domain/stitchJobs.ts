import {AppError, isFileErrorCode, type ErrorDescription} from './errors';
import type {Frame, ProjectDocument} from './project';
import {getCurrentAlignment} from './projectDocument';
import {
  isJobActive,
  type Alignment,
  type FrameGroup,
  type Panorama,
  type StitchJob,
  type StitchOptions,
} from './stitching';

export const getGroupFrames = (
  {frames}: ProjectDocument,
  {frameIds}: FrameGroup,
): Frame[] => {
  const ids = new Set(frameIds);
  return frames.filter(({id}) => ids.has(id));
};

/** A panorama belongs to the groups that share a frame with it, also after the frames were registered anew. */
export const findGroupPanoramas = (
  document: ProjectDocument,
  group: FrameGroup,
): Panorama[] => {
  const paths = new Set(getGroupFrames(document, group).map(({path}) => path));
  return document.panoramas.filter(({framePaths}) =>
    framePaths.some(path => paths.has(path)),
  );
};

/** True if the project's frames have changed since the panorama was stitched. */
export const isPanoramaOutdated = (
  document: ProjectDocument,
  panorama: Panorama,
): boolean =>
  !getCurrentAlignment(document)?.groups.some(group => {
    const paths = getGroupFrames(document, group).map(({path}) => path);
    // A rebuilt project lists its frames in another order.
    return paths.sort().join() === [...panorama.framePaths].sort().join();
  });

/** Stores the alignment, and with it each frame's group and its index in a detected bracket. */
export const applyAlignment = (
  draft: ProjectDocument,
  alignment: Alignment,
): void => {
  const groupIds = new Map(
    alignment.groups.flatMap(({id, frameIds}) =>
      frameIds.map(frameId => [frameId, id] as const),
    ),
  );
  const exposureIndices = new Map(
    alignment.groups
      .flatMap(({brackets}) => brackets)
      .flatMap(frameIds =>
        frameIds.map((frameId, index) => [frameId, index] as const),
      ),
  );
  draft.alignment = alignment;
  draft.jobs = draft.jobs.filter(isJobActive);
  for (const frame of draft.frames) {
    frame.groupId = groupIds.get(frame.id) ?? null;
    if (frame.source !== 'capture') {
      frame.exposureIndex = exposureIndices.get(frame.id) ?? 0;
    }
  }
};

/** Replaces the jobs of the previous stitch; does nothing while one of them is active. */
export const queueJob = (
  draft: ProjectDocument,
  job: Pick<StitchJob, 'id' | 'groupId'>,
  options: StitchOptions,
): void => {
  if (!draft.jobs.some(isJobActive)) {
    // Registering anew leaves out a frame that has become unreadable, and replaces a damaged alignment.
    if (
      draft.jobs.some(({errorCode}) => errorCode && isFileErrorCode(errorCode))
    ) {
      draft.alignment = null;
    }
    draft.project.errorMessage = null;
    draft.jobs = [
      {
        ...options,
        ...job,
        projectId: draft.project.id,
        state: 'queued',
        errorCode: null,
        startCount: 0,
      },
    ];
  }
};

/** Turns active jobs that name none of `groups` into one job for each group. */
export const assignJobsToGroups = (
  draft: ProjectDocument,
  groups: FrameGroup[],
): void => {
  const unassignedJob = draft.jobs.find(
    job => isJobActive(job) && !groups.some(({id}) => id === job.groupId),
  );
  if (unassignedJob) {
    draft.jobs = groups.map(({id: groupId}, index) => ({
      ...unassignedJob,
      id: `${unassignedJob.id}-${index}`,
      groupId,
      state: 'queued',
      startCount: 0,
    }));
  }
};

const changeJob = (
  draft: ProjectDocument,
  jobId: string,
  changes: Partial<StitchJob>,
): void => {
  draft.jobs = draft.jobs.map(job =>
    job.id === jobId ? {...job, ...changes} : job,
  );
};

/** A job that ends the process this often, as by exhausting the memory, is not resumed again. */
export const MAX_START_COUNT = 3;

/** Marks the job as running. Throws if it has been started `MAX_START_COUNT` times. */
export const startJob = (
  draft: ProjectDocument,
  {id, startCount}: StitchJob,
): void => {
  if (startCount >= MAX_START_COUNT) {
    throw new AppError(
      'internal',
      `Job ${id} was interrupted ${startCount} times`,
    );
  }
  changeJob(draft, id, {state: 'running', startCount: startCount + 1});
};

export const failJobs = (
  draft: ProjectDocument,
  jobs: StitchJob[],
  {code, message}: ErrorDescription,
): void => {
  for (const {id} of jobs) {
    changeJob(draft, id, {state: 'failed', errorCode: code});
    draft.project.errorMessage = message;
  }
};

/**
 * Stores the job's panorama instead of the earlier ones of its group. One whose
 * frames now form several groups stays until each of those has a newer one.
 */
export const completeJob = (
  draft: ProjectDocument,
  group: FrameGroup,
  panorama: Panorama,
): void => {
  const earlierIds = findGroupPanoramas(draft, group).map(({id}) => id);
  draft.panoramas.push(panorama);
  const latestIds = (draft.alignment?.groups ?? []).map(
    currentGroup => findGroupPanoramas(draft, currentGroup).at(-1)?.id,
  );
  draft.panoramas = draft.panoramas.filter(
    ({id}) => !earlierIds.includes(id) || latestIds.includes(id),
  );
  changeJob(draft, panorama.jobId, {state: 'done'});
};

import type {CapturePlan} from '../../domain/capture/plan';
import {buildNextPlanarRow} from '../../domain/capture/planarGrid';
import {
  createTargets,
  isCaptured,
  listCapturedTargets,
} from '../../domain/capture/targets';
import type {Frame, ProjectDocument} from '../../domain/project';
import {createProjectDocument} from '../../domain/projectDocument';
import {createId, createProject, updateProject} from '../projects/documents';
import {deleteProject} from '../projects/management';
import {getDefaultProjectName} from '../projects/naming';
import {selectProjectDocument} from '../projects/selectors';
import type {AppThunk} from '../types';

type DocumentChange = AppThunk<Promise<ProjectDocument>>;

/** Resolves with the id of the new project. */
export const createCaptureProject =
  (plan: CapturePlan): AppThunk<Promise<string>> =>
  async dispatch => {
    const id = createId();
    const name = dispatch(getDefaultProjectName(plan.mode));
    const document = createProjectDocument(
      {id, name, mode: plan.mode, status: 'capturing'},
      {
        captureSettings: {...plan.settings, id: createId()},
        targets: createTargets(id, plan.positions),
      },
    );
    await dispatch(createProject(document));
    return id;
  };

/** Marks the target captured, with `frames` instead of any earlier ones. A retake keeps its sequence number. */
export const recordTarget = (
  projectId: string,
  targetId: string,
  frames: Frame[],
): DocumentChange =>
  updateProject(projectId, draft => {
    const lastNumber =
      listCapturedTargets(draft.targets).at(-1)?.sequenceNumber ?? -1;
    const target = draft.targets.find(({id}) => id === targetId);
    if (!target) {
      throw new RangeError(`Project ${projectId} has no target ${targetId}`);
    }
    target.state = 'captured';
    target.sequenceNumber ??= lastNumber + 1;
    draft.frames = [
      ...draft.frames.filter(frame => frame.targetId !== targetId),
      ...frames,
    ];
  });

/** Returns the target to pending and removes its frames. */
export const clearTarget = (
  projectId: string,
  targetId: string,
): DocumentChange =>
  updateProject(projectId, draft => {
    draft.targets = draft.targets.map(target =>
      target.id === targetId
        ? {...target, state: 'pending', sequenceNumber: null}
        : target,
    );
    draft.frames = draft.frames.filter(frame => frame.targetId !== targetId);
  });

export const appendPlanarRow = (projectId: string): DocumentChange =>
  updateProject(projectId, ({captureSettings, targets}) => {
    const row = captureSettings
      ? buildNextPlanarRow(captureSettings, targets)
      : [];
    targets.push(...createTargets(projectId, row, targets.length));
  });

export const turnOffHdr = (projectId: string): DocumentChange =>
  updateProject(projectId, ({captureSettings}) => {
    if (captureSettings) {
      captureSettings.hdr = false;
    }
  });

/** A Rig Guide project then waits for its photos. */
export const finishCapture = (projectId: string): DocumentChange =>
  updateProject(projectId, ({project, frames}) => {
    project.status = frames.length > 0 ? 'ready' : 'draft';
  });

/** Deletes a capture that was left before its first target. */
export const deleteCaptureIfEmpty =
  (projectId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const document = selectProjectDocument(getState(), projectId);
    if (
      document?.project.status === 'capturing' &&
      !document.targets.some(isCaptured)
    ) {
      await dispatch(deleteProject(projectId));
    }
  };

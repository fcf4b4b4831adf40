import {AppError} from '../../domain/errors';
import type {Frame} from '../../domain/project';
import {createProjectDocument} from '../../domain/projectDocument';
import {getFileName} from '../../domain/fileNames';
import {TEMPORARY_DIRECTORY} from '../../services/files';
import {
  stageFrames,
  type SkippedFile,
  type StagedFrame,
} from '../../services/frameImport';
import type {PickedFile} from '../../services/photoLibrary';
import {
  runRequest,
  splitProgress,
  throttleProgress,
  type PipelineContext,
  type ProgressListener,
} from '../../services/stitching/context';
import {
  createTaskControl,
  type CancellableTask,
} from '../../services/stitching/taskControl';
import {keepAwakeDuring} from '../keepAwake';
import {requirePhotoAccess} from '../photoAccess';
import {createId, createProject, removeProject} from '../projects/documents';
import {addStagedFrames} from '../projects/frameFiles';
import {getDefaultProjectName} from '../projects/naming';
import {changeFrames} from '../stitching/stitches';
import type {AppThunk} from '../types';

export type ImportSource = 'photos' | 'video';

export interface ImportRequest {
  source: ImportSource;
  /** They are moved into the project or removed, however the import ends. */
  pickedFiles: PickedFile[];
  /** Adds the frames to this project instead of a new one. */
  projectId?: string;
  onProgress: ProgressListener;
}

export interface ImportOutcome {
  /** Null if no file could be used. */
  projectId: string | null;
  frames: Frame[];
  /** The number of picked photos, or of the video's frames that were examined. */
  candidateCount: number;
  skippedFiles: SkippedFile[];
}

/** Decoding a video takes this many times as long as inspecting the frames that are kept. */
const VIDEO_EXTRACTION_COST = 9;

/** Asks for photo access if need be, then opens the picker. Rejects with `permissionDenied`. */
export const pickFiles =
  (source: ImportSource): AppThunk<Promise<PickedFile[]>> =>
  async (dispatch, _getState, {photoLibrary}) => {
    await dispatch(requirePhotoAccess());
    if (source === 'photos') {
      return photoLibrary.pickPhotos();
    }
    const video = await photoLibrary.pickVideo();
    return video ? [video] : [];
  };

const listCandidates = async (
  context: PipelineContext,
  {source, pickedFiles}: ImportRequest,
  stagingDirectory: string,
): Promise<{candidates: PickedFile[]; candidateCount: number}> => {
  if (source === 'photos') {
    return {candidates: pickedFiles, candidateCount: pickedFiles.length};
  }
  const {framePaths, candidateCount} = await runRequest(
    context,
    'extractVideoFrames',
    {
      videoPath: pickedFiles[0].path,
      outputDirectory: `${stagingDirectory}/frames`,
    },
  );
  return {
    candidates: framePaths.map(path => ({path, name: getFileName(path)})),
    candidateCount,
  };
};

const addFrames = (
  projectId: string,
  stagedFrames: StagedFrame[],
): AppThunk<Promise<void>> =>
  addStagedFrames(
    projectId,
    stagedFrames,
    changeFrames(projectId, draft => {
      draft.frames.push(...stagedFrames.map(({frame}) => frame));
      draft.project.status = 'ready';
    }),
  );

/** The project is a `draft` until it has its frames, so that the launch can remove one that was interrupted. */
const createImportedProject =
  (
    projectId: string,
    source: ImportSource,
    stagedFrames: StagedFrame[],
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    const mode = source === 'video' ? 'video' : 'imported';
    const name = dispatch(getDefaultProjectName(mode));
    await dispatch(
      createProject(
        createProjectDocument({id: projectId, name, mode, status: 'draft'}),
      ),
    );
    try {
      await dispatch(addFrames(projectId, stagedFrames));
    } catch (error) {
      await dispatch(removeProject(projectId));
      throw error;
    }
  };

const runImport =
  (
    context: PipelineContext,
    request: ImportRequest,
    stagingDirectory: string,
  ): AppThunk<Promise<ImportOutcome>> =>
  async dispatch => {
    const isVideo = request.source === 'video';
    const projectId = request.projectId ?? createId();
    const [extractContext, stageContext] = splitProgress(context, [
      isVideo ? VIDEO_EXTRACTION_COST : 0,
      1,
    ]);
    const {candidates, candidateCount} = await listCandidates(
      extractContext,
      request,
      stagingDirectory,
    );
    if (isVideo && candidates.length < 2) {
      throw new AppError(
        'noOverlap',
        `The video gave ${candidates.length} distinct frames`,
      );
    }
    const {stagedFrames, skippedFiles} = await stageFrames(
      stageContext,
      candidates,
      {
        projectId,
        source: isVideo ? 'video' : 'library',
        stagingDirectory,
        createFrameId: createId,
      },
    );
    if (stagedFrames.length === 0) {
      return {projectId: null, frames: [], candidateCount, skippedFiles};
    }
    await dispatch(
      request.projectId
        ? addFrames(projectId, stagedFrames)
        : createImportedProject(projectId, request.source, stagedFrames),
    );
    return {
      projectId,
      frames: stagedFrames.map(({frame}) => frame),
      candidateCount,
      skippedFiles,
    };
  };

/** Imports the original bytes of photos, or the sharpest frames of one video. */
export const startImport =
  (request: ImportRequest): AppThunk<CancellableTask<ImportOutcome>> =>
  (dispatch, _getState, {backgroundTime, files, stitcher}) => {
    const control = createTaskControl(stitcher);
    const context = {
      files,
      stitcher: control.stitcher,
      onProgress: throttleProgress(request.onProgress),
    };
    const stagingDirectory = `${TEMPORARY_DIRECTORY}/import-${createId()}`;
    const lock = backgroundTime.acquireLock();
    const result = dispatch(
      runImport(context, request, stagingDirectory),
    ).finally(async () => {
      const temporaryPaths = [
        stagingDirectory,
        ...request.pickedFiles.map(({path}) => path),
      ];
      await Promise.all(temporaryPaths.map(path => files.remove(path))).catch(
        console.warn,
      );
      lock.remove();
    });
    return {result: dispatch(keepAwakeDuring(result)), cancel: control.cancel};
  };

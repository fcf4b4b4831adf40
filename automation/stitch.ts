import {nanoid} from '@reduxjs/toolkit';
import {AppError, type ErrorCode} from '../domain/errors';
import type {Projection} from '../domain/panorama';
import {
  DEFAULT_STITCH_OPTIONS,
  getEncoding,
  type Alignment,
} from '../domain/stitching';
import {errorMessages} from '../i18n/messages';
import {TEMPORARY_DIRECTORY} from '../services/files';
import {
  splitProgress,
  throttleProgress,
  type PipelineContext,
  type ProgressListener,
} from '../services/stitching/context';
import {alignFrames, STEP_COSTS} from '../services/stitching/pipeline';
import {
  createTaskControl,
  type CancellableTask,
} from '../services/stitching/taskControl';
import type {App} from '../store/launchApp';
import {selectDefaultPreset} from '../store/presets';
import {
  AutomationError,
  convertToAutomationError,
  translateMessage,
} from './errors';
import {requirePreset} from './presets';
import {
  convertToPath,
  describeFileError,
  extractVideoFrames,
  listPhotoFrames,
  listSourcePaths,
  type InputFile,
  type SourcedFrame,
} from './stitchInput';
import {renderGroups, type StitchedPanorama} from './stitchOutput';

export interface StitchRequest {
  /** Photos, or one video. */
  files: InputFile[];
  /** A path or a `file://` URI; created if it is missing. */
  outputDirectory: string;
  /** Holds the files until all are complete, and is removed. Needed if `outputDirectory` may be on another volume than the app's data. */
  stagingDirectory?: string;
  /** Defaults to the projection that fits each panorama. */
  projection?: Projection;
  /** Defaults to the `defaultPresetId` setting. */
  presetId?: string;
  deghost?: boolean;
  autoCrop?: boolean;
}

export interface SkippedFile {
  path: string;
  code: ErrorCode;
  /** The file's name and the cause, in the user's words. */
  message: string;
}

export interface StitchResult {
  panoramas: StitchedPanorama[];
  /** Every frame that is in no panorama, including the skipped files. */
  unusedFramePaths: string[];
  skippedFiles: SkippedFile[];
}

/** Decoding a video takes about as long as stitching its frames. */
const VIDEO_EXTRACTION_COST = 1;

const listSkippedFiles = (
  app: App,
  frames: SourcedFrame[],
  {unreadableFrames}: Alignment,
): SkippedFile[] =>
  unreadableFrames.map(({frameId, error: {code}}) => {
    const [path] = listSourcePaths(frames, [frameId]);
    return {path, code, message: describeFileError(app, path, code)};
  });

const createNoPanoramaError = (
  app: App,
  frameCount: number,
  skippedFiles: SkippedFile[],
): AutomationError => {
  const fileMessages = skippedFiles.map(({message}) => message);
  return frameCount > 0 && skippedFiles.length === frameCount
    ? new AutomationError(skippedFiles[0].code, fileMessages.join('\n'))
    : new AutomationError(
        'noOverlap',
        [translateMessage(app, errorMessages.noOverlap), ...fileMessages].join(
          '\n',
        ),
      );
};

interface RunDirectories {
  outputDirectory: string;
  stagingDirectory: string;
  workDirectory: string;
}

/** Removes the directories of the run however it ends, with any partial file of an engine that was killed. */
const runInDirectories = async <Result>(
  app: App,
  request: StitchRequest,
  work: (directories: RunDirectories) => Promise<Result>,
): Promise<Result> => {
  const {files} = app.services;
  const outputDirectory = convertToPath(app, request.outputDirectory).replace(
    /\/$/,
    '',
  );
  const workDirectory = `${TEMPORARY_DIRECTORY}/automation-${nanoid()}`;
  const {stagingDirectory = `${workDirectory}/output`} = request;
  // This refuses an output directory that cannot be written before any work is done.
  await files.makeDirectory(outputDirectory);
  await files.makeDirectory(stagingDirectory);
  try {
    return await work({outputDirectory, stagingDirectory, workDirectory});
  } finally {
    await Promise.all([
      files.remove(stagingDirectory),
      files.remove(workDirectory),
    ]).catch(console.warn);
  }
};

const runStitch = async (
  app: App,
  context: PipelineContext,
  request: StitchRequest,
  {workDirectory, ...outputDirectories}: RunDirectories,
): Promise<StitchResult> => {
  const {
    files: inputFiles,
    projection = DEFAULT_STITCH_OPTIONS.projection,
    presetId = selectDefaultPreset(app.store.getState()).id,
    deghost = DEFAULT_STITCH_OPTIONS.deghost,
    autoCrop = DEFAULT_STITCH_OPTIONS.autoCrop,
  } = request;
  const options = {
    ...DEFAULT_STITCH_OPTIONS,
    projection,
    presetId,
    deghost,
    autoCrop,
  };
  const encoding = getEncoding(requirePreset(app, presetId));

  const isSingleFile = inputFiles.length === 1;
  const [videoContext, alignContext, outputContext] = splitProgress(context, [
    isSingleFile ? VIDEO_EXTRACTION_COST : 0,
    STEP_COSTS.align,
    1 - STEP_COSTS.align,
  ]);
  const frames = isSingleFile
    ? await extractVideoFrames(
        app,
        videoContext,
        convertToPath(app, inputFiles[0].uri),
        workDirectory,
      )
    : listPhotoFrames(app, inputFiles);
  const alignment = await alignFrames(alignContext, {
    frames,
    arePosesTentative: false,
    outputDirectory: `${workDirectory}/alignment`,
  });
  const skippedFiles = listSkippedFiles(app, frames, alignment);
  if (alignment.groups.length === 0) {
    throw createNoPanoramaError(app, frames.length, skippedFiles);
  }

  const skippedIds = alignment.unreadableFrames.map(({frameId}) => frameId);
  return {
    panoramas: await renderGroups(outputContext, alignment.groups, frames, {
      options,
      encoding,
      ...outputDirectories,
    }),
    unusedFramePaths: listSourcePaths(frames, [
      ...alignment.unusedFrameIds,
      ...skippedIds,
    ]),
    skippedFiles,
  };
};

/** The Stitch action. It bypasses the app's queue and never pauses; `result` rejects with an `AutomationError`. */
export const startStitch = (
  app: App,
  request: StitchRequest,
  onProgress: ProgressListener,
): CancellableTask<StitchResult> => {
  const {files, stitcher, backgroundTime} = app.services;
  const control = createTaskControl(stitcher);
  const context: PipelineContext = {
    files,
    stitcher: control.stitcher,
    onProgress: throttleProgress(onProgress),
  };

  const runWithLock = async (): Promise<StitchResult> => {
    const lock = backgroundTime.acquireLock();
    try {
      const result = await runInDirectories(app, request, directories =>
        runStitch(app, context, request, directories),
      );
      context.onProgress({stage: 'saving', fraction: 1});
      return result;
    } catch (error) {
      // A signal that cancels the command line may also end its engine process.
      throw convertToAutomationError(
        app,
        control.isCancelled()
          ? new AppError('cancelled', String(error))
          : error,
      );
    } finally {
      lock.remove();
    }
  };
  return {result: runWithLock(), cancel: control.cancel};
};

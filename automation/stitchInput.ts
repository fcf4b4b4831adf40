import {
  AppError,
  getErrorCode,
  isFileErrorCode,
  type ErrorCode,
} from '../domain/errors';
import type {Pose} from '../domain/geometry';
import {getFileName} from '../domain/fileNames';
import {errorMessages} from '../i18n/messages';
import type {InputFrame} from '../services/engine/registrationRequests';
import {runRequest, type PipelineContext} from '../services/stitching/context';
import type {App} from '../store/launchApp';
import {AutomationError, createRequestError, translateMessage} from './errors';
import {messages} from './messages';

export interface InputFile {
  /** A path or a `file://` URI. */
  uri: string;
  /** What a guided capture would know of a photo. */
  targetId?: string;
  pose?: Pose;
}

export interface SourcedFrame extends InputFrame {
  /** How the result names the frame: its path, or `<video path>#frame=<number>`. */
  sourcePath: string;
}

const FILE_URI_PREFIX = /^file:(\/\/(localhost)?)?(?=\/)/i;

/** Decodes a `file://` URI; a path stays as it is, even if it contains `%`. */
export const convertToPath = (app: App, uri: string): string => {
  if (!FILE_URI_PREFIX.test(uri)) {
    return uri;
  }
  try {
    return decodeURIComponent(uri.replace(FILE_URI_PREFIX, ''));
  } catch {
    throw createRequestError(app, 'invalidUri', {uri});
  }
};

export const describeFileError = (
  app: App,
  path: string,
  code: ErrorCode,
): string =>
  translateMessage(app, messages.fileError, {
    name: getFileName(path),
    cause: translateMessage(app, errorMessages[code]),
  });

export const listPhotoFrames = (
  app: App,
  inputFiles: InputFile[],
): SourcedFrame[] =>
  inputFiles.map(({uri, targetId = null, pose = null}, index) => {
    const path = convertToPath(app, uri);
    return {
      id: String(index),
      path,
      sourcePath: path,
      targetId,
      pose,
      surfaceOffset: null,
    };
  });

/** Throws `noOverlap` if the file is a single photo. */
export const extractVideoFrames = async (
  app: App,
  context: PipelineContext,
  videoPath: string,
  workDirectory: string,
): Promise<SourcedFrame[]> => {
  const {inspections} = await context.stitcher.startRequest('inspectImages', {
    files: [{path: videoPath, thumbnailPath: `${workDirectory}/thumbnail.jpg`}],
  }).result;
  const [{error: photoError}] = inspections;
  if (!photoError) {
    throw new AppError('noOverlap', `${videoPath} is a single photo`);
  }
  try {
    const {framePaths} = await runRequest(context, 'extractVideoFrames', {
      videoPath,
      outputDirectory: `${workDirectory}/frames`,
    });
    return listPhotoFrames(
      app,
      framePaths.map(uri => ({uri})),
    ).map((frame, index) => ({
      ...frame,
      sourcePath: `${videoPath}#frame=${index + 1}`,
    }));
  } catch (error) {
    const videoCode = getErrorCode(error);
    // A file that is no video may be a damaged photo.
    const code =
      videoCode === 'unsupportedFormat' ? photoError.code : videoCode;
    throw isFileErrorCode(code)
      ? new AutomationError(
          code,
          describeFileError(app, videoPath, code),
          String(error),
        )
      : error;
  }
};

export const listSourcePaths = (
  frames: SourcedFrame[],
  frameIds: string[],
): string[] => {
  const ids = new Set(frameIds);
  return frames.filter(({id}) => ids.has(id)).map(({sourcePath}) => sourcePath);
};

import {AppError, isFileErrorCode, type ErrorCode} from '../domain/errors';
import type {Frame, FrameSource} from '../domain/project';
import {getFrameThumbnailPath, getProjectPaths} from '../domain/projectPaths';
import type {ImageFormat} from './engine/fileRequests';
import type {PickedFile} from './photoLibrary';
import {runRequest, type PipelineContext} from './stitching/context';

const FRAME_EXTENSIONS: Record<ImageFormat, string> = {
  jpeg: 'jpg',
  heic: 'heic',
  png: 'png',
  tiff: 'tif',
  dng: 'dng',
};

export interface SkippedFile {
  name: string;
  code: ErrorCode;
}

/** A frame with the paths that it will have in its project, and those of its files until then. */
export interface StagedFrame {
  frame: Frame;
  stagedPath: string;
  stagedThumbnailPath: string;
}

interface StagingTarget {
  projectId: string;
  source: FrameSource;
  stagingDirectory: string;
  createFrameId: () => string;
}

/** Checks each file and writes its thumbnail. Cameras number their files, so frames are ordered by name. */
export const stageFrames = async (
  context: PipelineContext,
  pickedFiles: PickedFile[],
  {projectId, source, stagingDirectory, createFrameId}: StagingTarget,
): Promise<{stagedFrames: StagedFrame[]; skippedFiles: SkippedFile[]}> => {
  const collator = new Intl.Collator('en', {numeric: true});
  const candidates = [...pickedFiles]
    .sort((first, second) => collator.compare(first.name, second.name))
    .map((file, index) => ({
      ...file,
      thumbnailPath: `${stagingDirectory}/thumbnail-${index}.jpg`,
    }));
  const {inspections} = await runRequest(context, 'inspectImages', {
    files: candidates,
  });

  const stagedFrames: StagedFrame[] = [];
  const skippedFiles: SkippedFile[] = [];
  for (const [index, {image, error}] of inspections.entries()) {
    const {name, path, thumbnailPath} = candidates[index];
    if (error && !isFileErrorCode(error.code)) {
      // The file itself is sound, as on a full disk, so it must not be skipped.
      throw new AppError(error.code, error.message);
    }
    if (!image) {
      skippedFiles.push({name, code: error.code});
      continue;
    }
    const id = createFrameId();
    stagedFrames.push({
      stagedPath: path,
      stagedThumbnailPath: thumbnailPath,
      frame: {
        id,
        projectId,
        targetId: null,
        path: `${getProjectPaths(projectId).framesDirectory}/${id}.${
          FRAME_EXTENSIONS[image.format]
        }`,
        thumbnailPath: getFrameThumbnailPath(projectId, id),
        widthPx: image.widthPx,
        heightPx: image.heightPx,
        exposureIndex: 0,
        evBias: image.evBias ?? 0,
        pose: null,
        sharpness: image.sharpness,
        groupId: null,
        source,
        isExcluded: false,
        ...(source === 'library' && {originalName: name}),
      },
    });
  }
  return {stagedFrames, skippedFiles};
};

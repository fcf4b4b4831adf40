import {nanoid} from '@reduxjs/toolkit';
import {AppError, getErrorCode, isFileErrorCode} from '../../domain/errors';
import {getParentPath, isInsideDirectory} from '../../domain/fileNames';
import type {ProjectDocument} from '../../domain/project';
import {getProjectPaths} from '../../domain/projectPaths';
import type {Panorama} from '../../domain/stitching';
import {TEMPORARY_DIRECTORY} from '../files';
import {runRequest, splitProgress, type PipelineContext} from './context';
import {listInputFramesByPath} from './inputFrames';
import {STEP_COSTS} from './pipeline';

type ModelFiles = Pick<Panorama, 'modelDirectory' | 'framePaths'>;

/** Registers the model's frames again and replaces its directory, unless a frame is unreadable. */
const replaceAlignment = async (
  context: PipelineContext,
  document: ProjectDocument,
  {modelDirectory, framePaths}: ModelFiles,
): Promise<void> => {
  const {files} = context;
  const outputDirectory = `${TEMPORARY_DIRECTORY}/alignment-${nanoid()}`;
  try {
    const {groups, unreadableFrames} = await runRequest(
      context,
      'registerFrames',
      {...listInputFramesByPath(document, framePaths), outputDirectory},
    );
    if (unreadableFrames.length > 0) {
      const {code, message} = unreadableFrames[0].error;
      throw new AppError(code, message);
    }
    const [largestGroup] = [...groups].sort(
      (first, second) => second.frameIds.length - first.frameIds.length,
    );
    if (!largestGroup) {
      throw new AppError(
        'noOverlap',
        `The frames of ${modelDirectory} form no group`,
      );
    }
    await files.remove(modelDirectory);
    await files.makeDirectory(getParentPath(modelDirectory));
    await files.move(largestGroup.modelDirectory, modelDirectory);
  } finally {
    await files.remove(outputDirectory);
  }
};

/**
 * Runs `work`, and runs it once more on a new alignment if it cannot read a
 * file. The same frames give nearly the same coordinates, so edits stay valid.
 */
export const runWithAlignmentRepair = async <Result>(
  context: PipelineContext,
  document: ProjectDocument,
  model: ModelFiles,
  work: (context: PipelineContext) => Promise<Result>,
): Promise<Result> => {
  try {
    return await work(context);
  } catch (error) {
    const {alignmentsDirectory} = getProjectPaths(document.project.id);
    if (
      !isFileErrorCode(getErrorCode(error)) ||
      !isInsideDirectory(model.modelDirectory, alignmentsDirectory)
    ) {
      throw error;
    }
    const [alignContext, workContext] = splitProgress(context, [
      STEP_COSTS.align,
      1 - STEP_COSTS.align,
    ]);
    await replaceAlignment(alignContext, document, model);
    return work(workContext);
  }
};

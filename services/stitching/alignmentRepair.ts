import {nanoid} from '@reduxjs/toolkit';
import {AppError, getErrorCode, type ErrorCode} from '../../domain/errors';
import {getParentPath, isInsideDirectory} from '../../domain/fileNames';
import type {ProjectDocument} from '../../domain/project';
import {getProjectPaths} from '../../domain/projectPaths';
import type {Panorama} from '../../domain/stitching';
import {TEMPORARY_DIRECTORY} from '../files';
import {runRequest, splitProgress, type PipelineContext} from './context';
import {listInputFramesByPath} from './inputFrames';
import {STEP_COSTS} from './pipeline';

type ModelFiles = Pick<Panorama, 'modelDirectory' | 'framePaths'>;

/** The engine reports these for a lost or damaged alignment or proxy. A new alignment cures no other file error. */
const REPAIRABLE_ERROR_CODES: ErrorCode[] = ['fileNotFound', 'damagedFile'];

/** Registers the model's frames again, and replaces its directory only if all of them form one group. */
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
    const group = groups.find(
      ({frameIds}) => frameIds.length === framePaths.length,
    );
    if (!group) {
      throw new AppError(
        'damagedFile',
        `Cannot repair ${modelDirectory}: no group has all of its ${framePaths.length} frames`,
      );
    }
    await files.remove(modelDirectory);
    await files.makeDirectory(getParentPath(modelDirectory));
    await files.move(group.modelDirectory, modelDirectory);
  } finally {
    await files.remove(outputDirectory);
  }
};

/**
 * Runs `work`, and runs it once more on a new alignment if a file is lost or
 * damaged. The same frames give nearly the same coordinates, so edits stay valid.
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
      !REPAIRABLE_ERROR_CODES.includes(getErrorCode(error)) ||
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

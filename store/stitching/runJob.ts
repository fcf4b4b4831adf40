import {AppError} from '../../domain/errors';
import {getProjectPaths} from '../../domain/projectPaths';
import {
  getEncoding,
  type FrameGroup,
  type Render,
  type StitchJob,
} from '../../domain/stitching';
import {changeJob, completeJob, getGroupFrames} from '../../domain/stitchJobs';
import {TEMPORARY_DIRECTORY} from '../../services/files';
import type {PipelineContext} from '../../services/stitching/context';
import {planRender, selectView} from '../../services/stitching/pipeline';
import {createRender} from '../../services/stitching/projectRenders';
import {selectDefaultPreset, selectPreset} from '../presets';
import {createId, updateProject} from '../projects/documents';
import type {AppThunk} from '../types';
import {progressChanged} from './slice';

const PREVIEW_LONG_EDGE_PX = 1024;

/** Renders the job's group, and shows a preview of it meanwhile. */
const renderGroup =
  (
    context: PipelineContext,
    job: StitchJob,
    group: FrameGroup,
  ): AppThunk<Promise<Render>> =>
  async (dispatch, getState) => {
    const {projectId} = job;
    const preset =
      selectPreset(getState(), job.presetId) ?? selectDefaultPreset(getState());
    const view = await selectView(context, group, job);
    const plan = await planRender(
      context,
      view,
      getEncoding(preset),
      job.scalesToFit,
    );
    const previewPath = `${TEMPORARY_DIRECTORY}/preview-${createId()}.png`;
    try {
      return await createRender(context, plan, job, {
        directory: `${
          getProjectPaths(projectId).rendersDirectory
        }/${createId()}`,
        onModelReady: async () => {
          await context.stitcher.startRequest('renderPreview', {
            ...view,
            outputPath: previewPath,
            maxLongEdgePx: PREVIEW_LONG_EDGE_PX,
            exposure: 'fused',
          }).result;
          dispatch(
            progressChanged({projectId, previewPath, renderedFraction: 0}),
          );
        },
        onRenderProgress: ({fraction}) =>
          dispatch(progressChanged({projectId, renderedFraction: fraction})),
      });
    } finally {
      dispatch(progressChanged({projectId, previewPath: null}));
      await context.files.remove(previewPath);
    }
  };

/** A job that ends the process this often, as by exhausting the memory, is not resumed again. */
export const MAX_START_COUNT = 3;

/** Runs one job to its stored panorama, or rejects. */
export const runJob =
  (
    context: PipelineContext,
    job: StitchJob,
    group: FrameGroup,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    const {
      id: jobId,
      projectId,
      presetId,
      deghost,
      exposureMatch,
      startCount,
    } = job;
    if (startCount >= MAX_START_COUNT) {
      throw new AppError(
        'internal',
        `Job ${jobId} was interrupted ${startCount} times`,
      );
    }
    const document = await dispatch(
      updateProject(projectId, draft =>
        changeJob(draft, jobId, {state: 'running', startCount: startCount + 1}),
      ),
    );
    const render = await dispatch(renderGroup(context, job, group));
    await dispatch(
      updateProject(projectId, draft =>
        completeJob(draft, group, {
          id: createId(),
          jobId,
          projection: render.geometry.projection,
          presetId,
          modelDirectory: group.modelDirectory,
          modelOptions: {deghost, exposureMatch},
          framePaths: getGroupFrames(document, group).map(({path}) => path),
          isHdr: group.brackets.length > 0,
          render,
          isEdited: false,
          exportedAssetId: null,
        }),
      ),
    );
  };

import {
  getEncoding,
  type FrameGroup,
  type Render,
  type StitchJob,
} from '../../domain/stitching';
import {completeJob, getGroupFrames, startJob} from '../../domain/stitchJobs';
import {runWithAlignmentRepair} from '../../services/stitching/alignmentRepair';
import type {PipelineContext} from '../../services/stitching/context';
import {
  planGroupRender,
  type RenderPlan,
} from '../../services/stitching/pipeline';
import {createRender} from '../../services/stitching/projectRenders';
import {selectDefaultPreset, selectPreset} from '../presets';
import {createId, loadProject, updateProject} from '../projects/documents';
import type {AppThunk} from '../types';
import {progressChanged} from './slice';

const PREVIEW_LONG_EDGE_PX = 1024;

/**
 * The preview stays beside the model, since the screen may still be reading it when the job ends.
 * Images are cached by path, so each outline has a name of its own.
 */
const getPreviewPath = ({
  view: {modelDirectory, projection, edit},
}: RenderPlan): string =>
  `${modelDirectory}/preview-${projection}${edit.crop ? '-cropped' : ''}.png`;

/** Renders the job's group, and shows a preview of it meanwhile. */
const renderGroup =
  (
    context: PipelineContext,
    job: StitchJob,
    group: FrameGroup,
  ): AppThunk<Promise<Render>> =>
  async (dispatch, getState) => {
    const {projectId} = job;
    dispatch(progressChanged({projectId, previewPath: null}));
    const {project} = await dispatch(loadProject(projectId));
    const preset =
      selectPreset(getState(), job.presetId) ?? selectDefaultPreset(getState());
    const plan = await planGroupRender(
      context,
      group,
      job,
      getEncoding(preset),
    );
    const previewPath = getPreviewPath(plan);
    return createRender(context, plan, job, {
      project,
      renderId: createId(),
      onModelReady: async () => {
        await context.stitcher.startRequest('renderPreview', {
          ...plan.view,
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
  };

/** Runs one job to its stored panorama, or rejects. */
export const runJob =
  (
    context: PipelineContext,
    job: StitchJob,
    group: FrameGroup,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    const {id: jobId, projectId, presetId, deghost, exposureMatch} = job;
    const document = await dispatch(
      updateProject(projectId, draft => startJob(draft, job)),
    );
    const model = {
      modelDirectory: group.modelDirectory,
      framePaths: getGroupFrames(document, group).map(({path}) => path),
    };
    const render = await runWithAlignmentRepair(
      context,
      document,
      model,
      renderContext => dispatch(renderGroup(renderContext, job, group)),
    );
    await dispatch(
      updateProject(projectId, draft =>
        completeJob(draft, group, {
          id: createId(),
          jobId,
          projection: render.geometry.projection,
          presetId,
          ...model,
          modelOptions: {deghost, exposureMatch},
          isHdr: group.brackets.length > 0,
          render,
          isEdited: false,
          exportedAssetId: null,
        }),
      ),
    );
  };

import {AppError} from '../../domain/errors';
import type {PanoramaEdit} from '../../domain/panorama';
import type {OutputEncoding, Panorama, Render} from '../../domain/stitching';
import type {RenderedPanorama} from '../../services/engine/compositingRequests';
import {runWithAlignmentRepair} from '../../services/stitching/alignmentRepair';
import {
  throttleProgress,
  type PipelineContext,
  type ProgressListener,
} from '../../services/stitching/context';
import {
  planRender,
  renderPlan,
  type RenderPlan,
} from '../../services/stitching/pipeline';
import {createRender} from '../../services/stitching/projectRenders';
import type {CancellableTask} from '../../services/stitching/taskControl';
import {createId, loadProject, updateProject} from '../projects/documents';
import type {AppThunk} from '../types';
import {enqueueTask} from './taskQueue';

interface PanoramaTaskRequest {
  projectId: string;
  panoramaId: string;
  /** Not called while the task waits in the queue. */
  onProgress: ProgressListener;
}

export interface PanoramaRenderRequest extends PanoramaTaskRequest {
  edit: PanoramaEdit;
  encoding: OutputEncoding;
  /** Without it, a result beyond the limit of its format rejects with `formatLimitExceeded`. */
  scalesToFit: boolean;
}

export const loadPanorama =
  (projectId: string, panoramaId: string): AppThunk<Promise<Panorama>> =>
  async dispatch => {
    const {panoramas} = await dispatch(loadProject(projectId));
    const panorama = panoramas.find(({id}) => id === panoramaId);
    if (!panorama) {
      throw new AppError(
        'fileNotFound',
        `Project ${projectId} has no panorama ${panoramaId}`,
      );
    }
    return panorama;
  };

/** Queues `work` on a panorama's model, whose alignment is repaired if it cannot be read. */
export const enqueueModelTask =
  <Result>(
    {projectId, panoramaId, onProgress}: PanoramaTaskRequest,
    work: (context: PipelineContext, panorama: Panorama) => Promise<Result>,
  ): AppThunk<CancellableTask<Result>> =>
  (dispatch, _getState, {files}) =>
    dispatch(
      enqueueTask(projectId, 'render', async stitcher => {
        const panorama = await dispatch(loadPanorama(projectId, panoramaId));
        return runWithAlignmentRepair(
          {files, stitcher, onProgress: throttleProgress(onProgress)},
          await dispatch(loadProject(projectId)),
          panorama,
          context => work(context, panorama),
        );
      }),
    );

export const planPanoramaRender = async (
  context: Pick<PipelineContext, 'stitcher'>,
  {modelDirectory, projection}: Panorama,
  {edit, encoding, scalesToFit}: PanoramaRenderRequest,
): Promise<RenderPlan> => ({
  ...(await planRender(
    context,
    {modelDirectory, projection, edit},
    encoding,
    scalesToFit,
  )),
  hasModel: true,
});

/** Writes the panorama to `outputPath`, which the caller removes. The project does not change. */
export const renderPanoramaFile = (
  request: PanoramaRenderRequest,
  outputPath: string,
): AppThunk<CancellableTask<RenderedPanorama>> =>
  enqueueModelTask(request, async (context, panorama) =>
    renderPlan(
      context,
      await planPanoramaRender(context, panorama, request),
      panorama.modelOptions,
      {outputPath, tileDirectory: null},
    ),
  );

const storeRender = (
  {projectId, panoramaId}: PanoramaTaskRequest,
  render: Render,
): AppThunk<Promise<unknown>> =>
  updateProject(projectId, draft => {
    draft.panoramas = draft.panoramas.map(panorama =>
      panorama.id === panoramaId
        ? {...panorama, render, isEdited: true, exportedAssetId: null}
        : panorama,
    );
  });

/** Renders the panorama anew. Its earlier render stays until the new one is complete and stored. */
export const replacePanoramaRender =
  (request: PanoramaRenderRequest): AppThunk<CancellableTask<Render>> =>
  dispatch =>
    dispatch(
      enqueueModelTask(request, async (context, panorama) => {
        const {project} = await dispatch(loadProject(request.projectId));
        const render = await createRender(
          context,
          await planPanoramaRender(context, panorama, request),
          panorama.modelOptions,
          {project, renderId: createId()},
        );
        await dispatch(storeRender(request, render));
        return render;
      }),
    );

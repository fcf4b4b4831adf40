import {AppError} from '../../domain/errors';
import type {PanoramaEdit} from '../../domain/panorama';
import type {OutputEncoding, Panorama, Render} from '../../domain/stitching';
import type {RenderedPanorama} from '../../services/engine/compositingRequests';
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

export interface PanoramaRenderRequest {
  projectId: string;
  panoramaId: string;
  edit: PanoramaEdit;
  encoding: OutputEncoding;
  /** Without it, a result beyond the limit of its format rejects with `formatLimitExceeded`. */
  scalesToFit: boolean;
  /** Not called while the task waits in the queue. */
  onProgress: ProgressListener;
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

const enqueueRender =
  <Result>(
    {
      projectId,
      panoramaId,
      edit,
      encoding,
      scalesToFit,
      onProgress,
    }: PanoramaRenderRequest,
    render: (
      context: PipelineContext,
      plan: RenderPlan,
      panorama: Panorama,
    ) => Promise<Result>,
  ): AppThunk<CancellableTask<Result>> =>
  (dispatch, _getState, {files}) =>
    dispatch(
      enqueueTask(projectId, 'render', async stitcher => {
        const panorama = await dispatch(loadPanorama(projectId, panoramaId));
        const {modelDirectory, projection} = panorama;
        const context = {
          files,
          stitcher,
          onProgress: throttleProgress(onProgress),
        };
        const plan = await planRender(
          context,
          {modelDirectory, projection, edit},
          encoding,
          scalesToFit,
        );
        return render(context, {...plan, hasModel: true}, panorama);
      }),
    );

/** Writes the panorama to `outputPath`, which the caller removes. The project does not change. */
export const renderPanoramaFile = (
  request: PanoramaRenderRequest,
  outputPath: string,
): AppThunk<CancellableTask<RenderedPanorama>> =>
  enqueueRender(request, (context, plan, {modelOptions}) =>
    renderPlan(context, plan, modelOptions, {outputPath, tileDirectory: null}),
  );

/** Renders the panorama anew. Its earlier render stays until the new one is complete and stored. */
export const replacePanoramaRender =
  (request: PanoramaRenderRequest): AppThunk<CancellableTask<Render>> =>
  dispatch =>
    dispatch(
      enqueueRender(request, async (context, plan, {modelOptions}) => {
        const {projectId, panoramaId} = request;
        const {project} = await dispatch(loadProject(projectId));
        const render = await createRender(context, plan, modelOptions, {
          project,
          renderId: createId(),
        });
        await dispatch(
          updateProject(projectId, draft => {
            draft.panoramas = draft.panoramas.map(panorama =>
              panorama.id === panoramaId
                ? {...panorama, render, isEdited: true, exportedAssetId: null}
                : panorama,
            );
          }),
        );
        return render;
      }),
    );

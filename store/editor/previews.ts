import {getErrorCode, isFileErrorCode} from '../../domain/errors';
import {
  NO_EDIT,
  type PanoramaEdit,
  type PanoramaGeometry,
  type PlaneRect,
} from '../../domain/panorama';
import {
  FULL_SIZE_TIFF,
  type OutputEncoding,
  type Panorama,
} from '../../domain/stitching';
import type {
  ModelView,
  OutputEstimate,
} from '../../services/engine/compositingRequests';
import type {
  RequestParams,
  RequestResult,
} from '../../services/engine/protocol';
import {TEMPORARY_DIRECTORY} from '../../services/files';
import {
  runRequest,
  splitProgress,
  throttleProgress,
  type ProgressListener,
} from '../../services/stitching/context';
import {startSequence, type Sequence} from '../../services/stitching/sequence';
import type {CancellableTask} from '../../services/stitching/taskControl';
import {createId} from '../projects/documents';
import {enqueueModelTask} from '../stitching/panoramaRenders';
import type {AppThunk} from '../types';

const PREVIEW_LONG_EDGE_PX = 3072;

export type PanoramaModel = Pick<Panorama, 'modelDirectory' | 'projection'>;

export interface PreviewModel extends PanoramaModel {
  projectId: string;
  panoramaId: string;
}

type PreviewParams = RequestParams<'renderPreview'>;
export type PreviewExposure = PreviewParams['exposure'];

/** A small image of the unedited panorama, from which the editor draws every edit. */
export interface Preview<Image> {
  image: Image;
  geometry: PanoramaGeometry;
  /** The unedited panorama at full resolution. */
  source: PanoramaGeometry;
}

const buildView = (
  {modelDirectory, projection}: PanoramaModel,
  edit: PanoramaEdit,
): ModelView => ({modelDirectory, projection, edit});

export const estimateExport =
  (
    model: PanoramaModel,
    edit: PanoramaEdit,
    encoding: OutputEncoding,
  ): AppThunk<Promise<OutputEstimate>> =>
  (_dispatch, _getState, {stitcher}) =>
    stitcher.startRequest('estimateOutput', {
      ...buildView(model, edit),
      encoding,
    }).result;

/** Builds the model again from the frames. It waits in the queue, since that takes every core. */
const rebuildAndRender = (
  {projectId, panoramaId}: PreviewModel,
  params: PreviewParams,
  onProgress: ProgressListener,
): AppThunk<CancellableTask<RequestResult<'renderPreview'>>> =>
  enqueueModelTask(
    {projectId, panoramaId, onProgress},
    async (context, {modelDirectory, modelOptions}) => {
      const [buildContext, renderContext] = splitProgress(context, [1, 1]);
      await runRequest(buildContext, 'buildModel', {
        modelDirectory,
        ...modelOptions,
      });
      return runRequest(renderContext, 'renderPreview', params);
    },
  );

/** Renders from the saved model at once, unless that cannot be read. */
const renderOrRebuild =
  (
    {runTask}: Sequence,
    model: PreviewModel,
    params: PreviewParams,
    onProgress: ProgressListener,
  ): AppThunk<Promise<RequestResult<'renderPreview'>>> =>
  async (dispatch, _getState, {stitcher}) => {
    try {
      return await runTask(() =>
        stitcher.startRequest(
          'renderPreview',
          params,
          throttleProgress(onProgress),
        ),
      );
    } catch (error) {
      if (!isFileErrorCode(getErrorCode(error))) {
        throw error;
      }
      return runTask(() =>
        dispatch(rebuildAndRender(model, params, onProgress)),
      );
    }
  };

/** The preview's file is removed once `readImage` has settled, and never before. */
export const renderPreview =
  <Image>(
    model: PreviewModel,
    exposure: PreviewExposure,
    readImage: (path: string) => Promise<Image>,
    onProgress: ProgressListener,
  ): AppThunk<CancellableTask<Preview<Image>>> =>
  (dispatch, _getState, {files}) => {
    const outputPath = `${TEMPORARY_DIRECTORY}/preview-${createId()}.png`;
    const params = {
      ...buildView(model, NO_EDIT),
      exposure,
      outputPath,
      maxLongEdgePx: PREVIEW_LONG_EDGE_PX,
    };
    return startSequence(async sequence => {
      try {
        const {geometry} = await dispatch(
          renderOrRebuild(sequence, model, params, onProgress),
        );
        const estimate = await dispatch(
          estimateExport(model, NO_EDIT, FULL_SIZE_TIFF),
        );
        return {
          geometry,
          source: estimate.geometry,
          image: await readImage(outputPath),
        };
      } finally {
        await files.remove(outputPath);
      }
    });
  };

/** Finds the largest rectangle of the edited panorama that has no empty pixel. */
export const findAutoCrop =
  (
    model: PanoramaModel,
    edit: PanoramaEdit,
  ): AppThunk<CancellableTask<PlaneRect>> =>
  (_dispatch, _getState, {stitcher}) => {
    const task = stitcher.startRequest('findAutoCrop', buildView(model, edit));
    return {result: task.result.then(({crop}) => crop), cancel: task.cancel};
  };

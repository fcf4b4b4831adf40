import {getErrorCode} from '../../domain/errors';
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
import type {OutputEstimate} from '../../services/engine/compositingRequests';
import type {RequestParams} from '../../services/engine/protocol';
import {TEMPORARY_DIRECTORY} from '../../services/files';
import {
  runRequest,
  splitProgress,
  throttleProgress,
  type PipelineContext,
  type ProgressListener,
} from '../../services/stitching/context';
import {
  createTaskControl,
  type CancellableTask,
} from '../../services/stitching/taskControl';
import {createId} from '../projects/documents';
import type {AppThunk} from '../types';

const PREVIEW_LONG_EDGE_PX = 3072;

export type PanoramaModel = Pick<Panorama, 'modelDirectory' | 'projection'>;

export type PreviewModel = PanoramaModel & Pick<Panorama, 'modelOptions'>;
export type PreviewExposure = RequestParams<'renderPreview'>['exposure'];

/** A small image of the unedited panorama, from which the editor draws every edit. */
export interface Preview<Image> {
  image: Image;
  geometry: PanoramaGeometry;
  /** The unedited panorama at full resolution. */
  source: PanoramaGeometry;
}

export const estimateExport =
  (
    model: PanoramaModel,
    edit: PanoramaEdit,
    encoding: OutputEncoding,
  ): AppThunk<Promise<OutputEstimate>> =>
  (_dispatch, _getState, {stitcher}) =>
    stitcher.startRequest('estimateOutput', {...model, edit, encoding}).result;

/** Renders the preview; a model that is missing, damaged or of another format version is first built again from the frames. */
const renderPreviewFile = async (
  context: PipelineContext,
  {modelOptions, ...model}: PreviewModel,
  output: {outputPath: string; exposure: PreviewExposure},
): Promise<PanoramaGeometry> => {
  const params = {
    ...model,
    ...output,
    edit: NO_EDIT,
    maxLongEdgePx: PREVIEW_LONG_EDGE_PX,
  };
  try {
    return (await runRequest(context, 'renderPreview', params)).geometry;
  } catch (error) {
    if (getErrorCode(error) !== 'fileNotFound') {
      throw error;
    }
    const [buildContext, renderContext] = splitProgress(context, [1, 1]);
    await runRequest(buildContext, 'buildModel', {
      modelDirectory: model.modelDirectory,
      ...modelOptions,
    });
    return (await runRequest(renderContext, 'renderPreview', params)).geometry;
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
  (dispatch, _getState, {files, stitcher}) => {
    const outputPath = `${TEMPORARY_DIRECTORY}/preview-${createId()}.png`;
    const control = createTaskControl(stitcher);
    const context = {
      files,
      stitcher: control.stitcher,
      onProgress: throttleProgress(onProgress),
    };
    const renderAndRead = async (): Promise<Preview<Image>> => {
      try {
        const geometry = await renderPreviewFile(context, model, {
          outputPath,
          exposure,
        });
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
    };
    return {result: renderAndRead(), cancel: control.cancel};
  };

/** Finds the largest rectangle of the edited panorama that has no empty pixel. */
export const findAutoCrop =
  (
    model: PanoramaModel,
    edit: PanoramaEdit,
  ): AppThunk<CancellableTask<PlaneRect>> =>
  (_dispatch, _getState, {stitcher}) => {
    const task = stitcher.startRequest('findAutoCrop', {...model, edit});
    return {result: task.result.then(({crop}) => crop), cancel: task.cancel};
  };

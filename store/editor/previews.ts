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
import {TEMPORARY_DIRECTORY} from '../../services/files';
import {
  throttleProgress,
  type ProgressListener,
} from '../../services/stitching/context';
import type {CancellableTask} from '../../services/stitching/taskControl';
import {createId} from '../projects/documents';
import type {AppThunk} from '../types';

const PREVIEW_LONG_EDGE_PX = 3072;

export type PanoramaModel = Pick<Panorama, 'modelDirectory' | 'projection'>;

/** A small image of the unedited panorama, from which the editor draws every edit. */
export interface Preview {
  path: string;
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

/** Cancelling the task also removes the file of a finished preview. */
export const renderPreview =
  (
    model: PanoramaModel,
    exposure: 'fused' | 'middle',
    onProgress: ProgressListener,
  ): AppThunk<CancellableTask<Preview>> =>
  (dispatch, _getState, {files, stitcher}) => {
    const path = `${TEMPORARY_DIRECTORY}/preview-${createId()}.png`;
    const task = stitcher.startRequest(
      'renderPreview',
      {
        ...model,
        edit: NO_EDIT,
        outputPath: path,
        maxLongEdgePx: PREVIEW_LONG_EDGE_PX,
        exposure,
      },
      throttleProgress(onProgress),
    );
    return {
      result: Promise.all([
        task.result,
        dispatch(estimateExport(model, NO_EDIT, FULL_SIZE_TIFF)),
      ]).then(([preview, estimate]) => ({
        path,
        geometry: preview.geometry,
        source: estimate.geometry,
      })),
      cancel: () => {
        task.cancel();
        task.result.then(() => files.remove(path)).catch(() => {});
      },
    };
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

import {areEditsEqual} from '../../domain/editor/edit';
import {AppError} from '../../domain/errors';
import {buildFileName, getExtension, getFileName} from '../../domain/fileNames';
import {FILE_EXTENSIONS, isLossyFormat} from '../../domain/presets';
import type {Render} from '../../domain/stitching';
import {TEMPORARY_DIRECTORY, type Files} from '../../services/files';
import {planRender, type RenderPlan} from '../../services/stitching/pipeline';
import type {CancellableTask} from '../../services/stitching/taskControl';
import {requirePhotoAccess} from '../photoAccess';
import {createId, loadProject, updateProject} from '../projects/documents';
import {
  loadPanorama,
  renderPanoramaFile,
  type PanoramaRenderRequest,
} from '../stitching/panoramaRenders';
import type {AppThunk} from '../types';

/** The receiving app may read a shared file after the sheet has closed, so it stays until the next share or launch. */
const SHARE_DIRECTORY = `${TEMPORARY_DIRECTORY}/share`;

interface Cancellation {
  isCancelled: boolean;
  /** The render that a cancellation has to stop. */
  task: CancellableTask<unknown> | null;
}

const startCancellable = (
  work: (cancellation: Cancellation) => Promise<void>,
): CancellableTask<void> => {
  const cancellation: Cancellation = {isCancelled: false, task: null};
  return {
    result: work(cancellation),
    cancel: () => {
      cancellation.isCancelled = true;
      cancellation.task?.cancel();
    },
  };
};

const throwIfCancelled = ({isCancelled}: Cancellation): void => {
  if (isCancelled) {
    throw new AppError('cancelled', 'The export was cancelled');
  }
};

const isSameOutput = (
  render: Render,
  {view, encoding, estimate}: RenderPlan,
): boolean =>
  areEditsEqual(render.edit, view.edit) &&
  render.encoding.format === encoding.format &&
  (render.encoding.quality === encoding.quality ||
    !isLossyFormat(encoding.format)) &&
  render.geometry.widthPx === estimate.geometry.widthPx &&
  render.geometry.heightPx === estimate.geometry.heightPx;

/** Returns `path` if the file is named after `name`, else the path of a copy in `directory` that is. */
const provideNamedFile = async (
  files: Files,
  path: string,
  name: string,
  directory: string,
): Promise<string> => {
  const fileName = buildFileName(name, getExtension(path));
  if (getFileName(path) === fileName) {
    return path;
  }
  const copyPath = `${directory}/${fileName}`;
  try {
    await files.makeDirectory(directory);
    await files.copy(path, copyPath);
    return copyPath;
  } catch (error) {
    await files.remove(copyPath);
    throw error;
  }
};

/** Returns the path of the project's own file if it equals the request, else of a new file in `directory`. */
const provideFile =
  (
    request: PanoramaRenderRequest,
    directory: string,
    cancellation: Cancellation,
  ): AppThunk<Promise<string>> =>
  async (dispatch, _getState, {files, stitcher}) => {
    const {projectId, panoramaId, edit, encoding, scalesToFit} = request;
    const {modelDirectory, projection, render} = await dispatch(
      loadPanorama(projectId, panoramaId),
    );
    const plan = await planRender(
      {stitcher},
      {modelDirectory, projection, edit},
      encoding,
      scalesToFit,
    );
    const isRendered =
      isSameOutput(render, plan) && (await files.exists(render.path));
    const {name} = (await dispatch(loadProject(projectId))).project;
    throwIfCancelled(cancellation);
    if (isRendered) {
      return provideNamedFile(files, render.path, name, directory);
    }
    const extension = FILE_EXTENSIONS[encoding.format];
    const path = `${directory}/${buildFileName(name, extension)}`;
    cancellation.task = dispatch(renderPanoramaFile(request, path));
    await cancellation.task.result;
    return path;
  };

const saveToLibrary =
  (path: string): AppThunk<Promise<string>> =>
  async (_dispatch, _getState, {files, photoLibrary}) => {
    const fileBytes = await files.getSizeBytes(path);
    const freeBytes = await files.getFreeBytes();
    if (freeBytes < fileBytes) {
      throw new AppError(
        'notEnoughStorage',
        `The library's copy of ${fileBytes} bytes exceeds freeBytes ${freeBytes}`,
      );
    }
    return photoLibrary.saveImage(path);
  };

const recordAssetId = (
  {projectId, panoramaId, edit}: PanoramaRenderRequest,
  assetId: string,
): AppThunk<Promise<unknown>> =>
  updateProject(projectId, ({panoramas}) => {
    const panorama = panoramas.find(({id}) => id === panoramaId);
    if (panorama && areEditsEqual(panorama.render.edit, edit)) {
      panorama.exportedAssetId = assetId;
    }
  });

/** Writes the panorama to the photo library. The edit need not be saved, and is not saved by this. */
export const exportToLibrary =
  (request: PanoramaRenderRequest): AppThunk<CancellableTask<void>> =>
  (dispatch, _getState, {files}) =>
    startCancellable(async cancellation => {
      await dispatch(requirePhotoAccess());
      const directory = `${TEMPORARY_DIRECTORY}/export-${createId()}`;
      try {
        const path = await dispatch(
          provideFile(request, directory, cancellation),
        );
        throwIfCancelled(cancellation);
        const assetId = await dispatch(saveToLibrary(path));
        // The photo is in the library, so a failure to note that is no failed export.
        await dispatch(recordAssetId(request, assetId)).catch(console.warn);
      } finally {
        await files.remove(directory);
      }
    });

/** Hands the panorama to the system's share sheet. */
export const exportToShareSheet =
  (request: PanoramaRenderRequest): AppThunk<CancellableTask<void>> =>
  (dispatch, _getState, {files, sharing}) =>
    startCancellable(async cancellation => {
      await files.remove(SHARE_DIRECTORY);
      const path = await dispatch(
        provideFile(request, SHARE_DIRECTORY, cancellation),
      );
      throwIfCancelled(cancellation);
      await sharing.shareFile(path);
    });

/** Hands an existing file to the share sheet, under the name that the user knows it by. */
export const shareNamedFile =
  (path: string, name: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {files, sharing}) => {
    await files.remove(SHARE_DIRECTORY);
    await sharing.shareFile(
      await provideNamedFile(files, path, name, SHARE_DIRECTORY),
    );
  };

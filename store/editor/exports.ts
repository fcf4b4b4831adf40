import {areEditsEqual} from '../../domain/editor/edit';
import {buildFileName, getExtension, getFileName} from '../../domain/fileNames';
import {FILE_EXTENSIONS, isLossyFormat} from '../../domain/presets';
import type {Panorama, Render} from '../../domain/stitching';
import {
  checkFreeSpace,
  TEMPORARY_DIRECTORY,
  type Files,
} from '../../services/files';
import type {Services} from '../../services/services';
import type {RenderPlan} from '../../services/stitching/pipeline';
import {startSequence, type Sequence} from '../../services/stitching/sequence';
import type {CancellableTask} from '../../services/stitching/taskControl';
import {requirePhotoAccess} from '../photoAccess';
import {createId, loadProject, updateProject} from '../projects/documents';
import {
  loadPanorama,
  planPanoramaRender,
  renderPanoramaFile,
  type PanoramaRenderRequest,
} from '../stitching/panoramaRenders';
import type {AppThunk} from '../types';

/** The receiving app may read a shared file after the sheet has closed, so it stays until the next share or launch. */
const SHARE_DIRECTORY = `${TEMPORARY_DIRECTORY}/share`;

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

/** True if the panorama's own file is whole and equals what `request` would render. */
const isAlreadyRendered = async (
  {files, stitcher}: Services,
  panorama: Panorama,
  request: PanoramaRenderRequest,
): Promise<boolean> => {
  try {
    const plan = await planPanoramaRender({stitcher}, panorama, request);
    const {render} = panorama;
    return (
      isSameOutput(render, plan) &&
      (await files.getSizeBytes(render.path)) === render.fileBytes
    );
  } catch {
    // A render repairs an unreadable alignment, and reports any other cause.
    return false;
  }
};

/** Returns the path of the project's own file if it equals the request, else of a new file in `directory`. */
const provideFile =
  (
    request: PanoramaRenderRequest,
    directory: string,
    sequence: Sequence,
  ): AppThunk<Promise<string>> =>
  async (dispatch, _getState, services) => {
    const {projectId, panoramaId, encoding} = request;
    const panorama = await dispatch(loadPanorama(projectId, panoramaId));
    const {name} = (await dispatch(loadProject(projectId))).project;
    if (await isAlreadyRendered(services, panorama, request)) {
      sequence.throwIfCancelled();
      return provideNamedFile(
        services.files,
        panorama.render.path,
        name,
        directory,
      );
    }
    const extension = FILE_EXTENSIONS[encoding.format];
    const path = `${directory}/${buildFileName(name, extension)}`;
    await sequence.runTask(() => dispatch(renderPanoramaFile(request, path)));
    return path;
  };

const saveToLibrary =
  (path: string): AppThunk<Promise<string>> =>
  async (_dispatch, _getState, {files, photoLibrary}) => {
    await checkFreeSpace(files, await files.getSizeBytes(path));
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
    startSequence(async sequence => {
      await dispatch(requirePhotoAccess());
      const directory = `${TEMPORARY_DIRECTORY}/export-${createId()}`;
      try {
        const path = await dispatch(provideFile(request, directory, sequence));
        sequence.throwIfCancelled();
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
    startSequence(async sequence => {
      await files.remove(SHARE_DIRECTORY);
      const path = await dispatch(
        provideFile(request, SHARE_DIRECTORY, sequence),
      );
      sequence.throwIfCancelled();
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

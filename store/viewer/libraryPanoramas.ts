import {getFileName} from '../../domain/fileNames';
import {
  getCacheDirectory,
  VIEWER_CACHE_DIRECTORY,
  type LibraryPanorama,
} from '../../domain/viewer/libraryPanorama';
import {getBasePath} from '../../domain/viewer/tiles';
import type {PickedFile} from '../../services/photoLibrary';
import {
  throttleProgress,
  type ProgressListener,
} from '../../services/stitching/context';
import type {CancellableTask} from '../../services/stitching/taskControl';
import {keepAwakeDuring} from '../keepAwake';
import {createId} from '../projects/documents';
import type {AppThunk, RootState} from '../types';
import {
  libraryPanoramaOpened,
  libraryPanoramasRemoved,
  selectLibraryPanorama,
  selectLibraryPanoramas,
} from './slice';

const selectIds = (state: RootState): string[] =>
  selectLibraryPanoramas(state).map(({id}) => id);

/** Removes those of the cache directories `ids` that have no entry. */
const removeUnlistedDirectories =
  (ids: string[]): AppThunk<Promise<void>> =>
  async (_dispatch, getState, {files}) => {
    const listedIds = selectIds(getState());
    await Promise.all(
      ids
        .filter(id => !listedIds.includes(id))
        .map(id => files.remove(getCacheDirectory(id))),
    );
  };

/** Makes the panorama the most recent one, and removes the files of those that no longer fit. */
const recordLibraryPanorama =
  (panorama: Omit<LibraryPanorama, 'openedAt'>): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const previousIds = selectIds(getState());
    dispatch(
      libraryPanoramaOpened({...panorama, openedAt: new Date().toISOString()}),
    );
    return dispatch(removeUnlistedDirectories(previousIds));
  };

/** Builds the tiles of a picked file, and resolves with its id. Without success, nothing of the file remains. */
export const openLibraryFile =
  (
    file: PickedFile,
    onProgress: ProgressListener,
  ): AppThunk<CancellableTask<string>> =>
  (dispatch, _getState, {files, stitcher}) => {
    const id = createId();
    const directory = getCacheDirectory(id);
    const task = stitcher.startRequest(
      'buildTilePyramid',
      {path: file.path, outputDirectory: `${directory}/tiles`},
      throttleProgress(onProgress),
    );

    const cacheFile = async (): Promise<string> => {
      try {
        const tilePyramid = await task.result;
        const path = `${directory}/original/${getFileName(file.path)}`;
        await files.makeDirectory(`${directory}/original`);
        await files.move(file.path, path);
        const sizeBytes = await files.getSizeBytes(directory);
        await dispatch(
          recordLibraryPanorama({
            id,
            name: file.name,
            path,
            sizeBytes,
            tilePyramid,
          }),
        );
        return id;
      } catch (error) {
        await Promise.all([files.remove(file.path), files.remove(directory)]);
        throw error;
      }
    };
    return {
      result: dispatch(keepAwakeDuring(cacheFile())),
      cancel: task.cancel,
    };
  };

/** Makes a photo that is opened again the most recent one. */
export const reopenLibraryPanorama =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const panorama = selectLibraryPanorama(getState(), id);
    if (panorama) {
      await dispatch(recordLibraryPanorama(panorama));
    }
  };

/** The photos stay in the library. */
export const clearLibraryPanoramas =
  (): AppThunk<Promise<void>> => (dispatch, getState) => {
    const ids = selectIds(getState());
    dispatch(libraryPanoramasRemoved(ids));
    return dispatch(removeUnlistedDirectories(ids));
  };

/** At launch, drops the entries without files and the files without an entry. */
export const recoverLibraryPanoramas =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {files}) => {
    for (const {id, tilePyramid} of selectLibraryPanoramas(getState())) {
      if (!(await files.exists(getBasePath(tilePyramid)))) {
        dispatch(libraryPanoramasRemoved([id]));
      }
    }
    const ids = await files.listDirectory(VIEWER_CACHE_DIRECTORY);
    await dispatch(removeUnlistedDirectories(ids));
  };

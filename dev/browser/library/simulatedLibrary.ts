import {nanoid} from '@reduxjs/toolkit';
import {AppError} from '../../../domain/errors';
import {TEMPORARY_DIRECTORY} from '../../../services/files';
import type {PhotoLibrary, PickedFile} from '../../../services/photoLibrary';
import {createObservable, type Observable} from '../observable';
import type {Simulation} from '../simulation';
import {ALBUMS, type AlbumId, type AlbumKind} from './albums';

/** Holds the exported files, in the data directory. */
export const EXPORTS_DIRECTORY = 'library';

export interface PickerRequest {
  kind: AlbumKind;
  finish(pickedFiles: PickedFile[]): void;
}

export interface SimulatedLibrary extends PhotoLibrary {
  picker: Observable<{request: PickerRequest | null}>;
  /** Each returns copies, as a picker does. */
  copyAlbum(albumId: AlbumId): Promise<PickedFile[]>;
  copyFiles(directory: string, names: string[]): Promise<PickedFile[]>;
  uploadFiles(browserFiles: File[]): Promise<PickedFile[]>;
  listExports(): Promise<string[]>;
}

export const createSimulatedLibrary = (
  simulation: Simulation,
): SimulatedLibrary => {
  const {files, controls, getCachedDirectory} = simulation;
  const picker = createObservable<{request: PickerRequest | null}>({
    request: null,
  });

  const showPicker = (kind: AlbumKind): Promise<PickedFile[]> =>
    new Promise<PickedFile[]>(finish =>
      picker.update({request: {kind, finish}}),
    ).finally(() => picker.update({request: null}));

  const writePickedFiles = async (
    names: string[],
    writeFile: (path: string, index: number) => Promise<void>,
  ): Promise<PickedFile[]> => {
    await files.makeDirectory(TEMPORARY_DIRECTORY);
    const pickedFiles = names.map(name => ({
      name,
      path: `${TEMPORARY_DIRECTORY}/${nanoid()}.${name.split('.').at(-1)}`,
    }));
    await Promise.all(
      pickedFiles.map(({path}, index) => writeFile(path, index)),
    );
    return pickedFiles;
  };

  const copyFiles = (
    directory: string,
    names: string[],
  ): Promise<PickedFile[]> =>
    writePickedFiles(names, (path, index) =>
      files.copy(`${directory}/${names[index]}`, path),
    );

  const listExports = (): Promise<string[]> =>
    files.listDirectory(EXPORTS_DIRECTORY);

  return {
    picker,
    copyFiles,
    listExports,
    copyAlbum: async albumId => {
      const directory = await getCachedDirectory(
        `album-${albumId}`,
        outputDirectory =>
          ALBUMS[albumId].renderFiles(simulation, outputDirectory),
      );
      return copyFiles(
        directory,
        (await files.listDirectory(directory)).sort(),
      );
    },
    uploadFiles: browserFiles =>
      writePickedFiles(
        browserFiles.map(({name}) => name),
        (path, index) => files.upload(browserFiles[index], path),
      ),
    pickPhotos: () => showPicker('photos'),
    pickPhoto: async () => (await showPicker('panorama'))[0] ?? null,
    pickVideo: async () => (await showPicker('video'))[0] ?? null,
    saveImage: async path => {
      if (controls.get().photosPermission === 'denied') {
        throw new AppError(
          'permissionDenied',
          `photo access is denied; ${path} was not saved`,
        );
      }
      const assetId = `Export ${(await listExports()).length + 1}.${path
        .split('.')
        .at(-1)}`;
      await files.makeDirectory(EXPORTS_DIRECTORY);
      await files.copy(path, `${EXPORTS_DIRECTORY}/${assetId}`);
      return assetId;
    },
  };
};

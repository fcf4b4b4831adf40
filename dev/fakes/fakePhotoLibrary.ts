import {AppError} from '../../domain/errors';
import {TEMPORARY_DIRECTORY, type Files} from '../../services/files';
import type {Permissions} from '../../services/permissions';
import type {PhotoLibrary, PickedFile} from '../../services/photoLibrary';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** What the next picker returns; empty is a cancelled picker. */
  selection: PickedFile[];
  savedPaths: string[];
  /** Writes the given contents, by file name, and makes them the `selection`. */
  selectFiles(contentsByName: Record<string, string>): Promise<void>;
}

/** Its access level is the `photos` status of `permissions`. */
export const createFakePhotoLibrary = (
  files: Files,
  permissions: Permissions,
): FakePhotoLibrary => {
  const pickedDirectory = `${TEMPORARY_DIRECTORY}/picked`;
  const takeSelection = (): PickedFile[] => library.selection.splice(0);

  const library: FakePhotoLibrary = {
    selection: [],
    savedPaths: [],
    selectFiles: async contentsByName => {
      await files.makeDirectory(pickedDirectory);
      library.selection = Object.keys(contentsByName).map(name => ({
        name,
        path: `${pickedDirectory}/${name}`,
      }));
      await Promise.all(
        library.selection.map(({name, path}) =>
          files.writeText(path, contentsByName[name]),
        ),
      );
    },
    pickPhotos: async () => takeSelection(),
    pickPhoto: async () => takeSelection()[0] ?? null,
    pickVideo: async () => takeSelection()[0] ?? null,
    saveImage: async path => {
      if ((await permissions.getStatus('photos')) === 'denied') {
        throw new AppError(
          'permissionDenied',
          `photo access is denied; ${path} was not saved`,
        );
      }
      return `asset-${library.savedPaths.push(path)}`;
    },
  };
  return library;
};

import {AppError} from '../../domain/errors';
import type {Files} from '../../services/files';

export interface FakeFiles extends Files {
  /** File contents by path. */
  contents: Map<string, string>;
  /** At 0, every write fails with `notEnoughStorage`. */
  freeBytes: number;
}

const isAtOrBelow = (path: string, ancestorPath: string): boolean =>
  ancestorPath === '' ||
  path === ancestorPath ||
  path.startsWith(`${ancestorPath}/`);

/** Files in memory. */
export const createFakeFiles = (): FakeFiles => {
  const contents = new Map<string, string>();
  const directories = new Set<string>();
  const listPaths = (ancestorPath: string): string[] =>
    [...contents.keys(), ...directories].filter(path =>
      isAtOrBelow(path, ancestorPath),
    );

  const removePath = (path: string): void => {
    contents.delete(path);
    directories.delete(path);
  };

  const files: FakeFiles = {
    contents,
    freeBytes: 64e9,
    getUri: path => `file:///data/${path}`,
    exists: async path => listPaths(path).length > 0,
    readText: async path => {
      const text = contents.get(path);
      if (text === undefined) {
        throw new AppError('fileNotFound', `no file at ${path}`);
      }
      return text;
    },
    writeText: async (path, text) => {
      if (files.freeBytes === 0) {
        throw new AppError('notEnoughStorage', `no space to write ${path}`);
      }
      contents.set(path, text);
    },
    makeDirectory: async path => {
      directories.add(path);
    },
    listDirectory: async directory => {
      const names = listPaths(directory).map(
        path => path.slice(directory.length).replace(/^\//, '').split('/')[0],
      );
      return [...new Set(names)].filter(name => name !== '');
    },
    move: async (sourcePath, destinationPath) => {
      const paths = listPaths(sourcePath);
      if (paths.length === 0) {
        throw new AppError('fileNotFound', `nothing to move at ${sourcePath}`);
      }
      for (const path of paths) {
        const movedPath = destinationPath + path.slice(sourcePath.length);
        const text = contents.get(path);
        removePath(path);
        if (text === undefined) {
          directories.add(movedPath);
        } else {
          contents.set(movedPath, text);
        }
      }
    },
    copy: async (sourcePath, destinationPath) =>
      files.writeText(destinationPath, await files.readText(sourcePath)),
    remove: async path => listPaths(path).forEach(removePath),
    getSizeBytes: async path =>
      listPaths(path).reduce(
        (total, entry) => total + (contents.get(entry)?.length ?? 0),
        0,
      ),
    getFreeBytes: async () => files.freeBytes,
  };
  return files;
};

import {nanoid} from '@reduxjs/toolkit';
import {Platform} from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {AppError} from '../domain/errors';
import {atomicFiles} from '../modules/cyclora-native/src';
import {TEMPORARY_DIRECTORY, type Files} from '../services/files';
import {runWrite} from './errors';
import {getFreeBytes} from './freeSpace';
import {convertPathToUri, DATA_DIRECTORY, resolvePath} from './paths';

const {fs} = ReactNativeBlobUtil;

const exists = (path: string): Promise<boolean> => fs.exists(resolvePath(path));

const makeDirectory = (path: string): Promise<void> =>
  runWrite(async () => {
    try {
      await fs.mkdir(resolvePath(path));
    } catch (error) {
      if (!(await fs.isDir(resolvePath(path)))) {
        throw error;
      }
    }
  });

const remove = async (path: string): Promise<void> => {
  if (await exists(path)) {
    await fs.unlink(resolvePath(path));
  }
};

/** The library's `mv` does not flush, so a power loss could leave a listed frame empty. */
const move = (sourcePath: string, destinationPath: string): Promise<void> =>
  runWrite(() =>
    atomicFiles.replaceFile(
      resolvePath(sourcePath),
      resolvePath(destinationPath),
    ),
  );

const readText = async (path: string): Promise<string> => {
  if (!(await exists(path))) {
    throw new AppError('fileNotFound', `no file at ${path}`);
  }
  return fs.readFile(resolvePath(path), 'utf8');
};

const writeText = async (path: string, text: string): Promise<void> => {
  // The library creates the parent directory; a partial file there is removed at the next launch.
  const partialPath = resolvePath(`${TEMPORARY_DIRECTORY}/${nanoid()}.partial`);
  try {
    await runWrite(() => fs.writeFile(partialPath, text, 'utf8'));
    await move(partialPath, path);
  } catch (error) {
    await remove(partialPath);
    throw error;
  }
};

const listDirectory = async (path: string): Promise<string[]> =>
  (await exists(path)) ? fs.ls(resolvePath(path)) : [];

const getSizeBytes = async (path: string): Promise<number> => {
  if (!(await exists(path))) {
    return 0;
  }
  const {type, size} = await fs.stat(resolvePath(path));
  if (type !== 'directory') {
    return size;
  }
  const names = await listDirectory(path);
  const sizes = await Promise.all(
    names.map(name => getSizeBytes(`${path}/${name}`)),
  );
  return sizes.reduce((sum, entrySize) => sum + entrySize, 0);
};

export const files: Files = {
  getUri: convertPathToUri,
  exists,
  readText,
  writeText,
  makeDirectory,
  listDirectory,
  move,
  copy: async (sourcePath, destinationPath) => {
    await runWrite(() =>
      fs.cp(resolvePath(sourcePath), resolvePath(destinationPath)),
    );
  },
  remove,
  getSizeBytes,
  getFreeBytes,
};

/** Returns the path of a new, empty directory under `temporary/`. */
export const makeTemporaryDirectory = async (): Promise<string> => {
  const directory = `${TEMPORARY_DIRECTORY}/${nanoid()}`;
  await makeDirectory(directory);
  return directory;
};

/** Creates the data directory and keeps it out of iCloud; Android's manifest turns backup off. */
export const prepareDataDirectory = async (): Promise<void> => {
  await makeDirectory(DATA_DIRECTORY);
  if (Platform.OS === 'ios') {
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(DATA_DIRECTORY);
  }
};

import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import type {Files} from '../../services/files';
import {throwWriteError} from './writeError';

const writeTextAtomically = async (
  filePath: string,
  text: string,
): Promise<void> => {
  const partialPath = `${filePath}.${randomUUID()}.partial`;
  try {
    await fs.writeFile(partialPath, text);
    await fs.rename(partialPath, filePath);
  } finally {
    await fs.rm(partialPath, {force: true});
  }
};

const listEntries = async (directory: string): Promise<string[]> =>
  existsSync(directory) ? fs.readdir(directory) : [];

const measureSizeBytes = async (entryPath: string): Promise<number> => {
  if (!existsSync(entryPath)) {
    return 0;
  }
  const stats = await fs.lstat(entryPath);
  if (!stats.isDirectory()) {
    return stats.size;
  }
  const names = await listEntries(entryPath);
  const sizes = await Promise.all(
    names.map(name => measureSizeBytes(path.join(entryPath, name))),
  );
  return sizes.reduce((total, size) => total + size, 0);
};

export const createNodeFiles = (dataDirectory: string): Files => {
  const resolvePath = (filePath: string): string =>
    path.resolve(dataDirectory, filePath);
  return {
    getUri: filePath => pathToFileURL(resolvePath(filePath)).href,
    exists: async filePath => existsSync(resolvePath(filePath)),
    readText: filePath => fs.readFile(resolvePath(filePath), 'utf8'),
    writeText: (filePath, text) =>
      writeTextAtomically(resolvePath(filePath), text).catch(throwWriteError),
    makeDirectory: async directory => {
      await fs
        .mkdir(resolvePath(directory), {recursive: true})
        .catch(throwWriteError);
    },
    listDirectory: directory => listEntries(resolvePath(directory)),
    move: (source, destination) =>
      fs
        .rename(resolvePath(source), resolvePath(destination))
        .catch(throwWriteError),
    copy: (source, destination) =>
      fs
        .copyFile(resolvePath(source), resolvePath(destination))
        .catch(throwWriteError),
    remove: filePath =>
      fs.rm(resolvePath(filePath), {recursive: true, force: true}),
    getSizeBytes: filePath => measureSizeBytes(resolvePath(filePath)),
    getFreeBytes: async (directory = '') => {
      const {bavail, bsize} = await fs.statfs(resolvePath(directory));
      return bavail * bsize;
    },
  };
};

import pLimit from 'p-limit';
import type {Files} from '../../services/files';
import type {KeyValueStorage} from '../../services/system';

const STORAGE_DIRECTORY = 'storage';

const getItemPath = (key: string): string =>
  `${STORAGE_DIRECTORY}/${encodeURIComponent(key)}.json`;

/** Key-value storage with one file a key. Writes apply in the order of their calls. */
export const createFileStorage = (files: Files): KeyValueStorage => {
  const enqueueWrite = pLimit(1);
  return {
    getItem: async key =>
      (await files.exists(getItemPath(key)))
        ? files.readText(getItemPath(key))
        : null,
    setItem: (key, value) =>
      enqueueWrite(async () => {
        await files.makeDirectory(STORAGE_DIRECTORY);
        await files.writeText(getItemPath(key), value);
      }),
    removeItem: key => enqueueWrite(() => files.remove(getItemPath(key))),
  };
};

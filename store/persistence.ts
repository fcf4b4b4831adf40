import type {Reducer} from '@reduxjs/toolkit';
import {KEY_PREFIX, persistReducer} from 'redux-persist';
import type {KeyValueStorage} from '../services/system';

export interface SlicePersistence<State> {
  key: string;
  /** Raised with each change of the stored form. */
  version: number;
  /** Builds valid state from whatever was stored, by this or an earlier version. */
  restore(stored: Record<string, unknown>, storedVersion: number): State;
}

export const persistSlice = <State extends object>(
  reducer: Reducer<State>,
  {key, version, restore}: SlicePersistence<State>,
  storage: KeyValueStorage,
): Reducer<State> =>
  persistReducer(
    {
      key,
      version,
      storage,
      // After a timeout, redux-persist would overwrite the stored state with the defaults.
      timeout: 0,
      migrate: async stored =>
        stored && {
          ...restore(stored, stored._persist?.version ?? version),
          _persist: stored._persist,
        },
    },
    reducer,
  ) as Reducer<State>;

export interface WatchedStorage extends KeyValueStorage {
  /** Throws the error of the slice's latest write, if that failed. */
  checkWritten(sliceKey: string): void;
}

/** redux-persist discards the error of a failed write. */
export const watchWrites = (storage: KeyValueStorage): WatchedStorage => {
  const errorsByKey = new Map<string, unknown>();
  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    setItem: async (key, value) => {
      try {
        await storage.setItem(key, value);
        errorsByKey.delete(key);
      } catch (error) {
        errorsByKey.set(key, error);
      }
    },
    checkWritten: sliceKey => {
      if (errorsByKey.has(KEY_PREFIX + sliceKey)) {
        throw errorsByKey.get(KEY_PREFIX + sliceKey);
      }
    },
  };
};

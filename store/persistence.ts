import type {Reducer} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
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

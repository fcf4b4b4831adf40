import {configureStore} from '@reduxjs/toolkit';
import {persistStore, type Persistor} from 'redux-persist';
import type {Services} from '../services/services';
import {watchWrites} from './persistence';
import {createRootReducer} from './rootReducer';
import type {AppStore} from './types';

export interface PersistedStore {
  store: AppStore;
  persistor: Persistor;
  /** Resolves once the slice is stored, and rejects if it could not be. */
  flushSlice(sliceKey: string): Promise<void>;
}

/** Resolves once the stored state has been loaded. */
export const createStore = (services: Services): Promise<PersistedStore> => {
  const storage = watchWrites(services.keyValueStorage);
  const store = configureStore({
    reducer: createRootReducer(storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({store, persistor, flushSlice}),
    );
    const flushSlice = async (sliceKey: string): Promise<void> => {
      await persistor.flush();
      storage.checkWritten(sliceKey);
    };
  });
};

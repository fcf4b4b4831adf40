import {configureStore} from '@reduxjs/toolkit';
import {persistStore, type Persistor} from 'redux-persist';
import type {Services} from '../services/services';
import {createRootReducer} from './rootReducer';
import type {AppStore} from './types';

export interface PersistedStore {
  store: AppStore;
  persistor: Persistor;
}

/** Resolves once the stored state has been loaded. */
export const createStore = (services: Services): Promise<PersistedStore> => {
  const store = configureStore({
    reducer: createRootReducer(services.keyValueStorage),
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
      resolve({store, persistor}),
    );
  });
};

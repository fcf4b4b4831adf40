import type {Services} from '../services/services';
import {createStore, type PersistedStore} from './createStore';

export interface App extends PersistedStore {
  services: Services;
}

/** Loads the stored state and recovers from however the last run ended. Called once a process. */
export const launchApp = async (services: Services): Promise<App> => {
  const {store, persistor} = await createStore(services);
  return {services, store, persistor};
};

import {TEMPORARY_DIRECTORY} from '../services/files';
import {INDEX_JOURNAL_DIRECTORY} from '../services/projectFiles';
import type {Services} from '../services/services';
import {createStore, type PersistedStore} from './createStore';
import {recoverProjects} from './projects/recovery';
import {selectProjectSummaries} from './projects/selectors';
import {projectIndexPersistence} from './projects/slices';
import {enqueueProject} from './stitching/stitches';
import {recoverLibraryPanoramas} from './viewer/libraryPanoramas';

export interface App extends PersistedStore {
  services: Services;
}

const recoverFiles = async ({
  services: {files},
  store,
  flushSlice,
}: App): Promise<void> => {
  await files.remove(TEMPORARY_DIRECTORY);
  await store.dispatch(recoverProjects());
  await store.dispatch(recoverLibraryPanoramas());
  await files.makeDirectory(TEMPORARY_DIRECTORY);
  await flushSlice(projectIndexPersistence.key);
  await files.remove(INDEX_JOURNAL_DIRECTORY);
};

const resumeStitches = ({store}: App): void => {
  const interrupted = selectProjectSummaries(store.getState()).filter(
    ({status}) => status === 'stitching',
  );
  for (const {id} of interrupted.reverse()) {
    store.dispatch(enqueueProject(id));
  }
};

/** Loads the stored state and recovers from however the last run ended. Called once a process. */
export const launchApp = async (services: Services): Promise<App> => {
  const app = {services, ...(await createStore(services))};
  // The app must open even if its files are failing, since only then can the user free space.
  await recoverFiles(app).catch(console.warn);
  resumeStitches(app);
  return app;
};

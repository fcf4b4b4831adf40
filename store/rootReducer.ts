import {combineReducers} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../services/system';
import {captureSessionSlice} from './capture/sessionSlice';
import {captureSetupPersistence, captureSetupSlice} from './capture/setupSlice';
import {persistSlice} from './persistence';
import {presetsPersistence, presetsSlice} from './presets';
import {
  projectDocumentsSlice,
  projectIndexPersistence,
  projectIndexSlice,
} from './projects/slices';
import {settingsPersistence, settingsSlice} from './settings';
import {stitchingSlice} from './stitching/slice';
import {
  libraryPanoramasPersistence,
  libraryPanoramasSlice,
} from './viewer/slice';

export const createRootReducer = (storage: KeyValueStorage) =>
  combineReducers({
    captureSession: captureSessionSlice.reducer,
    captureSetup: persistSlice(
      captureSetupSlice.reducer,
      captureSetupPersistence,
      storage,
    ),
    libraryPanoramas: persistSlice(
      libraryPanoramasSlice.reducer,
      libraryPanoramasPersistence,
      storage,
    ),
    presets: persistSlice(presetsSlice.reducer, presetsPersistence, storage),
    projectDocuments: projectDocumentsSlice.reducer,
    projectIndex: persistSlice(
      projectIndexSlice.reducer,
      projectIndexPersistence,
      storage,
    ),
    settings: persistSlice(settingsSlice.reducer, settingsPersistence, storage),
    stitching: stitchingSlice.reducer,
  });

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  addToCache,
  isLibraryPanorama,
  type LibraryPanorama,
} from '../../domain/viewer/libraryPanorama';
import type {SlicePersistence} from '../persistence';
import type {RootState} from '../types';

export interface LibraryPanoramasState {
  /** The most recently opened first. */
  entries: LibraryPanorama[];
}

const initialState: LibraryPanoramasState = {entries: []};

export const libraryPanoramasSlice = createSlice({
  name: 'libraryPanoramas',
  initialState,
  reducers: {
    libraryPanoramaOpened: (
      {entries},
      {payload: panorama}: PayloadAction<LibraryPanorama>,
    ) => ({entries: addToCache(entries, panorama)}),
    libraryPanoramasRemoved: (
      {entries},
      {payload: ids}: PayloadAction<string[]>,
    ) => ({entries: entries.filter(({id}) => !ids.includes(id))}),
  },
});

export const {libraryPanoramaOpened, libraryPanoramasRemoved} =
  libraryPanoramasSlice.actions;

export const libraryPanoramasPersistence: SlicePersistence<LibraryPanoramasState> =
  {
    key: 'libraryPanoramas',
    version: 1,
    restore: ({entries}) => ({
      entries: Array.isArray(entries) ? entries.filter(isLibraryPanorama) : [],
    }),
  };

export const selectLibraryPanoramas = (state: RootState): LibraryPanorama[] =>
  state.libraryPanoramas.entries;

export const selectLibraryPanorama = (
  state: RootState,
  id: string,
): LibraryPanorama | undefined =>
  selectLibraryPanoramas(state).find(entry => entry.id === id);

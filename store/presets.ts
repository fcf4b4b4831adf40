import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  BUILT_IN_PRESETS,
  findBuiltInPreset,
  presetSchema,
  type ExportPreset,
} from '../domain/presets';
import type {SlicePersistence} from './persistence';
import type {RootState} from './types';

export interface PresetsState {
  /** The user's own presets, and the built-in ones that the user has changed. */
  saved: ExportPreset[];
}

const initialState: PresetsState = {saved: []};

export const presetsSlice = createSlice({
  name: 'presets',
  initialState,
  reducers: {
    presetSaved: ({saved}, {payload: preset}: PayloadAction<ExportPreset>) => {
      const index = saved.findIndex(({id}) => id === preset.id);
      saved[index === -1 ? saved.length : index] = preset;
    },
    /** A built-in preset returns to its original values. */
    presetDeleted: ({saved}, {payload: presetId}: PayloadAction<string>) => ({
      saved: saved.filter(({id}) => id !== presetId),
    }),
  },
});

export const {presetSaved, presetDeleted} = presetsSlice.actions;

export const presetsPersistence: SlicePersistence<PresetsState> = {
  key: 'presets',
  version: 1,
  restore: ({saved}) => ({
    saved: Array.isArray(saved)
      ? saved.filter(preset => presetSchema.isValidSync(preset, {strict: true}))
      : [],
  }),
};

export const selectPresets = createSelector(
  (state: RootState) => state.presets.saved,
  (saved): ExportPreset[] => [
    ...BUILT_IN_PRESETS.map(
      builtIn => saved.find(({id}) => id === builtIn.id) ?? builtIn,
    ),
    ...saved.filter(({id}) => !findBuiltInPreset(id)),
  ],
);

export const selectPreset = (
  state: RootState,
  presetId: string,
): ExportPreset | undefined =>
  selectPresets(state).find(({id}) => id === presetId);

export const selectDefaultPreset = (state: RootState): ExportPreset =>
  selectPreset(state, state.settings.defaultPresetId) ??
  selectPresets(state)[0];

import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {findBuiltInPreset} from '../domain/presets';
import {
  DEFAULT_SETTINGS,
  restoreSettings,
  type SettingKey,
  type Settings,
} from '../domain/settings';
import type {SlicePersistence} from './persistence';
import {presetDeleted} from './presets';
import type {RootState} from './types';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (
      settings,
      {payload}: PayloadAction<Partial<Settings>>,
    ) => ({...settings, ...payload}),
  },
  extraReducers: builder =>
    builder.addCase(presetDeleted, (settings, {payload: presetId}) => {
      if (
        settings.defaultPresetId === presetId &&
        !findBuiltInPreset(presetId)
      ) {
        settings.defaultPresetId = DEFAULT_SETTINGS.defaultPresetId;
      }
    }),
});

export const {settingsChanged} = settingsSlice.actions;

export const settingsPersistence: SlicePersistence<Settings> = {
  key: 'settings',
  version: 1,
  restore: restoreSettings,
};

export const selectSettings = (state: RootState): Settings => state.settings;

export const selectSetting = <Key extends SettingKey>(
  state: RootState,
  key: Key,
): Settings[Key] => state.settings[key];

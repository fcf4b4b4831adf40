import {combineReducers} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../services/system';
import {persistSlice} from './persistence';
import {presetsPersistence, presetsSlice} from './presets';
import {settingsPersistence, settingsSlice} from './settings';

export const createRootReducer = (storage: KeyValueStorage) =>
  combineReducers({
    presets: persistSlice(presetsSlice.reducer, presetsPersistence, storage),
    settings: persistSlice(settingsSlice.reducer, settingsPersistence, storage),
  });

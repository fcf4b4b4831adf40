import type {ExportPreset} from '../domain/presets';
import {createFormatters} from '../i18n/formatters';
import {getIntl} from '../store/intl';
import type {App} from '../store/launchApp';
import {selectPreset, selectPresets} from '../store/presets';
import {createRequestError} from './errors';

/** The GetExportPresets action. Names are in the user's language. */
export const getExportPresets = ({store}: App): ExportPreset[] => {
  const {formatPresetName} = createFormatters(store.dispatch(getIntl()));
  return selectPresets(store.getState()).map(preset => ({
    ...preset,
    name: formatPresetName(preset),
  }));
};

export const requirePreset = (app: App, presetId: string): ExportPreset => {
  const state = app.store.getState();
  const preset = selectPreset(state, presetId);
  if (!preset) {
    const presetIds = selectPresets(state)
      .map(({id}) => id)
      .join(', ');
    throw createRequestError(app, 'unknownPreset', {presetId, presetIds});
  }
  return preset;
};

import type {SchemaDescription} from 'yup';
import {
  DEFAULT_SETTINGS,
  isSettingKey,
  isValidSetting,
  SETTING_RANGES,
  settingsSchema,
  type NumberRange,
  type SettingKey,
  type Settings,
} from '../domain/settings';
import type {App} from '../store/launchApp';
import {
  selectSetting,
  settingsChanged,
  settingsPersistence,
} from '../store/settings';
import {
  convertToAutomationError,
  createRequestError,
  type AutomationError,
} from './errors';
import {requirePreset} from './presets';

export type SettingValue = Settings[SettingKey];

const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?$/;

const requireSettingKey = (app: App, key: string): SettingKey => {
  if (!isSettingKey(key)) {
    const keys = Object.keys(DEFAULT_SETTINGS).sort().join(', ');
    throw createRequestError(app, 'unknownSetting', {key, keys});
  }
  return key;
};

/** Returns null unless `text` is `true` or `false`, in any case. */
export const parseBoolean = (text: string): boolean | null =>
  /^(true|false)$/i.test(text) ? text.toLowerCase() === 'true' : null;

/** Automation apps pass text; returns it unchanged unless it spells a value of the setting's type. */
const parseValue = (key: SettingKey, value: unknown): unknown => {
  if (typeof value !== 'string') {
    return value;
  }
  const text = value.trim();
  switch (typeof DEFAULT_SETTINGS[key]) {
    case 'boolean':
      return parseBoolean(text) ?? text;
    case 'number':
      return DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : text;
    default:
      return text;
  }
};

const createValueError = (app: App, key: SettingKey): AutomationError => {
  const ranges: Partial<Record<SettingKey, NumberRange>> = SETTING_RANGES;
  const range = ranges[key];
  if (range) {
    return createRequestError(app, 'expectedRange', {key, ...range});
  }
  const {type, oneOf} = settingsSchema.describe().fields[
    key
  ] as SchemaDescription;
  return type === 'boolean'
    ? createRequestError(app, 'expectedBoolean', {key})
    : createRequestError(app, 'expectedChoice', {
        key,
        choices: oneOf.join(', '),
      });
};

/** A value that cannot be stored is taken back. */
const storeSetting = async (
  app: App,
  key: SettingKey,
  value: unknown,
): Promise<void> => {
  const {store, flushSlice} = app;
  const previousValue = selectSetting(store.getState(), key);
  store.dispatch(settingsChanged({[key]: value}));
  try {
    await flushSlice(settingsPersistence.key);
  } catch (error) {
    store.dispatch(settingsChanged({[key]: previousValue}));
    throw convertToAutomationError(app, error);
  }
};

/** The GetSetting action. */
export const getSetting = (app: App, key: string): SettingValue =>
  selectSetting(app.store.getState(), requireSettingKey(app, key));

/** The SetSetting action. `value` may be text. Resolves with the new value once it is stored. */
export const setSetting = async (
  app: App,
  key: string,
  value: unknown,
): Promise<SettingValue> => {
  const settingKey = requireSettingKey(app, key);
  if (settingKey === 'automationEnabled') {
    throw createRequestError(app, 'readOnlySetting', {key});
  }
  const parsedValue = parseValue(settingKey, value);
  if (settingKey === 'defaultPresetId') {
    requirePreset(app, String(parsedValue));
  }
  if (!isValidSetting(settingKey, parsedValue)) {
    throw createValueError(app, settingKey);
  }
  await storeSetting(app, settingKey, parsedValue);
  return getSetting(app, key);
};

import {boolean, number, object, string, type InferType} from 'yup';
import {
  CAPTURE_MODES,
  MEGAPIXEL_CHOICES,
  type Megapixels,
} from './capture/model';

export const APPEARANCES = ['dark', 'light', 'system'] as const;
export const LANGUAGES = ['en', 'de', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface NumberRange {
  min: number;
  max: number;
  /** The increment of a slider; stored values need not lie on it. */
  step: number;
}

export const SETTING_RANGES = {
  overlapPct: {min: 15, max: 50, step: 1},
  blurThreshold: {min: 0, max: 300, step: 5},
  steadinessThresholdDegPerS: {min: 0.5, max: 6, step: 0.5},
} satisfies Record<string, NumberRange>;

export const defineNumber = ({min, max}: Omit<NumberRange, 'step'>) =>
  number().defined().min(min).max(max);

/** Types, ranges and defaults, for the Settings screen, automation and stored state alike. */
export const settingsSchema = object({
  captureMode: string().defined().oneOf(CAPTURE_MODES).default('spherical'),
  megapixels: number<Megapixels>()
    .defined()
    .oneOf(MEGAPIXEL_CHOICES)
    .default(12),
  raw: boolean().defined().default(false),
  hdr: boolean().defined().default(false),
  overlapPct: defineNumber(SETTING_RANGES.overlapPct).default(30),
  blurThreshold: defineNumber(SETTING_RANGES.blurThreshold).default(100),
  steadinessThresholdDegPerS: defineNumber(
    SETTING_RANGES.steadinessThresholdDegPerS,
  ).default(2),
  defaultPresetId: string().required().default('jpeg-full'),
  keepAwake: boolean().defined().default(true),
  saveLocation: boolean().defined().default(false),
  appearance: string().defined().oneOf(APPEARANCES).default('dark'),
  language: string()
    .defined()
    .oneOf(['system', ...LANGUAGES] as const)
    .default('system'),
  automationEnabled: boolean().defined().default(false),
});

export type Settings = InferType<typeof settingsSchema>;
export type SettingKey = keyof Settings;

export const DEFAULT_SETTINGS: Settings = settingsSchema.cast({});

export const isSettingKey = (key: string): key is SettingKey =>
  Object.hasOwn(DEFAULT_SETTINGS, key);

export const isValidSetting = (key: SettingKey, value: unknown): boolean =>
  settingsSchema.pick([key]).isValidSync({[key]: value}, {strict: true});

/** Keeps each valid stored value and takes the default for the others. */
export const restoreSettings = (stored: object): Settings => ({
  ...DEFAULT_SETTINGS,
  ...Object.fromEntries(
    Object.entries(stored).filter(
      ([key, value]) => isSettingKey(key) && isValidSetting(key, value),
    ),
  ),
});

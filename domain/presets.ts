import {number, object, string, type ObjectSchema} from 'yup';

export const EXPORT_FORMATS = ['jpeg', 'heic', 'tiff16', 'png'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportPreset {
  id: string;
  name: string;
  format: ExportFormat;
  /** 0–100; lossless formats ignore it. */
  quality: number;
  /** In pixels; null keeps the full resolution. */
  maxLongEdge: number | null;
}

export const FILE_EXTENSIONS: Record<ExportFormat, string> = {
  jpeg: 'jpg',
  heic: 'heic',
  tiff16: 'tif',
  png: 'png',
};

export const FORMAT_NAMES: Record<ExportFormat, string> = {
  jpeg: 'JPEG',
  heic: 'HEIC',
  tiff16: 'TIFF',
  png: 'PNG',
};

export const BUILT_IN_PRESETS: ExportPreset[] = [
  {
    id: 'jpeg-full',
    name: 'JPEG, full size',
    format: 'jpeg',
    // Below this, JPEG blocks leave a step where a 360 wraps.
    quality: 96,
    maxLongEdge: null,
  },
  {
    id: 'jpeg-share',
    name: 'JPEG for sharing',
    format: 'jpeg',
    quality: 88,
    maxLongEdge: 8192,
  },
  {id: 'heic', name: 'HEIC', format: 'heic', quality: 80, maxLongEdge: null},
  {id: 'png', name: 'PNG', format: 'png', quality: 100, maxLongEdge: null},
  {
    id: 'tiff16',
    name: 'TIFF 16-bit',
    format: 'tiff16',
    quality: 100,
    maxLongEdge: null,
  },
];

export const PRESET_LIMITS = {
  maxNameLength: 60,
  quality: {min: 0, max: 100, step: 1},
  longEdgePx: {min: 512, max: 1_000_000},
};

export const presetSchema: ObjectSchema<ExportPreset> = object({
  id: string().required(),
  name: string().trim().required().max(PRESET_LIMITS.maxNameLength),
  format: string().required().oneOf(EXPORT_FORMATS),
  quality: number()
    .required()
    .integer()
    .min(PRESET_LIMITS.quality.min)
    .max(PRESET_LIMITS.quality.max),
  maxLongEdge: number()
    .defined()
    .nullable()
    .integer()
    .min(PRESET_LIMITS.longEdgePx.min)
    .max(PRESET_LIMITS.longEdgePx.max),
});

export const isLossyFormat = (format: ExportFormat): boolean =>
  format === 'jpeg' || format === 'heic';

export const findBuiltInPreset = (presetId: string): ExportPreset | undefined =>
  BUILT_IN_PRESETS.find(({id}) => id === presetId);

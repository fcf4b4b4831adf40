import {presetSchema, type ExportPreset} from '../../domain/presets';

const SUGGESTED_LONG_EDGE_PX = 8192;

export interface PresetValues extends Omit<ExportPreset, 'maxLongEdge'> {
  isFullSize: boolean;
  longEdgeText: string;
}

export const convertToValues = ({
  maxLongEdge,
  ...preset
}: ExportPreset): PresetValues => ({
  ...preset,
  isFullSize: maxLongEdge === null,
  longEdgeText: String(maxLongEdge ?? SUGGESTED_LONG_EDGE_PX),
});

/** Reads "8192" and "8,192" alike, with any locale's thousands separator. */
const parsePixelCount = (text: string): number =>
  Number(text.trim().replace(/[.,\s](?=\d{3}(\D|$))/g, ''));

export const convertToPreset = ({
  isFullSize,
  longEdgeText,
  ...values
}: PresetValues): ExportPreset => ({
  ...values,
  name: values.name.trim(),
  maxLongEdge: isFullSize ? null : parsePixelCount(longEdgeText),
});

export const isValidField = (
  values: PresetValues,
  field: keyof ExportPreset,
): boolean => presetSchema.pick([field]).isValidSync(convertToPreset(values));

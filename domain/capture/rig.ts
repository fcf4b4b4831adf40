import {number, object, string, type InferType} from 'yup';
import {SETTING_RANGES} from '../settings';
import type {Lens} from './lens';
import type {FieldOfView} from './model';
import {computeFovDeg} from './optics';

export const SENSOR_PRESET_NAMES = [
  'mediumFormat',
  'fullFrame',
  'apsC',
  'apsCCanon',
  'fourThirds',
  'oneInch',
] as const;
export type SensorPresetName = (typeof SENSOR_PRESET_NAMES)[number];

export const SENSOR_PRESETS: Record<
  SensorPresetName,
  {sensorWmm: number; sensorHmm: number}
> = {
  mediumFormat: {sensorWmm: 43.8, sensorHmm: 32.9},
  fullFrame: {sensorWmm: 36, sensorHmm: 24},
  apsC: {sensorWmm: 23.5, sensorHmm: 15.6},
  apsCCanon: {sensorWmm: 22.3, sensorHmm: 14.9},
  fourThirds: {sensorWmm: 17.3, sensorHmm: 13},
  oneInch: {sensorWmm: 13.2, sensorHmm: 8.8},
};

export const RIG_ORIENTATIONS = ['landscape', 'portrait'] as const;

const SENSOR_RANGE_MM = {min: 3, max: 130};
export const RIG_RANGES = {
  focalMm: {min: 4, max: 1200},
  sensorWmm: SENSOR_RANGE_MM,
  sensorHmm: SENSOR_RANGE_MM,
  overlapPct: SETTING_RANGES.overlapPct,
};
export type RigNumberField = keyof typeof RIG_RANGES;

/** No rectilinear lens is wider. */
const MAX_FOV_DEG = 135;

/** The schema's messages; the form translates them. */
export const RIG_ERRORS = ['notANumber', 'outOfRange', 'tooWide'] as const;
export type RigError = (typeof RIG_ERRORS)[number];
const [NOT_A_NUMBER, OUT_OF_RANGE, TOO_WIDE] = RIG_ERRORS;

/** Accepts a point or a comma as the decimal separator; anything else is NaN. */
const parseDecimal = (text: string): number =>
  /^(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : NaN;

const defineDecimal = ({min, max}: {min: number; max: number}) =>
  number()
    .transform((value, input) =>
      typeof input === 'string' ? parseDecimal(input.trim()) : value,
    )
    .typeError(NOT_A_NUMBER)
    .required(NOT_A_NUMBER)
    .min(min, OUT_OF_RANGE)
    .max(max, OUT_OF_RANGE);

/** Validates the form's text and the remembered numbers alike. */
export const rigSchema = object({
  focalMm: defineDecimal(RIG_RANGES.focalMm).test(
    'fieldOfView',
    TOO_WIDE,
    (focalMm, {parent}) => {
      const longSideMm = Math.max(parent.sensorWmm, parent.sensorHmm);
      // An invalid sensor size has an error of its own.
      const isSensorValid = longSideMm <= SENSOR_RANGE_MM.max;
      return (
        !isSensorValid || !(computeFovDeg(longSideMm, focalMm) > MAX_FOV_DEG)
      );
    },
  ),
  sensorWmm: defineDecimal(RIG_RANGES.sensorWmm),
  sensorHmm: defineDecimal(RIG_RANGES.sensorHmm),
  overlapPct: defineDecimal(RIG_RANGES.overlapPct),
  orientation: string().required().oneOf(RIG_ORIENTATIONS),
});

export type Rig = InferType<typeof rigSchema>;

export const DEFAULT_RIG_CAMERA: Omit<Rig, 'overlapPct'> = {
  focalMm: 35,
  ...SENSOR_PRESETS.fullFrame,
  orientation: 'landscape',
};

export const getRigFieldOfView = (rig: Rig): FieldOfView => {
  const {focalMm, sensorWmm, sensorHmm} = rig;
  const longFovDeg = computeFovDeg(Math.max(sensorWmm, sensorHmm), focalMm);
  const shortFovDeg = computeFovDeg(Math.min(sensorWmm, sensorHmm), focalMm);
  return rig.orientation === 'landscape'
    ? {hfovDeg: longFovDeg, vfovDeg: shortFovDeg}
    : {hfovDeg: shortFovDeg, vfovDeg: longFovDeg};
};

/** Returns the narrowest of `lenses` (widest first) that shows the width of the rig's frame. */
export const chooseRigLens = (lenses: Lens[], {hfovDeg}: FieldOfView): Lens =>
  lenses.filter(lens => lens.hfovDeg >= hfovDeg).at(-1) ?? lenses[0];

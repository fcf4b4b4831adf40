import {isBracketFlat} from './bracket';

export const MAX_DRIFT_DEG = 0.5;
/** A rolling shutter ends the last row's exposure about this long after the first row's. */
export const SENSOR_READOUT_MS = 30;

export type Rejection = 'drifted' | 'blurred' | 'flatBracket';

export interface ExposureMeasurement {
  driftDeg: number;
  /** Variance of Laplacian; null if the frame has no textured area. */
  sharpness: number | null;
  /** From EXIF. */
  exposureEv: number | null;
}

/** Takes a shot's exposures, the middle one first. Sky and plain walls are judged by drift alone. */
export const findRejection = (
  exposures: ExposureMeasurement[],
  blurThreshold: number,
): Rejection | null => {
  const [{sharpness}] = exposures;
  if (exposures.some(({driftDeg}) => driftDeg > MAX_DRIFT_DEG)) {
    return 'drifted';
  }
  if (isBracketFlat(exposures.map(({exposureEv}) => exposureEv))) {
    return 'flatBracket';
  }
  return sharpness !== null && sharpness < blurThreshold ? 'blurred' : null;
};

const getMaxDriftDeg = (exposures: ExposureMeasurement[]): number =>
  Math.max(...exposures.map(({driftDeg}) => driftDeg));

/** The sharper shot is better; without a sharpness, the steadier one. */
export const isBetterShot = (
  shot: ExposureMeasurement[],
  other: ExposureMeasurement[],
): boolean => {
  const [{sharpness}] = shot;
  const [{sharpness: otherSharpness}] = other;
  return sharpness !== null && otherSharpness !== null
    ? sharpness > otherSharpness
    : getMaxDriftDeg(shot) < getMaxDriftDeg(other);
};

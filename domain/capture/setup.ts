import {boolean, number, object, string, type InferType} from 'yup';
import {defineNumber, type Settings} from '../settings';
import {supportsHdr} from './bracket';
import type {Lens} from './lens';
import {PLANAR_DIRECTIONS} from './model';
import {isAlongWall, PLANAR_RANGES, type PlanarPath} from './planarGrid';
import {chooseResolution, type Resolution} from './resolution';
import {ARC_SPAN_RANGE, COVERAGE_KINDS} from './sphericalGrid';

export const coverageSchema = object({
  kind: string().defined().oneOf(COVERAGE_KINDS).default('sphere'),
  arcSpanDeg: defineNumber(ARC_SPAN_RANGE).default(120),
  rowCount: number().defined().integer().min(1).default(1),
});

export const planarSetupSchema = object({
  direction: string().defined().oneOf(PLANAR_DIRECTIONS).default('right'),
  /** Forward and back only: under a ceiling rather than over a floor. */
  isOverhead: boolean().defined().default(false),
  distanceM: defineNumber(PLANAR_RANGES.distanceM).default(1),
  lengthM: defineNumber(PLANAR_RANGES.lengthM).default(3),
});
export type PlanarSetup = InferType<typeof planarSetupSchema>;

export const getPlanarPath = (setup: PlanarSetup): PlanarPath => {
  const levelSurface = setup.isOverhead ? 'ceiling' : 'floor';
  return {
    direction: setup.direction,
    surface: isAlongWall(setup.direction) ? 'wall' : levelSurface,
    distanceM: setup.distanceM,
  };
};

/** The choices on the setup screen that start from their defaults in Settings. */
export type CaptureChoices = Pick<
  Settings,
  'captureMode' | 'megapixels' | 'raw' | 'hdr'
>;

/** How the phone takes its photos. */
export interface PhotoSetup {
  lens: Lens;
  resolution: Resolution;
  raw: boolean;
  hdr: boolean;
}

export const supportsRaw = (lens: Lens): boolean => lens.rawSizes.length > 0;

/** Falls back to the main lens if none has `lensId`. */
export const chooseLens = (lenses: Lens[], lensId: string | null): Lens =>
  lenses.find(({id}) => id === lensId) ??
  lenses.find(({kind}) => kind === 'wide') ??
  lenses[0];

/** Returns the setup nearest to `preferred` that the lens supports. */
export const resolvePhotoSetup = (
  lens: Lens,
  preferred: Omit<CaptureChoices, 'captureMode'>,
): PhotoSetup => {
  const raw = preferred.raw && supportsRaw(lens);
  return {
    lens,
    resolution: chooseResolution(lens, raw, preferred.megapixels),
    raw,
    hdr: preferred.hdr && supportsHdr(lens),
  };
};

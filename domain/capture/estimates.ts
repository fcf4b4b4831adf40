import {countMegapixels, type PixelSize} from '../geometry';
import {BRACKET_SIZE} from './bracket';
import type {CapturePlan} from './plan';
import type {PhotoSetup} from './setup';

/** Typical for a detailed scene; sensor data takes 16 bits a pixel. */
const BYTES_PER_MEGAPIXEL = {processed: 0.3e6, raw: 2e6};
/** Kept free, so that the project file can still be written after the last frame. */
const STORAGE_RESERVE_BYTES = 20e6;

const AIMING_TIME_S = 2.5;
const EXPOSURE_OVERHEAD_S = 0.3;
const EXPOSURE_TIME_PER_MEGAPIXEL_S = 0.015;

const countExposures = ({hdr}: PhotoSetup): number => (hdr ? BRACKET_SIZE : 1);

export const estimateTargetBytes = (setup: PhotoSetup): number =>
  countExposures(setup) *
  countMegapixels(setup.resolution.frameSize) *
  BYTES_PER_MEGAPIXEL[setup.raw ? 'raw' : 'processed'];

export const countTargetsThatFit = (
  setup: PhotoSetup,
  freeBytes: number,
): number =>
  Math.floor(
    Math.max(0, freeBytes - STORAGE_RESERVE_BYTES) / estimateTargetBytes(setup),
  );

export const estimateShootingTimeS = (
  setup: PhotoSetup,
  targetCount: number,
): number => {
  const exposureTimeS =
    EXPOSURE_OVERHEAD_S +
    EXPOSURE_TIME_PER_MEGAPIXEL_S * countMegapixels(setup.resolution.photoSize);
  return targetCount * (AIMING_TIME_S + countExposures(setup) * exposureTimeS);
};

export const estimatePanoramaSize = (
  {extent}: CapturePlan,
  frameSize: PixelSize,
): PixelSize => ({
  widthPx: Math.round(extent.width * frameSize.widthPx),
  heightPx: Math.round(extent.height * frameSize.widthPx),
});

import {countMegapixels, type PixelSize} from '../geometry';
import type {Lens} from './lens';
import {MEGAPIXEL_CHOICES, type Megapixels} from './model';

/** Sizes this close in area count as equal: a "48 MP" sensor has 48.8 MP. */
const AREA_TOLERANCE = 0.03;

export interface Resolution {
  megapixels: Megapixels;
  /** Requested from the camera. */
  photoSize: PixelSize;
  /** Of the stored frame; smaller than `photoSize` if it is downscaled. */
  frameSize: PixelSize;
}

const measureMismatch = (first: number, second: number): number =>
  Math.abs(Math.log(first / second));

const findClosest = <Item>(
  items: readonly Item[],
  megapixels: number,
  getMegapixels: (item: Item) => number,
): Item | undefined =>
  [...items].sort(
    (first, second) =>
      measureMismatch(getMegapixels(first), megapixels) -
      measureMismatch(getMegapixels(second), megapixels),
  )[0];

/** Each delivered size belongs to the choice nearest to it, so a 50 MP sensor fills the 48 MP choice. */
const findNativeSize = (
  sizes: PixelSize[],
  megapixels: Megapixels,
): PixelSize | undefined =>
  findClosest(
    sizes.filter(
      size =>
        findClosest(MEGAPIXEL_CHOICES, countMegapixels(size), Number) ===
        megapixels,
    ),
    megapixels,
    countMegapixels,
  );

const scaleToMegapixels = (size: PixelSize, megapixels: number): PixelSize => {
  const scale = Math.sqrt(megapixels / countMegapixels(size));
  return {
    widthPx: Math.round(size.widthPx * scale),
    heightPx: Math.round(size.heightPx * scale),
  };
};

/** Returns null if the lens cannot deliver `megapixels` in this format. */
export const findResolution = (
  lens: Lens,
  raw: boolean,
  megapixels: Megapixels,
): Resolution | null => {
  const sizes = raw ? lens.rawSizes : lens.processedSizes;
  const nativeSize = findNativeSize(sizes, megapixels);
  if (nativeSize) {
    return {megapixels, photoSize: nativeSize, frameSize: nativeSize};
  }
  const fullSize = findNativeSize(sizes, 48);
  // Sensor data is never resampled.
  return megapixels === 24 && fullSize && !raw
    ? {
        megapixels,
        photoSize: fullSize,
        frameSize: scaleToMegapixels(fullSize, megapixels),
      }
    : null;
};

/** Returns the available resolution nearest to `preferred`, and the lower of two equally near. */
export const chooseResolution = (
  lens: Lens,
  raw: boolean,
  preferred: Megapixels,
): Resolution => {
  const available = MEGAPIXEL_CHOICES.flatMap(
    megapixels => findResolution(lens, raw, megapixels) ?? [],
  );
  const nearest = findClosest(available, preferred, item => item.megapixels);
  if (!nearest) {
    throw new RangeError(`Lens ${lens.id} has no photo size with raw=${raw}`);
  }
  return nearest;
};

/** `format`: the lens has it in processed photos. `lens`: another lens has it. `device`: no lens has it. */
export const RESOLUTION_LIMITS = ['format', 'lens', 'device'] as const;
export type ResolutionLimit = (typeof RESOLUTION_LIMITS)[number];

export const findLensWithResolution = (
  lenses: Lens[],
  megapixels: Megapixels,
): Lens | undefined =>
  lenses.find(lens => findResolution(lens, false, megapixels));

/** Explains why `findResolution` returned null. */
export const findResolutionLimit = (
  lenses: Lens[],
  lens: Lens,
  megapixels: Megapixels,
): ResolutionLimit => {
  if (findResolution(lens, false, megapixels)) {
    return 'format';
  }
  return findLensWithResolution(lenses, megapixels) ? 'lens' : 'device';
};

export const isSmallerThan = (size: PixelSize, other: PixelSize): boolean =>
  countMegapixels(size) < countMegapixels(other) * (1 - AREA_TOLERANCE);

/** Returns the advertised figure for a size that is close to one, otherwise the true figure. */
export const getNominalMegapixels = (size: PixelSize): number => {
  const megapixels = countMegapixels(size);
  return (
    MEGAPIXEL_CHOICES.find(
      choice => measureMismatch(choice, megapixels) < AREA_TOLERANCE,
    ) ?? megapixels
  );
};

import type {ExposureBiasRange, Lens} from './lens';

export const BRACKET_SIZE = 3;
const BRACKET_STEP_EV = 2;
/** Exposures that are closer than this add no dynamic range. */
const MIN_EXPOSURE_DIFFERENCE_EV = 0.25;
/** Keeps 2 ÷ (1/3) from rounding down to 5 steps. */
const STEP_COUNT_TOLERANCE = 1e-3;

const getReachableBiasEv = (limitEv: number, stepEv: number | null): number => {
  const biasEv = Math.min(BRACKET_STEP_EV, limitEv);
  return stepEv === null
    ? biasEv
    : Math.floor(biasEv / stepEv + STEP_COUNT_TOLERANCE) * stepEv;
};

/** Returns the biases by exposure index: middle, dark, bright. */
export const planBracket = (range: ExposureBiasRange): number[] => [
  0,
  -getReachableBiasEv(-range.minEv, range.stepEv),
  getReachableBiasEv(range.maxEv, range.stepEv),
];

const areExposuresApart = ([middleEv, darkEv, brightEv]: number[]): boolean =>
  middleEv - darkEv >= MIN_EXPOSURE_DIFFERENCE_EV &&
  brightEv - middleEv >= MIN_EXPOSURE_DIFFERENCE_EV;

export const supportsHdr = (lens: Lens): boolean =>
  areExposuresApart(planBracket(lens.exposureBias));

/** Takes the EXIF exposures by exposure index. A bracket without them is trusted. */
export const isBracketFlat = (exposuresEv: (number | null)[]): boolean => {
  const knownExposuresEv = exposuresEv.filter(value => value !== null);
  return (
    knownExposuresEv.length === BRACKET_SIZE &&
    !areExposuresApart(knownExposuresEv)
  );
};

import type {SimulatedPhoto} from './simulationRequests';

/** A sharp, evenly exposed 3 MP photo from a phone's main lens, with `overrides` applied. */
export const buildSimulatedPhoto = (
  overrides: Partial<SimulatedPhoto> &
    Pick<SimulatedPhoto, 'scenePath' | 'outputPath'>,
): SimulatedPhoto => ({
  pose: {yawDeg: 0, pitchDeg: 0, rollDeg: 0},
  hfovDeg: 53.06,
  surface: null,
  size: {widthPx: 1512, heightPx: 2016},
  format: 'jpeg',
  evBias: 0,
  hasHighDynamicRange: false,
  blurFraction: 0,
  hasLocation: true,
  captureTimeS: 0,
  noiseSeed: 0,
  ...overrides,
});

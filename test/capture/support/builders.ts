import {DEVICE_PROFILES} from '../../../dev/fakes/deviceProfiles';
import {
  planPlanarCapture,
  planRigCapture,
  planSphericalCapture,
} from '../../../domain/capture/plan';
import {resolvePhotoSetup} from '../../../domain/capture/setup';

export const LENSES = DEVICE_PROFILES.threeLenses;
export const [ULTRA_WIDE_LENS, MAIN_LENS, TELEPHOTO_LENS] = LENSES;
export const SPHERE = {kind: 'sphere', arcSpanDeg: 120, rowCount: 1};
export const FULL_FRAME_50_MM = {
  focalMm: 50,
  sensorWmm: 36,
  sensorHmm: 24,
  overlapPct: 30,
  orientation: 'landscape',
};

export const buildPose = (yawDeg = 0, pitchDeg = 0, rollDeg = 0) => ({
  yawDeg,
  pitchDeg,
  rollDeg,
});

export const buildPhotoSetup = ({lens = MAIN_LENS, ...choices} = {}) =>
  resolvePhotoSetup(lens, {megapixels: 12, raw: false, hdr: false, ...choices});

/** With the main lens, the horizon has a target every 36°. */
export const buildSphericalPlan = ({coverage = {}, ...choices} = {}) =>
  planSphericalCapture(buildPhotoSetup(choices), 30, {...SPHERE, ...coverage});

export const buildPlanarPlan = (setup = {}) =>
  planPlanarCapture(buildPhotoSetup(), 30, {
    direction: 'right',
    isOverhead: false,
    distanceM: 1,
    lengthM: 2,
    ...setup,
  });

/** A 50 mm lens, with a target every 27.7°. */
export const buildRigPlan = () =>
  planRigCapture(LENSES, FULL_FRAME_50_MM, {...SPHERE, kind: 'arc'});

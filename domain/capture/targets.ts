import type {Point, Pose, Vector3} from '../geometry';
import {convertPoseToQuaternion, getForwardVector} from '../rotation';
import type {
  CaptureMode,
  CaptureSettings,
  GridTarget,
  TargetPosition,
} from './model';
import {getViewExtent} from './optics';

/** Distances that differ by less are equal, so that rounding does not choose the direction of travel. */
const DISTANCE_TOLERANCE = 1e-6;

export const createTargets = (
  projectId: string,
  positions: TargetPosition[],
  firstIndex = 0,
): GridTarget[] =>
  positions.map((position, positionIndex) => ({
    ...position,
    id: `target-${firstIndex + positionIndex}`,
    projectId,
    index: firstIndex + positionIndex,
    state: 'pending',
    sequenceNumber: null,
  }));

export const isCaptured = ({state}: GridTarget): boolean =>
  state === 'captured';

/** Returns the captured targets in the order in which they were captured. */
export const listCapturedTargets = (targets: GridTarget[]): GridTarget[] =>
  targets
    .filter(isCaptured)
    .sort(
      (first, second) =>
        (first.sequenceNumber ?? 0) - (second.sequenceNumber ?? 0),
    );

export const getTargetPose = ({yawDeg, pitchDeg}: TargetPosition): Pose => ({
  yawDeg,
  pitchDeg,
  rollDeg: 0,
});

/** Returns a planar target's position in frame widths; null in the other modes. */
export const getSurfaceOffset = (
  target: TargetPosition,
  {surfaceDistanceM, hfovDeg}: CaptureSettings,
): Point | null => {
  if (surfaceDistanceM === null) {
    return null;
  }
  const frameWidthM = surfaceDistanceM * getViewExtent(hfovDeg);
  return {x: target.offsetX / frameWidthM, y: target.offsetY / frameWidthM};
};

/** Returns the target on the unit sphere, or on the plane z = 1 in a planar capture. */
export const getTargetPoint = (
  target: TargetPosition,
  {surfaceDistanceM}: CaptureSettings,
): Vector3 =>
  surfaceDistanceM === null
    ? getForwardVector(convertPoseToQuaternion(getTargetPose(target)))
    : {
        x: target.offsetX / surfaceDistanceM,
        y: target.offsetY / surfaceDistanceM,
        z: 1,
      };

/** Of equally near candidates, returns the first. */
const findNearestTarget = (
  candidates: GridTarget[],
  origin: GridTarget,
  settings: CaptureSettings,
): GridTarget | null => {
  const originPoint = getTargetPoint(origin, settings);
  let nearest: GridTarget | null = null;
  let nearestDistance = Infinity;
  for (const candidate of candidates) {
    const {x, y, z} = getTargetPoint(candidate, settings);
    const distance = Math.hypot(
      x - originPoint.x,
      y - originPoint.y,
      z - originPoint.z,
    );
    if (distance < nearestDistance - DISTANCE_TOLERANCE) {
      nearest = candidate;
      nearestDistance = distance;
    }
  }
  return nearest;
};

/**
 * Suggests the nearest pending target of the row in progress, then of the next
 * unfinished row, so that the order follows whichever way the user turns.
 */
export const findNextTarget = (
  targets: GridTarget[],
  settings: CaptureSettings,
): GridTarget | null => {
  const pending = targets.filter(target => !isCaptured(target));
  const last = listCapturedTargets(targets).at(-1);
  if (!last || pending.length === 0) {
    return pending.at(0) ?? null;
  }
  const rowIndex = pending.some(target => target.rowIndex === last.rowIndex)
    ? last.rowIndex
    : pending[0].rowIndex;
  const row = pending.filter(target => target.rowIndex === rowIndex);
  return findNearestTarget(row, last, settings);
};

/**
 * Chooses the captured target that the user lines up with, because the sensor's
 * heading and the tracker's origin do not survive an interruption.
 */
export const findReferenceTarget = (
  {targets, mode}: {targets: GridTarget[]; mode: CaptureMode},
  settings: CaptureSettings,
  nextTarget: GridTarget | null,
): GridTarget | null => {
  const captured = listCapturedTargets(targets);
  // Metering on the first frame again restores the panorama's exposure.
  if (mode === 'spherical') {
    return captured.at(0) ?? null;
  }
  return mode === 'planar' && nextTarget
    ? findNearestTarget(captured, nextTarget, settings)
    : captured.at(-1) ?? null;
};

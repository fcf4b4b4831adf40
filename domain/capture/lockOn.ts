import {convertToRadians, type Vector3} from '../geometry';
import {getForwardVector} from '../rotation';
import type {CaptureMode} from './model';
import type {GridOptics} from './optics';
import type {Viewpoint} from './viewpoint';

const MAX_AIM_ERROR_DEG = 1.5;
const HOLD_DURATIONS_MS: Record<CaptureMode, number> = {
  spherical: 300,
  planar: 300,
  rig: 1000,
};

export interface LockRules {
  maxAimErrorDeg: number;
  maxSpeedDegPerS: number;
  holdDurationMs: number;
}

export const getLockRules = (
  mode: CaptureMode,
  {hfovDeg, vfovDeg, overlapPct}: GridOptics,
  maxSpeedDegPerS: number,
): LockRules => {
  const overlapDeg = (Math.min(hfovDeg, vfovDeg) * overlapPct) / 100;
  return {
    // With a long lens, two neighbours that each miss by 1.5° would leave a gap.
    maxAimErrorDeg: Math.min(MAX_AIM_ERROR_DEG, overlapDeg / 2),
    maxSpeedDegPerS,
    holdDurationMs: HOLD_DURATIONS_MS[mode],
  };
};

export interface AimPoint {
  targetId: string;
  point: Vector3;
}

/** Compares directions rather than yaw and pitch, so it works at the poles. Runs for every pose sample. */
export const findAlignedTargetId = (
  {orientation, position}: Viewpoint,
  aimPoints: AimPoint[],
  maxAimErrorDeg: number,
): string | null => {
  const forward = getForwardVector(orientation);
  let bestCosine = Math.cos(convertToRadians(maxAimErrorDeg));
  let bestTargetId: string | null = null;
  for (let index = 0; index < aimPoints.length; index += 1) {
    const {point, targetId} = aimPoints[index];
    const x = point.x - position.x;
    const y = point.y - position.y;
    const z = point.z - position.z;
    const cosine =
      (x * forward.x + y * forward.y + z * forward.z) /
      Math.sqrt(x * x + y * y + z * z);
    if (cosine >= bestCosine) {
      bestCosine = cosine;
      bestTargetId = targetId;
    }
  }
  return bestTargetId;
};

export type LockState =
  | {phase: 'searching'}
  | {phase: 'holding'; targetId: string; sinceMs: number; fraction: number}
  | {phase: 'locked'; targetId: string};

export const SEARCHING: LockState = {phase: 'searching'};

export interface LockInput {
  timestampMs: number;
  alignedTargetId: string | null;
  speedDegPerS: number;
}

/** `locked` lasts for one sample; the next one starts a new hold. */
export const advanceLock = (
  state: LockState,
  {timestampMs, alignedTargetId: targetId, speedDegPerS}: LockInput,
  rules: LockRules,
): LockState => {
  if (targetId === null || speedDegPerS >= rules.maxSpeedDegPerS) {
    return SEARCHING;
  }
  const sinceMs =
    state.phase === 'holding' && state.targetId === targetId
      ? state.sinceMs
      : timestampMs;
  const fraction = (timestampMs - sinceMs) / rules.holdDurationMs;
  return fraction >= 1
    ? {phase: 'locked', targetId}
    : {phase: 'holding', targetId, sinceMs, fraction};
};

import {findPlanarFault, isRolled, type Hint} from './guidance';
import {
  advanceLock,
  findAlignedTargetId,
  SEARCHING,
  type AimPoint,
  type LockRules,
  type LockState,
} from './lockOn';
import type {CaptureMode} from './model';
import type {Viewpoint} from './viewpoint';

export interface AimSample {
  timestampMs: number;
  viewpoint: Viewpoint;
  speedDegPerS: number;
  /** Planar only: false while the tracker has lost the surface. */
  isTracking: boolean;
}

export interface Aim {
  lock: LockState;
  hint: Hint;
}

/** Turns pose samples into the lock on a pending target and the hint for the user. */
export class Aimer {
  private aimPoints: AimPoint[] = [];
  private lock = SEARCHING;
  private suspendedTargetId: string | null = null;

  constructor(private readonly mode: CaptureMode, readonly rules: LockRules) {}

  setAimPoints(aimPoints: AimPoint[]): void {
    this.aimPoints = aimPoints;
  }

  resetLock(): void {
    this.lock = SEARCHING;
  }

  /** The target does not lock until the camera has left it, so that an undo is not reversed at once. */
  suspendTarget(targetId: string): void {
    this.suspendedTargetId = targetId;
  }

  advance(sample: AimSample): Aim {
    const {timestampMs, viewpoint, speedDegPerS, isTracking} = sample;
    const alignedTargetId = findAlignedTargetId(
      viewpoint,
      this.aimPoints,
      this.rules.maxAimErrorDeg,
    );
    if (alignedTargetId !== this.suspendedTargetId) {
      this.suspendedTargetId = null;
    }
    const fault =
      this.mode === 'planar' ? findPlanarFault(viewpoint, isTracking) : null;
    if (fault || this.suspendedTargetId) {
      this.resetLock();
      return {lock: this.lock, hint: fault ?? 'leaveTarget'};
    }
    this.lock = advanceLock(
      this.lock,
      {timestampMs, alignedTargetId, speedDegPerS},
      this.rules,
    );
    return {lock: this.lock, hint: this.chooseHint(viewpoint, alignedTargetId)};
  }

  private chooseHint(
    {orientation}: Viewpoint,
    alignedTargetId: string | null,
  ): Hint {
    // On a rig, the phone may be mounted at any roll.
    if (this.mode === 'spherical' && isRolled(orientation)) {
      return 'rolled';
    }
    if (alignedTargetId === null) {
      return 'aim';
    }
    return this.lock.phase === 'searching' ? 'slowDown' : 'hold';
  }
}

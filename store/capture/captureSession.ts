import {Aimer, type Aim, type AimSample} from '../../domain/capture/aimer';
import {isParallelToSurface} from '../../domain/capture/guidance';
import type {Lens} from '../../domain/capture/lens';
import {getLockRules, SEARCHING} from '../../domain/capture/lockOn';
import type {GridTarget} from '../../domain/capture/model';
import {getViewExtent} from '../../domain/capture/optics';
import {getTargetPoint} from '../../domain/capture/targets';
import {ORIGIN, type Viewpoint} from '../../domain/capture/viewpoint';
import {convertPoseToQuaternion, NO_ROTATION} from '../../domain/rotation';
import {selectSetting} from '../settings';
import type {AppThunk} from '../types';
import {CaptureGrid, type CaptureDocument} from './captureGrid';
import {appendPlanarRow, clearTarget, turnOffHdr} from './captureProject';
import type {SessionContext} from './sessionContext';
import type {SessionPhase, SessionProblem} from './sessionSlice';
import {getProblem, SessionStatus} from './sessionStatus';
import {TargetRecorder} from './targetRecorder';
import {ViewpointTracker} from './viewpointTracker';

/** What the overlay draws for one pose sample. */
export interface Reading extends Viewpoint {
  /** Speed relative to the steadiness threshold; below 1 is steady. */
  speedRatio: number;
  /** 0–1. */
  lockFraction: number;
}

export interface SessionOptions {
  document: CaptureDocument;
  lens: Lens;
  retakeTargetId: string | null;
  onReading: (reading: Reading) => void;
}

/** Runs one visit to the capture screen: it aims with the sensors, and records each target that locks. */
export class CaptureSession {
  private readonly grid: CaptureGrid;
  private readonly recorder: TargetRecorder;
  private readonly aimer: Aimer;
  /** Null while the camera is not running. */
  private tracker: ViewpointTracker | null = null;
  private phase: SessionPhase = 'waiting';
  private problem: SessionProblem | null = null;
  private isLinedUp = false;
  private isPaused = false;
  private isExposing = false;
  private operationCount = 0;
  private operations = Promise.resolve();

  constructor(
    private readonly context: SessionContext,
    private readonly options: SessionOptions,
  ) {
    const {getState} = context;
    const {document, retakeTargetId} = options;
    this.grid = new CaptureGrid(getState, document, retakeTargetId);
    this.recorder = new TargetRecorder(context, this.grid);
    const {mode, settings} = this.grid;
    const maxSpeed = selectSetting(getState(), 'steadinessThresholdDegPerS');
    this.aimer = new Aimer(mode, getLockRules(mode, settings, maxSpeed));
    this.publishState();
  }

  /** Any stop loses the heading, so the user lines up again afterwards. */
  setCameraRunning(isRunning: boolean): void {
    if (isRunning === (this.tracker !== null)) {
      return;
    }
    this.tracker?.stop();
    this.tracker = isRunning
      ? new ViewpointTracker(this.context.services, {
          onSample: sample => this.handleSample(sample),
          onUnavailable: () => this.setProblem('motionUnavailable'),
        })
      : null;
    this.recorder.shooter.invalidateMetering();
    // A new sphere simply starts wherever the phone points.
    this.isLinedUp =
      this.grid.mode === 'spherical' && !this.grid.findReferenceTarget();
    this.publishState();
  }

  /** While paused, as behind a sheet, nothing locks. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.aimer.resetLock();
  }

  /** The camera now points at the reference target, or at the start if there is none. */
  confirmLineUp(): void {
    const {grid, tracker} = this;
    if (this.phase !== 'liningUp' || !tracker) {
      return;
    }
    const reference = grid.findReferenceTarget();
    if (grid.mode === 'planar') {
      tracker.alignWithSurface(
        reference ? getTargetPoint(reference, grid.settings) : ORIGIN,
        getViewExtent(grid.settings.hfovDeg),
      );
    } else {
      tracker.alignHeading(
        reference
          ? convertPoseToQuaternion(grid.getCapturedPose(reference))
          : NO_ROTATION,
      );
    }
    this.isLinedUp = true;
    if (grid.mode === 'rig') {
      this.publishState();
    } else {
      this.runOperation(() => this.recorder.shooter.lockMetering());
    }
  }

  restartLineUp(): void {
    this.isLinedUp = false;
    this.publishState();
  }

  /** Rig Guide only. */
  markTarget(targetId: string): void {
    const target = this.grid.getTarget(targetId);
    this.runOperation(() => this.recorder.markTarget(target));
  }

  undoLastTarget(): void {
    this.runOperation(async () => {
      const last = this.grid.findLastTarget();
      if (last) {
        await this.context.dispatch(clearTarget(last.projectId, last.id));
        this.aimer.suspendTarget(last.id);
      }
    });
  }

  addPlanarRow(): void {
    this.runOperation(() =>
      this.context.dispatch(appendPlanarRow(this.grid.projectId)),
    );
  }

  keepBestAttempt(): void {
    this.problem = null;
    this.runOperation(() => this.recorder.keepBestAttempt());
  }

  continueWithoutHdr(): void {
    this.problem = null;
    this.runOperation(() =>
      this.context.dispatch(turnOffHdr(this.grid.projectId)),
    );
  }

  setProblem(problem: SessionProblem | null): void {
    this.problem = problem;
    this.publishState();
  }

  /** Resolves once the shot in progress, if any, is stored or discarded. */
  waitUntilIdle(): Promise<void> {
    return this.operations;
  }

  /** Waits for the shot in progress, then returns the camera to automatic metering. */
  releaseCamera(): Promise<void> {
    this.runOperation(() => this.recorder.shooter.unlockMetering());
    return this.waitUntilIdle();
  }

  /** Stops the sensors and removes the temporary files. */
  close(): Promise<void> {
    this.context.status.close();
    this.setCameraRunning(false);
    this.runOperation(() => this.recorder.shooter.discardAttempts());
    return this.waitUntilIdle();
  }

  private handleSample(sample: AimSample): void {
    if (this.phase === 'waiting') {
      this.publishState();
    }
    const {lock, hint} = this.evaluateAim(sample);
    const holdFraction = lock.phase === 'holding' ? lock.fraction : 0;
    this.context.status.advance(sample.timestampMs, hint);
    this.options.onReading({
      ...sample.viewpoint,
      speedRatio: sample.speedDegPerS / this.aimer.rules.maxSpeedDegPerS,
      lockFraction:
        lock.phase === 'locked' || this.isExposing ? 1 : holdFraction,
    });
    if (lock.phase === 'locked') {
      this.captureTarget(this.grid.getTarget(lock.targetId));
    }
  }

  private evaluateAim(sample: AimSample): Aim {
    if (this.phase === 'aiming' && !this.isPaused) {
      return this.aimer.advance(sample);
    }
    const surface =
      this.phase === 'liningUp' && this.grid.settings.planarSurface;
    const sensor = this.tracker?.latestSample;
    const isTilted =
      surface && sensor && !isParallelToSurface(sensor.orientation, surface);
    return {lock: SEARCHING, hint: isTilted ? 'tilted' : 'aim'};
  }

  private captureTarget(target: GridTarget): void {
    const {tracker} = this;
    if (this.grid.mode === 'rig') {
      this.markTarget(target.id);
    } else if (tracker) {
      this.isExposing = true;
      this.context.status.update({lockedTargetId: target.id});
      this.runOperation(() => this.shootTarget(target, tracker));
    }
  }

  private async shootTarget(
    target: GridTarget,
    tracker: ViewpointTracker,
  ): Promise<void> {
    try {
      const problem = await this.recorder.shootTarget(target, {
        history: tracker.history,
        maxAimErrorDeg: this.aimer.rules.maxAimErrorDeg,
        isInterrupted: () => this.tracker !== tracker,
        onExposuresEnd: () => {
          this.isExposing = false;
          this.publishState();
        },
      });
      this.problem ??= problem;
    } finally {
      this.isExposing = false;
      this.context.status.update({lockedTargetId: null, exposureIndex: null});
    }
  }

  /** Operations run one after another, and nothing locks meanwhile. */
  private runOperation(operation: () => Promise<unknown>): void {
    this.operationCount += 1;
    this.publishState();
    this.operations = this.operations
      .then(operation)
      .catch(error => {
        this.problem = getProblem(error);
      })
      .then(() => {
        this.operationCount -= 1;
        this.publishState();
      });
  }

  private derivePhase(nextTarget: GridTarget | null): SessionPhase {
    if (this.operationCount > 0) {
      return this.isExposing ? 'exposing' : 'saving';
    }
    if (this.problem) {
      return 'blocked';
    }
    if (!nextTarget) {
      return 'complete';
    }
    if (!this.tracker?.latestSample) {
      return 'waiting';
    }
    return this.isLinedUp ? 'aiming' : 'liningUp';
  }

  private publishState(): void {
    const nextTarget = this.grid.findNextTarget();
    this.phase = this.derivePhase(nextTarget);
    this.aimer.setAimPoints(this.grid.listAimPoints());
    this.aimer.resetLock();
    this.context.status.update({
      projectId: this.grid.projectId,
      phase: this.phase,
      problem: this.problem,
      isLinedUp: this.isLinedUp,
      nextTargetId: nextTarget?.id ?? null,
      referenceTargetId: this.grid.findReferenceTarget()?.id ?? null,
      gridRotation: this.tracker?.gridRotation ?? NO_ROTATION,
    });
  }
}

/** The caller closes the session. */
export const openCaptureSession =
  (options: SessionOptions): AppThunk<CaptureSession> =>
  (dispatch, getState, services) => {
    const status = new SessionStatus(dispatch);
    return new CaptureSession(
      {dispatch, getState, services, lens: options.lens, status},
      options,
    );
  };

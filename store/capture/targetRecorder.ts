import type {GridTarget} from '../../domain/capture/model';
import {
  getNominalMegapixels,
  isSmallerThan,
} from '../../domain/capture/resolution';
import {resolvePhotoSetup, type PhotoSetup} from '../../domain/capture/setup';
import {getTargetPoint} from '../../domain/capture/targets';
import {MAX_DRIFT_DEG} from '../../domain/capture/verdict';
import {measureAimErrorDeg} from '../../domain/capture/viewpoint';
import {selectSetting} from '../settings';
import {recordTarget} from './captureProject';
import type {CaptureGrid} from './captureGrid';
import {saveShot} from './saveShot';
import type {SessionContext} from './sessionContext';
import type {SessionProblem} from './sessionSlice';
import type {Shot, ShotRequest} from './shot';
import {TargetShooter, type ShotOutcome} from './targetShooter';

export interface ShotObserver
  extends Pick<ShotRequest, 'history' | 'onExposuresEnd'> {
  maxAimErrorDeg: number;
  /** An interrupted shot is discarded without a message, since the user did nothing wrong. */
  isInterrupted(): boolean;
}

/** Takes a locked target through to the project, with the messages and haptic cues on the way. */
export class TargetRecorder {
  readonly shooter: TargetShooter;

  constructor(
    private readonly context: SessionContext,
    private readonly grid: CaptureGrid,
  ) {
    this.shooter = new TargetShooter(context.services);
  }

  /** Rig Guide: the photo is the separate camera's. */
  async markTarget({projectId, id}: GridTarget): Promise<void> {
    await this.context.dispatch(recordTarget(projectId, id, []));
    this.acceptTarget();
  }

  /** Resolves with the problem that repeated rejections amount to, if any. */
  async shootTarget(
    target: GridTarget,
    observer: ShotObserver,
  ): Promise<SessionProblem | null> {
    const {services, status} = this.context;
    const outcome = await this.attemptShot(target, observer).catch(error => {
      // An interruption fails the photo in progress, which is no fault of the camera.
      if (observer.isInterrupted()) {
        return null;
      }
      throw error;
    });
    if (outcome?.rejection === null) {
      await this.storeShot(target, outcome.shot);
      return null;
    }
    if (!outcome || observer.isInterrupted()) {
      return null;
    }
    status.showRejection(outcome.rejection);
    services.haptics.playCue(
      outcome.rejection === 'drifted' ? 'drifted' : 'blurred',
    );
    return outcome.problem;
  }

  async keepBestAttempt(): Promise<void> {
    const attempt = this.shooter.takeBestAttempt();
    if (attempt) {
      await this.storeShot(this.grid.getTarget(attempt.targetId), attempt.shot);
    }
  }

  private attemptShot(
    target: GridTarget,
    observer: ShotObserver,
  ): Promise<ShotOutcome> {
    const {getState, status} = this.context;
    const {history, maxAimErrorDeg, isInterrupted, onExposuresEnd} = observer;
    const point = getTargetPoint(target, this.grid.settings);
    return this.shooter.shootTarget({
      targetId: target.id,
      setup: this.getPhotoSetup(),
      blurThreshold: selectSetting(getState(), 'blurThreshold'),
      history,
      isOnTarget: timestampMs =>
        !isInterrupted() &&
        measureAimErrorDeg(history.getViewpointAt(timestampMs), point) <=
          maxAimErrorDeg + MAX_DRIFT_DEG,
      onExposureStart: exposureIndex => status.update({exposureIndex}),
      onExposuresEnd,
    });
  }

  private getPhotoSetup(): PhotoSetup {
    return resolvePhotoSetup(this.context.lens, this.grid.settings);
  }

  private async storeShot(target: GridTarget, shot: Shot): Promise<void> {
    const {dispatch, status} = this.context;
    const {resolution} = this.getPhotoSetup();
    const keepsPose = this.grid.mode !== 'planar';
    const frames = await dispatch(
      saveShot(shot, {target, resolution, keepsPose}),
    );
    const reduced = frames.find(frame =>
      isSmallerThan(frame, resolution.frameSize),
    );
    if (reduced) {
      status.update({reducedMegapixels: getNominalMegapixels(reduced)});
    }
    this.acceptTarget();
  }

  private acceptTarget(): void {
    this.grid.completeRetake();
    this.context.status.showRejection(null);
    this.context.services.haptics.playCue('accepted');
  }
}

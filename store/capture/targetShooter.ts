import {planBracket} from '../../domain/capture/bracket';
import {countTargetsThatFit} from '../../domain/capture/estimates';
import type {PhotoSetup} from '../../domain/capture/setup';
import {
  findRejection,
  isBetterShot,
  type Rejection,
} from '../../domain/capture/verdict';
import {AppError} from '../../domain/errors';
import {TEMPORARY_DIRECTORY} from '../../services/files';
import type {Services} from '../../services/services';
import {createId} from '../projects/documents';
import {takeShot, type Shot, type ShotRequest} from './shot';

/** After this many rejections of one target, the user may keep the best attempt. */
const REJECTION_LIMIT = 3;
/** One flat bracket can be a late bias; a second one is the camera's doing. */
const FLAT_BRACKET_LIMIT = 2;

export type ShotOutcome =
  | {rejection: null; shot: Shot}
  | {
      rejection: Rejection;
      problem: 'bracketFailed' | 'repeatedRejection' | null;
    };

export interface TargetRequest
  extends Omit<ShotRequest, 'directory' | 'evBiases'> {
  targetId: string;
  setup: PhotoSetup;
  blurThreshold: number;
}

/** Shoots and judges one target at a time, and keeps the best of its rejected attempts. */
export class TargetShooter {
  private isMeteringLocked = false;
  private attemptedTargetId: string | null = null;
  private bestAttempt: Shot | null = null;
  private rejectionCount = 0;
  private flatBracketCount = 0;

  constructor(private readonly services: Services) {}

  async lockMetering(): Promise<void> {
    const {cameraEngine} = this.services;
    await cameraEngine.setExposureBias(0);
    await cameraEngine.lockMetering();
    this.isMeteringLocked = true;
  }

  async unlockMetering(): Promise<void> {
    if (this.isMeteringLocked) {
      this.isMeteringLocked = false;
      await this.services.cameraEngine.unlockMetering();
    }
  }

  /** A camera that stops loses its lock, so the next shot meters again. */
  invalidateMetering(): void {
    this.isMeteringLocked = false;
  }

  /** The caller owns the files of an accepted shot. */
  async shootTarget(request: TargetRequest): Promise<ShotOutcome> {
    const {targetId, setup, blurThreshold} = request;
    if (targetId !== this.attemptedTargetId) {
      await this.discardAttempts();
      this.attemptedTargetId = targetId;
    }
    await this.checkStorage(setup);
    if (!this.isMeteringLocked) {
      await this.lockMetering();
    }
    const shot = await takeShot(this.services, {
      ...request,
      directory: `${TEMPORARY_DIRECTORY}/shot-${createId()}`,
      evBiases: setup.hdr ? planBracket(setup.lens.exposureBias) : [0],
    });
    if (!shot) {
      return this.countRejection('drifted');
    }
    const rejection = findRejection(shot.exposures, blurThreshold);
    if (rejection === 'flatBracket') {
      await this.services.files.remove(shot.directory);
      return this.countFlatBracket();
    }
    this.flatBracketCount = 0;
    if (rejection) {
      await this.keepBetterAttempt(shot);
      return this.countRejection(rejection);
    }
    await this.discardAttempts();
    return {rejection, shot};
  }

  /** The caller owns the files of the returned shot. */
  takeBestAttempt(): {targetId: string; shot: Shot} | null {
    const {attemptedTargetId: targetId, bestAttempt: shot} = this;
    this.bestAttempt = null;
    return targetId && shot ? {targetId, shot} : null;
  }

  async discardAttempts(): Promise<void> {
    const attempt = this.takeBestAttempt();
    this.rejectionCount = 0;
    if (attempt) {
      await this.services.files.remove(attempt.shot.directory);
    }
  }

  private async checkStorage(setup: PhotoSetup): Promise<void> {
    const freeBytes = await this.services.files.getFreeBytes();
    if (countTargetsThatFit(setup, freeBytes) < 1) {
      throw new AppError(
        'notEnoughStorage',
        `${freeBytes} free bytes do not hold another target`,
      );
    }
  }

  private async keepBetterAttempt(shot: Shot): Promise<void> {
    const best = this.bestAttempt;
    const isBetter = !best || isBetterShot(shot.exposures, best.exposures);
    const worse = isBetter ? best : shot;
    this.bestAttempt = isBetter ? shot : best;
    if (worse) {
      await this.services.files.remove(worse.directory);
    }
  }

  private countRejection(rejection: Rejection): ShotOutcome {
    this.rejectionCount += 1;
    if (this.rejectionCount < REJECTION_LIMIT || !this.bestAttempt) {
      return {rejection, problem: null};
    }
    this.rejectionCount = 0;
    return {rejection, problem: 'repeatedRejection'};
  }

  private countFlatBracket(): ShotOutcome {
    this.flatBracketCount += 1;
    const isRepeated = this.flatBracketCount >= FLAT_BRACKET_LIMIT;
    return {
      rejection: 'flatBracket',
      problem: isRepeated ? 'bracketFailed' : null,
    };
  }
}

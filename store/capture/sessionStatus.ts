import type {Hint} from '../../domain/capture/guidance';
import type {Rejection} from '../../domain/capture/verdict';
import {getErrorCode} from '../../domain/errors';
import type {AppDispatch} from '../types';
import {
  sessionChanged,
  sessionClosed,
  type CaptureSessionState,
  type SessionProblem,
} from './sessionSlice';

/** A hint must hold this long before it shows, so that a tremor does not make the line flicker. */
const HINT_DELAY_MS = 120;
const REJECTION_DISPLAY_MS = 2500;

export const getProblem = (error: unknown): SessionProblem => {
  const code = getErrorCode(error);
  return code === 'cameraFailed' || code === 'notEnoughStorage'
    ? code
    : 'saveFailed';
};

/** Writes one session's state to the store, until it is closed. Times are on the motion sensor's clock. */
export class SessionStatus {
  private isClosed = false;
  private timeMs = 0;
  private shownHint: Hint = 'aim';
  private shownHintConfirmedMs = 0;
  private rejectionExpiryMs: number | null = null;

  constructor(private readonly dispatch: AppDispatch) {}

  update(change: Partial<CaptureSessionState>): void {
    if (!this.isClosed) {
      this.dispatch(sessionChanged(change));
    }
  }

  /** Null removes the message. */
  showRejection(rejection: Rejection | null): void {
    this.rejectionExpiryMs = rejection && this.timeMs + REJECTION_DISPLAY_MS;
    this.update({rejection});
  }

  /** Called for every pose sample; it dispatches only when something on screen changes. */
  advance(timestampMs: number, hint: Hint): void {
    this.timeMs = timestampMs;
    if (hint === this.shownHint) {
      this.shownHintConfirmedMs = timestampMs;
    } else if (timestampMs - this.shownHintConfirmedMs >= HINT_DELAY_MS) {
      this.shownHint = hint;
      this.shownHintConfirmedMs = timestampMs;
      this.update({hint});
    }
    if (
      this.rejectionExpiryMs !== null &&
      timestampMs > this.rejectionExpiryMs
    ) {
      this.showRejection(null);
    }
  }

  close(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.dispatch(sessionClosed());
    }
  }
}

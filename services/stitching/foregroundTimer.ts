import type {Subscription} from '../subscription';
import type {AppLifecycle} from '../system';

/** Estimates are erratic before both of these are reached. */
const MIN_ESTIMATE_FRACTION = 0.05;
const MIN_ESTIMATE_ELAPSED_MS = 1500;

/** Measures the time that a task has run, without the time that it was paused in the background. */
export interface ForegroundTimer extends Subscription {
  /** Returns null while it is too early to tell. */
  estimateRemainingMs(doneFraction: number): number | null;
  hasBeenInBackground(): boolean;
}

export const startForegroundTimer = (
  appLifecycle: AppLifecycle,
): ForegroundTimer => {
  let resumeTimeMs = appLifecycle.isInForeground() ? Date.now() : null;
  let hasBeenInBackground = resumeTimeMs === null;
  let earlierMs = 0;
  const getElapsedMs = (): number =>
    earlierMs + (resumeTimeMs === null ? 0 : Date.now() - resumeTimeMs);

  const subscription = appLifecycle.subscribe(isInForeground => {
    earlierMs = getElapsedMs();
    resumeTimeMs = isInForeground ? Date.now() : null;
    hasBeenInBackground ||= !isInForeground;
  });
  return {
    estimateRemainingMs: doneFraction => {
      const elapsedMs = getElapsedMs();
      return doneFraction < MIN_ESTIMATE_FRACTION ||
        elapsedMs < MIN_ESTIMATE_ELAPSED_MS
        ? null
        : (elapsedMs * (1 - doneFraction)) / doneFraction;
    },
    hasBeenInBackground: () => hasBeenInBackground,
    remove: () => subscription.remove(),
  };
};

import type {Pose} from '../../domain/geometry';
import {convertPoseToQuaternion} from '../../domain/rotation';
import {createListenerSet} from '../../services/listenerSet';
import type {MotionSample, MotionSource} from '../../services/motionSource';

export const SAMPLE_INTERVAL_MS = 10;

export interface FakeMotionSource extends MotionSource {
  /** Read when a listener subscribes. */
  isAvailable: boolean;
  /** The timestamp of the latest sample. */
  timeMs: number;
  /** Advances the clock by `elapsedMs` and emits one sample. */
  emitPose(pose: Pose, elapsedMs?: number): void;
  /** Emits `pose` repeatedly while the clock advances by `durationMs`. */
  holdPose(pose: Pose, durationMs: number): void;
  getListenerCount(): number;
}

export const createFakeMotionSource = (): FakeMotionSource => {
  const listeners = createListenerSet<MotionSample>();
  const source: FakeMotionSource = {
    isAvailable: true,
    timeMs: 0,
    getListenerCount: listeners.getListenerCount,
    subscribe: listener => {
      if (source.isAvailable) {
        return listeners.subscribe(sample => listener.onSample(sample));
      }
      Promise.resolve().then(() => listener.onUnavailable());
      return {remove: () => {}};
    },
    emitPose: (pose, elapsedMs = SAMPLE_INTERVAL_MS) => {
      source.timeMs += elapsedMs;
      listeners.emit({
        timestampMs: source.timeMs,
        orientation: convertPoseToQuaternion(pose),
      });
    },
    holdPose: (pose, durationMs) => {
      for (
        let elapsedMs = 0;
        elapsedMs < durationMs;
        elapsedMs += SAMPLE_INTERVAL_MS
      ) {
        source.emitPose(pose);
      }
    },
  };
  return source;
};

import {convertPoseToQuaternion} from '../../../domain/rotation';
import type {MotionSource} from '../../../services/motionSource';
import type {ObservableControls} from '../controls';
import type {ObservablePlacement} from './placement';

const SAMPLE_INTERVAL_MS = 16;

export const createSimulatedMotion = (
  placement: ObservablePlacement,
  controls: ObservableControls,
): MotionSource => ({
  subscribe: listener => {
    const timer = setInterval(() => {
      if (controls.get().isMotionHeld) {
        return;
      }
      if (controls.get().isMotionAvailable) {
        listener.onSample({
          timestampMs: performance.now(),
          orientation: convertPoseToQuaternion(placement.get().pose),
        });
      } else {
        clearInterval(timer);
        listener.onUnavailable();
      }
    }, SAMPLE_INTERVAL_MS);
    return {remove: () => clearInterval(timer)};
  },
});

import type {Quaternion} from '../domain/geometry';
import type {Subscription} from './subscription';

export interface MotionSample {
  /** Monotonic; samples arrive in order. */
  timestampMs: number;
  /**
   * Camera-to-world rotation of the back camera's portrait frame. World y is
   * gravity; the zero of yaw is arbitrary and may differ between subscriptions.
   */
  orientation: Quaternion;
}

export interface MotionListener {
  /** Called at 60 Hz or more. */
  onSample(sample: MotionSample): void;
  onUnavailable(): void;
}

export interface MotionSource {
  subscribe(listener: MotionListener): Subscription;
}

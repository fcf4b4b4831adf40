import {
  orientation,
  setUpdateIntervalForType,
  type OrientationData,
} from 'react-native-sensors';
import type {Quaternion} from '../domain/geometry';
import {multiplyQuaternions} from '../domain/rotation';
import type {MotionSource} from '../services/motionSource';

const UPDATE_INTERVAL_MS = 10;

/** The device's axes are x right, y to its top edge and z out of the screen. */
const CAMERA_TO_DEVICE: Quaternion = {x: 1, y: 0, z: 0, w: 0};
/** The sensors' world has z up. */
const SENSOR_WORLD_TO_WORLD: Quaternion = {
  x: Math.SQRT1_2,
  y: 0,
  z: 0,
  w: Math.SQRT1_2,
};

const getCameraOrientation = ({qx, qy, qz, qw}: OrientationData): Quaternion =>
  multiplyQuaternions(
    SENSOR_WORLD_TO_WORLD,
    multiplyQuaternions({x: qx, y: qy, z: qz, w: qw}, CAMERA_TO_DEVICE),
  );

/** Relies on the library's patch for monotonic timestamps and ordered samples. */
export const motionSource: MotionSource = {
  subscribe: listener => {
    setUpdateIntervalForType('orientation', UPDATE_INTERVAL_MS);
    const subscription = orientation.subscribe({
      next: data =>
        listener.onSample({
          timestampMs: data.timestamp,
          orientation: getCameraOrientation(data),
        }),
      error: () => listener.onUnavailable(),
    });
    return {remove: () => subscription.unsubscribe()};
  },
};

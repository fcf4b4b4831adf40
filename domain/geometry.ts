/**
 * Axes throughout the app and the engine: x right, y down, z forward.
 * Yaw is positive to the right, pitch upward and roll clockwise as seen from
 * behind the camera. A camera-to-world rotation is Ry(yaw) · Rx(pitch) · Rz(roll).
 */

export interface Point {
  x: number;
  y: number;
}

export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** Unit Hamilton quaternion. */
export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

export interface Pose {
  yawDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

export interface PixelSize {
  widthPx: number;
  heightPx: number;
}

export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const convertToRadians = (angleDeg: number): number => {
  'worklet';
  return (angleDeg * Math.PI) / 180;
};

export const convertToDegrees = (angleRad: number): number => {
  'worklet';
  return (angleRad * 180) / Math.PI;
};

export const clampNumber = (
  value: number,
  minimum: number,
  maximum: number,
): number => {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
};

export const countMegapixels = ({widthPx, heightPx}: PixelSize): number =>
  (widthPx * heightPx) / 1e6;

import {
  clampNumber,
  convertToDegrees,
  convertToRadians,
  type Point,
  type Quaternion,
  type Vector3,
} from '../geometry';
import {getViewMatrix, type Matrix3} from '../matrix';
import {wrapAngle} from '../projection';
import {
  clampToRect,
  getRectCenter,
  getViewportCenter,
  type Viewport,
} from '../rect';
import {
  convertPoseToQuaternion,
  convertQuaternionToPose,
  invertQuaternion,
  multiplyQuaternions,
  NO_ROTATION,
  rotateVector,
} from '../rotation';
import type {SpherePlacement} from './spherePlacement';

export const MIN_FOV_DEG = 30;
export const MAX_FOV_DEG = 110;
const MAX_INITIAL_FOV_DEG = 90;

/** Below this, a change of pitch hardly moves the touched point up or down. */
const MIN_PITCH_LEVERAGE = 0.1;

/**
 * The camera's orientation is Ry(yawDeg) · device · Rx(pitchDeg), which has no
 * singularity when the device passes a pole.
 */
export interface SphereView {
  yawDeg: number;
  pitchDeg: number;
  /** Across the longer side of the viewport. */
  fovDeg: number;
  /** The screen's orientation in motion mode; null in drag mode. */
  device: Quaternion | null;
}

/** One step of a drag or pinch: the picture at `from` moves to `to` and grows by `scale`. */
export interface GestureStep {
  from: Point;
  to: Point;
  scale: number;
}

export const getFocalLength = (fovDeg: number, viewport: Viewport): number => {
  'worklet';
  const longSide = Math.max(viewport.width, viewport.height);
  return longSide / 2 / Math.tan(convertToRadians(fovDeg) / 2);
};

/** Returns the angle that a `length` in the middle of the screen spans. */
export const getSpanDeg = (length: number, focalLength: number): number => {
  'worklet';
  return convertToDegrees(2 * Math.atan(length / 2 / focalLength));
};

const getFovDeg = (focalLength: number, viewport: Viewport): number => {
  'worklet';
  const longSide = Math.max(viewport.width, viewport.height);
  const fovDeg = getSpanDeg(longSide, focalLength);
  return clampNumber(fovDeg, MIN_FOV_DEG, MAX_FOV_DEG);
};

export const getViewOrientation = (view: SphereView): Quaternion => {
  'worklet';
  const {yawDeg, pitchDeg, device} = view;
  return multiplyQuaternions(
    multiplyQuaternions(
      convertPoseToQuaternion({yawDeg, pitchDeg: 0, rollDeg: 0}),
      device ?? NO_ROTATION,
    ),
    convertPoseToQuaternion({yawDeg: 0, pitchDeg, rollDeg: 0}),
  );
};

/** Maps the image's directions to the viewport. `correction` turns the camera about its own axes; see `switchDevice`. */
export const getSphereViewMatrix = (
  view: SphereView,
  viewport: Viewport,
  correction: Quaternion,
  imageOrientation: Quaternion,
): Matrix3 => {
  'worklet';
  return getViewMatrix(
    multiplyQuaternions(
      invertQuaternion(imageOrientation),
      multiplyQuaternions(getViewOrientation(view), correction),
    ),
    getFocalLength(view.fovDeg, viewport),
    getViewportCenter(viewport),
  );
};

const getCameraRay = (
  point: Point,
  fovDeg: number,
  viewport: Viewport,
): Vector3 => {
  'worklet';
  const x = point.x - viewport.width / 2;
  const y = point.y - viewport.height / 2;
  const z = getFocalLength(fovDeg, viewport);
  const length = Math.hypot(x, y, z);
  return {x: x / length, y: y / length, z: z / length};
};

/** Returns the `pitchDeg` nearest to the view's at which the unit `ray` has the world height `worldY`. */
const solvePitchDeg = (
  view: SphereView,
  ray: Vector3,
  worldY: number,
): number => {
  'worklet';
  const down = rotateVector(invertQuaternion(view.device ?? NO_ROTATION), {
    x: 0,
    y: 1,
    z: 0,
  });
  // worldY = down.x · ray.x + cosineFactor · cos(pitch) + sineFactor · sin(pitch)
  const cosineFactor = down.y * ray.y + down.z * ray.z;
  const sineFactor = down.z * ray.y - down.y * ray.z;
  const leverage = Math.hypot(cosineFactor, sineFactor);
  if (leverage < MIN_PITCH_LEVERAGE) {
    return view.pitchDeg;
  }
  const phaseDeg = wrapAngle(
    convertToDegrees(Math.atan2(sineFactor, cosineFactor)),
    view.pitchDeg,
    360,
  );
  const offsetDeg = convertToDegrees(
    Math.acos(clampNumber((worldY - down.x * ray.x) / leverage, -1, 1)),
  );
  return view.pitchDeg < phaseDeg ? phaseDeg - offsetDeg : phaseDeg + offsetDeg;
};

/** Turns and zooms so that the touched direction stays under the finger, without rolling. */
export const moveSphereView = (
  view: SphereView,
  {from, to, scale}: GestureStep,
  viewport: Viewport,
): SphereView => {
  'worklet';
  const touched = rotateVector(
    getViewOrientation(view),
    getCameraRay(from, view.fovDeg, viewport),
  );
  const fovDeg = getFovDeg(
    getFocalLength(view.fovDeg, viewport) * scale,
    viewport,
  );
  const ray = getCameraRay(to, fovDeg, viewport);
  const pitched = {
    ...view,
    fovDeg,
    pitchDeg: solvePitchDeg(view, ray, touched.y),
  };
  const reached = rotateVector(getViewOrientation(pitched), ray);
  const yawChangeDeg = convertToDegrees(
    Math.atan2(touched.x, touched.z) - Math.atan2(reached.x, reached.z),
  );
  return {...pitched, yawDeg: view.yawDeg + wrapAngle(yawChangeDeg, 0, 360)};
};

/** Turns at the rate of a drag along the horizon, which stays steady near a pole. */
export const panSphereView = (
  view: SphereView,
  offset: Point,
  viewport: Viewport,
): SphereView => {
  'worklet';
  const focalLength = getFocalLength(view.fovDeg, viewport);
  return {
    ...view,
    yawDeg: view.yawDeg - convertToDegrees(offset.x / focalLength),
    pitchDeg: view.pitchDeg + convertToDegrees(offset.y / focalLength),
  };
};

/** In drag mode, keeps the middle of the screen on the panorama. */
export const limitSphereView = (
  view: SphereView,
  {span, wraps}: SpherePlacement,
): SphereView => {
  'worklet';
  if (view.device) {
    return view;
  }
  const yawDeg = wrapAngle(view.yawDeg, getRectCenter(span).x, 360);
  const center = clampToRect({x: yawDeg, y: -view.pitchDeg}, span);
  return {...view, yawDeg: wraps ? yawDeg : center.x, pitchDeg: -center.y};
};

/** Looks at the middle of the content, zoomed so that a partial panorama fills the screen. */
export const getInitialSphereView = (
  {span}: SpherePlacement,
  viewport: Viewport,
): SphereView => {
  'worklet';
  const getFillingFocalLength = (length: number, spanDeg: number): number =>
    length / 2 / Math.tan(convertToRadians(Math.min(spanDeg, 179)) / 2);
  const focalLength = Math.max(
    getFillingFocalLength(viewport.width, span.width),
    getFillingFocalLength(viewport.height, span.height),
  );
  const center = getRectCenter(span);
  return {
    yawDeg: center.x,
    pitchDeg: -center.y,
    fovDeg: Math.min(getFovDeg(focalLength, viewport), MAX_INITIAL_FOV_DEG),
    device: null,
  };
};

/**
 * Starts following `device`, or stops for null, and keeps the direction of the
 * view. What remains, such as the roll, is left to `getCorrection`.
 */
export const switchDevice = (
  view: SphereView,
  device: Quaternion | null,
): SphereView => {
  'worklet';
  const viewPose = convertQuaternionToPose(getViewOrientation(view));
  const devicePose = convertQuaternionToPose(device ?? NO_ROTATION);
  return {
    fovDeg: view.fovDeg,
    yawDeg: viewPose.yawDeg - devicePose.yawDeg,
    pitchDeg: viewPose.pitchDeg - devicePose.pitchDeg,
    device,
  };
};

/** Returns the correction with which `view` shows `orientation`. Fading it out replaces a jump with a glide. */
export const getCorrection = (
  view: SphereView,
  orientation: Quaternion,
): Quaternion => {
  'worklet';
  return multiplyQuaternions(
    invertQuaternion(getViewOrientation(view)),
    orientation,
  );
};

/** Returns `fraction` of `rotation`, along the shorter way. */
export const scaleRotation = (
  {x, y, z, w}: Quaternion,
  fraction: number,
): Quaternion => {
  'worklet';
  const sine = Math.hypot(x, y, z);
  if (sine === 0) {
    return NO_ROTATION;
  }
  const halfAngle = fraction * wrapAngle(Math.atan2(sine, w), 0, Math.PI);
  const factor = Math.sin(halfAngle) / sine;
  return {x: x * factor, y: y * factor, z: z * factor, w: Math.cos(halfAngle)};
};

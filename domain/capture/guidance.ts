import {convertToDegrees, type Quaternion} from '../geometry';
import {
  convertPoseToQuaternion,
  measureRotationAngleDeg,
  multiplyQuaternions,
  NO_ROTATION,
  rotateVector,
} from '../rotation';
import type {PlanarSurface} from './model';
import {getFacingPose} from './planarGrid';
import {findHeadingRotation, type Viewpoint} from './viewpoint';

const MAX_ROLL_DEG = 8;
const MAX_TILT_DEG = 8;
/** As a fraction of the starting distance. */
const MAX_DISTANCE_CHANGE = 0.15;

/** No planar frame is taken while one of these holds. */
export type PlanarFault = 'trackingLost' | 'tilted' | 'tooNear' | 'tooFar';

export type Hint =
  | PlanarFault
  | 'aim'
  | 'hold'
  | 'slowDown'
  | 'rolled'
  | 'leaveTarget';

/** Tests the slope of the frame's top edge, which unlike the roll angle is defined at the poles. */
export const isRolled = (orientation: Quaternion): boolean => {
  const right = rotateVector(orientation, {x: 1, y: 0, z: 0});
  return Math.abs(convertToDegrees(Math.asin(right.y))) > MAX_ROLL_DEG;
};

/** Judges by gravity alone, since nothing tells the heading of a wall before the capture begins. */
export const isParallelToSurface = (
  sensorOrientation: Quaternion,
  surface: PlanarSurface,
): boolean => {
  const facing = convertPoseToQuaternion(getFacingPose(surface));
  const turnedToSurface = multiplyQuaternions(
    findHeadingRotation(sensorOrientation, facing),
    sensorOrientation,
  );
  return measureRotationAngleDeg(turnedToSurface, facing) <= MAX_TILT_DEG;
};

export const findPlanarFault = (
  {orientation, position}: Viewpoint,
  isTracking: boolean,
): PlanarFault | null => {
  if (measureRotationAngleDeg(orientation, NO_ROTATION) > MAX_TILT_DEG) {
    return 'tilted';
  }
  if (!isTracking) {
    return 'trackingLost';
  }
  if (Math.abs(position.z) > MAX_DISTANCE_CHANGE) {
    return position.z > 0 ? 'tooNear' : 'tooFar';
  }
  return null;
};

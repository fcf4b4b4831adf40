import {convertToDegrees, type Quaternion, type Vector3} from '../geometry';
import {
  getForwardVector,
  invertQuaternion,
  measureRotationAngleDeg,
  measureVectorAngleDeg,
  multiplyQuaternions,
} from '../rotation';

/** Where the camera is and how it is turned, in the axes of the grid. */
export interface Viewpoint {
  orientation: Quaternion;
  /** In starting distances from the surface z = 1 of a planar capture; otherwise the origin. */
  position: Vector3;
}

export const ORIGIN: Vector3 = {x: 0, y: 0, z: 0};

export const subtractVectors = (first: Vector3, second: Vector3): Vector3 => {
  'worklet';
  return {x: first.x - second.x, y: first.y - second.y, z: first.z - second.z};
};

/** Returns the angle between the optical axis and the line of sight to `point`. */
export const measureAimErrorDeg = (
  {orientation, position}: Viewpoint,
  point: Vector3,
): number =>
  measureVectorAngleDeg(
    getForwardVector(orientation),
    subtractVectors(point, position),
  );

/** A translation counts as the angle that it spans at the distance of the surface. */
export const measureMotionDeg = (from: Viewpoint, to: Viewpoint): number => {
  const {x, y, z} = subtractVectors(to.position, from.position);
  return (
    measureRotationAngleDeg(from.orientation, to.orientation) +
    convertToDegrees(Math.hypot(x, y, z))
  );
};

/** Returns the rotation about the vertical that brings `from` nearest to `to`; it is defined at the poles too. */
export const findHeadingRotation = (
  from: Quaternion,
  to: Quaternion,
): Quaternion => {
  const {y, w} = multiplyQuaternions(to, invertQuaternion(from));
  const halfAngleRad = Math.atan2(y, w);
  return {x: 0, y: Math.sin(halfAngleRad), z: 0, w: Math.cos(halfAngleRad)};
};

/**
 * Removes rotation from a tracker sample. `surfacePoint` is the point at the
 * image centre, which also moves when the phone merely tilts; `scale` is the
 * apparent size of the surface. Returns the position of the camera.
 */
export const locateCamera = (
  surfacePoint: {x: number; y: number},
  scale: number,
  orientation: Quaternion,
): Vector3 => {
  const forward = getForwardVector(orientation);
  const rayLength = 1 / scale;
  return {
    x: surfacePoint.x - forward.x * rayLength,
    y: surfacePoint.y - forward.y * rayLength,
    z: 1 - forward.z * rayLength,
  };
};

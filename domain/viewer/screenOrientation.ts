import type {Quaternion} from '../geometry';
import {
  convertPoseToQuaternion,
  multiplyQuaternions,
  rotateVector,
} from '../rotation';

/** The sine of the tilt from which one long edge is clearly the lower one. */
const MIN_EDGE_TILT = 0.5;

/**
 * Returns the rotation of the interface within the device: 0 in portrait, else
 * ±90. While the device lies flat, the system keeps the previous one.
 */
export const getInterfaceRollDeg = (
  device: Quaternion,
  isLandscape: boolean,
  previousRollDeg: number,
): number => {
  if (!isLandscape) {
    return 0;
  }
  const rightEdgeDrop = rotateVector(device, {x: 1, y: 0, z: 0}).y;
  if (previousRollDeg !== 0 && Math.abs(rightEdgeDrop) < MIN_EDGE_TILT) {
    return previousRollDeg;
  }
  return rightEdgeDrop > 0 ? -90 : 90;
};

/** Converts the orientation of the device's portrait frame to that of the interface. */
export const getScreenOrientation = (
  device: Quaternion,
  interfaceRollDeg: number,
): Quaternion =>
  multiplyQuaternions(
    device,
    convertPoseToQuaternion({
      yawDeg: 0,
      pitchDeg: 0,
      rollDeg: interfaceRollDeg,
    }),
  );

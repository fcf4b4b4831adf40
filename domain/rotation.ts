import {
  convertToDegrees,
  convertToRadians,
  type Pose,
  type Quaternion,
  type Vector3,
} from './geometry';

/** Below this horizontal length of the forward vector, yaw and roll are one axis. */
const POLE_TOLERANCE = 1e-7;

export const NO_ROTATION: Quaternion = {x: 0, y: 0, z: 0, w: 1};

/** Returns the rotation that applies `second` and then `first`. */
export const multiplyQuaternions = (
  first: Quaternion,
  second: Quaternion,
): Quaternion => {
  'worklet';
  const {x, y, z, w} = first;
  return {
    x: w * second.x + x * second.w + y * second.z - z * second.y,
    y: w * second.y - x * second.z + y * second.w + z * second.x,
    z: w * second.z + x * second.y - y * second.x + z * second.w,
    w: w * second.w - x * second.x - y * second.y - z * second.z,
  };
};

export const invertQuaternion = ({x, y, z, w}: Quaternion): Quaternion => {
  'worklet';
  return {x: -x, y: -y, z: -z, w};
};

export const rotateVector = (
  {x, y, z, w}: Quaternion,
  vector: Vector3,
): Vector3 => {
  'worklet';
  const crossX = 2 * (y * vector.z - z * vector.y);
  const crossY = 2 * (z * vector.x - x * vector.z);
  const crossZ = 2 * (x * vector.y - y * vector.x);
  return {
    x: vector.x + w * crossX + y * crossZ - z * crossY,
    y: vector.y + w * crossY + z * crossX - x * crossZ,
    z: vector.z + w * crossZ + x * crossY - y * crossX,
  };
};

export const getForwardVector = (orientation: Quaternion): Vector3 => {
  'worklet';
  return rotateVector(orientation, {x: 0, y: 0, z: 1});
};

export const convertPoseToQuaternion = (pose: Pose): Quaternion => {
  'worklet';
  const halfYaw = convertToRadians(pose.yawDeg) / 2;
  const halfPitch = convertToRadians(pose.pitchDeg) / 2;
  const halfRoll = convertToRadians(pose.rollDeg) / 2;
  return multiplyQuaternions(
    multiplyQuaternions(
      {x: 0, y: Math.sin(halfYaw), z: 0, w: Math.cos(halfYaw)},
      {x: Math.sin(halfPitch), y: 0, z: 0, w: Math.cos(halfPitch)},
    ),
    {x: 0, y: 0, z: Math.sin(halfRoll), w: Math.cos(halfRoll)},
  );
};

/** At a pole the whole rotation about the vertical is returned as yaw. */
export const convertQuaternionToPose = (orientation: Quaternion): Pose => {
  'worklet';
  const forward = getForwardVector(orientation);
  const right = rotateVector(orientation, {x: 1, y: 0, z: 0});
  const down = rotateVector(orientation, {x: 0, y: 1, z: 0});
  const horizontalLength = Math.hypot(forward.x, forward.z);
  const pitchDeg = convertToDegrees(Math.atan2(-forward.y, horizontalLength));
  if (horizontalLength < POLE_TOLERANCE) {
    const yawDeg = convertToDegrees(Math.atan2(-right.z, right.x));
    return {yawDeg, pitchDeg, rollDeg: 0};
  }
  return {
    yawDeg: convertToDegrees(Math.atan2(forward.x, forward.z)),
    pitchDeg,
    rollDeg: convertToDegrees(Math.atan2(right.y, down.y)),
  };
};

export const measureVectorAngleDeg = (
  first: Vector3,
  second: Vector3,
): number => {
  'worklet';
  const crossLength = Math.hypot(
    first.y * second.z - first.z * second.y,
    first.z * second.x - first.x * second.z,
    first.x * second.y - first.y * second.x,
  );
  const dot = first.x * second.x + first.y * second.y + first.z * second.z;
  return convertToDegrees(Math.atan2(crossLength, dot));
};

/** Returns the angle of the shortest rotation between two orientations. */
export const measureRotationAngleDeg = (
  first: Quaternion,
  second: Quaternion,
): number => {
  'worklet';
  const {x, y, z, w} = multiplyQuaternions(invertQuaternion(first), second);
  return convertToDegrees(2 * Math.atan2(Math.hypot(x, y, z), Math.abs(w)));
};

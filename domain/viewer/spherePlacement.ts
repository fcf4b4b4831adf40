import {clampNumber, type Quaternion, type Rect} from '../geometry';
import type {TilePyramid} from '../panorama';
import {getAngularBounds} from '../projection';
import {getRectCenter} from '../rect';
import {
  convertPoseToQuaternion,
  convertQuaternionToPose,
  measureVectorAngleDeg,
  multiplyQuaternions,
  NO_ROTATION,
  rotateVector,
} from '../rotation';

const DOWN = {x: 0, y: 1, z: 0};

/** Where a spherical or cylindrical image lies in the level world. */
export interface SpherePlacement {
  /** From the image's directions to the world's. */
  orientation: Quaternion;
  /** In degrees, as from `getAngularBounds`. */
  span: Rect;
  wraps: boolean;
}

/** A tilted ring rises on one side and sinks on the other, by the angle of its axis. */
const getRingSpan = (span: Rect, orientation: Quaternion): Rect => {
  const tiltDeg = measureVectorAngleDeg(DOWN, rotateVector(orientation, DOWN));
  return {...span, top: span.top - tiltDeg, height: span.height + 2 * tiltDeg};
};

/** A tilted arc keeps its size and follows its middle. */
const getArcSpan = (span: Rect, orientation: Quaternion): Rect => {
  const {x, y} = getRectCenter(span);
  const {yawDeg, pitchDeg} = convertQuaternionToPose(
    multiplyQuaternions(
      orientation,
      convertPoseToQuaternion({yawDeg: x, pitchDeg: -y, rollDeg: 0}),
    ),
  );
  return {
    ...span,
    left: yawDeg - span.width / 2,
    top: -pitchDeg - span.height / 2,
  };
};

const clampToPoles = (span: Rect): Rect => {
  const top = clampNumber(span.top, -90, 90);
  return {
    ...span,
    top,
    height: clampNumber(span.top + span.height, -90, 90) - top,
  };
};

export const getSpherePlacement = ({
  geometry: {projection, bounds, wraps},
  tilt,
}: Pick<TilePyramid, 'geometry' | 'tilt'>): SpherePlacement => {
  const orientation = tilt ? convertPoseToQuaternion(tilt) : NO_ROTATION;
  const getSpan = wraps ? getRingSpan : getArcSpan;
  const span = getSpan(getAngularBounds(projection, bounds), orientation);
  return {orientation, span: clampToPoles(span), wraps};
};

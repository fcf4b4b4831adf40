import {clampNumber, type Point} from '../geometry';
import {
  NO_EDIT,
  type Corners,
  type PanoramaEdit,
  type PlaneRect,
} from '../panorama';
import {getCrop} from './crop';
import type {EditSource} from './editMapping';

export const ANGLE_LIMITS_DEG = {horizonDeg: 45, pitchDeg: 90, headingDeg: 180};
export type AngleName = keyof typeof ANGLE_LIMITS_DEG;

/** Within this distance of zero, the ruler rests at zero. */
const DETENT_DEG = 0.5;

/** A larger displacement could make the quadrilateral concave. */
const MAX_CORNER_DISPLACEMENT = 0.2;

/** Far below a pixel of any panorama, and above the rounding of a drag there and back. */
const EQUALITY_TOLERANCE = 1e-9;

/** Rounds to the 0.1° of the readout and applies the limit. */
export const limitAngleDeg = (angleDeg: number, limitDeg: number): number => {
  'worklet';
  return Math.round(clampNumber(angleDeg, -limitDeg, limitDeg) * 10) / 10 || 0;
};

/**
 * Returns the angle after the ruler has moved by `travelDeg`. The detent takes
 * travel of its own, so that every angle near zero can still be reached.
 */
export const dragAngleDeg = (
  startDeg: number,
  travelDeg: number,
  limitDeg: number,
): number => {
  'worklet';
  const position = startDeg + Math.sign(startDeg) * DETENT_DEG + travelDeg;
  const distanceDeg = Math.max(0, Math.abs(position) - DETENT_DEG);
  return limitAngleDeg(Math.sign(position) * distanceDeg, limitDeg);
};

/** `offset` is in units of the plane, like `bounds`. */
export const dragCorner = (
  corners: Corners,
  cornerIndex: number,
  offset: Point,
  bounds: PlaneRect,
): Corners => {
  'worklet';
  const limit = (displacement: number): number =>
    clampNumber(
      displacement,
      -MAX_CORNER_DISPLACEMENT,
      MAX_CORNER_DISPLACEMENT,
    );
  const moved: Corners = [corners[0], corners[1], corners[2], corners[3]];
  moved[cornerIndex] = {
    x: limit(corners[cornerIndex].x + offset.x / bounds.width),
    y: limit(corners[cornerIndex].y + offset.y / bounds.height),
  };
  return moved;
};

const listValues = (edit: PanoramaEdit): number[] => [
  edit.horizonDeg,
  edit.pitchDeg,
  edit.headingDeg,
  ...edit.corners.flatMap(({x, y}) => [x, y]),
  ...(edit.crop
    ? [edit.crop.left, edit.crop.top, edit.crop.width, edit.crop.height]
    : []),
];

export const areEditsEqual = (
  first: PanoramaEdit,
  second: PanoramaEdit,
): boolean => {
  const firstValues = listValues(first);
  const secondValues = listValues(second);
  return (
    firstValues.length === secondValues.length &&
    firstValues.every(
      (value, index) =>
        Math.abs(value - secondValues[index]) < EQUALITY_TOLERANCE,
    )
  );
};

/**
 * Names the crop that the editor shows, since the engine would otherwise widen
 * it to the turned content. An edit that changes nothing becomes `NO_EDIT`.
 */
export const normalizeEdit = (
  edit: PanoramaEdit,
  source: EditSource,
): PanoramaEdit => {
  const croppedEdit = {...edit, crop: getCrop(edit, source)};
  return areEditsEqual(croppedEdit, {...NO_EDIT, crop: source.bounds})
    ? NO_EDIT
    : croppedEdit;
};

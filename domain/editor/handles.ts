import type {Point, Rect} from '../geometry';
import {expandRect, isInsideRect} from '../rect';
import type {CropEdges} from './crop';

/** Points from a handle within which a touch takes it. */
const HANDLE_REACH = 24;

/** Returns the edges of the on-screen `crop` that a touch takes, or null. */
export const findCropEdges = (touch: Point, crop: Rect): CropEdges | null => {
  'worklet';
  if (!isInsideRect(touch, expandRect(crop, HANDLE_REACH))) {
    return null;
  }
  // In a small crop, the middle third stays free for moving it.
  const reachX = Math.min(HANDLE_REACH, crop.width / 3);
  const reachY = Math.min(HANDLE_REACH, crop.height / 3);
  const left = touch.x < crop.left + reachX;
  const top = touch.y < crop.top + reachY;
  const right = touch.x > crop.left + crop.width - reachX;
  const bottom = touch.y > crop.top + crop.height - reachY;
  return left || top || right || bottom ? {left, top, right, bottom} : null;
};

/** Returns the index of the nearest on-screen corner within reach, or null. */
export const findCornerIndex = (
  touch: Point,
  corners: Point[],
): number | null => {
  'worklet';
  const distances = corners.map(({x, y}) =>
    Math.hypot(x - touch.x, y - touch.y),
  );
  const distance = Math.min(...distances);
  return distance <= HANDLE_REACH * Math.SQRT2
    ? distances.indexOf(distance)
    : null;
};

import type {Point, Rect} from '../geometry';
import {transformPoint, transformRect, type Matrix3} from '../matrix';
import type {Corners, PanoramaGeometry, PlaneRect} from '../panorama';
import {expandRect, isInsideRect} from '../rect';
import type {CropEdges} from './crop';
import {getDisplacedCorners} from './editMapping';

export type Tool = 'horizon' | 'corners' | 'crop';

/** Points from a handle within which a touch takes it. */
const HANDLE_REACH = 24;

/** A handle under a finger, with the touch and the value from which the drag started. */
export type HandleDrag = {touch: Point} & (
  | {kind: 'crop'; edges: CropEdges; crop: PlaneRect}
  | {kind: 'corner'; index: number; corners: Corners}
);

export interface HandleLayout {
  tool: Tool;
  source: PanoramaGeometry;
  /** From the output plane to the screen. */
  viewMatrix: Matrix3;
  crop: PlaneRect;
  corners: Corners;
}

/** A corner warp would break the wrap of a full 360, which keeps its crop handles instead. */
export const hasCornerHandles = (
  tool: Tool,
  source: PanoramaGeometry,
): boolean => {
  'worklet';
  return tool === 'corners' && !source.wraps;
};

export const getCornerPositions = (
  source: PanoramaGeometry,
  corners: Corners,
  viewMatrix: Matrix3,
): Point[] => {
  'worklet';
  return getDisplacedCorners(source.bounds, corners).map(corner =>
    transformPoint(viewMatrix, corner),
  );
};

const findCropEdges = (
  touch: Point,
  crop: Rect,
  isMovable: boolean,
): CropEdges | null => {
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
  if (left || top || right || bottom) {
    return {left, top, right, bottom};
  }
  return isMovable ? {left: true, top: true, right: true, bottom: true} : null;
};

const findCornerIndex = (touch: Point, positions: Point[]): number | null => {
  'worklet';
  const distances = positions.map(({x, y}) =>
    Math.hypot(x - touch.x, y - touch.y),
  );
  const distance = Math.min(...distances);
  return distance <= HANDLE_REACH * Math.SQRT2
    ? distances.indexOf(distance)
    : null;
};

/** Returns the handle that a touch takes, or null. Only the crop tool moves the crop as a whole. */
export const findHandleDrag = (
  touch: Point,
  {tool, source, viewMatrix, crop, corners}: HandleLayout,
): HandleDrag | null => {
  'worklet';
  if (hasCornerHandles(tool, source)) {
    const positions = getCornerPositions(source, corners, viewMatrix);
    const index = findCornerIndex(touch, positions);
    return index === null ? null : {kind: 'corner', touch, index, corners};
  }
  const screenCrop = transformRect(viewMatrix, crop);
  const edges = findCropEdges(touch, screenCrop, tool === 'crop');
  return edges && {kind: 'crop', touch, edges, crop};
};

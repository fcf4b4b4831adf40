import {clampNumber, type PixelSize, type Point} from '../geometry';
import type {
  PanoramaEdit,
  PanoramaGeometry,
  PlaneRect,
  Projection,
} from '../panorama';
import {getAngularBounds, getPixelsPerUnit} from '../projection';
import {clampToRect, getBoundingRect, getRectCorners} from '../rect';
import {mapSourceToOutput, type EditSource} from './editMapping';

/** The smallest crop, as a fraction of its limits along each axis. */
const MIN_CROP_FRACTION = 0.05;
const OUTLINE_SAMPLES_PER_EDGE = 32;

/** The useful part of each projection plane; a cylinder and a plane end where they stretch without bound. */
const PLANE_LIMITS: Record<Projection, PlaneRect> = {
  equirectangular: {
    left: -Math.PI,
    top: -Math.PI / 2,
    width: 2 * Math.PI,
    height: Math.PI,
  },
  cylindrical: {left: -Math.PI, top: -4, width: 2 * Math.PI, height: 8},
  planar: {left: -1e4, top: -1e4, width: 2e4, height: 2e4},
};

/** The edges that a drag moves. All four move the whole crop. */
export interface CropEdges {
  left?: boolean;
  top?: boolean;
  right?: boolean;
  bottom?: boolean;
}

export const getCrop = (edit: PanoramaEdit, source: EditSource): PlaneRect => {
  'worklet';
  return edit.crop ?? source.bounds;
};

const sampleOutline = (rect: PlaneRect): Point[] =>
  getRectCorners(rect).flatMap((start, index, corners) => {
    const end = corners[(index + 1) % corners.length];
    return Array.from({length: OUTLINE_SAMPLES_PER_EDGE}, (_, sampleIndex) => {
      const fraction = sampleIndex / OUTLINE_SAMPLES_PER_EDGE;
      return {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      };
    });
  });

/** Returns the rectangle that holds the picture before and after the edit, and the crop. */
export const getCropLimits = (
  edit: PanoramaEdit,
  source: EditSource,
): PlaneRect =>
  getBoundingRect([
    ...getRectCorners(source.bounds),
    ...getRectCorners(getCrop(edit, source)),
    ...sampleOutline(source.bounds).map(point =>
      clampToRect(
        mapSourceToOutput(source, edit, point),
        PLANE_LIMITS[source.projection],
      ),
    ),
  ]);

type Interval = [start: number, length: number];

const dragInterval = (
  [start, length]: Interval,
  [limitStart, limitLength]: Interval,
  [movesStart, movesEnd]: [boolean | undefined, boolean | undefined],
  offset: number,
): Interval => {
  'worklet';
  const end = start + length;
  const limitEnd = limitStart + limitLength;
  const minLength = Math.min(length, limitLength * MIN_CROP_FRACTION);
  if (movesStart && movesEnd) {
    return [clampNumber(start + offset, limitStart, limitEnd - length), length];
  }
  if (movesStart) {
    const newStart = clampNumber(start + offset, limitStart, end - minLength);
    return [newStart, end - newStart];
  }
  return movesEnd
    ? [start, clampNumber(length + offset, minLength, limitEnd - start)]
    : [start, length];
};

export const dragCrop = (
  crop: PlaneRect,
  edges: CropEdges,
  offset: Point,
  limits: PlaneRect,
): PlaneRect => {
  'worklet';
  const [left, width] = dragInterval(
    [crop.left, crop.width],
    [limits.left, limits.width],
    [edges.left, edges.right],
    offset.x,
  );
  const [top, height] = dragInterval(
    [crop.top, crop.height],
    [limits.top, limits.height],
    [edges.top, edges.bottom],
    offset.y,
  );
  return {left, top, width, height};
};

export interface CropSize extends PixelSize {
  hfovDeg: number;
  vfovDeg: number;
}

/** `source` is the unedited panorama at full resolution. */
export const measureCrop = (
  crop: PlaneRect,
  source: PanoramaGeometry,
): CropSize => {
  const pixelsPerUnit = getPixelsPerUnit(source);
  const span = getAngularBounds(source.projection, crop);
  return {
    widthPx: Math.round(crop.width * pixelsPerUnit.x),
    heightPx: Math.round(crop.height * pixelsPerUnit.y),
    hfovDeg: span.width,
    vfovDeg: span.height,
  };
};

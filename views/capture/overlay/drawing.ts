import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRect,
} from '@shopify/react-native-skia';
import {
  clampNumber,
  convertToDegrees,
  type Point,
} from '../../../domain/geometry';
import {PAINTS} from './paints';
import {
  findEdgeArrow,
  getFootprintMatrix,
  listVisible,
  type Dot,
  type EdgeArrow,
  type Footprint,
  type SceneCamera,
} from './scene';

const UNIT_SQUARE = {x: -0.5, y: -0.5, width: 1, height: 1};
const RING_RADIUS = 32;
const DOT_RADII = {captured: 5, pending: 7, bright: 11, aimed: 17};
const ARROW_RADIUS = 16;
/** A dot grows to its aimed size within this distance of the ring's centre. */
const DOT_GROWTH_DISTANCE = 2.5 * RING_RADIUS;

export interface PaintedFrame extends Footprint {
  image: SkImage;
  bounds: SkRect;
}

export const drawFrames = (
  canvas: SkCanvas,
  frames: PaintedFrame[],
  camera: SceneCamera,
  margin: number,
): void => {
  'worklet';
  for (const {item} of listVisible(frames, camera, margin)) {
    canvas.save();
    canvas.concat(getFootprintMatrix(item, camera));
    canvas.drawImageRectOptions(
      item.image,
      item.bounds,
      UNIT_SQUARE,
      FilterMode.Linear,
      MipmapMode.None,
      PAINTS.frame,
    );
    canvas.restore();
  }
};

const drawFootprint = (
  canvas: SkCanvas,
  footprint: Footprint,
  camera: SceneCamera,
  paints: SkPaint[],
): void => {
  'worklet';
  canvas.save();
  canvas.concat(getFootprintMatrix(footprint, camera));
  paints.forEach(paint => canvas.drawRect(UNIT_SQUARE, paint));
  canvas.restore();
};

export interface Markers {
  dots: Dot[];
  /** The target that is being shot, or else the next one. */
  brightDot: Dot | undefined;
  /** Below 1 where the dots of a long lens would touch. */
  dotScale: number;
}

/** Rig Guide has no photos to paint, so it shows the area of each marked shot and of the next one. */
export const drawRigFootprints = (
  canvas: SkCanvas,
  {dots, brightDot}: Markers,
  camera: SceneCamera,
  margin: number,
): void => {
  'worklet';
  for (const {item} of listVisible(dots, camera, margin)) {
    if (item.isCaptured) {
      drawFootprint(canvas, item, camera, [
        PAINTS.markedFootprint,
        PAINTS.markedOutline,
      ]);
    } else if (item.targetId === brightDot?.targetId) {
      drawFootprint(canvas, item, camera, [
        PAINTS.nextFootprint,
        PAINTS.nextOutline,
      ]);
    }
  }
};

const drawDot = (
  canvas: SkCanvas,
  {x, y}: Point,
  radius: number,
  paint: SkPaint,
): void => {
  'worklet';
  canvas.drawCircle(x, y, radius + 1.5, PAINTS.shadow);
  canvas.drawCircle(x, y, radius, paint);
};

const getCenterDistance = ({x, y}: Point, {layout}: SceneCamera): number => {
  'worklet';
  return Math.hypot(x - layout.center.x, y - layout.center.y);
};

const getDotRadius = (
  point: Point,
  restingRadius: number,
  dotScale: number,
  camera: SceneCamera,
): number => {
  'worklet';
  const distance = getCenterDistance(point, camera);
  const nearness = clampNumber(
    1 - distance / (DOT_GROWTH_DISTANCE * dotScale),
    0,
    1,
  );
  return (
    dotScale * (restingRadius + (DOT_RADII.aimed - restingRadius) * nearness)
  );
};

const drawArrow = (canvas: SkCanvas, {point, angleRad}: EdgeArrow): void => {
  'worklet';
  drawDot(canvas, point, ARROW_RADIUS, PAINTS.capturedDot);
  canvas.save();
  canvas.translate(point.x, point.y);
  canvas.rotate(convertToDegrees(angleRad), 0, 0);
  canvas.drawLine(-7, 0, 7, 0, PAINTS.arrow);
  canvas.drawLine(1, -6, 7, 0, PAINTS.arrow);
  canvas.drawLine(1, 6, 7, 0, PAINTS.arrow);
  canvas.restore();
};

/** A pending dot inside the ring takes the bright dot's role. An arrow at the edge stands in for a bright dot out of view. */
export const drawDots = (
  canvas: SkCanvas,
  {dots, brightDot: suggestedDot, dotScale}: Markers,
  camera: SceneCamera,
): void => {
  'worklet';
  const {top, height} = camera.layout.guideArea;
  const dotsClearOfControls = listVisible(dots, camera, DOT_RADII.aimed).filter(
    ({point}) => point.y > top && point.y < top + height,
  );
  const aimed = dotsClearOfControls.find(
    ({item, point}) =>
      !item.isCaptured &&
      getCenterDistance(point, camera) < RING_RADIUS * dotScale,
  );
  const brightDot = aimed?.item ?? suggestedDot;
  const arrow = brightDot && findEdgeArrow(brightDot.center, camera);
  for (const {item, point} of dotsClearOfControls) {
    if (item.targetId === brightDot?.targetId) {
      if (!arrow) {
        drawDot(
          canvas,
          point,
          getDotRadius(point, DOT_RADII.bright, dotScale, camera),
          PAINTS.brightDot,
        );
      }
    } else if (item.isCaptured) {
      drawDot(canvas, point, DOT_RADII.captured * dotScale, PAINTS.capturedDot);
    } else {
      drawDot(
        canvas,
        point,
        getDotRadius(point, DOT_RADII.pending, dotScale, camera),
        PAINTS.pendingDot,
      );
    }
  }
  if (arrow) {
    drawArrow(canvas, arrow);
  }
};

export const drawReticle = (
  canvas: SkCanvas,
  {x, y}: Point,
  lockFraction: number,
  isRejected: boolean,
): void => {
  'worklet';
  canvas.drawCircle(x, y, RING_RADIUS, PAINTS.ringShadow);
  canvas.drawCircle(
    x,
    y,
    RING_RADIUS,
    isRejected ? PAINTS.rejectedRing : PAINTS.ring,
  );
  if (lockFraction > 0) {
    const diameter = 2 * RING_RADIUS;
    const bounds = {
      x: x - RING_RADIUS,
      y: y - RING_RADIUS,
      width: diameter,
      height: diameter,
    };
    canvas.drawArc(bounds, -90, 360 * lockFraction, false, PAINTS.lockRing);
  }
};

import type {CaptureSettings, GridTarget} from '../../../domain/capture/model';
import {getViewExtent} from '../../../domain/capture/optics';
import {
  getTargetPoint,
  getTargetPose,
  isCaptured,
} from '../../../domain/capture/targets';
import {
  subtractVectors,
  type Viewpoint,
} from '../../../domain/capture/viewpoint';
import type {Point, Pose, Vector3} from '../../../domain/geometry';
import {
  getViewMatrix,
  multiplyMatrices,
  transformVector,
  type Matrix3,
} from '../../../domain/matrix';
import {
  convertPoseToQuaternion,
  getForwardVector,
  rotateVector,
} from '../../../domain/rotation';
import type {OverlayLayout} from './layout';

/** A frame's rectangle in the grid's space. `right` and `down` span its whole width and height. */
export interface Footprint {
  center: Vector3;
  right: Vector3;
  down: Vector3;
}

export const getFootprint = (
  target: GridTarget,
  settings: CaptureSettings,
  pose: Pose = getTargetPose(target),
): Footprint => {
  const orientation = convertPoseToQuaternion(pose);
  return {
    center:
      settings.planarSurface === null
        ? getForwardVector(orientation)
        : getTargetPoint(target, settings),
    right: rotateVector(orientation, {
      x: getViewExtent(settings.hfovDeg),
      y: 0,
      z: 0,
    }),
    down: rotateVector(orientation, {
      x: 0,
      y: getViewExtent(settings.vfovDeg),
      z: 0,
    }),
  };
};

export interface Dot extends Footprint {
  targetId: string;
  isCaptured: boolean;
}

export const buildDots = (
  targets: GridTarget[],
  settings: CaptureSettings,
): Dot[] =>
  targets.map(target => ({
    ...getFootprint(target, settings),
    targetId: target.id,
    isCaptured: isCaptured(target),
  }));

/** The overlay's pinhole camera for one pose sample. */
export interface SceneCamera {
  /** From a direction in the grid's space to the screen. */
  matrix: Matrix3;
  position: Vector3;
  layout: OverlayLayout;
}

export const getSceneCamera = (
  {orientation, position}: Viewpoint,
  layout: OverlayLayout,
): SceneCamera => {
  'worklet';
  return {
    matrix: getViewMatrix(orientation, layout.focalLength, layout.center),
    position,
    layout,
  };
};

/**
 * Returns the items whose centre is in front of the camera and within `margin`
 * points of the screen, with that centre. It runs over the whole grid for every
 * pose sample, so it allocates nothing for the others.
 */
export const listVisible = <Item extends Footprint>(
  items: Item[],
  {matrix, position, layout}: SceneCamera,
  margin: number,
): {item: Item; point: Point}[] => {
  'worklet';
  const [a, b, c, d, e, f, g, h, i] = matrix;
  const maxX = layout.viewport.width + margin;
  const maxY = layout.viewport.height + margin;
  const visible = [];
  for (let index = 0; index < items.length; index += 1) {
    const {center} = items[index];
    const x = center.x - position.x;
    const y = center.y - position.y;
    const z = center.z - position.z;
    const depth = g * x + h * y + i * z;
    if (depth > 0) {
      const screenX = (a * x + b * y + c * z) / depth;
      const screenY = (d * x + e * y + f * z) / depth;
      if (
        screenX > -margin &&
        screenX < maxX &&
        screenY > -margin &&
        screenY < maxY
      ) {
        visible.push({item: items[index], point: {x: screenX, y: screenY}});
      }
    }
  }
  return visible;
};

/** Returns the homography from the footprint's unit square, centred on the origin, to the screen. */
export const getFootprintMatrix = (
  footprint: Footprint,
  camera: SceneCamera,
): Matrix3 => {
  'worklet';
  const {right, down} = footprint;
  const center = subtractVectors(footprint.center, camera.position);
  // prettier-ignore
  return multiplyMatrices(camera.matrix, [
    right.x, down.x, center.x,
    right.y, down.y, center.y,
    right.z, down.z, center.z,
  ]);
};

export interface EdgeArrow {
  point: Point;
  angleRad: number;
}

/** The arrow's centre stays this far inside the guide area. */
const ARROW_INSET = 18;

/** Returns the arrow to `target`, or null if the target shows inside the guide area. */
export const findEdgeArrow = (
  target: Vector3,
  {matrix, position, layout}: SceneCamera,
): EdgeArrow | null => {
  'worklet';
  const {center, guideArea} = layout;
  const {
    x,
    y,
    z: depth,
  } = transformVector(matrix, subtractVectors(target, position));
  // This offset from the centre keeps its direction behind the camera too.
  const offsetX = x - center.x * depth;
  const offsetY = y - center.y * depth;
  const reachX = guideArea.width / 2;
  const reachY =
    offsetY < 0
      ? center.y - guideArea.top
      : guideArea.top + guideArea.height - center.y;
  if (
    Math.abs(offsetX) < reachX * depth &&
    Math.abs(offsetY) < reachY * depth
  ) {
    return null;
  }
  const angleRad = Math.atan2(offsetY, offsetX);
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const distance =
    Math.min(reachX / Math.abs(cosine), reachY / Math.abs(sine)) - ARROW_INSET;
  return {
    point: {x: center.x + distance * cosine, y: center.y + distance * sine},
    angleRad,
  };
};

/** Returns the pending dot nearest to `point` on the screen, if one is within `radius`. */
export const findPendingDotAt = (
  dots: Dot[],
  camera: SceneCamera,
  point: Point,
  radius: number,
): Dot | null => {
  const [nearest] = listVisible(dots, camera, 0)
    .filter(({item}) => !item.isCaptured)
    .map(dot => ({
      ...dot,
      distance: Math.hypot(dot.point.x - point.x, dot.point.y - point.y),
    }))
    .sort((first, second) => first.distance - second.distance);
  return nearest && nearest.distance <= radius ? nearest.item : null;
};

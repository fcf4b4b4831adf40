import type {Point, Pose} from '../geometry';
import type {
  CaptureSettings,
  PlanarDirection,
  PlanarSurface,
  TargetPosition,
} from './model';
import {getViewExtent, type GridOptics} from './optics';

export interface PlanarPath {
  direction: PlanarDirection;
  surface: PlanarSurface;
  distanceM: number;
}

export const PLANAR_RANGES = {
  distanceM: {min: 0.25, max: 5, step: 0.25},
  lengthM: {min: 0.5, max: 20, step: 0.5},
};

const FACING_PITCH_DEG: Record<PlanarSurface, number> = {
  wall: 0,
  floor: -90,
  ceiling: 90,
};

/** In the axes of a frame that faces a wall or the floor. */
const TRAVEL_VECTORS: Record<PlanarDirection, Point> = {
  up: {x: 0, y: -1},
  down: {x: 0, y: 1},
  left: {x: -1, y: 0},
  right: {x: 1, y: 0},
  forward: {x: 0, y: -1},
  back: {x: 0, y: 1},
};

export const isAlongWall = (direction: PlanarDirection): boolean =>
  direction !== 'forward' && direction !== 'back';

/** Returns the pose, at yaw 0, of a phone that is parallel to the surface. */
export const getFacingPose = (surface: PlanarSurface): Pose => ({
  yawDeg: 0,
  pitchDeg: FACING_PITCH_DEG[surface],
  rollDeg: 0,
});

/** Under a ceiling the top of the phone points back at the user, so forward is down the frame. */
export const getTravelVector = ({direction, surface}: PlanarPath): Point => {
  const {x, y} = TRAVEL_VECTORS[direction];
  return {x, y: surface === 'ceiling' ? -y : y};
};

const isSideways = ({direction}: PlanarPath): boolean =>
  TRAVEL_VECTORS[direction].x !== 0;

const getFrameSizeM = (optics: GridOptics, path: PlanarPath): Point => ({
  x: path.distanceM * getViewExtent(optics.hfovDeg),
  y: path.distanceM * getViewExtent(optics.vfovDeg),
});

/** Returns how many frames cover `lengthM`; at least two. */
export const countPlanarColumns = (
  optics: GridOptics,
  path: PlanarPath,
  lengthM: number,
): number => {
  const frameSizeM = getFrameSizeM(optics, path);
  const frameLengthM = isSideways(path) ? frameSizeM.x : frameSizeM.y;
  const stepM = frameLengthM * (1 - optics.overlapPct / 100);
  return Math.max(1, Math.ceil((lengthM - frameLengthM) / stepM)) + 1;
};

/** Row 0 starts at the origin. Further rows lie below a sideways path and to the right of the others. */
export const buildPlanarRow = (
  optics: GridOptics,
  path: PlanarPath,
  {rowIndex, columnCount}: {rowIndex: number; columnCount: number},
): TargetPosition[] => {
  const frameSizeM = getFrameSizeM(optics, path);
  const stepFraction = 1 - optics.overlapPct / 100;
  const travel = getTravelVector(path);
  const across = isSideways(path) ? {x: 0, y: 1} : {x: 1, y: 0};
  return Array.from({length: columnCount}, (_, columnIndex) => {
    const stepsX = columnIndex * travel.x + rowIndex * across.x;
    const stepsY = columnIndex * travel.y + rowIndex * across.y;
    return {
      rowIndex,
      yawDeg: 0,
      pitchDeg: 0,
      offsetX: stepsX * stepFraction * frameSizeM.x,
      offsetY: stepsY * stepFraction * frameSizeM.y,
    };
  });
};

/** Returns a row as long as the existing ones; none if `settings` is not planar. */
export const buildNextPlanarRow = (
  settings: CaptureSettings,
  targets: TargetPosition[],
): TargetPosition[] => {
  const {planarDirection, planarSurface, surfaceDistanceM} = settings;
  if (!planarDirection || !planarSurface || !surfaceDistanceM) {
    return [];
  }
  const columnCount = targets.filter(({rowIndex}) => rowIndex === 0).length;
  return buildPlanarRow(
    settings,
    {
      direction: planarDirection,
      surface: planarSurface,
      distanceM: surfaceDistanceM,
    },
    {rowIndex: targets.length / columnCount, columnCount},
  );
};

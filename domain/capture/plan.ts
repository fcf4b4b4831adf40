import type {Lens} from './lens';
import type {CaptureMode, CaptureSettings, TargetPosition} from './model';
import {getViewExtent, type GridOptics} from './optics';
import {buildPlanarRow, countPlanarColumns} from './planarGrid';
import {chooseRigLens, getRigFieldOfView, type Rig} from './rig';
import {getPlanarPath, type PhotoSetup, type PlanarSetup} from './setup';
import {
  buildSphericalGrid,
  countTargets,
  planGridRows,
  type Coverage,
} from './sphericalGrid';
import {convertToRadians} from '../geometry';

export const MIN_TARGET_COUNT = 2;
export const MAX_TARGET_COUNT = 1000;

/** What Start would create. */
export interface CapturePlan {
  mode: CaptureMode;
  settings: Omit<CaptureSettings, 'id'>;
  targetCount: number;
  /** Empty if `targetCount` exceeds `MAX_TARGET_COUNT`. */
  positions: TargetPosition[];
  /** The size of the panorama in widths of a frame, at the frames' own resolution. */
  extent: {width: number; height: number};
}

type Grid = Pick<CapturePlan, 'targetCount' | 'positions' | 'extent'>;

const NO_MODE_SETTINGS = {
  planarDirection: null,
  planarSurface: null,
  surfaceDistanceM: null,
  focalMm: null,
  sensorWmm: null,
  sensorHmm: null,
};

const measureRange = (values: number[]): number =>
  Math.max(...values) - Math.min(...values);

const planRotationGrid = (optics: GridOptics, coverage: Coverage): Grid => {
  const rows = planGridRows(optics, coverage);
  const targetCount = countTargets(rows);
  const [{columnCount, yawStepDeg}] = rows;
  const yawSpanDeg = (columnCount - 1) * yawStepDeg + optics.hfovDeg;
  const pitchSpanDeg =
    measureRange(rows.map(row => row.pitchDeg)) + optics.vfovDeg;
  const frameWidth = getViewExtent(optics.hfovDeg);
  return {
    targetCount,
    positions: targetCount > MAX_TARGET_COUNT ? [] : buildSphericalGrid(rows),
    extent: {
      width: convertToRadians(Math.min(360, yawSpanDeg)) / frameWidth,
      height: convertToRadians(Math.min(180, pitchSpanDeg)) / frameWidth,
    },
  };
};

const planPlanarGrid = (optics: GridOptics, setup: PlanarSetup): Grid => {
  const path = getPlanarPath(setup);
  const columnCount = countPlanarColumns(optics, path, setup.lengthM);
  const row = buildPlanarRow(optics, path, {rowIndex: 0, columnCount});
  const frameWidthM = setup.distanceM * getViewExtent(optics.hfovDeg);
  const frameHeightM = setup.distanceM * getViewExtent(optics.vfovDeg);
  const widthM = measureRange(row.map(({offsetX}) => offsetX)) + frameWidthM;
  const heightM = measureRange(row.map(({offsetY}) => offsetY)) + frameHeightM;
  return {
    targetCount: columnCount,
    positions: columnCount > MAX_TARGET_COUNT ? [] : row,
    extent: {width: widthM / frameWidthM, height: heightM / frameWidthM},
  };
};

const getPhotoSettings = (
  {lens, resolution, raw, hdr}: PhotoSetup,
  overlapPct: number,
): CapturePlan['settings'] => ({
  ...NO_MODE_SETTINGS,
  lensId: lens.id,
  hfovDeg: lens.hfovDeg,
  vfovDeg: lens.vfovDeg,
  megapixels: resolution.megapixels,
  raw,
  hdr,
  overlapPct,
});

export const planSphericalCapture = (
  photoSetup: PhotoSetup,
  overlapPct: number,
  coverage: Coverage,
): CapturePlan => {
  const settings = getPhotoSettings(photoSetup, overlapPct);
  return {mode: 'spherical', settings, ...planRotationGrid(settings, coverage)};
};

export const planPlanarCapture = (
  photoSetup: PhotoSetup,
  overlapPct: number,
  setup: PlanarSetup,
): CapturePlan => {
  const settings = {
    ...getPhotoSettings(photoSetup, overlapPct),
    planarDirection: setup.direction,
    planarSurface: getPlanarPath(setup).surface,
    surfaceDistanceM: setup.distanceM,
  };
  return {mode: 'planar', settings, ...planPlanarGrid(settings, setup)};
};

/** The phone's lens only supplies the live view. */
export const planRigCapture = (
  lenses: Lens[],
  rig: Rig,
  coverage: Coverage,
): CapturePlan => {
  const fieldOfView = getRigFieldOfView(rig);
  const settings: CapturePlan['settings'] = {
    ...NO_MODE_SETTINGS,
    ...fieldOfView,
    lensId: chooseRigLens(lenses, fieldOfView).id,
    megapixels: 12,
    raw: false,
    hdr: false,
    focalMm: rig.focalMm,
    sensorWmm: rig.sensorWmm,
    sensorHmm: rig.sensorHmm,
    overlapPct: rig.overlapPct,
  };
  return {mode: 'rig', settings, ...planRotationGrid(settings, coverage)};
};

import {
  convertPoseToQuaternion,
  getForwardVector,
  invertQuaternion,
  rotateVector,
} from '../rotation';
import {convertToRadians} from '../geometry';
import type {FieldOfView, TargetPosition} from './model';
import {computeGridStep, getViewExtent, type GridOptics} from './optics';

export const COVERAGE_KINDS = ['sphere', 'band', 'arc'] as const;
export type CoverageKind = (typeof COVERAGE_KINDS)[number];

export interface Coverage {
  kind: CoverageKind;
  /** The least width of an arc. */
  arcSpanDeg: number;
  /** Of a band or an arc, centred on the horizon. */
  rowCount: number;
}

export const ARC_SPAN_RANGE = {min: 30, max: 300, step: 10};
const MAX_ROW_COUNT = 9;
const POLE_PITCH_DEG = 90;
/** A pole frame may have any roll, so only this share of its shorter side is relied on. */
const POLE_FRAME_USABLE_FRACTION = 0.9;

export interface GridRow {
  pitchDeg: number;
  columnCount: number;
  yawStepDeg: number;
}

/** A row and the pitch range that its frames must cover. */
interface RowExtent {
  pitchDeg: number;
  minPitchDeg: number;
  maxPitchDeg: number;
}

/** Tests a direction against the frame at yaw 0 and `framePitchDeg`. */
const isInFrame = (
  direction: {yawDeg: number; pitchDeg: number},
  framePitchDeg: number,
  {hfovDeg, vfovDeg}: FieldOfView,
): boolean => {
  const frame = {yawDeg: 0, pitchDeg: framePitchDeg, rollDeg: 0};
  const {x, y, z} = rotateVector(
    invertQuaternion(convertPoseToQuaternion(frame)),
    getForwardVector(convertPoseToQuaternion({...direction, rollDeg: 0})),
  );
  return (
    2 * Math.abs(x) <= z * getViewExtent(hfovDeg) &&
    2 * Math.abs(y) <= z * getViewExtent(vfovDeg)
  );
};

/** Adds columns until the corners of the area between neighbouring targets lie in a frame. */
const planRing = (extent: RowExtent, optics: GridOptics): GridRow => {
  const {pitchDeg, minPitchDeg, maxPitchDeg} = extent;
  const coversExtent = (columnCount: number): boolean =>
    [minPitchDeg, maxPitchDeg].every(cornerPitchDeg =>
      isInFrame(
        {yawDeg: 180 / columnCount, pitchDeg: cornerPitchDeg},
        pitchDeg,
        optics,
      ),
    );
  // Neighbouring frames are farthest apart at their edge nearest the horizon.
  const edgePitchDeg = Math.max(0, Math.abs(pitchDeg) - optics.vfovDeg / 2);
  const circumferenceDeg = 360 * Math.cos(convertToRadians(edgePitchDeg));
  let columnCount = Math.ceil(
    circumferenceDeg / computeGridStep(optics).yawStepDeg,
  );
  while (!coversExtent(columnCount)) {
    columnCount += 1;
  }
  return {pitchDeg, columnCount, yawStepDeg: 360 / columnCount};
};

const planSphere = (optics: GridOptics): GridRow[] => {
  const maxStepDeg = computeGridStep(optics).pitchStepDeg;
  const maxPoleStepDeg = Math.min(
    maxStepDeg,
    POLE_FRAME_USABLE_FRACTION * optics.hfovDeg,
  );
  const upperRingCount = Math.max(
    0,
    Math.ceil((POLE_PITCH_DEG - maxPoleStepDeg) / maxStepDeg),
  );
  const scale = POLE_PITCH_DEG / (upperRingCount * maxStepDeg + maxPoleStepDeg);
  const pitchesDeg = [
    ...Array.from(
      {length: upperRingCount + 1},
      (_, ringIndex) => ringIndex * maxStepDeg * scale,
    ),
    POLE_PITCH_DEG,
  ];
  const [horizon, ...upperRings] = pitchesDeg
    .slice(0, -1)
    .map((pitchDeg, ringIndex) => {
      const pitchBelowDeg = pitchesDeg[ringIndex - 1] ?? -pitchesDeg[1];
      const minPitchDeg = (pitchBelowDeg + pitchDeg) / 2;
      const maxPitchDeg = (pitchesDeg[ringIndex + 1] + pitchDeg) / 2;
      return planRing({pitchDeg, minPitchDeg, maxPitchDeg}, optics);
    });
  const zenith = {pitchDeg: POLE_PITCH_DEG, columnCount: 1, yawStepDeg: 0};
  const upperRows = [...upperRings, zenith];
  const lowerRows = upperRows.map(row => ({...row, pitchDeg: -row.pitchDeg}));
  return [horizon, ...upperRows, ...lowerRows];
};

/** Returns the most rows of a band or an arc that fit between the poles. */
export const getMaxRowCount = (optics: GridOptics): number =>
  Math.min(
    MAX_ROW_COUNT,
    Math.floor(180 / computeGridStep(optics).pitchStepDeg),
  );

const planBand = (optics: GridOptics, requestedRowCount: number): GridRow[] => {
  const rowCount = Math.min(requestedRowCount, getMaxRowCount(optics));
  const {pitchStepDeg} = computeGridStep(optics);
  const rows = Array.from({length: rowCount}, (_, rowIndex) => {
    const pitchDeg = (rowIndex - (rowCount - 1) / 2) * pitchStepDeg;
    const minPitchDeg = pitchDeg - pitchStepDeg / 2;
    const maxPitchDeg = pitchDeg + pitchStepDeg / 2;
    return planRing({pitchDeg, minPitchDeg, maxPitchDeg}, optics);
  });
  const upperRows = rows.filter(({pitchDeg}) => pitchDeg >= 0);
  const lowerRows = rows.filter(({pitchDeg}) => pitchDeg < 0).reverse();
  return [...upperRows, ...lowerRows];
};

const planArc = (optics: GridOptics, coverage: Coverage): GridRow[] => {
  const {yawStepDeg} = computeGridStep(optics);
  const stepCount = Math.ceil(
    (coverage.arcSpanDeg - optics.hfovDeg) / yawStepDeg,
  );
  const columnCount = Math.max(1, stepCount) + 1;
  return planBand(optics, coverage.rowCount).map(({pitchDeg}) => ({
    pitchDeg,
    columnCount,
    yawStepDeg,
  }));
};

/** Returns the rows in shooting order: the horizon, upward, then downward. */
export const planGridRows = (
  optics: GridOptics,
  coverage: Coverage,
): GridRow[] => {
  switch (coverage.kind) {
    case 'sphere':
      return planSphere(optics);
    case 'band':
      return planBand(optics, coverage.rowCount);
    case 'arc':
      return planArc(optics, coverage);
  }
};

export const countTargets = (rows: GridRow[]): number =>
  rows.reduce((count, row) => count + row.columnCount, 0);

/** Each row starts at yaw 0 and runs to the right. */
export const buildSphericalGrid = (rows: GridRow[]): TargetPosition[] =>
  rows.flatMap(({pitchDeg, columnCount, yawStepDeg}, rowIndex) =>
    Array.from({length: columnCount}, (_, columnIndex) => ({
      rowIndex,
      yawDeg: columnIndex * yawStepDeg,
      pitchDeg,
      offsetX: 0,
      offsetY: 0,
    })),
  );

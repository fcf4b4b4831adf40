import {convertToDegrees, convertToRadians} from '../geometry';
import type {FieldOfView} from './model';

/** Returns the length that an angle of view spans on a plane at distance 1. */
export const getViewExtent = (fovDeg: number): number =>
  2 * Math.tan(convertToRadians(fovDeg) / 2);

export const computeFovDeg = (sensorMm: number, focalMm: number): number =>
  convertToDegrees(2 * Math.atan(sensorMm / (2 * focalMm)));

export interface GridOptics extends FieldOfView {
  overlapPct: number;
}

export interface GridStep {
  yawStepDeg: number;
  pitchStepDeg: number;
}

/** Returns the largest spacing of targets that keeps the overlap. */
export const computeGridStep = (optics: GridOptics): GridStep => {
  const stepFraction = 1 - optics.overlapPct / 100;
  return {
    yawStepDeg: optics.hfovDeg * stepFraction,
    pitchStepDeg: optics.vfovDeg * stepFraction,
  };
};

import {convertToDegrees, type Point, type Vector3} from './geometry';
import type {PanoramaGeometry, PlaneRect, Projection} from './panorama';

// components/skia/projectionShader.ts holds the same conversions in SkSL.

/** Returns the angle that equals `angle` modulo `period` and lies nearest to `reference`. */
export const wrapAngle = (
  angle: number,
  reference: number,
  period: number,
): number => {
  'worklet';
  return angle - period * Math.round((angle - reference) / period);
};

/** The result is not of unit length. */
export const convertPlaneToDirection = (
  projection: Projection,
  {x, y}: Point,
): Vector3 => {
  'worklet';
  switch (projection) {
    case 'equirectangular':
      return {
        x: Math.cos(y) * Math.sin(x),
        y: Math.sin(y),
        z: Math.cos(y) * Math.cos(x),
      };
    case 'cylindrical':
      return {x: Math.sin(x), y, z: Math.cos(x)};
    case 'planar':
      return {x, y, z: 1};
  }
};

export const convertDirectionToPlane = (
  projection: Projection,
  {x, y, z}: Vector3,
): Point => {
  'worklet';
  switch (projection) {
    case 'equirectangular':
      return {x: Math.atan2(x, z), y: Math.atan2(y, Math.hypot(x, z))};
    case 'cylindrical':
      return {x: Math.atan2(x, z), y: y / Math.hypot(x, z)};
    case 'planar':
      return {x: x / z, y: y / z};
  }
};

/** Returns `bounds` in degrees: x is the yaw, and y the pitch with its sign reversed. */
export const getAngularBounds = (
  projection: Projection,
  {left, top, width, height}: PlaneRect,
): PlaneRect => {
  'worklet';
  const convertX = (x: number): number =>
    convertToDegrees(projection === 'planar' ? Math.atan(x) : x);
  const convertY = (y: number): number =>
    convertToDegrees(projection === 'equirectangular' ? y : Math.atan(y));
  return {
    left: convertX(left),
    top: convertY(top),
    width: convertX(left + width) - convertX(left),
    height: convertY(top + height) - convertY(top),
  };
};

/** Returns the image's pixels for each unit of the projection plane. */
export const getPixelsPerUnit = ({
  widthPx,
  heightPx,
  bounds,
}: PanoramaGeometry): Point => {
  'worklet';
  return {x: widthPx / bounds.width, y: heightPx / bounds.height};
};

import {clampNumber, type Point, type Rect} from './geometry';
import type {Corners} from './panorama';

/** In points, the unit of layout. */
export interface Viewport {
  width: number;
  height: number;
}

export const getRectCenter = ({left, top, width, height}: Rect): Point => {
  'worklet';
  return {x: left + width / 2, y: top + height / 2};
};

export const getViewportCenter = ({width, height}: Viewport): Point => {
  'worklet';
  return {x: width / 2, y: height / 2};
};

export const getRectCorners = ({left, top, width, height}: Rect): Corners => {
  'worklet';
  return [
    {x: left, y: top},
    {x: left + width, y: top},
    {x: left + width, y: top + height},
    {x: left, y: top + height},
  ];
};

export const getBoundingRect = (points: Point[]): Rect => {
  'worklet';
  const xValues = points.map(({x}) => x);
  const yValues = points.map(({y}) => y);
  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  return {
    left,
    top,
    width: Math.max(...xValues) - left,
    height: Math.max(...yValues) - top,
  };
};

export const clampToRect = ({x, y}: Point, rect: Rect): Point => {
  'worklet';
  return {
    x: clampNumber(x, rect.left, rect.left + rect.width),
    y: clampNumber(y, rect.top, rect.top + rect.height),
  };
};

export const isInsideRect = (point: Point, rect: Rect): boolean => {
  'worklet';
  const {x, y} = clampToRect(point, rect);
  return x === point.x && y === point.y;
};

/** Moves each edge outward by `margin`. */
export const expandRect = (rect: Rect, margin: number): Rect => {
  'worklet';
  return {
    left: rect.left - margin,
    top: rect.top - margin,
    width: rect.width + 2 * margin,
    height: rect.height + 2 * margin,
  };
};

import type {Point, Quaternion, Rect, Vector3} from './geometry';
import {invertQuaternion, rotateVector} from './rotation';

/** Nine values in row-major order, which is also the form of Skia's `matrix` prop. */
export type Matrix3 = number[];

export const IDENTITY_MATRIX: Matrix3 = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** Returns the transform that applies `second` and then `first`. */
export const multiplyMatrices = (first: Matrix3, second: Matrix3): Matrix3 => {
  'worklet';
  return first.map((_, index) => {
    const column = index % 3;
    const rowStart = index - column;
    return (
      first[rowStart] * second[column] +
      first[rowStart + 1] * second[column + 3] +
      first[rowStart + 2] * second[column + 6]
    );
  });
};

export const getDeterminant = (matrix: Matrix3): number => {
  'worklet';
  const [a, b, c, d, e, f, g, h, i] = matrix;
  return a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
};

export const invertMatrix = (matrix: Matrix3): Matrix3 => {
  'worklet';
  const [a, b, c, d, e, f, g, h, i] = matrix;
  // prettier-ignore
  const adjugate = [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
  const determinant = getDeterminant(matrix);
  return adjugate.map(value => value / determinant);
};

/** A shader's `float3x3` uniform is column-major, so it takes the transpose. */
export const transposeMatrix = (matrix: Matrix3): Matrix3 => {
  'worklet';
  const [a, b, c, d, e, f, g, h, i] = matrix;
  return [a, d, g, b, e, h, c, f, i];
};

export const transformVector = (
  matrix: Matrix3,
  {x, y, z}: Vector3,
): Vector3 => {
  'worklet';
  return {
    x: matrix[0] * x + matrix[1] * y + matrix[2] * z,
    y: matrix[3] * x + matrix[4] * y + matrix[5] * z,
    z: matrix[6] * x + matrix[7] * y + matrix[8] * z,
  };
};

/** Applies `matrix` as a homography. */
export const transformPoint = (matrix: Matrix3, point: Point): Point => {
  'worklet';
  const {x, y, z} = transformVector(matrix, {x: point.x, y: point.y, z: 1});
  return {x: x / z, y: y / z};
};

/** `matrix` may only scale and move. */
export const transformRect = (matrix: Matrix3, rect: Rect): Rect => {
  'worklet';
  const {x, y} = transformPoint(matrix, {x: rect.left, y: rect.top});
  return {
    left: x,
    top: y,
    width: rect.width * matrix[0],
    height: rect.height * matrix[4],
  };
};

/** Returns the transform that scales about the origin and then moves by `offset`. */
export const getScaleMatrix = (scale: number, offset: Point): Matrix3 => {
  'worklet';
  return [scale, 0, offset.x, 0, scale, offset.y, 0, 0, 1];
};

export const convertQuaternionToMatrix = (rotation: Quaternion): Matrix3 => {
  'worklet';
  const x = rotateVector(rotation, {x: 1, y: 0, z: 0});
  const y = rotateVector(rotation, {x: 0, y: 1, z: 0});
  const z = rotateVector(rotation, {x: 0, y: 0, z: 1});
  return [x.x, y.x, z.x, x.y, y.y, z.y, x.z, y.z, z.z];
};

/**
 * Returns the homography from a world direction to the screen of a pinhole
 * camera. `focalLength` and `center` are in the screen's unit.
 */
export const getViewMatrix = (
  orientation: Quaternion,
  focalLength: number,
  center: Point,
): Matrix3 => {
  'worklet';
  return multiplyMatrices(
    getScaleMatrix(focalLength, center),
    convertQuaternionToMatrix(invertQuaternion(orientation)),
  );
};

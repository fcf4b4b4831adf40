import {convertToDegrees, type PixelSize, type Rect} from '../geometry';
import {
  convertQuaternionToMatrix,
  IDENTITY_MATRIX,
  transformVector,
  transposeMatrix,
  type Matrix3,
} from '../matrix';
import type {PlaneRect, Projection, TilePyramid} from '../panorama';
import {
  convertDirectionToPlane,
  convertPlaneToDirection,
  getAngularBounds,
  getPixelsPerUnit,
} from '../projection';
import {
  expandRect,
  getBoundingRect,
  getRectCenter,
  getRectCorners,
} from '../rect';
import {convertPoseToQuaternion} from '../rotation';

/** A tile is drawn this far beyond its edges, where it blends with its neighbours. */
const TILE_OVERLAP_PX = 2;

export interface TileAddress {
  /** 0 is the finest level. */
  levelIndex: number;
  row: number;
  column: number;
}

/** A flat rectangle that faces the camera's position and hides the whole tile. */
export interface TileQuad {
  /** Maps a point (x, y, 1) of `rect` to a world direction. */
  quadToWorld: Matrix3;
  rect: Rect;
}

export const getTilePath = (
  {directory}: TilePyramid,
  {levelIndex, row, column}: TileAddress,
): string => `${directory}/${levelIndex}/${row}_${column}.jpg`;

export const getBasePath = ({directory}: TilePyramid): string =>
  `${directory}/base.jpg`;

/** Returns the source pixels across one pixel of level 0, which is 1 unless the image was too wide to tile. */
const getFinestReduction = ({
  geometry,
  levels,
  baseSize,
}: TilePyramid): number =>
  2 **
  Math.round(Math.log2(geometry.widthPx / (levels[0] ?? baseSize).widthPx));

/** The base image is the level after the last one. */
export const getLevelPixelsPerUnit = (
  pyramid: TilePyramid,
  levelIndex: number,
): {x: number; y: number} => {
  const {x, y} = getPixelsPerUnit(pyramid.geometry);
  const reduction = getFinestReduction(pyramid) * 2 ** levelIndex;
  return {x: x / reduction, y: y / reduction};
};

export const countTiles = (
  {widthPx, heightPx}: PixelSize,
  tileSizePx: number,
): {rowCount: number; columnCount: number} => ({
  rowCount: Math.ceil(heightPx / tileSizePx),
  columnCount: Math.ceil(widthPx / tileSizePx),
});

/** Returns the tile's pixels within its level. */
export const getTilePixelRect = (
  {levels, tileSizePx}: TilePyramid,
  {levelIndex, row, column}: TileAddress,
): Rect => {
  const left = column * tileSizePx;
  const top = row * tileSizePx;
  return {
    left,
    top,
    width: Math.min(tileSizePx, levels[levelIndex].widthPx - left),
    height: Math.min(tileSizePx, levels[levelIndex].heightPx - top),
  };
};

export const convertPixelsToPlane = (
  pyramid: TilePyramid,
  levelIndex: number,
  {left, top, width, height}: Rect,
): PlaneRect => {
  const {bounds} = pyramid.geometry;
  const {x, y} = getLevelPixelsPerUnit(pyramid, levelIndex);
  return {
    left: bounds.left + left / x,
    top: bounds.top + top / y,
    width: width / x,
    height: height / y,
  };
};

const getTangentQuad = (
  projection: Projection,
  bounds: PlaneRect,
): TileQuad => {
  const center = getRectCenter(bounds);
  const quadToWorld = convertQuaternionToMatrix(
    convertPoseToQuaternion({
      yawDeg: convertToDegrees(center.x),
      pitchDeg: -getRectCenter(getAngularBounds(projection, bounds)).y,
      rollDeg: 0,
    }),
  );
  const worldToQuad = transposeMatrix(quadToWorld);
  // The side edges are straight on the quad; the others bulge most at their middle.
  const extremes = [
    ...getRectCorners(bounds),
    {x: center.x, y: bounds.top},
    {x: center.x, y: bounds.top + bounds.height},
  ].map(point =>
    convertDirectionToPlane(
      'planar',
      transformVector(worldToQuad, convertPlaneToDirection(projection, point)),
    ),
  );
  return {quadToWorld, rect: getBoundingRect(extremes)};
};

export const getTileQuad = (
  pyramid: TilePyramid,
  tile: TileAddress,
): TileQuad => {
  const {projection} = pyramid.geometry;
  const bounds = convertPixelsToPlane(
    pyramid,
    tile.levelIndex,
    expandRect(getTilePixelRect(pyramid, tile), TILE_OVERLAP_PX),
  );
  return projection === 'planar'
    ? {quadToWorld: IDENTITY_MATRIX, rect: bounds}
    : getTangentQuad(projection, bounds);
};

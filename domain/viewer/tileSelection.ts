import type {PixelSize, Vector3} from '../geometry';
import {
  getDeterminant,
  multiplyMatrices,
  transformVector,
  type Matrix3,
} from '../matrix';
import type {TilePyramid} from '../panorama';
import {getRectCorners, type Viewport} from '../rect';
import {
  countTiles,
  getLevelPixelsPerUnit,
  getTileQuad,
  type TileAddress,
} from './tiles';

/** The base image and all tiles together stay below this. */
const TEXTURE_BUDGET_BYTES = 190e6;
const BYTES_PER_PIXEL = 4;
const MIPMAP_FACTOR = 4 / 3;

/** A level is sharp enough with this many of its pixels for each device pixel. */
const MIN_TEXELS_PER_PIXEL = 0.75;

/** Tiles this many points outside the viewport are loaded ahead of a drag. */
const PREFETCH_MARGIN = 48;

export interface TileView {
  /** From a world direction to the viewport. */
  viewMatrix: Matrix3;
  viewport: Viewport;
  pixelRatio: number;
}

export const getTextureBytes = ({widthPx, heightPx}: PixelSize): number =>
  widthPx * heightPx * BYTES_PER_PIXEL;

/** Half of the budget is left for the tiles of the previous view, which stay until these have loaded. */
export const getMaxTileCount = ({
  baseSize,
  tileSizePx,
}: TilePyramid): number => {
  const tileBytes = getTextureBytes({
    widthPx: tileSizePx,
    heightPx: tileSizePx,
  });
  const freeBytes =
    TEXTURE_BUDGET_BYTES - MIPMAP_FACTOR * getTextureBytes(baseSize);
  return Math.floor(freeBytes / 2 / tileBytes);
};

/** Returns the points that one unit of the projection plane covers in the middle of the viewport. */
const getViewScale = (viewMatrix: Matrix3): number =>
  Math.sqrt(getDeterminant(viewMatrix));

const isTileInView = (
  pyramid: TilePyramid,
  tile: TileAddress,
  {viewMatrix, viewport}: TileView,
): boolean => {
  const {quadToWorld, rect} = getTileQuad(pyramid, tile);
  const quadToScreen = multiplyMatrices(viewMatrix, quadToWorld);
  const corners = getRectCorners(rect).map(({x, y}) =>
    transformVector(quadToScreen, {x, y, z: 1}),
  );
  const frustumTests: ((corner: Vector3) => boolean)[] = [
    ({z}) => z > 0,
    ({x, z}) => x > -PREFETCH_MARGIN * z,
    ({y, z}) => y > -PREFETCH_MARGIN * z,
    ({x, z}) => x < (viewport.width + PREFETCH_MARGIN) * z,
    ({y, z}) => y < (viewport.height + PREFETCH_MARGIN) * z,
  ];
  return frustumTests.every(isInside => corners.some(isInside));
};

const listLevelTiles = (
  {levels, tileSizePx}: TilePyramid,
  levelIndex: number,
): TileAddress[] => {
  const {rowCount, columnCount} = countTiles(levels[levelIndex], tileSizePx);
  return Array.from({length: rowCount * columnCount}, (_, index) => ({
    levelIndex,
    row: Math.floor(index / columnCount),
    column: index % columnCount,
  }));
};

const listChildTiles = (
  {levels, tileSizePx}: TilePyramid,
  parent: TileAddress,
): TileAddress[] => {
  const levelIndex = parent.levelIndex - 1;
  const {rowCount, columnCount} = countTiles(levels[levelIndex], tileSizePx);
  return [0, 1, 2, 3]
    .map(index => ({
      levelIndex,
      row: 2 * parent.row + Math.floor(index / 2),
      column: 2 * parent.column + (index % 2),
    }))
    .filter(({row, column}) => row < rowCount && column < columnCount);
};

/**
 * Returns the visible tiles of the coarsest level that looks sharp; none if the
 * base image does. Where tiles crowd, at a pole, the budget decides the level.
 */
export const selectTiles = (
  pyramid: TilePyramid,
  view: TileView,
): TileAddress[] => {
  const requiredPixelsPerUnit =
    getViewScale(view.viewMatrix) * view.pixelRatio * MIN_TEXELS_PER_PIXEL;
  const baseIndex = pyramid.levels.length;
  let tiles: TileAddress[] = [];
  for (let levelIndex = baseIndex; levelIndex > 0; levelIndex--) {
    if (getLevelPixelsPerUnit(pyramid, levelIndex).y >= requiredPixelsPerUnit) {
      break;
    }
    const finerTiles = (
      levelIndex === baseIndex
        ? listLevelTiles(pyramid, levelIndex - 1)
        : tiles.flatMap(tile => listChildTiles(pyramid, tile))
    ).filter(tile => isTileInView(pyramid, tile, view));
    if (finerTiles.length > getMaxTileCount(pyramid)) {
      break;
    }
    tiles = finerTiles;
  }
  return tiles;
};

/** Coarse levels first, then row by row, which is the order in which tile edges blend. */
export const compareDrawOrder = (
  first: TileAddress,
  second: TileAddress,
): number =>
  second.levelIndex - first.levelIndex ||
  first.row - second.row ||
  first.column - second.column;

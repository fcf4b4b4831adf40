import type {Uniforms} from '@shopify/react-native-skia';
import {compileShader} from '../../components/skia/compileShader';
import {
  getProjectionUniforms,
  PROJECTION_SKSL,
} from '../../components/skia/projectionShader';
import type {Rect} from '../../domain/geometry';
import type {TilePyramid} from '../../domain/panorama';
import {expandRect, getRectCenter} from '../../domain/rect';
import {
  convertPixelsToPlane,
  countTiles,
  getLevelPixelsPerUnit,
  getTilePixelRect,
  type TileAddress,
} from '../../domain/viewer/tiles';

/** Casts a ray for each pixel and samples one image of a tile pyramid where the ray meets it. */
export const TILE_SHADER = compileShader(`${PROJECTION_SKSL}
uniform shader image;
uniform float3x3 localToWorld;
// The image's top left corner and the x of its middle, on the projection plane.
uniform float2 origin;
uniform float centerX;
uniform float2 pixelsPerUnit;
// Left, top, right and bottom in the image's pixels. The image fades out within one pixel of it.
uniform float4 opaqueArea;

half4 main(float2 position) {
  float2 point = convertDirectionToPlane(localToWorld * float3(position, 1), centerX);
  if (!isInsideBounds(point)) {
    return half4(0);
  }
  float2 pixel = (point - origin) * pixelsPerUnit;
  float2 opacity = saturate(1 - max(opaqueArea.xy - pixel, pixel - opaqueArea.zw));
  return image.eval(pixel) * half(opacity.x * opacity.y);
}
`);

const getImageUniforms = (
  pyramid: TilePyramid,
  levelIndex: number,
  pixelRect: Rect,
): Uniforms => {
  const area = convertPixelsToPlane(pyramid, levelIndex, pixelRect);
  return {
    ...getProjectionUniforms(pyramid.geometry),
    origin: [area.left, area.top],
    centerX: getRectCenter(area).x,
    pixelsPerUnit: getLevelPixelsPerUnit(pyramid, levelIndex),
  };
};

/** Returns all uniforms but `localToWorld`. */
export const getBaseUniforms = (pyramid: TilePyramid): Uniforms => {
  const {widthPx, heightPx} = pyramid.baseSize;
  const pixelRect = {left: 0, top: 0, width: widthPx, height: heightPx};
  const {left, top, width, height} = expandRect(pixelRect, 1);
  return {
    ...getImageUniforms(pyramid, pyramid.levels.length, pixelRect),
    opaqueArea: [left, top, left + width, top + height],
  };
};

/**
 * Returns all uniforms but `localToWorld`. A tile stays opaque half a pixel
 * beyond its right and bottom edges, and the tiles drawn after it fade in over
 * that strip, which equals bilinear filtering across the edge. Where the
 * panorama wraps, the last column fades in over the first.
 */
export const getTileUniforms = (
  pyramid: TilePyramid,
  tile: TileAddress,
): Uniforms => {
  const {geometry, levels, tileSizePx} = pyramid;
  const pixelRect = getTilePixelRect(pyramid, tile);
  const {columnCount} = countTiles(levels[tile.levelIndex], tileSizePx);
  const isAtWrap = geometry.wraps && tile.column === columnCount - 1;
  const wrapX = geometry.widthPx / 2 ** tile.levelIndex - pixelRect.left;
  return {
    ...getImageUniforms(pyramid, tile.levelIndex, pixelRect),
    opaqueArea: [
      tile.column === 0 ? -0.5 : 0.5,
      tile.row === 0 ? -0.5 : 0.5,
      isAtWrap ? wrapX - 0.5 : pixelRect.width + 0.5,
      pixelRect.height + 0.5,
    ],
  };
};

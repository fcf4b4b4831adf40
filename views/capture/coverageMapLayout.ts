import type {GridTarget} from '../../domain/capture/model';
import {clampNumber, type Point} from '../../domain/geometry';
import {getBoundingRect, getRectCenter, type Viewport} from '../../domain/rect';

const DOT_DIAMETER_RANGE = {min: 1.5, max: 6};
/** A small grid stays compact instead of filling the map. */
const MAX_DOT_SPACING = 14;

export interface CoverageMapLayout {
  /** By target index. */
  points: Point[];
  dotDiameter: number;
}

/** A grid has either angles or offsets, and the others are 0. */
const getMapPosition = (target: GridTarget): Point => ({
  x: target.yawDeg + target.offsetX,
  y: target.offsetY - target.pitchDeg,
});

export const layOutCoverageMap = (
  targets: GridTarget[],
  size: Viewport,
): CoverageMapLayout => {
  const positions = targets.map(getMapPosition);
  const bounds = getBoundingRect(positions);
  const center = getRectCenter(bounds);
  const lineCount = new Set(positions.map(({y}) => y)).size;
  const columnCount = positions.filter(({y}) => y === positions[0].y).length;
  const spacingX = Math.min(MAX_DOT_SPACING, size.width / columnCount);
  const spacingY = Math.min(MAX_DOT_SPACING, size.height / lineCount);
  const scaleX = (spacingX * (columnCount - 1)) / (bounds.width || 1);
  const scaleY = (spacingY * (lineCount - 1)) / (bounds.height || 1);
  const points = positions.map(({x, y}, index) => {
    const isPole = Math.abs(targets[index].pitchDeg) === 90;
    return {
      x: size.width / 2 + (isPole ? 0 : (x - center.x) * scaleX),
      y: size.height / 2 + (y - center.y) * scaleY,
    };
  });
  const {min, max} = DOT_DIAMETER_RANGE;
  return {
    points,
    dotDiameter: clampNumber(0.55 * Math.min(spacingX, spacingY), min, max),
  };
};

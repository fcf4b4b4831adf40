import {clampNumber, type Rect} from '../geometry';
import {getScaleMatrix, type Matrix3} from '../matrix';
import {getRectCenter, type Viewport} from '../rect';
import type {GestureStep} from './sphereView';

/** A pan and zoom over a flat picture. */
export type FlatView = {
  /** The picture's point in the middle of the viewport, relative to the middle of the content. */
  offsetX: number;
  offsetY: number;
  /** 1 shows the whole content. */
  zoom: number;
};

export const FITTED_VIEW: FlatView = {offsetX: 0, offsetY: 0, zoom: 1};

export interface FlatLayout {
  content: Rect;
  viewport: Viewport;
  /** Points that stay free around the content at zoom 1. */
  margin: number;
  maxZoom: number;
}

/** Returns the points for each unit of the content at zoom 1. */
export const getFitScale = ({
  content,
  viewport,
  margin,
}: Omit<FlatLayout, 'maxZoom'>): number => {
  'worklet';
  return Math.min(
    (viewport.width - 2 * margin) / content.width,
    (viewport.height - 2 * margin) / content.height,
  );
};

/** Keeps the content centred along an axis where it fits, and covering the viewport where it does not. */
const limitFlatView = (
  {offsetX, offsetY, zoom}: FlatView,
  layout: FlatLayout,
): FlatView => {
  'worklet';
  const {content, viewport, margin} = layout;
  const scale = getFitScale(layout) * zoom;
  const limitOffset = (value: number, size: number, length: number): number => {
    const maxOffset = Math.max(0, size - (length - 2 * margin) / scale) / 2;
    return clampNumber(value, -maxOffset, maxOffset);
  };
  return {
    zoom,
    offsetX: limitOffset(offsetX, content.width, viewport.width),
    offsetY: limitOffset(offsetY, content.height, viewport.height),
  };
};

/** Returns the transform from the content's plane to the viewport. */
export const getFlatViewMatrix = (
  view: FlatView,
  layout: FlatLayout,
): Matrix3 => {
  'worklet';
  const {offsetX, offsetY, zoom} = limitFlatView(view, layout);
  const scale = getFitScale(layout) * zoom;
  const center = getRectCenter(layout.content);
  return getScaleMatrix(scale, {
    x: layout.viewport.width / 2 - (center.x + offsetX) * scale,
    y: layout.viewport.height / 2 - (center.y + offsetY) * scale,
  });
};

export const moveFlatView = (
  view: FlatView,
  {from, to, scale}: GestureStep,
  layout: FlatLayout,
): FlatView => {
  'worklet';
  const {offsetX, offsetY} = limitFlatView(view, layout);
  const {width, height} = layout.viewport;
  const zoom = clampNumber(view.zoom * scale, 1, layout.maxZoom);
  const fromScale = getFitScale(layout) * view.zoom;
  const toScale = getFitScale(layout) * zoom;
  const x = (from.x - width / 2) / fromScale - (to.x - width / 2) / toScale;
  const y = (from.y - height / 2) / fromScale - (to.y - height / 2) / toScale;
  return limitFlatView(
    {zoom, offsetX: offsetX + x, offsetY: offsetY + y},
    layout,
  );
};

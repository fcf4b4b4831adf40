import type {EdgeInsets} from 'react-native-safe-area-context';
import type {FieldOfView} from '../../../domain/capture/model';
import {getViewExtent} from '../../../domain/capture/optics';
import type {Point, Rect} from '../../../domain/geometry';
import type {Viewport} from '../../../domain/rect';

/** The live window is narrow enough that the neighbouring dots show beside it. */
const WINDOW_WIDTH_FRACTION = 0.61;
const HEADER_HEIGHT = 64;
const FOOTER_HEIGHT = 84;
const HINT_HEIGHT = 72;
const SIDE_MARGIN = 12;

/** In points. */
export interface OverlayLayout {
  viewport: Viewport;
  /** Shows the camera's whole frame. */
  window: Rect;
  center: Point;
  focalLength: number;
  /** Clear of the controls. An arrow at its edge points to a next target outside it. */
  guideArea: Rect;
}

export const computeLayout = (
  viewport: Viewport,
  insets: EdgeInsets,
  {hfovDeg, vfovDeg}: FieldOfView,
): OverlayLayout => {
  const top = insets.top + HEADER_HEIGHT;
  const bottom = viewport.height - insets.bottom - FOOTER_HEIGHT;
  const windowAreaHeight = bottom - HINT_HEIGHT - top;
  const focalLength = Math.min(
    (WINDOW_WIDTH_FRACTION * viewport.width) / getViewExtent(hfovDeg),
    windowAreaHeight / getViewExtent(vfovDeg),
  );
  const width = focalLength * getViewExtent(hfovDeg);
  const height = focalLength * getViewExtent(vfovDeg);
  const center = {
    x: viewport.width / 2,
    y: Math.min(viewport.height / 2, top + windowAreaHeight - height / 2),
  };
  return {
    viewport: {width: viewport.width, height: viewport.height},
    window: {
      left: center.x - width / 2,
      top: center.y - height / 2,
      width,
      height,
    },
    center,
    focalLength,
    guideArea: {
      left: SIDE_MARGIN,
      top,
      width: viewport.width - 2 * SIDE_MARGIN,
      height: bottom - top,
    },
  };
};

import {useMemo} from 'react';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import type {PanoramaGeometry} from '../../domain/panorama';
import {getPixelsPerUnit} from '../../domain/projection';
import type {Viewport} from '../../domain/rect';
import {
  FITTED_VIEW,
  getFitScale,
  getFlatViewMatrix,
  moveFlatView,
  type FlatLayout,
} from '../../domain/viewer/flatView';
import type {GestureStep} from '../../domain/viewer/sphereView';
import type {Camera} from './camera';

/** A small picture can still be enlarged this much. */
const MIN_ZOOM_RANGE = 3;

export const useFlatCamera = (
  geometry: PanoramaGeometry,
  viewport: Viewport,
): Camera => {
  const view = useSharedValue(FITTED_VIEW);
  const layout = useMemo((): FlatLayout => {
    const frame = {content: geometry.bounds, viewport, margin: 0};
    const onePixelPerPoint = getPixelsPerUnit(geometry).x / getFitScale(frame);
    return {...frame, maxZoom: Math.max(MIN_ZOOM_RANGE, onePixelPerPoint)};
  }, [geometry, viewport]);
  const viewMatrix = useDerivedValue(() =>
    getFlatViewMatrix(view.get(), layout),
  );

  return useMemo(() => {
    const moveView = (step: GestureStep): void => {
      'worklet';
      view.set(moveFlatView(view.get(), step, layout));
    };
    return {
      viewMatrix,
      moveView,
      panView: offset => {
        'worklet';
        moveView({from: {x: 0, y: 0}, to: offset, scale: 1});
      },
      getDoubleTapScale: () => {
        'worklet';
        const {zoom} = view.get();
        return zoom > 1.01 ? 1 / zoom : MIN_ZOOM_RANGE;
      },
    };
  }, [layout, view, viewMatrix]);
};

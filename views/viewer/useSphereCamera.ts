import {useMemo, useState} from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import type {Quaternion} from '../../domain/geometry';
import type {TilePyramid} from '../../domain/panorama';
import type {Viewport} from '../../domain/rect';
import {multiplyQuaternions, NO_ROTATION} from '../../domain/rotation';
import {getSpherePlacement} from '../../domain/viewer/spherePlacement';
import {
  getCorrection,
  getFocalLength,
  getInitialSphereView,
  getSphereViewMatrix,
  getViewOrientation,
  limitSphereView,
  MIN_FOV_DEG,
  moveSphereView,
  panSphereView,
  scaleRotation,
  switchDevice,
  type SphereView,
} from '../../domain/viewer/sphereView';
import type {Camera} from './camera';

const GLIDE = {duration: 500, easing: Easing.inOut(Easing.cubic)};

/** A double tap zooms out from below this field of view, to the wide one. */
const ZOOMED_FOV_DEG = 45;
const WIDE_FOV_DEG = 90;

export interface SphereCamera extends Camera {
  view: SharedValue<SphereView>;
  /** Takes the screen's orientation in motion mode, and null to end that mode. */
  followDevice(device: Quaternion | null): void;
  /** Returns to the middle of the panorama. */
  centerView(): void;
}

export const useSphereCamera = (
  pyramid: TilePyramid,
  viewport: Viewport,
): SphereCamera => {
  const placement = useMemo(() => getSpherePlacement(pyramid), [pyramid]);
  const [initialView] = useState(() =>
    getInitialSphereView(placement, viewport),
  );
  const view = useSharedValue(initialView);
  const glideStart = useSharedValue(NO_ROTATION);
  const glideRemainder = useSharedValue(0);
  const viewMatrix = useDerivedValue(() =>
    getSphereViewMatrix(
      view.get(),
      viewport,
      scaleRotation(glideStart.get(), glideRemainder.get()),
      placement.orientation,
    ),
  );

  return useMemo(() => {
    const setView = (nextView: SphereView): void => {
      'worklet';
      view.set(limitSphereView(nextView, placement));
    };
    const glideToView = (nextView: SphereView): void => {
      'worklet';
      const shownOrientation = multiplyQuaternions(
        getViewOrientation(view.get()),
        scaleRotation(glideStart.get(), glideRemainder.get()),
      );
      setView(nextView);
      glideStart.set(getCorrection(view.get(), shownOrientation));
      glideRemainder.set(1);
      glideRemainder.set(withTiming(0, GLIDE));
    };
    return {
      view,
      viewMatrix,
      moveView: step => {
        'worklet';
        setView(moveSphereView(view.get(), step, viewport));
      },
      panView: offset => {
        'worklet';
        setView(panSphereView(view.get(), offset, viewport));
      },
      getDoubleTapScale: () => {
        'worklet';
        const {fovDeg} = view.get();
        const targetDeg = fovDeg < ZOOMED_FOV_DEG ? WIDE_FOV_DEG : MIN_FOV_DEG;
        return (
          getFocalLength(targetDeg, viewport) / getFocalLength(fovDeg, viewport)
        );
      },
      followDevice: device => {
        'worklet';
        const currentView = view.get();
        if (device && currentView.device) {
          view.set({...currentView, device});
        } else if (device || currentView.device) {
          glideToView(switchDevice(currentView, device));
        }
      },
      centerView: () => {
        'worklet';
        const {fovDeg, device} = view.get();
        glideToView(switchDevice({...initialView, fovDeg}, device));
      },
    };
  }, [
    glideRemainder,
    glideStart,
    initialView,
    placement,
    view,
    viewMatrix,
    viewport,
  ]);
};

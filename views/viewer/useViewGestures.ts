import {useMemo} from 'react';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {Point} from '../../domain/geometry';
import {DURATIONS_MS} from '../../helpers/theme';
import type {Camera} from './camera';

const MAX_TAP_DISTANCE = 10;
const DOUBLE_TAP_DELAY_MS = 250;

/** An exponential decay. Unlike `withDecay`, it travels equally far at every frame rate. */
const FLING = {duration: 2000, easing: Easing.out(Easing.exp)};
const FLING_TIME_CONSTANT_S = FLING.duration / 1000 / (10 * Math.LN2);

/** Drag with inertia, pinch, double tap to zoom, and a single tap that calls `onTap`. */
export const useViewGestures = (
  {moveView, panView, getDoubleTapScale}: Camera,
  onTap: () => void,
): ComposedGesture => {
  const isMotionReduced = useReducedMotion();
  // Animations drive these two totals, and each change of a total is applied to the camera.
  const flingDistance = useSharedValue(0);
  const zoomExponent = useSharedValue(0);
  const flingDirection = useSharedValue<Point>({x: 0, y: 0});
  const touchDownPoint = useSharedValue<Point>({x: 0, y: 0});
  const zoomFocus = useSharedValue<Point>({x: 0, y: 0});

  useAnimatedReaction(
    () => flingDistance.get(),
    (distance, previous) => {
      if (previous !== null && distance !== previous) {
        const {x, y} = flingDirection.get();
        panView({x: x * (distance - previous), y: y * (distance - previous)});
      }
    },
  );
  useAnimatedReaction(
    () => zoomExponent.get(),
    (exponent, previous) => {
      if (previous !== null && exponent !== previous) {
        const focus = zoomFocus.get();
        moveView({
          from: focus,
          to: focus,
          scale: Math.exp(exponent - previous),
        });
      }
    },
  );

  return useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('viewer-drag')
      .minDistance(1)
      .averageTouches(true)
      .onBegin(({x, y}) => {
        cancelAnimation(flingDistance);
        touchDownPoint.set({x, y});
      })
      // The translation leaves out the movement that activated the gesture.
      .onStart(({x, y, translationX, translationY, numberOfPointers}) => {
        if (numberOfPointers === 1) {
          moveView({
            from: touchDownPoint.get(),
            to: {x: x - translationX, y: y - translationY},
            scale: 1,
          });
        }
      })
      .onChange(({x, y, changeX, changeY}) =>
        moveView({
          from: {x: x - changeX, y: y - changeY},
          to: {x, y},
          scale: 1,
        }),
      )
      .onEnd(({velocityX, velocityY}) => {
        const velocity = Math.hypot(velocityX, velocityY);
        if (velocity > 0 && !isMotionReduced) {
          flingDirection.set({
            x: velocityX / velocity,
            y: velocityY / velocity,
          });
          flingDistance.set(
            withTiming(
              flingDistance.get() + velocity * FLING_TIME_CONSTANT_S,
              FLING,
            ),
          );
        }
      });
    const pinch = Gesture.Pinch()
      .withTestId('viewer-pinch')
      .onChange(({focalX, focalY, scaleChange}) => {
        const focus = {x: focalX, y: focalY};
        moveView({from: focus, to: focus, scale: scaleChange});
      });
    const doubleTap = Gesture.Tap()
      .withTestId('viewer-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(2 * MAX_TAP_DISTANCE)
      .onStart(({x, y}) => {
        zoomFocus.set({x, y});
        zoomExponent.set(
          withTiming(zoomExponent.get() + Math.log(getDoubleTapScale()), {
            duration: DURATIONS_MS.fade,
          }),
        );
      });
    const tap = Gesture.Tap()
      .withTestId('viewer-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .runOnJS(true)
      .onStart(onTap);
    return Gesture.Simultaneous(drag, pinch, Gesture.Exclusive(doubleTap, tap));
  }, [
    flingDirection,
    flingDistance,
    getDoubleTapScale,
    isMotionReduced,
    moveView,
    onTap,
    touchDownPoint,
    zoomExponent,
    zoomFocus,
  ]);
};

import {
  Canvas,
  Fill,
  Group,
  LinearGradient,
  Picture,
  RoundedRect,
  type SkCanvas,
} from '@shopify/react-native-skia';
import {useCallback, useMemo, type FC} from 'react';
import {StyleSheet} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';
import {computeGridStep, getViewExtent} from '../../../domain/capture/optics';
import {clampNumber, convertToRadians} from '../../../domain/geometry';
import type {CaptureDocument} from '../../../store/capture/captureGrid';
import type {Reading} from '../../../store/capture/captureSession';
import {selectCaptureSession} from '../../../store/capture/sessionSlice';
import {useAppSelector} from '../../../store/hooks';
import {drawDots, drawFrames, drawReticle, drawRigFootprints} from './drawing';
import {GridBackdrop} from './GridBackdrop';
import type {OverlayLayout} from './layout';
import {RigTapTarget} from './RigTapTarget';
import {buildDots, getSceneCamera} from './scene';
import {usePaintedFrames} from './usePaintedFrames';
import {usePicture} from './usePicture';

/** Dots that are at least this far apart have their full size. */
const FULL_SIZE_DOT_DISTANCE = 70;
const MIN_DOT_SCALE = 0.35;
/** Darkens the screen behind the header and the controls. */
const SCRIM = {
  colors: ['#0A0B0DCC', '#0A0B0D00', '#0A0B0D00', '#0A0B0DCC'],
  positions: [0, 0.24, 0.72, 1],
};

interface CaptureOverlayProps {
  document: CaptureDocument;
  layout: OverlayLayout;
  reading: SharedValue<Reading>;
  onMarkTarget: (targetId: string) => void;
}

/** Everything that is fixed in space. Pose samples redraw it on the UI thread, without a React render. */
export const CaptureOverlay: FC<CaptureOverlayProps> = ({
  document,
  layout,
  reading,
  onMarkTarget,
}) => {
  const {targets, captureSettings: settings} = document;
  const {mode} = document.project;
  const {isLinedUp, nextTargetId, lockedTargetId, rejection} =
    useAppSelector(selectCaptureSession);
  const frames = usePaintedFrames(document);
  const dots = useMemo(
    () => (isLinedUp ? buildDots(targets, settings) : []),
    [isLinedUp, targets, settings],
  );
  const brightDot = dots.find(
    ({targetId}) => targetId === (lockedTargetId ?? nextTargetId),
  );
  const isRejected = rejection !== null;
  const dotDistance =
    layout.focalLength * convertToRadians(computeGridStep(settings).yawStepDeg);
  const dotScale = clampNumber(
    dotDistance / FULL_SIZE_DOT_DISTANCE,
    MIN_DOT_SCALE,
    1,
  );
  // Perspective stretches a frame at the screen's edge, and a wide one far more.
  const footprintMargin =
    2 * layout.focalLength * getViewExtent(settings.vfovDeg) ** 2 +
    layout.window.height;

  const drawBehindWindow = useCallback(
    (canvas: SkCanvas, current: Reading) => {
      'worklet';
      drawFrames(
        canvas,
        frames,
        getSceneCamera(current, layout),
        footprintMargin,
      );
    },
    [footprintMargin, frames, layout],
  );
  const drawOverWindow = useCallback(
    (canvas: SkCanvas, current: Reading) => {
      'worklet';
      const camera = getSceneCamera(current, layout);
      const markers = {dots, brightDot, dotScale};
      if (mode === 'rig') {
        drawRigFootprints(canvas, markers, camera, footprintMargin);
      }
      drawDots(canvas, markers, camera);
      drawReticle(canvas, layout.center, current.lockFraction, isRejected);
    },
    [brightDot, dotScale, dots, footprintMargin, isRejected, layout, mode],
  );
  const framesPicture = usePicture(reading, drawBehindWindow);
  const markersPicture = usePicture(reading, drawOverWindow);
  const {left: x, top: y, width, height} = layout.window;

  return (
    <>
      <Canvas style={styles.canvas}>
        <Group clip={{x, y, width, height}} invertClip>
          {(isLinedUp || mode !== 'planar') && (
            <GridBackdrop
              layout={layout}
              reading={reading}
              isPlanar={mode === 'planar'}
            />
          )}
          {isLinedUp && <Picture picture={framesPicture} />}
          <Fill>
            <LinearGradient
              start={{x: 0, y: 0}}
              end={{x: 0, y: layout.viewport.height}}
              {...SCRIM}
            />
          </Fill>
        </Group>
        <RoundedRect
          x={x}
          y={y}
          width={width}
          height={height}
          r={2}
          style="stroke"
          strokeWidth={1.5}
          color="rgba(255, 255, 255, 0.75)"
        />
        <Picture picture={markersPicture} />
      </Canvas>
      {mode === 'rig' && isLinedUp && (
        <RigTapTarget
          dots={dots}
          nextTargetId={nextTargetId}
          layout={layout}
          reading={reading}
          onMarkTarget={onMarkTarget}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  canvas: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
});

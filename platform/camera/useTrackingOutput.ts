import {useMemo, useSyncExternalStore} from 'react';
import {Platform} from 'react-native';
import {
  CommonResolutions,
  useFrameOutput,
  type CameraFrameOutput,
  type Frame,
} from 'react-native-vision-camera';
import {scheduleOnRN} from 'react-native-worklets';
import {cameraHardware} from '../../modules/cyclora-native/src';
import type {TrackingSession, TranslationFeed} from './translationFeed';

const createFrameWorklet = (
  {tracker, deliverSample}: TrackingSession,
  cameraId: string,
): ((frame: Frame) => void) => {
  // A frame's timestamp is in seconds on iOS and in nanoseconds on Android.
  const millisecondsPerTick = Platform.OS === 'ios' ? 1e3 : 1e-6;
  const clockOffsetMs = cameraHardware.getMotionClockOffsetMs(cameraId);
  return frame => {
    'worklet';
    try {
      const [luma] = frame.getPlanes();
      const translation = tracker.trackFrame({
        pixels: luma.getPixelBuffer(),
        // On Android the plane's own width includes the row padding.
        widthPx: frame.width,
        heightPx: frame.height,
        rowStrideBytes: luma.bytesPerRow,
      });
      const timestampMs = frame.timestamp * millisecondsPerTick + clockOffsetMs;
      scheduleOnRN(deliverSample, {...translation, timestampMs});
    } finally {
      frame.dispose();
    }
  };
};

const ignoreDroppedFrame = (): void => {};

/** Returns an output that passes upright preview frames to the feed's tracker, while it has one. */
export const useTrackingOutput = (
  feed: TranslationFeed,
  cameraId: string,
): CameraFrameOutput => {
  const session = useSyncExternalStore(
    feed.subscribeToSession,
    feed.getSession,
  );
  const onFrame = useMemo(
    () => (session ? createFrameWorklet(session, cameraId) : undefined),
    [session, cameraId],
  );
  return useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'yuv',
    enablePhysicalBufferRotation: true,
    enablePreviewSizedOutputBuffers: true,
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
};

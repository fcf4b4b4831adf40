import {useEffect, useEffectEvent, useMemo, useState, type FC} from 'react';
import {
  NativePreviewView,
  useCamera,
  usePhotoOutput,
  usePreviewOutput,
  type CameraOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import {countMegapixels} from '../../domain/geometry';
import type {
  CameraConfiguration,
  CameraPreviewProps,
  CameraStatus,
} from '../../services/cameraEngine';
import type {CameraState, RunningCamera} from './cameraState';
import type {CameraLens} from './lenses';
import {PHOTO_SETTINGS} from './photoCapture';

const JPEG_QUALITY = 0.95;
/** Both systems deliver larger photos only in their slowest capture mode. */
const MAX_BALANCED_MEGAPIXELS = 13;

export interface CameraSessionProps extends CameraPreviewProps {
  state: CameraState;
  cameraLens: CameraLens;
  trackingOutput?: CameraOutput;
}

const useConfiguredPhotoOutput = ({
  photoSize,
  raw,
}: CameraConfiguration): CameraPhotoOutput => {
  const {widthPx, heightPx} = photoSize;
  // A new object would reconfigure the session on every render.
  const targetResolution = useMemo(
    () => ({width: widthPx, height: heightPx}),
    [widthPx, heightPx],
  );
  return usePhotoOutput({
    targetResolution,
    // The engine decodes JPEG at a reduced scale, several times faster than HEIC.
    containerFormat: raw ? 'dng' : 'jpeg',
    quality: JPEG_QUALITY,
    qualityPrioritization:
      countMegapixels(photoSize) > MAX_BALANCED_MEGAPIXELS
        ? 'quality'
        : 'balanced',
  });
};

const prepareCamera = async ({
  controller,
  photoOutput,
  deviceZoom,
}: RunningCamera): Promise<void> => {
  if (deviceZoom !== 1) {
    await controller.setZoom(deviceZoom);
  }
  // Without this, the first photos on iOS arrive at a lower resolution.
  await photoOutput.prepareSettings([PHOTO_SETTINGS]);
};

/** Runs the camera, and publishes it in `state` for as long as its status is `ready`. */
export const CameraSession: FC<CameraSessionProps> = ({
  state,
  cameraLens,
  trackingOutput,
  configuration,
  isActive,
  onStatusChange,
  style,
}) => {
  const [isRunning, setIsRunning] = useState(false);
  const [problem, setProblem] = useState<'interrupted' | 'failed' | null>(null);
  const previewOutput = usePreviewOutput();
  const photoOutput = useConfiguredPhotoOutput(configuration);
  const controller = useCamera({
    device: cameraLens.device,
    isActive,
    outputs: [
      previewOutput,
      photoOutput,
      ...(trackingOutput ? [trackingOutput] : []),
    ],
    constraints: [
      {resolutionBias: photoOutput},
      {photoHDR: false},
      {videoStabilizationMode: 'off'},
      {previewStabilizationMode: 'off'},
    ],
    // Leaves every output in portrait, also when the phone points at a pole.
    orientationSource: 'custom',
    onStarted: () => {
      setIsRunning(true);
      setProblem(null);
    },
    onStopped: () => setIsRunning(false),
    onInterruptionStarted: () => setProblem('interrupted'),
    onInterruptionEnded: () => setProblem(null),
    onError: () => setProblem('failed'),
  });

  const reportStatus = useEffectEvent((status: CameraStatus) =>
    onStatusChange(status),
  );
  useEffect(() => () => reportStatus('starting'), []);
  const isRaw = configuration.raw;
  useEffect(() => {
    reportStatus(problem ?? 'starting');
    if (problem || !isRunning || !isActive || !controller) {
      return;
    }
    const camera = {...cameraLens, controller, photoOutput, isRaw};
    let isCurrent = true;
    prepareCamera(camera).then(
      () => {
        if (isCurrent) {
          state.runningCamera = camera;
          reportStatus('ready');
        }
      },
      () => isCurrent && setProblem('failed'),
    );
    return () => {
      isCurrent = false;
      if (state.runningCamera === camera) {
        state.runningCamera = null;
      }
    };
  }, [
    problem,
    isRunning,
    isActive,
    controller,
    cameraLens,
    photoOutput,
    isRaw,
    state,
  ]);

  return (
    <NativePreviewView
      style={style}
      previewOutput={previewOutput}
      resizeMode="cover"
      // Android's default surface follows neither rounded corners nor a screen's fade.
      implementationMode="compatible"
    />
  );
};

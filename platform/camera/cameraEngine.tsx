import {VisionCamera} from 'react-native-vision-camera';
import {AppError} from '../../domain/errors';
import type {CameraEngine} from '../../services/cameraEngine';
import {convertToAppError, runWrite} from '../errors';
import {CameraPreview} from './CameraPreview';
import {createCameraState, type RunningCamera} from './cameraState';
import {listCameraLenses} from './lenses';
import {capturePhoto} from './photoCapture';

/** The library throws some errors synchronously. */
const runCameraCall = async <Result,>(
  call: () => Promise<Result>,
): Promise<Result> => {
  try {
    return await call();
  } catch (error) {
    throw convertToAppError(error, 'cameraFailed');
  }
};

export const createCameraEngine = (): CameraEngine => {
  const state = createCameraState();
  const getCamera = (): RunningCamera => {
    if (!state.runningCamera) {
      throw new AppError('cameraFailed', 'no preview has the status "ready"');
    }
    return state.runningCamera;
  };
  return {
    Preview: props => <CameraPreview {...props} state={state} />,
    listLenses: async () =>
      (await runCameraCall(listCameraLenses)).map(({lens}) => lens),
    lockMetering: () =>
      runCameraCall(() =>
        getCamera().controller.focusTo(
          VisionCamera.createNormalizedMeteringPoint(0.5, 0.5),
          {
            adaptiveness: 'locked',
            // By default the lock ends after five seconds.
            autoResetAfter: null,
          },
        ),
      ),
    unlockMetering: () =>
      runCameraCall(() => getCamera().controller.resetFocus()),
    setExposureBias: evBias =>
      runCameraCall(() => {
        const {controller, lens} = getCamera();
        // Android takes a number of steps, iOS takes EV.
        const {stepEv} = lens.exposureBias;
        return controller.setExposureBias(
          stepEv === null ? evBias : Math.round(evBias / stepEv),
        );
      }),
    capturePhoto: pathStem =>
      runWrite(
        () => capturePhoto(getCamera(), state.location, pathStem),
        'cameraFailed',
      ),
    subscribeToTranslation: state.translationFeed.subscribe,
  };
};

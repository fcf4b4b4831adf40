import {act, screen} from '@testing-library/react-native';
import {createCaptureProject} from '../../../store/capture/captureProject';
import {modeIntroduced} from '../../../store/capture/setupSlice';
import {renderScreen} from '../../support/renderScreen';
import {launchTestApp} from '../../support/testApp';
import {buildPose, buildSphericalPlan} from './builders';
import {LOCK_TIME_MS} from './session';

export const renderCapture = async ({
  plan = buildSphericalPlan(),
  isIntroduced = true,
  prepareApp = _app => {},
} = {}) => {
  const app = await launchTestApp();
  const {store, services} = app;
  const projectId = await store.dispatch(createCaptureProject(plan));
  if (isIntroduced) {
    store.dispatch(modeIntroduced(plan.mode));
  }
  prepareApp(app);
  const {navigator} = await renderScreen('capture', {projectId}, app);
  const holdAt = (pose, durationMs = LOCK_TIME_MS) =>
    act(async () => services.motionSource.holdPose(pose, durationMs));
  await holdAt(buildPose(), 10);
  return {
    ...app,
    projectId,
    navigator,
    holdAt,
    camera: services.cameraEngine,
    getDocument: () => store.getState().projectDocuments[projectId],
  };
};

export const renderWithFrames = async frameCount => {
  const capture = await renderCapture();
  for (let index = 0; index < frameCount; index += 1) {
    await capture.holdAt(buildPose(36 * index));
  }
  return capture;
};

export const closeScreen = () => act(async () => screen.unmount());

import {createCaptureProject} from '../../../store/capture/captureProject';
import {openCaptureSession} from '../../../store/capture/captureSession';
import {loadProject} from '../../../store/projects/documents';
import {launchTestApp} from '../../support/testApp';
import {buildPose, buildSphericalPlan, LENSES} from './builders';

/** Covers the speed window and the 300 ms lock. */
export const LOCK_TIME_MS = 450;

/** Opens a session on a running camera that points at `startPose`. */
export const openSession = async (
  app,
  projectId,
  {retakeTargetId = null, startPose = buildPose()} = {},
) => {
  const {store, services} = app;
  const {cameraEngine: camera, motionSource: motion, files} = services;
  const document = await store.dispatch(loadProject(projectId));
  const {lensId, megapixels, raw} = document.captureSettings;
  const lens = LENSES.find(({id}) => id === lensId);
  camera.configuration = {
    raw,
    photoSize: lens.processedSizes.at(megapixels === 12 ? 0 : -1),
  };
  const readings = [];
  const session = store.dispatch(
    openCaptureSession({
      document,
      lens,
      retakeTargetId,
      onReading: reading => readings.push(reading),
    }),
  );
  session.setCameraRunning(true);
  motion.emitPose(startPose);

  return {
    ...app,
    projectId,
    session,
    camera,
    motion,
    readings,
    getStatus: () => store.getState().captureSession,
    getDocument: () => store.getState().projectDocuments[projectId],
    listFiles: directory =>
      [...files.contents.keys()].filter(path => path.includes(`${directory}/`)),
    /** Holds the phone still, then waits for the shot if one has fired. */
    holdAt: async (pose, durationMs = LOCK_TIME_MS) => {
      motion.holdPose(pose, durationMs);
      await session.waitUntilIdle();
    },
  };
};

export const startSession = async (
  plan = buildSphericalPlan(),
  options = {},
) => {
  const app = await launchTestApp();
  const projectId = await app.store.dispatch(createCaptureProject(plan));
  return openSession(app, projectId, options);
};

/** Confirms the line-up with the phone at `pose`. */
export const lineUpAt = async ({session, motion}, pose) => {
  motion.emitPose(pose);
  session.confirmLineUp();
  await session.waitUntilIdle();
};

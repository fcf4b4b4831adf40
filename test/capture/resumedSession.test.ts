import {AppError} from '../../domain/errors';
import {finishCapture} from '../../store/capture/captureProject';
import {launchTestApp} from '../support/testApp';
import {buildPose} from './support/builders';
import {lineUpAt, openSession, startSession} from './support/session';

/** The sensor's yaw zero after a restart. */
const NEW_HEADING_DEG = 100;

const captureTwoTargets = async () => {
  const capture = await startSession();
  await capture.holdAt(buildPose());
  await capture.holdAt(buildPose(36));
  return capture;
};

const resumeAfterKill = async (options = {}) => {
  const {services, projectId, session} = await captureTwoTargets();
  session.setCameraRunning(false);
  services.cameraEngine.isMeteringLocked = false;
  return openSession(await launchTestApp(services), projectId, options);
};

const startRetake = async () => {
  const capture = await captureTwoTargets();
  await capture.session.close();
  await capture.store.dispatch(finishCapture(capture.projectId));
  const retake = await openSession(capture, capture.projectId, {
    retakeTargetId: 'target-1',
  });
  await lineUpAt(retake, buildPose(NEW_HEADING_DEG));
  return retake;
};

describe('after the app was killed', () => {
  test('every accepted frame is intact', async () => {
    const {getDocument, listFiles} = await resumeAfterKill();

    expect(listFiles('frames')).toEqual(
      getDocument().frames.map(({path}) => path),
    );
    expect(getDocument().frames).toHaveLength(2);
  });

  test('nothing fires until the view is lined up with the first frame', async () => {
    const {holdAt, getStatus, getDocument} = await resumeAfterKill();

    await holdAt(buildPose(72));

    expect(getStatus()).toMatchObject({
      phase: 'liningUp',
      referenceTargetId: 'target-0',
    });
    expect(getDocument().frames).toHaveLength(2);
  });

  test("lining up puts the grid back in place, whatever the sensor's heading", async () => {
    const capture = await resumeAfterKill();
    await lineUpAt(capture, buildPose(NEW_HEADING_DEG));

    await capture.holdAt(buildPose(NEW_HEADING_DEG + 72));

    expect(capture.getDocument().frames[2]).toMatchObject({
      targetId: 'target-2',
      pose: {yawDeg: expect.closeTo(72)},
    });
  });

  test('lining up locks the metering again', async () => {
    const capture = await resumeAfterKill();

    await lineUpAt(capture, buildPose(NEW_HEADING_DEG));

    expect(capture.camera.isMeteringLocked).toBe(true);
  });
});

describe('an interruption', () => {
  test('stops the motion sensor', async () => {
    const {session, motion} = await captureTwoTargets();

    session.setCameraRunning(false);

    expect(motion.getListenerCount()).toBe(0);
  });

  test('is followed by lining up', async () => {
    const {session, motion, getStatus} = await captureTwoTargets();
    session.setCameraRunning(false);

    session.setCameraRunning(true);
    motion.emitPose(buildPose());

    expect(getStatus().phase).toBe('liningUp');
  });

  test('during a photo is not reported as a camera error', async () => {
    const {session, camera, holdAt, getStatus} = await startSession();
    camera.onExposure = () => {
      session.setCameraRunning(false);
      throw new AppError('cameraFailed', 'the session was interrupted');
    };

    await holdAt(buildPose());

    expect(getStatus()).toMatchObject({
      phase: 'waiting',
      problem: null,
      rejection: null,
    });
  });
});

describe('a retake', () => {
  test("replaces that target's frame and file", async () => {
    const {holdAt, getDocument, getStatus, listFiles} = await startRetake();
    const [first, replaced] = getDocument().frames;

    await holdAt(buildPose(NEW_HEADING_DEG + 36));

    expect(getDocument().frames).toMatchObject([first, {targetId: 'target-1'}]);
    expect(listFiles('frames')).not.toContain(replaced.path);
    expect(getStatus().phase).toBe('complete');
  });

  test('fires on no other target', async () => {
    const {holdAt, getDocument} = await startRetake();

    await holdAt(buildPose(NEW_HEADING_DEG + 72));

    expect(getDocument().frames).toHaveLength(2);
  });

  test('keeps the old frame while the new one is rejected', async () => {
    const {holdAt, camera, getDocument} = await startRetake();
    const {frames} = getDocument();
    camera.nextImages = [{sharpness: 10}];

    await holdAt(buildPose(NEW_HEADING_DEG + 36));

    expect(getDocument().frames).toEqual(frames);
  });
});

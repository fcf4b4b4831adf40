import {settingsChanged} from '../../store/settings';
import {buildPose} from './support/builders';
import {startSession} from './support/session';

const SOFT = {sharpness: 40};

test('acceptance check 3: moving during a shot rejects the frame and returns the dot to pending', async () => {
  const {holdAt, camera, motion, getDocument, getStatus, services, listFiles} =
    await startSession();
  camera.onExposure = () => motion.emitPose(buildPose(0.6));

  await holdAt(buildPose());

  expect(getDocument().targets[0].state).toBe('pending');
  expect(getDocument().frames).toEqual([]);
  expect(listFiles('frames')).toEqual([]);
  expect(getStatus().rejection).toBe('drifted');
  expect(services.haptics.cues).toEqual(['drifted']);
});

test.each([
  [
    'a drift of 0.4° is accepted',
    {yawDeg: 0.4, afterMs: 10, exposureTimeS: 0.002},
    1,
  ],
  [
    'a movement after a short exposure is accepted',
    {yawDeg: 20, afterMs: 100, exposureTimeS: 0.002},
    1,
  ],
  [
    'a movement late in a long exposure is rejected',
    {yawDeg: 20, afterMs: 100, exposureTimeS: 0.25},
    0,
  ],
])(
  '%s',
  async (_name, {yawDeg, afterMs, exposureTimeS}, expectedFrameCount) => {
    const {holdAt, camera, motion, getDocument} = await startSession();
    camera.nextImages = [{exposureTimeS}];
    camera.onExposure = () => {
      motion.holdPose(buildPose(), afterMs);
      motion.emitPose(buildPose(yawDeg));
    };

    await holdAt(buildPose());

    expect(getDocument().frames).toHaveLength(expectedFrameCount);
  },
);

test('a phone that has left the target before the shutter opens is rejected', async () => {
  const {holdAt, camera, motion, getStatus} = await startSession();
  camera.lockMetering = async () => motion.holdPose(buildPose(10), 200);

  await holdAt(buildPose());

  expect(getStatus().rejection).toBe('drifted');
});

test('a blurred frame is rejected with its own message and cue', async () => {
  const {holdAt, camera, getStatus, services} = await startSession();
  camera.nextImages = [SOFT];

  await holdAt(buildPose());

  expect(getStatus().rejection).toBe('blurred');
  expect(services.haptics.cues).toEqual(['blurred']);
});

test('a rejected frame is retaken without leaving the dot', async () => {
  const {holdAt, camera, getDocument, listFiles} = await startSession();
  camera.nextImages = [SOFT, {sharpness: 300}];

  await holdAt(buildPose());
  await holdAt(buildPose());

  expect(getDocument().frames).toMatchObject([{sharpness: 300}]);
  expect(listFiles('temporary')).toEqual([]);
});

test('the message clears by itself', async () => {
  const {holdAt, camera, getStatus} = await startSession();
  camera.nextImages = [SOFT];
  await holdAt(buildPose());

  await holdAt(buildPose(18), 3000);

  expect(getStatus().rejection).toBeNull();
});

test('a frame of sky without texture is accepted', async () => {
  const {holdAt, camera, getDocument} = await startSession();
  camera.nextImages = [{sharpness: null}];

  await holdAt(buildPose());

  expect(getDocument().frames).toHaveLength(1);
});

test('the blur threshold comes from Settings', async () => {
  const {holdAt, camera, store, getDocument} = await startSession();
  store.dispatch(settingsChanged({blurThreshold: 30}));
  camera.nextImages = [SOFT];

  await holdAt(buildPose());

  expect(getDocument().frames).toHaveLength(1);
});

test('after three rejections the sharpest attempt can be kept', async () => {
  const {holdAt, camera, session, getStatus, getDocument, listFiles} =
    await startSession();
  camera.nextImages = [{sharpness: 20}, {sharpness: 80}, {sharpness: 50}];
  for (let count = 0; count < 3; count += 1) {
    await holdAt(buildPose());
  }
  expect(getStatus().problem).toBe('repeatedRejection');

  session.keepBestAttempt();
  await session.waitUntilIdle();

  expect(getDocument().frames).toMatchObject([{sharpness: 80}]);
  expect(listFiles('temporary')).toEqual([]);
});

test('closing the session removes a rejected attempt', async () => {
  const {holdAt, camera, session, listFiles} = await startSession();
  camera.nextImages = [SOFT];
  await holdAt(buildPose());

  await session.close();

  expect(listFiles('temporary')).toEqual([]);
});

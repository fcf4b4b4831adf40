import {AppError} from '../../domain/errors';
import {buildPose, buildSphericalPlan} from './support/builders';
import {startSession} from './support/session';

const FLAT_BRACKET = Array(3).fill({exposureEv: 0});

const startHdrSession = (choices = {}) =>
  startSession(buildSphericalPlan({hdr: true, ...choices}));

test('acceptance check 4: with HDR on, one dot stores 3 frames with exposureIndex 0–2', async () => {
  const {holdAt, getDocument} = await startHdrSession();

  await holdAt(buildPose());

  expect(getDocument().frames).toMatchObject([
    {targetId: 'target-0', exposureIndex: 0, evBias: 0},
    {targetId: 'target-0', exposureIndex: 1, evBias: -2},
    {targetId: 'target-0', exposureIndex: 2, evBias: 2},
  ]);
});

test('each exposure is announced, and taken once its bias applies', async () => {
  const {holdAt, camera, getStatus} = await startHdrSession();
  const exposures = [];
  camera.onExposure = () =>
    exposures.push([getStatus().exposureIndex, camera.evBias]);

  await holdAt(buildPose());

  expect(exposures).toEqual([
    [0, 0],
    [1, -2],
    [2, 2],
  ]);
});

test('raw and HDR store three DNG files', async () => {
  const {holdAt, listFiles} = await startHdrSession({raw: true});

  await holdAt(buildPose());

  expect(listFiles('frames')).toEqual(
    Array(3).fill(expect.stringMatching(/\.dng$/)),
  );
});

test('blur is judged on the middle exposure only', async () => {
  const {holdAt, camera, getDocument} = await startHdrSession();
  camera.nextImages = [{sharpness: 300}, {sharpness: 10}, {sharpness: 10}];

  await holdAt(buildPose());

  expect(getDocument().frames).toHaveLength(3);
});

describe.each([0, 1, 2])('in exposure %i', failingIndex => {
  test.each([
    ['drift', ({motion}) => motion.emitPose(buildPose(1))],
    [
      'a camera error',
      () => Promise.reject(new AppError('cameraFailed', 'no photo')),
    ],
    ['an interruption', ({session}) => session.setCameraRunning(false)],
  ])(
    '%s discards the whole bracket and restores the bias',
    async (_name, disturb) => {
      const capture = await startHdrSession();
      const {holdAt, camera, session, getDocument, listFiles} = capture;
      camera.onExposure = () =>
        camera.photoCount === failingIndex && disturb(capture);

      await holdAt(buildPose());
      await session.close();

      expect(getDocument().frames).toEqual([]);
      expect([...listFiles('frames'), ...listFiles('temporary')]).toEqual([]);
      expect(camera.evBias).toBe(0);
    },
  );
});

test('undo removes all three exposures', async () => {
  const {holdAt, session, getDocument, listFiles} = await startHdrSession();
  await holdAt(buildPose());

  session.undoLastTarget();
  await session.waitUntilIdle();

  expect([...getDocument().frames, ...listFiles('frames')]).toEqual([]);
});

test('a bracket whose exposures do not differ is retaken', async () => {
  const {holdAt, camera, getDocument} = await startHdrSession();
  camera.nextImages = [...FLAT_BRACKET];

  await holdAt(buildPose());
  await holdAt(buildPose());

  expect(camera.photoCount).toBe(6);
  expect(getDocument().frames).toHaveLength(3);
});

test('a second flat bracket is reported, and the capture can go on without HDR', async () => {
  const {holdAt, camera, session, getStatus, getDocument} =
    await startHdrSession();
  camera.nextImages = [...FLAT_BRACKET, ...FLAT_BRACKET];
  await holdAt(buildPose());
  await holdAt(buildPose());
  expect(getStatus().problem).toBe('bracketFailed');

  session.continueWithoutHdr();
  await session.waitUntilIdle();
  await holdAt(buildPose());

  expect(getDocument().frames).toHaveLength(1);
});

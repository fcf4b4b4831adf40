import {AppError} from '../../domain/errors';
import {settingsChanged} from '../../store/settings';
import {buildPose, buildSphericalPlan} from './support/builders';
import {startSession} from './support/session';

const SOFT = {sharpness: 40};

describe('firing', () => {
  test('acceptance check 2: holding on a dot fires a frame and the dot turns captured', async () => {
    const {holdAt, getDocument} = await startSession();

    await holdAt(buildPose(36));

    expect(getDocument().targets[1].state).toBe('captured');
    expect(getDocument().frames).toMatchObject([
      {targetId: 'target-1', pose: {yawDeg: expect.closeTo(36)}},
    ]);
  });

  test('passing over a dot takes no photo', async () => {
    const {holdAt, camera} = await startSession();

    await holdAt(buildPose(36), 250);
    await holdAt(buildPose(50));

    expect(camera.photoCount).toBe(0);
  });

  test('a captured dot does not fire again', async () => {
    const {holdAt, camera} = await startSession();

    await holdAt(buildPose());
    await holdAt(buildPose());

    expect(camera.photoCount).toBe(1);
  });

  test('the grid starts at the heading of the phone', async () => {
    const {holdAt, getDocument} = await startSession(undefined, {
      startPose: buildPose(123, -20),
    });

    await holdAt(buildPose(123));

    expect(getDocument().targets[0].state).toBe('captured');
  });

  test('metering is locked once, before the first photo', async () => {
    const {holdAt, camera} = await startSession();
    const photoCountsAtLock = [];
    camera.lockMetering = async () => photoCountsAtLock.push(camera.photoCount);

    await holdAt(buildPose());
    await holdAt(buildPose(36));

    expect(photoCountsAtLock).toEqual([0]);
  });

  test('the haptic cue comes only after the exposure', async () => {
    const {holdAt, camera, services} = await startSession();
    camera.onExposure = () => services.haptics.cues.push('exposure');

    await holdAt(buildPose());

    expect(services.haptics.cues).toEqual(['exposure', 'accepted']);
  });

  test('nothing fires while paused', async () => {
    const {holdAt, camera, session} = await startSession();
    session.setPaused(true);

    await holdAt(buildPose());

    expect(camera.photoCount).toBe(0);
  });

  test('pose samples reach the overlay without a store update', async () => {
    const {motion, store, readings} = await startSession();
    motion.holdPose(buildPose(10), 200);
    const listener = jest.fn();
    store.subscribe(listener);
    readings.length = 0;

    motion.holdPose(buildPose(18), 1000);

    expect(readings).toHaveLength(100);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a rolled phone gets a hint', async () => {
    const {holdAt, getStatus} = await startSession();

    await holdAt(buildPose(18, 0, 15));

    expect(getStatus().hint).toBe('rolled');
  });

  test('following the suggested targets completes the sphere', async () => {
    const {holdAt, getStatus, getDocument} = await startSession();

    for (let count = 0; count < 32; count += 1) {
      const {yawDeg, pitchDeg} = getDocument().targets.find(
        ({id}) => id === getStatus().nextTargetId,
      );
      await holdAt(buildPose(yawDeg, pitchDeg));
    }

    expect(getStatus().phase).toBe('complete');
  });
});

describe('rejection', () => {
  test('acceptance check 3: moving during a shot rejects the frame and returns the dot to pending', async () => {
    const {
      holdAt,
      camera,
      motion,
      getDocument,
      getStatus,
      services,
      listFiles,
    } = await startSession();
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
});

describe('undo', () => {
  test('returns the last dot to pending and removes its files', async () => {
    const {holdAt, session, getDocument, listFiles} = await startSession();
    await holdAt(buildPose(36));
    await holdAt(buildPose());

    session.undoLastTarget();
    await session.waitUntilIdle();

    expect(getDocument().targets.slice(0, 2)).toMatchObject([
      {state: 'pending'},
      {state: 'captured'},
    ]);
    expect(listFiles('frames')).toEqual([getDocument().frames[0].path]);
  });

  test('the dot fires again only after the phone has left it', async () => {
    const {holdAt, session, camera} = await startSession();
    await holdAt(buildPose());
    session.undoLastTarget();
    await session.waitUntilIdle();

    await holdAt(buildPose());
    expect(camera.photoCount).toBe(1);

    await holdAt(buildPose(5));
    await holdAt(buildPose());
    expect(camera.photoCount).toBe(2);
  });
});

describe('resolution', () => {
  test('24 MP stores the downscaled photo only', async () => {
    const {holdAt, getDocument, listFiles} = await startSession(
      buildSphericalPlan({megapixels: 24}),
    );

    await holdAt(buildPose());

    expect(getDocument().frames).toMatchObject([
      {widthPx: 4243, heightPx: 5657},
    ]);
    expect(listFiles('temporary')).toEqual([]);
  });

  test.each([24, 48])(
    'a 12 MP photo delivered for %i MP is recorded and reported as such',
    async megapixels => {
      const {holdAt, camera, getDocument, getStatus} = await startSession(
        buildSphericalPlan({megapixels}),
      );
      camera.nextImages = [{widthPx: 3024, heightPx: 4032}];

      await holdAt(buildPose());

      expect(getDocument().frames).toMatchObject([
        {widthPx: 3024, heightPx: 4032},
      ]);
      expect(getStatus().reducedMegapixels).toBe(12);
    },
  );
});

describe('failures', () => {
  test('a camera error blocks the capture until it is cleared', async () => {
    const {holdAt, camera, session, getStatus, getDocument} =
      await startSession();
    camera.onExposure = jest
      .fn()
      .mockRejectedValueOnce(new AppError('cameraFailed', 'no photo'));

    await holdAt(buildPose());
    expect(getStatus()).toMatchObject({
      phase: 'blocked',
      problem: 'cameraFailed',
    });

    session.setProblem(null);
    await holdAt(buildPose());
    expect(getDocument().frames).toHaveLength(1);
  });

  test('running out of storage keeps every frame taken', async () => {
    const {holdAt, services, getStatus, getDocument} = await startSession();
    await holdAt(buildPose());
    services.files.freeBytes = 1e6;

    await holdAt(buildPose(36));

    expect(getStatus().problem).toBe('notEnoughStorage');
    expect(await services.files.exists(getDocument().frames[0].path)).toBe(
      true,
    );
  });

  test('a frame whose project file cannot be written does not count and leaves no file', async () => {
    const {holdAt, services, getStatus, getDocument, listFiles} =
      await startSession();
    const {writeText} = services.files;
    services.files.writeText = (path, text) =>
      path.endsWith('project.json')
        ? Promise.reject(new AppError('writeFailed', path))
        : writeText(path, text);

    await holdAt(buildPose());

    expect(getStatus().problem).toBe('saveFailed');
    expect(getDocument().targets[0].state).toBe('pending');
    expect([
      ...listFiles('frames'),
      ...listFiles('thumbnails'),
      ...listFiles('temporary'),
    ]).toEqual([]);
  });
});

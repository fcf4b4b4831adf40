import {AppError} from '../../domain/errors';
import {buildPose, buildSphericalPlan} from './support/builders';
import {startSession} from './support/session';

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

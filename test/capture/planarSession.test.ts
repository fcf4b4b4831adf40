import {getViewExtent} from '../../domain/capture/optics';
import {getFacingPose} from '../../domain/capture/planarGrid';
import {getSurfaceOffset} from '../../domain/capture/targets';
import {convertToRadians} from '../../domain/geometry';
import {buildPlanarPlan, buildPose, MAIN_LENS} from './support/builders';
import {lineUpAt, startSession} from './support/session';

/** In frame widths, at 30 % overlap with a 3:4 frame. */
const STEP_X = 0.7;
const STEP_Y = 0.933;

const startPlanarSession = async (setup = {}) => {
  const plan = buildPlanarPlan(setup);
  const facingPose = {
    ...getFacingPose(plan.settings.planarSurface),
    yawDeg: 70,
  };
  const capture = await startSession(plan, {startPose: facingPose});
  await lineUpAt(capture, facingPose);
  const {camera, motion, holdAt} = capture;

  /** Holds the phone at `pose` with the tracker reporting `sample`. */
  const holdOver = (sample, pose = facingPose) => {
    motion.emitPose(pose);
    camera.emitTranslation({
      timestampMs: motion.timeMs,
      isTracking: true,
      offsetX: 0,
      offsetY: 0,
      scale: 1,
      ...sample,
    });
    return holdAt(pose);
  };
  return {...capture, holdOver};
};

test.each([
  ['right', false, {offsetX: STEP_X}],
  ['left', false, {offsetX: -STEP_X}],
  ['up', false, {offsetY: -STEP_Y}],
  ['down', false, {offsetY: STEP_Y}],
  ['forward', false, {offsetY: -STEP_Y}],
  ['back', false, {offsetY: STEP_Y}],
  ['forward', true, {offsetY: STEP_Y}],
  ['back', true, {offsetY: -STEP_Y}],
])(
  'planar direction %s (overhead: %s) fires its second target one step along',
  async (direction, isOverhead, step) => {
    const {holdOver, getDocument} = await startPlanarSession({
      direction,
      isOverhead,
    });

    await holdOver({});
    await holdOver(step);

    expect(getDocument().frames).toMatchObject([
      {targetId: 'target-0'},
      {targetId: 'target-1', pose: null},
    ]);
  },
);

test('the row covers the chosen length at the chosen distance', () => {
  const {positions} = buildPlanarPlan({distanceM: 2, lengthM: 6});

  expect(positions.map(({offsetX}) => offsetX)).toEqual(
    [0, 1.4, 2.8, 4.2].map(offsetM => expect.closeTo(offsetM, 1)),
  );
});

test("a target's offset in metres converts back to frame widths", () => {
  const {positions, settings} = buildPlanarPlan({distanceM: 2.5, lengthM: 6});

  expect(getSurfaceOffset(positions[1], settings).x).toBeCloseTo(STEP_X);
});

test('turning the phone does not count as moving it', async () => {
  const {holdOver, readings} = await startPlanarSession();
  const angleRad = convertToRadians(6);

  await holdOver(
    {
      offsetX: Math.tan(angleRad) / getViewExtent(MAIN_LENS.hfovDeg),
      scale: Math.cos(angleRad),
    },
    buildPose(76),
  );

  expect(readings.at(-1).position).toEqual({
    x: expect.closeTo(0),
    y: expect.closeTo(0),
    z: expect.closeTo(0),
  });
});

test.each([
  ['trackingLost', {isTracking: false}, undefined],
  ['tooNear', {scale: 1.3}, undefined],
  ['tooFar', {scale: 0.8}, undefined],
  ['tilted', {}, buildPose(82)],
])('the hint %s holds back the shot', async (expectedHint, sample, pose) => {
  const {holdOver, camera, getStatus} = await startPlanarSession();

  await holdOver(sample, pose);

  expect(getStatus().hint).toBe(expectedHint);
  expect(camera.photoCount).toBe(0);
});

test('the capture goes on once tracking has recovered', async () => {
  const {holdOver, camera} = await startPlanarSession();
  await holdOver({isTracking: false});

  await holdOver({});

  expect(camera.photoCount).toBe(1);
});

test('lining up again continues from the frame nearest to the next target', async () => {
  const capture = await startPlanarSession();
  await capture.holdOver({});
  await capture.holdOver({offsetX: STEP_X});
  capture.session.restartLineUp();

  await lineUpAt(capture, buildPose(70));
  await capture.holdOver({offsetX: STEP_X});

  expect(capture.getDocument().frames.at(-1).targetId).toBe('target-2');
});

test('a further row lies one step below and starts at the near end', async () => {
  const {holdOver, session, getDocument, getStatus} = await startPlanarSession({
    lengthM: 1,
  });
  await holdOver({});
  await holdOver({offsetX: STEP_X});

  session.addPlanarRow();
  await session.waitUntilIdle();
  expect(getStatus().nextTargetId).toBe('target-3');

  await holdOver({offsetX: STEP_X, offsetY: STEP_Y});
  expect(getDocument().targets[3].state).toBe('captured');
});

test('before a floor capture begins, an upright phone is told to tilt', async () => {
  const {holdAt, getStatus} = await startSession(
    buildPlanarPlan({direction: 'forward'}),
  );

  await holdAt(buildPose());

  expect(getStatus()).toMatchObject({phase: 'liningUp', hint: 'tilted'});
});

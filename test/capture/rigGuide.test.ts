import {computeGridStep} from '../../domain/capture/optics';
import {
  chooseRigLens,
  getRigFieldOfView,
  rigSchema,
} from '../../domain/capture/rig';
import {listCapturedTargets} from '../../domain/capture/targets';
import {
  buildPose,
  buildRigPlan,
  FULL_FRAME_50_MM,
  LENSES,
} from './support/builders';
import {lineUpAt, startSession} from './support/session';

const startRigSession = async () => {
  const capture = await startSession(buildRigPlan());
  await lineUpAt(capture, buildPose());
  return capture;
};

const listMarkedIndices = ({getDocument}) =>
  listCapturedTargets(getDocument().targets).map(({index}) => index);

test('acceptance check 5: 50 mm on a 36 × 24 mm sensor steps about 27.6° at 30 % overlap', () => {
  const {settings, positions} = buildRigPlan();

  expect(Math.abs(computeGridStep(settings).yawStepDeg - 27.6)).toBeLessThan(
    0.2,
  );
  expect(Math.abs(positions[1].yawDeg - 27.6)).toBeLessThan(0.2);
});

test('portrait orientation swaps the angles of view', () => {
  expect(
    getRigFieldOfView({...FULL_FRAME_50_MM, orientation: 'portrait'}),
  ).toEqual({
    hfovDeg: expect.closeTo(27, 1),
    vfovDeg: expect.closeTo(39.6, 1),
  });
});

test.each([
  [100, 'ultra-wide'],
  [40, 'main'],
  [5, 'telephoto'],
])(
  'a rig that sees %i° is previewed through the %s lens',
  (hfovDeg, expectedId) => {
    expect(chooseRigLens(LENSES, {hfovDeg}).id).toBe(expectedId);
  },
);

test.each(['35,9', '35.9', ' 35,9 '])(
  'the sensor width "%s" is 35.9 mm',
  sensorWmm => {
    expect(
      rigSchema.validateSync({...FULL_FRAME_50_MM, sensorWmm}).sensorWmm,
    ).toBe(35.9);
  },
);

test.each([
  [{focalMm: ''}, 'notANumber'],
  [{focalMm: '5 0'}, 'notANumber'],
  [{focalMm: '1e2'}, 'notANumber'],
  [{focalMm: '-50'}, 'notANumber'],
  [{focalMm: '5000'}, 'outOfRange'],
  [{sensorHmm: '0'}, 'outOfRange'],
  [{overlapPct: '51'}, 'outOfRange'],
  [{focalMm: '5'}, 'tooWide'],
])('%j is refused as %s', (values, expectedError) => {
  expect(() =>
    rigSchema.validateSync({...FULL_FRAME_50_MM, ...values}),
  ).toThrow(expectedError);
});

test('a hold of 1 s marks the dot and takes no photo', async () => {
  const capture = await startRigSession();

  await capture.holdAt(buildPose(), 1050);

  expect(listMarkedIndices(capture)).toEqual([0]);
  expect(capture.camera.photoCount).toBe(0);
});

test('a shorter hold marks nothing', async () => {
  const capture = await startRigSession();

  await capture.holdAt(buildPose(), 950);

  expect(listMarkedIndices(capture)).toEqual([]);
});

test('the order of marking is stored for the import', async () => {
  const capture = await startRigSession();

  [2, 0, 1].forEach(index => capture.session.markTarget(`target-${index}`));
  await capture.session.waitUntilIdle();

  expect(listMarkedIndices(capture)).toEqual([2, 0, 1]);
});

test('a phone that is mounted sideways gets no roll hint', async () => {
  const {holdAt, getStatus} = await startRigSession();

  await holdAt(buildPose(10, 0, 90));

  expect(getStatus().hint).toBe('aim');
});

import {
  advanceLock,
  findAlignedTargetId,
  getLockRules,
  SEARCHING,
} from '../../domain/capture/lockOn';
import {ORIGIN} from '../../domain/capture/viewpoint';
import {ViewpointHistory} from '../../domain/capture/viewpointHistory';
import {convertPoseToQuaternion, getForwardVector} from '../../domain/rotation';
import {buildPose, MAIN_LENS, TELEPHOTO_LENS} from './support/builders';

const RULES = getLockRules('spherical', {...MAIN_LENS, overlapPct: 30}, 2);

const buildViewpoint = (...angles) => ({
  orientation: convertPoseToQuaternion(buildPose(...angles)),
  position: ORIGIN,
});
const buildAimPoint = (targetId, ...angles) => ({
  targetId,
  point: getForwardVector(buildViewpoint(...angles).orientation),
});

const runLock = (...inputs) =>
  inputs.reduce(
    (state, input) =>
      advanceLock(
        state,
        {alignedTargetId: 'a', speedDegPerS: 0, ...input},
        RULES,
      ),
    SEARCHING,
  );

describe('lock-on', () => {
  test.each([
    [1.49, 'a'],
    [1.51, null],
  ])('an aim %f° off the target aligns with %s', (yawDeg, expectedId) => {
    expect(
      findAlignedTargetId(
        buildViewpoint(yawDeg),
        [buildAimPoint('a', 0)],
        RULES.maxAimErrorDeg,
      ),
    ).toBe(expectedId);
  });

  test('aligns at a pole whatever the yaw and roll', () => {
    expect(
      findAlignedTargetId(
        buildViewpoint(137, 89.2, 60),
        [buildAimPoint('zenith', 0, 90)],
        1.5,
      ),
    ).toBe('zenith');
  });

  test('fills in proportion to the time held', () => {
    expect(runLock({timestampMs: 0}, {timestampMs: 150})).toMatchObject({
      phase: 'holding',
      fraction: 0.5,
    });
  });

  test('locks after 300 ms', () => {
    expect(runLock({timestampMs: 0}, {timestampMs: 300})).toEqual({
      phase: 'locked',
      targetId: 'a',
    });
  });

  test.each([
    ['a speed of 2°/s', {speedDegPerS: 2}],
    ['leaving the target', {alignedTargetId: null}],
    ['another target', {alignedTargetId: 'b'}],
  ])('%s restarts the hold', (_name, disturbance) => {
    expect(
      runLock(
        {timestampMs: 0},
        {timestampMs: 200, ...disturbance},
        {timestampMs: 300},
      ).fraction,
    ).toBe(0);
  });

  test('the tolerance shrinks where two misses of 1.5° would leave a gap', () => {
    const rules = getLockRules(
      'spherical',
      {...TELEPHOTO_LENS, overlapPct: 15},
      2,
    );

    expect(rules.maxAimErrorDeg).toBeCloseTo(0.855);
  });
});

describe('viewpoint history', () => {
  const buildHistory = yawsDeg => {
    const history = new ViewpointHistory(0, buildViewpoint(yawsDeg[0]));
    yawsDeg
      .slice(1)
      .forEach((yawDeg, index) =>
        history.append(10 * (index + 1), buildViewpoint(yawDeg)),
      );
    return history;
  };

  test('measures a steady turn in degrees a second', () => {
    const history = buildHistory(
      Array.from({length: 20}, (_, index) => 0.03 * index),
    );

    expect(history.measureSpeedDegPerS()).toBeCloseTo(3);
  });

  test('drift includes a movement that returns before the exposure ends', () => {
    expect(buildHistory([0, 0.8, 0]).measureDriftDeg(0, 20)).toBeCloseTo(0.8);
  });

  test('drift ignores movement before and after the exposure', () => {
    expect(buildHistory([5, 0, 0, 5]).measureDriftDeg(10, 20)).toBeCloseTo(0);
  });

  test('drift is interpolated for an exposure between two samples', () => {
    expect(buildHistory([0, 1]).measureDriftDeg(2, 6)).toBeCloseTo(0.4);
  });

  test('a sensor that flips the sign of its quaternion shows no drift', () => {
    expect(buildHistory([180, -180]).measureDriftDeg(2, 6)).toBeCloseTo(0);
  });

  test('a long capture still has the poses of its last half minute', () => {
    const history = buildHistory(
      Array.from({length: 7000}, (_, index) => index / 100),
    );

    expect(history.measureDriftDeg(41_000, 42_000)).toBeCloseTo(1);
  });
});

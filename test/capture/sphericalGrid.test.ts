import fc from 'fast-check';
import {
  computeFovDeg,
  computeGridStep,
  getViewExtent,
} from '../../domain/capture/optics';
import {MAX_TARGET_COUNT, planRigCapture} from '../../domain/capture/plan';
import {
  buildSphericalGrid,
  countTargets,
  planGridRows,
} from '../../domain/capture/sphericalGrid';
import {
  createTargets,
  findNextTarget,
  getTargetPose,
} from '../../domain/capture/targets';
import {
  convertPoseToQuaternion,
  getForwardVector,
  invertQuaternion,
  measureVectorAngleDeg,
  rotateVector,
} from '../../domain/rotation';
import {
  buildPose,
  buildSphericalPlan,
  FULL_FRAME_50_MM,
  LENSES,
  MAIN_LENS,
  SPHERE,
  TELEPHOTO_LENS,
} from './support/builders';

const getDirection = pose => getForwardVector(convertPoseToQuaternion(pose));

const isInFrame = (direction, framePose, {hfovDeg, vfovDeg}) => {
  const {x, y, z} = rotateVector(
    invertQuaternion(convertPoseToQuaternion(framePose)),
    direction,
  );
  return (
    2 * Math.abs(x) <= z * getViewExtent(hfovDeg) &&
    2 * Math.abs(y) <= z * getViewExtent(vfovDeg)
  );
};

const arbitraryNumber = (min, max) =>
  fc.integer({min: min * 100, max: max * 100}).map(value => value / 100);

/** From 11 to 135 mm on a 4:3, 3:2 or 16:9 sensor, held either way. */
const arbitraryOptics = fc
  .record({
    focalMm: arbitraryNumber(11, 135),
    sidesMm: fc.constantFrom(
      [26, 34.6],
      [34.6, 26],
      [24, 36],
      [36, 24],
      [20, 36],
      [36, 20],
    ),
    overlapPct: fc.integer({min: 15, max: 50}),
  })
  .map(({focalMm, sidesMm, overlapPct}) => ({
    hfovDeg: computeFovDeg(sidesMm[0], focalMm),
    vfovDeg: computeFovDeg(sidesMm[1], focalMm),
    overlapPct,
  }));

const arbitraryPoses = fc.array(
  fc
    .tuple(arbitraryNumber(0, 360), arbitraryNumber(-90, 90))
    .map(angles => buildPose(...angles)),
  {minLength: 150, maxLength: 150},
);

/** Returns the targets in the order of a user who always takes the suggested one. */
const followSuggestions = ({positions, settings}) => {
  const targets = createTargets('project', positions);
  return targets.map((_, sequenceNumber) =>
    Object.assign(findNextTarget(targets, settings), {
      state: 'captured',
      sequenceNumber,
    }),
  );
};

test('the grid covers the sphere with no gap for any lens and overlap, whatever the roll at the poles', () => {
  fc.assert(
    fc.property(
      arbitraryOptics,
      arbitraryPoses,
      arbitraryNumber(0, 180),
      (optics, poses, poleRollDeg) => {
        const frames = buildSphericalGrid(planGridRows(optics, SPHERE)).map(
          ({yawDeg, pitchDeg}) =>
            buildPose(
              yawDeg,
              pitchDeg,
              Math.abs(pitchDeg) === 90 ? poleRollDeg : 0,
            ),
        );
        const uncovered = poses.filter(pose => {
          const direction = getDirection(pose);
          return !frames.some(
            frame =>
              Math.abs(frame.pitchDeg - pose.pitchDeg) < optics.vfovDeg &&
              isInFrame(direction, frame, optics),
          );
        });
        expect(uncovered).toEqual([]);
      },
    ),
  );
});

test('targets on the horizon are never farther apart than the overlap allows', () => {
  fc.assert(
    fc.property(arbitraryOptics, optics => {
      const [horizon] = planGridRows(optics, SPHERE);
      expect(horizon.yawStepDeg).toBeLessThanOrEqual(
        computeGridStep(optics).yawStepDeg,
      );
    }),
  );
});

test('a 26 mm lens at 30 % overlap has 32 targets', () => {
  expect(
    countTargets(planGridRows({...MAIN_LENS, overlapPct: 30}, SPHERE)),
  ).toBe(32);
});

test('a band is one closed ring on the horizon', () => {
  const {positions} = buildSphericalPlan({coverage: {kind: 'band'}});

  expect(positions.map(({yawDeg, pitchDeg}) => [yawDeg, pitchDeg])).toEqual(
    [0, 36, 72, 108, 144, 180, 216, 252, 288, 324].map(yawDeg => [yawDeg, 0]),
  );
});

test('an arc spans at least the chosen angle', () => {
  fc.assert(
    fc.property(
      arbitraryOptics,
      fc.integer({min: 30, max: 300}),
      (optics, arcSpanDeg) => {
        const positions = buildSphericalGrid(
          planGridRows(optics, {kind: 'arc', arcSpanDeg, rowCount: 1}),
        );
        expect(positions.at(-1).yawDeg + optics.hfovDeg).toBeGreaterThanOrEqual(
          arcSpanDeg,
        );
      },
    ),
  );
});

test('the rows of a band never pass a pole', () => {
  fc.assert(
    fc.property(
      arbitraryOptics,
      fc.integer({min: 1, max: 9}),
      (optics, rowCount) => {
        const rows = planGridRows(optics, {...SPHERE, kind: 'band', rowCount});
        expect(
          Math.max(...rows.map(({pitchDeg}) => Math.abs(pitchDeg))),
        ).toBeLessThan(90);
      },
    ),
  );
});

test('a grid past the target limit is counted but not built', () => {
  const plan = planRigCapture(
    LENSES,
    {...FULL_FRAME_50_MM, focalMm: 1200},
    SPHERE,
  );

  expect(plan.targetCount).toBeGreaterThan(MAX_TARGET_COUNT);
  expect(plan.positions).toEqual([]);
});

test('the suggested order of a telephoto sphere travels little more than one step a target', () => {
  const plan = buildSphericalPlan({lens: TELEPHOTO_LENS});
  const directions = followSuggestions(plan).map(target =>
    getDirection(getTargetPose(target)),
  );

  const travelDeg = directions
    .slice(1)
    .reduce(
      (sum, direction, index) =>
        sum + measureVectorAngleDeg(directions[index], direction),
      0,
    );

  expect(travelDeg / plan.targetCount).toBeLessThan(
    1.1 * computeGridStep(plan.settings).yawStepDeg,
  );
});

test('the next row of an arc starts where the last one ended', () => {
  const order = followSuggestions(
    buildSphericalPlan({coverage: {kind: 'arc', rowCount: 2}}),
  );

  expect(order.map(({index}) => index)).toEqual([0, 1, 2, 5, 4, 3]);
});

test('the suggestion follows a user who turns left', () => {
  const {positions, settings} = buildSphericalPlan();
  const targets = createTargets('project', positions);
  Object.assign(targets[0], {state: 'captured', sequenceNumber: 0});
  Object.assign(targets[9], {state: 'captured', sequenceNumber: 1});

  expect(findNextTarget(targets, settings).index).toBe(8);
});

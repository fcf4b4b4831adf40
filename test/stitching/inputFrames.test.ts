import {createTargets} from '../../domain/capture/targets';
import {createProjectDocument} from '../../domain/projectDocument';
import {listInputFrames} from '../../services/stitching/inputFrames';

const buildFrames = (count, overrides = {}) =>
  Array.from({length: count}, (_, index) => ({
    id: `frame-${index}`,
    path: `${index}.jpg`,
    targetId: null,
    pose: null,
    isExcluded: false,
    ...overrides,
  }));

/** The targets at 20° and 0° were marked, in that order; the one at 40° was not. */
const buildRigProject = frames => {
  const targets = createTargets(
    'rig',
    [0, 20, 40].map(yawDeg => ({yawDeg, pitchDeg: 0})),
  );
  Object.assign(targets[1], {state: 'captured', sequenceNumber: 0});
  Object.assign(targets[0], {state: 'captured', sequenceNumber: 1});
  return createProjectDocument({id: 'rig', mode: 'rig'}, {targets, frames});
};

const listYaws = document =>
  listInputFrames(document).frames.map(({pose}) => pose?.yawDeg);

test('Rig Guide photos take the poses of the targets in the order of marking', () => {
  expect(listYaws(buildRigProject(buildFrames(2)))).toEqual([20, 0]);
});

test('three Rig Guide photos a target share its pose', () => {
  expect(listYaws(buildRigProject(buildFrames(6)))).toEqual([
    20, 20, 20, 0, 0, 0,
  ]);
});

test('any other number of Rig Guide photos gets no poses', () => {
  expect(listYaws(buildRigProject(buildFrames(3)))).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('excluding a Rig Guide photo does not shift the poses of the others', () => {
  const frames = buildFrames(2);
  frames[0].isExcluded = true;

  expect(listYaws(buildRigProject(frames))).toEqual([0]);
});

test('Rig Guide poses are tentative', () => {
  expect(
    listInputFrames(buildRigProject(buildFrames(2))).arePosesTentative,
  ).toBe(true);
});

test('a planar frame carries the offset of its target in frame widths', () => {
  const targets = createTargets('wall', [{offsetX: 2, offsetY: -1}]);
  const document = createProjectDocument(
    {id: 'wall', mode: 'planar'},
    {
      captureSettings: {surfaceDistanceM: 2, hfovDeg: 90},
      targets,
      frames: buildFrames(1, {targetId: targets[0].id}),
    },
  );

  expect(listInputFrames(document).frames[0].surfaceOffset).toEqual({
    x: expect.closeTo(0.5),
    y: expect.closeTo(-0.25),
  });
});

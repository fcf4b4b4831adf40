import {Skia} from '@shopify/react-native-skia';
import {createTargets} from '../../domain/capture/targets';
import {ORIGIN} from '../../domain/capture/viewpoint';
import {transformPoint} from '../../domain/matrix';
import {convertPoseToQuaternion} from '../../domain/rotation';
import {layOutCoverageMap} from '../../views/capture/coverageMapLayout';
import {drawDots} from '../../views/capture/overlay/drawing';
import {FrameTextures} from '../../views/capture/overlay/frameTextures';
import {computeLayout} from '../../views/capture/overlay/layout';
import {PAINTS} from '../../views/capture/overlay/paints';
import {
  buildDots,
  findEdgeArrow,
  getFootprintMatrix,
  getSceneCamera,
  listVisible,
} from '../../views/capture/overlay/scene';
import {
  buildPlanarPlan,
  buildPose,
  buildSphericalPlan,
  MAIN_LENS,
  TELEPHOTO_LENS,
} from './support/builders';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const VIEWPORT = {width: 390, height: 844};
const LAYOUT = computeLayout(VIEWPORT, NO_INSETS, MAIN_LENS);

const buildPlanDots = ({positions, settings}) =>
  buildDots(createTargets('project', positions), settings);
const buildCamera = (pose, position = ORIGIN, layout = LAYOUT) =>
  getSceneCamera(
    {orientation: convertPoseToQuaternion(pose), position},
    layout,
  );
const closeToPoint = (x, y) => ({x: expect.closeTo(x), y: expect.closeTo(y)});

const DOTS = buildPlanDots(buildSphericalPlan());

test('a frame painted at the current pose coincides with the live window', () => {
  const {left, top} = LAYOUT.window;
  const {yawDeg, pitchDeg} = buildSphericalPlan().positions[11];

  const corner = transformPoint(
    getFootprintMatrix(DOTS[11], buildCamera(buildPose(yawDeg, pitchDeg))),
    {x: -0.5, y: -0.5},
  );

  expect(corner).toEqual(closeToPoint(left, top));
});

test('a dot moves against the turn of the phone', () => {
  const [{point}] = listVisible([DOTS[0]], buildCamera(buildPose(10)), 0);

  expect(point).toEqual(
    closeToPoint(195 - LAYOUT.focalLength * Math.tan(Math.PI / 18), 422),
  );
});

test('a pending dot inside the ring is bright, although another one is suggested', () => {
  const canvas = {drawCircle: jest.fn()};

  drawDots(
    canvas,
    {dots: DOTS, brightDot: DOTS[5], dotScale: 1},
    buildCamera(buildPose()),
  );

  const [x, y] = canvas.drawCircle.mock.calls.find(
    call => call[3] === PAINTS.brightDot,
  );
  expect({x, y}).toEqual(closeToPoint(195, 422));
});

test('a planar dot stays on the surface while the phone slides', () => {
  const [dot] = buildPlanDots(buildPlanarPlan());

  const [{point}] = listVisible(
    [dot],
    buildCamera(buildPose(), {x: 0, y: 0.2, z: 0}),
    0,
  );

  expect(point).toEqual(closeToPoint(195, 422 - 0.2 * LAYOUT.focalLength));
});

test('a target on screen has no arrow', () => {
  expect(findEdgeArrow(DOTS[0].center, buildCamera(buildPose(20)))).toBeNull();
});

test.each([
  ['to the left', buildPose(60), 180],
  ['behind, to the right', buildPose(-150), 0],
  ['below', buildPose(0, 80), 90],
])('the arrow points to a target %s', (_name, pose, expectedAngleDeg) => {
  const {angleRad} = findEdgeArrow(DOTS[0].center, buildCamera(pose));

  expect(Math.cos(angleRad - (expectedAngleDeg * Math.PI) / 180)).toBeCloseTo(
    1,
  );
});

test('only a few dots of a telephoto sphere are drawn at a time', () => {
  const dots = buildPlanDots(buildSphericalPlan({lens: TELEPHOTO_LENS}));
  const camera = buildCamera(
    buildPose(),
    ORIGIN,
    computeLayout(VIEWPORT, NO_INSETS, TELEPHOTO_LENS),
  );

  expect(dots.length).toBeGreaterThan(500);
  expect(listVisible(dots, camera, 20).length).toBeLessThan(20);
});

test('on a small phone the window leaves room for the header and the controls', () => {
  const {window} = computeLayout(
    {width: 320, height: 568},
    {...NO_INSETS, top: 20},
    MAIN_LENS,
  );

  expect(window.top).toBeGreaterThanOrEqual(84);
  expect(window.top + window.height).toBeLessThanOrEqual(568 - 156);
});

test.each([
  ['a sphere', buildSphericalPlan()],
  ['a telephoto sphere', buildSphericalPlan({lens: TELEPHOTO_LENS})],
  ['a vertical mosaic', buildPlanarPlan({direction: 'up', lengthM: 20})],
])('the coverage map of %s stays inside its card', (_name, {positions}) => {
  const {points} = layOutCoverageMap(createTargets('project', positions), {
    width: 120,
    height: 56,
  });

  expect(
    points.filter(({x, y}) => !(x >= 0 && x <= 120 && y >= 0 && y <= 56)),
  ).toEqual([]);
});

test('the textures of 1,000 frames together take about 32 MB', async () => {
  const thumbnail = Skia.Surface.Make(384, 512)
    .makeImageSnapshot()
    .encodeToBase64();
  const files = {
    exists: async () => true,
    getUri: () => `data:image/png;base64,${thumbnail}`,
  };

  const textures = await new FrameTextures(files).loadTextures(['frame'], 1000);

  const texture = textures.get('frame');
  expect(1000 * 4 * texture.width() * texture.height()).toBeLessThan(33e6);
});

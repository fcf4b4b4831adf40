import {switchToAndroid} from './support/mockLibraries';
import {findResolution} from '../../domain/capture/resolution';
import {createCameraEngine} from '../../platform/camera/cameraEngine';
import {buildDevice, camera} from './support/cameraMock';

const ULTRA_WIDE = buildDevice({id: 'ultra', optics: {longSideFovDeg: 109}});
const TELEPHOTO = buildDevice({id: 'tele', optics: {longSideFovDeg: 16}});

const listLenses = (...devices) => {
  camera.devices = devices;
  return createCameraEngine().listLenses();
};

test('lenses are listed widest first, with their magnification', async () => {
  const lenses = await listLenses(TELEPHOTO, buildDevice(), ULTRA_WIDE);

  expect(lenses.map(({kind, zoomFactor}) => [kind, zoomFactor])).toEqual([
    ['ultraWide', 0.5],
    ['wide', 1],
    ['telephoto', 5],
  ]);
});

test('front, depth and virtual cameras are left out on iOS', async () => {
  const lenses = await listLenses(
    {...TELEPHOTO, position: 'front'},
    {...ULTRA_WIDE, isVirtualDevice: true},
    buildDevice({id: 'lidar', type: 'lidar-depth'}),
    buildDevice(),
  );

  expect(lenses.map(({id}) => id)).toEqual(['wide']);
});

test('a phone without a camera has no lenses', async () => {
  expect(await listLenses()).toEqual([]);
});

test('the field of view is that of a portrait frame', async () => {
  const [lens] = await listLenses(buildDevice({optics: {longSideFovDeg: 90}}));

  expect([lens.hfovDeg, lens.vfovDeg]).toEqual([
    expect.closeTo(73.74),
    expect.closeTo(90),
  ]);
});

test('sizes are portrait, without those that crop the sensor', async () => {
  const sizes = [
    {width: 4032, height: 2268},
    {width: 4032, height: 3024},
    {width: 8064, height: 6048},
  ];

  const [lens] = await listLenses(buildDevice({sizes}));

  expect(lens.processedSizes).toEqual([
    {widthPx: 6048, heightPx: 8064},
    {widthPx: 3024, heightPx: 4032},
  ]);
});

test('on iOS, 24 MP is downscaled from 48 MP although the camera lists it', async () => {
  const sizes = [
    {width: 5712, height: 4284},
    {width: 8064, height: 6048},
  ];

  const [lens] = await listLenses(buildDevice({sizes}));

  expect(findResolution(lens, false, 24).photoSize).toEqual({
    widthPx: 6048,
    heightPx: 8064,
  });
});

test("Android's exposure bias steps are converted to EV", async () => {
  const [lens] = await listLenses(
    buildDevice({optics: {exposureStepEv: 0.25}}),
  );

  expect(lens.exposureBias).toEqual({minEv: -2, maxEv: 2, stepEv: 0.25});
});

test('an Android logical camera adds the lenses that have no device, without raw', async () => {
  switchToAndroid();
  const optics = {
    embeddedLensZoomFactors: [0.51, 1, 5],
    rawSizes: [{width: 4080, height: 3072}],
  };

  const lenses = await listLenses(
    buildDevice({id: '0', isVirtualDevice: true, optics}),
    ULTRA_WIDE,
  );

  expect(lenses.map(({id, rawSizes}) => [id, rawSizes.length])).toEqual([
    ['ultra', 0],
    ['0', 1],
    ['0@5', 0],
  ]);
});

import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {
  captureTargets,
  changeCaptureSetup,
  startFirstCapture,
} from '../../dev/driver/captureSteps';
import {launchPhone} from './support/launchPhone';

/** Three targets with the main lens. */
const NARROW_ARC = {coverage: {kind: 'arc', arcSpanDeg: 120}};

const openSetup = async (settings = {}, setup = NARROW_ARC) => {
  const phone = await launchPhone({
    controls: {deliveredScale: 0.25, isScreenReaderOn: true},
    settings,
  });
  await phone.tap('Capture');
  await changeCaptureSetup(phone, setup);
  return phone;
};

const stitchProject = async phone => {
  await phone.tap('Stitch');
  await phone.page.getByLabel('Export', {exact: true}).waitFor();
  return phone.page.evaluate(
    'Object.values(window.cyclora.app.store.getState().projectDocuments)[0]',
  );
};

test('spherical capture, killed and resumed → stitch → viewer', async () => {
  const phone = await openSetup();
  await startFirstCapture(phone);
  await captureTargets(phone, 2);
  await phone.page.evaluate('window.cyclora.app.persistor.flush()');

  await phone.relaunch();
  await phone.tap(/^Panorama 1/);
  await phone.tap('Continue capture');
  await phone.tap('Lined up');
  await captureTargets(phone, 3);
  await phone.tap('Finish');
  const {panoramas} = await stitchProject(phone);
  await phone.tap('Open in viewer');

  await phone.waitForText(/12\d° × \d+°/);
  expect(panoramas[0].framePaths).toHaveLength(3);
});

test('HDR capture → stitch → a 16-bit TIFF that exiftool reads', async () => {
  const phone = await openSetup({
    hdr: true,
    saveLocation: true,
    defaultPresetId: 'tiff16',
  });
  await startFirstCapture(phone);
  await captureTargets(phone, 3);
  await phone.tap('Finish');
  const {frames} = await stitchProject(phone);

  await phone.tap('Export');
  await phone.tap('Save to library');
  await phone.waitForText('Saved to your photo library');

  const exportPath = path.join(phone.dataDirectory, 'library', 'Export 1.tif');
  const [tags] = JSON.parse(
    execFileSync('exiftool', ['-json', '-n', exportPath], {encoding: 'utf8'}),
  );
  expect(frames).toHaveLength(9);
  expect(tags).toMatchObject({
    BitsPerSample: expect.stringMatching(/^16 16 16/),
    FullPanoWidthPixels: expect.any(Number),
    GPSLatitude: expect.any(Number),
  });
});

test('planar capture with a further row → a planar mosaic', async () => {
  const phone = await openSetup(
    {captureMode: 'planar'},
    {planar: {lengthM: 1.5}},
  );
  await startFirstCapture(phone);
  await phone.tap('Start here');
  await captureTargets(phone, 2);
  await phone.tap('Add a row');
  await captureTargets(phone, 4);
  await phone.tap('Finish');

  const {panoramas, alignment} = await stitchProject(phone);

  expect(alignment.groups).toMatchObject([{motionModel: 'translation'}]);
  expect(panoramas).toMatchObject([
    {projection: 'planar', framePaths: {length: 4}},
  ]);
});

test('Rig Guide → import → a panorama that spans the marked dots', async () => {
  const phone = await openSetup({captureMode: 'rig'});
  await phone.page.getByLabel('Focal length').fill('50');
  await startFirstCapture(phone);
  await phone.tap('Start here');
  await captureTargets(phone, 4);
  await phone.tap('Finish');

  await phone.tap('Import photos');
  await phone.pickAlbum('cameraCard');
  const {panoramas} = await stitchProject(phone);

  expect(panoramas).toMatchObject([{framePaths: {length: 4}}]);
  expect(panoramas[0].render.geometry.hfovDeg).toBeCloseTo(3 * 27.7 + 39.6, -1);
});

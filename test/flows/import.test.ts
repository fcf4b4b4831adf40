import fs from 'node:fs';
import path from 'node:path';
import {
  dragFinger,
  getControlPoint,
  liftFinger,
} from '../../dev/driver/gestures';
import {launchPhone} from './support/launchPhone';

test('import → groups → stitch → edit → export → view', async () => {
  const phone = await launchPhone({controls: {isScreenReaderOn: true}});

  await phone.tap('Import photos');
  await phone.pickAlbum('twoScenes');
  await phone.waitForText('2 panoramas found');
  await phone.tap('Stitch 2 panoramas');
  await phone.waitForText('Stitch again');

  await phone.tap('Edit and export');
  await phone.tap('Auto-crop');
  await phone.tap('Save');
  await phone.waitForText('Changes saved');
  await phone.tap('Export');
  await phone.tap('Save to library');
  await phone.waitForText('Saved to your photo library');

  await phone.tap('Open in viewer');
  await phone.waitForText(/360° × \d+°/);
  expect(fs.readdirSync(path.join(phone.dataDirectory, 'library'))).toEqual([
    'Export 1.jpg',
  ]);
});

test('a stitch that is killed while rendering finishes after the relaunch', async () => {
  const phone = await launchPhone();
  await phone.setControls({
    engineHold: {type: 'renderPanorama', fraction: 0.3},
  });
  await phone.tap('Import photos');
  await phone.pickAlbum('mosaic');
  await phone.tap('Stitch');
  await phone.page.getByRole('progressbar', {name: 'Blending'}).waitFor();

  await phone.relaunch();

  await phone.waitForText(/6 frames · [\d.]+\sMP/);
  expect(fs.readdirSync(path.join(phone.dataDirectory, 'temporary'))).toEqual(
    [],
  );
});

test('a project is swiped away and deleted with its files', async () => {
  const phone = await launchPhone();
  await phone.tap('Import photos');
  await phone.pickAlbum('noOverlap');
  await phone.waitForText("Frames don't overlap");
  await phone.tap('Back');

  const from = await getControlPoint(phone, 'Panorama 1');
  await dragFinger(phone, from, {...from, x: from.x - 150});
  await liftFinger(phone);
  await phone.tap('Delete Panorama 1');
  await phone.tap('Delete');

  await phone.waitForText('No panoramas yet');
  expect(fs.readdirSync(path.join(phone.dataDirectory, 'projects'))).toEqual(
    [],
  );
});

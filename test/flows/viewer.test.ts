import {dragFinger, liftFinger} from '../../dev/driver/gestures';
import {launchPhone} from './support/launchPhone';

const MIDDLE = {x: 195, y: 400};
const PATCH_SIZE = 24;

/** Returns the green channel of the screen around `point`. */
const readPatch = async ({page}, {x, y}) => {
  const clip = {
    x: x - PATCH_SIZE / 2,
    y: y - PATCH_SIZE / 2,
    width: PATCH_SIZE,
    height: PATCH_SIZE,
  };
  const png = await page.screenshot({clip});
  return page.evaluate(
    `(() => {
      const image = CanvasKit.MakeImageFromEncoded(new Uint8Array([${png.join()}]));
      return [...image.readPixels(0, 0, {...image.getImageInfo(), colorType: CanvasKit.ColorType.RGBA_8888, colorSpace: CanvasKit.ColorSpace.SRGB})]
        .filter((_, index) => index % 4 === 1);
    })()`,
  );
};

const measureDifference = (first, second) =>
  first.reduce(
    (sum, level, index) => sum + Math.abs(level - second[index]),
    0,
  ) / first.length;

test('a library panorama opens, and a drag carries the picture with the finger', async () => {
  const phone = await launchPhone();
  await phone.tap('Viewer');
  await phone.tap('Open from library');
  await phone.pickAlbum('partialPanorama');
  await phone.waitForText('138° × 52°');
  await phone.page.waitForTimeout(1000);
  const from = {...MIDDLE, x: MIDDLE.x + 100};
  const to = {...MIDDLE, x: MIDDLE.x - 100};
  const touched = await readPatch(phone, from);
  const replaced = await readPatch(phone, to);

  await dragFinger(phone, from, to);
  await liftFinger(phone);

  const shown = await readPatch(phone, to);
  expect(measureDifference(shown, touched)).toBeLessThan(
    measureDifference(shown, replaced) / 2,
  );
});

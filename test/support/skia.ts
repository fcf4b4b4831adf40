import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';
import {
  drawOffscreen,
  getSkiaExports,
} from '@shopify/react-native-skia/lib/module/headless';
import fs from 'node:fs';

const describePixels = (width, height) => ({
  width,
  height,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
});

/** Returns a grey image whose brightness (0–255) is `getLevel(x, y)`. */
export const createImage = (width, height, getLevel) => {
  const bytes = new Uint8Array(4 * width * height).fill(255);
  for (let index = 0; index < width * height; index++) {
    const level = getLevel(index % width, Math.floor(index / width));
    bytes.fill(level, 4 * index, 4 * index + 3);
  }
  return Skia.Image.MakeImage(
    describePixels(width, height),
    Skia.Data.fromBytes(bytes),
    4 * width,
  );
};

export const readImageFile = filePath =>
  Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBytes(fs.readFileSync(filePath)),
  );

/** Returns one channel of each pixel, row by row: 1 is green and 3 is alpha. */
export const readChannel = (image, channelIndex = 1) =>
  Array.from(
    image.readPixels(0, 0, describePixels(image.width(), image.height())),
  ).filter((_, index) => index % 4 === channelIndex);

/** Draws Skia elements as a `Canvas` would, and returns the green channel. */
export const drawElement = async (element, {width, height}) => {
  const surface = getSkiaExports().Skia.Surface.Make(width, height);
  // Skia renders with a React root of its own, whose promise would never resolve inside `act`.
  const {IS_REACT_ACT_ENVIRONMENT} = globalThis;
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const levels = readChannel(await drawOffscreen(surface, element));
  await new Promise(resolve => setTimeout(resolve));
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT});
  surface.dispose();
  return levels;
};

export const listDifferences = (first, second) =>
  first.map((level, index) => Math.abs(level - second[index]));

/** Lets Skia load files: real ones from disk, and the fake engine's as a grey image. */
export const stubSkiaFileLoading = () =>
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async uri =>
      Skia.Data.fromBytes(
        fs.existsSync(new URL(uri))
          ? fs.readFileSync(new URL(uri))
          : createImage(4, 4, () => 128).encodeToBytes(),
      ),
    );

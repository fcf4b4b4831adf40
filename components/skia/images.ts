import {Skia, type SkImage} from '@shopify/react-native-skia';
import {AppError} from '../../domain/errors';
import type {Files} from '../../services/files';

/** A canvas has a React root of its own, which commits later than the screen's. */
const RELEASE_DELAY_MS = 200;

/** An image without an entry has its owner's reference alone. */
const referenceCounts = new WeakMap<SkImage, number>();

/** The caller owns the image and passes it to `releaseSkiaImage`. */
export const loadSkiaImage = async (
  files: Files,
  path: string,
): Promise<SkImage> => {
  // On the phone, `fromURI` has no way to reject.
  if (!(await files.exists(path))) {
    throw new AppError('fileNotFound', `The image ${path} does not exist`);
  }
  const data = await Skia.Data.fromURI(files.getUri(path));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new AppError('damagedFile', `Skia cannot decode ${path}`);
  }
  return image;
};

/** Keeps the image alive until a further call of `releaseSkiaImage`. */
export const retainSkiaImage = (image: SkImage): void => {
  referenceCounts.set(image, (referenceCounts.get(image) ?? 1) + 1);
};

/** Frees the image unless it is still retained, once the frames already queued have been drawn. */
export const releaseSkiaImage = (image: SkImage): void => {
  const dropReference = (): void => {
    const count = (referenceCounts.get(image) ?? 1) - 1;
    referenceCounts.set(image, count);
    if (count === 0) {
      image.dispose();
    }
  };
  setTimeout(() => requestAnimationFrame(dropReference), RELEASE_DELAY_MS);
};

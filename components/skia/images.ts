import {Skia, type SkImage} from '@shopify/react-native-skia';
import {AppError} from '../../domain/errors';
import type {Files} from '../../services/files';

/** Longer than a canvas takes to draw the frames that it has already queued. */
const RELEASE_DELAY_MS = 200;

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

/** Frees an image that has been removed from every canvas. */
export const releaseSkiaImage = (image: SkImage): void => {
  setTimeout(() => image.dispose(), RELEASE_DELAY_MS);
};

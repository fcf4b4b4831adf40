import {Skia, type SkImage} from '@shopify/react-native-skia';
import {AppError} from '../../domain/errors';

/** Longer than a canvas takes to draw the frames that it has already queued. */
const RELEASE_DELAY_MS = 200;

/** The caller owns the image and passes it to `releaseSkiaImage`. */
export const loadSkiaImage = async (uri: string): Promise<SkImage> => {
  const data = await Skia.Data.fromURI(uri);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new AppError('damagedFile', `Skia cannot decode ${uri}`);
  }
  return image;
};

/** Frees an image that has been removed from every canvas. */
export const releaseSkiaImage = (image: SkImage): void => {
  setTimeout(() => image.dispose(), RELEASE_DELAY_MS);
};

import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import {loadSkiaImage, releaseSkiaImage} from '../../../components/skia/images';
import {AppError} from '../../../domain/errors';
import {THEMES} from '../../../helpers/theme';
import type {Files} from '../../../services/files';
import {createFill} from './paints';

/** For all painted frames together; at 4 bytes a pixel, 32 MB. */
const TEXTURE_BUDGET_PX = 8e6;

/** Dimming is part of the texture, so that overlapping frames stay opaque. */
const DIMMING_PAINT = createFill(THEMES.dark.colors.background, 0.5);

/** Returns the scale at which `targetCount` thumbnails of this area fit the budget. */
const getTextureScale = (
  thumbnailAreaPx: number,
  targetCount: number,
): number =>
  Math.min(1, Math.sqrt(TEXTURE_BUDGET_PX / (targetCount * thumbnailAreaPx)));

const createTexture = (thumbnail: SkImage, targetCount: number): SkImage => {
  const source = {
    x: 0,
    y: 0,
    width: thumbnail.width(),
    height: thumbnail.height(),
  };
  const scale = getTextureScale(source.width * source.height, targetCount);
  const width = Math.ceil(source.width * scale);
  const height = Math.ceil(source.height * scale);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new AppError('internal', `No surface of ${width} × ${height} px`);
  }
  const canvas = surface.getCanvas();
  canvas.drawImageRectOptions(
    thumbnail,
    source,
    {x: 0, y: 0, width, height},
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  canvas.drawPaint(DIMMING_PAINT);
  const texture = surface.makeImageSnapshot();
  surface.dispose();
  return texture;
};

/** Holds a dimmed copy of each requested thumbnail, within one memory budget. */
export class FrameTextures {
  private readonly textures = new Map<string, SkImage>();
  private loading = Promise.resolve();

  constructor(private readonly files: Files) {}

  /** Resolves with the textures of `paths`, without those that cannot be read, and frees all others. */
  async loadTextures(
    paths: string[],
    targetCount: number,
  ): Promise<Map<string, SkImage>> {
    this.loading = this.loading.then(() =>
      this.replaceTextures(paths, targetCount),
    );
    await this.loading;
    return new Map(this.textures);
  }

  private async replaceTextures(
    paths: string[],
    targetCount: number,
  ): Promise<void> {
    for (const path of paths.filter(
      candidate => !this.textures.has(candidate),
    )) {
      // A frame without its thumbnail is still captured; it is only not painted.
      const thumbnail = await loadSkiaImage(this.files, path).catch(() => null);
      if (thumbnail) {
        this.textures.set(path, createTexture(thumbnail, targetCount));
        thumbnail.dispose();
      }
    }
    const requestedPaths = new Set(paths);
    for (const [path, texture] of this.textures) {
      if (!requestedPaths.has(path)) {
        this.textures.delete(path);
        releaseSkiaImage(texture);
      }
    }
  }
}

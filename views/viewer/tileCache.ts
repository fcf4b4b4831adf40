import type {SkImage} from '@shopify/react-native-skia';
import {loadSkiaImage, releaseSkiaImage} from '../../components/skia/images';
import type {TilePyramid} from '../../domain/panorama';
import {getTilePath, type TileAddress} from '../../domain/viewer/tiles';
import {
  compareDrawOrder,
  getMaxTileCount,
} from '../../domain/viewer/tileSelection';
import type {Files} from '../../services/files';

/** Skia decodes a tile when it first draws it, so a frame receives only a few new ones. */
const BATCH_SIZE = 6;

export interface LoadedTile {
  address: TileAddress;
  path: string;
  image: SkImage;
}

export interface TileCache {
  /** Loads these tiles, and frees all others once they are there. */
  requestTiles(addresses: TileAddress[]): void;
}

/** Calls `onChange` with the tiles to draw, in draw order. Requesting no tiles frees everything. */
export const createTileCache = (
  files: Files,
  pyramid: TilePyramid,
  onChange: (tiles: LoadedTile[]) => void,
): TileCache => {
  const tilesByPath = new Map<string, LoadedTile>();
  const unreadablePaths = new Set<string>();
  let requested = new Map<string, TileAddress>();
  let isLoading = false;

  const listMissingPaths = (): [string, TileAddress][] =>
    [...requested].filter(
      ([path]) => !tilesByPath.has(path) && !unreadablePaths.has(path),
    );

  const loadTile = async (path: string, address: TileAddress) => {
    try {
      const image = await loadSkiaImage(files, path);
      tilesByPath.set(path, {address, path, image});
    } catch {
      // The base image shows in its place.
      unreadablePaths.add(path);
    }
  };

  /** Frees the oldest tiles that are no longer requested, and returns their number. */
  const releaseStaleTiles = (keptCount: number): number => {
    const staleTiles = [...tilesByPath.values()]
      .filter(({path}) => !requested.has(path))
      .reverse()
      .slice(keptCount);
    for (const {path, image} of staleTiles) {
      tilesByPath.delete(path);
      releaseSkiaImage(image);
    }
    return staleTiles.length;
  };

  const publishTiles = (): void =>
    onChange(
      [...tilesByPath.values()].sort((first, second) =>
        compareDrawOrder(first.address, second.address),
      ),
    );

  const loadMissingTiles = async (): Promise<void> => {
    isLoading = true;
    while (listMissingPaths().length > 0) {
      const batch = listMissingPaths().slice(0, BATCH_SIZE);
      await Promise.all(
        batch.map(([path, address]) => loadTile(path, address)),
      );
      releaseStaleTiles(getMaxTileCount(pyramid));
      publishTiles();
    }
    if (releaseStaleTiles(0) > 0) {
      publishTiles();
    }
    isLoading = false;
  };

  return {
    requestTiles: addresses => {
      requested = new Map(
        addresses.map(address => [getTilePath(pyramid, address), address]),
      );
      if (!isLoading) {
        loadMissingTiles();
      }
    },
  };
};

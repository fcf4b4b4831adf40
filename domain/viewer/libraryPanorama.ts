import {number, object, string} from 'yup';
import type {TilePyramid} from '../panorama';
import {tilePyramidSchema} from '../projectFormat';

export const VIEWER_CACHE_DIRECTORY = 'viewer-cache';
export const MAX_CACHED_PANORAMA_COUNT = 12;
export const MAX_CACHE_BYTES = 1e9;

/** A photo from the library that has been prepared for the viewer. */
export interface LibraryPanorama {
  /** Also the name of its directory in the cache. */
  id: string;
  name: string;
  /** ISO 8601. */
  openedAt: string;
  /** The copy of the original file, for sharing. */
  path: string;
  /** Of the copy and its tiles. */
  sizeBytes: number;
  tilePyramid: TilePyramid;
}

const libraryPanoramaSchema = object({
  id: string()
    .required()
    .matches(/^[\w-]+$/),
  name: string().defined(),
  openedAt: string().required().datetime(),
  path: string().required(),
  sizeBytes: number().required(),
  tilePyramid: tilePyramidSchema,
}).required();

export const isLibraryPanorama = (value: unknown): value is LibraryPanorama =>
  libraryPanoramaSchema.isValidSync(value, {strict: true});

export const getCacheDirectory = (id: string): string =>
  `${VIEWER_CACHE_DIRECTORY}/${id}`;

/**
 * Puts `panorama` first, in place of an earlier copy of the same file, and
 * drops the least recent entries beyond the limits. `panorama` always stays.
 */
export const addToCache = (
  entries: LibraryPanorama[],
  panorama: LibraryPanorama,
): LibraryPanorama[] => {
  let totalBytes = panorama.sizeBytes;
  const keptEntries = entries
    .filter(
      ({name, sizeBytes}) =>
        name !== panorama.name || sizeBytes !== panorama.sizeBytes,
    )
    .filter(({sizeBytes}) => {
      totalBytes += sizeBytes;
      return totalBytes <= MAX_CACHE_BYTES;
    });
  return [panorama, ...keptEntries].slice(0, MAX_CACHED_PANORAMA_COUNT);
};

/** At up to 4 bytes each, this many leave room for an extension within the 255 bytes of a file name. */
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = 'panorama';

/** Separators, control characters, and what Windows or a memory card refuses. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|\p{Cc}\p{Cs}]/gu;
const IMAGE_EXTENSION = /\.(jpe?g|hei[cf]|png|tiff?|dng)$/i;
/** A leading dot would hide the file. */
const OUTER_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g;

export const getFileName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

export const getParentPath = (path: string): string =>
  path.slice(0, path.lastIndexOf('/'));

/** For stored paths, which must be checked before anything is removed. */
export const isInsideDirectory = (path: string, directory: string): boolean =>
  path.startsWith(`${directory}/`) && !path.split('/').includes('..');

/** Returns the extension without its dot; empty if there is none. */
export const getExtension = (path: string): string =>
  path.match(/\.(\w+)$/)?.[1] ?? '';

/** Counts code points, since half of a surrogate pair is valid in neither a path nor a URI. */
export const truncateText = (text: string, maxLength: number): string =>
  Array.from(text).slice(0, maxLength).join('');

/** Turns any name that a user gave into the name of a visible file. */
export const buildFileName = (name: string, extension: string): string => {
  const stem = truncateText(
    name.replace(IMAGE_EXTENSION, '').replace(RESERVED_CHARACTERS, '-'),
    MAX_STEM_LENGTH,
  ).replace(OUTER_DOTS_AND_SPACES, '');
  return [stem || DEFAULT_STEM, extension].filter(Boolean).join('.');
};

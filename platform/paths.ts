import ReactNativeBlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

export const DATA_DIRECTORY = `${ReactNativeBlobUtil.fs.dirs.DocumentDir}/data`;

export const resolvePath = (path: string): string =>
  path.startsWith('/') ? path : `${DATA_DIRECTORY}/${path}`;

/** Android finds no MIME type for a URI that holds one of the characters which `encodeURIComponent` keeps. */
const encodeSegment = (segment: string): string =>
  encodeURIComponent(segment).replace(
    /[!'*~]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );

export const convertPathToUri = (path: string): string =>
  FILE_SCHEME + resolvePath(path).split('/').map(encodeSegment).join('/');

export const convertUriToPath = (uri: string): string =>
  decodeURIComponent(uri.slice(FILE_SCHEME.length));

import type {Files} from '../../services/files';
import {parseResponse} from '../../services/stitcher';

export interface RemoteFiles extends Files {
  upload(file: Blob, path: string): Promise<void>;
}

const sendRequest = async <Result>(
  url: string,
  init: RequestInit,
): Promise<Result> =>
  parseResponse<Result>(await (await fetch(url, init)).text());

const callOperation = <Result>(
  operation: string,
  ...operands: string[]
): Promise<Result> =>
  sendRequest(`/files/${operation}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(operands),
  });

/** The dev server's data directory. `getFreeBytesOverride` returns null for the real free space. */
export const createRemoteFiles = (
  getFreeBytesOverride: () => number | null,
): RemoteFiles => ({
  getUri: path =>
    `${location.origin}/data/${path
      .split('/')
      .map(encodeURIComponent)
      .join('/')}`,
  exists: path => callOperation('exists', path),
  readText: path => callOperation('readText', path),
  writeText: (path, text) => callOperation('writeText', path, text),
  makeDirectory: path => callOperation('makeDirectory', path),
  listDirectory: path => callOperation('listDirectory', path),
  move: (source, destination) => callOperation('move', source, destination),
  copy: (source, destination) => callOperation('copy', source, destination),
  remove: path => callOperation('remove', path),
  getSizeBytes: path => callOperation('getSizeBytes', path),
  getFreeBytes: async () =>
    getFreeBytesOverride() ?? callOperation('getFreeBytes'),
  upload: (file, path) =>
    sendRequest(`/upload?path=${encodeURIComponent(path)}`, {
      method: 'PUT',
      body: file,
    }),
});

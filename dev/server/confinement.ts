import type {IncomingMessage} from 'node:http';
import path from 'node:path';
import {AppError} from '../../domain/errors';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1):\d+$/;
const PATH_KEY = /(path|directory)$/i;

/** False for a request from another site's page, or for a host name that was rebound to loopback. */
export const isOwnOrigin = ({
  headers,
}: Pick<IncomingMessage, 'headers'>): boolean =>
  LOOPBACK_HOST.test(headers.host ?? '') &&
  (headers.origin === undefined ||
    headers.origin === `http://${headers.host}`) &&
  (headers['sec-fetch-site'] !== 'cross-site' ||
    headers['sec-fetch-mode'] === 'navigate');

/** Returns `relativePath` if it lies inside the data directory. */
export const checkPath = (relativePath: string): string => {
  if (
    path.isAbsolute(relativePath) ||
    relativePath.split(/[\\/]/).includes('..')
  ) {
    throw new AppError(
      'invalidRequest',
      `path leaves the data directory: ${relativePath}`,
    );
  }
  return relativePath;
};

/** Checks every value, at any depth of `params`, whose key ends in "path" or "directory". */
export const checkRequestPaths = (params: unknown): void => {
  for (const [key, value] of Object.entries(params ?? {})) {
    if (typeof value === 'object') {
      checkRequestPaths(value);
    } else if (PATH_KEY.test(key)) {
      checkPath(value);
    }
  }
};

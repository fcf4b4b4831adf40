import {AppError} from '../domain/errors';
import type {AppThunk} from './types';

/** Asks for photo access if need be. Rejects with `permissionDenied`; limited access is enough. */
export const requirePhotoAccess =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {permissions}) => {
    if ((await permissions.request('photos')) === 'denied') {
      throw new AppError('permissionDenied', 'The photos permission is denied');
    }
  };

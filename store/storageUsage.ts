import type {AppThunk} from './types';

export interface StorageUsage {
  usedBytes: number;
  freeBytes: number;
}

export const measureStorageUsage =
  (): AppThunk<Promise<StorageUsage>> =>
  async (_dispatch, _getState, {files}) => {
    const [usedBytes, freeBytes] = await Promise.all([
      files.getSizeBytes(''),
      files.getFreeBytes(),
    ]);
    return {usedBytes, freeBytes};
  };

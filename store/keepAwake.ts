import {selectSetting} from './settings';
import type {AppThunk} from './types';

/** Keeps the screen on, if the setting allows it, until `work` settles. */
export const keepAwakeDuring =
  <Result>(work: Promise<Result>): AppThunk<Promise<Result>> =>
  (_dispatch, getState, {keepAwake}) => {
    const lock = selectSetting(getState(), 'keepAwake')
      ? keepAwake.acquireLock()
      : null;
    return work.finally(() => lock?.remove());
  };

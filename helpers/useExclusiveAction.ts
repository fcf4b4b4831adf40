import {useRef} from 'react';
import {useShowErrorToast} from './errorToast';

/** Returns `action` with its failure shown as a toast. A call during an earlier one, as from a double tap, is ignored. */
export const useExclusiveAction = (
  action: () => Promise<void>,
): (() => Promise<void>) => {
  const showErrorToast = useShowErrorToast();
  const isRunning = useRef(false);
  return async () => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    try {
      await action();
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunning.current = false;
    }
  };
};

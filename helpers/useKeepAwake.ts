import {useEffect} from 'react';
import {useSetting} from '../store/hooks';
import {useIsScreenVisible} from './navigation';
import {useServices} from './services';

/** Keeps the display on while `isEnabled`, the screen is visible and the setting allows it. */
export const useKeepAwake = (isEnabled: boolean): void => {
  const {keepAwake} = useServices();
  const isAllowed = useSetting('keepAwake');
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isEnabled && isAllowed && isVisible) {
      const lock = keepAwake.acquireLock();
      return () => lock.remove();
    }
  }, [isAllowed, isEnabled, isVisible, keepAwake]);
};

import {useCallback, useSyncExternalStore} from 'react';
import {useServices} from './services';

export const useIsInForeground = (): boolean => {
  const {appLifecycle} = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = appLifecycle.subscribe(onChange);
      return () => subscription.remove();
    },
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, appLifecycle.isInForeground);
};

import {useIsInForeground} from '../../helpers/appLifecycle';
import {useIsScreenVisible} from '../../helpers/navigation';

/** True while the user can see this screen, which is when its camera may run. */
export const useIsScreenActive = (): boolean => {
  const isVisible = useIsScreenVisible();
  const isInForeground = useIsInForeground();
  return isVisible && isInForeground;
};

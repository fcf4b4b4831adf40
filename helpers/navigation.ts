import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import type {ScreenNavigator} from '../services/navigation';

export const NavigatorContext = createContext<ScreenNavigator | null>(null);

export const useNavigator = (): ScreenNavigator => {
  const navigator = useContext(NavigatorContext);
  if (!navigator) {
    throw new Error('useNavigator was called outside NavigatorContext');
  }
  return navigator;
};

/** False while another screen or tab covers this one. */
export const useIsScreenVisible = (): boolean => {
  const navigator = useNavigator();
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const subscription = navigator.subscribeToVisibility(setIsVisible);
    return () => subscription.remove();
  }, [navigator]);
  return isVisible;
};

/** While `isEnabled`, the system's back action calls `onBack` instead of leaving the screen. */
export const useBackHandler = (
  isEnabled: boolean,
  onBack: () => void,
): void => {
  const navigator = useNavigator();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (isEnabled) {
      navigator.setBackHandler(() => handleBack());
      return () => navigator.setBackHandler(null);
    }
  }, [isEnabled, navigator]);
};

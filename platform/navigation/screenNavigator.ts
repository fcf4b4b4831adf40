import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import type {Theme} from '../../helpers/theme';
import {createListenerSet} from '../../services/listenerSet';
import type {Route, ScreenNavigator, TabName} from '../../services/navigation';
import type {Subscription} from '../../services/subscription';
import {
  getScreenLayout,
  getScreenOptions,
  getStackId,
  getTabIndex,
  TABS_ID,
} from './layouts';

interface HostedScreen {
  componentId: string;
  tab: TabName;
  getTheme(): Theme;
  /** The library has no replace command, so the native screen stays and its content changes. */
  showRoute(route: Route): void;
}

export interface HostedNavigator extends ScreenNavigator {
  /** Follows the screen's native events until the subscription is removed. */
  attach(): Subscription;
}

export const createScreenNavigator = ({
  componentId,
  tab,
  getTheme,
  showRoute,
}: HostedScreen): HostedNavigator => {
  const visibilityListeners = createListenerSet<boolean>();
  let isVisible = true;
  let isTransitioning = false;
  let backHandler: (() => void) | null = null;

  /** Ignores the second tap of a double tap, which would push or pop twice. */
  const runTransition = async (
    transition: () => Promise<unknown>,
  ): Promise<void> => {
    if (!isTransitioning) {
      isTransitioning = true;
      try {
        await transition();
      } finally {
        isTransitioning = false;
      }
    }
  };

  const pushOnTab = (targetTab: TabName, route: Route): Promise<string> =>
    Navigation.push(
      getStackId(targetTab),
      getScreenLayout({tab: targetTab, route}, getTheme()),
    );

  const openTab = async (targetTab: TabName, route?: Route): Promise<void> => {
    await Navigation.popToRoot(componentId, {
      animations: {pop: {enabled: false}},
    });
    if (targetTab !== tab) {
      await Navigation.popToRoot(getStackId(targetTab));
    }
    Navigation.mergeOptions(TABS_ID, {
      bottomTabs: {currentTabIndex: getTabIndex(targetTab)},
    });
    if (route) {
      await pushOnTab(targetTab, route);
    }
  };

  const setVisibility = (isNowVisible: boolean): void => {
    isVisible = isNowVisible;
    visibilityListeners.emit(isVisible);
  };

  /** Returns false to leave the press to another screen, or to the library. */
  const handleBackPress = (): boolean => {
    if (!isVisible || !backHandler) {
      return false;
    }
    backHandler();
    return true;
  };

  return {
    push: route => runTransition(() => pushOnTab(tab, route)),
    replace: route => {
      Navigation.mergeOptions(
        componentId,
        getScreenOptions(route.name, getTheme()),
      );
      showRoute(route);
    },
    pop: () => runTransition(() => Navigation.pop(componentId)),
    openTab: (targetTab, route) =>
      runTransition(() => openTab(targetTab, route)),
    setTabBarVisible: visible =>
      Navigation.mergeOptions(componentId, {bottomTabs: {visible}}),
    setBackHandler: handler => {
      backHandler = handler;
      Navigation.mergeOptions(componentId, {popGesture: handler === null});
    },
    subscribeToVisibility: listener => {
      // A subscriber assumes that the screen is visible.
      if (!isVisible) {
        listener(false);
      }
      return visibilityListeners.subscribe(listener);
    },
    attach: () => {
      const subscriptions = [
        BackHandler.addEventListener('hardwareBackPress', handleBackPress),
        Navigation.events().registerComponentListener(
          {
            componentDidAppear: () => setVisibility(true),
            componentDidDisappear: () => setVisibility(false),
          },
          componentId,
        ),
      ];
      return {
        remove: () =>
          subscriptions.forEach(subscription => subscription.remove()),
      };
    },
  };
};

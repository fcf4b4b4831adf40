import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createListenerSet} from '../../services/listenerSet';
import {ScreenRoot} from '../../views/ScreenRoot';
import {launchTestApp} from './testApp';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

const createFakeNavigator = () => {
  const visibilityListeners = createListenerSet();
  return {
    push: jest.fn(),
    replace: jest.fn(),
    pop: jest.fn(),
    openTab: jest.fn(),
    setTabBarVisible: jest.fn(),
    setBackHandler: jest.fn(),
    subscribeToVisibility: visibilityListeners.subscribe,
    setVisible: visibilityListeners.emit,
  };
};

/** Renders one screen, in a newly launched app unless `app` is given. Query it with the library's `screen`. */
export const renderScreen = async (name, params = {}, app = undefined) => {
  const launchedApp = app ?? (await launchTestApp());
  const navigator = createFakeNavigator();
  render(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <ScreenRoot
        app={launchedApp}
        route={{name, params}}
        navigator={navigator}
      />
    </SafeAreaInsetsContext>,
  );
  await act(async () => {});
  return {...launchedApp, navigator};
};

/** Does not wait for the promise that the handler returns, which may be a whole job. */
export const pressControl = label =>
  act(async () => {
    fireEvent.press(screen.getByLabelText(label));
  });

export const enterText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

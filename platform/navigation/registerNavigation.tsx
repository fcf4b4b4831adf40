import {Appearance} from 'react-native';
import {Navigation} from 'react-native-navigation';
import type {App} from '../../store/launchApp';
import {TABS} from '../../views/screens';
import {watchSetting} from '../watchSetting';
import {
  DEFAULT_OPTIONS,
  getRootLayout,
  getStackId,
  getTabBarOptions,
  getTabOptions,
  SCREEN_COMPONENT_NAME,
  TABS_ID,
} from './layouts';
import {
  getPresentation,
  watchPresentation,
  type Presentation,
} from './presentation';
import {ScreenHost, type ScreenHostProps} from './ScreenHost';

const updateTabBar = (
  presentation: Presentation,
  deviceLocale: string,
): void => {
  Navigation.mergeOptions(TABS_ID, getTabBarOptions(presentation.theme));
  for (const {name} of TABS) {
    Navigation.mergeOptions(
      getStackId(name),
      getTabOptions(name, presentation, deviceLocale),
    );
  }
};

const prepareNavigation = (app: App): App => {
  const Screen = (props: ScreenHostProps) => (
    <ScreenHost {...props} app={app} />
  );
  Navigation.registerComponent(SCREEN_COMPONENT_NAME, () => Screen);
  // The keyboard, the pickers and the share sheet then match the app's theme.
  watchSetting(app.store, 'appearance', appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
  );
  watchPresentation(app, presentation =>
    updateTabBar(presentation, app.services.device.locale),
  );
  return app;
};

export const registerNavigation = (launch: Promise<App>): void => {
  const preparation = launch.then(prepareNavigation);
  // Android calls this for each new activity, and never in a process that only runs automation.
  Navigation.events().registerAppLaunchedListener(async () => {
    const app = await preparation;
    Navigation.setDefaultOptions(DEFAULT_OPTIONS);
    await Navigation.setRoot(
      getRootLayout(getPresentation(app), app.services.device.locale),
    );
  });
};

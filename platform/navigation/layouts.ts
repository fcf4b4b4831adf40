import type {Layout, LayoutRoot, Options} from 'react-native-navigation';
import {FONTS, THEMES, type Theme} from '../../helpers/theme';
import {createAppIntl} from '../../i18n/intl';
import {tabMessages} from '../../i18n/messages';
import type {Route, ScreenName, TabName} from '../../services/navigation';
import {INITIAL_TAB, SCREENS, TABS} from '../../views/screens';
import captureIcon from './icons/capture.png';
import projectsIcon from './icons/projects.png';
import settingsIcon from './icons/settings.png';
import viewerIcon from './icons/viewer.png';
import type {Presentation} from './presentation';

/** Every screen is this one registered component, with its route as a prop. */
export const SCREEN_COMPONENT_NAME = 'screen';
export const TABS_ID = 'tabs';

const TAB_FONT_SIZE = 11;
const TAB_ICONS: Record<TabName, number> = {
  capture: captureIcon,
  projects: projectsIcon,
  viewer: viewerIcon,
  settings: settingsIcon,
};

export interface ScreenProps {
  tab: TabName;
  route: Route;
}

export const getStackId = (tab: TabName): string => `stack.${tab}`;

export const getTabIndex = (tab: TabName): number =>
  TABS.findIndex(({name}) => name === tab);

export const DEFAULT_OPTIONS: Options = {
  // Screens draw their own title, and pad themselves by the safe area.
  topBar: {visible: false},
  statusBar: {drawBehind: true, backgroundColor: 'transparent'},
  bottomTabs: {
    titleDisplayMode: 'alwaysShow',
    // A tab mounts when it is first shown, so mounted means visible.
    tabsAttachMode: 'onSwitchToTab',
  },
  hardwareBackButton: {bottomTabsOnPress: 'exit'},
};

export const getScreenColorOptions = (
  name: ScreenName,
  appTheme: Theme,
): Options => {
  const {scheme, colors} = SCREENS[name].isAlwaysDark ? THEMES.dark : appTheme;
  return {
    statusBar: {style: scheme === 'dark' ? 'light' : 'dark'},
    navigationBar: {backgroundColor: colors.background},
    layout: {
      backgroundColor: colors.background,
      componentBackgroundColor: colors.background,
    },
  };
};

export const getScreenOptions = (
  name: ScreenName,
  appTheme: Theme,
): Options => {
  const {showsTabBar = false, allowsLandscape} = SCREENS[name];
  const colorOptions = getScreenColorOptions(name, appTheme);
  return {
    ...colorOptions,
    layout: {
      ...colorOptions.layout,
      orientation: allowsLandscape ? ['portrait', 'landscape'] : ['portrait'],
    },
    bottomTabs: {visible: showsTabBar},
  };
};

export const getTabBarOptions = ({colors}: Theme): Options => ({
  bottomTabs: {
    backgroundColor: colors.background,
    borderColor: colors.separator,
  },
});

export const getTabOptions = (
  tab: TabName,
  {theme, language}: Presentation,
  deviceLocale: string,
): Options => ({
  bottomTab: {
    text: createAppIntl(language, deviceLocale).formatMessage(tabMessages[tab]),
    icon: TAB_ICONS[tab],
    iconColor: theme.colors.secondaryText,
    textColor: theme.colors.secondaryText,
    selectedIconColor: theme.colors.accent,
    selectedTextColor: theme.colors.accent,
    fontFamily: FONTS.medium,
    fontSize: TAB_FONT_SIZE,
    selectedFontSize: TAB_FONT_SIZE,
  },
});

export const getScreenLayout = (
  props: ScreenProps,
  theme: Theme,
): Layout<ScreenProps> => ({
  component: {
    name: SCREEN_COMPONENT_NAME,
    passProps: props,
    options: getScreenOptions(props.route.name, theme),
  },
});

export const getRootLayout = (
  presentation: Presentation,
  deviceLocale: string,
): LayoutRoot => ({
  root: {
    bottomTabs: {
      id: TABS_ID,
      options: {
        bottomTabs: {
          ...getTabBarOptions(presentation.theme).bottomTabs,
          currentTabIndex: getTabIndex(INITIAL_TAB),
        },
      },
      children: TABS.map(({name, root}) => ({
        stack: {
          id: getStackId(name),
          options: getTabOptions(name, presentation, deviceLocale),
          children: [
            getScreenLayout({tab: name, route: root}, presentation.theme),
          ],
        },
      })),
    },
  },
});

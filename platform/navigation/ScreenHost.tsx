import {useEffect, useState, type FC} from 'react';
import {Navigation, type NavigationProps} from 'react-native-navigation';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppProviders} from '../../helpers/AppProviders';
import {useTheme} from '../../helpers/theme';
import type {ScreenName} from '../../services/navigation';
import type {App} from '../../store/launchApp';
import {ScreenRoot} from '../../views/ScreenRoot';
import {getScreenColorOptions, type ScreenProps} from './layouts';
import {getPresentation} from './presentation';
import {createScreenNavigator} from './screenNavigator';

export type ScreenHostProps = ScreenProps & NavigationProps;

/** Keeps the native screen's background and system bars in the current theme. */
const NativeScreenColors: FC<{componentId: string; name: ScreenName}> = ({
  componentId,
  name,
}) => {
  const theme = useTheme();
  useEffect(() => {
    Navigation.mergeOptions(componentId, getScreenColorOptions(name, theme));
  }, [componentId, name, theme]);
  return null;
};

export const ScreenHost: FC<ScreenHostProps & {app: App}> = ({
  app,
  componentId,
  tab,
  route: initialRoute,
}) => {
  const [{route, replacementCount}, setContent] = useState({
    route: initialRoute,
    replacementCount: 0,
  });
  const [navigator] = useState(() =>
    createScreenNavigator({
      componentId,
      tab,
      getTheme: () => getPresentation(app).theme,
      showRoute: nextRoute =>
        setContent(content => ({
          route: nextRoute,
          replacementCount: content.replacementCount + 1,
        })),
    }),
  );
  useEffect(() => navigator.attach().remove, [navigator]);
  // Each screen has its own provider, which measures that screen: above a tab bar the bottom inset is 0.
  return (
    <SafeAreaProvider>
      <AppProviders app={app}>
        <NativeScreenColors componentId={componentId} name={route.name} />
      </AppProviders>
      <ScreenRoot
        key={replacementCount}
        app={app}
        route={route}
        navigator={navigator}
      />
    </SafeAreaProvider>
  );
};

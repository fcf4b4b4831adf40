import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ToastProvider} from '../components/overlays/Toast';
import {AppProviders} from '../helpers/AppProviders';
import {NavigatorContext} from '../helpers/navigation';
import type {
  ScreenName,
  ScreenNavigator,
  ScreenParams,
} from '../services/navigation';
import type {App} from '../store/launchApp';
import {SCREENS, type ScreenDefinition} from './screens';

interface ScreenRootProps<Name extends ScreenName> {
  app: App;
  route: {name: Name; params: ScreenParams[Name]};
  navigator: ScreenNavigator;
}

/** One screen with all that it needs. The navigation host provides the safe area around it. */
export const ScreenRoot = <Name extends ScreenName>({
  app,
  route,
  navigator,
}: ScreenRootProps<Name>): ReactElement => {
  const {component: Component, isAlwaysDark}: ScreenDefinition<Name> =
    SCREENS[route.name];
  return (
    <AppProviders app={app} isAlwaysDark={isAlwaysDark}>
      <NavigatorContext value={navigator}>
        <GestureHandlerRootView>
          <ToastProvider>
            <Component {...route.params} />
          </ToastProvider>
        </GestureHandlerRootView>
      </NavigatorContext>
    </AppProviders>
  );
};

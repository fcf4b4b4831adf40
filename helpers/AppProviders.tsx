import {useMemo, type FC, type PropsWithChildren} from 'react';
import {RawIntlProvider} from 'react-intl';
import {useColorScheme} from 'react-native';
import {Provider} from 'react-redux';
import {createAppIntl} from '../i18n/intl';
import {useSetting} from '../store/hooks';
import type {App} from '../store/launchApp';
import {FlushSliceContext} from './persistence';
import {ServicesContext, useServices} from './services';
import {resolveTheme, ThemeContext, THEMES} from './theme';

const PreferenceProviders: FC<PropsWithChildren<{isAlwaysDark: boolean}>> = ({
  isAlwaysDark,
  children,
}) => {
  const {device} = useServices();
  const language = useSetting('language');
  const theme = resolveTheme(useSetting('appearance'), useColorScheme());
  const intl = useMemo(
    () => createAppIntl(language, device.locale),
    [language, device],
  );
  return (
    <RawIntlProvider value={intl}>
      <ThemeContext value={isAlwaysDark ? THEMES.dark : theme}>
        {children}
      </ThemeContext>
    </RawIntlProvider>
  );
};

interface AppProvidersProps extends PropsWithChildren {
  app: App;
  isAlwaysDark?: boolean;
}

/** Gives its children the services, the store, the language and the theme. */
export const AppProviders: FC<AppProvidersProps> = ({
  app,
  isAlwaysDark = false,
  children,
}) => (
  <ServicesContext value={app.services}>
    <Provider store={app.store}>
      <FlushSliceContext value={app.flushSlice}>
        <PreferenceProviders isAlwaysDark={isAlwaysDark}>
          {children}
        </PreferenceProviders>
      </FlushSliceContext>
    </Provider>
  </ServicesContext>
);

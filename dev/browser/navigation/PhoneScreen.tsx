import {memo, useMemo, type FC, type PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {AppProviders} from '../../../helpers/AppProviders';
import {WindowBottomInsetContext} from '../../../helpers/windowInset';
import type {App} from '../../../store/launchApp';
import {ScreenRoot} from '../../../views/ScreenRoot';
import {SCREENS} from '../../../views/screens';
import {useObservable} from '../observable';
import {getTopEntry, type PreviewNavigation} from './navigationState';
import {getPhoneInsets, SystemBars} from './SystemBars';
import {TabBar} from './TabBar';

const MemoizedScreenRoot = memo(ScreenRoot);

interface PhoneScreenProps extends PropsWithChildren {
  app: App;
  navigation: PreviewNavigation;
}

/** Shows the top screen and keeps the others mounted. `children` are system overlays, such as the photo picker. */
export const PhoneScreen: FC<PhoneScreenProps> = ({
  app,
  navigation,
  children,
}) => {
  const state = useObservable(navigation);
  const {width, height} = useWindowDimensions();
  const insets = useMemo(() => getPhoneInsets(width, height), [width, height]);
  const insetsAboveTabBar = useMemo(() => ({...insets, bottom: 0}), [insets]);
  const topEntry = getTopEntry(state);

  return (
    <AppProviders
      app={app}
      isAlwaysDark={topEntry && SCREENS[topEntry.route.name].isAlwaysDark}>
      <View style={styles.fill}>
        {Object.values(state.stacks)
          .flat()
          .map(entry => (
            <View
              key={entry.key}
              style={entry === topEntry ? styles.fill : styles.hidden}>
              <SafeAreaInsetsContext
                value={entry.isTabBarVisible ? insetsAboveTabBar : insets}>
                <WindowBottomInsetContext value={insets.bottom}>
                  <MemoizedScreenRoot
                    app={app}
                    route={entry.route}
                    navigator={entry.navigator}
                  />
                </WindowBottomInsetContext>
              </SafeAreaInsetsContext>
            </View>
          ))}
        {topEntry?.isTabBarVisible && (
          <TabBar
            selectedTab={state.tab}
            bottomInset={insets.bottom}
            onSelect={navigation.selectTab}
          />
        )}
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        <SystemBars insets={insets} />
      </View>
    </AppProviders>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {display: 'none'},
});

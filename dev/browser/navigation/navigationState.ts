import {createListenerSet} from '../../../services/listenerSet';
import type {
  Route,
  ScreenNavigator,
  TabName,
} from '../../../services/navigation';
import {INITIAL_TAB, SCREENS, TABS} from '../../../views/screens';
import {createObservable, type Observable} from '../observable';

export interface StackEntry {
  key: number;
  route: Route;
  navigator: ScreenNavigator;
  isTabBarVisible: boolean;
  backHandler: (() => void) | null;
  emitVisibility(isVisible: boolean): void;
}

export interface NavigationState {
  tab: TabName;
  /** A tab has a stack from the first time that it is shown. */
  stacks: Partial<Record<TabName, StackEntry[]>>;
}

export interface PreviewNavigation extends Observable<NavigationState> {
  selectTab(tab: TabName): void;
  openTab(tab: TabName, route?: Route): void;
  /** Acts as Android's back button. */
  pressBack(): void;
}

export const getTopEntry = ({
  tab,
  stacks,
}: NavigationState): StackEntry | undefined => stacks[tab]?.at(-1);

/** Tabs with a stack each, as react-native-navigation gives them on the phone. */
export const createPreviewNavigation = (): PreviewNavigation => {
  const state = createObservable<NavigationState>({
    tab: INITIAL_TAB,
    stacks: {},
  });
  let nextKey = 0;

  const showStack = (tab: TabName, stack: StackEntry[]): void => {
    const previousEntry = getTopEntry(state.get());
    state.update({tab, stacks: {...state.get().stacks, [tab]: stack}});
    if (previousEntry !== stack.at(-1)) {
      previousEntry?.emitVisibility(false);
      stack.at(-1)?.emitVisibility(true);
    }
  };

  const getStack = (tab: TabName): StackEntry[] =>
    state.get().stacks[tab] ??
    TABS.filter(({name}) => name === tab).map(({root}) =>
      createEntry(tab, root),
    );

  const openTab = (tab: TabName, route?: Route): void => {
    const currentTab = state.get().tab;
    state.update({
      stacks: {
        ...state.get().stacks,
        [currentTab]: getStack(currentTab).slice(0, 1),
      },
    });
    const [root] = getStack(tab);
    showStack(tab, route ? [root, createEntry(tab, route)] : [root]);
    root.emitVisibility(!route);
  };

  const createEntry = (tab: TabName, route: Route): StackEntry => {
    const visibilityListeners = createListenerSet<boolean>();
    const getOtherEntries = (): StackEntry[] =>
      getStack(tab).filter(other => other !== entry);
    const entry: StackEntry = {
      key: nextKey++,
      route,
      isTabBarVisible: SCREENS[route.name].showsTabBar ?? false,
      backHandler: null,
      emitVisibility: visibilityListeners.emit,
      navigator: {
        push: next =>
          showStack(tab, [...getStack(tab), createEntry(tab, next)]),
        replace: next =>
          showStack(tab, [...getOtherEntries(), createEntry(tab, next)]),
        pop: () =>
          getOtherEntries().length > 0 && showStack(tab, getOtherEntries()),
        openTab,
        setTabBarVisible: isVisible => {
          entry.isTabBarVisible = isVisible;
          state.update({});
        },
        setBackHandler: handler => {
          entry.backHandler = handler;
        },
        subscribeToVisibility: listener => {
          if (getTopEntry(state.get()) !== entry) {
            listener(false);
          }
          return visibilityListeners.subscribe(listener);
        },
      },
    };
    return entry;
  };

  const selectTab = (tab: TabName): void => showStack(tab, getStack(tab));
  selectTab(INITIAL_TAB);

  return {
    ...state,
    selectTab,
    openTab,
    pressBack: () => {
      const entry = getTopEntry(state.get());
      (entry?.backHandler ?? entry?.navigator.pop)?.();
    },
  };
};

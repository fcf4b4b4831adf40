// react-native-navigation's commands, over tabs and stacks that render in the test.
import {useEffect, useReducer} from 'react';
import {Pressable, Text, View} from 'react-native';
import {createListenerSet} from '../../../services/listenerSet';

const appLaunches = createListenerSet();
const changes = createListenerSet();
const components = new Map();
const componentListeners = new Map();
let tabs = null;
let screenCount = 0;

const createScreen = ({component}) => ({
  ...component,
  id: `screen-${++screenCount}`,
});

const findStack = id =>
  tabs.children.find(
    stack => stack.id === id || stack.screens.some(screen => screen.id === id),
  );

const findNode = id =>
  [
    tabs,
    ...(tabs?.children ?? []).flatMap(stack => [stack, ...stack.screens]),
  ].find(node => node?.id === id);

export const getCurrentStack = () =>
  tabs.children[tabs.options.bottomTabs.currentTabIndex];
export const getTopScreen = () => getCurrentStack().screens.at(-1);
export const emitAppLaunched = appLaunches.emit;

/** Applies `change`, and sends the visibility events that follow from it. */
const updateLayout = change => {
  const previousScreen = tabs && getTopScreen();
  change();
  if (tabs && getTopScreen() !== previousScreen) {
    // With `onSwitchToTab`, a tab mounts when it is first shown.
    getCurrentStack().isAttached = true;
    componentListeners.get(previousScreen?.id)?.componentDidDisappear();
    componentListeners.get(getTopScreen().id)?.componentDidAppear();
  }
  changes.emit();
};

const mergeInto = (node, options) => {
  for (const [key, value] of Object.entries(options)) {
    node.options[key] =
      typeof value === 'object' ? {...node.options[key], ...value} : value;
  }
};

export const Navigation = {
  registerComponent: (name, getComponent) =>
    components.set(name, getComponent()),
  setDefaultOptions: () => {},
  setRoot: async ({root: {bottomTabs}}) =>
    updateLayout(() => {
      const children = bottomTabs.children.map(({stack}) => ({
        ...stack,
        screens: stack.children.map(createScreen),
      }));
      tabs = {...bottomTabs, children};
    }),
  mergeOptions: (id, options) =>
    updateLayout(() => findNode(id) && mergeInto(findNode(id), options)),
  push: async (id, layout) =>
    updateLayout(() => findStack(id).screens.push(createScreen(layout))),
  pop: async id => updateLayout(() => findStack(id).screens.pop()),
  popToRoot: async id => updateLayout(() => findStack(id).screens.splice(1)),
  events: () => ({
    registerAppLaunchedListener: appLaunches.subscribe,
    registerComponentListener: (listener, id) => {
      componentListeners.set(id, listener);
      return {remove: () => componentListeners.delete(id)};
    },
  }),
};

const NativeScreen = ({screen}) => {
  const Component = components.get(screen.name);
  return (
    <View aria-hidden={screen !== getTopScreen()}>
      <Component componentId={screen.id} {...screen.passProps} />
    </View>
  );
};

const TabButton = ({stack, index}) => (
  <Pressable
    role="tab"
    onPress={() =>
      Navigation.mergeOptions(tabs.id, {bottomTabs: {currentTabIndex: index}})
    }>
    <Text>{stack.options.bottomTab.text}</Text>
  </Pressable>
);

export const NativeWindow = () => {
  const [, rerender] = useReducer(count => count + 1, 0);
  useEffect(() => changes.subscribe(rerender).remove, []);
  return tabs?.children.map((stack, index) => (
    <View key={stack.id}>
      {stack.isAttached &&
        stack.screens.map(screen => (
          <NativeScreen key={screen.id} screen={screen} />
        ))}
      <TabButton stack={stack} index={index} />
    </View>
  ));
};

afterEach(() => {
  tabs = null;
});

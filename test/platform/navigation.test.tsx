import './support/mockLibraries';
import {act, render, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {THEMES} from '../../helpers/theme';
import {registerNavigation} from '../../platform/navigation/registerNavigation';
import {settingsChanged} from '../../store/settings';
import {launchTestApp} from '../support/testApp';
import {
  emitAppLaunched,
  getCurrentStack,
  getTopScreen,
  NativeWindow,
} from './support/navigationMock';

const mockNavigators = {};
jest.mock('../../views/ScreenRoot', () => ({
  ScreenRoot: ({route, navigator}) => {
    const {Text} = require('react-native');
    mockNavigators[route.name] = navigator;
    return <Text>{route.name}</Text>;
  },
}));
jest.mock('../../i18n/de.json', () => ({
  'tab.capture': 'Aufnahme',
  'tab.projects': 'Projekte',
  'tab.viewer': 'Ansicht',
  'tab.settings': 'Einstellungen',
}));

const DETAIL = {name: 'projectDetail', params: {projectId: 'a'}};
const EDITOR = {name: 'editor', params: {projectId: 'a', panoramaId: 'b'}};
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const launch = launchTestApp();
registerNavigation(launch);

const pressBackButton = () =>
  addBackListener.mock.calls.some(([, listener]) => listener());
const navigateFrom = (name, action) =>
  act(async () => action(mockNavigators[name]));
const changeSettings = settings =>
  act(async () => (await launch).store.dispatch(settingsChanged(settings)));

beforeEach(async () => {
  await changeSettings({appearance: 'dark', language: 'en'});
  render(<NativeWindow />);
  await act(async () => emitAppLaunched());
});

test('a pushed screen hides the tab bar and stays in portrait', async () => {
  await navigateFrom('projects', navigator => navigator.push(DETAIL));

  expect(getTopScreen().options).toMatchObject({
    bottomTabs: {visible: false},
    layout: {orientation: ['portrait']},
  });
});

test('a double tap pushes one screen', async () => {
  await navigateFrom('projects', navigator => [
    navigator.push(DETAIL),
    navigator.push(DETAIL),
  ]);

  expect(getCurrentStack().screens).toHaveLength(2);
});

test('a replacing screen applies its own orientation', async () => {
  await navigateFrom('projects', navigator => navigator.push(DETAIL));

  await navigateFrom('projectDetail', navigator => navigator.replace(EDITOR));

  expect(screen.getByText('editor')).toBeOnTheScreen();
  expect(getTopScreen().options.layout.orientation).toContain('landscape');
});

test('leaving a replacing screen skips the replaced one', async () => {
  await navigateFrom('projects', navigator => navigator.push(DETAIL));
  await navigateFrom('projectDetail', navigator => navigator.replace(EDITOR));

  await navigateFrom('editor', navigator => navigator.pop());

  expect(screen.getByText('projects')).toBeOnTheScreen();
});

test('openTab resets the stack that it leaves and pushes on the other tab', async () => {
  const projectsStack = getCurrentStack();
  await navigateFrom('projects', navigator => navigator.push(DETAIL));

  await navigateFrom('projectDetail', navigator =>
    navigator.openTab('settings', {name: 'about', params: {}}),
  );

  expect(projectsStack.screens).toHaveLength(1);
  expect(
    getCurrentStack().screens.map(({passProps}) => passProps.route.name),
  ).toEqual(['settings', 'about']);
});

test('a screen is told when another covers and uncovers it', async () => {
  const listener = jest.fn();
  mockNavigators.projects.subscribeToVisibility(listener);

  await navigateFrom('projects', navigator => navigator.push(DETAIL));
  await navigateFrom('projectDetail', navigator => navigator.pop());

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a back handler takes the back button and turns the back swipe off', async () => {
  const handler = jest.fn();
  await navigateFrom('projects', navigator =>
    navigator.setBackHandler(handler),
  );

  expect(pressBackButton()).toBe(true);
  expect(handler).toHaveBeenCalledTimes(1);
  expect(getTopScreen().options.popGesture).toBe(false);
});

test('the back handler of a covered screen leaves the back button alone', async () => {
  await navigateFrom('projects', navigator =>
    navigator.setBackHandler(jest.fn()),
  );

  await navigateFrom('projects', navigator => navigator.push(DETAIL));

  expect(pressBackButton()).toBe(false);
});

test('tab titles follow the language', async () => {
  await changeSettings({language: 'de'});

  expect(screen.getByRole('tab', {name: 'Projekte'})).toBeOnTheScreen();
});

test('the tab bar and the status bar follow the theme', async () => {
  await changeSettings({appearance: 'light'});

  expect(getCurrentStack().options.bottomTab.selectedIconColor).toBe(
    THEMES.light.colors.accent,
  );
  expect(getTopScreen().options.statusBar.style).toBe('dark');
});

test('an always dark screen keeps a light status bar in the light theme', async () => {
  await changeSettings({appearance: 'light'});

  await navigateFrom('projects', navigator => navigator.push(EDITOR));

  expect(getTopScreen().options.statusBar.style).toBe('light');
});

import './support/mockLibraries';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {
  emitAppLaunched,
  getTopScreen,
  NativeWindow,
} from './support/navigationMock';

// As on Hermes, which lacks both.
delete Intl.Locale;
delete Intl.PluralRules;
require('../../index');

const openApp = async () => {
  render(<NativeWindow />);
  await act(async () => emitAppLaunched());
  await screen.findAllByRole('tab');
};

test('the app opens on the empty Projects tab', async () => {
  await openApp();

  expect(await screen.findByText('No panoramas yet')).toBeOnTheScreen();
});

test.each([
  ['Capture', 'captureSetup'],
  ['Projects', 'projects'],
  ['Viewer', 'viewerHome'],
  ['Settings', 'settings'],
])('the %s tab shows its screen', async (title, screenName) => {
  await openApp();

  await act(async () =>
    fireEvent.press(screen.getByRole('tab', {name: title})),
  );

  expect(getTopScreen().passProps.route.name).toBe(screenName);
  expect(await screen.findByRole('heading', {name: title})).toBeOnTheScreen();
});

test('plural rules work for a locale with a region', () => {
  expect(new Intl.PluralRules('fr-CA').select(0)).toBe('one');
});

import './support/mockLibraries';
import notifee from '@notifee/react-native';
import {deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AppState} from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import {trigger} from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import {notifications} from '../../platform/notifications';
import {DATA_DIRECTORY} from '../../platform/paths';
import {
  appLifecycle,
  backgroundTime,
  haptics,
  keepAwake,
  sharing,
} from '../../platform/system';

test.each([
  ['keepAwake', keepAwake, deactivateKeepAwake],
  ['backgroundTime', backgroundTime, BackgroundTimer.stop],
])('%s ends only with its last lock', (_name, service, release) => {
  const [first, second] = [service.acquireLock(), service.acquireLock()];

  first.remove();
  first.remove();
  expect(release).not.toHaveBeenCalled();

  second.remove();
  expect(release).toHaveBeenCalledTimes(1);
});

test("a background lock with a timeout ends on the library's timer", () => {
  backgroundTime.acquireLock(5000);
  const [onTimeout, timeoutMs] = BackgroundTimer.setTimeout.mock.calls[0];

  onTimeout();

  expect(timeoutMs).toBe(5000);
  expect(BackgroundTimer.stop).toHaveBeenCalledTimes(1);
});

test('a system prompt over the app does not count as the background', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.calls[0];

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(state =>
    emitState(state),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('each haptic cue has its own feedback', () => {
  ['selection', 'accepted', 'blurred', 'drifted'].forEach(haptics.playCue);

  expect(new Set(trigger.mock.calls.flat()).size).toBe(4);
});

test('sharing passes a file URI, and tells the library that dismissing is no error', async () => {
  await sharing.shareFile('temporary/a b.jpg');

  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${DATA_DIRECTORY}/temporary/a%20b.jpg`,
    failOnCancel: false,
  });
});

test('a notification goes to a channel with the given name, and opens the app', async () => {
  await notifications.showNotification({
    title: 'Done',
    body: 'Lake',
    channelName: 'Stitching',
  });

  const [{id, name}] = notifee.createChannel.mock.calls[0];
  expect(name).toBe('Stitching');
  expect(notifee.displayNotification.mock.calls[0][0]).toMatchObject({
    title: 'Done',
    android: {channelId: id, pressAction: {id: 'default'}},
  });
});

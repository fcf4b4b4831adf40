import {switchToAndroid} from './support/mockLibraries';
import {PERMISSIONS, requestMultiple} from 'react-native-permissions';
import {createPermissions} from '../../platform/permissions';
import {permissionState} from './support/permissionsMock';

test.each([
  ['denied', 'undetermined'],
  ['granted', 'granted'],
  ['limited', 'limited'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the library status %s is %s', async (libraryStatus, expectedStatus) => {
  permissionState.statuses.set(PERMISSIONS.IOS.PHOTO_LIBRARY, libraryStatus);

  expect(await createPermissions().getStatus('photos')).toBe(expectedStatus);
});

test('a decided permission is not requested again', async () => {
  permissionState.statuses.set(PERMISSIONS.IOS.CAMERA, 'blocked');

  await createPermissions().request('camera');

  expect(requestMultiple).not.toHaveBeenCalled();
});

test('a refusal on Android stays denied, although its check never says so', async () => {
  switchToAndroid();
  permissionState.userChoice = 'blocked';
  const permissions = createPermissions();

  await permissions.request('camera');

  expect(await permissions.getStatus('camera')).toBe('denied');
});

test('a grant in the system settings overrides an earlier refusal', async () => {
  switchToAndroid();
  permissionState.userChoice = 'blocked';
  const permissions = createPermissions();
  await permissions.request('camera');

  permissionState.statuses.set(PERMISSIONS.ANDROID.CAMERA, 'granted');

  expect(await permissions.getStatus('camera')).toBe('granted');
});

test('approximate location on Android counts as granted', async () => {
  switchToAndroid();
  permissionState.statuses.set(
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    'granted',
  );

  expect(await createPermissions().getStatus('location')).toBe('granted');
});

test.each([
  [28, 'undetermined'],
  [29, 'granted'],
])(
  'photo access on Android API %i starts as %s',
  async (apiLevel, expectedStatus) => {
    switchToAndroid(apiLevel);

    expect(await createPermissions().getStatus('photos')).toBe(expectedStatus);
  },
);

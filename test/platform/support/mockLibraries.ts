// Replaces the native side of every phone library. Import this before the code under test.
import {Platform} from 'react-native';

jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent: jest.fn(),
  requestPermission: jest.fn(async () => ({authorizationStatus: 0})),
  createChannel: jest.fn(async ({id}) => id),
  displayNotification: jest.fn(async () => 'notification-id'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../../dev/fakes/fakeSystem').createFakeStorage(),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {
    saveAsset: jest.fn(async () => ({
      node: {image: {uri: 'content://media/1'}},
    })),
  },
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-background-timer', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setTimeout: jest.fn(),
}));
jest.mock(
  'react-native-blob-util',
  () => require('./blobUtilMock').blobUtilMock,
);
jest.mock('react-native-device-info', () => ({
  getFreeDiskStorage: jest.fn(async () => 64e9),
  getFreeDiskStorageOld: async () => 60e9,
  getTotalMemorySync: () => 6e9,
  getVersion: () => '1.0.0',
}));
jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: new Proxy({}, {get: (_target, name) => name}),
  trigger: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-navigation', () => require('./navigationMock'));
jest.mock('react-native-nitro-modules', () => require('./nitroMock').nitroMock);
jest.mock(
  'react-native-permissions',
  () => require('./permissionsMock').permissionsMock,
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-sensors', () => {
  require('./sensorsMock');
  return jest.requireActual('react-native-sensors');
});
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: false, dismissedAction: true})),
}));
jest.mock('react-native-vision-camera-location', () => ({
  useLocation: jest.fn(() => ({
    currentLocation: require('./cameraMock').LOCATION,
  })),
}));
jest.mock(
  'react-native-vision-camera-worklets',
  () => require('./cameraMock').workletsMock,
);

const setPlatformProperty = (name, value) =>
  Object.defineProperty(Platform, name, {value, configurable: true});

/** Lasts until the end of the test; the default is iOS. */
export const switchToAndroid = (apiLevel = 35) => {
  setPlatformProperty('OS', 'android');
  setPlatformProperty('Version', apiLevel);
};

afterEach(() => {
  setPlatformProperty('OS', 'ios');
  jest.clearAllMocks();
});

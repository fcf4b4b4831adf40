import type {Files} from '../../services/files';
import type {Services} from '../../services/services';
import {createFakeCamera} from './fakeCamera';
import {createFakeEngineHandlers} from './fakeEngineHandlers';
import {createFakeMotionSource} from './fakeMotionSource';
import {createFakePhotoLibrary} from './fakePhotoLibrary';
import {createFakeStitcher} from './fakeStitcher';
import {
  createFakeAppLifecycle,
  createFakeHaptics,
  createFakeLocks,
  createFakeNotifications,
  createFakePermissions,
  createFakeSharing,
  createFakeStorage,
} from './fakeSystem';

/** Every service as a fake, each with its own controls, on top of `files`. */
export const createFakeServices = <FilesType extends Files>(
  files: FilesType,
) => {
  const motionSource = createFakeMotionSource();
  const permissions = createFakePermissions();
  return {
    appLifecycle: createFakeAppLifecycle(),
    backgroundTime: createFakeLocks(),
    cameraEngine: createFakeCamera(files, () => motionSource.timeMs),
    device: {
      appVersion: '1.0.0',
      locale: 'en-US',
      isScreenReaderEnabled: async () => false,
      automationAccess: null,
    } as Services['device'],
    files,
    haptics: createFakeHaptics(),
    keepAwake: createFakeLocks(),
    keyValueStorage: createFakeStorage(),
    motionSource,
    notifications: createFakeNotifications(),
    permissions,
    photoLibrary: createFakePhotoLibrary(files, permissions),
    sharing: createFakeSharing(),
    stitcher: createFakeStitcher(createFakeEngineHandlers(files)),
  } satisfies Services;
};

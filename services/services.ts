import type {CameraEngine} from './cameraEngine';
import type {Files} from './files';
import type {MotionSource} from './motionSource';
import type {Permissions} from './permissions';
import type {PhotoLibrary} from './photoLibrary';
import type {Stitcher} from './stitcher';
import type {
  AppLifecycle,
  BackgroundTime,
  Device,
  Haptics,
  KeepAwake,
  KeyValueStorage,
  Notifications,
  Sharing,
} from './system';

/** Everything that the app needs from the phone. The entry point hands it in. */
export interface Services {
  appLifecycle: AppLifecycle;
  backgroundTime: BackgroundTime;
  cameraEngine: CameraEngine;
  device: Device;
  files: Files;
  haptics: Haptics;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  motionSource: MotionSource;
  notifications: Notifications;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
  stitcher: Stitcher;
}

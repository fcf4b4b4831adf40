import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Services} from '../services/services';
import {createStitcher} from '../services/stitcher';
import {createCameraEngine} from './camera/cameraEngine';
import {createDevice} from './device';
import {createEngineTransport} from './engineTransport';
import {files, prepareDataDirectory} from './files';
import {motionSource} from './motionSource';
import {notifications} from './notifications';
import {createPermissions} from './permissions';
import {photoLibrary} from './photoLibrary';
import {
  appLifecycle,
  backgroundTime,
  haptics,
  keepAwake,
  sharing,
} from './system';

export const createPhoneServices = async (): Promise<Services> => {
  // The app must open on a full disk too, so that the user can delete projects.
  await prepareDataDirectory().catch(console.warn);
  return {
    appLifecycle,
    backgroundTime,
    cameraEngine: createCameraEngine(),
    device: createDevice(),
    files,
    haptics,
    keepAwake,
    keyValueStorage: AsyncStorage,
    motionSource,
    notifications,
    permissions: createPermissions(),
    photoLibrary,
    sharing,
    stitcher: createStitcher(createEngineTransport()),
  };
};

import {Platform} from 'react-native';
import type {CapturePhotoSettings} from 'react-native-vision-camera';
import {cameraHardware} from '../../modules/cyclora-native/src';
import type {CapturedPhoto} from '../../services/cameraEngine';
import {files} from '../files';
import {resolvePath} from '../paths';
import type {RunningCamera} from './cameraState';

/** Content-aware correction and fusion would give neighbouring frames different geometry. */
export const PHOTO_SETTINGS: CapturePhotoSettings = {
  flashMode: 'off',
  enableShutterSound: false,
  enableRedEyeReduction: false,
  enableDistortionCorrection: false,
  enableVirtualDeviceFusion: false,
};

/** Saves a photo at `path` and returns its timestamp on the motion clock. */
type SavePhoto = (
  camera: RunningCamera,
  settings: CapturePhotoSettings,
  path: string,
) => Promise<number>;

const savePhotoFromMemory: SavePhoto = async (
  {photoOutput, device},
  settings,
  path,
) => {
  const photo = await photoOutput.capturePhoto(settings, {});
  try {
    await photo.saveToFileAsync(resolvePath(path));
    return (
      photo.timestamp * 1000 + cameraHardware.getMotionClockOffsetMs(device.id)
    );
  } finally {
    photo.dispose();
  }
};

/** Android delivers a DNG only as a file without a timestamp, so the shutter callback gives the time. */
const saveAndroidRawPhoto: SavePhoto = async (
  {photoOutput},
  settings,
  path,
) => {
  let timestampMs = cameraHardware.getMotionClockMs();
  const {filePath} = await photoOutput.capturePhotoToFile(settings, {
    onWillCapturePhoto: () => {
      timestampMs = cameraHardware.getMotionClockMs();
    },
  });
  await files.move(filePath, path);
  return timestampMs;
};

export const capturePhoto = async (
  camera: RunningCamera,
  location: CapturePhotoSettings['location'],
  pathStem: string,
): Promise<CapturedPhoto> => {
  const path = `${pathStem}.${camera.isRaw ? 'dng' : 'jpg'}`;
  const savePhoto =
    camera.isRaw && Platform.OS === 'android'
      ? saveAndroidRawPhoto
      : savePhotoFromMemory;
  try {
    return {
      path,
      timestampMs: await savePhoto(camera, {...PHOTO_SETTINGS, location}, path),
    };
  } catch (error) {
    await files.remove(path);
    throw error;
  }
};

import type {
  CameraController,
  CameraPhotoOutput,
  Location,
} from 'react-native-vision-camera';
import {createCameraOwnership, type CameraOwnership} from './cameraOwnership';
import type {CameraLens} from './lenses';
import {createTranslationFeed, type TranslationFeed} from './translationFeed';

export interface RunningCamera extends CameraLens {
  controller: CameraController;
  photoOutput: CameraPhotoOutput;
  isRaw: boolean;
}

/** What the mounted previews share with the camera engine's methods. */
export interface CameraState {
  ownership: CameraOwnership;
  runningCamera: RunningCamera | null;
  /** Set only while the configuration saves the location. */
  location: Location | undefined;
  translationFeed: TranslationFeed;
}

export const createCameraState = (): CameraState => ({
  ownership: createCameraOwnership(),
  runningCamera: null,
  location: undefined,
  translationFeed: createTranslationFeed(),
});

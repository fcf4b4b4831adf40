import {useEffect} from 'react';
import type {Lens} from '../../domain/capture/lens';
import type {
  CameraConfiguration,
  CameraEngine,
  CameraPreviewProps,
  CameraStatus,
  TranslationSample,
} from '../../services/cameraEngine';
import type {ImageSummary} from '../../services/engine/fileRequests';
import type {Files} from '../../services/files';
import {createListenerSet} from '../../services/listenerSet';
import {DEVICE_PROFILES} from './deviceProfiles';
import {encodeFakeImage} from './fakeImage';

export interface FakeCamera extends CameraEngine {
  lenses: Lens[];
  /** That of the active preview. */
  configuration: CameraConfiguration | null;
  evBias: number;
  isMeteringLocked: boolean;
  photoCount: number;
  /** Overrides for the next photos, one each, such as a low `sharpness`. */
  nextImages: Partial<ImageSummary>[];
  /** While set, each photo is the next file of this directory, in name order. */
  replayDirectory: string | null;
  /** Runs during each exposure; it can move the phone, or throw. */
  onExposure(): void | Promise<void>;
  emitStatus(status: CameraStatus): void;
  emitTranslation(sample: TranslationSample): void;
}

export const createFakeCamera = (
  files: Files,
  getTimeMs: () => number,
): FakeCamera => {
  const statusListeners = createListenerSet<CameraStatus>();
  const translationListeners = createListenerSet<TranslationSample>();

  const writePhoto = async (path: string): Promise<void> => {
    const {configuration, evBias, replayDirectory} = camera;
    if (replayDirectory) {
      const [nextName] = (await files.listDirectory(replayDirectory)).sort();
      return files.move(`${replayDirectory}/${nextName}`, path);
    }
    const image = encodeFakeImage({
      ...configuration?.photoSize,
      format: configuration?.raw ? 'dng' : 'jpeg',
      evBias,
      exposureEv: evBias,
      ...camera.nextImages.shift(),
    });
    return files.writeText(path, image);
  };

  const Preview = ({
    configuration,
    isActive,
    onStatusChange,
  }: CameraPreviewProps): null => {
    useEffect(() => {
      if (isActive) {
        camera.configuration = configuration;
      }
    }, [configuration, isActive]);
    useEffect(() => {
      if (isActive) {
        onStatusChange('ready');
        const subscription = statusListeners.subscribe(onStatusChange);
        return () => subscription.remove();
      }
    }, [isActive, onStatusChange]);
    return null;
  };

  const camera: FakeCamera = {
    Preview,
    lenses: DEVICE_PROFILES.threeLenses,
    configuration: null,
    evBias: 0,
    isMeteringLocked: false,
    photoCount: 0,
    nextImages: [],
    replayDirectory: null,
    onExposure: () => {},
    emitStatus: statusListeners.emit,
    emitTranslation: translationListeners.emit,
    subscribeToTranslation: translationListeners.subscribe,
    listLenses: async () => camera.lenses,
    lockMetering: async () => {
      camera.isMeteringLocked = true;
    },
    unlockMetering: async () => {
      camera.isMeteringLocked = false;
    },
    setExposureBias: async evBias => {
      camera.evBias = evBias;
    },
    capturePhoto: async pathStem => {
      const timestampMs = getTimeMs();
      const path = `${pathStem}.${camera.configuration?.raw ? 'dng' : 'jpg'}`;
      await camera.onExposure();
      await writePhoto(path);
      camera.photoCount += 1;
      return {path, timestampMs};
    },
  };
  return camera;
};

import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Lens} from '../domain/capture/lens';
import type {PixelSize} from '../domain/geometry';
import type {Subscription} from './subscription';

export interface CameraConfiguration {
  lensId: string;
  /** One of the lens's sizes; the camera may deliver less. */
  photoSize: PixelSize;
  raw: boolean;
  saveLocation: boolean;
  /** Feeds preview frames to the tracker behind `subscribeToTranslation`. */
  tracksTranslation: boolean;
}

export type CameraStatus = 'starting' | 'ready' | 'interrupted' | 'failed';

export interface CameraPreviewProps {
  configuration: CameraConfiguration;
  /** The engine's methods act on the preview that became active last. */
  isActive: boolean;
  onStatusChange: (status: CameraStatus) => void;
  /** The image covers the view and is centred in it. */
  style: StyleProp<ViewStyle>;
}

export interface CapturedPhoto {
  path: string;
  /** Start of the exposure, on the clock of `MotionSample.timestampMs`. */
  timestampMs: number;
}

export interface TranslationSample {
  /** On the clock of `MotionSample.timestampMs`. */
  timestampMs: number;
  /** While false, the other values are the last ones known. */
  isTracking: boolean;
  /**
   * The surface point at the image centre, from the one at the first frame's
   * centre, in widths of that upright frame; x right, y down.
   */
  offsetX: number;
  offsetY: number;
  /** Apparent size of the surface relative to the first frame; above 1 is nearer. */
  scale: number;
}

/** Methods reject with an `AppError` of code `cameraFailed` or `notEnoughStorage`. */
export interface CameraEngine {
  Preview: ComponentType<CameraPreviewProps>;
  /** Returns the back lenses, widest first. */
  listLenses(): Promise<Lens[]>;
  /** Meters the image centre, then holds focus, exposure and white balance. */
  lockMetering(): Promise<void>;
  unlockMetering(): Promise<void>;
  /** `evBias` must lie in the lens's range and on its step. Resolves once it applies. */
  setExposureBias(evBias: number): Promise<void>;
  /** Saves a photo at `pathStem` plus the extension of its format, in an existing directory. */
  capturePhoto(pathStem: string): Promise<CapturedPhoto>;
  /** Each subscription starts tracking from a new first frame. */
  subscribeToTranslation(
    listener: (sample: TranslationSample) => void,
  ): Subscription;
}

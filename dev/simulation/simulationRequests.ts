import type {PixelSize, Pose, Vector3} from '../../domain/geometry';
import type {TranslationSample} from '../../services/cameraEngine';

/** An equirectangular photo, or a directory of six cube faces (`posx.jpg` … `negz.jpg`). */
export type ScenePath = string;

/** Selects a sphere of random shapes, textured all round, instead of a file. */
export const PROCEDURAL_SCENE_PATH: ScenePath = 'procedural';

/** Where the simulated camera is and what it sees. */
export interface SimulatedView {
  scenePath: ScenePath;
  pose: Pose;
  /** Horizontal field of view of the upright frame. */
  hfovDeg: number;
  /** Null shows the scene as a sphere; otherwise the camera moves along the flat mural of `renderMural`. */
  surface: {
    /** The pose of a camera that faces the surface squarely. */
    facingPose: Pose;
    /** In the axes of `facingPose`, in units of the starting distance; the surface is z = 1. */
    position: Vector3;
  } | null;
}

export interface SimulatedPhoto extends SimulatedView {
  outputPath: string;
  /** Of the upright frame. A portrait frame is stored sideways with EXIF orientation 6, as phones do. */
  size: PixelSize;
  format: 'jpeg' | 'dng';
  evBias: number;
  /** Changes the brightness without showing in EXIF; 0 if absent. */
  exposureErrorEv?: number;
  /** Extends the highlights, so that only a −2 EV exposure holds them. */
  hasHighDynamicRange: boolean;
  /** Standard deviation of a defocus, as a fraction of the frame width; 0 is sharp. */
  blurFraction: number;
  hasLocation: boolean;
  /** Seconds after a fixed date, written to EXIF. */
  captureTimeS: number;
  noiseSeed: number;
}

/** Requests that only the development host answers, beside the engine's own. */
export interface SimulationRequests {
  /** Renders frames with fine detail, lens distortion, vignetting, noise and EXIF. */
  renderPhotos: {
    params: {photos: SimulatedPhoto[]};
    result: Record<string, never>;
  };
  /** Writes the part `bounds` (radians; null for all) of a scene as an equirectangular JPEG with GPano. */
  renderScene: {
    params: {
      scenePath: ScenePath;
      outputPath: string;
      widthPx: number;
      bounds: {left: number; top: number; width: number; height: number} | null;
    };
    result: Record<string, never>;
  };
  /**
   * Writes the mural as a square JPEG. It covers ±`halfExtent` in x (right)
   * and y (down) of the surface z = 1, and is the same for every scene.
   */
  renderMural: {
    params: {outputPath: string; widthPx: number};
    result: {halfExtent: number};
  };
  /** Writes a hand-held H.264 pan at 30 frames a second, with some blurred frames. */
  renderPanVideo: {
    params: {
      scenePath: ScenePath;
      outputPath: string;
      size: PixelSize;
      durationS: number;
      /** Yaw at evenly spaced times, so that a pan can pause or reverse. */
      yawKeyframesDeg: number[];
    };
    result: Record<string, never>;
  };
  /** Renders a small preview frame and passes it to the engine's tracker, which `restart` resets first. */
  trackPreviewFrame: {
    params: SimulatedView & {restart: boolean; isLensCovered: boolean};
    result: Omit<TranslationSample, 'timestampMs'>;
  };
}

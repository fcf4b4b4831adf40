import type {PixelSize} from '../geometry';

export type LensKind = 'ultraWide' | 'wide' | 'telephoto';

export interface ExposureBiasRange {
  minEv: number;
  maxEv: number;
  /** Null if the bias is continuous. */
  stepEv: number | null;
}

/** Angles and sizes describe an upright portrait frame. */
export interface Lens {
  id: string;
  kind: LensKind;
  /** Magnification relative to the main lens, such as 0.5 or 5. */
  zoomFactor: number;
  hfovDeg: number;
  vfovDeg: number;
  processedSizes: PixelSize[];
  /** Empty if the lens delivers no DNG. */
  rawSizes: PixelSize[];
  exposureBias: ExposureBiasRange;
}

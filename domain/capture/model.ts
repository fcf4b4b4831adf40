export const CAPTURE_MODES = ['spherical', 'planar', 'rig'] as const;
export type CaptureMode = (typeof CAPTURE_MODES)[number];

export const MEGAPIXEL_CHOICES = [12, 24, 48] as const;
export type Megapixels = (typeof MEGAPIXEL_CHOICES)[number];

export const PLANAR_DIRECTIONS = [
  'up',
  'down',
  'left',
  'right',
  'forward',
  'back',
] as const;
export type PlanarDirection = (typeof PLANAR_DIRECTIONS)[number];

export interface CaptureSettings {
  id: string;
  lensId: string;
  megapixels: Megapixels;
  raw: boolean;
  hdr: boolean;
  planarDirection: PlanarDirection | null;
  focalMm: number | null;
  sensorWmm: number | null;
  sensorHmm: number | null;
  overlapPct: number;
  /** Field of view of one upright frame. */
  hfovDeg: number;
  vfovDeg: number;
  /** Planar only: distance from the camera to the surface, in metres. */
  surfaceDistanceM: number | null;
}

export type TargetState = 'pending' | 'locked' | 'captured' | 'rejected';

export interface GridTarget {
  id: string;
  projectId: string;
  index: number;
  yawDeg: number;
  pitchDeg: number;
  /** Planar only: position on the surface in metres, x right and y down. */
  offsetX: number;
  offsetY: number;
  state: TargetState;
}

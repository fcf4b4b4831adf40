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

export type PlanarSurface = 'wall' | 'floor' | 'ceiling';

export interface FieldOfView {
  hfovDeg: number;
  vfovDeg: number;
}

/** The field of view is that of one upright frame; in Rig Guide, of the separate camera. */
export interface CaptureSettings extends FieldOfView {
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
  planarSurface: PlanarSurface | null;
  /** Planar only: distance from the camera to the surface, in metres. */
  surfaceDistanceM: number | null;
}

/** A stored target is `pending` or `captured`; the other two last only for a shot. */
export type TargetState = 'pending' | 'locked' | 'captured' | 'rejected';

export interface GridTarget {
  id: string;
  projectId: string;
  index: number;
  /** Rows are numbered in the suggested shooting order. */
  rowIndex: number;
  yawDeg: number;
  pitchDeg: number;
  /** Planar only: position on the surface in metres, x right and y down. */
  offsetX: number;
  offsetY: number;
  state: TargetState;
  /** Ascends in the order in which the targets were captured; null while pending. */
  sequenceNumber: number | null;
}

/** A target before it belongs to a project. */
export type TargetPosition = Pick<
  GridTarget,
  'rowIndex' | 'yawDeg' | 'pitchDeg' | 'offsetX' | 'offsetY'
>;

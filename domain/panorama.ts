import type {PixelSize, Point, Pose, Rect} from './geometry';

export const PROJECTIONS = [
  'planar',
  'cylindrical',
  'equirectangular',
] as const;
export type Projection = (typeof PROJECTIONS)[number];

export type BitDepth = 8 | 16;

/**
 * A rectangle on the projection plane. The point (u, v) shows the direction
 * - equirectangular: (cos v · sin u, sin v, cos v · cos u)
 * - cylindrical: (sin u, v, cos u)
 * - planar: (u, v, 1)
 */
export type PlaneRect = Rect;

/** What an image shows of the scene. */
export interface PanoramaGeometry extends PixelSize {
  projection: Projection;
  bounds: PlaneRect;
  hfovDeg: number;
  vfovDeg: number;
  /** True if the right edge continues at the left edge. */
  wraps: boolean;
}

/** Top left, top right, bottom right, bottom left. */
export type Corners = [Point, Point, Point, Point];

/**
 * Edits are parameters of a render. An output point (u, v) inside `crop` is
 * 1. mapped by the homography that takes the displaced corners back to the
 *    corners of the unedited bounds,
 * 2. converted to a direction by the projection, and
 * 3. rotated by Ry(headingDeg) · Rx(pitchDeg) · Rz(−horizonDeg) into the scene.
 */
export interface PanoramaEdit {
  /** Positive turns the picture clockwise; within ±45. */
  horizonDeg: number;
  pitchDeg: number;
  headingDeg: number;
  /** Displacements, as fractions of the unedited bounds' width and height. */
  corners: Corners;
  /** Null keeps all content. */
  crop: PlaneRect | null;
}

export const NO_EDIT: PanoramaEdit = {
  horizonDeg: 0,
  pitchDeg: 0,
  headingDeg: 0,
  corners: [
    {x: 0, y: 0},
    {x: 0, y: 0},
    {x: 0, y: 0},
    {x: 0, y: 0},
  ],
  crop: null,
};

/**
 * An image prepared for the viewer, as 8-bit sRGB JPEG files in `directory`:
 * `base.jpg` (at most 4,096 px a side), `thumbnail.jpg` (at most 1,024 px) and
 * the detail tiles `<levelIndex>/<row>_<column>.jpg`.
 */
export interface TilePyramid {
  directory: string;
  geometry: PanoramaGeometry;
  baseSize: PixelSize;
  /** Edge length of a tile; those of the last row and column are smaller. */
  tileSizePx: number;
  /**
   * Each is half the one before, and all exceed `baseSize`. The first has the
   * full resolution, unless that is too wide for the engine's memory budget.
   */
  levels: PixelSize[];
  /** The pitch and roll of the camera that took the image, from GPano. Absent means level. */
  tilt?: Pose;
}

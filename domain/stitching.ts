import type {ErrorCode, ErrorDescription} from './errors';
import type {Pose} from './geometry';
import type {
  BitDepth,
  PanoramaEdit,
  PanoramaGeometry,
  Projection,
  TilePyramid,
} from './panorama';
import type {ExportPreset} from './presets';

export type OutputEncoding = Pick<
  ExportPreset,
  'format' | 'quality' | 'maxLongEdge'
>;

/** No format limit and no scaling apply to this encoding. */
export const FULL_SIZE_TIFF: OutputEncoding = {
  format: 'tiff16',
  quality: 100,
  maxLongEdge: null,
};

export type ProjectionLimit =
  /** A plane cannot hold the horizontal or vertical span. */
  | 'tooWideForPlane'
  /** The content reaches too near a pole. */
  | 'tooTallForCylinder'
  /** A flat mosaic is planar only. */
  | 'flatMosaic';

export interface AlignmentDescription {
  recommendedProjection: Projection;
  /** Null where the projection can hold the panorama. */
  projectionLimits: Record<Projection, ProjectionLimit | null>;
  /** Each empty region that content surrounds. */
  gaps: (Pick<Pose, 'yawDeg' | 'pitchDeg'> & {nearestFrameId: string})[];
}

/** The frames of one panorama. */
export interface FrameGroup extends AlignmentDescription {
  id: string;
  modelDirectory: string;
  frameIds: string[];
  /** Frame ids of each bracket, the middle exposure first. */
  brackets: string[][];
  poorlyAlignedFrameIds: string[];
}

/** The outcome of registering a project's frames. */
export interface Alignment {
  /** Holds the model directory of each group. */
  directory: string;
  /** The frames that were registered; other frames make the alignment stale. */
  frameIds: string[];
  groups: FrameGroup[];
  unusedFrameIds: string[];
  unreadableFrames: {frameId: string; error: ErrorDescription}[];
}

export interface ModelOptions {
  deghost: boolean;
  exposureMatch: boolean;
}

export interface StitchOptions extends ModelOptions {
  /** Null takes the projection that fits each group. */
  projection: Projection | null;
  autoCrop: boolean;
  presetId: string;
  /** The user's consent to scale a result that exceeds the limit of its format. */
  scalesToFit: boolean;
}

export const DEFAULT_STITCH_OPTIONS: Omit<StitchOptions, 'presetId'> = {
  projection: null,
  deghost: true,
  exposureMatch: true,
  autoCrop: false,
  scalesToFit: false,
};

export const JOB_STATES = [
  'queued',
  'running',
  'done',
  'failed',
  'cancelled',
] as const;
export type JobState = (typeof JOB_STATES)[number];

/** Stage and progress change too often to be stored; see `store/stitching`. */
export interface StitchJob extends StitchOptions {
  id: string;
  projectId: string;
  /** Null until the groups are known; the job then becomes one job for each. */
  groupId: string | null;
  state: JobState;
  errorCode: ErrorCode | null;
  /** Above 1 if the job was resumed after the process ended. */
  startCount: number;
}

/** One rendering of a model: the full-size file and its viewer tiles. */
export interface Render {
  /** Holds `path` and the tile pyramid, and is removed with the render. */
  directory: string;
  path: string;
  edit: PanoramaEdit;
  encoding: OutputEncoding;
  geometry: PanoramaGeometry;
  bitDepth: BitDepth;
  fileBytes: number;
  tilePyramid: TilePyramid;
}

export interface Panorama {
  id: string;
  jobId: string;
  projection: Projection;
  presetId: string;
  modelDirectory: string;
  modelOptions: ModelOptions;
  /** The files that the model reads. They outlive a retake of their frames. */
  framePaths: string[];
  isHdr: boolean;
  /** Replaced by each saved edit. */
  render: Render;
  /** True once the user has saved an edit, which a new stitch would discard. */
  isEdited: boolean;
  exportedAssetId: string | null;
}

export const isJobActive = ({state}: StitchJob): boolean =>
  state === 'queued' || state === 'running';

const FREE_SPACE_FACTOR = 3;

/** Three times a JPEG file can be less than its temporary tiles. */
export const getRequiredBytes = ({
  fileBytes,
  temporaryBytes,
}: {
  fileBytes: number;
  temporaryBytes: number;
}): number =>
  Math.max(FREE_SPACE_FACTOR * fileBytes, fileBytes + temporaryBytes);

export const getEncoding = ({
  format,
  quality,
  maxLongEdge,
}: ExportPreset): OutputEncoding => ({format, quality, maxLongEdge});

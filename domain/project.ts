import {
  CAPTURE_MODES,
  type CaptureSettings,
  type GridTarget,
} from './capture/model';
import type {PixelSize, Pose} from './geometry';
import type {Projection} from './panorama';
import type {Alignment, Panorama, StitchJob} from './stitching';

export const PROJECT_MODES = [...CAPTURE_MODES, 'imported', 'video'] as const;
export type ProjectMode = (typeof PROJECT_MODES)[number];

export const PROJECT_STATUSES = [
  'draft',
  'capturing',
  'ready',
  'stitching',
  'stitched',
  'failed',
] as const;
/** `draft` is a Rig Guide project that waits for its photos. */
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

export const MAX_PROJECT_NAME_LENGTH = 80;

export interface Project {
  id: string;
  name: string;
  /** ISO 8601. */
  createdAt: string;
  mode: ProjectMode;
  status: ProjectStatus;
  captureSettingsId: string | null;
  /** Technical English; the user's message follows the failed job's error code. */
  errorMessage: string | null;
}

export type FrameSource = 'capture' | 'library' | 'video';

/** The size is that of the upright image as delivered. */
export interface Frame extends PixelSize {
  id: string;
  projectId: string;
  targetId: string | null;
  path: string;
  thumbnailPath: string;
  /** 0 is the middle exposure, 1 the dark and 2 the bright one. */
  exposureIndex: number;
  evBias: number;
  pose: Pose | null;
  /** Null if the frame has no textured area to measure. */
  sharpness: number | null;
  groupId: string | null;
  source: FrameSource;
  isExcluded: boolean;
  /** The name that an imported photo had in the library. */
  originalName?: string;
}

/** The content of a project's `project.json`. */
export interface ProjectDocument {
  project: Project;
  captureSettings: CaptureSettings | null;
  targets: GridTarget[];
  frames: Frame[];
  /** Null until the frames have been registered. */
  alignment: Alignment | null;
  /** The jobs of the latest stitch. */
  jobs: StitchJob[];
  panoramas: Panorama[];
}

export interface PanoramaSummary extends PixelSize {
  id: string;
  thumbnailPath: string;
  /** A stored summary may lack it. */
  projection?: Projection;
  hfovDeg: number;
  vfovDeg: number;
}

/** What a list shows of a project. */
export interface ProjectSummary
  extends Pick<Project, 'id' | 'name' | 'createdAt' | 'mode' | 'status'> {
  frameCount: number;
  isHdr: boolean;
  /** Up to three frames that stand in until there is a panorama. */
  frameThumbnailPaths: string[];
  panoramas: PanoramaSummary[];
}

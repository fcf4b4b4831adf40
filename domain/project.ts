import type {CaptureMode, CaptureSettings, GridTarget} from './capture/model';
import type {PixelSize, Pose} from './geometry';

export type ProjectMode = CaptureMode | 'imported' | 'video';

export type ProjectStatus =
  | 'draft'
  | 'capturing'
  | 'ready'
  | 'stitching'
  | 'stitched'
  | 'failed';

export interface Project {
  id: string;
  name: string;
  /** ISO 8601. */
  createdAt: string;
  mode: ProjectMode;
  status: ProjectStatus;
  captureSettingsId: string | null;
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
}

/** The content of a project's `project.json`. */
export interface ProjectDocument {
  project: Project;
  captureSettings: CaptureSettings | null;
  targets: GridTarget[];
  frames: Frame[];
}

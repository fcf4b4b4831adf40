import type {ErrorDescription} from '../../domain/errors';
import type {Point, Pose} from '../../domain/geometry';

export interface InputFrame {
  id: string;
  path: string;
  /** Frames with one `targetId` are a bracket. Null lets the engine detect brackets. */
  targetId: string | null;
  /** Sensor pose of the upright frame. */
  pose: Pose | null;
  /** Planar capture: the frame's centre on the surface, in frame widths. */
  surfaceOffset: Point | null;
}

export type MotionModel = 'rotation' | 'translation';

export interface RegisteredGroup {
  /** Holds the solved alignment; `buildModel` adds to it. */
  modelDirectory: string;
  frameIds: string[];
  /** Frame ids of each bracket, the middle exposure first. */
  brackets: string[][];
  motionModel: MotionModel;
  /** Frames with texture that were positioned by pose alone or left a large residual. */
  poorlyAlignedFrameIds: string[];
}

export interface Registration {
  /** In the order of their first frames; empty if no frames overlap. */
  groups: RegisteredGroup[];
  /** Readable frames that belong to no group. */
  unusedFrameIds: string[];
  unreadableFrames: {frameId: string; error: ErrorDescription}[];
}

export interface RegistrationRequests {
  /** Finds the panoramas among `frames` and solves each. Writes only inside `outputDirectory`. */
  registerFrames: {
    params: {
      frames: InputFrame[];
      /**
       * True if the poses may belong to other frames, as after a Rig Guide
       * import: they are then used only if the feature matches agree with them.
       */
      arePosesTentative: boolean;
      outputDirectory: string;
    };
    result: Registration;
  };
}

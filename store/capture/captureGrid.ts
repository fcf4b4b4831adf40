import type {AimPoint} from '../../domain/capture/lockOn';
import {
  CAPTURE_MODES,
  type CaptureMode,
  type CaptureSettings,
  type GridTarget,
} from '../../domain/capture/model';
import {
  findNextTarget,
  findReferenceTarget,
  getTargetPoint,
  getTargetPose,
  isCaptured,
  listCapturedTargets,
} from '../../domain/capture/targets';
import type {Pose} from '../../domain/geometry';
import type {ProjectDocument} from '../../domain/project';
import {selectProjectDocument} from '../projects/selectors';
import type {RootState} from '../types';

export interface CaptureDocument extends ProjectDocument {
  project: ProjectDocument['project'] & {mode: CaptureMode};
  captureSettings: CaptureSettings;
}

export const isCaptureDocument = (
  document: ProjectDocument | undefined,
): document is CaptureDocument =>
  !!document?.captureSettings &&
  CAPTURE_MODES.some(mode => mode === document.project.mode);

/** A session's view of its project's targets. In a retake, only one target is open. */
export class CaptureGrid {
  private isRetakeComplete = false;

  constructor(
    private readonly getState: () => RootState,
    private readonly initialDocument: CaptureDocument,
    private readonly retakeTargetId: string | null,
  ) {}

  get projectId(): string {
    return this.initialDocument.project.id;
  }

  get mode(): CaptureMode {
    return this.initialDocument.project.mode;
  }

  get settings(): CaptureSettings {
    return this.document.captureSettings;
  }

  getTarget(targetId: string): GridTarget {
    const target = this.document.targets.find(({id}) => id === targetId);
    if (!target) {
      throw new RangeError(`Project ${this.projectId} has no ${targetId}`);
    }
    return target;
  }

  /** The pose of the target's frame, which may be up to the lock tolerance off the target. */
  getCapturedPose(target: GridTarget): Pose {
    const frame = this.document.frames.find(
      ({targetId}) => targetId === target.id,
    );
    return frame?.pose ?? getTargetPose(target);
  }

  completeRetake(): void {
    this.isRetakeComplete = true;
  }

  listAimPoints(): AimPoint[] {
    const {settings} = this;
    return this.listOpenTargets().map(target => ({
      targetId: target.id,
      point: getTargetPoint(target, settings),
    }));
  }

  findNextTarget(): GridTarget | null {
    return this.retakeTargetId === null
      ? findNextTarget(this.document.targets, this.settings)
      : this.listOpenTargets().at(0) ?? null;
  }

  findLastTarget(): GridTarget | null {
    return listCapturedTargets(this.document.targets).at(-1) ?? null;
  }

  findReferenceTarget(): GridTarget | null {
    return findReferenceTarget(
      {targets: this.document.targets, mode: this.mode},
      this.settings,
      this.findNextTarget(),
    );
  }

  /** The store drops the document when the project is deleted, just before the screen closes. */
  private get document(): CaptureDocument {
    const document = selectProjectDocument(this.getState(), this.projectId);
    return isCaptureDocument(document) ? document : this.initialDocument;
  }

  private listOpenTargets(): GridTarget[] {
    return this.document.targets.filter(target =>
      this.retakeTargetId === null
        ? !isCaptured(target)
        : target.id === this.retakeTargetId && !this.isRetakeComplete,
    );
  }
}

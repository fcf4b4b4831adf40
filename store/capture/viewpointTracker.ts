import type {AimSample} from '../../domain/capture/aimer';
import {
  findHeadingRotation,
  locateCamera,
  ORIGIN,
} from '../../domain/capture/viewpoint';
import {ViewpointHistory} from '../../domain/capture/viewpointHistory';
import type {Point, Quaternion} from '../../domain/geometry';
import {
  invertQuaternion,
  multiplyQuaternions,
  NO_ROTATION,
} from '../../domain/rotation';
import type {TranslationSample} from '../../services/cameraEngine';
import type {MotionSample} from '../../services/motionSource';
import type {Services} from '../../services/services';
import type {Subscription} from '../../services/subscription';

interface ViewpointListener {
  onSample(sample: AimSample): void;
  onUnavailable(): void;
}

/** Follows the camera in the grid's axes, from its creation until `stop`. */
export class ViewpointTracker {
  /** Rotates the sensor's axes into the grid's. */
  gridRotation = NO_ROTATION;
  history = new ViewpointHistory(0, {
    orientation: NO_ROTATION,
    position: ORIGIN,
  });
  /** Null until the sensor has delivered. */
  latestSample: MotionSample | null = null;
  private position = ORIGIN;
  private isTracking = false;
  private readonly motionSubscription: Subscription;
  private translationSubscription: Subscription | null = null;

  constructor(
    private readonly services: Services,
    private readonly listener: ViewpointListener,
  ) {
    this.motionSubscription = services.motionSource.subscribe({
      onSample: sample => this.handleMotion(sample),
      onUnavailable: listener.onUnavailable,
    });
  }

  /** Declares that the camera now has the heading of `orientation`; gravity keeps the grid level. */
  alignHeading(orientation: Quaternion): void {
    this.setGridRotation(sensorOrientation =>
      findHeadingRotation(sensorOrientation, orientation),
    );
  }

  /** Declares that the camera now faces `origin` squarely. `frameWidth` is in distances to the surface. */
  alignWithSurface(origin: Point, frameWidth: number): void {
    this.position = {x: origin.x, y: origin.y, z: 0};
    this.isTracking = false;
    this.setGridRotation(invertQuaternion);
    this.translationSubscription?.remove();
    this.translationSubscription =
      this.services.cameraEngine.subscribeToTranslation(sample =>
        this.handleTranslation(sample, origin, frameWidth),
      );
  }

  stop(): void {
    this.motionSubscription.remove();
    this.translationSubscription?.remove();
  }

  private setGridRotation(
    findRotation: (sensorOrientation: Quaternion) => Quaternion,
  ): void {
    if (this.latestSample) {
      const {timestampMs, orientation} = this.latestSample;
      this.gridRotation = findRotation(orientation);
      this.history = new ViewpointHistory(timestampMs, {
        orientation: multiplyQuaternions(this.gridRotation, orientation),
        position: this.position,
      });
    }
  }

  private handleMotion(sample: MotionSample): void {
    const isFirstSample = this.latestSample === null;
    this.latestSample = sample;
    if (isFirstSample) {
      this.alignHeading(NO_ROTATION);
    }
    const viewpoint = {
      orientation: multiplyQuaternions(this.gridRotation, sample.orientation),
      position: this.position,
    };
    this.history.append(sample.timestampMs, viewpoint);
    this.listener.onSample({
      timestampMs: sample.timestampMs,
      viewpoint,
      speedDegPerS: this.history.measureSpeedDegPerS(),
      isTracking: this.isTracking,
    });
  }

  private handleTranslation(
    sample: TranslationSample,
    origin: Point,
    frameWidth: number,
  ): void {
    this.isTracking = sample.isTracking;
    if (sample.isTracking) {
      const surfacePoint = {
        x: origin.x + sample.offsetX * frameWidth,
        y: origin.y + sample.offsetY * frameWidth,
      };
      // A preview frame is older than the latest pose by the time that it is tracked.
      const {orientation} = this.history.getViewpointAt(sample.timestampMs);
      this.position = locateCamera(surfacePoint, sample.scale, orientation);
    }
  }
}

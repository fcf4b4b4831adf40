import {
  SENSOR_READOUT_MS,
  type ExposureMeasurement,
} from '../../domain/capture/verdict';
import type {ViewpointHistory} from '../../domain/capture/viewpointHistory';
import {AppError} from '../../domain/errors';
import type {PixelSize, Pose} from '../../domain/geometry';
import {convertQuaternionToPose} from '../../domain/rotation';
import type {CapturedPhoto} from '../../services/cameraEngine';
import type {Services} from '../../services/services';

export interface Exposure extends ExposureMeasurement, PixelSize {
  path: string;
  thumbnailPath: string;
  evBias: number;
  pose: Pose;
}

/** The one or three exposures of a target, by exposure index, in a temporary directory of their own. */
export interface Shot {
  directory: string;
  exposures: Exposure[];
}

export interface ShotRequest {
  directory: string;
  /** By exposure index. */
  evBiases: number[];
  history: ViewpointHistory;
  /** Asked after each exposure; false abandons the shot. */
  isOnTarget(exposureTimestampMs: number): boolean;
  onExposureStart(exposureIndex: number): void;
  onExposuresEnd(): void;
}

/** Returns null if the shot was abandoned. The bias is 0 afterwards, whatever happens. */
const capturePhotos = async (
  {cameraEngine}: Services,
  request: ShotRequest,
): Promise<CapturedPhoto[] | null> => {
  const isBracket = request.evBiases.length > 1;
  const photos: CapturedPhoto[] = [];
  try {
    for (const [exposureIndex, evBias] of request.evBiases.entries()) {
      request.onExposureStart(exposureIndex);
      if (exposureIndex > 0) {
        await cameraEngine.setExposureBias(evBias);
      }
      const photo = await cameraEngine.capturePhoto(
        `${request.directory}/photo-${exposureIndex}`,
      );
      if (!request.isOnTarget(photo.timestampMs)) {
        return null;
      }
      photos.push(photo);
    }
    return photos;
  } finally {
    if (isBracket) {
      await cameraEngine.setExposureBias(0);
    }
  }
};

const measureExposures = async (
  {stitcher}: Services,
  {directory, evBiases, history}: ShotRequest,
  photos: CapturedPhoto[],
): Promise<Exposure[]> => {
  const files = photos.map(({path}, index) => ({
    path,
    thumbnailPath: `${directory}/thumbnail-${index}.jpg`,
  }));
  const {inspections} = await stitcher.startRequest('inspectImages', {files})
    .result;
  return inspections.map(({image, error}, index) => {
    if (error) {
      const isDiskFull = error.code === 'notEnoughStorage';
      throw new AppError(
        isDiskFull ? error.code : 'cameraFailed',
        error.message,
      );
    }
    const startMs = photos[index].timestampMs;
    const durationMs = (image.exposureTimeS ?? 0) * 1000 + SENSOR_READOUT_MS;
    const {orientation} = history.getViewpointAt(startMs + durationMs / 2);
    return {
      ...files[index],
      widthPx: image.widthPx,
      heightPx: image.heightPx,
      evBias: evBiases[index],
      exposureEv: image.exposureEv,
      sharpness: image.sharpness,
      driftDeg: history.measureDriftDeg(startMs, startMs + durationMs),
      pose: convertQuaternionToPose(orientation),
    };
  });
};

/** Returns null if the shot was abandoned. Only a returned shot leaves files behind. */
export const takeShot = async (
  services: Services,
  request: ShotRequest,
): Promise<Shot | null> => {
  const {directory} = request;
  let shot: Shot | null = null;
  try {
    await services.files.makeDirectory(directory);
    const photos = await capturePhotos(services, request);
    if (photos) {
      request.onExposuresEnd();
      const exposures = await measureExposures(services, request, photos);
      shot = {directory, exposures};
    }
    return shot;
  } finally {
    if (!shot) {
      await services.files.remove(directory);
    }
  }
};

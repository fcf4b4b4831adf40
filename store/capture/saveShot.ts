import type {GridTarget} from '../../domain/capture/model';
import {isSmallerThan, type Resolution} from '../../domain/capture/resolution';
import {getExtension} from '../../domain/fileNames';
import type {PixelSize} from '../../domain/geometry';
import type {Frame} from '../../domain/project';
import {
  getFrameThumbnailPath,
  getProjectPaths,
} from '../../domain/projectPaths';
import type {Services} from '../../services/services';
import {createId} from '../projects/documents';
import {addStagedFrames} from '../projects/frameFiles';
import type {AppThunk} from '../types';
import {recordTarget} from './captureProject';
import type {Exposure, Shot} from './shot';

export interface ShotDestination {
  target: GridTarget;
  resolution: Resolution;
  /** False in a planar capture, whose orientations are not poses on a sphere. */
  keepsPose: boolean;
}

const downscaleExposure = async (
  {stitcher}: Services,
  exposure: Exposure,
  frameSize: PixelSize,
): Promise<Exposure> => {
  const outputPath = `${exposure.path}.downscaled.jpg`;
  const size = await stitcher.startRequest('downscaleImage', {
    path: exposure.path,
    outputPath,
    longEdgePx: Math.max(frameSize.widthPx, frameSize.heightPx),
  }).result;
  return {...exposure, ...size, path: outputPath};
};

/** Downscales for 24 MP, unless the camera has delivered no more than that. */
const fitExposures = async (
  services: Services,
  exposures: Exposure[],
  {photoSize, frameSize}: Resolution,
): Promise<Exposure[]> => {
  const fitted: Exposure[] = [];
  // One at a time, so that only one full-size photo is being decoded.
  for (const exposure of exposures) {
    const needsDownscaling =
      isSmallerThan(frameSize, photoSize) && isSmallerThan(frameSize, exposure);
    fitted.push(
      needsDownscaling
        ? await downscaleExposure(services, exposure, frameSize)
        : exposure,
    );
  }
  return fitted;
};

const createFrame = (
  exposure: Exposure,
  exposureIndex: number,
  {target, keepsPose}: ShotDestination,
): Frame => {
  const id = createId();
  const {projectId} = target;
  const extension = getExtension(exposure.path);
  return {
    id,
    projectId,
    targetId: target.id,
    path: `${getProjectPaths(projectId).framesDirectory}/${id}.${extension}`,
    thumbnailPath: getFrameThumbnailPath(projectId, id),
    widthPx: exposure.widthPx,
    heightPx: exposure.heightPx,
    exposureIndex,
    evBias: exposure.evBias,
    pose: keepsPose ? exposure.pose : null,
    sharpness: exposure.sharpness,
    groupId: null,
    source: 'capture',
    isExcluded: false,
  };
};

/** Moves all exposures of `shot` into the project, or none. Its temporary directory is gone afterwards. */
export const saveShot =
  (shot: Shot, destination: ShotDestination): AppThunk<Promise<Frame[]>> =>
  async (dispatch, _getState, services) => {
    const {projectId, id: targetId} = destination.target;
    try {
      const exposures = await fitExposures(
        services,
        shot.exposures,
        destination.resolution,
      );
      const stagedFrames = exposures.map((exposure, index) => ({
        frame: createFrame(exposure, index, destination),
        stagedPath: exposure.path,
        stagedThumbnailPath: exposure.thumbnailPath,
      }));
      const frames = stagedFrames.map(({frame}) => frame);
      await dispatch(
        addStagedFrames(
          projectId,
          stagedFrames,
          recordTarget(projectId, targetId, frames),
        ),
      );
      return frames;
    } finally {
      await services.files.remove(shot.directory);
    }
  };

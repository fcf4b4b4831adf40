import {
  getSurfaceOffset,
  getTargetPose,
  listCapturedTargets,
} from '../../domain/capture/targets';
import type {Pose} from '../../domain/geometry';
import type {ProjectDocument} from '../../domain/project';
import {listIncludedFrames} from '../../domain/projectDocument';
import type {InputFrame} from '../engine/registrationRequests';

/** A separate camera takes one photo at each target, or a bracket of three. */
const PHOTO_COUNTS_PER_TARGET = [1, 3];

/** Pairs the photos of a Rig Guide project, by frame id, with its marked targets; empty if their counts disagree. */
const pairRigPoses = ({
  project,
  targets,
  frames,
}: ProjectDocument): Map<string, Pose> => {
  const markedTargets = listCapturedTargets(targets);
  const photosPerTarget = frames.length / markedTargets.length;
  if (
    project.mode !== 'rig' ||
    !PHOTO_COUNTS_PER_TARGET.includes(photosPerTarget)
  ) {
    return new Map();
  }
  return new Map(
    frames.map(({id}, index) => [
      id,
      getTargetPose(markedTargets[Math.floor(index / photosPerTarget)]),
    ]),
  );
};

/** Returns the included frames with all that the capture knew of them. */
export const listInputFrames = (
  document: ProjectDocument,
): {frames: InputFrame[]; arePosesTentative: boolean} => {
  const {captureSettings} = document;
  const targetsById = new Map(
    document.targets.map(target => [target.id, target]),
  );
  const rigPoses = pairRigPoses(document);
  return {
    arePosesTentative: rigPoses.size > 0,
    frames: listIncludedFrames(document).map(({id, path, targetId, pose}) => {
      const target = targetId === null ? undefined : targetsById.get(targetId);
      return {
        id,
        path,
        targetId,
        pose: rigPoses.get(id) ?? pose,
        surfaceOffset:
          target && captureSettings
            ? getSurfaceOffset(target, captureSettings)
            : null,
      };
    }),
  };
};

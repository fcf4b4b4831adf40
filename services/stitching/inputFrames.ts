import {
  getSurfaceOffset,
  getTargetPose,
  listCapturedTargets,
} from '../../domain/capture/targets';
import type {Pose} from '../../domain/geometry';
import type {Frame, ProjectDocument} from '../../domain/project';
import {listIncludedFrames} from '../../domain/projectDocument';
import type {RequestParams} from '../engine/protocol';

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

type RegistrationInput = Omit<
  RequestParams<'registerFrames'>,
  'outputDirectory'
>;

/** Adds all that the capture knew of each frame. */
const buildRegistrationInput = (
  document: ProjectDocument,
  frames: Pick<Frame, 'id' | 'path' | 'targetId' | 'pose'>[],
): RegistrationInput => {
  const {captureSettings} = document;
  const targetsById = new Map(
    document.targets.map(target => [target.id, target]),
  );
  const rigPoses = pairRigPoses(document);
  return {
    arePosesTentative: rigPoses.size > 0,
    frames: frames.map(({id, path, targetId, pose}) => {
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

/** Lists the included frames. */
export const listInputFrames = (document: ProjectDocument): RegistrationInput =>
  buildRegistrationInput(document, listIncludedFrames(document));

/** Lists the frames of an earlier stitch. Nothing is known any more of one that has been retaken since. */
export const listInputFramesByPath = (
  document: ProjectDocument,
  paths: string[],
): RegistrationInput => {
  const framesByPath = new Map(
    document.frames.map(frame => [frame.path, frame]),
  );
  return buildRegistrationInput(
    document,
    paths.map(
      path =>
        framesByPath.get(path) ?? {id: path, path, targetId: null, pose: null},
    ),
  );
};

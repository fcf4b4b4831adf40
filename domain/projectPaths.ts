import type {TilePyramid} from './panorama';
import type {ProjectDocument} from './project';

/** All paths are relative to the app's data directory; see docs/stored-data.md. */
export const PROJECTS_DIRECTORY = 'projects';

export interface ProjectPaths {
  directory: string;
  documentPath: string;
  framesDirectory: string;
  unreadableFramesDirectory: string;
  thumbnailsDirectory: string;
  alignmentsDirectory: string;
  rendersDirectory: string;
}

export const getProjectPaths = (projectId: string): ProjectPaths => {
  const directory = `${PROJECTS_DIRECTORY}/${projectId}`;
  return {
    directory,
    documentPath: `${directory}/project.json`,
    framesDirectory: `${directory}/frames`,
    unreadableFramesDirectory: `${directory}/unreadable-frames`,
    thumbnailsDirectory: `${directory}/thumbnails`,
    alignmentsDirectory: `${directory}/alignments`,
    rendersDirectory: `${directory}/renders`,
  };
};

export const getFrameThumbnailPath = (
  projectId: string,
  frameId: string,
): string => `${getProjectPaths(projectId).thumbnailsDirectory}/${frameId}.jpg`;

export const getPyramidThumbnailPath = ({directory}: TilePyramid): string =>
  `${directory}/thumbnail.jpg`;

/** Returns the child of `directory` that is or contains `path`. */
const getChildContaining = (directory: string, path: string): string =>
  `${directory}/${path.slice(directory.length + 1).split('/')[0]}`;

/** Returns the frame files, thumbnails, alignments and renders that the document needs. */
export const listReferencedPaths = ({
  project,
  frames,
  alignment,
  panoramas,
}: ProjectDocument): Set<string> => {
  const {alignmentsDirectory} = getProjectPaths(project.id);
  return new Set([
    ...frames.flatMap(({path, thumbnailPath}) => [path, thumbnailPath]),
    ...(alignment ? [alignment.directory] : []),
    ...panoramas.flatMap(({modelDirectory, framePaths, render}) => [
      getChildContaining(alignmentsDirectory, modelDirectory),
      render.directory,
      ...framePaths,
    ]),
  ]);
};

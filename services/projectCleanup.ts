// Removes the files of a project that its document does not refer to.
import {isInsideDirectory} from '../domain/fileNames';
import type {ProjectDocument} from '../domain/project';
import {getProjectPaths, listReferencedPaths} from '../domain/projectPaths';
import type {Files} from './files';

/** See `engine/io/partial_file.hpp`. */
const PARTIAL_FILE_SUFFIX = '.partial';

/** Removes the project's files that `previous` refers to and `current` does not. */
export const removeReleasedFiles = async (
  files: Files,
  previous: ProjectDocument,
  current: ProjectDocument,
): Promise<void> => {
  const {directory} = getProjectPaths(current.project.id);
  const keptPaths = listReferencedPaths(current);
  const releasedPaths = [...listReferencedPaths(previous)].filter(
    path => !keptPaths.has(path) && isInsideDirectory(path, directory),
  );
  await Promise.all(releasedPaths.map(path => files.remove(path)));
};

const removeUnreferencedEntries = async (
  files: Files,
  document: ProjectDocument,
  directories: string[],
): Promise<void> => {
  const keptPaths = listReferencedPaths(document);
  for (const directory of directories) {
    for (const name of await files.listDirectory(directory)) {
      if (!keptPaths.has(`${directory}/${name}`)) {
        await files.remove(`${directory}/${name}`);
      }
    }
  }
};

/** Removes the alignments and renders that a failed or cancelled job left. */
export const removeOrphanedOutputs = (
  files: Files,
  document: ProjectDocument,
): Promise<void> => {
  const {alignmentsDirectory, rendersDirectory} = getProjectPaths(
    document.project.id,
  );
  return removeUnreferencedEntries(files, document, [
    alignmentsDirectory,
    rendersDirectory,
  ]);
};

/** The engine replaces a model by way of a partial file in its directory. */
const removePartialModels = async (
  files: Files,
  {alignment, panoramas}: ProjectDocument,
): Promise<void> => {
  const directories = new Set(
    [...(alignment?.groups ?? []), ...panoramas].map(
      ({modelDirectory}) => modelDirectory,
    ),
  );
  for (const directory of directories) {
    for (const name of await files.listDirectory(directory)) {
      if (name.endsWith(PARTIAL_FILE_SUFFIX)) {
        await files.remove(`${directory}/${name}`);
      }
    }
  }
};

/** Removes all that a killed process left. Only for the launch: later, a frame may be about to be stored. */
export const removeInterruptedFiles = async (
  files: Files,
  document: ProjectDocument,
): Promise<void> => {
  const {framesDirectory, thumbnailsDirectory} = getProjectPaths(
    document.project.id,
  );
  await removeUnreferencedEntries(files, document, [
    framesDirectory,
    thumbnailsDirectory,
  ]);
  await removeOrphanedOutputs(files, document);
  await removePartialModels(files, document);
};

import {AppError} from '../domain/errors';
import {isInsideDirectory} from '../domain/fileNames';
import type {ProjectDocument} from '../domain/project';
import {
  parsePanoramaRecord,
  parseProjectDocument,
  serializePanoramaRecord,
  serializeProjectDocument,
} from '../domain/projectFormat';
import {getProjectPaths, listReferencedPaths} from '../domain/projectPaths';
import type {Panorama} from '../domain/stitching';
import {TEMPORARY_DIRECTORY, type Files} from './files';

/** Holds an entry for each project that was written since the launch, whose index entry may be stale. */
export const INDEX_JOURNAL_DIRECTORY = 'index-journal';

/** See `engine/io/output_file.hpp`. */
const PARTIAL_FILE_SUFFIX = '.partial';

/** A copy of a panorama's entry in `project.json`, kept in its render's directory for a rebuild of the project. */
const PANORAMA_RECORD_NAME = 'panorama.json';

/** Makes the next launch examine the project. Comes before any write into its directory. */
export const journalProject = (
  files: Files,
  projectId: string,
): Promise<void> =>
  files.makeDirectory(`${INDEX_JOURNAL_DIRECTORY}/${projectId}`);

export const readProjectDocument = async (
  files: Files,
  projectId: string,
): Promise<ProjectDocument> => {
  const {documentPath} = getProjectPaths(projectId);
  if (!(await files.exists(documentPath))) {
    throw new AppError('fileNotFound', `${documentPath} does not exist`);
  }
  const document = parseProjectDocument(await files.readText(documentPath));
  if (document.project.id !== projectId) {
    throw new AppError(
      'damagedFile',
      `${documentPath} has project id ${document.project.id}`,
    );
  }
  return document;
};

const writeMissingPanoramaRecords = async (
  files: Files,
  {panoramas}: ProjectDocument,
): Promise<void> => {
  for (const panorama of panoramas) {
    const path = `${panorama.render.directory}/${PANORAMA_RECORD_NAME}`;
    if (!(await files.exists(path))) {
      await files.writeText(path, serializePanoramaRecord(panorama));
    }
  }
};

/** Returns the panoramas whose records can be read. */
export const readPanoramaRecords = async (
  files: Files,
  projectId: string,
): Promise<Panorama[]> => {
  const {rendersDirectory} = getProjectPaths(projectId);
  const names = await files.listDirectory(rendersDirectory);
  const outcomes = await Promise.allSettled(
    names.map(async name =>
      parsePanoramaRecord(
        await files.readText(
          `${rendersDirectory}/${name}/${PANORAMA_RECORD_NAME}`,
        ),
      ),
    ),
  );
  return outcomes.flatMap(outcome =>
    outcome.status === 'fulfilled' ? [outcome.value] : [],
  );
};

export const writeProjectDocument = async (
  files: Files,
  document: ProjectDocument,
): Promise<void> => {
  const {id} = document.project;
  await journalProject(files, id);
  await files.writeText(
    getProjectPaths(id).documentPath,
    serializeProjectDocument(document),
  );
  // The document is stored; the next write adds a record that fails here.
  await writeMissingPanoramaRecords(files, document).catch(() => {});
};

export const createProjectDirectories = async (
  files: Files,
  projectId: string,
): Promise<void> => {
  const {framesDirectory, thumbnailsDirectory} = getProjectPaths(projectId);
  await files.makeDirectory(framesDirectory);
  await files.makeDirectory(thumbnailsDirectory);
};

/** Moves the directory away first, so that an interruption leaves no partial project. */
export const removeProjectDirectory = async (
  files: Files,
  projectId: string,
): Promise<void> => {
  const {directory} = getProjectPaths(projectId);
  if (await files.exists(directory)) {
    const removedDirectory = `${TEMPORARY_DIRECTORY}/deleted-${projectId}`;
    await files.makeDirectory(TEMPORARY_DIRECTORY);
    await files.move(directory, removedDirectory);
    await files.remove(removedDirectory);
  }
};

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

import {AppError} from '../domain/errors';
import type {ProjectDocument} from '../domain/project';
import {
  parsePanoramaRecord,
  parseProjectDocument,
  serializePanoramaRecord,
  serializeProjectDocument,
} from '../domain/projectFormat';
import {getProjectPaths} from '../domain/projectPaths';
import type {Panorama} from '../domain/stitching';
import {TEMPORARY_DIRECTORY, type Files} from './files';

/** Holds an entry for each project that was written since the launch, whose index entry may be stale. */
export const INDEX_JOURNAL_DIRECTORY = 'index-journal';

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

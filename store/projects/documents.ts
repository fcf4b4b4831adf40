import {createNextState, nanoid} from '@reduxjs/toolkit';
import pLimit, {type Limit} from 'p-limit';
import type {ProjectDocument} from '../../domain/project';
import {deriveStatus} from '../../domain/projectDocument';
import {removeReleasedFiles} from '../../services/projectCleanup';
import {
  createProjectDirectories,
  readProjectDocument,
  removeProjectDirectory,
  writeProjectDocument,
} from '../../services/projectFiles';
import {defineStoreLocal} from '../storeLocal';
import type {AppThunk} from '../types';
import {selectProjectDocument} from './selectors';
import {documentSynced, projectRemoved} from './slices';

const ID_LENGTH = 12;

/** Returns an id that is also a valid file name. */
export const createId = (): string => nanoid(ID_LENGTH);

const getProjectLocks = defineStoreLocal(() => new Map<string, Limit>());

/** Runs `operation` once the project's earlier operations have settled. */
const runExclusively =
  <Result>(
    projectId: string,
    operation: AppThunk<Promise<Result>>,
  ): AppThunk<Promise<Result>> =>
  dispatch => {
    const locks = dispatch(getProjectLocks());
    const lock = locks.get(projectId) ?? pLimit(1);
    locks.set(projectId, lock);
    return lock(() => dispatch(operation));
  };

const readDocument =
  (projectId: string): AppThunk<Promise<ProjectDocument>> =>
  async (dispatch, getState, {files}) =>
    selectProjectDocument(getState(), projectId) ??
    dispatch(documentSynced(await readProjectDocument(files, projectId)))
      .payload;

/** Writes a whole document, and creates the project's frame and thumbnail directories. */
export const saveProject = (
  document: ProjectDocument,
): AppThunk<Promise<void>> =>
  runExclusively(document.project.id, async (dispatch, _getState, {files}) => {
    await createProjectDirectories(files, document.project.id);
    await writeProjectDocument(files, document);
    dispatch(documentSynced(document));
  });

/** Like `saveProject` for a new project, but leaves no directory behind if it fails. */
export const createProject =
  (document: ProjectDocument): AppThunk<Promise<void>> =>
  async dispatch => {
    try {
      await dispatch(saveProject(document));
    } catch (error) {
      await dispatch(removeProject(document.project.id));
      throw error;
    }
  };

/** Rejects with `fileNotFound`, `damagedFile` or `unsupportedFormat`. */
export const loadProject = (
  projectId: string,
): AppThunk<Promise<ProjectDocument>> =>
  runExclusively(projectId, readDocument(projectId));

interface UpdateOptions {
  /** For the state of jobs, which must change on a full disk too. The next write stores the change. */
  appliesIfWriteFails?: boolean;
}

/**
 * Applies `changeDraft` to the latest document and resolves once the result is
 * on disk; a failed write changes nothing. Files that the document no longer
 * refers to are removed.
 */
export const updateProject = (
  projectId: string,
  changeDraft: (draft: ProjectDocument) => void,
  {appliesIfWriteFails = false}: UpdateOptions = {},
): AppThunk<Promise<ProjectDocument>> =>
  runExclusively(projectId, async (dispatch, _getState, {files}) => {
    const previous = await dispatch(readDocument(projectId));
    const document = createNextState(previous, draft => {
      changeDraft(draft);
      draft.project.status = deriveStatus(draft);
    });
    if (document === previous) {
      return document;
    }
    try {
      await writeProjectDocument(files, document);
    } catch (error) {
      if (!appliesIfWriteFails) {
        throw error;
      }
      return dispatch(documentSynced(document)).payload;
    }
    dispatch(documentSynced(document));
    // The change is stored, so a file that cannot be removed must not report it as failed.
    await removeReleasedFiles(files, previous, document).catch(console.warn);
    return document;
  });

/** Use `deleteProject`, which first stops the project's jobs. */
export const removeProject = (projectId: string): AppThunk<Promise<void>> =>
  runExclusively(projectId, async (dispatch, _getState, {files}) => {
    await removeProjectDirectory(files, projectId);
    dispatch(projectRemoved(projectId));
  });

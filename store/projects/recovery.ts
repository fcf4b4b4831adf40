import pLimit from 'p-limit';
import {getErrorCode} from '../../domain/errors';
import type {ProjectSummary} from '../../domain/project';
import {
  createProjectDocument,
  summarizeProject,
} from '../../domain/projectDocument';
import {getProjectPaths, PROJECTS_DIRECTORY} from '../../domain/projectPaths';
import {projectNameMessages} from '../../i18n/messages';
import {removeInterruptedFiles} from '../../services/projectCleanup';
import {
  INDEX_JOURNAL_DIRECTORY,
  readProjectDocument,
  removeProjectDirectory,
} from '../../services/projectFiles';
import {getIntl} from '../intl';
import type {AppThunk} from '../types';
import {selectProjectSummary} from './selectors';
import {indexRebuilt} from './slices';

const CONCURRENT_READ_COUNT = 8;

/** Keeps a project with an unreadable document in the list, where the user can rebuild or delete it. */
export const summarizeDamagedProject =
  (id: string): AppThunk<ProjectSummary> =>
  (dispatch, getState) => {
    const name = dispatch(getIntl()).formatMessage(
      projectNameMessages.recovered,
    );
    const summary =
      selectProjectSummary(getState(), id) ??
      summarizeProject(
        createProjectDocument({id, name, mode: 'imported', status: 'failed'}),
      );
    return {...summary, status: 'failed', panoramas: []};
  };

/** Removes what an interruption left in the project. Resolves with null if that is all of it. */
const recoverProject =
  (projectId: string): AppThunk<Promise<ProjectSummary | null>> =>
  async (dispatch, _getState, {files}) => {
    let document;
    try {
      document = await readProjectDocument(files, projectId);
    } catch (error) {
      const frameNames = await files.listDirectory(
        getProjectPaths(projectId).framesDirectory,
      );
      if (getErrorCode(error) !== 'fileNotFound' || frameNames.length > 0) {
        return dispatch(summarizeDamagedProject(projectId));
      }
    }
    const isUnfinishedImport =
      document?.project.status === 'draft' && document.project.mode !== 'rig';
    if (!document || isUnfinishedImport) {
      await removeProjectDirectory(files, projectId).catch(console.warn);
      return null;
    }
    await removeInterruptedFiles(files, document).catch(console.warn);
    return summarizeProject(document);
  };

/** Makes the index agree with the files. Reads only the projects that it lacks or that the last run wrote. */
export const recoverProjects =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {files}) => {
    const projectIds = await files.listDirectory(PROJECTS_DIRECTORY);
    const journaledIds = new Set(
      await files.listDirectory(INDEX_JOURNAL_DIRECTORY),
    );
    const limitReads = pLimit(CONCURRENT_READ_COUNT);
    const summaries = await Promise.all(
      projectIds.map(projectId => {
        const summary = selectProjectSummary(getState(), projectId);
        return summary &&
          summary.status !== 'stitching' &&
          !journaledIds.has(projectId)
          ? summary
          : limitReads(() => dispatch(recoverProject(projectId)));
      }),
    );
    dispatch(indexRebuilt(summaries.filter(summary => summary !== null)));
  };

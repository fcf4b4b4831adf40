import {createAction, createSlice} from '@reduxjs/toolkit';
import type {ProjectDocument, ProjectSummary} from '../../domain/project';
import {summarizeProject} from '../../domain/projectDocument';
import {isProjectSummary} from '../../domain/projectFormat';
import type {SlicePersistence} from '../persistence';

export const documentSynced = createAction<ProjectDocument>(
  'projects/documentSynced',
);
export const projectRemoved = createAction<string>('projects/projectRemoved');

const initialDocuments: Record<string, ProjectDocument | undefined> = {};

/** The documents that have been opened since the launch, by project id. */
export const projectDocumentsSlice = createSlice({
  name: 'projectDocuments',
  initialState: initialDocuments,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(documentSynced, (documents, {payload: document}) => {
        documents[document.project.id] = document;
      })
      .addCase(projectRemoved, (documents, {payload: projectId}) => {
        delete documents[projectId];
      }),
});

export interface ProjectIndexState {
  summaries: Record<string, ProjectSummary>;
}

const initialIndex: ProjectIndexState = {summaries: {}};

export const indexRebuilt = createAction<ProjectSummary[]>(
  'projects/indexRebuilt',
);

const buildIndex = (summaries: ProjectSummary[]): ProjectIndexState => ({
  summaries: Object.fromEntries(
    summaries.map(summary => [summary.id, summary]),
  ),
});

/** A cache of the documents' summaries, so that the list and the launch read no `project.json`. */
export const projectIndexSlice = createSlice({
  name: 'projectIndex',
  initialState: initialIndex,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(indexRebuilt, (_index, {payload}) => buildIndex(payload))
      .addCase(documentSynced, ({summaries}, {payload: document}) => {
        const summary = summarizeProject(document);
        // Each change stores the whole index again.
        if (JSON.stringify(summary) !== JSON.stringify(summaries[summary.id])) {
          summaries[summary.id] = summary;
        }
      })
      .addCase(projectRemoved, ({summaries}, {payload: projectId}) => {
        delete summaries[projectId];
      }),
});

const INDEX_VERSION = 1;

/** The launch reads the `project.json` of each project whose entry is dropped here. */
export const projectIndexPersistence: SlicePersistence<ProjectIndexState> = {
  key: 'projectIndex',
  version: INDEX_VERSION,
  restore: ({summaries}, storedVersion) =>
    buildIndex(
      storedVersion === INDEX_VERSION
        ? Object.values(summaries ?? {}).filter(isProjectSummary)
        : [],
    ),
};

import {createSelector} from '@reduxjs/toolkit';
import type {ProjectDocument, ProjectSummary} from '../../domain/project';
import type {RootState} from '../types';

/** Newest first. */
export const selectProjectSummaries = createSelector(
  (state: RootState) => state.projectIndex.summaries,
  (summaries): ProjectSummary[] =>
    // ISO 8601 times sort as text.
    Object.values(summaries).sort((first, second) =>
      first.createdAt < second.createdAt ? 1 : -1,
    ),
);

export const selectProjectSummary = (
  state: RootState,
  projectId: string,
): ProjectSummary | undefined => state.projectIndex.summaries[projectId];

/** Undefined until `loadProject` has resolved. */
export const selectProjectDocument = (
  state: RootState,
  projectId: string,
): ProjectDocument | undefined => state.projectDocuments[projectId];

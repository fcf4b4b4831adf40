import {createSelector} from '@reduxjs/toolkit';
import type {PanoramaSummary} from '../../domain/project';
import {getPyramidThumbnailPath} from '../../domain/projectPaths';
import type {ViewerSource} from '../../services/navigation';
import {selectProjectSummaries} from '../projects/selectors';
import {selectLibraryPanoramas} from './slice';

const MAX_RECENT_COUNT = 30;

export interface RecentPanorama extends PanoramaSummary {
  name: string;
  /** ISO 8601: when the project was created, or the library photo last opened. */
  date: string;
  source: ViewerSource;
}

/** The projects' results and the library photos opened before, newest first. */
export const selectRecentPanoramas = createSelector(
  selectProjectSummaries,
  selectLibraryPanoramas,
  (projects, libraryPanoramas): RecentPanorama[] => {
    const fromProjects = projects.flatMap(project =>
      project.panoramas.map(
        (panorama): RecentPanorama => ({
          ...panorama,
          name: project.name,
          date: project.createdAt,
          source: {
            kind: 'project',
            projectId: project.id,
            panoramaId: panorama.id,
          },
        }),
      ),
    );
    const fromLibrary = libraryPanoramas.map(
      ({id, name, openedAt, tilePyramid}): RecentPanorama => ({
        ...tilePyramid.geometry,
        id,
        name,
        date: openedAt,
        thumbnailPath: getPyramidThumbnailPath(tilePyramid),
        source: {kind: 'recent', id},
      }),
    );
    return [...fromProjects, ...fromLibrary]
      .sort((first, second) => Date.parse(second.date) - Date.parse(first.date))
      .slice(0, MAX_RECENT_COUNT);
  },
);

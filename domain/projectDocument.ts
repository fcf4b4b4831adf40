import type {
  Frame,
  Project,
  ProjectDocument,
  ProjectStatus,
  ProjectSummary,
} from './project';
import {getPyramidThumbnailPath} from './projectPaths';
import {isJobActive, type Alignment} from './stitching';

const SUMMARY_THUMBNAIL_COUNT = 3;

export const createProjectDocument = (
  project: Pick<Project, 'id' | 'name' | 'mode' | 'status'>,
  {
    captureSettings = null,
    targets = [],
    frames = [],
  }: Partial<
    Pick<ProjectDocument, 'captureSettings' | 'targets' | 'frames'>
  > = {},
): ProjectDocument => ({
  project: {
    ...project,
    createdAt: new Date().toISOString(),
    captureSettingsId: captureSettings?.id ?? null,
    errorMessage: null,
  },
  captureSettings,
  targets,
  frames,
  alignment: null,
  jobs: [],
  panoramas: [],
});

/** Once a project has its frames, its status follows from its jobs and results. */
export const deriveStatus = ({
  project,
  jobs,
  panoramas,
}: ProjectDocument): ProjectStatus => {
  if (project.status === 'draft' || project.status === 'capturing') {
    return project.status;
  }
  if (jobs.some(isJobActive)) {
    return 'stitching';
  }
  if (jobs.some(({state}) => state === 'failed')) {
    return 'failed';
  }
  return panoramas.length > 0 ? 'stitched' : 'ready';
};

export const listIncludedFrames = ({frames}: ProjectDocument): Frame[] =>
  frames.filter(({isExcluded}) => !isExcluded);

/** Returns null if there is no alignment or the frames have changed since. */
export const getCurrentAlignment = (
  document: ProjectDocument,
): Alignment | null => {
  const {alignment} = document;
  const frames = listIncludedFrames(document);
  return alignment?.frameIds.length === frames.length &&
    frames.every(({id}, index) => id === alignment.frameIds[index])
    ? alignment
    : null;
};

export const summarizeProject = ({
  project,
  frames,
  panoramas,
}: ProjectDocument): ProjectSummary => ({
  id: project.id,
  name: project.name,
  createdAt: project.createdAt,
  mode: project.mode,
  status: project.status,
  frameCount: frames.length,
  isHdr: frames.some(({exposureIndex}) => exposureIndex > 0),
  frameThumbnailPaths:
    panoramas.length > 0
      ? []
      : frames
          .filter(({exposureIndex}) => exposureIndex === 0)
          .slice(0, SUMMARY_THUMBNAIL_COUNT)
          .map(({thumbnailPath}) => thumbnailPath),
  panoramas: panoramas.map(({id, render: {geometry, tilePyramid}}) => ({
    id,
    thumbnailPath: getPyramidThumbnailPath(tilePyramid),
    widthPx: geometry.widthPx,
    heightPx: geometry.heightPx,
    projection: geometry.projection,
    hfovDeg: geometry.hfovDeg,
    vfovDeg: geometry.vfovDeg,
  })),
});

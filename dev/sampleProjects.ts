import {DEFAULT_STITCH_OPTIONS} from '../domain/stitching';
import {startImport} from '../store/importing/importFiles';
import {selectDefaultPreset} from '../store/presets';
import {renameProject} from '../store/projects/management';
import {stitchProject} from '../store/stitching/stitches';
import type {AlbumId} from './browser/library/albums';
import type {Preview} from './browser/preview';

export interface SampleProject {
  name: string;
  albumId: AlbumId;
  isStitched: boolean;
}

const SAMPLE_PROJECTS: SampleProject[] = [
  {name: 'Mural', albumId: 'mosaic', isStitched: false},
  {name: "Fisherman's Bastion", albumId: 'brackets', isStitched: true},
  {name: 'Mountain valley', albumId: 'arc', isStitched: true},
];

/** Imports an album of the simulated library as the app would, and resolves with the project's id. */
const addSampleProject = async (
  {app: {store}, library}: Preview,
  {name, albumId, isStitched}: SampleProject,
): Promise<string> => {
  const pickedFiles = await library.copyAlbum(albumId);
  const {projectId} = await store.dispatch(
    startImport({source: 'photos', pickedFiles, onProgress: () => {}}),
  ).result;
  if (projectId === null) {
    throw new Error(`album ${albumId} has no readable photo`);
  }
  await store.dispatch(renameProject(projectId, name));
  if (isStitched) {
    const presetId = selectDefaultPreset(store.getState()).id;
    await store.dispatch(
      stitchProject(projectId, {
        ...DEFAULT_STITCH_OPTIONS,
        autoCrop: true,
        presetId,
      }),
    );
  }
  return projectId;
};

export const addSampleProjects = async (preview: Preview): Promise<void> => {
  for (const sample of SAMPLE_PROJECTS) {
    await addSampleProject(preview, sample);
  }
};

import {createProjectDocument} from '../../domain/projectDocument';
import {getProjectPaths} from '../../domain/projectPaths';
import {stageFrames} from '../../services/frameImport';
import {readPanoramaRecords} from '../../services/projectFiles';
import type {AppThunk} from '../types';
import {createId, saveProject} from './documents';
import {summarizeDamagedProject} from './recovery';

/** Replaces an unreadable document with one that lists the frame files and the panoramas. Poses are not restored. */
export const rebuildProject =
  (projectId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {files, stitcher}) => {
    const {framesDirectory, unreadableFramesDirectory, thumbnailsDirectory} =
      getProjectPaths(projectId);
    const frameFiles = (await files.listDirectory(framesDirectory)).map(
      name => ({name, path: `${framesDirectory}/${name}`}),
    );
    const {stagedFrames, skippedFiles} = await stageFrames(
      {files, stitcher, onProgress: () => {}},
      frameFiles,
      {
        projectId,
        source: 'library',
        stagingDirectory: thumbnailsDirectory,
        createFrameId: createId,
      },
    );
    // The next launch would remove them as unreferenced, and they may be the only copies.
    for (const {name} of skippedFiles) {
      await files.makeDirectory(unreadableFramesDirectory);
      await files.move(
        `${framesDirectory}/${name}`,
        `${unreadableFramesDirectory}/${name}`,
      );
    }
    const frames = stagedFrames.map(
      ({frame, stagedPath, stagedThumbnailPath}) => ({
        ...frame,
        path: stagedPath,
        thumbnailPath: stagedThumbnailPath,
      }),
    );
    const {name} = dispatch(summarizeDamagedProject(projectId));
    const panoramas = await readPanoramaRecords(files, projectId);
    const status = panoramas.length > 0 ? 'stitched' : 'ready';
    await dispatch(
      saveProject({
        ...createProjectDocument(
          {id: projectId, name, mode: 'imported', status},
          {frames},
        ),
        panoramas,
      }),
    );
  };

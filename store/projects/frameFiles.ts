import type {StagedFrame} from '../../services/frameImport';
import {journalProject} from '../../services/projectFiles';
import type {AppThunk} from '../types';

/** Moves the files into their project, where `recordFrames` must list them. Adds all of the frames or none. */
export const addStagedFrames =
  (
    projectId: string,
    stagedFrames: StagedFrame[],
    recordFrames: AppThunk<Promise<unknown>>,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {files}) => {
    try {
      await journalProject(files, projectId);
      for (const {frame, stagedPath, stagedThumbnailPath} of stagedFrames) {
        await files.move(stagedPath, frame.path);
        await files.move(stagedThumbnailPath, frame.thumbnailPath);
      }
      await dispatch(recordFrames);
    } catch (error) {
      await Promise.all(
        stagedFrames.flatMap(({frame}) => [
          files.remove(frame.path),
          files.remove(frame.thumbnailPath),
        ]),
      );
      throw error;
    }
  };

import {truncateText} from '../../domain/fileNames';
import {MAX_PROJECT_NAME_LENGTH} from '../../domain/project';
import {changeFrames} from '../stitching/stitches';
import {cancelTasks} from '../stitching/taskQueue';
import type {AppThunk} from '../types';
import {removeProject, updateProject} from './documents';

/** Stops the project's jobs, then removes its frames and outputs. Copies in the photo library stay. */
export const deleteProject =
  (projectId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(cancelTasks(projectId));
    await dispatch(removeProject(projectId));
  };

/** A blank name changes nothing. */
export const renameProject =
  (projectId: string, name: string): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(
      updateProject(projectId, ({project}) => {
        project.name =
          truncateText(name.trim(), MAX_PROJECT_NAME_LENGTH) || project.name;
      }),
    );
  };

/** An excluded frame stays in the project and is left out of every later stitch. */
export const setFramesExcluded = (
  projectId: string,
  frameIds: string[],
  isExcluded: boolean,
): AppThunk<Promise<void>> =>
  changeFrames(projectId, ({frames}) => {
    for (const frame of frames.filter(({id}) => frameIds.includes(id))) {
      frame.isExcluded = isExcluded;
    }
  });

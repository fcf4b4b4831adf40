import type {AppThunk} from '../types';
import {removeProject} from './documents';

/** Removes the project's frames and outputs. Copies in the photo library stay. */
export const deleteProject = (projectId: string): AppThunk<Promise<void>> =>
  removeProject(projectId);

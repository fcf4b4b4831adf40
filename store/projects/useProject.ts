import {useEffect, useState} from 'react';
import {getErrorCode, type ErrorCode} from '../../domain/errors';
import type {ProjectDocument} from '../../domain/project';
import {useAppDispatch, useAppSelector} from '../hooks';
import {loadProject} from './documents';
import {selectProjectDocument} from './selectors';

export interface LoadedProject {
  /** Undefined while it loads, and if it cannot be loaded. */
  document: ProjectDocument | undefined;
  /** `fileNotFound` once the project has been deleted. */
  errorCode: ErrorCode | null;
}

export const useProject = (projectId: string): LoadedProject => {
  const dispatch = useAppDispatch();
  const document = useAppSelector(state =>
    selectProjectDocument(state, projectId),
  );
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const isLoaded = document !== undefined;
  useEffect(() => {
    if (!isLoaded) {
      dispatch(loadProject(projectId)).catch(error =>
        setErrorCode(getErrorCode(error)),
      );
    }
  }, [dispatch, isLoaded, projectId]);
  return {document, errorCode: isLoaded ? null : errorCode};
};

import {useEffect} from 'react';
import {deleteCaptureIfEmpty} from '../../store/capture/captureProject';
import {useAppDispatch} from '../../store/hooks';

/** However the screen is left, a capture without a single target does not stay in the list. */
export const useEmptyCaptureCleanup = (projectId: string): void => {
  const dispatch = useAppDispatch();
  useEffect(
    () => () => {
      dispatch(deleteCaptureIfEmpty(projectId)).catch(console.warn);
    },
    [dispatch, projectId],
  );
};

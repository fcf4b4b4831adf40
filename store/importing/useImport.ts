import {useCallback, useEffect, useRef, useState} from 'react';
import {getErrorCode, type ErrorCode} from '../../domain/errors';
import {useAppDispatch} from '../hooks';
import {
  pickFiles,
  startImport,
  type ImportOutcome,
  type ImportSource,
} from './importFiles';

export type ImportState =
  | {phase: 'idle'}
  | {phase: 'picking'}
  | {phase: 'importing'; fileCount: number; fraction: number}
  | {phase: 'done'; outcome: ImportOutcome}
  | {phase: 'failed'; errorCode: ErrorCode};

interface ImportControls {
  state: ImportState;
  /** Does nothing while an import is in progress. */
  pickAndImport: () => Promise<void>;
  cancelImport: () => void;
}

/** Unmounting cancels the import. */
export const useImport = (
  source: ImportSource,
  projectId?: string,
): ImportControls => {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState>({phase: 'idle'});
  const controllerRef = useRef<AbortController | null>(null);

  const pickAndImport = useCallback(async () => {
    if (controllerRef.current) {
      return;
    }
    const {signal} = (controllerRef.current = new AbortController());
    setState({phase: 'picking'});
    try {
      const pickedFiles = await dispatch(pickFiles(source));
      if (pickedFiles.length === 0) {
        return setState({phase: 'idle'});
      }
      const onProgress = ({fraction}: {fraction: number}) =>
        setState({phase: 'importing', fileCount: pickedFiles.length, fraction});
      onProgress({fraction: 0});
      const task = dispatch(
        startImport({source, pickedFiles, projectId, onProgress}),
      );
      signal.addEventListener('abort', task.cancel);
      if (signal.aborted) {
        task.cancel();
      }
      setState({phase: 'done', outcome: await task.result});
    } catch (error) {
      const errorCode = getErrorCode(error);
      setState(
        errorCode === 'cancelled'
          ? {phase: 'idle'}
          : {phase: 'failed', errorCode},
      );
    } finally {
      controllerRef.current = null;
    }
  }, [dispatch, projectId, source]);

  const cancelImport = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelImport, [cancelImport]);
  return {state, pickAndImport, cancelImport};
};

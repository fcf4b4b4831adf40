import {useEffect, useRef, useState} from 'react';
import {useShowToast} from '../../components/overlays/Toast';
import {getErrorCode, type ErrorCode} from '../../domain/errors';
import {useTranslate} from '../../helpers/locale';
import type {EngineProgress} from '../../services/engine/protocol';
import type {CancellableTask} from '../../services/stitching/taskControl';
import {exportToLibrary, exportToShareSheet} from '../../store/editor/exports';
import {useAppDispatch} from '../../store/hooks';
import {
  replacePanoramaRender,
  type PanoramaRenderRequest,
} from '../../store/stitching/panoramaRenders';
import type {AppThunk} from '../../store/types';
import {messages} from './messages';

export type Destination = 'project' | 'library' | 'shareSheet';

interface DestinationHandler {
  start(request: PanoramaRenderRequest): AppThunk<CancellableTask<unknown>>;
  toast: 'saved' | 'exported' | null;
}

const HANDLERS: Record<Destination, DestinationHandler> = {
  project: {start: replacePanoramaRender, toast: 'saved'},
  library: {start: exportToLibrary, toast: 'exported'},
  shareSheet: {start: exportToShareSheet, toast: null},
};

/** A save or an export. */
export interface RenderJob extends Omit<PanoramaRenderRequest, 'onProgress'> {
  destination: Destination;
  onSuccess?: () => void;
}

export interface JobFailure {
  job: RenderJob;
  errorCode: ErrorCode;
}

export interface RenderJobRunner {
  /** `progress` is null until the engine has started. */
  running: {destination: Destination; progress: EngineProgress | null} | null;
  failure: JobFailure | null;
  /** Does nothing while another job runs. */
  startJob(job: RenderJob): void;
  cancelJob(): void;
  dismissFailure(): void;
}

export const useRenderJob = (): RenderJobRunner => {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const translate = useTranslate(messages);
  const [running, setRunning] = useState<RenderJobRunner['running']>(null);
  const [failure, setFailure] = useState<JobFailure | null>(null);
  const task = useRef<CancellableTask<unknown> | null>(null);

  useEffect(() => () => task.current?.cancel(), []);

  const startJob = async (job: RenderJob): Promise<void> => {
    if (task.current) {
      return;
    }
    const {destination, onSuccess, ...request} = job;
    const {start, toast} = HANDLERS[destination];
    setRunning({destination, progress: null});
    task.current = dispatch(
      start({
        ...request,
        onProgress: progress =>
          setRunning(current => current && {destination, progress}),
      }),
    );
    try {
      await task.current.result;
      if (toast) {
        showToast({text: translate(toast)});
      }
      onSuccess?.();
    } catch (error) {
      const errorCode = getErrorCode(error);
      setFailure(errorCode === 'cancelled' ? null : {job, errorCode});
    } finally {
      task.current = null;
      setRunning(null);
    }
  };

  return {
    running,
    failure,
    startJob,
    cancelJob: () => task.current?.cancel(),
    dismissFailure: () => setFailure(null),
  };
};

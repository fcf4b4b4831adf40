import {useEffect, useEffectEvent, useState} from 'react';
import {MIN_TARGET_COUNT} from '../../domain/capture/plan';
import type {Project} from '../../domain/project';
import {useShowErrorToast} from '../../helpers/errorToast';
import {useBackHandler, useNavigator} from '../../helpers/navigation';
import {finishCapture} from '../../store/capture/captureProject';
import type {CaptureSession} from '../../store/capture/captureSession';
import {useAppDispatch} from '../../store/hooks';
import {deleteProject} from '../../store/projects/management';

export type ExitQuestion = 'leave' | 'tooFew';

export interface CaptureExit {
  question: ExitQuestion | null;
  dismissQuestion(): void;
  requestClose(): void;
  requestFinish(): void;
  saveForLater(): void;
  discardCapture(): void;
  /** True from the question until the screen is gone. */
  isExiting: boolean;
}

interface ExitOptions {
  session: CaptureSession | null;
  project: Project;
  capturedCount: number;
  isRetakeComplete: boolean;
  onDiscard: () => void;
}

/** The ways off the capture screen. Each waits for the shot in progress. */
export const useCaptureExit = ({
  session,
  project,
  capturedCount,
  isRetakeComplete,
  onDiscard,
}: ExitOptions): CaptureExit => {
  const dispatch = useAppDispatch();
  const navigator = useNavigator();
  const showErrorToast = useShowErrorToast();
  const [question, setQuestion] = useState<ExitQuestion | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);
  const projectId = project.id;

  const leaveScreen = async (
    navigate: () => void | Promise<void>,
  ): Promise<void> => {
    if (isLeaving) {
      return;
    }
    setIsLeaving(true);
    try {
      await session?.releaseCamera();
      await navigate();
    } catch (error) {
      setIsLeaving(false);
      showErrorToast(error);
    }
  };

  const openProjectDetail = async (): Promise<void> => {
    await dispatch(finishCapture(projectId));
    navigator.openTab('projects', {name: 'projectDetail', params: {projectId}});
  };

  // A project that was finished before, as in a retake, has nothing to discard.
  const requestClose = (): void => {
    if (project.status === 'capturing' && capturedCount > 0) {
      setQuestion('leave');
    } else {
      leaveScreen(navigator.pop);
    }
  };
  useBackHandler(true, requestClose);

  const closeRetake = useEffectEvent(() => leaveScreen(navigator.pop));
  useEffect(() => {
    if (isRetakeComplete) {
      closeRetake();
    }
  }, [isRetakeComplete]);

  return {
    question,
    isExiting: question !== null || isLeaving,
    dismissQuestion: () => setQuestion(null),
    requestClose,
    requestFinish: () =>
      capturedCount < MIN_TARGET_COUNT
        ? setQuestion('tooFew')
        : leaveScreen(openProjectDetail),
    saveForLater: () => leaveScreen(() => navigator.openTab('projects')),
    discardCapture: () =>
      leaveScreen(async () => {
        onDiscard();
        try {
          await dispatch(deleteProject(projectId));
        } finally {
          navigator.openTab('capture');
        }
      }),
  };
};

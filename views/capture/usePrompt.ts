import type {CaptureMode} from '../../domain/capture/model';
import {useTranslate} from '../../helpers/locale';
import {commonMessages, errorMessages} from '../../i18n/messages';
import type {CameraStatus} from '../../services/cameraEngine';
import type {CaptureSession} from '../../store/capture/captureSession';
import {
  selectCaptureSession,
  type SessionProblem,
} from '../../store/capture/sessionSlice';
import {useAppSelector} from '../../store/hooks';
import {messages, promptMessages} from './messages';
import type {Prompt} from './PromptCard';

interface PromptOptions {
  mode: CaptureMode;
  session: CaptureSession;
  cameraStatus: CameraStatus;
  isRetake: boolean;
  onFinish: () => void;
  onRestartCamera: () => void;
}

const useProblemPrompts = ({
  session,
  isRetake,
  onFinish,
  onRestartCamera,
}: PromptOptions): Partial<Record<SessionProblem, Prompt>> => {
  const translate = useTranslate(promptMessages);
  const translateError = useTranslate(errorMessages);
  const tryAgain = {
    label: useTranslate(commonMessages)('tryAgain'),
    onPress: () => session.setProblem(null),
  };
  const finish = {label: useTranslate(messages)('finish'), onPress: onFinish};
  const ending = isRetake ? [] : [finish];
  return {
    cameraFailed: {
      icon: 'camera',
      tone: 'error',
      title: translateError('cameraFailed'),
      body: translate('cameraFailedBody'),
      actions: [{...tryAgain, onPress: onRestartCamera}, ...ending],
    },
    notEnoughStorage: {
      icon: 'hdd',
      tone: 'error',
      title: translateError('notEnoughStorage'),
      body: translate('notEnoughStorageBody'),
      actions: [tryAgain, ...ending],
    },
    saveFailed: {
      icon: 'exclamation-circle',
      tone: 'error',
      title: translate('saveFailedTitle'),
      body: translate('saveFailedBody'),
      actions: [tryAgain, ...ending],
    },
    bracketFailed: {
      icon: 'bulb',
      tone: 'warning',
      title: translate('bracketFailedTitle'),
      body: translate('bracketFailedBody'),
      actions: [
        {
          label: translate('withoutHdr'),
          onPress: () => session.continueWithoutHdr(),
        },
        tryAgain,
      ],
    },
    repeatedRejection: {
      icon: 'shake',
      tone: 'warning',
      title: translate('repeatedRejectionTitle'),
      body: translate('repeatedRejectionBody'),
      actions: [
        {
          label: translate('keepBest'),
          onPress: () => session.keepBestAttempt(),
        },
        tryAgain,
      ],
    },
  };
};

const useLineUpPrompt = ({mode, session}: PromptOptions): Prompt => {
  const translate = useTranslate(promptMessages);
  const {referenceTargetId, hint} = useAppSelector(selectCaptureSession);
  const isStart = referenceTargetId === null;
  const isTilted = hint === 'tilted';
  const startSubject = mode === 'rig' ? 'rigStart' : 'planarStart';
  const resumeSubject = mode === 'rig' ? 'rigLineUp' : 'lineUp';
  const subject = isStart ? startSubject : resumeSubject;
  return {
    icon: 'aim',
    tone: isTilted ? 'warning' : 'accent',
    title: translate(`${subject}Title`),
    body: translate(isTilted ? 'tilted' : `${subject}Body`),
    actions: [
      {
        label: translate(isStart ? 'startHere' : 'linedUp'),
        onPress: () => session.confirmLineUp(),
      },
    ],
  };
};

/** Returns what the capture waits for, or null while it runs. */
export const usePrompt = (options: PromptOptions): Prompt | null => {
  const translate = useTranslate(promptMessages);
  const {phase, problem} = useAppSelector(selectCaptureSession);
  const problemPrompts = useProblemPrompts(options);
  const lineUpPrompt = useLineUpPrompt(options);
  const shownProblem =
    options.cameraStatus === 'failed' ? 'cameraFailed' : problem;

  if (shownProblem) {
    return problemPrompts[shownProblem] ?? null;
  }
  if (phase === 'waiting' && options.cameraStatus === 'interrupted') {
    return {
      icon: 'pause-circle',
      tone: 'warning',
      title: translate('interruptedTitle'),
      body: translate('interruptedBody'),
      actions: [],
    };
  }
  return phase === 'liningUp' ? lineUpPrompt : null;
};

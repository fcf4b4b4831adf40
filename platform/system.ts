import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {AppState, type AppStateStatus} from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import type {Subscription} from '../services/subscription';
import type {
  AppLifecycle,
  BackgroundTime,
  HapticCue,
  Haptics,
  KeepAwake,
  Sharing,
} from '../services/system';
import {convertPathToUri} from './paths';

/** Calls `activate` for every lock, and `deactivate` when the last one is removed. */
const createLockCounter = (
  activate: () => void,
  deactivate: () => void,
): (() => Subscription) => {
  const locks = new Set<Subscription>();
  return () => {
    const lock: Subscription = {
      remove: () => {
        if (locks.delete(lock) && locks.size === 0) {
          deactivate();
        }
      },
    };
    locks.add(lock);
    activate();
    return lock;
  };
};

export const keepAwake: KeepAwake = {
  acquireLock: createLockCounter(activateKeepAwake, deactivateKeepAwake),
};

const acquireBackgroundLock = createLockCounter(
  () => BackgroundTimer.start(),
  () => BackgroundTimer.stop(),
);

export const backgroundTime: BackgroundTime = {
  acquireLock: timeoutMs => {
    const lock = acquireBackgroundLock();
    if (timeoutMs !== undefined) {
      // On Android, React Native's own timers stop in the background.
      BackgroundTimer.setTimeout(lock.remove, timeoutMs);
    }
    return lock;
  },
};

/** iOS is "inactive" under a system prompt or the Control Centre, where the app is still on screen. */
const isForegroundState = (state: AppStateStatus): boolean =>
  state !== 'background';

export const appLifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),
  subscribe: listener => {
    let wasInForeground = appLifecycle.isInForeground();
    return AppState.addEventListener('change', state => {
      if (isForegroundState(state) !== wasInForeground) {
        wasInForeground = !wasInForeground;
        listener(wasInForeground);
      }
    });
  },
};

const FEEDBACK_TYPES: Record<HapticCue, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  accepted: HapticFeedbackTypes.impactLight,
  blurred: HapticFeedbackTypes.notificationWarning,
  drifted: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {
  playCue: cue => trigger(FEEDBACK_TYPES[cue]),
};

export const sharing: Sharing = {
  shareFile: async path => {
    await Share.open({url: convertPathToUri(path), failOnCancel: false});
  },
};

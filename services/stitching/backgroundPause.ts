import type {Services} from '../services';
import type {Subscription} from '../subscription';
import type {TaskControl} from './taskControl';

/** Lets the pause reach the engine, and a write in progress finish, before the system suspends the app. */
const BACKGROUND_GRACE_MS = 5000;

/** Pauses `control` whenever the app is in the background, until the subscription is removed. */
export const pauseInBackground = (
  control: TaskControl,
  {appLifecycle, backgroundTime}: Services,
): Subscription => {
  let graceLock: Subscription | undefined;
  const followLifecycle = (isInForeground: boolean) => {
    graceLock?.remove();
    if (isInForeground) {
      control.resume();
    } else {
      graceLock = backgroundTime.acquireLock(BACKGROUND_GRACE_MS);
      control.pause();
    }
  };
  followLifecycle(appLifecycle.isInForeground());
  const subscription = appLifecycle.subscribe(followLifecycle);
  return {
    remove: () => {
      subscription.remove();
      graceLock?.remove();
    },
  };
};

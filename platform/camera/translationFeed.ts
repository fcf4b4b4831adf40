import {
  engineFactory,
  type FrameTracker,
} from '../../modules/cyclora-native/src';
import type {TranslationSample} from '../../services/cameraEngine';
import {createListenerSet} from '../../services/listenerSet';
import type {Subscription} from '../../services/subscription';

export interface TrackingSession {
  tracker: FrameTracker;
  deliverSample(sample: TranslationSample): void;
}

/** Connects the one subscriber to the preview's frame worklet. A new subscriber replaces the last. */
export interface TranslationFeed {
  subscribe(listener: (sample: TranslationSample) => void): Subscription;
  getSession(): TrackingSession | null;
  /** Has the form that `useSyncExternalStore` takes. */
  subscribeToSession(onChange: () => void): () => void;
}

export const createTranslationFeed = (): TranslationFeed => {
  const changes = createListenerSet<void>();
  let currentSession: TrackingSession | null = null;
  const setSession = (session: TrackingSession | null): void => {
    currentSession = session;
    changes.emit();
  };
  return {
    subscribe: listener => {
      const session: TrackingSession = {
        tracker: engineFactory.createFrameTracker(),
        // Samples that the worklet queued earlier can arrive after the session has ended.
        deliverSample: sample => currentSession === session && listener(sample),
      };
      setSession(session);
      return {remove: () => currentSession === session && setSession(null)};
    },
    getSession: () => currentSession,
    subscribeToSession: onChange => changes.subscribe(onChange).remove,
  };
};

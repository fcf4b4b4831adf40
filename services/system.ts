import type {Subscription} from './subscription';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** `value` must stay under 1 MB. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type HapticCue = 'selection' | 'accepted' | 'blurred' | 'drifted';

export interface Haptics {
  playCue(cue: HapticCue): void;
}

export interface KeepAwake {
  /** The screen stays on until every lock is removed. */
  acquireLock(): Subscription;
}

export interface BackgroundTime {
  /**
   * Keeps JavaScript running in the background, as long as the system allows, until
   * every lock is removed. A lock with `timeoutMs` removes itself after that time.
   */
  acquireLock(timeoutMs?: number): Subscription;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Subscription;
}

export interface LocalNotification {
  title: string;
  body: string;
  /** The name of the notification's category in Android's settings. */
  channelName: string;
}

export interface Notifications {
  /** Shows the system prompt the first time; a refusal is no error. */
  requestPermission(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
}

export interface Sharing {
  /** Opens the share sheet; dismissing it is no error. */
  shareFile(path: string): Promise<void>;
}

export interface Device {
  appVersion: string;
  /** BCP 47 tag of the system language and region. */
  locale: string;
  isScreenReaderEnabled(): Promise<boolean>;
  /** Present where other apps reach the automation actions only after the user allows it. */
  automationAccess: {setEnabled(isEnabled: boolean): Promise<void>} | null;
}

import {createListenerSet} from '../../services/listenerSet';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../services/permissions';
import type {
  AppLifecycle,
  HapticCue,
  Haptics,
  KeepAwake,
  KeyValueStorage,
  LocalNotification,
  Notifications,
  Sharing,
} from '../../services/system';

export interface FakePermissions extends Permissions {
  statuses: Record<PermissionName, PermissionStatus>;
  /** What the user answers to a prompt. */
  promptAnswer: PermissionStatus;
  settingsOpenCount: number;
}

export const createFakePermissions = (): FakePermissions => {
  const permissions: FakePermissions = {
    statuses: {camera: 'granted', photos: 'granted', location: 'undetermined'},
    promptAnswer: 'granted',
    settingsOpenCount: 0,
    getStatus: async name => permissions.statuses[name],
    request: async name => {
      if (permissions.statuses[name] === 'undetermined') {
        permissions.statuses[name] = permissions.promptAnswer;
      }
      return permissions.statuses[name];
    },
    openSystemSettings: async () => {
      permissions.settingsOpenCount += 1;
    },
  };
  return permissions;
};

export interface FakeAppLifecycle extends AppLifecycle {
  setInForeground(isInForeground: boolean): void;
}

export const createFakeAppLifecycle = (): FakeAppLifecycle => {
  const listeners = createListenerSet<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe: listeners.subscribe,
    setInForeground: value => {
      isInForeground = value;
      listeners.emit(value);
    },
  };
};

export interface FakeLocks extends KeepAwake {
  isHeld(): boolean;
}

/** Stands in for both `KeepAwake` and `BackgroundTime`. */
export const createFakeLocks = (): FakeLocks => {
  const locks = createListenerSet<void>();
  return {
    acquireLock: () => locks.subscribe(() => {}),
    isHeld: () => locks.getListenerCount() > 0,
  };
};

export const createFakeHaptics = (): Haptics & {cues: HapticCue[]} => {
  const cues: HapticCue[] = [];
  return {cues, playCue: cue => cues.push(cue)};
};

export const createFakeNotifications = (): Notifications & {
  shown: LocalNotification[];
} => {
  const shown: LocalNotification[] = [];
  return {
    shown,
    requestPermission: async () => {},
    showNotification: async notification => {
      shown.push(notification);
    },
  };
};

export const createFakeSharing = (): Sharing & {sharedPaths: string[]} => {
  const sharedPaths: string[] = [];
  return {
    sharedPaths,
    shareFile: async path => {
      sharedPaths.push(path);
    },
  };
};

export const createFakeStorage = (): KeyValueStorage & {
  items: Map<string, string>;
} => {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
  };
};

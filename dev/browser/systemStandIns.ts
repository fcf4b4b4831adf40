import {version} from '../../package.json';
import type {Files} from '../../services/files';
import type {PermissionName, Permissions} from '../../services/permissions';
import type {Services} from '../../services/services';
import type {AppLifecycle} from '../../services/system';
import {createFakeLocks} from '../fakes/fakeSystem';
import {createFileStorage} from '../fakes/fileStorage';
import type {ObservableControls} from './controls';

/** Shows something that a phone would do outside the app, such as vibrating. */
export type ReportEvent = (description: string) => void;

const createPermissions = (
  controls: ObservableControls,
  reportEvent: ReportEvent,
): Permissions => {
  const getStatus = async (name: PermissionName) =>
    controls.get()[`${name}Permission`];
  return {
    getStatus,
    request: async name => {
      if ((await getStatus(name)) === 'undetermined') {
        controls.update({[`${name}Permission`]: 'granted'});
      }
      return getStatus(name);
    },
    openSystemSettings: async () => reportEvent('Opened the system settings'),
  };
};

const createAppLifecycle = (controls: ObservableControls): AppLifecycle => ({
  isInForeground: () => controls.get().isInForeground,
  subscribe: listener => {
    let wasInForeground = controls.get().isInForeground;
    return controls.subscribe(({isInForeground}) => {
      if (isInForeground !== wasInForeground) {
        wasInForeground = isInForeground;
        listener(isInForeground);
      }
    });
  },
});

const downloadFile = (uri: string): void =>
  Object.assign(document.createElement('a'), {href: uri, download: ''}).click();

export const createSystemStandIns = (
  controls: ObservableControls,
  files: Files,
  reportEvent: ReportEvent,
): Omit<
  Services,
  'cameraEngine' | 'files' | 'motionSource' | 'photoLibrary' | 'stitcher'
> => ({
  appLifecycle: createAppLifecycle(controls),
  backgroundTime: createFakeLocks(),
  device: {
    appVersion: version,
    locale: controls.get().locale,
    isScreenReaderEnabled: async () => controls.get().isScreenReaderOn,
    automationAccess: null,
  },
  haptics: {playCue: cue => reportEvent(`Haptic cue: ${cue}`)},
  keepAwake: createFakeLocks(),
  keyValueStorage: createFileStorage(files),
  notifications: {
    requestPermission: async () => {},
    showNotification: async ({title, body}) =>
      reportEvent(`Notification: ${title}. ${body}`),
  },
  permissions: createPermissions(controls, reportEvent),
  sharing: {shareFile: async path => downloadFile(files.getUri(path))},
});

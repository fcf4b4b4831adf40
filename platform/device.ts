import {AccessibilityInfo, Platform} from 'react-native';
import {getVersion} from 'react-native-device-info';
import {createIntentQueue} from '../modules/cyclora-native/src';
import type {Device} from '../services/system';

export const createDevice = (): Device => ({
  appVersion: getVersion(),
  locale: new Intl.DateTimeFormat().resolvedOptions().locale,
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  // On iOS only the user's own shortcuts can run the actions.
  automationAccess:
    Platform.OS === 'android'
      ? {
          setEnabled: async isEnabled =>
            createIntentQueue().setEnabled(isEnabled),
        }
      : null,
});

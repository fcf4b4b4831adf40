import {AppRegistry, Platform} from 'react-native';
import {
  createIntentQueue,
  createShortcutsQueue,
} from '../../modules/cyclora-native/src';
import type {App} from '../../store/launchApp';
import {watchSetting} from '../watchSetting';
import {answerCall} from './answerCall';

/** `AutomationService.kt` starts this task once for each call. */
const HEADLESS_TASK_NAME = 'automation';

/** Also applies the setting at launch, since the system's copy of it outlives "Clear storage". */
const followAutomationSetting = ({store, services}: App): void =>
  watchSetting(store, 'automationEnabled', isEnabled =>
    services.device.automationAccess?.setEnabled(isEnabled),
  );

export const registerAutomation = (launch: Promise<App>): void => {
  launch.then(followAutomationSetting);
  if (Platform.OS === 'android') {
    AppRegistry.registerHeadlessTask(
      HEADLESS_TASK_NAME,
      () => async () =>
        answerCall(await launch, createIntentQueue().takeCall()),
    );
  } else {
    createShortcutsQueue().setCallListener(async call =>
      answerCall(await launch, call),
    );
  }
};

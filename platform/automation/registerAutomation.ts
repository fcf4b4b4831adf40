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

const registerIntents = (launch: Promise<App>): void => {
  const queue = createIntentQueue();
  AppRegistry.registerHeadlessTask(
    HEADLESS_TASK_NAME,
    () => async () => answerCall(await launch, queue.takeCall()),
  );
  // The system keeps its own copy of the switch, which also outlives "Clear storage".
  launch.then(({store}) =>
    watchSetting(store, 'automationEnabled', isEnabled =>
      queue.setEnabled(isEnabled),
    ),
  );
};

const registerShortcuts = (launch: Promise<App>): void =>
  createShortcutsQueue().setCallListener(async call =>
    answerCall(await launch, call),
  );

export const registerAutomation =
  Platform.OS === 'android' ? registerIntents : registerShortcuts;

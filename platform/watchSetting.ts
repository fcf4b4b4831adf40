import type {SettingKey, Settings} from '../domain/settings';
import {selectSetting} from '../store/settings';
import type {AppStore} from '../store/types';

/** Calls `listener` with the setting's value now, and after each change for the life of the process. */
export const watchSetting = <Key extends SettingKey>(
  store: AppStore,
  key: Key,
  listener: (value: Settings[Key]) => void,
): void => {
  let previousValue = selectSetting(store.getState(), key);
  listener(previousValue);
  store.subscribe(() => {
    const value = selectSetting(store.getState(), key);
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
};

import {useSaveSlice} from '../../components/overlays/useSaveSlice';
import type {Settings} from '../../domain/settings';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectSettings,
  settingsChanged,
  settingsPersistence,
} from '../../store/settings';

export const useSettings = (): [
  Settings,
  (changes: Partial<Settings>) => void,
] => {
  const dispatch = useAppDispatch();
  const saveSettings = useSaveSlice(settingsPersistence.key);
  const changeSettings = (changes: Partial<Settings>): void => {
    dispatch(settingsChanged(changes));
    saveSettings();
  };
  return [useAppSelector(selectSettings), changeSettings];
};

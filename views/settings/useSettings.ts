import type {Settings} from '../../domain/settings';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings, settingsChanged} from '../../store/settings';

export const useSettings = (): [
  Settings,
  (changes: Partial<Settings>) => void,
] => {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(selectSettings),
    changes => dispatch(settingsChanged(changes)),
  ];
};

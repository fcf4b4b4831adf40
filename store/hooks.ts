import {useDispatch, useSelector} from 'react-redux';
import type {SettingKey, Settings} from '../domain/settings';
import {selectSetting} from './settings';
import type {AppDispatch, RootState} from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useSetting = <Key extends SettingKey>(key: Key): Settings[Key] =>
  useAppSelector(state => selectSetting(state, key));

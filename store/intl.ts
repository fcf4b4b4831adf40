import type {IntlShape} from 'react-intl';
import {createAppIntl} from '../i18n/intl';
import {selectSetting} from './settings';
import type {AppThunk} from './types';

/** Formats messages in the user's language outside a component. */
export const getIntl =
  (): AppThunk<IntlShape> =>
  (_dispatch, getState, {device}) =>
    createAppIntl(selectSetting(getState(), 'language'), device.locale);

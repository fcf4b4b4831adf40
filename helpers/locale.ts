import {useCallback, useMemo} from 'react';
import {useIntl} from 'react-intl';
import type {Message, Messages} from '../i18n/defineMessages';
import {createFormatters, type Formatters} from '../i18n/formatters';

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

export const useTranslate = <Key extends string>(
  messages: Messages<Key>,
): Translate<Key> => {
  const intl = useIntl();
  return useCallback(
    (key, values) => {
      const message: Message = messages[key];
      return intl.formatMessage(message, values);
    },
    [intl, messages],
  );
};

export const useFormatters = (): Formatters => {
  const intl = useIntl();
  return useMemo(() => createFormatters(intl), [intl]);
};

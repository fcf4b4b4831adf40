import {useCallback} from 'react';
import {useShowToast} from '../components/overlays/Toast';
import {getErrorCode} from '../domain/errors';
import {errorMessages} from '../i18n/messages';
import {useTranslate} from './locale';

/** Returns a rejection handler that tells the user the cause. */
export const useShowErrorToast = (): ((error: unknown) => void) => {
  const showToast = useShowToast();
  const translateError = useTranslate(errorMessages);
  return useCallback(
    error =>
      showToast({text: translateError(getErrorCode(error)), isError: true}),
    [showToast, translateError],
  );
};

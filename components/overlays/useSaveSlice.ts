import {useContext} from 'react';
import {getErrorCode} from '../../domain/errors';
import {useTranslate} from '../../helpers/locale';
import {FlushSliceContext} from '../../helpers/persistence';
import {errorMessages} from '../../i18n/messages';
import {useShowToast} from './Toast';

/** Returns a function that stores the slice now. If that fails, it shows the cause and resolves with false. */
export const useSaveSlice = (sliceKey: string): (() => Promise<boolean>) => {
  const flushSlice = useContext(FlushSliceContext);
  const showToast = useShowToast();
  const translateError = useTranslate(errorMessages);
  return async () => {
    try {
      await flushSlice(sliceKey);
      return true;
    } catch (error) {
      const code =
        getErrorCode(error) === 'notEnoughStorage'
          ? 'notEnoughStorage'
          : 'writeFailed';
      showToast({text: translateError(code), isError: true});
      return false;
    }
  };
};

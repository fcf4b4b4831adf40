import {useRef} from 'react';
import {useShowToast} from '../../components/overlays/Toast';
import {getErrorCode} from '../../domain/errors';
import {useTranslate} from '../../helpers/locale';
import {usePermissionStatus} from '../../helpers/permissions';
import {useServices} from '../../helpers/services';
import {errorMessages} from '../../i18n/messages';
import type {ViewerSource} from '../../services/navigation';

interface LibraryPicker {
  isDenied: boolean;
  pickPanorama(): Promise<void>;
}

export const useLibraryPicker = (
  onPick: (source: ViewerSource) => void,
): LibraryPicker => {
  const {photoLibrary} = useServices();
  const {status, request} = usePermissionStatus('photos');
  const showToast = useShowToast();
  const translateError = useTranslate(errorMessages);
  const isPicking = useRef(false);

  const pickPanorama = async (): Promise<void> => {
    if (isPicking.current) {
      return;
    }
    isPicking.current = true;
    try {
      const isAllowed = (await request()) !== 'denied';
      const file = isAllowed ? await photoLibrary.pickPhoto() : null;
      if (file) {
        onPick({kind: 'library', ...file});
      }
    } catch (error) {
      showToast({text: translateError(getErrorCode(error)), isError: true});
    } finally {
      isPicking.current = false;
    }
  };

  return {isDenied: status === 'denied', pickPanorama};
};

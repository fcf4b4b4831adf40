import {usePermissionStatus} from '../../helpers/permissions';
import {useServices} from '../../helpers/services';
import {useExclusiveAction} from '../../helpers/useExclusiveAction';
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
  const pickPanorama = useExclusiveAction(async () => {
    const isAllowed = (await request()) !== 'denied';
    const file = isAllowed ? await photoLibrary.pickPhoto() : null;
    if (file) {
      onPick({kind: 'library', ...file});
    }
  });
  return {isDenied: status === 'denied', pickPanorama};
};

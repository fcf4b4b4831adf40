import {useCallback, useEffect, useState} from 'react';
import type {Lens} from '../../domain/capture/lens';
import {usePermissionStatus} from '../../helpers/permissions';
import {useServices} from '../../helpers/services';

export type CameraBlocker = 'undetermined' | 'denied' | 'unavailable';

export type CameraAccess =
  | {status: CameraBlocker}
  | {status: 'granted'; lenses: Lens[]};

interface CameraAccessState {
  /** Null while it is being read. */
  access: CameraAccess | null;
  /** Asks for the permission if it is undetermined, and otherwise looks for the camera again. */
  requestAccess: () => void;
}

export const useCameraAccess = (): CameraAccessState => {
  const {cameraEngine} = useServices();
  const {status, request} = usePermissionStatus('camera');
  const [lenses, setLenses] = useState<Lens[] | null>(null);
  const loadLenses = useCallback(() => {
    cameraEngine.listLenses().then(setLenses, () => setLenses([]));
  }, [cameraEngine]);

  // iOS reports no raw sizes until access is granted.
  useEffect(() => {
    if (status === 'granted') {
      loadLenses();
    }
  }, [loadLenses, status]);

  if (status === 'undetermined' || status === 'denied') {
    return {access: {status}, requestAccess: request};
  }
  const access: CameraAccess | null =
    lenses &&
    (lenses.length > 0 ? {status: 'granted', lenses} : {status: 'unavailable'});
  return {access, requestAccess: loadLenses};
};

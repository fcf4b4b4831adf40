import {useEffect, useState} from 'react';
import {useServices} from '../../helpers/services';
import {useIsScreenActive} from '../capture/useIsScreenActive';

/** Null until it is known. It is read again whenever the user comes back, perhaps from freeing space. */
export const useFreeBytes = (): number | null => {
  const {files} = useServices();
  const isActive = useIsScreenActive();
  const [freeBytes, setFreeBytes] = useState<number | null>(null);
  useEffect(() => {
    if (isActive) {
      files.getFreeBytes().then(setFreeBytes, () => setFreeBytes(null));
    }
  }, [files, isActive]);
  return freeBytes;
};

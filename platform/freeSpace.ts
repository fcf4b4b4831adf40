import {Platform} from 'react-native';
import {
  getFreeDiskStorage,
  getFreeDiskStorageOld,
} from 'react-native-device-info';

/**
 * On iOS this includes what the system purges on demand. On Android the newer
 * call would add the free space of the read-only system partition.
 */
export const getFreeBytes = (): Promise<number> =>
  Platform.OS === 'android'
    ? getFreeDiskStorageOld()
    : getFreeDiskStorage('important');

import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../services/permissions';

/** From this version on, Android lets an app pick and save photos without a permission. */
export const ANDROID_10_API_LEVEL = 29;

/** Any one of the listed permissions grants the access. */
const listSystemPermissions = (name: PermissionName): Permission[] => {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS === 'android') {
    return {
      camera: [ANDROID.CAMERA],
      photos:
        Platform.Version < ANDROID_10_API_LEVEL
          ? [ANDROID.WRITE_EXTERNAL_STORAGE]
          : [],
      location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    }[name];
  }
  return {
    camera: [IOS.CAMERA],
    // With add-only access, the camera roll library saves the photo and then rejects.
    photos: [IOS.PHOTO_LIBRARY],
    location: [IOS.LOCATION_WHEN_IN_USE],
  }[name];
};

const combineStatuses = (statuses: SystemStatus[]): PermissionStatus => {
  if (statuses.length === 0 || statuses.includes('granted')) {
    return 'granted';
  }
  if (statuses.includes('limited')) {
    return 'limited';
  }
  // The library's "denied" means that the permission can still be requested.
  return statuses.includes('denied') ? 'undetermined' : 'denied';
};

export const createPermissions = (): Permissions => {
  // Android's check cannot tell a refusal from a permission that was never requested.
  const requestedNames = new Set<PermissionName>();

  const getStatus = async (name: PermissionName): Promise<PermissionStatus> => {
    const statuses = await checkMultiple(listSystemPermissions(name));
    const status = combineStatuses(Object.values(statuses));
    return status === 'undetermined' && requestedNames.has(name)
      ? 'denied'
      : status;
  };

  return {
    getStatus,
    request: async name => {
      if ((await getStatus(name)) === 'undetermined') {
        await requestMultiple(listSystemPermissions(name));
        requestedNames.add(name);
      }
      return getStatus(name);
    },
    openSystemSettings: () => openSettings('application'),
  };
};

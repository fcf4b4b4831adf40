import {Platform} from 'react-native';

const statuses = new Map();

/** `userChoice` is the answer to the next prompt. */
export const permissionState = {statuses, userChoice: 'granted'};

afterEach(() => {
  statuses.clear();
  permissionState.userChoice = 'granted';
});

const check = permission => {
  const status = statuses.get(permission) ?? 'denied';
  return Platform.OS === 'android' && status === 'blocked' ? 'denied' : status;
};

const request = permission => {
  if (!statuses.has(permission)) {
    statuses.set(permission, permissionState.userChoice);
  }
  return statuses.get(permission);
};

const applyToEach = getStatus => async permissions =>
  Object.fromEntries(
    permissions.map(permission => [permission, getStatus(permission)]),
  );

export const permissionsMock = {
  ...require('react-native-permissions/mock').default,
  checkMultiple: applyToEach(check),
  request: jest.fn(async permission => request(permission)),
  requestMultiple: jest.fn(applyToEach(request)),
};

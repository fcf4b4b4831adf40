import {DeviceEventEmitter, NativeModules} from 'react-native';

/** The native module behind the library's own JavaScript. */
export const orientationSensor = {
  isAvailable: jest.fn(async () => true),
  setUpdateInterval: jest.fn(),
  startUpdates: jest.fn(),
  stopUpdates: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNSensorsOrientation = orientationSensor;

export const emitOrientation = ([qx, qy, qz, qw], timestamp = 0) =>
  DeviceEventEmitter.emit('RNSensorsOrientation', {qx, qy, qz, qw, timestamp});

import fs from 'node:fs';
import {cameraFactory, cameraHardware} from './cameraMock';

export const engine = {startRequest: jest.fn()};

export const hybridObjects = {
  AtomicFiles: {
    replaceFile: async (source, destination) =>
      fs.renameSync(source, destination),
  },
  CameraFactory: cameraFactory,
  CameraHardware: cameraHardware,
  EngineFactory: {
    processorCount: 6,
    createEngine: jest.fn(() => engine),
    createFrameTracker: jest.fn(() => ({
      trackFrame: jest.fn(() => ({
        isTracking: true,
        offsetX: 0.25,
        offsetY: 0,
        scale: 1,
      })),
    })),
  },
  IntentQueue: {takeCall: jest.fn(), setEnabled: jest.fn()},
  MediaCodecs: {},
  OriginalPhotoPicker: {pickPhotos: jest.fn()},
  ShortcutsQueue: {setCallListener: jest.fn()},
};

export const nitroMock = {
  NitroModules: {createHybridObject: name => hybridObjects[name]},
  getHostComponent: name => name,
  callback: listener => listener,
};

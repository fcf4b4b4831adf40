// The native objects behind react-native-vision-camera's own hooks.
import fs from 'node:fs';
import {writeCacheFile} from './blobUtilMock';

export const LOCATION = {latitude: 48.2, longitude: 16.4};
export const PHOTO_TIMESTAMP_S = 12.5;

export const buildDevice = (overrides = {}) => ({
  id: 'wide',
  type: 'wide-angle',
  position: 'back',
  isVirtualDevice: false,
  minExposureBias: -8,
  maxExposureBias: 8,
  sizes: [{width: 4032, height: 3024}],
  getSupportedResolutions() {
    return this.sizes;
  },
  ...overrides,
  optics: {
    longSideFovDeg: 70,
    rawSizes: [],
    embeddedLensZoomFactors: [],
    ...overrides.optics,
  },
});

/** The phone's cameras, and the objects that the library created last. */
export const camera = {};
const resetCamera = () =>
  Object.assign(camera, {
    devices: [buildDevice()],
    session: null,
    photoOutput: null,
    onFrame: undefined,
  });
resetCamera();
afterEach(resetCamera);

export const controller = {
  focusTo: jest.fn(async () => {}),
  resetFocus: jest.fn(async () => {}),
  setExposureBias: jest.fn(async () => {}),
  setZoom: jest.fn(async () => {}),
  dispose: () => {},
};

export const photo = {
  timestamp: PHOTO_TIMESTAMP_S,
  saveToFileAsync: jest.fn(async path => fs.writeFileSync(path, 'photo')),
  dispose: jest.fn(),
};

const SESSION_EVENTS = [
  'Started',
  'Stopped',
  'Error',
  'InterruptionStarted',
  'InterruptionEnded',
];

const createSession = () => {
  const listeners = new Map();
  const emit = (event, value) => listeners.get(event)?.(value);
  const session = {
    emit,
    configure: jest.fn(async () => [controller]),
    start: async () => emit('Started'),
    stop: async () => emit('Stopped'),
    dispose: () => {},
  };
  for (const event of SESSION_EVENTS) {
    session[`addOn${event}Listener`] = listener => {
      listeners.set(event, listener);
      return {remove: () => listeners.delete(event)};
    };
  }
  return session;
};

const createPhotoOutput = options => ({
  options,
  prepareSettings: jest.fn(async () => {}),
  capturePhoto: jest.fn(async () => photo),
  capturePhotoToFile: async (_settings, {onWillCapturePhoto}) => {
    onWillCapturePhoto();
    return {filePath: writeCacheFile('VisionCamera_1.dng', 'raw')};
  },
});

export const cameraFactory = {
  createDeviceFactory: async () => ({
    cameraDevices: camera.devices,
    addOnCameraDevicesChangedListener: () => {},
  }),
  createCameraSession: async () => (camera.session = createSession()),
  createPhotoOutput: options =>
    (camera.photoOutput = createPhotoOutput(options)),
  createPreviewOutput: () => ({}),
  createFrameOutput: () => ({thread: {}, setOnFrameDroppedCallback: () => {}}),
  createNormalizedMeteringPoint: (x, y) => ({x, y}),
};

export const cameraHardware = {
  readOptics: async cameraId =>
    camera.devices.find(({id}) => id === cameraId).optics,
  getMotionClockMs: jest.fn(() => 0),
  getMotionClockOffsetMs: jest.fn(() => 0),
};

export const workletsMock = {
  provider: {
    createAsyncRunner: () => {},
    createRuntimeForThread: () => ({
      setOnFrameCallback: (_output, onFrame) => (camera.onFrame = onFrame),
    }),
  },
};

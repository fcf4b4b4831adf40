import {switchToAndroid} from './support/mockLibraries';
import {act, render, screen, waitFor} from '@testing-library/react-native';
import {getFreeDiskStorage} from 'react-native-device-info';
import {useLocation} from 'react-native-vision-camera-location';
import {createCameraEngine} from '../../platform/camera/cameraEngine';
import {files, prepareDataDirectory} from '../../platform/files';
import {resetSandbox} from './support/blobUtilMock';
import {
  buildDevice,
  camera,
  cameraHardware,
  controller,
  LOCATION,
  photo,
  PHOTO_TIMESTAMP_S,
} from './support/cameraMock';
import {hybridObjects} from './support/nitroMock';

const CONFIGURATION = {
  lensId: 'wide',
  photoSize: {widthPx: 3024, heightPx: 4032},
  raw: false,
  saveLocation: false,
  tracksTranslation: false,
};

const startCamera = async (configuration = {}, expectedStatus = 'ready') => {
  const engine = createCameraEngine();
  const onStatusChange = jest.fn();
  render(
    <engine.Preview
      configuration={{...CONFIGURATION, ...configuration}}
      isActive
      onStatusChange={onStatusChange}
    />,
  );
  await waitFor(() =>
    expect(onStatusChange).toHaveBeenLastCalledWith(expectedStatus),
  );
  return {engine, onStatusChange};
};

const buildFrame = timestamp => ({
  timestamp,
  width: 480,
  height: 640,
  getPlanes: () => [
    {width: 512, bytesPerRow: 512, getPixelBuffer: () => new ArrayBuffer(0)},
  ],
  dispose: jest.fn(),
});

const trackFrame = async frame => {
  const {engine} = await startCamera({tracksTranslation: true});
  const listener = jest.fn();
  act(() => engine.subscribeToTranslation(listener));
  camera.onFrame(frame);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  return listener.mock.calls[0][0];
};

beforeEach(async () => {
  resetSandbox();
  await prepareDataDirectory();
});

/** Renders each preview in a root of its own, as the navigation does with screens. */
const renderPreview = async engine => {
  const onStatusChange = jest.fn();
  const {unmount} = render(
    <engine.Preview
      configuration={CONFIGURATION}
      isActive
      onStatusChange={onStatusChange}
    />,
  );
  await waitFor(() => expect(onStatusChange).toHaveBeenLastCalledWith('ready'));
  return {unmount, onStatusChange, session: camera.session};
};

describe('two previews', () => {
  test('the earlier session closes before the later one is configured', async () => {
    const engine = createCameraEngine();
    const earlier = await renderPreview(engine);

    const later = await renderPreview(engine);

    const {configure} = earlier.session;
    expect(configure).toHaveBeenLastCalledWith([]);
    expect(configure.mock.invocationCallOrder.at(-1)).toBeLessThan(
      later.session.configure.mock.invocationCallOrder[0],
    );
  });

  test('the earlier preview starts a new session once the later one is gone', async () => {
    const engine = createCameraEngine();
    const earlier = await renderPreview(engine);
    const later = await renderPreview(engine);

    later.unmount();

    await waitFor(() => expect(camera.session).not.toBe(later.session));
    await waitFor(() =>
      expect(earlier.onStatusChange).toHaveBeenLastCalledWith('ready'),
    );
  });
});

describe('the preview', () => {
  test('configures the session once', async () => {
    await startCamera();

    expect(camera.session.configure).toHaveBeenCalledTimes(1);
  });

  test('asks for 48 MP in the quality mode, and prepares the output first', async () => {
    await startCamera({photoSize: {widthPx: 6048, heightPx: 8064}});

    expect(camera.photoOutput.options.qualityPrioritization).toBe('quality');
    expect(camera.photoOutput.prepareSettings).toHaveBeenCalled();
  });

  test('zooms a logical camera to its embedded lens', async () => {
    camera.devices = [buildDevice({optics: {embeddedLensZoomFactors: [4.98]}})];

    await startCamera({lensId: 'wide@5'});

    expect(controller.setZoom).toHaveBeenCalledWith(4.98);
  });

  test('fails for a lens that the phone lacks', async () => {
    await startCamera({lensId: 'missing'}, 'failed');

    expect(camera.session).toBeNull();
  });

  test('reports an interruption and its end', async () => {
    const {onStatusChange} = await startCamera();
    onStatusChange.mockClear();

    await act(async () => camera.session.emit('InterruptionStarted'));
    await act(async () => camera.session.emit('InterruptionEnded'));

    expect(onStatusChange.mock.calls.flat()).toEqual([
      'interrupted',
      'starting',
      'ready',
    ]);
  });

  test('releases the camera when it unmounts', async () => {
    const {engine} = await startCamera();

    screen.unmount();

    await expect(engine.lockMetering()).rejects.toMatchObject({
      code: 'cameraFailed',
    });
  });
});

describe('metering', () => {
  test('locks on the centre without a timeout', async () => {
    const {engine} = await startCamera();

    await engine.lockMetering();

    expect(controller.focusTo).toHaveBeenCalledWith(
      {x: 0.5, y: 0.5},
      {adaptiveness: 'locked', autoResetAfter: null},
    );
  });

  test.each([
    ['EV on iOS', undefined, -2],
    ['steps on Android', 1 / 6, -12],
  ])('passes the bias as %s', async (_unit, exposureStepEv, expectedValue) => {
    camera.devices = [buildDevice({optics: {exposureStepEv}})];
    const {engine} = await startCamera();

    await engine.setExposureBias(-2);

    expect(controller.setExposureBias).toHaveBeenCalledWith(expectedValue);
  });
});

describe('a photo', () => {
  test('is saved with its time on the motion clock', async () => {
    const {engine} = await startCamera();
    cameraHardware.getMotionClockOffsetMs.mockReturnValueOnce(300);

    const captured = await engine.capturePhoto('frame');

    expect(captured).toEqual({
      path: 'frame.jpg',
      timestampMs: PHOTO_TIMESTAMP_S * 1000 + 300,
    });
    expect(await files.readText('frame.jpg')).toBe('photo');
  });

  test('in raw on Android takes its time from the shutter', async () => {
    switchToAndroid();
    const {engine} = await startCamera({raw: true});
    cameraHardware.getMotionClockMs
      .mockReturnValueOnce(100)
      .mockReturnValueOnce(250);

    expect(await engine.capturePhoto('frame')).toEqual({
      path: 'frame.dng',
      timestampMs: 250,
    });
    expect(await files.readText('frame.dng')).toBe('raw');
  });

  test('on a full disk rejects with notEnoughStorage, and is disposed', async () => {
    const {engine} = await startCamera();
    photo.saveToFileAsync.mockRejectedValueOnce(new Error('ENOSPC'));
    getFreeDiskStorage.mockResolvedValueOnce(0);

    await expect(engine.capturePhoto('frame')).rejects.toMatchObject({
      code: 'notEnoughStorage',
    });
    expect(photo.dispose).toHaveBeenCalledTimes(1);
  });

  test('carries the location if that is turned on', async () => {
    const {engine} = await startCamera({saveLocation: true});

    await engine.capturePhoto('frame');

    expect(camera.photoOutput.capturePhoto.mock.calls[0][0].location).toBe(
      LOCATION,
    );
  });

  test('never reads the location otherwise', async () => {
    const {engine} = await startCamera();

    await engine.capturePhoto('frame');

    expect(useLocation).not.toHaveBeenCalled();
  });
});

describe('translation tracking', () => {
  test('converts iOS frame times from seconds', async () => {
    expect(await trackFrame(buildFrame(2))).toMatchObject({
      offsetX: 0.25,
      timestampMs: 2000,
    });
  });

  test('converts Android frame times from nanoseconds', async () => {
    switchToAndroid();

    expect(await trackFrame(buildFrame(2e9))).toMatchObject({
      timestampMs: 2000,
    });
  });

  test("passes the frame's width, not the padded plane's, and disposes the frame", async () => {
    const frame = buildFrame(0);

    await trackFrame(frame);

    const tracker =
      hybridObjects.EngineFactory.createFrameTracker.mock.results[0].value;
    expect(tracker.trackFrame.mock.calls[0][0]).toMatchObject({
      widthPx: 480,
      rowStrideBytes: 512,
    });
    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  test('stops reading frames when the subscription is removed', async () => {
    const {engine} = await startCamera({tracksTranslation: true});

    act(() => engine.subscribeToTranslation(jest.fn()).remove());

    expect(camera.onFrame).toBeUndefined();
  });
});

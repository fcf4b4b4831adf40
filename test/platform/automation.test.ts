import {switchToAndroid} from './support/mockLibraries';
import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import fs from 'node:fs';
import {AppRegistry} from 'react-native';
import {createFakeEngineHandlers} from '../../dev/fakes/fakeEngineHandlers';
import {encodeFakeImage} from '../../dev/fakes/fakeImage';
import {createFakeStitcher} from '../../dev/fakes/fakeStitcher';
import {registerAutomation} from '../../platform/automation/registerAutomation';
import {createPhoneServices} from '../../platform/createPhoneServices';
import {files} from '../../platform/files';
import {launchApp} from '../../store/launchApp';
import {settingsChanged} from '../../store/settings';
import {resetSandbox} from './support/blobUtilMock';
import {hybridObjects} from './support/nitroMock';

const {IntentQueue, ShortcutsQueue} = hybridObjects;
const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();

const launchPhone = async ({automationEnabled = false} = {}) => {
  const app = await launchApp({
    ...(await createPhoneServices()),
    stitcher: createFakeStitcher(createFakeEngineHandlers(files)),
  });
  app.store.dispatch(settingsChanged({automationEnabled}));
  registerAutomation(Promise.resolve(app));
  await Promise.resolve();
  return app;
};

const buildCall = (request, photoCount = 0) => ({
  requestJson: JSON.stringify(request),
  copyInputFiles: async directory =>
    Array.from({length: photoCount}, (_, index) => {
      fs.writeFileSync(`${directory}/IMG_${index}.jpg`, encodeFakeImage());
      return `${directory}/IMG_${index}.jpg`;
    }),
  setCancelListener: jest.fn(),
  reportProgress: jest.fn(),
  // Returns whether each file still exists.
  succeed: jest.fn((_resultJson, paths) => paths.map(fs.existsSync)),
  fail: jest.fn(),
});

const runShortcut = async call => {
  await launchPhone();
  await ShortcutsQueue.setCallListener.mock.calls[0][0](call);
  return call;
};

const runIntent = async (call, automationEnabled = true) => {
  switchToAndroid();
  await launchPhone({automationEnabled});
  IntentQueue.takeCall.mockReturnValue(call);
  await registerHeadlessTask.mock.calls[0][1]()();
  return call;
};

beforeEach(resetSandbox);

describe('Stitch', () => {
  test('on 5 photos returns a file and reports progress', async () => {
    const call = await runShortcut(buildCall({action: 'stitch'}, 5));

    expect(call.succeed).toHaveReturnedWith([true]);
    expect(call.reportProgress).toHaveBeenLastCalledWith(1, 'Saving');
  });

  test('applies its parameters, which arrive as text', async () => {
    const request = {
      action: 'stitch',
      projection: 'cylindrical',
      presetId: 'tiff16',
      autoCrop: 'TRUE',
      deghost: '',
    };

    const call = await runShortcut(buildCall(request, 2));

    expect(JSON.parse(call.succeed.mock.calls[0][0]).panoramas).toMatchObject([
      {
        projection: 'cylindrical',
        bitDepth: 16,
        frameNames: ['IMG_0.jpg', 'IMG_1.jpg'],
      },
    ]);
  });

  test.each([
    [
      {projection: 'fisheye'},
      '"projection" must be one of: planar, cylindrical, equirectangular.',
    ],
    [{deghost: 'maybe'}, '"deghost" must be true or false.'],
  ])('refuses %j', async (parameters, expectedMessage) => {
    const call = await runShortcut(
      buildCall({action: 'stitch', ...parameters}, 2),
    );

    expect(call.fail).toHaveBeenCalledWith('invalidRequest', expectedMessage);
  });

  test('can be cancelled by the caller', async () => {
    const call = buildCall({action: 'stitch'}, 2);
    call.setCancelListener.mockImplementation(cancel => cancel());

    await runShortcut(call);

    expect(call.fail).toHaveBeenCalledWith('cancelled', 'Cancelled');
  });

  test.each([
    ['success', 5],
    ['failure', 1],
  ])('leaves no temporary files after a %s', async (_outcome, photoCount) => {
    await runShortcut(buildCall({action: 'stitch'}, photoCount));

    expect(await files.listDirectory('temporary')).toEqual([]);
  });

  test("on Android returns the panorama's URI in the photo library", async () => {
    const call = await runIntent(buildCall({action: 'stitch'}, 2));

    expect(CameraRoll.saveAsset).toHaveBeenCalledTimes(1);
    expect(call.succeed.mock.calls[0][1]).toEqual(['content://media/1']);
  });
});

test.each([
  [{action: 'getSetting', key: 'keepAwake'}, true],
  [{action: 'setSetting', key: 'overlapPct', value: '40'}, 40],
  [
    {action: 'getExportPresets'},
    expect.arrayContaining([expect.objectContaining({id: 'png', name: 'PNG'})]),
  ],
])('%j answers with JSON', async (request, expectedResult) => {
  const call = await runShortcut(buildCall(request));

  expect(JSON.parse(call.succeed.mock.calls[0][0])).toEqual(expectedResult);
});

test("Android's intents follow the setting, from the launch on", async () => {
  switchToAndroid();
  const {store} = await launchPhone();

  store.dispatch(settingsChanged({automationEnabled: true}));

  expect(IntentQueue.setEnabled.mock.calls).toEqual([[false], [true]]);
});

test('Android refuses a call while the setting is off', async () => {
  const call = await runIntent(buildCall({action: 'getExportPresets'}), false);

  expect(call.fail).toHaveBeenCalledWith(
    'permissionDenied',
    expect.any(String),
  );
});

import {getExportPresets} from '../../automation/presets';
import {getSetting, setSetting} from '../../automation/settings';
import {AppError} from '../../domain/errors';
import {DEFAULT_SETTINGS} from '../../domain/settings';
import {presetSaved} from '../../store/presets';
import {launchTestApp} from '../support/testApp';

test('a setting is stored when SetSetting resolves', async () => {
  const app = await launchTestApp();

  await setSetting(app, 'overlapPct', 40);

  expect(getSetting(await launchTestApp(app.services), 'overlapPct')).toBe(40);
});

test.each([
  ['overlapPct', '35,5', 35.5],
  ['megapixels', ' 48 ', 48],
  ['hdr', 'TRUE', true],
  ['appearance', 'light', 'light'],
  ['defaultPresetId', 'tiff16', 'tiff16'],
])('SetSetting reads %s from the text "%s"', async (key, text, expected) => {
  expect(await setSetting(await launchTestApp(), key, text)).toBe(expected);
});

test.each([
  ['overlapPct', '51', '"overlapPct" must be a number from 15 to 50.'],
  ['blurThreshold', '', '"blurThreshold" must be a number from 0 to 300.'],
  ['hdr', 1, '"hdr" must be true or false.'],
  ['megapixels', '13', '"megapixels" must be one of: 12, 24, 48.'],
  ['defaultPresetId', 'gif', 'There is no export preset "gif".'],
  [
    'automationEnabled',
    'true',
    '"automationEnabled" can be changed only in the app\'s Settings.',
  ],
  ['constructor', '1', 'There is no setting "constructor".'],
])(
  'SetSetting refuses %s = "%s" and changes nothing',
  async (key, value, expectedMessage) => {
    const app = await launchTestApp();

    await expect(setSetting(app, key, value)).rejects.toThrow(expectedMessage);

    expect(app.store.getState().settings).toMatchObject(DEFAULT_SETTINGS);
  },
);

test('GetSetting names the keys when it is given an unknown one', async () => {
  const app = await launchTestApp();

  expect(() => getSetting(app, 'overlap')).toThrow(
    /no setting "overlap".*overlapPct/,
  );
});

test("GetExportPresets lists the built-in presets and the user's own", async () => {
  const app = await launchTestApp();
  app.store.dispatch(
    presetSaved({
      id: 'web',
      name: 'Web',
      format: 'jpeg',
      quality: 70,
      maxLongEdge: 4096,
    }),
  );

  expect(getExportPresets(app).map(({id}) => id)).toEqual([
    'jpeg-full',
    'jpeg-share',
    'heic',
    'png',
    'tiff16',
    'web',
  ]);
});

test('SetSetting fails, and changes nothing, if the value cannot be stored', async () => {
  const app = await launchTestApp();
  app.services.keyValueStorage.setItem = () =>
    Promise.reject(new AppError('notEnoughStorage', 'disk is full'));

  await expect(setSetting(app, 'overlapPct', 40)).rejects.toThrow(
    'Not enough storage',
  );

  expect(getSetting(app, 'overlapPct')).toBe(30);
});

import {DEFAULT_SETTINGS} from '../../domain/settings';
import {
  presetDeleted,
  presetSaved,
  selectDefaultPreset,
  selectPreset,
} from '../../store/presets';
import {selectSettings, settingsChanged} from '../../store/settings';
import {createTestServices, launchTestApp} from '../support/testApp';

const PRINT_PRESET = {
  id: 'print',
  name: 'Print',
  format: 'png',
  quality: 100,
  maxLongEdge: 20000,
};

const launchWithStoredSettings = storedText => {
  const services = createTestServices();
  services.keyValueStorage.items.set('persist:settings', storedText);
  return launchTestApp(services);
};

test('a changed setting survives a relaunch', async () => {
  const {store, persistor, services} = await launchTestApp();
  store.dispatch(settingsChanged({overlapPct: 40}));
  await persistor.flush();

  const relaunched = await launchTestApp(services);

  expect(selectSettings(relaunched.store.getState()).overlapPct).toBe(40);
});

test('an invalid stored setting takes its default and the others are kept', async () => {
  const {store} = await launchWithStoredSettings(
    JSON.stringify({overlapPct: '99', hdr: 'true'}),
  );

  expect(selectSettings(store.getState())).toMatchObject({
    overlapPct: 30,
    hdr: true,
  });
});

test('unreadable stored settings give the defaults', async () => {
  jest.spyOn(console, 'log').mockImplementationOnce(() => {});

  const {store} = await launchWithStoredSettings('{"overlapPct": ');

  expect(selectSettings(store.getState())).toMatchObject(DEFAULT_SETTINGS);
});

test('a saved preset survives a relaunch', async () => {
  const {store, persistor, services} = await launchTestApp();
  store.dispatch(presetSaved(PRINT_PRESET));
  await persistor.flush();

  const relaunched = await launchTestApp(services);

  expect(selectPreset(relaunched.store.getState(), 'print')).toEqual(
    PRINT_PRESET,
  );
});

test('deleting the default preset makes full-size JPEG the default', async () => {
  const {store} = await launchTestApp();
  store.dispatch(presetSaved(PRINT_PRESET));
  store.dispatch(settingsChanged({defaultPresetId: 'print'}));

  store.dispatch(presetDeleted('print'));

  expect(selectDefaultPreset(store.getState()).id).toBe('jpeg-full');
});

test('deleting a changed built-in preset restores its original values', async () => {
  const {store} = await launchTestApp();
  store.dispatch(presetSaved({...PRINT_PRESET, id: 'heic'}));

  store.dispatch(presetDeleted('heic'));

  expect(selectPreset(store.getState(), 'heic').format).toBe('heic');
});

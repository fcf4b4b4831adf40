import {fireEvent, screen} from '@testing-library/react-native';
import {selectSettings} from '../../store/settings';
import {pressControl, renderScreen} from '../support/renderScreen';
import {createTestServices, launchTestApp} from '../support/testApp';

const incrementSlider = label =>
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

test('choosing a resolution makes it the default', async () => {
  const {store} = await renderScreen('settings');

  await pressControl('Resolution');
  await pressControl('48 MP');

  expect(selectSettings(store.getState()).megapixels).toBe(48);
});

test('a screen reader can raise the overlap, up to 50 %', async () => {
  const {store} = await renderScreen('settings');

  for (let stepCount = 0; stepCount < 25; stepCount++) {
    incrementSlider('Overlap');
  }

  expect(selectSettings(store.getState()).overlapPct).toBe(50);
});

test('saving the location turns on once access is granted', async () => {
  await renderScreen('settings');

  await pressControl('Save location');

  expect(screen.getByLabelText('Save location')).toBeChecked();
});

test('saving the location stays off and says why if access is denied', async () => {
  const {services, store} = await renderScreen('settings');
  services.permissions.promptAnswer = 'denied';

  await pressControl('Save location');

  expect(selectSettings(store.getState()).saveLocation).toBe(false);
  expect(screen.getByText('Location access is off')).toBeOnTheScreen();
});

test('the storage row shows the size of the stored files', async () => {
  const services = createTestServices();
  await services.files.writeText('frame.jpg', 'x'.repeat(2.5e6));

  await renderScreen('settings', {}, await launchTestApp(services));

  expect(screen.getByText('2.5 MB')).toBeOnTheScreen();
});

test('automation by other apps is off until the user allows it', async () => {
  const services = createTestServices();
  services.device.automationAccess = {setEnabled: async () => {}};

  await renderScreen('settings', {}, await launchTestApp(services));

  expect(screen.getByLabelText('Allow automation apps')).not.toBeChecked();
});

test('a setting that cannot be stored is reported', async () => {
  const {services} = await renderScreen('settings');
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('write failed'));

  await pressControl('HDR');

  expect(screen.getByText("The file couldn't be saved")).toBeOnTheScreen();
});

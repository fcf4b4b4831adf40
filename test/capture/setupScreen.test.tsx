import {act, fireEvent, screen} from '@testing-library/react-native';
import {DEVICE_PROFILES} from '../../dev/fakes/deviceProfiles';
import {settingsChanged} from '../../store/settings';
import {renderScreen} from '../support/renderScreen';
import {createTestServices, launchTestApp} from '../support/testApp';
import {pressTopmostControl} from './support/screen';

const renderSetup = async ({
  settings = {},
  changeServices = _services => {},
} = {}) => {
  const services = createTestServices();
  changeServices(services);
  const app = await launchTestApp(services);
  app.store.dispatch(settingsChanged(settings));
  return renderScreen('captureSetup', {}, app);
};

const renderRigSetup = () => renderSetup({settings: {captureMode: 'rig'}});

const fillField = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const startCapture = async ({navigator, store}) => {
  await pressTopmostControl('Start');
  const [{name, params}] = navigator.push.mock.lastCall;
  expect(name).toBe('capture');
  return store.getState().projectDocuments[params.projectId];
};

describe('camera access', () => {
  const withPermission = status => ({
    changeServices: ({permissions}) => {
      permissions.statuses.camera = status;
    },
  });

  test('is explained before the system asks', async () => {
    await renderSetup(withPermission('undetermined'));

    await pressTopmostControl('Continue');

    expect(screen.getByLabelText('Start')).toBeEnabled();
  });

  test('when denied, links to the system settings', async () => {
    const {services} = await renderSetup(withPermission('denied'));

    await pressTopmostControl('Open Settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(services.permissions.settingsOpenCount).toBe(1);
  });

  test('a phone without a back camera says so', async () => {
    await renderSetup({
      changeServices: ({cameraEngine}) => (cameraEngine.lenses = []),
    });

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });
});

describe('resolution', () => {
  test('the defaults come from Settings', async () => {
    await renderSetup({settings: {megapixels: 48, hdr: true, raw: true}});

    ['48 MP', 'HDR', 'Raw DNG'].forEach(label =>
      expect(screen.getByLabelText(label)).toBeChecked(),
    );
  });

  test('a choice on the setup screen leaves the default in Settings alone', async () => {
    const {store} = await renderSetup();

    await pressTopmostControl('48 MP');

    expect(store.getState().settings.megapixels).toBe(12);
  });

  test('a default changed in Settings replaces an earlier choice', async () => {
    const {store} = await renderSetup();
    await pressTopmostControl('48 MP');

    await act(async () => store.dispatch(settingsChanged({megapixels: 24})));

    expect(screen.getByLabelText('24 MP')).toBeChecked();
  });

  test('shows the panorama size, targets, time and storage of a choice', async () => {
    await renderSetup({settings: {megapixels: 48, hdr: true}});

    ['724 MP result', '32', '3 min', '1.4 GB', 'of 64 GB free'].forEach(text =>
      expect(screen.getByText(text)).toBeOnTheScreen(),
    );
  });

  test('a resolution that the lens lacks is disabled with the reason', async () => {
    await renderSetup();

    await pressTopmostControl('5× lens');

    expect(screen.getByLabelText('48 MP')).toBeDisabled();
    expect(
      screen.getByText('24 MP, 48 MP: switch to the 1× lens.'),
    ).toBeOnTheScreen();
  });

  test('a phone that offers only 12 MP says so', async () => {
    await renderSetup({
      changeServices: ({cameraEngine}) =>
        (cameraEngine.lenses = DEVICE_PROFILES.oneLens),
    });

    expect(
      screen.getByText(/this phone's camera doesn't offer that/),
    ).toBeOnTheScreen();
  });

  test('the choice returns with a lens that has it', async () => {
    await renderSetup({settings: {megapixels: 48}});

    await pressTopmostControl('5× lens');
    expect(screen.getByLabelText('12 MP')).toBeChecked();

    await pressTopmostControl('1× lens');
    expect(screen.getByLabelText('48 MP')).toBeChecked();
  });
});

describe('storage', () => {
  const withFreeBytes = freeBytes => ({
    changeServices: ({files}) => (files.freeBytes = freeBytes),
  });

  test('too little for the whole grid is said before the first frame', async () => {
    await renderSetup(withFreeBytes(60e6));

    expect(screen.getByText(/room for about 10 targets/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Start')).toBeEnabled();
  });

  test('too little for two targets disables Start', async () => {
    await renderSetup(withFreeBytes(1e6));

    expect(screen.getByLabelText('Start')).toBeDisabled();
  });
});

describe('Start', () => {
  test('creates one project for a double tap', async () => {
    const {services} = await renderSetup();

    await pressTopmostControl('Start');
    await pressTopmostControl('Start');

    expect(await services.files.listDirectory('projects')).toHaveLength(1);
  });

  test('works again after a return from the capture screen', async () => {
    const {navigator} = await renderSetup();
    await pressTopmostControl('Start');
    await act(async () => navigator.setVisible(false));
    await act(async () => navigator.setVisible(true));

    await pressTopmostControl('Start');

    expect(navigator.push).toHaveBeenCalledTimes(2);
  });

  test('creates a capture with the chosen options', async () => {
    const app = await renderSetup();
    for (const label of ['24 MP', 'HDR', '360° band']) {
      await pressTopmostControl(label);
    }

    const {project, captureSettings, targets} = await startCapture(app);

    expect(project).toMatchObject({mode: 'spherical', status: 'capturing'});
    expect(captureSettings).toMatchObject({
      lensId: 'main',
      megapixels: 24,
      hdr: true,
      raw: false,
    });
    expect(targets).toHaveLength(10);
  });

  test('creates a planar capture under a ceiling', async () => {
    const app = await renderSetup();
    for (const label of ['Planar', 'Forward', 'Ceiling']) {
      await pressTopmostControl(label);
    }

    const {captureSettings} = await startCapture(app);

    expect(captureSettings).toMatchObject({
      planarDirection: 'forward',
      planarSurface: 'ceiling',
      surfaceDistanceM: 1,
    });
  });

  test('the lens and the coverage are remembered after a relaunch', async () => {
    const {services, persistor} = await renderSetup();
    await pressTopmostControl('5× lens');
    await pressTopmostControl('Arc');
    await act(() => persistor.flush());

    const {store} = await launchTestApp(services);

    expect(store.getState().captureSetup).toMatchObject({
      lensId: 'telephoto',
      coverage: {kind: 'arc'},
    });
  });
});

describe('Rig Guide', () => {
  test('acceptance check 5: typing 50 mm shows the field of view, the step and the shot count', async () => {
    await renderRigSetup();

    await pressTopmostControl('360° band');
    await fillField('Focal length', '50');

    ['40° × 27°', '27.7°', '13'].forEach(text =>
      expect(screen.getByText(text)).toBeOnTheScreen(),
    );
  });

  test('a sensor width with a decimal comma reaches the capture', async () => {
    const app = await renderRigSetup();
    await fillField('Sensor width', '35,9');

    const {captureSettings} = await startCapture(app);

    expect(captureSettings.sensorWmm).toBe(35.9);
  });

  test('a sensor preset fills both sides', async () => {
    await renderRigSetup();

    await pressTopmostControl('Sensor');
    await pressTopmostControl('Micro Four Thirds');

    expect(screen.getByLabelText('Sensor width')).toHaveDisplayValue('17.3');
    expect(screen.getByLabelText('Sensor height')).toHaveDisplayValue('13');
  });

  test('an invalid field shows its range and disables Start', async () => {
    await renderRigSetup();

    await fillField('Overlap', '80');

    expect(screen.getByText('Use 15 to 50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Start')).toBeDisabled();
  });

  test('a grid past the target limit is refused', async () => {
    await renderRigSetup();

    await fillField('Focal length', '600');

    expect(screen.getByText('Too many targets')).toBeOnTheScreen();
    expect(screen.getByLabelText('Start')).toBeDisabled();
  });
});

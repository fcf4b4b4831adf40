import {act, screen} from '@testing-library/react-native';
import {settingsChanged} from '../../store/settings';
import {renderScreen} from '../support/renderScreen';
import {
  buildPlanarPlan,
  buildPose,
  buildSphericalPlan,
} from './support/builders';
import {
  closeScreen,
  renderCapture,
  renderWithFrames,
} from './support/captureScreen';
import {pressTopmostControl} from './support/screen';

describe('shooting', () => {
  test('acceptance check 2: a hold on a dot counts it', async () => {
    await renderWithFrames(1);

    expect(screen.getByText('1 of 32')).toBeOnTheScreen();
  });

  test('acceptance check 3: a shot taken while moving shows its message and does not count', async () => {
    const {holdAt, camera, services} = await renderCapture();
    camera.onExposure = () => services.motionSource.emitPose(buildPose(3));

    await holdAt(buildPose());

    expect(
      screen.getByText('Moved during the shot. Try again'),
    ).toBeOnTheScreen();
    expect(screen.getByText('0 of 32')).toBeOnTheScreen();
  });

  test('the camera is asked for the chosen size and format', async () => {
    const {camera} = await renderCapture({
      plan: buildSphericalPlan({megapixels: 48, raw: true}),
    });

    expect(camera.configuration).toMatchObject({
      photoSize: {widthPx: 6048},
      raw: true,
      saveLocation: false,
    });
  });

  test('a bracket shows each exposure as it fires', async () => {
    const {holdAt, camera} = await renderCapture({
      plan: buildSphericalPlan({hdr: true}),
    });
    camera.onExposure = () => camera.evBias < 0 && new Promise(() => {});

    await holdAt(buildPose());

    expect(screen.getByLabelText('Exposure 2 of 3')).toBeOnTheScreen();
  });

  test('the user is told when the camera delivers less', async () => {
    const {holdAt, camera} = await renderCapture({
      plan: buildSphericalPlan({megapixels: 48}),
    });
    camera.nextImages = [{widthPx: 3024, heightPx: 4032}];

    await holdAt(buildPose());

    expect(
      screen.getByText('The camera delivered 12 MP instead of 48 MP'),
    ).toBeOnTheScreen();
  });

  test('Undo takes back the last frame', async () => {
    await renderWithFrames(2);

    await pressTopmostControl('Undo last');

    expect(screen.getByText('1 of 32')).toBeOnTheScreen();
  });

  test('three blurred attempts lead to the offer to keep the best', async () => {
    const {holdAt, camera} = await renderCapture();
    camera.nextImages = Array(3).fill({sharpness: 10});
    for (let count = 0; count < 3; count += 1) {
      await holdAt(buildPose());
    }

    await pressTopmostControl('Keep the best attempt');

    expect(screen.getByText('1 of 32')).toBeOnTheScreen();
  });

  test('first-use guidance holds back the first shot', async () => {
    const {holdAt, camera} = await renderCapture({isIntroduced: false});
    await holdAt(buildPose());
    expect(screen.getByText('Step around the phone')).toBeOnTheScreen();
    expect(camera.photoCount).toBe(0);

    await pressTopmostControl('Got it');
    await holdAt(buildPose());
    expect(camera.photoCount).toBe(1);
  });

  test('the screen stays awake until it closes', async () => {
    const {services} = await renderCapture();
    expect(services.keepAwake.isHeld()).toBe(true);

    await closeScreen();
    expect(services.keepAwake.isHeld()).toBe(false);
  });

  test('the screen may sleep if Settings say so', async () => {
    const {services} = await renderCapture({
      prepareApp: ({store}) =>
        store.dispatch(settingsChanged({keepAwake: false})),
    });

    expect(services.keepAwake.isHeld()).toBe(false);
  });
});

describe('states', () => {
  test('camera access denied', async () => {
    await renderCapture({
      prepareApp: ({services}) =>
        (services.permissions.statuses.camera = 'denied'),
    });

    expect(screen.getByLabelText('Open Settings')).toBeOnTheScreen();
  });

  test('no motion sensor', async () => {
    await renderCapture({
      prepareApp: ({services}) => (services.motionSource.isAvailable = false),
    });

    expect(screen.getByText('No motion sensor')).toBeOnTheScreen();
  });

  test('a deleted project', async () => {
    await renderScreen('capture', {projectId: 'missing'});

    expect(screen.getByText("This capture can't be opened")).toBeOnTheScreen();
  });

  test('a failed camera can be restarted', async () => {
    const {holdAt, camera} = await renderCapture();
    await act(async () => camera.emitStatus('failed'));
    expect(screen.getByText("The camera isn't responding")).toBeOnTheScreen();

    await pressTopmostControl('Try again');
    await holdAt(buildPose());
    expect(screen.getByText('1 of 32')).toBeOnTheScreen();
  });

  test('a call pauses the capture', async () => {
    const {camera} = await renderWithFrames(1);

    await act(async () => camera.emitStatus('interrupted'));

    expect(screen.getByText('Capture paused')).toBeOnTheScreen();
  });

  test('back from the background, the user lines up with a frame', async () => {
    const {services, holdAt} = await renderWithFrames(1);

    await act(async () => services.appLifecycle.setInForeground(false));
    await act(async () => services.appLifecycle.setInForeground(true));
    await holdAt(buildPose(36));

    expect(screen.getByText('Line up with this frame')).toBeOnTheScreen();
  });

  test('full storage offers to finish with the frames taken', async () => {
    const {services, holdAt, getDocument} = await renderWithFrames(2);
    services.files.freeBytes = 1e6;
    await holdAt(buildPose(72));
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

    await pressTopmostControl('Finish');
    expect(getDocument().project.status).toBe('ready');
  });

  test('lost planar tracking offers to line up again', async () => {
    const {holdAt} = await renderCapture({plan: buildPlanarPlan()});
    await pressTopmostControl('Start here');

    await holdAt(buildPose());

    expect(screen.getByText('Lost track. Slide back slowly')).toBeOnTheScreen();
    expect(screen.getByLabelText('Line up again')).toBeOnTheScreen();
  });
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {encodeFakeImage} from '../../dev/fakes/fakeImage';
import {convertToDegrees} from '../../domain/geometry';
import {getDeterminant} from '../../domain/matrix';
import {PanoramaDrawing} from '../../views/viewer/PanoramaDrawing';
import {advanceTime, dragGesture, fireGesture} from '../support/gestures';
import {importTestProject, listFilePaths} from '../support/projects';
import {renderScreen} from '../support/renderScreen';
import {stubSkiaFileLoading} from '../support/skia';
import {launchTestApp} from '../support/testApp';
import {buildGeometry, buildPyramid} from './builders';

const WINDOW = Dimensions.get('window');
const CENTER = {x: WINDOW.width / 2, y: WINDOW.height / 2};
const LEVEL_POSE = {yawDeg: 0, pitchDeg: 0, rollDeg: 0};

/** Opens a photo from the library, which the fake engine reads as `geometry`. */
const openLibraryPhoto = async ({
  geometry = buildGeometry(),
  arrange = _services => {},
  screenName = 'viewer',
} = {}) => {
  const app = await launchTestApp();
  const {photoLibrary, stitcher} = app.services;
  const {buildTilePyramid} = stitcher.handlers;
  stitcher.handlers.buildTilePyramid = async params => ({
    ...buildPyramid(geometry),
    directory: (await buildTilePyramid(params)).directory,
  });
  arrange(app.services);
  await photoLibrary.selectFiles({'Lake.jpg': encodeFakeImage()});
  const source = {kind: 'library', ...(await photoLibrary.pickPhoto())};
  const rendered = await renderScreen(screenName, {source}, app);
  await advanceTime();
  return rendered;
};

const getViewMatrix = () =>
  screen.UNSAFE_getByType(PanoramaDrawing).props.viewMatrix.get();
const getFocalLength = () => Math.sqrt(getDeterminant(getViewMatrix()));
/** The last row of the view matrix is the direction of the view. */
const getYawDeg = () =>
  convertToDegrees(Math.atan2(getViewMatrix()[6], getViewMatrix()[8]));

const turnRight = angleDeg => {
  const offset = getFocalLength() * Math.tan((angleDeg * Math.PI) / 360);
  return dragGesture(
    'viewer-drag',
    {...CENTER, x: CENTER.x + offset},
    {...CENTER, x: CENTER.x - offset},
  );
};
const turnDevice = async ({motionSource}, yawDeg) => {
  await act(async () => motionSource.emitPose({...LEVEL_POSE, yawDeg}));
  await advanceTime(50);
};

beforeEach(() => {
  jest.useFakeTimers();
  stubSkiaFileLoading();
});
afterEach(() => jest.useRealTimers());

describe('a library photo', () => {
  test('opens with its name, span and size', async () => {
    await openLibraryPhoto();

    expect(screen.getByRole('heading', {name: 'Lake.jpg'})).toBeOnTheScreen();
    expect(screen.getByText('360° × 180° · 8.4 MP')).toBeOnTheScreen();
  });

  test('shows progress while it is prepared', async () => {
    await openLibraryPhoto({
      arrange: ({stitcher}) => stitcher.holdRequests('buildTilePyramid'),
    });

    expect(
      screen.getByRole('progressbar', {value: {now: 50}}),
    ).toBeOnTheScreen();
  });

  test('leaves no file behind when the user leaves during its preparation', async () => {
    const {services} = await openLibraryPhoto({
      arrange: ({stitcher}) => stitcher.holdRequests('buildTilePyramid'),
    });

    screen.unmount();
    await advanceTime();

    expect([
      ...listFilePaths(services, 'temporary'),
      ...listFilePaths(services, 'viewer-cache'),
    ]).toEqual([]);
  });

  test('that is damaged is named with the cause, and another can be chosen', async () => {
    const {services, navigator} = await openLibraryPhoto({
      arrange: ({stitcher}) =>
        (stitcher.failures.buildTilePyramid = 'damagedFile'),
    });
    await services.photoLibrary.selectFiles({'Other.jpg': encodeFakeImage()});

    await act(async () =>
      fireEvent.press(screen.getByLabelText('Choose another photo')),
    );

    expect(
      screen.getByText('The file is damaged or incomplete'),
    ).toBeOnTheScreen();
    expect(navigator.replace.mock.calls[0][0].params.source.name).toBe(
      'Other.jpg',
    );
  });
});

describe("a project's panorama", () => {
  const openProject = async (arrange = async _project => {}) => {
    const project = await importTestProject();
    await project.stitch();
    const [panorama] = project.getDocument().panoramas;
    await arrange({...project, panorama});
    await renderScreen(
      'viewer',
      {
        source: {
          kind: 'project',
          projectId: project.projectId,
          panoramaId: panorama.id,
        },
      },
      project.app,
    );
    await advanceTime();
    return {...project, panorama};
  };

  test('is shared as its full-size file', async () => {
    const {services, panorama} = await openProject();

    fireEvent.press(screen.getByLabelText('Share'));
    await advanceTime();

    expect(services.sharing.sharedPaths).toEqual([panorama.render.path]);
  });

  test('is shared once by a double tap', async () => {
    const {services} = await openProject();

    fireEvent.press(screen.getByLabelText('Share'));
    fireEvent.press(screen.getByLabelText('Share'));
    await advanceTime();

    expect(services.sharing.sharedPaths).toHaveLength(1);
  });

  test('whose files are gone says what to do', async () => {
    await openProject(({services, panorama}) =>
      services.files.remove(panorama.render.directory),
    );

    expect(
      screen.getByText('Stitch the project again to get a new panorama.'),
    ).toBeOnTheScreen();
  });
});

describe('looking around', () => {
  test('a flung view keeps turning', async () => {
    await openLibraryPhoto();
    await dragGesture(
      'viewer-drag',
      CENTER,
      {...CENTER, x: CENTER.x - 50},
      {x: -500, y: 0},
    );
    const releasedYawDeg = getYawDeg();

    await advanceTime(500);

    expect(getYawDeg()).toBeGreaterThan(releasedYawDeg + 2);
  });

  test('a pinch zooms in', async () => {
    await openLibraryPhoto();
    const focalLength = getFocalLength();
    const focus = {focalX: CENTER.x, focalY: CENTER.y};

    await fireGesture('viewer-pinch', [
      {...focus, state: State.BEGAN, scale: 1},
      {...focus, state: State.ACTIVE, scale: 1},
      {...focus, state: State.ACTIVE, scale: 2},
    ]);

    expect(getFocalLength()).toBeCloseTo(2 * focalLength);
  });

  test('a screen reader can turn the view', async () => {
    await openLibraryPhoto();

    fireEvent(screen.getByLabelText('Panorama'), 'accessibilityAction', {
      nativeEvent: {actionName: 'lookRight'},
    });
    await advanceTime();

    expect(getYawDeg()).toBeGreaterThan(20);
  });

  test('the compass returns to the centre', async () => {
    await openLibraryPhoto();
    await turnRight(60);

    fireEvent.press(screen.getByLabelText('Return to the centre'));
    await advanceTime(1000);

    expect(getYawDeg()).toBeCloseTo(0);
  });

  test('a flat mosaic offers no motion mode', async () => {
    await openLibraryPhoto({geometry: buildGeometry({projection: 'planar'})});

    expect(screen.getByLabelText('Panorama')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Motion')).toBeNull();
  });
});

describe('motion mode', () => {
  const openInMotionMode = async () => {
    const rendered = await openLibraryPhoto();
    await turnRight(90);
    fireEvent.press(screen.getByLabelText('Motion'));
    await turnDevice(rendered.services, -135);
    return rendered;
  };

  test('known fault: after a drag to yaw 90°, it starts without a jump', async () => {
    await openInMotionMode();

    expect(getYawDeg()).toBeCloseTo(90);
  });

  test('known fault: a drag adds to it, and it stays on', async () => {
    const {services} = await openInMotionMode();

    await turnRight(20);
    await turnDevice(services, -125);

    expect(getYawDeg()).toBeCloseTo(120);
    expect(screen.getByRole('radio', {name: 'Motion'})).toBeChecked();
  });

  test('resumes without a jump when the sensor returns with another zero', async () => {
    const {services} = await openInMotionMode();

    await act(async () => services.appLifecycle.setInForeground(false));
    await act(async () => services.appLifecycle.setInForeground(true));
    await turnDevice(services, 10);

    expect(getYawDeg()).toBeCloseTo(90);
  });

  test('stops the sensor when the user returns to dragging', async () => {
    const {services} = await openInMotionMode();

    fireEvent.press(screen.getByLabelText('Drag'));

    expect(services.motionSource.getListenerCount()).toBe(0);
  });

  test('is not offered without a sensor', async () => {
    await openLibraryPhoto({
      arrange: ({motionSource}) => (motionSource.isAvailable = false),
    });

    expect(screen.queryByLabelText('Motion')).toBeNull();
    expect(screen.getByText('Drag to look around')).toBeOnTheScreen();
  });
});

describe('the controls', () => {
  test('fade after 3 s and return with a tap', async () => {
    await openLibraryPhoto();

    await advanceTime(3000);
    expect(screen.queryByLabelText('Share')).toBeNull();

    await fireGesture('viewer-tap');
    expect(screen.getByLabelText('Share')).toBeOnTheScreen();
  });

  test('stay for a screen reader', async () => {
    await openLibraryPhoto({
      arrange: ({device}) => (device.isScreenReaderEnabled = async () => true),
    });

    await advanceTime(4000);

    expect(screen.getByLabelText('Share')).toBeOnTheScreen();
  });

  test("hide the tab bar for full screen in the viewer's own tab", async () => {
    const {navigator} = await openLibraryPhoto({screenName: 'tabViewer'});

    fireEvent.press(screen.getByLabelText('Full screen'));

    expect(navigator.setTabBarVisible).toHaveBeenLastCalledWith(false);
  });
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {AppError} from '../../domain/errors';
import {NO_EDIT} from '../../domain/panorama';
import {updateProject} from '../../store/projects/documents';
import {EditedPicture} from '../../views/editor/EditedPicture';
import {advanceTime, dragGesture, fireGesture} from '../support/gestures';
import {listFilePaths, listRequests} from '../support/projects';
import {renderScreen} from '../support/renderScreen';
import {stubSkiaFileLoading} from '../support/skia';
import {buildGeometry} from '../viewer/builders';
import {
  getRuler,
  openEditor,
  press,
  runAccessibilityAction,
  tiltHorizon,
} from './support';

const UNCROPPED_SIZE = '8,400 × 3,600 · 160° × 69°';
const AUTO_CROPPED_SIZE = '7,800 × 3,000 · 149° × 57°';

/** Lays the stage out so that the fake panorama covers 24–304 by 24–144, at 100 points a radian. */
const layOutStage = async () => {
  fireEvent(screen.getByTestId('editor-stage'), 'layout', {
    nativeEvent: {layout: {width: 328, height: 168}},
  });
  await advanceTime();
};

const arrangeFullSphere = ({services: {stitcher}}) => {
  const {estimateOutput} = stitcher.handlers;
  stitcher.handlers.estimateOutput = async params => ({
    ...(await estimateOutput(params)),
    geometry: buildGeometry(),
  });
};

beforeEach(() => {
  jest.useFakeTimers();
  stubSkiaFileLoading();
});
afterEach(() => jest.useRealTimers());

describe('the preview', () => {
  test('shows progress while it loads, and the panorama can already be exported', async () => {
    await openEditor({
      arrange: ({services}) => services.stitcher.holdRequests('renderPreview'),
    });

    expect(
      screen.getByRole('progressbar', {name: 'Loading the preview'}),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Export')).toBeEnabled();
  });

  test('can be tried again after a failure', async () => {
    const {services} = await openEditor({
      arrange: project =>
        (project.services.stitcher.failures.renderPreview = 'notEnoughStorage'),
    });
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
    services.stitcher.failures = {};

    await press('Try again');

    expect(screen.getByText(UNCROPPED_SIZE)).toBeOnTheScreen();
  });

  test('rebuilds a model that cannot be read, with the options of the stitch', async () => {
    const {services} = await openEditor({
      options: {deghost: false},
      arrange: project =>
        jest
          .spyOn(project.services.stitcher.handlers, 'renderPreview')
          .mockRejectedValueOnce(new AppError('fileNotFound', 'no model')),
    });

    expect(listRequests(services, 'buildModel')).toMatchObject([
      {params: {deghost: false}},
    ]);
    expect(screen.getByText(UNCROPPED_SIZE)).toBeOnTheScreen();
  });

  test('is rendered once, whatever is edited', async () => {
    const {services} = await openEditor();

    await tiltHorizon();
    await press('Auto-crop');

    expect(listRequests(services, 'renderPreview')).toHaveLength(1);
  });

  test.each([
    [
      'a pinch',
      'editor-pinch',
      [
        {state: State.ACTIVE, scale: 1},
        {state: State.ACTIVE, scale: 3},
      ],
    ],
    ['a double tap', 'editor-double-tap', []],
  ])('zooms in with %s', async (_name, testId, events) => {
    await openEditor();
    await layOutStage();

    await fireGesture(testId, events);
    await advanceTime(500);

    const [scale] = screen
      .UNSAFE_getByType(EditedPicture)
      .props.viewMatrix.get();
    expect(scale).toBeCloseTo(300);
  });

  test('leaves no file behind', async () => {
    const {services} = await openEditor();

    screen.unmount();
    await advanceTime();

    expect(listFilePaths(services, 'temporary')).toEqual([]);
  });

  test('of an HDR result shows the middle exposure while it is held', async () => {
    const {services} = await openEditor({
      arrange: ({store, projectId}) =>
        store.dispatch(
          updateProject(projectId, draft => {
            draft.panoramas[0].isHdr = true;
          }),
        ),
    });
    const getShownPreview = () =>
      screen.UNSAFE_getByType(EditedPicture).props.preview;
    const fusedPreview = getShownPreview();

    fireEvent(screen.getByLabelText('HDR · Hold to compare'), 'pressIn');

    expect(listRequests(services, 'renderPreview')).toMatchObject([
      {params: {exposure: 'fused'}},
      {params: {exposure: 'middle'}},
    ]);
    expect(getShownPreview()).not.toBe(fusedPreview);
  });

  test('of a deleted project is replaced by a message', async () => {
    await renderScreen('editor', {projectId: 'deleted', panoramaId: 'deleted'});

    expect(
      screen.getByText('This panorama is no longer part of the project.'),
    ).toBeOnTheScreen();
  });
});

describe('auto-crop', () => {
  test('animates to its result', async () => {
    await openEditor();

    await act(async () => fireEvent.press(screen.getByLabelText('Auto-crop')));
    await advanceTime(200);
    expect(screen.getByText(/^(8,[0-3]|7,9)\d\d × /)).toBeOnTheScreen();

    await advanceTime(300);
    expect(screen.getByText(AUTO_CROPPED_SIZE)).toBeOnTheScreen();
  });

  test('follows a later change of the horizon', async () => {
    const {services} = await openEditor();
    await press('Auto-crop');

    await tiltHorizon();

    expect(
      listRequests(services, 'findAutoCrop').at(-1).params.edit.horizonDeg,
    ).toBe(0.5);
  });

  test('reports a failure and changes nothing', async () => {
    await openEditor({
      arrange: ({services}) =>
        (services.stitcher.failures.findAutoCrop = 'internal'),
    });

    await press('Auto-crop');

    expect(
      screen.getByText("Auto-crop didn't work. Try again."),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });
});

describe('the ruler', () => {
  test('turns the picture as it is dragged', async () => {
    await openEditor();

    await dragGesture('editor-ruler', {x: 200, y: 0}, {x: 245, y: 0});

    expect(getRuler()).toHaveAccessibilityValue({text: '−4.5°'});
  });

  test('gives a haptic cue at zero', async () => {
    const {services} = await openEditor();
    await tiltHorizon();
    await advanceTime();

    await dragGesture('editor-ruler', {x: 200, y: 0}, {x: 209, y: 0});

    expect(services.haptics.cues).toEqual(['selection']);
  });

  test('also sets the heading of a full 360', async () => {
    const {getPanorama} = await openEditor({arrange: arrangeFullSphere});

    await press('Heading');
    await runAccessibilityAction(getRuler('Heading'), 'decrement');
    await press('Save');

    expect(getPanorama().render.edit.headingDeg).toBe(-5);
  });
});

describe('the handles', () => {
  test('a dragged bracket crops, and the size follows', async () => {
    await openEditor();
    await layOutStage();

    await dragGesture('editor-drag', {x: 24, y: 24}, {x: 104, y: 44});
    await advanceTime(500);

    expect(screen.getByText('6,000 × 3,000 · 115° × 57°')).toBeOnTheScreen();
  });

  test('a dragged corner is saved as a fraction of the picture', async () => {
    const {getPanorama} = await openEditor();
    await layOutStage();
    await press('Corners');

    await dragGesture('editor-drag', {x: 304, y: 24}, {x: 276, y: 36});
    await press('Save');

    expect(getPanorama().render.edit.corners[1]).toEqual({
      x: expect.closeTo(-0.1),
      y: expect.closeTo(0.1),
    });
  });

  test('a full 360 has no corner handles, and says why', async () => {
    await openEditor({arrange: arrangeFullSphere});

    await press('Corners');

    expect(screen.getByText(/has no corners to move/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Top left corner')).toBeNull();
  });

  test('a screen reader can move a crop edge', async () => {
    await openEditor();
    await press('Crop');

    await runAccessibilityAction(
      screen.getByLabelText('Left edge of the crop'),
      'increment',
    );
    await advanceTime(500);

    expect(screen.getByText(/^8,232 × 3,600/)).toBeOnTheScreen();
  });
});

test('Reset undoes a saved edit too', async () => {
  const {getPanorama} = await openEditor({options: {autoCrop: true}});

  await press('Reset');
  await press('Save');

  expect(getPanorama().render.edit).toEqual(NO_EDIT);
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from '../support/gestures';
import {arrangeFormatLimit, listRequests} from '../support/projects';
import {stubSkiaFileLoading} from '../support/skia';
import {getRuler, openEditor, press, tiltHorizon} from './support';

const exportWithPreset = async presetName => {
  await press('Export');
  await press(presetName);
  await press('Save to library');
};
const getRenderedEncoding = services =>
  listRequests(services, 'renderPanorama').at(-1).params.encoding;

beforeEach(() => {
  jest.useFakeTimers();
  stubSkiaFileLoading();
});
afterEach(() => jest.useRealTimers());

describe('Save', () => {
  test('stores the edit and confirms it', async () => {
    const {getPanorama} = await openEditor();
    await tiltHorizon();

    await press('Save');

    expect(getPanorama().render.edit.horizonDeg).toBe(0.5);
    expect(screen.getByText('Changes saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  test('renders once for a double tap', async () => {
    const {services} = await openEditor();
    await tiltHorizon();

    await act(async () => {
      fireEvent.press(screen.getByLabelText('Save'));
      fireEvent.press(screen.getByLabelText('Save'));
    });
    await advanceTime();

    expect(listRequests(services, 'renderPanorama')).toHaveLength(1);
  });

  test('can be cancelled, which keeps the edit unsaved', async () => {
    const {services} = await openEditor();
    await tiltHorizon();
    services.stitcher.holdRequests('renderPanorama');
    await press('Save');
    expect(screen.getByRole('progressbar', {name: 'Saving'})).toBeOnTheScreen();

    await press('Cancel');

    expect(getRuler()).toHaveAccessibilityValue({text: '0.5°'});
    expect(screen.getByLabelText('Save')).toBeEnabled();
  });

  test('on a full disk says so and can be tried again', async () => {
    const {services, getPanorama} = await openEditor();
    await tiltHorizon();
    services.files.freeBytes = 0;
    await press('Save');
    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();

    services.files.freeBytes = 64e9;
    await press('Try again');

    expect(getPanorama().render.edit.horizonDeg).toBe(0.5);
  });
});

describe('leaving', () => {
  test('without changes asks nothing', async () => {
    const {navigator} = await openEditor();

    await press('Back');

    expect(navigator.pop).toHaveBeenCalledTimes(1);
  });

  test("by the system's back action asks about unsaved changes", async () => {
    const {navigator} = await openEditor();
    await tiltHorizon();

    await act(async () => navigator.setBackHandler.mock.lastCall[0]());

    expect(screen.getByText('Save your changes?')).toBeOnTheScreen();
    expect(navigator.pop).not.toHaveBeenCalled();
  });

  test('with Discard keeps the earlier result', async () => {
    const {navigator, getPanorama} = await openEditor();
    await tiltHorizon();

    await press('Back');
    await press('Discard');

    expect(navigator.pop).toHaveBeenCalledTimes(1);
    expect(getPanorama().render.edit.horizonDeg).toBe(0);
  });

  test('does not happen if the save before it fails', async () => {
    const {navigator, services} = await openEditor();
    await tiltHorizon();
    services.stitcher.failures.renderPanorama = 'writeFailed';

    await press('Back');
    await press('Save and leave');

    expect(navigator.pop).not.toHaveBeenCalled();
  });

  test('for the viewer offers to save first', async () => {
    const {navigator, getPanorama} = await openEditor();
    await tiltHorizon();

    await press('Open in viewer');
    await press('Save and view');

    expect(getPanorama().render.edit.horizonDeg).toBe(0.5);
    expect(navigator.push.mock.lastCall[0].name).toBe('viewer');
  });
});

describe('Export', () => {
  test('shows the size that each preset gives', async () => {
    await openEditor();

    await press('Export');

    expect(
      screen.getAllByText('8,400 × 3,600 · 8-bit · about 10 MB'),
    ).toHaveLength(4);
    expect(
      screen.getByText('8,400 × 3,600 · 16-bit · about 10 MB'),
    ).toBeOnTheScreen();
  });

  test('writes the chosen preset to the library and shows a toast', async () => {
    const {services} = await openEditor();

    await exportWithPreset('TIFF 16-bit');

    expect(services.photoLibrary.savedPaths).toEqual([
      expect.stringMatching(/\.tif$/),
    ]);
    expect(screen.getByText('Saved to your photo library')).toBeOnTheScreen();
  });

  test('writes one copy for a double tap', async () => {
    const {services} = await openEditor();
    await press('Export');

    await act(async () => {
      fireEvent.press(screen.getByLabelText('Save to library'));
      fireEvent.press(screen.getByLabelText('Save to library'));
    });
    await advanceTime();

    expect(services.photoLibrary.savedPaths).toHaveLength(1);
  });

  test('without photo access explains it, and can share instead', async () => {
    const {services} = await openEditor();
    services.permissions.statuses.photos = 'denied';
    await exportWithPreset('PNG');
    expect(screen.getByText('Photo access is off')).toBeOnTheScreen();

    await press('Share');

    expect(services.sharing.sharedPaths).toEqual([
      expect.stringMatching(/\.png$/),
    ]);
  });

  describe("beyond the format's limit", () => {
    const exportTooLarge = async () => {
      const project = await openEditor({
        arrange: ({services}) => arrangeFormatLimit(services),
      });
      await tiltHorizon();
      await exportWithPreset('JPEG, full size');
      return project;
    };

    test('asks before anything is rendered', async () => {
      const {services} = await exportTooLarge();

      expect(
        screen.getByText('The panorama is too large for this format'),
      ).toBeOnTheScreen();
      expect(listRequests(services, 'renderPanorama')).toEqual([]);
    });

    test('can keep the full size as TIFF', async () => {
      const {services} = await exportTooLarge();

      await press('Use TIFF');

      expect(getRenderedEncoding(services)).toMatchObject({
        format: 'tiff16',
        maxLongEdge: null,
      });
    });

    test('can scale to fit', async () => {
      const {services} = await exportTooLarge();

      await press('Scale to fit');

      expect(getRenderedEncoding(services)).toMatchObject({
        format: 'jpeg',
        maxLongEdge: 65500,
      });
    });
  });
});

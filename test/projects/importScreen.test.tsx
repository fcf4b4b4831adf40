import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildPhotos,
  importTestProject,
  listRequests,
} from '../support/projects';
import {pressControl, renderScreen} from '../support/renderScreen';
import {launchTestApp} from '../support/testApp';

const renderImport = async ({
  source = 'photos',
  picked = buildPhotos(3),
  arrange = _services => {},
} = {}) => {
  const app = await launchTestApp();
  await app.services.photoLibrary.selectFiles(picked);
  arrange(app.services);
  return renderScreen('import', {source}, app);
};

const DETAIL_ROUTE = {
  name: 'projectDetail',
  params: {projectId: expect.any(String)},
};

test('imported photos lead straight to their project', async () => {
  const {navigator} = await renderImport();

  expect(navigator.replace.mock.calls).toEqual([[DETAIL_ROUTE]]);
});

test('photos added to a project lead back to it', async () => {
  const {app, services, projectId} = await importTestProject();
  await services.photoLibrary.selectFiles(buildPhotos(1));

  const {navigator} = await renderScreen(
    'import',
    {source: 'photos', projectId},
    app,
  );

  expect(navigator.pop).toHaveBeenCalledTimes(1);
});

test('a double tap opens the picker once', async () => {
  const {services} = await renderImport({picked: {}});
  services.photoLibrary.pickPhotos = jest.fn(() => new Promise(() => {}));
  const button = screen.getByRole('button', {name: 'Choose photos'});

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(services.photoLibrary.pickPhotos).toHaveBeenCalledTimes(1);
});

test('a dismissed picker can be opened again', async () => {
  const {services, navigator} = await renderImport({picked: {}});
  await services.photoLibrary.selectFiles(buildPhotos(2));

  await pressControl('Choose photos');

  expect(navigator.replace).toHaveBeenCalledWith(DETAIL_ROUTE);
});

test('a video shows its kept count before it continues', async () => {
  const {navigator} = await renderImport({
    source: 'video',
    picked: {'pan.mp4': 'video'},
  });
  expect(screen.getByText('6 frames kept')).toBeOnTheScreen();

  await pressControl('Continue');

  expect(navigator.replace).toHaveBeenCalledWith(DETAIL_ROUTE);
});

test('a skipped file is named with the cause', async () => {
  await renderImport({picked: {...buildPhotos(2), 'notes.jpg': 'text'}});

  expect(screen.getByText('2 photos imported')).toBeOnTheScreen();
  expect(screen.getByText('notes.jpg')).toBeOnTheScreen();
  expect(
    screen.getByText('The file is damaged or incomplete'),
  ).toBeOnTheScreen();
});

test('an import of unreadable files only says that nothing was imported', async () => {
  await renderImport({picked: {'notes.jpg': 'text'}});

  expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();
});

test('Cancel stops an import in progress', async () => {
  const {services} = await renderImport({
    arrange: ({stitcher}) => stitcher.holdRequests('inspectImages'),
  });
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 50});

  await pressControl('Cancel');

  expect(listRequests(services, 'inspectImages')).toMatchObject([
    {state: 'cancelled'},
  ]);
  expect(screen.getByLabelText('Choose photos')).toBeOnTheScreen();
});

test('leaving the screen stops an import in progress', async () => {
  const {services} = await renderImport({
    arrange: ({stitcher}) => stitcher.holdRequests('inspectImages'),
  });

  screen.unmount();

  expect(listRequests(services, 'inspectImages')).toMatchObject([
    {state: 'cancelled'},
  ]);
});

test('a failed import shows the cause and the next step', async () => {
  await renderImport({arrange: ({files}) => (files.freeBytes = 0)});

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByText('Free up space, then try again.')).toBeOnTheScreen();
});

test('denied access blocks the import and links to the system settings', async () => {
  const {services} = await renderImport({
    arrange: ({permissions}) => (permissions.statuses.photos = 'denied'),
  });

  await pressControl('Open Settings');

  expect(services.stitcher.requests).toEqual([]);
  expect(services.permissions.settingsOpenCount).toBe(1);
});

test('limited access imports through the picker', async () => {
  const {navigator} = await renderImport({
    arrange: ({permissions}) => (permissions.statuses.photos = 'limited'),
  });

  expect(navigator.replace).toHaveBeenCalledWith(DETAIL_ROUTE);
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {indexRebuilt} from '../../store/projects/slices';
import {selectProjectSummaries} from '../../store/projects/selectors';
import {progressChanged} from '../../store/stitching/slice';
import {importTestProject} from '../support/projects';
import {enterText, pressControl, renderScreen} from '../support/renderScreen';
import {launchTestApp} from '../support/testApp';

// A list renders further rows from a timer, which would fire outside `act`.
jest.useFakeTimers();

const buildSummary = overrides => ({
  id: 'harbour',
  name: 'Harbour',
  createdAt: '2020-01-03T12:00:00.000Z',
  mode: 'spherical',
  status: 'ready',
  frameCount: 18,
  isHdr: false,
  frameThumbnailPaths: [],
  panoramas: [],
  ...overrides,
});

const renderSummaries = async summaries => {
  const app = await launchTestApp();
  app.store.dispatch(indexRebuilt(summaries));
  return renderScreen('projects', {}, app);
};

const renderImportedProject = async () => {
  const project = await importTestProject();
  await renderScreen('projects', {}, project.app);
  return project;
};

const openRenameSheet = async () => {
  await act(async () =>
    fireEvent(screen.getByLabelText('Panorama 1'), 'longPress'),
  );
  await pressControl('Rename');
};

test('acceptance check 1: a fresh install shows the empty state with three buttons', async () => {
  await renderScreen('projects');

  expect(screen.getByText('No panoramas yet')).toBeOnTheScreen();
  expect(
    screen.getAllByRole('button').map(({props}) => props.accessibilityLabel),
  ).toEqual(['Capture', 'Import photos', 'Import video']);
});

test('Capture opens the Capture tab', async () => {
  const {navigator} = await renderScreen('projects');

  await pressControl('Capture');

  expect(navigator.openTab).toHaveBeenCalledWith('capture');
});

test('a list of projects offers the import from its button', async () => {
  const {navigator} = await renderSummaries([buildSummary()]);

  await pressControl('New panorama');
  await pressControl('Import video');

  expect(navigator.push).toHaveBeenCalledWith({
    name: 'import',
    params: {source: 'video'},
  });
});

test('a stitched project shows its date, frame count, size and span', async () => {
  const panorama = {
    id: 'a',
    thumbnailPath: 'a.jpg',
    widthPx: 20000,
    heightPx: 10000,
    hfovDeg: 360,
  };

  await renderSummaries([
    buildSummary({status: 'stitched', panoramas: [panorama]}),
  ]);

  expect(
    screen.getByText('Jan 3, 2020 · 18 frames · 200 MP'),
  ).toBeOnTheScreen();
  expect(screen.getByText('360°')).toBeOnTheScreen();
});

test('a planar panorama shows no angle', async () => {
  const panorama = {
    id: 'flat',
    thumbnailPath: 'flat.jpg',
    widthPx: 2000,
    heightPx: 1000,
    projection: 'planar',
    hfovDeg: 105,
  };

  await renderSummaries([
    buildSummary({status: 'stitched', panoramas: [panorama]}),
  ]);

  expect(screen.queryByText('105°')).toBeNull();
});

test.each([
  ['draft', 'Needs photos'],
  ['capturing', 'Unfinished'],
  ['ready', 'Ready to stitch'],
  ['stitching', 'Waiting'],
  ['failed', 'Failed'],
])('the status %s reads "%s"', async (status, expectedLabel) => {
  await renderSummaries([buildSummary({status})]);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('a running stitch shows its live progress', async () => {
  const {store} = await renderSummaries([buildSummary({status: 'stitching'})]);

  await act(async () =>
    store.dispatch(progressChanged({projectId: 'harbour', fraction: 0.64})),
  );

  expect(screen.getByText('Stitching 64 %')).toBeOnTheScreen();
});

test('of 500 projects only the newest are rendered at first', async () => {
  const summaries = Array.from({length: 500}, (_, index) =>
    buildSummary({
      id: `${index}`,
      name: `Project ${index}`,
      createdAt: new Date(index * 1000).toISOString(),
    }),
  );

  await renderSummaries(summaries);

  expect(screen.getByText('Project 499')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Project \d/).length).toBeLessThan(20);
});

test('a project is deleted only after confirmation', async () => {
  const {store} = await renderImportedProject();

  await act(async () =>
    fireEvent(screen.getByLabelText('Panorama 1'), 'accessibilityAction', {
      nativeEvent: {actionName: 'delete'},
    }),
  );
  expect(selectProjectSummaries(store.getState())).toHaveLength(1);

  await pressControl('Delete');
  expect(screen.getByText('No panoramas yet')).toBeOnTheScreen();
});

test('a renamed project shows its new name', async () => {
  await renderImportedProject();
  await openRenameSheet();

  await enterText('Name', 'Harbour');
  await pressControl('Save');

  expect(screen.getByLabelText('Harbour')).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  await renderImportedProject();
  await openRenameSheet();

  await enterText('Name', '  ');
  await pressControl('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('a name that cannot be saved stays in the field beside the cause', async () => {
  const {services} = await renderImportedProject();
  await openRenameSheet();
  services.files.freeBytes = 0;

  await enterText('Name', 'Harbour');
  await pressControl('Save');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Harbour')).toBeOnTheScreen();
});

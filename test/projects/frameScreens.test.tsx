import {act, screen} from '@testing-library/react-native';
import {encodeFakeImage} from '../../dev/fakes/fakeImage';
import {prepareProject} from '../../store/stitching/stitches';
import {
  arrangeGroups,
  bindProject,
  convertToCapture,
  importTestProject,
  listFilePaths,
  listRequests,
  startTestImport,
} from '../support/projects';
import {pressControl, renderScreen} from '../support/renderScreen';
import {launchTestApp} from '../support/testApp';

// A list renders further rows from a timer, which would fire outside `act`.
jest.useFakeTimers();

const renderPreview = async project => {
  const {projectId, getDocument, app} = project;
  const {navigator} = await renderScreen(
    'framePreview',
    {projectId, frameId: getDocument().frames[0].id},
    app,
  );
  return {...project, navigator};
};

const importBracket = async () => {
  const app = await launchTestApp();
  const photos = Object.fromEntries(
    [0, -2, 2].map((evBias, index) => [
      `${index}.jpg`,
      encodeFakeImage({evBias}),
    ]),
  );
  const {projectId} = await (await startTestImport(app, photos)).result;
  arrangeGroups(app.services, [[0, 1, 2]], frameIds => ({
    brackets: [frameIds],
  }));
  await app.store.dispatch(prepareProject(projectId));
  return bindProject(app, projectId);
};

test('the grid sets unused frames apart and flags them', async () => {
  const {app, store, services, projectId} = await importTestProject();
  arrangeGroups(services, [[0, 1, 3]]);
  await store.dispatch(prepareProject(projectId));

  await renderScreen('projectFrames', {projectId}, app);

  expect(screen.getByText('Left out · 1 frame')).toBeOnTheScreen();
  expect(screen.getByLabelText('Frame 3')).toHaveAccessibilityValue({
    text: 'Unused',
  });
});

test('a tile opens its frame', async () => {
  const {app, projectId, getDocument} = await importTestProject();
  const {navigator} = await renderScreen('projectFrames', {projectId}, app);

  await pressControl('Frame 2');

  expect(navigator.push).toHaveBeenCalledWith({
    name: 'framePreview',
    params: {projectId, frameId: getDocument().frames[1].id},
  });
});

test('the preview steps to the next frame', async () => {
  await renderPreview(await importTestProject());

  await pressControl('Next frame');

  expect(screen.getByText('2 of 4')).toBeOnTheScreen();
});

test('a stack opens to each of its exposures at full size', async () => {
  const {services, getDocument} = await renderPreview(await importBracket());

  await pressControl('−2 EV');

  expect(listRequests(services, 'buildTilePyramid').at(-1).params.path).toBe(
    getDocument().frames[1].path,
  );
});

test('Exclude applies to the whole bracket and can be undone', async () => {
  const {getDocument} = await renderPreview(await importBracket());
  const listExclusions = () =>
    getDocument().frames.map(({isExcluded}) => isExcluded);

  await pressControl('Exclude');
  expect(listExclusions()).toEqual([true, true, true]);

  await pressControl('Include again');
  expect(listExclusions()).toEqual([false, false, false]);
});

test('any captured target can be retaken', async () => {
  const project = await importTestProject();
  await convertToCapture(project);
  const {navigator, projectId} = await renderPreview(project);

  await pressControl('Retake');

  expect(navigator.replace).toHaveBeenCalledWith({
    name: 'capture',
    params: {projectId, retakeTargetId: 'target-0'},
  });
});

test('leaving the preview removes its tiles', async () => {
  const {services} = await renderPreview(await importTestProject());

  await act(async () => screen.unmount());

  expect(listFilePaths(services, 'temporary')).toEqual([]);
});

// Every later release must open what version 1 stored, so the fixture never changes.
import fs from 'node:fs';
import path from 'node:path';
import {getProjectPaths, PROJECTS_DIRECTORY} from '../../domain/projectPaths';
import {selectDefaultPreset} from '../../store/presets';
import {loadProject} from '../../store/projects/documents';
import {selectProjectSummaries} from '../../store/projects/selectors';
import {selectSettings} from '../../store/settings';
import {settlePromises} from '../support/projects';
import {createTestServices, launchTestApp} from '../support/testApp';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/stored-data-v1');

const readFixture = filePath =>
  fs.readFileSync(path.join(FIXTURE_DIRECTORY, filePath), 'utf8');

const launchOnFixture = async () => {
  const services = createTestServices();
  for (const [key, value] of Object.entries(
    JSON.parse(readFixture('key-value-storage.json')),
  )) {
    await services.keyValueStorage.setItem(key, value);
  }
  for (const projectId of fs.readdirSync(
    path.join(FIXTURE_DIRECTORY, PROJECTS_DIRECTORY),
  )) {
    const {documentPath} = getProjectPaths(projectId);
    await services.files.writeText(documentPath, readFixture(documentPath));
  }
  const {store} = await launchTestApp(services);
  await settlePromises();
  return store;
};

const loadProjectNamed = async name => {
  const store = await launchOnFixture();
  const {id} = selectProjectSummaries(store.getState()).find(
    summary => summary.name === name,
  );
  return store.dispatch(loadProject(id));
};

test('the settings, presets and capture choices of version 1 are kept', async () => {
  const state = (await launchOnFixture()).getState();

  expect(selectSettings(state).overlapPct).toBe(40);
  expect(selectDefaultPreset(state)).toMatchObject({
    name: 'Web',
    maxLongEdge: 4096,
  });
  expect(state.captureSetup.lensId).toBe('telephoto');
});

test('a stitched HDR capture of version 1 opens with its frames and its edit', async () => {
  const {project, captureSettings, frames, panoramas} = await loadProjectNamed(
    'Captured',
  );

  expect(project.status).toBe('stitched');
  expect(captureSettings.hdr).toBe(true);
  expect(frames.map(({exposureIndex}) => exposureIndex)).toEqual([
    0, 1, 2, 0, 1, 2,
  ]);
  expect(panoramas).toMatchObject([
    {render: {bitDepth: 16, edit: {crop: {width: 2.6}}}},
  ]);
});

test('a job that version 1 left running is finished', async () => {
  const {jobs, alignment} = await loadProjectNamed('Imported');

  expect(jobs).toMatchObject([{state: 'done', startCount: 2}]);
  expect(alignment.unusedFrameIds).toHaveLength(1);
});

import fc from 'fast-check';
import {parseProjectDocument} from '../../domain/projectFormat';
import {getProjectPaths} from '../../domain/projectPaths';
import {loadProject} from '../../store/projects/documents';
import {renameProject} from '../../store/projects/management';
import {rebuildProject} from '../../store/projects/rebuild';
import {selectProjectSummaries} from '../../store/projects/selectors';
import {importTestProject, listFilePaths} from '../support/projects';
import {launchTestApp} from '../support/testApp';

const INDEX_KEY = 'persist:projectIndex';

const relaunchAndList = async services =>
  selectProjectSummaries((await launchTestApp(services)).store.getState());

const damageDocument = ({services, projectId}, text = '{"version": 1, "proj') =>
  services.files.writeText(getProjectPaths(projectId).documentPath, text);

test('the launch empties the temporary directory', async () => {
  const {services} = await launchTestApp();
  await services.files.writeText('temporary/render-1/tile', 'content');

  await launchTestApp(services);

  expect(listFilePaths(services, 'temporary')).toEqual([]);
});

test('the launch removes the partial model file of a killed engine', async () => {
  const {services, stitch, getDocument} = await importTestProject();
  await stitch();
  const paths = listFilePaths(services, 'projects');
  const [{modelDirectory}] = getDocument().panoramas;
  await services.files.writeText(`${modelDirectory}/.17.partial`, 'content');

  await launchTestApp(services);

  expect(listFilePaths(services, 'projects')).toEqual(paths);
});

test('the launch reads no document of a project that the last run did not change', async () => {
  const {services} = await importTestProject();
  await launchTestApp(services);
  const readText = jest.spyOn(services.files, 'readText');

  const summaries = await relaunchAndList(services);

  expect(summaries).toHaveLength(1);
  expect(readText).not.toHaveBeenCalled();
});

test.each([
  ['is not JSON', '{"summ'],
  [
    'has invalid entries',
    JSON.stringify({summaries: '{"a": {"id": 3}, "b": null}'}),
  ],
  ['is missing', null],
])(
  'an index that %s is rebuilt from the files',
  async (_description, storedText) => {
    const {services, getDocument} = await importTestProject();
    await launchTestApp(services);
    services.keyValueStorage.items.set(INDEX_KEY, storedText);
    jest.spyOn(console, 'log').mockImplementation();

    const summaries = await relaunchAndList(services);

    expect(summaries).toMatchObject([
      {name: getDocument().project.name, frameCount: 4},
    ]);
  },
);

test('an index that missed the last change is corrected', async () => {
  const {store, persistor, services, projectId} = await importTestProject();
  await persistor.flush();
  persistor.pause();
  await store.dispatch(renameProject(projectId, 'Harbour'));

  expect(await relaunchAndList(services)).toMatchObject([{name: 'Harbour'}]);
});

test('an index that a launch could not store is corrected again by the next', async () => {
  const {store, persistor, services, projectId} = await importTestProject();
  await persistor.flush();
  services.keyValueStorage.setItem = () =>
    Promise.reject(new Error('disk is full'));
  await store.dispatch(renameProject(projectId, 'Harbour'));
  jest.spyOn(console, 'warn').mockImplementation();
  await launchTestApp(services);

  expect(await relaunchAndList(services)).toMatchObject([{name: 'Harbour'}]);
});

test('an index entry without files is dropped', async () => {
  const {persistor, services, projectId} = await importTestProject();
  await persistor.flush();
  await services.files.remove(getProjectPaths(projectId).directory);

  expect(await relaunchAndList(services)).toEqual([]);
});

test('a project with a damaged document stays listed with all its files', async () => {
  const project = await importTestProject();
  await project.stitch();
  await damageDocument(project);
  const paths = listFilePaths(project.services, 'projects');

  const summaries = await relaunchAndList(project.services);

  expect(summaries).toMatchObject([{id: project.projectId, status: 'failed'}]);
  expect(listFilePaths(project.services, 'projects')).toEqual(paths);
});

test('a damaged project is rebuilt from its frame files', async () => {
  const project = await importTestProject();
  const framePaths = project.getDocument().frames.map(({path}) => path);
  await damageDocument(project);
  const {store} = await launchTestApp(project.services);

  await store.dispatch(rebuildProject(project.projectId));

  const {frames} = await store.dispatch(loadProject(project.projectId));
  expect(frames.map(({path}) => path).sort()).toEqual(framePaths.sort());
});

test('a rebuilt project keeps its panorama', async () => {
  const project = await importTestProject();
  await project.stitch();
  await damageDocument(project);
  const {store} = await launchTestApp(project.services);

  await store.dispatch(rebuildProject(project.projectId));

  const {panoramas} = await store.dispatch(loadProject(project.projectId));
  expect(panoramas).toEqual(project.getDocument().panoramas);
});

test('a rebuild succeeds if the record of a panorama is damaged too', async () => {
  const project = await importTestProject();
  await project.stitch();
  const {directory} = project.getDocument().panoramas[0].render;
  await project.services.files.writeText(`${directory}/panorama.json`, '{}');
  await damageDocument(project);
  const {store} = await launchTestApp(project.services);

  await store.dispatch(rebuildProject(project.projectId));

  expect(await relaunchAndList(project.services)).toMatchObject([
    {status: 'ready'},
  ]);
});

test('a frame that a rebuild cannot read outlives the next launch', async () => {
  const project = await importTestProject();
  const {files} = project.services;
  await files.writeText(project.getDocument().frames[0].path, 'truncated');
  await damageDocument(project);
  const {store} = await launchTestApp(project.services);

  await store.dispatch(rebuildProject(project.projectId));
  await launchTestApp(project.services);

  expect([...files.contents.values()]).toContain('truncated');
});

test('a rebuild that cannot write its thumbnails fails and keeps the frames', async () => {
  const project = await importTestProject();
  await damageDocument(project);
  const {store, services} = await launchTestApp(project.services);
  const paths = listFilePaths(services, 'projects');
  services.stitcher.handlers.inspectImages = async ({files}) => ({
    inspections: files.map(() => ({error: {code: 'notEnoughStorage'}})),
  });

  await expect(
    store.dispatch(rebuildProject(project.projectId)),
  ).rejects.toMatchObject({code: 'notEnoughStorage'});

  expect(listFilePaths(services, 'projects')).toEqual(paths);
});

test('a document of a later version is refused as unsupported', () => {
  expect(() => parseProjectDocument('{"version": 2}')).toThrow(
    expect.objectContaining({code: 'unsupportedFormat'}),
  );
});

test('arbitrary JSON is refused as damaged', () => {
  fc.assert(
    fc.property(fc.json(), text => {
      expect(() => parseProjectDocument(text)).toThrow(
        expect.objectContaining({code: 'damagedFile'}),
      );
    }),
  );
});

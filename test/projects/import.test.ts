import {encodeFakeImage} from '../../dev/fakes/fakeImage';
import {pickFiles} from '../../store/importing/importFiles';
import {deleteProject} from '../../store/projects/management';
import {selectProjectSummaries} from '../../store/projects/selectors';
import {
  bindProject,
  buildPhotos,
  importTestProject,
  listFilePaths,
  settlePromises,
  startTestImport,
} from '../support/projects';
import {launchTestApp} from '../support/testApp';

const importFiles = async (contentsByName, request = {}) => {
  const app = await launchTestApp();
  const outcome = await (
    await startTestImport(app, contentsByName, request)
  ).result;
  return {...bindProject(app, outcome.projectId), outcome};
};

test('imported frames hold the original bytes', async () => {
  const photos = buildPhotos(2);

  const {services, getDocument} = await importFiles(photos);

  expect(
    getDocument().frames.map(({path}) => services.files.contents.get(path)),
  ).toEqual(Object.values(photos));
});

test('frames are ordered by the number in their names', async () => {
  const {getDocument} = await importFiles({
    'IMG_10.jpg': encodeFakeImage(),
    'IMG_9.jpg': encodeFakeImage(),
  });

  expect(getDocument().frames.map(({originalName}) => originalName)).toEqual([
    'IMG_9.jpg',
    'IMG_10.jpg',
  ]);
});

test('a mislabelled file is stored with the extension of its format', async () => {
  const {getDocument} = await importFiles({
    'photo.jpg': encodeFakeImage({format: 'heic'}),
  });

  expect(getDocument().frames[0].path).toMatch(/\.heic$/);
});

test('an unreadable file is skipped by name and the others are imported', async () => {
  const {outcome} = await importFiles({...buildPhotos(2), 'notes.jpg': 'text'});

  expect(outcome.skippedFiles).toEqual([
    {name: 'notes.jpg', code: 'damagedFile'},
  ]);
  expect(outcome.frames).toHaveLength(2);
});

test('no project is created if no file is readable', async () => {
  const {store} = await importFiles({'notes.jpg': 'text'});

  expect(selectProjectSummaries(store.getState())).toEqual([]);
});

test('an import leaves no temporary files', async () => {
  const {services} = await importFiles({
    ...buildPhotos(2),
    'notes.jpg': 'text',
  });

  expect(listFilePaths(services, 'temporary')).toEqual([]);
});

test('a video becomes a project of its kept frames', async () => {
  const {outcome, getDocument} = await importFiles(
    {'pan.mp4': 'video'},
    {source: 'video'},
  );

  expect(outcome.candidateCount).toBe(60);
  expect(getDocument()).toMatchObject({
    project: {mode: 'video'},
    frames: {length: 6},
  });
});

test('a video without a pan is refused', async () => {
  const app = await launchTestApp();
  app.services.stitcher.handlers.extractVideoFrames = async () => ({
    framePaths: ['0.jpg'],
    candidateCount: 90,
  });

  const task = await startTestImport(
    app,
    {'still.mp4': 'video'},
    {source: 'video'},
  );

  await expect(task.result).rejects.toMatchObject({code: 'noOverlap'});
});

test('photos can be added to a project', async () => {
  const {app, projectId, getDocument} = await importTestProject({
    photoCount: 4,
  });

  await (
    await startTestImport(app, buildPhotos(2), {projectId})
  ).result;

  expect(getDocument().frames).toHaveLength(6);
});

test.each([
  ['photos', 'inspectImages'],
  ['video', 'extractVideoFrames'],
  ['video', 'inspectImages'],
])(
  'cancelling an import of %s during %s leaves no file',
  async (source, requestType) => {
    const app = await launchTestApp();
    app.services.stitcher.holdRequests(requestType);
    const task = await startTestImport(app, buildPhotos(2), {source});
    await settlePromises();

    task.cancel();

    await expect(task.result).rejects.toMatchObject({code: 'cancelled'});
    expect([...app.services.files.contents.keys()]).toEqual([]);
  },
);

test('denied photo access blocks the picker', async () => {
  const {store, services} = await launchTestApp();
  services.permissions.statuses.photos = 'denied';

  await expect(store.dispatch(pickFiles('photos'))).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

test('an import into a project that is deleted meanwhile leaves no file', async () => {
  const {app, store, services, projectId} = await importTestProject();
  services.stitcher.holdRequests('inspectImages');
  const task = await startTestImport(app, buildPhotos(2), {projectId});
  await store.dispatch(deleteProject(projectId));

  services.stitcher.releaseRequests();

  await expect(task.result).rejects.toMatchObject({code: 'fileNotFound'});
  expect([...services.files.contents.keys()]).toEqual([]);
});

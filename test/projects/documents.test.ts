import {getProjectPaths} from '../../domain/projectPaths';
import {loadProject, updateProject} from '../../store/projects/documents';
import {
  deleteProject,
  renameProject,
  setFramesExcluded,
} from '../../store/projects/management';
import {selectProjectSummaries} from '../../store/projects/selectors';
import {importTestProject, listFilePaths} from '../support/projects';
import {launchTestApp} from '../support/testApp';

const removeFirstFrame = ({frames}) => {
  frames.shift();
};

test('an update is on disk when it resolves', async () => {
  const {store, services, projectId} = await importTestProject();

  await store.dispatch(renameProject(projectId, 'Harbour'));

  const relaunched = await launchTestApp(services);
  const {project} = await relaunched.store.dispatch(loadProject(projectId));
  expect(project.name).toBe('Harbour');
});

test('concurrent updates of one project all apply', async () => {
  const {store, projectId, getDocument} = await importTestProject({
    photoCount: 4,
  });

  await Promise.all(
    [1, 2, 3].map(() =>
      store.dispatch(updateProject(projectId, removeFirstFrame)),
    ),
  );

  expect(getDocument().frames).toHaveLength(1);
});

test('an update that cannot be written changes neither the state nor the files', async () => {
  const {store, services, projectId, getDocument} = await importTestProject();
  const document = getDocument();
  const contents = new Map(services.files.contents);
  services.files.freeBytes = 0;

  const update = store.dispatch(updateProject(projectId, removeFirstFrame));

  await expect(update).rejects.toMatchObject({code: 'notEnoughStorage'});
  expect(getDocument()).toBe(document);
  expect(services.files.contents).toEqual(contents);
});

test('the file of a frame is removed with the frame', async () => {
  const {store, services, projectId, getDocument} = await importTestProject();
  const [{path}] = getDocument().frames;

  await store.dispatch(updateProject(projectId, removeFirstFrame));

  expect(await services.files.exists(path)).toBe(false);
});

test('the file of a removed frame stays while a panorama is rendered from it', async () => {
  const {store, services, projectId, getDocument, stitch} =
    await importTestProject();
  const [{path}] = getDocument().frames;
  await stitch();

  await store.dispatch(updateProject(projectId, removeFirstFrame));

  expect(await services.files.exists(path)).toBe(true);
});

test('a stored path outside the project is never removed', async () => {
  const {store, services, projectId} = await importTestProject();
  await services.files.writeText('other.jpg', 'content');
  await store.dispatch(
    updateProject(projectId, ({frames}) => {
      frames[0].path = 'other.jpg';
    }),
  );

  await store.dispatch(updateProject(projectId, removeFirstFrame));

  expect(await services.files.exists('other.jpg')).toBe(true);
});

test('an excluded frame keeps its file', async () => {
  const {store, services, projectId, getDocument} = await importTestProject();
  const [{id, path}] = getDocument().frames;

  await store.dispatch(setFramesExcluded(projectId, [id], true));

  expect(await services.files.exists(path)).toBe(true);
});

test('a name with path characters stays text', async () => {
  const {store, services, projectId, getDocument} = await importTestProject();
  const paths = listFilePaths(services, 'projects');

  await store.dispatch(renameProject(projectId, ' ../<b>{x}%20 山 '));

  expect(getDocument().project.name).toBe('../<b>{x}%20 山');
  expect(listFilePaths(services, 'projects')).toEqual(paths);
});

test('a new project gets a name that no other project has', async () => {
  const first = await importTestProject();
  await first.store.dispatch(renameProject(first.projectId, 'Panorama 2'));

  const second = await importTestProject({app: first.app});

  expect(second.getDocument().project.name).toBe('Panorama 3');
});

test('deleting a project removes its frames and outputs', async () => {
  const {store, services, projectId, stitch} = await importTestProject();
  await stitch();

  await store.dispatch(deleteProject(projectId));

  expect([...services.files.contents.keys()]).toEqual([]);
  expect(selectProjectSummaries(store.getState())).toEqual([]);
});

test('an update after the deletion does not bring the project back', async () => {
  const {store, services, projectId} = await importTestProject();
  await store.dispatch(deleteProject(projectId));

  const update = store.dispatch(renameProject(projectId, 'Late'));

  await expect(update).rejects.toMatchObject({code: 'fileNotFound'});
  expect(
    await services.files.exists(getProjectPaths(projectId).directory),
  ).toBe(false);
});

test('deleting a project twice at once succeeds', async () => {
  const {store, services, projectId} = await importTestProject();

  await Promise.all([
    store.dispatch(deleteProject(projectId)),
    store.dispatch(deleteProject(projectId)),
  ]);

  expect(listFilePaths(services, 'projects')).toEqual([]);
});

import {getFileName} from '../../domain/fileNames';
import {NO_EDIT} from '../../domain/panorama';
import {FULL_SIZE_TIFF} from '../../domain/stitching';
import {exportToLibrary, exportToShareSheet} from '../../store/editor/exports';
import {deleteProject, renameProject} from '../../store/projects/management';
import {
  loadPanorama,
  replacePanoramaRender,
} from '../../store/stitching/panoramaRenders';
import {listFilePaths, listRequests, settlePromises} from '../support/projects';
import {launchTestApp} from '../support/testApp';
import {stitchTestPanorama} from './support';

const TILTED = {...NO_EDIT, horizonDeg: 2};

/** Starts `thunk` for the project's panorama as it is saved, with `overrides` applied. */
const startTask = (
  {store, projectId, panoramaId, getPanorama},
  thunk,
  overrides = {},
) => {
  const {edit, encoding} = getPanorama().render;
  return store.dispatch(
    thunk({
      projectId,
      panoramaId,
      edit,
      encoding,
      scalesToFit: false,
      onProgress: () => {},
      ...overrides,
    }),
  );
};

/** Starts a task that stops in the middle of its render. */
const startHeldTask = async (project, thunk) => {
  project.services.stitcher.holdRequests('renderPanorama');
  const task = startTask(project, thunk, {edit: TILTED});
  await settlePromises();
  return task;
};

const listProjectFiles = ({services}) => listFilePaths(services, 'projects');

describe('an export', () => {
  test('that equals the existing file is not rendered again', async () => {
    const project = await stitchTestPanorama();

    await startTask(project, exportToLibrary).result;

    expect(listRequests(project.services, 'renderPanorama')).toEqual([]);
    expect(project.services.photoLibrary.savedPaths).toEqual([
      project.getPanorama().render.path,
    ]);
  });

  test.each([
    ['edit', {edit: TILTED}],
    ['format', {encoding: FULL_SIZE_TIFF}],
    ['quality', {encoding: {format: 'jpeg', quality: 50, maxLongEdge: null}}],
  ])(
    'with another %s is rendered from the frames',
    async (_name, overrides) => {
      const project = await stitchTestPanorama();

      await startTask(project, exportToLibrary, overrides).result;

      expect(listRequests(project.services, 'renderPanorama')).toHaveLength(1);
    },
  );

  test('is rendered again if the existing file is missing', async () => {
    const project = await stitchTestPanorama();
    await project.services.files.remove(project.getPanorama().render.path);

    await startTask(project, exportToLibrary).result;

    expect(listRequests(project.services, 'renderPanorama')).toHaveLength(1);
  });

  test('is rendered again if the existing file is truncated', async () => {
    const project = await stitchTestPanorama();
    const {path} = project.getPanorama().render;
    await project.services.files.writeText(path, '');

    await startTask(project, exportToLibrary).result;

    expect(project.services.photoLibrary.savedPaths).not.toContain(path);
  });

  test.each([
    ['the existing file', {}, 'Quay 1-2.jpg'],
    ['a new render', {encoding: FULL_SIZE_TIFF}, 'Quay 1-2.tif'],
  ])(
    "of %s has the project's current name",
    async (_description, overrides, expectedFileName) => {
      const project = await stitchTestPanorama();
      await project.store.dispatch(
        renameProject(project.projectId, 'Quay 1/2'),
      );

      await startTask(project, exportToLibrary, overrides).result;

      expect(project.services.photoLibrary.savedPaths.map(getFileName)).toEqual(
        [expectedFileName],
      );
    },
  );

  test('records its asset id and leaves no temporary file', async () => {
    const project = await stitchTestPanorama();

    await startTask(project, exportToLibrary, {encoding: FULL_SIZE_TIFF})
      .result;

    expect(project.getPanorama().exportedAssetId).toBe('asset-1');
    expect(listFilePaths(project.services, 'temporary')).toEqual([]);
  });

  test('is refused before rendering if photo access is denied', async () => {
    const project = await stitchTestPanorama();
    project.services.permissions.statuses.photos = 'denied';

    await expect(
      startTask(project, exportToLibrary, {edit: TILTED}).result,
    ).rejects.toMatchObject({code: 'permissionDenied'});
    expect(project.services.stitcher.requests).toEqual([]);
  });

  test("is refused if the library's copy does not fit", async () => {
    const project = await stitchTestPanorama();
    project.services.files.freeBytes = 1;

    await expect(
      startTask(project, exportToLibrary).result,
    ).rejects.toMatchObject({code: 'notEnoughStorage'});
  });

  test('that is cancelled at once writes nothing to the library', async () => {
    const project = await stitchTestPanorama();
    const task = startTask(project, exportToLibrary);

    task.cancel();

    await expect(task.result).rejects.toMatchObject({code: 'cancelled'});
    expect(project.services.photoLibrary.savedPaths).toEqual([]);
  });

  test('that is cancelled while rendering writes nothing to the library', async () => {
    const project = await stitchTestPanorama();
    const task = await startHeldTask(project, exportToLibrary);

    task.cancel();

    await expect(task.result).rejects.toMatchObject({code: 'cancelled'});
    expect(project.services.photoLibrary.savedPaths).toEqual([]);
  });

  test('that is killed leaves no temporary file after the next launch', async () => {
    const project = await stitchTestPanorama();
    project.services.photoLibrary.saveImage = () => new Promise(() => {});
    startTask(project, exportToLibrary, {edit: TILTED});
    await settlePromises();

    const {services} = await launchTestApp(project.services);

    expect(listFilePaths(services, 'temporary')).toEqual([]);
  });

  test('to the share sheet keeps its file for the receiving app', async () => {
    const project = await stitchTestPanorama();

    await startTask(project, exportToShareSheet, {encoding: FULL_SIZE_TIFF})
      .result;

    expect(listFilePaths(project.services, 'temporary')).toEqual(
      project.services.sharing.sharedPaths,
    );
  });
});

describe('a save', () => {
  test('replaces the earlier files', async () => {
    const project = await stitchTestPanorama();
    const earlierRender = project.getPanorama().render;

    await startTask(project, replacePanoramaRender, {edit: TILTED}).result;

    expect(listProjectFiles(project)).toContain(
      project.getPanorama().render.path,
    );
    expect(listProjectFiles(project)).not.toContain(earlierRender.path);
  });

  test('that is cancelled leaves the project as it was', async () => {
    const project = await stitchTestPanorama();
    const paths = listProjectFiles(project);
    const task = await startHeldTask(project, replacePanoramaRender);

    task.cancel();

    await expect(task.result).rejects.toMatchObject({code: 'cancelled'});
    expect(listProjectFiles(project)).toEqual(paths);
  });

  test('that fills the disk in the middle leaves the project as it was', async () => {
    const project = await stitchTestPanorama();
    const paths = listProjectFiles(project);
    const task = await startHeldTask(project, replacePanoramaRender);

    project.services.files.freeBytes = 0;
    project.services.stitcher.releaseRequests();

    await expect(task.result).rejects.toMatchObject({code: 'notEnoughStorage'});
    expect(listProjectFiles(project)).toEqual(paths);
  });

  test('that is killed before it is stored keeps the earlier result and no other', async () => {
    const project = await stitchTestPanorama();
    const {files} = project.services;
    const paths = listProjectFiles(project);
    const {writeText} = files;
    files.writeText = (path, text) =>
      path.endsWith('project.json')
        ? new Promise(() => {})
        : writeText(path, text);
    startTask(project, replacePanoramaRender, {edit: TILTED});
    await settlePromises();
    files.writeText = writeText;

    const {store} = await launchTestApp(project.services);

    expect(
      await store.dispatch(loadPanorama(project.projectId, project.panoramaId)),
    ).toEqual(project.getPanorama());
    expect(listProjectFiles(project)).toEqual(paths);
  });

  test('stops when its project is deleted', async () => {
    const project = await stitchTestPanorama();
    const task = await startHeldTask(project, replacePanoramaRender);

    await project.store.dispatch(deleteProject(project.projectId));

    await expect(task.result).rejects.toMatchObject({code: 'cancelled'});
    expect(listProjectFiles(project)).toEqual([]);
  });
});

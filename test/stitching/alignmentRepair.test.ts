import {AppError} from '../../domain/errors';
import {NO_EDIT} from '../../domain/panorama';
import {renderPreview} from '../../store/editor/previews';
import {updateProject} from '../../store/projects/documents';
import {setFramesExcluded} from '../../store/projects/management';
import {replacePanoramaRender} from '../../store/stitching/panoramaRenders';
import {stitchTestPanorama} from '../editor/support';
import {
  importTestProject,
  listFilePaths,
  listRequests,
  settlePromises,
} from '../support/projects';

const TILTED = {...NO_EDIT, horizonDeg: 2};

const failOnce = ({stitcher}, requestType, errorCode = 'damagedFile') =>
  jest
    .spyOn(stitcher.handlers, requestType)
    .mockRejectedValueOnce(new AppError(errorCode, `${requestType} failed`));

const saveEdit = ({store, projectId, panoramaId, getPanorama}) =>
  store.dispatch(
    replacePanoramaRender({
      projectId,
      panoramaId,
      edit: TILTED,
      encoding: getPanorama().render.encoding,
      scalesToFit: false,
      onProgress: () => {},
    }),
  );

const saveOnDamagedAlignment = project => {
  failOnce(project.services, 'estimateOutput');
  return saveEdit(project);
};

/** Passes each result of `registerFrames` through `changeResult`. */
const changeRegistration = ({stitcher: {handlers}}, changeResult) => {
  const {registerFrames} = handlers;
  handlers.registerFrames = async params =>
    changeResult(await registerFrames(params));
};

const listRegisteredPaths = ({services}) =>
  listRequests(services, 'registerFrames').flatMap(({params}) =>
    params.frames.map(({path}) => path),
  );

test('a save on a damaged alignment stores its edit', async () => {
  const project = await stitchTestPanorama();

  await saveOnDamagedAlignment(project).result;

  expect(project.getPanorama().render.edit).toEqual(TILTED);
});

test('a stitch on a damaged alignment succeeds', async () => {
  const {services, stitch, getDocument} = await stitchTestPanorama();
  failOnce(services, 'estimateOutput');

  await stitch();

  expect(getDocument().jobs).toMatchObject([{state: 'done'}]);
});

test("a repair registers the panorama's frames, also those excluded or replaced since", async () => {
  const project = await stitchTestPanorama();
  const {store, projectId, getDocument} = project;
  const [excludedFrame] = getDocument().frames;
  await store.dispatch(setFramesExcluded(projectId, [excludedFrame.id], true));
  await store.dispatch(updateProject(projectId, ({frames}) => frames.pop()));

  await saveOnDamagedAlignment(project).result;

  expect(listRegisteredPaths(project)).toEqual(
    project.getPanorama().framePaths,
  );
});

test('an unreadable frame fails the repair, which changes no file', async () => {
  const project = await stitchTestPanorama();
  const {services} = project;
  changeRegistration(services, registration => ({
    ...registration,
    unreadableFrames: [{frameId: 'a', error: {code: 'emptyFile'}}],
  }));
  const contents = new Map(services.files.contents);

  await expect(saveOnDamagedAlignment(project).result).rejects.toMatchObject({
    code: 'emptyFile',
  });

  expect(services.files.contents).toEqual(contents);
});

test('a repair that would leave out a frame fails, and changes no file', async () => {
  const project = await stitchTestPanorama();
  const {services} = project;
  changeRegistration(services, ({groups: [group], ...registration}) => ({
    ...registration,
    groups: [{...group, frameIds: group.frameIds.slice(1)}],
  }));
  const contents = new Map(services.files.contents);

  await expect(saveOnDamagedAlignment(project).result).rejects.toMatchObject({
    code: 'damagedFile',
  });

  expect(services.files.contents).toEqual(contents);
});

test('a render that lacks the memory for a frame keeps the alignment', async () => {
  const project = await stitchTestPanorama();
  failOnce(project.services, 'renderPanorama', 'imageTooLarge');

  await expect(saveEdit(project).result).rejects.toMatchObject({
    code: 'imageTooLarge',
  });

  expect(listRegisteredPaths(project)).toEqual([]);
});

test('a model directory outside the project is never replaced', async () => {
  const project = await stitchTestPanorama();
  await project.store.dispatch(
    updateProject(project.projectId, ({panoramas}) => {
      panoramas[0].modelDirectory += '/../../../..';
    }),
  );

  await expect(saveOnDamagedAlignment(project).result).rejects.toThrow();

  expect(listRegisteredPaths(project)).toEqual([]);
});

describe("the editor's rebuild of a model", () => {
  /** Starts the preview of a damaged model while another project is being stitched. */
  const startBehindStitch = async () => {
    const project = await stitchTestPanorama();
    const {app, store, services, projectId, panoramaId} = project;
    services.stitcher.holdRequests('registerFrames');
    (await importTestProject({app})).stitch();
    await settlePromises();
    failOnce(services, 'renderPreview');
    const model = {...project.getPanorama(), projectId, panoramaId};
    const task = store.dispatch(
      renderPreview(model, 'fused', jest.fn(), jest.fn()),
    );
    await settlePromises();
    return {services, task};
  };

  test('waits for a running stitch', async () => {
    const {services} = await startBehindStitch();

    expect(listRequests(services, 'buildModel')).toEqual([]);
  });

  test('is cancelled without waiting, and leaves no file', async () => {
    const {services, task} = await startBehindStitch();

    task.cancel();

    await expect(task.result).rejects.toMatchObject({code: 'cancelled'});
    expect(listFilePaths(services, 'temporary')).toEqual([]);
  });
});
